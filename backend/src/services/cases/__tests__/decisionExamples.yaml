# Model-written and model-labelled short answers. `oppositeDecision` replaces `decision` in the strong answer.
- caseId: coffee-late-hours
  language: tr
  decision: Şubeler gece yarısına kadar açık kalsın.
  oppositeDecision: Saatleri uzatmaya değmez.
  strong: |-
    Tek şubenin bir ayına bakalım. Gece satılan 80 bardağın 20'si zaten gündüz satılacaktı, gerçek artış 60. Bardakta 120-54=66 TL kalıyor; 30 günde 118.800 TL. 85 bin personel ve 14 bin enerji çıkınca 19.800 TL. 24 şube, 12 ay: 5,7 milyon TL ek kâr. Şubeler gece yarısına kadar açık kalsın.
    Her semtte 80 bardak satılmayabilir, gece çalışacak barista bulmak da zor olabilir. İlk üç ay şube bazında takip eder, tutmayanları eski saate döndürürdüm.
- caseId: cat-food-market
  language: en
  decision: Mırmır should go for it.
  oppositeDecision: Mırmır shouldn't launch.
  strong: |-
    Start from homes. 15% of 4.8 million is 720,000, at 1.5 cats each 1.08 million cats, and 70% on packaged food is 756,000. They eat 24 kg a year at 250 lira, so 4.5 billion overall, and the 30% sold online is 1.36 billion. The investor wanted 900 million. Mırmır should go for it.
    The big marketplaces could undercut them, and delivering heavy bags may cost more than the margin. I'd sign up 500 customers on one side of the city first and see how many are left after three months.
- caseId: motorway-charging
  language: tr
  decision: Şimdilik yatırıma gerek yok.
  oppositeDecision: Yatırımı hemen yapalım.
  strong: |-
    45.000 aracın %6'sı 2.700 elektrikli, bunların %40'ı 1.080 şarj demek. Bir şarj 35 kWh x 12 TL = 420 TL. Günlük 453.600 TL, 360 günde 163,3 milyon TL. Eşik 220 milyon. Şimdilik yatırıma gerek yok.
    Elektrikli araç sayısı hızlı artıyor, iki yıl sonra pazar eşiği geçebilir ve o zamana kadar iyi yerleri rakipler tutabilir. Bir dinlenme tesisiyle ön anlaşma yapıp payı her çeyrek ölçerdim.
- caseId: software-price-rise
  language: en
  decision: I'd put the price up.
  oppositeDecision: I'd keep the price where it is.
  strong: |-
    Today each of 24,000 subscribers leaves 360 (500 less 140), so 8.64 million a month. After a 20% rise each leaves 460, and with 12% gone there are 21,120 of them, so 9.72 million. That's 1.08 million more every month. I'd put the price up.
    The worry is that cancellations run higher than the sales team thinks, especially if a competitor offers free migration. We break even at about 22%. Try it on a tenth of the base first and track churn for two months.
- caseId: kefir-launch
  language: tr
  decision: Bozkır Süt hattı kurmalı.
  oppositeDecision: Bozkır Süt bu pazardan uzak durmalı.
  strong: |-
    Önce hacim: 18 milyon litrenin %8'i 1,44 milyon litre. Market 90 liranın %30'unu alınca bize 63 kalıyor, 38 maliyetten sonra 25. Yılda 36 milyon katkı, 13,5 milyon sabit gider düşünce 22,5 milyon. 72 / 22,5 = 3,2 yıl, sınır 4 yıl. Bozkır Süt hattı kurmalı.
    Büyük markalar promosyonla karşılık verirse %8 pay hayal olur; çiğ süt fiyatı da artabilir. Yatırımdan önce zincirlerle raf anlaşması imzalanmalı.
- caseId: scooter-new-city
  language: en
  decision: Fırıl should stay out.
  oppositeDecision: Fırıl should enter anyway.
  strong: |-
    600 scooters at 4 rides for 240 days is 576,000 rides, each leaving 55 - 19 = 36, so 20.74m. Against that: depreciation 12.6m (42,000 over 2 years), the 3,500 fee 2.1m, depot 9.6m, in all 24.3m. The city loses 3.56m a year. Fırıl should stay out.
    It would take 4.7 rides a day to break even. Students might get it there, but winter and vandalism could just as easily make it worse. I'd talk to the municipality about the fee and revisit with a smaller depot.
- caseId: hotel-discount
  language: tr
  decision: Bu indirimi onaylamam.
  oppositeDecision: Bu indirimi yapardım.
  strong: |-
    Kasımda 320 x 30 = 9.600 oda gecesi var. İndirimsiz %55 dolulukla 5.280 gece, her birinden 4.000 - 1.500 = 2.500 TL, toplam 13,2 milyon. %25 indirimle oda başı 1.500 TL kalıyor; %80 dolulukta 7.680 geceden 11,52 milyon. Kâr 1,68 milyon TL düşüyor. Bu indirimi onaylamam.
    Üstelik doluluk %80'e çıkmayabilir, misafir de ucuz fiyata alışabilir. Boş odaları şirket toplantılarına özel fiyatla satmayı denerdim.
- caseId: delivery-fleet
  language: en
  decision: Stick with the carrier.
  oppositeDecision: Switch to the vans.
  strong: |-
    Volume is 5,400 x 26 = 140,400 parcels, which costs 8.70 million at the carrier's 62. Doing it ourselves takes 60 vans at 90 parcels each: 4.08 million for drivers, 2.82 million for leases, 1.97 million of fuel and 1.1 million for the depot, 9.97 million altogether. So the fleet costs 1.26 million more a month. Stick with the carrier.
    The carrier could put its price up, and its service quality is outside our control. I'd lock in the rate for a year with penalties for late parcels.
- caseId: pistachio-acquisition
  language: tr
  decision: Bu fiyata alınır.
  oppositeDecision: Bu fiyata alınmaz.
  strong: |-
    FAVÖK bugün 800 milyonun %12'si, 96 milyon. Hammaddede 500 milyonun %3'ü 15 milyon, genel giderde 7 milyon eklenince 118 milyon. 6 katı 708 milyon. 170 milyon borcu ve 25 milyon entegrasyonu düşünce tavan 513 milyon TL; satıcı 450 milyon istiyor. Bu fiyata alınır.
    Sinerjiler gecikirse fazla ödemiş oluruz, kurak bir yılda rekolte de marjı bozabilir. İmzadan önce son beş yılın hesapları incelenmeli.
- caseId: fashion-return-fee
  language: en
  decision: The fee is a bad trade and I'm against it.
  oppositeDecision: I would bring in the fee.
  strong: |-
    Now: of 200,000 orders 30% come back, so 140,000 x 250 = 35m less 60,000 x 110 = 6.6m, net 28.4m. With the fee orders drop 25% to 150,000 and 24% come back, so 114,000 x 250 = 28.5m less 36,000 x 60 = 2.16m after the 50 lira fee, net 26.34m. Profit falls by 2.06m a month. The fee is a bad trade and I'm against it.
    The 25% drop is an estimate and may be too gloomy, while shipping costs could keep rising. Competitors with free returns would also pick up our customers. Better to test size guides to cut returns.
- caseId: factory-bottleneck
  language: tr
  decision: Robotu kiralayalım.
  oppositeDecision: Robota gerek yok.
  strong: |-
    Hattın hızını en yavaş istasyon belirler. Bugün kaynak, saatte 90. Robotla kaynak 140 oluyor ama boya 120'de kaldığı için kazanç saatte 30 parça. 16 saat x 250 gün = 4.000 saatte 120.000 parça; 600.000'lik talep hepsini alır. 85 TL'den 10,2 milyon, 6,4 milyon kiradan sonra yılda 3,8 milyon TL. Robotu kiralayalım.
    Boyahane tam kapasite çalışacağı için oradaki bir arıza kazancı silebilir. Ana sanayi siparişi keserse kira üstümüzde kalır; sözleşmeye çıkış maddesi koydururdum.
- caseId: dental-clinics
  language: en
  decision: The fund should pass at this price.
  oppositeDecision: The fund should pay the asking price.
  strong: |-
    Clean up EBITDA first. From 90m take out the 14m building gain, 6m for a new head dentist and 18m (45% of 40m) that leaves with the founder, which gives 52m. At 7 times that's 364m, and after 85m of debt the shares are worth 279m against the 420m asked. The fund should pass at this price.
    More patients than expected may follow the founder, and other dentists could leave too. I'd offer 260m with a non-compete and an earn-out.
