import { jobFieldsSchema, MAX_POSTING_LENGTH } from '@kerteriz/shared/jobs';
import { foldText, toUpperCase } from '@kerteriz/shared/text';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { POSTING_TEXTS } from '../../../../test/factories/postingText.ts';
import { buildRepeatedText, repeatedPostingText } from '../../../../test/factories/repeatedText.ts';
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
    ['Excel, Netsis (tercihen), Jira bilen', { Excel: 'required', Netsis: 'preferred', Jira: 'required' }],
    ['Bordro konusunda deneyimli veya deneyimsiz', { Bordro: 'preferred' }],
    ['Responsibilities\nSupport React work when required', { React: 'duty' }],
    ['requirements\npython\nnice to have\ndocker', { Python: 'required', Docker: 'preferred' }],
    ['Preferred Skills   PHP   Education and Experience   Python', { PHP: 'preferred', Python: 'required' }],
    ['Requirements\nPython   Docker is a plus', { Python: 'required', Docker: 'preferred' }],
    ['Responsibilities\nRun variance analyses', { 'Variance analysis': 'duty' }],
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
    ['the company’s name', 'Bordro Plus logo\nAranan Nitelikler\nExcel bilen'],
    ['a company sentence with dashes', 'Toros, İş Zekası – Bütçe – Bordro çözümleri sunmaktadır.\nExcel bilen'],
    ['a list of benefits without a heading', 'Excel bilen\nYol Yemek Servis SGK'],
    ['a visa notice', 'Requirements\nExcel\nThis vacancy comes without sponsorship'],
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

  it('counts the work that the title stands for', () => {
    expect(getImportances('We are looking for a Cost Accountant.')).toEqual({ 'Cost accounting': 'duty' });
  });

  it('reads a list of example certificates as alternatives', () => {
    expect(analyzePosting('CISA, CISM gibi bir belgesi olan').keywords[0].alternativeIds).toEqual(['cism']);
  });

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
    ['Toros logosu\nToros\nYönetici Adayı (MT) Programı\nİzmir', 'Toros', 'Yönetici Adayı (MT) Programı'],
    [
      'Toros logo Toros Share Show more options Senior Data Analyst Istanbul, Türkiye · 2 days ago',
      'Toros',
      'Senior Data Analyst',
    ],
    ['Toros Yazılım Veri Mühendisi İstanbul, Türkiye · 2 gün önce · 100 başvuru', '', ''],
    ['Pozisyon: Planlama Uzmanı Çalışma Yeri: Gebze', '', 'Planlama Uzmanı'],
    ['Gebze tesisi için Bakım Mühendisi Aranıyor.', '', 'Bakım Mühendisi'],
    ['At Toros we build tools. Join our growth team as a Data Engineer.', 'Toros', 'Data Engineer'],
    ['Company Description Toros is a payment software company.', 'Toros', ''],
    [
      'This is a full-time hybrid role for a Product Manager at Toros. You will own the roadmap.',
      'Toros',
      'Product Manager',
    ],
    ['Toros, ambalaj üreten bir aile şirketidir.', 'Toros', ''],
    ['Satış Uzmanı pozisyonunda en az 2 yıl çalışmış', '', ''],
    ['Geçen yıl “En İyi Tur Operatörü” ödülünü aldık.', '', ''],
    ['Meetings with the architect, and with suppliers', '', ''],
    ['The Payroll Specialist will run two payrolls.', '', 'Payroll Specialist'],
    ['Toros Holding bünyesinde faaliyet gösteren bir fabrika', '', ''],
    ['Toros Makine şirketimizde çalışacak', 'Toros Makine', ''],
    ['Toros is an equal opportunity employer.', 'Toros', ''],
    ['The Marketing Department is seeking help.', '', ''],
    ['Toros, Inc is a leading producer.', '', ''],
    ['Daha önce Satış Uzmanı olarak çalışmış', '', ''],
  ])('reads posting %#', (text, company, role) => {
    expect(analyzePosting(text)).toMatchObject({ company, role });
  });
});

describe('conditions', () => {
  it.each([
    ['Aday Kriterleri\nTecrübe\n2 - 99 yıl arası', { kind: 'experience', minYears: 2 }],
    ['En az üç yıl deneyimli', { kind: 'experience', minYears: 3 }],
    ['5+ years of experience', { kind: 'experience', minYears: 5 }],
    ['Minimum 1-year of experience', { kind: 'experience', minYears: 1 }],
    ['Preferably at least 2 years of experience', { kind: 'experience', isPreferred: true }],
    ['2 years of experience is a plus', { kind: 'experience', isPreferred: true }],
    ['En az 2 yıl deneyim tercih sebebidir', { kind: 'experience', isPreferred: true }],
    ['3 years of experience, SAP is a plus', { kind: 'experience', isPreferred: false }],
    ['3 - 5 years of experience is a plus', { kind: 'experience', isPreferred: true }],
    ['5 years of experience in an asset management firm', { kind: 'experience', isPreferred: false }],
    ['3 years of experience managing preferred suppliers', { kind: 'experience', isPreferred: false }],
    ['En az 3 yıl deneyim - ehliyet şart değil', { kind: 'experience', minYears: 3 }],
    ['En az 3 yıl deneyimli sektör fark etmez', { kind: 'experience', minYears: 3 }],
    ['Lisans mezunu / tecrübe şart değil', { kind: 'degree', level: 'bachelor' }],
    ['5 years of experience running clusters in a production environment Ansible is a plus', { isPreferred: false }],
    ['Üniversite mezunu (bölüm fark etmez)', { kind: 'degree', isPreferred: false }],
    ['En az 5 yıl ekip yönetmiş', { kind: 'experience', minYears: 5 }],
    ['Two or more years of experience', { kind: 'experience', minYears: 2 }],
    ['Kimya Mühendisliği mezunu', { kind: 'degree', level: 'bachelor' }],
    ['Bachelor’s degree is preferred', { kind: 'degree', isPreferred: true }],
    ['Avrupa yakasında oturan', { kind: 'residence', provinces: ['İstanbul'] }],
    ['Degree in economics', { kind: 'degree', level: 'bachelor' }],
    ['Master’s degree in economics', { kind: 'degree', level: 'master' }],
    ['En az orta seviyede Almanca', { kind: 'language', level: 'intermediate' }],
    ['izmirde ikamet eden', { kind: 'residence', provinces: ['İzmir'] }],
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
    'Team player0 - 2 years of experience',
    '5 yıldızlı otellerde deneyimli',
    '10 yıllık tecrübemizle',
    'En az bir yabancı dil (tercihen Almanca)',
    '4 yıllık fakülte bitirmiş ve satışta deneyimli',
    'Our customers are living in a digital world',
    'Give advice to travellers',
    'Askerlik şartı aranmamaktadır',
    'En az 2 yıl deneyim şartı aranmamaktadır',
    'A bachelor’s degree is not required',
  ])('finds none in "%s"', (text) => {
    expect(analyzePosting(text).facts.conditions).toEqual([]);
  });
});

it.each([
  ['Base pay is $40,000 - $50,000.', '$40,000 - $50,000'],
  ['We offer $20 - $30 per hour.', '$20 - $30 per hour'],
  ['Remote contract, 30 USD per hour', '30 USD per hour'],
  ['52.000 TL aylık net maaş', '52.000 TL'],
  ['Maaş: 2.000 Euro', '2.000 Euro'],
  ['We pay suppliers $20 million.', undefined],
])('reads the pay in "%s"', (text, expectedPay) => {
  expect(analyzePosting(text).facts.topics.pay).toBe(expectedPay);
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

it.each([
  ['upper case', (text) => toUpperCase(text, 'tr')],
  ['lower case without diacritics', foldText],
])('finds the same keywords and conditions in %s', (_description, transformText) => {
  const text = `${POSTING_TEXTS.budgetManager.tr}\nEhliyet\nB\nBenzer İlanlar\nJava Uzmanı`;
  const { keywords, facts } = analyzePosting(text);

  expect(analyzePosting(transformText(text))).toMatchObject({ keywords, facts });
});

describe('fuzzing', () => {
  const words = Object.values(POSTING_TEXTS).flatMap(({ tr, en }) => `${tr}\n${en}`.split(/(?=\s)/));
  const postingText = fc
    .array(fc.oneof({ weight: 5, arbitrary: fc.constantFrom(...words) }, fc.string({ unit: 'binary' })), {
      maxLength: 200,
      size: 'max',
    })
    .map((fragments) => fragments.join(''));

  it('returns distinct keywords', async () => {
    await fc.assert(
      fc.property(postingText, (text) => {
        const terms = analyzePosting(text).keywords.map(({ term }) => term);

        expect(new Set(terms).size).toBe(terms.length);
      }),
    );
  });

  it('returns valid fields for a fragment that is repeated up to the length limit', async () => {
    await fc.assert(
      fc.property(repeatedPostingText, (input) => {
        const analysis = analyzePosting(buildRepeatedText(input, MAX_POSTING_LENGTH));

        expect(jobFieldsSchema.safeParse(analysis).error).toBeUndefined();
      }),
    );
  });

  it('returns a company and a role that the edit form accepts', async () => {
    await fc.assert(
      fc.property(postingText, (text) => {
        expect(jobFieldsSchema.safeParse(analyzePosting(text)).success).toBe(true);
      }),
    );
  });
});

it('notices benefits that are listed in one phrase', () => {
  expect(analyzePosting('Health, dental, and vision insurance.').facts.topics).toHaveProperty('benefits');
});

it('takes no city from the stops of a shuttle route', () => {
  expect(analyzePosting('Servis: İzmir Yolu - Karaman Metro').facts.city).toBeNull();
});

it.each([
  ['İstanbul Caddebostan mağazamız için', 'İstanbul'],
  ['Lokasyon: Bursa Üniversite mezunu, Excel bilen', 'Bursa'],
])('reads the city in "%s"', (text, expectedCity) => {
  expect(analyzePosting(text).facts.city).toBe(expectedCity);
});
