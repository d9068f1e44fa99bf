import { describe, expect, it } from 'vitest';
import { conjugateFirstPerson, inflectName, inflectNoun, inflectPossessive } from '../index.ts';

describe('Turkish morphology', () => {
  it.each([
    ['bütçe', 'accusative', 'bütçeyi'],
    ['ekip', 'genitive', 'ekibin'],
    ['ekip', 'ablative', 'ekipten'],
    ['süreç', 'dative', 'sürece'],
    ['saat', 'dative', 'saate'],
    ['stok', 'accusative', 'stoku'],
    ['kayıt', 'accusative', 'kaydı'],
    ['kontrol', 'instrumental', 'kontrolle'],
  ] as const)('inflects the noun %s in the %s', (noun, grammaticalCase, expected) => {
    expect(inflectNoun(noun, grammaticalCase)).toBe(expected);
  });

  it.each([
    ['Ege Lojistik', 'locative', "Ege Lojistik'te"],
    ['Marmara Gıda', 'dative', "Marmara Gıda'ya"],
    ['İş Bankası', 'locative', "İş Bankası'nda"],
    ['Toros A.Ş.', 'genitive', "Toros A.Ş.'nin"],
    ['THY', 'dative', "THY'ye"],
    ['SAP', 'locative', "SAP'ta"],
    ['ASELSAN', 'ablative', "ASELSAN'dan"],
    ['%40', 'ablative', "%40'tan"],
    ['6', 'dative', "6'ya"],
    ['78.000', 'dative', "78.000'e"],
    ['2,5', 'ablative', "2,5'ten"],
    ['2.000.000', 'dative', "2.000.000'a"],
    ['300', 'accusative', "300'ü"],
    ['0', 'dative', "0'a"],
  ] as const)('inflects the name or number %s in the %s', (name, grammaticalCase, expected) => {
    expect(inflectName(name, grammaticalCase)).toBe(expected);
  });

  it('inserts n after a possessive suffix', () => {
    expect(inflectPossessive('ay sonu kapanışı', 'ablative')).toBe('ay sonu kapanışından');
  });

  it.each([
    ['hazırla', 'hazırladım', 'hazırlıyorum'],
    ['yürüt', 'yürüttüm', 'yürütüyorum'],
    ['takip et', 'takip ettim', 'takip ediyorum'],
    ['yönet', 'yönettim', 'yönetiyorum'],
    ['raporla', 'raporladım', 'raporluyorum'],
  ])('conjugates %s', (stem, past, present) => {
    expect([conjugateFirstPerson(stem, 'past'), conjugateFirstPerson(stem, 'present')]).toEqual([past, present]);
  });
});
