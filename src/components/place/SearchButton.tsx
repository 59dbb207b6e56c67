import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Button } from '../controls/Button';

export function SearchButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Button
      variant="muted"
      icon="magnify"
      label={t('home.search')}
      onPress={() => navigation.navigate('Search')}
    />
  );
}
