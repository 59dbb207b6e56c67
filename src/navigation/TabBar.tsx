import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../components/controls/Touchable';
import { Icon } from '../components/Icon';
import { BottomBar } from '../components/layout/BottomBar';
import { MiniPlayer } from '../components/player/MiniPlayer';
import { Typography } from '../components/Typography';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import type { TabParamList } from './types';

/** The five German labels fill a 360 pt screen at this scale. */
const MAX_LABEL_SCALE = 1.1;

const TABS = {
  Home: { labelKey: 'common.tabs.home', icon: 'home-variant' },
  Saved: { labelKey: 'common.tabs.saved', icon: 'bookmark' },
  Routes: { labelKey: 'common.tabs.routes', icon: 'map' },
  Library: { labelKey: 'common.tabs.library', icon: 'book-open-page-variant' },
  Settings: { labelKey: 'common.tabs.settings', icon: 'cog' },
} as const;

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const palette = usePalette();
  return (
    <BottomBar>
      <MiniPlayer />
      <View
        role="tablist"
        style={[
          styles.bar,
          {
            paddingBottom: insets.bottom,
            backgroundColor: palette.surface,
            borderColor: palette.border,
          },
        ]}
      >
        {state.routes.map(({ key, name }, index) => (
          <TabButton
            key={key}
            name={name as keyof TabParamList}
            isSelected={index === state.index}
            onPress={() => navigation.navigate(name)}
          />
        ))}
      </View>
    </BottomBar>
  );
}

interface TabButtonProps {
  name: keyof TabParamList;
  isSelected: boolean;
  onPress(): void;
}

function TabButton({
  name,
  isSelected,
  onPress,
}: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { labelKey, icon } = TABS[name];
  const label = t(labelKey);
  const color = isSelected ? 'accentText' : 'textMuted';
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.tab}
    >
      <View
        style={[
          styles.indicator,
          {
            backgroundColor: isSelected ? palette.accentSoft : palette.surface,
          },
        ]}
      >
        <Icon name={isSelected ? icon : `${icon}-outline`} color={color} />
      </View>
      <Typography
        variant="tab"
        color={color}
        maxScale={MAX_LABEL_SCALE}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
    borderTopWidth: 1,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    gap: 2,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  indicator: {
    width: 56,
    height: 30,
    // Leaves more width to the tabs with long labels.
    marginHorizontal: -SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
