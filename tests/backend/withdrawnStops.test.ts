import type { Language, Place } from '@hereabouts/contracts';
import { expect, test } from 'vitest';
import { createTestEmail } from '../../dev/testEmail';
import { resolveTestReport, submitTestReport } from '../../dev/testReports';
import { createTestReviewer } from '../../dev/testReviewer';
import { createTestUser } from '../../dev/testUsers';
import { setUpBackend } from '../support/backend';

const backend = await setUpBackend();
const user = await createTestUser(backend);
const reviewer = await createTestReviewer(backend, createTestEmail());

function suggestRoute(language: Language) {
  return user.api.callFunction('suggestRoute', {
    position: backend.providerServer.tour.path[0],
    durationMinutes: 48,
    language,
  });
}

async function withdrawEnglishEpisode({ id }: Place) {
  const { episode } = await user.api.callFunction('getEpisode', {
    placeId: id,
    language: 'en',
  });
  const reportId = await submitTestReport(user, episode);
  await resolveTestReport(reviewer, reportId, { action: 'withdraw' });
}

function listIds(places: Place[]) {
  return places.map(({ id }) => id);
}

const { stops, geometry } = await suggestRoute('en');
const withdrawnStop = stops[1];
await withdrawEnglishEpisode(withdrawnStop);

test('a suggestion omits a place whose episode was withdrawn', async () => {
  const suggestion = await suggestRoute('en');

  expect(listIds(suggestion.stops)).not.toContain(withdrawnStop.id);
});

test('another place replaces the withdrawn stop', async () => {
  expect((await suggestRoute('en')).stops).toHaveLength(stops.length);
});

test('the place remains a stop in another language', async () => {
  const suggestion = await suggestRoute('de');

  expect(listIds(suggestion.stops)).toContain(withdrawnStop.id);
});

test('the sights of a download omit the place', async () => {
  const { sights } = await user.api.callFunction('listRouteSights', {
    stopPlaceIds: listIds(stops.filter((stop) => stop !== withdrawnStop)),
    pathPolyline: geometry.pathPolyline,
    language: 'en',
  });

  expect(listIds(sights)).not.toContain(withdrawnStop.id);
});
