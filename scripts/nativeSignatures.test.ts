import { expect, test } from 'vitest';
import {
  listMissingKotlinMethods,
  listMissingObjectiveCMethods,
} from './nativeSignatures';

const JAVA_SPEC = 'public abstract void setRate(double rate, Promise promise);';
const SPEC_HEADER = '@protocol Spec\n- (void)setRate:(double)rate;\n@end';

test('accepts a Kotlin override that spans several lines', () => {
  const source = 'override fun setRate(\n rate: Double,\n promise: Promise,\n)';

  expect(listMissingKotlinMethods(JAVA_SPEC, source)).toEqual([]);
});

test('reports a Kotlin override with another parameter type', () => {
  const source = 'override fun setRate(rate: Int, promise: Promise)';

  expect(listMissingKotlinMethods(JAVA_SPEC, source)).toEqual([
    'override fun setRate(rate: Double, promise: Promise)',
  ]);
});

test('accepts a matching Objective-C method', () => {
  const source = '- (void)setRate:(double)rate\n{}';

  expect(listMissingObjectiveCMethods(SPEC_HEADER, source)).toEqual([]);
});

test('reports an Objective-C method with a longer selector', () => {
  const source = '- (void)setRate:(double)rate pitch:(double)pitch {}';

  expect(listMissingObjectiveCMethods(SPEC_HEADER, source)).toHaveLength(1);
});

test('fails on a spec in which it finds no method', () => {
  expect(() => listMissingKotlinMethods('', '')).toThrow('no method');
});
