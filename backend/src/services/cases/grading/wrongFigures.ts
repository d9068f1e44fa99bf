import maxBy from 'lodash/maxBy.js';
import memoize from 'lodash/memoize.js';
import { collectStems, getStem } from '../../grading/terms.ts';
import { listResults, type CaseDefinition, type CaseStep, type CaseValue } from '../library.ts';
import { COMMON_CONSTANTS, isKnownResult, type AnswerAnalysis, type Mention } from './analyzeAnswer.ts';
import type { Equation } from './equations.ts';
import { hasCompatibleUnit, isClose, matchesValue, type Figure } from './figures.ts';
import type { Sentence } from './sentences.ts';

const MAX_OPERAND_DISTANCE = 6;
const MIN_CLAIM_RATING = -0.7;

/** Returns the results of one operation on two correct values, which another valid method may produce. */
const getDerivableValues = memoize((definition: CaseDefinition) => {
  const values = [...Object.values(definition.exhibit), ...listResults(definition)]
    .flatMap(({ value, unit }) => (unit === 'percent' ? [value / 100, 1 - value / 100, 1 + value / 100] : value))
    .concat(COMMON_CONSTANTS);
  const derivedValues = values.flatMap((left) =>
    values.flatMap((right) => [left + right, left - right, left * right, left / right]),
  );
  return new Set(derivedValues.map((value) => value.toPrecision(8)));
});

function isDerivable({ value }: Figure, definition: CaseDefinition): boolean {
  return getDerivableValues(definition).has(value.toPrecision(8));
}

const getLabelStems = memoize(
  ({ tr, en }: CaseStep) => new Set([...collectStems(`${tr} ${en}`)].filter((stem) => stem.length > 3)),
);

function countLabelWords({ words }: Sentence, step: CaseStep): number {
  return new Set(words.map(getStem)).intersection(getLabelStems(step)).size;
}

export function listOperands({ exhibit, steps }: CaseDefinition, { formula }: CaseStep): CaseValue[] {
  return formula.split(/\W+/).flatMap((key) => exhibit[key] ?? steps[key] ?? []);
}

/** Returns the first written calculation that does not come to its stated result. */
export function findWrongEquation({
  sentences,
  definition,
}: AnswerAnalysis): (Equation & Pick<Mention, 'sentence'>) | undefined {
  return sentences
    .flatMap((sentence) => sentence.equations.map((equation) => ({ ...equation, sentence })))
    .find(({ isCorrect, result }) => !isCorrect && !isKnownResult(result, definition));
}

/** Returns a figure near the value of `step` that follows from nothing, in a sentence that works on that step. */
export function findWrongStep({ ownMentions, definition }: AnswerAnalysis, step: CaseStep): Mention | undefined {
  const operands = listOperands(definition, step);
  return ownMentions.find(({ figure, sentence }) => {
    if (!hasCompatibleUnit(figure, step) || !isClose(figure.value, step.value, 0.6)) return false;
    if (isKnownResult(figure, definition) || isDerivable(figure, definition)) return false;
    if (sentence.equations.some(({ result, isCorrect }) => result === figure && isCorrect)) return false;
    const earlierFigures = sentence.figures.filter(({ end }) => end <= figure.start).slice(-MAX_OPERAND_DISTANCE);
    const statedOperands = operands.filter((operand) => earlierFigures.some((other) => matchesValue(other, operand)));
    return statedOperands.length + Math.min(1, countLabelWords(sentence, step) / 2) > operands.length / 2;
  });
}

/** Returns the figure that the user most likely offers as the result. */
export function findClaimedAnswer(analysis: AnswerAnalysis): Mention | undefined {
  const { ownMentions, definition } = analysis;
  const { answer } = definition;
  const candidates = ownMentions.filter(({ figure }) =>
    answer.unit === 'year'
      ? figure.unit === 'year'
      : hasCompatibleUnit(figure, answer) && !isKnownResult(figure, definition),
  );
  const mentionsByValue = Map.groupBy(candidates, ({ figure }) => figure.value.toPrecision(2));
  const decisions = new Set(analysis.decisions.map(({ sentence }) => sentence));
  const rateSentence = memoize(
    (sentence: Sentence) => Math.min(1, countLabelWords(sentence, answer) / 2) + (decisions.has(sentence) ? 0.7 : 0),
  );
  const rateMention = ({ figure, sentence }: Mention): number => {
    const isRepeated = (mentionsByValue.get(figure.value.toPrecision(2))?.length ?? 0) > 1;
    const isOperand = sentence.equations.some(({ result }) => result.start > figure.start);
    const distance = Math.abs(Math.log10(figure.value / answer.value));
    const bonus = (isRepeated ? 0.5 : 0) + (figure === sentence.figures.at(-1) ? 0.2 : 0);
    const mayBeIntermediate = answer.unit !== 'year' && isDerivable(figure, definition);
    return rateSentence(sentence) + bonus - (isOperand ? 1 : 0) - (mayBeIntermediate ? 1 : 0) - distance;
  };
  const bestMention = maxBy(candidates, rateMention);
  return bestMention && rateMention(bestMention) > MIN_CLAIM_RATING ? bestMention : undefined;
}
