import { setTimeout } from 'node:timers/promises';
import { act, fireEvent, screen } from '@testing-library/react-native';
import type { Role } from 'react-native';
import type { NetworkState } from '../../src/services/system';

/** Exceeds the real timer with which the tab navigator ends a transition. */
const TAB_TRANSITION_MS = 100;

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
  if (role === 'tab') {
    await act(() => setTimeout(TAB_TRANSITION_MS));
  }
  await act(() => phone.clock.advanceTime(0));
}

export function setConnectivity(phone, state: Partial<NetworkState>) {
  return runUntilIdle(phone, () => phone.connectivity.setState(state));
}
