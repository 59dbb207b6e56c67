import { randomInt } from 'node:crypto';
import { DAY_MS } from '@hereabouts/contracts';
import { expect, test, vi } from 'vitest';
import { getSlotCollection } from '../../functions/src/episodes/episodeDocuments';
import { getCachedEpisode } from '../../functions/src/episodes/getCachedEpisode';
import { getEpisodesById } from '../../functions/src/episodes/getEpisodesById';
import { overrideTimeouts, setUpBackend } from '../support/backend';
import { buildSourceRef } from '../support/builders';

const backend = await setUpBackend();
const { dependencies } = backend;

function buildContent(text) {
  const script = {
    title: 'Old Mill',
    sentences: [{ text, sourceIndexes: [0] }],
    sources: [{ ...buildSourceRef(), extract: text }],
  };
  return { script, partCount: 1, facts: [] };
}

function buildRecipe() {
  return {
    placeId: `way/${randomInt(1, 1e12)}`,
    language: 'en',
    kind: 'place',
    partIndex: 0,
    generatorVersion: 1,
    composeContent: vi.fn(async () => buildContent('The mill is old.')),
  };
}

async function loadEpisode(recipe) {
  return (await getCachedEpisode(dependencies, recipe)).episode;
}

/** Caches an episode, then changes its source to `sourceText`. */
async function cacheEpisode({
  ageDays = 0,
  isReviewed = false,
  sourceText = 'The mill is new.',
}) {
  const recipe = buildRecipe();
  const episode = await loadEpisode(recipe);
  const slots = await getSlotCollection(dependencies)
    .where('episodeId', '==', episode.id)
    .get();
  await slots.docs[0].ref.update({
    checkedAtMs: Date.now() - ageDays * DAY_MS,
    isReviewed,
  });
  recipe.composeContent.mockResolvedValue(buildContent(sourceText));
  return { episode, recipe };
}

/** Starts a generation that stalls, with an expired lease, until it is resumed. */
async function startStalledGeneration(recipe) {
  overrideTimeouts(backend, { lease: 0 });
  let resolveContent;
  const stall = new Promise((resolve) =>
    recipe.composeContent.mockImplementationOnce(() => {
      resolve();
      return new Promise((resolveLater) => (resolveContent = resolveLater));
    }),
  );
  const generation = loadEpisode(recipe);
  await stall;
  return {
    resumeGeneration() {
      resolveContent(buildContent('The mill is late.'));
      return generation;
    },
  };
}

test('takes over from a generation that died holding its lease', async () => {
  const recipe = buildRecipe();
  await startStalledGeneration(recipe);

  expect(await loadEpisode(recipe)).toMatchObject({ version: 1 });
});

test('a generation that outlives its lease returns its successor’s episode', async () => {
  const recipe = buildRecipe();
  const { resumeGeneration } = await startStalledGeneration(recipe);
  const episode = await loadEpisode(recipe);

  expect(await resumeGeneration()).toEqual(episode);
});

test('a generation that outlives its lease leaves no audio behind', async () => {
  const recipe = buildRecipe();
  const { resumeGeneration } = await startStalledGeneration(recipe);
  await loadEpisode(recipe);
  const keys = await dependencies.mediaStore.listKeys();

  await resumeGeneration();

  expect(await dependencies.mediaStore.listKeys()).toEqual(keys);
});

test('concurrent requests generate an episode once', async () => {
  const recipe = buildRecipe();

  await Promise.all([
    loadEpisode(recipe),
    loadEpisode(recipe),
    loadEpisode(recipe),
  ]);

  expect(recipe.composeContent).toHaveBeenCalledTimes(1);
});

test('does not check the sources again within 30 days', async () => {
  const { episode, recipe } = await cacheEpisode({ ageDays: 29 });

  expect(await loadEpisode(recipe)).toEqual(episode);
});

test('rebuilds an episode whose sources have changed after 30 days', async () => {
  const { recipe } = await cacheEpisode({ ageDays: 31 });

  expect(await loadEpisode(recipe)).toMatchObject({
    version: 2,
    sentences: [{ text: 'The mill is new.' }],
  });
});

test('keeps an episode whose sources are unchanged after 30 days', async () => {
  const { episode, recipe } = await cacheEpisode({
    ageDays: 31,
    sourceText: 'The mill is old.',
  });

  expect(await loadEpisode(recipe)).toEqual(episode);
});

test('rebuilds an episode when the generator version rises', async () => {
  const { recipe } = await cacheEpisode({});

  expect(await loadEpisode({ ...recipe, generatorVersion: 2 })).toMatchObject({
    version: 2,
  });
});

test("never rebuilds a reviewer's version", async () => {
  const { episode, recipe } = await cacheEpisode({
    ageDays: 31,
    isReviewed: true,
  });

  expect(await loadEpisode({ ...recipe, generatorVersion: 2 })).toEqual(
    episode,
  );
});

test('a past walk keeps its version after a rebuild', async () => {
  const { episode, recipe } = await cacheEpisode({ ageDays: 31 });
  await loadEpisode(recipe);

  const { results } = await getEpisodesById(dependencies, {
    episodeIds: [episode.id],
  });

  expect(results[0].episode).toEqual(episode);
});

test('serves the stale episode when its rebuild fails', async () => {
  const { episode, recipe } = await cacheEpisode({ ageDays: 31 });
  recipe.composeContent.mockRejectedValue(new Error('provider failed'));

  expect(await loadEpisode(recipe)).toEqual(episode);
});

test('generates the episode after the media store has recovered', async () => {
  const recipe = buildRecipe();
  await dependencies.mediaStore.setFault({ isFailing: true });
  await expect(loadEpisode(recipe)).rejects.toThrow('MediaStore');
  await dependencies.mediaStore.setFault({});

  const { audioUrl } = await loadEpisode(recipe);

  expect((await fetch(audioUrl)).status).toBe(200);
});
