import {
  ApiError,
  DETOUR_FACTOR,
  estimateRouteMinutes,
  getPathLengthM,
  getSuggestedStopCount,
  padBounds,
  ROUTE_STOP_RANGE,
  type ApiResponse,
  type Bounds,
  type Language,
  type ParsedRequest,
  type Place,
  type Position,
  type RouteGeometry,
} from '@hereabouts/contracts';
import type { Dependencies } from '../core/dependencies';
import { getCellBounds } from '../places/cells';
import { listSights } from '../places/listSights';
import { listContainingAreas } from '../places/map/areaLookup';
import { listUnplayablePlaces } from './listUnplayablePlaces';
import { measureStops } from './measureRoute';
import { FIT_RANGE, selectStops, type RouteConstraints } from './selectStops';

/** All requests from one cell share one cached query per radius. */
const SEARCH_CELL_SIZE_M = 1000;

interface SuggestionConstraints extends RouteConstraints {
  language: Language;
}

interface Suggestion {
  stops: Place[];
  geometry: RouteGeometry;
  /** How far the share of the duration lies outside `FIT_RANGE`; 0 inside it. */
  fitError: number;
}

/** Reaches one cell per started hour, and at most three, beyond the user's cell. */
function getSearchBounds(position: Position, durationMinutes: number): Bounds {
  const cellCount = Math.min(3, Math.ceil(durationMinutes / 60));
  return padBounds(
    getCellBounds(position, SEARCH_CELL_SIZE_M),
    cellCount * SEARCH_CELL_SIZE_M,
  );
}

/** Checks only the selected stops, because each check is a Firestore read. */
async function selectPlayableStops(
  dependencies: Dependencies,
  places: Place[],
  constraints: SuggestionConstraints,
): Promise<Place[]> {
  const stops = selectStops(places, constraints);
  const unplayableStops = await listUnplayablePlaces(
    dependencies,
    stops,
    constraints.language,
  );
  if (unplayableStops.length === 0) {
    return stops;
  }
  return selectPlayableStops(
    dependencies,
    places.filter((place) => !unplayableStops.includes(place)),
    constraints,
  );
}

async function planRoute(
  dependencies: Dependencies,
  places: Place[],
  constraints: SuggestionConstraints,
): Promise<Suggestion | undefined> {
  const stops = await selectPlayableStops(dependencies, places, constraints);
  if (stops.length === 0) {
    return undefined;
  }
  const geometry = await measureStops(dependencies, stops);
  const share =
    estimateRouteMinutes(geometry.distanceM, stops.length) /
    constraints.durationMinutes;
  const fitError = Math.max(0, FIT_RANGE.min - share, share - FIT_RANGE.max);
  return { stops, geometry, fitError };
}

/** Rivers and slopes add detours, so a misfit is planned again with the measured factor. */
async function planFittingRoute(
  dependencies: Dependencies,
  places: Place[],
  constraints: SuggestionConstraints,
): Promise<Suggestion | undefined> {
  const first = await planRoute(dependencies, places, constraints);
  if (!first || first.fitError === 0 || first.geometry.isApproximate) {
    return first;
  }
  const second = await planRoute(dependencies, places, {
    ...constraints,
    detourFactor: first.geometry.distanceM / getPathLengthM(first.stops),
  });
  return second && second.fitError < first.fitError ? second : first;
}

export async function suggestRoute(
  dependencies: Dependencies,
  { position, durationMinutes, language }: ParsedRequest<'suggestRoute'>,
): Promise<ApiResponse<'suggestRoute'>> {
  const { places, areas, isPartial } = await listSights(
    dependencies,
    getSearchBounds(position, durationMinutes),
    language,
  );
  const stopCount = getSuggestedStopCount(durationMinutes);
  const suggestion = await planFittingRoute(dependencies, places, {
    start: position,
    durationMinutes,
    stopCount,
    detourFactor: DETOUR_FACTOR,
    language,
  });
  if (!suggestion && isPartial) {
    throw new ApiError(
      'sourcesUnavailable',
      'a provider failed or was late, and the others returned too few places',
    );
  }
  if (!suggestion) {
    throw new ApiError(
      'tooFewPlaces',
      `fewer than ${ROUTE_STOP_RANGE.min} places with an episode are reachable within durationMinutes ${durationMinutes}`,
    );
  }
  return {
    stops: suggestion.stops,
    geometry: suggestion.geometry,
    requestedStopCount: stopCount,
    areaName: listContainingAreas(areas, suggestion.stops).at(-1)?.name,
  };
}
