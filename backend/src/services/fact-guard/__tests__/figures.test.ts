import { describe, expect, it } from 'vitest';
import { findInventedFacts } from '../index.ts';

type Example = [source: string, rewrite: string];

const INVENTIONS: Record<string, Example[]> = {
  'a changed bound': [
    ['Sold ads with an average deal size of 15,000 TL', 'Sold ads with a minimum deal size of 15,000 TL'],
    ['Handled up to 40 calls a day', 'Handled about 40 calls a day'],
    ['Raised uptime to nearly 99%', 'Raised uptime to 99%'],
  ],
  'a changed role': [
    ['Cut queues by roughly a third', 'Cut queues to roughly a third'],
    ['Derleme süresini üçte bir oranında kısalttım', 'Derleme süresini üçte bire düşürdüm'],
    ['Cut turnover from 48% to 35%', 'Cut turnover 48%'],
    ['Ekibi 4 kişiden 12 kişiye büyüttüm', 'Ekibi 12 kişi büyüttüm'],
    ['Montajı planlanandan 10 gün önce bitirdim', 'Montajı 10 günde bitirdim'],
  ],
  'another counted noun': [
    ['22 sektör uzmanıyla görüştüm', '22 sektörün uzmanlarıyla görüştüm'],
    ['Scanned 48,000 pages of records', 'Scanned 48,000 volumes of records'],
    ['Organised 12 client events', 'Organised events for 12 clients'],
    ['Wrote a 40-page research report', 'Wrote 40 research reports'],
  ],
  'an identifier or a score as a count': [
    ['Checked documents for compliance with UCP 600', 'Checked 600 documents for compliance with UCP'],
    ['Denetimde mağazamız 88 puan aldı', '88 mağazanın denetimini yaptım'],
  ],
  'a whole for its part': [
    ['Led one of five workstreams', 'Led five workstreams'],
    ['Ankette 10 üzerinden 8,4 puan aldım', 'Ankette 10 puan aldım'],
    ['Converted a third of the codebase to TypeScript', 'Converted the codebase to TypeScript'],
    ['Surveyed a 7 km section of the 330 km motorway', 'Surveyed the 330 km motorway'],
    ['Had the second-highest sales in the branch', 'Had the highest sales in the branch'],
  ],
  'half of a figure': [
    ['Ranked 3rd in sales in Q4 2021', 'Ranked 3rd in sales in 2021'],
    ['Günde 90-120 palet yükledim', 'Günde 120 palet yükledim'],
  ],
  "a figure in a dropped figure's position": [
    ['Identified savings of 8% on a ₺20 million spend', 'Identified savings of ₺20 million'],
    ["2017'de komi olarak girdiğim otelde 2022'de garson oldum", "2017'de otelde garson oldum"],
    ["45 öğrenciden 4'ü sınavı kazandı", "4 öğrencinin 4'ü de sınavı kazandı"],
  ],
  'swapped figures': [
    ['Five years of Java and six months of Go', 'Five years of Go and six months of Java'],
    ['Supervised 6 packers in a centre employing 240 people', 'Supervised 240 packers in a centre employing 6 people'],
  ],
};

const REWORDINGS: Record<string, Example[]> = {
  'another notation': [
    ['Sent the papers a week before each meeting', 'Sent the papers one week before each meeting'],
    ['Laid 2,400 m of pipe', 'Laid 2.4 km of pipe'],
    ['Worked on 5 M&A deals', 'Worked on five M&A deals'],
    ['Yüz yüze 300 anket uyguladım', '300 yüz yüze anket uyguladım'],
  ],
  'a unit or a scale that is stated once': [
    ['Grew revenue from 4 million TL to 6.5 million TL', 'Grew revenue from 4 to 6.5 million TL'],
    ['7 years in accounting, including 2 years in audit', '7 years in accounting, two of them in audit'],
  ],
  'an equivalent bound': [
    ['Raised the open rate to 28%', 'Took the open rate up to 28%'],
    ["30'a yakın bileşen tasarladım", 'Yaklaşık 30 bileşen tasarladım'],
  ],
  'an equivalent role': [
    ['Built a termbase, which led to 20% less revision time', 'Cut revision time by 20% by building a termbase'],
    ['Approval now takes 2 days rather than 6', 'Cut approval from 6 days to 2'],
  ],
  'the same noun in another phrase': [
    ['Trained 120 employees in procurement and sales', 'Trained 120 procurement and sales employees'],
    ['Moderated comments, around 1,000 per day', 'Moderated about 1,000 comments a day'],
    ['Worked in a 12-person lab', 'Worked in a lab of 12'],
    ["Müşterilerden 30'unun sözleşmesini yeniledim", '30 müşterinin sözleşmesini yeniledim'],
  ],
  'figures that move with their subjects': [
    ['Published 4 articles and 6 videos', 'Published 6 videos and 4 articles'],
    ['Cut the bundle from 2.4 MB to 1.1 MB', 'Cut the bundle to 1.1 MB from 2.4 MB'],
  ],
  'a dropped figure that limits nothing': [
    ['Supervised 10 housekeepers across 140 rooms', 'Supervised 10 housekeepers'],
    ['Renewed 22 of 25 contracts', 'Renewed 22 contracts'],
  ],
};

function findInventedFigures(source: string, rewrite: string) {
  return findInventedFacts(rewrite, [source]).filter(({ category }) => category === 'number' || category === 'date');
}

describe.each(Object.entries(INVENTIONS))('rejects %s', (_name, examples) => {
  it.each(examples)('"%s" as "%s"', (source, rewrite) => {
    expect(findInventedFigures(source, rewrite)).not.toEqual([]);
  });
});

describe.each(Object.entries(REWORDINGS))('accepts %s', (_name, examples) => {
  it.each(examples)('"%s" as "%s"', (source, rewrite) => {
    expect(findInventedFigures(source, rewrite)).toEqual([]);
  });
});
