import { formatLira } from '@kerteriz/shared/locale';
import type { Offer } from '@kerteriz/shared/negotiation';
import { MONTHS_PER_YEAR } from '@kerteriz/shared/pay';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';
import { Text } from '../../components/ui';
import { useLanguage } from '../../locales';
import { colors } from '../../theme';
import { describeMonthlyAmounts } from './formatting';
import { MonthAxis } from './MonthAxis';

export type OfferPair = [Offer, Offer];

/** The dash pattern tells the two offers apart without colour. */
export const SERIES_STROKES = [
  { stroke: colors.foreground, strokeWidth: 3 },
  { stroke: colors.marker, strokeWidth: 3, strokeDasharray: '7 4' },
];

const CHART_HEIGHT = 104;
const VERTICAL_INSET = 8;

/** A step chart of monthly net pay. Its axis runs from the lowest to the highest amount, which label it. */
export function ComparisonChart({ offers }: { offers: OfferPair }): ReactElement {
  const language = useLanguage();
  const [width, setWidth] = useState(0);
  const paidAmounts = offers.flatMap((offer) => offer.monthlyNetAmounts).filter((amount) => amount > 0);
  const [minAmount, maxAmount] = [Math.min(...paidAmounts), Math.max(...paidAmounts)];
  const monthWidth = width / MONTHS_PER_YEAR;

  function formatStep(amount: number, monthIndex: number): string {
    if (amount === 0) return '';
    const y =
      VERTICAL_INSET +
      ((CHART_HEIGHT - 2 * VERTICAL_INSET) * (maxAmount - amount)) / Math.max(1, maxAmount - minAmount);
    return `${monthIndex * monthWidth},${y} ${(monthIndex + 1) * monthWidth},${y}`;
  }
  const description = offers
    .map(({ company, monthlyNetAmounts }) => `${company}: ${describeMonthlyAmounts(monthlyNetAmounts, language)}`)
    .join('. ');
  return (
    <View accessible role="img" aria-label={description} className="flex-row gap-2">
      <View className="justify-between" style={{ height: CHART_HEIGHT }}>
        {[...new Set([maxAmount, minAmount])].map((amount) => (
          <Text key={amount} variant="caption" color="secondary" maxFontSizeMultiplier={1.2}>
            {formatLira(amount, language)}
          </Text>
        ))}
      </View>
      <View className="flex-1 gap-1" onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <Svg width="100%" height={CHART_HEIGHT}>
          {offers.map((offer, index) => (
            <Polyline
              key={offer.id}
              points={offer.monthlyNetAmounts.map(formatStep).join(' ').trim()}
              fill="none"
              strokeLinejoin="round"
              {...SERIES_STROKES[index]}
            />
          ))}
        </Svg>
        <MonthAxis />
      </View>
    </View>
  );
}
