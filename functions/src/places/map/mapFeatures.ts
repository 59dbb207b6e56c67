import {
  DAY_MS,
  findMinimum,
  getBounds,
  getDistanceToPathM,
  isInsideBounds,
  padBounds,
  type Bounds,
  type Position,
} from '@hereabouts/contracts';
import type { Dependencies } from '../../core/dependencies';
import { getCachedValue } from '../../core/sharedCache';
import {
  fetchElements,
  type OsmElement,
  type Tags,
} from '../../providers/overpass';
import { addUntaggedSegments } from './addUntaggedSegments';
import { isPossibleSight } from './elementFilters';
import { getElementGeometry, type Geometry } from './elementGeometry';
import { listSurroundingAreas, type SurroundingArea } from './surroundingAreas';

/** Further from a street's centre line, a place is not on that street. */
const MAX_STREET_DISTANCE_M = 50;
/** The way nearest to the centre of a larger place runs through it. */
const MAX_STREET_SIDE_AREA_M2 = 10_000;
/** A larger island is the walker's region and not a sight. */
const MAX_ISLAND_AREA_M2 = 1_000_000;

export interface MapFeature extends Geometry {
  id: string;
  tags: Tags;
  street?: string;
}

export interface MapFeatures {
  sights: MapFeature[];
  areas: SurroundingArea<MapFeature>[];
}

interface Street {
  name: string;
  path: Position[];
  paddedBounds: Bounds;
}

function listStreets(elements: OsmElement[]): Street[] {
  return elements
    .filter(
      ({ tags }) => tags.highway && tags.name && !tags.tunnel && !tags.indoor,
    )
    .flatMap(({ tags, lines }) =>
      lines.map((path) => ({
        name: tags.name,
        path,
        paddedBounds: padBounds(getBounds(path), MAX_STREET_DISTANCE_M),
      })),
    );
}

function findStreetName(
  position: Position,
  streets: Street[],
): string | undefined {
  const getStreetDistanceM = ({ path }: Street): number =>
    getDistanceToPathM(position, path);
  const nearbyStreets = streets.filter(
    (street) =>
      isInsideBounds(position, street.paddedBounds) &&
      getStreetDistanceM(street) <= MAX_STREET_DISTANCE_M,
  );
  return findMinimum(nearbyStreets, getStreetDistanceM)?.name;
}

function convertSight(element: OsmElement, streets: Street[]): MapFeature {
  const { id, tags } = element;
  const geometry = getElementGeometry(element);
  const isBesideOneStreet =
    !('highway' in tags || 'waterway' in tags) &&
    geometry.areaM2 <= MAX_STREET_SIDE_AREA_M2;
  const street =
    tags['addr:street'] ??
    (isBesideOneStreet ? findStreetName(geometry, streets) : undefined);
  return {
    id,
    tags,
    ...geometry,
    street: street === tags.name ? undefined : street,
  };
}

/** An area has no outline, so that it never triggers like a place. */
function convertArea({
  area: { id, tags, center },
  ...coverage
}: SurroundingArea<OsmElement>): SurroundingArea<MapFeature> {
  return { ...coverage, area: { id, tags, ...center, outline: [], areaM2: 0 } };
}

/** `buildQuery` is one of the builders in overpassQueries.ts. */
export function getMapFeatures(
  dependencies: Dependencies,
  bounds: Bounds,
  buildQuery: (bounds: Bounds) => string,
): Promise<MapFeatures> {
  const query = buildQuery(bounds);
  return getCachedValue<MapFeatures>(dependencies, {
    key: `mapFeatures/${query}`,
    lifetimeMs: 14 * DAY_MS,
    async loadValue() {
      const result = await fetchElements(dependencies, query);
      const streets = listStreets(result.matches);
      const sights = result.matches
        .filter(({ tags }) => isPossibleSight(tags))
        .map((element) => convertSight(element, streets))
        .filter(
          ({ tags, areaM2 }) =>
            tags.place !== 'island' || areaM2 <= MAX_ISLAND_AREA_M2,
        );
      return {
        sights: addUntaggedSegments(sights, result.matches),
        areas: listSurroundingAreas(result, bounds).map(convertArea),
      };
    },
  });
}
