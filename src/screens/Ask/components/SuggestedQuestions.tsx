import { observer } from 'mobx-react-lite';
import { useCallback } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { Chip, ChipGroup } from '../../../components/controls/Chip';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { useRequest } from '../../../hooks/useRequest';
import { useStores } from '../../../hooks/useStores';
import type { AskStore } from '../../../stores/questions/AskStore';
import { RADII, SCREEN_MARGIN, SPACING } from '../../../theme/tokens';

interface SuggestedQuestionsProps {
  ask: AskStore;
  placeId: string;
}

/** Shows nothing after a failure, because the field works without suggestions. */
export const SuggestedQuestions = observer(function SuggestedQuestions({
  ask,
  placeId,
}: SuggestedQuestionsProps) {
  const { questions } = useStores();
  const { data = [], isLoading } = useRequest(
    useCallback(
      () => questions.fetchSuggestions(placeId),
      [placeId, questions],
    ),
  );
  const chips = data
    .filter((text) => !ask.wasAsked(text))
    .map((text) => (
      <Chip
        key={text}
        label={text}
        isDisabled={ask.request.isPending}
        onPress={() => {
          Keyboard.dismiss();
          ask.submitQuestion(text);
        }}
      />
    ));

  if (ask.dictation.isListening) {
    return null;
  }
  if (isLoading) {
    return (
      <ChipGroup style={styles.skeletons}>
        <Skeleton width="45%" height={38} radius={RADII.pill} />
        <Skeleton width="35%" height={38} radius={RADII.pill} />
      </ChipGroup>
    );
  }
  if (chips.length === 0) {
    return null;
  }
  // One row leaves the screen to the answer.
  return ask.displayedQuestionText ? (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {chips}
    </ScrollView>
  ) : (
    <ChipGroup>{chips}</ChipGroup>
  );
});

const styles = StyleSheet.create({
  skeletons: { paddingVertical: SPACING.xs },
  row: { marginHorizontal: -SCREEN_MARGIN },
  rowContent: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
});
