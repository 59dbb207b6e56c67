import { buildEpisode } from '../../../tests/support/builders';
import { FakeBackend } from '../../../tests/support/FakeBackend';
import { restartOffline, setNetwork } from '../../../tests/support/stores';

const DRAFT = {
  sentenceIndexes: [1],
  category: 'factWrong',
  note: 'It is a sawmill.',
};
let backend;
let phone;

beforeEach(async () => {
  backend = new FakeBackend();
  phone = await backend.launchPhone();
  await setNetwork(phone, { isOnline: false });
  await phone.stores.reports.submitReport(buildEpisode(), DRAFT);
});

test('an offline report waits to be sent, also after a restart', async () => {
  const { stores } = await restartOffline(phone);

  expect(stores.reports.items).toMatchObject([
    { ...DRAFT, episodeTitle: 'Old Mill', state: 'waitingToSend' },
  ]);
});

test('an offline report is open after reconnecting', async () => {
  await setNetwork(phone, { isOnline: true });

  expect([...backend.reports.values()]).toMatchObject([DRAFT]);
  expect(phone.stores.reports.items[0].state).toBe('open');
});

test('a refresh shows a rejection with its reason', async () => {
  await setNetwork(phone, { isOnline: true });
  const [report] = backend.reports.values();
  const rejection = {
    state: 'rejected',
    rejectionReason: 'The source agrees.',
  };
  backend.reports.set(report.id, { ...report, ...rejection });

  await phone.stores.reports.refreshFromServer();

  expect(phone.stores.reports.items).toMatchObject([rejection]);
});

test('an oversized note never enters the outbox', async () => {
  const draft = { ...DRAFT, note: 'x'.repeat(501) };

  await expect(
    phone.stores.reports.submitReport(buildEpisode(), draft),
  ).rejects.toThrow();

  expect(phone.stores.outbox.pendingCount).toBe(1);
});
