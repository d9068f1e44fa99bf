import type { MockSession, MockSessionInput } from '@kerteriz/shared/interview';
import { saveTypedAnswer } from '../../src/services/interview/answers.ts';
import { completeSession } from '../../src/services/interview/completeSession.ts';
import { startSession } from '../../src/services/interview/startSession.ts';
import type { TestUser } from '../testBackend.ts';

export const STRONG_ANSWER =
  'Last spring our depot shipped 18 percent of orders late and two customers threatened to leave. My manager asked me to fix it within a month. I timed each loading step, moved the picking list to noon because drivers were waiting for it, and trained both shifts. Late orders fell from 18 to 4 percent.';

export const SESSION_INPUT: MockSessionInput = { role: 'Planner', questionSetId: 'competency', mode: 'text' };

/** Starts a session and types `answers` into its first turns. */
export async function createMockSession(
  { context }: TestUser,
  { answers = [], ...input }: Partial<MockSessionInput> & { answers?: string[] } = {},
): Promise<MockSession> {
  let session = await startSession(context, { ...SESSION_INPUT, ...input });
  for (const [index, answer] of answers.entries())
    session = await saveTypedAnswer(context, { id: session.id, index }, answer);
  return session;
}

export async function createCompletedSession(user: TestUser, answers = [STRONG_ANSWER]): Promise<MockSession> {
  return completeSession(user.context, (await createMockSession(user, { answers })).id);
}
