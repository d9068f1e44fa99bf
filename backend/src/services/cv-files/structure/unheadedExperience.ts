import type { SourceLine } from '../sourceDocument.ts';
import { namesRoleOrEmployer } from './entryRows.ts';
import { findHeadingSection } from './headingWords.ts';
import { mentionsAny } from './lexicon.ts';
import type { SectionBlock } from './splitSections.ts';
import { findDateField, hasContactDetail, isProse } from './textShape.ts';

const MAX_ROW_DISTANCE_FROM_DATE = 2;

/** Returns the index of the first job in `lines`: a date range with a job title near it. */
function findFirstJobIndex(lines: SourceLine[]): number {
  const dateIndex = lines.findIndex(({ text }) => findDateField(text)?.isSingleDate === false && !isProse(text));
  if (dateIndex < 0) return -1;
  const firstIndex = Math.max(0, dateIndex - MAX_ROW_DISTANCE_FROM_DATE);
  const nearbyLines = lines.slice(firstIndex, dateIndex + MAX_ROW_DISTANCE_FROM_DATE + 1);
  if (!nearbyLines.some(({ text }) => mentionsAny(text, 'jobTitles'))) return -1;

  const continuesHead = (index: number): boolean => {
    const text = lines[index - 1]?.text ?? '';
    const isHeadText = !isProse(text) && !hasContactDetail(text) && (index === dateIndex || namesRoleOrEmployer(text));
    return isHeadText && (lines[index]?.gapBefore ?? 0) < 1;
  };
  let startIndex = dateIndex;
  while (startIndex > firstIndex && continuesHead(startIndex)) startIndex -= 1;
  return startIndex;
}

function isUnlistedExperience({ section, heading = '', lines }: SectionBlock): boolean {
  const hasSectionWord = heading.split(' ').some(findHeadingSection) || findHeadingSection(heading);
  return section === 'other' && !hasSectionWord && findFirstJobIndex(lines) >= 0;
}

/** Jobs set in two columns leave the second one as a sidebar that starts with a job instead of a heading. */
function appendSecondJobColumn(blocks: SectionBlock[], experienceIndex: number): SectionBlock[] {
  const column = blocks
    .slice(experienceIndex)
    .find(({ section, heading, lines }) => section === 'header' && !heading && findFirstJobIndex(lines) >= 0);
  if (!column || column.lines.some(({ text }) => hasContactDetail(text))) return blocks;
  return blocks
    .map((block, index) => (index === experienceIndex ? { ...block, lines: [...block.lines, ...column.lines] } : block))
    .filter((block) => block !== column);
}

/** Finds jobs that have no known heading: in a second column, under an unlisted one, or after the header or summary. */
export function splitUnheadedExperience(blocks: SectionBlock[]): SectionBlock[] {
  const experienceIndex = blocks.findIndex((block) => block.section === 'experience');
  if (experienceIndex >= 0) return appendSecondJobColumn(blocks, experienceIndex);
  const unlistedBlock = blocks.find(isUnlistedExperience);
  if (unlistedBlock) return blocks.with(blocks.indexOf(unlistedBlock), { ...unlistedBlock, section: 'experience' });
  return blocks.flatMap((block) => {
    const index = ['header', 'summary'].includes(block.section) ? findFirstJobIndex(block.lines) : -1;
    if (index < 0) return [block];
    const { text = '' } = block.lines[index] ?? {};
    const isDegree = mentionsAny(text, 'degrees') && mentionsAny(text, 'schools');
    return [
      { ...block, lines: block.lines.slice(0, index) },
      { section: isDegree ? 'education' : 'experience', lines: block.lines.slice(index) },
    ];
  });
}
