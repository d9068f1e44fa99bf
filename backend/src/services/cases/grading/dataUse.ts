import difference from 'lodash/difference.js';
import maxBy from 'lodash/maxBy.js';
import { CASE_TEXTS } from '../../../locales/cases.ts';
import { formatQuotes } from '../../coach/quotes.ts';
import { awardPoints } from '../../grading/points.ts';
import type { Assessor } from './analyzeAnswer.ts';
import { quoteSentence } from './sentences.ts';
import { listOperands } from './wrongFigures.ts';

const FULL_SCORE_SHARE = 0.85;
const COMPLETE_SCORE = 80;

/** A row that a correct step or result depends on, but that is not written out, counts half. */
export const assessDataUse: Assessor = (analysis, language) => {
  const { definition, sentences, citedRows, reachedSteps, answerMention } = analysis;
  const texts = CASE_TEXTS[language].data;
  const rows = Object.values(definition.exhibit);
  const uncitedRows = difference(rows, citedRows);
  const unusedRows = difference(
    uncitedRows,
    answerMention ? rows : reachedSteps.flatMap((step) => listOperands(definition, step)),
  );
  const usedCount = citedRows.length + (uncitedRows.length - unusedRows.length) / 2;
  const score = awardPoints(100, usedCount, FULL_SCORE_SHARE * rows.length);

  const citedValues = new Set(citedRows.map(({ value }) => value));
  const quote = quoteSentence(
    maxBy(sentences, ({ figures }) => figures.filter(({ value }) => citedValues.has(value)).length),
  );
  const labels = formatQuotes(
    [...unusedRows, ...uncitedRows].map((row) => row[language]),
    language,
  );
  return {
    score,
    strength: { quote, text: texts.strength },
    fixes: score < COMPLETE_SCORE ? [{ quote: null, text: texts.text(labels), fix: texts.fix }] : [],
  };
};
