import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { StackScreen } from '../../../components/layout/StackScreen';
import { SearchButton } from '../../../components/place/SearchButton';
import { useLocationAction } from '../../../hooks/useLocationAction';
import { useStores } from '../../../hooks/useStores';

/** Replaces the map while neither a position nor a place gives it a centre. */
export const MapWithoutPosition = observer(function MapWithoutPosition() {
  const { t } = useTranslation();
  const { problem } = useStores().location;
  const locationAction = useLocationAction();
  return (
    <StackScreen backLink="close">
      <EmptyState
        icon={problem ? 'map-marker-off-outline' : 'crosshairs-gps'}
        title={t(problem ? `home.location.${problem}.title` : 'home.locating')}
        message={t('mapSheet.searchHint')}
      >
        {locationAction && <Button {...locationAction} />}
        <SearchButton />
      </EmptyState>
    </StackScreen>
  );
});
