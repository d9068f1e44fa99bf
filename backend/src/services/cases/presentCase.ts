import type { ModelAnswer, PracticeCase } from '@kerteriz/shared/cases';
import { formatNumber, formatPercent, type Language } from '@kerteriz/shared/locale';
import round from 'lodash/round.js';
import { CASE_TEXTS } from '../../locales/cases.ts';
import { listResults, type CaseDefinition, type CaseStep, type CaseValue } from './library.ts';

const MILLION = 1_000_000;
const OPERATOR_SYMBOLS: Record<string, string> = { '*': '×', '/': '÷', '-': '−' };

/** Abbreviates millions only where two decimals lose nothing. */
function formatAmount(value: number, language: Language): string {
  if (value >= MILLION && value < 1000 * MILLION && value % (MILLION / 100) === 0) {
    return `${formatAmount(value / MILLION, language)} ${CASE_TEXTS[language].units.million}`;
  }
  const fractionDigits = String(round(value, 2)).split('.')[1]?.length;
  return formatNumber(value, language, fractionDigits);
}

export function formatValue({ value, unit }: Pick<CaseValue, 'value' | 'unit'>, language: Language): string {
  if (unit === 'percent') return formatPercent(value, language);
  const amount = formatAmount(value, language);
  if (unit === 'year') return `${amount} ${CASE_TEXTS[language].units.year}`;
  return unit === 'TRY' ? `₺${amount}` : amount;
}

/** Returns the step's formula with values in place of keys, such as `₺120 − ₺54`. */
export function formatCalculation({ exhibit, steps }: CaseDefinition, step: CaseStep, language: Language): string {
  return step.formula.replace(/[a-z]+|[*/-]/gi, (token) => {
    const operand = exhibit[token] ?? steps[token];
    return operand ? formatValue(operand, language) : (OPERATOR_SYMBOLS[token] ?? token);
  });
}

export function presentCase(definition: CaseDefinition, language: Language): PracticeCase {
  const { id, category, difficulty, title, situation, question, exhibitTitle, exhibit } = definition;
  return {
    id,
    category,
    difficulty,
    title: title[language],
    prompt: `${situation[language]}\n\n${question[language]}`,
    exhibit: {
      title: exhibitTitle[language],
      rows: Object.values(exhibit).map((row) => ({ label: row[language], value: formatValue(row, language) })),
    },
  };
}

export function presentModelAnswer(definition: CaseDefinition, language: Language): ModelAnswer {
  const { recommendation, approach, risks } = definition;
  return {
    recommendation: recommendation[language],
    approach: approach[language],
    steps: listResults(definition).map((step) => ({
      label: step[language],
      calculation: formatCalculation(definition, step, language),
      result: formatValue(step, language),
    })),
    risks: risks.map((risk) => risk[language]),
  };
}
