import { expertSessionRequestSchema, isOpenSession } from '@kerteriz/shared/expert-session';
import { formatDate } from '@kerteriz/shared/locale';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionError } from '../../components/ActionError';
import { useSchemaForm } from '../../components/forms';
import { UpgradeButton } from '../../components/LockedView';
import { CoachButton } from '../../components/OnlineButton';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/ui';
import { useLanguage } from '../../locales';
import { useHasFeature } from '../../services/api/accountQueries';
import { LockedExpertSession } from './LockedExpertSession';
import { PastSessions } from './PastSessions';
import { useExpertSessions, useRequestExpertSession } from './queries';
import { RequestFields } from './RequestFields';
import { SessionDetails } from './SessionDetails';

const EMPTY_REQUEST = { topic: '', preferredTimes: '' };

/** Shows the open or this year's session; otherwise the request form, or the locked view below Premium. */
export function ExpertSessionScreen(): ReactElement {
  const { t } = useTranslation('expertSession');
  const language = useLanguage();
  const hasFeature = useHasFeature('expertSession');
  const sessionsQuery = useExpertSessions();
  const form = useSchemaForm(expertSessionRequestSchema, EMPTY_REQUEST, 'expertSession.request');
  const request = useRequestExpertSession(() => {
    form.reset(EMPTY_REQUEST);
    form.clearDraft();
  });

  const list = sessionsQuery.data;
  const currentSession = list?.items.find((session) =>
    list.nextAvailableAt ? session.status !== 'cancelled' : isOpenSession(session),
  );
  const submitRequest = form.handleSubmit(request.run);
  const requestView = hasFeature ? <RequestFields control={form.control} /> : <LockedExpertSession />;
  const footer = hasFeature ? (
    <>
      <ActionError action={{ ...request, retry: submitRequest }} />
      <CoachButton label={t('form.submit')} isLoading={request.isPending} onPress={submitRequest} />
    </>
  ) : (
    <UpgradeButton feature="expertSession" />
  );
  return (
    <Screen title={t('title')} footer={list && !currentSession && footer}>
      <QueryView query={sessionsQuery}>
        {({ items, nextAvailableAt }) => (
          <>
            {currentSession ? <SessionDetails session={currentSession} /> : requestView}
            {hasFeature && nextAvailableAt !== null && (
              <Text variant="small" color="secondary" className="text-center">
                {t('nextAvailable', { date: formatDate(nextAvailableAt, language, 'dayMonthYear') })}
              </Text>
            )}
            <PastSessions sessions={items.filter((session) => session !== currentSession)} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
