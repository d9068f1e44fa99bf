import { formatLira } from '@kerteriz/shared/locale';
import type { Offer } from '@kerteriz/shared/negotiation';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, Text } from '../../components/ui';
import { useLanguage } from '../../locales';
import { PendingBadge } from '../sync/PendingBadge';
import { formatSalary } from './formatting';
import { OfferBadges } from './OfferBadges';

/** With `isPending`, the computed figures are hidden, because they describe the terms before the queued edit. */
export function OfferCard({ offer, isPending }: { offer: Offer; isPending: boolean }): ReactElement {
  const { t } = useTranslation('negotiation');
  const language = useLanguage();
  return (
    <Card className="flex-row items-center gap-2" onPress={() => router.push(`/negotiation/${offer.id}`)}>
      <View className="flex-1 gap-1.5">
        <Text weight="semibold" numberOfLines={3}>
          {offer.company}
          <Text variant="small" weight="regular" color="secondary">{` · ${formatSalary(offer, language)}`}</Text>
        </Text>
        {isPending ? (
          <View className="self-start">
            <PendingBadge />
          </View>
        ) : (
          <>
            <View className="flex-row flex-wrap items-baseline gap-x-2">
              <Text variant="heading">{formatLira(offer.averageMonthlyNet, language)}</Text>
              <Text variant="small" color="secondary">
                {t('averageNet')}
              </Text>
            </View>
            <OfferBadges offer={offer} />
          </>
        )}
      </View>
      <Icon icon={ChevronRight} size={18} color="inactive" />
    </Card>
  );
}
