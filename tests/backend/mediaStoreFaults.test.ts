import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createTestUser } from '../../dev/testUsers';
import { setUpBackend } from '../support/backend';
import { createBlankImage } from '../support/cameraPhotos';
import { getOutcome } from '../support/getOutcome';
import { loadPlaceAt } from '../support/placeQueries';

const backend = await setUpBackend();
const { api } = await createTestUser(backend);
const palace = await loadPlaceAt(backend, 'River Palace');

/** Returns the results while the media store fails, and after its recovery. */
async function runDuringAndAfterFault<Result>(
  operation: () => Promise<Result>,
) {
  const { mediaStore } = backend.dependencies;
  await mediaStore.setFault({ isFailing: true });
  const firstResult = await operation();
  await mediaStore.setFault({});
  return [firstResult, await operation()];
}

test('a place’s photo fails only while the media store does', async () => {
  const responses = await runDuringAndAfterFault(() => fetch(palace.photoUrl));

  expect(responses.map(({ status }) => status)).toEqual([500, 200]);
});

test('the retry of a question that the media store failed gets its answer', async () => {
  const id = randomUUID();

  const results = await runDuringAndAfterFault(() =>
    api
      .callFunction('askQuestion', {
        id,
        placeId: palace.id,
        language: 'en',
        text: 'When was this built?',
      })
      .catch((error) => error),
  );

  expect(results).toMatchObject([
    { code: 'internal' },
    { answer: { kind: 'answer' } },
  ]);
});

test('a camera photo fails only while the media store does', async () => {
  const id = randomUUID();
  const photo = await createBlankImage().jpeg().toBuffer();

  const outcomes = await runDuringAndAfterFault(() =>
    getOutcome(
      api.callFunction('identifyPhoto', {
        id,
        position: { lat: palace.lat, lon: palace.lon },
        language: 'en',
        photoBase64: photo.toString('base64'),
      }),
    ),
  );

  expect(outcomes).toEqual(['internal', 'accepted']);
});
