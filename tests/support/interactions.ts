import { SECOND_MS } from '@hereabouts/contracts';
import { act, fireEvent, screen } from '@testing-library/react-native';
import type { Role } from 'react-native';
import type { NetworkState } from '../../src/services/system';

export function advanceSeconds(phone, durationSec: number) {
  return act(() => phone.clock.advanceTime(durationSec * SECOND_MS));
}

/** Runs `changeState`, and waits for the work that it starts and that needs no timer. */
export function runUntilIdle(phone, changeState: () => unknown) {
  return act(async () => {
    await changeState();
    await phone.clock.advanceTime(0);
  });
}

/** Also waits for the work that the press starts and that needs no timer. */
export async function pressControl(phone, role: Role, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceSeconds(phone, 0);
}

export function setConnectivity(phone, state: Partial<NetworkState>) {
  return runUntilIdle(phone, () => phone.connectivity.setState(state));
}
