import { type RouteGeometry } from '@hereabouts/contracts';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/feedback/Badge';
import { RetryBanner } from '../../../components/feedback/RetryBanner';
import { SkeletonList } from '../../../components/feedback/SkeletonList';
import { ListGroup } from '../../../components/lists/ListGroup';
import { PlaceRow } from '../../../components/place/PlaceRow';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { usePlaces } from '../../../hooks/usePlaces';
import { useRouteTexts } from '../../../hooks/useRouteTexts';

interface StopListProps {
  stopPlaceIds: readonly string[];
  geometry: RouteGeometry;
  reachedStopIds?: readonly string[];
}

/** Each stop with the length of the leg that leads to it. */
export const StopList = observer(function StopList({
  stopPlaceIds,
  geometry: { isApproximate, legDistancesM },
  reachedStopIds,
}: StopListProps) {
  const { t } = useTranslation();
  const { formatRouteDistance } = useRouteTexts();
  const navigation = useAppNavigation();
  const { places, isLoading, errorCode, retryRequest } =
    usePlaces(stopPlaceIds);

  if (isLoading) {
    return <SkeletonList />;
  }
  return (
    <>
      {errorCode && (
        <RetryBanner
          message={t(`errors.${errorCode}`)}
          onRetry={retryRequest}
        />
      )}
      <ListGroup>
        {stopPlaceIds.map((placeId, index) => {
          const place = places.find(({ id }) => id === placeId);
          return (
            <PlaceRow
              key={placeId}
              place={place}
              title={`${index + 1}. ${place?.name ?? t('place.unavailable')}`}
              subtitle={
                index === 0
                  ? t('routes.firstStop')
                  : formatRouteDistance(legDistancesM[index - 1], isApproximate)
              }
              detail={
                reachedStopIds?.includes(placeId) && (
                  <Badge label={t('routes.reached')} />
                )
              }
              hasChevron
              onPress={() => navigation.navigate('PlaceDetail', { placeId })}
            />
          );
        })}
      </ListGroup>
    </>
  );
});
