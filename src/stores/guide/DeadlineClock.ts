import type { Clock, Unsubscribe } from '../../services/system';

interface Deadline {
  dueMs: number;
  callback(): void;
  cancelTimer: Unsubscribe;
}

/**
 * The guide's clock. System timers can stall on a locked phone, so location and
 * audio events also run the timers whose deadline has passed.
 */
export class DeadlineClock implements Clock {
  private readonly deadlines = new Set<Deadline>();
  private isStopped = false;

  constructor(private readonly clock: Clock) {}

  stop(): void {
    this.isStopped = true;
    this.deadlines.forEach((deadline) => this.removeDeadline(deadline));
  }

  getTimeMs(): number {
    return this.clock.getTimeMs();
  }

  /** Does nothing after `stop`, which a late reply can outlive. */
  startTimer(callback: () => void, delayMs: number): Unsubscribe {
    if (this.isStopped) {
      return () => undefined;
    }
    const deadline: Deadline = {
      callback,
      dueMs: this.getTimeMs() + delayMs,
      cancelTimer: this.clock.startTimer(
        () => this.runDeadline(deadline),
        delayMs,
      ),
    };
    this.deadlines.add(deadline);
    return () => this.removeDeadline(deadline);
  }

  startInterval(callback: () => void, intervalMs: number): Unsubscribe {
    const runCallback = (): void => {
      cancelTimer = this.startTimer(runCallback, intervalMs);
      callback();
    };
    let cancelTimer = this.startTimer(runCallback, intervalMs);
    return () => cancelTimer();
  }

  runOverdueTimers(): void {
    for (const deadline of this.deadlines) {
      if (deadline.dueMs < this.getTimeMs()) {
        this.runDeadline(deadline);
      }
    }
  }

  private runDeadline(deadline: Deadline): void {
    this.removeDeadline(deadline);
    deadline.callback();
  }

  private removeDeadline(deadline: Deadline): void {
    deadline.cancelTimer();
    this.deadlines.delete(deadline);
  }
}
