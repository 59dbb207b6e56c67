import { useIsFocused } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { Banner } from '../../../components/feedback/Banner';
import { Typography } from '../../../components/Typography';
import { useStores } from '../../../hooks/useStores';
import type { CameraHandle } from '../../../services/cameraView';
import type { CameraStore } from '../../../stores/camera/CameraStore';
import { CameraLayout } from './CameraLayout';
import { FramingCorners } from './FramingCorners';

export const Viewfinder = observer(function Viewfinder({
  camera,
}: {
  camera: CameraStore;
}) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const { appState, services } = useStores();
  const cameraRef = useRef<CameraHandle>(null);
  return (
    <CameraLayout
      image={
        <>
          <services.CameraView
            ref={cameraRef}
            isActive={isFocused && appState.isForeground}
            onError={() => camera.markCameraFailed()}
          />
          <FramingCorners />
        </>
      }
      buttons={
        <Button
          size="large"
          icon="camera-outline"
          label={t('camera.takePhoto')}
          isBusy={camera.captureStatus === 'capturing'}
          onPress={() =>
            cameraRef.current && camera.takePhoto(cameraRef.current)
          }
        />
      }
    >
      {camera.captureStatus === 'failed' ? (
        <Banner tone="danger" message={t('camera.captureFailed')} />
      ) : (
        <Typography color="textMuted" isCentered>
          {t('camera.hint')}
        </Typography>
      )}
    </CameraLayout>
  );
});
