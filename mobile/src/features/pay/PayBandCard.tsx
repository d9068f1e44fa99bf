import { formatLira } from '@kerteriz/shared/locale';
import type { PayBand } from '@kerteriz/shared/pay';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Text } from '../../components/ui';
import { useLanguage } from '../../locales';
import { BandBar } from './BandBar';
import { BandSourceButton } from './BandSourceButton';

interface PayBandCardProps {
  band: PayBand;
  markedAmount?: number;
  children?: ReactNode;
}

export function PayBandCard({ band, markedAmount, children }: PayBandCardProps): ReactElement {
  const { t } = useTranslation('pay');
  const language = useLanguage();
  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="small" color="secondary">
          {t('band.title')}
        </Text>
        <BandSourceButton band={band} />
      </View>
      <Text variant="title">
        {formatLira(band.net.low, language)} – {formatLira(band.net.high, language)}
      </Text>
      <BandBar range={band.net} markedAmount={markedAmount} />
      {children}
    </Card>
  );
}
