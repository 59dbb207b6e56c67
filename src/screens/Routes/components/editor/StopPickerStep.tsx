import { ROUTE_STOP_RANGE } from '@hereabouts/contracts';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/controls/Button';
import { EmptyState } from '../../../../components/feedback/EmptyState';
import { ErrorState } from '../../../../components/feedback/ErrorState';
import { SkeletonList } from '../../../../components/feedback/SkeletonList';
import { StackScreen } from '../../../../components/layout/StackScreen';
import { useHardwareBack } from '../../../../hooks/useHardwareBack';
import { usePlaces } from '../../../../hooks/usePlaces';
import { useStores } from '../../../../hooks/useStores';
import { joinDetails } from '../../../../i18n/format';
import { type RouteDraftStore } from '../../../../stores/planning/RouteDraftStore';
import { FindPlacesButtons } from './FindPlacesButtons';
import { RefusalBanner } from './RefusalBanner';
import { SelectablePlaceList } from './SelectablePlaceList';

interface StopPickerStepProps {
  draft: RouteDraftStore;
  onContinue(): void;
  /** Returns to the form. Absent when the picker is the first step. */
  onBack?(): void;
}

export const StopPickerStep = observer(function StopPickerStep({
  draft,
  onContinue,
  onBack,
}: StopPickerStepProps) {
  const { t } = useTranslation();
  const { savedPlaces } = useStores();
  const request = usePlaces(savedPlaces.placeIds);
  const { errorCode, retryRequest } = request;
  const isLoading =
    request.isLoading || savedPlaces.firstLoad.status === 'pending';
  const stopCount = draft.stops.length;
  const backLink = onBack ? 'back' : 'cancel';
  useHardwareBack(onBack);

  if (draft.selectablePlaces.length < ROUTE_STOP_RANGE.min) {
    return (
      <StackScreen backLink={backLink} onBack={onBack} title={t('routes.new')}>
        {isLoading && <SkeletonList />}
        {errorCode && (
          <ErrorState errorCode={errorCode} onRetry={retryRequest} />
        )}
        {!isLoading && !errorCode && (
          <EmptyState
            icon="bookmark-multiple-outline"
            title={t(
              draft.selectablePlaces.length === 0
                ? 'routes.editor.noPlacesTitle'
                : 'routes.editor.onePlaceTitle',
            )}
            message={t('routes.editor.noPlacesMessage')}
          >
            <FindPlacesButtons />
          </EmptyState>
        )}
      </StackScreen>
    );
  }
  return (
    <StackScreen
      backLink={backLink}
      onBack={onBack}
      isScrollable={false}
      footer={
        <>
          <RefusalBanner refusal={draft.refusal} />
          <Button
            label={joinDetails(
              t('common.continue'),
              stopCount > 0 && t('routes.stopCount', { count: stopCount }),
            )}
            onPress={() => draft.validateStops() && onContinue()}
          />
        </>
      }
    >
      <SelectablePlaceList draft={draft} />
    </StackScreen>
  );
});
