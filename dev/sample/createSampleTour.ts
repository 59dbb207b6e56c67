import {
  getBounds,
  getDistanceToPathM,
  isInsideBounds,
  padBounds,
  type Position,
} from '@hereabouts/contracts';
import type { OsmElement, Tour } from '../providers/dataset';
import { listElementPaths } from '../providers/osmElements';
import { buildStreetGraph } from '../providers/osrm/streetGraph';
import { findNearestPosition, routeTour } from '../providers/routeTour';
import { getSiteOutline } from './plan/getSiteOutline';
import type { Point } from './plan/planGeometry';
import { projectPath, projectPoint } from './plan/projection';
import { SITES, type Site } from './plan/sites';
import type { TownPlan } from './plan/townPlan';
import { SIGHTS } from './sights/sights';

/** Inside the 40 m trigger radius, with a margin for simplified outlines. */
const VIEWING_DISTANCE_RANGE_M = { min: 26, max: 29 };
/** Routing over the whole town would slow every provider server's start. */
const MAX_DETOUR_M = 100;
const OPEN_FIELDS_POINT: Point = [1050, 1050];

/** The street position at viewing distance that is nearest the town centre. */
function findViewpoint(
  outline: Position[],
  streetPositions: Position[],
): Position {
  const { min, max } = VIEWING_DISTANCE_RANGE_M;
  const searchBounds = padBounds(getBounds(outline), max);
  const viewpoints = streetPositions
    .filter((position) => isInsideBounds(position, searchBounds))
    .filter((position) => {
      const distanceM = getDistanceToPathM(position, outline);
      return distanceM >= min && distanceM <= max;
    });
  return findNearestPosition(projectPoint([0, 0]), viewpoints);
}

function routeOverNearbyStreets(
  osmElements: OsmElement[],
  stops: Position[],
): Position[] {
  const bounds = padBounds(getBounds(stops), MAX_DETOUR_M);
  const nearbyStreets = osmElements.filter(
    (element) =>
      element.tags?.highway &&
      listElementPaths(element)
        .flat()
        .some((vertex) => isInsideBounds(vertex, bounds)),
  );
  return routeTour(buildStreetGraph(nearbyStreets), stops);
}

export function createSampleTour(
  plan: TownPlan,
  osmElements: OsmElement[],
): Tour {
  const spacingM = VIEWING_DISTANCE_RANGE_M.max - VIEWING_DISTANCE_RANGE_M.min;
  const streetPositions = plan.streets.flatMap(({ path }) =>
    projectPath(path, spacingM),
  );
  const createDestination = (
    name: string,
    site: Site,
  ): Tour['destinations'][number] => ({
    name,
    position: findViewpoint(getSiteOutline(plan, site), streetPositions),
  });
  const stops = [
    ...SIGHTS.map(({ names, site }) => createDestination(names.en, site)),
    createDestination('Ferry Steps', SITES.ferrySteps),
    createDestination('Flood Memorial', SITES.floodMemorial),
  ];
  return {
    destinations: [
      ...stops,
      createDestination('Untagged building', SITES.untaggedBuilding),
      {
        name: 'Open fields',
        position: findNearestPosition(
          projectPoint(OPEN_FIELDS_POINT),
          streetPositions,
        ),
      },
    ],
    path: routeOverNearbyStreets(
      osmElements,
      stops.map(({ position }) => position),
    ),
  };
}
