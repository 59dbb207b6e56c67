import { randomUUID } from 'node:crypto';
import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  type Language,
} from '@hereabouts/contracts';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { getLocalUrl } from '../../dev/addresses';
import { findLoginCode } from '../../dev/controlClient';
import { createHttpApiClient } from '../../dev/httpApiClient';
import { exchangeCustomToken } from '../../dev/httpApiClient';
import { createTestEmail } from '../../dev/testEmail';
import { createTestUser } from '../../dev/testUsers';
import {
  CLIENT_IP_LIMIT,
  DAILY_ADDRESS_LIMIT,
  HOURLY_ADDRESS_LIMIT,
} from '../../functions/src/accounts/requestLoginCode';
import { setUpBackend } from '../support/backend';
import { dumpDatabase } from '../support/dumpDatabase';
import { getOutcome } from '../support/getOutcome';

const backend = await setUpBackend();
const { dependencies, functionsBaseUrl, mailServer } = backend;
const api = createHttpApiClient(functionsBaseUrl);
let email: string;

beforeEach(() => {
  email = createTestEmail();
  // Rate limit windows are aligned to midnight, so none ends during a test.
  vi.setSystemTime(Math.floor(Date.now() / DAY_MS) * DAY_MS);
});

afterEach(async () => {
  vi.useRealTimers();
  await dependencies.firestore.recursiveDelete(
    dependencies.firestore.collection('rateLimits'),
  );
});

async function requestCode(
  language: Language = 'en',
  requestId = randomUUID(),
) {
  await api.callFunction('requestLoginCode', { requestId, email, language });
  return findLoginCode(mailServer.messages, email);
}

async function requestCodes(count: number) {
  for (let index = 0; index < count; index += 1) {
    await requestCode();
  }
}

function verifyCode(code: string, requestId = randomUUID()) {
  return api.callFunction('verifyLoginCode', {
    requestId,
    email,
    code,
    language: 'de',
  });
}

function getWrongCode(code: string, offset = 1) {
  return String((Number(code) + offset) % 1_000_000).padStart(6, '0');
}

function guessWrongCodes(
  code: string,
  count: number,
  requestId = randomUUID(),
) {
  return Promise.all(
    Array.from({ length: count }, (_, index) =>
      getOutcome(verifyCode(getWrongCode(code, index + 1), requestId)),
    ),
  );
}

function listMessages() {
  return mailServer.messages.filter(({ to }) => to === email);
}

test('the mailed code signs a new user in with the chosen language', async () => {
  const { customToken } = await verifyCode(await requestCode());
  vi.useRealTimers();

  const { user } = await createHttpApiClient(
    functionsBaseUrl,
    await exchangeCustomToken(customToken),
  ).callFunction('getProfile', {});

  expect(user).toMatchObject({ email, language: 'de' });
});

test('a returning user keeps their account and language', async () => {
  const { id } = await createTestUser(backend, email, 'fr');

  const { user } = await verifyCode(await requestCode());

  expect(user).toMatchObject({ id, language: 'fr' });
});

test('the subject is localized and starts with the code', async () => {
  const code = await requestCode('de');

  expect(listMessages()[0].subject).toBe(
    `${code} ist dein Anmeldecode für Hereabouts`,
  );
});

test('accepts an address and a code as people type them', async () => {
  const code = await requestCode();

  const { user } = await api.callFunction('verifyLoginCode', {
    requestId: randomUUID(),
    email: ` ${email.toUpperCase()} `,
    code: `${code.slice(0, 3)} ${code.slice(3)}`,
    language: 'en',
  });

  expect(user.email).toBe(email);
});

test('stores neither the code nor the address before sign-in', async () => {
  const code = await requestCode();

  const dump = (await dumpDatabase(dependencies.firestore)).join('\n');

  expect(dump).not.toMatch(new RegExp(`\\b${code}\\b|${email}`));
});

test('refuses a wrong code', async () => {
  const code = await requestCode();

  expect(await getOutcome(verifyCode(getWrongCode(code)))).toBe('wrongCode');
});

test('refuses a code for an address that requested none', async () => {
  expect(await getOutcome(verifyCode('123456'))).toBe('expiredCode');
});

test.each([
  [9, 'accepted'],
  [10, 'expiredCode'],
])('a code that is %i minutes old yields %s', async (minutes, expected) => {
  const code = await requestCode();

  vi.setSystemTime(Date.now() + minutes * MINUTE_MS);

  expect(await getOutcome(verifyCode(code))).toBe(expected);
});

test('accepts a code once among concurrent calls', async () => {
  const code = await requestCode();

  const outcomes = await Promise.all(
    [1, 2, 3].map(() => getOutcome(verifyCode(code))),
  );

  expect(outcomes.sort()).toEqual(['accepted', 'expiredCode', 'expiredCode']);
});

test('accepts the retry of a verification whose reply was lost', async () => {
  const code = await requestCode();
  const requestId = randomUUID();
  await verifyCode(code, requestId);

  expect(await getOutcome(verifyCode(code, requestId))).toBe('accepted');
});

test.each([
  [4, 'accepted'],
  [5, 'tooManyAttempts'],
])('the right code after %i wrong ones yields %s', async (count, expected) => {
  const code = await requestCode();

  await guessWrongCodes(code, count);

  expect(await getOutcome(verifyCode(code))).toBe(expected);
});

test('evaluates only five of many concurrent guesses', async () => {
  const outcomes = await guessWrongCodes(await requestCode(), 8);

  expect(outcomes.filter((outcome) => outcome === 'wrongCode')).toHaveLength(5);
});

test('a new code works after too many attempts', async () => {
  await guessWrongCodes(await requestCode(), 6);

  expect(await getOutcome(verifyCode(await requestCode()))).toBe('accepted');
});

test('a concurrent retry of a request sends no second mail', async () => {
  const requestId = randomUUID();

  await Promise.all([
    requestCode('en', requestId),
    requestCode('en', requestId),
  ]);

  expect(listMessages()).toHaveLength(1);
});

test('reports an SMTP failure', async () => {
  mailServer.setFailing(true);

  expect(await getOutcome(requestCode())).toBe('mailFailed');
});

test('an SMTP failure leaves the previous code valid', async () => {
  const code = await requestCode();
  mailServer.setFailing(true);
  await getOutcome(requestCode());

  expect(await getOutcome(verifyCode(code))).toBe('accepted');
});

test('limits the codes per address and hour', async () => {
  await requestCodes(HOURLY_ADDRESS_LIMIT.maxCount);

  expect(await getOutcome(requestCode())).toBe('rateLimited');
});

test('limits the codes per address and day', async () => {
  while (listMessages().length < DAILY_ADDRESS_LIMIT.maxCount) {
    await requestCodes(HOURLY_ADDRESS_LIMIT.maxCount);
    vi.setSystemTime(Date.now() + HOUR_MS);
  }

  expect(await getOutcome(requestCode())).toBe('rateLimited');
});

test('limits the codes per client IP across addresses', async () => {
  await requestCode();
  const counters = await dependencies.firestore.collection('rateLimits').get();
  await Promise.all(
    counters.docs.map(({ ref }) =>
      ref.update({ count: CLIENT_IP_LIMIT.maxCount }),
    ),
  );
  email = createTestEmail();

  expect(await getOutcome(requestCode())).toBe('rateLimited');
});

test('an Auth account that someone else registered with the address has no access', async () => {
  const signUpResponse = await fetch(
    `${getLocalUrl('auth')}/identitytoolkit.googleapis.com/v1/accounts:signUp?key=demo-key`,
    {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({
        email,
        password: 'password',
        returnSecureToken: true,
      }),
    },
  );
  const { idToken } = await signUpResponse.json();
  await verifyCode(await requestCode());
  vi.useRealTimers();

  const call = createHttpApiClient(functionsBaseUrl, idToken).callFunction(
    'getProfile',
    {},
  );

  expect(await getOutcome(call)).toBe('unauthenticated');
});
