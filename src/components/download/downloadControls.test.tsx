import { render, screen } from '@testing-library/react-native';
import { createWrapper } from '../../../tests/support/createWrapper';
import { buildStops, FakeBackend } from '../../../tests/support/FakeBackend';
import {
  pressControl,
  setConnectivity,
} from '../../../tests/support/interactions';
import { delayFiles, failCalls } from '../../../tests/support/stores';
import { DownloadAction } from './DownloadAction';
import { DownloadBar } from './DownloadBar';

const stops = buildStops(2);
let app;

beforeEach(async () => {
  app = await new FakeBackend().launchPhone();
});

function pressButton(name: string) {
  return pressControl(app.services, 'button', name);
}

describe('DownloadBar', () => {
  beforeEach(async () => {
    const { route } = await app.stores.routes.createRoute({
      name: 'Old Town',
      stops,
    });
    render(<DownloadBar route={route} />, {
      wrapper: createWrapper(app.rootStore),
    });
  });

  test('shows the size of the finished download', async () => {
    await pressButton('Download');

    expect(screen.getByText('Downloaded · 0.1 MB')).toBeOnTheScreen();
  });

  test('shows the progress of a running download', async () => {
    delayFiles(app, /tiles/);

    await pressButton('Download');

    expect(
      screen.getByText(/^Downloading · 0.1 of [\d.]+ MB$/),
    ).toBeOnTheScreen();
  });

  test('Cancel discards a running download', async () => {
    delayFiles(app);
    await pressButton('Download');

    await pressButton('Cancel download');

    expect(app.stores.downloads.items).toEqual([]);
  });

  test('offers Retry after a failure', async () => {
    failCalls(app, 'getEpisode', 'sourcesUnavailable');

    await pressButton('Download');

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});

describe('DownloadAction', () => {
  beforeEach(() => {
    render(<DownloadAction place={stops[0]} />, {
      wrapper: createWrapper(app.rootStore),
    });
  });

  test('downloads the place with one tap', async () => {
    await pressButton('Download');

    expect(
      screen.getByRole('button', { name: 'Downloaded' }),
    ).toBeOnTheScreen();
  });

  test.each([
    [{ isWifi: false }, 'Waiting for Wi-Fi'],
    [{ isOnline: false }, 'Waiting for a connection'],
  ])('explains why the download waits with %j', async (state, expectedText) => {
    await setConnectivity(app.services, state);

    await pressButton('Download');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
