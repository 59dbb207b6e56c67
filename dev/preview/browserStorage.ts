import type { KeyValueStorage } from '../../src/services/storage';
import { FakeFileStorage } from '../fakes/storageFakes';

export const browserKeyValueStorage: KeyValueStorage = {
  getItems: async (keys) => keys.map((key) => localStorage.getItem(key)),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItems: async (keys) =>
    keys.forEach((key) => localStorage.removeItem(key)),
  listKeys: async () => Object.keys(localStorage),
};

function getCacheKey(path: string): string {
  return `/?${new URLSearchParams({ path })}`;
}

/** Mirrors the files into Cache Storage, so that they survive a reload. */
export class BrowserFileStorage extends FakeFileStorage {
  private readonly cache = caches.open('files');
  private readonly objectUrls = new WeakMap<Blob, string>();

  async restoreFiles(): Promise<void> {
    const cache = await this.cache;
    for (const request of await cache.keys()) {
      const path = new URL(request.url).searchParams.get('path');
      const response = await cache.match(request);
      if (path && response) {
        this.files.set(path, await response.blob());
      }
    }
  }

  override async writeFile(path: string, blob: Blob): Promise<void> {
    await super.writeFile(path, blob);
    await (await this.cache).put(getCacheKey(path), new Response(blob));
  }

  override async deletePath(path: string): Promise<void> {
    const files = await this.listFiles(path);
    await super.deletePath(path);
    const cache = await this.cache;
    await Promise.all(
      files.map((file) => cache.delete(getCacheKey(file.path))),
    );
  }

  override getUri(path: string): string {
    const blob = this.files.get(path);
    if (!blob) {
      return 'data:,';
    }
    const url = this.objectUrls.get(blob) ?? URL.createObjectURL(blob);
    this.objectUrls.set(blob, url);
    return url;
  }
}
