import { expect, test } from 'vitest';
import { getFeatureKind } from './vectorTilesSchema';

test('treats a pedestrian street as a street, although its class is path', () => {
  const fields = { class: 'path', subclass: 'pedestrian' };

  expect(getFeatureKind('transportation', 'line', fields)).toBe('minorStreet');
});

test('omits a road tunnel', () => {
  const fields = { class: 'primary', brunnel: 'tunnel' };

  expect(getFeatureKind('transportation', 'line', fields)).toBeUndefined();
});
