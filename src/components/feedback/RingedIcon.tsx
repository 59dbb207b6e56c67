import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { TONES, type Tone } from '../../theme/surfaces';
import { usePalette } from '../../theme/usePalette';
import { Icon, type IconName } from '../Icon';

interface RingedIconProps {
  icon: IconName;
  size: number;
  tone?: Tone;
}

export function RingedIcon({
  icon,
  size,
  tone = 'secondary',
}: RingedIconProps): ReactElement {
  const palette = usePalette();
  const { background, foreground } = TONES[tone];
  return (
    <View aria-hidden style={styles.container}>
      <Svg width={size} height={size} viewBox="-90 -90 180 180" fill="none">
        <Circle r={89} stroke={palette.border} strokeDasharray="3 3" />
        <Circle r={70} stroke={palette.border} />
        <Circle r={52} fill={palette[background]} />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.icon]}>
        <Icon name={icon} size={Math.round(size * 0.27)} color={foreground} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center' },
  icon: { alignItems: 'center', justifyContent: 'center' },
});
