import { MINUTE_MS } from '@hereabouts/contracts';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createInstanceRateLimiter } from './rateLimit';

beforeEach(() => {
  vi.setSystemTime(0);
});

afterEach(() => {
  vi.useRealTimers();
});

function createExhaustedLimiter(key: string) {
  const enforceLimit = createInstanceRateLimiter({
    maxCount: 1,
    windowMs: MINUTE_MS,
  });
  enforceLimit(key);
  return enforceLimit;
}

test('refuses a use beyond the limit', () => {
  const enforceLimit = createExhaustedLimiter('client');

  expect(() => enforceLimit('client')).toThrow('rate limit of 1');
});

test('counts each key separately', () => {
  const enforceLimit = createExhaustedLimiter('client');

  expect(() => enforceLimit('other client')).not.toThrow();
});

test('counts from zero in the next window', () => {
  const enforceLimit = createExhaustedLimiter('client');

  vi.setSystemTime(MINUTE_MS);

  expect(() => enforceLimit('client')).not.toThrow();
});
