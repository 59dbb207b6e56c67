import { LRUCache } from 'lru-cache';
import type { Dependencies } from '../core/dependencies';
import { createInstanceState } from '../core/instanceState';
import { getEpisodeCollection, type EpisodeDocument } from './episodeDocuments';

/** The only fields of a version that change after its creation. */
const STATUS_FIELDS = ['status', 'replacedByEpisodeId'] as const;
/** About 10 MB. */
const MAX_CACHED_DOCUMENT_COUNT = 1000;

type EpisodeStatusFields = Pick<
  EpisodeDocument,
  (typeof STATUS_FIELDS)[number]
>;

const getDocumentCache = createInstanceState(
  () =>
    new LRUCache<string, EpisodeDocument>({ max: MAX_CACHED_DOCUMENT_COUNT }),
);

/** Returns the existing documents by id: whole, or only the fields in `fieldMask`. */
async function readFields<Fields>(
  dependencies: Dependencies,
  episodeIds: readonly string[],
  fieldMask?: string[],
): Promise<Map<string, Fields>> {
  if (episodeIds.length === 0) {
    return new Map();
  }
  const collection = getEpisodeCollection(dependencies);
  const snapshots = await dependencies.firestore.getAll(
    ...episodeIds.map((id) => collection.doc(id)),
    { fieldMask },
  );
  return new Map(
    snapshots
      .filter(({ exists }) => exists)
      .map((snapshot) => [snapshot.id, snapshot.data() as Fields]),
  );
}

/** By episode id, without unknown ids. */
export function readEpisodeStatuses(
  dependencies: Dependencies,
  episodeIds: readonly string[],
): Promise<Map<string, EpisodeStatusFields>> {
  return readFields(dependencies, episodeIds, [...STATUS_FIELDS]);
}

/**
 * In the order of `episodeIds`. An instance reads a version's text once and its
 * status on every call, so a reviewer's decision applies at once.
 */
export async function readEpisodeDocuments(
  dependencies: Dependencies,
  episodeIds: readonly string[],
): Promise<(EpisodeDocument | undefined)[]> {
  const cache = getDocumentCache(dependencies);
  const cachedDocuments = episodeIds.map((id) => cache.get(id));
  const cachedIds = episodeIds.filter((id) => cache.has(id));
  const uncachedIds = episodeIds.filter((id) => !cache.has(id));
  const [statuses, newDocuments] = await Promise.all([
    readEpisodeStatuses(dependencies, cachedIds),
    readFields<EpisodeDocument>(dependencies, uncachedIds),
  ]);
  newDocuments.forEach((document, id) => cache.set(id, document));
  return episodeIds.map((id, index) => {
    const cachedDocument = cachedDocuments[index];
    const statusFields = statuses.get(id);
    if (!cachedDocument || !statusFields) {
      return newDocuments.get(id);
    }
    const { status, replacedByEpisodeId } = statusFields;
    return { ...cachedDocument, status, replacedByEpisodeId };
  });
}
