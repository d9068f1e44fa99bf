import type { CvFix, CvVersion } from '@kerteriz/shared/cv-studio';
import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';

/** A fix with the version that it was opened on, so that a refetch cannot change or close the open sheet. */
export interface FixSelection {
  cv: CvVersion;
  fix: CvFix;
}

interface FixSelectionState {
  selection: FixSelection | null;
  openFix: (fix: CvFix) => void;
  closeFix: () => void;
}

/** Holds the open fix of `cv`. The `fixId` route parameter opens one too. */
export function useFixSelection(cv: CvVersion | null | undefined): FixSelectionState {
  const { fixId } = useLocalSearchParams<{ fixId?: string }>();
  const [selection, setSelection] = useState<FixSelection | null>(null);
  const [handledFixId, setHandledFixId] = useState<string>();
  const openFix = (fix: CvFix): void => setSelection(cv ? { cv, fix } : null);

  const linkedFix = cv?.fixes.find(({ id, status }) => id === fixId && status === 'open');
  if (linkedFix?.id !== handledFixId) {
    setHandledFixId(linkedFix?.id);
    if (linkedFix) openFix(linkedFix);
  }

  const closeFix = useCallback(() => {
    setSelection(null);
    if (fixId) router.setParams({ fixId: undefined });
  }, [fixId]);

  return { selection, openFix, closeFix };
}
