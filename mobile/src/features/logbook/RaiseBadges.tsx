import { formatPercent, type Language } from '@kerteriz/shared/locale';
import type { RealRaise, SalaryStep } from '@kerteriz/shared/logbook';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge, Text, useIsLargeText } from '../../components/ui';
import { i18n, useLanguage } from '../../locales';

function getChangeTone(percent: number): 'warning' | 'success' {
  return percent < 0 ? 'warning' : 'success';
}

function formatChange(percent: number, language: Language): string {
  const fractionDigits = Math.round(percent) === 0 ? 1 : 0;
  return `${percent > 0 ? '+' : ''}${formatPercent(percent, language, fractionDigits)}`;
}

function formatRealRaise({ percent, isPartial }: RealRaise, language: Language): string {
  return i18n.t(isPartial ? 'logbook:salary.partialReal' : 'logbook:salary.real', {
    percent: formatChange(percent, language),
  });
}

export function RealRaiseBadge({ raise }: { raise: RealRaise }): ReactElement {
  const label = formatRealRaise(raise, useLanguage());
  return (
    <Badge icon={raise.percent < 0 ? TrendingDown : TrendingUp} tone={getChangeTone(raise.percent)} label={label} />
  );
}

export function RaiseBadges({ step: { nominalPercent, realRaise } }: { step: SalaryStep }): ReactElement | null {
  const language = useLanguage();
  const isLargeText = useIsLargeText();
  if (nominalPercent === null) return null;
  return (
    <View className={isLargeText ? 'flex-row flex-wrap items-center gap-x-3' : 'items-end gap-0.5'}>
      <Badge tone={getChangeTone(nominalPercent)} label={formatChange(nominalPercent, language)} />
      {realRaise && (
        <Text variant="caption" weight="medium" color={getChangeTone(realRaise.percent)}>
          {formatRealRaise(realRaise, language)}
        </Text>
      )}
    </View>
  );
}
