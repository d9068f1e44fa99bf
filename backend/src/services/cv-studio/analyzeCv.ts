import type { JobFunction } from '@kerteriz/shared/career';
import { groupCvEntries, type CvEntry, type CvLine } from '@kerteriz/shared/cv';
import type { CvReport } from '@kerteriz/shared/cv-studio';
import type { Language } from '@kerteriz/shared/locale';
import maxBy from 'lodash/maxBy.js';
import orderBy from 'lodash/orderBy.js';
import { scoreLineFacts } from './atsScore.ts';
import { draftClarityFixes } from './fixes/clarityFixes.ts';
import type { FixDraft, ScoredCv } from './fixes/fixDraft.ts';
import { draftKeywordFixes } from './fixes/keywordFixes.ts';
import { draftMissingLineFixes } from './fixes/missingLineFixes.ts';
import { draftNumberFixes } from './fixes/numberFixes.ts';
import { draftOrderFixes } from './fixes/orderFixes.ts';
import { inferJobFunction } from './scoring/keywordCoverage.ts';
import { createLineAnalyzer, detectCvLanguage, type LineFacts } from './scoring/lineFacts.ts';
import { estimateSkimStops } from './skimStops.ts';

export interface AnalysisOptions {
  /** Inferred from the CV when undefined. */
  jobFunction?: JobFunction;
  adviceLanguage: Language;
}

export interface CvAnalysis {
  language: Language;
  atsScore: number;
  report: CvReport;
  /** The required fixes, then the optional ones, each by descending score gain. */
  drafts: FixDraft[];
}

const FIX_DRAFTERS = [draftNumberFixes, draftClarityFixes, draftOrderFixes, draftMissingLineFixes, draftKeywordFixes];

function findRoles(lines: CvLine[]): Pick<ScoredCv, 'roles' | 'latestJob'> {
  const entries = groupCvEntries(lines);
  const jobs = entries.filter(({ section }) => section === 'experience');
  const getEndMonth = ({ period }: CvEntry): string => (period?.isCurrent ? '9999-12' : (period?.end ?? ''));
  return {
    roles: jobs.length > 0 ? jobs : entries.filter(({ section }) => section === 'projects'),
    latestJob: jobs[0]?.period ? maxBy(jobs, getEndMonth) : jobs[0],
  };
}

/** A single bullet with no period shows no habit. */
function detectPeriodUse(facts: LineFacts[]): boolean {
  const bullets = facts.filter(({ isBullet }) => isBullet);
  const bareCount = bullets.filter(({ line }) => !line.text.endsWith('.')).length;
  return bareCount <= Math.max(1, bullets.length / 2);
}

/** Scores `lines` and drafts their fixes. The gain of a fix is measured by scoring the CV with it applied. */
export function analyzeCv(lines: CvLine[], options: AnalysisOptions): CvAnalysis {
  const language = detectCvLanguage(lines);
  const analyzeLine = createLineAnalyzer(language);
  const facts = lines.map(analyzeLine);
  const jobFunction = options.jobFunction ?? inferJobFunction(facts);
  const atsScore = scoreLineFacts(facts, { jobFunction }, language);
  const { score, ...breakdown } = atsScore;
  const cv: ScoredCv = {
    ...findRoles(lines),
    lines,
    facts,
    usesPeriods: detectPeriodUse(facts),
    jobFunction,
    atsScore,
    language,
    adviceLanguage: options.adviceLanguage,
    analyzeLine,
  };

  const drafts = FIX_DRAFTERS.flatMap((draftFixes) => draftFixes(cv));
  return {
    language,
    atsScore: score,
    report: { ...breakdown, jobFunction, skimStops: estimateSkimStops(facts, cv.roles) },
    drafts: orderBy(drafts, ['isOptional', 'scoreGain'], ['asc', 'desc']),
  };
}
