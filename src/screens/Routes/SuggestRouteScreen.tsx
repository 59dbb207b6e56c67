import { type Position } from '@hereabouts/contracts';
import { computed } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { Banner } from '../../components/feedback/Banner';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Section } from '../../components/layout/Section';
import { StackScreen } from '../../components/layout/StackScreen';
import { useAction } from '../../hooks/useAction';
import { useStores } from '../../hooks/useStores';
import { type ScreenProps } from '../../navigation/types';
import {
  fetchRouteSuggestion,
  type RouteSuggestion,
} from '../../stores/planning/fetchRouteSuggestion';
import { DurationPicker } from './components/suggestion/DurationPicker';
import { StartPicker } from './components/suggestion/StartPicker';
import { SuggestionResult } from './components/suggestion/SuggestionResult';

const DEFAULT_DURATION_MINUTES = 60;

export const SuggestRouteScreen = observer(function SuggestRouteScreen({
  navigation,
  route,
}: ScreenProps<'SuggestRoute'>) {
  const { t } = useTranslation();
  const stores = useStores();
  const { location, network, places } = stores;
  const [durationMinutes, setDurationMinutes] = useState(
    DEFAULT_DURATION_MINUTES,
  );
  const [suggestion, setSuggestion] = useState<RouteSuggestion>();
  const discardSuggestion = useCallback(() => setSuggestion(undefined), []);
  const placeId = route.params?.placeId;
  const startPlace = placeId ? places.getPlace(placeId) : undefined;
  const getStart = (): Position | undefined =>
    startPlace ?? (location.problem ? undefined : location.position);
  // Reading `position` directly would render the screen at each location fix.
  const hasStart = computed(() => getStart() !== undefined).get();

  const request = useAction(async () => {
    const start = getStart();
    if (start) {
      setSuggestion(await fetchRouteSuggestion(stores, start, durationMinutes));
    }
  });

  if (suggestion) {
    return (
      <SuggestionResult suggestion={suggestion} onDiscard={discardSuggestion} />
    );
  }
  if (!network.isOnline) {
    return (
      <StackScreen title={t('routes.suggest.title')}>
        <EmptyState
          icon="cloud-off-outline"
          title={t('common.needsConnection')}
          message={t('routes.suggest.offline')}
        >
          <Button
            variant="muted"
            icon="plus"
            label={t('routes.new')}
            onPress={() => navigation.replace('RouteEditor')}
          />
        </EmptyState>
      </StackScreen>
    );
  }
  return (
    <StackScreen
      title={t('routes.suggest.title')}
      subtitle={t('routes.suggest.subtitle')}
      footer={
        <>
          {request.errorCode && (
            <Banner tone="danger" message={t(`errors.${request.errorCode}`)} />
          )}
          <Button
            icon="creation-outline"
            label={t(
              request.isBusy ? 'routes.suggest.busy' : 'routes.suggest.submit',
            )}
            isBusy={request.isBusy}
            isDisabled={!hasStart}
            onPress={request.runAction}
          />
        </>
      }
    >
      <Section title={t('routes.suggest.startTitle')}>
        <StartPicker
          startPlace={startPlace}
          onSelectPosition={() => {
            request.clearError();
            navigation.setParams({ placeId: undefined });
          }}
          onSearchPlace={() => {
            request.clearError();
            navigation.navigate('Search', { isChoosingRouteStart: true });
          }}
        />
      </Section>
      <Section title={t('routes.suggest.durationTitle')}>
        <DurationPicker
          durationMinutes={durationMinutes}
          onChange={setDurationMinutes}
        />
      </Section>
    </StackScreen>
  );
});
