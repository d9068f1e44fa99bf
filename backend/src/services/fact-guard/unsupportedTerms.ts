import { foldText } from '@kerteriz/shared/text';
import difference from 'lodash/difference.js';
import { findKeywords, type KeywordCategory, type KeywordMatch } from '../keywords/index.ts';
import type { Sentence } from './clauses.ts';
import { hasClassOf, hasConceptOf, hasStemsOf, isModestTerm, type Evidence, type InventedFact } from './evidence.ts';
import type { TermGroup } from './lexicon.ts';
import { hasGroup, isFunctionWord, type Term } from './terms.ts';
import { isBorrowedTitle, isInTitleLine } from './titles.ts';

/** A term of these groups needs a term of its own class in the evidence; a shared stem or keyword is not enough. */
const CATEGORIES_BY_GROUP: Partial<Record<TermGroup, InventedFact['category']>> = {
  leadership: 'ownership',
  title: 'title',
  level: 'credential',
  credential: 'credential',
  scope: 'scope',
};
const NAMED_KEYWORD_CATEGORIES: KeywordCategory[] = ['tool', 'standard', 'certificate', 'language'];
const MAX_GENERAL_TERM_COUNT = 2;
const NAME_POSITION_PATTERN = /\bfor #([.,;]|$)|^# icin\b|# (bunyesi|sirketi|firmasi|adina)/;

/** Returns true for a common word that is used as a name: `at target`, `hedef'te`. */
function isUsedAsName(sentence: Sentence, term: Term): boolean {
  const endsPhrase = /^(\s*([.,;]|$)| (as|in|for|and|with|by)\b)/i.test(sentence.text.slice(term.end, term.end + 6));
  const followsAt = /\bat $/i.test(sentence.text.slice(Math.max(0, term.start - 4), term.start));
  return (followsAt && endsPhrase && !isFunctionWord(foldText(term.text))) || /['’]n?[dt][ae]$/i.test(term.text);
}

/** Returns true where even a neutral word can be a name: `for apple.`, `aktif bünyesinde`, or a capital in mid-sentence. */
function canBeName({ text }: Sentence, term: Term): boolean {
  const before = text.slice(Math.max(0, term.start - 6), term.start);
  const surroundings = foldText(`${before}#${text.slice(term.end, term.end + 12)}`);
  const isCapitalized = /\p{Ll} $/u.test(before) && /^\p{Lu}\p{Ll}/u.test(term.text);
  return isCapitalized || /['’]/.test(term.text) || NAME_POSITION_PATTERN.test(surroundings);
}

function isInside(term: Term, { start, end }: KeywordMatch): boolean {
  return term.start >= start && term.start < end;
}

function findTermCategory(
  sentence: Sentence,
  term: Term,
  evidence: Evidence,
  keywords: KeywordMatch[],
): InventedFact['category'] | undefined {
  if (hasGroup(term, 'title') && isInTitleLine(term, evidence)) return undefined;
  if (hasGroup(term, 'title') && isBorrowedTitle(sentence, term, evidence)) return 'title';
  const guardedCategory = term.providedClasses.map(({ group }) => CATEGORIES_BY_GROUP[group]).find(Boolean);
  if (guardedCategory && !term.isNeutral) return hasClassOf(evidence.concepts, term) ? undefined : guardedCategory;

  const keyword = keywords.find((match) => isInside(term, match))?.keyword;
  if (keyword && evidence.keywordIds.has(keyword.id)) return undefined;
  if (isUsedAsName(sentence, term) || (keyword && NAMED_KEYWORD_CATEGORIES.includes(keyword.category))) {
    return hasStemsOf(evidence.concepts, term) ? undefined : 'name';
  }
  if (hasConceptOf(evidence.concepts, term)) return undefined;
  if (canBeName(sentence, term)) return 'name';
  return term.isNeutral || isModestTerm(term) ? undefined : 'claim';
}

/** The closed-world rule: each content word needs a stem, synonym or taxonomy alias in the evidence, or is neutral. */
export function findUnsupportedTerms(sentence: Sentence, evidence: Evidence): InventedFact[] {
  const keywords = findKeywords(sentence.text);
  const findings = sentence.terms.flatMap((term) => {
    const category = findTermCategory(sentence, term, evidence, keywords);
    return category ? { category, term } : [];
  });

  const addsAction =
    sentence.clauses.filter(({ terms }) => terms.some((term) => term.isVerb)).length > evidence.clauses.length;
  const toleratedFindings = findings
    .filter(
      ({ category, term }) =>
        category === 'claim' && term.isGeneral && !(addsAction && term.isVerb && !term.isMannerVerb),
    )
    .slice(0, MAX_GENERAL_TERM_COUNT);
  return difference(findings, toleratedFindings).map(({ category, term }) => ({ category, text: term.text }));
}
