import type { JobDetail } from '@kerteriz/shared/jobs';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, ListGroup, ListRow, Section } from '../../components/ui';

const STATUS_ICONS = {
  met: { icon: CircleCheck, color: 'success' },
  unmet: { icon: CircleX, color: 'danger' },
  not_stated: { icon: CircleQuestionMark, color: 'warning' },
} as const;

export function ConditionSection({ job }: { job: JobDetail }): ReactElement {
  const { t } = useTranslation('jobs');
  return (
    <Section title={t('detail.conditions')} detail={job.isScored ? t('detail.conditionsDetail') : undefined}>
      <ListGroup>
        {job.conditions.map(({ label, finding, status, isPreferred }) => (
          <ListRow
            key={label}
            title={label}
            subtitle={isPreferred ? t('keywords.importance.preferred') : undefined}
            value={job.hasCv ? finding : undefined}
            leading={
              <View accessible role="img" aria-label={t(`conditionStatuses.${status}`)}>
                <Icon {...STATUS_ICONS[status]} />
              </View>
            }
          />
        ))}
      </ListGroup>
    </Section>
  );
}
