import type { Place } from '@hereabouts/contracts';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { IconLabel } from '../../../components/IconLabel';
import { CATEGORY_ICONS } from '../../../components/place/categoryIcons';
import { useWalkTexts } from '../../../components/player/useWalkTexts';
import { useStores } from '../../../hooks/useStores';
import { joinDetails } from '../../../i18n/format';

const SIDE_ICONS = {
  left: 'arrow-top-left',
  right: 'arrow-top-right',
  ahead: 'arrow-up',
} as const;

/** Where `place` is during a walk, and what it is outside one. */
export const PlaceDirection = observer(function PlaceDirection({
  place,
}: {
  place: Place;
}) {
  const { t } = useTranslation();
  const { location, walk } = useStores();
  const { formatDirection } = useWalkTexts();
  const categoryIcon = CATEGORY_ICONS[place.category];

  if (place.category === 'area') {
    return <IconLabel icon={categoryIcon} label={t('player.area')} />;
  }
  const distanceM = walk.isActive ? location.getDistanceM(place) : undefined;
  if (distanceM === undefined) {
    return (
      <IconLabel
        icon={categoryIcon}
        label={joinDetails(place.localizedType, place.localizedCountry)}
      />
    );
  }
  const side = location.getSide(place);
  return (
    <IconLabel
      icon={side ? SIDE_ICONS[side] : 'map-marker-radius-outline'}
      label={formatDirection(distanceM, side)}
    />
  );
});
