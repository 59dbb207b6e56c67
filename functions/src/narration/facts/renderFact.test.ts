import type { Language } from '@hereabouts/contracts';
import { expect, test } from 'vitest';
import { buildTypedPlace } from '../../../../tests/support/narrationBuilders';
import type { PlaceType } from '../../places/placeTypes';
import { describePlace } from './renderFact';

type NameCase = [Language, string, PlaceType, string];

function describeName(
  language: Language,
  name: string,
  type: PlaceType,
): string {
  return describePlace(buildTypedPlace(name, type, language), language);
}

test.each<NameCase>([
  ['en', 'Flood Memorial', 'memorial', 'the Flood Memorial'],
  ['en', 'Memorial Park', 'park', 'Memorial Park'],
  ['en', 'Marktplatz', 'square', 'a square called Marktplatz'],
  ['en', 'Schloss Tann', 'palace', 'a palace called Schloss Tann'],
  ['en', 'Marienkirche', 'church', 'the Marienkirche, a church'],
  ['en', 'British Cemetery', 'cemetery', 'the British Cemetery'],
  ['en', 'Salzinsel Castle', 'palace', 'Salzinsel Castle'],
  ['nb', 'Louvre', 'museum', 'museet Louvre'],
  ['nb', 'Odéon', 'theatre', 'teatret Odéon'],
  ['de', 'Altes Rathaus', 'townHall', 'das Alte Rathaus'],
  ['de', 'Ulmer Historisches Museum', 'museum', 'das Ulmer Historische Museum'],
  ['de', 'Altes Theater', 'theatre', 'das Alte Theater'],
  ['de', 'Canal du Sel', 'canal', 'der Canal du Sel'],
  ['de', 'Passage du Sel', 'street', 'die Passage du Sel, eine Straße'],
  ['de', 'Pont Neuf', 'bridge', 'der Pont Neuf, eine Brücke'],
  ['de', 'Panorama Die Brücke', 'museum', 'das Museum „Panorama Die Brücke“'],
  ['fr', 'Église Saint-Roch', 'church', 'l’église Saint-Roch'],
  ['fr', 'La Tour Carrée', 'tower', 'la tour Carrée'],
  ['fr', 'Maison du Sel', 'museum', 'la maison du Sel, un musée'],
  ['es', 'Café Central', 'cafe', 'el Café Central'],
  ['es', 'Palacio de Justicia', 'palace', 'el Palacio de Justicia'],
  ['es', 'Salzplatz', 'square', 'la Salzplatz'],
  ['es', 'Schale im Garten', 'artwork', 'la obra de arte «Schale im Garten»'],
  [
    'fr',
    'Brunnen am Salzplatz',
    'fountain',
    'le Brunnen am Salzplatz, une fontaine',
  ],
  ['es', 'Sky Mirror', 'sculpture', 'la escultura «Sky Mirror»'],
])('gives a name its article in %s: %s', (language, name, type, expected) => {
  expect(describeName(language, name, type)).toBe(expected);
});

test.each<NameCase>([
  ['en', 'Musée du Sel', 'museum', 'the Musée du Sel'],
  ['fr', 'Plaza Vieja', 'square', 'la Plaza Vieja'],
  ['es', 'Pont Vieux', 'bridge', 'el Pont Vieux'],
  ['nb', 'Annenkirche', 'church', 'Annenkirche'],
  ['nb', 'Catedral Vieja', 'cathedral', 'Catedral Vieja'],
  ['de', 'Casa Azul', 'building', 'die Casa Azul'],
])('omits a redundant type in %s: %s', (language, name, type, expected) => {
  expect(describeName(language, name, type)).toBe(expected);
});

test('calls a château a Schloss in German', () => {
  expect(describeName('de', 'Château de Sel', 'castle')).toBe(
    'das Château de Sel, ein Schloss',
  );
});

test('calls a place of an unknown type a sight', () => {
  expect(describeName('en', 'Lune Bleue', 'sight')).toBe(
    'a sight called Lune Bleue',
  );
});

test('omits the subtitle of a name', () => {
  expect(describeName('en', 'Salt Museum - Wend Trust', 'museum')).toBe(
    'the Salt Museum',
  );
});

test('omits a name that the voice cannot read', () => {
  expect(describeName('en', '浅草寺', 'temple')).toBe('a temple');
});

test('omits a description that stands in for a name', () => {
  expect(
    describeName('en', 'Ici le meunier Jean Roux a vécu dix ans', 'plaque'),
  ).toBe('a memorial plaque');
});

test('omits a name that is only a type', () => {
  expect(describeName('es', 'Museum', 'museum')).toBe('un museo');
});
