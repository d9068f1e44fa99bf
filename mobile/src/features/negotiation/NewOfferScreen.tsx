import { formatDate, formatLira, getIstanbulDate } from '@kerteriz/shared/locale';
import { logEntryEntity } from '@kerteriz/shared/logbook';
import { isOpenOffer, type OfferTerms } from '@kerteriz/shared/negotiation';
import type { Application } from '@kerteriz/shared/tracker';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import pick from 'lodash/pick';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionError } from '../../components/ActionError';
import { useSchemaForm } from '../../components/forms';
import { CoachButton } from '../../components/OnlineButton';
import { QueryStatusScreen } from '../../components/QueryStatusScreen';
import { playHaptic } from '../../components/ui';
import { useLanguage } from '../../locales';
import { useHasFeature } from '../../services/api/accountQueries';
import { useRecords } from '../../services/sync/useRecords';
import { useLastSalary } from '../logbook/queries';
import { useApplications } from '../tracker/queries';
import { LockedNegotiationScreen } from './LockedNegotiationScreen';
import { buildOfferFormValues, offerFormSchema } from './offerForm';
import { OfferFormLayout } from './OfferFormLayout';
import { useCreateOffer, useOffers } from './queries';

type KnownTerms = Pick<OfferTerms, 'kind'> & Partial<OfferTerms>;

/** Returns the alternatives that the user stated with the latest open offer. */
function useStatedAlternatives(kind: OfferTerms['kind']): Partial<OfferTerms> {
  const latestOffer = useOffers().data?.find((offer) => isOpenOffer(offer, getIstanbulDate(new Date())));
  return kind === 'offer' ? pick(latestOffer, 'currentSalary', 'canKeepSearching') : {};
}

function NewOfferForm({ knownTerms, note }: { knownTerms: KnownTerms; note?: string }): ReactElement {
  const { t } = useTranslation('negotiation');
  const { kind, applicationId } = knownTerms;
  const initialValues = buildOfferFormValues({ ...useStatedAlternatives(kind), ...knownTerms }, useLanguage());
  const form = useSchemaForm(offerFormSchema, initialValues, `newOffer.${applicationId ?? kind}`);
  const create = useCreateOffer(({ id }) => {
    form.clearDraft();
    playHaptic('accept');
    router.replace(`/negotiation/${id}`);
  });
  return (
    <OfferFormLayout
      title={t(`form.titles.${kind}`)}
      form={form}
      note={note ?? t('form.offerIntro')}
      onSubmit={create.run}
      renderFooter={(submitForm) => (
        <>
          <ActionError action={{ ...create, retry: submitForm }} />
          <CoachButton label={t(`form.submit.${kind}`)} isLoading={create.isPending} onPress={submitForm} />
        </>
      )}
    />
  );
}

function NewRaiseForm(): ReactElement {
  const { t } = useTranslation('negotiation');
  const language = useLanguage();
  const salary = useLastSalary();
  const logEntries = useRecords(logEntryEntity);
  if (!logEntries.data) return <QueryStatusScreen title={t('form.titles.raise')} query={logEntries} />;
  const note = salary
    ? t('form.raiseHistory', {
        amount: formatLira(salary.amount, language),
        date: formatDate(salary.date, language, 'monthYear'),
      })
    : t('form.raiseWithoutHistory');
  return (
    <NewOfferForm knownTerms={{ kind: 'raise', amountType: 'net', monthlyAmount: salary?.amount ?? 0 }} note={note} />
  );
}

function getApplicationTerms({ id, company, role, nextEventAt, nextEventType }: Application): KnownTerms {
  const deadline = nextEventAt && nextEventType === 'deadline' ? getIstanbulDate(new Date(nextEventAt)) : null;
  return { kind: 'offer', applicationId: id, company, role, deadline };
}

/** Opens the application's offer when it already has one. */
function ApplicationOfferForm({ applicationId }: { applicationId: string }): ReactElement {
  const { t } = useTranslation('negotiation');
  const offers = useOffers();
  const applications = useApplications();
  if (!offers.data || !applications.data) {
    return <QueryStatusScreen title={t('form.titles.offer')} query={offers.data ? applications : offers} />;
  }
  const offer = offers.data.find((candidate) => candidate.applicationId === applicationId);
  if (offer) return <Redirect href={`/negotiation/${offer.id}`} />;
  const application = applications.data.find(({ id }) => id === applicationId);
  return <NewOfferForm knownTerms={application ? getApplicationTerms(application) : { kind: 'offer' }} />;
}

export function NewOfferScreen(): ReactElement {
  const { applicationId, kind } = useLocalSearchParams<{ applicationId?: string; kind?: string }>();
  if (!useHasFeature('negotiation')) return <LockedNegotiationScreen />;
  if (applicationId) return <ApplicationOfferForm applicationId={applicationId} />;
  return kind === 'raise' ? <NewRaiseForm /> : <NewOfferForm knownTerms={{ kind: 'offer' }} />;
}
