import { z } from 'zod';
import {
  careerTargetSchema,
  GRADES,
  gradeSchema,
  jobFunctionSchema,
  provinceSchema,
  type Grade,
  type JobFunction,
} from '../career/index.ts';
import { payBandSchema, type BandQuery } from '../pay/index.ts';

export const MAX_YEARS_OF_EXPERIENCE = 40;
export const MAX_MONTHLY_BAND_RECALCULATIONS = 3;

const MINIMUM_YEARS_BY_GRADE: Record<Grade, number> = {
  G1: 0,
  G2: 1,
  G3: 3,
  G4: 5,
  G5: 8,
  G6: 11,
  G7: 15,
  G8: 20,
};

export function estimateGrade(yearsExp: number): Grade {
  return GRADES.filter((grade) => yearsExp >= MINIMUM_YEARS_BY_GRADE[grade]).at(-1) ?? 'G1';
}

/** Returns the grade `stepCount` above `grade`, limited to G1 and G8. */
export function shiftGrade(grade: Grade, stepCount: number): Grade {
  return GRADES[Math.max(0, GRADES.indexOf(grade) + stepCount)] ?? 'G8';
}

export const onboardingAnswersSchema = z.object({
  function: jobFunctionSchema,
  yearsExp: z.int().min(0).max(MAX_YEARS_OF_EXPERIENCE),
  city: provinceSchema,
  target: careerTargetSchema,
  /** Kept only when `target` is `switch`. */
  targetFunction: jobFunctionSchema.nullish(),
});
export type OnboardingAnswers = z.infer<typeof onboardingAnswersSchema>;

export function buildBandQuery(answers: OnboardingAnswers): BandQuery {
  return { function: answers.function, grade: estimateGrade(answers.yearsExp), city: answers.city };
}

export const onboardingProfileSchema = onboardingAnswersSchema.extend({
  userId: z.string(),
  targetFunction: jobFunctionSchema.nullable(),
  grade: gradeSchema,
  payBandMin: z.int(),
  payBandMax: z.int(),
  /** Describes earlier answers while this month's recalculations are exhausted. */
  payBand: payBandSchema,
  remainingBandRecalculations: z.int(),
});
export type OnboardingProfile = z.infer<typeof onboardingProfileSchema>;

/** Returns the function that a switcher is moving to, or else the current one. */
export function getTargetFunction(answers: OnboardingAnswers): JobFunction {
  return answers.targetFunction ?? answers.function;
}

/** Returns the function and grade that the user aims for. A promotion is one grade up and a switch one grade down. */
export function getTargetBandQuery(answers: OnboardingAnswers): BandQuery {
  const current = buildBandQuery(answers);
  if (answers.target === 'promotion') return { ...current, grade: shiftGrade(current.grade, 1) };
  if (answers.target !== 'switch') return current;
  return { ...current, function: getTargetFunction(answers), grade: shiftGrade(current.grade, -1) };
}

/** Returns the band that a lookup or an offer starts from. */
export function getDefaultBandQuery(answers: OnboardingAnswers | null | undefined): BandQuery {
  return answers ? getTargetBandQuery(answers) : { function: 'operations', grade: 'G3', city: 'İstanbul' };
}
