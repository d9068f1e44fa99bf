import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Text } from '../../components/ui';
import { colors } from '../../theme';

const HEIGHT = 58;
const PADDING = 13;
/** Where the first and second gap lie between the personas. */
const GAP_FRACTIONS = [0.35, 0.7] as const;

/** The curve from the current persona to the target, with a marker for each of at most two gaps. */
export function PersonaPath({ gaps: [nextGap, laterGap] }: { gaps: string[] }): ReactElement {
  const [width, setWidth] = useState(0);
  const getPoint = (fraction: number): { cx: number; cy: number } => ({
    cx: PADDING + fraction * (width - 2 * PADDING),
    cy: HEIGHT - PADDING - fraction * (HEIGHT - 2 * PADDING),
  });
  function buildCurve(startFraction: number, endFraction: number): string {
    const [start, end] = [getPoint(startFraction), getPoint(endFraction)];
    const middleX = (start.cx + end.cx) / 2;
    return `M${start.cx} ${start.cy}C${middleX} ${start.cy} ${middleX} ${end.cy} ${end.cx} ${end.cy}`;
  }

  const [nextFraction, laterFraction] = GAP_FRACTIONS;
  const fullPath = buildCurve(0, nextFraction) + buildCurve(nextFraction, laterFraction) + buildCurve(laterFraction, 1);
  return (
    <View>
      {nextGap ? (
        <Text variant="caption" weight="semibold" className="-mb-4 w-[72%] text-center">
          {nextGap}
        </Text>
      ) : null}
      <View style={{ height: HEIGHT }} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        {width > 0 && (
          <Svg width={width} height={HEIGHT} fill="none" strokeWidth={2.5} strokeLinecap="round">
            <Path d={fullPath} stroke={colors['border-strong']} strokeDasharray="1 7" />
            {nextGap ? (
              <>
                <Circle {...getPoint(nextFraction)} r={13} fill={colors.inserted} />
                <Path d={buildCurve(0, nextFraction)} stroke={colors.foreground} />
                <Circle {...getPoint(nextFraction)} r={8} fill={colors.primary} stroke={colors.foreground} />
              </>
            ) : null}
            {laterGap ? (
              <Circle
                {...getPoint(laterFraction)}
                r={5}
                fill={colors.background}
                stroke={colors.inactive}
                strokeWidth={2}
              />
            ) : null}
            <Circle {...getPoint(0)} r={9} fill={colors.foreground} />
            <Circle {...getPoint(1)} r={9} fill={colors.background} stroke={colors.foreground} />
          </Svg>
        )}
      </View>
      {laterGap ? (
        <Text variant="caption" color="secondary" className="-mt-6 ml-[42%] w-[54%] text-center">
          {laterGap}
        </Text>
      ) : null}
    </View>
  );
}
