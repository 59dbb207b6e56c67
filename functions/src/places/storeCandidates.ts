import type { Bounds } from '@hereabouts/contracts';
import { GrpcStatus, type WriteBatch } from 'firebase-admin/firestore';
import pLimit from 'p-limit';
import type { Dependencies } from '../core/dependencies';
import { DOCUMENT_FORMAT_VERSION } from '../core/firebase';
import { hasErrorCode } from '../core/hasErrorCode';
import { createInstanceState } from '../core/instanceState';
import { listIdentityKeys, type Candidate } from './candidates/candidate';
import { areCompatible, combineCandidates } from './candidates/mergeCandidates';
import { mergeOutline } from './candidates/mergeOutline';
import { getPhotoId } from './photos/photoUrls';
import {
  getPlaceReference,
  parseRecord,
  readPlaceDocuments,
  type PlaceDocument,
  type PlaceRecord,
  type StoredPlaceDocument,
} from './placeRecords';

/** Each conflict means that another instance has stored some of the same places. */
const MAX_ATTEMPT_COUNT = 6;
const CONFLICT_CODES = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ABORTED,
];

/** Adjacent cells overlap, so parallel writes of one instance would conflict. */
const getWriteQueue = createInstanceState(() => pLimit(1));

/** Reads the documents of the candidates' keys, and the records they refer to. */
async function readRelatedDocuments(
  dependencies: Dependencies,
  candidates: Candidate[],
): Promise<Map<string, StoredPlaceDocument>> {
  const documents = await readPlaceDocuments(
    dependencies,
    candidates.flatMap(listIdentityKeys),
  );
  const unreadIds = [...documents.values()]
    .map(({ placeId }) => placeId)
    .filter((placeId) => !documents.has(placeId));
  return new Map([
    ...documents,
    ...(await readPlaceDocuments(dependencies, unreadIds)),
  ]);
}

/** Adds the candidate's record and its unassigned keys to `documents`. */
function registerCandidate(
  documents: Map<string, PlaceDocument>,
  registeredIds: Set<string>,
  candidate: Candidate,
  replacedBounds?: Bounds,
): PlaceRecord {
  const keys = listIdentityKeys(candidate);
  const storedRecord = keys
    .flatMap((key) => documents.get(key)?.placeId ?? [])
    .flatMap((placeId) => parseRecord(documents.get(placeId)) ?? [])
    .find((record) => areCompatible(record, candidate));
  const placeId = storedRecord?.id ?? candidate.feature?.id ?? keys[0];
  const record = {
    id: placeId,
    ...combineCandidates(candidate, storedRecord ?? candidate),
  };
  if (record.feature && storedRecord?.feature) {
    // A later candidate for the same place must keep the earlier one's parts.
    record.feature = mergeOutline(
      record.feature,
      storedRecord.feature,
      registeredIds.has(placeId) ? undefined : replacedBounds,
    );
  }
  registeredIds.add(placeId);
  documents.set(placeId, {
    placeId,
    recordJson: JSON.stringify(record),
    photoId: record.photo && getPhotoId(record.photo.fileName),
  });
  for (const key of keys.filter((identityKey) => !documents.has(identityKey))) {
    documents.set(key, { placeId });
  }
  return record;
}

/** Cached cells and phones still hold the URL of a photo that a place had before. */
function keepReplacedPhoto(
  dependencies: Dependencies,
  batch: WriteBatch,
  { placeId, recordJson }: PlaceDocument,
  newPhotoId: string | undefined,
): void {
  const photo = parseRecord({ placeId, recordJson })?.photo;
  const photoId = photo && getPhotoId(photo.fileName);
  if (photoId && photoId !== newPhotoId) {
    batch.set(getPlaceReference(dependencies, `photo/${photoId}`), {
      formatVersion: DOCUMENT_FORMAT_VERSION,
      placeId,
      recordJson,
      photoId,
    });
  }
}

/** The batch fails as a whole when another instance has written since the read. */
async function writeCandidates(
  dependencies: Dependencies,
  candidates: Candidate[],
  replacedBounds?: Bounds,
): Promise<PlaceRecord[]> {
  const storedDocuments = await readRelatedDocuments(dependencies, candidates);
  const documents = new Map<string, PlaceDocument>(storedDocuments);
  const registeredIds = new Set<string>();
  const records = candidates.map((candidate) =>
    registerCandidate(documents, registeredIds, candidate, replacedBounds),
  );
  const batch = dependencies.firestore.batch();
  for (const [key, { placeId, recordJson, photoId }] of documents) {
    const reference = getPlaceReference(dependencies, key);
    const fields = {
      formatVersion: DOCUMENT_FORMAT_VERSION,
      placeId,
      recordJson,
      photoId,
    };
    const storedDocument = storedDocuments.get(key);
    if (!storedDocument) {
      batch.create(reference, fields);
    } else if (storedDocument.recordJson !== recordJson) {
      batch.update(reference, fields, {
        lastUpdateTime: storedDocument.updateTime,
      });
      keepReplacedPhoto(dependencies, batch, storedDocument, photoId);
    }
  }
  await batch.commit();
  return [...new Map(records.map((record) => [record.id, record])).values()];
}

/**
 * Stores candidates durably and returns one record per place. A place keeps
 * the id that it was first stored under, and the parts that a candidate lacks.
 * Only a cell query returns every outline part in its box, so only it passes
 * `replacedBounds`, inside which a missing part counts as deleted.
 */
export function storeCandidates(
  dependencies: Dependencies,
  candidates: Candidate[],
  replacedBounds?: Bounds,
): Promise<PlaceRecord[]> {
  return getWriteQueue(dependencies)(async () => {
    for (let attemptCount = 1; ; attemptCount += 1) {
      try {
        return await writeCandidates(dependencies, candidates, replacedBounds);
      } catch (error) {
        const isConflict = hasErrorCode(error, CONFLICT_CODES);
        if (!isConflict || attemptCount === MAX_ATTEMPT_COUNT) {
          throw error;
        }
      }
    }
  });
}
