import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { FieldError } from '../../../components/controls/FieldError';
import { Typography } from '../../../components/Typography';
import { SPACING } from '../../../theme/tokens';

interface ChoiceFieldProps extends Pick<ViewProps, 'children' | 'onLayout'> {
  label: string;
  /** Describes a selection that may be scrolled out of view. */
  summary?: string;
  errorMessage?: string;
}

/** The error precedes the choices, which can be taller than the screen. */
export function ChoiceField({
  label,
  summary,
  errorMessage,
  onLayout,
  children,
}: ChoiceFieldProps): ReactElement {
  return (
    <View onLayout={onLayout} style={styles.field}>
      <View>
        <View style={styles.header}>
          <Typography role="heading" variant="bodyStrong">
            {label}
          </Typography>
          {summary ? (
            <Typography variant="caption" color="textMuted">
              {summary}
            </Typography>
          ) : null}
        </View>
        <FieldError message={errorMessage} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
