import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from './Banner';

interface RetryBannerProps {
  message: string;
  onRetry(): void;
}

/** Reports a failed load on a screen that remains usable without its result. */
export function RetryBanner({
  message,
  onRetry,
}: RetryBannerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      tone="accentSoft"
      message={message}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
