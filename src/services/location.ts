import type { Position } from '@hereabouts/contracts';
import type { Unsubscribe } from './system';

export interface LocationFix extends Position {
  timestampMs: number;
  accuracyM: number;
  /** As reported: phones use -1 or 0 when the speed is unknown. */
  speedMps?: number;
}

/** None of these ends a watch. */
export type LocationError = 'denied' | 'servicesOff' | 'unavailable';

export interface LocationWatch {
  /** Keeps fixes coming while the screen is locked. */
  isBackground: boolean;
  onFix(fix: LocationFix): void;
  onError(error: LocationError): void;
}

export interface LocationService {
  /** At most one watch is active at a time. */
  watchPosition(watch: LocationWatch): Unsubscribe;
}
