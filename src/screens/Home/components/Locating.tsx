import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RingedIcon } from '../../../components/feedback/RingedIcon';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { IconLabel } from '../../../components/IconLabel';
import { SPACING } from '../../../theme/tokens';
import { HomeLayout } from './HomeLayout';
import { StartWalkButton } from './StartWalkButton';

export function Locating(): ReactElement {
  const { t } = useTranslation();
  return (
    <HomeLayout
      hero={
        <>
          <Skeleton height="100%" radius={0} />
          <View style={[StyleSheet.absoluteFill, styles.icon]}>
            <RingedIcon icon="crosshairs-gps" size={140} />
          </View>
        </>
      }
    >
      <View accessible aria-busy style={styles.lines}>
        <IconLabel
          icon="map-marker-radius-outline"
          label={t('home.locating')}
        />
        <Skeleton width="70%" height={32} />
        <Skeleton width="40%" />
        <Skeleton width="85%" height={34} />
      </View>
      <StartWalkButton />
    </HomeLayout>
  );
}

const styles = StyleSheet.create({
  icon: { justifyContent: 'center' },
  lines: { gap: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});
