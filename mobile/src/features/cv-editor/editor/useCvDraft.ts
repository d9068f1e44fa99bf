import type { CvLine } from '@kerteriz/shared/cv';
import { areLinesEqual, mergeLines, removeLines, restoreLines } from '@kerteriz/shared/cv-editor';
import { versionLinesSchema, type CvVersion } from '@kerteriz/shared/cv-studio';
import { useNavigation } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { navigateBack } from '../../../components/navigateBack';
import { playHaptic, useToast } from '../../../components/ui';
import { useCreateCvVersion, useCvVersions } from '../../cv-studio/queries';
import { useUpdatableDraft, type DraftUpdater } from '../useUpdatableDraft';
import { isEditedFrom } from '../versionHistory';

interface StoredDraft {
  /** The version that was active at the first edit. */
  baseId: string;
  baseLines: CvLine[];
  lines: CvLine[];
}

export interface CvDraft extends StoredDraft {
  isChanged: boolean;
  /** True when another version became active after the first edit. */
  isOutdated: boolean;
  /** An outdated draft combined with the active version, when they do not conflict. */
  mergedLines: CvLine[] | null;
  updateLines: DraftUpdater<CvLine[]>;
  deleteLines: (lines: CvLine[]) => void;
  /** `lines` defaults to those of the draft at the time of the call. */
  saveVersion: (lines?: CvLine[]) => void;
  clearDraft: () => void;
}

export function useCvDraft(activeCv: CvVersion): CvDraft {
  const { t } = useTranslation(['cvEditor', 'common']);
  const showToast = useToast();
  const navigation = useNavigation();
  const createVersion = useCreateCvVersion();
  const versions = useCvVersions().data ?? [];
  const [storedDraft, updateDraft, clearDraft, getDraft] = useUpdatableDraft<StoredDraft | null>('cvEditor', null);
  const initialDraft = { baseId: activeCv.id, baseLines: activeCv.lines, lines: activeCv.lines };
  const draft = storedDraft ?? initialDraft;

  const updateLines: CvDraft['updateLines'] = (update) =>
    updateDraft((value) => {
      const current = value ?? initialDraft;
      const lines = update(current.lines);
      return areLinesEqual(lines, current.baseLines) ? null : { ...current, lines };
    });

  function deleteLines(deletedLines: CvLine[]): void {
    updateLines((lines) => removeLines(lines, deletedLines));
    showToast(t('deleted', { count: deletedLines.length }), {
      label: t('common:actions.undo'),
      onPress: () => updateLines((lines) => restoreLines(lines, draft.lines, deletedLines)),
    });
  }

  function saveVersion(editedLines?: CvLine[]): void {
    const current = getDraft();
    if (!current) return;
    const lines = versionLinesSchema.safeParse(editedLines ?? current.lines).data;
    if (!lines) return showToast(t('invalidCv'));
    if (!createVersion({ parentId: activeCv.id, title: activeCv.title, origin: 'edit', lines })) return;
    clearDraft();
    playHaptic('accept');
    showToast(t('saved'));
    if (navigation.isFocused()) navigateBack();
  }

  const isOutdated = draft.baseId !== activeCv.id;
  const isMergeable = isOutdated && isEditedFrom(versions, activeCv, draft.baseId);
  const mergedLines = isMergeable ? mergeLines(draft.baseLines, draft.lines, activeCv.lines) : null;
  return {
    ...draft,
    isChanged: storedDraft !== null,
    isOutdated,
    mergedLines,
    updateLines,
    deleteLines,
    saveVersion,
    clearDraft,
  };
}
