import type { WalkSession } from '@hereabouts/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/lists/ListRow';
import { Typography } from '../../../components/Typography';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormat } from '../../../hooks/useFormat';
import { joinDetails } from '../../../i18n/format';
import { getWalkDurationMinutes } from '../../../walk/walkDuration';
import { PathThumbnail } from './PathThumbnail';

export function WalkRow({ walk }: { walk: WalkSession }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDate, formatDistance, formatDuration } = useFormat();
  return (
    <ListRow
      title={walk.title ?? t('sync.untitledWalk')}
      subtitle={formatDate(walk.startedAt)}
      leading={
        <PathThumbnail
          pathPolyline={walk.pathPolyline}
          fallbackPlaceId={walk.playedPlaceIds.at(0)}
        />
      }
      hasChevron
      onPress={() => navigation.navigate('PastWalk', { walkId: walk.id })}
    >
      <Typography variant="caption" color="textMuted">
        {joinDetails(
          formatDistance(walk.distanceM),
          formatDuration(getWalkDurationMinutes(walk)),
          t('common.placeCount', { count: walk.playedPlaceIds.length }),
        )}
      </Typography>
    </ListRow>
  );
}
