import { expect, it } from 'vitest';
import { createCompletedSession } from '../../../../test/factories/interview.ts';
import { setUpModelBackend } from '../../../../test/setUpModelBackend.ts';

const { backend, model } = await setUpModelBackend();

async function completeSessionWithRemark(remark) {
  model.setReplies({ json: { remarks: [remark] } });
  return createCompletedSession(await backend.createUser({ plan: 'pro', language: 'en' }));
}

it("puts the computed score before the model's wording", async () => {
  const { score, verdictText } = await completeSessionWithRemark({
    critique: 'You stop early.',
    fix: 'Say what lasted.',
  });

  expect(verdictText).toBe(`You scored ${score} out of 100. You stop early. Say what lasted.`);
});

it('keeps the template when the model invents a number', async () => {
  const { verdict, verdictText } = await completeSessionWithRemark({
    critique: 'You saved 7500 lira.',
    fix: 'Say so first.',
  });

  expect(verdictText).toContain(verdict.headline);
  expect(verdictText).not.toContain('7500');
});
