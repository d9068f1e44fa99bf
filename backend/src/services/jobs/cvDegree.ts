import { groupCvEntries, type CvEntry, type CvLine } from '@kerteriz/shared/cv';
import { foldTextPreservingOffsets } from '@kerteriz/shared/text';
import { CUES } from './cues.ts';
import { DEGREE_LEVELS, type DegreeLevel } from './postingAnalysis.ts';

/** A `yüksekokul` also awards bachelor's degrees, so the degree's own name decides. */
const HIGHER_DEGREE_PATTERN = /(?<!\bon[ -])\blisans\b|bachelor/;
const GRADUATE_LEVELS: (DegreeLevel | undefined)[] = ['master', 'doctorate'];

function findLevel(lines: CvLine[]): DegreeLevel | undefined {
  const foldedText = foldTextPreservingOffsets(lines.map(({ text }) => text).join('\n'));
  const levels = DEGREE_LEVELS.filter((level) => CUES.degrees[level].test(foldedText));
  // A university's name implies a bachelor's degree unless the entry names an associate programme.
  return levels.includes('associate') && !HIGHER_DEGREE_PATTERN.test(foldedText) ? 'associate' : levels.at(-1);
}

function isUnfinished({ period, lines }: CvEntry, now: Date): boolean {
  if (period && (period.end === null || new Date(period.end) > now)) return true;
  return lines.some(
    ({ kind, text }) => kind !== 'bullet' && CUES.cv.unfinishedDegree.test(foldTextPreservingOffsets(text)),
  );
}

/** Returns the highest finished degree in a CV, and whether another one is unfinished. */
export function findCvDegree(lines: CvLine[], now: Date): { level: DegreeLevel | undefined; hasUnfinished: boolean } {
  const educationLines = lines.filter(({ section }) => section === 'education');
  const entries = groupCvEntries(educationLines);
  const finishedEntries = entries.filter((entry) => !isUnfinished(entry, now));
  const hasGraduateEntry = entries.some((entry) =>
    GRADUATE_LEVELS.includes(findLevel(entry.lines.filter(({ kind }) => kind === 'title'))),
  );
  const levels = [
    // Admission to a graduate programme requires a bachelor's degree.
    hasGraduateEntry ? 'bachelor' : undefined,
    ...finishedEntries.map((entry) => findLevel(entry.lines)),
    ...educationLines.filter(({ entryId }) => !entryId).map((line) => findLevel([line])),
  ];
  return {
    level: DEGREE_LEVELS.findLast((level) => levels.includes(level)),
    hasUnfinished: finishedEntries.length < entries.length,
  };
}
