import type { Language } from '@kerteriz/shared/locale';
import { CASE_TEXTS } from '../../../locales/cases.ts';
import { awardPoints } from '../../grading/points.ts';
import type { CaseStep } from '../library.ts';
import { formatCalculation, formatValue } from '../presentCase.ts';
import type { AnswerAnalysis, Assessment, Assessor, Mention } from './analyzeAnswer.ts';
import { isClose, isRoundingOf } from './figures.ts';
import { quoteSentence } from './sentences.ts';
import { findClaimedAnswer, findWrongEquation, findWrongStep } from './wrongFigures.ts';

type Fix = Assessment['fixes'][number];
type WrongStep = Mention & { step: CaseStep };

/** Returns the step after the last one that the user reached. */
function findNextStep({ definition, reachedSteps }: AnswerAnalysis): CaseStep {
  const steps = Object.values(definition.steps);
  return steps[steps.findLastIndex((step) => reachedSteps.includes(step)) + 1] ?? definition.answer;
}

function describeStep({ definition, reachedSteps }: AnswerAnalysis, step: CaseStep, language: Language): string {
  const calculation = `${formatCalculation(definition, step, language)} = ${formatValue(step, language)}`;
  const { startAtStep, resumeAtStep } = CASE_TEXTS[language].arithmetic;
  return `${reachedSteps.length === 0 ? startAtStep : resumeAtStep} ${step[language]}: ${calculation}.`;
}

function describeWrongEquation(analysis: AnswerAnalysis, language: Language): Fix | undefined {
  const equation = findWrongEquation(analysis);
  if (!equation) return undefined;
  const texts = CASE_TEXTS[language].arithmetic;
  const { sentence, result, computedValue } = equation;
  const text = texts.wrongEquation(result.text, formatValue({ value: computedValue, unit: 'count' }, language));
  return { quote: quoteSentence(sentence, result), text, fix: texts.redoEquation };
}

function findFirstWrongStep(analysis: AnswerAnalysis): WrongStep | undefined {
  for (const step of Object.values(analysis.definition.steps)) {
    const mention = analysis.reachedSteps.includes(step) ? undefined : findWrongStep(analysis, step);
    if (mention) return { ...mention, step };
  }
  return undefined;
}

function describeWrongStep({ sentence, figure, step }: WrongStep, language: Language): Fix {
  return {
    quote: quoteSentence(sentence, figure),
    text: CASE_TEXTS[language].arithmetic.wrongStep(figure.text, step[language], formatValue(step, language)),
    fix: CASE_TEXTS[language].arithmetic.redoEquation,
  };
}

function assessWrongResult(analysis: AnswerAnalysis, language: Language): Omit<Assessment, 'strength'> {
  const { answer, commonError, steps } = analysis.definition;
  const texts = CASE_TEXTS[language].arithmetic;
  const typicalMention = analysis.ownMentions.find(
    ({ figure }) => isRoundingOf(figure.value, commonError.value) && (answer.unit !== 'year' || figure.unit === 'year'),
  );
  const mention = typicalMention ?? findClaimedAnswer(analysis);
  const verdict = mention
    ? texts.wrongAnswer(mention.figure.text, formatValue(answer, language))
    : texts.missingAnswer(answer[language], formatValue(answer, language));
  const wrongStep = findFirstWrongStep(analysis);
  const resultFix = {
    quote: quoteSentence(mention?.sentence, mention?.figure),
    text: typicalMention ? `${verdict} ${commonError[language]}` : verdict,
    fix: describeStep(analysis, wrongStep?.step ?? findNextStep(analysis), language),
  };
  const causeFix = describeWrongEquation(analysis, language) ?? (wrongStep && describeWrongStep(wrongStep, language));
  return {
    score: awardPoints(40, analysis.reachedSteps.length, Object.keys(steps).length) + (mention ? 5 : 0),
    fixes: causeFix && causeFix.quote !== resultFix.quote ? [resultFix, causeFix] : [resultFix],
    mainError: mention || causeFix ? 'wrong' : 'missing',
  };
}

export const assessArithmetic: Assessor = (analysis, language) => {
  const { answerMention, ownMentions, reachedSteps, definition } = analysis;
  const { answer } = definition;
  const texts = CASE_TEXTS[language].arithmetic;
  const quote = quoteSentence(answerMention?.sentence, answerMention?.figure);
  const strength = { quote, text: texts.strength(answer[language], formatValue(answer, language)) };
  if (!answerMention) return { strength, ...assessWrongResult(analysis, language) };

  // With a correct result, the intermediate figures of another method also count as working.
  const intermediateValues = new Set(
    ownMentions.map(({ figure }) => figure.value).filter((value) => !isClose(value, answerMention.figure.value, 0.05)),
  );
  const workingCount = Math.max(reachedSteps.length, intermediateValues.size / 1.5);
  const equationFix = describeWrongEquation(analysis, language);
  const workingFix = workingCount < 2 ? { quote, text: texts.noWorking, fix: texts.showWorking } : undefined;
  return {
    score: 55 + awardPoints(45, workingCount, 2) - (equationFix ? 30 : 0),
    strength,
    fixes: [equationFix, workingFix].filter((fix) => fix !== undefined),
  };
};
