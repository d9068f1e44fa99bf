import { foldTextPreservingOffsets } from '@kerteriz/shared/text';
import { CUES, SECTION_KINDS, type SectionKind } from './cues.ts';

export interface Section {
  kind: SectionKind;
  text: string;
}

interface Heading {
  kind: SectionKind;
  start: number;
  end: number;
}

const HEADING_START_PATTERN = /[A-ZÇİÖŞÜ]|^./gm;

/** Line breaks are often lost, so a heading is a whole line or a capitalized phrase that no sentence continues. */
function isHeading(text: string, { start, end }: Heading): boolean {
  if ((start === 0 || text[start - 1] === '\n') && /^:?\n/.test(text.slice(end, end + 2))) return true;
  return (
    /\p{Lu}/u.test(text.charAt(start)) &&
    !/(?:&|\band|\bve) $/.test(text.slice(Math.max(0, start - 5), start)) &&
    !/^ ?[\p{Ll},]/u.test(text.slice(end, end + 2))
  );
}

function matchHeading(text: string, foldedText: string, start: number): Heading | undefined {
  for (const kind of SECTION_KINDS) {
    const pattern = CUES.headings[kind];
    pattern.lastIndex = start;
    const heading = pattern.test(foldedText) && { kind, start, end: pattern.lastIndex };
    if (heading && isHeading(text, heading)) return heading;
  }
  return undefined;
}

function findHeadings(text: string): Heading[] {
  const foldedText = foldTextPreservingOffsets(text);
  const headings: Heading[] = [];
  for (const { index } of text.matchAll(HEADING_START_PATTERN)) {
    const heading = index >= (headings.at(-1)?.end ?? 0) && matchHeading(text, foldedText, index);
    if (heading) headings.push(heading);
  }
  return headings;
}

/** Splits a posting at its headings, and drops the job site's footer with everything after it. */
export function splitSections(text: string): Section[] {
  const foundHeadings = findHeadings(text);
  const bodyStarts = foundHeadings
    .filter(({ kind }) => kind === 'duties' || kind === 'requirements')
    .map(({ start }) => start);
  // A site's menu can name the footer's links before the posting starts.
  const footerStart =
    foundHeadings.find(({ kind, start }) => kind === 'footer' && start > (bodyStarts[0] ?? 0))?.start ?? text.length;
  const headings: Heading[] = [
    { kind: 'introduction', start: 0, end: 0 },
    ...foundHeadings.filter(({ kind, start }) => kind !== 'footer' && start < footerStart),
  ];
  return headings.map(({ kind, start, end }, index) => {
    const isClosingCompanyProfile = kind === 'introduction' && start > (bodyStarts.at(-1) ?? Infinity);
    return {
      kind: isClosingCompanyProfile ? 'ignored' : kind,
      text: text.slice(end, headings[index + 1]?.start ?? footerStart),
    };
  });
}
