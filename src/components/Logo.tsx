import { PALETTES } from '@hereabouts/contracts';
import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

/** The shapes of assets/logo.svg, which has the same colours in both schemes. */
export function Logo(): ReactElement {
  const { accent, onAccent, surface } = PALETTES.light;
  return (
    <Svg aria-hidden width={56} height={56} viewBox="0 0 56 56">
      <Rect width={56} height={56} rx={14} fill={accent} />
      <Path
        d="M28 8c-9 0-15.5 6.7-15.5 15.2C12.5 34 28 48 28 48s15.5-14 15.5-24.8C43.5 14.7 37 8 28 8z"
        fill={onAccent}
      />
      <Path
        d="M21.5 20.5v6M28 16v15M34.5 19v9"
        stroke={surface}
        strokeWidth={3.4}
        strokeLinecap="round"
      />
    </Svg>
  );
}
