import {
  addOffset,
  type Episode,
  type Language,
  type Position,
} from '@hereabouts/contracts';
import { startIsolatedBackend } from '../../stack/isolatedBackend';
import type { Backend } from '../../stack/startStack';
import { resolveTestReport, submitTestReport } from '../../testReports';
import { createTestReviewer } from '../../testReviewer';
import { createTestUser } from '../../testUsers';
import {
  buildTestWalk,
  getDestination,
  loadDestinationEpisode,
} from '../../testWalks';
import type { ScenePage } from '../ScenePage';

const DESTINATION_NAMES = [
  'River Palace',
  'Lindenfurt Cathedral',
  'Roman Basilica',
  'St. Martin’s Church',
  'Roman Amphitheatre',
];

async function shareWalks(
  backend: Backend,
  language: Language,
): Promise<Record<'full' | 'silent' | 'mostlyHidden' | 'short', string>> {
  const user = await createTestUser(backend, undefined, language);
  const episodes = await Promise.all([
    ...DESTINATION_NAMES.map((name) =>
      loadDestinationEpisode(backend, user, name),
    ),
    loadDestinationEpisode(backend, user, 'Lindenfurt Cathedral', 'area'),
  ]);
  await resolveTestReport(
    await createTestReviewer(backend),
    await submitTestReport(user, episodes[0]),
    {
      action: 'correct',
      sentences: episodes[0].sentences.slice(0, 3),
    },
  );
  async function shareWalk(
    path: Position[],
    playedEpisodes: Episode[],
    title?: string,
  ): Promise<string> {
    const walk = { ...buildTestWalk(path, playedEpisodes), language, title };
    return (await user.api.callFunction('shareWalk', { walk })).url;
  }
  const tourPath = backend.providerServer.tour.path;
  const home = getDestination(backend, 'Untagged building');
  const path = [home, ...tourPath, home];
  return {
    full: await shareWalk(path, episodes, 'Lindenfurt'),
    silent: await shareWalk(path, []),
    mostlyHidden: await shareWalk(
      [tourPath[0], addOffset(tourPath[0], { eastM: 720, northM: 0 })],
      episodes.slice(0, 1),
      'Lindenfurt',
    ),
    short: await shareWalk(tourPath.slice(0, 2), episodes.slice(0, 1)),
  };
}

async function capturePages(scene: ScenePage, backend: Backend): Promise<void> {
  const { page } = scene;
  const urls = await shareWalks(backend, scene.language);
  async function captureElement(selector: string, name: string): Promise<void> {
    await page
      .locator(selector)
      .first()
      .evaluate((element) => element.scrollIntoView());
    await scene.captureScreen(name);
  }

  await page.goto(urls.short);
  await scene.captureScreen('share-page-short-walk');
  await page.goto(urls.mostlyHidden);
  await scene.captureScreen('share-page-mostly-hidden');
  await page.goto(`${backend.functionsBaseUrl}/sharedWalk/unknown`);
  await scene.captureScreen('share-page-not-shared');
  await page.route('**/map-*.png', (route) => route.abort(), { times: 1 });
  await page.goto(urls.silent);
  await scene.captureScreen('share-page-no-map-or-episodes');

  await page.goto(urls.full);
  await scene.captureScreen('share-page');
  await page.locator('summary').first().click();
  await captureElement('article', 'share-page-episode');
  await captureElement('footer', 'share-page-footer');
  await page.setViewportSize({ width: 1280, height: 844 });
  await captureElement('body', 'share-page-desktop');
}

export async function runScene(scene: ScenePage): Promise<void> {
  const backend = await startIsolatedBackend();
  await capturePages(scene, backend).finally(() => backend.close());
}
