import {
  ANSWER_WORD_RANGE,
  countWords,
  joinSentences,
  type Episode,
  type Language,
} from '@hereabouts/contracts';
import type { Dependencies } from '../core/dependencies';
import { readExtracts } from '../episodes/episodeDocuments';
import { getCachedEpisode } from '../episodes/getCachedEpisode';
import { getEpisode } from '../episodes/getEpisode';
import type { Script } from '../narration/script';

const EXCERPT_VERSION = 1;

function createExcerpt(
  { title, sentences, sources }: Episode,
  extracts: string[],
): Script {
  return {
    title,
    sentences: sentences.filter(
      (_sentence, index) =>
        countWords(joinSentences(sentences.slice(0, index))) <
        ANSWER_WORD_RANGE.min,
    ),
    sources: sources.map((source, index) => ({
      ...source,
      extract: extracts[index],
    })),
  };
}

/** The opening of the place's current episode, so a correction applies here too. */
export async function getCameraEpisode(
  dependencies: Dependencies,
  placeId: string,
  language: Language,
): Promise<Episode | null> {
  const { episode } = await getEpisode(dependencies, {
    placeId,
    language,
    partIndex: 0,
  });
  if (!episode) {
    return null;
  }
  const excerpt = await getCachedEpisode(dependencies, {
    placeId,
    language,
    kind: 'camera',
    partIndex: 0,
    variant: episode.id,
    generatorVersion: EXCERPT_VERSION,
    composeContent: async () => ({
      script: createExcerpt(
        episode,
        await readExtracts(dependencies, episode.id),
      ),
      partCount: 1,
      facts: [],
    }),
  });
  return excerpt.episode;
}
