import { getSum } from '@hereabouts/contracts';
import { v5 as createNameBasedUuid } from 'uuid';
import type { ManifestContext } from './manifestContext';
import { ReferenceSet } from './ReferenceSet';
import { RemoteImageSet } from './RemoteImageSet';
import { RequestDeduplicator } from './RequestDeduplicator';

/** Audio and photos of about 100 prefetched places. */
export const MAX_CACHE_BYTES = 50_000_000;

/** iOS selects an audio decoder by the file's extension. */
function getExtension(url: string): string {
  return /\.[a-z0-9]{3,4}$/i.exec(url.split('?')[0])?.[0].toLowerCase() ?? '';
}

/**
 * Audio and photos by URL, each stored once. Files outside `references` form
 * the prefetch cache, from which the least recently loaded are evicted.
 */
export class MediaFileStore {
  /** The URLs of finished and running downloads. */
  readonly references = new ReferenceSet();
  /** Least recently loaded first. */
  private readonly sizesByPath = new Map<string, number>();
  /** Hashing a URL on every render would be too slow for lists. */
  private readonly pathsByUrl = new Map<string, string>();
  private readonly remoteImages: RemoteImageSet;
  private readonly requests = new RequestDeduplicator<void>();
  private readonly directory: string;

  constructor(private readonly context: ManifestContext) {
    this.remoteImages = new RemoteImageSet(context.appState);
    this.directory = `${context.fileDirectory}/media`;
    this.references.addSource(() => [...context.manifests.mediaUrls]);
  }

  async start(): Promise<void> {
    const { fileStorage } = this.context.services;
    for (const file of await fileStorage.listFiles(this.directory)) {
      this.sizesByPath.set(file.path, file.sizeBytes);
    }
  }

  hasFile(url: string): boolean {
    return this.sizesByPath.has(this.getPath(url));
  }

  getSizeBytes(url: string): number | undefined {
    return this.sizesByPath.get(this.getPath(url));
  }

  getFileUri(url: string): string | undefined {
    const { fileStorage } = this.context.services;
    return this.hasFile(url)
      ? fileStorage.getUri(this.getPath(url))
      : undefined;
  }

  /**
   * Observable. The source of an image: its file, else `url`, which is withheld
   * in the background. An image that was shown from `url` keeps it while
   * online, because changing its source would flicker.
   */
  getUri(url: string): string | undefined {
    const isShownRemotely =
      this.context.network.isOnline && this.remoteImages.hasUrl(url);
    if (isShownRemotely || !this.hasFile(url)) {
      return this.remoteImages.requestUrl(url);
    }
    this.remoteImages.deleteUrl(url);
    return this.getFileUri(url);
  }

  /** Skips a photo that a screen has put in the image cache. Never rejects. */
  async prefetchPhoto(url: string): Promise<void> {
    if (!this.remoteImages.hasUrl(url)) {
      await this.loadFile(url).catch(() => undefined);
    }
  }

  /** Downloads the file unless it is present, and resolves with its local URI. */
  async loadFile(url: string): Promise<string> {
    const { fileStorage } = this.context.services;
    const path = this.getPath(url);
    await this.requests.runRequest(path, async () => {
      const sizeBytes =
        this.sizesByPath.get(path) ??
        (await fileStorage.downloadFile(url, path));
      // Reinserting the entry moves it to the end of the eviction order.
      this.sizesByPath.delete(path);
      this.sizesByPath.set(path, sizeBytes);
      await this.trimCache(MAX_CACHE_BYTES);
    });
    return fileStorage.getUri(path);
  }

  async deleteUnreferencedFiles(urls: readonly string[]): Promise<void> {
    await this.deleteFiles(
      urls
        .filter((url) => !this.references.ids.has(url))
        .map((url) => this.getPath(url)),
    );
  }

  async trimCache(maxBytes: number): Promise<void> {
    const referencedPaths = new Set(
      [...this.references.ids].map((url) => this.getPath(url)),
    );
    const cachedFiles = [...this.sizesByPath].filter(
      ([path]) => !referencedPaths.has(path),
    );
    let cacheBytes = getSum(cachedFiles.map(([, sizeBytes]) => sizeBytes));
    const evictedPaths: string[] = [];
    for (const [path, sizeBytes] of cachedFiles) {
      if (cacheBytes > maxBytes) {
        evictedPaths.push(path);
        cacheBytes -= sizeBytes;
      }
    }
    await this.deleteFiles(evictedPaths);
  }

  private getPath(url: string): string {
    let path = this.pathsByUrl.get(url);
    if (!path) {
      const name = createNameBasedUuid(url, createNameBasedUuid.URL);
      path = `${this.directory}/${name}${getExtension(url)}`;
      this.pathsByUrl.set(url, path);
    }
    return path;
  }

  private async deleteFiles(paths: readonly string[]): Promise<void> {
    const { fileStorage } = this.context.services;
    paths.forEach((path) => this.sizesByPath.delete(path));
    await Promise.all(paths.map((path) => fileStorage.deletePath(path)));
  }
}
