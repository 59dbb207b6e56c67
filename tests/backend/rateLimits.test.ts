import { HOUR_MS } from '@hereabouts/contracts';
import express from 'express';
import {
  afterEach,
  beforeEach,
  expect,
  onTestFinished,
  test,
  vi,
} from 'vitest';
import { createHttpApiClient } from '../../dev/httpApiClient';
import { startHttpServer } from '../../dev/stack/httpServer';
import { createTestUser } from '../../dev/testUsers';
import {
  defineCallable,
  defineHttpEndpoint,
  type Endpoint,
} from '../../functions/src/core/endpoints';
import { setUpBackend } from '../support/backend';
import { getOutcome } from '../support/getOutcome';

const OPTIONS = { rateLimit: { maxCount: 1, windowMs: HOUR_MS } };
const backend = await setUpBackend();

// A stopped clock keeps all calls of a test in one window.
beforeEach(() => {
  vi.setSystemTime(Date.now());
});

afterEach(() => {
  vi.useRealTimers();
});

/** Each call starts another instance, and returns its URL. */
async function startInstance(endpoint: Endpoint) {
  const app = express().use(
    express.json(),
    endpoint(() => ({ ...backend.dependencies })),
  );
  const server = await startHttpServer(app, 0);
  onTestFinished(() => server.close());
  return server.url;
}

async function callNewInstance(idToken: string) {
  const url = await startInstance(
    defineCallable('listRoutes', OPTIONS, async () => ({ routes: [] })),
  );
  return getOutcome(
    createHttpApiClient(url, idToken).callFunction('listRoutes', {}),
  );
}

test('a callable limits a user across instances', async () => {
  const { idToken } = await createTestUser(backend);

  const outcomes = [
    await callNewInstance(idToken),
    await callNewInstance(idToken),
  ];

  expect(outcomes).toEqual(['accepted', 'rateLimited']);
});

test('a callable limits each user separately', async () => {
  await callNewInstance((await createTestUser(backend)).idToken);
  const { idToken } = await createTestUser(backend);

  expect(await callNewInstance(idToken)).toBe('accepted');
});

test('an HTTP endpoint answers 429 beyond its limit', async () => {
  const url = await startInstance(
    defineHttpEndpoint(OPTIONS, async (_dependencies, _request, response) => {
      response.end();
    }),
  );

  const responses = [await fetch(url), await fetch(url)];

  expect(responses.map(({ status }) => status)).toEqual([200, 429]);
});
