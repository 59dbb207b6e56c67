import { DAY_MS, type Language, type Place } from '@hereabouts/contracts';
import { describe, expect, test } from 'vitest';
import { createTestEmail } from '../../dev/testEmail';
import { resolveTestReport, submitTestReport } from '../../dev/testReports';
import { createTestReviewer } from '../../dev/testReviewer';
import { createTestUser } from '../../dev/testUsers';
import {
  getSlotCollection,
  getSlotId,
  type SlotDocument,
} from '../../functions/src/episodes/episodeDocuments';
import { GENERATOR_VERSION } from '../../functions/src/narration/generatorVersion';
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

describe('a place whose sources were insufficient', () => {
  const placeId = withdrawnStop.id;

  function storeEmptySlot(overrides: Partial<SlotDocument> = {}) {
    return getSlotCollection(backend.dependencies)
      .doc(getSlotId({ placeId, language: 'fr', kind: 'place', partIndex: 0 }))
      .set({
        formatVersion: 1,
        episodeId: null,
        latestVersion: 0,
        partCount: 0,
        facts: [],
        generatorVersion: GENERATOR_VERSION,
        checkedAtMs: Date.now(),
        isReviewed: false,
        ...overrides,
      });
  }

  test('is not suggested', async () => {
    await storeEmptySlot();

    expect(listIds((await suggestRoute('fr')).stops)).not.toContain(placeId);
  });

  test.each([
    ['by an earlier generator', { generatorVersion: GENERATOR_VERSION - 1 }],
    ['30 days ago', { checkedAtMs: Date.now() - 30 * DAY_MS }],
  ])('is suggested if they were checked %s', async (_title, overrides) => {
    await storeEmptySlot(overrides);

    expect(listIds((await suggestRoute('fr')).stops)).toContain(placeId);
  });
});
