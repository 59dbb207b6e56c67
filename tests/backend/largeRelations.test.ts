import { getBounds, padBounds } from '@hereabouts/contracts';
import { afterAll, describe, expect, test } from 'vitest';
import type { OsmElement } from '../../dev/providers/dataset';
import { startProviderServer } from '../../dev/providers/providerServer';
import { getLocalProviderUrls } from '../../dev/providers/providerUrls';
import { createSampleTown } from '../../dev/sample/createSampleTown';
import { listContainingAreas } from '../../functions/src/places/map/areaLookup';
import { getMapFeatures } from '../../functions/src/places/map/mapFeatures';
import {
  fetchElements,
  type Tags,
} from '../../functions/src/providers/overpass';
import {
  buildCellQuery,
  buildSightsQuery,
} from '../../functions/src/providers/overpassQueries';
import { setUpBackend } from '../support/backend';
import { getPositionAt, ORIGIN } from '../support/candidates';

const MEMBER_COUNT = 500;
const RADIUS_M = 2000;
const NEAR_BORDER = getPositionAt(RADIUS_M - 100);
const INNER_BOUNDS = padBounds(getBounds([ORIGIN]), 550);
const BORDER_BOUNDS = padBounds(getBounds([NEAR_BORDER]), 550);

function getCircleVertex(index: number) {
  const angleRad = (2 * Math.PI * (index % MEMBER_COUNT)) / MEMBER_COUNT;
  return getPositionAt(
    RADIUS_M * Math.cos(angleRad),
    RADIUS_M * Math.sin(angleRad),
  );
}

function buildCircleRelation(id: number, tags: Tags): OsmElement {
  return {
    type: 'relation',
    id,
    tags,
    members: Array.from({ length: MEMBER_COUNT }, (_, index) => ({
      type: 'way',
      ref: index + 1,
      role: 'outer',
      geometry: [getCircleVertex(index), getCircleVertex(index + 1)],
    })),
  };
}

const providerServer = await startProviderServer(0, {
  ...createSampleTown(),
  osmElements: [
    buildCircleRelation(1, {
      type: 'boundary',
      boundary: 'administrative',
      admin_level: '8',
      name: 'Coast Town',
    }),
    buildCircleRelation(2, {
      type: 'multipolygon',
      tourism: 'attraction',
      name: 'Lagoon',
    }),
  ],
});
afterAll(() => providerServer.close());
const { dependencies } = await setUpBackend();
dependencies.config.providerUrls = getLocalProviderUrls(providerServer.url);

describe.each([
  ['cell', buildCellQuery],
  ['sights', buildSightsQuery],
])('in a %s query, a relation of 500 members', (_, buildQuery) => {
  test('is listed as a border, without geometry', async () => {
    const query = buildQuery(BORDER_BOUNDS);

    const { borders } = await fetchElements(dependencies, query);

    expect(borders).toMatchObject([
      { id: 'relation/1', center: undefined, lines: [] },
    ]);
  });

  test('is listed as enclosing, without a bounding box', async () => {
    const query = buildQuery(INNER_BOUNDS);

    const { enclosing } = await fetchElements(dependencies, query);

    expect(enclosing[0]).toMatchObject({ id: 'relation/1', center: undefined });
  });

  test('is not listed as a sight', async () => {
    const query = buildQuery(BORDER_BOUNDS);

    const { matches } = await fetchElements(dependencies, query);

    expect(matches).toEqual([]);
  });

  test('contains nothing in a box that its border crosses', async () => {
    const { areas } = await getMapFeatures(
      dependencies,
      BORDER_BOUNDS,
      buildQuery,
    );

    expect(listContainingAreas(areas, [NEAR_BORDER])).toEqual([]);
  });

  test('contains a box that its border misses', async () => {
    const { areas } = await getMapFeatures(
      dependencies,
      INNER_BOUNDS,
      buildQuery,
    );

    expect(listContainingAreas(areas, [ORIGIN])).toMatchObject([
      { id: 'relation/1' },
    ]);
  });
});
