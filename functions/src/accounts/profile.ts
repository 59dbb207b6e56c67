import {
  userSchema,
  type ApiResponse,
  type ParsedRequest,
} from '@hereabouts/contracts';
import type { Dependencies } from '../core/dependencies';
import { getUserReference } from '../core/firebase';
import { applyChange } from './applyChange';

export async function getProfile(
  dependencies: Dependencies,
  _request: ParsedRequest<'getProfile'>,
  userId: string,
): Promise<ApiResponse<'getProfile'>> {
  const profile = await getUserReference(dependencies, userId).get();
  return { user: userSchema.parse(profile.data()) };
}

export async function updatePreferences(
  dependencies: Dependencies,
  { changeId, preferences }: ParsedRequest<'updatePreferences'>,
  userId: string,
): Promise<ApiResponse<'updatePreferences'>> {
  await applyChange(dependencies, userId, changeId, (transaction) =>
    transaction.set(getUserReference(dependencies, userId), preferences, {
      merge: true,
    }),
  );
  return {};
}
