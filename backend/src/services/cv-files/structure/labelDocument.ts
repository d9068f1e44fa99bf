import type { CvSection } from '@kerteriz/shared/cv';
import type { RemovedDataKind } from '@kerteriz/shared/cv-files';
import sortBy from 'lodash/sortBy.js';
import type { DraftLine } from '../lineTags.ts';
import { hasContent, type SourceDocument, type SourceLine } from '../sourceDocument.ts';
import { labelEntryLines } from './entryLines.ts';
import { attachLabels, findSensitiveKind } from './fieldLabels.ts';
import { findName } from './findName.ts';
import { labelHeaderLine } from './headerLines.ts';
import { joinWrappedLines } from './joinWrappedLines.ts';
import { redactText } from './redaction.ts';
import { splitSections, type SectionBlock } from './splitSections.ts';
import { hasContactDetail } from './textShape.ts';
import { splitUnheadedExperience } from './unheadedExperience.ts';

const ENTRY_SECTIONS: CvSection[] = ['experience', 'education', 'projects'];

/** A summary is running text, so a full row that ends a sentence still continues in the next row. */
function joinParagraphs(lines: SourceLine[]): SourceLine[] {
  const paragraphs: SourceLine[] = [];
  for (const line of lines) {
    const previous = paragraphs.at(-1);
    if (previous && line.continuation === 'likely' && !line.isBullet) previous.text += ` ${line.text}`;
    else paragraphs.push({ ...line });
  }
  return paragraphs;
}

function labelContent({ section, lines }: SectionBlock, blockIndex: number): DraftLine[] {
  if (section === 'header') return lines.flatMap(labelHeaderLine);
  if (ENTRY_SECTIONS.includes(section)) return labelEntryLines(lines, section, `${blockIndex}.`);
  const paragraphs = section === 'summary' ? joinParagraphs(lines) : lines;
  return paragraphs.map(({ text, isBullet }) => ({ text, section, kind: isBullet ? 'bullet' : 'text' }));
}

function redactBlock(block: SectionBlock, removedKinds: Set<RemovedDataKind>): SectionBlock[] {
  const headingKind = findSensitiveKind(block.heading ?? '');
  if (headingKind) {
    removedKinds.add(headingKind);
    // Only the first paragraph is the field's value.
    const endIndex = block.lines.findIndex((line, index) => index > 0 && line.gapBefore >= 1);
    return endIndex < 0 ? [] : redactBlock({ section: 'other', lines: block.lines.slice(endIndex) }, removedKinds);
  }
  const lines = attachLabels(block.lines).map((line) => ({ ...line, text: redactText(line.text, removedKinds) }));
  return [{ ...block, lines: lines.filter(hasContent) }];
}

/** Gives every line of a document its section, kind and entry. The name and the header come first. */
export function labelDocument(document: SourceDocument, removedKinds: Set<RemovedDataKind>): DraftLine[] {
  const flows = document.flows.map(joinWrappedLines);
  const nameMatch = findName(flows);
  const blocks: SectionBlock[] = [
    ...splitUnheadedExperience(flows.flatMap((flow) => splitSections(flow, nameMatch))),
    ...document.footer.map((line): SectionBlock => ({
      section: hasContactDetail(line.text) ? 'header' : 'other',
      lines: [line],
    })),
  ];
  const lines = sortBy(blocks, (block) => block.section !== 'header' || block.heading !== undefined)
    .flatMap((block) => redactBlock(block, removedKinds))
    .flatMap((block, index): DraftLine[] => {
      const content = labelContent(block, index);
      return block.heading ? [{ text: block.heading, section: block.section, kind: 'heading' }, ...content] : content;
    });
  const nameLines: DraftLine[] = nameMatch ? [{ text: nameMatch.name, section: 'header', kind: 'name' }] : [];
  return [...nameLines, ...sortBy(lines, (line) => line.section !== 'header')];
}
