import type { CaseAttemptSummary, PracticeCase } from '@kerteriz/shared/cases';
import minBy from 'lodash/minBy';

export function collectBestGrades(attempts: CaseAttemptSummary[]): Map<string, number> {
  const bestGrades = new Map<string, number>();
  for (const { caseId, grade } of attempts) bestGrades.set(caseId, Math.max(grade, bestGrades.get(caseId) ?? 0));
  return bestGrades;
}

/** Returns the first unanswered case, or else the one with the lowest best grade. */
export function chooseNextCase(cases: PracticeCase[], bestGrades: Map<string, number>): PracticeCase | undefined {
  return minBy(cases, ({ id }) => bestGrades.get(id) ?? -1);
}

/** `attempts` must be newest first. */
export function findPreviousAttempt(
  attempts: CaseAttemptSummary[],
  attempt: CaseAttemptSummary,
): CaseAttemptSummary | undefined {
  return attempts.find(({ caseId, createdAt }) => caseId === attempt.caseId && createdAt < attempt.createdAt);
}
