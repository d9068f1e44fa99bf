import { expect, it } from 'vitest';
import { buildCvLines } from '../../../../test/factories/cvStudio.ts';
import { auditProfile } from '../auditProfile.ts';
import { removePageChrome } from '../removePageChrome.ts';

const auditTexts = (texts) => auditProfile({ headline: '', about: '', activity: '', ...texts }, [], 'tr').audits;

it.each([
  ['About\r\nI build budgets.…see more', 'I build budgets.'],
  ['Ada posted this • 3mo\nI build budgets.\n112 reactions · 4 comments\nLike\nSend', 'I build budgets.'],
  ['842 takipçi\nAda bunu yeniden yayınladı • 2 hafta\nKaynakçı arıyoruz!\nGönder\nBütçe kurdum.', 'Bütçe kurdum.'],
  ['First paragraph.\n\nSecond paragraph.', 'First paragraph.\n\nSecond paragraph.'],
  ['Yok.', ''],
])('removes the page chrome from %j', (text, expectedText) => {
  expect(removePageChrome(text)).toBe(expectedText);
});

it.each([
  ['Toros şirketinde Satış Uzmanı', 'Satış Uzmanı @ Toros | CRM'],
  ['Satış Uzmanı, iş arıyorum', 'Satış Uzmanı | CRM'],
  ['International trade', '[Unvanınız] | CRM, Dış ticaret'],
])('rewrites the headline "%s"', (headline, expectedRewrite) => {
  expect(auditTexts({ headline, about: 'Müşterileri CRM ile izliyorum.' }).headline.rewrite).toBe(expectedRewrite);
});

it('quotes a cliché with its suffix', () => {
  expect(JSON.stringify(auditTexts({ headline: 'İş arıyorum' }).headline.reasons)).toContain('“iş arıyorum”');
});

it.each(['Evli ve 2 çocuk babasıyım.', 'She has worked in retail for 6 years.'])(
  'omits "%s" from the rewrite',
  (about) => {
    expect(auditTexts({ about, headline: 'Sales Specialist at Toros | CRM' }).about.rewrite).not.toContain(about);
  },
);

it('takes the job from the headline when there is no CV', () => {
  expect(auditTexts({ headline: 'Toros şirketinde Satış Uzmanı' }).about.rewrite).toMatch(
    /^Toros bünyesinde Satış Uzmanı olarak/,
  );
});

it.each([
  ['Eski Satış Müdürü @ Toros', /^Toros bünyesinde Satış Müdürü olarak çalıştım/],
  ['ESKİ SATIŞ MÜDÜRÜ @ TOROS', /^TOROS bünyesinde SATIŞ MÜDÜRÜ olarak çalıştım/],
])('does not present the former job in "%s" as the current one', (headline, expectedPattern) => {
  expect(auditTexts({ headline }).about.rewrite).toMatch(expectedPattern);
});

it.each([
  ['I grew the sales of the region by 25%.', true],
  ['I cut the costs of the region by 5%.', false],
])("adds the CV's result of 5 percent after %j: %s", (about, isExpected) => {
  const { audits } = auditProfile(
    { headline: '', about, activity: '' },
    buildCvLines(['Reduced the costs by 5%.']),
    'en',
  );

  expect(audits.about.rewrite.includes('reduced the costs')).toBe(isExpected);
});

it('builds a post on a result, not on the length of a career', () => {
  const about = '8 yıldır saha satış yapıyorum. Geçen yıl 40 eczane kazandım.';

  expect(auditTexts({ about }).activity.rewrite).toContain('40 eczane');
});
