import { ApiError } from '@hereabouts/contracts';
import type { ContentContext } from '../../content/contentStores';
import type { DownloadContent, DownloadRequest } from '../../content/manifest';
import type { TaskPool } from './TaskPool';

/** Requests a download's places and episode texts. Rejects with an `ApiError`. */
export async function fetchContent(
  { episodes, services: { api } }: ContentContext,
  { target, language, stopPlaceIds, pathPolyline }: DownloadRequest,
  pool: TaskPool,
): Promise<DownloadContent> {
  const [{ places: stops }, { sights, areas }] = await Promise.all([
    api.callFunction('getPlaces', { placeIds: stopPlaceIds, language }),
    target.type === 'route'
      ? api.callFunction('listRouteSights', {
          stopPlaceIds,
          pathPolyline,
          language,
        })
      : { sights: [], areas: [] },
  ]);
  if (stops.length === 0) {
    throw new ApiError('notFound', 'no id in stopPlaceIds is a known place');
  }
  const places = [...stops, ...sights];
  const firstParts = await pool.runTasks([...places, ...areas], ({ id }) =>
    episodes.fetchEpisode(id, language, 0),
  );
  const remainingParts = firstParts.flatMap(({ placeId, partCount }) =>
    Array.from({ length: partCount }, (_, partIndex) => ({
      placeId,
      partIndex,
    })).slice(1),
  );
  const laterParts = await pool.runTasks(remainingParts, (part) =>
    episodes.fetchEpisode(part.placeId, language, part.partIndex),
  );
  return { places, areas, lookups: [...firstParts, ...laterParts] };
}
