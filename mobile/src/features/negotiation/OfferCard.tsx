import type { Offer } from '@kerteriz/shared/negotiation';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Icon, ListRowContent } from '../../components/ui';
import { useLanguage } from '../../locales';
import { PendingBadge } from '../sync/PendingBadge';
import { CompanyTile } from '../tracker/CompanyTile';
import { AverageNet } from './AverageNet';
import { formatSalary } from './formatting';
import { OfferBadges } from './OfferBadges';

/** With `isPending`, the computed figures are hidden, because they describe the terms before the queued edit. */
export function OfferCard({ offer, isPending }: { offer: Offer; isPending: boolean }): ReactElement {
  const language = useLanguage();
  return (
    <Card className="gap-2" onPress={() => router.push(`/negotiation/${offer.id}`)}>
      <View className="flex-row items-center gap-3">
        <ListRowContent
          leading={<CompanyTile company={offer.company} />}
          title={offer.company}
          subtitle={formatSalary(offer, language)}
          trailing={<Icon icon={ChevronRight} size={18} color="inactive" />}
        />
      </View>
      {isPending ? (
        <View className="self-start">
          <PendingBadge />
        </View>
      ) : (
        <>
          <AverageNet amount={offer.averageMonthlyNet} variant="title" />
          <OfferBadges offer={offer} />
        </>
      )}
    </Card>
  );
}
