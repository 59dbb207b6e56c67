import {
  getAncestorFrame,
  listViewportTiles,
  type Frame,
  type TileCoordinate,
  type Viewport,
} from '@hereabouts/contracts';
import type { TileImage } from '../../stores/content/TileStore';

export interface FramedTileImage extends TileImage {
  frame: Frame;
}

type ImageGetter = (tile: TileCoordinate) => TileImage | undefined;

/** Relative to the tile zoom, in drawing order. */
const PLACEHOLDER_ZOOM_OFFSETS = [-2, -1, 1];

/**
 * The images that cover `viewport`, in drawing order. Until all have loaded,
 * the loaded images of nearby zoom levels lie beneath them, so that a change
 * of zoom never blanks the map.
 */
export function listTileImages(
  viewport: Viewport,
  tileZoom: number,
  getImage: ImageGetter,
  getLoadedImage: ImageGetter,
): FramedTileImage[] {
  const listLevel = (zoom: number, findImage: ImageGetter): FramedTileImage[] =>
    listViewportTiles(viewport, zoom).flatMap(({ tile, frame }) => {
      const image = findImage(tile);
      return image
        ? [{ ...image, frame: getAncestorFrame(tile, frame, image.tile.z) }]
        : [];
    });

  // A loaded image stays when the connection drops or the token changes.
  const images = listLevel(
    tileZoom,
    (tile) => getLoadedImage(tile) ?? getImage(tile),
  ).sort((left, right) => left.tile.z - right.tile.z);
  const placeholders = images.every(({ tile }) => getLoadedImage(tile))
    ? []
    : PLACEHOLDER_ZOOM_OFFSETS.flatMap((offset) =>
        listLevel(tileZoom + offset, getLoadedImage),
      );
  // Several tiles can share one downloaded image of a lower zoom.
  return [...placeholders, ...images].filter(
    ({ uri }, index, all) =>
      index === all.findIndex((image) => image.uri === uri),
  );
}
