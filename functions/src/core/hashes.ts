import {
  createHash,
  createHmac,
  randomBytes,
  timingSafeEqual,
} from 'node:crypto';
import type { Config } from './config';

/** The result is also a valid Firestore document id for any `text`. */
export function computeHash(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

/** `purpose` keeps a signature from being valid in another context. */
export function computeSignature(
  config: Config,
  purpose: string,
  text: string,
): string {
  return createHmac('sha256', config.serverSecret)
    .update(`${purpose}\n${text}`)
    .digest('hex');
}

export function isSignatureEqual(actual: string, expected: string): boolean {
  return timingSafeEqual(
    Buffer.from(computeHash(actual)),
    Buffer.from(computeHash(expected)),
  );
}

/** 128 random bits, for media keys and share slugs. */
export function createRandomKey(): string {
  return randomBytes(16).toString('hex');
}
