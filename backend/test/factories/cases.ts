export const SAMPLE_CASE_ID = 'coffee-late-hours';

/** Answers to the sample case. `wrong` miscalculates the monthly contribution. */
export const CASE_ANSWERS = {
  strong: {
    tr: `Evet, saatler uzatılmalı: zincir yılda yaklaşık 5,7 milyon TL daha fazla kazanır.
Gece satılan 80 bardağın %25’i zaten gündüz satılacaktı, yani yeni satış 60 bardak. Bardak başına 120 − 54 = 66 TL kalıyor.
Şube başına ayda 60 × 66 × 30 = 118.800 TL eder. 85 bin personel ve 14 bin enerji giderini düşünce 19.800 TL kalır. 24 şube ve 12 ay için toplam 5.702.400 TL.
En büyük risk gece talebinin tahminin altında kalması; 50 bardakta kâr sıfırlanıyor. Gece vardiyası ücretleri de artabilir. Bu yüzden önce altı şubede pilot yapıp günlük toplam satışı izlerdim.`,
    en: `Yes, extend the hours: the chain earns about 5.7 million lira more a year.
A quarter of the 80 late cups would have sold anyway, so 60 are new. Each cup leaves 120 − 54 = 66 TL.
Per shop that is 60 × 66 × 30 = 118,800 TL a month. After 85k of staff and 14k of energy, 19,800 TL remains. Across 24 shops and 12 months the total is 5,702,400 TL.
The main risk is that night demand falls short, since profit is gone at 50 cups. Night wages could also rise. I would first pilot six shops and track their total daily sales.`,
  },
  wrong: {
    tr: `Saatlerin uzatılmasını öneririm, çünkü yıllık kâr 11,5 milyon TL artıyor.
80 bardağın %25’i gündüzden kayacağı için yeni satış 60 bardak. Bardak başına 120 − 54 = 66 TL kalıyor.
Şube başına ayda 60 × 66 × 30 = 138.800 TL eder. 85 bin personel ve 14 bin enerji giderinden sonra 39.800 TL kalır. 24 şubede yıllık kâr artışı 11,5 milyon TL olur.
Risk, gece talebinin düşük kalması.`,
    en: `I recommend extending the hours, because annual profit rises by 11.5 million TL.
25% of the 80 cups only move from the daytime, so 60 are new. Each cup leaves 120 − 54 = 66 TL.
Per shop that is 60 × 66 × 30 = 138,800 TL a month. After 85k of staff and 14k of energy, 39,800 TL remains. Across 24 shops the annual profit grows by 11.5 million TL.
The risk is weak night demand.`,
  },
};
