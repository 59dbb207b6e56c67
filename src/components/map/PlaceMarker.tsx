import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { Icon } from '../Icon';
import { PlaceThumbnail } from '../place/PlaceThumbnail';
import { Typography } from '../Typography';
import type { MapPlace } from './mapContent';
import { MarkerDisc, MarkerFrame } from './markerParts';

/** react-native-maps clips a marker, so its square includes badge and shadow. */
const MARGIN_PT = 7;
const BADGE_DIAMETER_PT = 20;
const SMALL_DISC_DIAMETER_PT = 23;

function isNumberDisc({ stopNumber, stopStyle }: MapPlace): boolean {
  return stopNumber !== undefined && stopStyle !== 'photoBadge';
}

export function getPlaceMarkerDiameterPt(mapPlace: MapPlace): number {
  const { place, isHighlighted, stopStyle } = mapPlace;
  if (isNumberDisc(mapPlace) && stopStyle === 'smallDisc' && !isHighlighted) {
    return SMALL_DISC_DIAMETER_PT;
  }
  if (isNumberDisc(mapPlace)) {
    return isHighlighted ? 41 : 31;
  }
  if (place.photoUrl) {
    return isHighlighted ? 62 : 44;
  }
  return isHighlighted ? 48 : 36;
}

export function getPlaceMarkerSizePt(mapPlace: MapPlace): number {
  return Math.max(
    MIN_TOUCH_SIZE,
    getPlaceMarkerDiameterPt(mapPlace) + 2 * MARGIN_PT,
  );
}

export function PlaceMarker(mapPlace: MapPlace): ReactElement {
  const { place, isHighlighted, isPlayed, isSaved, stopNumber, stopStyle } =
    mapPlace;
  const hasThumbnail = !isNumberDisc(mapPlace);
  const numberVariant = stopStyle === 'smallDisc' ? 'tab' : 'label';
  const diameterPt = getPlaceMarkerDiameterPt(mapPlace);
  // A category tile has almost the colour of a park.
  const ringColor = hasThumbnail && !place.photoUrl ? 'onSecondary' : 'surface';
  const ringWidthPt = diameterPt > 40 ? 3 : 2;
  return (
    <MarkerFrame sizePt={getPlaceMarkerSizePt(mapPlace)}>
      <MarkerDisc
        diameterPt={diameterPt}
        color={hasThumbnail ? 'surface' : 'text'}
        ringColor={isHighlighted ? 'accent' : ringColor}
        ringWidthPt={ringWidthPt}
      >
        {hasThumbnail ? (
          <PlaceThumbnail
            place={place}
            size={diameterPt - 2 * ringWidthPt}
            isRound
          />
        ) : (
          <Typography
            variant={isHighlighted ? 'button' : numberVariant}
            color="surface"
            maxScale={1}
          >
            {stopNumber}
          </Typography>
        )}
      </MarkerDisc>
      {hasThumbnail && stopNumber !== undefined && (
        <View style={styles.stopBadge}>
          <MarkerDisc diameterPt={SMALL_DISC_DIAMETER_PT} color="text">
            <Typography variant="tab" color="surface" maxScale={1}>
              {stopNumber}
            </Typography>
          </MarkerDisc>
        </View>
      )}
      {isSaved && <Badge icon="bookmark" edge={isPlayed ? 'top' : 'bottom'} />}
      {isPlayed && <Badge icon="check-bold" edge="bottom" />}
    </MarkerFrame>
  );
}

interface BadgeProps {
  icon: 'bookmark' | 'check-bold';
  edge: 'top' | 'bottom';
}

function Badge({ icon, edge }: BadgeProps): ReactElement {
  return (
    <View style={styles[edge]}>
      <MarkerDisc diameterPt={BADGE_DIAMETER_PT} color="onSecondary">
        <Icon name={icon} size={11} color="surface" />
      </MarkerDisc>
    </View>
  );
}

const styles = StyleSheet.create({
  stopBadge: { position: 'absolute', left: 0, top: 0 },
  top: { position: 'absolute', right: 1, top: 1 },
  bottom: { position: 'absolute', right: 1, bottom: 1 },
});
