import { PUBLIC_DOMAIN_LICENSE, type PhotoCredit } from '@hereabouts/contracts';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useStores } from '../../hooks/useStores';
import { useTransitionProgress } from '../../hooks/useTransitionProgress';
import { joinDetails } from '../../i18n/format';
import { usePalette } from '../../theme/usePalette';
import { CreditPill } from './CreditPill';

interface PhotoProps {
  /** The remote URL. A copy on the phone is used when there is one. */
  url: string | undefined;
  /** Describes the photo to screen readers. Without it, they skip the photo. */
  label?: string;
  credit?: PhotoCredit;
  /** The height of whatever covers the photo's bottom edge. */
  bottomInset?: number;
  /** Fills the frame when `url` is absent or fails to load. */
  fallback?: ReactNode;
  /** Without it, the photo fills its parent. */
  style?: StyleProp<ViewStyle>;
}

export const Photo = observer(function Photo({
  url,
  label,
  credit,
  bottomInset,
  fallback,
  style = styles.fill,
}: PhotoProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { media, network } = useStores();
  const uri = url && media.getUri(url);
  // Including `isOnline` repeats a failed load when the connection returns.
  const attemptKey = `${uri} ${network.isOnline}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string>();
  const frameStyle = [
    styles.frame,
    { backgroundColor: palette.surfaceMuted },
    style,
  ];

  if (!uri || failedAttemptKey === attemptKey) {
    return <View style={frameStyle}>{fallback}</View>;
  }
  return (
    <View style={frameStyle}>
      <FadeInImage
        key={url}
        uri={uri}
        label={label}
        onError={() => setFailedAttemptKey(attemptKey)}
      />
      {credit && (
        <CreditPill
          label={t('common.photoCredit', {
            credit: joinDetails(
              credit.author,
              credit.license === PUBLIC_DOMAIN_LICENSE
                ? t('common.publicDomain')
                : credit.license,
            ),
          })}
          url={credit.url}
          bottomInset={bottomInset}
        />
      )}
    </View>
  );
});

interface FadeInImageProps {
  uri: string;
  label?: string;
  onError(): void;
}

function FadeInImage({ uri, label, onError }: FadeInImageProps): ReactElement {
  const [isLoaded, setIsLoaded] = useState(false);
  const opacity = useTransitionProgress(isLoaded);
  return (
    <Animated.Image
      source={{ uri }}
      accessible={label !== undefined}
      aria-label={label}
      accessibilityIgnoresInvertColors
      // Android would add its own fade.
      fadeDuration={0}
      onLoad={() => setIsLoaded(true)}
      onError={onError}
      style={[StyleSheet.absoluteFill, { opacity }]}
    />
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  fill: { flex: 1 },
});
