import type { OsmElement, OsmTags } from '../providers/dataset';
import { addBaseMap } from './plan/addBaseMap';
import { createEllipse } from './plan/footprints';
import { getSiteOutline } from './plan/getSiteOutline';
import { getQuarterBoundary, PLAN_RADIUS_M } from './plan/mainStreets';
import { MapBuilder } from './plan/MapBuilder';
import type { Point } from './plan/planGeometry';
import { projectPoint, projectRing } from './plan/projection';
import { SITES } from './plan/sites';
import type { TownPlan } from './plan/townPlan';
import { FLOOD_MEMORIAL_TAGS } from './sights/floodMemorial';
import { SIGHTS } from './sights/sights';
import type { MappedSubject, Subject } from './subject';
import { OLD_TOWN } from './subjects/oldTown';
import { ROMAN_QUARTER } from './subjects/romanQuarter';
import { TOWN } from './subjects/town';

function createIdentityTags({ names, wikidataId, articles }: Subject): OsmTags {
  return {
    name: names.de,
    ...Object.fromEntries(
      Object.entries(names).map(([language, name]) => [
        `name:${language}`,
        name,
      ]),
    ),
    wikidata: wikidataId,
    ...(articles?.de && { wikipedia: `de:${names.de}` }),
  };
}

function addAdministrativeArea(
  map: MapBuilder,
  area: MappedSubject,
  adminLevel: number,
  boundary: Point[],
): void {
  const identityTags = createIdentityTags(area);
  map.addNode(projectPoint(area.site.center), {
    ...identityTags,
    ...area.tags,
  });
  map.addRelation([projectRing(boundary)], {
    ...identityTags,
    type: 'boundary',
    boundary: 'administrative',
    admin_level: String(adminLevel),
  });
}

export function createOsmElements(plan: TownPlan): OsmElement[] {
  const map = new MapBuilder();
  // Places come first, so that their ids survive changes to the street plan.
  map.addNode(projectPoint(SITES.floodMemorial.center), FLOOD_MEMORIAL_TAGS);
  for (const sight of SIGHTS) {
    map.addWay(getSiteOutline(plan, sight.site), {
      ...createIdentityTags(sight),
      ...sight.tags,
    });
  }
  map.addWay(getSiteOutline(plan, SITES.untaggedBuilding), { building: 'yes' });
  addAdministrativeArea(
    map,
    TOWN,
    8,
    createEllipse(2 * PLAN_RADIUS_M, 2 * PLAN_RADIUS_M),
  );
  addAdministrativeArea(map, OLD_TOWN, 10, getQuarterBoundary(1));
  addAdministrativeArea(map, ROMAN_QUARTER, 10, getQuarterBoundary(-1));
  addBaseMap(map, plan);
  return map.elements;
}
