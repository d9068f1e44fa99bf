import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors, type ColorToken } from '../../theme';

const TICK_COUNT = 72;

const TICKS_PATH = Array.from({ length: TICK_COUNT }, (_, index) => {
  const angle = (index / TICK_COUNT) * 2 * Math.PI;
  const formatPoint = (radius: number): string =>
    `${(radius * Math.cos(angle)).toFixed(1)} ${(radius * Math.sin(angle)).toFixed(1)}`;
  return `M${formatPoint(index % 6 === 0 ? 90 : 95)}L${formatPoint(99)}`;
}).join('');

interface CompassDialProps {
  size: number;
  color?: ColorToken;
  className?: string;
}

/** The brand's decorative bearing ring. */
export function CompassDial({ size, color = 'border', className }: CompassDialProps): ReactElement {
  return (
    <View aria-hidden className={className} style={{ pointerEvents: 'none' }}>
      <Svg
        width={size}
        height={size}
        viewBox="-100 -100 200 200"
        fill="none"
        stroke={colors[color]}
        strokeWidth={240 / size}
      >
        <Path d={TICKS_PATH} />
        <Circle r={73} />
        <Circle r={45} />
      </Svg>
    </View>
  );
}
