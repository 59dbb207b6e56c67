import { MINUTE_MS, SECOND_MS } from '@hereabouts/contracts';
import { DocumentReference } from 'firebase-admin/firestore';
import { afterEach, expect, test, vi } from 'vitest';
import {
  extendBlock,
  isQuotaBlocked,
} from '../../functions/src/providers/quotas';
import { reserveWikimediaRequest } from '../../functions/src/providers/reserveWikimediaRequest';
import { setUpBackend } from '../support/backend';

const MINUTE_START_MS = Date.UTC(2027, 0, 1, 12);
const MAX_REQUEST_COUNT = 2;

const backend = await setUpBackend();
const { config, firestore } = backend.dependencies;
const dependencies = {
  ...backend.dependencies,
  config: { ...config, wikimediaRequestsPerMinute: MAX_REQUEST_COUNT },
};

afterEach(async () => {
  vi.useRealTimers();
  vi.restoreAllMocks();
  await firestore.recursiveDelete(firestore.collection('wikimediaRequests'));
  await firestore.recursiveDelete(firestore.collection('providerBlocks'));
});

function setClock(offsetSec: number) {
  vi.setSystemTime(MINUTE_START_MS + offsetSec * SECOND_MS);
}

/** Reserves a request at each of `offsetsSec`, and returns those allowed. */
async function listAllowedOffsets(offsetsSec: number[]) {
  const allowedOffsetsSec: number[] = [];
  for (const offsetSec of offsetsSec) {
    setClock(offsetSec);
    if (await reserveWikimediaRequest(dependencies)) {
      allowedOffsetsSec.push(offsetSec);
    }
  }
  return allowedOffsetsSec;
}

test('keeps the limit across the end of a clock minute', async () => {
  expect(await listAllowedOffsets([58, 59, 60, 61])).toEqual([58, 59]);
});

test('counts a request for a whole minute', async () => {
  expect(await listAllowedOffsets([30, 30, 90])).toEqual([30, 30]);
});

test('allows one request for each that leaves the window', async () => {
  expect(await listAllowedOffsets([0, 30, 65, 70])).toEqual([0, 30, 65]);
});

test('does not count a refused request', async () => {
  expect(await listAllowedOffsets([0, 0, 30, 40, 65])).toEqual([0, 0, 65]);
});

test('counts the requests of an instance whose clock is ahead', async () => {
  expect(await listAllowedOffsets([60, 60, 59])).toEqual([60, 60]);
});

test('keeps the limit for concurrent requests', async () => {
  setClock(0);

  const results = await Promise.all(
    Array.from({ length: MAX_REQUEST_COUNT + 1 }, () =>
      reserveWikimediaRequest(dependencies),
    ),
  );

  expect(results).toContain(false);
});

test.each([
  [4, true],
  [5, false],
])(
  '%i s after a refusal, isQuotaBlocked is %s',
  async (offsetSec, expected) => {
    await listAllowedOffsets([0, 0, 0]);

    setClock(offsetSec);

    expect(await isQuotaBlocked(dependencies, 'wikimedia')).toBe(expected);
  },
);

test('does not shorten a longer block', async () => {
  await extendBlock(dependencies, 'wikimedia', MINUTE_START_MS + MINUTE_MS);
  await listAllowedOffsets([0, 0, 0]);

  setClock(59);

  expect(await isQuotaBlocked(dependencies, 'wikimedia')).toBe(true);
});

test('allows a request that Firestore fails to count', async () => {
  await listAllowedOffsets([0, 0]);
  vi.spyOn(DocumentReference.prototype, 'set').mockRejectedValueOnce(
    new Error('deadline exceeded'),
  );

  expect(await reserveWikimediaRequest(dependencies)).toBe(true);
});
