import type { ServerResponse } from 'node:http';
import { MINUTE_MS } from '@hereabouts/contracts';
import {
  afterEach,
  beforeEach,
  describe,
  expect,
  onTestFinished,
  test,
  vi,
} from 'vitest';
import { getLocalProviderUrls } from '../../dev/providers/providerUrls';
import { startHttpServer } from '../../dev/stack/httpServer';
import { getMapFeatures } from '../../functions/src/places/map/mapFeatures';
import { fetchPhotos } from '../../functions/src/providers/commons';
import { fetchElements } from '../../functions/src/providers/overpass';
import { fetchItems } from '../../functions/src/providers/wikidata';
import { fetchExtracts } from '../../functions/src/providers/wikiExtracts';
import { searchArticles } from '../../functions/src/providers/wikipedia';
import { setUpBackend } from '../support/backend';

const backend = await setUpBackend();
const { config, firestore } = backend.dependencies;
const ENGLISH_WIKIPEDIA = { project: 'wikipedia', code: 'en' } as const;
const reservations = firestore.collection('wikimediaRequests');

afterEach(() =>
  firestore.recursiveDelete(firestore.collection('providerBlocks')),
);

/** Serves `replies` in order. A reply is a JSON body or a response handler. */
async function serveReplies(
  ...replies: (object | ((response: ServerResponse) => void))[]
) {
  const userAgents: (string | undefined)[] = [];
  const server = await startHttpServer((request, response) => {
    const reply = replies[userAgents.length];
    userAgents.push(request.headers['user-agent']);
    if (typeof reply === 'function') {
      reply(response);
    } else {
      response.end(JSON.stringify(reply));
    }
  }, 0);
  onTestFinished(() => server.close());
  const providerUrls = getLocalProviderUrls(server.url);
  return {
    userAgents,
    dependencies: {
      ...backend.dependencies,
      config: { ...config, providerUrls },
    },
  };
}

function sendRateLimit(response: ServerResponse) {
  response.writeHead(429, { 'Retry-After': '600' }).end('Too many requests');
}

test('identifies the app and its operator', async () => {
  const { dependencies, userAgents } = await serveReplies({ elements: [] });

  await fetchElements(dependencies, '');

  expect(userAgents).toEqual([`Hereabouts/1.0 (${config.operatorContact})`]);
});

test('retries a request that times out', async () => {
  const reply = { elements: [{ type: 'node', id: 1, lat: 50, lon: 8 }] };
  const { dependencies } = await serveReplies(reply, reply);
  dependencies.config.timeoutsMs = { ...config.timeoutsMs, overpass: 0 };

  const request = fetchElements(dependencies, '');
  // Only the first attempt, which has already started, has no time.
  dependencies.config.timeoutsMs = config.timeoutsMs;

  expect((await request).matches).toHaveLength(1);
});

test('blocks every Wikimedia API on every instance after a 429', async () => {
  const { dependencies } = await serveReplies(sendRateLimit, { entities: {} });
  await Promise.allSettled([searchArticles(dependencies, 'en', 'mill')]);

  await expect(fetchItems({ ...dependencies }, ['Q1'], [])).rejects.toThrow(
    'quota wikimedia is blocked',
  );
});

test('sends requests again after a block has expired', async () => {
  const { dependencies, userAgents } = await serveReplies(sendRateLimit, {
    elements: [],
  });
  await Promise.allSettled([fetchElements(dependencies, '')]);
  await firestore
    .doc('providerBlocks/overpass')
    .update({ expiresAt: new Date(0) });

  await fetchElements(dependencies, '');

  expect(userAgents).toHaveLength(2);
});

describe('when the minute’s Wikimedia requests are used up', () => {
  let server: Awaited<ReturnType<typeof serveReplies>>;

  function requestFromOtherInstance() {
    return Promise.allSettled([
      fetchItems({ ...server.dependencies }, ['Q1'], []),
    ]);
  }

  beforeEach(async () => {
    vi.setSystemTime(Date.now());
    server = await serveReplies(
      { batchcomplete: true },
      { entities: {}, elements: [] },
    );
    server.dependencies.config.wikimediaRequestsPerMinute = 1;
    await firestore.recursiveDelete(reservations);
    await fetchExtracts(
      server.dependencies,
      ENGLISH_WIKIPEDIA,
      ['Mill'],
      'article',
    );
  });

  afterEach(() => {
    vi.useRealTimers();
  });

  test('no instance sends one to any Wikimedia API', async () => {
    const [result] = await requestFromOtherInstance();

    expect(result).toMatchObject({ reason: { code: 'sourcesUnavailable' } });
    expect(server.userAgents).toHaveLength(1);
  });

  test('requests resume after the window', async () => {
    await requestFromOtherInstance();
    vi.setSystemTime(Date.now() + 2 * MINUTE_MS);

    const [result] = await requestFromOtherInstance();

    expect(result.status).toBe('fulfilled');
  });

  test('requests to Overpass continue', async () => {
    await fetchElements(server.dependencies, '');

    expect(server.userAgents).toHaveLength(2);
  });
});

test('does not count a Wikimedia request that times out unsent', async () => {
  const { dependencies } = await serveReplies();
  const timeoutSpy = vi
    .spyOn(AbortSignal, 'timeout')
    .mockReturnValue(AbortSignal.abort());
  onTestFinished(() => timeoutSpy.mockRestore());
  await firestore.recursiveDelete(reservations);

  await Promise.allSettled([fetchItems(dependencies, ['Q1'], [])]);

  expect((await reservations.get()).size).toBe(0);
});

test('rejects an Overpass runtime error sent with HTTP 200', async () => {
  const { dependencies } = await serveReplies({
    elements: [],
    remark: 'runtime error: Query timed out',
  });

  await expect(fetchElements(dependencies, '')).rejects.toThrow(
    'runtime error',
  );
});

test('outlines a bridge with its linked and its unlinked way', async () => {
  const elements = [{ wikidata: 'Q1' }, {}].map((links, index) => ({
    type: 'way',
    id: index + 1,
    tags: { highway: 'primary', bridge: 'yes', name: 'Old Bridge', ...links },
    center: { lat: 50, lon: 8.001 },
    geometry: [index, index + 1].map((step) => ({
      lat: 50,
      lon: 8 + step / 1000,
    })),
  }));
  const { dependencies } = await serveReplies({ elements });
  const bounds = { south: 49.99, west: 7.99, north: 50.01, east: 8.01 };

  const { sights } = await getMapFeatures(dependencies, bounds, () => 'query');

  expect(sights.map(({ outline }) => outline.length)).toEqual([2]);
});

test('rejects a MediaWiki error sent with HTTP 200', async () => {
  const { dependencies } = await serveReplies({ error: { code: 'toobig' } });

  await expect(searchArticles(dependencies, 'en', 'mill')).rejects.toThrow(
    'toobig',
  );
});

test('resolves a title through normalization and a redirect', async () => {
  const { dependencies } = await serveReplies({
    query: {
      normalized: [{ from: 'mill', to: 'Mill' }],
      redirects: [{ from: 'Mill', to: 'Old Mill' }],
      pages: [{ title: 'Old Mill', extract: 'A mill.' }],
    },
  });

  const extracts = await fetchExtracts(
    dependencies,
    ENGLISH_WIKIPEDIA,
    ['mill'],
    'article',
  );

  expect(extracts.get('mill')?.title).toBe('Old Mill');
});

test.each([
  [
    'a disambiguation page',
    {
      pages: [
        {
          title: 'Mill',
          extract: 'Mill may mean:',
          pageprops: { disambiguation: '' },
        },
      ],
    },
  ],
  [
    'a redirect to a section',
    {
      redirects: [{ from: 'Mill', to: 'Town', tofragment: 'Mills' }],
      pages: [{ title: 'Town', extract: 'A town.' }],
    },
  ],
])('returns no extract for %s', async (_name, query) => {
  const { dependencies } = await serveReplies({ query });

  const extracts = await fetchExtracts(
    dependencies,
    ENGLISH_WIKIPEDIA,
    ['Mill'],
    'article',
  );

  expect(extracts.size).toBe(0);
});

test('repeats a Wikidata batch without an id that does not exist', async () => {
  const { dependencies } = await serveReplies(
    { error: { code: 'no-such-entity', id: 'Q3' } },
    { entities: { Q1: { id: 'Q1' }, Q2: { id: 'Q2', missing: '' } } },
  );

  const items = await fetchItems(dependencies, ['Q1', 'Q2', 'Q3'], []);

  expect([...items.keys()]).toEqual(['Q1']);
});

test('uses a fallback label as a name only', async () => {
  const { dependencies } = await serveReplies({
    entities: {
      Q1: { id: 'Q1', labels: { de: { value: 'mill', language: 'en' } } },
    },
  });

  const item = (await fetchItems(dependencies, ['Q1'], [])).get('Q1');

  expect([item?.labels, item?.names]).toEqual([{}, { de: 'mill' }]);
});

function buildImageReply(extmetadata: object) {
  const imageinfo = [
    { thumburl: 'thumbnail', descriptionurl: 'page', extmetadata },
  ];
  return {
    query: { pages: [{ title: 'File:Mill.jpg', missing: true, imageinfo }] },
  };
}

test('converts a photo’s author from HTML to text', async () => {
  const { dependencies } = await serveReplies(
    buildImageReply({
      Artist: { value: '<a href="/wiki/User:A">Anna &amp; Ben</a>' },
      LicenseShortName: { value: 'CC0' },
    }),
  );

  const photos = await fetchPhotos(dependencies, ['Mill.jpg']);

  expect(photos.get('Mill.jpg')?.credit).toEqual({
    author: 'Anna & Ben',
    license: 'CC0',
    url: 'page',
  });
});

test('omits a photo without a licence', async () => {
  const { dependencies } = await serveReplies(buildImageReply({}));

  expect((await fetchPhotos(dependencies, ['Mill.jpg'])).size).toBe(0);
});
