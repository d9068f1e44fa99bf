import { expect, it } from 'vitest';
import { COURSE_FIELDS } from '../../../../test/factories/logbook.ts';
import { setUpBackend } from '../../../../test/setUpBackend.ts';
import { addLogEntry, listSalaryEntries } from '../logEntries.ts';

const backend = await setUpBackend();
const SALARY_FIELDS = { type: 'salary', title: 'Zam', date: '2026-01-01' };

it('stores an amount in whole lira', async () => {
  const { context } = await backend.createUser();

  expect((await addLogEntry(context, { ...SALARY_FIELDS, amount: 85_000.5 })).amount).toBe(85_001);
});

it('lists the salaries that have an amount, latest first', async () => {
  const { context } = await backend.createUser();
  await addLogEntry(context, { ...SALARY_FIELDS, amount: 80_000 });
  await addLogEntry(context, { ...SALARY_FIELDS, amount: 60_000, date: '2025-01-01' });
  await addLogEntry(context, SALARY_FIELDS);
  await addLogEntry(context, { ...COURSE_FIELDS, amount: 4000 });

  expect((await listSalaryEntries(context)).map((entry) => entry.amount)).toEqual([80_000, 60_000]);
});
