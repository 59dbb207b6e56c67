import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { fetchDestination } from '../../dev/controlClient';
import { createPhone, launchSignedInApp } from '../support/launchApp';
import { waitForTabTransition } from '../support/waitForTabTransition';

function advanceSeconds(phone, durationSec: number) {
  return act(() => phone.clock.advanceTime(durationSec * 1000));
}

async function pressButton(phone, name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceSeconds(phone, 0);
}

async function moveToDestination(phone, destinationName: string) {
  await act(async () =>
    phone.walker.jumpToPosition(await fetchDestination(destinationName)),
  );
  await advanceSeconds(phone, 20);
}

const STOP_NAMES = ['Roman Basilica', 'Imperial Baths'];

async function searchAndSavePlace(phone, name: string) {
  fireEvent.changeText(screen.getByLabelText('Sight or town'), name);
  await advanceSeconds(phone, 1);
  await pressButton(phone, name);
  await pressButton(phone, 'Save');
  await pressButton(phone, 'Back');
}

/** Saves `STOP_NAMES` and enters them as a named route, without saving it. */
async function draftRoute() {
  const phone = await createPhone('Untagged building');
  await launchSignedInApp(phone);
  await waitForTabTransition();
  await advanceSeconds(phone, 1);
  await pressButton(phone, 'Search a place');
  for (const name of STOP_NAMES) {
    await searchAndSavePlace(phone, name);
  }
  await pressButton(phone, 'Back');
  fireEvent.press(screen.getByRole('tab', { name: 'Routes' }));
  await waitForTabTransition();
  await pressButton(phone, 'New route');
  for (const name of STOP_NAMES) {
    fireEvent.press(screen.getByRole('checkbox', { name }));
  }
  await pressButton(phone, 'Continue · 2 stops');
  fireEvent.changeText(screen.getByLabelText('Route name'), 'Roman walk');
  return phone;
}

test('acceptance check 7: a route of two saved places shows its new order and its distance', async () => {
  const phone = await draftRoute();

  act(() =>
    fireGestureHandler(getByGestureTestId('drag Roman Basilica'), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationY: 0 },
      { translationY: 80 },
      { state: State.END, translationY: 80 },
    ]),
  );
  await pressButton(phone, 'Save route');

  expect(
    screen.getByRole('button', { name: '1. Imperial Baths' }),
  ).toHaveTextContent(/Start/);
  expect(
    screen.getByRole('button', { name: '2. Roman Basilica' }),
  ).toHaveTextContent(/\d+ m/);
  expect(screen.getByText(/^2 stops · \d+ m · \d+ min$/)).toBeOnTheScreen();
});

test('acceptance check 9: a place off the route still plays', async () => {
  const phone = await draftRoute();
  await pressButton(phone, 'Save route');
  fireEvent.press(screen.getByLabelText('Start'));
  await advanceSeconds(phone, 1);
  expect(screen.getByText('0 of 2 stops', { exact: false })).toBeOnTheScreen();

  await moveToDestination(phone, 'Abbey Church');

  expect(phone.audioPlayer.activeRequest?.title).toBe('Abbey Church');
  expect(
    screen.getByRole('heading', { name: 'Abbey Church' }),
  ).toBeOnTheScreen();
});
