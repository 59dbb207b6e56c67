import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { BackgroundFade } from '../../../components/layout/BackgroundFade';
import { usePalette } from '../../../theme/usePalette';

const GRID_INDEXES = Array.from({ length: 21 }, (_, index) => index - 10);

/** The sine terms bend the grid into the irregular blocks of an old town. */
function getJunction(column: number, row: number): string {
  const x = column * 36 + 7 * Math.sin(row * 0.9 + column * 2.3);
  const y = row * 30 + 6 * Math.sin(column * 0.8 + row * 1.9);
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** Omits some segments, so that blocks differ in size. */
function getLaneSegments(column: number, row: number): string {
  const start = `M${getJunction(column, row)}`;
  const hasEastLane = (column * 3 + row * 5) % 7 !== 0;
  const hasSouthLane = (column * 2 + row * 3) % 5 !== 0;
  return (
    (hasEastLane ? `${start}L${getJunction(column + 1, row)}` : '') +
    (hasSouthLane ? `${start}L${getJunction(column, row + 1)}` : '')
  );
}

// The paths have their origin at the centre, and the river along the x axis.
const LANES = GRID_INDEXES.flatMap((row) =>
  GRID_INDEXES.map((column) => getLaneSegments(column, row)),
).join('');
const RIVER_ARMS = [
  { path: 'M-360 5C-240 5-190-28-90-48S140-72 360-58', width: 40 },
  { path: 'M-360 16C-200 14-150 30-70 52S150 62 360 30', width: 22 },
];
const AVENUES =
  'M-104-320L-84-40-98 90-150 320M64-320L52 0 74 320M196-320L178 0 205 320M-360-112L-60-150 360-176M-360 190L-90 138 360 150';
const PARKS =
  'M108-146h52l-3 38h-50zM-62-12l44-6 2 30-40-4zM96-18l56 2-2 32-52 4zM-196 78l58 8-8 40-56-6zM-30 158h66l4 46h-72zM-40-228h62v44h-64z';

/** A drawn map of a fictional town, which fills its parent. */
export const MapArtwork = memo(function MapArtwork() {
  const palette = usePalette();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="-195 -200 390 400"
        preserveAspectRatio="xMidYMid slice"
      >
        <Rect
          x={-195}
          y={-200}
          width={390}
          height={400}
          fill={palette.mapBuilding}
        />
        <G
          transform="rotate(23)"
          fill="none"
          stroke={palette.mapStreet}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path d={LANES} strokeWidth={2.4} />
          <Path d={PARKS} fill={palette.mapPark} strokeWidth={3} />
          {RIVER_ARMS.map(({ path, width }) => (
            <Path key={path} d={path} strokeWidth={width + 10} />
          ))}
          {RIVER_ARMS.map(({ path, width }) => (
            <Path
              key={path}
              d={path}
              stroke={palette.mapWater}
              strokeWidth={width}
            />
          ))}
          <Path d={AVENUES} strokeWidth={6} />
        </G>
      </Svg>
      <BackgroundFade edge="top" height={110} opacity={0.8} />
      <BackgroundFade edge="bottom" height={110} />
    </View>
  );
});
