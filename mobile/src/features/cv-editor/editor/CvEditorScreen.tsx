import type { CvVersion } from '@kerteriz/shared/cv-studio';
import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import GitBranch from 'lucide-react-native/icons/git-branch';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import {
  Button,
  ConfirmSheet,
  EmptyState,
  IconButton,
  InlineAlert,
  SegmentedControl,
  Text,
} from '../../../components/ui';
import { CvDocument } from '../../cv-studio/CvDocument';
import { useActiveCv } from '../../cv-studio/queries';
import { ParallelVersionAlert } from '../ParallelVersionAlert';
import { useNewerVersionCheck } from '../queries';
import { ConflictSheet } from './ConflictSheet';
import { EditPane } from './EditPane';
import { ReorderPane } from './ReorderPane';
import { useCvDraft } from './useCvDraft';

const MODES = ['edit', 'reorder', 'preview'] as const;

type SheetName = 'conflict' | 'discard' | null;

interface CvEditorProps {
  cv: CvVersion;
  openSheet: SheetName;
  setOpenSheet: (name: SheetName) => void;
}

function CvEditor({ cv, openSheet, setOpenSheet }: CvEditorProps): ReactElement {
  const { t } = useTranslation('cvEditor');
  const draft = useCvDraft(cv);
  const [mode, setMode] = useState<(typeof MODES)[number]>('edit');
  const [isSaving, setIsSaving] = useState(false);
  const checkNewerVersion = useNewerVersionCheck();

  const closeSheet = (): void => setOpenSheet(null);
  const saveDraft = async (): Promise<void> => {
    setIsSaving(true);
    const isOutdated = draft.isOutdated || (await checkNewerVersion(cv.id));
    setIsSaving(false);
    if (isOutdated) setOpenSheet('conflict');
    else draft.saveVersion();
  };
  const discardDraft = (): void => {
    draft.clearDraft();
    closeSheet();
  };
  return (
    <Screen
      title={t('title')}
      headerActions={
        draft.isChanged && (
          <IconButton icon={RotateCcw} label={t('discard.action')} onPress={() => setOpenSheet('discard')} />
        )
      }
      footer={draft.isChanged && <Button label={t('save')} isLoading={isSaving} onPress={saveDraft} />}
    >
      {draft.isOutdated ? (
        <InlineAlert icon={GitBranch} title={t('conflict.title')} message={t('conflict.notice')} />
      ) : (
        <ParallelVersionAlert />
      )}
      <SegmentedControl
        label={t('mode')}
        options={MODES.map((value) => ({ value, label: t(`modes.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      <Text variant="small" color="secondary">
        {t(`modeHints.${mode}`)}
      </Text>
      {/* The key closes an open form when its line ids refer to a version that is no longer the base. */}
      {mode === 'edit' && <EditPane key={draft.baseId} draft={draft} cvLanguage={cv.language} />}
      {mode === 'reorder' && <ReorderPane draft={draft} />}
      {mode === 'preview' && <CvDocument lines={draft.lines} />}
      <ConflictSheet draft={draft} activeLines={cv.lines} isOpen={openSheet === 'conflict'} onClose={closeSheet} />
      <ConfirmSheet
        isOpen={openSheet === 'discard'}
        onClose={closeSheet}
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('discard.action')}
        isDestructive
        onConfirm={discardDraft}
      />
    </Screen>
  );
}

export function CvEditorScreen(): ReactElement {
  const { t } = useTranslation('cvEditor');
  const query = useActiveCv();
  // Held here because CvEditor unmounts while a newer version loads.
  const [openSheet, setOpenSheet] = useState<SheetName>(null);
  if (query.data) return <CvEditor cv={query.data} openSheet={openSheet} setOpenSheet={setOpenSheet} />;
  return (
    <Screen title={t('title')}>
      <QueryView query={query}>
        {() => (
          <EmptyState icon={FileText} title={t('empty.title')} message={t('empty.message')}>
            <Button label={t('empty.action')} onPress={() => router.push('/cv-import')} />
          </EmptyState>
        )}
      </QueryView>
    </Screen>
  );
}
