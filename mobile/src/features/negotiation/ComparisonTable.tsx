import { formatLira } from '@kerteriz/shared/locale';
import type { Offer } from '@kerteriz/shared/negotiation';
import { MONTHS_PER_YEAR } from '@kerteriz/shared/pay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Text, useIsLargeText } from '../../components/ui';
import { useLanguage } from '../../locales';
import { SERIES_STROKES, type OfferPair } from './ComparisonChart';
import { formatMonthName, formatSalary } from './formatting';
import { PACKAGE_COMPONENTS } from './PackageCard';

const MAX_CELL_FONT_SCALE = 1.4;

interface ComparisonRowProps {
  label: string;
  offers: OfferPair;
  getValue: (offer: Offer) => number;
  /** Lira by default. */
  formatValue?: (value: number) => string;
}

/** Highlights the higher value. Draws nothing when both values are 0. */
function ComparisonRow({ label, offers, getValue, formatValue }: ComparisonRowProps): ReactElement | null {
  const language = useLanguage();
  const isStacked = useIsLargeText();
  const values = offers.map(getValue);
  if (values.every((value) => value === 0)) return null;
  const formatCell = formatValue ?? ((amount) => (amount > 0 ? formatLira(amount, language) : '–'));
  return (
    <View accessible className="flex-row flex-wrap items-center gap-1 border-t border-border py-1.5">
      <Text variant="caption" color="secondary" className={isStacked ? 'w-full' : 'w-[26%]'}>
        {label}
      </Text>
      {values.map((value, index) => {
        const isHigher = value > Math.min(...values);
        return (
          <View key={index} className={`flex-1 items-center rounded-lg py-1.5 ${isHigher ? 'bg-primary-tint' : ''}`}>
            <Text
              variant="small"
              weight={isHigher ? 'semibold' : 'regular'}
              maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
            >
              {formatCell(value)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

function ComparisonHeader({ offers }: { offers: OfferPair }): ReactElement {
  const language = useLanguage();
  const isStacked = useIsLargeText();
  return (
    <View className="flex-row gap-1 pb-2">
      {!isStacked && <View className="w-[26%]" />}
      {offers.map((offer, index) => (
        <View key={offer.id} accessible className="flex-1 items-center gap-0.5">
          <Svg width={29} height={8}>
            <Line x2={29} y1={4} y2={4} {...SERIES_STROKES[index]} />
          </Svg>
          <Text variant="small" weight="semibold" numberOfLines={2} className="text-center">
            {offer.company}
          </Text>
          <Text variant="caption" color="secondary" className="text-center">
            {formatSalary(offer, language)}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function ComparisonTable({ offers }: { offers: OfferPair }): ReactElement {
  const { t } = useTranslation('negotiation');
  const language = useLanguage();
  return (
    <View>
      <ComparisonHeader offers={offers} />
      {[0, MONTHS_PER_YEAR - 1].map((monthIndex) => (
        <ComparisonRow
          key={monthIndex}
          offers={offers}
          label={t('comparison.monthNet', { month: formatMonthName(monthIndex, language) })}
          getValue={(offer) => offer.monthlyNetAmounts[monthIndex] ?? 0}
        />
      ))}
      {PACKAGE_COMPONENTS.map((name) => (
        <ComparisonRow
          key={name}
          offers={offers}
          label={t(`package.${name}`)}
          getValue={(offer) => offer.annualPackage[name]}
        />
      ))}
      <ComparisonRow offers={offers} label={t('package.title')} getValue={(offer) => offer.annualPackage.total} />
      <ComparisonRow
        offers={offers}
        label={t('package.healthInsurance')}
        getValue={(offer) => Number(offer.hasHealthInsurance)}
        formatValue={(value) => t(value ? 'package.included' : 'package.notIncluded')}
      />
      <ComparisonRow
        offers={offers}
        label={t('package.raises')}
        getValue={(offer) => offer.raisesPerYear}
        formatValue={String}
      />
    </View>
  );
}
