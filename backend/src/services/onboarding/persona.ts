import { GRADE_LABELS, JOB_FUNCTION_LABELS, type Grade, type JobFunction } from '@kerteriz/shared/career';
import type { Language, Localized } from '@kerteriz/shared/locale';
import { estimateGrade, getTargetBandQuery, shiftGrade, type OnboardingAnswers } from '@kerteriz/shared/onboarding';

export interface Persona {
  /** Such as `Kıdemli Uzman, Finans`. */
  title: string;
  grade: Grade;
  gradeLabel: string;
  function: JobFunction;
}

/** The highest grade has no upper end, so a director's next role is in the same grade. */
const EXECUTIVE_LABEL: Localized = { tr: 'Genel Müdür Yardımcısı', en: 'Vice President' };

function buildPersona(
  jobFunction: JobFunction,
  grade: Grade,
  language: Language,
  label = GRADE_LABELS[grade],
): Persona {
  const gradeLabel = label[language];
  return {
    title: `${gradeLabel}, ${JOB_FUNCTION_LABELS[jobFunction][language]}`,
    grade,
    gradeLabel,
    function: jobFunction,
  };
}

/** A switcher's target persona is in the target function. Every other target persona is the next role up. */
export function getPersonas(profile: OnboardingAnswers, language: Language): { current: Persona; target: Persona } {
  const current = buildPersona(profile.function, estimateGrade(profile.yearsExp), language);
  const targetQuery = getTargetBandQuery(profile);
  if (targetQuery.function !== current.function) {
    return { current, target: buildPersona(targetQuery.function, targetQuery.grade, language) };
  }

  const nextGrade = shiftGrade(current.grade, 1);
  const label = nextGrade === current.grade ? EXECUTIVE_LABEL : GRADE_LABELS[nextGrade];
  return { current, target: buildPersona(current.function, nextGrade, language, label) };
}
