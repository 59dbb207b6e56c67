import type { ApiResponse, ParsedRequest } from '@hereabouts/contracts';
import type { Dependencies } from '../core/dependencies';
import { GENERATOR_VERSION } from '../narration/generatorVersion';
import { getPlaceType } from '../places/candidates/classifyCandidate';
import { loadPlaceSources } from '../places/loadPlaceSources';
import { getPlaceRecord } from '../places/placeRecords';
import { getCategory } from '../places/placeTypes';
import { getCachedEpisode } from './getCachedEpisode';

export async function getEpisode(
  dependencies: Dependencies,
  { placeId, language, partIndex }: ParsedRequest<'getEpisode'>,
): Promise<ApiResponse<'getEpisode'>> {
  // Narration loads a native addon, which would delay every function's start.
  const { composeScripts } = await import('../narration/composeScripts');
  const { listFactSentences } =
    await import('../narration/facts/listFactSentences');
  const record = await getPlaceRecord(dependencies, placeId);
  return getCachedEpisode(dependencies, {
    placeId,
    language,
    kind: getCategory(getPlaceType(record)) === 'area' ? 'area' : 'place',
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
