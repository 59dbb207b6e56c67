import { joinSentences, type WalkSession } from '@hereabouts/contracts';
import { afterAll, expect, test } from 'vitest';
import { launchBrowser } from '../../dev/browser/launchBrowser';
import { createTestUser } from '../../dev/testUsers';
import {
  buildTestWalk,
  getDestination,
  loadDestinationEpisode,
} from '../../dev/testWalks';
import { setUpBackend } from '../support/backend';
import { publishEpisode } from '../support/publishEpisode';
import { collectErrors, HTML_TEXT } from '../support/webPage';

const VIEWPORT = { width: 320, height: 640 };

const backend = await setUpBackend();
const user = await createTestUser(backend);
const episode = await loadDestinationEpisode(backend, user, 'Roman Basilica');
const path = ['Roman Aqueduct', 'Roman Basilica', 'Open fields'].map((name) =>
  getDestination(backend, name),
);
const browser = await launchBrowser();
const page = await browser.newPage({ viewport: VIEWPORT });

afterAll(() => browser.close());

async function openSharedWalk(overrides: Partial<WalkSession> = {}) {
  const walk = { ...buildTestWalk(path, [episode]), ...overrides };
  const { url } = await user.api.callFunction('shareWalk', { walk });
  await page.goto(url);
}

/** Rejects when the image does not load. */
async function getImageWidth(name: string) {
  const image = page.getByRole('img', { name });
  await image.scrollIntoViewIfNeeded();
  return image.evaluate((element: HTMLImageElement) =>
    element.decode().then(() => element.naturalWidth),
  );
}

function getPreviewTag(property: string) {
  return page
    .locator(`meta[property="og:${property}"]`)
    .getAttribute('content');
}

test('shows the map', async () => {
  await openSharedWalk();

  expect(await getImageWidth('Map of the route')).toBe(800);
});

test("shows a place's photo", async () => {
  await openSharedWalk();

  expect(await getImageWidth('Roman Basilica')).toBeGreaterThan(0);
});

test("shows a place's whole transcript", async () => {
  await openSharedWalk();

  const paragraphs = await page
    .getByRole('article')
    .getByRole('paragraph')
    .allTextContents();

  expect(paragraphs.join(' ')).toContain(joinSentences(episode.sentences));
});

test('links to the revision of a source', async () => {
  await openSharedWalk();

  await page.getByText('Sources ·').click();

  const link = page.getByRole('link', { name: 'Wikipedia' }).first();
  expect(await link.getAttribute('href')).toBe(episode.sources[0].url);
});

test('has a link preview image', async () => {
  await openSharedWalk();

  const response = await fetch((await getPreviewTag('image'))!);

  expect(response.headers.get('content-type')).toBe('image/png');
});

test('loads without a policy violation', async () => {
  const errors = collectErrors(page);

  await openSharedWalk();

  expect(errors).toEqual([]);
});

test.each([
  ['en', 'Along the way'],
  ['nb', 'Langs veien'],
  ['de', 'Entlang des Weges'],
  ['fr', 'En chemin'],
  ['es', 'Por el camino'],
] as const)('a walk in %s has the heading "%s"', async (language, expected) => {
  await openSharedWalk({ language });

  expect(await page.getByRole('heading', { level: 2 }).innerText()).toBe(
    expected,
  );
});

test("formats the figures in the walk's language", async () => {
  await openSharedWalk({ language: 'de' });

  expect(await page.locator('.figures div').allInnerTexts()).toEqual([
    expect.stringMatching(/^Teilstrecke\n\d,\d\skm$/),
    expect.stringMatching(/^Hörzeit\n\d\sMin\.$/),
    'Ort\n1',
  ]);
});

test('explains why a short walk has no route', async () => {
  await openSharedWalk(buildTestWalk([path[1]], [episode]));

  expect(await page.getByRole('heading').allInnerTexts()).toEqual([
    'A walk with Hereabouts',
    'A short stroll',
  ]);
});

test('a long unbroken title fits a small phone', async () => {
  await openSharedWalk({ title: 'W'.repeat(255), language: 'de' });

  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(
    VIEWPORT.width,
  );
});

test('HTML in a route name appears as text', async () => {
  await openSharedWalk({ title: HTML_TEXT });

  expect([
    await page.getByRole('heading', { level: 1 }).innerText(),
    await getPreviewTag('title'),
    await page.title(),
  ]).toEqual([HTML_TEXT, HTML_TEXT, `${HTML_TEXT} · Hereabouts`]);
});

test('HTML in a place name, a sentence and a source title appears as text', async () => {
  const { id } = await publishEpisode(backend, {
    placeId: episode.placeId,
    title: HTML_TEXT,
    texts: [HTML_TEXT],
  });

  await openSharedWalk({ playedEpisodeIds: [id] });

  expect(await page.getByText(HTML_TEXT, { exact: true }).count()).toBe(3);
});
