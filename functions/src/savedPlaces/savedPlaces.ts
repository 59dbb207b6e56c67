import {
  savedPlaceSchema,
  type ApiResponse,
  type ParsedRequest,
} from '@hereabouts/contracts';
import type {
  CollectionReference,
  DocumentReference,
} from 'firebase-admin/firestore';
import { applyChange, assertCapacity } from '../accounts/applyChange';
import type { Dependencies } from '../core/dependencies';
import { DOCUMENT_FORMAT_VERSION, getUserReference } from '../core/firebase';
import { computeHash } from '../core/hashes';

/** Keeps the unpaged list near 100 kB. */
const MAX_SAVED_PLACE_COUNT = 1000;

function getSavedPlaceCollection(
  dependencies: Dependencies,
  userId: string,
): CollectionReference {
  return getUserReference(dependencies, userId).collection('savedPlaces');
}

function getSavedPlaceReference(
  dependencies: Dependencies,
  userId: string,
  placeId: string,
): DocumentReference {
  return getSavedPlaceCollection(dependencies, userId).doc(
    computeHash(placeId),
  );
}

export async function listSavedPlaces(
  dependencies: Dependencies,
  _request: ParsedRequest<'listSavedPlaces'>,
  userId: string,
): Promise<ApiResponse<'listSavedPlaces'>> {
  const { docs } = await getSavedPlaceCollection(dependencies, userId)
    .orderBy('savedAt', 'desc')
    .get();
  return {
    savedPlaces: docs.map((snapshot) =>
      savedPlaceSchema.parse(snapshot.data()),
    ),
  };
}

export async function savePlace(
  dependencies: Dependencies,
  { changeId, savedPlace }: ParsedRequest<'savePlace'>,
  userId: string,
): Promise<ApiResponse<'savePlace'>> {
  const reference = getSavedPlaceReference(
    dependencies,
    userId,
    savedPlace.placeId,
  );
  await applyChange(dependencies, userId, changeId, async (transaction) => {
    await assertCapacity(reference, MAX_SAVED_PLACE_COUNT);
    transaction.set(reference, {
      ...savedPlace,
      formatVersion: DOCUMENT_FORMAT_VERSION,
    });
  });
  return {};
}

export async function deleteSavedPlace(
  dependencies: Dependencies,
  { changeId, placeId }: ParsedRequest<'deleteSavedPlace'>,
  userId: string,
): Promise<ApiResponse<'deleteSavedPlace'>> {
  await applyChange(dependencies, userId, changeId, (transaction) =>
    transaction.delete(getSavedPlaceReference(dependencies, userId, placeId)),
  );
  return {};
}
