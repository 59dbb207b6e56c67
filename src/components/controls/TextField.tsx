import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useTextScale } from '../../theme/textScale';
import { getFontStyle } from '../../theme/textVariants';
import { MIN_BUTTON_HEIGHT, RADII, SPACING } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { Icon, type IconName } from '../Icon';
import { Typography } from '../Typography';
import { FieldError } from './FieldError';

interface TextFieldProps extends Omit<
  TextInputProps,
  'style' | 'onFocus' | 'onBlur'
> {
  label: string;
  value: string;
  /** For a field that the screen's title already names. */
  isLabelHidden?: boolean;
  icon?: IconName;
  /** Shows a counter. Longer text is kept, so the caller must validate it. */
  characterLimit?: number;
  errorMessage?: string;
  /** A control inside the field, after the text. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  icon,
  characterLimit,
  errorMessage,
  trailing,
  ...inputProps
}: TextFieldProps): ReactElement {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  // A line height misaligns the text of a single-line input on iOS.
  const { fontFamily, fontSize } = getFontStyle('body', useTextScale());
  const characterCount = inputProps.value.length;
  const validBorderColor = isFocused ? palette.text : palette.border;

  return (
    <View style={styles.field}>
      {(!isLabelHidden || characterLimit !== undefined) && (
        <View style={styles.header}>
          {!isLabelHidden && (
            <Typography variant="bodyStrong" style={styles.label}>
              {label}
            </Typography>
          )}
          {characterLimit !== undefined && (
            <Typography
              variant="caption"
              color={characterCount > characterLimit ? 'danger' : 'textMuted'}
            >
              {characterCount} / {characterLimit}
            </Typography>
          )}
        </View>
      )}
      <View
        style={[
          styles.box,
          {
            backgroundColor: palette.surface,
            borderColor: errorMessage ? palette.danger : validBorderColor,
          },
        ]}
      >
        {icon && <Icon name={icon} size={22} color="textMuted" />}
        <TextInput
          aria-label={label}
          allowFontScaling={false}
          placeholderTextColor={palette.textMuted}
          selectionColor={palette.accent}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { fontFamily, fontSize, color: palette.text },
          ]}
          {...inputProps}
        />
        {trailing}
      </View>
      <FieldError message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
  },
  label: { flex: 1 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADII.control,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_BUTTON_HEIGHT,
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
  },
  multiline: { minHeight: 96, maxHeight: 200, textAlignVertical: 'top' },
});
