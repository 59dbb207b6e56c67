import { getOffsetPt, type Frame, type Viewport } from '@hereabouts/contracts';
import type { MapPlace } from '../../components/map/mapContent';
import { getPlaceMarkerRadiusPt } from '../../components/map/placeMarkerSize';

/** Removes the markers that are on the screen, but above or below `uncoveredFrame`. */
export function removeCoveredPlaces(
  places: readonly MapPlace[],
  { center, zoom, width, height }: Viewport,
  uncoveredFrame: Frame,
): MapPlace[] {
  return places.filter((mapPlace) => {
    const { x, y } = getOffsetPt(center, mapPlace.place, zoom);
    const radiusPt = getPlaceMarkerRadiusPt(mapPlace);
    const isOffScreen =
      Math.abs(x) - radiusPt > width / 2 || Math.abs(y) - radiusPt > height / 2;
    const isUncovered =
      y - radiusPt >= uncoveredFrame.top &&
      y + radiusPt <= uncoveredFrame.top + uncoveredFrame.height;
    return isOffScreen || isUncovered;
  });
}
