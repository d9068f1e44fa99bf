import { formatLira } from '@kerteriz/shared/locale';
import type { Offer } from '@kerteriz/shared/negotiation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text, useAnimatedNumber } from '../../components/ui';
import { useLanguage } from '../../locales';
import { BandBar } from '../pay/BandBar';
import { BandSourceButton } from '../pay/BandSourceButton';
import { formatBandQuery } from '../pay/careerChoices';
import { formatSalary } from './formatting';
import { OfferBadges } from './OfferBadges';

export function OfferSummary({ offer }: { offer: Offer }): ReactElement {
  const { t } = useTranslation('negotiation');
  const language = useLanguage();
  const averageNet = useAnimatedNumber(offer.averageMonthlyNet);
  return (
    <View className="gap-2">
      <View>
        <Text variant="small" color="secondary">
          {offer.company} · {formatSalary(offer, language)}
        </Text>
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="figure">{formatLira(averageNet, language)}</Text>
          <Text variant="small" color="secondary">
            {t('averageNet')}
          </Text>
        </View>
      </View>
      <OfferBadges offer={offer} />
      <View className="mt-2 flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="small" color="secondary" className="shrink">
          {formatBandQuery(offer.band, language)}
        </Text>
        <BandSourceButton band={offer.band} />
      </View>
      <BandBar range={offer.band.net} markedAmount={offer.averageMonthlyNet} />
    </View>
  );
}
