import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import FileSystem from 'react-native-fs';
import { fileStorage } from './fileStorage';

jest.mock('react-native-fs', () => {
  const fs = jest.requireActual('node:fs');
  return {
    downloadFile: jest.fn(),
    exists: async (path) => fs.existsSync(path),
    mkdir: jest.fn((path) => fs.promises.mkdir(path, { recursive: true })),
    // Like iOS, it refuses to overwrite.
    async moveFile(sourcePath, targetPath) {
      fs.copyFileSync(sourcePath, targetPath, fs.constants.COPYFILE_EXCL);
      fs.rmSync(sourcePath);
    },
    readDir: async (path) =>
      fs.readdirSync(path).map((name) => {
        const stats = fs.statSync(`${path}/${name}`);
        return {
          name,
          size: stats.size,
          isDirectory: () => stats.isDirectory(),
        };
      }),
    unlink: (path) => fs.promises.rm(path, { recursive: true }),
  };
});

const PATH = 'users/anna/media/episode.mp3';

let rootDirectory;

beforeEach(() => {
  rootDirectory = mkdtempSync(join(tmpdir(), 'file-storage-'));
  FileSystem.DocumentDirectoryPath = join(rootDirectory, 'documents');
  FileSystem.CachesDirectoryPath = join(rootDirectory, 'caches');
  mkdirSync(FileSystem.CachesDirectoryPath);
});

afterEach(() => rmSync(rootDirectory, { recursive: true }));

/** Downloads a file of 100 bytes, of which `bytesWritten` arrive. */
function downloadFile({ statusCode = 200, bytesWritten = 100, error } = {}) {
  FileSystem.downloadFile.mockImplementationOnce(({ toFile, begin }) => {
    begin({ contentLength: 100 });
    writeFileSync(toFile, Buffer.alloc(bytesWritten));
    return {
      promise: error
        ? Promise.reject(error)
        : Promise.resolve({ statusCode, bytesWritten }),
    };
  });
  return fileStorage.downloadFile('https://media.test/episode.mp3', PATH);
}

describe.each([
  ['a body that ends at 30%', { bytesWritten: 30 }],
  [
    'a connection reset at 30%',
    { bytesWritten: 30, error: new Error('reset') },
  ],
  ['an error status', { statusCode: 503 }],
])('after %s', (_description, response) => {
  beforeEach(() => expect(downloadFile(response)).rejects.toThrow());

  test('leaves no file', () => {
    expect(readdirSync(rootDirectory, { recursive: true })).toEqual(['caches']);
  });

  test('completes the file on a retry', async () => {
    expect(await downloadFile()).toBe(100);
  });
});

test('lists a downloaded file by its relative path', async () => {
  await downloadFile();

  expect(await fileStorage.listFiles('users')).toEqual([
    { path: PATH, sizeBytes: 100 },
  ]);
});

test('replaces an existing file', async () => {
  await downloadFile();

  expect(await downloadFile()).toBe(100);
});

test('excludes downloads from iCloud backups', async () => {
  await downloadFile();

  expect(FileSystem.mkdir).toHaveBeenLastCalledWith(
    join(FileSystem.DocumentDirectoryPath, 'users/anna/media'),
    { NSURLIsExcludedFromBackupKey: true },
  );
});

test('lists no file in an absent directory', async () => {
  expect(await fileStorage.listFiles('users')).toEqual([]);
});

test('deletes a directory tree', async () => {
  await downloadFile();

  await fileStorage.deletePath('users');

  expect(existsSync(join(FileSystem.DocumentDirectoryPath, 'users'))).toBe(
    false,
  );
});

test('deletes an absent path without an error', async () => {
  await expect(fileStorage.deletePath('users')).resolves.toBeUndefined();
});

test('builds an encoded URI from the current documents directory', () => {
  FileSystem.DocumentDirectoryPath = '/moved container';

  expect(fileStorage.getUri(PATH)).toBe(`file:///moved%20container/${PATH}`);
});
