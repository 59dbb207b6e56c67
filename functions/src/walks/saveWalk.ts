import type { ApiResponse, ParsedRequest } from '@hereabouts/contracts';
import { applyChange, assertCapacity } from '../accounts/applyChange';
import type { Dependencies } from '../core/dependencies';
import { DOCUMENT_FORMAT_VERSION } from '../core/firebase';
import { getWalkCollection, MAX_WALK_COUNT } from './walkDocuments';

export async function saveWalk(
  dependencies: Dependencies,
  { changeId, walk }: ParsedRequest<'saveWalk'>,
  userId: string,
): Promise<ApiResponse<'saveWalk'>> {
  const reference = getWalkCollection(dependencies, userId).doc(walk.id);
  await applyChange(dependencies, userId, changeId, async (transaction) => {
    await assertCapacity(reference, MAX_WALK_COUNT);
    const storedWalk = await transaction.get(reference);
    transaction.set(reference, {
      ...walk,
      shareSlug: storedWalk.get('shareSlug'),
      formatVersion: DOCUMENT_FORMAT_VERSION,
    });
  });
  return {};
}
