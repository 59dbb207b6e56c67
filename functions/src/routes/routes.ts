import {
  routeSchema,
  type ApiResponse,
  type ParsedRequest,
} from '@hereabouts/contracts';
import type { CollectionReference } from 'firebase-admin/firestore';
import { applyChange, assertCapacity } from '../accounts/applyChange';
import type { Dependencies } from '../core/dependencies';
import { DOCUMENT_FORMAT_VERSION, getUserReference } from '../core/firebase';

/** Keeps the unpaged list of typical routes below 1 MB. */
export const MAX_ROUTE_COUNT = 200;

function getRouteCollection(
  dependencies: Dependencies,
  userId: string,
): CollectionReference {
  return getUserReference(dependencies, userId).collection('routes');
}

export async function listRoutes(
  dependencies: Dependencies,
  _request: ParsedRequest<'listRoutes'>,
  userId: string,
): Promise<ApiResponse<'listRoutes'>> {
  const { docs } = await getRouteCollection(dependencies, userId)
    .orderBy('createdAt', 'desc')
    .get();
  return { routes: docs.map((snapshot) => routeSchema.parse(snapshot.data())) };
}

export async function saveRoute(
  dependencies: Dependencies,
  { changeId, route }: ParsedRequest<'saveRoute'>,
  userId: string,
): Promise<ApiResponse<'saveRoute'>> {
  const reference = getRouteCollection(dependencies, userId).doc(route.id);
  await applyChange(dependencies, userId, changeId, async (transaction) => {
    await assertCapacity(reference, MAX_ROUTE_COUNT);
    transaction.set(reference, {
      ...route,
      formatVersion: DOCUMENT_FORMAT_VERSION,
    });
  });
  return {};
}

export async function deleteRoute(
  dependencies: Dependencies,
  { changeId, routeId }: ParsedRequest<'deleteRoute'>,
  userId: string,
): Promise<ApiResponse<'deleteRoute'>> {
  await applyChange(dependencies, userId, changeId, (transaction) =>
    transaction.delete(getRouteCollection(dependencies, userId).doc(routeId)),
  );
  return {};
}
