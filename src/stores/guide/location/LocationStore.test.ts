import { launchGuide, launchWalk } from '../../../../tests/support/guide';

test('stops watching in the background outside a walk', async () => {
  const { services } = await launchGuide();

  services.appLifecycle.setForeground(false);

  expect(services.location.watch).toBeUndefined();
});

test('watches in the background during a walk', async () => {
  const { services } = await launchWalk();

  services.appLifecycle.setForeground(false);

  expect(services.location.watch?.isBackground).toBe(true);
});

test.each([
  [5, 'good'],
  [15, 'weak'],
])(
  'after %d s of inaccurate fixes, the signal is %s',
  async (durationSec, expectedSignal) => {
    const app = await launchWalk();
    app.walker.accuracyM = 200;

    await app.advanceSeconds(durationSec);

    expect(app.location.signal).toBe(expectedSignal);
  },
);

test('reports a lost signal after 60 s without a fix', async () => {
  const app = await launchWalk();
  app.walker.stopFixes();

  await app.advanceSeconds(60);

  expect(app.location.signal).toBe('lost');
});

test('reports that location services are off', async () => {
  const app = await launchWalk();

  app.services.location.emitError('servicesOff');

  expect(app.location.problem).toBe('servicesOff');
});

test('clears the services problem on the next fix', async () => {
  const app = await launchWalk();
  app.services.location.emitError('servicesOff');

  await app.advanceSeconds(1);

  expect(app.location.problem).toBeUndefined();
});

test('notices a permission that is revoked during a walk', async () => {
  const app = await launchWalk();
  app.services.permissions.statuses.location = 'blocked';

  app.services.location.emitError('denied');
  await app.advanceSeconds(0);

  expect(app.location.problem).toBe('blocked');
});
