import type { Episode, Language } from '@hereabouts/contracts';
import type { Dependencies } from '../core/dependencies';
import {
  getEpisodeCollection,
  readExtracts,
  type EpisodeDocument,
} from '../episodes/episodeDocuments';
import { getEpisodesById } from '../episodes/getEpisodesById';
import type { Review } from './passages/applyReview';

function subtractSentences(
  sentences: Episode['sentences'],
  excludedSentences: Episode['sentences'],
): Episode['sentences'] {
  return sentences.filter(
    (sentence) => !excludedSentences.some(({ text }) => text === sentence.text),
  );
}

async function compareWithReplacement(
  dependencies: Dependencies,
  withdrawn: EpisodeDocument,
): Promise<Review> {
  const { results } = await getEpisodesById(dependencies, {
    episodeIds: [withdrawn.id],
  });
  const replacement = results[0].episode;
  const removedTexts = subtractSentences(
    withdrawn.sentences,
    replacement?.sentences ?? [],
  ).map(({ text }) => text);
  if (!replacement) {
    return { removedTexts, addedSentences: [] };
  }
  const extracts = await readExtracts(dependencies, replacement.id);
  const addedSentences = subtractSentences(
    replacement.sentences,
    withdrawn.sentences,
  ).map(({ text, sourceIndexes: [index] }) => ({
    text,
    source: { ...replacement.sources[index], extract: extracts[index] },
  }));
  return { removedTexts, addedSentences };
}

/** Covers the place's episodes of every kind, earlier answers included. */
export async function loadReview(
  dependencies: Dependencies,
  placeId: string,
  language: Language,
): Promise<Review> {
  const withdrawnVersions = await getEpisodeCollection(dependencies)
    .where('placeId', '==', placeId)
    .where('language', '==', language)
    .where('status', '==', 'withdrawn')
    .get();
  const reviews = await Promise.all(
    withdrawnVersions.docs.map((snapshot) =>
      compareWithReplacement(dependencies, snapshot.data()),
    ),
  );
  return {
    removedTexts: reviews.flatMap(({ removedTexts }) => removedTexts),
    addedSentences: reviews.flatMap(({ addedSentences }) => addedSentences),
  };
}
