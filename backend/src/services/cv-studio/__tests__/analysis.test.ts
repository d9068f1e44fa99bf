import { containsPlaceholder } from '@kerteriz/shared/cv-studio';
import { LANGUAGES } from '@kerteriz/shared/locale';
import { describe, expect, it } from 'vitest';
import { buildCvLines } from '../../../../test/factories/cvStudio.ts';
import { CV_TEXTS } from '../../../../test/factories/cvText.ts';
import { parseCvText } from '../../cv-files/parseCvText.ts';
import { findInventedFacts } from '../../fact-guard/index.ts';
import { analyzeCv } from '../analyzeCv.ts';
import { applyFix } from '../applyFix.ts';

const FINANCE = { jobFunction: 'finance', adviceLanguage: 'en' } as const;

describe.each(LANGUAGES)('fixes of a CV in %s', (language) => {
  const { lines } = parseCvText(CV_TEXTS[language]);
  const { drafts } = analyzeCv(lines, FINANCE);

  it('cover all four kinds', () => {
    expect(new Set(drafts.map(({ kind }) => kind)).size).toBe(4);
  });

  it('are queued by descending gain', () => {
    const gains = drafts.filter(({ isOptional }) => !isOptional).map(({ scoreGain }) => scoreGain);
    expect(gains).toEqual(gains.toSorted((first, second) => second - first));
  });

  it('invent no fact in a one-tap rewrite', () => {
    const oneTapFixes = drafts.filter(({ kind }) => kind === 'clarity' || kind === 'skim');
    expect(oneTapFixes.flatMap(({ suggestion, lineText }) => findInventedFacts(suggestion, [lineText]))).toEqual([]);
  });

  it('leave every number to the user', () => {
    const templates = drafts.filter(({ kind }) => kind === 'quantify').map(({ suggestion }) => suggestion);
    expect(templates.filter((template) => containsPlaceholder(template, '') && !/\d/.test(template))).toHaveLength(5);
  });
});

describe('fix engine', () => {
  it("writes advice in the user's language and the rewrite in the CV's", () => {
    const { drafts } = analyzeCv(
      buildCvLines(['Ay sonu kapanışından sorumluydum.', 'Mutabakatları yürüttüm.']),
      FINANCE,
    );
    expect(drafts[0]).toMatchObject({
      advice: '“Sorumluydum” is not a result. How many days did the close take before, and after?',
      suggestion: 'Ay sonu kapanışını {before} günden {after} güne indirdim.',
    });
  });

  it('moves the best result to the top of its job', () => {
    const lines = buildCvLines(['Prepared the reports.', 'Trained 4 users.', 'Cut costs by 12%.']);
    const fixes = analyzeCv(lines, FINANCE).drafts.filter(({ rule }) => rule === 'buriedResult');
    expect(fixes.map((fix) => applyFix(lines, { ...fix, text: fix.suggestion })[4]?.text)).toEqual([
      'Cut costs by 12%.',
    ]);
  });

  it("builds a missing summary from the CV's own lines", () => {
    const { drafts } = analyzeCv(buildCvLines(['Moved 80% of the reports from Excel to Power BI.']), FINANCE);
    expect(drafts.find(({ rule }) => rule === 'missing:summary')?.suggestion).toBe(
      'Analyst with experience in Excel and Power BI. Moved 80% of the reports from Excel to Power BI.',
    );
  });

  it('does not guess which unrelated bullet a listed tool belongs to', () => {
    const lines = buildCvLines(['Greeted the visitors.'], [{ section: 'skills', kind: 'text', text: 'Excel' }]);
    expect(analyzeCv(lines, FINANCE).drafts.find(({ rule }) => rule === 'keyword:excel')).toMatchObject({
      lineText: 'Excel',
      hasRewrite: false,
    });
  });

  it.each([
    'Yeni müşteri kazanımı',
    'Negotiating agreements with the retailers',
    'Yöneticinin verdiği diğer görevleri yapmak',
  ])('loses no points for the wording fix of "%s"', (text) => {
    const { drafts } = analyzeCv(buildCvLines([text]), { jobFunction: 'sales', adviceLanguage: 'en' });
    expect(drafts.find(({ kind }) => kind === 'clarity')?.scoreGain).toBeGreaterThanOrEqual(0);
  });

  it("does not propose an internship's title as the headline", () => {
    const { lines } = parseCvText('Elif Kaya\n\nDeneyim\nPazarlama Stajyeri\nPoyraz A.Ş.\n2025 – 2026');
    expect(analyzeCv(lines, FINANCE).drafts.find(({ rule }) => rule === 'missing:headline')?.suggestion).toBe('');
  });

  it('does not take a document title for the headline', () => {
    const lines = buildCvLines([], [{ section: 'header', kind: 'text', text: 'Europass' }]);
    expect(analyzeCv(lines, FINANCE).drafts.find(({ rule }) => rule === 'missing:headline')?.suggestion).toBe(
      'Analyst',
    );
  });

  it('adds no period to a rewrite when the other bullets have none', () => {
    const { drafts } = analyzeCv(buildCvLines(['Preparation of the reports', 'Trained 4 users']), FINANCE);
    expect(drafts.find(({ kind }) => kind === 'clarity')?.suggestion).toBe('Prepared the reports');
  });

  it('queues no number question for a bullet until its repeat is removed', () => {
    const { drafts } = analyzeCv(buildCvLines(['Ran the payroll.', 'Ran the payroll.']), FINANCE);
    expect(drafts.find(({ kind }) => kind === 'quantify')?.isOptional).toBe(true);
  });

  it('spreads six seconds over the stops of a skim', () => {
    const { skimStops } = analyzeCv(parseCvText(CV_TEXTS.en).lines, FINANCE).report;
    expect(skimStops.reduce((total, stop) => total + stop.durationMs, 0)).toBe(6000);
  });
});
