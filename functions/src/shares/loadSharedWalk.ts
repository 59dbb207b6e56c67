import {
  decodePath,
  type Episode,
  type Language,
  type Position,
} from '@hereabouts/contracts';
import type { Dependencies } from '../core/dependencies';
import { getEpisodesById } from '../episodes/getEpisodesById';
import {
  getShareCollection,
  getShareUrl,
  type SharedPlace,
  type ShareEntry,
} from './shareDocuments';

const SLUG_PATTERN = /^[0-9a-f]{32}$/;

interface NumberedPlace extends SharedPlace {
  markerNumber: number;
}

export interface SharedEpisode {
  episode: Episode;
  /** Absent for an area episode. */
  place?: NumberedPlace;
}

export interface SharedWalk {
  url: string;
  title?: string;
  language: Language;
  lines: Position[][];
  places: NumberedPlace[];
  episodes: SharedEpisode[];
}

/** Substitutes corrections, and omits episodes that were withdrawn for good. */
async function loadEpisodes(
  dependencies: Dependencies,
  entries: ShareEntry[],
): Promise<SharedEpisode[]> {
  const { results } = await getEpisodesById(dependencies, {
    episodeIds: entries.map(({ episodeId }) => episodeId),
  });
  const episodes: SharedEpisode[] = [];
  let markerNumber = 0;
  for (const [index, { place }] of entries.entries()) {
    const { episode } = results[index];
    if (episode && place) {
      markerNumber += 1;
      episodes.push({ episode, place: { ...place, markerNumber } });
    } else if (episode) {
      episodes.push({ episode });
    }
  }
  return episodes;
}

export async function loadSharedWalk(
  dependencies: Dependencies,
  slug: string,
): Promise<SharedWalk | undefined> {
  if (!SLUG_PATTERN.test(slug)) {
    return undefined;
  }
  const share = (await getShareCollection(dependencies).doc(slug).get()).data();
  if (!share) {
    return undefined;
  }
  const episodes = await loadEpisodes(dependencies, share.entries);
  return {
    url: getShareUrl(dependencies, slug),
    title: share.title,
    language: share.language,
    lines: share.polylines.map(decodePath),
    places: episodes.flatMap(({ place }) => place ?? []),
    episodes,
  };
}

export function hasMap({ lines, places }: SharedWalk): boolean {
  return lines.length > 0 || places.length > 0;
}
