import {
  decodeOutline,
  isClosedRing,
  projectToViewport,
  type Place,
  type Position,
  type Viewport,
} from '@hereabouts/contracts';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Polyline } from 'react-native-svg';
import type { MapLine } from '../../services/mapView';
import { usePalette } from '../../theme/usePalette';

/** An opaque fill would hide the paths and buildings of a larger place. */
const MAX_OPAQUE_AREA_M2 = 10_000;

function formatPoints(path: Position[], viewport: Viewport): string {
  return path
    .map((position) => projectToViewport(position, viewport))
    .map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`)
    .join(' ');
}

interface ShapeLayerProps {
  viewport: Viewport;
  lines: MapLine[];
  lineWidthPt?: number;
  outlinedPlace?: Place;
}

export function ShapeLayer({
  viewport,
  lines,
  lineWidthPt = 5,
  outlinedPlace,
}: ShapeLayerProps): ReactNode {
  // Android allocates a bitmap of the full size even for an empty Svg.
  if (lines.length === 0 && !outlinedPlace) {
    return null;
  }
  return (
    <Svg width={viewport.width} height={viewport.height} style={styles.layer}>
      <G strokeLinecap="round" strokeLinejoin="round">
        {outlinedPlace && (
          <PlaceOutline
            place={outlinedPlace}
            viewport={viewport}
            lineWidthPt={lineWidthPt}
          />
        )}
        {lines.map(({ id, path, color, isDotted, widthPt = lineWidthPt }) => (
          <Polyline
            key={id}
            points={formatPoints(path, viewport)}
            fill="none"
            stroke={color}
            strokeWidth={widthPt}
            strokeDasharray={isDotted ? [0.1, 2 * widthPt] : undefined}
          />
        ))}
      </G>
    </Svg>
  );
}

interface PlaceOutlineProps {
  place: Place;
  viewport: Viewport;
  lineWidthPt: number;
}

function PlaceOutline({
  place,
  viewport,
  lineWidthPt,
}: PlaceOutlineProps): ReactNode {
  const { accent, markerBorder } = usePalette();
  if (place.outline.length === 0) {
    const { x, y } = projectToViewport(place, viewport);
    return (
      <G fill={accent}>
        <Circle cx={x} cy={y} r={6 * lineWidthPt} opacity={0.3} />
        <Circle
          cx={x}
          cy={y}
          r={2.4 * lineWidthPt}
          stroke={markerBorder}
          strokeWidth={0.6 * lineWidthPt}
        />
      </G>
    );
  }
  return decodeOutline(place.outline).map((path, index) => (
    <Polyline
      key={index}
      points={formatPoints(path, viewport)}
      fill={isClosedRing(path) ? accent : 'none'}
      fillOpacity={place.areaM2 > MAX_OPAQUE_AREA_M2 ? 0.3 : 1}
      stroke={accent}
      strokeWidth={isClosedRing(path) ? lineWidthPt / 2 : lineWidthPt}
    />
  ));
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', pointerEvents: 'none' },
});
