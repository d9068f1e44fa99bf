category: sizing
difficulty: easy
title: { tr: Bolu’da hızlı şarj pazarı, en: Fast charging at Bolu }
situation:
  tr: Akım Enerji, İstanbul–Ankara otoyolunun Bolu kesiminde hızlı şarj istasyonu kurmayı düşünüyor. Şirket yalnızca bugünkü toplam pazarı tablodaki eşiği geçen bölgelere yatırım yapıyor. Trafik rakamı iki yönün toplamıdır; duran her araç bir kez şarj eder.
  en: Akım Enerji is considering a fast-charging station on the Bolu stretch of the İstanbul–Ankara motorway. It invests only where today’s total market clears the threshold in the exhibit. The traffic figure covers both directions, and each car that stops charges once.
question:
  tr: Bolu kesiminde hızlı şarjın bugünkü yıllık pazarı (tüm işletmecilerin cirosu) kaç liradır? Şirket şimdi yatırım yapmalı mı?
  en: How large is today’s annual fast-charging market at Bolu (the revenue of all operators), in lira? Should the company invest now?
exhibitTitle: { tr: Trafik ve şarj, en: Traffic and charging }
exhibit:
  traffic: { value: 45000, tr: Günde geçen otomobil, en: Cars passing per day }
  electric: { value: 6, unit: percent, tr: Elektrikli otomobillerin payı, en: Share that is electric }
  stopping:
    {
      value: 40,
      unit: percent,
      tr: Elektriklilerden Bolu’da şarj edenlerin payı,
      en: Share of electric cars that charge at Bolu,
    }
  energy: { value: 35, tr: Şarj başına enerji (kWh), en: Energy per charge (kWh) }
  price: { value: 12, unit: TRY, tr: kWh başına satış fiyatı, en: Selling price per kWh }
  days: { value: 360, tr: Hesapta kullanılacak yıllık gün sayısı, en: Days per year to use }
  threshold:
    {
      value: 220000000,
      unit: TRY,
      tr: Yatırım için gereken en küçük yıllık pazar,
      en: Smallest annual market needed to invest,
    }
steps:
  cars: { formula: traffic * electric, value: 2700, tr: Günlük elektrikli otomobil, en: Electric cars per day }
  charges: { formula: cars * stopping, value: 1080, tr: Günlük şarj sayısı, en: Charges per day }
  dailyRevenue: { formula: charges * energy * price, value: 453600, unit: TRY, tr: Günlük ciro, en: Daily revenue }
answer: { formula: dailyRevenue * days, value: 163296000, unit: TRY, tr: Yıllık pazar, en: Annual market }
commonError:
  formula: cars * energy * price * days
  value: 408240000
  tr: Geçen her elektrikli otomobili Bolu’da şarj ediyor saymışsınız.
  en: You assumed that every passing electric car charges at Bolu.
approach:
  tr: Önce trafikten günlük şarj sayısına inerim. Sonra şarj başına ciroyla çarpar, yıla çevirir ve eşikle karşılaştırırım.
  en: First I narrow the traffic down to charges per day. Then I multiply by revenue per charge, annualise it and compare it with the threshold.
recommendation:
  tr: Şimdi yatırım yapmayı önermiyorum, çünkü yaklaşık ₺163 milyonluk pazar ₺220 milyonluk eşiğin altında. Elektrikli payı %8,1 olunca eşik aşılır; bu oranı izleyin ve kararı o gün yeniden değerlendirin.
  en: I do not recommend investing now, because a market of about ₺163 million is below the ₺220 million threshold. It clears the bar once 8.1% of cars are electric; monitor that share and revisit the decision.
isProposalSound: false
proposalTerms: yatırım yap*, kurul*, kurma*, invest, investing, build*, yatırımı yap*, kuralım, kurar*, yatırımı hemen yap*, yatırıma hemen başla*, yatırıma başla*
topicTerms: akım, şarj*, elektrikli*, bolu*, otoyol*, kwh, charging, electric, evs, motorway, highway
risks:
  - terms: rakip*, rakib*, rekabet*, lokasyon*, arsa*, geç kal*, compet*, rival*, site*, location*, mover
    tr: Beklerken en iyi noktaları rakipler alabilir; bir arsa için opsiyon sözleşmesi yapın.
    en: Competitors could take the best sites while you wait; secure an option on one.
  - terms: büyü*, elektrikli*, menzil*, batarya*, grow*, adoption, penetration, share, range, batter*
    tr: Elektrikli payı hızla büyüyebilir, uzayan menzil ise duranları azaltabilir; ikisini birlikte izleyin.
    en: Adoption may grow fast while longer range cuts the stops; track both.
  - terms: bayram*, mevsim*, şebeke*, tarife*, fiyat*, holiday*, season*, peak*, grid, tariff*, price*
    tr: Talep bayramlarda yığılabilir ve şebeke yetmeyebilir; bağlantı kapasitesini önceden doğrulayın.
    en: Demand may bunch on holidays and exceed the grid; check the connection capacity early.
