import difference from 'lodash/difference.js';
import once from 'lodash/once.js';
import { findKeywords, type KeywordCategory, type KeywordMatch } from '../../keywords/index.ts';
import { listLongFormTerms } from '../acronyms.ts';
import { isRespelling } from '../compounds.ts';
import { hasConceptOf, hasStemsOf, supportsTerm } from '../concepts.ts';
import type { Evidence } from '../evidence.ts';
import type { InventedFact } from '../inventedFact.ts';
import { findWordEntry, type TermGroup } from '../lexicon.ts';
import type { Sentence } from '../sentences.ts';
import { containsOffset } from '../spans.ts';
import {
  getBaseKey,
  hasGroup,
  isFunctionWord,
  isMainVerb,
  isPlural,
  isSupportingRoleTerm,
  type Term,
} from '../terms.ts';
import { listAddedItemTerms } from './addedItems.ts';
import { namesOwnDuty } from './duties.ts';
import { canBeName, isHomographName, isUsedAsName } from './names.ts';
import { replacesSpecificTerm } from './replacements.ts';
import { isInTitleLine, isMisattributedTitle } from './titles.ts';

type Category = InventedFact['category'];

/** A term of these groups needs a term of its own class in the evidence; a stem, a synonym or a keyword is not enough. */
const CATEGORIES_BY_GROUP: Partial<Record<TermGroup, Category>> = {
  leadership: 'ownership',
  title: 'title',
  level: 'credential',
  credential: 'credential',
  scope: 'scope',
  frequency: 'scope',
  negation: 'claim',
  absence: 'claim',
};
const NAMED_KEYWORD_CATEGORIES: KeywordCategory[] = ['tool', 'standard', 'certificate', 'language'];
const MAX_GENERAL_TERM_COUNT = 2;

function hasSameWords(term: Term, evidence: Evidence): boolean {
  return evidence.findMentions(term).some((source) => ` ${getBaseKey(source.term)} `.includes(` ${getBaseKey(term)} `));
}

/** Returns true for a phrase whose words are each neutral or supported: `response time` by `reply`. */
function isSupportedPhrase(term: Term, { concepts }: Evidence): boolean {
  const { key, stemsByWord, isVerb } = term;
  if (stemsByWord.length === 1 || hasGroup(term, 'increase', 'decrease')) return false;
  const words = key.split(' ');
  const conceptsByWord = stemsByWord.flatMap((stems, index) => {
    const entry = findWordEntry(stems);
    return entry?.isNeutral || isFunctionWord(words[index] ?? '')
      ? []
      : [[...stems, ...(entry?.acceptedClasses ?? [])]];
  });
  return (
    (conceptsByWord.length > 0 || isVerb) &&
    conceptsByWord.every((list) => list.some((concept) => concepts.has(concept)))
  );
}

/** Returns true when the lexicon lists `term` as the short or long form of a name in the evidence: `SPK`. */
function isAbbreviation(term: Term, evidence: Evidence): boolean {
  return evidence
    .findMentions(term)
    .some((source) => source.term.stemsByWord.length !== term.stemsByWord.length && supportsTerm(term, source.term));
}

/** Judges a term of a taxonomy keyword that the evidence lacks. */
function findKeywordCategory(
  term: Term,
  match: KeywordMatch,
  sentence: Sentence,
  { concepts }: Evidence,
): Category | undefined {
  const keywordTerms = sentence.terms.filter((other) => containsOffset(match, other.start));
  // `Excel` and `Teams` share a stem with `excellence` and `team`.
  if (match.keyword.category === 'tool' && match.term.toLowerCase() === getBaseKey(term)) return 'name';
  // `a German client` names a country.
  if (match.keyword.category === 'language' && /\b(an?|the|for|to) $/.test(term.separator)) return undefined;
  if (NAMED_KEYWORD_CATEGORIES.includes(match.keyword.category)) return hasStemsOf(concepts, term) ? undefined : 'name';
  // `data analysis` is a skill, although each of its words is free.
  const isNew = (term.isNeutral ? keywordTerms : [term]).every((other) => !hasConceptOf(concepts, other));
  return keywordTerms.length > 1 && isNew ? 'name' : undefined;
}

function findWordCategory(term: Term, sentence: Sentence, evidence: Evidence): Category | undefined {
  if (isHomographName(sentence, term)) return 'name';
  if (isUsedAsName(sentence, term)) return hasStemsOf(evidence.concepts, term) ? undefined : 'name';
  if (hasConceptOf(evidence.concepts, term) || isSupportedPhrase(term, evidence)) return undefined;
  const category = canBeName(sentence, term) ? 'name' : 'claim';
  const isFree = category === 'claim' && term.isNeutral && !replacesSpecificTerm(term, sentence, evidence);
  return isFree || isRespelling(sentence, term, evidence) ? undefined : category;
}

/** A shared status is no support: `PhD student` and `MBA candidate` are both pending. */
function hasGuardedSupport({ acceptedClasses }: Term, { concepts }: Evidence): boolean {
  return acceptedClasses.some(
    (termClass) => termClass.group !== 'synonym' && termClass.group !== 'pending' && concepts.has(termClass),
  );
}

function findTermCategory(
  term: Term,
  sentence: Sentence,
  evidence: Evidence,
  getKeywords: () => KeywordMatch[],
): Category | undefined {
  if (hasGroup(term, 'title') && isInTitleLine(term, evidence)) return undefined;
  if (isMisattributedTitle(sentence, term, evidence)) return 'title';
  const guardedCategory = term.providedClasses.map(({ group }) => CATEGORIES_BY_GROUP[group]).find(Boolean);
  if (guardedCategory) {
    return hasGuardedSupport(term, evidence) || namesOwnDuty(term, sentence, evidence) ? undefined : guardedCategory;
  }
  if (hasSameWords(term, evidence)) return undefined;

  const match = getKeywords().find((candidate) => containsOffset(candidate, term.start));
  // A version number is a fact of its own, even inside a keyword that the evidence has.
  if (match && evidence.getKeywordIds().has(match.keyword.id) && !/^\p{L}*[\d.]+$/u.test(term.text)) return undefined;
  if (match && isAbbreviation(term, evidence)) return undefined;
  return (match && findKeywordCategory(term, match, sentence, evidence)) ?? findWordCategory(term, sentence, evidence);
}

/** The closed-world rule: each content word needs a stem, synonym or taxonomy alias in the evidence, or is neutral. */
export function findUnsupportedTerms(sentence: Sentence, evidence: Evidence): InventedFact[] {
  const getKeywords = once(() => findKeywords(sentence.text));
  const getLongFormTerms = once(() => listLongFormTerms(sentence, evidence));
  const findings = sentence.terms
    .flatMap((term) => {
      const category = findTermCategory(term, sentence, evidence, getKeywords);
      return category ? { category, term } : [];
    })
    .filter(({ term }) => !getLongFormTerms().includes(term));
  if (findings.length === 0) return [];

  const actionClauses = sentence.clauses.filter(({ terms }) =>
    terms.some((term) => isMainVerb(term) || (term.isVerb && !term.isNeutral)),
  );
  const addsAction = actionClauses.length > evidence.clauses.length;
  const countedTerms = sentence.figures.flatMap((figure) =>
    figure.unit === 'count' ? figure.countedTerms.filter(isPlural) : [],
  );
  const addedItemTerms = [...listAddedItemTerms(sentence, evidence), ...countedTerms];
  const toleratedFindings = findings
    .filter(({ category, term }) => category === 'claim' && (term.isGeneral || isSupportingRoleTerm(term)))
    .filter(({ term }) => !replacesSpecificTerm(term, sentence, evidence))
    .filter(({ term }) => !addedItemTerms.includes(term) && !(addsAction && isMainVerb(term)))
    .slice(0, MAX_GENERAL_TERM_COUNT);
  return difference(findings, toleratedFindings).map(({ category, term }) => ({ category, text: term.text }));
}
