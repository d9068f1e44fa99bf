import type { Span } from './spans.ts';

export interface SpanPage {
  width: number;
  height: number;
  spans: Span[];
}

/** The share of the page height, at the top and at the bottom, in which running heads and page numbers lie. */
const MARGIN_SHARE = 0.13;
const PAGE_NUMBER_PATTERN =
  /(?:(?:page|sayfa) ?\d{1,2}(?: ?(?:\/|of) ?\d{1,2})?|(?<![\d/.])\d{1,2} ?(?:\/|of) ?\d{1,2})$|^[-– ]{0,2}\d{1,2}[-– ]{0,2}$/i;

/** Returns the spans of the first and last rows of a page, where they lie in its margins. */
function listMarginSpans({ spans, height }: SpanPage): Span[] {
  const baselines = spans.map((span) => span.baseline);
  const topLimit = Math.min(MARGIN_SHARE * height, Math.min(...baselines) + 30);
  const bottomLimit = Math.max((1 - MARGIN_SHARE) * height, Math.max(...baselines) - 12);
  return spans.filter((span) => span.baseline < topLimit || span.baseline > bottomLimit);
}

function removePageNumber(text: string, pageNumber: number): string {
  return text.replace(PAGE_NUMBER_PATTERN, (match) => (Number(/\d+/.exec(match)?.[0]) === pageNumber ? '' : match));
}

/** Removes page numbers and the repeats of running heads. A running footer is returned once, apart from the pages. */
export function removeRunningText(pages: SpanPage[]): { pages: SpanPage[]; footer: Span[] } {
  const marginTexts = pages.flatMap((page, pageIndex) =>
    listMarginSpans(page).map((span) => ({
      span,
      pageIndex,
      text: removePageNumber(span.text, pageIndex + 1),
      isAtBottom: span.baseline > page.height / 2,
    })),
  );
  const removedSpans = new Set(marginTexts.filter(({ text }) => !text).map(({ span }) => span));
  const footer: Span[] = [];
  for (const [first, ...others] of Map.groupBy(
    marginTexts,
    ({ span, text }) => `${Math.round(span.baseline)} ${text}`,
  ).values()) {
    const repeats = others.filter((other) => other.pageIndex !== first?.pageIndex);
    if (!first || first.text.length < 3 || (repeats.length === 0 && first.text === first.span.text)) continue;
    for (const { span } of repeats) removedSpans.add(span);
    // The first page's own head stays in place, because it often is the name.
    if (first.isAtBottom || first.pageIndex > 0) {
      removedSpans.add(first.span);
      footer.push(first.span);
    }
  }
  return {
    pages: pages.map((page) => ({ ...page, spans: page.spans.filter((span) => !removedSpans.has(span)) })),
    footer: footer.sort((first, second) => first.baseline - second.baseline),
  };
}
