import {
  getOffsetPt,
  type Position,
  type Viewport,
} from '@hereabouts/contracts';
import {
  getPriority,
  isCollapsible,
  type MapPlace,
} from '../../components/map/mapContent';

/** More markers cover the street names, and each one is a native view. */
export const MAX_MARKER_COUNT = 60;
/** A short pan reveals markers that are already there. */
const VIEWPORT_MARGIN_PT = 120;

function isNearViewport(position: Position, viewport: Viewport): boolean {
  const { x, y } = getOffsetPt(viewport.center, position, viewport.zoom);
  return (
    Math.abs(x) <= viewport.width / 2 + VIEWPORT_MARGIN_PT &&
    Math.abs(y) <= viewport.height / 2 + VIEWPORT_MARGIN_PT
  );
}

/**
 * The first `MAX_MARKER_COUNT` places: those in view, then by priority. Stops
 * and the highlighted place always remain, so that a pan keeps the stop layout.
 */
export function selectVisiblePlaces(
  places: readonly MapPlace[],
  viewport: Viewport,
): MapPlace[] {
  const rankedPlaces = [...places].sort(
    (left, right) =>
      getPriority(right) - getPriority(left) ||
      // The input order changes with each fix, which would swap equal markers.
      left.place.lat - right.place.lat,
  );
  return [
    ...rankedPlaces.filter(({ place }) => isNearViewport(place, viewport)),
    ...rankedPlaces.filter(({ place }) => !isNearViewport(place, viewport)),
  ].filter(
    (mapPlace, index) => index < MAX_MARKER_COUNT || !isCollapsible(mapPlace),
  );
}
