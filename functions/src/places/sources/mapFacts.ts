import {
  getBearingDeg,
  getNearestPlacePoint,
  type Place,
} from '@hereabouts/contracts';
import { listPlacesInRange, type Cell } from '../loadCell';
import type { MapFeature } from '../map/mapFeatures';
import type { MapFacts } from '../placeSources';

/** A dense city has over a hundred candidates within range. */
const MAX_NEIGHBOR_COUNT = 40;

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

/** An area is located only by the larger areas that follow it in the cell's list. */
function listParentAreas(place: Place, { areas }: Cell): Place[] {
  if (place.category !== 'area') {
    return areas;
  }
  const index = areas.findIndex(({ id }) => id === place.id);
  return index === -1 ? [] : areas.slice(index + 1);
}

export function buildMapFacts(
  place: Place,
  feature: MapFeature | undefined,
  cell: Cell,
): MapFacts {
  const parentAreas = listParentAreas(place, cell);
  const facts = {
    tags: feature?.tags ?? {},
    street: feature?.street,
    district: parentAreas.at(-2)?.name,
    town: parentAreas.at(-1)?.name,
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
