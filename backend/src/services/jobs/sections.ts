import { foldTextPreservingOffsets } from '@kerteriz/shared/text';
import sortBy from 'lodash/sortBy.js';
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

/** Line breaks are often lost, so a heading is a capitalized phrase that no sentence continues. */
function isHeading(text: string, { start, end }: Heading): boolean {
  return (
    /\p{Lu}/u.test(text.charAt(start)) &&
    !/(?:&|\band|\bve) $/.test(text.slice(Math.max(0, start - 5), start)) &&
    !/^ ?[\p{Ll},]/u.test(text.slice(end, end + 2))
  );
}

function findHeadings(text: string): Heading[] {
  const foldedText = foldTextPreservingOffsets(text);
  const candidates = SECTION_KINDS.flatMap((kind) =>
    [...foldedText.matchAll(CUES.headings[kind])].map(({ 0: phrase, index }) => ({
      kind,
      start: index,
      end: index + phrase.length,
    })),
  );
  return sortBy(candidates, 'start')
    .filter((heading) => isHeading(text, heading))
    .filter((heading, index, headings) => heading.start >= (headings[index - 1]?.end ?? 0));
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
