import {
  MAX_REPORT_NOTE_LENGTH,
  REPORT_CATEGORIES,
  reportInputSchema,
  type Episode,
  type ReportInput,
} from '@hereabouts/contracts';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, type TextInput } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { Chip, ChipGroup } from '../../../components/controls/Chip';
import { TextField } from '../../../components/controls/TextField';
import { Banner } from '../../../components/feedback/Banner';
import { ScreenTitle } from '../../../components/layout/ScreenTitle';
import { StackScreen } from '../../../components/layout/StackScreen';
import { DiscardChangesSheet } from '../../../components/sheets/DiscardChangesSheet';
import { useAction } from '../../../hooks/useAction';
import { useStores } from '../../../hooks/useStores';
import { SPACING } from '../../../theme/tokens';
import { ChoiceField } from './ChoiceField';
import { SentencePicker } from './SentencePicker';

const FIELD_SCHEMAS = reportInputSchema.shape;

interface ReportFormProps {
  episode: Episode;
  initialSentenceIndex?: number;
  onSubmitted(): void;
}

export function ReportForm({
  episode,
  initialSentenceIndex,
  onSubmitted,
}: ReportFormProps): ReactElement {
  const { t } = useTranslation();
  const { reports } = useStores();
  const scrollRef = useRef<ScrollView>(null);
  const noteRef = useRef<TextInput>(null);
  const categoryOffsetRef = useRef(0);
  const [sentenceIndexes, setSentenceIndexes] = useState(
    initialSentenceIndex === undefined ? [] : [initialSentenceIndex],
  );
  const [category, setCategory] = useState<ReportInput['category']>();
  const [note, setNote] = useState('');
  const [isSubmitAttempted, setIsSubmitAttempted] = useState(false);
  const hasSentences =
    FIELD_SCHEMAS.sentenceIndexes.safeParse(sentenceIndexes).success;
  const isNoteValid = FIELD_SCHEMAS.note.safeParse(note).success;

  const submission = useAction(async () => {
    Keyboard.dismiss();
    setIsSubmitAttempted(true);
    if (!hasSentences) {
      scrollRef.current?.scrollTo({ y: 0 });
    } else if (!category) {
      scrollRef.current?.scrollTo({ y: categoryOffsetRef.current });
    } else if (!isNoteValid) {
      scrollRef.current?.scrollToEnd();
    } else {
      await reports.submitReport(episode, { sentenceIndexes, category, note });
      onSubmitted();
    }
  });

  /** Keeps the note and its error above the keyboard. */
  function revealNote(): void {
    if (noteRef.current?.isFocused()) {
      scrollRef.current?.scrollToEnd();
    }
  }

  return (
    <StackScreen
      backLink="cancel"
      isScrollable={false}
      footer={
        <>
          {submission.errorCode && (
            <Banner
              tone="danger"
              message={t(`errors.${submission.errorCode}`)}
            />
          )}
          <Button
            label={t('report.send')}
            isBusy={submission.isBusy}
            onPress={submission.runAction}
          />
        </>
      }
    >
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        onLayout={revealNote}
        onContentSizeChange={revealNote}
        contentContainerStyle={styles.content}
      >
        <ScreenTitle title={t('report.title')} subtitle={episode.title} />
        <ChoiceField
          label={t('report.sentencesLabel')}
          summary={
            hasSentences
              ? t('report.selectedCount', { count: sentenceIndexes.length })
              : undefined
          }
          errorMessage={
            isSubmitAttempted && !hasSentences
              ? t('report.sentencesMissing')
              : undefined
          }
        >
          <SentencePicker
            sentences={episode.sentences}
            selectedIndexes={sentenceIndexes}
            onChange={setSentenceIndexes}
          />
        </ChoiceField>
        <ChoiceField
          label={t('report.categoryLabel')}
          errorMessage={
            isSubmitAttempted && !category
              ? t('report.categoryMissing')
              : undefined
          }
          onLayout={({ nativeEvent }) => {
            categoryOffsetRef.current = nativeEvent.layout.y;
          }}
        >
          <ChipGroup role="radiogroup" aria-label={t('report.categoryLabel')}>
            {REPORT_CATEGORIES.map((value) => (
              <Chip
                key={value}
                label={t(`report.categories.${value}`)}
                isSelected={value === category}
                onPress={() => setCategory(value)}
              />
            ))}
          </ChipGroup>
        </ChoiceField>
        <TextField
          ref={noteRef}
          label={t('report.noteLabel')}
          multiline
          characterLimit={MAX_REPORT_NOTE_LENGTH}
          value={note}
          errorMessage={
            isNoteValid
              ? undefined
              : t('report.noteTooLong', { maxLength: MAX_REPORT_NOTE_LENGTH })
          }
          onChangeText={setNote}
        />
      </ScrollView>
      <DiscardChangesSheet hasChanges={note.trim() !== ''} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingBottom: SPACING.lg },
});
