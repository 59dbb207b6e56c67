import type { Size } from '@hereabouts/contracts';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { usePalette } from '../../theme/usePalette';

interface MapSurfaceProps extends Pick<
  ViewProps,
  'accessible' | 'role' | 'aria-label' | 'aria-hidden'
> {
  renderLayers(size: Size): ReactNode;
}

/** Fills its parent with the land colour, and adds the layers once measured. */
export function MapSurface({
  renderLayers,
  ...viewProps
}: MapSurfaceProps): ReactElement {
  const backgroundColor = usePalette().mapLand;
  const [size, setSize] = useState<Size>();
  return (
    <View
      testID="map-surface"
      onLayout={({ nativeEvent: { layout } }) => {
        // A hidden screen can report an empty layout.
        if (layout.width > 0 && layout.height > 0) {
          setSize({ width: layout.width, height: layout.height });
        }
      }}
      style={[styles.surface, { backgroundColor }]}
      {...viewProps}
    >
      {size && renderLayers(size)}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, overflow: 'hidden' },
});
