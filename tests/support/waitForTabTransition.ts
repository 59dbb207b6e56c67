import { setTimeout as waitForTimeout } from 'node:timers/promises';
import { act } from '@testing-library/react-native';

/** Longer than each of the tab navigator's timers, so that they run first. */
const TIMEOUT_MS = 50;

/**
 * After a mount or a tab change, the tab navigator sets its state from two
 * consecutive timers. In the acceptance tests they are real, and must run
 * inside `act`.
 */
export function waitForTabTransition() {
  return act(async () => {
    await waitForTimeout(TIMEOUT_MS);
    await waitForTimeout(TIMEOUT_MS);
  });
}
