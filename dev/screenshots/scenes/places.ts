import type { Sentence } from '@hereabouts/contracts';
import { refuseCall } from '../refuseCall';
import type { ScenePage } from '../ScenePage';

export async function runScene(phone: ScenePage): Promise<void> {
  await phone.signIn();
  await captureSearch(phone);
  await capturePlaceStates(phone);
  await capturePlace(phone);
  await captureMap(phone);
}

async function submitSearch(
  { page, t }: ScenePage,
  text: string,
): Promise<void> {
  await page.getByLabel(t('search.fieldLabel')).fill(text);
  await page.keyboard.press('Enter');
}

async function openPlace(phone: ScenePage, name: string): Promise<void> {
  await submitSearch(phone, name);
  await phone.page.getByRole('button', { name }).first().click();
}

async function captureSearch(phone: ScenePage): Promise<void> {
  const { t } = phone;
  await phone.pressButton(t('home.search'));
  await phone.captureScreen('search');

  await submitSearch(phone, 'Atlantis');
  await phone.waitForText(t('search.emptyTitle'));
  await phone.captureScreen('search-no-results');

  await phone.setOnline(false);
  await submitSearch(phone, 'Lindenfurt');
  await phone.waitForText(t('common.needsConnection'));
  await phone.captureScreen('search-offline');

  await phone.setOnline(true);
  await phone.page
    .getByRole('button', { name: 'Lindenfurt' })
    .first()
    .waitFor();
  await phone.captureScreen('search-results');
}

async function capturePlaceStates(phone: ScenePage): Promise<void> {
  const { page, t } = phone;
  await page.route('**/getEpisode', refuseCall);
  await openPlace(
    phone,
    phone.language === 'de' ? 'Lindenpark' : 'Linden Park',
  );
  await phone.waitForText(t('player.failed'));
  await phone.scrollToText(t('place.save'));
  await phone.captureScreen('place-error');
  await page.unrouteAll();

  await phone.setOnline(false);
  await phone.pressButton(t('common.retry'));
  await phone.waitForText(t('common.needsConnection'));
  await phone.scrollToText(t('place.save'));
  await phone.captureScreen('place-offline');

  await page.route('**/getEpisode', async (route) => {
    const { result } = await (await route.fetch()).json();
    const facts = result.episode.sentences
      .slice(0, 2)
      .map(({ text }: Sentence) => text);
    await route.fulfill({
      json: { result: { episode: null, partCount: 0, facts } },
    });
  });
  await phone.setOnline(true);
  await phone.waitForText(t('place.noEpisode'));
  await phone.scrollToText(t('place.save'));
  await phone.captureScreen('place-without-episode');
  await page.unrouteAll();
  await phone.pressButton(t('common.back'));
}

async function capturePlace(phone: ScenePage): Promise<void> {
  const { t } = phone;
  await openPlace(phone, phone.language === 'de' ? 'Basilika' : 'Basilica');
  await phone.waitForText(t('common.adaptationNotice'));
  await phone.captureScreen('place');

  await phone.pressButton(t('place.save'));
  await phone.pressButton(t('common.play'));
  await phone.page.waitForFunction(
    () => window.phone.rootStore.stores?.player.episode,
  );
  await phone.captureScreen('place-playing');

  await phone.scrollToText(t('place.suggestRoute'));
  await phone.captureScreen('place-surroundings');
}

async function captureMap(phone: ScenePage): Promise<void> {
  const { page, t } = phone;
  await phone.pressButton(t('place.showOnMap'));
  await phone.waitForText(t('mapSheet.myPosition'));
  await page.getByText(t('mapSheet.searching')).waitFor({ state: 'hidden' });
  await phone.captureScreen('map-place');

  await page.mouse.move(20, 200);
  await page.mouse.down();
  await page.mouse.move(120, 330, { steps: 8 });
  await page.mouse.up();
  await phone.waitForText(t('mapSheet.searchArea'));
  await phone.captureScreen('map-panned');
}
