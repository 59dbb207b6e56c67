import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/controls/Button';
import { ButtonRow } from '../../../../components/controls/ButtonRow';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';

/** Both screens open above the editor, which keeps its draft. */
export function FindPlacesButtons(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ButtonRow>
      <Button
        variant="muted"
        size="compact"
        icon="magnify"
        label={t('home.search')}
        onPress={() => navigation.navigate('Search')}
      />
      <Button
        variant="muted"
        size="compact"
        icon="map-outline"
        label={t('saved.openMap')}
        onPress={() => navigation.navigate('Map')}
      />
    </ButtonRow>
  );
}
