import type { ApiErrorCode } from '@hereabouts/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { ScreenBody } from '../../../components/layout/ScreenBody';
import { ScreenFrame } from '../../../components/layout/ScreenFrame';
import { ScreenTitle } from '../../../components/layout/ScreenTitle';
import { PlaceHero } from '../../../components/place/PlaceHero';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useStores } from '../../../hooks/useStores';
import type { Candidate } from '../../../walk/candidates';
import { DistantPlaceCard } from './DistantPlace';
import { HomeLayout } from './HomeLayout';
import { StartWalkButton } from './StartWalkButton';

interface PlacesUnavailableProps {
  /** Absent when the phone has no connection, so that no request was sent. */
  errorCode?: ApiErrorCode;
  nearestDownload?: Candidate;
}

/** A walk can still start, and finds its places when the server answers again. */
export function PlacesUnavailable({
  errorCode,
  nearestDownload,
}: PlacesUnavailableProps): ReactElement {
  const { t } = useTranslation();
  const { nearby } = useStores();
  const isOffline = errorCode === undefined;
  const title = t(isOffline ? 'home.offlineTitle' : 'home.errorTitle');
  useAnnouncement(title);
  const retryButton = !isOffline && (
    <Button
      variant={nearestDownload ? 'muted' : 'accent'}
      icon="refresh"
      label={t('common.retry')}
      onPress={() => nearby.refreshPlaces()}
    />
  );

  if (nearestDownload) {
    return (
      <HomeLayout hero={<PlaceHero place={nearestDownload.place} />}>
        <ScreenTitle title={title} subtitle={t('home.offlineHint')} />
        <DistantPlaceCard
          {...nearestDownload}
          label={t('home.nearestDownload')}
        />
        <StartWalkButton />
        {retryButton}
      </HomeLayout>
    );
  }
  return (
    <ScreenFrame>
      <ScreenBody>
        <EmptyState
          icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
          tone={isOffline ? 'secondary' : 'accentSoft'}
          title={title}
          message={t(
            isOffline ? 'home.noDownloadsHint' : `errors.${errorCode}`,
          )}
        >
          {retryButton}
          <StartWalkButton variant="muted" />
        </EmptyState>
      </ScreenBody>
    </ScreenFrame>
  );
}
