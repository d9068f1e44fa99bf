import { formatLira } from '@kerteriz/shared/locale';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text, useAnimatedNumber } from '../../components/ui';
import { useLanguage } from '../../locales';

export function AverageNet({ amount, variant }: { amount: number; variant: 'figure' | 'title' }): ReactElement {
  const { t } = useTranslation('negotiation');
  const amountText = formatLira(useAnimatedNumber(amount), useLanguage());
  return (
    <View className="flex-row flex-wrap items-baseline gap-x-2">
      <Text variant={variant}>{amountText}</Text>
      <Text variant="small" color="secondary">
        {t('averageNet')}
      </Text>
    </View>
  );
}
