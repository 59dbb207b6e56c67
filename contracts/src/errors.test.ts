import { expect, test } from 'vitest';
import { throwApiError } from './errors';

test.each([
  [
    { code: 'functions/unauthenticated', details: { code: 'accountDeleted' } },
    'accountDeleted',
  ],
  [{ code: 'functions/unauthenticated' }, 'unauthenticated'],
  [{ code: 'functions/internal' }, 'offline'],
])('converts the Firebase error %j to %s', (fields, expected) => {
  const error = Object.assign(new Error('call failed'), fields);

  expect(() => throwApiError(error)).toThrow(
    expect.objectContaining({ code: expected }),
  );
});
