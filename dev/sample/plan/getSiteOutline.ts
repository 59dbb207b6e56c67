import type { Position } from '@hereabouts/contracts';
import { SETBACK_M } from './buildings';
import { insetPolygon } from './planGeometry';
import { projectFootprint, projectPoint, projectRing } from './projection';
import type { Site } from './sites';
import type { TownPlan } from './townPlan';

/** The site's footprint, else its precinct, else its centre alone. */
export function getSiteOutline(plan: TownPlan, site: Site): Position[] {
  if (site.footprint) {
    return projectFootprint(site, site.footprint);
  }
  const precinct = plan.blocks.find((block) => block.site === site);
  return precinct
    ? projectRing(insetPolygon(precinct.polygon, SETBACK_M))
    : [projectPoint(site.center)];
}
