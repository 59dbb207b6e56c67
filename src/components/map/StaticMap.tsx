import {
  decodeOutline,
  getTileZoom,
  type Place,
  type Position,
  type Size,
} from '@hereabouts/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { getUncoveredFrame } from './getUncoveredFrame';
import { ATTRIBUTION_HEIGHT, MapAttribution } from './MapAttribution';
import type { MapContent } from './mapContent';
import { MapSurface } from './MapSurface';
import { MarkerLayer } from './MarkerLayer';
import { getPlaceMarkerDiameterPt } from './placeMarkerSize';
import { ShapeLayer } from './ShapeLayer';
import { TileLayer } from './TileLayer';
import { isInsideInsets, useFittedViewport } from './useFittedViewport';
import { useMapOverlays } from './useMapOverlays';

interface StaticMapProps extends MapContent {
  /** Drawn in the accent colour: its outline, or a dot when it has none. */
  outlinedPlace?: Place;
  /** What the map must contain. By default, everything that it shows. */
  focusPositions?: readonly Position[];
  /** The heights of whatever covers the map's top and bottom edges. */
  topInset?: number;
  bottomInset?: number;
  /** A thumbnail has no attribution, and screen readers skip it. */
  variant?: keyof typeof VARIANTS;
  /** Describes the map to screen readers. */
  label?: string;
  /** Without it, the map fills its parent. */
  style?: StyleProp<ViewStyle>;
}

/**
 * Downloads end at zoom 17. A thumbnail shrinks the tiles of the next zoom for
 * more detail, and stays below 16, where street names start.
 */
const VARIANTS = {
  full: {
    minPaddingPt: 14,
    attributionHeight: ATTRIBUTION_HEIGHT,
    lineWidthPt: 5,
    maxZoom: 17,
    tileZoomOffset: 0,
  },
  thumbnail: {
    minPaddingPt: 3,
    attributionHeight: 0,
    lineWidthPt: 3,
    maxZoom: 15,
    tileZoomOffset: 1,
  },
};

function listPositions({
  places = [],
  lines = [],
  outlinedPlace,
  userPosition,
}: StaticMapProps): Position[] {
  return [
    ...places.map(({ place }) => place),
    ...lines.flatMap(({ path }) => path),
    ...(outlinedPlace ? decodeOutline(outlinedPlace.outline).flat() : []),
    outlinedPlace,
    userPosition,
  ].filter((position) => position !== undefined);
}

/** A map without gestures that is fitted to its content. */
export function StaticMap(props: StaticMapProps): ReactElement {
  const { t } = useTranslation();
  const {
    bottomInset = 0,
    label = t('map.label'),
    style = styles.fill,
  } = props;
  const isThumbnail = props.variant === 'thumbnail';
  const positions = props.focusPositions ?? listPositions(props);
  return (
    <View style={[styles.frame, style]}>
      <MapSurface
        accessible={!isThumbnail}
        aria-hidden={isThumbnail}
        role="img"
        aria-label={isThumbnail ? undefined : label}
        renderLayers={(size) =>
          positions.length > 0 && (
            <FittedLayers {...props} positions={positions} size={size} />
          )
        }
      />
      {!isThumbnail && <MapAttribution bottomInset={bottomInset} />}
    </View>
  );
}

interface FittedLayersProps extends StaticMapProps {
  positions: readonly Position[];
  size: Size;
}

function FittedLayers({
  positions,
  size,
  topInset = 0,
  bottomInset = 0,
  variant = 'full',
  outlinedPlace,
  places = [],
  ...content
}: FittedLayersProps): ReactElement {
  const {
    minPaddingPt,
    attributionHeight,
    lineWidthPt,
    maxZoom,
    tileZoomOffset,
  } = VARIANTS[variant];
  const paddingPt = Math.max(
    minPaddingPt,
    ...places.map((mapPlace) => getPlaceMarkerDiameterPt(mapPlace) / 2),
  );
  const insets = {
    top: paddingPt + topInset,
    right: paddingPt,
    bottom: paddingPt + attributionHeight + bottomInset,
    left: paddingPt,
  };
  const viewport = useFittedViewport({
    positions,
    size,
    insets,
    maxZoom,
    isSteady: content.userPosition !== undefined,
  });
  // Without gestures, a marker under a button or on an edge would stay there.
  const uncoveredPlaces = places.filter(({ place }) =>
    isInsideInsets(place, viewport, insets),
  );
  const { markers, lines } = useMapOverlays(
    { ...content, places: uncoveredPlaces },
    viewport,
    getUncoveredFrame(size, topInset, attributionHeight + bottomInset),
  );
  return (
    <>
      <TileLayer
        viewport={viewport}
        tileZoom={Math.min(
          maxZoom,
          getTileZoom(viewport.zoom + tileZoomOffset),
        )}
      />
      <ShapeLayer
        viewport={viewport}
        lines={lines}
        lineWidthPt={lineWidthPt}
        outlinedPlace={outlinedPlace}
      />
      <MarkerLayer viewport={viewport} markers={markers} />
    </>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  fill: { flex: 1 },
});
