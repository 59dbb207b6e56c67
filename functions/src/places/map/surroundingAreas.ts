import {
  findMinimum,
  getDistanceM,
  getDistanceToPlaceM,
  type PlaceGeometry,
  type Position,
} from '@hereabouts/contracts';
import type { OsmElement, OverpassResult } from '../../providers/overpass';
import { getElementGeometry } from './elementGeometry';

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
  suburb: 1000,
  quarter: 800,
  neighbourhood: 500,
  hamlet: 500,
};

export type AreaExtent =
  | { type: 'wholeCell' }
  | { type: 'boundary'; geometry: PlaceGeometry }
  | { type: 'circle'; center: Position; radiusM: number };

/** A neighbourhood or town that covers some or all of a cell. */
export interface SurroundingArea<Area> {
  area: Area;
  level: 'neighbourhood' | 'town';
  extent: AreaExtent;
}

/** From 0 at a circle's centre or inside a boundary, to over 1 outside. */
function getRelativeDistance(extent: AreaExtent, position: Position): number {
  switch (extent.type) {
    case 'wholeCell':
      return 0;
    case 'boundary':
      return getDistanceToPlaceM(position, extent.geometry) === 0
        ? 0
        : Infinity;
    case 'circle':
      return getDistanceM(position, extent.center) / extent.radiusM;
  }
}

/** Prefers the first boundary that contains `position`, then the nearest node. */
export function findArea<Area>(
  areas: SurroundingArea<Area>[],
  level: SurroundingArea<Area>['level'],
  position: Position,
  maxRelativeDistance = 1,
): Area | undefined {
  const getDistance = ({ extent }: SurroundingArea<Area>): number =>
    getRelativeDistance(extent, position);
  const matches = areas.filter(
    (area) => area.level === level && getDistance(area) <= maxRelativeDistance,
  );
  return findMinimum(matches, getDistance)?.area;
}

/** The neighbourhood and then the town at `position`, where they exist. */
export function listAreasAt<Area>(
  areas: SurroundingArea<Area>[],
  position: Position,
): Area[] {
  return [
    findArea(areas, 'neighbourhood', position),
    findArea(areas, 'town', position),
  ].filter((area) => area !== undefined);
}

function getAdminLevel({ tags }: OsmElement): number {
  return Number(tags.admin_level);
}

function hasLink({ tags }: OsmElement): boolean {
  return 'wikidata' in tags || 'wikipedia' in tags;
}

/** A city such as Berlin has a higher-level boundary, recognised by its node's name. */
function convertBoundary(
  boundary: OsmElement,
  settlements: OsmElement[],
): SurroundingArea<OsmElement> | undefined {
  const geometry = getElementGeometry(boundary);
  const extent: AreaExtent =
    geometry.areaM2 > 0
      ? { type: 'boundary', geometry }
      : { type: 'wholeCell' };
  const level =
    getAdminLevel(boundary) > MUNICIPALITY_LEVEL_RANGE.max
      ? 'neighbourhood'
      : 'town';
  const radiiM = level === 'town' ? TOWN_RADII_M : NEIGHBOURHOOD_RADII_M;
  const node = settlements.find(
    ({ tags }) => tags.place in radiiM && tags.name === boundary.tags.name,
  );
  if (node) {
    const tags = { ...node.tags, ...boundary.tags, place: node.tags.place };
    return { area: { ...boundary, center: node.center, tags }, level, extent };
  }
  return getAdminLevel(boundary) >= MUNICIPALITY_LEVEL_RANGE.min
    ? { area: boundary, level, extent }
    : undefined;
}

function convertSettlement(node: OsmElement): SurroundingArea<OsmElement> {
  const { place } = node.tags;
  return {
    area: node,
    level: place in TOWN_RADII_M ? 'town' : 'neighbourhood',
    extent: {
      type: 'circle',
      center: node.center,
      radiusM: TOWN_RADII_M[place] ?? NEIGHBOURHOOD_RADII_M[place],
    },
  };
}

/** Those with an article first, then smallest first. */
function listBoundaries({ enclosing, borders }: OverpassResult): OsmElement[] {
  const closedBorders = borders.filter(
    (border) => getElementGeometry(border).areaM2 > 0,
  );
  const elementsById = new Map(
    [...enclosing, ...closedBorders].map((element) => [element.id, element]),
  );
  return [...elementsById.values()]
    .filter(
      (element) =>
        element.tags.boundary === 'administrative' &&
        getAdminLevel(element) > COUNTRY_LEVEL,
    )
    .sort(
      (first, second) =>
        Number(hasLink(second)) - Number(hasLink(first)) ||
        getAdminLevel(second) - getAdminLevel(first),
    );
}

export function listSurroundingAreas(
  result: OverpassResult,
  cellCenter: Position,
): SurroundingArea<OsmElement>[] {
  const boundaries = listBoundaries(result).flatMap(
    (boundary) => convertBoundary(boundary, result.settlements) ?? [],
  );
  const nodes = result.settlements
    .filter(
      ({ tags }) =>
        tags.name &&
        boundaries.every(({ area }) => area.tags.name !== tags.name),
    )
    .map(convertSettlement);
  // A town's Wikidata entity is large, so only the one that applies is kept.
  const town = findArea([...boundaries, ...nodes], 'town', cellCenter);
  return [
    ...boundaries,
    ...nodes.filter(({ area, level }) => level !== 'town' || area === town),
  ];
}
