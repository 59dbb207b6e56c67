import { ANCHOR_DOT_RADIUS_PT } from '@hereabouts/contracts';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/tokens';
import { usePalette, type ColorName } from '../../theme/usePalette';

interface MarkerFrameProps {
  sizePt: number;
  children: ReactNode;
}

export function MarkerFrame({
  sizePt,
  children,
}: MarkerFrameProps): ReactElement {
  return (
    <View style={[styles.centered, { width: sizePt, height: sizePt }]}>
      {children}
    </View>
  );
}

interface MarkerDiscProps {
  diameterPt: number;
  color: ColorName;
  ringColor?: ColorName;
  ringWidthPt?: number;
  children?: ReactNode;
}

export function MarkerDisc({
  diameterPt,
  color,
  ringColor = 'surface',
  ringWidthPt = 2,
  children,
}: MarkerDiscProps): ReactElement {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.centered,
        {
          width: diameterPt,
          height: diameterPt,
          borderRadius: RADII.pill,
          borderWidth: ringWidthPt,
          borderColor: palette[ringColor],
          backgroundColor: palette[color],
          boxShadow: `0 1px 4px 1px ${palette.shadow}`,
        },
      ]}
    >
      {children}
    </View>
  );
}

export const DOT_MARKER_SIZE_PT = MIN_TOUCH_SIZE;

export function CollapsedMarker(): ReactElement {
  return (
    <MarkerFrame sizePt={DOT_MARKER_SIZE_PT}>
      <MarkerDisc diameterPt={12} color="onSecondary" />
    </MarkerFrame>
  );
}

export const ANCHOR_DOT_SIZE_PT = 2 * ANCHOR_DOT_RADIUS_PT;

/** The true position of a displaced stop. */
export function AnchorDot(): ReactElement {
  const { surface, text } = usePalette();
  return (
    <View
      style={[
        styles.anchorDot,
        { backgroundColor: text, borderColor: surface },
      ]}
    />
  );
}

export const USER_DOT_DIAMETER_PT = 20;

export function UserMarker(): ReactElement {
  const backgroundColor = usePalette().userPosition;
  return (
    <MarkerFrame sizePt={DOT_MARKER_SIZE_PT}>
      <View
        style={[StyleSheet.absoluteFill, styles.halo, { backgroundColor }]}
      />
      <MarkerDisc
        diameterPt={USER_DOT_DIAMETER_PT}
        color="userPosition"
        ringColor="markerBorder"
        ringWidthPt={3}
      />
    </MarkerFrame>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  anchorDot: {
    width: ANCHOR_DOT_SIZE_PT,
    height: ANCHOR_DOT_SIZE_PT,
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
  halo: { borderRadius: RADII.pill, opacity: 0.2 },
});
