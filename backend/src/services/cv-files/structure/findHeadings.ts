import type { CvSection } from '@kerteriz/shared/cv';
import maxBy from 'lodash/maxBy.js';
import sumBy from 'lodash/sumBy.js';
import { findBodyStyle, type SourceLine } from '../sourceDocument.ts';
import { findSensitiveKind, isKnownLabel } from './fieldLabels.ts';
import { findHeadingSection, MAX_HEADING_LENGTH } from './headingWords.ts';
import { mentionsAny, mentionsEmployer } from './lexicon.ts';
import { findDateField, getLastWord, hasContactDetail } from './textShape.ts';

export interface Heading {
  section: CvSection;
  /** The start of the line's text; content can follow it on the same line. */
  text: string;
}

interface Candidate extends Heading {
  line: SourceLine;
  /** Equal for headings that look alike. */
  appearance: string;
  isAlone: boolean;
}

const PRIMARY_SECTIONS: CvSection[] = ['experience', 'education'];

function getAppearance(line: SourceLine, text: string): string {
  return `${line.style},${text === text.toUpperCase()},${text.endsWith(':')},${line.isBullet}`;
}

function findCandidate(line: SourceLine): Candidate | undefined {
  const createCandidate = (text: string): Candidate | undefined => {
    const section = findHeadingSection(text);
    if (!section || /:./.test(text)) return undefined;
    return { section, text, line, appearance: getAppearance(line, text), isAlone: text === line.text };
  };
  const wholeLineCandidate = createCandidate(line.text);
  if (wholeLineCandidate || !/[\t:]/.test(line.text)) return wholeLineCandidate;
  return createCandidate(/^[^\t:]*:?/.exec(line.text)?.[0] ?? '');
}

function scoreGroup(group: Candidate[]): number {
  const sections = [...new Set(group.map((candidate) => candidate.section))];
  return sumBy(sections, (section) => (PRIMARY_SECTIONS.includes(section) ? 3 : 1));
}

/** Decides on a heading word that looks unlike the main headings: a sidebar's heading, or only a label in a list. */
function isSecondaryHeading(candidate: Candidate, mainGroup: Candidate[], bodyStyle: string | undefined): boolean {
  const { line, section, isAlone, text } = candidate;
  const isNewSection = section === 'other' || !mainGroup.some((heading) => heading.section === section);
  if (line.isBullet && line.style === bodyStyle) return false;
  if (!isAlone && !text.endsWith(':') && line.style === bodyStyle) return false;
  if (!isAlone || text.endsWith(':')) return isNewSection && section !== 'other' && line.gapBefore >= 1;
  if (line.style === bodyStyle)
    return isNewSection && (line.gapBefore >= 1 || text === text.toUpperCase() || PRIMARY_SECTIONS.includes(section));
  const isAsLarge = mainGroup.every((heading) => line.fontSize >= heading.line.fontSize);
  return (isNewSection && section !== 'other') || (isAsLarge && line.gapBefore >= 0.5);
}

function selectCandidates(candidates: Candidate[], bodyStyle: string | undefined): Candidate[] {
  const groups = [...Map.groupBy(candidates, (candidate) => candidate.appearance).values()];
  const mainGroup = maxBy(groups, scoreGroup) ?? [];
  const mainSamples = [...new Map(mainGroup.map((heading) => [heading.section, heading])).values()];
  // Where the main headings stand alone, a look-alike with text beside it is a label, as in "Tools: Excel".
  const allowsInline = mainGroup.some((heading) => !heading.isAlone && PRIMARY_SECTIONS.includes(heading.section));
  // With no font or gap to set it apart, "Askerlik Durumu" is a label of a form.
  const isFormLabel = ({ line, text }: Candidate): boolean =>
    line.style === bodyStyle && line.gapBefore < 1 && text !== text.toUpperCase() && isKnownLabel(text);
  const isMainHeading = ({ appearance, isAlone, line }: Candidate): boolean =>
    appearance === mainGroup[0]?.appearance && (isAlone || allowsInline || line.gapBefore >= 1);
  return candidates.filter(
    (candidate) =>
      (isMainHeading(candidate) && !isFormLabel(candidate)) ||
      (!isKnownLabel(candidate.text) && isSecondaryHeading(candidate, mainSamples, bodyStyle)),
  );
}

/** Returns the styles that mostly headings use, so that another line in one of them is a heading too. */
function findHeadingStyles(allLines: SourceLine[], headings: Map<SourceLine, Heading>): Set<string> {
  const styles = [...Map.groupBy(allLines, (line) => line.style)].filter(([, lines]) => {
    const headingCount = lines.filter((line) => headings.has(line)).length;
    return headingCount >= 2 && headingCount >= 0.5 * lines.length;
  });
  return new Set(styles.map(([style]) => style).filter(Boolean));
}

/** Returns the section that one half of "Skills & Superpowers" or "Deneyim (seçki)" names. */
function findPartialSection(text: string): CvSection | undefined {
  const [firstHalf = ''] = text.split(/ (?:(?:ve|and|&|\/) |\()/i, 1);
  return findHeadingSection(firstHalf) ?? findHeadingSection(text.split(' / ')[1] ?? '');
}

function guessSection(text: string): CvSection {
  return findPartialSection(text) ?? text.split(' ').map(findHeadingSection).findLast(Boolean) ?? 'other';
}

/** Headings that are only bold look like the first row of an entry, which has a date range just under it. */
function startsEntry(line: SourceLine, lines: SourceLine[]): boolean {
  const index = lines.indexOf(line);
  return (
    line.fontSize > 0 &&
    lines
      .slice(index + 1, index + 3)
      .some(({ text, fontSize }) => fontSize >= line.fontSize && findDateField(text)?.isSingleDate === false)
  );
}

/** Finds the section headings of one flow, from their words and from looking like each other. */
export function findHeadings(lines: SourceLine[]): Map<SourceLine, Heading> {
  const bodyStyle = findBodyStyle(lines);
  const candidates = selectCandidates(
    lines.map(findCandidate).filter((candidate) => candidate !== undefined),
    bodyStyle,
  );
  const headings = new Map<SourceLine, Heading>(candidates.map((candidate) => [candidate.line, candidate]));

  const headingStyles = findHeadingStyles(lines, headings);
  const appearances = new Set(candidates.map((candidate) => candidate.appearance));
  const hasBulletedHeading = candidates.some(({ line }) => line.isBullet);
  const isUnlistedHeading = (line: SourceLine): boolean => {
    const { text, style, gapBefore } = line;
    if (gapBefore >= 1 && findSensitiveKind(text)) return true;
    const isEmphasized = style !== bodyStyle || text === text.toUpperCase();
    if (/[\d\t@|]/.test(text) || !(isEmphasized || gapBefore >= 1 || headingStyles.has(style))) return false;
    const hasPartialSection = findPartialSection(text) !== undefined;
    const endsInSectionWord = findHeadingSection(getLastWord(text)) !== undefined;
    if (hasPartialSection && endsInSectionWord) return true;
    const looksLikeHeading =
      (headingStyles.has(style) && (endsInSectionWord || text === text.toUpperCase() || !startsEntry(line, lines))) ||
      (isEmphasized && (hasPartialSection || (endsInSectionWord && gapBefore >= 0.5 && !mentionsEmployer(text))));
    return looksLikeHeading && !mentionsAny(text, 'jobTitles', 'legalForms', 'schools', 'documentTitles');
  };
  // A headline can look like a heading, so the search starts under the contact details.
  const headerLines = lines.slice(
    0,
    lines.findIndex((line) => headings.has(line)),
  );
  for (const line of lines.slice(headerLines.findLastIndex(({ text }) => hasContactDetail(text)) + 1)) {
    const { text } = line;
    if (text.length > MAX_HEADING_LENGTH || (line.isBullet && !hasBulletedHeading) || headings.has(line)) continue;
    if (appearances.has(getAppearance(line, text)) && isUnlistedHeading(line))
      headings.set(line, { section: guessSection(text), text });
  }
  return headings;
}
