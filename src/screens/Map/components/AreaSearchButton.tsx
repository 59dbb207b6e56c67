import { type Position } from '@hereabouts/contracts';
import { observer } from 'mobx-react-lite';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Chip } from '../../../components/controls/Chip';
import { FLOATING_HEADER_HEIGHT } from '../../../components/layout/FloatingHeader';
import { useAction } from '../../../hooks/useAction';
import { useStores } from '../../../hooks/useStores';
import { type AreaSearchStore } from '../../../stores/planning/AreaSearchStore';
import { SPACING } from '../../../theme/tokens';

interface AreaSearchButtonProps {
  areaSearch: AreaSearchStore;
  center: Position;
  /** Searched on mount, without a tap. */
  initialCenter?: Position;
  onShowArea(center: Position): void;
  /** Not called when the button disappears. */
  onHeightChange(height: number): void;
  onVisibilityChange(isVisible: boolean): void;
}

/** "Search this area". Absent while the map has the places around `center`. */
export const AreaSearchButton = observer(function AreaSearchButton({
  areaSearch,
  center,
  initialCenter,
  onShowArea,
  onHeightChange,
  onVisibilityChange,
}: AreaSearchButtonProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { toasts } = useStores();

  const initialSearch = useAction((position: Position) =>
    areaSearch.searchArea(position),
  );
  const runInitialSearch = useEffectEvent(
    () => initialCenter && initialSearch.runAction(initialCenter),
  );
  useEffect(() => {
    runInitialSearch();
  }, []);

  const search = useAction(async () => {
    onShowArea(center);
    const { places, nearestSight } = await areaSearch.searchArea(center);
    if (places.length === 0) {
      toasts.showToast({
        message: t('mapSheet.noPlaces'),
        action: nearestSight && {
          label: t('mapSheet.showNearest'),
          onPress: () => onShowArea(nearestSight),
        },
      });
    }
  });
  useEffect(() => {
    if (search.errorCode) {
      toasts.showToast({
        message: t(`errors.${search.errorCode}`),
        isError: true,
      });
    }
  }, [search.errorCode, t, toasts]);

  const isBusy = search.isBusy || initialSearch.isBusy;
  const isVisible = isBusy || !areaSearch.isCovered(center);
  useEffect(() => {
    onVisibilityChange(isVisible);
  }, [isVisible, onVisibilityChange]);

  if (!isVisible) {
    return null;
  }
  return (
    <View
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
      style={[styles.row, { top: insets.top + FLOATING_HEADER_HEIGHT }]}
    >
      <Chip
        tone="inverse"
        icon={isBusy ? 'timer-sand' : 'magnify'}
        label={t(isBusy ? 'mapSheet.searching' : 'mapSheet.searchArea')}
        onPress={search.runAction}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    zIndex: 1,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});
