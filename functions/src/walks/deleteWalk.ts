import type { ApiResponse, ParsedRequest } from '@hereabouts/contracts';
import { applyChange } from '../accounts/applyChange';
import type { Dependencies } from '../core/dependencies';
import { getWalkCollection } from './walkDocuments';

export async function deleteWalk(
  dependencies: Dependencies,
  { changeId, walkId }: ParsedRequest<'deleteWalk'>,
  userId: string,
): Promise<ApiResponse<'deleteWalk'>> {
  await applyChange(dependencies, userId, changeId, (transaction) =>
    transaction.delete(getWalkCollection(dependencies, userId).doc(walkId)),
  );
  return {};
}
