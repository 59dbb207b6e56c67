import { setImmediate as flushPromises } from 'node:timers/promises';
import type { Clock, Unsubscribe } from '../../src/services/system';

interface Timer {
  dueMs: number;
  callback(): void;
  timeout?: ReturnType<typeof setTimeout>;
}

/** Real time that a test against the running backend can move forward. */
export class AdjustableClock implements Clock {
  private offsetMs = 0;
  private readonly timers = new Set<Timer>();
  private readonly blockingOperations: Promise<unknown>[] = [];

  getTimeMs(): number {
    return Date.now() + this.offsetMs;
  }

  startTimer(callback: () => void, delayMs: number): Unsubscribe {
    const timer = { callback, dueMs: this.getTimeMs() + delayMs };
    this.timers.add(timer);
    this.scheduleTimer(timer);
    return () => this.removeTimer(timer);
  }

  /** Runs due timers in order, and waits for the I/O that each one starts. */
  async advanceTime(durationMs: number): Promise<void> {
    const endMs = this.getTimeMs() + durationMs;
    while (true) {
      await this.waitUntilIdle();
      const [timer] = [...this.timers].sort(
        (left, right) => left.dueMs - right.dueMs,
      );
      if (!timer || timer.dueMs > endMs) {
        break;
      }
      this.skipToTime(timer.dueMs);
      this.runTimer(timer);
    }
    this.skipToTime(endMs);
  }

  /** Keeps `advanceTime` from overtaking `operation`, which is real I/O. */
  blockUntil<Result>(operation: Promise<Result>): Promise<Result> {
    this.blockingOperations.push(operation);
    return operation;
  }

  private async waitUntilIdle(): Promise<void> {
    do {
      await Promise.allSettled(this.blockingOperations.splice(0));
      await flushPromises();
    } while (this.blockingOperations.length > 0);
  }

  private skipToTime(timeMs: number): void {
    this.offsetMs += Math.max(0, timeMs - this.getTimeMs());
    this.timers.forEach((timer) => this.scheduleTimer(timer));
  }

  private scheduleTimer(timer: Timer): void {
    clearTimeout(timer.timeout);
    timer.timeout = setTimeout(
      () => this.runTimer(timer),
      Math.max(0, timer.dueMs - this.getTimeMs()),
    );
  }

  private runTimer(timer: Timer): void {
    this.removeTimer(timer);
    timer.callback();
  }

  private removeTimer(timer: Timer): void {
    clearTimeout(timer.timeout);
    this.timers.delete(timer);
  }
}
