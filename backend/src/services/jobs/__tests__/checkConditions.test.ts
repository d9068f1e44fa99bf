import { expect, it } from 'vitest';
import { analyzePosting } from '../analyzePosting.ts';
import { checkConditions } from '../checkConditions.ts';

function checkCondition(postingText, lines) {
  const cvLines = lines.map((line, index) => ({ id: String(index), section: 'other', kind: 'text', ...line }));
  return checkConditions(analyzePosting(postingText).facts.conditions, cvLines, 'en', new Date('2027-01-08'))[0];
}

function buildEntry(section, title, dateRange) {
  return [
    { section, kind: 'title', entryId: title, text: title },
    { section, kind: 'dateRange', entryId: title, text: dateRange },
  ];
}

it.each([
  ['Akıcı İngilizce', 'İngilizce (C1)', 'met'],
  ['Akıcı İngilizce', 'Almanca (C1), İngilizce (orta)', 'unmet'],
  ['Akıcı İngilizce', 'İngilizce', 'not_stated'],
  ['Akıcı İngilizce', 'İngilizce: C1 · Almanca: A2', 'met'],
  ['Akıcı İngilizce', 'İngilizce (IELTS 7,5)', 'met'],
  ['Akıcı İngilizce', 'İngilizce: YDS 62', 'unmet'],
  ['Akıcı İngilizce', 'İngilizce: TOEFL 2024', 'not_stated'],
  ['Fluent English', 'Native Turkish and basic English', 'unmet'],
  ['Fluent English', 'Fluent English / Basic German', 'met'],
  ['Akıcı Almanca', 'İleri İngilizce ve temel Almanca', 'unmet'],
  ['Akıcı Almanca', 'İleri İngilizce ve Almanca', 'met'],
  ['Askerliğini yapmış veya tecilli', 'Askerlik: Tecilli', 'met'],
  ['Askerliğini yapmış veya en az 2 yıl tecilli', 'Askerlik: 2030’a kadar tecilli', 'met'],
  ['Askerliğini yapmış veya en az 2 yıl tecilli', 'Askerlik: 2028’e kadar tecilli', 'unmet'],
  ['Askerliğini yapmış veya en az 2 yıl tecilli', 'Askerlik: Tecilli', 'not_stated'],
  ['Askerliğini yapmış', 'Askerlik: Yapıldı', 'met'],
  ['Askerliğini yapmış', 'Askerlik: 2028’e kadar tecilli', 'unmet'],
  ['Askerliğini yapmış', 'Satranç', 'not_stated'],
  ['B sınıfı ehliyeti olan', 'Ehliyet: A2, B', 'met'],
  ['B sınıfı ehliyeti olan', 'Ehliyet: Yok', 'unmet'],
  ['B sınıfı ehliyeti olan', 'B sınıfı ehliyetim var ve seyahat engelim yok', 'met'],
  ['B sınıfı ehliyeti olan', 'Ehliyetim ve aracım yok', 'unmet'],
  ['B sınıfı ehliyeti olan', 'Ehliyet: B (ceza puanı yok)', 'met'],
  ['B sınıfı ehliyeti olan', 'Driving licence: B, no travel restrictions', 'met'],
  ['Seyahat engeli olmayan', 'Ehliyetim yok ama seyahat edebilirim', 'met'],
  ['Seyahat engeli olmayan', 'Seyahat engelim yok', 'met'],
  ['Seyahat engeli olmayan', 'Seyahat engeli olmayan satış temsilcisi', 'met'],
  ['Seyahat engeli olmayan', 'Seyahat engeli: Hayır', 'met'],
  ['Seyahat engeli olmayan', 'Able to travel without restrictions', 'met'],
  ['Seyahat engeli olmayan', 'Seyahat edemem', 'unmet'],
])('compares "%s" with "%s"', (postingText, text, expectedStatus) => {
  expect(checkCondition(postingText, [{ text }]).status).toBe(expectedStatus);
});

it('counts overlapping jobs once and leaves internships out', () => {
  const lines = [
    ...buildEntry('experience', 'Analist', 'Oca 2024 – Ara 2025'),
    ...buildEntry('experience', 'Danışman', 'Oca 2025 – Ara 2025'),
    ...buildEntry('experience', 'Stajyer', 'Oca 2023 – Ara 2023'),
  ];

  expect(checkCondition('En az 3 yıl deneyimli', lines)).toMatchObject({
    status: 'unmet',
    finding: '2 years in total',
  });
});

it('reads a language level from the next line', () => {
  const lines = ['İngilizce', 'Dinleme C1'].map((text) => ({ section: 'languages', text }));

  expect(checkCondition('Akıcı İngilizce', lines).status).toBe('met');
});

it('accepts a higher degree', () => {
  expect(checkCondition('Lisans mezunu', buildEntry('education', 'Yüksek Lisans', '2020 – 2022')).status).toBe('met');
});

it('does not count an unfinished degree', () => {
  expect(checkCondition('Lisans mezunu', buildEntry('education', 'Lisans', '2025 – 2029')).status).toBe('unmet');
});

it.each(['Ön Lisans', 'Ön-Lisans'])('does not read a university’s %s as a bachelor’s degree', (degree) => {
  const lines = buildEntry('education', `Ege Üniversitesi, Muhasebe, ${degree}`, '2020 – 2022');

  expect(checkCondition('Lisans mezunu', lines).status).toBe('unmet');
});

it.each([
  ['Turizm Yüksekokulu, Lisans', '2012 – 2016'],
  ['Yüksek Lisans', '2025 – Devam ediyor'],
])('finds a bachelor’s degree in "%s", %s', (title, dateRange) => {
  expect(checkCondition('Lisans mezunu', buildEntry('education', title, dateRange)).status).toBe('met');
});

it.each([
  'elif@ankara.edu.tr | İzmir',
  'Ankara Cad. No: 5, Bornova / İzmir',
  'Doğum yeri: Ankara | Adres: İzmir',
  'DOĞUM TARİHİ VE YERİ: 1990, ANKARA | İZMİR',
  'Ankara Caddesi 5, İzmir',
  'Ankara Üniversitesi mezunu | İzmir',
])('reads İzmir as the residence in "%s"', (text) => {
  expect(checkCondition("Ankara'da ikamet eden", [{ kind: 'contact', text }]).finding).toBe('İzmir');
});

it('accepts either of two provinces of residence', () => {
  expect(checkCondition("İzmir'de ikamet eden", [{ kind: 'contact', text: 'Ankara / İzmir' }]).status).toBe('met');
});

it('compares residence with the contact line', () => {
  const lines = [{ section: 'header', kind: 'contact', text: 'Kadıköy, İstanbul' }];

  expect(checkCondition("Ankara'da ikamet eden", lines)).toMatchObject({ status: 'unmet', finding: 'İstanbul' });
});

it.each([
  ['Satranç', 'not_stated'],
  ['İş için taşınabilirim', 'met'],
])('reads "%s" when the posting accepts relocation', (text, expectedStatus) => {
  const lines = [{ section: 'header', kind: 'contact', text: 'İstanbul' }, { text }];

  expect(checkCondition("Ankara'da ikamet eden veya edebilecek", lines).status).toBe(expectedStatus);
});

it.each([
  ['Web Developer', 'not_stated', 'None shown in this field'],
  ['Product Manager', 'met', '5 years in this field'],
])('counts the years of a %s in the field that the posting names', (title, status, finding) => {
  const lines = buildEntry('experience', title, 'Jan 2020 – Dec 2024');

  expect(checkCondition('Experience in product management (min. 2 years)', lines)).toMatchObject({ status, finding });
});

it('marks years in a field as unmet when the total experience is too short', () => {
  const lines = buildEntry('experience', 'Web Developer', 'Jan 2024 – Dec 2024');

  expect(checkCondition('3 years of experience in product management', lines).status).toBe('unmet');
});

it('marks years as unmet for a graduate with no job', () => {
  const lines = buildEntry('education', 'Lisans', '2022 – 2026');

  expect(checkCondition('En az 3 yıl deneyimli', lines)).toMatchObject({ status: 'unmet', finding: 'No job in CV' });
});

it.each([
  ['Muhasebe Uzmanı', 'not_stated'],
  ['Grafik Tasarımcı', 'met'],
])('counts the years of a %s in the field of the posting’s keywords', (title, expectedStatus) => {
  const lines = buildEntry('experience', title, 'Oca 2020 – Ara 2024');

  expect(checkCondition('Benzer görevde 2 yıl deneyimli\nGrafik tasarım bilen', lines).status).toBe(expectedStatus);
});

it('does not count a job whose bullet names the field in passing', () => {
  const lines = [
    ...buildEntry('experience', 'Muhasebe Uzmanı', 'Oca 2020 – Ara 2024'),
    { section: 'experience', kind: 'bullet', entryId: 'Muhasebe Uzmanı', text: 'Satış kayıtlarını tuttum.' },
  ];

  expect(checkCondition('Satış alanında en az 2 yıl deneyimli', lines).status).toBe('not_stated');
});
