import { launchStores, restartStores } from '../../../../tests/support/stores';

test('a restart keeps only the 500 most recently heard parts', async () => {
  const phone = await launchStores();
  const { items } = phone.services.keyValueStorage;
  const storageKeys = Array.from({ length: 501 }, (_, heardAtMs) => {
    const key = `en/0/relation/${heardAtMs}`;
    const storageKey = `users/user-1/heardAreaParts/${key}`;
    const record = { formatVersion: 1, value: { key, heardAtMs } };
    items.set(storageKey, JSON.stringify(record));
    return storageKey;
  });

  await restartStores(phone);

  expect(storageKeys.filter((key) => !items.has(key))).toEqual([
    storageKeys[0],
  ]);
});
