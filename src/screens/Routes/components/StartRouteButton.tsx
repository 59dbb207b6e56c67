import { type Route } from '@hereabouts/contracts';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useAction } from '../../../hooks/useAction';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useStores } from '../../../hooks/useStores';

/** A walk in progress takes the route. Replacing an unfinished one asks first. */
export const StartRouteButton = observer(function StartRouteButton({
  route,
}: {
  route: Route;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { routeProgress, walkLifecycle } = useStores();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const activeRoute = routeProgress.route;

  function openPlayer(): void {
    navigation.navigate('Player', undefined, { pop: true });
  }

  const start = useAction(async () => {
    setIsSheetVisible(false);
    if (await walkLifecycle.startWalk(route)) {
      openPlayer();
    }
  });

  if (activeRoute?.id === route.id) {
    return (
      <Button icon="headphones" label={t('player.open')} onPress={openPlayer} />
    );
  }
  return (
    <>
      <Button
        icon="headphones"
        label={t('routes.start')}
        isBusy={start.isBusy}
        onPress={() =>
          activeRoute && !routeProgress.isFinished
            ? setIsSheetVisible(true)
            : start.runAction()
        }
      />
      {activeRoute && (
        <ConfirmSheet
          isVisible={isSheetVisible}
          title={t('routes.switchTitle')}
          message={t('routes.switchMessage', { name: activeRoute.name })}
          confirmLabel={t('routes.switch')}
          onConfirm={start.runAction}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
});
