import { LANGUAGES } from '@kerteriz/shared/locale';
import { LINKEDIN_LIMITS, PROFILE_SECTIONS } from '@kerteriz/shared/profile-audit';
import { foldText, toLowerCase } from '@kerteriz/shared/text';
import mapValues from 'lodash/mapValues.js';
import { describe, expect, it } from 'vitest';
import { CV_TEXTS } from '../../../../test/factories/cvText.ts';
import { PROFILE_TEXTS } from '../../../../test/factories/profileText.ts';
import { PROFILE_WORDING } from '../../../locales/profileWording.ts';
import { parseCvText } from '../../cv-files/parseCvText.ts';
import { findInventedFacts } from '../../fact-guard/index.ts';
import { auditProfile } from '../auditProfile.ts';

const EMPTY_TEXTS = { headline: '', about: '', activity: '' };

describe.each(LANGUAGES)('in %s', (language) => {
  const { lines } = parseCvText(CV_TEXTS[language]);
  const { weak, medium, strong } = mapValues(PROFILE_TEXTS, language);

  describe.each(PROFILE_SECTIONS)('%s', (section) => {
    const auditSection = (texts, cvLines = lines) => auditProfile(texts, cvLines, language).audits[section];

    it('ranks strong, medium and weak text in that order', () => {
      expect(auditSection(strong).score).toBeGreaterThan(auditSection(medium).score + 20);
      expect(auditSection(medium).score).toBeGreaterThan(auditSection(weak).score + 20);
    });

    it.each([
      ['a CV', lines],
      ['no CV', []],
    ])('outscores a weak original with %s', (_, cvLines) => {
      const { score, rewrite } = auditSection(weak, cvLines);

      expect(auditSection({ ...weak, [section]: rewrite }, cvLines).score).toBeGreaterThan(score);
    });

    it('passes the fact guard', () => {
      const fixedPhrases = Object.values(PROFILE_WORDING[language]).map((phrase) =>
        typeof phrase === 'string' ? phrase : phrase(''),
      );
      const evidence = [...Object.values(medium), ...lines.map(({ text }) => text), ...fixedPhrases];

      expect(findInventedFacts(auditSection(medium).rewrite, evidence)).toEqual([]);
    });

    it('drafts an empty section from the CV', () => {
      expect(auditSection(EMPTY_TEXTS).score).toBe(0);
      expect(auditSection(EMPTY_TEXTS).rewriteScore).toBeGreaterThan(80);
    });

    it("fits LinkedIn's limit when the original does not", () => {
      const { rewrite } = auditSection(mapValues(strong, (text) => `${text} `.repeat(15)));

      expect(rewrite.length).toBeLessThanOrEqual(LINKEDIN_LIMITS[section]);
    });

    it('scores a keyword list below 50', () => {
      const list = 'Excel, SAP, SQL, Python, Power BI, IFRS, Tableau, Oracle, Jira, Scrum';

      expect(auditSection({ ...weak, [section]: list }).score).toBeLessThan(50);
    });

    it.each([
      ['lower case', toLowerCase],
      ['ASCII', foldText],
    ])('gives text in %s the same score', (_, transformText) => {
      expect(auditSection(mapValues(medium, (text) => transformText(text, language))).score).toBe(
        auditSection(medium).score,
      );
    });
  });
});

it("uses a model's rewording only when it adds no fact", () => {
  const { audits, applyRewordings } = auditProfile(EMPTY_TEXTS, parseCvText(CV_TEXTS.en).lines, 'en');
  const headline = audits.headline.rewrite.replaceAll('|', '·');

  const result = applyRewordings({ headline, about: `${audits.about.rewrite} I hold an MBA.`, activity: '' });

  expect(result).toEqual({ ...audits, headline: { ...audits.headline, rewrite: headline } });
});
