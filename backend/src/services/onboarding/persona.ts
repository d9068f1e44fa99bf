import { GRADE_LABELS, JOB_FUNCTION_LABELS, type Grade, type JobFunction } from '@kerteriz/shared/career';
import type { Language } from '@kerteriz/shared/locale';
import { estimateGrade, getTargetBandQuery, shiftGrade, type OnboardingAnswers } from '@kerteriz/shared/onboarding';

export interface Persona {
  /** Such as `Kıdemli Uzman, Finans`. */
  title: string;
  grade: Grade;
  function: JobFunction;
}

function buildPersona(jobFunction: JobFunction, grade: Grade, language: Language): Persona {
  const title = `${GRADE_LABELS[grade][language]}, ${JOB_FUNCTION_LABELS[jobFunction][language]}`;
  return { title, grade, function: jobFunction };
}

/** A switcher's target persona is in the target function. Every other target persona is the next grade. */
export function getPersonas(profile: OnboardingAnswers, language: Language): { current: Persona; target: Persona } {
  const grade = estimateGrade(profile.yearsExp);
  const target =
    profile.target === 'switch'
      ? getTargetBandQuery(profile)
      : { function: profile.function, grade: shiftGrade(grade, 1) };
  return {
    current: buildPersona(profile.function, grade, language),
    target: buildPersona(target.function, target.grade, language),
  };
}
