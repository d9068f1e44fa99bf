- caseId: motorway-charging
  answer: |-
    Özetle: Bolu pazarı bugün yılda kabaca 163 milyon TL; şirketin aradığı 220 milyonun yaklaşık dörtte bir altında. Akım bugün için bu işe para bağlamasın.

    Nasıl buldum? Günde 45 bin otomobil geçiyor, bunların yüzde altısı, yani 2.700'ü elektrikli. Onda dördü durduğuna göre 1.080 şarj var. Şarj başına 35 kWh ve 12 lira, 420 liralık fiş demek. Günlük ciro 453.600 TL, 360 günde 163.296.000 TL.

    Bu rakam bütün işletmecilerin toplamı; Akım'ın payı daha da küçük. Öte yandan Togg ile elektrikli sayısı hızla artıyor, pay %8,1'e gelince eşik aşılır ve o gün iyi dinlenme tesisleri kapılmış olur. Bir tesisle ön protokol imzalayıp altı ayda bir sayım yaptırmak ucuz bir sigortadır.
- caseId: motorway-charging
  answer: |-
    Market = TRY 163.3mn/yr, 57mn short of the 220mn bar. Not yet.

    | Step | Value |
    |---|---|
    | Cars/day | 45,000 |
    | EVs (6%) | 2,700 |
    | Stop (40%) | 1,080 |
    | kWh (35 each) | 37,800 |
    | Revenue/day (₺12) | 453,600 |
    | Year (360d) | 163.3mn |

    Things that could flip this: EV penetration is climbing quickly, and rivals may grab the best service areas meanwhile. Longer battery range works against us. Take an option on land and re-run in 12 months.
- caseId: software-price-rise
  answer: |-
    The rise is worth about ₺1.08m a month and Defterim is right to push it through.
    Revenue moves from ₺12.0m (24,000 at ₺500) to ₺12.672m (21,120 at ₺600, after 12% leave and a 20% uplift). Serving fewer accounts at ₺140 trims variable cost from ₺3.36m to ₺2.957m. Together: 672k + 403k = 1,075k.
    The cushion is wide, as churn would have to reach 21.7% before we lose money. Still, the 12% is a guess, rivals will court our base, and the sticker price will hurt new sign-ups, which the case leaves out. Start with one cohort and offer annual prepay at the old rate.
- caseId: hotel-discount
  answer: |-
    KARAR
    İndirime hayır.
    HESAP
    • Kapasite 320*30=9600 oda-gece
    • Mevcut: 9600*0,55=5280; marj 4000-1500=2500; 13.200.000
    • İndirimli: 9600*0,8=7680; marj 3000-1500=1500; 11.520.000
    • Fark: -1.680.000 TL
    Ciro 1,92 mn artıyor ama yanıltıcı; başa baş doluluk %91,7.
    RİSKLER
    • %80 doluluk bile iyimser
    • Misafir düşük fiyata alışır, komşu oteller de kırar
    ALTERNATİF
    • Yalnızca boş odalar için kongre ve spor kampı paketi
- caseId: delivery-fleet
  answer: |-
    Conclusion: switching would cost roughly 1.26 million lira more each month, so Kordon is better off with the carrier.
    Per parcel, the carrier charges 62. A van delivers 90 a day for 26 days, 2,340 parcels, and costs 115,000 (68,000 driver plus 47,000 lease), so 49.15 a parcel. Add 14 for fuel and 7.83 for the 1.1 million depot and we get 70.98. The 8.98 gap on 140,400 parcels (5,400 a day) is the 1.26 million.
    An own fleet would give better control over service quality and protect against carrier price hikes, but it turns a variable cost into a fixed one if volume dips. Use the study to negotiate a two-year rate.
- caseId: pistachio-acquisition
  answer: |-
    Lokma hisselere en fazla 513 milyon TL verebilir; 450 milyonluk talep bunun 63 milyon altında, dolayısıyla alım cazip.
    800 milyon cironun %12'si 96 milyon FAVÖK yapar. 500 milyonluk alımda %3 tasarruf 15 milyon, genel gider 7 milyon; toplam 118 milyon. 6 çarpanıyla 708 milyon, 170 milyon borç ve 25 milyon entegrasyon çıkınca 513 milyon.
    Ancak sinerji olmadan değer 381 milyon, yani fiyatın altında. Fıstıkta var yılı yok yılı döngüsü marjı oynatır. Bu nedenle bedelin bir bölümü performansa bağlanmalı, inceleme bitmeden şirket satın alınmamalı.
- caseId: pistachio-acquisition
  answer: |-
    Buy. Ceiling is TL 513m against an ask of TL 450m.
    EBITDA 800 × 12% = 96; synergies 500 × 3% + 7 = 22; 118 × 6x = 708 EV; less 170 debt, less 25 integration = 513.
    Do not pay more than that. Without synergies it is only 381, so the deal depends on delivering half of them. Other risks: harvest volatility, hidden liabilities. Mitigate with an earn-out and diligence.
- caseId: coffee-late-hours
  answer: |-
    Zincir düzeyinde, yıllık bakıyorum. 24 şube × 360 gün × 80 bardak = 691.200 bardak; dörtte biri gündüzden çalındığı için net 518.400.
    Ek ciro: 518.400 × 120 = 62,208 milyon ₺
    Ek değişken maliyet: 518.400 × 54 = 27,994 milyon ₺
    Personel + enerji: (85.000 + 14.000) × 24 × 12 = 28,512 milyon ₺
    Net: +5,70 milyon ₺
    Ben olsam gece yarısına kadar açardım ama hepsini birden değil. Marj ince, günde 13-14 bardak eksik satılsa kazanç biter. Asgari ücret zammı da aynı etkiyi yapar. Kadıköy, Beşiktaş gibi gece hayatı olan yerlerden başlamak en güvenlisi.
- caseId: coffee-late-hours
  answer: |-
    Staying open until midnight adds roughly TRY 5.7 million a year, a modest but real gain, and the CEO has my backing.
    Only three quarters of the 80 evening cups are incremental. Sixty cups at a 66 lira margin (120 price, 54 cost) bring in 3,960 a day and 118,800 over 30 days. Staff (85,000) and power (14,000) absorb 99,000, leaving 19,800 per shop, 237,600 a year, times 24 shops.
    That is a slim margin of safety. Ten fewer cups wipes it out, and so does a 23% wage hike. Office districts are dead at night. Roll it out in nightlife areas, then expand on evidence.
- caseId: kefir-launch
  answer: |-
    Girsinler. Yatırım yaklaşık 3 yıl 2 ayda (3,2 yıl) geri geliyor, yönetimin sınırı dört yıl.
    18 milyon litrelik pazarın %8'i 1 milyon 440 bin litre. Rafta 90 lira, marketin %30'u gidince 63, değişken maliyet 38, elde 25 lira. Yılda 36 milyon katkı, 13,5 milyon sabit giderden sonra 22,5 milyon. 72'yi buna bölüyoruz.
    Beni düşündüren, %8'e ilk yıl ulaşma kabulü: pay %7'ye gerilediğinde süre tam sınıra dayanıyor. Çiğ süt fiyatı ve kısa raf ömründen doğan iadeler de marjı kemirir. Fason üretimle altı ay piyasayı yoklamak iyi olur.
- caseId: fashion-return-fee
  answer: |-
    Keep returns free: the fee destroys about ₺2.1m a month.
    Before — 200k orders, 30% back. 140k x 250 = 35.0m, minus 60k x 110 = 6.6m -> 28.4m.
    After — 150k orders (down 25%), 24% back. 114k x 250 = 28.5m; handling 36k x 110 = 3.96m; fees 36k x 50 = 1.8m -> 26.34m.
    The fee only breaks even when orders fall by less than 19%. That elasticity is the soft spot in the analysis, and the brand hit is not counted at all. Better levers: sizing tools, charging serial returners only. A/B test those.
- caseId: scooter-new-city
  answer: |-
    Eskişehir bu haliyle şirketin kriterini karşılamıyor; yıllık zarar 3 milyon 564 bin TL.
    Gelir: 600 skuter, günde 4 sürüş, 240 gün, 55 TL'den 31.680.000 TL.
    Giderler: şarj-bakım (19 TL) 10.944.000, amortisman (42.000/2) 12.600.000, harç (3.500) 2.100.000, depo 9.600.000; toplam 35.244.000 TL.
    Kâra geçmek için günde 4,7 sürüş lazım. Öğrenci şehri olduğu için imkânsız değil, fakat kışı sert ve yazın şehir boşalıyor. Vandalizm ömrü kısaltırsa zarar büyür. Depo giderini küçültüp hesabı yenilemeden bu şehre açılmak hata olur.
- caseId: cat-food-market
  answer: |-
    About TRY 1.4bn, comfortably over the investor's 900m hurdle: launch.
    4.8m households → 15% = 720k with cats → ×1.5 = 1.08m cats → 70% = 756k on packaged food. Each eats 2 kg a month at 250, i.e. 6,000 a year → 4.54bn in total → 30% online = 1.36bn.
    Market size is not revenue: Trendyol and pet chains own that channel today, and subscriptions are a sliver of it. The estimate has a third of headroom, but five multiplied assumptions compound. Prove CAC and retention in two districts before scaling.
- caseId: dental-clinics
  answer: |-
    The equity is worth 279 million lira; at 420 million Çınar would be overpaying by 141 million.
    Reported EBITDA of 90 flatters the business. Remove the 14 building gain, add a 6 salary, and lose 45% of the 40 that walks out with the founder: 52 is sustainable. Seven times that is 364, less 85 net debt.
    Patient loss may be worse, and associate dentists often follow a founder. Counter at 250–279 with an earn-out and a non-compete.
- caseId: software-price-rise
  answer: "Zam kârlı. İki etkiyi ayırıyorum: kalan 21.120 abone ayda 100'er lira fazla öder (+2.112 bin TL); giden 2.880 abone kişi başı 360 liralık katkıyı götürür (−1.036,8 bin TL). Net etki ayda +1.075,2 bin TL, yılda 12,9 milyon. Satış ekibinin korkusu ancak kayıp %12 yerine %22'yi bulursa haklı çıkar. Rakipler ücretsiz veri taşıma kampanyası açabilir, yeni müşteri kazanımı da yavaşlar. Zammı yapalım, ama bir ay önceden duyurup iptalleri haftalık takip edelim."
- caseId: hotel-discount
  answer: |-
    No. The discount fills rooms but costs Turunç 1,680k TL in November.
    There are 9,600 room-nights. At 55% the hotel sells 5,280 of them and would give each of those guests 1,000 TL off a 4,000 rate, a giveaway of 5.28M. Getting to 80% adds 2,400 nights that earn 3,000 - 1,500 = 1,500 each, 3.6M. Net: 3.6M - 5.28M = -1.68M. Break-even occupancy is 92%, unrealistic for low season.
    The 80% is itself only a forecast, and public cuts train guests and tour operators to wait for deals. I'd use fenced offers (golf groups, long stays) to fill the empty rooms.
- caseId: factory-bottleneck
  answer: |-
    Hattın hızını en yavaş istasyon belirler. Şu an kaynak (90/saat). Robotla kaynak 140'a çıksa da boya 120'de kalıyor, pres (150) sorun değil.
    - Yıllık saat: 16×250=4.000
    - Ek üretim: (120-90)×4.000=120.000 adet; toplam 480 bin, talep 600 binin altında
    - Ek katkı: 120.000×85=10,2 mn TL
    - Kira 6,4 mn TL, net +3,8 mn TL
    Robot kiralanmalıdır. Başa baş 75 bin parça. Ana sanayi siparişleri kesilirse kira yük olur; devreye alma sırasında duruş yaşanabilir. Sıradaki yatırım boyahane olmalı.
- caseId: delivery-fleet
  answer: Kendi filomuzu kurmak ayda 1.260.800 TL daha maliyetli, dolayısıyla kargo firmasında kalmak doğru. Aylık 140.400 paket için kargoya 62 TL'den 8,70 milyon ödüyoruz. Filoda 5.400/90 = 60 araç, araç başı 115 bin TL ile 6,9 milyon; yakıt 14 TL'den 1,97 milyon; depo 1,1 milyon, toplam 9,97 milyon. Paket başı 71 TL. Araç verimi 110 pakete çıkarsa ya da kargo %15 zam yaparsa sonuç döner. Teslimat kalitesi hesapta yok. Yoğun ilçelerde birkaç araçla deneme yapılabilir.
- caseId: motorway-charging
  answer: I size this from the traffic. 45,000 cars a day over 360 days is 16.2 million passages; 6% are electric (972,000) and 40% of those plug in (388,800 sessions). A session is 35 kWh at 12 lira, or 420 lira, which puts the market at 0.163 billion lira. That is 74% of the 220 million hurdle, so Akım shouldn't invest today. The EV share is rising fast and would only need to hit 8.1%, and a late entrant may find the good sites and grid capacity gone. Reserve a plot and review every six months.
- caseId: kefir-launch
  answer: Bozkır should enter, since it gets its money back in about 38 months against a 48-month limit. It would sell 1,440,000 litres (8% of 18 million) and net 63 lira on each after the retailer's 30%, so revenue is 90.72 million. Variable cost at 38 is 54.72 million and fixed cost 13.5 million, leaving 22.5 million a year on a 72 million outlay. I would not commit without retailer listings, because a slow ramp to 8% or a 10% jump in milk cost would use up the headroom.
