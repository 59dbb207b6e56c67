import { expect, test } from 'vitest';
import {
  addItem,
  buildArticleCandidate,
  buildMapCandidate,
} from '../../../../tests/support/candidates';
import type { Tags } from '../../providers/overpass';
import { findSpeakableName } from './candidateNames';

test.each<[Tags, string]>([
  [{ name: 'Кремль', 'name:no': 'Kreml', 'name:en': 'Kremlin' }, 'Kreml'],
  [{ name: 'Кремль', 'name:en': 'Kremlin', int_name: 'Kremlj' }, 'Kremlin'],
  [{ name: 'Кремль', int_name: 'Kremlj' }, 'Kremlj'],
  [{ name: 'Собор' }, 'Sobor'],
  [{ name: 'Museum', wikipedia: 'de:Salzmuseum Ulm' }, 'Salzmuseum Ulm'],
  [{ name: 'Vieux Moulin', 'name:en': 'Old Mill' }, 'Vieux Moulin'],
])('names %j “%s” in Norwegian', async (tags, expectedName) => {
  expect(await findSpeakableName(buildMapCandidate(tags), 'nb')).toBe(
    expectedName,
  );
});

test('removes the qualifier from an article title', async () => {
  const candidate = buildArticleCandidate({ title: 'Old Mill (Milltown)' });

  expect(await findSpeakableName(candidate, 'en')).toBe('Old Mill');
});

test('prefers the Wikidata label to the map’s translation', async () => {
  const candidate = addItem(
    buildMapCandidate({ name: 'Pont Vieux', 'name:de': 'Alte Brücke' }),
    { labels: { de: 'Pont Vieux' } },
  );

  expect(await findSpeakableName(candidate, 'de')).toBe('Pont Vieux');
});
