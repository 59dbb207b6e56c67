import { countWords, getDistanceToPathM } from '@hereabouts/contracts';
import { expect, test } from 'vitest';
import { listElementPaths } from '../providers/osmElements';
import { buildStreetGraph } from '../providers/osrm/streetGraph';
import { createSampleTown } from './createSampleTown';
import { getSiteOutline } from './plan/getSiteOutline';
import { SITES, type Site } from './plan/sites';
import { createTownPlan } from './plan/townPlan';
import { SIGHTS } from './sights/sights';
import { ST_MARTIN } from './sights/stMartin';

const town = createSampleTown();
const plan = createTownPlan();
const PLACES = [
  ...SIGHTS.map(({ names, site }) => ({ name: names.en, site })),
  { name: 'Ferry Steps', site: SITES.ferrySteps },
  { name: 'Flood Memorial', site: SITES.floodMemorial },
];
const positionsByName = Object.fromEntries(
  town.tour.destinations.map(({ name, position }) => [name, position]),
);

function getDistanceToSiteM(destinationName: string, site: Site) {
  return getDistanceToPathM(
    positionsByName[destinationName],
    getSiteOutline(plan, site),
  );
}

test.each(PLACES)(
  'puts the destination $name 25 to 30 m from its place',
  ({ name, site }) => {
    expect(getDistanceToSiteM(name, site)).toSatisfy(
      (distanceM) => distanceM >= 25 && distanceM <= 30,
    );
  },
);

test.each(PLACES)(
  'keeps other places out of trigger range at $name',
  ({ name }) => {
    const placesInRange = PLACES.filter(
      ({ site }) =>
        getDistanceToSiteM(name, site) <= (site === SITES.lindenPark ? 80 : 40),
    );

    expect(placesInRange).toMatchObject([{ name }]);
  },
);

test.each([
  ['Untagged building', 100],
  ['Open fields', 300],
])('keeps %s more than %i m from every place', (name, minDistanceM) => {
  const distancesM = PLACES.map(({ site }) => getDistanceToSiteM(name, site));

  expect(Math.min(...distancesM)).toBeGreaterThan(minDistanceM);
});

test('starts the tour at the River Palace', () => {
  expect(town.tour.path[0]).toEqual(positionsByName['River Palace']);
});

test('connects every street to the street graph', () => {
  const streets = town.osmElements.filter(
    ({ tags }) => tags?.highway && !tags.area,
  );

  const nodeKeys = new Set(
    buildStreetGraph(streets).map(({ lat, lon }) => `${lat},${lon}`),
  );

  const vertices = streets.flatMap(listElementPaths).flat();
  expect(
    vertices.filter(({ lat, lon }) => !nodeKeys.has(`${lat},${lon}`)),
  ).toEqual([]);
});

test.each(SIGHTS.filter((sight) => sight !== ST_MARTIN))(
  'has five articles of at least 150 words about $names.en',
  ({ articles = {} }) => {
    expect(
      Object.values(articles).filter((text) => countWords(text) >= 150),
    ).toHaveLength(5);
  },
);

test('builds the same town on every call', () => {
  expect(JSON.stringify(createSampleTown())).toBe(JSON.stringify(town));
});
