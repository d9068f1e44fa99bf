import type { JobDetail } from '@kerteriz/shared/jobs';
import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Button, IconButton, playHaptic, useToast } from '../../components/ui';
import { useApplications, useSaveToTracker } from '../tracker/queries';

/** On a narrower screen, two labelled buttons do not fit in one row. */
const MIN_LABELLED_WIDTH = 375;

export function JobActions({ job }: { job: JobDetail }): ReactElement {
  const { t } = useTranslation('jobs');
  const { width, fontScale } = useWindowDimensions();
  const showToast = useToast();
  const saveToTracker = useSaveToTracker();
  const application = useApplications().data?.find(({ jobId }) => jobId === job.id);

  function saveJob(): void {
    if (!saveToTracker(job)) return;
    playHaptic('accept');
    showToast(t('detail.saved'));
  }

  const trackerButton = application
    ? {
        label: t('detail.openApplication'),
        icon: BookmarkCheck,
        onPress: () => router.push(`/applications/${application.id}`),
      }
    : { label: t('detail.save'), icon: Bookmark, onPress: saveJob };

  return (
    <View className="flex-row items-center gap-2">
      {width / fontScale < MIN_LABELLED_WIDTH ? (
        <IconButton {...trackerButton} />
      ) : (
        <Button {...trackerButton} variant="secondary" />
      )}
      <Button
        label={t(job.hasCv ? 'detail.tailor' : 'detail.addCv')}
        className="flex-1"
        onPress={() => router.push(job.hasCv ? `/postings/${job.id}/tailor` : '/cv-import')}
      />
    </View>
  );
}
