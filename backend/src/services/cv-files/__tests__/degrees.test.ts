import { expect, it } from 'vitest';
import { parseCvText } from '../parseCvText.ts';
import { listEntries } from './lineQueries.ts';

function listDegrees(text: string) {
  return listEntries(parseCvText(`Elif Kaya\n\nEğitim\n${text}`), 'education');
}

it.each([
  'Lodos Üniversitesi Fizik | 2016 - 2020',
  'Üniversite: Lodos Üniversitesi\nBölüm: Fizik',
  'Fizik\n2016 - 2020\n• Lodos Üniversitesi',
  'Fizik\tBeklenen Haziran 2027\nLodos Üniversitesi',
  'Fizik (Lodos Üniversitesi)\n2016 - 2020',
  'Fizik, Lodos Üniversitesi, 2016 - 2020\nBurs: 2017 - 2019',
  "Fizik, Lodos Üniversitesi, 2016 - 2020\nDean's List 2017 - 2019",
])('reads one degree in %j', (text) => {
  expect(listDegrees(text)).toEqual([['Fizik', 'Lodos Üniversitesi']]);
});

it.each([', ', '\n'])('reads two undated degrees that %j separates', (separator) => {
  const text = ['M.S. Lodos University Physics', 'B.S. Poyraz College Chemistry'].join(separator);

  expect(listDegrees(text)).toEqual([
    ['M.S. Physics', 'Lodos University'],
    ['B.S. Chemistry', 'Poyraz College'],
  ]);
});

it('reads a degree with a colon as a title', () => {
  expect(listDegrees('Bachelor of Arts: History - 2014\nLodos University')).toEqual([
    ['Bachelor of Arts: History', 'Lodos University'],
  ]);
});

it('files a degree that has no heading under education', () => {
  const cv = parseCvText('Elif Kaya\nelif@example.com\n\nMaster of Arts | Lodos University | 2019 - 2021');

  expect(listEntries(cv, 'education')).toEqual([['Master of Arts', 'Lodos University']]);
});
