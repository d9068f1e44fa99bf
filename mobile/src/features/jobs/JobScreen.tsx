import { useLocalSearchParams } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Button, CoachNote, IconButton } from '../../components/ui';
import { ConditionSection } from './ConditionSection';
import { JobActions } from './JobActions';
import { JobHeading } from './JobHeading';
import { JobLinks } from './JobLinks';
import { JobSheets, type JobSheetName } from './JobSheets';
import { KeywordSection } from './KeywordSection';
import { useJob } from './queries';
import { QuestionSection } from './QuestionSection';

export function JobScreen(): ReactElement {
  const { t } = useTranslation(['jobs', 'common']);
  const query = useJob(useLocalSearchParams<{ id: string }>().id);
  const [openSheet, setOpenSheet] = useState<JobSheetName | null>(null);
  return (
    <Screen
      title={t('detail.title')}
      headerActions={
        query.data && (
          <IconButton icon={Ellipsis} label={t('common:actions.more')} onPress={() => setOpenSheet('menu')} />
        )
      }
      footer={query.data && <JobActions job={query.data} />}
    >
      <QueryView query={query}>
        {(job) => (
          <>
            <JobHeading job={job} />
            {!(job.company && job.role) && (
              <Button
                label={t('detail.addNames')}
                icon={Pencil}
                variant="secondary"
                size="small"
                onPress={() => setOpenSheet('edit')}
              />
            )}
            <CoachNote text={`${job.verdict.text} ${job.verdict.fix}`} />
            {job.keywords.length > 0 && <KeywordSection job={job} />}
            {job.conditions.length > 0 && <ConditionSection job={job} />}
            <QuestionSection questions={job.questions} />
            <JobLinks job={job} />
            <JobSheets job={job} openSheet={openSheet} setOpenSheet={setOpenSheet} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
