import { formatLira, formatPercent } from '@kerteriz/shared/locale';
import { getNetDecline, type Offer } from '@kerteriz/shared/negotiation';
import { MONTHS_PER_YEAR } from '@kerteriz/shared/pay';
import sum from 'lodash/sum';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Badge, Card, Icon, InfoSheet, Text, useAnimatedNumber } from '../../components/ui';
import { useLanguage } from '../../locales';
import { colors } from '../../theme';
import { FigureRow } from '../pay/FigureRow';
import { PayrollYearNote } from '../pay/PayrollYearNote';
import { describeMonthlyAmounts, formatMonthAmount, formatMonthName } from './formatting';
import { MonthAxis } from './MonthAxis';

const CHART_HEIGHT = 72;
const COLUMN_PERCENT = 100 / MONTHS_PER_YEAR;
const GAP_PERCENT = 1.2;

function MonthBar({ index, fraction, isFirst }: { index: number; fraction: number; isFirst: boolean }): ReactElement {
  const height = useAnimatedNumber(Math.max(2, CHART_HEIGHT * fraction));
  return (
    <Rect
      x={`${index * COLUMN_PERCENT + GAP_PERCENT / 2}%`}
      y={CHART_HEIGHT - height}
      width={`${COLUMN_PERCENT - GAP_PERCENT}%`}
      height={height}
      rx={7}
      fill={isFirst ? colors.foreground : colors['border-strong']}
    />
  );
}

/** Pressing the card lists every month to the kuruş. */
export function MonthlyNetCard({ offer }: { offer: Offer }): ReactElement {
  const { t } = useTranslation('negotiation');
  const language = useLanguage();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { monthlyNetAmounts: amounts, startMonth } = offer;
  const { firstNet, lastNet, percent } = getNetDecline(offer);

  return (
    <>
      <Card className="gap-2" onPress={() => setIsSheetOpen(true)}>
        <View className="mb-1 flex-row flex-wrap items-center justify-between gap-2">
          <View className="shrink flex-row items-center gap-0.5">
            <Text weight="semibold" className="shrink">
              {t('chart.title')}
            </Text>
            <Icon icon={ChevronRight} size={18} color="inactive" />
          </View>
          {percent > 0 && (
            <Badge
              icon={TrendingDown}
              tone="warning"
              label={t('chart.decline', { percent: formatPercent(-percent, language) })}
            />
          )}
        </View>
        <View role="img" aria-label={describeMonthlyAmounts(amounts, language)} className="gap-2">
          <Svg width="100%" height={CHART_HEIGHT}>
            {amounts.map((amount, index) => (
              <MonthBar
                key={index}
                index={index}
                fraction={amount / Math.max(...amounts)}
                isFirst={index === startMonth - 1}
              />
            ))}
          </Svg>
          <MonthAxis />
        </View>
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="small" weight="medium">
            {formatMonthAmount(startMonth - 1, firstNet, language)}
          </Text>
          <Text variant="small" weight="medium">
            {formatMonthAmount(MONTHS_PER_YEAR - 1, lastNet, language)}
          </Text>
        </View>
        <PayrollYearNote year={offer.payrollYear} />
      </Card>
      <InfoSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('chart.title')}
        message={offer.company}
      >
        <View className="gap-2.5">
          {amounts.map(
            (amount, index) =>
              amount > 0 && (
                <FigureRow
                  key={index}
                  label={formatMonthName(index, language)}
                  value={formatLira(amount, language, 2)}
                />
              ),
          )}
          <FigureRow isTotal label={t('package.total')} value={formatLira(sum(amounts), language, 2)} />
        </View>
      </InfoSheet>
    </>
  );
}
