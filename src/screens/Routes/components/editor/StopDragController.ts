import { getSum } from '@hereabouts/contracts';
import { makeObservable, computed, observableRef, runInAction } from 'mobx';
import { Animated } from 'react-native';
import { type RouteDraftStore } from '../../../../stores/planning/RouteDraftStore';
import { MIN_BUTTON_HEIGHT } from '../../../../theme/tokens';

interface Drag {
  fromIndex: number;
  /** The index that the row takes when it is dropped now. */
  toIndex: number;
}

/** Tracks the drag of one stop through rows that may differ in height. */
export class StopDragController {
  current: Drag | undefined = undefined;
  /** The dragged row's distance from its resting position. */
  readonly offsetY = new Animated.Value(0);
  /** In window coordinates. */
  pointerY = 0;
  /** The pointer's movement since the drag began. */
  translationY = 0;
  scrollY = 0;
  private startScrollY = 0;
  /** How far the drag has gone beyond the list; negative above it. */
  private overshootY = 0;
  private readonly rowHeightsById = new Map<string, number>();

  constructor(private readonly draft: RouteDraftStore) {
    makeObservable(this, { current: observableRef, isDragging: computed });
  }

  get isDragging(): boolean {
    return this.current !== undefined;
  }

  /** How far the row at `index` moves to make room for the dragged row. */
  getShiftY(index: number): number {
    if (!this.current) {
      return 0;
    }
    const { fromIndex, toIndex } = this.current;
    const height = this.listRowHeights()[fromIndex];
    if (index > fromIndex && index <= toIndex) {
      return -height;
    }
    return index < fromIndex && index >= toIndex ? height : 0;
  }

  /** Whether the list extends beyond the row, upwards for a negative `deltaY`. */
  canMove(deltaY: number): boolean {
    return this.overshootY * deltaY <= 0;
  }

  setRowHeight(placeId: string, height: number): void {
    this.rowHeightsById.set(placeId, height);
  }

  setScrollY(scrollY: number): void {
    this.scrollY = scrollY;
    this.updateDrag();
  }

  startDrag(index: number): void {
    this.startScrollY = this.scrollY;
    this.translationY = 0;
    this.offsetY.setValue(0);
    this.setCurrent({ fromIndex: index, toIndex: index });
  }

  movePointer(translationY: number, pointerY: number): void {
    this.translationY = translationY;
    this.pointerY = pointerY;
    this.updateDrag();
  }

  dropRow(): void {
    runInAction(() => {
      if (this.current) {
        this.draft.moveStop(this.current.fromIndex, this.current.toIndex);
      }
      this.current = undefined;
    });
  }

  cancelDrag(): void {
    this.setCurrent(undefined);
  }

  private updateDrag(): void {
    if (!this.current) {
      return;
    }
    const { fromIndex } = this.current;
    const dropOffsets = listDropOffsets(this.listRowHeights(), fromIndex);
    const offsetY = this.translationY + this.scrollY - this.startScrollY;
    const distances = dropOffsets.map((offset) => Math.abs(offset - offsetY));
    const toIndex = distances.indexOf(Math.min(...distances));
    const clampedOffsetY = Math.min(
      Math.max(offsetY, dropOffsets[0]),
      dropOffsets[dropOffsets.length - 1],
    );
    this.overshootY = offsetY - clampedOffsetY;
    this.offsetY.setValue(clampedOffsetY);
    if (toIndex !== this.current.toIndex) {
      this.setCurrent({ fromIndex, toIndex });
    }
  }

  private listRowHeights(): number[] {
    return this.draft.stops.map(
      ({ id }) => this.rowHeightsById.get(id) ?? MIN_BUTTON_HEIGHT,
    );
  }

  private setCurrent(drag: Drag | undefined): void {
    runInAction(() => {
      this.current = drag;
    });
  }
}

/** For each index, how far the row at `fromIndex` must move to rest there. */
function listDropOffsets(rowHeights: number[], fromIndex: number): number[] {
  return rowHeights.map((_, index) =>
    index < fromIndex
      ? -getSum(rowHeights.slice(index, fromIndex))
      : getSum(rowHeights.slice(fromIndex + 1, index + 1)),
  );
}
