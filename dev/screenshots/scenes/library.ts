import { randomUUID } from 'node:crypto';
import type { Episode } from '@hereabouts/contracts';
import { loadEpisodes, savePastWalk } from '../libraryData';
import type { ScenePage } from '../ScenePage';

export async function runScene(phone: ScenePage): Promise<void> {
  const { t } = phone;
  await captureFirstLoad(phone);

  const episodes = await loadEpisodes(phone, [
    'River Palace',
    'Lindenfurt Cathedral',
    'Roman Basilica',
    'Imperial Baths',
  ]);
  await savePastWalk(phone, { title: 'Lindenfurt', episodes });
  await saveReviewedWalk(phone, episodes[1]);
  await savePastWalk(phone, { episodes: [], ageDays: 40, tourFraction: 0.3 });
  await phone.captureScreen('library-walks');

  await capturePastWalk(phone);

  await phone.pressButton('Altstadt');
  await phone.scrollToText(t('library.walk.removedTitle'));
  await phone.captureScreen('past-walk-reviewed');
  await phone.pressButton(t('common.back'));

  await phone.setOnline(false);
  await phone.captureScreen('library-walks-offline');
  await phone.pressButton(t('sync.untitledWalk'));
  await phone.pressButton(t('share.share'));
  await phone.captureScreen('past-walk-offline');
}

async function captureFirstLoad(phone: ScenePage): Promise<void> {
  const { page, t } = phone;
  await page.route('**/listWalks', () => undefined);
  await phone.signIn();
  await phone.openTab('library');
  await phone.captureScreen('library-loading');

  await phone.setOnline(false);
  await phone.captureScreen('library-unavailable');

  await page.unroute('**/listWalks');
  await phone.setOnline(true);
  await phone.waitForText(t('library.empty.walks.title'));
  await phone.captureScreen('library-walks-empty');
}

/** Scripts the reply, because a real decision would change later scenes too. */
async function saveReviewedWalk(
  phone: ScenePage,
  correction: Episode,
): Promise<void> {
  const results = [null, correction].map((episode) => ({
    requestedId: randomUUID(),
    episode,
  }));
  await phone.page.route('**/getEpisodesById', async (route) => {
    const response = await route.fetch();
    const { result } = await response.json();
    await route.fulfill({
      response,
      json: { result: { results: [...result.results, ...results] } },
    });
  });
  await savePastWalk(phone, {
    title: 'Altstadt',
    episodes: results.map(({ requestedId }) => ({
      ...correction,
      id: requestedId,
    })),
    ageDays: 3,
    tourFraction: 0.6,
  });
}

async function capturePastWalk(phone: ScenePage): Promise<void> {
  const { page, t } = phone;
  await phone.pressButton('Lindenfurt');
  await phone.captureScreen('past-walk');

  await phone.pressButton(t('share.share'));
  await phone.waitForText(t('share.stop'));
  await phone.captureScreen('past-walk-shared');

  await phone.scrollToText(t('share.stop'));
  await page
    .getByRole('button', { name: `${t('common.play')}:` })
    .first()
    .click();
  await phone.captureScreen('past-walk-playing');

  await phone.pressButton(t('common.delete'));
  await phone.captureScreen('past-walk-delete');
  await phone.pressButton(t('common.cancel'));
  await phone.pressButton(t('common.back'));
}
