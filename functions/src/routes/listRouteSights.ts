import {
  ApiError,
  decodePath,
  getBounds,
  getBoundsCenter,
  getDistanceToPlaceM,
  getNearestPathPoint,
  padBounds,
  type ApiResponse,
  type ParsedRequest,
} from '@hereabouts/contracts';
import type { Dependencies } from '../core/dependencies';
import { listSights } from '../places/listSights';
import { listTopicAreas } from '../places/map/areaLookup';
import { listUnplayablePlaces } from './listUnplayablePlaces';
import { readStopPositions } from './readStopPositions';

/** Covers the detours that the line makes outside the bounds of its stops. */
const SEARCH_PADDING_M = 300;
/** The largest trigger radius: a sight farther from the line never plays. */
const MAX_LINE_DISTANCE_M = 80;

export async function listRouteSights(
  dependencies: Dependencies,
  { stopPlaceIds, pathPolyline, language }: ParsedRequest<'listRouteSights'>,
): Promise<ApiResponse<'listRouteSights'>> {
  const stops = await readStopPositions(dependencies, stopPlaceIds);
  const path = pathPolyline ? decodePath(pathPolyline) : stops;
  const { places, areas, isPartial } = await listSights(
    dependencies,
    padBounds(getBounds(stops), SEARCH_PADDING_M),
    language,
  );
  if (isPartial && places.length === 0) {
    throw new ApiError(
      'sourcesUnavailable',
      'a provider failed or was late, and the others returned no places',
    );
  }
  const sights = places.filter(
    (place) =>
      !stopPlaceIds.includes(place.id) &&
      getDistanceToPlaceM(getNearestPathPoint(place, path), place) <=
        MAX_LINE_DISTANCE_M,
  );
  const unplayableSights = await listUnplayablePlaces(
    dependencies,
    sights,
    language,
  );
  const playableSights = sights.filter(
    (place) => !unplayableSights.includes(place),
  );
  const center = getBoundsCenter(getBounds(stops));
  return {
    sights: playableSights.slice(0, stops.length),
    areas: listTopicAreas(areas, center),
  };
}
