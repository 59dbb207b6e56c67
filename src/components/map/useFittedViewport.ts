import {
  fitViewport,
  projectToViewport,
  type Insets,
  type Position,
  type Size,
  type Viewport,
} from '@hereabouts/contracts';
import { useState } from 'react';

interface FitOptions {
  /** Must not be empty. */
  positions: readonly Position[];
  size: Size;
  insets: Insets;
  maxZoom: number;
  /** Keeps the previous viewport for as long as it shows `positions` well. */
  isSteady: boolean;
}

/** How far a position may move into the insets before the map follows it. */
const INSET_TOLERANCE_PT = 20;
const ZOOM_TOLERANCE = 0.75;

function isVisible(
  position: Position,
  viewport: Viewport,
  insets: Insets,
): boolean {
  const { x, y } = projectToViewport(position, viewport);
  const overlapPt = Math.max(
    insets.left - x,
    insets.top - y,
    insets.right - (viewport.width - x),
    insets.bottom - (viewport.height - y),
  );
  return overlapPt <= INSET_TOLERANCE_PT;
}

export function useFittedViewport({
  positions,
  size,
  insets,
  maxZoom,
  isSteady,
}: FitOptions): Viewport {
  const fitted = fitViewport(positions, size, insets, maxZoom);
  const [previous, setPrevious] = useState(fitted);
  const isPreviousAdequate =
    isSteady &&
    previous.width === size.width &&
    previous.height === size.height &&
    fitted.zoom - previous.zoom < ZOOM_TOLERANCE &&
    positions.every((position) => isVisible(position, previous, insets));
  if (
    isPreviousAdequate ||
    JSON.stringify(fitted) === JSON.stringify(previous)
  ) {
    return previous;
  }
  setPrevious(fitted);
  return fitted;
}
