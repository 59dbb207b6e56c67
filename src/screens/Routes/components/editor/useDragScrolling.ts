import { type RefObject, useEffect, useRef } from 'react';
import { type ScrollView, type ScrollViewProps, type View } from 'react-native';
import { type StopDragController } from './StopDragController';

/** Scrolling starts when the pointer is this close to the top or bottom edge. */
const EDGE_ZONE_PT = 72;
/** At 60 frames per second, this passes 25 rows in under three seconds. */
const MAX_STEP_PT = 12;

/** The distance to scroll in one frame. It grows towards the edge. */
export function getScrollStepPt(
  pointerY: number,
  top: number,
  bottom: number,
): number {
  const getDepth = (edgeDistancePt: number): number =>
    Math.min(1, Math.max(0, 1 - edgeDistancePt / EDGE_ZONE_PT));
  return MAX_STEP_PT * (getDepth(bottom - pointerY) - getDepth(pointerY - top));
}

interface DragScrolling {
  /** For the view that has the frame of the scroll view. */
  viewportRef: RefObject<View | null>;
  scrollViewProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
}

/** Scrolls while a row is held near an edge. The caller must be an `observer`. */
export function useDragScrolling(drag: StopDragController): DragScrolling {
  const viewportRef = useRef<View>(null);
  const scrollRef = useRef<ScrollView>(null);
  const { isDragging } = drag;

  useEffect(() => {
    let isActive = isDragging;
    function scrollFrame(top: number, bottom: number): void {
      if (!isActive) {
        return;
      }
      const stepPt = getScrollStepPt(drag.pointerY, top, bottom);
      // A drag that starts near an edge and leads away from it must not scroll.
      if (stepPt * drag.translationY > 0 && drag.canMove(stepPt)) {
        scrollRef.current?.scrollTo({
          y: drag.scrollY + stepPt,
          animated: false,
        });
      }
      requestAnimationFrame(() => scrollFrame(top, bottom));
    }
    viewportRef.current?.measureInWindow((_left, top, _width, height) =>
      scrollFrame(top, top + height),
    );
    return () => {
      isActive = false;
    };
  }, [drag, isDragging]);

  return {
    viewportRef,
    scrollViewProps: {
      ref: scrollRef,
      scrollEventThrottle: 16,
      onScroll: ({ nativeEvent }) =>
        drag.setScrollY(nativeEvent.contentOffset.y),
    },
  };
}
