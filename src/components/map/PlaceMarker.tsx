import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../Icon';
import { PlaceThumbnail } from '../place/PlaceThumbnail';
import { Typography } from '../Typography';
import type { MapPlace } from './mapContent';
import { MarkerDisc, MarkerFrame } from './markerParts';
import {
  getPlaceMarkerDiameterPt,
  getPlaceMarkerSizePt,
  isNumberDisc,
  isSmallDisc,
  SMALL_DISC_DIAMETER_PT,
} from './placeMarkerSize';

const BADGE_DIAMETER_PT = 20;

export function PlaceMarker(mapPlace: MapPlace): ReactElement {
  const { place, isHighlighted, isPlayed, isSaved, stopNumber, stopStyle } =
    mapPlace;
  const hasThumbnail = !isNumberDisc(mapPlace);
  const hasBadges = !isSmallDisc(mapPlace);
  const isMuted = isPlayed && !hasBadges;
  const discColor = isMuted ? 'secondary' : 'text';
  const numberVariant = stopStyle === 'smallDisc' ? 'tab' : 'label';
  const diameterPt = getPlaceMarkerDiameterPt(mapPlace);
  // A category tile and a muted disc have almost the colour of a park.
  const ringColor =
    isMuted || (hasThumbnail && !place.photoUrl) ? 'onSecondary' : 'surface';
  const ringWidthPt = diameterPt > 40 ? 3 : 2;
  return (
    <MarkerFrame sizePt={getPlaceMarkerSizePt(mapPlace)}>
      <MarkerDisc
        diameterPt={diameterPt}
        color={hasThumbnail ? 'surface' : discColor}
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
            color={isMuted ? 'onSecondary' : 'surface'}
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
      {hasBadges && isSaved && (
        <Badge icon="bookmark" edge={isPlayed ? 'top' : 'bottom'} />
      )}
      {hasBadges && isPlayed && <Badge icon="check-bold" edge="bottom" />}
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
