import { Canvas, Circle, Group, RadialGradient } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Text } from '../../../components/ui';
import { colors, MOTION } from '../../../theme';

/** How far the heat spreads beyond the text, in points. */
const SPREAD = 20;
const GLANCE_SIZE = { width: 170, height: 28 };
const UNIT_RADIUS = 100;
const READ_COLORS = [
  `${colors.marker}99`,
  `${colors.marker}66`,
  `${colors['glow-yellow']}CC`,
  `${colors['glow-yellow']}00`,
];
const GLANCE_COLORS = [`${colors['glow-yellow']}CC`, `${colors['glow-yellow']}00`];

interface HeatSpotProps {
  /** The position in the reading order, from 1. */
  order: number;
  /** The measured rows that are read. At least one. */
  readFrames: LayoutRectangle[];
  glancedFrames: LayoutRectangle[];
  opacity: number;
}

const styles = StyleSheet.create({ container: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' } });

function mergeFrames(frames: LayoutRectangle[]): LayoutRectangle {
  const x = Math.min(...frames.map((frame) => frame.x));
  const y = Math.min(...frames.map((frame) => frame.y));
  const right = Math.max(...frames.map((frame) => frame.x + frame.width));
  const bottom = Math.max(...frames.map((frame) => frame.y + frame.height));
  return { x, y, width: right - x, height: bottom - y };
}

/** An elliptical gradient over `frame`, with its centre offset towards the start of the line. */
function Glow({ frame, gradientColors }: { frame: LayoutRectangle; gradientColors: string[] }): ReactElement {
  const transform = [
    { translateX: frame.x + frame.width * 0.42 },
    { translateY: frame.y + frame.height / 2 },
    { scaleX: (frame.width * 0.55 + 2 * SPREAD) / UNIT_RADIUS },
    { scaleY: (frame.height / 2 + SPREAD) / UNIT_RADIUS },
  ];
  return (
    <Group transform={transform}>
      <Circle cx={0} cy={0} r={UNIT_RADIUS}>
        <RadialGradient c={{ x: 0, y: 0 }} r={UNIT_RADIUS} colors={gradientColors} />
      </Circle>
    </Group>
  );
}

/** The heat of one stop. Each has its own canvas, because one as tall as a long CV can exceed the GPU's texture size. */
export function HeatSpot({ order, readFrames, glancedFrames, opacity }: HeatSpotProps): ReactElement {
  const fadeStyle = useAnimatedStyle(() => ({ opacity: withTiming(opacity, MOTION.sheet) }), [opacity]);
  const readFrame = mergeFrames(readFrames);
  const glances = glancedFrames.map((frame) => ({ ...frame, ...GLANCE_SIZE }));
  const bounds = mergeFrames([readFrame, ...glances]);
  const top = bounds.y - SPREAD;
  return (
    <Animated.View aria-hidden style={[styles.container, { top }, fadeStyle]}>
      <Canvas style={{ height: bounds.height + 2 * SPREAD }}>
        <Group transform={[{ translateY: -top }]}>
          {glances.map((frame) => (
            <Glow key={frame.y} frame={frame} gradientColors={GLANCE_COLORS} />
          ))}
          <Glow frame={readFrame} gradientColors={READ_COLORS} />
        </Group>
      </Canvas>
      <View
        className="absolute right-3 min-w-5 items-center rounded-full bg-foreground py-0.5"
        style={{ top: readFrame.y - top + 2 }}
      >
        <Text variant="caption" weight="semibold" color="inverse">
          {order}
        </Text>
      </View>
    </Animated.View>
  );
}
