import {
  formatTileUrl,
  projectPosition,
  TILE_ZOOM_RANGE,
  type ColorScheme,
  type Position,
  type TileCoordinate,
} from '@hereabouts/contracts';
import type { TileSource } from '../../services/mapView';
import type { ManifestContext } from './manifestContext';
import { RemoteImageSet } from './RemoteImageSet';
import { TileAccessCache } from './TileAccessCache';

export interface TileImage {
  uri: string;
  /** What `uri` shows: the requested tile, or a lower-zoom one that contains it. */
  tile: TileCoordinate;
  colorScheme: ColorScheme;
}

/** The tile's path below the tile directory. */
export function getTileKey(
  { z, x, y }: TileCoordinate,
  colorScheme: ColorScheme,
): string {
  return `${colorScheme}/${z}/${x}/${y}`;
}

function getParentTile({ z, x, y }: TileCoordinate): TileCoordinate {
  return { z: z - 1, x: Math.floor(x / 2), y: Math.floor(y / 2) };
}

function getSmallestTile(position: Position): TileCoordinate {
  const { x, y } = projectPosition(position, TILE_ZOOM_RANGE.max);
  return { z: TILE_ZOOM_RANGE.max, x: Math.floor(x), y: Math.floor(y) };
}

/** Map tiles from downloads and from the server. */
export class TileStore {
  private readonly access: TileAccessCache;
  private readonly remoteImages: RemoteImageSet;
  private readonly directory: string;

  constructor(private readonly context: ManifestContext) {
    this.access = new TileAccessCache(context);
    this.remoteImages = new RemoteImageSet(context.appState);
    this.directory = `${context.fileDirectory}/tiles`;
  }

  start(): Promise<void> {
    return this.access.start();
  }

  stop(): void {
    this.access.stop();
  }

  /**
   * Observable. Prefers a downloaded file to the server. Offline and in the
   * background, it falls back to the other style and then to a lower zoom.
   */
  getTileImage(
    tile: TileCoordinate,
    colorScheme: ColorScheme,
  ): TileImage | undefined {
    const urlTemplate = this.access.getUrlTemplate(colorScheme);
    const uri =
      urlTemplate &&
      !this.isDownloaded(tile, colorScheme) &&
      this.remoteImages.requestUrl(formatTileUrl(urlTemplate, tile));
    return uri
      ? { uri, tile, colorScheme }
      : this.findDownloadedImage(tile, colorScheme);
  }

  /**
   * Observable. Offline, the style is the one that was downloaded at `center`,
   * or else that of the newest download.
   */
  getTileSource(colorScheme: ColorScheme, center?: Position): TileSource {
    const urlTemplate = this.access.getUrlTemplate(colorScheme);
    if (urlTemplate) {
      return { urlTemplate, directory: this.getPath(colorScheme) };
    }
    const downloaded =
      (center &&
        this.findDownloadedImage(getSmallestTile(center), colorScheme)) ??
      this.context.manifests.items.at(-1);
    return { directory: this.getPath(downloaded?.colorScheme ?? colorScheme) };
  }

  /** Resolves with the size in bytes. */
  async downloadTile(
    tile: TileCoordinate,
    colorScheme: ColorScheme,
  ): Promise<number> {
    const { urlTemplates } = await this.access.loadAccess();
    return this.context.services.fileStorage.downloadFile(
      formatTileUrl(urlTemplates[colorScheme], tile),
      this.getPath(getTileKey(tile, colorScheme)),
    );
  }

  /** The size in bytes of every tile on the phone, by tile key. */
  async readTileSizes(): Promise<Map<string, number>> {
    const { fileStorage } = this.context.services;
    const files = await fileStorage.listFiles(this.directory);
    return new Map(
      files.map(({ path, sizeBytes }) => [
        path.slice(`${this.directory}/`.length),
        sizeBytes,
      ]),
    );
  }

  async deleteUnreferencedTiles(): Promise<void> {
    const { manifests, services } = this.context;
    for (const key of (await this.readTileSizes()).keys()) {
      if (!manifests.tileKeys.has(key)) {
        await services.fileStorage.deletePath(this.getPath(key));
      }
    }
  }

  private getPath(relativePath: string): string {
    return `${this.directory}/${relativePath}`;
  }

  private isDownloaded(
    tile: TileCoordinate,
    colorScheme: ColorScheme,
  ): boolean {
    return this.context.manifests.tileKeys.has(getTileKey(tile, colorScheme));
  }

  private findDownloadedImage(
    tile: TileCoordinate,
    preferredScheme: ColorScheme,
  ): TileImage | undefined {
    if (tile.z < TILE_ZOOM_RANGE.min) {
      return undefined;
    }
    const otherScheme = preferredScheme === 'light' ? 'dark' : 'light';
    const colorScheme = ([preferredScheme, otherScheme] as const).find(
      (scheme) => this.isDownloaded(tile, scheme),
    );
    if (!colorScheme) {
      return this.findDownloadedImage(getParentTile(tile), preferredScheme);
    }
    const path = this.getPath(getTileKey(tile, colorScheme));
    const uri = this.context.services.fileStorage.getUri(path);
    return { uri, tile, colorScheme };
  }
}
