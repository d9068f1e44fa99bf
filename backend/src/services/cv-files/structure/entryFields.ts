import type { DateRangeMatch } from '@kerteriz/shared/cv';
import flatMap from 'lodash/flatMap.js';
import { findKeywords } from '../../keywords/index.ts';
import { hasContent, type SourceLine } from '../sourceDocument.ts';
import { findFieldName, parseLabelledField } from './fieldLabels.ts';
import {
  getWordClasses,
  isLocation,
  isStateCode,
  isWorkArrangement,
  mentionsAny,
  mentionsEmployer,
  splitLookupWords,
  startsWithKnownEmployer,
} from './lexicon.ts';
import { FIELD_SEPARATOR_PATTERN, getLastWord, hasContactDetail, isDuration, startsWithLabel } from './textShape.ts';

/** What stands before a field, from the strongest boundary to the weakest. */
export type Boundary = 'at' | 'line' | 'cell' | 'dash' | 'comma' | 'style' | 'parenthesis';

/** The smallest part of an entry's head that can be a title, an employer or a detail such as a city. */
export interface EntryField {
  text: string;
  /** The source text between the previous field of the cell and this one. */
  separator: string;
  boundary: Boundary;
  /** `name` is a title or an employer that no label identifies. */
  role: 'name' | 'title' | 'organization' | 'detail';
}

const INNER_SEPARATOR_PATTERN =
  /( (?:[-–—]{1,2}|\/{1,2}|[~»›>\\]|at|AT|l) |(?:[-–] | [-–]|–)(?=\p{Lu})| ?@ ?|—|[,;:] | (?=\()|(?<=\)) (?=\p{Lu}))(?![^()]{0,80}\))/u;
/** The opening lookahead spares most positions the slow lookbehind. */
const WEAK_SEPARATOR_PATTERN =
  /(?=[-/.'’]| [fw])(?<=[\p{L}.]{4})(?:[-/]|(?<=\p{L}{5})\. |['’]n?[dt][ae] | (?:for|with) )(?=\p{Lu}[^-]{3})/u;
const GRADE_PATTERN =
  /^(?:(?:cumulative|overall|genel|mezuniyet) )?(?:c?gpa|a?gno|(?:not )?ortalama(?:sı)?|grade)(?!\p{L})/iu;

function getBoundary(separator: string, text: string): Boundary {
  if (/at|@/i.test(separator)) return 'at';
  if (/[,;]/.test(separator)) return 'comma';
  if (separator.trim()) return 'dash';
  return text.startsWith('(') ? 'parenthesis' : 'style';
}

function isDetail(text: string): boolean {
  const bareText = text.replace(/^\(|\)$/g, '');
  return (
    isLocation(text.startsWith('(') ? bareText.slice(bareText.lastIndexOf(',') + 1) : bareText) ||
    isWorkArrangement(bareText) ||
    isDuration(bareText) ||
    GRADE_PATTERN.test(bareText) ||
    (text.startsWith('(') && startsWithLabel(bareText)) ||
    !/\p{L}/u.test(text)
  );
}

/** Splits `text` where its font changes, or after a legal form that more words follow. */
function splitAtStyleChange(text: string, styleRuns: string[]): string[] {
  const run = styleRuns.find(
    (candidate) => candidate.length > 2 && (text.startsWith(`${candidate} `) || text.endsWith(` ${candidate}`)),
  );
  const styleIndex = run && (text.startsWith(run) ? run.length : text.length - run.length - 1);
  const index = styleIndex || text.search(/(?<= (?:A\.Ş\.|Şti\.|Inc\.|LLC|GmbH)) /);
  return index > 0 ? [text.slice(0, index), ' ', text.slice(index + 1)] : [text];
}

/** Splits "Lodos Yazılım-Stajyer" or "Copywriter with Lodos", whose separators can also stand inside one name. */
function splitAtWeakSeparator(text: string): string[] | undefined {
  const match = WEAK_SEPARATOR_PATTERN.exec(text);
  if (!match) return undefined;
  const [separator] = match;
  const [before, after] = [text.slice(0, match.index), text.slice(match.index + separator.length)];
  const isBoundary = mentionsAny(after, 'jobTitles')
    ? /['’]/.test(separator) || mentionsEmployer(getLastWord(before)) || startsWithKnownEmployer(before)
    : mentionsAny(getLastWord(before), 'jobTitles') && (mentionsEmployer(after) || !mentionsAny(after, 'jobFields'));
  return isBoundary ? [before, separator, after] : undefined;
}

function createDetailField(cell: string): EntryField {
  return { text: cell, separator: '', boundary: 'cell', role: 'detail' };
}

/** Returns true for a cell such as "Python, Django, AWS". */
function isToolList(cell: string): boolean {
  const items = cell.split(', ');
  return (
    items.length > 1 && items.every((item) => findKeywords(item).some(({ start, end }) => end - start === item.length))
  );
}

function splitCell(cell: string, styleRuns: string[]): EntryField[] {
  const labelled = parseLabelledField(cell);
  const labelledRole =
    labelled?.fieldName === 'title' || labelled?.fieldName === 'organization' ? labelled.fieldName : undefined;
  const isOtherLabel =
    startsWithLabel(cell) &&
    !mentionsAny(cell, 'jobTitles', 'schools') &&
    !mentionsAny(cell.slice(0, cell.indexOf(':')), 'degrees');
  if (
    !labelledRole &&
    (labelled || isOtherLabel || isDetail(cell) || (hasContactDetail(cell) && !cell.includes(' ')))
  ) {
    return [createDetailField(cell)];
  }

  const value = labelled && labelledRole ? labelled.value : cell;
  const pieces = flatMap(value.split(INNER_SEPARATOR_PATTERN), (piece, index) =>
    index % 2 ? [piece] : (splitAtWeakSeparator(piece) ?? splitAtStyleChange(piece, styleRuns)),
  );
  const fields: EntryField[] = [];
  for (let index = 0; index < pieces.length; index += 2) {
    const [separator = '', text = '', nextText = ''] = [pieces[index - 1], pieces[index], pieces[index + 2]];
    const previous = fields.at(-1);
    const words = previous ? splitLookupWords(text) : [];
    const isCityOrState =
      index > 0 && (isStateCode(text) || (isStateCode(nextText) && isLocation(`${text}, ${nextText}`)));
    if (
      previous &&
      !isCityOrState &&
      words.length > 0 &&
      words.every((word) => getWordClasses(word).includes('legalForms'))
    )
      previous.text += separator + text;
    else if (text) {
      const role = isCityOrState || (text !== cell && isDetail(text)) || hasContactDetail(text) ? 'detail' : 'name';
      fields.push({
        text,
        separator,
        boundary: index ? getBoundary(separator, text) : 'cell',
        role: (!previous && labelledRole) || role,
      });
    }
  }
  return fields;
}

/** Text copied from a PDF loses the gap before a right-aligned location, as in "Acme San Francisco, CA". */
function splitTrailingLocation(cell: string): string[] {
  const commaIndex = cell.lastIndexOf(', ');
  const region = cell.slice(commaIndex + 2);
  if (commaIndex < 0 || !(isStateCode(region) || isLocation(region))) return [cell];
  const words = cell.slice(0, commaIndex).split(' ');
  const cityIndex = words.findIndex((word, index) => /^\p{Lu}/u.test(word) && isLocation(words.slice(index).join(' ')));
  if (!/^\p{Lu}[\p{L}.]{3,}$/u.test(words[cityIndex - 1] ?? '')) return [cell];
  const name = words.slice(0, cityIndex).join(' ');
  return [name, cell.slice(name.length + 1)];
}

function trimSeparators(cell: string): string {
  const text = cell.replace(/^(?:\.(?= |$))?[ ,;:/)\]–—-]*/, '').replace(/(?:[ ,;/([~»›>\\–—-]{1,6}| from| l)$/, '');
  // Removing the date from "(2025, Summer)" leaves an unmatched parenthesis.
  return text.endsWith(')') && text.split(')').length > text.split('(').length ? text.slice(0, -1) : text;
}

/** Splits a line of an entry's head into its date, which `match` locates, and its other fields. */
export function splitEntryFields(
  { text, styleRuns }: SourceLine,
  match: DateRangeMatch | null,
): { date: string | undefined; fields: EntryField[] } {
  if (match && match.endIndex - match.startIndex === text.length)
    return { date: text.replaceAll('\t', ' '), fields: [] };
  const undatedText = match ? `${text.slice(0, match.startIndex)}\t${text.slice(match.endIndex)}` : text;
  const cells = flatMap(undatedText.split(FIELD_SEPARATOR_PATTERN).map(trimSeparators), splitTrailingLocation).filter(
    (cell) => hasContent({ text: cell }) && !(match && findFieldName(cell) === 'date'),
  );
  const fields = flatMap(cells, (cell, index) =>
    index > 0 && isToolList(cell) ? createDetailField(cell) : splitCell(cell, styleRuns),
  );
  const firstName = fields.find((field) => field.role !== 'detail');
  if (firstName && firstName.boundary !== 'at') firstName.boundary = 'line';
  return { date: match ? text.slice(match.startIndex, match.endIndex).replaceAll('\t', ' ') : undefined, fields };
}
