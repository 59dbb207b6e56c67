import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { PlaceHero } from '../../../components/place/PlaceHero';
import { useWalkTexts } from '../../../components/player/useWalkTexts';
import { useStores } from '../../../hooks/useStores';
import { joinDetails } from '../../../i18n/format';
import type { HomeState } from '../../../stores/guide/location/HomeStore';
import { HomeHeading } from './HomeHeading';
import { HomeLayout } from './HomeLayout';
import { NearbyPlaces } from './NearbyPlaces';
import { StartWalkButton } from './StartWalkButton';

export const CurrentPlace = observer(function CurrentPlace({
  place,
  distanceM,
  isHere,
  otherPlaces,
}: Extract<HomeState, { kind: 'place' }>) {
  const { t } = useTranslation();
  const { formatDirection } = useWalkTexts();
  const { isOnline } = useStores().network;
  return (
    <HomeLayout hero={<PlaceHero place={place} />}>
      <HomeHeading
        icon={isOnline ? 'map-marker-radius-outline' : 'cloud-off-outline'}
        status={joinDetails(
          !isOnline && t('home.offline'),
          isHere ? t('player.here') : formatDirection(distanceM),
        )}
        title={place.name}
        subtitle={joinDetails(place.localizedType, place.localizedCountry)}
      />
      <NearbyPlaces places={otherPlaces} />
      <StartWalkButton />
    </HomeLayout>
  );
});
