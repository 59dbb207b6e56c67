import { type Place } from '@hereabouts/contracts';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { usePlaybackAction } from '../../../components/player/usePlaybackAction';
import { useFormat } from '../../../hooks/useFormat';
import { useStores } from '../../../hooks/useStores';
import { joinDetails } from '../../../i18n/format';

interface PlayButtonProps {
  place: Place;
  /** Absent until the episode has loaded. */
  durationSec?: number;
}

export const PlayButton = observer(function PlayButton({
  place,
  durationSec,
}: PlayButtonProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const { player } = useStores();
  const playbackAction = usePlaybackAction();

  if (player.place?.id === place.id) {
    const isPreparing = player.status === 'preparing';
    return (
      <Button
        {...playbackAction}
        label={
          isPreparing ? t('player.status.preparing') : playbackAction.label
        }
        isBusy={isPreparing}
      />
    );
  }
  return (
    <Button
      icon="play"
      label={joinDetails(
        t('common.play'),
        durationSec !== undefined && formatDuration(durationSec / 60),
      )}
      onPress={() => player.playPlace(place)}
    />
  );
});
