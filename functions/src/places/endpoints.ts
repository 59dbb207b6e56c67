import { HOUR_MS, MINUTE_MS } from '@hereabouts/contracts';
import { defineCallable, defineHttpEndpoint } from '../core/endpoints';
import { getPlaces } from './getPlaces';
import { listNearbyPlaces } from './listNearbyPlaces';
import { servePlacePhoto } from './photos/servePlacePhoto';
import { searchPlaces } from './searchPlaces';

export const placeEndpoints = {
  // A walk refreshes its candidates about 50 times an hour.
  listNearbyPlaces: defineCallable(
    'listNearbyPlaces',
    { rateLimit: { maxCount: 1500, windowMs: HOUR_MS } },
    listNearbyPlaces,
  ),
  getPlaces: defineCallable(
    'getPlaces',
    { rateLimit: { maxCount: 1000, windowMs: HOUR_MS } },
    getPlaces,
  ),
  searchPlaces: defineCallable(
    'searchPlaces',
    { rateLimit: { maxCount: 300, windowMs: HOUR_MS } },
    searchPlaces,
  ),
  getPlacePhoto: defineHttpEndpoint(
    { cors: true, rateLimit: { maxCount: 3000, windowMs: MINUTE_MS } },
    servePlacePhoto,
  ),
};
