import { describe, expect, it } from 'vitest';
import { parseCvText } from '../parseCvText.ts';
import { listJobs, listTexts, parseExperience } from './lineQueries.ts';

describe('the words of a head', () => {
  it.each([
    ['a well-known employer', 'Arçelik', 'Vitrin'],
    ['a sector', 'Poyraz Makina', 'Vitrin'],
    ['a domain', 'poyraz.io', 'Vitrin'],
    ['a seniority', 'Poyraz', 'Kıdemli Vitrin'],
    ['a trade suffix', 'Poyraz', 'Ciltçi'],
    ['the head noun', 'Uzman Sigorta', 'Sigorta Uzmanı'],
    ['the head noun before "of"', 'Bank of Pilot', 'Director of Customer Services'],
    ['a plural', 'Poyraz Builders', 'Quality Assurance'],
  ])('tell the employer from the title by %s', (_evidence, employer, title) => {
    expect(listJobs(parseExperience(employer, title, '2019 - 2021'))).toEqual([[title, employer]]);
  });

  it.each([
    ['a district', 'Analyst - Poyraz\nİnegöl | 2019'],
    ['a city, state and country', 'Analyst, Poyraz\n2019 | Sunnyvale, CA, USA'],
    ['a contract type', 'Poyraz · Internship\n2019\nAnalyst'],
    ['a list of tools', 'Analyst | Python, Django, AWS\t2019\nPoyraz'],
    ['a labelled parenthesis', 'Analyst (Advisor: Prof. Ada Roe)\nPoyraz, 2019'],
    ['a duration', 'Analyst - Poyraz\nYaklaşık 1,5 yıl'],
  ])('leave out %s', (_detail, head) => {
    expect(listJobs(parseExperience(head))).toEqual([['Analyst', 'Poyraz']]);
  });

  it.each([
    'Analyst/Poyraz',
    'Analyst » Poyraz »',
    'Analyst. Poyraz',
    'Poyraz’da Analyst',
    'Analyst with Poyraz',
    'Analyst AT Poyraz',
    'Analyst l Poyraz l',
    'Analyst at Poyraz from',
  ])('are split at the separator of "%s"', (head) => {
    expect(listJobs(parseExperience(`${head} 2019 - 2021`))).toEqual([['Analyst', 'Poyraz']]);
  });

  it('keep both parts of a hyphenated employer', () => {
    const cv = parseExperience('Analyst', 'Poyraz – Ministry of Culture', '2019');

    expect(listJobs(cv)).toEqual([['Analyst', 'Poyraz – Ministry of Culture']]);
  });
});

describe('the other entries of a section', () => {
  it('decide the order of a head with misleading words', () => {
    const cv = parseExperience(
      'Lodos A.Ş. | Uzman | 2022',
      'Poyraz Ltd. | Analist | 2021',
      'Usta Kebap | Vitrin | 2020',
    );

    expect(listJobs(cv).at(-1)).toEqual(['Vitrin', 'Usta Kebap']);
  });

  it('decide which separator ends the title', () => {
    const cv = parseExperience('Analyst, Lodos | 2022', 'Clerk, Meltem | 2021', 'Analyst - Kestrel, Poyraz | 2020');

    expect(listJobs(cv).at(-1)).toEqual(['Analyst - Kestrel', 'Poyraz']);
  });

  it.each([
    ['a space after the title', ['Data Analyst Poyraz Gıda 2021', 'Sales Clerk Arçelik 2020']],
    ['a space after the employer', ['Poyraz Gıda Data Analyst 2021', 'Arçelik Sales Clerk 2020']],
  ])('show that %s separates the names', (_first, rows) => {
    expect(listJobs(parseExperience(...rows.map((row) => `${row} - 2022`)))).toEqual([
      ['Data Analyst', 'Poyraz Gıda'],
      ['Sales Clerk', 'Arçelik'],
    ]);
  });

  it('show that a parenthesis holds the employer', () => {
    expect(listJobs(parseExperience('Analyst (Lodos) | 2021', 'Clerk (Poyraz) | 2020'))[0]).toEqual([
      'Analyst',
      'Lodos',
    ]);
  });

  it('keep a title whole when they name their employers separately', () => {
    const cv = parseExperience('Analyst, Lodos, 2022', 'Senior Manager Kestrel, 2021', 'Junior Manager Kestrel, 2020');

    expect(listJobs(cv)[1]).toEqual(['Senior Manager Kestrel', undefined]);
  });
});

describe('entry boundaries', () => {
  it.each([
    ['one row each', ['Uzman - Lodos', 'Kasiyer - Poyraz']],
    ['labels', ['Firma - Lodos', 'Görev - Uzman', 'Firma - Poyraz', 'Görev - Kasiyer']],
    ['no gap after the duties', ['Uzman', 'Lodos', 'Bütçe raporlarını hazırladım.', 'Kasiyer', 'Poyraz']],
    ['the employer first', ['Lodos', 'Uzman, 2021', '• Bütçe hazırladım.', 'Poyraz', 'Kasiyer', '• Kasa saydım.']],
  ])('separate undated jobs with %s', (_layout, rows) => {
    expect(listJobs(parseExperience(...rows))).toEqual([
      ['Uzman', 'Lodos'],
      ['Kasiyer', 'Poyraz'],
    ]);
  });

  it('keep a dated project inside its job', () => {
    const cv = parseExperience('Analyst, Lodos, 2018 - 2022', 'Project: Billing (2019 - 2020)');

    expect(listJobs(cv)).toEqual([['Analyst', 'Lodos']]);
    expect(listTexts(cv, 'text')).toEqual(['Project: Billing (2019 - 2020)']);
  });

  it('keep a duty that ends in a date range', () => {
    expect(listJobs(parseExperience('Mentor, Lodos, 2020', 'Taught 20 kids in 2020-2021'))).toHaveLength(1);
  });

  it('put a role and its department under a dated employer in an unlisted town', () => {
    const cv = parseExperience('Lodos, Inc., Tacoma, Washington | 2015 - 2022', 'Director, Operations (2019 - 2022)');

    expect(listJobs(cv)).toEqual([['Director, Operations', 'Lodos, Inc.']]);
  });

  it('start at the client of a consultant', () => {
    expect(listJobs(parseExperience('Client: Lodos\t2019 - 2021', 'Role: Analyst'))).toEqual([['Analyst', 'Lodos']]);
  });
});

it.each([
  'Worked as an Analyst at Lodos from March 2019 to till date.',
  'Currently working with Lodos as Analyst since 2019.',
  '2019-2021 yılları arasında Lodos firmasında Analyst olarak çalıştım.',
])('reads the job in "%s" and keeps the sentence', (sentence) => {
  const cv = parseExperience(sentence);

  expect(listJobs(cv)).toEqual([['Analyst', 'Lodos']]);
  expect(listTexts(cv, 'bullet')).toEqual([sentence]);
});

it.each(['## Nereden Geçtim', '## Retail Experience'])('finds the jobs under the unlisted heading "%s"', (heading) => {
  const cv = parseCvText(`Elif Kaya\n\n## Eğitim\nLise\n\n${heading}\nUzman, Lodos\n2019 - 2021\n\n## Diller\nAlmanca`);

  expect(listJobs(cv)).toEqual([['Uzman', 'Lodos']]);
});
