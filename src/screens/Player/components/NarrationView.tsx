import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ErrorState } from '../../../components/feedback/ErrorState';
import { SkeletonText } from '../../../components/feedback/SkeletonText';
import { PlaceThumbnail } from '../../../components/place/PlaceThumbnail';
import { SourcesChip } from '../../../components/sources/SourcesChip';
import { Typography } from '../../../components/Typography';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/tokens';
import type { DisplayedNarration } from '../useDisplayedNarration';
import { usePlayerLayout } from '../usePlayerLayout';
import { PlaceDirection } from './PlaceDirection';
import { ScrollingActions } from './PlayerActions';
import { InterruptionBanner, WarningBanners } from './PlayerBanners';
import { RouteProgress } from './RouteProgress';
import { Transcript } from './Transcript';

/** The title does not scroll, so it must leave room for the transcript. */
const MAX_TITLE_SCALE = 1.2;

export function NarrationView({
  place,
  episode,
  hasFailed,
}: DisplayedNarration): ReactElement {
  const { t } = useTranslation();
  const isRegular = usePlayerLayout() === 'regular';
  const details = (
    <View style={styles.details}>
      <PlaceDirection place={place} />
      {episode && <SourcesChip episode={episode} />}
    </View>
  );
  const emptyState = hasFailed ? (
    <ErrorState
      isCompact
      errorCode="sourcesUnavailable"
      title={t('player.failed')}
      message={t('player.failedHint')}
    />
  ) : (
    <>
      <Typography color="textMuted">{t('player.status.preparing')}</Typography>
      <SkeletonText lineCount={5} />
    </>
  );
  return (
    <View style={styles.view}>
      <View>
        {isRegular && details}
        <View style={styles.titleRow}>
          {!isRegular && <PlaceThumbnail place={place} />}
          <Typography
            variant={isRegular ? 'title' : 'heading'}
            maxScale={MAX_TITLE_SCALE}
            numberOfLines={2}
            style={styles.title}
          >
            {episode?.title ?? place.name}
          </Typography>
        </View>
      </View>
      <InterruptionBanner />
      <Transcript
        key={episode?.id}
        sentences={episode?.sentences ?? []}
        header={
          <>
            {!isRegular && details}
            <RouteProgress />
            <WarningBanners />
            {!episode && emptyState}
          </>
        }
        footer={<ScrollingActions />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, gap: SPACING.sm, marginTop: -SPACING.sm },
  details: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
