import type { Offer } from '@kerteriz/shared/negotiation';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Scale from 'lucide-react-native/icons/scale';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UpgradeButton } from '../../components/LockedView';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { AnimatedItem, Button, EmptyState, ListGroup, ListRow, Section } from '../../components/ui';
import { useHasFeature } from '../../services/api/accountQueries';
import { useOnboardingProfile } from '../onboarding/queries';
import { LockedNegotiationScreen } from './LockedNegotiationScreen';
import { OfferCard } from './OfferCard';
import { OfferComparison } from './OfferComparison';
import { useOffers } from './queries';

const KIND_ICONS = { offer: Plus, raise: TrendingUp };

function openNewOffer(kind: Offer['kind']): void {
  router.push(`/negotiation/new?kind=${kind}`);
}

function OfferList({ offers, pendingIds }: { offers: Offer[]; pendingIds: Set<string> }): ReactElement {
  const { t } = useTranslation('negotiation');
  if (offers.length === 0)
    return <EmptyState icon={Scale} title={t('list.emptyTitle')} message={t('list.emptyMessage')} />;
  return (
    <>
      <Section title={t('list.title')}>
        {offers.map((offer) => (
          <AnimatedItem key={offer.id}>
            <OfferCard offer={offer} isPending={pendingIds.has(offer.id)} />
          </AnimatedItem>
        ))}
      </Section>
      <OfferComparison offers={offers.filter(({ id, kind }) => kind === 'offer' && !pendingIds.has(id))} />
    </>
  );
}

export function NegotiationScreen(): ReactElement {
  const { t } = useTranslation('negotiation');
  const isUnlocked = useHasFeature('negotiation');
  const query = useOffers();
  const isPromotionTarget = useOnboardingProfile().data?.target === 'promotion';
  if (!isUnlocked && !query.data?.length) return <LockedNegotiationScreen />;

  const mainKind = isPromotionTarget ? 'raise' : 'offer';
  const otherKind = isPromotionTarget ? 'offer' : 'raise';
  const addButton = (
    <Button label={t(`list.${mainKind}.add`)} icon={KIND_ICONS[mainKind]} onPress={() => openNewOffer(mainKind)} />
  );
  return (
    <Screen title={t('title')} footer={isUnlocked ? addButton : <UpgradeButton feature="negotiation" />}>
      <QueryView query={query}>{(offers) => <OfferList offers={offers} pendingIds={query.pendingIds} />}</QueryView>
      {isUnlocked && query.data && (
        <ListGroup>
          <ListRow
            icon={KIND_ICONS[otherKind]}
            title={t(`list.${otherKind}.add`)}
            subtitle={t(`list.${otherKind}.detail`)}
            onPress={() => openNewOffer(otherKind)}
          />
        </ListGroup>
      )}
    </Screen>
  );
}
