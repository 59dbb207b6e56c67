import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Typography } from '../../../components/Typography';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { SPACING } from '../../../theme/tokens';

interface ChoiceFieldProps extends Pick<ViewProps, 'children' | 'onLayout'> {
  label: string;
  errorMessage?: string;
}

/** The error precedes the choices, which can be taller than the screen. */
export function ChoiceField({
  label,
  errorMessage,
  onLayout,
  children,
}: ChoiceFieldProps): ReactElement {
  useAnnouncement(errorMessage);
  return (
    <View onLayout={onLayout} style={styles.field}>
      <View>
        <Typography role="heading" variant="bodyStrong">
          {label}
        </Typography>
        {errorMessage ? (
          <Typography role="alert" variant="label" color="danger">
            {errorMessage}
          </Typography>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.sm } });
