import type { WalkSession } from '@hereabouts/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { useFormat } from '../../../hooks/useFormat';
import { useStores } from '../../../hooks/useStores';
import { joinDetails } from '../../../i18n/format';
import { HomeHeading } from './HomeHeading';
import { HomeLayout } from './HomeLayout';
import { RecordedWalkMap } from './RecordedWalkMap';
import { StartWalkButton } from './StartWalkButton';

export function InterruptedWalk({ walk }: { walk: WalkSession }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDistance } = useFormat();
  const { walkLifecycle } = useStores();
  return (
    <HomeLayout hero={<RecordedWalkMap walk={walk} />}>
      <HomeHeading
        icon="pause-circle-outline"
        status={t('home.walk.interrupted')}
        title={walk.title ?? t('sync.untitledWalk')}
        subtitle={joinDetails(
          formatDate(walk.startedAt),
          formatDistance(walk.distanceM),
          t('common.placeCount', { count: walk.playedPlaceIds.length }),
        )}
      />
      <StartWalkButton isContinuation />
      <Button
        variant="muted"
        icon="flag-checkered"
        label={t('player.endWalk')}
        onPress={() => walkLifecycle.endWalk()}
      />
    </HomeLayout>
  );
}
