import type { PostingKeyword } from '@kerteriz/shared/jobs';
import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { findKeywords } from '../keywords/index.ts';
import { isPreferredAt, isWaivedAt, type Clause } from './clauses.ts';
import { CUES } from './cues.ts';
import { isGeneralSkill } from './keywordMatch.ts';
import { findLanguageLevel } from './languageLevel.ts';
import { findLicenceClass } from './licenceClass.ts';
import { DEGREE_LEVELS, type PostingCondition, type Requirement } from './postingAnalysis.ts';
import { findProvinces } from './provinces.ts';

const NUMBER_WORDS =
  'bir iki uc dort bes alti yedi sekiz dokuz on one two three four five six seven eight nine ten'.split(' ');
/** Where line breaks were lost, "3+" or "0-2" can follow a word without a space. */
const NUMBER_START = String.raw`(?:(?<!\w|\d[.,])|(?<=[a-z]{2})(?=\d\d?(?:\+| ?[-–] ?\d)))`;
const YEARS_PATTERN = new RegExp(
  `${NUMBER_START}(\\d{1,2}|${NUMBER_WORDS.join('|')})(?: ?(?:[-–/]|to|ila|ile|,? ?(?:maksimum|maximum|en fazla)) ?\\d{1,2})?(?: ?\\(\\w{1,5}\\))?\\)? ?(?:[+-]|or more)? ?(?:yil(?!diz)|sene|year)[a-z]*`,
  'g',
);
/** These words make a number of years the length of a degree or a deferral, or an age. */
const OTHER_DURATION_PATTERN =
  /^\)? (?:(?:bir|ilgili|sureyle) )?(?:universite|fakulte|bolum|(?:on ?)?lisans|myo|meslek yuksek|yuksek ?okul|tecil|degree|universit|old\b|of age)/;
const UPPER_LIMIT_PATTERN = /(?:en (?:fazla|cok)|ma(?:ks|x)(?:imum|\.)?|up to) (?:of )?$/;
// A larger figure describes the company's history, not the candidate.
const MAX_REQUIRED_YEARS = 15;
const MAX_FIELD_DISTANCE = 90;
const DEGREE_CONTEXT_PATTERN = /mezun|derecesi|egitim seviyesi|diploma|degree|graduate|bachelor|\bb\.?sc\b/;
const OPTIONAL_BACHELOR_PATTERN = /bachelor.{0,2} degree (?:is )?(?:preferred|a plus)/;
const ISTANBUL_SIDE_PATTERN = /(?:anadolu|avrupa|asya) yakasi|(?:anatolian|asian|european) side/;
/** A marker after one of these applies to the next list item, or to a subject or sector. */
const STATEMENT_END_PATTERN =
  /[,;(]|(?<!\d) [-–/] | (?:sektor|cinsiyet) fark| (?:ve|ama|ancak|tercihen|ozellikle|bolum|and|but|preferably|ideally) /;
/** Where line breaks were lost, a more distant marker belongs to another item. */
const MAX_STATEMENT_LENGTH = 60;
const PERSONAL_KINDS = ['military', 'licence', 'travel', 'residence'] as const;

function createConditions(clause: Clause, offset: number, requirement: Requirement): PostingCondition[] {
  return isWaivedAt(clause, offset) ? [] : [{ ...requirement, isPreferred: isPreferredAt(clause, offset) }];
}

/** Returns the text from `offset` in which "is a plus" or "not required" applies to the condition at `offset`. */
function getOwnStatement({ foldedText }: Clause, offset: number): string {
  return foldedText.slice(offset, offset + MAX_STATEMENT_LENGTH).split(STATEMENT_END_PATTERN, 1)[0] ?? '';
}

function parseYears([, number = '']: RegExpExecArray): number {
  return NUMBER_WORDS.includes(number) ? (NUMBER_WORDS.indexOf(number) % 10) + 1 : Number(number);
}

/** Returns the required keywords near the number of years at `offset`, or `postingKeywords` for "in a similar role". */
function findFieldKeywordIds(clause: Clause, offset: number, postingKeywords: PostingKeyword[]): string[] {
  const namedIds = findKeywords(clause.text)
    .filter(
      ({ keyword, start }) =>
        Math.abs(start - offset) <= MAX_FIELD_DISTANCE && !isGeneralSkill(keyword) && !isPreferredAt(clause, start),
    )
    .map(({ keyword }) => keyword.id);
  if (namedIds.length > 0 || !CUES.conditions.ownField.test(clause.foldedText)) return namedIds;
  return postingKeywords.flatMap((keyword) => (isGeneralSkill(keyword) ? [] : (keyword.id ?? [])));
}

function findExperience(clause: Clause, postingKeywords: PostingKeyword[]): PostingCondition[] {
  const { foldedText } = clause;
  if (!CUES.conditions.experience.test(foldedText) && !CUES.conditions.pastWork.test(foldedText)) return [];
  const match = foldedText
    .matchAll(YEARS_PATTERN)
    .find(({ 0: years, index }) => !OTHER_DURATION_PATTERN.test(foldedText.slice(index + years.length)));
  if (!match || UPPER_LIMIT_PATTERN.test(foldedText.slice(0, match.index))) return [];
  const minYears = parseYears(match);
  const statement = getOwnStatement(clause, match.index);
  if (minYears < 1 || minYears > MAX_REQUIRED_YEARS || CUES.clauses.waived.test(statement)) return [];
  // In "tercihen üretim sektöründe en az 3 yıl" the sector is preferred and the years are required.
  const isPreferred =
    clause.section === 'preferred' ||
    CUES.clauses.preferredAfter.test(statement) ||
    /(?:tercihen|preferably|ideally),? (?:en az |at least |minimum )?$/.test(foldedText.slice(0, match.index));
  const keywordIds = findFieldKeywordIds(clause, match.index, postingKeywords);
  return [{ kind: 'experience', minYears, keywordIds, isPreferred }];
}

function findDegree(clause: Clause): PostingCondition[] {
  const { foldedText } = clause;
  if (!DEGREE_CONTEXT_PATTERN.test(foldedText)) return [];
  const level = DEGREE_LEVELS.find((candidate) => CUES.degrees[candidate].test(foldedText));
  if (!level) return [];
  const offset = foldedText.search(CUES.degrees[level]);
  if (CUES.clauses.waived.test(getOwnStatement(clause, offset))) return [];
  const precedingText = foldedText.slice(0, offset);
  const isPreferred = clause.section === 'preferred' || CUES.clauses.preferredBefore.test(precedingText);
  // After a bachelor's degree, a later "preferred" usually applies to its subject or to a higher degree.
  const optionalPattern = level === 'bachelor' ? OPTIONAL_BACHELOR_PATTERN : CUES.clauses.preferredAfter;
  return [{ kind: 'degree', level, isPreferred: isPreferred || optionalPattern.test(foldedText) }];
}

function findLanguages(clause: Clause): PostingCondition[] {
  if (!Object.values(CUES.languageLevels).some((pattern) => pattern.test(clause.foldedText))) return [];
  return findKeywords(clause.text).flatMap((match) => {
    const level = match.keyword.category === 'language' && findLanguageLevel(clause.foldedText, match);
    return level ? createConditions(clause, match.start, { kind: 'language', keywordId: match.keyword.id, level }) : [];
  });
}

function readPersonalRequirement(kind: (typeof PERSONAL_KINDS)[number], { text, foldedText }: Clause): Requirement {
  switch (kind) {
    case 'military': {
      const statement = foldedText.slice(foldedText.search(CUES.conditions.military));
      if (!CUES.conditions.deferral.test(statement)) return { kind };
      const [years] = statement.matchAll(YEARS_PATTERN);
      return { kind, minDeferralYears: years ? parseYears(years) : 0 };
    }
    case 'licence':
      return { kind, licenceClass: findLicenceClass(foldedText) };
    case 'travel':
      return { kind };
    case 'residence': {
      const provinces = findProvinces(ISTANBUL_SIDE_PATTERN.test(foldedText) ? `İstanbul ${text}` : text);
      return { kind, provinces, acceptsRelocation: CUES.conditions.relocation.test(foldedText) };
    }
  }
}

function findPersonalConditions(clause: Clause): PostingCondition[] {
  return PERSONAL_KINDS.flatMap((kind) => {
    const offset = clause.foldedText.search(CUES.conditions[kind]);
    return offset < 0 ? [] : createConditions(clause, offset, readPersonalRequirement(kind, clause));
  });
}

/** Returns one condition per kind and language. A required statement wins over a preferred one. */
export function extractConditions(clauses: Clause[], keywords: PostingKeyword[]): PostingCondition[] {
  const conditions = [
    ...clauses.flatMap((clause) => findExperience(clause, keywords)),
    ...clauses.flatMap(findDegree),
    ...clauses.flatMap(findLanguages),
    ...clauses.flatMap(findPersonalConditions),
  ];
  return uniqBy(sortBy(conditions, 'isPreferred'), (condition) =>
    condition.kind === 'language' ? condition.keywordId : condition.kind,
  );
}
