import type { JobDetail } from '@kerteriz/shared/jobs';
import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CoachButton } from '../../components/OnlineButton';
import { Button, playHaptic, useToast } from '../../components/ui';
import { useApplications, useSaveToTracker } from '../tracker/queries';

export function JobActions({ job }: { job: JobDetail }): ReactElement {
  const { t } = useTranslation('jobs');
  const showToast = useToast();
  const saveToTracker = useSaveToTracker();
  const application = useApplications().data?.find(({ jobId }) => jobId === job.id);

  function saveJob(): void {
    if (!saveToTracker(job)) return;
    playHaptic('accept');
    showToast(t('detail.saved'));
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label={t(application ? 'detail.openApplication' : 'detail.save')}
        icon={application ? BookmarkCheck : Bookmark}
        variant="secondary"
        className="grow"
        onPress={application ? () => router.push(`/applications/${application.id}`) : saveJob}
      />
      <CoachButton
        label={t(job.hasCv ? 'detail.tailor' : 'detail.addCv')}
        className="grow"
        onPress={() => router.push(job.hasCv ? `/postings/${job.id}/tailor` : '/cv-import')}
      />
    </View>
  );
}
