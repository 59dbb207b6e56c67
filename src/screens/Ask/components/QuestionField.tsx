import { MAX_QUESTION_LENGTH } from '@hereabouts/contracts';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { Chip } from '../../../components/controls/Chip';
import { TextField } from '../../../components/controls/TextField';
import type { IconName } from '../../../components/Icon';
import type { AskStore } from '../../../stores/questions/AskStore';
import { useIsStacked } from '../../../theme/textScale';

/** Most questions are a few words long, so the counter appears near the limit. */
const MIN_COUNTED_LENGTH = 0.8 * MAX_QUESTION_LENGTH;

interface FieldAction {
  tone: 'accent' | 'secondary';
  icon: IconName;
  label: string;
  isDisabled?: boolean;
  onPress(): void;
}

export const QuestionField = observer(function QuestionField({
  ask,
}: {
  ask: AskStore;
}) {
  const { t } = useTranslation();
  const isStacked = useIsStacked();
  const { dictation, request } = ask;

  function getAction(): FieldAction {
    if (dictation.isListening) {
      return {
        tone: 'accent',
        icon: 'check',
        label: t('common.done'),
        onPress: () => dictation.finishDictation(),
      };
    }
    if (ask.hasText) {
      return {
        tone: 'accent',
        icon: 'arrow-up',
        label: t('ask.send'),
        isDisabled: ask.isTextTooLong || request.isPending,
        onPress: () => ask.submitQuestion(),
      };
    }
    return {
      tone: 'secondary',
      icon: 'microphone-outline',
      label: t('ask.speak'),
      isDisabled: request.isPending,
      onPress: () => dictation.startDictation(),
    };
  }

  const { tone, onPress, ...actionProps } = getAction();

  function handlePress(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <>
      <TextField
        label={t('ask.fieldLabel')}
        isLabelHidden
        placeholder={t(
          dictation.isListening ? 'ask.fieldLabel' : 'ask.placeholder',
        )}
        value={ask.text}
        onChangeText={(text) => ask.editText(text)}
        onSubmitEditing={() => ask.submitQuestion()}
        enterKeyHint="send"
        characterLimit={
          ask.text.length >= MIN_COUNTED_LENGTH
            ? MAX_QUESTION_LENGTH
            : undefined
        }
        errorMessage={
          ask.isTextTooLong
            ? t('ask.tooLong', { limit: MAX_QUESTION_LENGTH })
            : undefined
        }
        trailing={
          !isStacked && (
            <Chip tone={tone} onPress={handlePress} {...actionProps} />
          )
        }
      />
      {isStacked && (
        <Button
          variant={tone}
          size="compact"
          onPress={handlePress}
          {...actionProps}
        />
      )}
    </>
  );
});
