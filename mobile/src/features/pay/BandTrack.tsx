import type { ReactElement } from 'react';
import Svg, { Circle, Rect } from 'react-native-svg';
import { useAnimatedNumber } from '../../components/ui';
import { colors, type ColorToken } from '../../theme';

/** Each point lies at the centre of one third of the track, above its label. */
export const HALF_BAND_PERCENT = 100 / 3;

interface BandTrackProps {
  markerPercent: number;
  trackColor?: ColorToken;
}

export function BandTrack({ markerPercent, trackColor = 'border' }: BandTrackProps): ReactElement {
  const markerX = `${useAnimatedNumber(markerPercent * 10) / 10}%`;
  return (
    <Svg width="100%" height={22}>
      <Rect y={7} width="100%" height={8} rx={4} fill={colors[trackColor]} />
      <Rect
        x={`${50 - HALF_BAND_PERCENT}%`}
        y={7}
        width={`${2 * HALF_BAND_PERCENT}%`}
        height={8}
        rx={4}
        fill={colors.primary}
      />
      <Circle cx={markerX} cy={11} r={10} fill={colors.background} stroke={colors.border} />
      <Circle cx={markerX} cy={11} r={6} fill={colors.foreground} />
    </Svg>
  );
}
