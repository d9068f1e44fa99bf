import type { CvLine } from '@kerteriz/shared/cv';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Sheet } from '../../../components/ui';
import { VersionDiff } from '../../cv-studio/versions/VersionDiff';
import type { CvDraft } from './useCvDraft';

interface ConflictSheetProps {
  draft: CvDraft;
  activeLines: CvLine[];
  isOpen: boolean;
  onClose: () => void;
}

/** Shows what changed since the draft began, and asks what to save. */
export function ConflictSheet({ draft, activeLines, isOpen, onClose }: ConflictSheetProps): ReactElement {
  const { t } = useTranslation(['cvEditor', 'common']);
  const { mergedLines } = draft;
  const saveLines = (lines: CvLine[]): void => {
    onClose();
    draft.saveVersion(lines);
  };
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('conflict.title')}
      message={t(mergedLines ? 'conflict.mergeable' : 'conflict.unmergeable')}
    >
      <VersionDiff baseVersionId={draft.baseId} lines={activeLines} />
      <View className="gap-2">
        {mergedLines && <Button label={t('conflict.merge')} onPress={() => saveLines(mergedLines)} />}
        <Button label={t('conflict.overwrite')} variant="secondary" onPress={() => saveLines(draft.lines)} />
        <Button label={t('common:actions.cancel')} variant="ghost" onPress={onClose} />
      </View>
    </Sheet>
  );
}
