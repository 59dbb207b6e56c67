import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/Icon';
import { Card } from '../../../components/lists/Card';
import { ListRow } from '../../../components/lists/ListRow';
import { useStores } from '../../../hooks/useStores';
import { EpisodeCard } from './EpisodeCard';

/** A loaded episode, its correction, or the notice that it was removed. */
export const PlayedEpisode = observer(function PlayedEpisode({
  episodeId,
}: {
  episodeId: string;
}) {
  const { t } = useTranslation();
  const episode = useStores().episodes.getEpisodeById(episodeId);
  if (episode) {
    // The key resets the card's state when the list recycles this item.
    return (
      <EpisodeCard
        key={episodeId}
        episode={episode}
        isCorrected={episode.id !== episodeId}
      />
    );
  }
  return (
    <Card>
      <ListRow
        title={t('library.walk.removedTitle')}
        subtitle={t('library.walk.removedMessage')}
        leading={
          <Icon name="text-box-remove-outline" size={32} color="textMuted" />
        }
      />
    </Card>
  );
});
