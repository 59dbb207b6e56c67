import type {
  ApiResponse,
  Episode,
  ParsedRequest,
} from '@hereabouts/contracts';
import type { Dependencies } from '../core/dependencies';
import { convertToEpisode, type EpisodeDocument } from './episodeDocuments';
import {
  readEpisodeDocuments,
  readEpisodeStatuses,
} from './readEpisodeDocuments';

async function resolveCorrections(
  dependencies: Dependencies,
  document: EpisodeDocument | undefined,
): Promise<Episode | null> {
  if (document?.replacedByEpisodeId) {
    const [replacement] = await readEpisodeDocuments(dependencies, [
      document.replacedByEpisodeId,
    ]);
    return resolveCorrections(dependencies, replacement);
  }
  return document && document.status !== 'withdrawn'
    ? convertToEpisode(dependencies, document)
    : null;
}

export async function getEpisodesById(
  dependencies: Dependencies,
  { episodeIds }: ParsedRequest<'getEpisodesById'>,
): Promise<ApiResponse<'getEpisodesById'>> {
  const documents = await readEpisodeDocuments(dependencies, episodeIds);
  const results = await Promise.all(
    episodeIds.map(async (requestedId, index) => ({
      requestedId,
      episode: await resolveCorrections(dependencies, documents[index]),
    })),
  );
  return { results };
}

export async function listWithdrawnEpisodes(
  dependencies: Dependencies,
  { episodeIds }: ParsedRequest<'listWithdrawnEpisodes'>,
): Promise<ApiResponse<'listWithdrawnEpisodes'>> {
  const statuses = await readEpisodeStatuses(dependencies, episodeIds);
  return {
    withdrawnEpisodeIds: episodeIds.filter(
      (id) => statuses.get(id)?.status === 'withdrawn',
    ),
  };
}
