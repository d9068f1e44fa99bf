import { offerEntity, type Offer, type OfferTerms } from '@kerteriz/shared/negotiation';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../components/forms';
import { navigateBack } from '../../components/navigateBack';
import { QueryStatusScreen } from '../../components/QueryStatusScreen';
import { Button } from '../../components/ui';
import { useLanguage } from '../../locales';
import { useHasFeature } from '../../services/api/accountQueries';
import { useRecordDetail } from '../../services/sync/useRecords';
import { useSaveChanges } from '../../services/sync/useSaveChanges';
import { LockedNegotiationScreen } from './LockedNegotiationScreen';
import { buildOfferFormValues, offerFormSchema } from './offerForm';
import { OfferFormLayout } from './OfferFormLayout';

function EditOfferForm({ offer }: { offer: Offer }): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(offerFormSchema, buildOfferFormValues(offer, useLanguage()), `offer.${offer.id}`);
  const saveChanges = useSaveChanges(offerEntity, offer);
  const saveTerms = (terms: OfferTerms): void => {
    if (!saveChanges(terms)) return;
    form.clearDraft();
    navigateBack();
  };
  return (
    <OfferFormLayout
      title={t('actions.edit')}
      form={form}
      onSubmit={saveTerms}
      renderFooter={(submitForm) => <Button label={t('actions.save')} onPress={submitForm} />}
    />
  );
}

export function EditOfferScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRecordDetail<Offer>(offerEntity, id);
  if (!useHasFeature('negotiation')) return <LockedNegotiationScreen />;
  return query.data ? (
    <EditOfferForm offer={query.data} />
  ) : (
    <QueryStatusScreen title={t('actions.edit')} query={query} />
  );
}
