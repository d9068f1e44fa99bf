import { formatDate } from '@kerteriz/shared/locale';
import { findPlanWithHigherLimit, getMonthlyLimit, METERS, type Meter as MeterName } from '@kerteriz/shared/plans';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Meter, Text } from '../../components/ui';
import { useLanguage } from '../../locales';
import { useUsage, useUser } from '../../services/api/accountQueries';

export function UsageMeter({ meter, ...props }: { meter: MeterName; label?: string }): ReactElement {
  const { t } = useTranslation(['billing', 'common']);
  const { plan } = useUser();
  const usedCount = useUsage().data?.[meter];
  const limit = getMonthlyLimit(plan, meter);
  const { label = t(`entitlements.${meter}`) } = props;
  const higherPlan = findPlanWithHigherLimit(plan, meter);
  if (limit === 0 && higherPlan) {
    const valueText = t('usage.notIncluded', { plan: t(`common:plans.${higherPlan}`) });
    return <Meter label={label} valueText={valueText} fraction={0} />;
  }
  const fraction = (usedCount ?? 0) / limit;
  return (
    <Meter
      label={label}
      valueText={`${usedCount ?? '–'} / ${limit}`}
      fraction={fraction}
      color={fraction >= 1 ? 'marker' : 'foreground'}
    />
  );
}

export function UsageMeters(): ReactElement {
  const { t } = useTranslation('billing');
  const language = useLanguage();
  const { data: usage, isFetching } = useUsage();
  return (
    <>
      {METERS.map((meter) => (
        <UsageMeter key={meter} meter={meter} />
      ))}
      {(usage !== undefined || !isFetching) && (
        <Text variant="caption" color="secondary">
          {usage ? t('usage.resets', { date: formatDate(usage.resetDate, language) }) : t('usage.unavailable')}
        </Text>
      )}
    </>
  );
}
