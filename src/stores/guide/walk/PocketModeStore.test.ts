import {
  createTownServices,
  launchGuide,
  launchWalk,
} from '../../../../tests/support/guide';
import { buildPlaceAt } from '../../../../tests/support/positions';

type App = Awaited<ReturnType<typeof launchWalk>>;

const places = [buildPlaceAt('Mill', 100)];

test.each([
  [10, 'Next: Mill'],
  [70, 'Mill'],
])('after %d m, titles the notification "%s"', async (eastM, expectedTitle) => {
  const app = await launchWalk(createTownServices({ places }));

  await app.moveTo(eastM);

  expect(app.services.foregroundService.notification?.title).toBe(
    expectedTitle,
  );
});

test('translates the notification when the language changes', async () => {
  const app = await launchWalk(createTownServices({ places }));

  await app.preferences.updatePreferences({ language: 'nb' });
  await app.advanceSeconds(0);

  expect(app.services.foregroundService.notification?.title).toBe(
    'Neste: Mill',
  );
});

test('offers Play after the notification’s Pause', async () => {
  const app = await launchWalk();

  app.services.foregroundService.pressAction('pause');
  await app.advanceSeconds(0);

  expect(app.services.foregroundService.notification?.actions).toEqual([
    { id: 'play', label: 'Play' },
    { id: 'endWalk', label: 'End walk' },
  ]);
});

test('keeps the service running beyond 3 minutes in the background', async () => {
  const app = await launchWalk();

  app.services.appLifecycle.setForeground(false);
  await app.advanceSeconds(240);

  expect(app.services.foregroundService.notification).toBeDefined();
});

test('does not start the service when location is refused', async () => {
  const app = await launchGuide();
  app.services.permissions.statuses.location = 'blocked';

  app.walkLifecycle.startWalk();
  await app.advanceSeconds(0);
  app.permissions.answerExplanation(false);
  await app.advanceSeconds(0);

  expect(app.services.foregroundService.notification).toBeUndefined();
});

test.each([
  ['granted', false],
  ['blocked', true],
] as const)(
  'when background location becomes %s, keeps the screen on: %s',
  async (status, isExpected) => {
    const app = await launchWalk();

    app.services.permissions.statuses.backgroundLocation = status;
    app.services.appLifecycle.setForeground(true);
    await app.advanceSeconds(0);

    expect(app.services.foregroundService.isScreenAwake).toBe(isExpected);
  },
);

test('needs the screen on when the service fails to start', async () => {
  const services = createTownServices();
  services.foregroundService.startService = () =>
    Promise.reject(new Error('injected failure'));

  const app = await launchWalk(services);

  expect(app.pocketMode.needsScreenOn).toBe(true);
});

test.each<[string, (app: App) => void]>([
  ['End walk', (app) => app.services.foregroundService.pressAction('endWalk')],
  ['stopping the stores', (app) => app.rootStore.stop()],
])(
  '%s leaves no watch, timer, service or wake lock',
  async (_description, runAction) => {
    const services = createTownServices({ places });
    services.api.handlers.saveWalk = () => ({});
    services.permissions.statuses.backgroundLocation = 'blocked';
    const app = await launchWalk(services);
    services.appLifecycle.setForeground(false);
    await app.moveTo(70);
    // Their timers are not the walk's.
    app.walker.stopFixes();
    app.tiles.stop();

    runAction(app);
    await app.advanceSeconds(0);

    expect(services).toMatchObject({
      location: { watch: undefined },
      clock: { timerCount: 0 },
      foregroundService: { notification: undefined, isScreenAwake: false },
    });
  },
);
