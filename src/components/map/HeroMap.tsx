import type { ComponentProps, ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FLOATING_HEADER_HEIGHT } from '../layout/FloatingHeader';
import { HERO_OVERLAP } from '../layout/HeroScreen';
import { StaticMap } from './StaticMap';

/** A `StaticMap` whose content clears the buttons and the sheet of a `HeroScreen`. */
export function HeroMap(props: ComponentProps<typeof StaticMap>): ReactElement {
  const insets = useSafeAreaInsets();
  // The map's own padding clears half of the header. A map that follows the
  // user needs that padding for markers that drift between two fits.
  const headerInset = props.userPosition
    ? FLOATING_HEADER_HEIGHT
    : FLOATING_HEADER_HEIGHT / 2;
  return (
    <StaticMap
      topInset={insets.top + headerInset}
      bottomInset={HERO_OVERLAP}
      {...props}
    />
  );
}
