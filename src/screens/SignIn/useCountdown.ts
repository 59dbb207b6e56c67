import { SECOND_MS } from '@hereabouts/contracts';
import { useEffect, useState } from 'react';
import { useRootStore } from '../../hooks/useStores';

interface Countdown {
  /** Rounded up to whole seconds. */
  remainingMs: number;
  restartCountdown(): void;
}

/** Counts towards a deadline, because timers stop while the user is in the mail app. */
export function useCountdown(durationMs: number): Countdown {
  const { clock } = useRootStore().services;
  const [timeMs, setTimeMs] = useState(() => clock.getTimeMs());
  const [deadlineMs, setDeadlineMs] = useState(timeMs + durationMs);

  useEffect(() => {
    if (timeMs >= deadlineMs) {
      return undefined;
    }
    return clock.startTimer(() => setTimeMs(clock.getTimeMs()), SECOND_MS);
  }, [clock, deadlineMs, timeMs]);

  function restartCountdown(): void {
    const startMs = clock.getTimeMs();
    setTimeMs(startMs);
    setDeadlineMs(startMs + durationMs);
  }

  const remainingSec = Math.max(
    0,
    Math.ceil((deadlineMs - timeMs) / SECOND_MS),
  );
  return { remainingMs: remainingSec * SECOND_MS, restartCountdown };
}
