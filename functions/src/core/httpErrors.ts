import { ApiError, type ApiErrorCode } from '@hereabouts/contracts';
import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';

const STATUS_BY_CODE: Record<ApiErrorCode, FunctionsErrorCode> = {
  offline: 'unavailable',
  timeout: 'deadline-exceeded',
  unauthenticated: 'unauthenticated',
  accountDeleted: 'unauthenticated',
  permissionDenied: 'permission-denied',
  invalidRequest: 'invalid-argument',
  notFound: 'not-found',
  conflict: 'aborted',
  limitExceeded: 'failed-precondition',
  rateLimited: 'resource-exhausted',
  sourcesUnavailable: 'unavailable',
  wrongCode: 'permission-denied',
  expiredCode: 'permission-denied',
  tooManyAttempts: 'resource-exhausted',
  mailFailed: 'unavailable',
  tooFewPlaces: 'failed-precondition',
  invalidPhoto: 'invalid-argument',
  photoTooLarge: 'invalid-argument',
  internal: 'internal',
};

/** Clients read `details.code`. Unexpected errors are logged, not returned. */
export function convertToHttpsError(error: unknown): HttpsError {
  if (error instanceof ApiError) {
    const { code, message } = error;
    return new HttpsError(STATUS_BY_CODE[code], message, { code });
  }
  logger.error(error);
  return new HttpsError('internal', 'internal error', { code: 'internal' });
}
