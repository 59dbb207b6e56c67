import {
  normalizeText,
  type Place,
  ROUTE_STOP_RANGE,
} from '@hereabouts/contracts';
import { FlashList } from '@shopify/flash-list';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TextField } from '../../../../components/controls/TextField';
import { ScreenTitle } from '../../../../components/layout/ScreenTitle';
import { ListGroupItem } from '../../../../components/lists/ListGroup';
import { PlaceRow } from '../../../../components/place/PlaceRow';
import { Typography } from '../../../../components/Typography';
import { joinDetails } from '../../../../i18n/format';
import { type RouteDraftStore } from '../../../../stores/planning/RouteDraftStore';
import { RADII, SPACING } from '../../../../theme/tokens';
import { usePalette } from '../../../../theme/usePalette';
import { FindPlacesButtons } from './FindPlacesButtons';

/** A shorter list is quicker to scroll than to filter. */
const MIN_FILTERABLE_PLACE_COUNT = 10;

export const SelectablePlaceList = observer(function SelectablePlaceList({
  draft,
}: {
  draft: RouteDraftStore;
}) {
  const { t } = useTranslation();
  const [filterText, setFilterText] = useState('');
  const filter = normalizeText(filterText);
  const places = draft.selectablePlaces.filter(
    ({ name, localizedType, localizedCountry }) =>
      normalizeText(
        joinDetails(name, localizedType, localizedCountry),
      ).includes(filter),
  );
  return (
    <FlashList
      data={places}
      keyExtractor={({ id }) => id}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // Filtering must not scroll the field out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      ListHeaderComponent={
        <View style={styles.header}>
          <ScreenTitle
            title={t('routes.editor.pickTitle')}
            subtitle={t('routes.editor.pickHint', ROUTE_STOP_RANGE)}
          />
          {draft.selectablePlaces.length >= MIN_FILTERABLE_PLACE_COUNT && (
            <TextField
              label={t('routes.editor.filter')}
              isLabelHidden
              placeholder={t('routes.editor.filter')}
              icon="filter-variant"
              autoCorrect={false}
              value={filterText}
              onChangeText={setFilterText}
            />
          )}
        </View>
      }
      ListEmptyComponent={
        <Typography color="textMuted" isCentered>
          {t('routes.editor.noMatch')}
        </Typography>
      }
      ListFooterComponent={FindPlacesButtons}
      ListFooterComponentStyle={styles.footer}
      renderItem={({ item, index }) => (
        <ListGroupItem index={index} itemCount={places.length}>
          <SelectablePlaceRow draft={draft} place={item} />
        </ListGroupItem>
      )}
    />
  );
});

interface SelectablePlaceRowProps {
  draft: RouteDraftStore;
  place: Place;
}

const SelectablePlaceRow = observer(function SelectablePlaceRow({
  draft,
  place,
}: SelectablePlaceRowProps) {
  const palette = usePalette();
  const stopNumber = draft.getStopNumber(place.id);
  const isStop = stopNumber !== undefined;
  return (
    <PlaceRow
      place={place}
      role="checkbox"
      isChecked={isStop}
      onPress={() =>
        isStop ? draft.removeStop(place.id) : draft.addStop(place)
      }
      trailing={
        <View
          style={[
            styles.indicator,
            isStop
              ? { backgroundColor: palette.text }
              : { borderWidth: 2, borderColor: palette.textMuted },
          ]}
        >
          <Typography variant="label" color="surface" maxScale={1}>
            {stopNumber}
          </Typography>
        </View>
      }
    />
  );
});

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.lg },
  footer: { paddingVertical: SPACING.lg },
  indicator: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: SPACING.xs,
    borderRadius: RADII.pill,
  },
});
