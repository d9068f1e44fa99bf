import { emailSchema, idSchema, timestampSchema, webUrlSchema } from '@kerteriz/shared/api';
import { planSchema } from '@kerteriz/shared/plans';
import { z } from 'zod';
import type { Dependencies } from '../dependencies.ts';
import { OperatorError } from '../errors.ts';
import { findUser } from '../services/account/users.ts';
import { grantPlan } from '../services/billing/plans.ts';
import { describeOpenSessions, scheduleExpertSession } from '../services/expert-session/scheduling.ts';
import type { AdminCommand } from './adminCommand.ts';

const planArgumentSchema = z.string().trim().toLowerCase().pipe(planSchema);

/** `YYYY-MM-DD HH:MM` in Europe/Istanbul, or an ISO 8601 timestamp with an offset. */
const timeArgumentSchema = z
  .string()
  .trim()
  .overwrite((text) => text.replace(/^(\d{4}-\d\d-\d\d)[T ](\d\d)[:.](\d\d)$/, '$1T$2:$3:00+03:00'))
  .refine((text) => timestampSchema.safeParse(text).success, 'write it like "2027-02-03 19:30", in Istanbul time')
  .transform((text) => new Date(text));

function parseArgument<Value>(name: string, schema: z.ZodType<Value>, text: string): Value {
  const result = schema.safeParse(text);
  if (!result.success) throw new OperatorError(`${name} "${text}" is invalid: ${result.error.issues[0]?.message}`);
  return result.data;
}

async function setPlan(dependencies: Dependencies, emailText: string, planText: string): Promise<string> {
  const email = parseArgument('EMAIL', emailSchema, emailText);
  const grantedPlan = parseArgument('PLAN', planArgumentSchema, planText);
  const user = await findUser(dependencies.db, 'email', email);
  if (!user) throw new OperatorError(`No account has the address ${email}: the user must sign in once first.`);
  const plan = await grantPlan({ ...dependencies, user }, grantedPlan);
  return plan === grantedPlan ? `${email} is on ${plan}.` : `${email} stays on ${plan} through a store subscription.`;
}

export const accountCommands: AdminCommand[] = [
  {
    name: 'set-plan',
    parameters: ['EMAIL', 'PLAN'],
    summary: 'Grants standard, pro or premium until it is changed; free removes the grant.',
    run: setPlan,
  },
  {
    name: 'list-expert-sessions',
    parameters: [],
    summary: 'Lists the requested and upcoming expert sessions.',
    run: async (dependencies) => (await describeOpenSessions(dependencies)).join('\n\n') || 'No open expert sessions.',
  },
  {
    name: 'schedule-expert-session',
    parameters: ['ID', 'TIME', 'MEETING_URL'],
    summary: 'Sets or moves a session to TIME ("2027-02-03 19:30", Istanbul) and mails the user.',
    run: async (dependencies, id, time, meetingUrl) =>
      scheduleExpertSession(dependencies, {
        id: parseArgument('ID', idSchema, id),
        time: parseArgument('TIME', timeArgumentSchema, time),
        meetingUrl: parseArgument('MEETING_URL', webUrlSchema, meetingUrl),
      }),
  },
];
