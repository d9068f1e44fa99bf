import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { colors } from '../../theme';

export function LogoMark({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 32 32" strokeLinecap="round" strokeLinejoin="round">
        <Rect width={32} height={32} rx={9} fill={colors.primary} />
        <Path d="M18 6.7A9.5 9.5 0 1 0 25.3 14" fill="none" stroke={colors.foreground} strokeWidth={2.2} />
        <Path
          d="M23.6 8.4 12 14l4.3 1.7L18 20z"
          fill={colors.foreground}
          stroke={colors.foreground}
          strokeWidth={1.4}
        />
      </Svg>
    </View>
  );
}
