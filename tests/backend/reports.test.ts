import { randomUUID } from 'node:crypto';
import type { ApiRequest, Episode } from '@hereabouts/contracts';
import { beforeEach, expect, test } from 'vitest';
import { createTestEmail } from '../../dev/testEmail';
import { resolveTestReport, submitTestReport } from '../../dev/testReports';
import { createTestReviewer } from '../../dev/testReviewer';
import { createTestUser } from '../../dev/testUsers';
import { QUEUE_PAGE_SIZE } from '../../functions/src/reports/listReports';
import { setUpBackend } from '../support/backend';
import { getOutcome } from '../support/getOutcome';
import { publishEpisode } from '../support/publishEpisode';

const REJECTION = {
  action: 'reject',
  reason: 'The source says 1905.',
} as const;

const backend = await setUpBackend();
const { firestore } = backend.dependencies;
const walker = await createTestUser(backend);
const reviewer = await createTestReviewer(backend, createTestEmail());
let variant: string;
let episode: Episode;

beforeEach(async () => {
  await firestore.recursiveDelete(firestore.collection('reports'));
  variant = randomUUID();
  episode = await publishEpisode(backend, { variant });
});

async function listOwnReports() {
  return (await walker.api.callFunction('listReports', {})).reports;
}

async function listQueuedIds(request: ApiRequest<'listReportQueue'>) {
  const { reports } = await reviewer.api.callFunction(
    'listReportQueue',
    request,
  );
  return reports.map(({ id }) => id);
}

function getPlayingEpisode() {
  return publishEpisode(backend, { variant });
}

test('a submitted report is open', async () => {
  const id = await submitTestReport(walker, episode);

  expect(await listOwnReports()).toMatchObject([
    { id, state: 'open', episodeTitle: 'Old Mill' },
  ]);
});

test('a reported episode keeps playing while under review', async () => {
  await submitTestReport(walker, episode);

  expect(await getPlayingEpisode()).toEqual({
    ...episode,
    status: 'underReview',
  });
});

test.each([
  ['an unknown episode', { episodeId: randomUUID() }, 'notFound'],
  ['another version number', { episodeVersion: 2 }, 'notFound'],
  ['a sentence beyond the end', { sentenceIndexes: [2] }, 'invalidRequest'],
  ['a note of 501 characters', { note: 'x'.repeat(501) }, 'invalidRequest'],
])('refuses a report with %s', async (_name, overrides, expected) => {
  expect(await getOutcome(submitTestReport(walker, episode, overrides))).toBe(
    expected,
  );
});

test('the author sees the reason for a rejection', async () => {
  const reportId = await submitTestReport(walker, episode);

  await resolveTestReport(reviewer, reportId, REJECTION);

  expect(await listOwnReports()).toMatchObject([
    { state: 'rejected', rejectionReason: REJECTION.reason },
  ]);
});

test('refuses a rejection with a blank reason', async () => {
  const reportId = await submitTestReport(walker, episode);

  const call = resolveTestReport(reviewer, reportId, {
    action: 'reject',
    reason: ' ',
  });

  expect(await getOutcome(call)).toBe('invalidRequest');
});

test('submitting a resolved report again does not reopen it', async () => {
  const id = await submitTestReport(walker, episode);
  await resolveTestReport(reviewer, id, REJECTION);

  await submitTestReport(walker, episode, { id });

  expect(await listOwnReports()).toMatchObject([{ state: 'rejected' }]);
});

test('rejecting the last open report publishes the episode again', async () => {
  await resolveTestReport(
    reviewer,
    await submitTestReport(walker, episode),
    REJECTION,
  );

  expect((await getPlayingEpisode()).status).toBe('published');
});

test('an episode stays under review while another report is open', async () => {
  await submitTestReport(walker, episode);

  await resolveTestReport(
    reviewer,
    await submitTestReport(walker, episode),
    REJECTION,
  );

  expect((await getPlayingEpisode()).status).toBe('underReview');
});

test('the queue filters by state', async () => {
  await submitTestReport(walker, episode);
  const rejectedId = await submitTestReport(walker, episode);
  await resolveTestReport(reviewer, rejectedId, REJECTION);

  expect(await listQueuedIds({ state: 'rejected' })).toEqual([rejectedId]);
});

test('the queue filters by language', async () => {
  await submitTestReport(walker, episode);
  const germanId = await submitTestReport(
    walker,
    await publishEpisode(backend, { language: 'de' }),
  );

  expect(await listQueuedIds({ state: 'open', language: 'de' })).toEqual([
    germanId,
  ]);
});

test('the newest open report is on the last page of the queue', async () => {
  for (let index = 0; index < QUEUE_PAGE_SIZE; index += 1) {
    await submitTestReport(walker, episode);
  }
  const newestId = await submitTestReport(walker, episode);

  const { nextCursor } = await reviewer.api.callFunction('listReportQueue', {
    state: 'open',
  });

  expect(await listQueuedIds({ state: 'open', cursor: nextCursor })).toEqual([
    newestId,
  ]);
});

test('a review has the extracts, the versions and the other reports', async () => {
  const otherId = await submitTestReport(walker, episode);
  const reportId = await submitTestReport(walker, episode);

  expect(
    await reviewer.api.callFunction('getReportReview', { reportId }),
  ).toMatchObject({
    extractsByEpisodeId: {
      [episode.id]: ['The mill is old. It was built in 1905.'],
    },
    versions: [{ id: episode.id }],
    otherReports: [{ id: otherId }],
  });
});
