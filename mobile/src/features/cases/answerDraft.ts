import { useDraft } from '../../services/storage/useDraft';

const EMPTY_DRAFT = { answer: '' };

export function getDraftName(caseId: string): string {
  return `case-answer:${caseId}`;
}

/** Reads and writes the draft of the answer form from outside the form. */
export function useAnswerDraft(caseId: string): { hasDraft: boolean; setAnswer: (answer: string) => void } {
  const [draft, setDraft] = useDraft(getDraftName(caseId), EMPTY_DRAFT);
  return { hasDraft: draft.answer.trim() !== '', setAnswer: (answer) => setDraft({ answer }) };
}
