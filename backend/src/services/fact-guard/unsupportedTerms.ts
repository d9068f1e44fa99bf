import { foldText } from '@kerteriz/shared/text';
import difference from 'lodash/difference.js';
import { findKeywords, type KeywordCategory, type KeywordMatch } from '../keywords/index.ts';
import { listAddedItemTerms } from './addedItems.ts';
import type { Sentence } from './clauses.ts';
import { isAcronymOf, listCompoundStems } from './compounds.ts';
import { hasClassOf, hasConceptOf, hasStemsOf, isModestTerm, type Evidence, type InventedFact } from './evidence.ts';
import { findLexiconEntry, isSynonymClass, type TermGroup } from './lexicon.ts';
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

/** Returns true when `term` joins, splits or abbreviates words of the evidence. */
function isRespelling({ terms }: Sentence, term: Term, evidence: Evidence): boolean {
  const index = terms.indexOf(term);
  const compoundStems = [...listCompoundStems(terms[index - 1], term), ...listCompoundStems(term, terms[index + 1])];
  return (
    hasStemsOf(evidence.compoundStems, term) ||
    compoundStems.some((stem) => evidence.concepts.has(stem)) ||
    evidence.clauses.some((clause) => isAcronymOf(term.text, clause.terms))
  );
}

/** Returns true for a phrase whose words are each neutral or supported: `response time` by `reply`. */
function isSupportedPhrase({ stemsByWord, providedClasses }: Term, { concepts }: Evidence): boolean {
  if (stemsByWord.length === 1 || !providedClasses.every(isSynonymClass)) return false;
  const words = stemsByWord.map((stems) => findLexiconEntry([stems], 0)).filter((entry) => !entry?.isNeutral);
  return (
    words.length > 0 && words.every((entry) => entry?.acceptedClasses.some((termClass) => concepts.has(termClass)))
  );
}

function findTermCategory(
  sentence: Sentence,
  term: Term,
  evidence: Evidence,
  keywords: KeywordMatch[],
): InventedFact['category'] | undefined {
  if (hasGroup(term, 'title') && isInTitleLine(term, evidence)) return undefined;
  if (isBorrowedTitle(sentence, term, evidence)) return 'title';
  const guardedCategory = term.providedClasses.map(({ group }) => CATEGORIES_BY_GROUP[group]).find(Boolean);
  if (guardedCategory && !term.isNeutral) return hasClassOf(evidence.concepts, term) ? undefined : guardedCategory;

  const keyword = keywords.find((match) => isInside(term, match))?.keyword;
  // The taxonomy has `HTML5` as an alias of `HTML`, but a version is a fact of its own.
  if (keyword && evidence.keywordIds.has(keyword.id) && !/^\p{L}+\d$/u.test(term.text)) return undefined;
  if (isUsedAsName(sentence, term) || (keyword && NAMED_KEYWORD_CATEGORIES.includes(keyword.category))) {
    return hasStemsOf(evidence.concepts, term) ? undefined : 'name';
  }
  if (hasConceptOf(evidence.concepts, term) || isRespelling(sentence, term, evidence)) return undefined;
  if (isSupportedPhrase(term, evidence)) return undefined;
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
    sentence.clauses.filter(({ terms }) => terms.some((term) => term.isVerb && !(term.isNeutral && term.isMannerVerb)))
      .length > evidence.clauses.length;
  const addedItemTerms = listAddedItemTerms(sentence, evidence);
  const toleratedFindings = findings
    .filter(({ term }) => !addedItemTerms.includes(term))
    .filter(
      ({ category, term }) =>
        category === 'claim' && term.isGeneral && !(addsAction && term.isVerb && !term.isMannerVerb),
    )
    .slice(0, MAX_GENERAL_TERM_COUNT);
  return difference(findings, toleratedFindings).map(({ category, term }) => ({ category, text: term.text }));
}
