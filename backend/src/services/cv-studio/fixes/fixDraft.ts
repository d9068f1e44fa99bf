import type { JobFunction } from '@kerteriz/shared/career';
import type { CvEntry, CvLine } from '@kerteriz/shared/cv';
import type { CvFixKind, FixDetails } from '@kerteriz/shared/cv-studio';
import type { Language } from '@kerteriz/shared/locale';
import { capitalizeFirstLetter, truncateText } from '@kerteriz/shared/text';
import type { AtsScore } from '../atsScore.ts';
import { measureGain } from '../scoreGain.ts';
import type { LineAnalyzer, LineFacts } from '../scoring/lineFacts.ts';
import { diagnoseBullet } from '../wording/diagnoseLine.ts';
import { removeFinalPunctuation } from '../wording/sentences.ts';

/** Bounds the number of score simulations. Later lines get their fixes as earlier ones are resolved. */
export const MAX_FIXES_PER_KIND = 60;
const MAX_QUOTE_LENGTH = 32;

/** The scored CV that fixes are drafted for. */
export interface ScoredCv {
  lines: CvLine[];
  facts: LineFacts[];
  /** The jobs and internships, or the projects of a CV that has none, in document order. */
  roles: CvEntry[];
  /** The job that ended last, wherever it stands. */
  latestJob: CvEntry | undefined;
  /** False when the CV's bullets mostly end with no period. */
  usesPeriods: boolean;
  jobFunction: JobFunction;
  atsScore: AtsScore;
  language: Language;
  adviceLanguage: Language;
  analyzeLine: LineAnalyzer;
}

export interface FixDraft extends FixDetails {
  /** Unique per line, or per CV when `isAboutLine` is false. */
  rule: string;
  /** False when the line only anchors a fix about the whole CV, such as a missing section. */
  isAboutLine: boolean;
  lineId: string;
  kind: CvFixKind;
  suggestion: string;
}

type DraftFields = Pick<FixDraft, 'rule' | 'kind' | 'advice' | 'suggestion'> & Partial<FixDraft>;

/** Returns a fix that replaces `line` with its suggestion, unless `fields` say otherwise. */
export function createFixDraft(
  cv: ScoredCv,
  line: CvLine,
  fields: DraftFields,
  simulatedText = fields.suggestion,
): FixDraft {
  const operation = fields.operation ?? { type: 'replace' };
  const scoreGain = fields.scoreGain ?? measureGain(cv, { operation, lineId: line.id, text: simulatedText });
  return {
    lineId: line.id,
    lineText: line.text,
    isAboutLine: true,
    hasRewrite: true,
    isOptional: false,
    operation,
    scoreGain,
    ...fields,
  };
}

export function formatQuote(text: string, language: Language): string {
  return capitalizeFirstLetter(truncateText(text, MAX_QUOTE_LENGTH), language);
}

/** Makes the rewritten bullets of `text`, one a row, end like the CV's other bullets. */
export function punctuateBullets({ usesPeriods }: ScoredCv, text: string): string {
  return usesPeriods ? text : text.split('\n').map(removeFinalPunctuation).join('\n');
}

/** Adding to one copy of a repeated bullet would hide the repetition, so the other copy is removed first. */
export function isRepeatedBullet({ facts }: ScoredCv, bullet: LineFacts): boolean {
  return facts.some((other) => other !== bullet && other.contentKey === bullet.contentKey);
}

export function formatRoleName({ organization, title, lines }: CvEntry): string {
  return `“${truncateText((organization ?? title ?? lines[0])?.text ?? '', MAX_QUOTE_LENGTH)}”`;
}

/** Returns the bullet's rewrite in the tense of the other bullets of its role, or null when it has none. */
export function findBulletRewrite(cv: ScoredCv, { line, diagnosis }: LineFacts): string | null {
  if (!diagnosis?.rewrite) return null;
  const role = cv.roles.find(({ id }) => id === line.entryId);
  const isPresentTense =
    role?.period?.isCurrent && role.bullets.some(({ text }) => /(yorum|kt[ae]y[ıi]m)\.?$/.test(text));
  return isPresentTense ? (diagnoseBullet(line.text, cv.language, 'present')?.rewrite ?? null) : diagnosis.rewrite;
}

/** Returns the text that a number or a keyword is added to: the bullet with its wording corrected, on one line. */
export function getCorrectedText(cv: ScoredCv, bullet: LineFacts): string {
  return findBulletRewrite(cv, bullet)?.replaceAll('\n', ' ') ?? bullet.line.text;
}
