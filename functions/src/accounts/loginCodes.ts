import type { DocumentReference, Timestamp } from 'firebase-admin/firestore';
import type { Dependencies } from '../core/dependencies';
import { computeSignature } from '../core/hashes';

export interface LoginAttempt {
  requestId: string;
  codeHash: string;
}

/** The latest code of one email address. It holds neither in clear text. */
export interface LoginCodeDocument {
  /** The `requestLoginCode` call that issued the code. */
  requestId: string;
  codeHash: string;
  /** In order of arrival. */
  attempts: LoginAttempt[];
  expiresAt: Timestamp;
}

export function getLoginCodeReference(
  { config, firestore }: Dependencies,
  email: string,
): DocumentReference {
  return firestore
    .collection('loginCodes')
    .doc(computeSignature(config, 'loginAddress', email));
}

export function computeCodeHash(
  { config }: Dependencies,
  email: string,
  code: string,
): string {
  return computeSignature(config, 'loginCode', `${email}\n${code}`);
}
