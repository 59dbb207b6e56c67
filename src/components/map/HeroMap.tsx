import type { ComponentProps, ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FLOATING_HEADER_HEIGHT } from '../layout/FloatingHeader';
import { HERO_OVERLAP } from '../layout/HeroScreen';
import { StaticMap } from './StaticMap';

/** A `StaticMap` whose content clears the buttons and the sheet of a `HeroScreen`. */
export function HeroMap(props: ComponentProps<typeof StaticMap>): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <StaticMap
      topInset={insets.top + FLOATING_HEADER_HEIGHT}
      bottomInset={HERO_OVERLAP}
      {...props}
    />
  );
}
