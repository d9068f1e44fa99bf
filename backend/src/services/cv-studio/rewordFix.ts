import { containsPlaceholder, fixTextSchema, isRewordable, type FixWording } from '@kerteriz/shared/cv-studio';
import { cvFixes, cvVersions } from '../../db/schema/cvStudio.ts';
import type { UserContext } from '../../dependencies.ts';
import { LINE_REWRITE_PROMPT } from '../../prompts/lineRewrite.ts';
import { rewriteWithModel } from '../coach/rewriteWithModel.ts';
import { isFaithfulRewording } from '../fact-guard/index.ts';
import { getRecord } from '../sync/records.ts';
import { toCvFix } from './storedFixes.ts';

/** Returns the language model's wording of a clarity fix, or the rule's when the model's is unfaithful or absent. */
export async function rewordFix(context: UserContext, fixId: string): Promise<FixWording> {
  const fix = toCvFix(await getRecord(context, cvFixes, fixId));
  const template = { suggestion: fix.suggestion };
  if (!isRewordable(fix)) return template;

  const { language } = await getRecord(context, cvVersions, fix.cvVersionId);
  return rewriteWithModel(context, {
    prompt: LINE_REWRITE_PROMPT,
    language,
    input: { line: fix.lineText, advice: fix.advice },
    template,
    validate(output) {
      const suggestion = fixTextSchema.safeParse(output.suggestion).data;
      if (!suggestion || containsPlaceholder(suggestion, fix.lineText)) return { result: template };
      const isFaithful = [fix.lineText, fix.suggestion].some((text) => text && isFaithfulRewording(suggestion, text));
      return { result: isFaithful ? { suggestion } : template };
    },
  });
}
