category: profitability
difficulty: hard
title: { tr: E-ticarette iade ücreti, en: A return fee in online fashion }
situation:
  tr: Askıda Moda internetten giyim satıyor ve iadeleri ücretsiz alıyor. Finans direktörü kârı artırmak için her iadeden ücret almak istiyor. İade edilen sipariş hiç katkı bırakmıyor, üstüne işlem maliyeti doğuruyor. Sabit giderler değişmeyecek. Vergiyi yok sayın.
  en: Askıda Moda sells clothes online across Türkiye and takes returns for free. The finance director wants to lift profit by charging a fee for every return. A returned order earns no contribution and also has a handling cost. Fixed costs would not change. Ignore tax.
question:
  tr: İade ücreti gelirse aylık kâr kaç lira değişir? Ücret getirilmeli mi?
  en: By how many lira would monthly profit change with the fee? Should the company introduce it?
exhibitTitle: { tr: Siparişler ve iadeler, en: Orders and returns }
exhibit:
  orders: { value: 200000, tr: Bugünkü aylık sipariş, en: Monthly orders today }
  returnRate: { value: 30, unit: percent, tr: Bugünkü iade oranı, en: Return rate today }
  margin: { value: 250, unit: TRY, tr: İade edilmeyen sipariş başına katkı, en: Contribution per order that is kept }
  handling: { value: 110, unit: TRY, tr: İade başına işlem maliyeti, en: Handling cost per return }
  fee: { value: 50, unit: TRY, tr: İade başına müşteriden alınacak ücret, en: Fee the customer would pay per return }
  orderLoss: { value: 25, unit: percent, tr: Ücret gelirse sipariş sayısındaki düşüş, en: Fall in orders with the fee }
  newReturnRate: { value: 24, unit: percent, tr: Ücret gelirse iade oranı, en: Return rate with the fee }
steps:
  keptToday:
    {
      formula: orders * (1 - returnRate) * margin,
      value: 35000000,
      unit: TRY,
      tr: Bugün kalan siparişlerin katkısı,
      en: Contribution of kept orders today,
    }
  profitToday:
    {
      formula: keptToday - orders * returnRate * handling,
      value: 28400000,
      unit: TRY,
      tr: Bugün iadelerden sonra kalan,
      en: Profit after returns today,
    }
  newOrders:
    { formula: orders * (1 - orderLoss), value: 150000, tr: Ücretten sonraki sipariş sayısı, en: Orders with the fee }
  keptAfter:
    {
      formula: newOrders * (1 - newReturnRate) * margin,
      value: 28500000,
      unit: TRY,
      tr: Ücretle kalan siparişlerin katkısı,
      en: Contribution of kept orders with the fee,
    }
  profitAfter:
    {
      formula: keptAfter - newOrders * newReturnRate * (handling - fee),
      value: 26340000,
      unit: TRY,
      tr: Ücretle iadelerden sonra kalan,
      en: Profit after returns with the fee,
    }
answer:
  { formula: profitToday - profitAfter, value: 2060000, unit: TRY, tr: Aylık kârdaki düşüş, en: Fall in monthly profit }
commonError:
  formula: profitToday - (keptAfter - newOrders * newReturnRate * handling)
  value: 3860000
  tr: Müşterinin ödeyeceği iade ücretini gelire eklememişsiniz.
  en: You left out the fee that customers would pay.
approach:
  tr: İki senaryoyu aynı yöntemle karşılaştırırım. Önce müşteride kalan siparişlerin katkısını bulur, sonra iadelerin net maliyetini düşerim.
  en: I compare the two scenarios in the same way. First I find the contribution of the orders that are kept, then subtract the net cost of returns.
recommendation:
  tr: İade ücretini önermiyorum, çünkü kaybedilen siparişler tasarruftan büyük ve aylık kâr ₺2,06 milyon düşüyor. Bunun yerine beden rehberini iyileştirip en çok iade edilen ürünlerde test edin.
  en: I do not recommend the fee, because the lost orders outweigh the saving and monthly profit falls by ₺2.06 million. Instead, test better size guides on the most returned products.
isProposalSound: false
proposalTerms: getir*, introduc*, charge, charging, bring in the fee, go for the fee, go with the fee, ücret uygula*, ücreti uygula*, ücret koy*, ücreti koy*, ücret al*, add the fee
topicTerms: askıda, iade*, giyim*, beden*, sipariş*, returns, returned, return rate, return fee, fashion, cloth*, orders
risks:
  - terms: tahmin*, varsayım*, düşüş*, esnekli*, estimate*, assum*, drop, elastic*, forecast*
    tr: Sipariş kaybı bir tahmin ve daha küçük çıkabilir; küçük bir müşteri grubunda ölçün.
    en: The fall in orders is an estimate and could be smaller; measure it on a small customer group.
  - terms: rakip*, rakib*, rekabet*, marka*, sadakat*, itibar*, compet*, rival*, brand, loyal*, reputation*
    tr: Rakipler ücretsiz iadeyi sürdürürse giden müşteri dönmeyebilir; tekrar alım oranını izleyin.
    en: If competitors keep free returns, lost customers may not come back; track repeat purchases.
  - terms: kargo*, maliyet*, mevzuat*, yasa*, tüketici*, shipping, handling, cost*, legal*, law, regulat*, consumer
    tr: Kargo zamları iade maliyetini büyütebilir; taşıyıcıyla fiyatı sözleşmeyle sabitleyin.
    en: Shipping prices could raise the cost of returns; fix the carrier’s rate by contract.
