import { joinSentences, type Episode } from '@hereabouts/contracts';
import { afterAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { ConsolePage } from '../../dev/browser/ConsolePage';
import { launchBrowser } from '../../dev/browser/launchBrowser';
import { createTestEmail } from '../../dev/testEmail';
import {
  buildCorrection,
  resolveTestReport,
  submitTestReport,
} from '../../dev/testReports';
import { createTestReviewer } from '../../dev/testReviewer';
import { createTestUser } from '../../dev/testUsers';
import { QUEUE_PAGE_SIZE } from '../../functions/src/reports/listReports';
import { setUpBackend } from '../support/backend';
import { publishEpisode } from '../support/publishEpisode';
import { collectErrors, HTML_TEXT } from '../support/webPage';

const backend = await setUpBackend();
const { firestore, mediaStore } = backend.dependencies;
const walker = await createTestUser(backend);
const reviewer = await createTestReviewer(backend, createTestEmail());
const browser = await launchBrowser();
const page = await browser.newPage();
const consolePage = new ConsolePage(page, backend);
await consolePage.signIn(reviewer.email);
let episode: Episode;
let reportId: string;

beforeEach(async () => {
  await firestore.recursiveDelete(firestore.collection('reports'));
  episode = await publishEpisode(backend);
  reportId = await submitTestReport(walker, episode);
});

afterAll(() => browser.close());

async function getWalkerText() {
  const { results } = await walker.api.callFunction('getEpisodesById', {
    episodeIds: [episode.id],
  });
  return results[0].episode && joinSentences(results[0].episode.sentences);
}

async function getWalkerReport() {
  const { reports } = await walker.api.callFunction('listReports', {});
  return reports.find(({ id }) => id === reportId);
}

/** `summary` is the text below the expected page of the queue. */
async function listQueueRows(summary: string) {
  await consolePage.waitForText(summary);
  return page.getByRole('listitem').allInnerTexts();
}

/** Presses Tab until the control has the focus, and then Enter. */
async function activateByKeyboard(role: 'button' | 'link', name: string) {
  const control = page.getByRole(role, { name });
  while (!(await control.evaluate((element) => element.matches(':focus')))) {
    await page.keyboard.press('Tab');
  }
  await page.keyboard.press('Enter');
}

test('tells a walker that they are not a reviewer', async () => {
  const walkerPage = new ConsolePage(await browser.newPage(), backend);
  onTestFinished(() => walkerPage.page.close());

  await walkerPage.signIn(walker.email);

  expect(await walkerPage.waitForText('This account')).toBe(
    'This account isn’t a reviewer',
  );
});

test('Change email keeps the typed address', async () => {
  const signInPage = new ConsolePage(await browser.newPage(), backend);
  onTestFinished(() => signInPage.page.close());
  const email = createTestEmail();
  await signInPage.openConsole();
  await signInPage.requestCode(email);

  await signInPage.pressButton('Change email');

  expect(await signInPage.page.getByLabel('Email').inputValue()).toBe(email);
});

test('opens without the trailing slash', async () => {
  await consolePage.openConsole('');

  expect(await listQueueRows('1 report in all')).toEqual([
    expect.stringContaining('Old Mill'),
  ]);
});

test('filters the queue by language', async () => {
  await submitTestReport(
    walker,
    await publishEpisode(backend, { language: 'de', title: 'Alte Mühle' }),
  );
  await consolePage.openConsole();

  await page.getByRole('link', { name: 'Deutsch' }).click();

  expect(await listQueueRows('1 report in all')).toEqual([
    expect.stringContaining('Alte Mühle'),
  ]);
});

test('continues a long queue on the next page', async () => {
  for (let index = 0; index < QUEUE_PAGE_SIZE; index += 1) {
    await submitTestReport(walker, episode);
  }
  await consolePage.openConsole();

  await page.getByRole('link', { name: 'Next page' }).click();

  expect(await listQueueRows('Page 2')).toHaveLength(1);
});

test('loads the queue on a retry after a network failure', async () => {
  await page.route('**/listReportQueue', (route) => route.abort(), {
    times: 1,
  });
  await consolePage.openConsole();

  await consolePage.pressButton('Try again');

  expect(await listQueueRows('1 report in all')).toHaveLength(1);
});

test('highlights the source passage of the reported sentence', async () => {
  await consolePage.openReport(reportId);

  expect(await page.getByRole('mark').innerText()).toBe(
    'It was built in 1905.',
  );
});

test("plays the episode's audio without a policy violation", async () => {
  const errors = collectErrors(page);
  await consolePage.openReport(reportId);

  await page
    .getByLabel('Audio of version 1')
    .evaluate((audio: HTMLAudioElement) => audio.play());

  expect(errors).toEqual([]);
});

test('confirming publishes the edits and removals', async () => {
  await consolePage.openReport(reportId);
  await consolePage.editSentence(2, 'It was built in 1903.');
  await page.getByLabel('Sentence 1').click();
  await consolePage.pressButton('Remove sentence');

  await consolePage.pressButton('Confirm correction');

  await consolePage.waitForText('Version 2 plays now');
  expect(await getWalkerText()).toBe('It was built in 1903.');
});

test('a sentence without a source cannot be confirmed', async () => {
  await consolePage.openReport(reportId);

  await page.getByRole('checkbox').uncheck();

  await consolePage.waitForText('Sentence 2 must cite a source.');
  expect(await page.getByText('Confirm correction').isDisabled()).toBe(true);
});

test('a failed confirmation keeps the edit', async () => {
  await consolePage.openReport(reportId);
  await consolePage.editSentence(2, 'It was built in 1903.');
  await mediaStore.setFault({ isFailing: true });

  await consolePage.pressButton('Confirm correction');

  await consolePage.waitForText('Something went wrong');
  expect(await page.getByLabel('Sentence 2').inputValue()).toBe(
    'It was built in 1903.',
  );
});

test('a decision can be repeated after its response was lost', async () => {
  await consolePage.openReport(reportId);
  await consolePage.editSentence(2, 'It was built in 1903.');
  await page.route(
    '**/resolveReport',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await consolePage.pressButton('Confirm correction');
  await page.getByRole('alert').waitFor();

  await consolePage.pressButton('Confirm correction');

  expect(await consolePage.waitForText('Confirmed on')).toContain(
    'Version 2 plays now.',
  );
});

test('a report can be rejected with the keyboard alone', async () => {
  await consolePage.openConsole();

  await activateByKeyboard('link', 'Old Mill');
  await activateByKeyboard('button', 'Reject');
  await page.keyboard.type('The source says 1905.');
  await activateByKeyboard('button', 'Reject report');

  await consolePage.waitForText('Rejected on');
  expect(await getWalkerReport()).toMatchObject({
    state: 'rejected',
    rejectionReason: 'The source says 1905.',
  });
});

test('withdrawing removes the episode', async () => {
  await consolePage.openReport(reportId);

  await consolePage.pressButton('Withdraw');
  await consolePage.pressButton('Withdraw episode');

  await consolePage.waitForText('The episode no longer plays');
  expect(await getWalkerText()).toBeNull();
});

test('a report on an older version can be confirmed as fixed', async () => {
  await resolveTestReport(
    reviewer,
    await submitTestReport(walker, episode),
    buildCorrection('It was built in 1903.'),
  );
  await consolePage.openReport(reportId);

  await consolePage.pressButton('Confirm as already fixed');

  await consolePage.waitForText('Confirmed on');
  expect((await getWalkerReport())?.state).toBe('confirmed');
});

test('tells a reviewer when another one was first', async () => {
  await consolePage.openReport(reportId);
  await consolePage.editSentence(2, 'It was built in 1903.');
  await resolveTestReport(reviewer, reportId, { action: 'withdraw' });

  await consolePage.pressButton('Confirm correction');

  expect(await page.getByRole('alert').innerText()).toContain(
    'Someone else resolved this report',
  );
});

test('HTML in a note, a reason and a source text appears as text', async () => {
  const htmlEpisode = await publishEpisode(backend, {
    texts: ['It is old.', HTML_TEXT],
  });
  const htmlReportId = await submitTestReport(walker, htmlEpisode, {
    note: HTML_TEXT,
  });
  await resolveTestReport(reviewer, htmlReportId, {
    action: 'reject',
    reason: HTML_TEXT,
  });

  await consolePage.openReport(htmlReportId);

  expect([
    await page.getByRole('blockquote').innerText(),
    await page.getByRole('status').innerText(),
    await page.getByRole('mark').innerText(),
  ]).toEqual([HTML_TEXT, expect.stringContaining(HTML_TEXT), HTML_TEXT]);
});
