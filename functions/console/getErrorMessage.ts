import type { ApiErrorCode } from '@hereabouts/contracts';

const ERROR_MESSAGES: Partial<Record<ApiErrorCode, string>> = {
  offline: 'The server can’t be reached. Check your connection and try again.',
  unauthenticated: 'Your session has ended. Sign out, then sign in again.',
  accountDeleted: 'This account has been deleted. Sign out to use another.',
  permissionDenied: 'This account no longer has the reviewer role.',
  notFound:
    'This report no longer exists. Its author may have deleted their account.',
  conflict:
    'Someone else resolved this report or changed its episode first. Your decision was not saved.',
  rateLimited: 'Too many requests. Try again later.',
  wrongCode: 'That code isn’t right. Check the email and try again.',
  expiredCode: 'That code has expired. Send a new one.',
  tooManyAttempts: 'Too many wrong codes. Send a new one.',
  mailFailed: 'We couldn’t send the email. Try again in a moment.',
};

export function getErrorMessage(errorCode: ApiErrorCode): string {
  return ERROR_MESSAGES[errorCode] ?? 'Something went wrong. Try again.';
}
