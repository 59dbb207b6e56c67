import type { OsmTags } from '../../providers/dataset';
import {
  createDetachedHouses,
  createPerimeterBuilding,
  SETBACK_M,
} from './buildings';
import { createEllipse } from './footprints';
import { PLAN_RADIUS_M, type Zone } from './mainStreets';
import type { MapBuilder } from './MapBuilder';
import {
  getLengthM,
  insetPolygon,
  transformPoint,
  type Point,
  type Polygon,
} from './planGeometry';
import { projectPath, projectRing } from './projection';
import { createRandomSource, type RandomSource } from './random';
import type { Site } from './sites';
import type { Block } from './subdivision';
import type { TownPlan } from './townPlan';

const LAND_USE_SEED = 1784;
const RIVER_HALF_WIDTH_M = 39;

/** The share of each zone's blocks that is green, and how those are tagged. */
const GREENERY: Record<Zone, { share: number; tags: OsmTags }> = {
  oldTown: { share: 0.03, tags: { leisure: 'garden' } },
  newTown: { share: 0.09, tags: { leisure: 'park' } },
  suburb: { share: 0.25, tags: { landuse: 'meadow' } },
  country: { share: 0.3, tags: { landuse: 'forest' } },
};

function addRiver(map: MapBuilder): void {
  const getParallel = (y: number): Point[] => [
    [-PLAN_RADIUS_M, y],
    [PLAN_RADIUS_M, y],
  ];
  const banks = [
    ...getParallel(-RIVER_HALF_WIDTH_M),
    ...getParallel(RIVER_HALF_WIDTH_M).reverse(),
  ];
  map.addWay(projectRing(banks), { natural: 'water', water: 'river' });
  map.addWay(projectPath(getParallel(0)), { waterway: 'river', name: 'Merle' });
}

/** A pond, a promenade around it, and a path to each corner of the park. */
function addParkFeatures(
  map: MapBuilder,
  park: Polygon,
  { center, angleDeg = 0 }: Site,
): void {
  const createOval = (lengthM: number, widthM: number): Point[] =>
    createEllipse(lengthM, widthM).map((point) =>
      transformPoint(point, angleDeg, center),
    );
  const promenade = createOval(150, 100);
  map.addWay(projectRing(createOval(90, 48)), { natural: 'water' });
  map.addWay(projectRing(promenade), { highway: 'footway' });
  for (const corner of park) {
    const [nearestVertex] = [...promenade].sort(
      (first, second) =>
        getLengthM([corner, first]) - getLengthM([corner, second]),
    );
    map.addWay(projectPath([corner, nearestVertex]), { highway: 'footway' });
  }
}

function addPrecinct(map: MapBuilder, polygon: Polygon, site: Site): void {
  const { surface, name } = site.precinct ?? {};
  if (surface === 'park') {
    addParkFeatures(map, polygon, site);
  } else if (surface === 'paved') {
    map.addWay(projectRing(polygon), {
      highway: 'pedestrian',
      area: 'yes',
      ...(name && { name }),
    });
  } else {
    map.addWay(projectRing(insetPolygon(polygon, SETBACK_M)), {
      landuse: 'grass',
    });
  }
}

function addBlock(
  map: MapBuilder,
  { polygon, zone }: Block,
  getRandom: RandomSource,
): void {
  const isGreen = getRandom(0, 1) < GREENERY[zone].share;
  if (isGreen || zone === 'country') {
    map.addWay(
      projectRing(insetPolygon(polygon, SETBACK_M)),
      isGreen ? GREENERY[zone].tags : { landuse: 'farmland' },
    );
  } else if (zone === 'suburb') {
    for (const house of createDetachedHouses(polygon, getRandom)) {
      map.addWay(projectRing(house), { building: 'house' });
    }
  } else {
    const rings = createPerimeterBuilding(polygon, getRandom);
    map.addRelation(rings.map(projectRing), {
      type: 'multipolygon',
      building: 'yes',
    });
  }
}

/** Adds everything that is no candidate: river, streets, houses and land. */
export function addBaseMap(map: MapBuilder, plan: TownPlan): void {
  const getRandom = createRandomSource(LAND_USE_SEED);
  addRiver(map);
  for (const { path, tags } of plan.streets) {
    map.addWay(projectPath(path), tags);
  }
  for (const block of plan.blocks) {
    if (block.site) {
      addPrecinct(map, block.polygon, block.site);
    } else {
      addBlock(map, block, getRandom);
    }
  }
}
