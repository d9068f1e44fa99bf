import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { buildRssFeed, startFeedServer } from '../../../../test/feedServer.ts';
import { setUpBackend } from '../../../../test/setUpBackend.ts';
import { findAdminCommand } from '../../../admin/commands.ts';
import { signals } from '../../../db/schema/signals.ts';
import { pollFeeds } from '../pollFeeds.ts';

const feedServer = await startFeedServer();
const backend = await setUpBackend({
  environment: { SIGNAL_FEED_URLS: `${feedServer.url}/broken, ${feedServer.url}/feed` },
});
const inputDirectory = mkdtempSync(path.join(tmpdir(), 'signals-'));
const HEADER = 'date,company,tickerCode,title,sourceUrl';

beforeEach(async () => void (await backend.dependencies.db.delete(signals)));
afterAll(async () => {
  rmSync(inputDirectory, { recursive: true });
  await feedServer.close();
});

function importLines(...lines) {
  const filePath = path.join(inputDirectory, 'filings.csv');
  writeFileSync(filePath, lines.join('\r\n'));
  return findAdminCommand('import-signals').run(backend.dependencies, filePath);
}

async function publishFeed(document) {
  feedServer.documents.set('/feed', document);
  await pollFeeds(backend.dependencies);
}

async function createFollower(company, tickerCode) {
  const user = await backend.createUser({ plan: 'pro' });
  await user.client.put(`/company-follows/${randomUUID()}`).send({ company, tickerCode }).expect(200);
  return user;
}

const listItems = async (user, route = '/signals') => (await user.client.get(route).expect(200)).body.items;

describe('import-signals', () => {
  it('shows a filing with its own title, date and link to followers only', async () => {
    await importLines(HEADER, '2026-12-01,TOROS AMBALAJ SANAYİ A.Ş.,,Konkordato başvurusu,https://bildirim.example/1');

    expect(await listItems(await createFollower('toros ambalaj'))).toMatchObject([
      { type: 'layoff', title: 'Konkordato başvurusu', date: '2026-12-01', sourceUrl: 'https://bildirim.example/1' },
    ]);
    expect(await listItems(await createFollower('Ege Lojistik'))).toEqual([]);
  });

  it('matches a follow by a ticker that the bundled list lacks', async () => {
    await importLines(HEADER, '2026-12-01,TOROSPAK AMBALAJ A.Ş.,TRPAK,Faaliyet raporu,https://bildirim.example/1');

    expect(await listItems(await createFollower('Torospak', 'trpak'))).toMatchObject([{ company: 'Torospak' }]);
  });

  it('recognizes a spreadsheet copy of the same file as duplicates', async () => {
    await importLines(HEADER, '2026-12-01,Toros Ambalaj,,Faaliyet raporu,https://bildirim.example/1');

    const output = await importLines(
      '\uFEFFBildirimler',
      '',
      'Title;DATE;Company;Source URL',
      ';;;',
      ' Faaliyet raporu ;1.12.2026;TOROS AMBALAJ;https://bildirim.example/1',
    );

    expect(output).toBe('Imported 0 signals and skipped 1 duplicates.');
  });

  it('imports nothing from a file with an ambiguous date', async () => {
    const validLine = '2026-12-01,Toros Ambalaj,,Faaliyet raporu,https://bildirim.example/1';

    await expect(importLines(HEADER, validLine, validLine.replace('2026-12-01', '01/02/2026'))).rejects.toThrow(
      'Line 3, date "01/02/2026"',
    );
    expect(await backend.dependencies.db.$count(signals)).toBe(0);
  });

  it('ranks a routine notice below an older one that matters', async () => {
    await importLines(
      HEADER,
      '2026-12-20,Toros Ambalaj,,Tahvil itfası,https://bildirim.example/1',
      '2026-12-01,Toros Ambalaj,,Yeni genel müdür atandı,https://bildirim.example/2',
    );

    expect((await listItems(await createFollower('Toros Ambalaj'))).map((signal) => signal.isRoutine)).toEqual([
      false,
      true,
    ]);
  });
});

describe('feeds', () => {
  it('stores an item once, although another feed is broken', async () => {
    const feed = buildRssFeed(['Toros Ambalaj&#8217;da 200 kişi işten çıkarıldı']);
    await publishFeed(feed);
    await publishFeed(feed);

    expect(await listItems(await createFollower('Toros Ambalaj'))).toMatchObject([
      { title: 'Toros Ambalaj’da 200 kişi işten çıkarıldı', type: 'layoff' },
    ]);
  });

  it('reads Atom and skips an entry whose link is not a web address', async () => {
    const buildEntry = (title, href) =>
      `<entry><title>${title}</title><link href="${href}"/><updated>2027-01-05T22:30:00Z</updated></entry>`;
    await publishFeed(
      `<feed>${buildEntry('Ege Lojistik büyüyor', 'https://haber.example/1')}${buildEntry('Ege Lojistik taşındı', 'javascript:void(0)')}</feed>`,
    );

    expect(await listItems(await createFollower('Ege Lojistik'))).toMatchObject([
      { title: 'Ege Lojistik büyüyor', date: '2027-01-06' },
    ]);
  });

  it('delivers a sector trend to followers of that sector', async () => {
    await publishFeed(buildRssFeed(['Bankacılık sektöründe istihdam arttı', 'Tekstil ihracatı geriledi']));

    expect(await listItems(await createFollower('AKBNK'))).toMatchObject([{ type: 'trend', company: 'Bankacılık' }]);
  });

  it('raises an alert for a tracked company that is not followed', async () => {
    const user = await backend.createUser({ plan: 'pro', language: 'en' });
    const applicationId = randomUUID();
    await user.client
      .put(`/applications/${applicationId}`)
      .send({ company: 'Toros Ambalaj', role: 'Analist' })
      .expect(200);
    await publishFeed(buildRssFeed(['Toros Ambalaj konkordato istedi']));

    expect(await listItems(user, '/signal-alerts')).toMatchObject([
      { applicationIds: [applicationId], advice: expect.stringContaining('open application') },
    ]);
  });
});

describe('plan gate', () => {
  it('refuses the feed and a new follow below Pro', async () => {
    const user = await backend.createUser({ plan: 'standard' });

    const responses = [
      await user.client.get('/signals'),
      await user.client.put(`/company-follows/${randomUUID()}`).send({ company: 'THY' }),
    ];

    expect(responses.map(({ body }) => body.error.code)).toEqual(['plan_required', 'plan_required']);
  });
});

it('decodes a feed in its declared Turkish encoding', async () => {
  const document = buildRssFeed(['Toros Ambalaj büyüyor']).replace('utf-8', 'ISO-8859-9');
  await publishFeed(Buffer.from(document, 'latin1'));

  expect(await listItems(await createFollower('Toros Ambalaj'))).toMatchObject([{ title: 'Toros Ambalaj büyüyor' }]);
});

it.each([
  ['Torosan', 'layoff'],
  ['Ege Lojistik', 'trend'],
])('shows a risk headline that also names a sector to a follower of %s as %s', async (company, type) => {
  await publishFeed(buildRssFeed(['Torosan lojistik sektöründe 500 kişiyi işten çıkardı']));

  expect(await listItems(await createFollower(company))).toMatchObject([{ type }]);
});
