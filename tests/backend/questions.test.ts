import { randomUUID } from 'node:crypto';
import {
  DAY_MS,
  joinSentences,
  MAX_QUESTION_LENGTH,
  type Episode,
  type Resolution,
} from '@hereabouts/contracts';
import { describe, expect, test } from 'vitest';
import { createTestEmail } from '../../dev/testEmail';
import { resolveTestReport, submitTestReport } from '../../dev/testReports';
import { createTestReviewer } from '../../dev/testReviewer';
import { createTestUser } from '../../dev/testUsers';
import { getUserReference } from '../../functions/src/core/firebase';
import { setUpBackend } from '../support/backend';
import { getOutcome } from '../support/getOutcome';
import { listPlacesNear, loadPlaceAt } from '../support/placeQueries';

const backend = await setUpBackend();
const walker = await createTestUser(backend);
const reviewer = await createTestReviewer(backend, createTestEmail());
const cathedral = await loadPlaceAt(backend, 'Lindenfurt Cathedral');
const questionCollection = getUserReference(
  backend.dependencies,
  walker.id,
).collection('questions');

function askQuestion(text: string, overrides = {}, { api } = walker) {
  return api.callFunction('askQuestion', {
    id: randomUUID(),
    placeId: cathedral.id,
    language: 'en',
    text,
    ...overrides,
  });
}

async function listSuggestedQuestions(placeId: string) {
  const { questions } = await walker.api.callFunction(
    'listSuggestedQuestions',
    { placeId, language: 'en' },
  );
  return questions;
}

async function reviewEpisode(episode: Episode, resolution: Resolution) {
  await resolveTestReport(
    reviewer,
    await submitTestReport(walker, episode),
    resolution,
  );
}

test('answers with the matching sentence and its source', async () => {
  const { answer } = await askQuestion('When was this built?');

  expect(answer.sentences[0].text).toContain('between 1894 and 1905');
  expect(answer.sources[0].title).toBe('Lindenfurt Cathedral');
});

test('serves the audio of an answer', async () => {
  const { answer } = await askQuestion('When was this built?');

  const response = await fetch(answer.audioUrl);

  expect(response.headers.get('content-type')).toBe('audio/mpeg');
});

test('answers from the travel guide in the requested language', async () => {
  const { answer } = await askQuestion('hat das heute auf', { language: 'de' });

  expect(answer.sentences[0].text).toContain('täglich 9–18 Uhr');
});

test('answers from facts when the article is in another language', async () => {
  const { id: placeId } = await loadPlaceAt(backend, 'St. Martin’s Church');

  const { answer } = await askQuestion('How old is it?', { placeId });

  expect(answer.sentences[0].text).toBe('The church dates from 1140.');
});

test('answers every question that it suggests for an area', async () => {
  const { areas } = await listPlacesNear(backend, 'Lindenfurt Cathedral');
  const placeId = areas[0].id;
  const questions = await listSuggestedQuestions(placeId);

  const responses = await Promise.all(
    questions.map((text) => askQuestion(text, { placeId })),
  );

  expect(questions).toContain('What happened here?');
  expect(responses.map(({ answer }) => answer)).not.toContain(null);
});

test('shares one episode between users and phrasings', async () => {
  const first = await askQuestion('When was this built?');

  const second = await askQuestion('how old is it', {}, reviewer);

  expect(second.answer.id).toBe(first.answer.id);
});

test('stores the question with its walk and its answer', async () => {
  const walkId = randomUUID();

  const { question, answer } = await askQuestion('How old is it?', { walkId });

  expect(
    (await questionCollection.doc(question.id).get()).data(),
  ).toMatchObject({
    walkId,
    text: 'How old is it?',
    answerEpisodeId: answer.id,
  });
});

test('stores a question that the sources do not answer', async () => {
  const { question, answer } = await askQuestion('Who built the organ?');

  expect(answer).toBeNull();
  expect((await questionCollection.doc(question.id).get()).exists).toBe(true);
});

test('returns the first response for a repeated id', async () => {
  const id = randomUUID();
  const firstResponse = await askQuestion('When was this built?', { id });

  expect(await askQuestion('Who built the organ?', { id })).toEqual(
    firstResponse,
  );
});

describe('“Tell me more”', () => {
  /** Asks until the question is no longer repeatable, and returns each answer. */
  async function listAllAnswers(user: typeof walker): Promise<Episode[]> {
    const { question, answer } = await askQuestion('Tell me more', {}, user);
    return question.isRepeatable
      ? [answer, ...(await listAllAnswers(user))]
      : [answer];
  }

  test('is the last of six suggestions for a place with many answers', async () => {
    const questions = await listSuggestedQuestions(cathedral.id);

    expect(questions.slice(5)).toEqual(['Tell me more']);
  });

  test('gives another answer each time', async () => {
    const answers = await listAllAnswers(await createTestUser(backend));

    const leads = answers.map(({ sentences }) => sentences[0].text);
    expect(leads.length).toBeGreaterThan(1);
    expect(leads).toEqual([...new Set(leads)]);
  });

  test('ends by saying that there is no more', async () => {
    const answers = await listAllAnswers(await createTestUser(backend));

    expect(answers.at(-1).sentences[0].text).toContain('heard everything');
  });

  test('does not repeat a reviewer’s sentence from the place’s episode', async () => {
    const { id: placeId } = await loadPlaceAt(backend, 'River Palace');
    const request = { placeId, language: 'de' } as const;
    const { episode } = await walker.api.callFunction('getEpisode', request);
    const text = 'Das Schloss diente im Winter 1921 als Getreidelager.';
    await reviewEpisode(episode, {
      action: 'correct',
      sentences: episode.sentences.with(-1, { ...episode.sentences[0], text }),
    });

    const { answer } = await askQuestion('Erzähl mir mehr', request);

    expect(joinSentences(answer.sentences)).not.toContain('Getreidelager');
  });

  test('starts again a day later', async () => {
    const user = await createTestUser(backend);
    const { question, answer } = await askQuestion('Tell me more', {}, user);
    await getUserReference(backend.dependencies, user.id)
      .collection('questions')
      .doc(question.id)
      .update({ askedAt: new Date(Date.now() - DAY_MS).toISOString() });

    expect((await askQuestion('Tell me more', {}, user)).answer).toEqual(
      answer,
    );
  });
});

test('refuses a question over the maximum length', async () => {
  const text = 'a'.repeat(MAX_QUESTION_LENGTH + 1);

  expect(await getOutcome(askQuestion(text))).toBe('invalidRequest');
});

test('answers with a reviewer’s correction of the place’s episode', async () => {
  const { id: placeId } = await loadPlaceAt(backend, 'River Palace');
  const { episode } = await walker.api.callFunction('getEpisode', {
    placeId,
    language: 'en',
    partIndex: 0,
  });
  await reviewEpisode(episode, {
    action: 'correct',
    sentences: episode.sentences.map(({ text, sourceIndexes }) => ({
      text: text.replace('1547 and 1559', '1548 and 1560'),
      sourceIndexes,
    })),
  });

  const { answer } = await askQuestion('When was this built?', { placeId });

  expect(answer.sentences[0].text).toContain('1548 and 1560');
  expect(joinSentences(answer.sentences)).not.toMatch(/1547|1559/);
});

test('does not repeat a withdrawn answer', async () => {
  const { id: placeId } = await loadPlaceAt(backend, 'Flood Memorial');
  const { answer } = await askQuestion('How tall is it?', { placeId });
  await reviewEpisode(answer, { action: 'withdraw' });

  expect((await askQuestion('How tall is it?', { placeId })).answer).toBeNull();
});

test('stops suggesting a question whose answer was withdrawn', async () => {
  const { id: placeId } = await loadPlaceAt(backend, 'Imperial Baths');
  const question = (await listSuggestedQuestions(placeId)).find((text) =>
    text.includes('open'),
  );
  const { answer } = await askQuestion(question, { placeId });
  await reviewEpisode(answer, { action: 'withdraw' });

  expect(await listSuggestedQuestions(placeId)).not.toContain(question);
});
