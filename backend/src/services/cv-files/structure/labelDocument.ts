import type { CvSection } from '@kerteriz/shared/cv';
import type { RemovedDataKind } from '@kerteriz/shared/cv-files';
import flatMap from 'lodash/flatMap.js';
import partition from 'lodash/partition.js';
import takeWhile from 'lodash/takeWhile.js';
import uniqBy from 'lodash/uniqBy.js';
import type { DraftLine } from '../lineTags.ts';
import { hasContent, type SourceDocument, type SourceLine } from '../sourceDocument.ts';
import { labelEntryLines } from './entryLines.ts';
import { attachLabels, findSensitiveKind } from './fieldLabels.ts';
import { findName } from './findName.ts';
import { demoteTrailingDetails, hoistContactLines, labelHeaderLine } from './headerLines.ts';
import { joinLikelyWraps, joinWrappedLines } from './joinWrappedLines.ts';
import { isLocation, mentionsAny, mentionsEmployer } from './lexicon.ts';
import { redactText } from './redaction.ts';
import { splitSections, type SectionBlock } from './splitSections.ts';
import { endsSentence, hasContactDetail } from './textShape.ts';
import { splitUnheadedExperience } from './unheadedExperience.ts';

const ENTRY_SECTIONS: CvSection[] = ['experience', 'education', 'projects'];
const MIN_WRAPPED_NAME_LENGTH = 20;

/** A title or headline that wraps keeps its font, and is too long to be a short row that happens to be the widest. */
function isWrappedName(previous: SourceLine, line: SourceLine): boolean {
  const isPlainName = ({ text, isBullet }: SourceLine): boolean =>
    !isBullet && !/[\t\d:@]/.test(text) && !hasContactDetail(text) && !endsSentence(text);
  return (
    previous.style === line.style &&
    previous.text.length > MIN_WRAPPED_NAME_LENGTH &&
    [previous, line].every(isPlainName) &&
    !isLocation(line.text.slice(line.text.lastIndexOf(',') + 1)) &&
    !(
      mentionsAny(previous.text, 'jobTitles', 'degrees') &&
      !mentionsEmployer(previous.text) &&
      mentionsAny(line.text, 'schools', 'legalForms')
    )
  );
}

function labelContent({ section, lines }: SectionBlock, blockIndex: number): DraftLine[] {
  if (section === 'header') return joinLikelyWraps(lines, isWrappedName).flatMap(labelHeaderLine);
  if (ENTRY_SECTIONS.includes(section))
    return labelEntryLines(joinLikelyWraps(lines, isWrappedName), section, `${blockIndex}.`);
  const paragraphs = joinLikelyWraps(lines, () => section === 'summary');
  return paragraphs.map(({ text, isBullet }) => ({ text, section, kind: isBullet ? 'bullet' : 'text' }));
}

function labelBlock(block: SectionBlock, blockIndex: number): DraftLine[] {
  const content = labelContent(block, blockIndex);
  return block.heading ? [{ text: block.heading, section: block.section, kind: 'heading' }, ...content] : content;
}

function redactBlock(block: SectionBlock, removedKinds: Set<RemovedDataKind>): SectionBlock[] {
  const headingKind = findSensitiveKind(block.heading ?? '');
  if (headingKind) {
    removedKinds.add(headingKind);
    // Only the first paragraph is the field's value.
    const endIndex = block.lines.findIndex((line, index) => index > 0 && line.gapBefore >= 1);
    return endIndex < 0 ? [] : redactBlock({ section: 'other', lines: block.lines.slice(endIndex) }, removedKinds);
  }
  const lines = block.lines.map((line) => ({ ...line, text: redactText(line.text, block.section, removedKinds) }));
  return [{ ...block, lines: lines.filter(hasContent) }];
}

/** Gives every line of a document its section, kind and entry. The name and the header come first. */
export function labelDocument(document: SourceDocument, removedKinds: Set<RemovedDataKind>): DraftLine[] {
  const flows = document.flows.map(joinWrappedLines);
  const nameMatch = findName(flows);
  const blocks: SectionBlock[] = [
    ...splitUnheadedExperience(flows.flatMap((flow) => demoteTrailingDetails(splitSections(flow, nameMatch)))),
    ...document.footer.map((line): SectionBlock => ({
      section: hasContactDetail(line.text) && !line.text.includes('©') ? 'header' : 'other',
      lines: [line],
    })),
  ];
  const labelledBlocks = blocks.map((block) => ({ ...block, lines: attachLabels(block.lines) }));
  const [headerBlocks, otherBlocks] = partition(
    hoistContactLines(labelledBlocks),
    ({ section, heading }) => section === 'header' && heading === undefined,
  );
  const redactedBlocks = flatMap([...headerBlocks, ...otherBlocks], (block) => redactBlock(block, removedKinds));
  const lines = flatMap(redactedBlocks, labelBlock);
  const nameLines: DraftLine[] = nameMatch ? [{ text: nameMatch.name, section: 'header', kind: 'name' }] : [];
  const [headerLines, bodyLines] = partition(lines, (line) => line.section === 'header');
  // "Curriculum Vitae" goes just above the first heading, so that the first text under the name is the headline.
  const leadingLines = takeWhile(headerLines, ({ kind }) => kind !== 'heading');
  const [titleLines, otherLeadingLines] = partition(
    leadingLines,
    ({ kind, text }) => kind === 'text' && mentionsAny(text, 'documentTitles'),
  );
  const detailLines = [...otherLeadingLines, ...titleLines, ...headerLines.slice(leadingLines.length)];
  return [...uniqBy([...nameLines, ...detailLines], ({ text }) => text), ...bodyLines];
}
