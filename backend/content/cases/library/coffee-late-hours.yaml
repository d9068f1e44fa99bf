category: profitability
difficulty: easy
title: { tr: Kahve zincirinde kârlılık, en: Late hours at a coffee chain }
situation:
  tr: Köpük Kahve, İstanbul’da şubeleri olan bir zincir. Kiralar arttıkça kârı eriyor. Genel müdür, akşam erken kapanan şubelerin hepsini gece yarısına kadar açık tutmayı düşünüyor. Kira değişmeyecek. Vergiyi ve enflasyonu yok sayın.
  en: Köpük Kahve is a coffee chain in İstanbul whose profit is being squeezed by rents. Its shops close early in the evening, and the CEO is thinking of keeping all of them open until midnight. Rent would not change. Ignore tax and inflation.
question:
  tr: Saatler uzatılırsa zincirin toplam yıllık kârı kaç lira değişir? Saatler uzatılmalı mı?
  en: By how many lira would the whole chain’s annual profit change? Should it extend the hours?
exhibitTitle: { tr: Şube ekonomisi, en: Shop economics }
exhibit:
  shops: { value: 24, tr: Şube sayısı, en: Shops }
  price: { value: 120, unit: TRY, tr: Bardak başına fiyat, en: Price per cup }
  cupCost: { value: 54, unit: TRY, tr: Bardak başına değişken maliyet, en: Variable cost per cup }
  lateCups:
    {
      value: 80,
      tr: Ek saatlerde satılacak bardak (şube başına günlük),
      en: Cups sold in the added hours (per shop per day),
    }
  shifted:
    {
      value: 25,
      unit: percent,
      tr: Bu bardakların zaten gündüz satılacak olan payı,
      en: Share of those cups that would have sold in the daytime anyway,
    }
  staff:
    { value: 85000, unit: TRY, tr: Ek personel gideri (şube başına aylık), en: Added staff cost (per shop per month) }
  energy:
    { value: 14000, unit: TRY, tr: Ek enerji gideri (şube başına aylık), en: Added energy cost (per shop per month) }
  days: { value: 30, tr: Bir ayda açık gün (yılın her ayı), en: Trading days per month (all year round) }
steps:
  margin: { formula: price - cupCost, value: 66, unit: TRY, tr: Bardak başına katkı, en: Contribution per cup }
  newCups: { formula: lateCups * (1 - shifted), value: 60, tr: Günlük net yeni bardak, en: Net new cups per day }
  contribution:
    {
      formula: newCups * margin * days,
      value: 118800,
      unit: TRY,
      tr: Şube başına aylık ek katkı,
      en: Added monthly contribution per shop,
    }
  shopProfit:
    {
      formula: contribution - staff - energy,
      value: 19800,
      unit: TRY,
      tr: Şube başına aylık ek kâr,
      en: Added monthly profit per shop,
    }
answer:
  {
    formula: shopProfit * shops * 12,
    value: 5702400,
    unit: TRY,
    tr: Zincirin yıllık kâr artışı,
    en: Rise in the chain’s annual profit,
  }
commonError:
  formula: (lateCups * margin * days - staff - energy) * shops * 12
  value: 17107200
  tr: Gündüzden geceye kayan bardakları da yeni satış saymışsınız.
  en: You counted the cups that only move from day to night as new sales.
approach:
  tr: Yalnızca değişen kalemlere bakarım. Önce gerçekten yeni olan satışın katkısını bulur, sonra ek giderleri düşer ve sonucu zincire yayarım.
  en: I look only at what changes. First I find the contribution of the sales that are really new, then subtract the added costs and scale up to the chain.
recommendation:
  tr: Saatleri uzatmanızı öneririm, çünkü yıllık kâr yaklaşık ₺5,7 milyon artıyor. Başa baş noktası günde 50 yeni bardak; pay dar olduğu için en işlek şubelerde pilotla başlayın.
  en: I recommend extending the hours, because annual profit rises by about ₺5.7 million. Break-even is 50 new cups a day, so the cushion is thin; start with a pilot in the busiest shops.
isProposalSound: true
proposalTerms: uzat*, açık tut*, extend*, extension, stay* open, keep* the shops open, keep* its shops open, late hours, açık kal*, open late, open until
topicTerms: köpük, kahve*, bardak*, bardağ*, gece yarısı*, gündüz*, şube*, coffee, cup, cups, midnight, daytime, shop, shops
risks:
  - terms: talep*, taleb*, trafi*, semt*, lokasyon*, bardak*, demand, footfall, traffic, location*, cups, volume*
    tr: Gece talebi semtten semte değişir; eşiğin altında kalan şubeyi eski saatine döndürün.
    en: Night demand may vary by district; return any shop below break-even to its old hours.
  - terms: kayma*, kayan, kayar*, yamyam*, kanibal*, gündüz*, cannibal*, shift*, daytime
    tr: Gündüzden kayan satış tahmini aşabilir; gece satışını değil, günün toplamını izleyin.
    en: More sales could shift from the daytime; track the whole day’s total, not night sales.
  - terms: personel*, barista*, eleman*, ücret*, mesai*, vardiya*, güvenlik*, enerji*, staff*, wage*, overtime, labo*, security, safety, energy
    tr: Gece vardiyası personel giderini artırabilir; ücret ve ulaşım koşullarını baştan netleştirin.
    en: Night work could push up staff cost; settle wages and transport first.
