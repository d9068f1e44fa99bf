import { router, useLocalSearchParams } from 'expo-router';
import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { Button, useToast } from '../../components/ui';
import { JobResultView } from './JobResultView';
import { useTailoring } from './queries';
import { TailoringActions } from './TailoringActions';
import { TailoringPreview } from './TailoringPreview';
import { useChangeSelection } from './useChangeSelection';

export function TailoringScreen(): ReactElement {
  const { t } = useTranslation('tailoring');
  const { id: jobId } = useLocalSearchParams<{ id: string }>();
  const showToast = useToast();
  const { query, action } = useTailoring(jobId, ({ removedSuggestions }) => {
    if (removedSuggestions.length > 0) showToast(t('removed'));
  });
  const selection = useChangeSelection(jobId, query.data);

  function renderFooter(): ReactNode {
    if (!query.data || action.isPending) return undefined;
    if (query.data.id === null) return <Button label={t('noChanges.action')} onPress={() => router.dismissTo('/cv')} />;
    return <TailoringActions jobId={jobId} cvVersionId={query.data.cvVersion.id} selection={selection} />;
  }

  return (
    <Screen title={t('title')} footer={renderFooter()}>
      <JobResultView query={query} action={action} icon={Scissors} textKey="start">
        {(tailoring) => (
          <TailoringPreview jobId={jobId} tailoring={tailoring} selection={selection} onTailorAgain={action.run} />
        )}
      </JobResultView>
    </Screen>
  );
}
