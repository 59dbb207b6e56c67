import { expect, test } from 'vitest';
import { z } from 'zod';
import { callableContracts } from './registry';

function isUnbounded(schema: z.core.JSONSchema.BaseSchema) {
  if (schema.type === 'array') {
    return schema.maxItems === undefined;
  }
  const hasFixedSize = schema.enum || schema.const || schema.format === 'uuid';
  return schema.type === 'string' && !hasFixedSize && !schema.maxLength;
}

function listUnboundedPaths(schema: object, path: string): string[] {
  return isUnbounded({ ...schema })
    ? [path]
    : Object.entries(schema)
        .filter(([, value]) => value instanceof Object)
        .flatMap(([key, value]) => listUnboundedPaths(value, `${path}.${key}`));
}

test('every string and array of a request has a size limit', () => {
  const paths = Object.entries(callableContracts).flatMap(
    ([name, { request }]) =>
      listUnboundedPaths(z.toJSONSchema(request, { io: 'input' }), name),
  );

  // Its handler checks the photo's size, to refuse it with `photoTooLarge`.
  expect(paths).toEqual(['identifyPhoto.properties.photoBase64']);
});
