import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { ButtonRow } from '../../../components/controls/ButtonRow';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useTextScale } from '../../../theme/textScale';
import { usePlayerLayout } from '../usePlayerLayout';
import { SecondaryActions } from './SecondaryActions';

const SCREEN_BUTTONS = [
  { screen: 'Map', icon: 'map-outline', labelKey: 'map.label' },
  { screen: 'Ask', icon: 'chat-question-outline', labelKey: 'player.ask' },
  { screen: 'Camera', icon: 'camera-outline', labelKey: 'player.camera' },
] as const;

/** The actions that fit in the footer. */
export function FooterActions(): ReactElement {
  const layout = usePlayerLayout();
  return (
    <>
      {layout !== 'minimal' && <ScreenButtons />}
      {layout === 'regular' && <SecondaryActions />}
    </>
  );
}

/** The actions that `FooterActions` leaves out. */
export function ScrollingActions(): ReactElement {
  const layout = usePlayerLayout();
  return (
    <>
      {layout === 'minimal' && <ScreenButtons />}
      {layout !== 'regular' && <SecondaryActions isFilled />}
    </>
  );
}

function ScreenButtons(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  // Enlarged labels need the icons' width to stay in one row.
  const hasIcons = useTextScale() <= 1;
  return (
    <ButtonRow>
      {SCREEN_BUTTONS.map(({ screen, icon, labelKey }) => (
        <Button
          key={screen}
          variant="secondary"
          size="compact"
          icon={hasIcons ? icon : undefined}
          label={t(labelKey)}
          onPress={() => navigation.navigate(screen)}
        />
      ))}
    </ButtonRow>
  );
}
