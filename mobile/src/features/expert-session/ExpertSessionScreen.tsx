import { expertSessionRequestSchema, isOpenSession, type ExpertSession } from '@kerteriz/shared/expert-session';
import { formatDate } from '@kerteriz/shared/locale';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionError } from '../../components/ActionError';
import { useSchemaForm } from '../../components/forms';
import { UpgradeButton } from '../../components/LockedView';
import { CoachButton } from '../../components/OnlineButton';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ListGroup, ListRow, Section, Text } from '../../components/ui';
import { useLanguage } from '../../locales';
import { useHasFeature } from '../../services/api/accountQueries';
import { LockedExpertSession } from './LockedExpertSession';
import { useExpertSessions, useRequestExpertSession } from './queries';
import { RequestFields } from './RequestFields';
import { SessionDetails } from './SessionDetails';

const EMPTY_REQUEST = { topic: '', preferredTimes: '' };

function SessionHistory({ sessions }: { sessions: ExpertSession[] }): ReactElement | null {
  const { t } = useTranslation('expertSession');
  const language = useLanguage();
  if (sessions.length === 0) return null;
  return (
    <Section title={t('history')}>
      <ListGroup>
        {sessions.map(({ id, createdAt, topic, status }) => (
          <ListRow
            key={id}
            title={formatDate(createdAt, language, 'dayMonthYear')}
            subtitle={topic}
            value={t(`statuses.${status}`)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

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
  const footer = hasFeature ? (
    <CoachButton label={t('form.submit')} isLoading={request.isPending} onPress={form.handleSubmit(request.run)} />
  ) : (
    <UpgradeButton feature="expertSession" />
  );
  return (
    <Screen title={t('title')} footer={list && !currentSession && footer}>
      <QueryView query={sessionsQuery}>
        {({ items, nextAvailableAt }) => (
          <>
            {currentSession ? (
              <SessionDetails session={currentSession} />
            ) : (
              <>
                {hasFeature ? <RequestFields control={form.control} /> : <LockedExpertSession />}
                <ActionError action={request} />
              </>
            )}
            {hasFeature && nextAvailableAt !== null && (
              <Text variant="small" color="secondary" className="text-center">
                {t('nextAvailable', { date: formatDate(nextAvailableAt, language, 'dayMonthYear') })}
              </Text>
            )}
            <SessionHistory sessions={items.filter((session) => session !== currentSession)} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
