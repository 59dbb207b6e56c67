import { countWords, joinSentences, LANGUAGES } from '@hereabouts/contracts';
import { expect, test } from 'vitest';
import { createTestUser } from '../../dev/testUsers';
import { setUpBackend } from '../support/backend';
import { getOutcome } from '../support/getOutcome';
import { loadPlaceAt } from '../support/placeQueries';

const backend = await setUpBackend();
const { api } = await createTestUser(backend);

async function loadEpisodeAt(destinationName, language = 'en') {
  const { id: placeId } = await loadPlaceAt(backend, destinationName);
  return (await api.callFunction('getEpisode', { placeId, language })).episode;
}

test.each(LANGUAGES)(
  'an episode in %s has 60 to 180 words',
  async (language) => {
    const { sentences } = await loadEpisodeAt('Lindenfurt Cathedral', language);

    expect(countWords(joinSentences(sentences))).toSatisfy(
      (wordCount) => wordCount >= 60 && wordCount <= 180,
    );
  },
);

test('the opening sentence cites the revision of its article', async () => {
  const { sentences, sources } = await loadEpisodeAt('Lindenfurt Cathedral');

  expect(sources[sentences[0].sourceIndexes[0]]).toMatchObject({
    provider: 'Wikipedia',
    revisionId: expect.stringMatching(/^\d+$/),
  });
});

test('the audio URL serves the whole MP3', async () => {
  const { audioUrl, audioBytes } = await loadEpisodeAt('Lindenfurt Cathedral');

  expect(await (await fetch(audioUrl)).blob()).toMatchObject({
    type: 'audio/mpeg',
    size: audioBytes,
  });
});

test('a German-only article is linked but not cited in English', async () => {
  const { sentences, sources } = await loadEpisodeAt('St. Martin’s Church');

  const uncitedSources = sources.filter((_source, index) =>
    sentences.every(({ sourceIndexes }) => !sourceIndexes.includes(index)),
  );

  expect(uncitedSources).toContainEqual(
    expect.objectContaining({ provider: 'Wikipedia', language: 'de' }),
  );
});

test('a provider failure is not cached as a missing episode', async () => {
  await loadPlaceAt(backend, 'Town Walls');
  backend.providerServer.setFaults({ wikipedia: { status: 500 } });
  const firstOutcome = await getOutcome(loadEpisodeAt('Town Walls'));
  backend.providerServer.setFaults({});

  const { title } = await loadEpisodeAt('Town Walls');

  expect([firstOutcome, title]).toEqual(['sourcesUnavailable', 'Town Walls']);
});

test('refuses an unknown place', async () => {
  expect(
    await getOutcome(
      api.callFunction('getEpisode', {
        placeId: 'way/999999999',
        language: 'en',
      }),
    ),
  ).toBe('notFound');
});
