import sum from 'lodash/sum.js';
import { IMPLIED_SCALES, isClose, type Figure } from './figures.ts';

export interface Equation {
  result: Figure;
  /** What the left side comes to. */
  computedValue: number;
  isCorrect: boolean;
}

interface Operand {
  /** The operator before the figure; `+` for the first one. */
  operator: string;
  figure: Figure;
}

const ROUNDING_TOLERANCE = 0.035;
const MAX_UNIT_WORD_COUNT = 3;
const SEPARATOR = ';';

/** Reduces the text between two figures to its symbols: ` cups/day * ` gives `*`. Longer prose is a separator. */
function readSymbols(gap: string): string {
  const wordPattern = /[/-]?\p{L}[\p{L}'’]*/gu;
  const symbols = gap
    .replace(wordPattern, '')
    .replace(/[\s~₺]/g, '')
    .replace(/≈/g, '=');
  return (gap.match(wordPattern)?.length ?? 0) > MAX_UNIT_WORD_COUNT ? SEPARATOR + symbols : symbols;
}

function evaluateOperands(operands: Operand[], readValue: (figure: Figure) => number): number {
  const terms: number[] = [];
  for (const { operator, figure } of operands) {
    const value = figure.unit === 'percent' ? figure.value / 100 : readValue(figure);
    if (operator === '*') terms.push((terms.pop() ?? 1) * value);
    else if (operator === '/') terms.push((terms.pop() ?? 1) / value);
    else terms.push(operator === '-' ? -value : value);
  }
  return Math.abs(sum(terms));
}

/** An equation is correct when any reading of its separators and omitted scales makes it so. */
function checkEquation(operands: Operand[], result: Figure): Equation {
  const computedValues = (['value', 'alternativeValue'] as const).flatMap((reading) =>
    IMPLIED_SCALES.map((scale) =>
      evaluateOperands(operands, (figure) => figure[reading] * (figure.mayOmitScale ? scale : 1)),
    ),
  );
  const isCorrect = computedValues.some((value) => {
    const thousandsCount = Math.round(Math.log10(value / result.value) / 3);
    return value > 0 && isClose(result.value * 1000 ** thousandsCount, value, ROUNDING_TOLERANCE);
  });
  return { result, isCorrect, computedValue: evaluateOperands(operands, ({ value }) => value) };
}

/** `500 + 20% = 600` and results in percent follow no single convention, and `2024-2025 = 5m` labels a period. */
function isCheckable(operands: Operand[], result: Figure): boolean {
  const addsPercent = operands
    .slice(1)
    .some(({ operator, figure }) => /[+-]/.test(operator) && figure.unit === 'percent');
  const isPeriod = operands.every(({ figure }) => figure.unit === 'calendarYear');
  return operands.length > 1 && !addsPercent && !isPeriod && result.unit !== 'percent';
}

/** Finds calculations such as `60 cups * ₺66 = ₺3,960`. One with brackets or a compound right side is skipped. */
export function findEquations(text: string, figures: Figure[]): Equation[] {
  const gaps = figures.map(({ start }, index) => readSymbols(text.slice(figures[index - 1]?.end ?? 0, start)));
  const equations: Equation[] = [];
  let operands: Operand[] = [];
  figures.forEach((figure, index) => {
    const symbols = gaps[index] ?? '';
    if (/^[+*/-]$/.test(symbols) && operands.length > 0) {
      operands.push({ operator: symbols, figure });
      return;
    }
    const isResult = /^=[+-]?$/.test(symbols) && !/^[+*/-]/.test(gaps[index + 1] ?? '');
    if (isResult && isCheckable(operands, figure)) equations.push(checkEquation(operands, figure));
    const startsExpression = (index === 0 && symbols === '') || /[=:;,(→>|]$/.test(symbols);
    operands = startsExpression ? [{ operator: '+', figure }] : [];
  });
  return equations;
}
