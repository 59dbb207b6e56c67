import { type Place } from '@hereabouts/contracts';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { ErrorState } from '../../../components/feedback/ErrorState';
import { SkeletonList } from '../../../components/feedback/SkeletonList';
import { ListGroup } from '../../../components/lists/ListGroup';
import { PlaceRow } from '../../../components/place/PlaceRow';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { type SearchState } from '../../../stores/planning/PlaceSearchStore';

interface SearchResultsProps {
  state: SearchState;
  onRetry(): void;
  onSelect(place: Place): void;
}

export function SearchResults({
  state,
  onRetry,
  onSelect,
}: SearchResultsProps): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(
    state.kind === 'loaded'
      ? t('common.placeCount', { count: state.places.length })
      : undefined,
  );

  switch (state.kind) {
    case 'idle':
      return (
        <EmptyState
          isCompact
          icon="map-search-outline"
          title={t('search.idleTitle')}
          message={t('search.idleMessage')}
        />
      );
    case 'loading':
      return <SkeletonList rowCount={4} />;
    case 'failed':
      return (
        <ErrorState isCompact errorCode={state.errorCode} onRetry={onRetry} />
      );
    case 'loaded':
      return state.places.length === 0 ? (
        <EmptyState
          isCompact
          icon="map-marker-question-outline"
          title={t('search.emptyTitle')}
          message={t('search.emptyMessage', { query: state.query })}
        />
      ) : (
        <ListGroup>
          {state.places.map((place) => (
            <PlaceRow
              key={place.id}
              place={place}
              thumbnailSize={56}
              hasChevron
              onPress={() => onSelect(place)}
            />
          ))}
        </ListGroup>
      );
  }
}
