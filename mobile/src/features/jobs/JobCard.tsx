import type { Job } from '@kerteriz/shared/jobs';
import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Card, Text } from '../../components/ui';
import { useLanguage } from '../../locales';
import { formatPastDate } from '../../locales/formatPastDate';
import { JobHeading } from './JobHeading';

export const JobCard = memo(function JobCard({ job, isTracked }: { job: Job; isTracked: boolean }): ReactElement {
  const { t } = useTranslation('jobs');
  const language = useLanguage();
  // At a full match, the only missing keywords are alternatives to ones that the CV has.
  const terms = job.matchScore === 100 ? '' : job.missingKeywords.join(', ');
  return (
    <Card className="gap-3" containerClassName="mb-2" onPress={() => router.push(`/postings/${job.id}`)}>
      <JobHeading job={job} isCompact />
      <View className="flex-row flex-wrap items-center gap-2">
        {job.isScored && (
          <Text variant="small" color={terms ? 'warning' : 'success'} numberOfLines={1} className="min-w-32 flex-1">
            {terms ? t('list.missing', { terms }) : t('keywords.noneMissing')}
          </Text>
        )}
        {isTracked && <Badge label={t('list.tracked')} icon={Bookmark} tone="tint" />}
        <Badge label={formatPastDate(job.createdAt, language, 'dayShortMonth')} />
      </View>
    </Card>
  );
});
