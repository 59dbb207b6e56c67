import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { Skeleton } from './Skeleton';

/** The loading state of a paragraph. */
export function SkeletonText({
  lineCount = 4,
}: {
  lineCount?: number;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      aria-busy
      aria-label={t('common.loading')}
      style={styles.lines}
    >
      {Array.from({ length: lineCount }, (_, index) => (
        <Skeleton
          key={index}
          width={index === lineCount - 1 ? '60%' : '100%'}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: SPACING.md, paddingVertical: SPACING.xs },
});
