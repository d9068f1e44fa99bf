import { jobEntity, type Job } from '@kerteriz/shared/jobs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, ListGroup, SwitchRow, useToast } from '../../components/ui';
import { useRecordWriter } from '../../services/sync/useRecordWriter';
import { useApplications, useApplicationWriter } from './queries';

interface DeleteJobSheetProps {
  job: Job;
  isOpen: boolean;
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteJobSheet({ job, isOpen, onClose, onDeleted }: DeleteJobSheetProps): ReactElement {
  const { t } = useTranslation(['tracker', 'common']);
  const showToast = useToast();
  const jobWriter = useRecordWriter(jobEntity);
  const applicationWriter = useApplicationWriter();
  const applications = useApplications().data?.filter((application) => application.jobId === job.id) ?? [];
  const [deletesApplications, setDeletesApplications] = useState(true);
  if (!isOpen && !deletesApplications) setDeletesApplications(true);

  function deleteJob(): void {
    const deletedApplications = deletesApplications ? applications : [];
    onClose();
    if (!jobWriter.deleteRecord(job)) return;
    for (const application of deletedApplications) applicationWriter.deleteRecord(application);
    showToast(t('deleteJob.deleted'), {
      label: t('common:actions.undo'),
      onPress() {
        jobWriter.restoreRecord(job);
        for (const application of deletedApplications) applicationWriter.restoreRecord(application);
      },
    });
    onDeleted?.();
  }

  return (
    <ConfirmSheet
      {...{ isOpen, onClose }}
      title={t('deleteJob.title')}
      message={t('deleteJob.message')}
      confirmLabel={t('deleteJob.confirm')}
      isDestructive
      onConfirm={deleteJob}
    >
      {applications.length > 0 && (
        <ListGroup>
          <SwitchRow
            title={t('deleteJob.withApplication')}
            subtitle={t(deletesApplications ? 'deleteJob.deletesApplication' : 'deleteJob.keepsApplication')}
            isOn={deletesApplications}
            onChange={setDeletesApplications}
          />
        </ListGroup>
      )}
    </ConfirmSheet>
  );
}
