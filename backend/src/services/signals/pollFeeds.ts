import { getIstanbulDate } from '@kerteriz/shared/locale';
import { DomUtils, parseDocument, parseFeed } from 'htmlparser2';
import type { Dependencies } from '../../dependencies.ts';
import { HttpStatusError } from '../../errors.ts';
import { sourceItemSchema, type SourceItem } from './sourceItem.ts';
import { storeSignals } from './storeSignals.ts';

const FEED_TIMEOUT_MS = 15_000;
const MAX_FEED_BYTES = 5 * 1024 * 1024;
const MAX_FEED_ITEM_COUNT = 1000;

/** Some Turkish publishers declare ISO-8859-9 or windows-1254. */
function decodeXml(bytes: Buffer): string {
  const declaration = bytes.toString('latin1', 0, bytes.indexOf('>'));
  const encoding = /^<\?xml\s.{0,40}encoding=["']([\w-]+)/.exec(declaration)?.[1] ?? 'utf-8';
  return new TextDecoder(encoding, { fatal: true }).decode(bytes);
}

async function downloadFeed(url: string): Promise<string> {
  const response = await fetch(url, { signal: AbortSignal.timeout(FEED_TIMEOUT_MS) });
  if (!response.ok || !response.body) throw new HttpStatusError(response.status);
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of response.body) {
    byteCount += chunk.length;
    if (byteCount > MAX_FEED_BYTES) throw new RangeError(`The feed exceeds ${MAX_FEED_BYTES} bytes`);
    chunks.push(chunk);
  }
  return decodeXml(Buffer.concat(chunks));
}

/** Skips items without a title, a date or a web link, because a signal shows all three from its source. */
function parseFeedItems(xml: string): SourceItem[] {
  const feed = parseFeed(xml);
  if (!feed) throw new SyntaxError('The document is neither RSS nor Atom');
  return feed.items.slice(0, MAX_FEED_ITEM_COUNT).flatMap(({ title = '', link, pubDate }) => {
    if (!pubDate || Number.isNaN(pubDate.getTime())) return [];
    // Publishers put HTML entities and tags inside CDATA titles.
    const item = { title: DomUtils.textContent(parseDocument(title)), sourceUrl: link, date: getIstanbulDate(pubDate) };
    return sourceItemSchema.safeParse(item).data ?? [];
  });
}

/** Stores the items of every configured feed. A broken feed is logged by its index and does not stop the others. */
export async function pollFeeds(dependencies: Dependencies): Promise<void> {
  const polls = dependencies.config.SIGNAL_FEED_URLS.map(async (url, feedIndex) => {
    try {
      await storeSignals(dependencies, parseFeedItems(await downloadFeed(url)), 'feed');
    } catch (error) {
      dependencies.logger.warn({ error, feedIndex }, 'signal feed failed');
    }
  });
  await Promise.all(polls);
}
