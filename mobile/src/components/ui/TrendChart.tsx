import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors } from '../../theme';

const HEIGHT = 72;
const PADDING = 8;
/** Keeps a change of one point from filling the chart. */
const MIN_VALUE_RANGE = 10;

interface TrendChartProps {
  /** Oldest first; at least two. */
  scores: number[];
  /** What is plotted. Screen readers hear it followed by the scores. */
  label: string;
}

export function TrendChart({ scores, label }: TrendChartProps): ReactElement {
  const [width, setWidth] = useState(0);
  const lowestScore = Math.min(...scores);
  const valueRange = Math.max(Math.max(...scores) - lowestScore, MIN_VALUE_RANGE);
  const points = scores.map((score, index) => ({
    cx: PADDING + (index / Math.max(1, scores.length - 1)) * (width - 2 * PADDING),
    cy: HEIGHT - 2 * PADDING - ((score - lowestScore) / valueRange) * (HEIGHT - 3 * PADDING),
  }));
  const linePath = `M${points.map(({ cx, cy }) => `${cx} ${cy}`).join('L')}`;
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${scores.join(', ')}`}
      style={{ height: HEIGHT }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          <Path d={`${linePath}V${HEIGHT}H${PADDING}Z`} fill={colors['primary-tint']} />
          <Path
            d={linePath}
            fill="none"
            stroke={colors.foreground}
            strokeWidth={2.5}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
          <Circle {...points.at(-1)} r={5} fill={colors.primary} stroke={colors.foreground} strokeWidth={2} />
        </Svg>
      )}
    </View>
  );
}
