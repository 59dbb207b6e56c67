import { act, screen } from '@testing-library/react-native';
import { listAudioTitles } from '../support/guide';
import { advanceSeconds, pressControl } from '../support/interactions';
import {
  createPhone,
  launchApp,
  launchSignedInApp,
} from '../support/launchApp';
import { ARRIVAL_SEC, moveToDestination } from '../support/sampleTown';

const PALACE_SENTENCE = /^The River Palace is a Renaissance residence/;
/** An area episode starts after 60 s of silence. */
const LONG_SILENCE_SEC = 70;

async function startWalk(destinationName: string, preferences = {}) {
  const phone = await createPhone(destinationName);
  const { rootStore, killApp } = await launchSignedInApp(phone);
  await act(() => rootStore.stores.preferences.updatePreferences(preferences));
  await advanceSeconds(phone, ARRIVAL_SEC);
  await pressControl(phone, 'button', 'Start walk');
  return { phone, killApp, stores: rootStore.stores };
}

test('acceptance check 2: a place 30 m away plays, with its transcript and sources', async () => {
  const { phone } = await startWalk('River Palace');

  expect(phone.audioPlayer.activeRequest?.title).toBe('River Palace');
  expect(screen.getByText(PALACE_SENTENCE)).toBeOnTheScreen();
  await pressControl(phone, 'button', /^Sources/);
  expect(
    screen.getAllByRole('link', { name: /^Wikipedia/ })[0],
  ).toHaveTextContent(/River Palace/);
});

test('acceptance check 3: a place that is reached again does not replay', async () => {
  const { phone } = await startWalk('River Palace');
  await pressControl(phone, 'button', 'Skip');
  await moveToDestination(phone, 'Lindenfurt Cathedral');
  await pressControl(phone, 'button', 'Skip');

  await moveToDestination(phone, 'River Palace');

  expect(listAudioTitles(phone)).toEqual([
    'River Palace',
    'Lindenfurt Cathedral',
  ]);
});

test('acceptance check 4: a building without sources or notable tags has no episode and no error', async () => {
  const { phone, stores } = await startWalk('Untagged building');

  await advanceSeconds(phone, ARRIVAL_SEC);

  expect(stores.nearby.serverResponse).toMatchObject({ isPartial: false });
  expect(listAudioTitles(phone)).toEqual([]);
  expect(screen.queryByText('Couldn’t prepare this place')).toBeNull();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('episodes mode plays an area episode when no place is in range', async () => {
  const { phone } = await startWalk('Untagged building', {
    betweenMode: 'episodes',
  });

  await advanceSeconds(phone, LONG_SILENCE_SEC);

  expect(listAudioTitles(phone)).toHaveLength(1);
  expect(screen.getByText('About this area')).toBeOnTheScreen();
});

test('acceptance check 11: music mode plays no area episode', async () => {
  const { phone } = await startWalk('Untagged building', {
    betweenMode: 'music',
  });

  await advanceSeconds(phone, LONG_SILENCE_SEC);

  expect(listAudioTitles(phone)).toEqual([]);
  expect(screen.getByRole('heading')).toHaveTextContent('Keep walking');
});

test('a walk continues after a kill without repeating its places', async () => {
  const { phone, killApp } = await startWalk('River Palace');
  killApp();
  await launchApp(phone);

  await pressControl(phone, 'button', 'Continue walk');
  await advanceSeconds(phone, ARRIVAL_SEC);
  await moveToDestination(phone, 'Lindenfurt Cathedral');
  await pressControl(phone, 'button', 'End walk');

  expect(listAudioTitles(phone)).toEqual([
    'River Palace',
    'Lindenfurt Cathedral',
  ]);
  const { walks } = await act(() => phone.api.callFunction('listWalks', {}));
  expect(walks.map(({ playedPlaceIds }) => playedPlaceIds.length)).toEqual([2]);
});
