import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { advanceSeconds, pressControl } from '../support/interactions';
import { createPhone, launchSignedInApp } from '../support/launchApp';
import { moveToDestination } from '../support/sampleTown';

const STOP_NAMES = ['Roman Basilica', 'Imperial Baths'];

async function searchAndSavePlace(phone, name: string) {
  fireEvent.changeText(screen.getByLabelText('Sight or town'), name);
  await advanceSeconds(phone, 1);
  await pressControl(phone, 'button', name);
  await pressControl(phone, 'button', 'Save');
  await pressControl(phone, 'button', 'Back');
}

/** Saves `STOP_NAMES` and enters them as a named route, without saving it. */
async function draftRoute() {
  const phone = await createPhone('Untagged building');
  await launchSignedInApp(phone);
  await advanceSeconds(phone, 1);
  await pressControl(phone, 'button', 'Search a place');
  for (const name of STOP_NAMES) {
    await searchAndSavePlace(phone, name);
  }
  await pressControl(phone, 'button', 'Back');
  await pressControl(phone, 'tab', 'Routes');
  await pressControl(phone, 'button', 'New route');
  for (const name of STOP_NAMES) {
    fireEvent.press(screen.getByRole('checkbox', { name }));
  }
  await pressControl(phone, 'button', 'Continue · 2 stops');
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
  await pressControl(phone, 'button', 'Save route');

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
  await pressControl(phone, 'button', 'Save route');
  fireEvent.press(screen.getByLabelText('Start'));
  await advanceSeconds(phone, 1);
  expect(screen.getByText('0 of 2 stops', { exact: false })).toBeOnTheScreen();

  await moveToDestination(phone, 'Abbey Church');

  expect(phone.audioPlayer.activeRequest?.title).toBe('Abbey Church');
  expect(
    screen.getByRole('heading', { name: 'Abbey Church' }),
  ).toBeOnTheScreen();
});
