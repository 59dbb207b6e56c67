import type { ApiResponse, ParsedRequest } from '@hereabouts/contracts';
import type { Dependencies } from '../core/dependencies';
import { composeScripts, GENERATOR_VERSION } from '../narration/composeScripts';
import { listFactSentences } from '../narration/facts/listFactSentences';
import { getPlace } from '../places/getPlaces';
import { loadPlaceSources } from '../places/loadPlaceSources';
import { getCachedEpisode } from './getCachedEpisode';

export async function getEpisode(
  dependencies: Dependencies,
  { placeId, language, partIndex }: ParsedRequest<'getEpisode'>,
): Promise<ApiResponse<'getEpisode'>> {
  const { category } = await getPlace(dependencies, placeId, language);
  return getCachedEpisode(dependencies, {
    placeId,
    language,
    kind: category === 'area' ? 'area' : 'place',
    partIndex,
    generatorVersion: GENERATOR_VERSION,
    async composeContent() {
      const sources = await loadPlaceSources(dependencies, placeId, language);
      const scripts = composeScripts(sources);
      const facts = scripts.length === 0 ? listFactSentences(sources) : [];
      return {
        script: scripts[partIndex],
        partCount: scripts.length,
        facts: facts.map(({ text }) => text),
      };
    },
  });
}
