import {
  PALETTES,
  type ColorScheme,
  type Palette,
} from '@hereabouts/contracts';
import { useColorScheme } from 'react-native';

export type ColorName = keyof Palette;

export function useAppColorScheme(): ColorScheme {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function usePalette(): Palette {
  return PALETTES[useAppColorScheme()];
}
