import { ApiError, DAY_MS, type ParsedRequest } from '@hereabouts/contracts';
import pLimit from 'p-limit';
import type { Dependencies } from '../core/dependencies';
import { getCachedValue } from '../core/sharedCache';
import { listPlacesInRange, loadCell } from '../places/loadCell';
import {
  listReferencePhotos,
  type ReferencePhoto,
} from '../places/referencePhotos';
import { downloadImage } from '../providers/images';
import {
  extractFeatures,
  EXTRACTOR_VERSION,
  type ImageFeatures,
} from './recognition/extractFeatures';
import type { Candidate } from './recognition/recognizePhoto';

const NEAREST_CANDIDATE_COUNT = 7;
/** People photograph a landmark from further away than other places. */
const LANDMARK_CANDIDATE_COUNT = 3;
/** Wikimedia allows two connections for media downloads. */
const DOWNLOAD_CONCURRENCY = 2;

async function listCandidateIds(
  dependencies: Dependencies,
  { position, language }: ParsedRequest<'prepareCamera'>,
): Promise<string[]> {
  const { value: cell, missingSources } = await loadCell(
    dependencies,
    position,
    language,
  );
  const photographed = listPlacesInRange(cell, position)
    .map(({ place }) => place)
    .filter(({ photoUrl }) => photoUrl);
  if (photographed.length === 0 && missingSources.length > 0) {
    throw new ApiError(
      'sourcesUnavailable',
      `missing sources: ${missingSources.join(', ')}`,
    );
  }
  const landmarks = photographed
    .slice(NEAREST_CANDIDATE_COUNT)
    .sort((left, right) => right.importance - left.importance)
    .slice(0, LANDMARK_CANDIDATE_COUNT);
  return [...photographed.slice(0, NEAREST_CANDIDATE_COUNT), ...landmarks]
    .sort((left, right) => right.importance - left.importance)
    .map(({ id }) => id);
}

function loadFeatures(
  dependencies: Dependencies,
  { id, url }: ReferencePhoto,
): Promise<ImageFeatures> {
  return getCachedValue(dependencies, {
    key: `imageFeatures/${EXTRACTOR_VERSION}/${id}`,
    lifetimeMs: 90 * DAY_MS,
    loadValue: async () =>
      extractFeatures(await downloadImage(dependencies, url)),
  });
}

/** The nearby places that have reference photos, with those photos' features. */
export async function loadCandidates(
  dependencies: Dependencies,
  request: ParsedRequest<'prepareCamera'>,
): Promise<Candidate[]> {
  const placeIds = await listCandidateIds(dependencies, request);
  const photoLists = await Promise.all(
    placeIds.map((placeId) => listReferencePhotos(dependencies, placeId)),
  );

  // Places that share a photo would tie, so the best-known one keeps it.
  const assignments = new Map<
    string,
    { photo: ReferencePhoto; candidate: Candidate }
  >();
  const candidates = placeIds.map((id): Candidate => ({ id, references: [] }));
  photoLists.forEach((photos, index) => {
    for (const photo of photos.filter(({ id }) => !assignments.has(id))) {
      assignments.set(photo.id, { photo, candidate: candidates[index] });
    }
  });

  const limitConcurrency = pLimit(DOWNLOAD_CONCURRENCY);
  const results = await Promise.allSettled(
    [...assignments.values()].map(({ photo, candidate }) =>
      limitConcurrency(async () =>
        candidate.references.push(await loadFeatures(dependencies, photo)),
      ),
    ),
  );
  if (
    results.length > 0 &&
    results.every(({ status }) => status === 'rejected')
  ) {
    throw new ApiError(
      'sourcesUnavailable',
      `all ${results.length} reference photos failed to load`,
    );
  }
  return candidates.filter(({ references }) => references.length > 0);
}
