category: sizing
difficulty: easy
title: { tr: İstanbul’da kedi maması pazarı, en: Cat food in İstanbul }
situation:
  tr: Mırmır, İstanbul’da internetten kedi maması aboneliği satmak isteyen bir girişim. Yatırımcısı, pazar tablodaki eşiği geçiyorsa işe başlanmasını istiyor. Yalnızca ev kedilerini sayın; fiyat her satış kanalında aynı.
  en: Mırmır is a start-up that wants to sell cat food subscriptions online in İstanbul. Its investor will back a launch if the market clears the threshold in the exhibit. Count household cats only; the price is the same in every channel.
question:
  tr: İstanbul’da internetten satılan paketli kedi mamasının yıllık pazarı kaç liradır? Girişim işe başlamalı mı?
  en: How large is İstanbul’s annual online market for packaged cat food, in lira? Should the start-up launch?
exhibitTitle: { tr: Pazar varsayımları, en: Market assumptions }
exhibit:
  households: { value: 4800000, tr: Hane sayısı, en: Households }
  ownership: { value: 15, unit: percent, tr: Kedisi olan hanelerin payı, en: Share of households with a cat }
  catsPerHome: { value: 1.5, tr: Kedili hane başına kedi, en: Cats per cat-owning household }
  packaged:
    { value: 70, unit: percent, tr: Paketli mamayla beslenen kedilerin payı, en: Share of cats fed packaged food }
  monthlyKilos:
    { value: 2, tr: Bu kedilerin her birinin aylık tüketimi (kg), en: Monthly consumption of each such cat (kg) }
  price: { value: 250, unit: TRY, tr: Kilogram fiyatı, en: Price per kilogram }
  online: { value: 30, unit: percent, tr: Satışlarda internetin payı, en: Online share of sales }
  threshold:
    {
      value: 900000000,
      unit: TRY,
      tr: Yatırımcının aradığı en küçük yıllık internet pazarı,
      en: Smallest annual online market the investor accepts,
    }
steps:
  homes: { formula: households * ownership, value: 720000, tr: Kedili hane sayısı, en: Households with a cat }
  cats:
    { formula: homes * catsPerHome * packaged, value: 756000, tr: Paketli mama yiyen kedi, en: Cats on packaged food }
  spend:
    {
      formula: monthlyKilos * 12 * price,
      value: 6000,
      unit: TRY,
      tr: Kedi başına yıllık harcama,
      en: Annual spend per cat,
    }
  total:
    {
      formula: cats * spend,
      value: 4536000000,
      unit: TRY,
      tr: Tüm kanallarda toplam pazar,
      en: Total market in all channels,
    }
answer: { formula: total * online, value: 1360800000, unit: TRY, tr: Yıllık internet pazarı, en: Annual online market }
commonError:
  formula: cats * monthlyKilos * price * online
  value: 113400000
  tr: Aylık tüketimi yıla çevirmemişsiniz.
  en: You did not turn monthly consumption into a year.
approach:
  tr: Yukarıdan aşağı giderim. Önce haneden kedi sayısına, sonra kedi başına harcamadan toplam pazara, son olarak internetin payına inerim.
  en: I work from the top down. First I go from households to cats, then from spend per cat to the total market, and finally to the online share.
recommendation:
  tr: İşe başlamanızı öneririm, çünkü yaklaşık ₺1,36 milyarlık pazar ₺900 milyonluk eşiğin üzerinde. Birkaç ilçede pilot yapıp müşteri edinme maliyetini ölçün.
  en: I recommend launching, because a market of about ₺1.36 billion is well above the ₺900 million threshold. Pilot in a few districts and measure the cost of acquiring a customer.
isProposalSound: true
proposalTerms: başla*, girme*, giril*, girsin*, girelim, launch*, enter*, girer*
topicTerms: mırmır, kedi*, mama*, hane*, cat, cats, household*, pet
risks:
  - terms: varsayım*, tahmin*, oran*, sahipli*, assum*, estimate*, ownership, online share
    tr: Kedi sahipliği ve internet payı varsayım; düşük çıkabilir, bir anketle doğrulayın.
    en: Cat ownership and the online share are assumptions and could be lower; validate them with a survey.
  - terms: pazaryer*, rakip*, rakib*, rekabet*, edinme, marketplace*, compet*, acquisition, churn
    tr: Pazaryerleri fiyat kırarsa büyük pazardan küçük pay kalır; abone kaybını ilk aydan izleyin.
    en: If marketplaces undercut you, a large market still yields a small share; track churn from the start.
  - terms: kur, kuru*, döviz*, ithal*, enflasyon*, fiyat*, currency, fx, import*, inflation, price*
    tr: İthal mamada kur artışı müşteriyi ucuz ürüne itebilir; yerli bir tedarikçiyle anlaşın.
    en: A weaker lira could push buyers away from imported food; contract a local supplier.
