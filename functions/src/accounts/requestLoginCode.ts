import { randomInt } from 'node:crypto';
import {
  ApiError,
  DAY_MS,
  HOUR_MS,
  LOGIN_CODE_LENGTH,
  LOGIN_CODE_LIFETIME_MINUTES,
  MINUTE_MS,
  type ApiResponse,
  type ParsedRequest,
} from '@hereabouts/contracts';
import { Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import type { Dependencies, MailMessage } from '../core/dependencies';
import { runWithLease } from '../core/lease';
import { enforceRateLimit } from '../core/rateLimit';
import { composeLoginEmail } from './composeLoginEmail';
import {
  computeCodeHash,
  getLoginCodeReference,
  type LoginCodeDocument,
} from './loginCodes';

/** A mobile carrier puts thousands of phones behind one IP address. */
export const CLIENT_IP_LIMIT = { maxCount: 1000, windowMs: HOUR_MS };
export const HOURLY_ADDRESS_LIMIT = { maxCount: 10, windowMs: HOUR_MS };
/** With 5 attempts per code, a day of guessing succeeds once in 10,000. */
export const DAILY_ADDRESS_LIMIT = { maxCount: 20, windowMs: DAY_MS };

async function sendMail(
  { mailer }: Dependencies,
  message: MailMessage,
): Promise<void> {
  try {
    await mailer.sendMail(message);
  } catch (error) {
    // An SMTP error message usually quotes the recipient's address.
    const { code, responseCode } = error as Record<string, unknown>;
    logger.error('SMTP delivery failed', { code, responseCode });
    throw new ApiError('mailFailed', 'the SMTP server did not accept the mail');
  }
}

async function issueLoginCode(
  dependencies: Dependencies,
  { requestId, email, language }: ParsedRequest<'requestLoginCode'>,
): Promise<void> {
  const code = String(randomInt(10 ** LOGIN_CODE_LENGTH)).padStart(
    LOGIN_CODE_LENGTH,
    '0',
  );
  // Sending comes first, so that a failure leaves the previous code valid.
  await sendMail(dependencies, composeLoginEmail(email, code, language));
  const document: LoginCodeDocument = {
    requestId,
    codeHash: computeCodeHash(dependencies, email, code),
    attempts: [],
    expiresAt: Timestamp.fromMillis(
      Date.now() + LOGIN_CODE_LIFETIME_MINUTES * MINUTE_MS,
    ),
  };
  await getLoginCodeReference(dependencies, email).set(document);
}

/** Reads no account, so neither the reply nor its timing reveals one. */
export function requestLoginCode(
  dependencies: Dependencies,
  request: ParsedRequest<'requestLoginCode'>,
  clientIp: string,
): Promise<ApiResponse<'requestLoginCode'>> {
  const { requestId, email } = request;
  return runWithLease(dependencies, {
    key: `requestLoginCode/${requestId}`,
    async readResult() {
      const snapshot = await getLoginCodeReference(dependencies, email).get();
      return snapshot.get('requestId') === requestId ? {} : undefined;
    },
    async generateResult() {
      const ipKey = `requestLoginCode/ip/${clientIp}`;
      const addressKey = `requestLoginCode/address/${email}`;
      await enforceRateLimit(dependencies, ipKey, CLIENT_IP_LIMIT);
      await enforceRateLimit(dependencies, addressKey, HOURLY_ADDRESS_LIMIT);
      await enforceRateLimit(dependencies, addressKey, DAILY_ADDRESS_LIMIT);
      await issueLoginCode(dependencies, request);
      return {};
    },
  });
}
