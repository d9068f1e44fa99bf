import { capitalizeFirstLetter, foldText } from '@kerteriz/shared/text';
import { GRAMMATICAL_CASES, inflectName, type GrammaticalCase } from '@kerteriz/shared/turkish';
import { findKeywords, type KeywordMatch } from '../keywords/index.ts';
import type { TailoringInput } from './tailoringInput.ts';

interface TermReplacement {
  start: number;
  cvTerm: string;
  postingTerm: string;
}

const SUFFIX_PATTERN = /^['’]\p{L}+/u;
const CASE_SUFFIX_PATTERNS: Record<GrammaticalCase, RegExp> = {
  accusative: /^y?[iu]$/,
  dative: /^y?[ae]$/,
  locative: /^[dt][ae]$/,
  ablative: /^[dt][ae]n$/,
  genitive: /^n?[iu]n$/,
  instrumental: /^y?l[ae]$/,
};
const ACRONYM_PATTERN = /^[\p{Lu}&]{2,6}$/u;

function isListItem(text: string, { start, end }: KeywordMatch): boolean {
  return (
    /(^|[,;:|·•] )$/.test(text.slice(Math.max(0, start - 2), start)) &&
    /^(\.?$| ?[,;|·•(])/.test(text.slice(end, end + 2))
  );
}

/** A skill's spellings differ in grammar and language, so one replaces another only where that cannot show. */
function isReplaceable(text: string, match: KeywordMatch, postingTerm: string, input: TailoringInput): boolean {
  const writtenTerm = foldText(text.slice(match.start, match.end));
  if (writtenTerm !== foldText(match.term) || writtenTerm.includes(foldText(postingTerm))) return false;
  if (/\ban? $/i.test(text.slice(Math.max(0, match.start - 4), match.start))) return false;

  const { category, label } = match.keyword;
  const isSameLanguage = input.cvLanguage === input.postingLanguage;
  if (ACRONYM_PATTERN.test(match.term) && ACRONYM_PATTERN.test(postingTerm)) return true;
  // The posting's "PowerBI" does not replace the correct "Power BI".
  if (match.term === label.en && writtenTerm.replaceAll(' ', '') === foldText(postingTerm)) return false;

  const hasCommonNoun = [match.term, postingTerm].some((term) => / \p{Ll}/u.test(term));
  const isName = (category === 'tool' || category === 'standard') && !hasCommonNoun;
  if (isName) return isSameLanguage || label.tr === label.en;
  const isLabel = foldText(postingTerm) === foldText(label[input.cvLanguage]);
  return (category === 'skill' || category === 'standard') && isLabel && isListItem(text, match);
}

/** Carries a Turkish case suffix over with the new term's harmony. Returns undefined for any other suffix. */
function transferSuffix(suffix: string, postingName: string): string | undefined {
  if (!suffix) return postingName;
  const grammaticalCase = GRAMMATICAL_CASES.find((name) => CASE_SUFFIX_PATTERNS[name].test(foldText(suffix.slice(1))));
  return grammaticalCase && inflectName(postingName, grammaticalCase);
}

/** Finds each skill that `text` and the posting spell differently, such as IFRS and UFRS. */
export function findTermReplacements(text: string, input: TailoringInput): TermReplacement[] {
  return findKeywords(text).flatMap((match) => {
    const term = input.keywords.find(({ id }) => id === match.keyword.id)?.term;
    if (!term || !match.name || foldText(text).includes(foldText(term)) || !isReplaceable(text, match, term, input))
      return [];

    const cvName = text.slice(match.start, match.end);
    const suffix = SUFFIX_PATTERN.exec(text.slice(match.end))?.[0] ?? '';
    const postingName =
      /^\p{Lu}/u.test(cvName) && !/\p{Lu}/u.test(term) ? capitalizeFirstLetter(term, input.cvLanguage) : term;
    const postingTerm = transferSuffix(suffix, postingName);
    return postingTerm ? { start: match.start, cvTerm: cvName + suffix, postingTerm } : [];
  });
}

export function applyTermReplacements(text: string, replacements: TermReplacement[]): string {
  return replacements.reduceRight(
    (result, { start, cvTerm, postingTerm }) =>
      result.slice(0, start) + postingTerm + result.slice(start + cvTerm.length),
    text,
  );
}
