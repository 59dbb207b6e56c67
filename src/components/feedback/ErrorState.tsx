import type { ApiErrorCode } from '@hereabouts/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Button } from '../controls/Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  /** `offline` shows "Needs a connection" instead of `title`. */
  errorCode: ApiErrorCode;
  title?: string;
  /** Replaces the message of `errorCode`. */
  message?: string;
  isCompact?: boolean;
  onRetry?(): void;
}

export function ErrorState({
  errorCode,
  title,
  message,
  isCompact,
  onRetry,
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = errorCode === 'offline';
  const heading = isOffline
    ? t('common.needsConnection')
    : (title ?? t('common.errorTitle'));
  useAnnouncement(heading);
  return (
    <EmptyState
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      tone={isOffline ? 'secondary' : 'accentSoft'}
      title={heading}
      message={message ?? t(`errors.${errorCode}`)}
      isCompact={isCompact}
    >
      {onRetry && (
        <Button
          label={t('common.retry')}
          icon="refresh"
          variant={isCompact ? 'muted' : 'accent'}
          onPress={onRetry}
        />
      )}
    </EmptyState>
  );
}
