import { formatDate, formatLira, getIstanbulDate } from '@kerteriz/shared/locale';
import { logEntryEntity } from '@kerteriz/shared/logbook';
import type { OfferTerms } from '@kerteriz/shared/negotiation';
import type { Application } from '@kerteriz/shared/tracker';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionError } from '../../components/ActionError';
import { useSchemaForm } from '../../components/forms';
import { CoachButton } from '../../components/OnlineButton';
import { Screen } from '../../components/Screen';
import { CoachNote, playHaptic, Skeleton } from '../../components/ui';
import { useLanguage } from '../../locales';
import { useHasFeature } from '../../services/api/accountQueries';
import { useRecords, type QueryState } from '../../services/sync/useRecords';
import { useLastSalary } from '../pay/queries';
import { useApplications } from '../tracker/queries';
import { LockedNegotiationScreen } from './LockedNegotiationScreen';
import { buildOfferFormValues, offerFormSchema } from './offerForm';
import { OfferFormLayout } from './OfferFormLayout';
import { useCreateOffer, useOffers } from './queries';

type KnownTerms = Pick<OfferTerms, 'kind'> & Partial<OfferTerms>;

function NewOfferForm({ knownTerms, intro }: { knownTerms: KnownTerms; intro?: ReactNode }): ReactElement {
  const { t } = useTranslation('negotiation');
  const { kind, applicationId } = knownTerms;
  const form = useSchemaForm(
    offerFormSchema,
    buildOfferFormValues(knownTerms, useLanguage()),
    `newOffer.${applicationId ?? kind}`,
  );
  const create = useCreateOffer(({ id }) => {
    form.clearDraft();
    playHaptic('accept');
    router.replace(`/negotiation/${id}`);
  });
  return (
    <OfferFormLayout
      title={t(`form.titles.${kind}`)}
      form={form}
      intro={intro}
      onSubmit={create.run}
      renderFooter={(submitForm) => (
        <>
          <ActionError action={create} />
          <CoachButton label={t(`form.submit.${kind}`)} isLoading={create.isPending} onPress={submitForm} />
        </>
      )}
    />
  );
}

function isLoadingFirstTime({ data, fetchStatus }: QueryState<unknown>): boolean {
  return data === undefined && fetchStatus === 'fetching';
}

function FormSkeleton(): ReactElement {
  return (
    <Screen>
      <Skeleton />
    </Screen>
  );
}

function NewRaiseForm(): ReactElement {
  const { t } = useTranslation('negotiation');
  const language = useLanguage();
  const salary = useLastSalary();
  const logEntries = useRecords(logEntryEntity);
  if (isLoadingFirstTime(logEntries)) return <FormSkeleton />;
  const note = salary
    ? t('form.raiseHistory', {
        amount: formatLira(salary.amount, language),
        date: formatDate(salary.date, language, 'monthYear'),
      })
    : t('form.raiseWithoutHistory');
  return (
    <NewOfferForm
      knownTerms={{ kind: 'raise', amountType: 'net', monthlyAmount: salary?.amount ?? 0 }}
      intro={<CoachNote text={note} />}
    />
  );
}

function getApplicationTerms({ id, company, role, nextEventAt, nextEventType }: Application): KnownTerms {
  const deadline = nextEventAt && nextEventType === 'deadline' ? getIstanbulDate(new Date(nextEventAt)) : null;
  return { kind: 'offer', applicationId: id, company, role, deadline };
}

/** Opens the application's offer when it already has one. */
function ApplicationOfferForm({ applicationId }: { applicationId: string }): ReactElement {
  const offers = useOffers();
  const applications = useApplications();
  if (isLoadingFirstTime(offers) || isLoadingFirstTime(applications)) return <FormSkeleton />;
  const offer = offers.data?.find((candidate) => candidate.applicationId === applicationId);
  if (offer) return <Redirect href={`/negotiation/${offer.id}`} />;
  const application = applications.data?.find(({ id }) => id === applicationId);
  return <NewOfferForm knownTerms={application ? getApplicationTerms(application) : { kind: 'offer' }} />;
}

export function NewOfferScreen(): ReactElement {
  const { applicationId, kind } = useLocalSearchParams<{ applicationId?: string; kind?: string }>();
  if (!useHasFeature('negotiation')) return <LockedNegotiationScreen />;
  if (applicationId) return <ApplicationOfferForm applicationId={applicationId} />;
  return kind === 'raise' ? <NewRaiseForm /> : <NewOfferForm knownTerms={{ kind: 'offer' }} />;
}
