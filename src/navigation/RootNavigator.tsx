import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { StatusBar } from 'react-native';
import { PermissionSheet } from '../components/PermissionSheet';
import { PortalHost } from '../components/sheets/Portal';
import { StoresContext, useRootStore } from '../hooks/useStores';
import { useAppColorScheme, usePalette } from '../theme/usePalette';
import { MainNavigator } from './MainNavigator';
import { SignInNavigator } from './SignInNavigator';

function useNavigationTheme(): Theme {
  const palette = usePalette();
  return {
    dark: useAppColorScheme() === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: palette.accentText,
      background: palette.background,
      card: palette.surface,
      text: palette.text,
      border: palette.border,
      notification: palette.accent,
    },
  };
}

/**
 * Sign-out unmounts `StoresContext` together with its screens and sheets, so
 * none of them renders without stores.
 */
export const RootNavigator = observer(function RootNavigator() {
  const { stores } = useRootStore();
  const theme = useNavigationTheme();
  return (
    <NavigationContainer key={stores?.user.id} theme={theme}>
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      {stores ? (
        <StoresContext value={stores}>
          <PortalHost>
            <MainNavigator />
            <PermissionSheet />
          </PortalHost>
        </StoresContext>
      ) : (
        <SignInNavigator />
      )}
    </NavigationContainer>
  );
});
