import { foldText } from '@kerteriz/shared/text';
import { findQuantities, type Quantity } from '../../fact-guard/quantities.ts';
import type { CaseValue } from '../library.ts';

export interface Figure extends Quantity {
  /** The other reading of an ambiguous spelling, such as 3,564,000 for `3.564 million`; otherwise `value`. */
  alternativeValue: number;
  /** True when the scale may be stated elsewhere, as in `708 − 170 = 538 million`. */
  mayOmitScale: boolean;
  /** Both readings, at every scale that the figure may have. */
  scaledValues: number[];
}

type ExpectedValue = Pick<CaseValue, 'value' | 'unit'>;

export const IMPLIED_SCALES = [1, 1e3, 1e6, 1e9];
const MIN_SIGNIFICANT_DIGITS = 2;
const SCALE_WORD_PATTERN = /(?<!\p{L})(bin|thousand|mil|billion|(k|m|mn|mio|mln|b|bn|mlr)\b)/iu;

/** Respells numbers and operators in the forms that `findQuantities` and the equation reader understand. */
export function normalizeNotation(text: string): string {
  return text
    .replace(/(?<![\d.,])\d{1,3}(?:\p{Zs}\d{3}){1,3}(?!\d)/gu, (digits) => digits.replace(/\D/g, ''))
    .replace(/\b(TL|TRY)(?=\d)/gi, '$1 ')
    .replace(/(?<=\d ?)(k|m|mn|bn|milyon)(?=TL|TRY)/gi, '$1 ')
    .replace(/(?<=\d)mm\b/gi, 'm')
    .replace(/[×·]|(?<=[\d%])x(?=[\d%₺])|(?<= )x(?= )/gi, '*')
    .replace(/÷/g, '/')
    .replace(/[−–]/g, '-');
}

/** Joins the parts of a number such as `5 milyon 702 bin 400`. */
function mergeCompoundNumbers(text: string, quantities: Quantity[]): Quantity[] {
  const merged: Quantity[] = [];
  for (const quantity of quantities) {
    const previous = merged.at(-1);
    const magnitude = 10 ** String(Math.round(quantity.value)).length;
    const followsScale = previous && /(bin|milyon|milyar) $/.test(foldText(text.slice(previous.start, quantity.start)));
    if (!followsScale || quantity.unit === 'percent' || previous.value % magnitude !== 0) {
      merged.push(quantity);
      continue;
    }
    const { start, value } = previous;
    merged.splice(-1, 1, { ...quantity, start, value: value + quantity.value, text: text.slice(start, quantity.end) });
  }
  return merged;
}

function getAlternativeValue({ text, value }: Quantity): number {
  if (/^\D*\d{1,3}[.,]\d{3}\D*$/.test(text)) return value / 1e3;
  // `B` is billion in English and bin, a thousand, in Turkish.
  return /\d ?b\b/i.test(text) ? value / 1e6 : value;
}

function createFigure(quantity: Quantity): Figure {
  const { value, unit } = quantity;
  const text = quantity.text.replace(/['’]\p{L}+$/u, '');
  const alternativeValue = getAlternativeValue(quantity);
  const isSmall = (unit === 'count' && value < 1e5) || (unit === 'TRY' && value < 1e3);
  const mayOmitScale = isSmall && !SCALE_WORD_PATTERN.test(foldText(text));
  const scaledValues = (mayOmitScale ? IMPLIED_SCALES : [1]).flatMap((scale) => [
    value * scale,
    alternativeValue * scale,
  ]);
  return { ...quantity, text, alternativeValue, mayOmitScale, scaledValues };
}

/** `text` must have passed `normalizeNotation`. */
export function findFigures(text: string): Figure[] {
  const quantities = findQuantities(text).filter(({ unit, value }) => unit !== 'ordinal' && value > 0);
  return mergeCompoundNumbers(text, quantities).map(createFigure);
}

export function hasCompatibleUnit({ unit }: Figure, expected: ExpectedValue): boolean {
  if (expected.unit === 'year') return ['year', 'month', 'count'].includes(unit);
  if (expected.unit === 'TRY') return ['TRY', 'count', 'calendarYear'].includes(unit);
  return expected.unit === 'percent' ? ['percent', 'count'].includes(unit) : unit !== 'percent' && unit !== 'TRY';
}

/** Returns the values that `figure` can stand for, in the unit of `expected`. */
function listReadings(figure: Figure, expected: ExpectedValue): number[] {
  const { value, unit, scaledValues } = figure;
  if (!hasCompatibleUnit(figure, expected)) return [];
  if (expected.unit === 'year') return [unit === 'month' ? Number((value / 12).toFixed(1)) : value];
  if (expected.unit === 'percent') {
    const percent = unit === 'percent' ? value : 100 * value;
    // A share of 25% is also applied as 75% or 1.25.
    return [percent, Math.abs(100 - percent)];
  }
  return scaledValues;
}

export function isClose(value: number, expected: number, tolerance = 1e-9): boolean {
  return Math.abs(value - expected) <= tolerance * Math.abs(expected);
}

export function countSignificantDigits(value: number): number {
  const [mantissa = ''] = Number(value.toPrecision(12)).toExponential().split('e');
  return mantissa.replace('.', '').length;
}

export function isRoundingOf(value: number, expected: number): boolean {
  if (!isClose(value, expected, 0.05)) return false;
  const digitCount = Math.max(MIN_SIGNIFICANT_DIGITS, countSignificantDigits(value));
  // Rounded intermediate results move the last digit of a long result.
  const tolerance = digitCount <= 3 ? 0.01 : 0.001;
  const isWithinTolerance = countSignificantDigits(expected) > 3 && isClose(value, expected, tolerance);
  return isWithinTolerance || isClose(value, Number(expected.toPrecision(digitCount)));
}

export function matchesValue(figure: Figure, expected: ExpectedValue): boolean {
  return listReadings(figure, expected).some((value) => isRoundingOf(value, expected.value));
}
