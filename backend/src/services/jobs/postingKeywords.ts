import { KEYWORD_IMPORTANCES, type KeywordImportance, type PostingKeyword } from '@kerteriz/shared/jobs';
import type { Language } from '@kerteriz/shared/locale';
import { capitalizeFirstLetter, detectLanguage, foldText } from '@kerteriz/shared/text';
import sortBy from 'lodash/sortBy.js';
import { findKeywords, getKeyword, type KeywordMatch } from '../keywords/index.ts';
import { getSurroundingText, isPreferredAt, isWaivedAt, type Clause } from './clauses.ts';
import { CUES } from './cues.ts';
import { findUnlistedTools } from './unlistedTools.ts';

const MAX_KEYWORD_COUNT = 80;

/** Returns true for "Dış Ticaret" in "İşletme, Dış Ticaret bölümlerinden mezun". */
function isStudyField(clause: Clause, { start }: KeywordMatch): boolean {
  const { before, after } = getSurroundingText(clause, start);
  const endIndex = after.search(CUES.clauses.studyFieldsEnd);
  const startIndex = before.search(CUES.clauses.studyFieldsStart);
  if (endIndex >= 0) return !CUES.clauses.requirement.test(after.slice(0, endIndex));
  return startIndex >= 0 && !CUES.clauses.requirement.test(before.slice(startIndex));
}

/** Returns true for "satın alma" in "satın alma ve üretim ekipleriyle çalışmak". */
function isOtherTeam(clause: Clause, { end }: KeywordMatch): boolean {
  const { before, after } = getSurroundingText(clause, end);
  return (
    CUES.clauses.otherTeamAfter.test(after) || (CUES.clauses.otherTeamBefore.test(before) && !clause.isRequirement)
  );
}

function isAskedFor(clause: Clause, match: KeywordMatch): boolean {
  const { category } = match.keyword;
  // A sector or discipline is named in passing everywhere. It counts only as the subject of experience.
  if (category === 'field' && !(clause.isRequirement && CUES.conditions.experience.test(clause.foldedText)))
    return false;
  if (category !== 'field' && category !== 'skill') return true;
  return !isStudyField(clause, match) && !isOtherTeam(clause, match);
}

function getImportance(clause: Clause, offset: number): KeywordImportance {
  if (isPreferredAt(clause, offset)) return 'preferred';
  return clause.isRequirement ? 'required' : 'duty';
}

function findOccurrences(clause: Clause, language: Language): PostingKeyword[] {
  const matches = findKeywords(clause.text);
  const listedTerms = matches
    .filter((match) => isAskedFor(clause, match))
    .map(({ keyword, name, start }) => ({ id: keyword.id, term: name ?? keyword.label[language], start }));
  const unlistedTerms = findUnlistedTools(clause.text, matches).map(({ term, start }) => ({ id: null, term, start }));
  return [...listedTerms, ...unlistedTerms]
    .filter(({ start }) => !isWaivedAt(clause, start))
    .map(({ id, term, start }) => ({ id, term, importance: getImportance(clause, start) }));
}

function isLabel({ id, term }: PostingKeyword): boolean {
  return Object.values(getKeyword(id ?? '')?.label ?? {}).includes(term);
}

/** Returns each keyword once, with its highest importance, most important first. */
export function extractPostingKeywords(clauses: Clause[]): PostingKeyword[] {
  const language = detectLanguage(clauses.map(({ text }) => text).join(' '));
  const occurrences = sortBy(
    clauses.flatMap((clause) => findOccurrences(clause, language)),
    ({ importance }) => KEYWORD_IMPORTANCES.indexOf(importance),
  );
  const groups = Map.groupBy(occurrences, ({ id, term }) => id ?? foldText(term));
  return [...groups.values()].slice(0, MAX_KEYWORD_COUNT).flatMap(([first, ...others]) => {
    if (!first) return [];
    const label = [first, ...others].find(isLabel)?.term;
    return { ...first, term: label ?? capitalizeFirstLetter(first.term, language) };
  });
}
