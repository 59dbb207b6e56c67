import { expect, test } from 'vitest';
import { parseListings } from './wikivoyageListings';

test.each([
  '{{See | name=Mill | lat=50.1 | long=8.2 | content=Text.}}',
  '{{listing | type=see | name=Mill | lat=50.1 | long=8.2 | content=Text.}}',
  '{{vCard | type=museum | name=Mill | lat=50.1 | long=8.2 | description=Text.}}',
  '{{vCard | type=museum | name=Mill | lat=50.1 | long=8.2}} – Text.',
  '{{Voir | nom=Mill | latitude=50.1 | longitude=8.2 | description=Text.}}',
  '{{listado | tipo=ver | nombre=Mill | lat=50.1 | long=8.2 | descripción=Text.}}',
])('parses %s', (wikitext) => {
  expect(parseListings(wikitext)).toMatchObject([
    { name: 'Mill', position: { lat: 50.1, lon: 8.2 }, description: 'Text.' },
  ]);
});

test('converts nested links, templates and comments to plain text', () => {
  const [listing] = parseListings(`{{see | name=Mill
| content=An '''old''' [[Watermill|mill]]{{dead link|date=2020}}.<!-- a | b -->
| price=Free}}`);

  expect(listing).toMatchObject({ description: 'An old mill.', price: 'Free' });
});

test('treats empty coordinates as absent', () => {
  const [listing] = parseListings('{{see | name=Mill | lat= | long= }}');

  expect(listing.position).toBeUndefined();
});

test('accepts a vCard with only a Wikidata id under the sights heading', () => {
  const listings = parseListings(
    '== Sehenswürdigkeiten ==\n=== Mühlen ===\n* {{vCard | wikidata=Q1}}',
  );

  expect(listings).toMatchObject([{ wikidataId: 'Q1' }]);
});

test.each([
  '{{eat | name=Mill}}',
  '{{vCard | type=hotel | name=Mill}}',
  '{{do | name=Bicycle tours}}',
])('skips %s', (wikitext) => {
  expect(parseListings(wikitext)).toEqual([]);
});

test('recovers from an unclosed template at the next heading', () => {
  const listings = parseListings(
    '{{infobox | a\n== See ==\n{{see | name=Mill}}',
  );

  expect(listings).toMatchObject([{ name: 'Mill' }]);
});
