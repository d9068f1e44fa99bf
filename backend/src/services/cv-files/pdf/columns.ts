import maxBy from 'lodash/maxBy.js';
import partition from 'lodash/partition.js';
import sumBy from 'lodash/sumBy.js';
import { hasContent } from '../sourceDocument.ts';
import { isLocation } from '../structure/lexicon.ts';
import type { Span } from './spans.ts';

/** A vertical stretch of a page in which no text crosses `gutter`. */
interface Band {
  gutter: number;
  spans: Span[];
}

const MIN_GUTTER_WIDTH = 4;
const MIN_COLUMN_SPAN_COUNT = 2;
const MAX_SPLIT_COUNT = 3;

function findBands(sortedSpans: Span[], gutter: number): Band[] {
  const bands: Band[] = [{ gutter, spans: [] }];
  for (const span of sortedSpans) {
    if (span.left < gutter && span.right > gutter - MIN_GUTTER_WIDTH + 1) bands.push({ gutter, spans: [] });
    else bands.at(-1)?.spans.push(span);
  }
  return bands.filter((band) => band.spans.length >= 2 * MIN_COLUMN_SPAN_COUNT);
}

/** Leaves out the rows above the right column when their right side only holds the dates of the left side. */
function trimBand({ gutter, spans }: Band): Band {
  const rightSpans = spans.filter((span) => span.left >= gutter);
  const headingIndex = rightSpans.findIndex((span) => span.isHeading);
  const heading = rightSpans[headingIndex];
  if (!heading || headingIndex === 0) return { gutter, spans };
  const upperSpans = rightSpans.slice(0, headingIndex);
  // A grade or an unlisted town can stand under each date.
  const detailCount = sumBy(upperSpans, ({ isDate, text }) => (isDate ? 2 : Number(isLocation(text))));
  if (detailCount < upperSpans.length) return { gutter, spans };
  return { gutter, spans: spans.filter((span) => span.baseline > heading.baseline - heading.fontSize) };
}

/** Counts how often the file alternates between the two sides: at every row in a table, and rarely with a sidebar. */
function countSideSwitches({ gutter, spans }: Band): number {
  const sides = spans.toSorted((first, second) => first.drawIndex - second.drawIndex).map((span) => span.left < gutter);
  return sides.filter((side, index) => index > 0 && side !== sides[index - 1]).length;
}

function endsAbove(upper: Span[], lower: Span[]): boolean {
  return (upper.at(-1)?.baseline ?? 0) < (lower[0]?.baseline ?? 0);
}

/** Returns true when `spans` hold little but the headings, dates and locations of the rows beside them. */
function isDateColumn(spans: Span[]): boolean {
  const [dates, others] = partition(
    spans.filter((span) => !span.isHeading),
    (span) => span.isDate,
  );
  return others.length <= 2 * dates.length && others.filter(({ text }) => !isLocation(text)).length < dates.length / 2;
}

/** Returns true when each of `spans` is a further cell in a row of `otherSpans`. */
function continuesRows(spans: Span[], otherSpans: Span[]): boolean {
  const baselines = new Set(otherSpans.map((span) => span.baseline));
  return spans.every((span) => baselines.has(span.baseline));
}

/** Returns the narrower side of a band when it reads on its own, unlike a table's column of dates or labels. */
function findSidebar(band: Band, pageWidth: number, pageSpanCount: number): Span[] {
  const [left, right] = partition(band.spans, (span) => span.left < band.gutter);
  const [sidebar, main] = band.gutter < 0.48 * pageWidth ? [left, right] : [right, left];
  if (Math.min(sidebar.length, main.length) < MIN_COLUMN_SPAN_COUNT) return [];
  if (endsAbove(sidebar, main) || endsAbove(main, sidebar)) return [];
  const contentCount = sidebar.filter((span) => !span.isHeading && !span.isDate && hasContent(span)).length;
  const dateCount = sidebar.filter((span) => span.isDate).length;
  if (contentCount <= dateCount || isDateColumn(main)) return [];

  const mainHeadings = main.filter((span) => span.isHeading);
  const sidebarHeadings = sidebar.filter((span) => span.isHeading);
  // Headings with almost no text of their own label the rows beside them.
  if (sidebarHeadings.length > 2 * contentCount) return [];
  const haveMatchingHeadings = sidebarHeadings.some((span) =>
    mainHeadings.some((heading) => heading.style === span.style),
  );
  if (haveMatchingHeadings || Math.min(mainHeadings.length, sidebarHeadings.length) >= 2) return sidebar;
  if (mainHeadings.length === 0 && continuesRows(main, sidebar)) return [];
  const isLarge =
    band.spans.length >= 0.5 * pageSpanCount && contentCount >= Math.max(3, 3 * dateCount, sidebarHeadings.length);
  return isLarge && countSideSwitches(band) <= Math.max(1, contentCount / 3) ? sidebar : [];
}

function findBestSidebar(sortedSpans: Span[], pageWidth: number): Span[] {
  const gutters = new Set(
    sortedSpans
      .map((span) => Math.floor(span.left))
      .filter((left) => left > 0.15 * pageWidth && left < 0.85 * pageWidth),
  );
  const splits = [...gutters]
    .flatMap((gutter) => findBands(sortedSpans, gutter))
    .map(trimBand)
    .map((band) => ({ band, sidebar: findSidebar(band, pageWidth, sortedSpans.length) }))
    .filter(({ sidebar }) => sidebar.length > 0);
  return maxBy(splits, ({ band }) => band.spans.length - countSideSwitches(band) / 2)?.sidebar ?? [];
}

/** Separates a page's main text from the columns beside it. Each list is sorted from top to bottom. */
export function splitColumns(spans: Span[], pageWidth: number): { main: Span[]; sidebars: Span[][] } {
  let main = spans.toSorted((first, second) => first.baseline - second.baseline);
  const sidebars: Span[][] = [];
  while (sidebars.length < MAX_SPLIT_COUNT) {
    const sidebar = new Set(findBestSidebar(main, pageWidth));
    if (sidebar.size === 0) break;
    sidebars.push([...sidebar]);
    main = main.filter((span) => !sidebar.has(span));
  }
  return { main, sidebars };
}
