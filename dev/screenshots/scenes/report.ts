import { randomUUID } from 'node:crypto';
import type { Episode, ErrorReport } from '@hereabouts/contracts';
import { loadEpisodes, savePastWalk } from '../libraryData';
import type { ScenePage } from '../ScenePage';

const NOTE = 'The plaque by the door says 1903.';
const DECISIONS: Pick<
  ErrorReport,
  'category' | 'note' | 'rejectionReason' | 'state'
>[] = [
  {
    state: 'rejected',
    category: 'factWrong',
    note: '',
    rejectionReason: 'The article and the town’s records both give this year.',
  },
  { state: 'confirmed', category: 'wrongPlace', note: '' },
  { state: 'open', category: 'translation', note: '' },
];

export async function runScene(phone: ScenePage): Promise<void> {
  const { t } = phone;
  await phone.signIn();
  await phone.openTab('library');
  await phone.selectOption(t('library.sections.reports'));
  await phone.waitForText(t('library.empty.reports.title'));
  await phone.captureScreen('reports-empty');

  const [episode, ...otherEpisodes] = await loadEpisodes(phone, [
    'Lindenfurt Cathedral',
    'River Palace',
    'Roman Basilica',
    'Imperial Baths',
  ]);
  await savePastWalk(phone, { title: 'Lindenfurt', episodes: [episode] });
  await phone.selectOption(t('library.sections.walks'));
  await phone.pressButton('Lindenfurt');
  await phone.pressButton(t('player.report'));
  await syncReviewedReports(phone, otherEpisodes);
  await captureForm(phone);

  await phone.pressButton(t('common.back'));
  await phone.selectOption(t('library.sections.reports'));
  await phone.captureScreen('reports');
}

/** Scripts the reply, because a real decision would change later scenes too. */
async function syncReviewedReports(
  { page }: ScenePage,
  episodes: Episode[],
): Promise<void> {
  const reports = episodes.map((episode, index): ErrorReport => ({
    id: randomUUID(),
    episodeId: episode.id,
    episodeVersion: episode.version,
    episodeTitle: episode.title,
    sentenceIndexes: [0],
    createdAt: '2026-12-20T12:00:00.000Z',
    ...DECISIONS[index],
  }));
  await page.route('**/listReports', (route) =>
    route.fulfill({ json: { result: { reports } } }),
  );
  await page.evaluate(() => window.phone.rootStore.refreshFromServer());
}

async function captureForm(phone: ScenePage): Promise<void> {
  const { page, t } = phone;
  const noteField = page.getByLabel(t('report.noteLabel'));
  await phone.pressButton(t('report.send'));
  await phone.captureScreen('report-incomplete');

  await page.getByRole('checkbox').nth(1).click();
  await phone.captureScreen('report');

  await phone.selectOption(t('report.categories.factWrong'));
  await noteField.fill(`${NOTE} `.repeat(16));
  await phone.scrollToText(t('report.noteLabel'));
  await phone.captureScreen('report-note-too-long');

  await noteField.fill(NOTE);
  await phone.captureScreen('report-note');

  await phone.setOnline(false);
  await phone.pressButton(t('report.send'));
  await phone.captureScreen('report-sent');
  await phone.pressButton(t('common.done'));
}
