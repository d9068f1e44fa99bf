import { logEntryFormSchema } from '../formSchema';

it.each([
  ['85.000', 85_000],
  ['85000', 85_000],
  ['85 bin', 85_000],
  ['85.000,50 TL', 85_001],
  ['0', undefined],
  ['çok', undefined],
])('reads the amount %s as %s', (amount, expectedAmount) => {
  const result = logEntryFormSchema.safeParse({ type: 'salary', title: '', amount, date: '2026-01-01' });

  expect(result.data?.amount).toBe(expectedAmount);
});
