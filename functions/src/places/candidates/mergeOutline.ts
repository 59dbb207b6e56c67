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
function canContinue({ outline }: MapFeature, stored: MapFeature): boolean {
  return (
    outline.length === 0 ||
    outline.some((part) => stored.outline.includes(part)) ||
    (outline.some(isLine) && stored.outline.some(isLine))
  );
}

function listKeptParts(
  feature: MapFeature,
  stored: MapFeature,
  replacedBounds?: Bounds,
): string[] {
  if (!replacedBounds) {
    return stored.outline;
  }
  if (!canContinue(feature, stored)) {
    return [];
  }
  const keptBounds = padBounds(replacedBounds, MAX_PART_DISTANCE_M);
  return stored.outline.filter(
    (part) =>
      !hasVertexInBounds(part, replacedBounds) &&
      hasVertexInBounds(part, keptBounds),
  );
}

/**
 * The outline of `feature` replaces the stored one inside `replacedBounds`.
 * Without `replacedBounds`, it only adds parts.
 */
export function mergeOutline(
  feature: MapFeature,
  stored: MapFeature,
  replacedBounds?: Bounds,
): MapFeature {
  const missingParts = listKeptParts(feature, stored, replacedBounds).filter(
    (part) => !feature.outline.includes(part),
  );
  if (missingParts.length === 0) {
    return feature;
  }
  return {
    ...feature,
    outline: [...feature.outline, ...missingParts],
    areaM2: Math.max(feature.areaM2, stored.areaM2),
  };
}
