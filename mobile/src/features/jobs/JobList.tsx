import { router } from 'expo-router';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryStatusPane } from '../../components/QueryStatusPane';
import { RecordList } from '../../components/RecordList';
import { Button, EmptyState } from '../../components/ui';
import { useApplications } from '../tracker/queries';
import { JobCard } from './JobCard';
import { useJobs } from './queries';

/** The analysed postings, newest first. It scrolls itself. */
export function JobList(): ReactElement {
  const { t } = useTranslation('jobs');
  const jobs = useJobs();
  const trackedJobIds = new Set(useApplications().data?.map((application) => application.jobId));
  if (jobs.data?.length) {
    return (
      <RecordList
        data={jobs.data}
        renderItem={({ item }) => <JobCard job={item} isTracked={trackedJobIds.has(item.id)} />}
      />
    );
  }
  return (
    <QueryStatusPane query={jobs}>
      <EmptyState icon={ScanSearch} title={t('list.emptyTitle')} message={t('list.emptyMessage')}>
        <Button label={t('list.add')} icon={ClipboardPaste} onPress={() => router.push('/postings/new')} />
      </EmptyState>
    </QueryStatusPane>
  );
}
