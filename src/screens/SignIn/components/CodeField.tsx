import { LOGIN_CODE_LENGTH } from '@hereabouts/contracts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { Typography } from '../../../components/Typography';
import { RADII, SPACING } from '../../../theme/tokens';
import { usePalette } from '../../../theme/usePalette';
import { parseCodeInput } from '../parseCodeInput';

interface CodeFieldProps {
  code: string;
  isInvalid: boolean;
  onChange(code: string): void;
}

/** One invisible input covers the cells, so that paste and autofill work. */
export function CodeField({
  code,
  isInvalid,
  onChange,
}: CodeFieldProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length: LOGIN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              {
                backgroundColor: palette.surface,
                borderColor: isInvalid ? palette.danger : palette.border,
              },
              isFocused &&
                index === code.length && [
                  styles.activeCell,
                  { borderColor: palette.text },
                ],
            ]}
          >
            <Typography variant="title">{code[index]}</Typography>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('signIn.codeLabel')}
        autoFocus
        autoComplete="one-time-code"
        textContentType="oneTimeCode"
        inputMode="numeric"
        caretHidden
        value={code}
        onChangeText={(text) => onChange(parseCodeInput(text, code))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', gap: SPACING.sm },
  cell: {
    flex: 1,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADII.control,
  },
  activeCell: { borderWidth: 2 },
  // iOS delivers no touches to a view with an opacity below 0.01.
  input: { opacity: 0.02, color: 'transparent' },
});
