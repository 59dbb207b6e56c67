import { buildPlace } from '../../../tests/support/builders';
import { areStopsCrowded, arrangePlaces } from './mapContent';

/** 33 m apart, which is 22 pt at zoom 16. */
const cathedral = { place: buildPlace({ id: 'way/1', importance: 0.9 }) };
const statue = {
  place: buildPlace({ id: 'way/2', lat: 50.0003, importance: 0.1 }),
};

test('collapses the less known of two overlapping markers', () => {
  expect(arrangePlaces([statue, cathedral], 16).collapsed).toEqual([statue]);
});

test('expands both markers when zoomed in', () => {
  expect(arrangePlaces([statue, cathedral], 18).collapsed).toEqual([]);
});

test('prefers a saved place to a better-known one', () => {
  const places = [{ ...statue, isSaved: true }, cathedral];

  expect(arrangePlaces(places, 16).collapsed).toEqual([cathedral]);
});

test('draws the highlighted place above a stop, and collapses neither', () => {
  const highlighted = { ...statue, isHighlighted: true };
  const stop = { ...cathedral, stopNumber: 1 };

  expect(arrangePlaces([highlighted, stop], 16).expanded).toEqual([
    stop,
    highlighted,
  ]);
});

test('collapses a place under a displaced stop', () => {
  expect(arrangePlaces([statue], 16, [cathedral.place]).collapsed).toEqual([
    statue,
  ]);
});

test.each([
  [16, true],
  [18, false],
])('two neighbouring stops are crowded at zoom %d: %s', (zoom, expected) => {
  expect(areStopsCrowded([statue.place, cathedral.place], zoom)).toBe(expected);
});
