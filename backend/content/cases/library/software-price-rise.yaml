category: pricing
difficulty: easy
title: { tr: Muhasebe yazılımına zam, en: A price rise for accounting software }
situation:
  tr: Ankaralı Defterim, KOBİ’lere aylık abonelikle ön muhasebe yazılımı satıyor. Yönetim bütün abonelere zam yapmak istiyor; satış ekibi müşteri kaybından çekiniyor. Ayrılacak abonelerin hemen ayrılacağını, yeni abone gelmeyeceğini ve sabit giderlerin değişmeyeceğini varsayın. Vergiyi yok sayın.
  en: Defterim, based in Ankara, sells bookkeeping software to small firms by monthly subscription. Management wants to raise the price for every subscriber; the sales team fears cancellations. Assume that those who cancel do so at once, nobody new joins and fixed costs stay the same. Ignore tax.
question:
  tr: Zamdan sonra aylık kâr kaç lira değişir? Zam yapılmalı mı?
  en: By how many lira would monthly profit change after the rise? Should the company raise the price?
exhibitTitle: { tr: Abonelik rakamları, en: Subscription figures }
exhibit:
  subscribers: { value: 24000, tr: Abone sayısı, en: Subscribers }
  price: { value: 500, unit: TRY, tr: Bugünkü aylık fiyat, en: Monthly price today }
  serviceCost:
    { value: 140, unit: TRY, tr: Abone başına aylık değişken maliyet, en: Variable cost per subscriber per month }
  rise: { value: 20, unit: percent, tr: Planlanan zam, en: Planned price rise }
  churn:
    { value: 12, unit: percent, tr: Zam yüzünden ayrılacak abonelerin payı, en: Share of subscribers who would cancel }
steps:
  today:
    {
      formula: subscribers * (price - serviceCost),
      value: 8640000,
      unit: TRY,
      tr: Bugünkü aylık katkı,
      en: Monthly contribution today,
    }
  remaining: { formula: subscribers * (1 - churn), value: 21120, tr: Kalan abone, en: Remaining subscribers }
  newMargin:
    {
      formula: price * (1 + rise) - serviceCost,
      value: 460,
      unit: TRY,
      tr: Abone başına yeni katkı,
      en: New contribution per subscriber,
    }
  after:
    {
      formula: remaining * newMargin,
      value: 9715200,
      unit: TRY,
      tr: Zamdan sonraki aylık katkı,
      en: Monthly contribution after the rise,
    }
answer: { formula: after - today, value: 1075200, unit: TRY, tr: Aylık kâr artışı, en: Rise in monthly profit }
commonError:
  formula: remaining * price * (1 + rise) - subscribers * price
  value: 672000
  tr: Bu, cirodaki değişim; ayrılan abonelerin maliyeti de ortadan kalkıyor.
  en: That is the change in revenue; the cost of serving those who leave also disappears.
approach:
  tr: Ciroyu değil, katkıyı karşılaştırırım. Önce bugünkü katkıyı, sonra daha az abone ve daha yüksek fiyatla oluşan katkıyı hesaplarım.
  en: I compare contribution, not revenue. First I work out today’s contribution, then the contribution with fewer subscribers at the higher price.
recommendation:
  tr: Zam yapmanızı öneririm, çünkü aylık kâr yaklaşık ₺1,08 milyon artıyor. Kayıp %21,7’yi geçmedikçe zam kazandırır; küçük bir abone grubunda test ederek başlayın.
  en: I recommend raising the price, because monthly profit grows by about ₺1.08 million. The rise pays until cancellations pass 21.7%; start by testing it on a small group.
isProposalSound: true
proposalTerms: zam, zammı*, raise, raising, price rise, increase, zam yap*, zammı yap*, put prices up, put the price up
topicTerms: defterim, abone*, zam, zamm*, zamd*, yazılım*, kobi*, subscriber*, software, churn, cancel*
risks:
  - terms: kayıp*, kayb*, iptal*, ayrıl*, churn*, cancel*, attrition
    tr: Abone kaybı tahmini aşabilir; iptalleri haftalık izleyin ve zammı kademeli uygulayın.
    en: Cancellations could exceed the estimate; monitor them weekly and phase the rise in.
  - terms: rakip*, rakib*, rekabet*, compet*, rival*
    tr: Rakipler geçiş kampanyası yapabilir; büyük müşterilere eski fiyattan yıllık sözleşme sunun.
    en: Competitors may run switching offers; give key customers an annual contract at the old price.
  - terms: yeni müşteri*, yeni abone*, büyüme*, itibar*, marka*, new customer*, sign ups, acquisition, growth, reputation*, brand
    tr: Yüksek fiyat yeni müşteri kazanımını yavaşlatabilir; denemeden aboneliğe geçişi ölçün.
    en: A higher price could slow new customer growth; measure trial conversion.
