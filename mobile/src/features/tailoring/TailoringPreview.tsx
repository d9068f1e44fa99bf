import { applyChanges, type Tailoring } from '@kerteriz/shared/tailoring';
import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Scissors from 'lucide-react-native/icons/scissors';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CoachButton } from '../../components/OnlineButton';
import { CoachNote, EmptyState, InlineAlert, ListGroup, ListRow, SegmentedControl } from '../../components/ui';
import { CvDocument } from '../cv-studio/CvDocument';
import { ChangeCard } from './ChangeCard';
import { RemovedSuggestionCard } from './RemovedSuggestionCard';
import { ScoreChangeCard } from './ScoreChangeCard';
import type { ChangeSelectionState } from './useChangeSelection';

const PANES = ['changes', 'document'] as const;

interface TailoringPreviewProps {
  jobId: string;
  tailoring: Tailoring;
  selection: ChangeSelectionState;
  onTailorAgain: () => void;
}

export function TailoringPreview({ jobId, tailoring, selection, onTailorAgain }: TailoringPreviewProps): ReactElement {
  const { t } = useTranslation('tailoring');
  const [pane, setPane] = useState<(typeof PANES)[number]>('changes');
  const { changes, selectedChangeIds, unsavedChanges, toggleChange } = selection;
  const paneOptions = PANES.map((value) => ({
    value,
    label: t(`panes.${value}`, { total: selectedChangeIds.length }),
  }));
  const removedCards = tailoring.removedSuggestions.map((suggestion, index) => (
    <RemovedSuggestionCard key={index} suggestion={suggestion} />
  ));

  if (changes.length === 0) {
    return (
      <>
        <EmptyState icon={Scissors} tone="neutral" title={t('noChanges.title')} message={t('noChanges.message')} />
        {removedCards}
        <CoachNote text={tailoring.advice} />
      </>
    );
  }
  return (
    <>
      {tailoring.isOutdated && (
        <InlineAlert icon={RefreshCw} tone="info" title={t('outdated.title')} message={t('outdated.message')}>
          <CoachButton
            label={t('outdated.action')}
            variant="dark"
            size="small"
            className="grow"
            onPress={onTailorAgain}
          />
        </InlineAlert>
      )}
      <ScoreChangeCard
        before={tailoring.scoreBefore}
        after={tailoring.scoreAfter}
        isStale={unsavedChanges.some(({ kind }) => kind === 'reword')}
      />

      <SegmentedControl label={t('panes.label')} options={paneOptions} value={pane} onChange={setPane} />
      {pane === 'document' ? (
        <CvDocument lines={applyChanges(tailoring.sourceLines, changes)} />
      ) : (
        <View className="gap-2">
          {changes.map((change) => (
            <ChangeCard key={change.id} change={change} onToggle={() => toggleChange(change.id)} />
          ))}
          {removedCards}
        </View>
      )}
      <CoachNote text={tailoring.advice} />
      <ListGroup>
        <ListRow
          icon={Mail}
          title={t('letter.title')}
          subtitle={t('letter.subtitle')}
          onPress={() => router.push(`/postings/${jobId}/cover-letter`)}
        />
      </ListGroup>
    </>
  );
}
