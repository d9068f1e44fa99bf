import type { Span } from './spans.ts';

export interface SpanPage {
  width: number;
  height: number;
  spans: Span[];
}

interface MarginRow {
  spans: Span[];
  unnumberedSpans: Span[];
  /** Equal for rows that have the same text at the same height. */
  key: string;
  hasPageNumber: boolean;
  isFirstHead: boolean;
  /** The row heads a later page with "Curriculum vitae" or the like. */
  isDocumentTitle: boolean;
}

/** The share of the page height, at the top and at the bottom, in which running heads and page numbers lie. */
const MARGIN_SHARE = 0.13;
const PAGE_NUMBER_PATTERN =
  /(?: [-–—|] )?(?:(?:page|sayfa) ?\d{1,2}(?: ?(?:\/|of) ?\d{1,2})?|(?<![\d/.])\d{1,2} ?(?:\/|of) ?\d{1,2})$|^[-– ]{0,2}\d{1,2}[-– ]{0,2}$/i;
const DOCUMENT_TITLE_PATTERN = /^(?:curriculum vitae|r[eé]sum[eé]|özgeçm[iİ]ş)$/i;

/** Returns the spans of the first and last rows of a page, where they lie in its margins. */
function listMarginSpans({ spans, height }: SpanPage): Span[] {
  const baselines = spans.map((span) => span.baseline);
  const topLimit = Math.min(MARGIN_SHARE * height, Math.min(...baselines) + 30);
  const bottomLimit = Math.max((1 - MARGIN_SHARE) * height, Math.max(...baselines) - 16);
  return spans.filter((span) => span.baseline < topLimit || span.baseline > bottomLimit);
}

function removePageNumber(text: string, pageNumber: number): string {
  return text.replace(PAGE_NUMBER_PATTERN, (match) => (Number(/\d+/.exec(match)?.[0]) === pageNumber ? '' : match));
}

function listMarginRows(page: SpanPage, pageIndex: number): MarginRow[] {
  return [...Map.groupBy(listMarginSpans(page), (span) => Math.round(span.baseline))].map(([baseline, spans]) => {
    const unnumberedSpans = spans.map((span) => ({ ...span, text: removePageNumber(span.text, pageIndex + 1) }));
    const isHead = baseline < page.height / 2;
    return {
      spans,
      unnumberedSpans,
      key: [baseline, ...unnumberedSpans.map((span) => span.text)].join(),
      hasPageNumber: unnumberedSpans.some((span, index) => span.text !== spans[index]?.text),
      isFirstHead: pageIndex === 0 && isHead,
      isDocumentTitle: pageIndex > 0 && isHead && spans.some(({ text }) => DOCUMENT_TITLE_PATTERN.test(text)),
    };
  });
}

/** Removes page numbers and running heads from the pages. Their text is returned once, as `footer`. */
export function removeRunningText(pages: SpanPage[]): { pages: SpanPage[]; footer: Span[] } {
  const runningRowGroups = [...Map.groupBy(pages.flatMap(listMarginRows), (row) => row.key).values()].filter(
    (rows) => rows.length > 1 || rows[0]?.hasPageNumber || rows[0]?.isDocumentTitle,
  );
  // The first page's own head stays in place, because it often is the name.
  const removedSpans = new Set(runningRowGroups.flat().flatMap((row) => (row.isFirstHead ? [] : row.spans)));
  const footer = runningRowGroups.flatMap(([row]) => (row && !row.isFirstHead ? row.unnumberedSpans : []));
  return {
    pages: pages.map((page) => ({ ...page, spans: page.spans.filter((span) => !removedSpans.has(span)) })),
    footer: footer.sort((first, second) => first.baseline - second.baseline),
  };
}
