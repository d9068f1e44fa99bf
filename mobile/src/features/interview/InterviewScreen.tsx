import type { PersonaMap } from '@kerteriz/shared/home';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryStatusScreen } from '../../components/QueryStatusScreen';
import { useHasFeature } from '../../services/api/accountQueries';
import { useOptionalApiQuery } from '../../services/api/useApiQuery';
import { useApplications } from '../tracker/queries';
import { LockedInterview } from './LockedInterview';
import { useMockSessions, useQuestionSets } from './queries';
import { CompletedSessions } from './SessionHistory';
import { SetupView } from './SetupView';

export function InterviewScreen(): ReactElement {
  const { t } = useTranslation('interview');
  const { applicationId } = useLocalSearchParams<{ applicationId?: string }>();
  const setsQuery = useQuestionSets();
  const sessionsQuery = useMockSessions();
  const applicationsQuery = useApplications();
  const personaQuery = useOptionalApiQuery<PersonaMap>('/persona-map');
  const sessions = sessionsQuery.data?.items ?? [];

  if (!useHasFeature('mockInterview')) {
    return (
      <LockedInterview>
        <CompletedSessions sessions={sessions} />
      </LockedInterview>
    );
  }

  // The form takes its defaults from these, so it waits for them.
  const requiredQueries = [setsQuery, sessionsQuery, ...(applicationId ? [applicationsQuery] : [])];
  const awaitedQuery = requiredQueries.find(({ data }) => data === undefined);
  if (awaitedQuery || (personaQuery.isLoading && !personaQuery.isFetched)) {
    return <QueryStatusScreen title={t('title')} query={awaitedQuery ?? personaQuery} />;
  }
  const application = applicationsQuery.data?.find(({ id }) => id === applicationId);
  return (
    <SetupView
      key={application?.id}
      sets={setsQuery.data?.items ?? []}
      sessions={sessions}
      application={application}
      defaultRole={application?.role ?? sessions[0]?.role ?? personaQuery.data?.target.title ?? ''}
    />
  );
}
