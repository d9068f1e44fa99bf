import type { DraftStore } from '../../services/storage/draftStore';

function getDraftPrefix(sessionId: string): string {
  return `interview.${sessionId}.`;
}

export function getAnswerDraftName(sessionId: string, turnIndex: number): string {
  return getDraftPrefix(sessionId) + turnIndex;
}

/** Removes the session's typed answers that were never submitted. */
export function clearAnswerDrafts(draftStore: DraftStore, sessionId: string): void {
  const { drafts, setDraft } = draftStore.getState();
  for (const name of Object.keys(drafts)) {
    if (name.startsWith(getDraftPrefix(sessionId))) void setDraft(name, undefined);
  }
}
