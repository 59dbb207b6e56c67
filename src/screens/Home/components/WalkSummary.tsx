import type { WalkSession } from '@hereabouts/contracts';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { ButtonRow } from '../../../components/controls/ButtonRow';
import { Card } from '../../../components/lists/Card';
import { WalkFigures } from '../../../components/WalkFigures';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useStores } from '../../../hooks/useStores';
import { HomeHeading } from './HomeHeading';
import { HomeLayout } from './HomeLayout';
import { RecordedWalkMap } from './RecordedWalkMap';

export function WalkSummary({ walk }: { walk: WalkSession }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { walkLifecycle } = useStores();
  useAnnouncement(t('home.walk.finished'));
  // Elsewhere in the app, the user can delete the walk that this links to.
  useEffect(
    () => navigation.addListener('blur', () => walkLifecycle.dismissSummary()),
    [navigation, walkLifecycle],
  );
  return (
    <HomeLayout hero={<RecordedWalkMap walk={walk} />}>
      <HomeHeading
        icon="flag-checkered"
        status={t('home.walk.finished')}
        title={walk.title ?? t('sync.untitledWalk')}
      />
      <Card>
        <WalkFigures walk={walk} />
      </Card>
      <ButtonRow>
        <Button
          label={t('home.walk.open')}
          onPress={() => navigation.navigate('PastWalk', { walkId: walk.id })}
        />
        <Button
          variant="muted"
          label={t('common.done')}
          onPress={() => walkLifecycle.dismissSummary()}
        />
      </ButtonRow>
    </HomeLayout>
  );
}
