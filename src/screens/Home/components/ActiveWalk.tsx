import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { ButtonRow } from '../../../components/controls/ButtonRow';
import { useWalkTexts } from '../../../components/player/useWalkTexts';
import { WalkMap } from '../../../components/player/WalkMap';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useStores } from '../../../hooks/useStores';
import { HomeHeading } from './HomeHeading';
import { HomeLayout } from './HomeLayout';

export const ActiveWalk = observer(function ActiveWalk() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { walk, walkLifecycle } = useStores();
  const { formatWalkFigures } = useWalkTexts();
  return (
    <HomeLayout hero={<WalkMap />}>
      <HomeHeading
        icon="walk"
        status={t('home.walk.active')}
        title={walk.session?.title ?? t('sync.untitledWalk')}
        subtitle={formatWalkFigures()}
      />
      <ButtonRow>
        <Button
          icon="headphones"
          label={t('player.open')}
          onPress={() => navigation.navigate('Player')}
        />
        <Button
          variant="muted"
          icon="flag-checkered"
          label={t('player.endWalk')}
          onPress={() => walkLifecycle.endWalk()}
        />
      </ButtonRow>
    </HomeLayout>
  );
});
