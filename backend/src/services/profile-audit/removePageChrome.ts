import { foldText } from '@kerteriz/shared/text';
import { AUDIT_PHRASES } from './phrases.ts';

const EXPAND_LINK_PATTERN = /(?:…|\.{3}) ?(?:see more|more|daha fazla(?:sını)?(?: gör)?)$/i;

/** Returns a pasted section without LinkedIn's headings, counters and buttons, and without other people's posts. */
export function removePageChrome(text: string): string {
  const { controls, ownPostStart, repostStart, postEnd, emptyMarkers } = AUDIT_PHRASES.page;
  const ownLines: string[] = [];
  let isInRepost = false;
  for (const line of text.split(/\r?\n/)) {
    const foldedLine = foldText(line).trim();
    if (repostStart.test(foldedLine)) isInRepost = true;
    else if (ownPostStart.test(foldedLine) || postEnd.test(foldedLine)) isInRepost = false;
    else if (!isInRepost && !controls.test(foldedLine)) ownLines.push(line.trimEnd().replace(EXPAND_LINK_PATTERN, ''));
  }
  const ownText = ownLines.join('\n').trim();
  return emptyMarkers.test(foldText(ownText)) ? '' : ownText;
}
