import type { Preferences } from '@hereabouts/contracts';
import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';

type TextSize = Preferences['textSize'];

const TEXT_SIZE_SCALES: Record<TextSize, number> = {
  normal: 1,
  large: 1.2,
  extraLarge: 1.4,
};
const MAX_TEXT_SCALE = 2;

/** Two German labels need this screen width, at scale 1, to fit in one row. */
const MIN_ROW_LAYOUT_WIDTH = 310;

export const TextSizeContext = createContext<TextSize>('normal');

export function getTextScale(
  textSize: TextSize,
  systemFontScale: number,
): number {
  return Math.min(TEXT_SIZE_SCALES[textSize] * systemFontScale, MAX_TEXT_SCALE);
}

export function useTextScale(): number {
  const { fontScale } = useWindowDimensions();
  return getTextScale(useContext(TextSizeContext), fontScale);
}

/** True when the text is so large for the screen that rows must become columns. */
export function useIsStacked(): boolean {
  const { width } = useWindowDimensions();
  return width / useTextScale() < MIN_ROW_LAYOUT_WIDTH;
}
