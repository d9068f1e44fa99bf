import type { MockSession } from '@kerteriz/shared/interview';
import { getErrorCode, type RequestErrorCode } from '../../services/api/apiClient';
import type { FileService } from '../../services/device/files';
import type { Account } from '../../services/session/account';
import { getAnswerDraftName } from './answerDrafts';
import { removePendingAnswer, type Answer, type PendingAnswer } from './pendingAnswers';
import { cacheSession, getSessionPath } from './queries';

/** `obsolete` means that the session was completed or deleted. Only a `failed` upload is tried again. */
type UploadOutcome = 'stored' | 'obsolete' | 'rejected' | 'failed';

const UPLOAD_TIMEOUT_MS = 120_000;
const FINAL_OUTCOMES: Partial<Record<RequestErrorCode, UploadOutcome>> = {
  not_found: 'obsolete',
  conflict: 'obsolete',
  validation_failed: 'rejected',
  national_id_detected: 'rejected',
  payload_too_large: 'rejected',
};

async function createRequestBody(files: FileService, answer: Answer): Promise<Answer | FormData> {
  if (!('file' in answer)) return answer;
  const body = await files.createUploadBody(answer.file);
  body.append('durationMs', String(answer.durationMs));
  body.append('longPauseCount', String(answer.longPauseCount));
  return body;
}

async function sendAnswer(
  { api, queryClient }: Account,
  files: FileService,
  pending: PendingAnswer,
): Promise<UploadOutcome> {
  try {
    const path = `${getSessionPath(pending.sessionId)}/turns/${pending.turnIndex}`;
    const body = await createRequestBody(files, pending.answer);
    await cacheSession(queryClient, (await api.put<MockSession>(path, body, { timeout: UPLOAD_TIMEOUT_MS })).data);
    return 'stored';
  } catch (error) {
    return FINAL_OUTCOMES[getErrorCode(error)] ?? 'failed';
  }
}

/** Sends one answer and, unless that `failed`, removes it and its recording from the phone. */
export async function uploadAnswer(
  account: Account,
  files: FileService,
  pending: PendingAnswer,
): Promise<UploadOutcome> {
  const outcome = await sendAnswer(account, files, pending);
  if (outcome === 'failed') return outcome;
  if (outcome === 'rejected' && 'transcript' in pending.answer) {
    // The question opens again, with the text ready to correct.
    await account.draftStore
      .getState()
      .setDraft(getAnswerDraftName(pending.sessionId, pending.turnIndex), pending.answer);
  }
  await removePendingAnswer(account.draftStore, pending.id);
  if ('file' in pending.answer) await files.deleteFile(pending.answer.file);
  return outcome;
}
