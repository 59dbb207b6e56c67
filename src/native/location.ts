import { SECOND_MS } from '@hereabouts/contracts';
import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import type {
  LocationError,
  LocationFix,
  LocationService,
} from '../services/location';

/** About 3 m of walking. iOS ignores it and delivers a fix each second. */
const FIX_INTERVAL_MS = 2 * SECOND_MS;
/** An older cached fix could trigger a place that the user has left. */
const MAX_FIX_AGE_MS = 15 * SECOND_MS;
/** Android uses one error code for this and for a lost signal. */
const SERVICES_OFF_MESSAGE = 'No location provider available.';

/** iOS ignores `maximumAge` in a watch, and marks an invalid fix as negative. */
function isUsable({ coords, timestamp }: GeolocationResponse): boolean {
  return (
    Platform.OS === 'android' ||
    (coords.accuracy >= 0 && Date.now() - timestamp <= MAX_FIX_AGE_MS)
  );
}

function convertFix({ coords, timestamp }: GeolocationResponse): LocationFix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    timestampMs: timestamp,
    accuracyM: coords.accuracy,
    speedMps: coords.speed ?? undefined,
  };
}

function convertError(error: GeolocationError): LocationError {
  if (error.code === error.PERMISSION_DENIED) {
    return 'denied';
  }
  return error.message === SERVICES_OFF_MESSAGE ? 'servicesOff' : 'unavailable';
}

export const location: LocationService = {
  watchPosition({ isBackground, onFix, onError }) {
    Geolocation.setRNConfiguration({
      // On iOS the library enables background updates only while it requests
      // "Always". A background watch has that permission, so no prompt shows.
      skipPermissionRequests: !(Platform.OS === 'ios' && isBackground),
      authorizationLevel: 'always',
      locationProvider: 'playServices',
    });
    const watchId = Geolocation.watchPosition(
      (response) => isUsable(response) && onFix(convertFix(response)),
      (error) => onError(convertError(error)),
      {
        enableHighAccuracy: true,
        distanceFilter: 0,
        interval: FIX_INTERVAL_MS,
        maximumAge: MAX_FIX_AGE_MS,
      },
    );
    return () => Geolocation.clearWatch(watchId);
  },
};
