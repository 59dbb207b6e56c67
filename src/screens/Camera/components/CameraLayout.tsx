import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PillButton } from '../../../components/controls/Chip';
import { HeroScreen } from '../../../components/layout/HeroScreen';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useIsStacked } from '../../../theme/textScale';
import { usePalette } from '../../../theme/usePalette';

interface CameraLayoutProps {
  /** The viewfinder or the captured photo. */
  image: ReactNode;
  rightAction?: ReactNode;
  /** Pinned to the bottom in a stacked layout, whose text can fill the screen. */
  buttons: ReactNode;
  children: ReactNode;
}

export function CameraLayout({
  image,
  rightAction,
  buttons,
  children,
}: CameraLayoutProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const palette = usePalette();
  const isStacked = useIsStacked();
  return (
    <HeroScreen
      hero={
        <View style={[styles.image, { backgroundColor: palette.surfaceMuted }]}>
          {image}
        </View>
      }
      leftAction={
        <PillButton
          icon="chevron-down"
          label={t('common.close')}
          onPress={navigation.goBack}
        />
      }
      rightAction={rightAction}
      footer={isStacked && buttons}
    >
      {children}
      {!isStacked && buttons}
    </HeroScreen>
  );
}

const styles = StyleSheet.create({ image: { flex: 1 } });
