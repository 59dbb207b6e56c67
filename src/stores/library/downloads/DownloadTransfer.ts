import { decodePath, getSum } from '@hereabouts/contracts';
import { makeAutoObservable, observableRef, runInAction } from 'mobx';
import type { ContentContext } from '../../content/contentStores';
import {
  listMediaUrls,
  listPhotoUrls,
  type DownloadContent,
  type DownloadRequest,
  type Manifest,
} from '../../content/manifest';
import { getTileKey } from '../../content/TileStore';
import { fetchContent } from './fetchContent';
import { planTiles } from './planTiles';
import { TaskPool } from './TaskPool';

/** Stays below 50 MB even with the tiles that are in flight at this point. */
const MAX_TILE_BYTES = 48_000_000;
/** A download must leave room for the outbox and for a walk's records. */
const RESERVED_BYTES = 20_000_000;
/** Only audio sizes are known in advance. */
const ESTIMATED_IMAGE_BYTES = 50_000;
const ESTIMATED_TILE_BYTES = 30_000;

export interface DownloadProgress {
  downloadedBytes: number;
  /** An estimate that becomes exact as files arrive. */
  totalBytes: number;
}

interface PlannedFile {
  key: string;
  estimatedBytes: number;
  /** Present when the file is on the phone already. */
  storedBytes: number | undefined;
  /** Resolves with the size in bytes. */
  downloadFile(): Promise<number>;
}

function getExpectedBytes(file: PlannedFile): number {
  return file.storedBytes ?? file.estimatedBytes;
}

/** One attempt at a download. It skips the files that are on the phone. */
export class DownloadTransfer {
  /** Absent while the server prepares the episodes. */
  progress: DownloadProgress | undefined = undefined;
  mediaUrls: string[] = [];
  isCancelled = false;
  private readonly pool = new TaskPool();

  constructor(private readonly context: ContentContext) {
    makeAutoObservable<this, 'context'>(this, {
      context: false,
      mediaUrls: observableRef,
      progress: observableRef,
    });
  }

  cancelTransfer(): void {
    this.isCancelled = true;
    this.pool.cancelTasks();
  }

  /**
   * Resolves only when all audio and tiles are complete. A photo that fails is
   * skipped, because its provider may have deleted it.
   */
  async downloadManifest(
    request: DownloadRequest,
    knownContent?: DownloadContent,
  ): Promise<Manifest> {
    const content =
      knownContent ?? (await fetchContent(this.context, request, this.pool));
    runInAction(() => {
      this.mediaUrls = listMediaUrls(content);
    });
    const mediaFiles = this.planMediaFiles(content);
    const tileFiles = await this.planTileFiles(request, content);
    const files = [...mediaFiles, ...tileFiles];
    this.addProgress(
      getSum(files.map(({ storedBytes }) => storedBytes ?? 0)),
      getSum(files.map(getExpectedBytes)),
    );
    await this.reserveSpace();

    const photoUrls = new Set(listPhotoUrls(content));
    const mediaSizes = await this.pool.runTasks(mediaFiles, (file) =>
      photoUrls.has(file.key)
        ? this.completeFile(file).catch(() => 0)
        : this.completeFile(file),
    );
    const tileKeys: string[] = [];
    let tileBytes = 0;
    await this.pool.runTasks(tileFiles, async (file) => {
      if (tileBytes < MAX_TILE_BYTES) {
        const sizeBytes = await this.completeFile(file);
        tileBytes += sizeBytes;
        tileKeys.push(file.key);
      }
    });
    const sizeBytes = getSum(mediaSizes) + tileBytes;
    return { ...request, ...content, tileKeys, sizeBytes };
  }

  /** Whether the rest of this download would not fit on the phone. */
  async isStorageFull(): Promise<boolean> {
    const { downloadedBytes = 0, totalBytes = 0 } = this.progress ?? {};
    const freeBytes = await this.context.services.fileStorage.getFreeBytes();
    return freeBytes < totalBytes - downloadedBytes + RESERVED_BYTES;
  }

  private async reserveSpace(): Promise<void> {
    if (await this.isStorageFull()) {
      await this.context.media.trimCache(0);
    }
    if (await this.isStorageFull()) {
      throw new Error('the download exceeds the free space');
    }
  }

  private planMediaFiles({ lookups }: DownloadContent): PlannedFile[] {
    const { media } = this.context;
    const audioSizes = new Map(
      lookups.map(({ episode }) => [episode?.audioUrl, episode?.audioBytes]),
    );
    return this.mediaUrls.map((url) => ({
      key: url,
      estimatedBytes: audioSizes.get(url) ?? ESTIMATED_IMAGE_BYTES,
      storedBytes: media.getSizeBytes(url),
      async downloadFile() {
        await media.loadFile(url);
        return media.getSizeBytes(url) ?? 0;
      },
    }));
  }

  private async planTileFiles(
    { colorScheme, pathPolyline, stopPlaceIds }: DownloadRequest,
    { places }: DownloadContent,
  ): Promise<PlannedFile[]> {
    const { tiles } = this.context;
    const storedSizes = await tiles.readTileSizes();
    const stops = places.slice(0, stopPlaceIds.length);
    return planTiles(stops, decodePath(pathPolyline)).map((tile) => {
      const key = getTileKey(tile, colorScheme);
      return {
        key,
        estimatedBytes: ESTIMATED_TILE_BYTES,
        storedBytes: storedSizes.get(key),
        downloadFile: () => tiles.downloadTile(tile, colorScheme),
      };
    });
  }

  /** Retries once, because among hundreds of files a single failure is common. */
  private async completeFile(file: PlannedFile): Promise<number> {
    if (file.storedBytes !== undefined) {
      return file.storedBytes;
    }
    const sizeBytes = await file
      .downloadFile()
      .catch((error) =>
        this.isCancelled ? Promise.reject(error) : file.downloadFile(),
      );
    this.addProgress(sizeBytes, sizeBytes - file.estimatedBytes);
    return sizeBytes;
  }

  private addProgress(downloadedBytes: number, totalBytes: number): void {
    this.progress = {
      downloadedBytes: (this.progress?.downloadedBytes ?? 0) + downloadedBytes,
      totalBytes: (this.progress?.totalBytes ?? 0) + totalBytes,
    };
  }
}
