import { type ApiErrorCode, type Place } from '@hereabouts/contracts';
import { compareShallow } from 'mobx';
import { useCallback, useState } from 'react';
import { useRequest } from './useRequest';
import { useStores } from './useStores';

interface PlacesRequest {
  /** Those that have loaded, in the order of `placeIds`. */
  places: Place[];
  /** False as soon as the phone has every place, in any language. */
  isLoading: boolean;
  errorCode?: ApiErrorCode;
  retryRequest(): void;
}

/** Loads the places that the phone lacks. The caller must be an `observer`. */
export function usePlaces(placeIds: readonly string[]): PlacesRequest {
  const store = useStores().places;
  // An equal array must not repeat the request.
  const [requestedIds, setRequestedIds] = useState(placeIds);
  if (!compareShallow(placeIds, requestedIds)) {
    setRequestedIds(placeIds);
  }
  const { isLoading, errorCode, retryRequest } = useRequest(
    useCallback(() => store.loadPlaces(requestedIds), [requestedIds, store]),
  );
  const places = store.getPlaces(placeIds);
  return places.length === placeIds.length
    ? { places, isLoading: false, retryRequest }
    : { places, isLoading, errorCode, retryRequest };
}
