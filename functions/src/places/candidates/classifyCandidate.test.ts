import { expect, test } from 'vitest';
import {
  addItem,
  buildArticleCandidate,
  buildMapCandidate,
} from '../../../../tests/support/candidates';
import type { Tags } from '../../providers/overpass';
import type { Item } from '../../providers/wikidata';
import { getPlaceType, isVisitable } from './classifyCandidate';
import { computeImportance } from './importance';

function buildClassifiedArticle(classId: string, claims: Item['claims'] = {}) {
  return addItem(buildArticleCandidate(), {
    claims: { P31: [{ type: 'item', id: classId }], ...claims },
  });
}

test.each([
  ['battle', 'Q178561'],
  ['company', 'Q4830453'],
  ['list', 'Q13406463'],
  ['metro station', 'Q928830'],
])('rejects the article about a %s', (_name, classId) => {
  expect(isVisitable(buildClassifiedArticle(classId))).toBe(false);
});

test('rejects a building that was demolished at an unknown date', () => {
  expect(
    isVisitable(
      buildClassifiedArticle('Q41176', { P576: [{ type: 'unknown' }] }),
    ),
  ).toBe(false);
});

test('accepts a ruin despite its demolition date', () => {
  expect(
    isVisitable(
      buildClassifiedArticle('Q109607', { P576: [{ type: 'unknown' }] }),
    ),
  ).toBe(true);
});

test('rejects an event by its coordinate type when it has no item', () => {
  expect(isVisitable(buildArticleCandidate({ coordinateType: 'event' }))).toBe(
    false,
  );
});

test('rejects an ordinary building whose item has no article', () => {
  expect(isVisitable(addItem(buildMapCandidate({ building: 'yes' }), {}))).toBe(
    false,
  );
});

test.each<[Tags, string]>([
  [{ amenity: 'place_of_worship', religion: 'muslim' }, 'mosque'],
  [{ building: 'yes', heritage: '2' }, 'historicBuilding'],
  [{ highway: 'primary', name: 'Mühlenbrücke' }, 'bridge'],
  [{ highway: 'primary', name: 'Rue du Pont' }, 'street'],
  [{ natural: 'water', name: 'Fontaine du Moulin' }, 'fountain'],
  [{ building: 'church', name: 'Chapelle Sainte-Anne' }, 'chapel'],
  [{ tourism: 'attraction', name: 'Puente Viejo' }, 'bridge'],
  [{ tourism: 'attraction', name: 'Haus am Marktplatz' }, 'sight'],
  [{ tourism: 'attraction', name: 'Alter Kindergarten' }, 'sight'],
  [{ tourism: 'attraction', name: 'Møllers gate' }, 'sight'],
  [{ historic: 'building', name: 'Colonne du Sel' }, 'monument'],
  [{ building: 'yes', tourism: 'attraction' }, 'sight'],
])('classifies %j as %s', (tags, expectedType) => {
  expect(getPlaceType(buildMapCandidate(tags))).toBe(expectedType);
});

test('classifies an item of the general town hall class', () => {
  expect(getPlaceType(buildClassifiedArticle('Q25550691'))).toBe('townHall');
});

test('ranks a street with an article below a church with one', () => {
  const street = buildMapCandidate({
    highway: 'residential',
    wikipedia: 'en:Mill Lane',
  });
  const church = buildMapCandidate({
    building: 'church',
    wikipedia: 'en:Mill Church',
  });

  expect(computeImportance(street)).toBeLessThan(computeImportance(church));
});
