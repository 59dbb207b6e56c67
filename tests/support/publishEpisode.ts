import { randomUUID } from 'node:crypto';
import type { Episode } from '@hereabouts/contracts';
import type { Backend } from '../../dev/stack/startStack';
import {
  getCachedEpisode,
  type EpisodeRecipe,
} from '../../functions/src/episodes/getCachedEpisode';
import { buildSourceRef } from './builders';

interface Options extends Partial<EpisodeRecipe> {
  title?: string;
  texts?: string[];
}

/**
 * Publishes a short episode through the production cache. Calls with the same
 * `variant` address the same episode.
 */
export async function publishEpisode(
  { dependencies }: Backend,
  {
    title = 'Old Mill',
    texts = ['The mill is old.', 'It was built in 1905.'],
    ...recipe
  }: Options = {},
) {
  const script = {
    title,
    sentences: texts.map((text) => ({ text, sourceIndexes: [0] })),
    sources: [{ ...buildSourceRef({ title }), extract: texts.join(' ') }],
  };
  const { episode } = await getCachedEpisode(dependencies, {
    placeId: 'way/1',
    language: 'en',
    kind: 'place',
    partIndex: 0,
    variant: randomUUID(),
    generatorVersion: 1,
    composeContent: async () => ({ script, partCount: 1, facts: [] }),
    ...recipe,
  });
  return episode as Episode;
}
