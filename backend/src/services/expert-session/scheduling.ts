import { and, eq, gt, isNull, or } from 'drizzle-orm';
import { users } from '../../db/schema/auth.ts';
import { expertSessions } from '../../db/schema/expertSession.ts';
import type { Dependencies } from '../../dependencies.ts';
import { OperatorError } from '../../errors.ts';
import { SESSION_SCHEDULED_MAIL } from '../../locales/account.ts';
import { formatIstanbulTime } from '../account/istanbulTime.ts';
import { getUser } from '../account/users.ts';
import { describeSession } from './expertSessions.ts';

/** Describes each session that is requested or upcoming, oldest request first. */
export async function describeOpenSessions({ db, getNow }: Dependencies): Promise<string[]> {
  const isUpcoming = or(isNull(expertSessions.scheduledAt), gt(expertSessions.scheduledAt, getNow().toISOString()));
  const rows = await db
    .select({ session: expertSessions, user: users })
    .from(expertSessions)
    .innerJoin(users, eq(users.id, expertSessions.userId))
    .where(and(isNull(expertSessions.cancelledAt), isUpcoming))
    .orderBy(expertSessions.createdAt);
  return rows.map(({ session, user }) => describeSession(session, user));
}

/** Sets or moves the time of a session and mails its user. Nothing changes when the mail fails. */
export function scheduleExpertSession(
  { db, mailer, getNow }: Dependencies,
  { id, time, meetingUrl }: { id: string; time: Date; meetingUrl: string },
): Promise<string> {
  return db.transaction(async (transaction) => {
    if (time <= getNow()) throw new OperatorError(`TIME ${time.toISOString()} is in the past.`);
    const [row] = await transaction
      .update(expertSessions)
      .set({ scheduledAt: time.toISOString(), meetingUrl })
      .where(and(eq(expertSessions.id, id), isNull(expertSessions.cancelledAt)))
      .returning();
    if (!row) throw new OperatorError(`Expert session ${id} does not exist or was cancelled.`);

    const user = await getUser(transaction, row.userId);
    const mail = SESSION_SCHEDULED_MAIL[user.language]({ time: formatIstanbulTime(time, user.language), meetingUrl });
    await mailer.sendMail({ to: user.email, ...mail });
    return describeSession(row, user);
  });
}
