import { type Episode } from '@hereabouts/contracts';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { TranscriptSentence } from '../../../components/player/TranscriptSentence';
import { Typography } from '../../../components/Typography';
import { useStores } from '../../../hooks/useStores';
import { SCREEN_MARGIN, SPACING } from '../../../theme/tokens';

/** While the episode plays, its sentences behave as in the player. */
export const EpisodeText = observer(function EpisodeText({
  episode,
}: {
  episode: Episode;
}) {
  const isPlaying = useStores().player.episode?.id === episode.id;
  return (
    <View style={isPlaying && styles.transcript}>
      {episode.sentences.map(({ text }, index) =>
        isPlaying ? (
          <TranscriptSentence key={index} text={text} index={index} />
        ) : (
          <Typography key={index} variant="transcript" style={styles.sentence}>
            {text}
          </Typography>
        ),
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  // A `TranscriptSentence` has its own screen margins.
  transcript: { marginHorizontal: -SCREEN_MARGIN },
  sentence: { paddingVertical: SPACING.md / 2 },
});
