import { type Place } from '@hereabouts/contracts';
import { observer } from 'mobx-react-lite';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/feedback/Banner';
import { ErrorState } from '../../../components/feedback/ErrorState';
import { SkeletonText } from '../../../components/feedback/SkeletonText';
import { NameTitle } from '../../../components/layout/NameTitle';
import { Section } from '../../../components/layout/Section';
import { useWalkTexts } from '../../../components/player/useWalkTexts';
import { SourceList } from '../../../components/sources/SourceList';
import { useRequest } from '../../../hooks/useRequest';
import { useStores } from '../../../hooks/useStores';
import { joinDetails } from '../../../i18n/format';
import { EpisodeText } from './EpisodeText';
import { KnownFacts } from './KnownFacts';
import { PlaceActions } from './PlaceActions';
import { PlacesAround } from './PlacesAround';
import { PlayButton } from './PlayButton';

export const PlaceContent = observer(function PlaceContent({
  place,
}: {
  place: Place;
}) {
  const { t } = useTranslation();
  const { episodes, player, preferences } = useStores();
  const { language } = preferences.values;
  const request = useRequest(
    useCallback(
      () => episodes.loadEpisode(place.id, language),
      [episodes, language, place.id],
    ),
  );
  // The store's lookup also reflects a correction that arrives later.
  const lookup = episodes.getLookup(place.id, language) ?? request.data;
  const errorCode = lookup ? undefined : request.errorCode;
  const hasNoEpisode = lookup?.episode === null;
  // A town is looked up to plan a walk, so its sights come before its text.
  const isArea = place.category === 'area';

  return (
    <>
      <PlaceTitle place={place} />
      {!hasNoEpisode && !errorCode && (
        <PlayButton place={place} durationSec={lookup?.episode?.durationSec} />
      )}
      {player.failedNarration?.place.id === place.id && !errorCode && (
        <Banner
          tone="danger"
          message={t('player.failed')}
          action={{
            label: t('common.retry'),
            onPress: () => player.retryNarration(),
          }}
        />
      )}
      <PlaceActions place={place} />
      {isArea && <PlacesAround place={place} />}
      {!lookup && !errorCode && <SkeletonText lineCount={6} />}
      {errorCode && (
        <ErrorState
          isCompact
          errorCode={errorCode}
          title={t('player.failed')}
          message={
            errorCode === 'offline' ? t('place.notDownloaded') : undefined
          }
          onRetry={request.retryRequest}
        />
      )}
      {lookup?.episode && (
        <>
          <EpisodeText episode={lookup.episode} />
          <Section title={t('common.sources')}>
            <SourceList episode={lookup.episode} />
          </Section>
        </>
      )}
      {hasNoEpisode && <KnownFacts facts={lookup.facts} />}
      {!isArea && <PlacesAround place={place} />}
    </>
  );
});

/** Separate, because the distance changes with every location fix. */
const PlaceTitle = observer(function PlaceTitle({ place }: { place: Place }) {
  const { formatDirection } = useWalkTexts();
  const distanceM = useStores().location.getDistanceM(place);
  return (
    <NameTitle
      title={place.name}
      subtitle={joinDetails(
        place.localizedType,
        place.localizedCountry,
        distanceM !== undefined && formatDirection(distanceM),
      )}
    />
  );
});
