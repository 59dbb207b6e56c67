import type { Place } from '@hereabouts/contracts';
import { observer } from 'mobx-react-lite';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/lists/ListGroup';
import { PlaceRow } from '../../../components/place/PlaceRow';
import { useWalkTexts } from '../../../components/player/useWalkTexts';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useStores } from '../../../hooks/useStores';
import { joinDetails } from '../../../i18n/format';

/** Between places: the place that failed, the next one and the one just passed. */
export const PlayablePlaces = observer(function PlayablePlaces() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { guide, player } = useStores();
  const { formatDirection } = useWalkTexts();
  const { nextPlace, justPassedPlace } = guide;
  const failedPlace = player.failedNarration?.place;
  useAnnouncement(failedPlace && t('player.failed'));

  function getRowProps(place: Place): ComponentProps<typeof PlaceRow> {
    const hasFailed = place === failedPlace;
    const label = t(hasFailed ? 'common.retry' : 'player.playNow');
    return {
      place,
      thumbnailSize: 60,
      onPress: () => navigation.navigate('PlaceDetail', { placeId: place.id }),
      action: {
        icon: hasFailed ? 'refresh' : 'play-outline',
        label,
        accessibilityLabel: `${label}: ${place.name}`,
        color: 'accentText',
        onPress: () =>
          hasFailed ? player.retryNarration() : player.playPlace(place),
      },
    };
  }

  if (!failedPlace && !nextPlace && !justPassedPlace) {
    return null;
  }
  return (
    <ListGroup>
      {failedPlace && (
        <PlaceRow
          {...getRowProps(failedPlace)}
          subtitle={t('player.failed')}
          subtitleColor="danger"
        />
      )}
      {nextPlace && (
        <PlaceRow
          {...getRowProps(nextPlace.place)}
          subtitle={joinDetails(
            nextPlace.isRouteStop && t('player.nextStop'),
            formatDirection(nextPlace.distanceM, nextPlace.side),
          )}
        />
      )}
      {justPassedPlace && (
        <PlaceRow
          {...getRowProps(justPassedPlace)}
          subtitle={t('player.justPassed')}
        />
      )}
    </ListGroup>
  );
});
