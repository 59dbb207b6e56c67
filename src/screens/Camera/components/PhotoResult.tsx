import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnswerAction } from '../../../components/answer/useAnswerAction';
import { Button } from '../../../components/controls/Button';
import { ButtonRow } from '../../../components/controls/ButtonRow';
import { PillButton } from '../../../components/controls/Chip';
import { ScreenTitle } from '../../../components/layout/ScreenTitle';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { CameraStore } from '../../../stores/camera/CameraStore';
import { CameraLayout } from './CameraLayout';
import { CapturedPhoto } from './CapturedPhoto';
import { NearbyChoices } from './NearbyChoices';
import { RecognizedPlace } from './RecognizedPlace';

interface PhotoResultProps {
  camera: CameraStore;
  photoUri: string;
}

export const PhotoResult = observer(function PhotoResult({
  camera,
  photoUri,
}: PhotoResultProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const episode = camera.request.response?.match?.episode;
  return (
    <CameraLayout
      image={<CapturedPhoto uri={photoUri} isBusy={camera.request.isPending} />}
      rightAction={
        episode && (
          <PillButton
            icon="flag-outline"
            label={t('player.report')}
            onPress={() =>
              navigation.navigate('Report', { episodeId: episode.id })
            }
          />
        )
      }
      buttons={<ResultButtons camera={camera} />}
    >
      <ResultContent camera={camera} />
    </CameraLayout>
  );
});

const ResultContent = observer(function ResultContent({
  camera,
}: {
  camera: CameraStore;
}) {
  const { t } = useTranslation();
  const { errorCode, response } = camera.request;

  if (errorCode) {
    return (
      <StatusTitle
        title={t(
          errorCode === 'offline' ? 'common.needsConnection' : 'camera.failed',
        )}
        subtitle={t(`errors.${errorCode}`)}
      />
    );
  }
  if (!response) {
    return (
      <StatusTitle
        title={t('camera.identifying.title')}
        subtitle={t('camera.identifying.message')}
      />
    );
  }
  if (!response.match) {
    return (
      <>
        <StatusTitle
          title={t('camera.unrecognized.title')}
          subtitle={t('camera.unrecognized.message')}
        />
        <NearbyChoices />
      </>
    );
  }
  return (
    <RecognizedPlace {...response.match} confidence={response.confidence} />
  );
});

const ResultButtons = observer(function ResultButtons({
  camera,
}: {
  camera: CameraStore;
}) {
  const { t } = useTranslation();
  const { errorCode, isPending, response } = camera.request;
  const answerAction = useAnswerAction(response?.match?.episode);
  const canRetry = errorCode !== undefined && !camera.isPhotoRefused;

  if (isPending) {
    return (
      <Button
        variant="muted"
        label={t('common.cancel')}
        onPress={() => camera.resetCamera()}
      />
    );
  }
  return (
    <ButtonRow>
      <Button
        variant={answerAction || canRetry ? 'muted' : 'accent'}
        icon="camera-retake-outline"
        label={t('camera.retake')}
        onPress={() => camera.resetCamera()}
      />
      {answerAction && <Button {...answerAction} />}
      {canRetry && (
        <Button
          icon="refresh"
          label={t('common.retry')}
          onPress={() => camera.retryIdentification()}
        />
      )}
    </ButtonRow>
  );
});

function StatusTitle({
  title,
  subtitle,
}: {
  title: string;
  subtitle: string;
}): ReactElement {
  useAnnouncement(title);
  return <ScreenTitle title={title} subtitle={subtitle} />;
}
