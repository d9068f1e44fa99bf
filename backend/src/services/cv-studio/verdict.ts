import { FINISHED_ATS_SCORE, type CvFix, type CvReport } from '@kerteriz/shared/cv-studio';
import type { Language } from '@kerteriz/shared/locale';
import { truncateText } from '@kerteriz/shared/text';
import sum from 'lodash/sum.js';
import { CV_ADVICE } from '../../locales/cvStudio.ts';

const MAX_QUOTE_LENGTH = 28;

/** Returns one critique and one step. The step is the first of `queuedFixes`, which "Fix next" opens. */
export function composeVerdict(
  report: CvReport,
  queuedFixes: Pick<CvFix, 'kind' | 'advice' | 'lineText'>[],
  language: Language,
): string {
  const { verdicts } = CV_ADVICE[language];
  const [nextFix] = queuedFixes;
  if (!nextFix) return sum(Object.values(report.points)) >= FINISHED_ATS_SCORE ? verdicts.finished : verdicts.thin;

  if (nextFix.kind === 'quantify') {
    const { bulletCount, quantifiedCount, targetCount } = report.quantification;
    const neededCount = Math.min(targetCount, bulletCount) - quantifiedCount;
    return quantifiedCount === 0
      ? verdicts.noNumbers(neededCount)
      : verdicts.fewNumbers(bulletCount - quantifiedCount, neededCount);
  }
  const fixCount = queuedFixes.filter(({ kind }) => kind === 'clarity').length;
  if (nextFix.kind === 'clarity' && fixCount > 1)
    return verdicts.unclear(fixCount, truncateText(nextFix.lineText, MAX_QUOTE_LENGTH));
  return nextFix.advice;
}
