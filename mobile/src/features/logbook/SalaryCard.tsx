import { formatDate, formatLira } from '@kerteriz/shared/locale';
import { calculateRealSalaries, type SalaryStep } from '@kerteriz/shared/logbook';
import { getLatestIndexEntry, type PriceIndex } from '@kerteriz/shared/pay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, CoachNote, Text, useAnimatedNumber } from '../../components/ui';
import { useLanguage } from '../../locales';
import { RealRaiseBadge } from './RaiseBadges';
import { LegendItem, SalaryChart } from './SalaryChart';

/** Draws nothing while the logbook has no salary. */
export function SalaryCard({
  steps,
  priceIndex,
}: {
  steps: SalaryStep[];
  priceIndex: PriceIndex | undefined;
}): ReactElement | null {
  const { t } = useTranslation('logbook', { keyPrefix: 'salary' });
  const language = useLanguage();
  const latestStep = steps.at(-1);
  const displayedAmount = useAnimatedNumber(latestStep?.entry.amount ?? 0);
  if (!latestStep) return null;

  const { realRaise } = latestStep;
  const month = priceIndex && formatDate(getLatestIndexEntry(priceIndex).month, language, 'monthYear');
  const sourceKey = steps.some((step) => step.realRaise?.isPartial) ? 'partialSource' : 'source';
  return (
    <Card className="gap-2">
      <View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="small" color="secondary">
            {t('title')}
          </Text>
          {realRaise && <RealRaiseBadge raise={realRaise} />}
        </View>
        <Text variant="display">{formatLira(displayedAmount, language)}</Text>
      </View>
      <SalaryChart
        salaries={steps.map(({ entry }) => ({ month: entry.date.slice(0, 7), amount: entry.amount }))}
        realSalaries={priceIndex ? calculateRealSalaries(steps, priceIndex) : []}
      />
      {month !== undefined && (
        <View className="flex-row flex-wrap gap-x-4 gap-y-1">
          <LegendItem series="nominal" label={t('nominalLegend')} />
          <LegendItem series="real" label={t('realLegend', { month })} />
        </View>
      )}
      <Text variant="caption" color="secondary">
        {month === undefined ? t('indexMissing') : t(sourceKey, { month })}
      </Text>
      {steps.length === 1 && <CoachNote text={t('addPrevious')} />}
      {realRaise && realRaise.percent < 0 && (
        <CoachNote isMuted text={t('belowInflation', { amount: formatLira(realRaise.breakEvenAmount, language) })} />
      )}
    </Card>
  );
}
