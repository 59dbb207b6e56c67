import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { ErrorState } from '../../../components/feedback/ErrorState';
import { useLocationAction } from '../../../hooks/useLocationAction';
import { useStores } from '../../../hooks/useStores';
import type { CameraProblem } from '../../../stores/camera/CameraStore';

interface CameraUnavailableProps {
  problem: CameraProblem;
  onRetry(): void;
}

export const CameraUnavailable = observer(function CameraUnavailable({
  problem,
  onRetry,
}: CameraUnavailableProps) {
  const { t } = useTranslation();
  const { permissions } = useStores();
  const locationAction = useLocationAction();

  switch (problem) {
    case 'offline':
      return <ErrorState errorCode="offline" message={t('camera.offline')} />;
    case 'permissionRequestable':
      return (
        <EmptyState
          icon="camera-outline"
          title={t('permissions.camera.title')}
          message={`${t('permissions.camera.message')} ${t('camera.privacy')}`}
        >
          <Button
            label={t('common.continue')}
            onPress={() => permissions.showSystemPrompt('camera')}
          />
        </EmptyState>
      );
    case 'permissionBlocked':
      return (
        <EmptyState
          icon="camera-lock-outline"
          title={t('camera.denied.title')}
          message={t('camera.denied.message')}
        >
          <Button
            icon="cog-outline"
            label={t('common.openSettings')}
            onPress={() => permissions.openSettings()}
          />
        </EmptyState>
      );
    case 'noCamera':
      return (
        <EmptyState
          icon="camera-off-outline"
          tone="accentSoft"
          title={t('camera.noCamera.title')}
          message={t('camera.noCamera.message')}
        >
          <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
        </EmptyState>
      );
    case 'noPosition':
      return (
        <EmptyState
          icon="crosshairs-question"
          title={t(
            locationAction
              ? 'camera.noPosition.title'
              : 'home.location.noSignal.title',
          )}
          message={t('camera.noPosition.message')}
        >
          {locationAction && <Button {...locationAction} />}
        </EmptyState>
      );
  }
});
