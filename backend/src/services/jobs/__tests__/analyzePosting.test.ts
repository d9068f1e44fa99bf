import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { POSTING_TEXTS } from '../../../../test/factories/postingText.ts';
import { analyzePosting } from '../analyzePosting.ts';

const getImportances = (text) =>
  Object.fromEntries(analyzePosting(text).keywords.map(({ term, importance }) => [term, importance]));

describe('keywords', () => {
  it.each([
    ['Excel ve tercihen Netsis kullanabilen', { Excel: 'required', Netsis: 'preferred' }],
    ['Tercihen Almanca bilenİyi derecede Excel kullanabilen', { Almanca: 'preferred', Excel: 'required' }],
    ['ERP (tercihen SAP) ve Excel bilen', { ERP: 'required', SAP: 'preferred', Excel: 'required' }],
    ['SQL is required, Tableau is a plus', { SQL: 'required', Tableau: 'preferred' }],
    ['Requirements\nPython\nNice to have\nDocker', { Python: 'required', Docker: 'preferred' }],
    ['İŞ TANIMIAylık bordroyu hazırlamak', { Bordro: 'duty' }],
  ])('weights "%s"', (text, expectedImportances) => {
    expect(getImportances(text)).toEqual(expectedImportances);
  });

  it.each([
    ['the footer', 'İş Açıklaması\nExcel bilen\nBenzer İlanlar\nJava Uzmanı\nİş Tanımı\nPython bilen'],
    ['the benefits', 'Aranan Nitelikler\nExcel bilen\nYan Haklar\nİngilizce kursu'],
    ['a privacy notice', 'Excel bilen\nKişisel verileriniz KVKK uyarınca işlenir.'],
    ['fields of study', 'Dış Ticaret veya Grafik Tasarım bölümlerinden mezun\nExcel bilen'],
    ['the company description', 'İş Tanımı\nİhracat alanında faaliyet göstermektedir.\nExcel bilen'],
    ['other teams', 'Satın alma ve üretim ekipleriyle çalışmak\nExcel bilen'],
    ['a closing company profile', 'Aranan Nitelikler\nExcel bilen\nŞirket Hakkında\nKöklü deneyimiyle CNC üretir.'],
    ['a waived skill', 'Excel bilen\nİngilizce şart değildir'],
  ])('ignores %s', (_description, text) => {
    expect(getImportances(text)).toEqual({ Excel: 'required' });
  });

  it('keeps KVKK when it is a skill', () => {
    expect(getImportances('KVKK konusunda deneyimli')).toEqual({ KVKK: 'required' });
  });

  it.each(['Netsis, Defterix ve Excel bilen', 'Experience with tools such as Defterix'])(
    'accepts the unknown tool in "%s"',
    (text) => {
      expect(analyzePosting(text).keywords).toContainEqual({
        id: null,
        term: 'Defterix',
        importance: 'required',
      });
    },
  );

  it('keeps the posting’s own term', () => {
    expect(analyzePosting('UFRS bilgisi olan').keywords).toMatchObject([{ id: 'ifrs', term: 'UFRS' }]);
  });
});

describe('company and role', () => {
  it.each([
    [POSTING_TEXTS.financialAnalyst.tr, 'Kuzey Sigorta', 'Kıdemli Finansal Analist'],
    [POSTING_TEXTS.budgetManager.tr, 'Trakya Gıda', 'Bütçe ve Raporlama Yöneticisi'],
    [POSTING_TEXTS.financialController.tr, 'Boğaziçi Enerji', 'Finansal Kontrolör'],
    [POSTING_TEXTS.financialController.en, 'Boğaziçi Enerji', 'Financial Controller'],
    [
      'Toros logo\nData Analyst, Growth\nEasy Apply\nMeet the hiring team\nAda Demir\nSenior Recruiter',
      'Toros',
      'Data Analyst, Growth',
    ],
    ['TOROS GIDA Toros Gıda Sanayi olarak büyüyoruz.', 'Toros Gıda Sanayi', ''],
    ['Toros Ailesi olarak büyüyoruz.', 'Toros', ''],
    ['Öncü bir Katılım Bankası olarak büyüyoruz.', '', ''],
    ['Toros is a software company. We need a Product Manager.', 'Toros', 'Product Manager'],
    ['Satış Uzmanı\nGizli Firma\nİzmir', '', 'Satış Uzmanı'],
    ['Aktif olarak araç kullanan, Satış Müdürü ile çalışacak', '', ''],
  ])('reads posting %#', (text, company, role) => {
    expect(analyzePosting(text)).toMatchObject({ company, role });
  });
});

describe('conditions', () => {
  it.each([
    ['Aday Kriterleri\nTecrübe\n2 - 99 yıl arası', { kind: 'experience', minYears: 2 }],
    ['En az üç yıl deneyimli', { kind: 'experience', minYears: 3 }],
    ['5+ years of experience', { kind: 'experience', minYears: 5 }],
    ['Ön lisans veya lisans mezunu', { kind: 'degree', level: 'associate' }],
    ['Çok iyi derecede Almanca bilen', { kind: 'language', keywordId: 'german', level: 'advanced' }],
    ['Askerliğini tamamlamış', { kind: 'military' }],
    ['Tercihen B sınıfı ehliyeti olan', { kind: 'licence', licenceClass: 'B', isPreferred: true }],
    ['Holds a class B driving licence', { kind: 'licence', licenceClass: 'B' }],
    ['Seyahat engeli olmayan', { kind: 'travel' }],
    ["Bursa'da ikamet eden", { kind: 'residence', provinces: ['Bursa'] }],
  ])('reads "%s"', (text, expectedCondition) => {
    expect(analyzePosting(text).facts.conditions).toMatchObject([expectedCondition]);
  });

  it.each([
    'En fazla 2 yıl deneyimli',
    '5 yıldızlı otellerde deneyimli',
    '10 yıllık tecrübemizle',
    'Give advice to travellers',
    'Askerlik şartı aranmamaktadır',
  ])('finds none in "%s"', (text) => {
    expect(analyzePosting(text).facts.conditions).toEqual([]);
  });
});

it.each([
  ['Windows line ends', (text) => text.replaceAll('\n', '\r\n')],
  ['blank lines', (text) => text.replaceAll('\n', ' \n\n')],
  ['no-break spaces', (text) => text.replaceAll(' ', '\u00a0')],
  ['detached diacritics', (text) => text.normalize('NFD')],
])('gives the same result with %s', (_description, transformText) => {
  const text = POSTING_TEXTS.budgetManager.tr;

  expect(analyzePosting(transformText(text))).toEqual(analyzePosting(text));
});

it('returns distinct keywords for any text', () => {
  const fragment = fc.oneof(
    fc.constantFrom(...POSTING_TEXTS.budgetManager.tr.split(/(?= )/)),
    fc.string({ unit: 'binary' }),
  );
  fc.assert(
    fc.property(fc.array(fragment, { maxLength: 60 }), (fragments) => {
      const terms = analyzePosting(fragments.join('')).keywords.map(({ term }) => term);

      expect(new Set(terms).size).toBe(terms.length);
    }),
  );
});

it('reads a pay rate that has no label', () => {
  expect(analyzePosting('Remote contract, 30 USD per hour').facts.topics.pay).toBe('30 USD per hour');
});
