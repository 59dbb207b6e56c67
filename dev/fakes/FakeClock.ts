import { setImmediate as flushPromises } from 'node:timers/promises';
import type { Clock, Unsubscribe } from '../../src/services/system';

interface Timer {
  dueMs: number;
  callback(): void;
}

/** Simulated time for tests and benchmarks. */
export class FakeClock implements Clock {
  private readonly timers = new Set<Timer>();
  private readonly blockingOperations: Promise<unknown>[] = [];

  constructor(private timeMs = Date.parse('2027-01-01T12:00:00Z')) {}

  get timerCount(): number {
    return this.timers.size;
  }

  getTimeMs(): number {
    return this.timeMs;
  }

  startTimer(callback: () => void, delayMs: number): Unsubscribe {
    const timer = { callback, dueMs: this.timeMs + delayMs };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  }

  /** Runs due timers in order, and pending promise callbacks between them. */
  async advanceTime(durationMs: number): Promise<void> {
    const endMs = this.timeMs + durationMs;
    while (true) {
      await this.waitUntilIdle();
      const [timer] = [...this.timers].sort(
        (left, right) => left.dueMs - right.dueMs,
      );
      if (!timer || timer.dueMs > endMs) {
        break;
      }
      this.timers.delete(timer);
      this.timeMs = Math.max(this.timeMs, timer.dueMs);
      timer.callback();
    }
    this.timeMs = endMs;
  }

  /** Moves the time without running timers, as on a locked phone. */
  skipTime(durationMs: number): void {
    this.timeMs += durationMs;
  }

  /** Keeps the time from advancing until `operation`, real I/O, has settled. */
  blockUntil(operation: Promise<unknown>): void {
    this.blockingOperations.push(operation);
  }

  private async waitUntilIdle(): Promise<void> {
    do {
      await Promise.allSettled(this.blockingOperations.splice(0));
      await flushPromises();
    } while (this.blockingOperations.length > 0);
  }
}
