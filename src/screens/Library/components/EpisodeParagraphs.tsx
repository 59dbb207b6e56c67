import { splitIntoChunks, type Sentence } from '@hereabouts/contracts';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Typography } from '../../../components/Typography';
import { SPACING } from '../../../theme/tokens';
import { usePalette } from '../../../theme/usePalette';

/** An episode has no paragraphs of its own, and as one block it fills the screen. */
const PARAGRAPH_SENTENCE_COUNT = 3;

interface EpisodeParagraphsProps {
  sentences: readonly Sentence[];
  highlightedIndex?: number;
}

export function EpisodeParagraphs({
  sentences,
  highlightedIndex,
}: EpisodeParagraphsProps): ReactElement {
  const highlightStyle = { backgroundColor: usePalette().accentSoft };
  const paragraphs = splitIntoChunks(
    [...sentences.entries()],
    PARAGRAPH_SENTENCE_COUNT,
  );
  return (
    <View style={styles.text}>
      {paragraphs.map((paragraph, paragraphIndex) => (
        <Typography key={paragraphIndex} variant="transcript">
          {paragraph.map(([index, { text }]) => (
            <Fragment key={index}>
              <Text style={index === highlightedIndex && highlightStyle}>
                {text}
              </Text>{' '}
            </Fragment>
          ))}
        </Typography>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ text: { gap: SPACING.md } });
