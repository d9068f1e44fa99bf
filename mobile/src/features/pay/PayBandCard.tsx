import type { PayBand } from '@kerteriz/shared/pay';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Text, useAnimatedNumber } from '../../components/ui';
import { useLanguage } from '../../locales';
import { BandBar } from './BandBar';
import { BandSourceButton } from './BandSourceButton';
import { formatPayRange } from './formatPayRange';

interface PayBandCardProps {
  band: PayBand;
  markedAmount?: number;
  children?: ReactNode;
}

export function PayBandCard({ band, markedAmount, children }: PayBandCardProps): ReactElement {
  const { t } = useTranslation('pay');
  const language = useLanguage();
  const displayedRange = { ...band.net, low: useAnimatedNumber(band.net.low), high: useAnimatedNumber(band.net.high) };
  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="small" color="secondary">
          {t('band.title')}
        </Text>
        <BandSourceButton band={band} />
      </View>
      <Text variant="title">{formatPayRange(displayedRange, language)}</Text>
      <BandBar range={band.net} markedAmount={markedAmount} />
      {children}
    </Card>
  );
}
