import type { MockSession, MockTurn } from '@kerteriz/shared/interview';
import { and, desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import omit from 'lodash/omit.js';
import { defineUserQuery, selectJson, type Owner } from '../../db/batchedQuery.ts';
import type { Database } from '../../db/connection.ts';
import { mockSessions } from '../../db/schema/interview.ts';
import type { Dependencies, UserContext } from '../../dependencies.ts';
import { requireFound } from '../../errors.ts';
import { signPath } from '../speech/signedPaths.ts';

export type SessionRow = typeof mockSessions.$inferSelect;

const MAX_LISTED_SESSION_COUNT = 100;

function buildSessionFilter({ user }: Owner, id: string | SQL): SQL | undefined {
  return and(eq(mockSessions.userId, user.id), eq(mockSessions.id, id));
}

export function presentSession(dependencies: Dependencies, row: SessionRow): MockSession {
  const hasAudio = row.verdictText !== null && dependencies.speechSynthesizer !== null;
  const verdictAudioUrl = hasAudio
    ? dependencies.config.PUBLIC_URL + signPath(dependencies, `/mock-sessions/${row.id}/audio.mp3`)
    : null;
  return { ...row, questionCount: row.turns.length, verdictAudioUrl };
}

export const listSessions = defineUserQuery('list_mock_sessions', {}, ({ user }) =>
  selectJson({
    ...omit(getTableColumns(mockSessions), 'turns', 'verdict', 'verdictText'),
    questionCount: sql<number>`jsonb_array_length(${mockSessions.turns})`,
  })
    .from(mockSessions)
    .where(eq(mockSessions.userId, user.id))
    .orderBy(desc(mockSessions.createdAt))
    .limit(MAX_LISTED_SESSION_COUNT),
);

const selectSession = defineUserQuery('get_mock_session', { id: 'uuid' }, (parameters) =>
  selectJson(mockSessions).from(mockSessions).where(buildSessionFilter(parameters, parameters.id)),
);

export async function getSessionRow(context: UserContext, id: string): Promise<SessionRow> {
  const [row] = await selectSession(context, { id });
  return requireFound(row, `mock session ${id}`);
}

/** Every write to a session or its recordings holds this lock. `context.db` must be a transaction. */
export async function lockSessionRow(context: UserContext, id: string): Promise<SessionRow> {
  const [row] = await context.db.select().from(mockSessions).where(buildSessionFilter(context, id)).for('update');
  return requireFound(row, `mock session ${id}`);
}

/** `session` must be locked by `transaction`. */
export async function updateTurn(
  transaction: Database,
  session: SessionRow,
  turnIndex: number,
  fields: Partial<MockTurn>,
): Promise<SessionRow> {
  const turns = session.turns.map((turn, index) => (index === turnIndex ? { ...turn, ...fields } : turn));
  await transaction.update(mockSessions).set({ turns }).where(eq(mockSessions.id, session.id));
  return { ...session, turns };
}

export async function deleteSession(context: UserContext, id: string): Promise<void> {
  const [row] = await context.db
    .delete(mockSessions)
    .where(buildSessionFilter(context, id))
    .returning({ id: mockSessions.id });
  requireFound(row, `mock session ${id}`);
}
