import { HOUR_MS } from '@hereabouts/contracts';
import {
  DEFAULT_TIMEOUTS_MS,
  type TimeoutsMs,
} from '../functions/src/core/timeouts';

/** No result depends on the machine's speed unless a test shortens a timeout. */
export const TEST_TIMEOUTS_MS = Object.fromEntries(
  Object.keys(DEFAULT_TIMEOUTS_MS).map((name) => [name, HOUR_MS]),
) as TimeoutsMs;
