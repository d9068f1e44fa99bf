import { foldText } from '@kerteriz/shared/text';

interface Span {
  start: number;
  end: number;
}

/** Returns `contextLength` folded characters on each side of a span of `text`, with `#` in the span's position. */
export function getContextWindow(text: string, { start, end }: Span, contextLength: number): string {
  const before = text.slice(Math.max(0, start - contextLength), start);
  return foldText(`${before}#${text.slice(end, end + contextLength)}`).replace(/\s+/g, ' ');
}

/** Returns the folded text between two spans of `text`, in either order. */
export function getConnector(text: string, first: Span, second: Span): string {
  return foldText(text.slice(Math.min(first.end, second.end), Math.max(first.start, second.start)));
}

export function containsOffset({ start, end }: Span, offset: number): boolean {
  return offset >= start && offset < end;
}
