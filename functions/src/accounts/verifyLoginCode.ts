import {
  ApiError,
  HOUR_MS,
  type ApiResponse,
  type ParsedRequest,
} from '@hereabouts/contracts';
import {
  FieldValue,
  GrpcStatus,
  type DocumentReference,
} from 'firebase-admin/firestore';
import type { Dependencies } from '../core/dependencies';
import { hasErrorCode } from '../core/hasErrorCode';
import { isSignatureEqual } from '../core/hashes';
import { enforceRateLimit } from '../core/rateLimit';
import { findOrCreateAccount } from './findOrCreateAccount';
import {
  computeCodeHash,
  getLoginCodeReference,
  type LoginAttempt,
  type LoginCodeDocument,
} from './loginCodes';

const MAX_ATTEMPT_COUNT = 5;
/** Two attempts for each code that one IP address may request. */
const CLIENT_IP_LIMIT = { maxCount: 2000, windowMs: HOUR_MS };

/**
 * `arrayUnion` appends atomically and ignores a retry's duplicate, so that
 * concurrent calls agree on the order of attempts without a transaction.
 */
async function recordAttempt(
  reference: DocumentReference,
  attempt: LoginAttempt,
): Promise<LoginCodeDocument | undefined> {
  try {
    await reference.update({ attempts: FieldValue.arrayUnion(attempt) });
  } catch (error) {
    if (hasErrorCode(error, [GrpcStatus.NOT_FOUND])) {
      return undefined;
    }
    throw error;
  }
  return (await reference.get()).data() as LoginCodeDocument | undefined;
}

/** Only the first correct attempt among the first five is accepted. */
function assertAttemptAccepted(
  loginCode: LoginCodeDocument | undefined,
  attempt: LoginAttempt,
): void {
  if (!loginCode || loginCode.expiresAt.toMillis() <= Date.now()) {
    throw new ApiError('expiredCode', 'the address has no unexpired code');
  }
  const attemptIndex = loginCode.attempts.findIndex(
    ({ requestId, codeHash }) =>
      requestId === attempt.requestId && codeHash === attempt.codeHash,
  );
  const acceptedIndex = loginCode.attempts
    .slice(0, MAX_ATTEMPT_COUNT)
    .findIndex(({ codeHash }) =>
      isSignatureEqual(codeHash, loginCode.codeHash),
    );
  if (acceptedIndex === -1) {
    throw attemptIndex >= MAX_ATTEMPT_COUNT
      ? new ApiError(
          'tooManyAttempts',
          `a code allows ${MAX_ATTEMPT_COUNT} attempts`,
        )
      : new ApiError('wrongCode', 'code does not match the issued code');
  }
  if (attemptIndex !== acceptedIndex) {
    throw new ApiError('expiredCode', 'the issued code has already been used');
  }
}

export async function verifyLoginCode(
  dependencies: Dependencies,
  { requestId, email, code, language }: ParsedRequest<'verifyLoginCode'>,
  clientIp: string,
): Promise<ApiResponse<'verifyLoginCode'>> {
  await enforceRateLimit(
    dependencies,
    `verifyLoginCode/ip/${clientIp}`,
    CLIENT_IP_LIMIT,
  );
  const attempt = {
    requestId,
    codeHash: computeCodeHash(dependencies, email, code),
  };
  const loginCode = await recordAttempt(
    getLoginCodeReference(dependencies, email),
    attempt,
  );
  assertAttemptAccepted(loginCode, attempt);
  // Accounts are looked up in Firestore, never by an Auth record's email
  // address, which anybody can register without owning it.
  const user = await findOrCreateAccount(dependencies, email, language);
  return {
    customToken: await dependencies.auth.createCustomToken(user.id),
    user,
  };
}
