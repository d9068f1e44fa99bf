import { cvFixEntity, selectQueuedFixes, type CvVersion } from '@kerteriz/shared/cv-studio';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Button, playHaptic, Sheet, Text, useToast } from '../../../components/ui';
import { useRecordWriter } from '../../../services/sync/useRecordWriter';
import { useCreateCvVersion } from '../queries';
import { FixActions } from './FixActions';
import { FixForm } from './FixForm';
import { FIX_ICONS } from './fixIcons';
import type { FixSelection } from './useFixSelection';

function FixHeader({ cv, fix }: FixSelection): ReactElement {
  const { t } = useTranslation('cvStudio');
  const queuedFixes = selectQueuedFixes(cv.fixes);
  const position = queuedFixes.findIndex(({ id }) => id === fix.id) + 1;
  return (
    <View className="flex-row items-center justify-between gap-2">
      <Badge tone="warning" icon={FIX_ICONS[fix.kind]} label={t(`kinds.${fix.kind}`)} />
      {position > 0 && <Text variant="small" color="secondary">{`${position} / ${queuedFixes.length}`}</Text>}
    </View>
  );
}

function FixContent({ cv, fix, onClose }: FixSelection & { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['cvStudio', 'common']);
  const showToast = useToast();
  const { updateRecord } = useRecordWriter(cvFixEntity);
  const createVersion = useCreateCvVersion();
  const [isSkillConfirmed, setIsSkillConfirmed] = useState(false);
  const undoLabel = t('common:actions.undo');

  const dismissFix = (message = t('fix.dismissed')): void => {
    if (!updateRecord(fix.id, { status: 'dismissed' })) return;
    onClose();
    showToast(message, { label: undoLabel, onPress: () => updateRecord(fix.id, { status: 'open' }) });
  };
  const confirmAcceptance = (version: CvVersion): void => {
    playHaptic('accept');
    onClose();
    const restoreLines = (): unknown =>
      createVersion({ parentId: version.id, title: cv.title, origin: 'restore', lines: cv.lines });
    // Undo restores `cv`, which would also revert the edits that another device has made since.
    const undoAction = version.parentId === cv.id ? { label: undoLabel, onPress: restoreLines } : undefined;
    showToast(t('fix.accepted', { score: version.atsScore }), undoAction);
  };

  if (fix.keyword && !isSkillConfirmed) {
    return (
      <>
        <Text role="heading" variant="heading">
          {t('fix.hasSkill', { label: fix.keyword.label })}
        </Text>
        <Text color="secondary">{fix.advice}</Text>
        <FixActions dismissLabel={t('fix.denySkill')} onDismiss={dismissFix}>
          <Button label={t('fix.confirmSkill')} className="grow" onPress={() => setIsSkillConfirmed(true)} />
        </FixActions>
      </>
    );
  }
  return (
    <>
      <Text role="heading" variant="heading">
        {fix.advice}
      </Text>
      <FixForm
        cv={cv}
        fix={fix}
        onAccepted={confirmAcceptance}
        onDismiss={dismissFix}
        onPostpone={() => dismissFix(t('fix.postponed'))}
        onClose={onClose}
      />
    </>
  );
}

export function FixSheet({
  selection,
  onClose,
}: {
  selection: FixSelection | null;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('cvStudio');
  return (
    <Sheet
      isOpen={selection !== null}
      onClose={onClose}
      isTitleHidden
      title={selection ? t(`kinds.${selection.fix.kind}`) : ''}
    >
      {selection && <FixHeader {...selection} />}
      {selection && <FixContent key={selection.fix.id} {...selection} onClose={onClose} />}
    </Sheet>
  );
}
