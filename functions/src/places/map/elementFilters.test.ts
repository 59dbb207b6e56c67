import { expect, test } from 'vitest';
import type { Tags } from '../../providers/overpass';
import { isPossibleSight } from './elementFilters';
import { getOwnLinks } from './elementLinks';

test.each<[string, Tags]>([
  [
    'a cafe with only a brand article',
    { amenity: 'cafe', name: 'Bean', 'brand:wikipedia': 'en:Bean' },
  ],
  [
    'a cafe that repeats its brand’s item',
    { amenity: 'cafe', wikidata: 'Q1', 'brand:wikidata': 'Q1' },
  ],
  ['an underground railway line', { railway: 'subway', wikidata: 'Q1' }],
  ['a bus stop', { highway: 'bus_stop', wikidata: 'Q1' }],
  ['a road tunnel', { highway: 'primary', tunnel: 'yes', wikidata: 'Q1' }],
  ['a boundary', { boundary: 'administrative', wikidata: 'Q1' }],
  ['a demolished building', { 'demolished:building': 'yes', wikidata: 'Q1' }],
  ['an unnamed mural', { tourism: 'artwork', artist_name: 'Anna' }],
  ['an ordinary hotel', { tourism: 'hotel', name: 'Mill Hotel' }],
])('rejects %s', (_name, tags) => {
  expect(isPossibleSight(tags)).toBe(false);
});

test.each<[string, Tags]>([
  [
    'a street with an article',
    { highway: 'residential', wikipedia: 'en:Mill Lane' },
  ],
  ['a named memorial', { historic: 'memorial', name: 'Mill Stone' }],
  [
    'an unnamed statue with a subject',
    { memorial: 'statue', 'subject:wikipedia': 'en:Anna Miller' },
  ],
  [
    'an underground museum',
    { tourism: 'museum', name: 'Crypt', location: 'underground' },
  ],
])('accepts %s', (_name, tags) => {
  expect(isPossibleSight(tags)).toBe(true);
});

test.each<[Tags, string, string]>([
  [{ wikipedia: 'de:Mühle: Ein_Denkmal' }, 'de', 'Mühle: Ein Denkmal'],
  [{ wikipedia: 'nb:Mølla' }, 'no', 'Mølla'],
  [{ 'wikipedia:fr': 'Moulin' }, 'fr', 'Moulin'],
])('parses the article of %j', (tags, wikiCode, title) => {
  expect(getOwnLinks(tags).article).toEqual({ wikiCode, title });
});

test.each(['en:Milltown#Mills', 'Old Mill', 'zz:Old Mill', 'a.b/c:Old Mill'])(
  'ignores the wikipedia tag “%s”',
  (wikipedia) => {
    expect(getOwnLinks({ wikipedia }).article).toBeUndefined();
  },
);
