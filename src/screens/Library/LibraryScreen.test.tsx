import { act, screen } from '@testing-library/react-native';
import { buildEpisode, buildWalk } from '../../../tests/support/builders';
import {
  buildNumberedPlace,
  FakeBackend,
  WALK_PAGE_SIZE,
} from '../../../tests/support/FakeBackend';
import {
  pressControl,
  setConnectivity,
} from '../../../tests/support/interactions';
import { renderGuide } from '../../../tests/support/renderGuide';
import { failCalls } from '../../../tests/support/stores';

const place = buildNumberedPlace('way/1');
let backend;
let phone;

beforeEach(() => {
  backend = new FakeBackend();
  phone = backend.createServices();
});

async function openSection(name: string) {
  const app = await renderGuide(phone);
  await pressControl(phone, 'tab', 'Library');
  await pressControl(phone, 'radio', name);
  return app;
}

describe('Walks', () => {
  test('shows the figures of a walk', async () => {
    const walk = buildWalk({ distanceM: 2300, playedPlaceIds: [place.id] });
    backend.walks.set(walk.id, walk);

    await openSection('Walks');

    expect(screen.getByText('2.3 km · 1 h · 1 place')).toBeOnTheScreen();
  });

  test('Show older walks loads the next page', async () => {
    for (let day = 1; day <= WALK_PAGE_SIZE + 1; day += 1) {
      const walk = buildWalk({
        title: `Day ${day}`,
        startedAt: `2026-12-0${day}T12:00:00.000Z`,
      });
      backend.walks.set(walk.id, walk);
    }
    const app = await openSection('Walks');

    await app.pressButton('Show older walks');

    expect(screen.getByText('Day 1')).toBeOnTheScreen();
  });

  test('Retry loads a list that failed', async () => {
    const { listWalks } = phone.api.handlers;
    failCalls({ services: phone }, 'listWalks', 'internal');
    const app = await openSection('Walks');
    phone.api.handlers.listWalks = listWalks;

    await app.pressButton('Retry');

    expect(screen.getByText('No walks yet')).toBeOnTheScreen();
  });
});

describe('Downloads', () => {
  async function downloadPlace() {
    const app = await openSection('Downloads');
    await act(() => app.downloads.downloadPlace(place, 'light'));
    await app.advanceSeconds(0);
    return app;
  }

  test('shows the type, language and size of a download', async () => {
    await downloadPlace();

    expect(screen.getByText('Place · English · 0.1 MB')).toBeOnTheScreen();
  });

  test('Delete removes a download after a confirmation', async () => {
    const app = await downloadPlace();

    await app.pressButton(`Delete: ${place.name}`);
    await app.pressButton('Delete download');

    expect(app.downloads.items).toEqual([]);
  });

  test('Download now runs a download that waits for Wi-Fi', async () => {
    phone.connectivity.setState({ isWifi: false });
    const app = await downloadPlace();
    expect(screen.getByText('Waiting for Wi-Fi')).toBeOnTheScreen();

    await app.pressButton(`Download now: ${place.name}`);

    expect(app.downloads.items).toMatchObject([{ state: 'ready' }]);
  });

  test('Retry finishes a download that a full disk stopped', async () => {
    phone.fileStorage.freeBytes = 0;
    const app = await downloadPlace();
    expect(screen.getByText(/Your phone is full/)).toBeOnTheScreen();
    phone.fileStorage.freeBytes = Infinity;

    await app.pressButton(`Retry: ${place.name}`);

    expect(app.downloads.items).toMatchObject([{ state: 'ready' }]);
  });

  test('Update replaces a download in the previous language', async () => {
    const app = await downloadPlace();
    await act(() => app.preferences.updatePreferences({ language: 'de' }));

    await app.pressButton(/^Aktualisieren: /);

    expect(screen.getByText(/^Ort · Deutsch/)).toBeOnTheScreen();
  });

  test('says that downloads still play while offline', async () => {
    await openSection('Downloads');

    await setConnectivity(phone, { isOnline: false });

    expect(screen.getByRole('alert')).toHaveTextContent(
      'You’re offline. Downloads still play.',
    );
  });
});

test('opening Reports shows a rejection since the last sync, with its reason', async () => {
  const app = await openSection('Walks');
  await act(() =>
    app.reports.submitReport(buildEpisode(), {
      sentenceIndexes: [0],
      category: 'other',
      note: '',
    }),
  );
  await app.advanceSeconds(0);
  const [report] = backend.reports.values();
  backend.reports.set(report.id, {
    ...report,
    state: 'rejected',
    rejectionReason: 'The article agrees.',
  });

  await pressControl(phone, 'radio', 'Reports');

  expect(screen.getByText('Rejected')).toBeOnTheScreen();
  expect(screen.getByText('The article agrees.')).toBeOnTheScreen();
});
