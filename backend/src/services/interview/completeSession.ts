import { isDeepStrictEqual } from 'node:util';
import type { CompletionOptions, MockSession } from '@kerteriz/shared/interview';
import { eq } from 'drizzle-orm';
import { mockSessions } from '../../db/schema/interview.ts';
import type { UserContext } from '../../dependencies.ts';
import { ApiError } from '../../errors.ts';
import { INTERVIEW_TEXTS } from '../../locales/interview.ts';
import { interviewVerdictPrompt } from '../../prompts/interviewVerdict.ts';
import { validateCritiques } from '../coach/critiques.ts';
import { rewriteWithModel } from '../coach/rewriteWithModel.ts';
import { findQuantities } from '../fact-guard/quantities.ts';
import { runMeteredAction, type CommitUsage } from '../usage/meteredAction.ts';
import { buildVerdict, type GradedSession } from './buildVerdict.ts';
import { getSessionRow, lockSessionRow, presentSession } from './sessions.ts';
import { waitForTranscripts } from './transcription.ts';

/** Code states the score, and a rewording that adds a number is discarded. */
function rewordVerdict(context: UserContext, { score, verdict, verdictText }: GradedSession): Promise<string> {
  return rewriteWithModel(context, {
    prompt: interviewVerdictPrompt,
    input: { draft: verdictText },
    template: verdictText,
    validate({ remarks }) {
      const { result, shouldRegenerate } = validateCritiques(remarks);
      const text = result.map(({ critique, fix }) => `${critique} ${fix}`).join(' ');
      const knownValues = new Set(findQuantities(verdictText).map(({ value }) => value));
      const isUsable = text !== '' && findQuantities(text).every(({ value }) => knownValues.has(value));
      return {
        result: isUsable ? `${INTERVIEW_TEXTS[verdict.language].score(score)} ${text}` : verdictText,
        shouldRegenerate,
      };
    },
  });
}

async function gradeAndStore(context: UserContext, id: string, runTransaction: CommitUsage<void>): Promise<void> {
  const session = await getSessionRow(context, id);
  const gradedSession = buildVerdict(session, context.user.language);
  const verdictText = await rewordVerdict(context, gradedSession);
  await runTransaction(async (transactionContext) => {
    const { turns, verdict } = await lockSessionRow(transactionContext, id);
    if (verdict) return;
    if (!isDeepStrictEqual(turns, session.turns) || turns.some(({ status }) => status === 'transcribing')) {
      throw new ApiError('coach_unavailable', `An answer of mock session ${id} arrived during grading`);
    }
    await transactionContext.db
      .update(mockSessions)
      .set({ ...gradedSession, verdictText })
      .where(eq(mockSessions.id, id));
  });
}

async function assertAnswersAudible(context: UserContext, id: string): Promise<void> {
  const index = (await getSessionRow(context, id)).turns.findIndex(({ status }) => status === 'inaudible');
  if (index >= 0) throw new ApiError('conflict', `turn ${index} gave no transcript`, { reason: 'inaudible_answer' });
}

/** Waits for the transcripts and stores the verdict. A voice verdict counts once, however often it is requested. */
export async function completeSession(
  context: UserContext,
  id: string,
  options: CompletionOptions = {},
): Promise<MockSession> {
  const session = await getSessionRow(context, id);
  if (session.verdict) return presentSession(context, session);

  if (session.mode === 'voice') {
    await waitForTranscripts(context, id);
    if (options.requiresAudibleAnswers) await assertAnswersAudible(context, id);
    const meteredContext = { ...context, idempotencyKey: `mock-session:${id}` };
    await runMeteredAction(meteredContext, 'voiceMocks', (commitUsage: CommitUsage<void>) =>
      gradeAndStore(context, id, commitUsage),
    );
  } else {
    await gradeAndStore(context, id, (storeResult) => context.db.transaction((db) => storeResult({ ...context, db })));
  }
  return presentSession(context, await getSessionRow(context, id));
}
