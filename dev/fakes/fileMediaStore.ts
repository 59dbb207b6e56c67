import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, watch, type FSWatcher } from 'node:fs';
import { readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as waitForTimeout } from 'node:timers/promises';
import type { MediaStore } from '../../functions/src/core/dependencies';
import {
  assertMediaSize,
  getMediaUrl,
} from '../../functions/src/media/mediaKeys';

export interface MediaFault {
  delayMs?: number;
  isFailing?: boolean;
}

export interface FileMediaStore extends MediaStore {
  /** An empty `fault` restores normal behaviour. */
  setFault(fault: MediaFault): Promise<void>;
  listKeys(): Promise<string[]>;
  /** Reports each key that any process writes or deletes. */
  watchKeys(onChange: (key: string) => void): FSWatcher;
}

/** Objects and the fault are files, because each emulated function is a process. */
export function createFileMediaStore(
  directory: string,
  functionsBaseUrl: string,
): FileMediaStore {
  const objectDirectory = join(directory, 'objects');
  const faultPath = join(directory, 'fault.json');
  const getPath = (key: string): string =>
    join(objectDirectory, encodeURIComponent(key));
  mkdirSync(objectDirectory, { recursive: true });

  async function writeAtomically(
    path: string,
    content: string | Uint8Array,
  ): Promise<void> {
    const temporaryPath = join(directory, randomUUID());
    await writeFile(temporaryPath, content);
    await rename(temporaryPath, path);
  }

  async function applyFault(): Promise<void> {
    if (!existsSync(faultPath)) {
      return;
    }
    const fault: MediaFault = JSON.parse(await readFile(faultPath, 'utf8'));
    await waitForTimeout(fault.delayMs);
    if (fault.isFailing) {
      throw new Error('injected MediaStore failure');
    }
  }

  return {
    async put(key, bytes) {
      assertMediaSize(key, bytes);
      await applyFault();
      await writeAtomically(getPath(key), bytes);
    },
    async get(key) {
      await applyFault();
      return existsSync(getPath(key)) ? readFile(getPath(key)) : undefined;
    },
    getUrl: (key) => getMediaUrl(functionsBaseUrl, key),
    async delete(key) {
      await applyFault();
      await rm(getPath(key), { force: true });
    },
    setFault: (fault) => writeAtomically(faultPath, JSON.stringify(fault)),
    listKeys: async () =>
      (await readdir(objectDirectory)).map(decodeURIComponent),
    watchKeys: (onChange) =>
      watch(objectDirectory, (_event, fileName) =>
        onChange(decodeURIComponent(String(fileName))),
      ),
  };
}
