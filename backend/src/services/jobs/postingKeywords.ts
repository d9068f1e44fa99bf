import { KEYWORD_IMPORTANCES, type KeywordImportance, type PostingKeyword } from '@kerteriz/shared/jobs';
import type { Language } from '@kerteriz/shared/locale';
import { capitalizeFirstLetter, detectLanguage, foldText } from '@kerteriz/shared/text';
import sortBy from 'lodash/sortBy.js';
import { findKeywordsAndParaphrases, getKeyword, type KeywordMatch } from '../keywords/index.ts';
import { findAlternativeLists } from './alternatives.ts';
import { getSurroundingText, isPreferredAt, isWaivedAt, type Clause } from './clauses.ts';
import { CUES } from './cues.ts';
import { getCategory } from './keywordMatch.ts';
import { findUnlistedTools } from './unlistedTools.ts';

const MAX_KEYWORD_COUNT = 80;

type Mention = Pick<PostingKeyword, 'id' | 'term'> & { start: number; end: number };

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
  const isListItem = /^(?:,| and | teams?| departments?| to |$)/.test(after);
  return (
    CUES.clauses.otherTeamAfter.test(after) ||
    (isListItem && !clause.isRequirement && CUES.clauses.otherTeamBefore.test(before))
  );
}

function isRequested(clause: Clause, match: KeywordMatch, requiresExperience: boolean): boolean {
  const { category } = match.keyword;
  // A sector or discipline is named in passing everywhere. It counts only as the subject of experience.
  if (category === 'field' && !requiresExperience) return false;
  if (category !== 'field' && category !== 'skill') return true;
  return !isStudyField(clause, match) && !isOtherTeam(clause, match);
}

function getImportance(clause: Clause, { id, start }: Mention): KeywordImportance {
  if (isPreferredAt(clause, start)) return 'preferred';
  return clause.isRequirement || getCategory({ id }) === 'language' ? 'required' : 'duty';
}

function getPostingTerm(clause: Clause, { keyword, name, start, end }: KeywordMatch, language: Language): string {
  const term = name ?? keyword.label[language];
  // A tracking system searches for the posting's spelling: "RS232", not "RS-232"; "lifecycle", not "life cycle".
  const writtenText = clause.text.slice(start, end);
  const removeSeparators = (text: string): string => foldText(text).replace(/[ ./-]/g, '');
  const isRespelled = writtenText.length !== term.length && removeSeparators(writtenText) === removeSeparators(term);
  const keepsSpelling = keyword.category === 'skill' ? language === 'en' : name && /.\p{Lu}/u.test(writtenText);
  return isRespelled && keepsSpelling ? writtenText : term;
}

/** Returns true for "Lojistik" in the company name "Ege Lojistik". */
function isInCompanyName({ foldedText }: Clause, { start, end }: Mention, foldedCompany: string): boolean {
  const { length } = foldedCompany;
  return length > 0 && foldedText.slice(Math.max(0, end - length), start + length).includes(foldedCompany);
}

function findMentions(clause: Clause, language: Language): Mention[] {
  const matches = findKeywordsAndParaphrases(clause.text);
  const requiresExperience = clause.isRequirement && CUES.conditions.experience.test(clause.foldedText);
  const listedMentions = matches
    .filter((match) => isRequested(clause, match, requiresExperience))
    .map((match) => ({
      start: match.start,
      end: match.end,
      id: match.keyword.id,
      term: getPostingTerm(clause, match, language),
    }));
  const unlistedMentions = findUnlistedTools(clause.text, matches).map((name) => ({ id: null, ...name }));
  return sortBy([...listedMentions, ...unlistedMentions], 'start').filter(({ start }) => !isWaivedAt(clause, start));
}

function findOccurrences(clause: Clause, language: Language, foldedCompany: string): PostingKeyword[] {
  const mentions = findMentions(clause, language).filter((mention) => !isInCompanyName(clause, mention, foldedCompany));
  const alternativeIdsByMention = new Map(
    findAlternativeLists(clause.foldedText, mentions).flatMap((list) =>
      list.map((mention) => [mention, list.flatMap(({ id }) => (id && id !== mention.id ? id : []))]),
    ),
  );
  return mentions.map((mention) => ({
    id: mention.id,
    term: mention.term,
    importance: getImportance(clause, mention),
    alternativeIds: alternativeIdsByMention.get(mention),
  }));
}

function isLabel({ id, term }: PostingKeyword): boolean {
  return Object.values(getKeyword(id ?? '')?.label ?? {}).includes(term);
}

/** Returns each keyword once, with its highest importance, most important first. */
export function extractPostingKeywords(clauses: Clause[], company: string): PostingKeyword[] {
  const foldedCompany = foldText(company);
  const language = detectLanguage(clauses.map(({ text }) => text).join(' '));
  const occurrences = sortBy(
    clauses.flatMap((clause) => findOccurrences(clause, language, foldedCompany)),
    ({ importance }) => KEYWORD_IMPORTANCES.indexOf(importance),
  );
  const groups = Map.groupBy(occurrences, ({ id, term }) => id ?? foldText(term));
  return [...groups.values()].slice(0, MAX_KEYWORD_COUNT).flatMap(([first, ...others]) => {
    if (!first) return [];
    const label = [first, ...others].find(isLabel)?.term;
    const isAlsoRequestedAlone = others.some((other) => other.importance === first.importance && !other.alternativeIds);
    return {
      ...first,
      term: label ?? capitalizeFirstLetter(first.term, detectLanguage(first.term, language)),
      alternativeIds: isAlsoRequestedAlone ? undefined : first.alternativeIds,
    };
  });
}
