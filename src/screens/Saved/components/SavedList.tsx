import { type SavedPlace } from '@hereabouts/contracts';
import { FlashList } from '@shopify/flash-list';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RetryBanner } from '../../../components/feedback/RetryBanner';
import { SkeletonList } from '../../../components/feedback/SkeletonList';
import { ListGroupItem } from '../../../components/lists/ListGroup';
import { PlaceRow } from '../../../components/place/PlaceRow';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { usePlaces } from '../../../hooks/usePlaces';
import { useStores } from '../../../hooks/useStores';
import { SPACING } from '../../../theme/tokens';

const THUMBNAIL_SIZE = 72;

export const SavedList = observer(function SavedList() {
  const { t } = useTranslation();
  const { items, placeIds } = useStores().savedPlaces;
  const { places, isLoading, errorCode, retryRequest } = usePlaces(placeIds);

  if (isLoading && places.length === 0) {
    return <SkeletonList rowCount={4} />;
  }
  return (
    <>
      {errorCode && (
        <RetryBanner
          message={t(`errors.${errorCode}`)}
          onRetry={retryRequest}
        />
      )}
      <FlashList
        data={items}
        keyExtractor={({ placeId }) => placeId}
        // An item that is saved or restored at the top must come into view.
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
        renderItem={({ item, index }) => (
          <ListGroupItem index={index} itemCount={items.length}>
            <SavedRow savedPlace={item} isLoading={isLoading} />
          </ListGroupItem>
        )}
      />
    </>
  );
});

interface SavedRowProps {
  savedPlace: SavedPlace;
  isLoading: boolean;
}

const SavedRow = observer(function SavedRow({
  savedPlace,
  isLoading,
}: SavedRowProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { places, savedPlaces, toasts } = useStores();
  const { placeId } = savedPlace;
  const place = places.getPlace(placeId);
  const name =
    place?.name ?? t(isLoading ? 'common.loading' : 'place.unavailable');

  function deleteSavedPlace(): void {
    savedPlaces.deleteSavedPlace(placeId);
    toasts.showToast({
      message: t('saved.deleted', { name }),
      action: {
        label: t('common.undo'),
        onPress: () => savedPlaces.restoreSavedPlace(savedPlace),
      },
    });
  }

  return (
    <PlaceRow
      place={place}
      title={name}
      thumbnailSize={THUMBNAIL_SIZE}
      onPress={() => navigation.navigate('PlaceDetail', { placeId })}
      action={{
        icon: 'trash-can-outline',
        label: t('common.delete'),
        accessibilityLabel: t('saved.deletePlace', { name }),
        onPress: deleteSavedPlace,
      }}
    />
  );
});

const styles = StyleSheet.create({ content: { paddingBottom: SPACING.lg } });
