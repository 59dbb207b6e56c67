import {
  findMinimum,
  getDistanceM,
  type Position,
} from '@hereabouts/contracts';
import type { OsmElement, OverpassResult } from '../../providers/overpass';

/** In most countries, municipalities have one of these `admin_level` values. */
const MUNICIPALITY_LEVEL_RANGE = { min: 7, max: 8 };
const COUNTRY_LEVEL = 2;

/** How far a settlement is assumed to extend from its node, by `place` value. */
const TOWN_RADII_M: Record<string, number> = {
  city: 10_000,
  town: 5000,
  village: 2000,
};
const NEIGHBOURHOOD_RADII_M: Record<string, number> = {
  suburb: 1500,
  quarter: 1000,
  neighbourhood: 700,
  hamlet: 700,
};

function getAdminLevel({ tags }: OsmElement): number {
  return Number(tags.admin_level);
}

function hasLink({ tags }: OsmElement): boolean {
  return 'wikidata' in tags || 'wikipedia' in tags;
}

function findNearestSettlement(
  settlements: OsmElement[],
  center: Position,
  radiiM: Record<string, number>,
): OsmElement | undefined {
  const getRelativeDistance = (node: OsmElement): number =>
    getDistanceM(center, node.center) / radiiM[node.tags.place];
  return findMinimum(
    settlements.filter(
      (node) => node.tags.place in radiiM && getRelativeDistance(node) <= 1,
    ),
    getRelativeDistance,
  );
}

/** A city such as Berlin has a higher-level boundary, recognised by its node's name. */
function findTownBoundary(
  boundaries: OsmElement[],
  settlements: OsmElement[],
): OsmElement | undefined {
  const { min, max } = MUNICIPALITY_LEVEL_RANGE;
  for (const boundary of boundaries.filter(
    (element) => getAdminLevel(element) <= max,
  )) {
    const node = settlements.find(
      ({ tags }) =>
        tags.place in TOWN_RADII_M && tags.name === boundary.tags.name,
    );
    if (node) {
      return {
        ...boundary,
        center: node.center,
        tags: { ...node.tags, ...boundary.tags, place: node.tags.place },
      };
    }
    if (getAdminLevel(boundary) >= min) {
      return boundary;
    }
  }
  return undefined;
}

/** Returns the neighbourhood and the town around `center`, where they exist. */
export function listSurroundingAreas(
  { enclosing, settlements }: OverpassResult,
  center: Position,
): OsmElement[] {
  const boundaries = enclosing
    .filter(
      (element) =>
        element.tags.boundary === 'administrative' &&
        getAdminLevel(element) > COUNTRY_LEVEL,
    )
    .sort((first, second) => getAdminLevel(second) - getAdminLevel(first));
  const neighbourhoods = [
    ...boundaries.filter(
      (boundary) => getAdminLevel(boundary) > MUNICIPALITY_LEVEL_RANGE.max,
    ),
    findNearestSettlement(settlements, center, NEIGHBOURHOOD_RADII_M),
  ].filter((element) => element !== undefined);
  return [
    neighbourhoods.find(hasLink) ?? neighbourhoods.at(0),
    findTownBoundary(boundaries, settlements) ??
      findNearestSettlement(settlements, center, TOWN_RADII_M),
  ].filter((element) => element !== undefined);
}
