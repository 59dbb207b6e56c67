import express from 'express';
import { afterAll, describe, expect, test } from 'vitest';
import { startHttpServer } from '../../stack/httpServer';
import type { Dataset } from '../dataset';
import { createMediaWikiRouter } from './router';

const dataset: Dataset = {
  osmElements: [],
  // Tower 12 is the nearest to 50|7.
  wikiPages: Array.from({ length: 12 }, (_, index) => ({
    site: 'wikipedia',
    language: 'en',
    title: `Château Tower ${index + 1}`,
    redirectTitles: [`Keep ${index + 1}`],
    extract: 'A tower.\n\n\n== History ==\nIt is old.',
    position: { lat: 50.002 - index / 10_000, lon: 7 },
  })),
  wikidataEntities: [
    {
      type: 'item',
      id: 'Q1',
      labels: { en: { language: 'en', value: 'tower' } },
      sitelinks: {},
    },
  ],
  imageFiles: [
    {
      name: 'Tower.jpg',
      filePath: 'tower.jpg',
      author: 'Anna',
      license: 'CC0',
      descriptionUrl: 'https://example.test/tower',
    },
  ],
  tour: { destinations: [], path: [] },
};
const server = await startHttpServer(
  express().use(createMediaWikiRouter(dataset)),
  0,
);
afterAll(() => server.close());

function sendRequest(wikiPath: string, query: string) {
  return fetch(
    `${server.url}/${wikiPath}/w/api.php?format=json&formatversion=2&${query}`,
    {
      headers: { 'User-Agent': 'Test/1.0 (operator@example.test)' },
    },
  );
}

async function queryWikipedia(query: string) {
  return (await sendRequest('wikipedia/en', `action=query&${query}`)).json();
}

async function queryWikidata(query: string) {
  return (
    await sendRequest('wikidata', `action=wbgetentities&${query}`)
  ).json();
}

describe('action=query', () => {
  test('reports an error with HTTP 200', async () => {
    const response = await sendRequest(
      'wikipedia/en',
      'action=query&generator=geosearch&ggscoord=95|7',
    );

    expect([response.status, (await response.json()).error.code]).toEqual([
      200,
      'invalid-coord',
    ]);
  });

  test('has no Norwegian Wikivoyage', async () => {
    const response = await sendRequest('wikivoyage/no', 'action=query');

    expect(response.status).toBe(404);
  });

  test('warns about an unrecognized parameter', async () => {
    const { warnings } = await queryWikipedia(
      'generator=geosearch&ggscoord=50|7&gslimit=500',
    );

    expect(warnings.main.warnings).toContain('gslimit');
  });

  test('resolves a title through normalization and a redirect', async () => {
    const { query } = await queryWikipedia('titles=keep_1&redirects=1');

    expect(query).toMatchObject({
      normalized: [{ from: 'keep_1', to: 'Keep 1' }],
      redirects: [{ from: 'Keep 1', to: 'Château Tower 1' }],
      pages: [{ title: 'Château Tower 1' }],
    });
  });

  test('marks an absent title as missing', async () => {
    const { query } = await queryWikipedia('titles=Absent&prop=pageprops');

    expect(query.pages).toEqual([{ ns: 0, title: 'Absent', missing: true }]);
  });

  test('omits query when a generator has no results', async () => {
    const reply = await queryWikipedia('generator=geosearch&ggscoord=10|10');

    expect(reply).toEqual({ batchcomplete: true });
  });

  test('limits geosearch to 10 pages by default', async () => {
    const { query } = await queryWikipedia('generator=geosearch&ggscoord=50|7');

    expect(query.pages).toHaveLength(10);
  });

  test('indexes the nearest pages by page id instead of distance', async () => {
    const { query } = await queryWikipedia(
      'generator=geosearch&ggscoord=50|7&ggslimit=2',
    );

    expect(query.pages).toMatchObject([
      { pageid: 11, index: -1 },
      { pageid: 12, index: 0 },
    ]);
  });

  test('continues after 10 coordinates by default', async () => {
    const reply = await queryWikipedia(
      'generator=geosearch&ggscoord=50|7&ggslimit=max&prop=coordinates',
    );

    expect(reply.continue).toHaveProperty('cocontinue');
  });

  test('returns one whole-article extract per request', async () => {
    const { query } = await queryWikipedia(
      'titles=Keep 1|Keep 2&redirects=1&prop=extracts&explaintext=1',
    );

    expect(query.pages.map((page: object) => 'extract' in page)).toEqual([
      true,
      false,
    ]);
  });

  test('treats exintro=false as a set flag', async () => {
    const { query } = await queryWikipedia(
      'titles=Château Tower 1&prop=extracts&explaintext=1&exintro=false',
    );

    expect(query.pages[0].extract).toBe('A tower.');
  });

  test.each(['search&gsrsearch', 'prefixsearch&gpssearch'])(
    'ignores case and accents in generator=%s',
    async (generator) => {
      const { query } = await queryWikipedia(
        `generator=${generator}=CHATEAU tower 7`,
      );

      expect(query.pages).toMatchObject([{ title: 'Château Tower 7' }]);
    },
  );

  test('returns imageinfo for a Commons file that it marks as missing', async () => {
    const { query } = await queryWikipedia(
      'titles=File:Tower.jpg&prop=imageinfo&iiprop=extmetadata',
    );

    expect(query.pages[0]).toMatchObject({
      missing: true,
      imageinfo: [{ extmetadata: { LicenseShortName: { value: 'CC0' } } }],
    });
  });
});

describe('action=wbgetentities', () => {
  test('fails the whole batch for one malformed id', async () => {
    const { error } = await queryWikidata('ids=Q1|tower');

    expect(error).toMatchObject({ code: 'no-such-entity', id: 'tower' });
  });

  test('marks an absent item with an empty string', async () => {
    const { entities } = await queryWikidata('ids=Q2');

    expect(entities.Q2).toEqual({ id: 'Q2', missing: '' });
  });

  test('keeps a fallback label under the requested language', async () => {
    const { entities } = await queryWikidata(
      'ids=Q1&languages=nb&languagefallback=1',
    );

    expect(entities.Q1.labels).toEqual({
      nb: { language: 'en', value: 'tower', 'for-language': 'nb' },
    });
  });

  test('omits an absent label without languagefallback', async () => {
    const { entities } = await queryWikidata('ids=Q1&languages=nb');

    expect(entities.Q1.labels).toEqual({});
  });
});
