# Model-written and model-labelled answers, each in both languages, written without sight of the grader.
- caseId: coffee-late-hours
  language: en
  strong: |-
    Yes, stay open late: it is worth about ₺5.7 million a year. I compare what the evening really adds with what it costs, shop by shop.
    Each cup leaves 120 - 54 = 66 lira. A quarter of the 80 cups just move from the daytime, so only 60 are new. That is 60 x 66 x 30 = 118,800 a month. Staff and energy take 99,000, leaving 19,800 per shop. Across 24 shops and 12 months we get 5,702,400.
    The cushion is thin, though: ten fewer new cups a night wipes it out, and night staff may ask for more. I would trial it in the six busiest shops for two months before rolling out.
  wrongDecision: I compare added contribution with added cost. Each cup earns 120 - 54 = 66 lira and 60 of the 80 cups are new, so 60 x 66 x 30 = 118,800 a month. Less 99,000 of staff and energy that is 19,800 per shop, or ₺5.7 million a year for 24 shops. The risk is that evening demand falls short, which a pilot could test. My advice is to keep closing early and drop the idea.
- caseId: coffee-late-hours
  language: tr
  strong: |-
    Evet, gece açık kalsınlar: yılda yaklaşık 5,7 milyon TL getiriyor. Şube başına akşamın gerçekten eklediği katkıyı ek giderle karşılaştırıyorum.
    Fincan başına 120 - 54 = 66 lira kalıyor. 80 fincanın dörtte biri gündüzden kaydığı için yeni olan 60 tane. Ayda 60 x 66 x 30 = 118.800 eder. Personel ve enerji 99.000 götürüyor, şube başına 19.800 kalıyor. 24 şube ve 12 ayla 5.702.400 TL.
    Yalnız pay ince: gecede on fincan eksik satılırsa kâr sıfırlanır, gece personeli de daha fazla ücret isteyebilir. Önce en yoğun altı şubede iki ay denerdim.
  wrongDecision: Ek katkıyı ek giderle karşılaştırıyorum. Fincan başına 120 - 54 = 66 lira, 80 fincanın 60'ı yeni, ayda 60 x 66 x 30 = 118.800. Personel ve enerji için 99.000 düşünce şube başına 19.800, 24 şubede yılda 5,7 milyon TL. Risk akşam talebinin düşük kalması, bu pilotla ölçülebilir. Tavsiyem erken kapatmaya devam edip bu fikirden vazgeçmeleri.
- caseId: motorway-charging
  language: en
  strong: |-
    I'll go from traffic to charging sessions to revenue, then hold that against the bar.
    - 6% of 45,000 cars is 2,700 EVs, and 40% of them stop: 1,080 sessions a day
    - a session is 35 kWh at ₺12, so ₺420
    - 1,080 × 420 = ₺453,600 a day, about ₺163m over 360 days
    That is a quarter short of the ₺220m they need, so not yet. The weak spot is the EV share, which is climbing fast; at roughly 8% the answer flips, and a rival could take the best site meanwhile. I'd take an option on the land and recount every six months.
- caseId: motorway-charging
  language: tr
  strong: |-
    Trafikten şarj sayısına, oradan ciroya gidip eşikle kıyaslayacağım.
    - 45.000 aracın %6'sı 2.700 elektrikli, bunların %40'ı duruyor: günde 1.080 şarj
    - bir şarj 35 kWh, 12 liradan 420 TL
    - 1.080 × 420 = günde 453.600 TL, 360 günde yaklaşık 163 milyon
    Gereken 220 milyonun dörtte bir altında, yani şimdilik hayır. En zayıf varsayım hızla artan elektrikli araç payı; %8 civarında cevap değişir, bu arada bir rakip en iyi yeri kapabilir. Arsa için opsiyon alır, altı ayda bir yeniden sayım yapardım.
- caseId: kefir-launch
  language: en
  strong: The question is whether yearly profit repays 72 million within four years, so I need volume, unit margin and fixed cost. Eight per cent of 18 million litres is 1.44 million litres. The supermarket keeps 30% of the 90 lira, so the dairy sees 63, and after 38 of variable cost it has 25 a litre. That makes 36 million, or 22.5 million once the 13.5 million of fixed cost is paid. 72 / 22.5 = 3.2 years. That beats the board's limit, so Bozkır should go ahead. What worries me is reaching 8% in year one against established brands; at 7% payback is already four years. Retailers might also push for a bigger cut. I would sign listing agreements with two chains before ordering the line.
- caseId: kefir-launch
  language: tr
  strong: Soru, yıllık kârın 72 milyonu dört yılda ödeyip ödemediği; bunun için hacim, birim marj ve sabit gider lazım. 18 milyon litrenin yüzde sekizi 1,44 milyon litre. Market 90 liranın %30'unu alıyor, şirkete 63 kalıyor, 38 lira değişken maliyetten sonra litrede 25 lira. Bu 36 milyon eder, 13,5 milyon sabit gider çıkınca 22,5 milyon. 72 / 22,5 = 3,2 yıl. Yönetim kurulunun sınırının altında, Bozkır bu işe girsin. Beni düşündüren, yerleşik markalara karşı ilk yılda %8'e ulaşmak; pay %7'de kalırsa geri ödeme dört yılı bulur. Marketler daha yüksek pay da isteyebilir. Hattı sipariş etmeden iki zincirle raf anlaşması imzalardım.
- caseId: hotel-discount
  language: en
  strong: |-
    Don't discount. The hotel would be fuller and ₺1.68M poorer.
    Approach: November contribution with and without the offer. Capacity is 320 × 30 = 9,600 room nights.
    Today: 55% is 5,280 nights at 4,000 − 1,500 = 2,500 each, so 13.2M.
    With 25% off: 80% is 7,680 nights at 3,000 − 1,500 = 1,500 each, so 11.52M.
    It would need about 92% occupancy just to break even. Even the 80% is only a forecast, and guests could get used to the low price and wait for it next year. Instead I would test a fenced offer for groups and midweek stays, and track pick-up weekly.
  wrongDecision: I compare November's contribution in both scenarios. There are 9,600 room nights. At 55% the hotel sells 5,280 nights at a margin of 2,500, which is 13.2 million. At 80% it sells 7,680 at 1,500, which is 11.52 million. The difference is 1.68 million. The hotel should go for the discount, since a full hotel looks better. The risk is that occupancy stays under 80%, so I would monitor bookings weekly.
- caseId: hotel-discount
  language: tr
  strong: |-
    İndirim yapmayın. Otel dolar ama 1,68 milyon TL daha az kazanır.
    Yaklaşım: kasım katkısını indirimli ve indirimsiz hesaplamak. Kapasite 320 × 30 = 9.600 oda-gece.
    Bugün: %55 ile 5.280 gece, gecede 4.000 − 1.500 = 2.500, toplam 13,2 mn.
    %25 indirimle: %80 ile 7.680 gece, gecede 3.000 − 1.500 = 1.500, toplam 11,52 mn.
    Başa baş için bile yaklaşık %92 doluluk gerekir. %80 de sadece bir tahmin, üstelik misafir düşük fiyata alışıp seneye de bekleyebilir. Bunun yerine gruplara ve hafta içine özel bir teklifi dener, rezervasyonları haftalık izlerdim.
  wrongDecision: İki senaryoda kasım katkısını karşılaştırıyorum. 9.600 oda-gece var. %55 dolulukta 2.500 marjla 5.280 gece, 13,2 milyon. %80 dolulukta 1.500 marjla 7.680 gece, 11,52 milyon. Fark 1,68 milyon. Dolu otel daha iyi göründüğü için otel indirime gitsin. Risk doluluğun %80'in altında kalması, rezervasyonları haftalık izlerdim.
- caseId: factory-bottleneck
  language: en
  strong: A line runs at the speed of its slowest station, so first I find the constraint before and after, then value the extra parts. Today welding holds it to 90 an hour. With the robot welding does 140, but paint caps the line at 120, so we gain 30, not 50. The plant works 16 × 250 = 4,000 hours, which means 120,000 more parts; the total of 480,000 is still under the demand of 600,000. At ₺85 each that is 10.2 million, and 3.8 million after the 6.4 million lease. Lease it. Paint would then run flat out, so any breakdown there eats the gain, and car makers could cut orders. I would negotiate an exit clause and schedule preventive maintenance for the paint shop.
- caseId: factory-bottleneck
  language: tr
  strong: Hat en yavaş istasyonun hızında çalışır; önce robottan önceki ve sonraki darboğazı bulup sonra ek parçayı paraya çevireceğim. Bugün kaynak hattı saatte 90'da tutuyor. Robotla kaynak 140'a çıkıyor ama boya 120'de kesiyor, yani kazanç 50 değil 30. Fabrika 16 × 250 = 4.000 saat çalışıyor, bu 120 bin ek parça demek; toplam 480 bin, 600 binlik talebin hâlâ altında. 85 liradan 10,2 milyon, 6,4 milyon kira düşünce 3,8 milyon kalır. Robotu kiralasınlar. Boya artık tam kapasite çalışacağı için oradaki her arıza kazancı yer, ana sanayi de siparişi kısabilir. Sözleşmeye çıkış maddesi koydurur, boyahaneye önleyici bakım planlardım.
- caseId: dental-clinics
  language: en
  strong: |-
    Three steps: clean the EBITDA, apply the multiple, take off the debt.
    1) From the reported 90m I remove the 14m building gain, 6m for a dentist to replace the founder and 18m for the patients who follow him (45% of 40m). 52m is sustainable.
    2) Seven times that is 364m.
    3) Less 85m of net debt, the shares are worth 279m.
    The seller wants 420m, which is 141m too much, so the fund should walk away at this price. More patients or other dentists may leave with the founder than we assume. I'd counter at 279m at most, with an earn-out and a non-compete.
- caseId: dental-clinics
  language: tr
  strong: |-
    Üç adım: FAVÖK'ü temizle, çarpanı uygula, borcu düş.
    1) Raporlanan 90 milyondan 14 milyon bina kârını, kurucunun yerine gelecek hekim için 6 milyonu ve onunla gidecek hastalar için 18 milyonu (40 milyonun %45'i) çıkarıyorum. Sürdürülebilir olan 52 milyon.
    2) Yedi katı 364 milyon.
    3) 85 milyon net borç düşünce hisseler 279 milyon eder.
    Satıcı 420 milyon istiyor, 141 milyon fazla; fon bu fiyata masadan kalkmalı. Kurucuyla birlikte sandığımızdan çok hasta ya da başka hekimler de gidebilir. En çok 279 milyon teklif eder, performansa bağlı ödeme ve rekabet yasağı isterdim.
