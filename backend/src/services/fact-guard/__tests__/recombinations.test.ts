import { describe, expect, it } from 'vitest';
import { findInventedFacts } from '../index.ts';

describe.each([
  [
    'an action that the user did not do',
    [
      [
        'Gathered sales figures and presented the annual budget.',
        'Gathered sales figures for the annual budget presentation.',
      ],
      ['Wrote the report.', 'Compiled data for the report.'],
      ['Built and tested the checkout page.', 'Tested the checkout page built by the web team.'],
      ['Ödeme sayfasını geliştirdim ve test ettim.', 'Web ekibinin geliştirdiği ödeme sayfasını test ettim.'],
      ['Conducted interviews for hiring managers.', 'Scheduled interviews for hiring managers.'],
      ["5 milyon TL'lik pazarlama bütçesini hazırladım.", "5 milyon TL'lik pazarlama bütçesinin takibi"],
      ['Delivered a 40-hour Python course.', 'Completed a 40-hour Python course.'],
      ['Finans ekibine SAP eğitimi verdim.', 'Finans ekibinden SAP eğitimi aldım.'],
    ],
  ],
  [
    'a purpose stated as a result',
    [
      ['Analysed churn data and reduced cancellations.', 'Analysed churn data to reduce cancellations.'],
      [
        '300 çalışana İSG eğitimi vererek iş kazalarını önledim.',
        'İş kazalarını önlemek için 300 çalışana İSG eğitimi verdim.',
      ],
    ],
  ],
  [
    'a level that extends to another skill',
    [
      ['Advanced Excel and SQL, basic Power BI', 'Advanced Excel, basic SQL and Power BI'],
      ['C1 düzeyinde İngilizce ile Almanca', 'İngilizce (C1), Almanca (A2)'],
    ],
  ],
  [
    'a changed frequency',
    [
      ['Sold 300 policies a month.', 'Sold 300 policies in 6 months.'],
      ['Haftalık bülten yayımladım.', 'İki haftada bir bülten yayımladım.'],
      ['Handled 40 tickets a day and wrote a weekly summary.', 'Handled 40 tickets a week and wrote a daily summary.'],
    ],
  ],
  [
    'the whole in place of a part',
    [
      ['Converted 200 prospects into customers.', 'Contacted 200 prospects, converting 18 into customers.'],
      ['Şirketin 20 kilit müşterisini yönettim.', "Şirketin 20 kilit müşterisinden 3'ünü yönettim."],
      ['Reached the annual sales target.', 'Reached 95% of the annual sales target.'],
    ],
  ],
  [
    'a swapped relation',
    [
      ['Translated contracts from Turkish into English.', 'Translated contracts from English into Turkish.'],
      ["Fatura veritabanını PostgreSQL'den Oracle'a taşıdım.", "Fatura veritabanını Oracle'dan PostgreSQL'e taşıdım."],
      [
        'Built a reporting tool at Turkcell as a consultant.',
        'Built a reporting tool for Turkcell as an Accenture consultant.',
      ],
    ],
  ],
  [
    'an added list item',
    [
      ['Prepared reports for the sales and operations teams.', 'Prepared reports for the sales team.'],
      ['Built services in java, go and python.', 'Built services in Java and Python.'],
      ['Designed and built services in Java.', 'Built services in Java.'],
    ],
  ],
  [
    'a plural of one thing',
    [
      ['Maintained production lines in Bursa.', 'Maintained one production line in Bursa.'],
      ['Üretim hatlarının bakımını yaptım.', 'Bir üretim hattının bakımını yaptım.'],
    ],
  ],
  [
    'a modifier on another noun',
    [['Planned international shipments for a company.', 'Planned shipments for an international company.']],
  ],
  [
    'a word that only shares a stem with the evidence',
    [
      ['Bütçe sapmalarını sap ile analiz ettim.', 'Bütçe sapmalarını analiz ettim.'],
      ['Prepared operational reports in Excel.', 'Prepared operational excellence reports.'],
    ],
  ],
])('%s', (_, examples) => {
  it.each(examples)('rejects "%s" from "%s"', (rewrite, source) => {
    expect(findInventedFacts(rewrite, [source])).not.toEqual([]);
  });
});
