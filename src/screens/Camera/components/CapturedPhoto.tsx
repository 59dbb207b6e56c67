import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { usePalette } from '../../../theme/usePalette';

interface CapturedPhotoProps {
  uri: string;
  isBusy: boolean;
}

export function CapturedPhoto({
  uri,
  isBusy,
}: CapturedPhotoProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View style={styles.layer}>
      {/* The photo covers this icon, unless it cannot be decoded. */}
      <Icon name="image-outline" size={64} color="textMuted" />
      <Image
        source={{ uri }}
        accessible
        aria-label={t('camera.photoLabel')}
        accessibilityIgnoresInvertColors
        fadeDuration={0}
        style={StyleSheet.absoluteFill}
      />
      {isBusy && (
        <View style={[styles.layer, { backgroundColor: palette.scrim }]}>
          <ActivityIndicator
            size="large"
            color={palette.markerBorder}
            aria-label={t('common.loading')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
