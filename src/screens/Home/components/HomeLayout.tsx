import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../../components/controls/Chip';
import { HeroScreen } from '../../../components/layout/HeroScreen';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

interface HomeLayoutProps {
  hero: ReactNode;
  children: ReactNode;
}

export function HomeLayout({ hero, children }: HomeLayoutProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <HeroScreen
      hero={hero}
      rightAction={
        <PillButton
          icon="magnify"
          label={t('home.search')}
          onPress={() => navigation.navigate('Search')}
        />
      }
    >
      {children}
    </HeroScreen>
  );
}
