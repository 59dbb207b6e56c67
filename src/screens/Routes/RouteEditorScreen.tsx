import { ROUTE_STOP_RANGE } from '@hereabouts/contracts';
import { observer } from 'mobx-react-lite';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../components/feedback/ErrorState';
import { SkeletonList } from '../../components/feedback/SkeletonList';
import { StackScreen } from '../../components/layout/StackScreen';
import { DiscardChangesSheet } from '../../components/sheets/DiscardChangesSheet';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePlaces } from '../../hooks/usePlaces';
import { useStores } from '../../hooks/useStores';
import type { RouteDraft, ScreenProps } from '../../navigation/types';
import {
  type RouteDraftOptions,
  RouteDraftStore,
} from '../../stores/planning/RouteDraftStore';
import { RouteFormStep } from './components/editor/RouteFormStep';
import { StopPickerStep } from './components/editor/StopPickerStep';

const EMPTY_DRAFT: RouteDraft = { name: '', stopPlaceIds: [], origin: 'user' };

/** Waits for the stops, because saving a partly loaded route would drop some. */
export const RouteEditorScreen = observer(function RouteEditorScreen({
  route: { params },
}: ScreenProps<'RouteEditor'>) {
  const { t } = useTranslation();
  const { routes } = useStores();
  const routeId = params?.routeId;
  // A sync that changes the stored route must not reset the editor.
  const [{ name, origin, stopPlaceIds }] = useState(
    () => (routeId ? routes.getRoute(routeId) : params?.draft) ?? EMPTY_DRAFT,
  );
  const { places, isLoading, errorCode, retryRequest } =
    usePlaces(stopPlaceIds);

  if (isLoading || errorCode) {
    return (
      <StackScreen backLink="cancel" title={t('routes.editor.editTitle')}>
        {errorCode ? (
          <ErrorState errorCode={errorCode} onRetry={retryRequest} />
        ) : (
          <SkeletonList />
        )}
      </StackScreen>
    );
  }
  return (
    <RouteEditor name={name} origin={origin} routeId={routeId} stops={places} />
  );
});

const RouteEditor = observer(function RouteEditor(options: RouteDraftOptions) {
  const navigation = useAppNavigation();
  const stores = useStores();
  const [draft] = useState(() => new RouteDraftStore(stores, options));
  const [step, setStep] = useState<'pickStops' | 'form' | 'addStops'>(
    options.stops.length < ROUTE_STOP_RANGE.min ? 'pickStops' : 'form',
  );
  const showForm = useCallback(() => setStep('form'), []);
  const { isNew, savedRoute } = draft;

  useEffect(() => {
    if (savedRoute && isNew) {
      navigation.replace('RouteDetail', { routeId: savedRoute.id });
    } else if (savedRoute) {
      navigation.goBack();
    }
  }, [isNew, navigation, savedRoute]);

  return (
    <>
      {step === 'form' ? (
        <RouteFormStep draft={draft} onAddStops={() => setStep('addStops')} />
      ) : (
        <StopPickerStep
          draft={draft}
          onContinue={showForm}
          onBack={step === 'addStops' ? showForm : undefined}
        />
      )}
      <DiscardChangesSheet hasChanges={draft.hasUnsavedChanges} />
    </>
  );
});
