import {
  findMinimum,
  getBoundsCenter,
  getDistanceM,
  type Bounds,
  type Position,
} from '@hereabouts/contracts';
import type {
  OsmElement,
  OverpassResult,
  ReplyElement,
} from '../../providers/overpass';
import { createAreaBoundary, type AreaBoundary } from './areaBoundary';

/** In most countries, municipalities have one of these `admin_level` values. */
const MUNICIPALITY_LEVEL_RANGE = { min: 7, max: 8 };
const NEIGHBOURHOOD_LEVEL = 11;
const COUNTRY_LEVEL = 2;
/** A boundary and its label node often differ in name, but share their links. */
const IDENTITY_TAG_KEYS = ['name', 'wikidata', 'wikipedia'];

/** Up to this distance from its node, a settlement is nearby. By `place` value. */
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
const RADII_M = { ...TOWN_RADII_M, ...NEIGHBOURHOOD_RADII_M };

export type AreaLevel = 'neighbourhood' | 'town';

/** A neighbourhood or town in or near the box of a query. */
export interface SurroundingArea<Area> {
  area: Area;
  level: AreaLevel;
  extent:
    | ({ type: 'boundary' } & AreaBoundary)
    | { type: 'circle'; center: Position; radiusM: number };
}

function getPlaceLevel({ tags }: OsmElement): AreaLevel {
  return tags.place in TOWN_RADII_M ? 'town' : 'neighbourhood';
}

/** A settlement's outline counts as a boundary of its size. `NaN` for other elements. */
function getAdminLevel({ tags }: ReplyElement): number {
  if (tags.boundary === 'administrative') {
    return Number(tags.admin_level);
  }
  if (tags.place in TOWN_RADII_M) {
    return MUNICIPALITY_LEVEL_RANGE.max;
  }
  return tags.place in NEIGHBOURHOOD_RADII_M ? NEIGHBOURHOOD_LEVEL : NaN;
}

function hasLink({ tags }: ReplyElement): boolean {
  return 'wikidata' in tags || 'wikipedia' in tags;
}

function isSameArea(first: ReplyElement, second: ReplyElement): boolean {
  return IDENTITY_TAG_KEYS.some(
    (key) => key in first.tags && first.tags[key] === second.tags[key],
  );
}

/** A city such as Berlin has a higher-level boundary, recognised by its node. */
function convertBoundary(
  element: ReplyElement,
  { borders, settlements }: OverpassResult,
  bounds: Bounds,
): SurroundingArea<OsmElement> | undefined {
  const boundary = borders.includes(element)
    ? createAreaBoundary(element, bounds)
    : { bounds };
  if (!boundary) {
    return undefined;
  }
  const extent = { type: 'boundary' as const, ...boundary };
  const level =
    getAdminLevel(element) > MUNICIPALITY_LEVEL_RANGE.max
      ? 'neighbourhood'
      : 'town';
  const node = settlements.find(
    (settlement) =>
      getPlaceLevel(settlement) === level && isSameArea(settlement, element),
  );
  const center = node?.center ?? element.center ?? getBoundsCenter(bounds);
  if (node) {
    const tags = { ...node.tags, ...element.tags, place: node.tags.place };
    return { area: { ...element, center, tags }, level, extent };
  }
  return getAdminLevel(element) >= MUNICIPALITY_LEVEL_RANGE.min
    ? { area: { ...element, center }, level, extent }
    : undefined;
}

function convertSettlement(node: OsmElement): SurroundingArea<OsmElement> {
  const { center, tags } = node;
  return {
    area: node,
    level: getPlaceLevel(node),
    extent: { type: 'circle', center, radiusM: RADII_M[tags.place] },
  };
}

/** Those with an article first, then smallest first. */
function listBoundaries({
  enclosing,
  borders,
}: OverpassResult): ReplyElement[] {
  const elementsById = new Map(
    [...enclosing, ...borders].map((element) => [element.id, element]),
  );
  return [...elementsById.values()]
    .filter((element) => getAdminLevel(element) > COUNTRY_LEVEL)
    .sort(
      (first, second) =>
        Number(hasLink(second)) - Number(hasLink(first)) ||
        getAdminLevel(second) - getAdminLevel(first),
    );
}

/** A town's Wikidata entity is large, so at most one town node is kept. */
function selectTownNode(
  nodes: OsmElement[],
  boundaries: SurroundingArea<OsmElement>[],
  bounds: Bounds,
): OsmElement | undefined {
  const isInOneTown = boundaries.some(
    ({ level, extent }) =>
      level === 'town' && extent.type === 'boundary' && !extent.rings,
  );
  const getRelativeDistance = ({ center, tags }: OsmElement): number =>
    getDistanceM(center, getBoundsCenter(bounds)) / RADII_M[tags.place];
  const townNodes = nodes.filter(
    (node) => getPlaceLevel(node) === 'town' && getRelativeDistance(node) <= 1,
  );
  return isInOneTown ? undefined : findMinimum(townNodes, getRelativeDistance);
}

/** `result` is the reply to a query for `bounds`. */
export function listSurroundingAreas(
  result: OverpassResult,
  bounds: Bounds,
): SurroundingArea<OsmElement>[] {
  const boundaries = listBoundaries(result).flatMap(
    (element) => convertBoundary(element, result, bounds) ?? [],
  );
  const nodes = result.settlements.filter(
    (node) =>
      node.tags.name && !boundaries.some(({ area }) => isSameArea(area, node)),
  );
  const townNode = selectTownNode(nodes, boundaries, bounds);
  return [
    ...boundaries,
    ...nodes
      .filter((node) => getPlaceLevel(node) !== 'town' || node === townNode)
      .map(convertSettlement),
  ];
}
