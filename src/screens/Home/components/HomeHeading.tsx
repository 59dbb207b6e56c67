import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../../components/Icon';
import { IconLabel } from '../../../components/IconLabel';
import { ScreenTitle } from '../../../components/layout/ScreenTitle';
import { useIsStacked } from '../../../theme/textScale';
import { SPACING } from '../../../theme/tokens';

/** A longer title takes more than two lines in the `display` variant. */
const MAX_DISPLAY_TITLE_LENGTH = 36;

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
  const isSmall = useIsStacked() || title.length > MAX_DISPLAY_TITLE_LENGTH;
  return (
    <View style={styles.heading}>
      <IconLabel icon={icon} label={status} />
      <ScreenTitle
        variant={isSmall ? 'title' : 'display'}
        title={title}
        subtitle={subtitle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs, paddingTop: SPACING.xs },
});
