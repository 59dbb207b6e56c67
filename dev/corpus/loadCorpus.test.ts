import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { afterAll, expect, test } from 'vitest';
import { loadCorpus } from './loadCorpus';

const STREET = {
  type: 'way',
  id: 1,
  tags: { highway: 'residential' },
  geometry: [
    { lat: 50, lon: 7 },
    { lat: 50, lon: 7.001 },
  ],
};
const WALL = {
  type: 'way',
  id: 2,
  tags: { historic: 'citywalls', wikidata: 'Q7' },
  geometry: [
    { lat: 50.001, lon: 7 },
    { lat: 50.003, lon: 7 },
  ],
};
const WALL_CENTER = { type: 'way', id: 2, center: { lat: 50.002, lon: 7 } };
const STATUE = { type: 'node', id: 2, lat: 51, lon: 8 };
const EXTRACT = {
  bounds: { minlat: 49.9, minlon: 6.9, maxlat: 50.1, maxlon: 7.1 },
  elements: [STREET, WALL],
};
const ARTICLE = {
  title: 'Bymuren (Testby)',
  language: 'no',
  format: 'textextracts',
  text: 'En mur.\n\n\nHistorie\nDen er gammel.',
  osmElements: { 'osm/town.json.gz': ['way/2'] },
};

const directory = mkdtempSync(join(tmpdir(), 'corpus-'));
afterAll(() => rmSync(directory, { recursive: true }));

function writeCorpusFile(relativePath: string, content: object) {
  const filePath = join(directory, relativePath);
  const json = JSON.stringify(content);
  mkdirSync(dirname(filePath), { recursive: true });
  writeFileSync(filePath, filePath.endsWith('.gz') ? gzipSync(json) : json);
}

writeCorpusFile('osm/town.json.gz', EXTRACT);
writeCorpusFile('osm/points/town.json.gz', { elements: [WALL_CENTER, STATUE] });
writeCorpusFile('articles/no.jsonl', ARTICLE);
const corpus = loadCorpus(directory);

test('adds only the points whose type and id the extracts lack', () => {
  expect(new Set(corpus.osmElements)).toEqual(new Set([STREET, WALL, STATUE]));
});

test('positions an article at the centre of its linked element', () => {
  expect(corpus.wikiPages[0].position).toEqual({
    lat: expect.closeTo(50.002, 6),
    lon: 7,
  });
});

test('restores the markers of plain headings', () => {
  expect(corpus.wikiPages[0].extract).toBe(
    'En mur.\n\n\n== Historie ==\nDen er gammel.',
  );
});

test('derives an entity with labels and sitelinks only', () => {
  expect(corpus.wikidataEntities).toEqual([
    {
      type: 'item',
      id: 'Q7',
      labels: { nb: { language: 'nb', value: 'Bymuren' } },
      sitelinks: { nowiki: { site: 'nowiki', title: ARTICLE.title } },
    },
  ]);
});

test('puts a destination on the street nearest each article', () => {
  expect(corpus.tour.destinations).toEqual([
    { name: ARTICLE.title, position: STREET.geometry[0] },
  ]);
});

test('names a missing directory in its error', () => {
  const missingDirectory = join(directory, 'missing');

  expect(() => loadCorpus(missingDirectory)).toThrow(
    `corpus directory ${missingDirectory} does not exist`,
  );
});
