import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Card, SegmentedControl, Text } from '../../components/ui';
import { AttemptActions } from './AttemptActions';
import { CaseBrief } from './CaseBrief';
import { FeedbackPane } from './FeedbackPane';
import { GradeSummary } from './GradeSummary';
import { ModelAnswerPane } from './ModelAnswerPane';
import { useCase, useCaseAttempt } from './queries';

const PANES = ['feedback', 'modelAnswer', 'answer'] as const;

export function AttemptScreen(): ReactElement {
  const { t } = useTranslation('cases');
  const { id } = useLocalSearchParams<{ id: string }>();
  const [pane, setPane] = useState<(typeof PANES)[number]>('feedback');
  const query = useCaseAttempt(id);
  const practiceCase = useCase(query.data?.caseId).data;
  const paneOptions = PANES.map((value) => ({ value, label: t(`result.panes.${value}`) }));
  return (
    <Screen title={t('result.title')} backIcon="close" footer={query.data && <AttemptActions attempt={query.data} />}>
      <QueryView query={query}>
        {(attempt) => (
          <>
            <GradeSummary attempt={attempt} />
            <SegmentedControl label={t('result.title')} options={paneOptions} value={pane} onChange={setPane} />
            {pane === 'feedback' && <FeedbackPane review={attempt} />}
            {pane === 'modelAnswer' && <ModelAnswerPane {...attempt.modelAnswer} />}
            {pane === 'answer' && (
              <>
                <Card variant="filled">
                  <Text selectable>{attempt.answer}</Text>
                </Card>
                {practiceCase && <CaseBrief practiceCase={practiceCase} />}
              </>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
