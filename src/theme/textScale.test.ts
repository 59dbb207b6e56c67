import { getTextScale } from './textScale';

test('multiplies the text size by the system font scale', () => {
  expect(getTextScale('large', 1.5)).toBeCloseTo(1.8);
});

test('limits the combined scale to 2', () => {
  expect(getTextScale('extraLarge', 3)).toBe(2);
});
