import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/controls/Button';
import { ButtonRow } from '../../../../components/controls/ButtonRow';
import { Banner } from '../../../../components/feedback/Banner';
import { IconLabel } from '../../../../components/IconLabel';
import { useAction } from '../../../../hooks/useAction';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { useHardwareBack } from '../../../../hooks/useHardwareBack';
import { useStores } from '../../../../hooks/useStores';
import { type RouteSuggestion } from '../../../../stores/planning/fetchRouteSuggestion';
import { useIsStacked } from '../../../../theme/textScale';
import { RouteOverview } from '../RouteOverview';

interface SuggestionResultProps {
  suggestion: RouteSuggestion;
  /** Returns to the form. Android's back button calls it too. */
  onDiscard(): void;
}

export const SuggestionResult = observer(function SuggestionResult({
  suggestion: { name, stops, geometry, isShortened },
  onDiscard,
}: SuggestionResultProps) {
  const { t } = useTranslation();
  const isStacked = useIsStacked();
  const navigation = useAppNavigation();
  const { routes, toasts } = useStores();
  const stopPlaceIds = stops.map(({ id }) => id);
  const origin = 'suggested';

  useHardwareBack(onDiscard);

  const acceptance = useAction(async () => {
    const { route } = await routes.createRoute({
      name,
      stops,
      geometry,
      origin,
    });
    if (route) {
      toasts.showToast({ message: t('routes.saved') });
      navigation.replace('RouteDetail', { routeId: route.id });
    }
  });

  return (
    <RouteOverview
      name={name}
      stopPlaceIds={stopPlaceIds}
      geometry={geometry}
      status={
        <IconLabel
          icon="creation-outline"
          label={t('routes.suggest.resultLabel')}
        />
      }
      notice={isShortened && <Banner message={t('routes.suggest.shortened')} />}
      onBack={onDiscard}
      footer={
        <>
          <ButtonRow>
            <Button
              variant="muted"
              size="compact"
              icon={isStacked ? undefined : 'close'}
              label={t('common.discard')}
              onPress={onDiscard}
            />
            <Button
              variant="muted"
              size="compact"
              icon={isStacked ? undefined : 'pencil-outline'}
              label={t('routes.edit')}
              onPress={() =>
                navigation.replace('RouteEditor', {
                  draft: { name, stopPlaceIds, origin },
                })
              }
            />
          </ButtonRow>
          <Button
            icon="check"
            label={t('routes.suggest.accept')}
            isBusy={acceptance.isBusy}
            onPress={acceptance.runAction}
          />
        </>
      }
    />
  );
});
