import type { Sentence } from '@hereabouts/contracts';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../../components/controls/Touchable';
import { Icon } from '../../../components/Icon';
import { ListGroup } from '../../../components/lists/ListGroup';
import { Typography } from '../../../components/Typography';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/tokens';
import { usePalette } from '../../../theme/usePalette';

interface SentencePickerProps {
  sentences: readonly Sentence[];
  selectedIndexes: readonly number[];
  /** Receives the indexes in ascending order. */
  onChange(selectedIndexes: number[]): void;
}

export function SentencePicker({
  sentences,
  selectedIndexes,
  onChange,
}: SentencePickerProps): ReactElement {
  const palette = usePalette();

  function toggleSentence(index: number): void {
    onChange(
      selectedIndexes.includes(index)
        ? selectedIndexes.filter((selectedIndex) => selectedIndex !== index)
        : [...selectedIndexes, index].sort((left, right) => left - right),
    );
  }

  return (
    <ListGroup>
      {sentences.map(({ text }, index) => {
        const isSelected = selectedIndexes.includes(index);
        return (
          <Touchable
            key={index}
            role="checkbox"
            aria-checked={isSelected}
            onPress={() => toggleSentence(index)}
            style={[
              styles.row,
              isSelected && { backgroundColor: palette.accentSoft },
            ]}
          >
            <Icon
              name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
              color={isSelected ? 'accentText' : 'textMuted'}
            />
            <Typography variant="excerpt" style={styles.text}>
              {text}
            </Typography>
          </Touchable>
        );
      })}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    gap: SPACING.md,
    padding: SPACING.md,
  },
  text: { flex: 1 },
});
