import { useId, type ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion, type SharedValue } from 'react-native-reanimated';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { colors, type ColorToken } from '../../theme';

interface GlowLayerShape {
  color: ColorToken;
  left: DimensionValue;
  width: DimensionValue;
  height: DimensionValue;
  /** How much taller the layer is at full level. */
  gain: number;
}

const LAYERS: GlowLayerShape[] = [
  { color: 'glow-coral', left: '-38%', width: '90%', height: '78%', gain: 0.25 },
  { color: 'glow-green', left: '62%', width: '80%', height: '72%', gain: 0.3 },
  { color: 'glow-yellow', left: '-12%', width: '80%', height: '86%', gain: 0.45 },
  { color: 'glow-blue', left: '38%', width: '80%', height: '80%', gain: 0.5 },
  { color: 'glow-purple', left: '16%', width: '74%', height: '100%', gain: 0.65 },
];

interface VoiceGlowProps {
  /** The loudness of the voice, from 0 to 1. Without `level`, the glow is static. */
  level?: SharedValue<number>;
  height?: DimensionValue;
}

function GlowLayer({ color, gain, level, ...frame }: GlowLayerShape & Pick<VoiceGlowProps, 'level'>): ReactElement {
  const gradientId = `glow${useId().replace(/\W/g, '')}`;
  const motionGain = useReducedMotion() ? 0 : gain;
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: 1 + motionGain * (level?.get() ?? 0) }] }));
  return (
    <Animated.View style={[{ position: 'absolute', bottom: 0, transformOrigin: 'bottom', ...frame }, scaleStyle]}>
      <Svg width="100%" height="100%" viewBox="0 0 200 100" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id={gradientId} cx={100} cy={100} r={100} gradientUnits="userSpaceOnUse">
            <Stop offset={0} stopColor={colors[color]} stopOpacity={0.72} />
            <Stop offset={0.35} stopColor={colors[color]} stopOpacity={0.45} />
            <Stop offset={0.7} stopColor={colors[color]} stopOpacity={0.13} />
            <Stop offset={1} stopColor={colors[color]} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={200} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </Animated.View>
  );
}

/** A five-colour glow that rises from the bottom of its parent, which must hide its overflow. */
export function VoiceGlow({ level, height = '100%' }: VoiceGlowProps): ReactElement {
  return (
    <View aria-hidden className="absolute inset-x-0 bottom-0" style={{ height, pointerEvents: 'none' }}>
      {LAYERS.map((layer) => (
        <GlowLayer key={layer.color} {...layer} level={level} />
      ))}
    </View>
  );
}
