import type { Palette } from '@hereabouts/contracts';
import type { ViewStyle } from 'react-native';
import type { ColorName } from './usePalette';

/** Colour pairs with a contrast ratio of at least 4.5 in both schemes. */
export const TONES = {
  accent: { background: 'accent', foreground: 'onAccent' },
  accentSoft: { background: 'accentSoft', foreground: 'accentText' },
  muted: { background: 'surfaceMuted', foreground: 'text' },
  secondary: { background: 'secondary', foreground: 'onSecondary' },
  danger: { background: 'dangerSoft', foreground: 'danger' },
  inverse: { background: 'text', foreground: 'surface' },
  surface: { background: 'surface', foreground: 'text' },
} as const satisfies Record<
  string,
  { background: ColorName; foreground: ColorName }
>;

export type Tone = keyof typeof TONES;

/** A surface that floats above a photo, a map or a list. */
export function getFloatingStyle(palette: Palette): ViewStyle {
  return {
    backgroundColor: palette.surface,
    borderColor: palette.border,
    borderWidth: 1,
    boxShadow: `0 2px 8px ${palette.shadow}`,
  };
}
