import {
  addOffset,
  getDistanceM,
  getOffset,
  type Position,
} from '@hereabouts/contracts';
import type { Clock, Unsubscribe } from '../../src/services/system';
import type { FakeLocation } from './FakeLocation';

const FIX_INTERVAL_MS = 1000;

/** Emits one fix per second, standing still or moving along a path. */
export class SimulatedWalker {
  accuracyM = 5;
  /** 8.6 km/h: fast, but under the trigger's limit of 10 km/h. */
  speedMps = 2.4;
  private waypoints: Position[] = [];
  private cancelTimer?: Unsubscribe;

  constructor(
    private readonly location: FakeLocation,
    private readonly clock: Clock,
  ) {}

  jumpToPosition(position: Position): void {
    this.walkPath([position]);
  }

  /** Jumps to the first position and walks through the others. */
  walkPath([start, ...waypoints]: Position[]): void {
    this.waypoints = waypoints;
    this.reportPosition(start);
  }

  stopWalking(): void {
    this.waypoints = [];
  }

  stopFixes(): void {
    this.cancelTimer?.();
  }

  private reportPosition(position: Position): void {
    this.stopFixes();
    this.cancelTimer = this.clock.startTimer(
      () => this.reportPosition(this.advancePosition(position, this.speedMps)),
      FIX_INTERVAL_MS,
    );
    this.location.emitFix({ ...position, accuracyM: this.accuracyM });
  }

  private advancePosition(position: Position, stepM: number): Position {
    const [waypoint] = this.waypoints;
    if (!waypoint) {
      return position;
    }
    const distanceM = getDistanceM(position, waypoint);
    if (distanceM <= stepM) {
      this.waypoints.shift();
      return this.advancePosition(waypoint, stepM - distanceM);
    }
    const { eastM, northM } = getOffset(position, waypoint);
    const fraction = stepM / distanceM;
    return addOffset(position, {
      eastM: eastM * fraction,
      northM: northM * fraction,
    });
  }
}
