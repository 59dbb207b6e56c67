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

/** The share of the area inside the insets that a fit leaves free at each edge. */
const MARGIN_SHARE = 0.08;
const ZOOM_TOLERANCE = 0.75;

/** Positions can move through the margins before the map follows them. */
function addMargins({ top, right, bottom, left }: Insets, size: Size): Insets {
  const horizontalPt = (size.width - left - right) * MARGIN_SHARE;
  const verticalPt = (size.height - top - bottom) * MARGIN_SHARE;
  return {
    top: top + verticalPt,
    right: right + horizontalPt,
    bottom: bottom + verticalPt,
    left: left + horizontalPt,
  };
}

export function isInsideInsets(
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
  return overlapPt <= 0;
}

export function useFittedViewport({
  positions,
  size,
  insets,
  maxZoom,
  isSteady,
}: FitOptions): Viewport {
  const fitted = fitViewport(
    positions,
    size,
    addMargins(insets, size),
    maxZoom,
  );
  const [previous, setPrevious] = useState(fitted);
  const isPreviousAdequate =
    isSteady &&
    previous.width === size.width &&
    previous.height === size.height &&
    fitted.zoom - previous.zoom < ZOOM_TOLERANCE &&
    positions.every((position) => isInsideInsets(position, previous, insets));
  if (
    isPreviousAdequate ||
    JSON.stringify(fitted) === JSON.stringify(previous)
  ) {
    return previous;
  }
  setPrevious(fitted);
  return fitted;
}
