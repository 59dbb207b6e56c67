import { expect, test } from 'vitest';
import { createFirestoreMediaStore } from '../../functions/src/media/firestoreMediaStore';
import { createPublicMediaKey } from '../../functions/src/media/mediaKeys';
import { setUpBackend } from '../support/backend';

const { dependencies, functionsBaseUrl } = await setUpBackend();
const firestoreMediaStore = createFirestoreMediaStore(
  dependencies.firestore,
  functionsBaseUrl,
);

async function fetchStoredDigits(key: string, headers = {}) {
  await dependencies.mediaStore.put(key, Buffer.from('0123456789'));
  return fetch(dependencies.mediaStore.getUrl(key), { headers });
}

test('serves audio with its type and an immutable cache header', async () => {
  const response = await fetchStoredDigits(createPublicMediaKey('mp3'));

  expect(Object.fromEntries(response.headers)).toMatchObject({
    'content-type': 'audio/mpeg',
    'cache-control': 'public, max-age=31536000, immutable',
  });
});

test('serves the requested byte range', async () => {
  const response = await fetchStoredDigits(createPublicMediaKey('mp3'), {
    Range: 'bytes=2-4',
  });

  expect([response.status, await response.text()]).toEqual([206, '234']);
});

test('refuses a range beyond the end', async () => {
  const response = await fetchStoredDigits(createPublicMediaKey('mp3'), {
    Range: 'bytes=50-',
  });

  expect(response.status).toBe(416);
});

test('does not serve an object with a private key', async () => {
  const response = await fetchStoredDigits(
    `camera-${createPublicMediaKey('jpg')}`,
  );

  expect(response.status).toBe(404);
});

test('a media store failure is not cacheable', async () => {
  await dependencies.mediaStore.setFault({ isFailing: true });

  const { status, headers } = await fetch(
    dependencies.mediaStore.getUrl(createPublicMediaKey('mp3')),
  );

  expect([status, headers.get('Cache-Control')]).toEqual([500, 'no-store']);
});

test('the Firestore store returns the bytes that were put', async () => {
  await firestoreMediaStore.put('stored.mp3', Uint8Array.of(1, 2, 3));

  expect(await firestoreMediaStore.get('stored.mp3')).toEqual(
    Buffer.of(1, 2, 3),
  );
});

test('the Firestore store returns nothing for a deleted key', async () => {
  await firestoreMediaStore.put('deleted.mp3', Uint8Array.of(1));

  await firestoreMediaStore.delete('deleted.mp3');

  expect(await firestoreMediaStore.get('deleted.mp3')).toBeUndefined();
});

test('the Firestore store refuses an object over 900 kB', async () => {
  await expect(
    firestoreMediaStore.put('large.mp3', new Uint8Array(900_001)),
  ).rejects.toThrow('received 900001');
});
