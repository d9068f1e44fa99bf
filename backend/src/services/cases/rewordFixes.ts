import type { CaseFix } from '@kerteriz/shared/cases';
import xor from 'lodash/xor.js';
import type { UserContext } from '../../dependencies.ts';
import { caseFeedbackPrompt } from '../../prompts/caseFeedback.ts';
import { validateCritiques } from '../coach/critiques.ts';
import { rewriteWithModel } from '../coach/rewriteWithModel.ts';
import { findQuantities } from '../fact-guard/quantities.ts';

function listNumbers({ text, fix }: Pick<CaseFix, 'text' | 'fix'>): number[] {
  return findQuantities(`${text} ${fix}`).map(({ value }) => value);
}

/** A rewording that has no fix, or adds or drops a number, falls back to the template. */
export async function rewordFixes(context: UserContext, fixes: CaseFix[]): Promise<CaseFix[]> {
  if (fixes.length === 0) return fixes;
  return rewriteWithModel(context, {
    prompt: caseFeedbackPrompt,
    input: { fixes },
    template: fixes,
    validate(output) {
      const { result: completeRewordings, shouldRegenerate } = validateCritiques(output.fixes);
      const result = fixes.map((original, index) => {
        const rewording = output.fixes[index];
        if (!rewording || !completeRewordings.includes(rewording)) return original;
        return xor(listNumbers(rewording), listNumbers(original)).length === 0
          ? { ...original, ...rewording }
          : original;
      });
      return { result, shouldRegenerate };
    },
  });
}
