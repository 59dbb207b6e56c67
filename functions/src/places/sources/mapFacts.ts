import {
  getBearingDeg,
  getNearestPlacePoint,
  getTriggerRadiusM,
  type Place,
} from '@hereabouts/contracts';
import type { Cell } from '../buildCell';
import { listPlacesInRange } from '../loadCell';
import { containsPlace, type AreaBoundary } from '../map/areaBoundary';
import { findBoundedArea, findTopicArea } from '../map/areaLookup';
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

function isNeighbourhood(place: Place, areas: Cell['areas']): boolean {
  return areas.some(
    ({ area, level }) => area.id === place.id && level === 'neighbourhood',
  );
}

/** Narration says "You are in…", which must hold wherever the place triggers. */
function getAreaNames(
  place: Place,
  { areas }: Cell,
): Pick<MapFacts, 'district' | 'town'> {
  const containsTriggerRange = (boundary: AreaBoundary): boolean =>
    containsPlace(boundary, place, getTriggerRadiusM(place));
  const town = findBoundedArea(areas, 'town', containsTriggerRange)?.name;
  if (place.category !== 'area') {
    const district = findBoundedArea(
      areas,
      'neighbourhood',
      containsTriggerRange,
    )?.name;
    return { district, town };
  }
  return isNeighbourhood(place, areas) ? { town } : {};
}

/** A town has none, so that its name in a question means the place itself. */
function findTopicTown(place: Place, { areas }: Cell): Place | undefined {
  if (place.category === 'area' && !isNeighbourhood(place, areas)) {
    return undefined;
  }
  // Loading the cell can move a long place's position out of the cell's box.
  return (
    findTopicArea(areas, 'town', place) ??
    areas.find(({ level }) => level === 'town')?.area
  );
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
    topicTown: findTopicTown(place, cell)?.name,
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
