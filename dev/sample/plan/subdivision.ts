import { createAxialFootprint } from './footprints';
import type { Sector, Zone } from './mainStreets';
import {
  getAngleDeg,
  getAreaM2,
  getLengthM,
  getThicknessM,
  interpolatePoint,
  isInsidePolygon,
  listEdges,
  splitPolygon,
  transformPoint,
  type Point,
  type Segment,
} from './planGeometry';
import type { RandomSource } from './random';
import { SITES, type Site } from './sites';

export interface Block extends Sector {
  /** The site whose precinct this block is. */
  site?: Site;
}

export interface Cut {
  path: Point[];
  zone: Zone;
}

export interface Subdivision {
  blocks: Block[];
  /** Each cut becomes a side street. */
  cuts: Cut[];
}

const MAX_BLOCK_AREA_M2: Record<Zone, number> = {
  oldTown: 7500,
  newTown: 15_000,
  suburb: 19_000,
  country: 150_000,
};
/** A thinner block has no room for a building between its streets. */
const MIN_BLOCK_THICKNESS_M = 40;

function findPrecinctLine(
  { polygon }: Sector,
  { center, angleDeg = 0, precinct }: Site,
): Segment | undefined {
  const corners = precinct
    ? createAxialFootprint([precinct.lengthM, precinct.widthM])
    : [];
  return listEdges(
    corners.map((corner) => transformPoint(corner, angleDeg, center)),
  ).find(
    (line) =>
      getThicknessM(splitPolygon(polygon, line).right) > MIN_BLOCK_THICKNESS_M,
  );
}

/** A line roughly perpendicular to the longest edge, near its middle. */
function findStreetLine(
  { polygon, zone }: Sector,
  getRandom: RandomSource,
): Segment | undefined {
  if (getAreaM2(polygon) < MAX_BLOCK_AREA_M2[zone] * getRandom(0.7, 1.3)) {
    return undefined;
  }
  const [longestEdge] = listEdges(polygon).sort(
    (first, second) => getLengthM(second) - getLengthM(first),
  );
  const start = interpolatePoint(longestEdge, getRandom(0.38, 0.62));
  const maxSkewDeg = zone === 'oldTown' ? 13 : 4;
  const angleDeg =
    getAngleDeg(longestEdge) + getRandom(-maxSkewDeg, maxSkewDeg);
  return [start, transformPoint([0, 1], angleDeg, start)];
}

/** Splits `sectors` recursively into blocks. No cut crosses a precinct. */
export function subdivideSectors(
  sectors: Sector[],
  getRandom: RandomSource,
): Subdivision {
  const subdivision: Subdivision = { blocks: [], cuts: [] };
  function subdivideSector(sector: Sector): void {
    const { polygon, zone } = sector;
    const site = Object.values<Site>(SITES).find(({ center }) =>
      isInsidePolygon(center, polygon),
    );
    const line = site
      ? findPrecinctLine(sector, site)
      : findStreetLine(sector, getRandom);
    if (!line) {
      subdivision.blocks.push({ polygon, zone, site });
      return;
    }
    const { left, right, cut } = splitPolygon(polygon, line);
    subdivision.cuts.push({ path: cut, zone });
    subdivideSector({ polygon: left, zone });
    subdivideSector({ polygon: right, zone });
  }
  sectors.forEach(subdivideSector);
  return subdivision;
}
