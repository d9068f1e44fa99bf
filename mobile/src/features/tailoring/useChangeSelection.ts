import { selectChanges, type Tailoring, type TailoringChange } from '@kerteriz/shared/tailoring';
import xor from 'lodash/xor.js';
import { playHaptic } from '../../components/ui';
import { useDraft } from '../../services/storage/useDraft';

export interface ChangeSelectionState {
  changes: TailoringChange[];
  selectedChangeIds: string[];
  /** The changes whose switch differs from the stored variant. */
  unsavedChanges: TailoringChange[];
  toggleChange: (id: string) => void;
}

interface SelectionDraft {
  cvVersionId: string | undefined;
  selectedChangeIds: string[];
}

/** Holds the switches of a tailoring on the phone. A draft applies only to the variant that it was made for. */
export function useChangeSelection(jobId: string, tailoring: Tailoring | null | undefined): ChangeSelectionState {
  const [draft, setDraft] = useDraft<SelectionDraft | null>(`tailoring:${jobId}`, null);
  const cvVersionId = tailoring?.cvVersion.id;
  const storedChanges = tailoring?.changes ?? [];
  const storedIds = storedChanges.filter(({ isSelected }) => isSelected).map(({ id }) => id);
  const selectedChangeIds = draft && draft.cvVersionId === cvVersionId ? draft.selectedChangeIds : storedIds;
  const unsavedIds = xor(storedIds, selectedChangeIds);
  return {
    changes: selectChanges(storedChanges, selectedChangeIds),
    selectedChangeIds,
    unsavedChanges: storedChanges.filter(({ id }) => unsavedIds.includes(id)),
    toggleChange(id) {
      playHaptic('select');
      setDraft({ cvVersionId, selectedChangeIds: xor(selectedChangeIds, [id]) });
    },
  };
}
