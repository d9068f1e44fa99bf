import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Card, IconButton, SegmentedControl, Text } from '../../components/ui';
import { useIsReadOnly } from '../../services/api/accountQueries';
import { DeleteResultSheet } from '../practice/DeleteResultSheet';
import { AttemptActions } from './AttemptActions';
import { CaseBrief } from './CaseBrief';
import { FeedbackPane } from './FeedbackPane';
import { GradeSummary } from './GradeSummary';
import { ModelAnswerPane } from './ModelAnswerPane';
import { getAttemptPath, useCase, useCaseAttempt } from './queries';

const PANES = ['feedback', 'modelAnswer', 'answer'] as const;

export function AttemptScreen(): ReactElement {
  const { t } = useTranslation('cases');
  const { id } = useLocalSearchParams<{ id: string }>();
  const [pane, setPane] = useState<(typeof PANES)[number]>('feedback');
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  const isReadOnly = useIsReadOnly();
  const query = useCaseAttempt(id);
  const practiceCase = useCase(query.data?.caseId).data;
  const paneOptions = PANES.map((value) => ({ value, label: t(`result.panes.${value}`) }));
  const deleteButton = (
    <IconButton
      icon={Trash}
      label={t('deletion.action')}
      isDisabled={isReadOnly}
      onPress={() => setIsDeleteSheetOpen(true)}
    />
  );
  return (
    <Screen
      title={t('result.title')}
      backIcon="close"
      headerActions={query.data && deleteButton}
      footer={query.data && <AttemptActions attempt={query.data} />}
    >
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
      <DeleteResultSheet
        title={t('deletion.title')}
        message={t('deletion.message')}
        path={getAttemptPath(id)}
        isOpen={isDeleteSheetOpen}
        onClose={() => setIsDeleteSheetOpen(false)}
      />
    </Screen>
  );
}
