import type { Position } from '@hereabouts/contracts';
import type {
  LocationError,
  LocationFix,
  LocationService,
  LocationWatch,
} from '../../src/services/location';
import type { Clock, Unsubscribe } from '../../src/services/system';

type PartialFix = Position & Partial<LocationFix>;

export class FakeLocation implements LocationService {
  /** Present while the app watches the position. */
  watch?: LocationWatch;
  private lastFix?: PartialFix;

  constructor(private readonly clock: Clock) {}

  /** Like a phone, it delivers the current position to a new watch. */
  watchPosition(watch: LocationWatch): Unsubscribe {
    this.watch = watch;
    Promise.resolve().then(() => this.lastFix && this.emitFix(this.lastFix));
    return () => {
      if (this.watch === watch) {
        this.watch = undefined;
      }
    };
  }

  emitFix(fix: PartialFix): void {
    const {
      lat,
      lon,
      speedMps,
      accuracyM = 5,
      timestampMs = this.clock.getTimeMs(),
    } = fix;
    this.lastFix = fix;
    this.watch?.onFix({ lat, lon, speedMps, accuracyM, timestampMs });
  }

  emitError(error: LocationError): void {
    this.watch?.onError(error);
  }
}
