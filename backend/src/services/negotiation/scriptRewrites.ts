import type { Language } from '@kerteriz/shared/locale';
import type { OfferDetail, Scripts } from '@kerteriz/shared/negotiation';
import { foldText, splitWords } from '@kerteriz/shared/text';
import { and, eq } from 'drizzle-orm';
import isEqual from 'lodash/isEqual.js';
import { z } from 'zod';
import { offers } from '../../db/schema/negotiation.ts';
import type { UserContext } from '../../dependencies.ts';
import { loadContent } from '../../loadContent.ts';
import { negotiationScriptsPrompt } from '../../prompts/negotiationScripts.ts';
import { rewriteWithModel } from '../coach/rewriteWithModel.ts';
import { isFaithfulRewording } from '../fact-guard/index.ts';
import { findQuantities } from '../fact-guard/quantities.ts';
import { buildOwnerFilter, getRecord } from '../sync/records.ts';
import { buildCoaching, presentOfferDetail } from './offerDetail.ts';

const CLAIM_STEMS = loadContent('pay/script-claims.yaml', z.array(z.string()));

/** Returns the lira amounts of `text` in order, and how often it uses each claim stem. */
function extractClaims(text: string): { amounts: number[]; stemCounts: number[] } {
  const words = splitWords(foldText(text));
  return {
    amounts: findQuantities(text)
      .filter(({ unit }) => unit === 'TRY')
      .map(({ value }) => value),
    stemCounts: CLAIM_STEMS.map((stem) => words.filter((word) => word.startsWith(stem)).length),
  };
}

function isAcceptableRewrite({ template, rewrite }: { template: string; rewrite: string }): boolean {
  return (
    rewrite !== '' && isEqual(extractClaims(rewrite), extractClaims(template)) && isFaithfulRewording(rewrite, template)
  );
}

function listPassages({ email, callSections }: Scripts): string[] {
  return [email, ...callSections.map(({ text }) => text)];
}

/** Stores the model's wording of the scripts in `language`. A passage that changes a claim keeps its template text. */
export async function rewriteScripts(context: UserContext, id: string, language: Language): Promise<OfferDetail> {
  const row = await getRecord(context, offers, id);
  const coaching = await buildCoaching(context, row);
  const templates = listPassages(coaching.scriptTemplates[language]);
  const newRewrites = await rewriteWithModel(context, {
    prompt: negotiationScriptsPrompt,
    language,
    input: { passages: templates },
    template: [],
    isFallbackDisabled: true,
    validate: ({ passages }) => ({
      result: templates
        .map((template, index) => ({ template, rewrite: passages[index] ?? '' }))
        .filter(isAcceptableRewrite),
    }),
  });

  const otherLanguageTemplates = listPassages(coaching.scriptTemplates[language === 'tr' ? 'en' : 'tr']);
  const keptRewrites = row.scriptRewrites.filter(({ template }) => otherLanguageTemplates.includes(template));
  const scriptRewrites = [...newRewrites, ...keptRewrites];
  await context.db
    .update(offers)
    .set({ scriptRewrites })
    .where(and(buildOwnerFilter(context, offers), eq(offers.id, id)));
  return presentOfferDetail(coaching, scriptRewrites, context.user.language);
}
