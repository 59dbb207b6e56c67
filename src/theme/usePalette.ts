import { useColorScheme } from 'react-native';
import {
  PALETTES,
  type ColorScheme,
  type Palette,
} from '@hereabouts/contracts';

export type ColorName = keyof Palette;

export function useAppColorScheme(): ColorScheme {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function usePalette(): Palette {
  return PALETTES[useAppColorScheme()];
}
