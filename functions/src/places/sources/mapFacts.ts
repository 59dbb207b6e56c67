import {
  getBearingDeg,
  getNearestPlacePoint,
  type Place,
} from '@hereabouts/contracts';
import type { Cell } from '../buildCell';
import { listPlacesInRange } from '../loadCell';
import type { MapFeature } from '../map/mapFeatures';
import { findArea } from '../map/surroundingAreas';
import type { MapFacts } from '../placeSources';

/** A dense city has over a hundred candidates within range. */
const MAX_NEIGHBOR_COUNT = 40;
/** Narration states the area as a fact, so one without a boundary must be close. */
const MAX_STATED_RELATIVE_DISTANCE = 0.5;

function listNeighbors(place: Place, cell: Cell): MapFacts['neighbors'] {
  return listPlacesInRange(cell, place)
    .filter((neighbor) => neighbor.place.id !== place.id)
    .slice(0, MAX_NEIGHBOR_COUNT)
    .map(({ place: neighbor, distanceM }) => ({
      place: neighbor,
      distanceM,
      bearingDeg: getBearingDeg(
        place,
        distanceM > 0 ? getNearestPlacePoint(place, neighbor) : neighbor,
      ),
    }));
}

function formatExtract({
  tags,
  neighbors,
  ...context
}: Omit<MapFacts, 'source'>): string {
  return [
    ...Object.entries(tags),
    ...Object.entries(context).filter(([, value]) => value),
    ...neighbors.map(({ place, distanceM }) => [
      'nearby',
      `${place.name} (${Math.round(distanceM)} m)`,
    ]),
  ]
    .map(([key, value]) => `${key}: ${value}`)
    .join('\n');
}

function getAreaNames(
  place: Place,
  { areas }: Cell,
): Pick<MapFacts, 'district' | 'town'> {
  const town = findArea(
    areas,
    'town',
    place,
    MAX_STATED_RELATIVE_DISTANCE,
  )?.name;
  if (place.category !== 'area') {
    return {
      district: findArea(
        areas,
        'neighbourhood',
        place,
        MAX_STATED_RELATIVE_DISTANCE,
      )?.name,
      town,
    };
  }
  const isNeighbourhood = areas.some(
    ({ area, level }) => area.id === place.id && level === 'neighbourhood',
  );
  return isNeighbourhood ? { town } : {};
}

export function buildMapFacts(
  place: Place,
  feature: MapFeature | undefined,
  cell: Cell,
): MapFacts {
  const { district, town } = getAreaNames(place, cell);
  const facts = {
    tags: feature?.tags ?? {},
    street: feature?.street,
    district,
    town,
    neighbors: listNeighbors(place, cell),
  };
  const path =
    feature?.id ?? `#map=18/${place.lat.toFixed(5)}/${place.lon.toFixed(5)}`;
  return {
    ...facts,
    source: {
      kind: 'map',
      provider: 'OpenStreetMap',
      title: place.name,
      url: `https://www.openstreetmap.org/${path}`,
      license: 'ODbL 1.0',
      extract: formatExtract(facts),
    },
  };
}
