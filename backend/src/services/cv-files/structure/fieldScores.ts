import type { CvSection } from '@kerteriz/shared/cv';
import flatMap from 'lodash/flatMap.js';
import type { Boundary, EntryField } from './entryFields.ts';
import {
  getWordClasses,
  isContractType,
  isLocation,
  splitLookupWords,
  startsWithKnownEmployer,
  type WordClass,
} from './lexicon.ts';
import { endsInLowerCaseWord, isProse } from './textShape.ts';

export interface ScoredField {
  field: EntryField;
  index: number;
  /** Equal for the fields that have the same row and the same separator before them in different entries. */
  position: string;
  /** Positive for a field that reads like a title, and negative for an employer or school. */
  titleLikeness: number;
  /** How likely the field is to be either of the two. */
  prominence: number;
  canBeTitle: boolean;
  canBeEmployer: boolean;
}

const BOUNDARY_SCORES: Record<Boundary, number> = {
  at: 2,
  line: 2,
  cell: 1.2,
  dash: 1.6,
  comma: 1,
  style: 2,
  parenthesis: -2,
};
const MAX_NAME_FIELD_COUNT = 8;
/** A field that ends in a legal form scores lower. */
const MIN_TITLE_LIKENESS = -4.5;
/** What follows the head noun in "Director of Sales" or "Analyst II". */
const MODIFIER_PATTERN = /^(?:of|for|in|to|i{1,3}|iv)$/;
/** The endings of unlisted trades, such as "Ciltçi", "Garsonluk" or "Ceramicist". */
const TRADE_SUFFIX_PATTERN = /.{3}(?:c[iu](?:s[iu])?|l[iu](?:k|g[iu])|ist|ian|er|[st]or)$/;
const DOMAIN_PATTERN = /\p{L}\.(?:com|io|ai|co|org)\b/iu;

/** Returns the word that says what a phrase names. It is the last one in "Sigorta Uzmanı" and in "Uzman Sigorta". */
function findHeadNoun(words: string[]): string {
  const modifierIndex = words.findIndex((word, index) => index > 0 && MODIFIER_PATTERN.test(word));
  return words[modifierIndex - 1] ?? words.at(-1) ?? '';
}

function scoreTitleLikeness({ text, role, boundary }: EntryField, words: string[], section: CvSection): number {
  if (role !== 'name') return role === 'title' ? 20 : -20;
  const headNoun = findHeadNoun(words);
  const wordClasses = flatMap(words, getWordClasses);
  const getWeight = (wordClass: WordClass, headWeight: number, otherWeight: number): number => {
    if (!wordClasses.includes(wordClass)) return 0;
    return getWordClasses(headNoun).includes(wordClass) ? headWeight : otherWeight;
  };
  if (section === 'education') return getWeight('degrees', 3, 2) - getWeight('schools', 6, 4);

  const titleScore = Math.max(
    getWeight('jobTitles', 5, 2.5),
    getWeight('seniorities', 2, 2),
    getWeight('jobFields', 1, 0.6),
  );
  const employerScore =
    Math.max(
      getWeight('legalForms', 5, 3),
      getWeight('schools', 4, 1.5),
      getWeight('organizations', 2.7, 0.8),
      getWeight('sectors', 1.5, 0.3),
    ) +
    1.5 * Number(DOMAIN_PATTERN.test(text) || startsWithKnownEmployer(text));
  const suffixScore = 0.5 * Number(titleScore + employerScore < 1 && TRADE_SUFFIX_PATTERN.test(headNoun));
  return titleScore + suffixScore - employerScore - 3 * Number(boundary === 'at');
}

/** Returns true for the first part of "Ovacık, Kocaeli", which can be a town as well as an employer. */
export function precedesLocation(field: EntryField, fields: EntryField[]): boolean {
  const next = fields[fields.indexOf(field) + 1];
  return next?.boundary === 'comma' && isLocation(next.text);
}

/** A title or employer comes early in the head, stands apart from its neighbours and is capitalized. */
function scoreProminence(field: EntryField, index: number, fields: EntryField[]): number {
  const penalty =
    Number(endsInLowerCaseWord(field.text) || isProse(field.text)) +
    Number(precedesLocation(field, fields) && index > 1) +
    4 * Number(field.boundary !== 'line' && isContractType(field.text));
  return BOUNDARY_SCORES[field.boundary] - 0.3 * index - penalty;
}

/** Scores the fields of one entry's head that can be its title or its employer. */
export function scoreNames(fields: EntryField[], section: CvSection): ScoredField[] {
  const names = fields.filter((field) => field.role !== 'detail').slice(0, MAX_NAME_FIELD_COUNT);
  const countRows = (fieldCount: number): number =>
    names.slice(0, fieldCount).filter(({ boundary }) => boundary === 'line').length;
  // Under an employer's own row, "Intern at Data Lab" names a unit of that employer.
  const isUnit = ({ field, index }: ScoredField): boolean => field.boundary === 'at' && countRows(index) > 1;
  const isParenthetical = ({ field, titleLikeness }: ScoredField): boolean =>
    field.boundary === 'parenthesis' && Math.abs(titleLikeness) < 1;
  return names
    .map((field, index) => {
      const words = splitLookupWords(field.text);
      const titleLikeness = scoreTitleLikeness(field, words, section);
      const isTown = field.boundary === 'comma' && titleLikeness < 1 && precedesLocation(field, fields);
      const isDepartment = field.separator !== '' && words.every((word) => getWordClasses(word).includes('jobFields'));
      return {
        field,
        index,
        position: `${countRows(index + 1)}${field.boundary}${field.separator}`,
        titleLikeness,
        prominence: scoreProminence(field, index, fields),
        canBeTitle: section === 'education' || (!isTown && titleLikeness > MIN_TITLE_LIKENESS),
        canBeEmployer: !isDepartment || field.boundary === 'at',
      };
    })
    .filter((name) => !isUnit(name) && !isParenthetical(name));
}
