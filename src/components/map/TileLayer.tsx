import { getTileZoom, SECOND_MS, type Viewport } from '@hereabouts/contracts';
import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { useRootStore, useStores } from '../../hooks/useStores';
import { getTileKey, type TileImage } from '../../stores/content/TileStore';
import { useAppColorScheme } from '../../theme/usePalette';
import { listTileImages, type FramedTileImage } from './listTileImages';

const FIRST_RETRY_DELAY_MS = 3 * SECOND_MS;

interface TileLayerProps {
  viewport: Viewport;
  tileZoom?: number;
}

/** Transparent wherever no tile is available. */
export const TileLayer = observer(function TileLayer({
  viewport,
  tileZoom = getTileZoom(viewport.zoom),
}: TileLayerProps) {
  const { tiles } = useStores();
  const colorScheme = useAppColorScheme();
  // Not state, because a finished load needs no render.
  const [loadedImages] = useState(() => new Map<string, TileImage>());
  return listTileImages(
    viewport,
    tileZoom,
    (tile) => tiles.getTileImage(tile, colorScheme),
    (tile) => loadedImages.get(getTileKey(tile, colorScheme)),
  ).map((image) => (
    <Tile
      key={image.uri}
      image={image}
      onLoad={() =>
        loadedImages.set(getTileKey(image.tile, image.colorScheme), image)
      }
    />
  ));
});

interface TileProps {
  image: FramedTileImage;
  onLoad(): void;
}

/** Repeats a failed load with exponential backoff. */
function Tile({ image: { uri, frame }, onLoad }: TileProps): ReactNode {
  const { clock } = useRootStore().services;
  const [{ retryCount, hasFailed }, setStatus] = useState({
    retryCount: 0,
    hasFailed: false,
  });
  useEffect(
    () =>
      hasFailed
        ? clock.startTimer(
            () => setStatus({ retryCount: retryCount + 1, hasFailed: false }),
            FIRST_RETRY_DELAY_MS * 2 ** retryCount,
          )
        : undefined,
    [clock, hasFailed, retryCount],
  );
  return hasFailed ? null : (
    <Image
      testID="map-tile"
      source={{ uri }}
      resizeMode="stretch"
      fadeDuration={0}
      onLoad={onLoad}
      onError={() => setStatus({ retryCount, hasFailed: true })}
      style={[styles.tile, frame]}
    />
  );
}

const styles = StyleSheet.create({
  tile: { position: 'absolute' },
});
