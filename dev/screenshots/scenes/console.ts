import { ConsolePage } from '../../browser/ConsolePage';
import { startIsolatedBackend } from '../../stack/isolatedBackend';
import type { Backend } from '../../stack/startStack';
import { resolveTestReport, submitTestReport } from '../../testReports';
import { createTestReviewer } from '../../testReviewer';
import { createTestUser, type TestUser } from '../../testUsers';
import { loadDestinationEpisode } from '../../testWalks';
import type { ScenePage } from '../ScenePage';

const REPORTS = [
  [
    'Lindenfurt Cathedral',
    'en',
    'factWrong',
    'The plaque by the door says 1903.',
  ],
  [
    'Lindenfurt Cathedral',
    'en',
    'other',
    'Our guide gave a different year for the dome.',
  ],
  [
    'Roman Basilica',
    'de',
    'wrongPlace',
    'Ich stand noch vor dem Bischofspalast.',
  ],
  ['River Palace', 'fr', 'translation', 'La deuxième phrase est mal traduite.'],
  ['Imperial Baths', 'es', 'factWrong', ''],
] as const;
const REJECTION_REASON =
  'The article and the town’s records both give this year.';

async function submitReports(backend: Backend): Promise<string[]> {
  const walker = await createTestUser(backend);
  const reportIds: string[] = [];
  for (const [name, language, category, note] of REPORTS) {
    const episode = await loadDestinationEpisode(
      backend,
      { ...walker, language },
      name,
    );
    reportIds.push(await submitTestReport(walker, episode, { category, note }));
  }
  return reportIds;
}

async function captureSignIn(
  scene: ScenePage,
  consolePage: ConsolePage,
): Promise<void> {
  await consolePage.openConsole();
  await consolePage.waitForText('Send code');
  await scene.captureScreen('console-sign-in');

  const code = await consolePage.requestCode('anna@example.com');
  await consolePage.submitCode(code === '482913' ? '482914' : '482913');
  await consolePage.waitForText('That code isn’t right');
  await scene.captureScreen('console-wrong-code');

  await consolePage.submitCode(code);
  await consolePage.waitForText('isn’t a reviewer');
  await scene.captureScreen('console-not-a-reviewer');
  await consolePage.pressButton('Sign out');
  await consolePage.waitForText('Send code');
}

async function captureEmptyQueue(
  scene: ScenePage,
  consolePage: ConsolePage,
): Promise<void> {
  await consolePage.waitForText('No open reports');
  await scene.captureScreen('console-empty');

  await scene.page.route('**/listReportQueue', (route) => route.abort());
  await consolePage.openConsole();
  await consolePage.waitForText('Couldn’t load');
  await scene.captureScreen('console-error');

  // A request stays pending when its handler does nothing.
  await scene.page.route('**/listReportQueue', () => undefined);
  await consolePage.pressButton('Try again');
  await scene.captureScreen('console-loading');
  await scene.page.unrouteAll();
}

async function captureCorrection(
  scene: ScenePage,
  consolePage: ConsolePage,
): Promise<void> {
  await scene.captureScreen('console-report');

  await consolePage.pressButton('Withdraw');
  await scene.captureScreen('console-withdraw');
  await consolePage.pressButton('Cancel');

  await scene.page.getByLabel('Sentence 3').focus();
  await consolePage.pressButton('Remove sentence');
  await consolePage.editSentence(2, '');
  await scene.captureScreen('console-invalid-draft');
  await consolePage.editSentence(2, 'The cathedral was finished in 1903.');
  await scene.captureScreen('console-draft');

  await consolePage.pressButton('Confirm correction');
  await consolePage.waitForText('Confirmed on');
  await scene.captureScreen('console-confirmed');
  await scene.page.getByText('Plays now', { exact: true }).click();
  await scene.page.keyboard.press('End');
  await scene.captureScreen('console-history');
}

async function captureRejection(
  scene: ScenePage,
  consolePage: ConsolePage,
  reviewer: TestUser,
  reportId: string,
): Promise<void> {
  await consolePage.openReport(reportId);
  await scene.captureScreen('console-older-version');

  await consolePage.pressButton('Reject');
  await scene.page.getByLabel('Reason').fill(REJECTION_REASON);
  await scene.captureScreen('console-reject');

  await resolveTestReport(reviewer, reportId, {
    action: 'reject',
    reason: REJECTION_REASON,
  });
  await consolePage.pressButton('Reject report');
  await consolePage.waitForText('Someone else');
  await scene.captureScreen('console-conflict');

  await consolePage.pressButton('Show the latest state');
  await consolePage.waitForText('Rejected on');
  await scene.captureScreen('console-rejected');
}

async function captureConsole(
  scene: ScenePage,
  backend: Backend,
): Promise<void> {
  const consolePage = new ConsolePage(scene.page, backend);
  const reviewer = await createTestReviewer(backend);
  await captureSignIn(scene, consolePage);
  await consolePage.signIn(reviewer.email);
  await captureEmptyQueue(scene, consolePage);

  const reportIds = await submitReports(backend);
  await consolePage.openConsole();
  await consolePage.waitForText('reports in all');
  await scene.captureScreen('console-queue');

  await consolePage.openReport(reportIds[0]);
  await captureCorrection(scene, consolePage);
  await captureRejection(scene, consolePage, reviewer, reportIds[1]);
}

/** The console is in English only, so the German variant shows its narrow layout. */
export async function runScene(scene: ScenePage): Promise<void> {
  if (scene.language === 'en') {
    await scene.page.setViewportSize({ width: 1280, height: 900 });
  }
  // Its own database keeps the reports of other scenes out of the queue.
  const backend = await startIsolatedBackend();
  await captureConsole(scene, backend).finally(() => backend.close());
}
