import type { Episode, Place } from '@hereabouts/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AnswerText } from '../../../components/answer/AnswerText';
import { ChipGroup } from '../../../components/controls/Chip';
import { Badge } from '../../../components/feedback/Badge';
import { SourcesChip } from '../../../components/sources/SourcesChip';
import { Typography } from '../../../components/Typography';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { SPACING } from '../../../theme/tokens';

/** Twice the number of matching points that a name requires. */
const MIN_VERY_LIKELY_CONFIDENCE = 0.8;

interface RecognizedPlaceProps {
  place: Place;
  episode: Episode | null;
  confidence: number;
}

export function RecognizedPlace({
  place,
  episode,
  confidence,
}: RecognizedPlaceProps): ReactElement {
  const { t } = useTranslation();
  const isVeryLikely = confidence >= MIN_VERY_LIKELY_CONFIDENCE;
  const confidenceLabel = t(
    isVeryLikely ? 'camera.veryLikely' : 'camera.likely',
  );
  useAnnouncement(`${confidenceLabel}: ${place.name}`);
  return (
    <View style={styles.content}>
      <ChipGroup>
        <Badge
          tone={isVeryLikely ? 'secondary' : 'accentSoft'}
          icon={isVeryLikely ? 'check-decagram-outline' : 'check'}
          label={confidenceLabel}
        />
        {episode && <SourcesChip episode={episode} tone="muted" />}
      </ChipGroup>
      <Typography variant="title">{place.name}</Typography>
      {episode ? (
        <AnswerText answer={episode} />
      ) : (
        <Typography color="textMuted">
          {t('guide.noEpisode', { name: place.name })}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.sm } });
