import { type Place } from '@hereabouts/contracts';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { Icon } from '../../../../components/Icon';
import { ListGroup } from '../../../../components/lists/ListGroup';
import { ListRow } from '../../../../components/lists/ListRow';
import { PlaceThumbnail } from '../../../../components/place/PlaceThumbnail';
import { BottomSheet } from '../../../../components/sheets/BottomSheet';
import { Typography } from '../../../../components/Typography';
import { type RouteDraftStore } from '../../../../stores/planning/RouteDraftStore';
import { useIsStacked } from '../../../../theme/textScale';
import { MIN_TOUCH_SIZE, SPACING } from '../../../../theme/tokens';
import { MovingRow } from './MovingRow';
import { type StopDragController } from './StopDragController';
import { useStopMoves } from './useStopMoves';

/** Below the distance at which the scroll view would take the touch. */
const DRAG_START_DISTANCE_PT = 2;

interface DraggableStopRowProps {
  drag: StopDragController;
  draft: RouteDraftStore;
  index: number;
  place: Place;
}

/** Moves by its handle, by a screen reader's actions, or through a tap's sheet. */
export const DraggableStopRow = observer(function DraggableStopRow({
  drag,
  draft,
  index,
  place,
}: DraggableStopRowProps) {
  const { t } = useTranslation();
  const isStacked = useIsStacked();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const moves = useStopMoves(draft, index, place);
  const title = `${index + 1}. ${place.name}`;

  const gesture = usePanGesture({
    testID: `drag ${place.name}`,
    minDistance: DRAG_START_DISTANCE_PT,
    onActivate: () => drag.startDrag(index),
    onUpdate: ({ translationY, absoluteY }) =>
      drag.movePointer(translationY, absoluteY),
    onDeactivate: ({ canceled }) =>
      canceled ? drag.cancelDrag() : drag.dropRow(),
  });

  return (
    <MovingRow
      drag={drag}
      index={index}
      placeId={place.id}
      rowCount={draft.stops.length}
    >
      <View style={styles.row}>
        <GestureDetector gesture={gesture}>
          <View
            collapsable={false}
            accessible
            role="button"
            aria-label={t('routes.editor.moveStop', { name: place.name })}
            accessibilityActions={[
              { name: 'activate' },
              ...moves.map(({ name, label }) => ({ name, label })),
            ]}
            onAccessibilityAction={({ nativeEvent: { actionName } }) => {
              const move = moves.find(({ name }) => name === actionName);
              return move ? move.onPress() : setIsSheetVisible(true);
            }}
            style={styles.handle}
          >
            <Icon name="drag-horizontal-variant" color="textMuted" />
            <Typography variant="tab" color="textMuted" maxScale={1.2}>
              {t('routes.editor.move')}
            </Typography>
          </View>
        </GestureDetector>
        <View style={styles.body}>
          <ListRow
            title={title}
            subtitle={place.localizedType}
            leading={!isStacked && <PlaceThumbnail place={place} size={44} />}
            onPress={() => setIsSheetVisible(moves.length > 0)}
            action={{
              icon: 'close',
              label: t('routes.editor.remove'),
              accessibilityLabel: t('routes.editor.removeStop', {
                name: place.name,
              }),
              onPress: () => draft.removeStop(place.id),
            }}
          />
        </View>
      </View>
      <BottomSheet
        isVisible={isSheetVisible}
        title={title}
        onClose={() => setIsSheetVisible(false)}
      >
        <ListGroup>
          {moves.map(({ name, icon, label, onPress }) => (
            <ListRow
              key={name}
              title={label}
              titleVariant="bodyStrong"
              leading={<Icon name={icon} />}
              onPress={() => {
                onPress();
                setIsSheetVisible(false);
              }}
            />
          ))}
        </ListGroup>
      </BottomSheet>
    </MovingRow>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  handle: {
    minWidth: MIN_TOUCH_SIZE + SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    // Overlaps the padding of the row beside it.
    marginRight: -SPACING.md,
    zIndex: 1,
  },
  body: { flex: 1 },
});
