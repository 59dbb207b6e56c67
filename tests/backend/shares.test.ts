import { randomUUID } from 'node:crypto';
import {
  decodePath,
  getDistanceToPathM,
  type Resolution,
  type WalkSession,
} from '@hereabouts/contracts';
import { expect, test } from 'vitest';
import { createTestEmail } from '../../dev/testEmail';
import {
  buildCorrection,
  resolveTestReport,
  submitTestReport,
} from '../../dev/testReports';
import { createTestReviewer } from '../../dev/testReviewer';
import { createTestUser } from '../../dev/testUsers';
import {
  buildTestWalk,
  getDestination,
  loadDestinationEpisode,
} from '../../dev/testWalks';
import { getShareCollection } from '../../functions/src/shares/shareDocuments';
import { setUpBackend } from '../support/backend';
import { getOutcome } from '../support/getOutcome';
import { publishEpisode } from '../support/publishEpisode';

const backend = await setUpBackend();
const user = await createTestUser(backend);
const reviewer = await createTestReviewer(backend, createTestEmail());
const path = ['Roman Aqueduct', 'Roman Basilica', 'Open fields'].map((name) =>
  getDestination(backend, name),
);
const startEpisode = await loadDestinationEpisode(
  backend,
  user,
  'Roman Aqueduct',
);
const midwayEpisode = await loadDestinationEpisode(
  backend,
  user,
  'Roman Basilica',
);
const { placeId } = midwayEpisode;

function buildWalk(episodes = [startEpisode, midwayEpisode]) {
  return buildTestWalk(path, episodes);
}

function shareWalk(walk = buildWalk()) {
  return user.api.callFunction('shareWalk', { walk });
}

function saveWalk(walk: WalkSession) {
  return user.api.callFunction('saveWalk', { changeId: randomUUID(), walk });
}

async function fetchPage({ url }: { url: string }) {
  return (await fetch(url)).text();
}

async function readShare({ shareSlug }: { shareSlug: string }) {
  return (
    await getShareCollection(backend.dependencies).doc(shareSlug).get()
  ).data()!;
}

async function findListedWalk(walkId: string) {
  const { walks } = await user.api.callFunction('listWalks', {});
  return walks.find(({ id }) => id === walkId);
}

/**
 * Shares an episode with the text "It was built in 1905", fills the page's
 * caches, and then resolves a report on the episode.
 */
async function fetchPageAfterResolution(resolution: Resolution) {
  const episode = await publishEpisode(backend, { placeId });
  const share = await shareWalk(buildWalk([episode]));
  await fetchPage(share);
  await resolveTestReport(
    reviewer,
    await submitTestReport(user, episode),
    resolution,
  );
  return fetchPage(share);
}

test('the slug has 128 bits', async () => {
  expect((await shareWalk()).url).toMatch(/\/sharedWalk\/[0-9a-f]{32}$/);
});

test('the stored line keeps 200 m from both ends', async () => {
  const [line] = (await readShare(await shareWalk())).polylines.map(decodePath);

  const distancesM = [path[0], path[2]].map((end) =>
    getDistanceToPathM(end, line),
  );

  expect(Math.min(...distancesM)).toBeGreaterThan(200);
});

test('stores nothing about a place near the start', async () => {
  const { entries } = await readShare(await shareWalk());

  expect(entries).toMatchObject([{ episodeId: midwayEpisode.id }]);
});

test('a walk without a path hides its first and last place', async () => {
  const share = await shareWalk({ ...buildWalk(), pathPolyline: '' });

  expect((await readShare(share)).entries).toEqual([]);
});

test.each(['answer', 'camera'] as const)(
  'stores no %s episode',
  async (kind) => {
    const episode = await publishEpisode(backend, { placeId, kind });

    const share = await shareWalk(buildWalk([episode]));

    expect((await readShare(share)).entries).toEqual([]);
  },
);

test('the page has no email address, user id or clock time', async () => {
  const html = await fetchPage(await shareWalk());

  expect(html).not.toMatch(new RegExp(`${user.email}|${user.id}|14:05`));
});

test('sharing after stopping cuts the line at the same points', async () => {
  const walk = buildWalk();
  const expected = (await readShare(await shareWalk(walk))).polylines;
  await user.api.callFunction('stopSharingWalk', { walkId: walk.id });

  expect((await readShare(await shareWalk(walk))).polylines).toEqual(expected);
});

test('the page does not follow later changes to the walk', async () => {
  const walk = buildWalk([]);
  const share = await shareWalk(walk);

  await saveWalk({ ...buildWalk(), id: walk.id });

  expect(await fetchPage(share)).not.toContain('Roman Basilica');
});

test('sharing again updates the same link', async () => {
  const walk = buildWalk([]);
  const share = await shareWalk(walk);

  await shareWalk({ ...buildWalk(), id: walk.id });

  expect(await fetchPage(share)).toContain('Roman Basilica');
});

test('saving a walk keeps its slug', async () => {
  const walk = { ...buildWalk(), startedAt: '2027-06-01T12:00:00.000Z' };
  const { shareSlug } = await shareWalk(walk);

  await saveWalk({ ...walk, shareSlug: 'chosen-by-the-client' });

  expect((await findListedWalk(walk.id))?.shareSlug).toBe(shareSlug);
});

test.each(['stopSharingWalk', 'deleteWalk'] as const)(
  '%s removes the page and its map',
  async (name) => {
    const walk = buildWalk();
    const { url } = await shareWalk(walk);

    await user.api.callFunction(name, {
      changeId: randomUUID(),
      walkId: walk.id,
    });

    const responses = await Promise.all([
      fetch(url),
      fetch(`${url}/preview.png`),
    ]);
    expect(responses.map(({ status }) => status)).toEqual([404, 404]);
  },
);

test('sharing after stopping does not revive the old link', async () => {
  const walk = buildWalk();
  const { url } = await shareWalk(walk);
  await user.api.callFunction('stopSharingWalk', { walkId: walk.id });

  await shareWalk(walk);

  expect((await fetch(url)).status).toBe(404);
});

test('the page shows a correction in place of the withdrawn text', async () => {
  const html = await fetchPageAfterResolution(
    buildCorrection('It was built in 1903.'),
  );

  expect(html.match(/built in \d+/g)).toEqual(['built in 1903']);
});

test('the page omits an episode that was withdrawn', async () => {
  expect(await fetchPageAfterResolution({ action: 'withdraw' })).not.toContain(
    'built in 1905',
  );
});

test('refuses a path with coordinates beyond the pole', async () => {
  const walk = buildTestWalk([{ lat: 95, lon: 8 }], []);

  expect(await getOutcome(shareWalk(walk))).toBe('invalidRequest');
});

test.each([
  ['de-AT,en;q=0.5', 'de'],
  ['no', 'nb'],
  ['ja', 'en'],
])(
  'an unknown link answers Accept-Language %s in %s',
  async (header, expected) => {
    const response = await fetch(
      `${backend.functionsBaseUrl}/sharedWalk/unknown`,
      {
        headers: { 'Accept-Language': header },
      },
    );

    expect(await response.text()).toContain(`<html lang="${expected}">`);
  },
);
