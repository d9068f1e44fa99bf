import type { JobDetail } from '@kerteriz/shared/jobs';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/ui';
import { TailorButton } from './TailorButton';
import { TrackerButton } from './TrackerButton';

export function JobActions({ job }: { job: JobDetail }): ReactElement {
  const { t } = useTranslation('jobs');
  return (
    <View className="flex-row items-center gap-2">
      <TrackerButton job={job} />
      {job.hasCv ? (
        <TailorButton jobId={job.id} className="flex-1" />
      ) : (
        <Button label={t('detail.addCv')} className="flex-1" onPress={() => router.push('/cv-import')} />
      )}
    </View>
  );
}
