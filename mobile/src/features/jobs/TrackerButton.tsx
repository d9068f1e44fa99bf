import type { Job, JobFields } from '@kerteriz/shared/jobs';
import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Button, IconButton, playHaptic, Sheet, useToast } from '../../components/ui';
import { useApplications, useApplicationWriter } from '../tracker/queries';
import { EditJobForm } from './EditJobForm';

/** On a narrower screen, two labelled buttons do not fit in one row. */
const MIN_LABELLED_WIDTH = 375;

/** Opens the job's application, or creates one. It first asks for a company or role that the posting lacks. */
export function TrackerButton({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation('jobs');
  const { width, fontScale } = useWindowDimensions();
  const showToast = useToast();
  const writer = useApplicationWriter();
  const application = useApplications().data?.find(({ jobId }) => jobId === job.id);
  const [isFormOpen, setIsFormOpen] = useState(false);

  function createApplication({ company, role, sourceUrl }: JobFields): void {
    setIsFormOpen(false);
    if (!writer.createRecord({ jobId: job.id, stage: 'saved' }, { company, role, sourceUrl })) return;
    playHaptic('accept');
    showToast(t('detail.saved'));
  }

  function handlePress(): void {
    if (application) router.push(`/applications/${application.id}`);
    else if (job.company && job.role) createApplication(job);
    else setIsFormOpen(true);
  }

  const buttonProps = {
    label: t(application ? 'detail.openApplication' : 'detail.save'),
    icon: application ? BookmarkCheck : Bookmark,
    onPress: handlePress,
  };
  return (
    <>
      {width / fontScale < MIN_LABELLED_WIDTH ? (
        <IconButton {...buttonProps} />
      ) : (
        <Button {...buttonProps} variant="secondary" />
      )}
      <Sheet
        isOpen={isFormOpen}
        onClose={() => setIsFormOpen(false)}
        title={t('detail.save')}
        message={t('detail.namesMissing')}
      >
        <EditJobForm job={job} onSaved={createApplication} />
      </Sheet>
    </>
  );
}
