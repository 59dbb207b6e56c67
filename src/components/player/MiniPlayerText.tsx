import type { Place } from '@hereabouts/contracts';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStores } from '../../hooks/useStores';
import { useVisibleValue } from '../../hooks/useVisibleValue';
import { formatClockTime, joinDetails } from '../../i18n/format';
import { Typography } from '../Typography';
import { useWalkTexts } from './useWalkTexts';

/** The mini player covers part of every tab. The player has the full size. */
export const MAX_TEXT_SCALE = 1.2;

/** `place` is absent between places. */
export const MiniPlayerText = observer(function MiniPlayerText({
  place,
}: {
  place: Place | undefined;
}) {
  const { t } = useTranslation();
  const { guide, player } = useStores();
  const { formatWalkFigures } = useWalkTexts();
  const positionMs = useVisibleValue(() => player.positionMs);

  if (!place) {
    const name = guide.nextPlace?.place.name;
    return (
      <TextLines
        title={t(
          `guide.notification.${player.isPaused ? 'paused' : 'walking'}`,
        )}
        status={
          name
            ? t('guide.notification.nextPlace', { name })
            : formatWalkFigures()
        }
      />
    );
  }
  if (player.status === 'idle') {
    return <TextLines title={place.name} status={t('player.failed')} isError />;
  }
  const time = formatClockTime(player.durationMs - positionMs);
  return (
    <TextLines
      title={place.name}
      status={joinDetails(
        t(`player.status.${player.status}`),
        player.status !== 'preparing' && t('player.timeLeft', { time }),
      )}
    />
  );
});

interface TextLinesProps {
  title: string;
  status: string;
  isError?: boolean;
}

function TextLines({ title, status, isError }: TextLinesProps): ReactElement {
  return (
    <View style={styles.lines}>
      <Typography
        variant="itemTitle"
        maxScale={MAX_TEXT_SCALE}
        numberOfLines={1}
      >
        {title}
      </Typography>
      <Typography
        variant="caption"
        color={isError ? 'danger' : 'textMuted'}
        maxScale={MAX_TEXT_SCALE}
        numberOfLines={isError ? 2 : 1}
      >
        {status}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({ lines: { flex: 1 } });
