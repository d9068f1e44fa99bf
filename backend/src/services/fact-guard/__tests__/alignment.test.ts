import { describe, expect, it } from 'vitest';
import { findInventedFacts } from '../index.ts';

describe.each([
  {
    name: 'who did the work',
    source: 'Calculated progress payments for review by the project manager.',
    invention: 'Reviewed progress payments calculated by the project manager.',
    rewording: 'Calculated progress payments for the project manager to review.',
  },
  {
    name: 'who helped whom',
    source: 'Assisted the quality manager in responding to customer complaints.',
    invention: 'Assisted by the quality manager in responding to customer complaints.',
    rewording: 'Helped the quality manager respond to customer complaints.',
  },
  {
    name: 'a Turkish participle',
    source: 'Go ile yazılmış fatura servisine e-Arşiv desteği ekledim.',
    invention: 'Go ile yazdığım fatura servisine e-Arşiv desteği ekledim.',
    rewording: 'Go ile yazılan fatura servisine e-Arşiv desteği ekledim.',
  },
  {
    name: 'a Turkish causative',
    source: 'Montaj ekibinde çalıştım.',
    invention: 'Montaj ekibini çalıştırdım.',
    rewording: 'Montaj ekibinde görev aldım.',
  },
  {
    name: 'an employer',
    source: 'Handled paperwork for Eximbank rediscount credits.',
    invention: 'Employed by Eximbank to handle paperwork for rediscount credits.',
    rewording: 'Handled Eximbank rediscount credit paperwork.',
  },
  {
    name: 'an object',
    source: 'FIDIC sözleşmesi kapsamında 45 günlük süre uzatımı talebi hazırladım.',
    invention: 'FIDIC sözleşmesini ve 45 günlük süre uzatımı talebini hazırladım.',
    rewording: '45 günlük süre uzatımı talebini FIDIC sözleşmesi kapsamında hazırladım.',
  },
  {
    name: 'a list',
    source: 'Responsible for quantity take-offs from architectural drawings',
    invention: 'Responsible for architectural drawings and quantity take-offs',
    rewording: 'Handled quantity take-offs from architectural drawings',
  },
  {
    name: 'an occasion',
    source: 'Numune onay sürecinde tedarikçiyle iletişimi sağladım.',
    invention: 'Numuneleri onayladım, tedarikçiyle iletişimi sağladım.',
    rewording: 'Tedarikçiyle iletişimi numune onay sürecinde sağladım.',
  },
  {
    name: 'a possibility',
    source: 'Müşteriye 25 milyon TL tasarruf getirecek bir yol haritası sundum.',
    invention: 'Müşteriye 25 milyon TL tasarruf getiren bir yol haritası sundum.',
    rewording: '25 milyon TL tasarruf getirecek bir yol haritasını müşteriye sundum.',
  },
  {
    name: 'two skills',
    source: 'Proficient in Python; basic knowledge of Go and Rust.',
    invention: 'Proficient in Go and Rust; basic knowledge of Python.',
    rewording: 'Proficient in Python; basic knowledge of Rust and Go.',
  },
  {
    name: 'two modifiers',
    source: 'Sized the Turkish charging market for a European utility.',
    invention: 'Sized the European charging market for a Turkish utility.',
    rewording: 'For a European utility, sized the Turkish charging market.',
  },
  {
    name: 'two degrees',
    source: 'Matematik lisansının yanında Bilgisayar Bilimleri yan dalı yaptım.',
    invention: 'Bilgisayar Bilimleri lisansı, Matematik yan dalı',
    rewording: 'Matematik lisansı, Bilgisayar Bilimleri yan dalı',
  },
])('$name', ({ source, invention, rewording }) => {
  it('rejects the change', () => {
    expect(findInventedFacts(invention, [source])).not.toEqual([]);
  });

  it('accepts a rewording', () => {
    expect(findInventedFacts(rewording, [source])).toEqual([]);
  });
});
