import { projectToViewport, type Viewport } from '@hereabouts/contracts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapMarker } from '../../services/mapView';
import { Touchable } from '../controls/Touchable';

interface MarkerLayerProps {
  viewport: Viewport;
  markers: MapMarker[];
}

/** Omits markers outside the viewport, so that their photos do not load. */
export function MarkerLayer({
  viewport,
  markers,
}: MarkerLayerProps): ReactNode {
  return markers.map(({ id, position, label, element, sizePt, onPress }) => {
    const { x, y } = projectToViewport(position, viewport);
    const [left, top] = [x - sizePt / 2, y - sizePt / 2];
    if (
      Math.min(left, top) < -sizePt ||
      left > viewport.width ||
      top > viewport.height
    ) {
      return null;
    }
    const style = [styles.marker, { left, top }];
    return onPress ? (
      <Touchable key={id} aria-label={label} onPress={onPress} style={style}>
        {element}
      </Touchable>
    ) : (
      <View
        key={id}
        accessible={label !== undefined}
        aria-hidden={label === undefined}
        role="img"
        aria-label={label}
        style={[style, styles.inert]}
      >
        {element}
      </View>
    );
  });
}

const styles = StyleSheet.create({
  marker: { position: 'absolute' },
  inert: { pointerEvents: 'none' },
});
