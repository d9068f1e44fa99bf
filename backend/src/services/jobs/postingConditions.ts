import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { findKeywords } from '../keywords/index.ts';
import { isPreferredAt, isWaivedAt, type Clause } from './clauses.ts';
import { CUES } from './cues.ts';
import { findLanguageLevel } from './languageLevel.ts';
import { findLicenceClass } from './licenceClass.ts';
import { DEGREE_LEVELS, type PostingCondition, type Requirement } from './postingAnalysis.ts';
import { findProvinces } from './provinces.ts';

const NUMBER_WORDS =
  'bir iki uc dort bes alti yedi sekiz dokuz on one two three four five six seven eight nine ten'.split(' ');
const YEARS_PATTERN = new RegExp(
  `(?<!\\w|\\d[.,])(\\d{1,2}|${NUMBER_WORDS.join('|')})(?: ?(?:[-–/]|to|ila|ile|,? ?(?:maksimum|maximum|en fazla)) ?\\d{1,2})?(?: ?\\(\\w{1,5}\\))?\\)? ?\\+? ?(?:yil(?!diz)|sene|year)`,
);
const UPPER_LIMIT_PATTERN = /(?:en (?:fazla|cok)|ma(?:ks|x)(?:imum|\.)?|up to) (?:of )?$/;
// A larger figure describes the company's history, not the candidate.
const MAX_REQUIRED_YEARS = 15;
const DEGREE_CONTEXT_PATTERN = /mezun|derecesi|egitim seviyesi|diploma|degree|graduate|bachelor/;

function createConditions(clause: Clause, offset: number, requirement: Requirement): PostingCondition[] {
  return offset < 0 || isWaivedAt(clause, offset)
    ? []
    : [{ ...requirement, isPreferred: isPreferredAt(clause, offset) }];
}

function findExperience(clause: Clause): PostingCondition[] {
  const { foldedText } = clause;
  const match = CUES.conditions.experience.test(foldedText) ? YEARS_PATTERN.exec(foldedText) : null;
  if (!match?.[1] || UPPER_LIMIT_PATTERN.test(foldedText.slice(0, match.index))) return [];
  const minYears = NUMBER_WORDS.includes(match[1]) ? (NUMBER_WORDS.indexOf(match[1]) % 10) + 1 : Number(match[1]);
  if (minYears < 1 || minYears > MAX_REQUIRED_YEARS) return [];
  // In "tercihen üretim sektöründe en az 3 yıl" the sector is preferred and the years are required.
  const isPreferred = clause.section === 'preferred' || /tercihen (?:en az )?$/.test(foldedText.slice(0, match.index));
  return [{ kind: 'experience', minYears, isPreferred }];
}

function findDegree(clause: Clause): PostingCondition[] {
  const { foldedText } = clause;
  if (!DEGREE_CONTEXT_PATTERN.test(foldedText)) return [];
  const level = DEGREE_LEVELS.find((candidate) => CUES.degrees[candidate].test(foldedText));
  if (!level) return [];
  const precedingText = foldedText.slice(0, foldedText.search(CUES.degrees[level]));
  const isPreferred = clause.section === 'preferred' || CUES.clauses.preferredBefore.test(precedingText);
  const isOptionalHigherDegree = level !== 'bachelor' && CUES.clauses.preferredAfter.test(foldedText);
  return [{ kind: 'degree', level, isPreferred: isPreferred || isOptionalHigherDegree }];
}

function findLanguages(clause: Clause): PostingCondition[] {
  if (!Object.values(CUES.languageLevels).some((pattern) => pattern.test(clause.foldedText))) return [];
  return findKeywords(clause.text).flatMap((match) => {
    const level = match.keyword.category === 'language' && findLanguageLevel(clause.foldedText, match);
    return level ? createConditions(clause, match.start, { kind: 'language', keywordId: match.keyword.id, level }) : [];
  });
}

function findPersonalConditions(clause: Clause): PostingCondition[] {
  const { text, foldedText } = clause;
  return (['military', 'licence', 'travel', 'residence'] as const).flatMap((kind) => {
    const offset = foldedText.search(CUES.conditions[kind]);
    if (offset < 0) return [];
    if (kind === 'licence')
      return createConditions(clause, offset, { kind, licenceClass: findLicenceClass(foldedText) });
    return createConditions(clause, offset, kind === 'residence' ? { kind, provinces: findProvinces(text) } : { kind });
  });
}

/** Returns one condition per kind and language. A required statement wins over a preferred one. */
export function extractConditions(clauses: Clause[]): PostingCondition[] {
  const conditions = [findExperience, findDegree, findLanguages, findPersonalConditions].flatMap((findConditions) =>
    clauses.flatMap(findConditions),
  );
  return uniqBy(sortBy(conditions, 'isPreferred'), (condition) =>
    condition.kind === 'language' ? condition.keywordId : condition.kind,
  );
}
