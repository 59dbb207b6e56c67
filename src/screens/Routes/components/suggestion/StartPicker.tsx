import { type Place } from '@hereabouts/contracts';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../../components/feedback/Banner';
import { ListGroup } from '../../../../components/lists/ListGroup';
import { RadioRow } from '../../../../components/lists/RadioRow';
import { useLocationAction } from '../../../../hooks/useLocationAction';
import { useStores } from '../../../../hooks/useStores';
import { joinDetails } from '../../../../i18n/format';

interface StartPickerProps {
  /** Absent when the route starts at the user's position. */
  startPlace?: Place;
  onSelectPosition(): void;
  onSearchPlace(): void;
}

export const StartPicker = observer(function StartPicker({
  startPlace,
  onSelectPosition,
  onSearchPlace,
}: StartPickerProps) {
  const { t } = useTranslation();
  const { location, nearby } = useStores();
  const locationAction = useLocationAction();
  const positionDescription = location.position
    ? nearby.containingAreas.at(0)?.name
    : t('home.locating');
  return (
    <>
      <ListGroup role="radiogroup" aria-label={t('routes.suggest.startTitle')}>
        <RadioRow
          isChecked={!startPlace}
          title={t('mapSheet.myPosition')}
          subtitle={locationAction ? undefined : positionDescription}
          onPress={onSelectPosition}
        />
        <RadioRow
          isChecked={startPlace !== undefined}
          title={startPlace?.name ?? t('home.search')}
          subtitle={joinDetails(
            startPlace?.localizedType,
            startPlace?.localizedCountry,
          )}
          hasChevron
          onPress={onSearchPlace}
        />
      </ListGroup>
      {locationAction && !startPlace && (
        <Banner
          tone="accentSoft"
          icon="map-marker-off-outline"
          message={t('routes.suggest.noPosition')}
          action={locationAction}
        />
      )}
    </>
  );
});
