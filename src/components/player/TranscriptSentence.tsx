import { computed } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStores } from '../../hooks/useStores';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { Touchable } from '../controls/Touchable';
import { Typography } from '../Typography';

interface TranscriptSentenceProps {
  text: string;
  index: number;
  onSeek?(): void;
}

export const TranscriptSentence = observer(function TranscriptSentence({
  text,
  index,
  onSeek,
}: TranscriptSentenceProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { player } = useStores();
  // Reading `sentenceIndex` directly would render every sentence at each change.
  const isCurrent = computed(() => player.sentenceIndex === index).get();

  if (!player.episode) {
    return (
      <View style={styles.sentence}>
        <Typography variant="transcript">{text}</Typography>
      </View>
    );
  }
  return (
    <Touchable
      aria-selected={isCurrent}
      accessibilityHint={t('player.seekHint')}
      onPress={() => {
        player.seekToSentence(index);
        onSeek?.();
      }}
      style={[
        styles.sentence,
        isCurrent && { backgroundColor: palette.accentSoft },
      ]}
    >
      {isCurrent && (
        <View style={[styles.bar, { backgroundColor: palette.accentText }]} />
      )}
      <Typography variant="transcript" color={isCurrent ? 'text' : 'textMuted'}>
        {text}
      </Typography>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  sentence: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    marginHorizontal: 6,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: RADII.thumbnail,
    overflow: 'hidden',
  },
  bar: { position: 'absolute', left: 0, top: 0, bottom: 0, width: SPACING.xs },
});
