import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../../components/Icon';
import { IconLabel } from '../../../components/IconLabel';
import { NameTitle } from '../../../components/layout/NameTitle';
import { SPACING } from '../../../theme/tokens';

interface HomeHeadingProps {
  icon: IconName;
  status: string;
  title: string;
  subtitle?: string;
}

export function HomeHeading({
  icon,
  status,
  title,
  subtitle,
}: HomeHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <IconLabel icon={icon} label={status} />
      <NameTitle variant="display" title={title} subtitle={subtitle} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs, paddingTop: SPACING.xs },
});
