import type { Offer } from '@kerteriz/shared/negotiation';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/ui';
import { useLanguage } from '../../locales';
import { BandBar } from '../pay/BandBar';
import { BandSourceButton } from '../pay/BandSourceButton';
import { formatBandQuery } from '../pay/careerChoices';
import { AverageNet } from './AverageNet';
import { formatSalary } from './formatting';
import { OfferBadges } from './OfferBadges';

export function OfferSummary({ offer }: { offer: Offer }): ReactElement {
  const language = useLanguage();
  return (
    <View className="gap-2">
      <View>
        <Text variant="small" color="secondary">
          {offer.company} · {formatSalary(offer, language)}
        </Text>
        <AverageNet amount={offer.averageMonthlyNet} variant="figure" />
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
