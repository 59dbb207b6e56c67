import { randomUUID } from 'node:crypto';
import {
  joinSentences,
  type Episode,
  type Resolution,
} from '@hereabouts/contracts';
import { beforeEach, expect, test } from 'vitest';
import { createTestEmail } from '../../dev/testEmail';
import {
  buildCorrection,
  resolveTestReport,
  submitTestReport,
} from '../../dev/testReports';
import { createTestReviewer } from '../../dev/testReviewer';
import { createTestUser } from '../../dev/testUsers';
import { setUpBackend } from '../support/backend';
import { getOutcome } from '../support/getOutcome';
import { publishEpisode } from '../support/publishEpisode';

const CORRECTED_TEXT = 'It was built in 1903.';
const CORRECTION = buildCorrection(CORRECTED_TEXT);

const backend = await setUpBackend();
const { mediaStore } = backend.dependencies;
const walker = await createTestUser(backend);
const reviewer = await createTestReviewer(backend, createTestEmail());
let variant: string;
let episode: Episode;
let reportId: string;

beforeEach(async () => {
  variant = randomUUID();
  episode = await publishEpisode(backend, { variant });
  reportId = await submitTestReport(walker, episode);
});

/** Resolves the report as a reviewer who loaded it at version 1. */
function resolveReport(
  resolution: Resolution,
  { api } = reviewer,
  changeId = randomUUID(),
) {
  return api.callFunction('resolveReport', {
    changeId,
    reportId,
    currentEpisodeId: episode.id,
    resolution,
  });
}

async function correctThroughAnotherReport(text: string) {
  await resolveTestReport(
    reviewer,
    await submitTestReport(walker, episode),
    buildCorrection(text),
  );
}

function getReview() {
  return reviewer.api.callFunction('getReportReview', { reportId });
}

function regenerateEpisode() {
  return publishEpisode(backend, {
    variant,
    generatorVersion: 2,
    texts: ['It is regenerated.'],
  });
}

async function getPastWalkText() {
  const { results } = await walker.api.callFunction('getEpisodesById', {
    episodeIds: [episode.id],
  });
  return results[0].episode && joinSentences(results[0].episode.sentences);
}

test('a correction adds a version and withdraws the old one', async () => {
  await resolveReport(CORRECTION);

  expect(await getReview()).toMatchObject({
    report: { state: 'confirmed' },
    versions: [
      {
        version: 2,
        status: 'corrected',
        sentences: [{ text: CORRECTED_TEXT }],
        sources: episode.sources,
      },
      { version: 1, status: 'withdrawn', sentences: episode.sentences },
    ],
  });
});

test('a correction has its own audio', async () => {
  await resolveReport(CORRECTION);
  const [corrected] = (await getReview()).versions;

  const audio = await (await fetch(corrected.audioUrl)).blob();

  expect(audio.type).toBe('audio/mpeg');
  expect(audio.size).toBeLessThan(episode.audioBytes);
});

test('a phone learns that its downloaded version was withdrawn', async () => {
  await resolveReport(CORRECTION);

  expect(
    await walker.api.callFunction('listWithdrawnEpisodes', {
      episodeIds: [episode.id],
    }),
  ).toEqual({
    withdrawnEpisodeIds: [episode.id],
  });
});

test('regeneration does not undo a correction', async () => {
  await resolveReport(CORRECTION);

  expect(joinSentences((await regenerateEpisode()).sentences)).toBe(
    CORRECTED_TEXT,
  );
});

test('regeneration does not undo a withdrawal', async () => {
  await resolveReport({ action: 'withdraw' });

  expect(await regenerateEpisode()).toBeNull();
});

test('a withdrawal removes the text from past walks', async () => {
  await correctThroughAnotherReport('It was built in 1904.');

  await resolveTestReport(reviewer, reportId, { action: 'withdraw' });

  expect(await getPastWalkText()).toBeNull();
});

test.each([
  ['no sentence', []],
  ['a blank sentence', [{ text: ' ', sourceIndexes: [0] }]],
  ['a sentence without a source', [{ text: 'Text.', sourceIndexes: [] }]],
  ['an unknown source', [{ text: 'Text.', sourceIndexes: [1] }]],
  ['181 words', [{ text: 'word '.repeat(181), sourceIndexes: [0] }]],
])('refuses a correction with %s', async (_name, sentences) => {
  expect(
    await getOutcome(resolveReport({ action: 'correct', sentences })),
  ).toBe('invalidRequest');
});

test('a correction whose audio cannot be stored changes nothing', async () => {
  const expected = await getReview();
  await mediaStore.setFault({ isFailing: true });

  await getOutcome(resolveReport(CORRECTION));

  expect(await getReview()).toEqual(expected);
});

test('of two concurrent reviewers, one succeeds and one gets a conflict', async () => {
  const otherReviewer = await createTestReviewer(backend, createTestEmail());

  const outcomes = await Promise.all([
    getOutcome(resolveReport(CORRECTION)),
    getOutcome(resolveReport(CORRECTION, otherReviewer)),
  ]);

  expect(outcomes.sort()).toEqual(['accepted', 'conflict']);
});

test('an edit of an outdated version gets a conflict', async () => {
  await correctThroughAnotherReport('It was built in 1904.');

  expect(await getOutcome(resolveReport(CORRECTION))).toBe('conflict');
});

test('a refused correction leaves no audio behind', async () => {
  await resolveReport({ action: 'withdraw' });
  const expectedKeys = await mediaStore.listKeys();

  await getOutcome(resolveReport(CORRECTION));

  expect(await mediaStore.listKeys()).toEqual(expectedKeys);
});

test('the retry of a correction adds no further version', async () => {
  const changeId = randomUUID();
  await resolveReport(CORRECTION, reviewer, changeId);

  await resolveReport(CORRECTION, reviewer, changeId);

  expect((await getReview()).versions).toHaveLength(2);
});

test('a report on a corrected version can lead to a second correction', async () => {
  await correctThroughAnotherReport('It was built in 1904.');

  await resolveTestReport(reviewer, reportId, CORRECTION);

  expect(await getPastWalkText()).toBe(CORRECTED_TEXT);
});

test('a correction also replaces a version that regeneration superseded', async () => {
  await regenerateEpisode();

  await resolveTestReport(reviewer, reportId, CORRECTION);

  expect(await getPastWalkText()).toBe(CORRECTED_TEXT);
});

test('confirming as fixed replaces the reported version with the current one', async () => {
  await regenerateEpisode();

  await resolveTestReport(reviewer, reportId, { action: 'confirmFixed' });

  expect(await getPastWalkText()).toBe('It is regenerated.');
});

test('refuses to confirm as fixed while the reported version plays', async () => {
  expect(await getOutcome(resolveReport({ action: 'confirmFixed' }))).toBe(
    'invalidRequest',
  );
});
