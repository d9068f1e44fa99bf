import { formatLira } from '@kerteriz/shared/locale';
import type { PayRange } from '@kerteriz/shared/pay';
import clamp from 'lodash/clamp';
import mapValues from 'lodash/mapValues';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/ui';
import { useLanguage } from '../../locales';
import { BandTrack, HALF_BAND_PERCENT } from './BandTrack';

export const RANGE_POINTS = ['low', 'typical', 'high'] as const;

function getMarkerPercent(amount: number, { low, typical, high }: PayRange): number {
  const halfBandAmount = Math.max(1, amount < typical ? typical - low : high - typical);
  return clamp(50 + (HALF_BAND_PERCENT * (amount - typical)) / halfBandAmount, 5, 95);
}

interface BandBarProps {
  range: PayRange;
  /** Without it, the marker shows the typical amount. */
  markedAmount?: number;
}

export function BandBar({ range, markedAmount }: BandBarProps): ReactElement {
  const { t } = useTranslation('pay');
  const language = useLanguage();
  const amounts = mapValues(range, (amount) => formatLira(amount, language));
  const descriptions: string[] = [t('band.description', amounts)];
  if (markedAmount !== undefined)
    descriptions.push(t('band.markerDescription', { amount: formatLira(markedAmount, language) }));
  return (
    <View accessible role="img" aria-label={descriptions.join(' ')} className="gap-1">
      <BandTrack markerPercent={getMarkerPercent(markedAmount ?? range.typical, range)} />
      <View className="flex-row">
        {RANGE_POINTS.map((point) => (
          <View key={point} className="flex-1 items-center">
            <Text variant="caption" color="secondary" maxFontSizeMultiplier={1.3}>
              {t(`band.points.${point}`)}
            </Text>
            <Text variant="caption" weight="semibold" maxFontSizeMultiplier={1.3}>
              {amounts[point]}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
