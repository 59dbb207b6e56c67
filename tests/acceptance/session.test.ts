import { runUntilIdle } from '../support/interactions';
import { createPhone, launchSignedInApp } from '../support/launchApp';

afterEach(() => jest.restoreAllMocks());

test('returns to sign-in when Firebase Auth has lost its user', async () => {
  const phone = await createPhone();
  const { rootStore } = await launchSignedInApp(phone);
  const { email } = rootStore.session.user;

  await runUntilIdle(phone, async () => {
    await phone.auth.signOut();
    await rootStore.refreshFromServer();
  });

  expect(rootStore.session.expiredEmail).toBe(email);
});

test('a token refresh that fails on the network is not a lost session', async () => {
  const phone = await createPhone();
  const { killApp } = await launchSignedInApp(phone);
  killApp();

  const fetchSpy = jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation(
      async () => new Response('Bad Gateway', { status: 502 }),
    );

  expect(await phone.auth.isSessionLost()).toBe(false);
  expect(fetchSpy.mock.calls.join()).toMatch('/v1/token');
});
