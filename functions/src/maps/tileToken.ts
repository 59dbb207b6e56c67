import { ApiError, DAY_MS } from '@hereabouts/contracts';
import type { Config } from '../core/config';
import { computeSignature, isSignatureEqual } from '../core/hashes';

/** A new token changes every tile URL, which empties the phones' caches. */
export const TOKEN_PERIOD_MS = 7 * DAY_MS;

function signExpiry(config: Config, expiresAtMs: number): string {
  const signature = computeSignature(config, 'tileToken', String(expiresAtMs));
  return `${expiresAtMs}.${signature}`;
}

/**
 * All users get the same token during one period, so a tile request identifies
 * nobody. The token stays valid until the end of the following period.
 */
export function createTileToken(
  config: Config,
  nowMs: number,
): { token: string; expiresAtMs: number } {
  const expiresAtMs =
    (Math.floor(nowMs / TOKEN_PERIOD_MS) + 2) * TOKEN_PERIOD_MS;
  return { token: signExpiry(config, expiresAtMs), expiresAtMs };
}

export function verifyTileToken(
  config: Config,
  token: string,
  nowMs: number,
): void {
  const expiresAtMs = Number.parseInt(token, 10);
  if (!isSignatureEqual(token, signExpiry(config, expiresAtMs))) {
    throw new ApiError(
      'permissionDenied',
      'token is missing or invalid; call getTileAccess for a tile URL',
    );
  }
  if (expiresAtMs <= nowMs) {
    throw new ApiError(
      'permissionDenied',
      `token expired at ${new Date(expiresAtMs).toISOString()}; call getTileAccess for a new one`,
    );
  }
}
