import { type Place } from '@hereabouts/contracts';
import { observer } from 'mobx-react-lite';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { RetryBanner } from '../../../components/feedback/RetryBanner';
import { SkeletonList } from '../../../components/feedback/SkeletonList';
import { Section } from '../../../components/layout/Section';
import { ListGroup } from '../../../components/lists/ListGroup';
import { PlaceRow } from '../../../components/place/PlaceRow';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormat } from '../../../hooks/useFormat';
import { useRequest } from '../../../hooks/useRequest';
import { useStores } from '../../../hooks/useStores';
import { joinDetails } from '../../../i18n/format';
import { loadPlacesAround } from '../../../stores/planning/loadPlacesAround';
import { SPACING } from '../../../theme/tokens';
import { getPlaceIdentity, rankCandidates } from '../../../walk/candidates';

/** The map shows the rest. */
const MAX_ROW_COUNT = 5;

/** The best-known places near `place`, and the ways to plan a walk there. */
export const PlacesAround = observer(function PlacesAround({
  place,
}: {
  place: Place;
}) {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const navigation = useAppNavigation();
  const stores = useStores();
  const { language } = stores.preferences.values;
  const { id: placeId, lat, lon } = place;
  const { data, isLoading, errorCode, retryRequest } = useRequest(
    useCallback(
      () => loadPlacesAround(stores, { lat, lon }, language),
      [language, lat, lon, stores],
    ),
  );
  const bestKnownPlaces = (data?.places ?? [])
    .filter((other) => getPlaceIdentity(other) !== getPlaceIdentity(place))
    .sort((left, right) => right.importance - left.importance)
    .slice(0, MAX_ROW_COUNT);

  return (
    <Section title={t('place.around')}>
      {isLoading && <SkeletonList rowCount={2} />}
      {errorCode && stores.network.isOnline && (
        <RetryBanner message={t('place.aroundFailed')} onRetry={retryRequest} />
      )}
      {bestKnownPlaces.length > 0 && (
        <ListGroup style={styles.list}>
          {rankCandidates(bestKnownPlaces, place).map(
            ({ place: other, distanceM }) => (
              <PlaceRow
                key={other.id}
                place={other}
                subtitle={joinDetails(
                  other.localizedType,
                  distanceM > 0 && formatDistance(distanceM),
                )}
                hasChevron
                onPress={() =>
                  navigation.push('PlaceDetail', { placeId: other.id })
                }
              />
            ),
          )}
        </ListGroup>
      )}
      <Button
        variant="secondary"
        icon="map-outline"
        label={t('place.showOnMap')}
        onPress={() => navigation.navigate('Map', { placeId })}
      />
      <Button
        variant="secondary"
        icon="creation-outline"
        label={t('place.suggestRoute')}
        onPress={() => navigation.navigate('SuggestRoute', { placeId })}
      />
    </Section>
  );
});

const styles = StyleSheet.create({ list: { marginBottom: SPACING.xs } });
