import { expect, it } from 'vitest';
import { setUpModelBackend } from '../../../../test/setUpModelBackend.ts';
import { rewordFixes } from '../rewordFixes.ts';

const FIX = { criterion: 'arithmetic' as const, quote: null, text: '“299” is wrong.', fix: 'The result is 279.' };

const { backend, model } = await setUpModelBackend();

async function rewordFixWithReply(rewording) {
  model.setReplies({ json: { fixes: [rewording] } });
  const { context } = await backend.createUser({ language: 'en' });
  return rewordFixes(context, [FIX]);
}

it("uses the model's wording when it keeps the numbers", async () => {
  const rewording = { text: '299 does not hold.', fix: 'Write 279 instead.' };

  expect(await rewordFixWithReply(rewording)).toEqual([{ ...FIX, ...rewording }]);
});

it.each([
  ['changes a number', { text: '299 does not hold.', fix: 'Write 280 instead.' }],
  ['drops the wrong figure', { text: 'That does not hold.', fix: 'Write 279 instead.' }],
  ['gives no fix', { text: '299 is not 279.', fix: '' }],
])('keeps the template when the model %s', async (_, rewording) => {
  expect(await rewordFixWithReply(rewording)).toEqual([FIX]);
});
