import { startLoopbackServer } from './loopbackServer.ts';

interface FeedServer {
  url: string;
  /** Response bodies by path. Any other path answers 500. */
  documents: Map<string, string | Buffer>;
  close(): Promise<void>;
}

export function buildRssFeed(titles: string[]): string {
  const items = titles.map(
    (title) => `<item><title><![CDATA[${title}]]></title><link>https://haber.example/${encodeURIComponent(title)}</link>
      <pubDate>${new Date().toUTCString()}</pubDate></item>`,
  );
  return `<?xml version="1.0" encoding="utf-8"?><rss version="2.0"><channel>${items.join('')}</channel></rss>`;
}

export async function startFeedServer(): Promise<FeedServer> {
  const documents = new Map<string, string | Buffer>();
  const { url, close } = await startLoopbackServer((request, response) => {
    const document = documents.get(request.url ?? '');
    response.writeHead(document === undefined ? 500 : 200).end(document);
  });
  return { url, documents, close };
}
