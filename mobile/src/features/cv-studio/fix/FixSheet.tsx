import { cvFixEntity, selectQueuedFixes, type CvFix, type CvVersion } from '@kerteriz/shared/cv-studio';
import { memo, useImperativeHandle, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Button, playHaptic, Sheet, Text, useToast } from '../../../components/ui';
import { useRecordWriter } from '../../../services/sync/useRecordWriter';
import { useRestoreCvVersion } from '../queries';
import { FixActions } from './FixActions';
import { FixForm } from './FixForm';
import { FIX_ICONS } from './fixIcons';
import { useFixSelection, type FixSelection } from './useFixSelection';

function FixHeader({ cv, fix }: FixSelection): ReactElement {
  const { t } = useTranslation('cvStudio');
  const queuedFixes = selectQueuedFixes(cv.fixes);
  const index = queuedFixes.findIndex(({ id }) => id === fix.id);
  return (
    <View className="flex-row items-center justify-between gap-2">
      <Badge tone="warning" icon={FIX_ICONS[fix.kind]} label={t(`kinds.${fix.kind}`)} />
      {index >= 0 && <Text variant="small" color="secondary">{`${index + 1} / ${queuedFixes.length}`}</Text>}
    </View>
  );
}

/** Memoized, so that a preloaded fix does not render again when it opens. */
const FixContent = memo(function FixContent({
  cv,
  fix,
  onClose,
}: FixSelection & { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['cvStudio', 'common']);
  const showToast = useToast();
  const { updateRecord } = useRecordWriter(cvFixEntity);
  const restoreVersion = useRestoreCvVersion();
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
    // Undo restores `cv`, which would also revert the edits that another device has made since.
    const undoAction =
      version.parentId === cv.id ? { label: undoLabel, onPress: () => restoreVersion(cv, version.id) } : undefined;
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
});

export interface FixSheetHandle {
  openFix: (fix: CvFix) => void;
}

interface FixSheetProps {
  cv: CvVersion | null | undefined;
  ref: Ref<FixSheetHandle>;
}

/** Holds the open fix itself, so that opening one does not render the screen again. It preloads the next fix. */
export function FixSheet({ cv, ref }: FixSheetProps): ReactElement {
  const { t } = useTranslation('cvStudio');
  const { selection: openSelection, openFix, closeFix } = useFixSelection(cv);
  useImperativeHandle(ref, () => ({ openFix }));

  const [nextFix] = selectQueuedFixes(cv?.fixes ?? []);
  const selection = openSelection ?? (cv && nextFix && { cv, fix: nextFix });
  return (
    <Sheet
      isOpen={openSelection !== null}
      onClose={closeFix}
      shouldPreload={nextFix !== undefined}
      isTitleHidden
      title={selection ? t(`kinds.${selection.fix.kind}`) : ''}
    >
      {selection && <FixHeader {...selection} />}
      {selection && <FixContent key={selection.fix.id} {...selection} onClose={closeFix} />}
    </Sheet>
  );
}
