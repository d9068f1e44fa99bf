import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors } from '../../theme';

/** Fades scrolling content out under the header (`top`) or under the footer and tab bar (`bottom`). */
export function EdgeFade({ edge, height }: { edge: 'top' | 'bottom'; height: number }): ReactElement {
  const { background, transparent } = colors;
  return (
    <View className="absolute inset-x-0" style={{ [edge]: 0, height, pointerEvents: 'none' }}>
      <LinearGradient
        colors={edge === 'top' ? [background, transparent] : [transparent, background, background, background]}
        style={{ height }}
      />
    </View>
  );
}
