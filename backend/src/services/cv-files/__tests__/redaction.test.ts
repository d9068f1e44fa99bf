import { expect, it } from 'vitest';
import { parseCvText } from '../parseCvText.ts';
import { listTexts } from './lineQueries.ts';

it.each([
  ['T.C. Kimlik No: 10000000146', 'national_id'],
  ['TC Kimlik No 100 000 001 46', 'national_id'],
  ['KAN GRUBU : A Rh+', 'blood_group'],
  ['Kan grubu 0 Rh (-)', 'blood_group'],
  ['Kan Grubu\nAB Rh+', 'blood_group'],
  ['Dini\tİslam', 'religion'],
  ['Din: İslam', 'religion'],
  ['• Sağlık Durumu: Astım, alerji', 'health'],
  ['Sağlık Durumu: Engelli, Açıklama - işitme kaybı', 'health'],
  ['Sağlık Durumu:\n• Astım\n• Diyabet', 'health'],
  ['Adli Sicil Kaydı - Yok', 'criminal_record'],
  ['Criminal record: none', 'criminal_record'],
])('removes %j and reports %s', (field, kind) => {
  const cv = parseCvText(`Elif Kaya\n${field}\nEhliyet: B`);

  expect(listTexts(cv)).toEqual(['Elif Kaya', 'Ehliyet: B']);
  expect(cv.removedData).toEqual([kind]);
});

it.each([' | ', ', ', ' '])('keeps the other fields of a line separated by %j', (separator) => {
  const cv = parseCvText(`Elif Kaya\n${['Ehliyet: B', 'Kan Grubu: A Rh+', 'Medeni Durum: Bekar'].join(separator)}`);

  expect(listTexts(cv)).toEqual(['Elif Kaya', `Ehliyet: B${separator}Medeni Durum: Bekar`]);
});

it.each([', ', ' - '])('removes a field with a dash after its label from a line separated by %j', (separator) => {
  const fields = ['Ehliyet - B', 'Sağlık Durumu - Astım', 'Medeni Durum - Bekar'];

  const cv = parseCvText(`Elif Kaya\n\nEk Bilgiler\n${fields.join(separator)}`);

  expect(listTexts(cv, 'text')).toEqual([`Ehliyet - B${separator}Medeni Durum - Bekar`]);
});

it.each([
  ['Ehliyet - B, Sağlık Durumu - Astım', 'Ehliyet - B'],
  ['Bordro - Sendika - İş hukuku', 'Bordro - Sendika - İş hukuku'],
])('stores the skills line "%s" as "%s"', (text, expectedText) => {
  expect(listTexts(parseCvText(`Elif Kaya\n\nYETENEKLER\n${text}`), 'text')).toEqual([expectedText]);
});

it('removes a section whose heading names a special category', () => {
  const cv = parseCvText('Elif Kaya\n\nSAĞLIK DURUMU\nAstım\nDiyabet\n\nYETENEKLER\nExcel');

  expect(listTexts(cv)).toEqual(['Elif Kaya', 'YETENEKLER', 'Excel']);
});

it.each([
  'İş Sağlığı ve Güvenliği',
  'İş Sağlığı ve Güvenliği: C sınıfı',
  'Occupational Health: ISO 45001',
  'Sağlık: HL7, Medula',
  'DIN 18800',
  '05321234567',
])('keeps "%s"', (skill) => {
  const cv = parseCvText(`Elif Kaya\n\nYetenekler\n${skill}`);

  expect(listTexts(cv)).toContain(skill);
  expect(cv.removedData).toEqual([]);
});

it.each([
  ['Tip 1 diyabet hastasıyım.', 'health'],
  ['%40 engelli raporum var.', 'health'],
  ['HERHANGİ BİR SAĞLIK PROBLEMİM YOKTUR.', 'health'],
  ['Adli sicil kaydım bulunmamaktadır.', 'criminal_record'],
  ['Sendika üyesiyim.', 'union_membership'],
  ['I am a practising Muslim.', 'religion'],
])('removes the unlabelled statement %j and reports %s', (statement, kind) => {
  const cv = parseCvText(`Elif Kaya\n\nEk Bilgiler\n${statement} Seyahat engelim yoktur.`);

  expect(listTexts(cv, 'text')).toEqual(['Seyahat engelim yoktur.']);
  expect(cv.removedData).toEqual([kind]);
});

it.each([
  'Diyabet hastalarına eğitim verdim.',
  'Sendika ile toplu sözleşme görüşmelerini yürüttüm.',
  'I have cancer research experience.',
])('keeps the work in "%s"', (sentence) => {
  expect(listTexts(parseCvText(`Elif Kaya\n\nÖzet\n${sentence}`))).toContain(sentence);
});
