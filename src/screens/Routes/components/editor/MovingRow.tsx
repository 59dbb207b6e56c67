import { observer } from 'mobx-react-lite';
import { type ReactNode, useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { ListGroupItem } from '../../../../components/lists/ListGroup';
import { useReducedMotion } from '../../../../hooks/useReducedMotion';
import { RADII } from '../../../../theme/tokens';
import { usePalette } from '../../../../theme/usePalette';
import { type StopDragController } from './StopDragController';

const SHIFT_DURATION_MS = 160;

interface MovingRowProps {
  drag: StopDragController;
  index: number;
  placeId: string;
  rowCount: number;
  children: ReactNode;
}

/** Follows the pointer while it is dragged, and makes room while another row is. */
export const MovingRow = observer(function MovingRow({
  drag,
  index,
  placeId,
  rowCount,
  children,
}: MovingRowProps) {
  const palette = usePalette();
  const isMotionReduced = useReducedMotion();
  const [animatedShiftY] = useState(() => new Animated.Value(0));
  const { isDragging } = drag;
  const isDragged = drag.current?.fromIndex === index;
  const shiftY = drag.getShiftY(index);

  useEffect(() => {
    const animation = Animated.timing(animatedShiftY, {
      toValue: shiftY,
      duration: isDragging && !isMotionReduced ? SHIFT_DURATION_MS : 0,
      // The drop must reset the transform in the commit that reorders the rows.
      useNativeDriver: false,
    });
    animation.start();
    return () => animation.stop();
  }, [animatedShiftY, isDragging, isMotionReduced, shiftY]);

  const translateY = isDragged ? drag.offsetY : animatedShiftY;
  return (
    <Animated.View
      onLayout={({ nativeEvent }) =>
        drag.setRowHeight(placeId, nativeEvent.layout.height)
      }
      style={[
        isDragging && { transform: [{ translateY }] },
        isDragged && {
          zIndex: 1,
          borderRadius: RADII.card,
          boxShadow: `0 0 0 1px ${palette.accent}, 0 4px 16px 4px ${palette.shadow}`,
        },
      ]}
    >
      <ListGroupItem
        index={isDragged ? 0 : index}
        itemCount={isDragged ? 1 : rowCount}
      >
        {children}
      </ListGroupItem>
    </Animated.View>
  );
});
