import { ApiError } from '@hereabouts/contracts';
import type { DocumentReference, Timestamp } from 'firebase-admin/firestore';
import type { Dependencies } from '../core/dependencies';
import { computeHash } from '../core/hashes';
import type { Candidate } from './candidates/candidate';

export interface PlaceRecord extends Candidate {
  id: string;
}

/**
 * The collection `places` has one document per identity key. The key that is
 * the place's id holds the record, and the other keys only refer to it.
 */
export interface PlaceDocument {
  placeId: string;
  /** JSON, because map tags are not all valid Firestore field names. */
  recordJson?: string;
  /** The id of the record's photo, as a field that can be queried. */
  photoId?: string;
}

export interface StoredPlaceDocument extends PlaceDocument {
  updateTime: Timestamp;
}

export function getPlaceReference(
  { firestore }: Dependencies,
  key: string,
): DocumentReference {
  return firestore.collection('places').doc(computeHash(key));
}

/** Returns the existing documents by identity key. */
export async function readPlaceDocuments(
  dependencies: Dependencies,
  keys: string[],
): Promise<Map<string, StoredPlaceDocument>> {
  const uniqueKeys = [...new Set(keys)];
  const documents = new Map<string, StoredPlaceDocument>();
  if (uniqueKeys.length === 0) {
    return documents;
  }
  const snapshots = await dependencies.firestore.getAll(
    ...uniqueKeys.map((key) => getPlaceReference(dependencies, key)),
  );
  snapshots.forEach((snapshot, index) => {
    if (snapshot.updateTime) {
      documents.set(uniqueKeys[index], {
        placeId: snapshot.get('placeId'),
        recordJson: snapshot.get('recordJson'),
        updateTime: snapshot.updateTime,
      });
    }
  });
  return documents;
}

export function parseRecord(
  document: PlaceDocument | undefined,
): PlaceRecord | undefined {
  return document?.recordJson ? JSON.parse(document.recordJson) : undefined;
}

/** In the order of `placeIds`, without unknown ids. */
export async function readPlaceRecords(
  dependencies: Dependencies,
  placeIds: string[],
): Promise<PlaceRecord[]> {
  const documents = await readPlaceDocuments(dependencies, placeIds);
  return placeIds.flatMap(
    (placeId) => parseRecord(documents.get(placeId)) ?? [],
  );
}

export async function getPlaceRecord(
  dependencies: Dependencies,
  placeId: string,
): Promise<PlaceRecord> {
  const [record] = await readPlaceRecords(dependencies, [placeId]);
  if (!record) {
    throw new ApiError('notFound', 'no stored place has this placeId');
  }
  return record;
}

export async function findRecordByPhotoId(
  { firestore }: Dependencies,
  photoId: string,
): Promise<PlaceRecord | undefined> {
  const { docs } = await firestore
    .collection('places')
    .where('photoId', '==', photoId)
    .limit(1)
    .get();
  return parseRecord(docs.at(0)?.data() as PlaceDocument | undefined);
}
