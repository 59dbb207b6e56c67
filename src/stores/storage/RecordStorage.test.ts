import { z } from 'zod';
import { createTestServices } from '../../../tests/support/stores';
import { RecordStorage } from './RecordStorage';

let services;
let onWriteError;
let storage;
let collection;

beforeEach(async () => {
  services = createTestServices();
  onWriteError = jest.fn();
  storage = new RecordStorage(services, 'user', onWriteError);
  collection = storage.openCollection('numbers', z.number());
  await collection.writeRecord('valid', 1);
});

test.each([
  ['is truncated', '{"formatVersion":1,"val'],
  ['violates the schema', '{"formatVersion":1,"value":"two"}'],
  ['has an unknown format version', '{"formatVersion":2,"value":2}'],
])('skips only the record that %s', async (_, json) => {
  services.keyValueStorage.items.set('user/numbers/corrupt', json);

  expect(await collection.readAllRecords()).toEqual([1]);
});

test('skips only the record that fails a batch read', async () => {
  const { keyValueStorage } = services;
  const getItems = keyValueStorage.getItems.bind(keyValueStorage);
  await collection.writeRecord('oversized', 2);
  keyValueStorage.getItems = (keys) =>
    keys.includes('user/numbers/oversized')
      ? Promise.reject(new Error('Row too big to fit into CursorWindow'))
      : getItems(keys);

  expect(await collection.readAllRecords()).toEqual([1]);
});

test('reports a corrupt record without its content', async () => {
  services.keyValueStorage.items.set('user/numbers/corrupt', 'lat 50.1');

  await collection.readAllRecords();

  expect(services.crashReporter.errors).toEqual([
    new Error('collection numbers has an invalid record'),
  ]);
});

test('passes a failed write to onWriteError', async () => {
  services.keyValueStorage.setItem = () => Promise.reject(new Error('ENOSPC'));

  await collection.writeRecord('second', 2);

  expect(onWriteError).toHaveBeenCalledTimes(1);
});

test('ignores a write after close', async () => {
  storage.close();

  await collection.writeRecord('late', 2);

  expect(await collection.listIds()).toEqual(['valid']);
});

test('deletes only the records of its own namespace', async () => {
  services.keyValueStorage.items.set('user2/numbers/valid', '');

  await storage.deleteAllRecords();

  expect(await services.keyValueStorage.listKeys()).toEqual([
    'user2/numbers/valid',
  ]);
});
