import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { useTextScale } from '../theme/textScale';
import { getFontStyle, type TextVariant } from '../theme/textVariants';
import { usePalette, type ColorName } from '../theme/usePalette';

const HEADING_VARIANTS: TextVariant[] = ['display', 'title', 'heading'];

interface TypographyProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** For text in a container that cannot grow, such as a map marker. */
  maxScale?: number;
}

export function Typography({
  variant = 'body',
  color = 'text',
  isCentered = false,
  maxScale = Infinity,
  style,
  ...textProps
}: TypographyProps): ReactElement {
  const palette = usePalette();
  const scale = Math.min(useTextScale(), maxScale);
  return (
    <Text
      // `scale` already includes the system font scale.
      allowFontScaling={false}
      role={HEADING_VARIANTS.includes(variant) ? 'heading' : undefined}
      style={[
        getFontStyle(variant, scale),
        { color: palette[color] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
}
