import { SECOND_MS } from '@hereabouts/contracts';
import FileSystem from 'react-native-fs';
import { v4 as createUuid } from 'uuid';
import type { FileStorage, StoredFile } from '../services/storage';

/** The longest time without data. Allows for the cold start of a function. */
const STALL_TIMEOUT_MS = 20 * SECOND_MS;

export function getAbsolutePath(path: string): string {
  return `${FileSystem.DocumentDirectoryPath}/${path}`;
}

/** Excludes it from iCloud backups. The Android manifest disables backups. */
export function createParentDirectory(path: string): Promise<void> {
  const absolutePath = getAbsolutePath(path);
  return FileSystem.mkdir(
    absolutePath.slice(0, absolutePath.lastIndexOf('/')),
    {
      NSURLIsExcludedFromBackupKey: true,
    },
  );
}

async function deleteIfPresent(absolutePath: string): Promise<void> {
  try {
    await FileSystem.unlink(absolutePath);
  } catch (error) {
    // Android gives no error code for an absent path.
    if (await FileSystem.exists(absolutePath)) {
      throw error;
    }
  }
}

/** Resolves with the size in bytes. */
async function fetchToFile(url: string, absolutePath: string): Promise<number> {
  let expectedBytes = 0;
  const { statusCode, bytesWritten } = await FileSystem.downloadFile({
    fromUrl: url,
    toFile: absolutePath,
    connectionTimeout: STALL_TIMEOUT_MS,
    readTimeout: STALL_TIMEOUT_MS,
    begin: ({ contentLength }) => {
      expectedBytes = contentLength;
    },
  }).promise;
  if (statusCode !== 200) {
    throw new Error(`download failed with HTTP status ${statusCode}`);
  }
  if (bytesWritten < expectedBytes) {
    throw new Error(
      `download ended after ${bytesWritten} of ${expectedBytes} bytes`,
    );
  }
  return bytesWritten;
}

/** A process that is killed midway leaves its partial file in the cache. */
async function downloadFile(url: string, path: string): Promise<number> {
  const partialPath = `${FileSystem.CachesDirectoryPath}/${createUuid()}.partial`;
  try {
    const sizeBytes = await fetchToFile(url, partialPath);
    await createParentDirectory(path);
    // On iOS, `moveFile` does not overwrite.
    await deleteIfPresent(getAbsolutePath(path));
    await FileSystem.moveFile(partialPath, getAbsolutePath(path));
    return sizeBytes;
  } catch (error) {
    await deleteIfPresent(partialPath);
    throw error;
  }
}

async function listFiles(directory: string): Promise<StoredFile[]> {
  if (!(await FileSystem.exists(getAbsolutePath(directory)))) {
    return [];
  }
  const entries = await FileSystem.readDir(getAbsolutePath(directory));
  const filesByEntry = await Promise.all(
    entries.map((entry) => {
      const path = `${directory}/${entry.name}`;
      return entry.isDirectory()
        ? listFiles(path)
        : [{ path, sizeBytes: entry.size }];
    }),
  );
  return filesByEntry.flat();
}

export const fileStorage: FileStorage = {
  downloadFile,
  listFiles,
  deletePath: (path) => deleteIfPresent(getAbsolutePath(path)),
  getUri: (path) => `file://${encodeURI(getAbsolutePath(path))}`,
  getFreeBytes: async () => (await FileSystem.getFSInfo()).freeSpace,
};
