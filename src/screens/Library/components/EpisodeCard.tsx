import { MINUTE_MS, SECOND_MS, type Episode } from '@hereabouts/contracts';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipGroup } from '../../../components/controls/Chip';
import { Banner } from '../../../components/feedback/Banner';
import { IconLabel } from '../../../components/IconLabel';
import { Card } from '../../../components/lists/Card';
import { ListRow } from '../../../components/lists/ListRow';
import { PlaceThumbnail } from '../../../components/place/PlaceThumbnail';
import { SourcesChip } from '../../../components/sources/SourcesChip';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormat } from '../../../hooks/useFormat';
import { useStores } from '../../../hooks/useStores';
import { joinDetails } from '../../../i18n/format';
import { SPACING } from '../../../theme/tokens';
import { useEpisodePlayback } from '../useEpisodePlayback';
import { EpisodeParagraphs } from './EpisodeParagraphs';

interface EpisodeCardProps {
  episode: Episode;
  /** The user heard an earlier version. */
  isCorrected: boolean;
}

export const EpisodeCard = observer(function EpisodeCard({
  episode,
  isCorrected,
}: EpisodeCardProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDuration } = useFormat();
  const place = useStores().places.getPlace(episode.placeId);
  const { action, errorMessage, sentenceIndex } = useEpisodePlayback(episode);
  return (
    <Card>
      <ListRow
        title={episode.title}
        subtitle={joinDetails(
          episode.kind === 'area' ? t('player.area') : place?.localizedType,
          formatDuration((episode.durationSec * SECOND_MS) / MINUTE_MS),
        )}
        leading={<PlaceThumbnail place={place} />}
        action={action}
      />
      <View style={styles.body}>
        {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
        {isCorrected && (
          <IconLabel
            icon="check-decagram-outline"
            color="onSecondary"
            label={t('library.walk.corrected')}
          />
        )}
        <EpisodeParagraphs
          sentences={episode.sentences}
          highlightedIndex={sentenceIndex}
        />
        <ChipGroup>
          <SourcesChip episode={episode} />
          <Chip
            icon="flag-outline"
            label={t('player.report')}
            accessibilityLabel={`${t('player.report')}: ${episode.title}`}
            onPress={() =>
              navigation.navigate('Report', {
                episodeId: episode.id,
                sentenceIndex,
              })
            }
          />
        </ChipGroup>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  body: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
});
