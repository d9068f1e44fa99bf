import { fillNumberTemplate } from '@kerteriz/shared/cv-studio';
import { expect, it } from 'vitest';
import { CV_TEXTS } from '../../../../test/factories/cvText.ts';
import { parseCvText } from '../../cv-files/parseCvText.ts';
import { analyzeCv } from '../analyzeCv.ts';
import { applyFix } from '../applyFix.ts';
import { calculateAtsScore } from '../atsScore.ts';

const ANSWER = { value: 40, before: 9, after: 5 };

it.each(['tr', 'en'] as const)(
  'gives each rewrite of the %s CV the gain that scoring the edited CV gives',
  (language) => {
    const { lines } = parseCvText(CV_TEXTS[language]);
    const { atsScore, drafts } = analyzeCv(lines, { jobFunction: 'finance', adviceLanguage: language });
    const rewrites = drafts.filter(({ hasRewrite }) => hasRewrite);

    const expectedGains = rewrites.map((fix) => {
      const text = fillNumberTemplate(fix.suggestion, ANSWER, fix.numberPrompt?.type ?? 'count', language);
      const editedLines = applyFix(lines, { ...fix, text });
      return calculateAtsScore(editedLines, { jobFunction: 'finance' }).score - atsScore;
    });

    expect(rewrites).not.toHaveLength(0);
    expect(rewrites.map(({ scoreGain }) => scoreGain)).toEqual(expectedGains);
  },
);
