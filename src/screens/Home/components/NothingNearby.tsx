import { CANDIDATE_RADIUS_M } from '@hereabouts/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { joinDetails } from '../../../i18n/format';
import type { HomeState } from '../../../stores/guide/location/HomeStore';
import { DistantPlaceCard, DistantPlaceMap } from './DistantPlace';
import { HomeHeading } from './HomeHeading';
import { HomeLayout } from './HomeLayout';
import { StartWalkButton } from './StartWalkButton';

export function NothingNearby({
  town,
  nearestSight,
}: Extract<HomeState, { kind: 'nothingNearby' }>): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  return (
    <HomeLayout hero={<DistantPlaceMap place={nearestSight?.place} />}>
      <HomeHeading
        icon="map-marker-radius-outline"
        status={t('home.nothingNearby', {
          distance: formatDistance(CANDIDATE_RADIUS_M),
        })}
        title={town?.name ?? t('home.unknownArea')}
        subtitle={
          town
            ? joinDetails(town.localizedType, town.localizedCountry)
            : t('home.nothingNearbyHint')
        }
      />
      {nearestSight && (
        <DistantPlaceCard {...nearestSight} label={t('home.nearestSight')} />
      )}
      <StartWalkButton />
    </HomeLayout>
  );
}
