import {
  ApiError,
  decodePath,
  encodePath,
  MAX_BATCH_SIZE,
  positionSchema,
  splitIntoChunks,
  type Language,
  type Place,
  type Position,
  type WalkSession,
} from '@hereabouts/contracts';
import type { Dependencies } from '../core/dependencies';
import { DOCUMENT_FORMAT_VERSION } from '../core/firebase';
import { computeSignature } from '../core/hashes';
import type { EpisodeDocument } from '../episodes/episodeDocuments';
import { readEpisodeDocuments } from '../episodes/readEpisodeDocuments';
import { getPlaces } from '../places/getPlaces';
import {
  createHiddenZones,
  isPlaceHidden,
  listVisibleLines,
} from './hiddenZones';
import {
  sharedPlaceSchema,
  type ShareDocument,
  type ShareEntry,
} from './shareDocuments';

/** More than three hours of narration. It bounds the reads of a page view. */
const MAX_SHARED_EPISODE_COUNT = 200;

function decodeWalkPath({ pathPolyline }: WalkSession): Position[] {
  const { data: path } = positionSchema
    .array()
    .safeParse(decodePath(pathPolyline));
  if (!path) {
    throw new ApiError(
      'invalidRequest',
      'walk.pathPolyline must encode valid coordinates',
    );
  }
  return path;
}

/** An answer or a camera episode would reveal a question or a photo. */
async function readSharedEpisodes(
  dependencies: Dependencies,
  { playedEpisodeIds }: WalkSession,
): Promise<EpisodeDocument[]> {
  const episodes = await readEpisodeDocuments(
    dependencies,
    [...new Set(playedEpisodeIds)].slice(0, MAX_SHARED_EPISODE_COUNT),
  );
  return episodes
    .filter((episode) => episode !== undefined)
    .filter(({ kind }) => kind === 'place' || kind === 'area');
}

/** Returns the places of the place episodes, in playback order. */
async function loadNarratedPlaces(
  dependencies: Dependencies,
  episodes: EpisodeDocument[],
  language: Language,
): Promise<Place[]> {
  const narratedIds = episodes
    .filter(({ kind }) => kind === 'place')
    .map(({ placeId }) => placeId);
  const responses = await Promise.all(
    splitIntoChunks(narratedIds, MAX_BATCH_SIZE).map((placeIds) =>
      getPlaces(dependencies, { placeIds, language }),
    ),
  );
  return responses.flatMap(({ places }) => places);
}

/** A hidden place is omitted with its episode, since its name locates it. */
function listEntries(
  episodes: EpisodeDocument[],
  visiblePlaces: Place[],
): ShareEntry[] {
  const entries: ShareEntry[] = [];
  for (const { id: episodeId, kind, placeId } of episodes) {
    const place = visiblePlaces.find(({ id }) => id === placeId);
    if (kind === 'area') {
      entries.push({ episodeId });
    } else if (place) {
      entries.push({ episodeId, place: sharedPlaceSchema.parse(place) });
    }
  }
  return entries;
}

export async function createShareSnapshot(
  dependencies: Dependencies,
  walk: WalkSession,
  userId: string,
): Promise<ShareDocument> {
  const path = decodeWalkPath(walk);
  const episodes = await readSharedEpisodes(dependencies, walk);
  const places = await loadNarratedPlaces(
    dependencies,
    episodes,
    walk.language,
  );
  const zones = createHiddenZones(
    // Without a path, the first and last place are the best guess for its ends.
    path.length > 0 ? path : places,
    computeSignature(
      dependencies.config,
      'hiddenZones',
      `${userId}/${walk.id}`,
    ),
  );
  return {
    formatVersion: DOCUMENT_FORMAT_VERSION,
    userId,
    title: walk.title,
    language: walk.language,
    polylines: listVisibleLines(path, zones).map(encodePath),
    entries: listEntries(
      episodes,
      places.filter((place) => !isPlaceHidden(place, zones)),
    ),
  };
}
