import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import type { MapPlace } from './mapContent';

export const SMALL_DISC_DIAMETER_PT = 23;
const MAX_DIAMETER_PT = 62;
/** react-native-maps clips a marker, so its square includes badge and shadow. */
const MARGIN_PT = 7;
export const MAX_MARKER_RADIUS_PT = MAX_DIAMETER_PT / 2 + MARGIN_PT;

export function isNumberDisc({ stopNumber, stopStyle }: MapPlace): boolean {
  return stopNumber !== undefined && stopStyle !== 'photoBadge';
}

/** It has no badges, which would hide its number. */
export function isSmallDisc(mapPlace: MapPlace): boolean {
  const { isHighlighted, stopStyle } = mapPlace;
  return isNumberDisc(mapPlace) && stopStyle === 'smallDisc' && !isHighlighted;
}

export function getPlaceMarkerDiameterPt(mapPlace: MapPlace): number {
  const { place, isHighlighted } = mapPlace;
  if (isSmallDisc(mapPlace)) {
    return SMALL_DISC_DIAMETER_PT;
  }
  if (isNumberDisc(mapPlace)) {
    return isHighlighted ? 41 : 31;
  }
  if (place.photoUrl) {
    return isHighlighted ? MAX_DIAMETER_PT : 44;
  }
  return isHighlighted ? 48 : 36;
}

export function getPlaceMarkerSizePt(mapPlace: MapPlace): number {
  return Math.max(
    MIN_TOUCH_SIZE,
    getPlaceMarkerDiameterPt(mapPlace) + 2 * MARGIN_PT,
  );
}

/** How far the disc and its badges extend from the marker's position. */
export function getPlaceMarkerRadiusPt(mapPlace: MapPlace): number {
  const { isPlayed, isSaved, stopNumber } = mapPlace;
  const hasNumberBadge = stopNumber !== undefined && !isNumberDisc(mapPlace);
  const hasStateBadge = (isPlayed || isSaved) && !isSmallDisc(mapPlace);
  return hasNumberBadge || hasStateBadge
    ? getPlaceMarkerSizePt(mapPlace) / 2
    : getPlaceMarkerDiameterPt(mapPlace) / 2;
}

/**
 * The layout radius at which no touch square covers the centre of another
 * marker's number, even diagonally. Two squares may overlap by the distance
 * from a square's edge to that centre.
 */
export function getTouchRadiusPt(
  sizePt: number,
  stopStyle?: MapPlace['stopStyle'],
): number {
  const maxOverlapPt =
    (stopStyle === 'photoBadge' ? SMALL_DISC_DIAMETER_PT : MIN_TOUCH_SIZE) / 2;
  return (sizePt - maxOverlapPt) / Math.SQRT2;
}
