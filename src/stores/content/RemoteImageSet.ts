import type { AppStateStore } from '../AppStateStore';

/** Far more images than the mounted screens hold. */
const MAX_URL_COUNT = 2000;

/**
 * The URLs that screens have loaded from a server. Screens keep rendering
 * during a walk in the background, where a new image would waste mobile data.
 */
export class RemoteImageSet {
  /** Least recently requested first. */
  private readonly urls = new Set<string>();

  constructor(private readonly appState: AppStateStore) {}

  hasUrl(url: string): boolean {
    return this.urls.has(url);
  }

  /** Observable. Returns `url`, unless it is new and the app is in the background. */
  requestUrl(url: string): string | undefined {
    const isKnown = this.urls.delete(url);
    if (!isKnown && !this.appState.isForeground) {
      return undefined;
    }
    this.urls.add(url);
    if (this.urls.size > MAX_URL_COUNT) {
      const [oldestUrl] = this.urls;
      this.urls.delete(oldestUrl);
    }
    return url;
  }

  deleteUrl(url: string): void {
    this.urls.delete(url);
  }
}
