import type { LocalFile } from '../../services/device/files';
import { generateId } from '../../services/generateId';
import type { DraftStore } from '../../services/storage/draftStore';
import { useDraft } from '../../services/storage/useDraft';

export interface RecordedAnswer {
  file: LocalFile;
  durationMs: number;
  longPauseCount: number;
}

export type Answer = RecordedAnswer | { transcript: string };

/** A finished answer that the server has not acknowledged. It survives an app kill. */
export interface PendingAnswer {
  id: string;
  sessionId: string;
  turnIndex: number;
  answer: Answer;
}

const DRAFT_NAME = 'interview.pendingAnswers';
const NO_ANSWERS: PendingAnswer[] = [];

function readPendingAnswers(draftStore: DraftStore): PendingAnswer[] {
  return (draftStore.getState().drafts[DRAFT_NAME] as PendingAnswer[] | undefined) ?? NO_ANSWERS;
}

export function usePendingAnswers(): PendingAnswer[] {
  return useDraft(DRAFT_NAME, NO_ANSWERS)[0];
}

export function addPendingAnswer(draftStore: DraftStore, fields: Omit<PendingAnswer, 'id'>): void {
  void draftStore.getState().setDraft(DRAFT_NAME, [...readPendingAnswers(draftStore), { ...fields, id: generateId() }]);
}

export async function removePendingAnswer(draftStore: DraftStore, id: string): Promise<void> {
  await draftStore.getState().setDraft(
    DRAFT_NAME,
    readPendingAnswers(draftStore).filter((pending) => pending.id !== id),
  );
}
