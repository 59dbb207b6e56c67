import { TILE_SIZE_PX, TILE_ZOOM_RANGE } from '@hereabouts/contracts';
import { useEffect, useRef, type ReactElement } from 'react';
import { PixelRatio, Platform, View } from 'react-native';
import {
  Marker,
  Polyline,
  UrlTile,
  type MapMarker as MarkerHandle,
} from 'react-native-maps';
import type { MapLine, MapMarker, TileSource } from '../../services/mapView';
import { fileStorage } from '../fileStorage';
import { convertToLatLng } from './region';

const LINE_WIDTH_PT = 5;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
/**
 * Android shows a bitmap of a marker and renews it only on a layout change, so
 * a photo that loads or fades in later needs a redraw.
 */
const REDRAW_DELAYS_MS = [400, 1500, 4000, 10_000];

/**
 * The server's tiles lie above the downloaded ones and are not cached. With a
 * cache path, iOS would store error responses among the downloads, and Android
 * would wait 500 ms for each tile.
 */
export function TileOverlays({
  directory,
  urlTemplate,
}: TileSource): ReactElement {
  const directoryUri = fileStorage.getUri(directory);
  return (
    <>
      <UrlTile
        urlTemplate={`${directoryUri}/{z}/{x}/{y}`}
        tileCachePath={directoryUri}
        offlineMode
        shouldReplaceMapContent
        tileSize={TILE_SIZE_PX}
        maximumNativeZ={TILE_ZOOM_RANGE.max}
        zIndex={-2}
      />
      {urlTemplate !== undefined && (
        <UrlTile
          urlTemplate={urlTemplate}
          tileSize={TILE_SIZE_PX}
          maximumNativeZ={TILE_ZOOM_RANGE.max}
          zIndex={-1}
        />
      )}
    </>
  );
}

/** Android measures the gap between dots in px, and iOS their spacing in pt. */
function getDotPattern(): number[] {
  return Platform.OS === 'android'
    ? [1, PixelRatio.getPixelSizeForLayoutSize(LINE_WIDTH_PT)]
    : [1, 2 * LINE_WIDTH_PT];
}

export function LineOverlay({
  path,
  color,
  isDotted,
  widthPt = LINE_WIDTH_PT,
}: MapLine): ReactElement {
  return (
    <Polyline
      coordinates={path.map(convertToLatLng)}
      strokeColor={color}
      strokeWidth={widthPt}
      lineCap="round"
      lineJoin="round"
      lineDashPattern={isDotted ? getDotPattern() : undefined}
    />
  );
}

export function MarkerOverlay({
  position,
  label,
  element,
  sizePt,
  onPress,
  zIndex,
}: MapMarker & { zIndex: number }): ReactElement {
  const markerRef = useRef<MarkerHandle>(null);
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return;
    }
    const timers = REDRAW_DELAYS_MS.map((delayMs) =>
      setTimeout(() => markerRef.current?.redraw(), delayMs),
    );
    return () => timers.forEach((timer) => clearTimeout(timer));
  }, [label]);
  return (
    <Marker
      ref={markerRef}
      coordinate={convertToLatLng(position)}
      anchor={CENTER_ANCHOR}
      accessibilityLabel={label}
      onPress={() => onPress?.()}
      zIndex={zIndex}
    >
      <View
        accessible={label !== undefined}
        aria-hidden={label === undefined}
        role={onPress ? 'button' : 'img'}
        aria-label={label}
        collapsable={false}
        style={{ width: sizePt, height: sizePt }}
      >
        {element}
      </View>
    </Marker>
  );
}
