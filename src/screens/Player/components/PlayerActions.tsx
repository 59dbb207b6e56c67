import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useTextScale } from '../../../theme/textScale';
import { SPACING } from '../../../theme/tokens';
import { usePlayerLayout } from '../usePlayerLayout';
import { SecondaryActions } from './SecondaryActions';

const SCREEN_BUTTONS = [
  { screen: 'Map', icon: 'map-outline', labelKey: 'map.label' },
  { screen: 'Ask', icon: 'chat-question-outline', labelKey: 'player.ask' },
  { screen: 'Camera', icon: 'camera-outline', labelKey: 'player.camera' },
] as const;

/** The Spanish labels and their icons fill this screen width at text scale 1. */
const MIN_WIDTH_WITH_ICONS = 375;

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
  const hasIcons =
    useWindowDimensions().width / useTextScale() >= MIN_WIDTH_WITH_ICONS;
  return (
    <View style={styles.row}>
      {SCREEN_BUTTONS.map(({ screen, icon, labelKey }) => (
        <Button
          key={screen}
          variant="secondary"
          size="compact"
          icon={hasIcons ? icon : undefined}
          label={t(labelKey)}
          onPress={() => navigation.navigate(screen)}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, minWidth: '27%' },
});
