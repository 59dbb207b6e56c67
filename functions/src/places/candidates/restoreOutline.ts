import {
  decodePath,
  isClosedRing,
  isInsideBounds,
  padBounds,
  type Bounds,
} from '@hereabouts/contracts';
import type { MapFeature } from '../map/mapFeatures';

/** Covers a walk, and keeps a river's outline from growing with every cell. */
const MAX_PART_DISTANCE_M = 5000;

function hasVertexInBounds(part: string, bounds: Bounds): boolean {
  return decodePath(part).some((vertex) => isInsideBounds(vertex, bounds));
}

function isLine(part: string): boolean {
  return !isClosedRing(decodePath(part));
}

/** A building that shares no part with the stored outline has been mapped anew. */
function canContinue(feature: MapFeature, stored: MapFeature): boolean {
  return (
    feature.outline.some((part) => stored.outline.includes(part)) ||
    (feature.outline.some(isLine) && stored.outline.some(isLine))
  );
}

/**
 * A query returns only the ways in `queryBounds`, so `feature` gets back the
 * stored parts outside them. A missing part inside them was edited or deleted.
 */
export function restoreOutline(
  feature: MapFeature,
  stored: MapFeature,
  queryBounds: Bounds,
): MapFeature {
  const keptBounds = padBounds(queryBounds, MAX_PART_DISTANCE_M);
  const missingParts = stored.outline.filter(
    (part) =>
      !feature.outline.includes(part) &&
      !hasVertexInBounds(part, queryBounds) &&
      hasVertexInBounds(part, keptBounds),
  );
  if (missingParts.length === 0 || !canContinue(feature, stored)) {
    return feature;
  }
  return {
    ...feature,
    outline: [...feature.outline, ...missingParts],
    areaM2: Math.max(feature.areaM2, stored.areaM2),
  };
}
