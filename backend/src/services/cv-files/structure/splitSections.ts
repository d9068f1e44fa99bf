import type { CvSection } from '@kerteriz/shared/cv';
import { createSourceLine, hasContent, type SourceLine } from '../sourceDocument.ts';
import { findHeadings, type Heading } from './findHeadings.ts';
import type { NameMatch } from './findName.ts';
import { findHeadingSection, restoreHeadingSpaces } from './headingWords.ts';
import { mentionsAny } from './lexicon.ts';

export interface SectionBlock {
  section: CvSection;
  heading?: string;
  lines: SourceLine[];
}

function createRemainderLines(line: SourceLine, remainder: string): SourceLine[] {
  const text = remainder.replace(/^[\s|·,:–—/-]+/, '');
  return [createSourceLine(text, { ...line, style: '', isBullet: false })].filter(hasContent);
}

/** A letter-spaced word of two letters, such as "İ Ş", is too short for `collapseLetterSpacing` to notice. */
function cleanHeading(text: string): string {
  return text
    .replace(/^[^\p{L}\d]+|\s?:$/gu, '')
    .replaceAll('\t', ' ')
    .replace(/(?<!\S)(\p{L}) (\p{L})(?!\S)/gu, '$1$2');
}

function listsProgrammingLanguages({ section, lines }: SectionBlock): boolean {
  const text = lines.map((line) => line.text).join(' ');
  return section === 'languages' && /python|java|sql|c\+\+|c#/i.test(text) && !mentionsAny(text, 'languages');
}

/** An unlisted heading directly under another heading is a subheading of that section. */
function findBlockSection({ section, text }: Heading, previous: SectionBlock | undefined): CvSection {
  const isSubheading =
    previous?.heading && previous.lines.length === 0 && section === 'other' && !findHeadingSection(text);
  return isSubheading ? previous.section : section;
}

/** Splits one flow at its headings. The text before the first heading and after the name is the header. */
export function splitSections(lines: SourceLine[], nameMatch: NameMatch | undefined): SectionBlock[] {
  const headings = findHeadings(lines);
  const blocks: SectionBlock[] = [{ section: 'header', lines: [] }];
  for (const line of lines) {
    const heading = headings.get(line);
    if (nameMatch?.lines.includes(line)) {
      if (line !== nameMatch.lines[0]) continue;
      const remainder = nameMatch.remainder.trim();
      if (findHeadingSection(remainder) === 'header') {
        blocks.push({ section: 'header', heading: cleanHeading(remainder), lines: [] });
        continue;
      }
      // A name that has a label, or opens the personal details, is one of their fields, so their heading goes on.
      const block = blocks.at(-1);
      const isDetailField = block?.section === 'header' && (nameMatch.isLabelled || block.lines.length === 0);
      if (!isDetailField) blocks.push({ section: 'header', lines: [] });
      blocks.at(-1)?.lines.push(...createRemainderLines(line, nameMatch.remainder));
    } else if (heading) {
      const remainderLines = createRemainderLines(line, line.text.slice(heading.text.length));
      blocks.push({
        section: findBlockSection(heading, blocks.at(-1)),
        heading: restoreHeadingSpaces(cleanHeading(heading.text)),
        lines: remainderLines,
      });
    } else blocks.at(-1)?.lines.push(line);
  }
  return blocks.map((block) => (listsProgrammingLanguages(block) ? { ...block, section: 'skills' } : block));
}
