import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { colors } from '../../theme';

interface EdgeFadeProps {
  edge: 'top' | 'bottom';
  gradientHeight: number;
  /** The part between the gradient and the bottom edge, which hides the content. */
  opaqueHeight?: number;
}

/** Fades scrolling content out under the header (`top`) or under the footer and tab bar (`bottom`). */
export const EdgeFade = memo(function EdgeFade({
  edge,
  gradientHeight,
  opaqueHeight = 0,
}: EdgeFadeProps): ReactElement {
  const { background, transparent } = colors;
  const height = gradientHeight + opaqueHeight;
  return (
    <View className="absolute inset-x-0" style={{ [edge]: 0, height, pointerEvents: 'none' }}>
      <LinearGradient
        colors={edge === 'top' ? [background, transparent] : [transparent, background]}
        locations={[0, gradientHeight / height]}
        style={{ height }}
      />
    </View>
  );
});
