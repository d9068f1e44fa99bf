import { formatPercent, type Language } from '@kerteriz/shared/locale';
import type { RealRaise, SalaryStep } from '@kerteriz/shared/logbook';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/ui';
import { useLanguage } from '../../locales';

function formatChange(percent: number, language: Language): string {
  const fractionDigits = Math.round(percent) === 0 ? 1 : 0;
  return `${percent > 0 ? '+' : ''}${formatPercent(percent, language, fractionDigits)}`;
}

export function RealRaiseBadge({ raise: { percent, isPartial } }: { raise: RealRaise }): ReactElement {
  const { t } = useTranslation('logbook');
  const language = useLanguage();
  return (
    <Badge
      icon={percent < 0 ? TrendingDown : TrendingUp}
      tone={percent < 0 ? 'warning' : 'success'}
      label={t(isPartial ? 'salary.partialReal' : 'salary.real', { percent: formatChange(percent, language) })}
    />
  );
}

export function RaiseBadges({ step: { nominalPercent, realRaise } }: { step: SalaryStep }): ReactElement | null {
  const language = useLanguage();
  if (nominalPercent === null) return null;
  return (
    <View className="max-w-[45%] items-end gap-1">
      <Badge tone={nominalPercent < 0 ? 'warning' : 'success'} label={formatChange(nominalPercent, language)} />
      {realRaise && <RealRaiseBadge raise={realRaise} />}
    </View>
  );
}
