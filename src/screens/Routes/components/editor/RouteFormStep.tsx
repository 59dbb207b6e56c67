import {
  estimateRouteGeometry,
  MAX_ROUTE_NAME_LENGTH,
  type Place,
  ROUTE_STOP_RANGE,
} from '@hereabouts/contracts';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../../../components/controls/Button';
import { TextField } from '../../../../components/controls/TextField';
import { ScreenTitle } from '../../../../components/layout/ScreenTitle';
import { Section } from '../../../../components/layout/Section';
import { StackScreen } from '../../../../components/layout/StackScreen';
import { Card } from '../../../../components/lists/Card';
import { StaticMap } from '../../../../components/map/StaticMap';
import { Typography } from '../../../../components/Typography';
import { useAction } from '../../../../hooks/useAction';
import { useRouteTexts } from '../../../../hooks/useRouteTexts';
import { useStores } from '../../../../hooks/useStores';
import { type RouteDraftStore } from '../../../../stores/planning/RouteDraftStore';
import { SCREEN_MARGIN, SPACING } from '../../../../theme/tokens';
import { getRouteMapContent } from '../../getRouteMapContent';
import { DraggableStopRow } from './DraggableStopRow';
import { RefusalBanner } from './RefusalBanner';
import { StopDragController } from './StopDragController';
import { useDragScrolling } from './useDragScrolling';

interface RouteFormStepProps {
  draft: RouteDraftStore;
  onAddStops(): void;
}

/** The name and the order of the stops. */
export const RouteFormStep = observer(function RouteFormStep({
  draft,
  onAddStops,
}: RouteFormStepProps) {
  const { t } = useTranslation();
  const [drag] = useState(() => new StopDragController(draft));
  const { viewportRef, scrollViewProps } = useDragScrolling(drag);

  const save = useAction(async () => {
    await draft.saveDraft();
    if (draft.nameRefusal) {
      scrollViewProps.ref.current?.scrollTo({ y: 0 });
    }
  });

  return (
    <StackScreen
      backLink="cancel"
      isScrollable={false}
      footer={
        <>
          <RefusalBanner refusal={draft.refusal} />
          <Button
            label={t('routes.editor.save')}
            isBusy={save.isBusy}
            onPress={save.runAction}
          />
        </>
      }
    >
      <View ref={viewportRef} collapsable={false} style={styles.viewport}>
        <ScrollView
          {...scrollViewProps}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <ScreenTitle
            title={t(draft.isNew ? 'routes.new' : 'routes.editor.editTitle')}
          />
          <NameField draft={draft} />
          <DraftPreview stops={draft.stops} />
          <Section title={t('routes.editor.stops')}>
            <Typography variant="caption" color="textMuted">
              {t('routes.editor.reorderHint')}
            </Typography>
            <View>
              {draft.stops.map((place, index) => (
                <DraggableStopRow
                  key={place.id}
                  drag={drag}
                  draft={draft}
                  index={index}
                  place={place}
                />
              ))}
            </View>
          </Section>
          <Button
            variant="secondary"
            icon="plus"
            label={t('routes.editor.addStops')}
            onPress={onAddStops}
          />
        </ScrollView>
      </View>
    </StackScreen>
  );
});

/** Separate, so that typing renders neither the map nor the stops. */
const NameField = observer(function NameField({
  draft,
}: {
  draft: RouteDraftStore;
}) {
  const { t } = useTranslation();
  const { formatRefusal } = useRouteTexts();
  return (
    <TextField
      label={t('routes.editor.name')}
      placeholder={t('routes.editor.namePlaceholder')}
      characterLimit={MAX_ROUTE_NAME_LENGTH}
      enterKeyHint="done"
      value={draft.name}
      errorMessage={draft.nameRefusal && formatRefusal(draft.nameRefusal)}
      onChangeText={(name) => draft.setName(name)}
    />
  );
});

const DraftPreview = observer(function DraftPreview({
  stops,
}: {
  stops: readonly Place[];
}) {
  const { formatRouteFigures } = useRouteTexts();
  const { places } = useStores();
  if (stops.length < ROUTE_STOP_RANGE.min) {
    return null;
  }
  const stopPlaceIds = stops.map(({ id }) => id);
  const geometry = estimateRouteGeometry(stops);
  return (
    <Card>
      <StaticMap
        {...getRouteMapContent(places, { stopPlaceIds, geometry })}
        style={styles.map}
      />
      <Typography variant="caption" color="textMuted" style={styles.figures}>
        {formatRouteFigures(geometry)}
      </Typography>
    </Card>
  );
});

const styles = StyleSheet.create({
  // Reaches the screen's edges, so that a dragged row's shadow is not clipped.
  viewport: { flex: 1, marginHorizontal: -SCREEN_MARGIN },
  content: {
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SPACING.lg,
  },
  map: { height: 210 },
  figures: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
