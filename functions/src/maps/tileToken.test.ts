import { expect, test } from 'vitest';
import type { Config } from '../core/config';
import { createTileToken, TOKEN_PERIOD_MS, verifyTileToken } from './tileToken';

const config = { serverSecret: 'secret' } as Config;
const PERIOD_START_MS = 3000 * TOKEN_PERIOD_MS;
const PERIOD_END_MS = PERIOD_START_MS + TOKEN_PERIOD_MS - 1;

test('issues the same token throughout a period', () => {
  expect(createTileToken(config, PERIOD_END_MS)).toEqual(
    createTileToken(config, PERIOD_START_MS),
  );
});

test('accepts a token for a full period after it was last issued', () => {
  const { token } = createTileToken(config, PERIOD_END_MS);

  expect(() =>
    verifyTileToken(config, token, PERIOD_END_MS + TOKEN_PERIOD_MS),
  ).not.toThrow();
});

test('refuses a token whose expiry does not match its signature', () => {
  const { token } = createTileToken(config, PERIOD_START_MS);

  expect(() => verifyTileToken(config, `9${token}`, PERIOD_START_MS)).toThrow(
    'invalid',
  );
});
