import {
  type ApiResponse,
  type Language,
  type Place,
  type Position,
} from '@hereabouts/contracts';
import { type LibraryContext } from '../library/libraryStores';

/** The candidates, or the nearest sight when there are none. */
export function listResponsePlaces({
  places,
  nearestSight,
}: ApiResponse<'listNearbyPlaces'>): Place[] {
  return nearestSight ? [nearestSight] : places;
}

/** Offline, downloads answer. A failed call rejects with its `ApiError`. */
export async function loadPlacesAround(
  { downloads, network, places, services }: LibraryContext,
  { lat, lon }: Position,
  language: Language,
): Promise<ApiResponse<'listNearbyPlaces'>> {
  const position = { lat, lon };
  const downloaded = downloads.listNearbyPlaces(position);
  if (!network.isOnline && downloaded.places.length > 0) {
    return downloaded;
  }
  const response = await services.api.callFunction('listNearbyPlaces', {
    position,
    language,
  });
  places.rememberPlaces(listResponsePlaces(response), language);
  return response;
}
