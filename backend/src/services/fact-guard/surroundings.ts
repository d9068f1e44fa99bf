import { foldText } from '@kerteriz/shared/text';

/** Returns `contextLength` folded characters on each side of a span of `text`, with `#` in the span's position. */
export function getSurroundings(
  text: string,
  { start, end }: { start: number; end: number },
  contextLength: number,
): string {
  const before = text.slice(Math.max(0, start - contextLength), start);
  return foldText(`${before}#${text.slice(end, end + contextLength)}`).replace(/\s+/g, ' ');
}
