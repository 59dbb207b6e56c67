import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import aqueductPhoto from '../../../../assets/images/aqueduct.jpg';
import basilicaPhoto from '../../../../assets/images/basilica.jpg';
import cathedralPhoto from '../../../../assets/images/cathedral.jpg';
import palacePhoto from '../../../../assets/images/river-palace.jpg';
import { getFloatingStyle } from '../../../theme/surfaces';
import { RADII } from '../../../theme/tokens';
import { usePalette } from '../../../theme/usePalette';

const MARKERS = [
  {
    source: palacePhoto,
    size: 58,
    left: '18%',
    top: '63%',
    border: 'markerBorder',
  },
  {
    source: basilicaPhoto,
    size: 50,
    left: '82%',
    top: '30%',
    border: 'markerBorder',
  },
  {
    source: aqueductPhoto,
    size: 42,
    left: '77%',
    top: '73%',
    border: 'markerBorder',
  },
  {
    source: cathedralPhoto,
    size: 102,
    left: '49%',
    top: '45%',
    border: 'accent',
  },
] as const;

/** Decorative markers, spread over the free height of the map artwork. */
export function PhotoMarkers(): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden style={styles.area}>
      {MARKERS.map(({ source, size, left, top, border }) => (
        <View
          key={left}
          style={[
            getFloatingStyle(palette),
            styles.marker,
            { left, top, margin: -size / 2, borderColor: palette[border] },
          ]}
        >
          <Image
            source={source}
            style={{ width: size, height: size, borderRadius: size / 2 }}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, minHeight: 150 },
  marker: { position: 'absolute', borderWidth: 3, borderRadius: RADII.pill },
});
