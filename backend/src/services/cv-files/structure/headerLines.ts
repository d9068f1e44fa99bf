import partition from 'lodash/partition.js';
import takeWhile from 'lodash/takeWhile.js';
import type { DraftLine } from '../lineTags.ts';
import { hasContent, type SourceLine } from '../sourceDocument.ts';
import { isLocation, mentionsAny } from './lexicon.ts';
import type { SectionBlock } from './splitSections.ts';
import {
  EMAIL_PATTERN,
  FIELD_SEPARATOR_PATTERN,
  hasContactDetail,
  isProse,
  PHONE_PATTERN,
  startsWithLabel,
} from './textShape.ts';

const MIN_SUMMARY_LENGTH = 60;
const ADDRESS_PATTERN =
  /^(?:adres|address|şehir|konum|location|linkedin|github)\b|\b\d{5}\b|^[\w.-]{1,63}\.[a-z]{2,4}$/i;
const DOTTED_PHONE_PATTERN = /(\(?\d{3}\)?) · (\d{3}) · (\d{4})/;
const STREET_PATTERN =
  /\b(?:mah|mahallesi|cad|caddesi|sok|sokak)[. ].*\d|\b(?:mah|cad|sok)\.|^\d{1,5} .{2,40} (?:st|street|rd|road|ave|avenue|drive|lane|blvd)\b/i;

function isContactField(text: string): boolean {
  return (
    hasContactDetail(text) ||
    ADDRESS_PATTERN.test(text) ||
    STREET_PATTERN.test(text) ||
    isLocation(text) ||
    (!isProse(text) && text.split(/[,/(]/).some(isLocation) && !mentionsAny(text, 'jobTitles'))
  );
}

/** Separates an address from "Email-" and from a full stop, and closes a gap beside its "@". */
function repairEmail(text: string): string {
  if (!text.includes('@')) return text;
  return text
    .replace(/(?<=(?:^|[\s:])[a-z][\w.-]{1,63})(?: @|@ )(?=[a-z\d-]{1,63}\.(?:com|edu|net|org)\b)/, '@')
    .replace(/\b(e-?mail(?: id)?|e-?posta)-(?=\w)/i, '$1: ')
    .replace(/(?<=@[\w.-]{1,80})\.$/, '');
}

/** Gives each contact detail its own line. A paragraph with no heading is the summary. */
export function labelHeaderLine({ text }: SourceLine): DraftLine[] {
  const fields = repairEmail(text)
    .replace(DOTTED_PHONE_PATTERN, '$1 $2 $3')
    .split(FIELD_SEPARATOR_PATTERN)
    .flatMap((field) => (EMAIL_PATTERN.test(field) ? field.split(/;(?: |$)| [-–—/#*~,] | ?:: /) : field))
    .map((field) => field.replace(/^[^\p{L}\d+(] /u, ''))
    .filter((field) => hasContent({ text: field }));
  if (text.length >= MIN_SUMMARY_LENGTH && isProse(text) && !hasContactDetail(text) && !startsWithLabel(text)) {
    return [{ text, section: 'summary', kind: 'text' }];
  }
  if (!text.includes('\t') && !fields.some(isContactField)) return [{ text, section: 'header', kind: 'text' }];
  return fields.map((field) => ({ text: field, section: 'header', kind: isContactField(field) ? 'contact' : 'text' }));
}

/** Personal details that follow the jobs and hold no contact detail stay there, instead of joining the header. */
export function demoteTrailingDetails(blocks: SectionBlock[]): SectionBlock[] {
  const experienceIndex = blocks.findIndex(({ section }) => section === 'experience');
  return blocks.map((block, index) => {
    const isTrailingDetails =
      experienceIndex >= 0 && index > experienceIndex && block.section === 'header' && block.heading;
    return isTrailingDetails && !block.lines.some(({ text }) => hasContactDetail(text))
      ? { ...block, section: 'other' }
      : block;
  });
}

/** When the header has no e-mail address, moves there the contact details that stand under another heading. */
export function hoistContactLines(blocks: SectionBlock[]): SectionBlock[] {
  const hasEmail = (block: SectionBlock): boolean =>
    block.lines.some(({ text }) => text.includes('@') && EMAIL_PATTERN.test(text));
  const emailBlocks = blocks.filter((block) => !/^refer/i.test(block.heading ?? '') && hasEmail(block));
  if (emailBlocks.some((block) => block.section === 'header')) return blocks;
  return blocks.flatMap((block) => {
    if (block !== emailBlocks[0]) return [block];
    const isDetail = ({ text }: SourceLine): boolean =>
      (hasContactDetail(text) || STREET_PATTERN.test(text)) && !isProse(text);
    const emailIndex = block.lines.findIndex(({ text }) => EMAIL_PATTERN.test(text));
    const adjacentDetails = takeWhile(block.lines.slice(emailIndex), isDetail);
    const [contactLines, lines] = partition(
      block.lines,
      (line) =>
        adjacentDetails.includes(line) ||
        ((EMAIL_PATTERN.test(line.text) || PHONE_PATTERN.test(line.text)) && isDetail(line)),
    );
    return [
      { ...block, lines },
      { section: 'header', lines: contactLines },
    ];
  });
}
