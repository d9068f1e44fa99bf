import { groupCvEntries, type CvEntry, type CvLine } from '@kerteriz/shared/cv';
import { SKIM_DURATION_MS, type SkimStop } from '@kerteriz/shared/cv-studio';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { isBodyLine, type LineFacts } from './scoring/lineFacts.ts';

/** About 80% of a skim goes to the name, two roles and education (Ladders, 2012). The split is our estimate. */
const ATTENTION_SHARES: Record<SkimStop['target'], number> = {
  name: 15,
  currentRole: 32,
  previousRole: 20,
  education: 13,
  skills: 20,
};
const SCANNED_SKILL_LINE_COUNT = 3;

interface StopLines {
  target: SkimStop['target'];
  readLines: CvLine[];
  glancedLine?: CvLine;
}

function selectEntryLines(entry: CvEntry | undefined): Omit<StopLines, 'target'> {
  return { readLines: entry?.lines.filter((line) => !isBodyLine(line)) ?? [], glancedLine: entry?.bullets[0] };
}

/** Returns the header line that says what the person does, as opposed to a labelled detail or a document title. */
export function findHeadline(facts: LineFacts[]): CvLine | undefined {
  const isHeadline = ({ section, kind, text }: CvLine): boolean =>
    section === 'header' && (kind === 'title' || kind === 'text') && !/:|^[+(]?\d\d/.test(text);
  return facts.find(({ line, diagnosis }) => isHeadline(line) && !diagnosis)?.line;
}

/** Estimates where a recruiter's eyes stop in six seconds, from the top of the page down. */
export function estimateSkimStops(facts: LineFacts[], [currentRole, previousRole]: CvEntry[]): SkimStop[] {
  const lines = facts.map(({ line }) => line);
  const educationLines = lines.filter(({ section, kind }) => section === 'education' && kind !== 'heading');
  const degreeLines = selectEntryLines(groupCvEntries(educationLines)[0]).readLines;
  const candidates: StopLines[] = [
    {
      target: 'name',
      readLines: lines.filter(({ kind }) => kind === 'name').slice(0, 1),
      glancedLine: findHeadline(facts),
    },
    { target: 'currentRole', ...selectEntryLines(currentRole) },
    { target: 'previousRole', ...selectEntryLines(previousRole) },
    { target: 'education', readLines: degreeLines.length > 0 ? degreeLines : educationLines.slice(0, 1) },
    {
      target: 'skills',
      readLines: lines
        .filter((line) => line.section === 'skills' && isBodyLine(line))
        .slice(0, SCANNED_SKILL_LINE_COUNT),
    },
  ];

  const stops = candidates.filter(({ readLines }) => readLines.length > 0);
  const totalShare = sumBy(stops, ({ target }) => ATTENTION_SHARES[target]);
  return sortBy(stops, ({ readLines }) => lines.findIndex((line) => line === readLines[0])).map(
    ({ target, readLines, glancedLine }) => ({
      target,
      lineIds: readLines.map(({ id }) => id),
      glancedLineIds: glancedLine ? [glancedLine.id] : [],
      durationMs: Math.round((SKIM_DURATION_MS * ATTENTION_SHARES[target]) / totalShare),
    }),
  );
}
