import { expect, it } from 'vitest';
import { parseDateRange } from '../index.ts';

it.each([
  ['Oca 2021 – Halen', '2021-01'],
  ['2018-devam ediyor', '2018-01'],
  ['NİSAN 2020 - GÜNÜMÜZ', '2020-04'],
  ['01/03/2019 – Current', '2019-03'],
  ['January 2019 to Present', '2019-01'],
  ['March 2020 to till date', '2020-03'],
  ['since Sept. 2016', '2016-09'],
  ['2020’den beri', '2020-01'],
  ['Agustos 2022 -', '2022-08'],
])('reads "%s" as a current role', (text, start) => {
  expect(parseDateRange(text)).toEqual({ start, end: null, isCurrent: true });
});

it.each([
  ['03/2019', '2019-03', '2019-03'],
  ['15th June 2019 – 20th August 2020', '2019-06', '2020-08'],
  ['Jun-19 to Aug-21', '2019-06', '2021-08'],
  ['Jun’2019 – Aug’2021', '2019-06', '2021-08'],
  ['2019-03', '2019-03', '2019-03'],
  ['03.2019-12.2020', '2019-03', '2020-12'],
  ['2019-03-01 — 2020-05-31', '2019-03', '2020-05'],
  ['2016  –  2020', '2016-01', '2020-12'],
  ['2018-19', '2018-01', '2019-12'],
  ['Kas – Şub 2021', '2020-11', '2021-02'],
  ['Sep. 2023 Mar. 2024', '2023-09', '2024-03'],
  ['Mayıs 2019 - Aralık 2020 (1 yıl 8 ay)', '2019-05', '2020-12'],
])('reads "%s" as a closed period', (text, start, end) => {
  expect(parseDateRange(text)).toEqual({ start, end, isCurrent: false });
});

it.each(['ISO 9001', '0532 000 00 00', '2.019 adet', '2021 – 2018', ''])('finds no period in "%s"', (text) => {
  expect(parseDateRange(text)).toBeNull();
});
