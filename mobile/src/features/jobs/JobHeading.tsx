import type { Job } from '@kerteriz/shared/jobs';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AdaptiveRow, IconTile, Text } from '../../components/ui';
import { MatchRing } from './MatchRing';

/** The match ring beside the role, company and location. `isCompact` is for a list. */
export function JobHeading({ job, isCompact }: { job: Job; isCompact?: boolean }): ReactElement {
  const { t } = useTranslation('jobs');
  const details = [job.company, job.city, job.workModel && t(`workModels.${job.workModel}`)].filter(Boolean);
  const lineLimit = isCompact ? 2 : undefined;
  return (
    <AdaptiveRow
      leading={
        job.isScored ? (
          <MatchRing score={job.matchScore} size={isCompact ? 'small' : 'large'} />
        ) : (
          <View accessible role="img" aria-label={t('unscored')}>
            <IconTile icon={ScanSearch} tone="neutral" />
          </View>
        )
      }
    >
      <Text
        variant={isCompact ? 'body' : 'heading'}
        weight="semibold"
        color={job.role ? 'foreground' : 'secondary'}
        numberOfLines={lineLimit}
      >
        {job.role || t('untitledRole')}
      </Text>
      {details.length > 0 && (
        <Text variant="small" color="secondary" numberOfLines={lineLimit}>
          {details.join(' · ')}
        </Text>
      )}
    </AdaptiveRow>
  );
}
