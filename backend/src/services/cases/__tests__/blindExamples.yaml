# Model-written and model-labelled answers, written from the prompts and exhibits without sight of the grader.
# `oppositeDecision` was added later, and replaces `decision` in the strong answer.
- caseId: coffee-late-hours
  language: en
  decision: I'd stay open late
  oppositeDecision: I'd leave the hours as they are
  strong: |-
    Rent is the same either way, so the only thing that matters is whether the evening trade covers the evening costs. I'll do one shop and then scale up.
    Each cup leaves 66 lira (120 less 54). Of the 80 late cups a quarter would have been bought anyway, so just 60 are new. That's 3,960 a day and 118,800 a month. Staff and power come to 99,000, leaving 19,800 per shop. Across 24 shops and twelve months the chain is about 5.7 million lira better off.
    I'd stay open late, but the cushion is thin: at 50 new cups a night the gain is gone. The 80 is an average, and office districts could be dead after nine. A minimum wage rise would also eat into it. Start with six shops in Kadıköy and Beşiktaş for two months and watch daytime sales before rolling out.
  medium: Margin per cup is 66 and there are 60 extra cups a day, so 118,800 a month against 99,000 of costs. That makes 5,702,400 a year for the chain. They should extend the hours.
  weak: I think staying open later is a good idea because young people in Istanbul like going out at night and the rent is already paid. They would sell more coffee and the brand would be more visible.
  wrongArithmetic: |-
    I will look at three things: the extra contribution, the extra cost and the effect on the whole chain.
    First, each cup contributes ₺120 − ₺54 = ₺66. Since 25% of the 80 cups would have sold anyway, 60 are incremental, and 60 × 66 × 30 = ₺138,800 per shop per month. Second, staff at ₺85,000 and energy at ₺14,000 add ₺99,000. Third, the net ₺39,800 across 24 shops and 12 months raises annual profit by ₺11.5 million.
    I recommend extending the hours. The main risks are that late demand is lower than forecast and that night wages rise, so I would pilot it in five shops and track cups sold weekly.
  keywordList: Framework, MECE, revenue, variable cost, fixed cost, contribution margin, cannibalisation, break-even, profit. First, second, third. Recommendation, risks, competition, demand, pilot, next steps. 24, 120, 54, 80, 25%, 85,000, 14,000.
  offTopic: Remote work has changed how companies operate. First, it lowers office costs by around 30%. Second, it widens the talent pool. However, there is a risk that junior staff learn more slowly and that culture weakens. Therefore I recommend a hybrid model with three office days, starting with a pilot in one department and a review after six months.
- caseId: cat-food-market
  language: tr
  decision: bence Mırmır bu işe girsin
  oppositeDecision: bence Mırmır bu işe girmesin
  strong: |-
    Haneden kediye, kediden kiloya, kilodan liraya gideceğim; en son internet payını alıp eşikle kıyaslayacağım.
    4,8 milyon hanenin %15'i 720 bin hane eder. Hane başına 1,5 kediden 1 milyon 80 bin kedi, bunların %70'i yani 756 bini hazır mama yiyor. Bir kedi ayda 2 kilo, kilosu 250 liradan yılda 6.000 liralık mama tüketiyor. Toplam pazar 4,54 milyar, internete düşen %30'u ise yaklaşık 1,36 milyar TL.
    Bu, 900 milyonluk eşiğin bir buçuk katı; bence Mırmır bu işe girsin. Yalnız pazarın büyük olması pay alacağımız anlamına gelmiyor: Trendyol ve Hepsiburada fiyat kırabilir, ağır çuvalların kargosu da marjı yer. Kedi sahipliği %10'un altındaysa eşik tutmaz. Önce Kadıköy'de üç aylık bir denemeyle müşteri edinme maliyetini ve iptal oranını ölçerdim.
  medium: 720 bin hanede 1.080.000 kedi var, 756 bini paketli mama yiyor. Yıllık harcamanın internet payı 1.360.800.000 TL çıkıyor. Eşiğin üstünde, başlamalı.
  weak: İstanbul'da çok kedi var ve insanlar artık her şeyi internetten alıyor. Bence pazar yeterince büyüktür, iyi reklam yaparlarsa tutar.
  wrongArithmetic: |-
    Pazarı üç adımda hesaplıyorum: kedi sayısı, yıllık harcama ve internet payı.
    Önce kedi sayısı: 4,8 milyon × %15 = 720 bin hane, × 1,5 = 1,08 milyon kedi, bunun %70'i 756 bin. Sonra harcama: ayda 2 kg × 250 TL × 12 = 6.000 TL; 756 bin × 6.000 = 5,9 milyar TL. Son olarak %30 internet payıyla pazar 1,77 milyar TL olur.
    900 milyonluk eşik rahatça aşıldığı için işe başlanmasını öneriyorum. Başlıca riskler pazar yerlerinin fiyat rekabeti ve kargo maliyeti; bunları tek ilçede pilotla test ederim.
  keywordList: pazar büyüklüğü, hane, penetrasyon, segment, varsayım, yukarıdan aşağı, önce, sonra, son olarak, öneri, risk, rekabet, lojistik, pilot, duyarlılık analizi, 4,8 milyon, %15, %70, 250, %30
  offTopic: Türkiye'de turizm son yıllarda hızla büyüdü. Öncelikle kur avantajı yabancı ziyaretçiyi artırdı, ikinci olarak yeni havalimanı kapasiteyi yüzde 40 yükseltti. Ancak mevsimsellik ciddi bir risk. Bu nedenle kış turizmine yatırım yapılmasını ve önce Erzurum'da bir pilot başlatılmasını öneriyorum.
- caseId: motorway-charging
  language: en
  decision: Not yet.
  oppositeDecision: Build it now.
  strong: |-
    Not yet. The market is roughly 163m lira a year and they need 220m.
    How I got there, going from traffic to sessions to money:
    - 45k cars a day, 6% electric -> 2,700 EVs
    - 40% of them plug in -> 1,080 sessions
    - 35 kWh at 12 lira -> 420 per session, so 453,600 a day
    - 360 days -> 163.3m
    That's about a quarter short, and it's shared among all operators. What could make me wrong is EV adoption: at a little over 8% of traffic the threshold is met, and that may be only a year or two away. Waiting also lets a rival grab the best site and the grid connection. So I'd take a cheap option on land now and recheck the EV share every six months.
- caseId: software-price-rise
  language: tr
  decision: Ben olsam zammı yaparım.
  oppositeDecision: Ben olsam zam yapmam.
  strong: |-
    Sabit giderler değişmediğine göre zam öncesi ve sonrası toplam katkıyı karşılaştırmak yeterli.
    Bugün abone başına 500-140=360 TL kalıyor, 24.000 aboneyle ayda 8,64 milyon. Yüzde 20 zamla fiyat 600, abone başına kalan 460 TL. Yüzde 12 giderse 21.120 abone kalır, bu da 9.715.200 TL eder. Yani ayda 1.075.200 TL daha fazla kazanıyoruz.
    Ben olsam zammı yaparım. Kayıp yüzde 21,7'yi bulmadıkça zarar etmiyoruz, arada epey pay var. Beni düşündüren, rakiplerin fırsat bilip geçiş kampanyası yapması ve yüzde 12'nin sadece bir tahmin olması. O yüzden zammı önce abonelerin onda birinde dener, iptalleri haftalık izler, ayrılmak isteyene eski fiyattan yıllık paket sunardım.
  medium: Şu an kâr 24.000 x 360 = 8.640.000. Zamdan sonra 21.120 x 460 = 9.715.200. Fark 1.075.200 TL, zam yapılmalı.
  weak: Enflasyon ortamında herkes zam yapıyor, müşteriler de alıştı. Birkaç kişi gider ama sorun olmaz, zam yapılsın.
  wrongArithmetic: |-
    Soruyu üç başlıkta ele alıyorum: bugünkü katkı, zam sonrası katkı ve riskler.
    İlk olarak bugün 24.000 abone × (500 − 140) = 8.640.000 TL katkı var. İkinci olarak %20 zamla fiyat 600 TL olur, %12 kayıpla 21.120 abone kalır ve 21.120 × 460 = 10.715.200 TL elde edilir. Böylece aylık kâr 2.075.200 TL artar.
    Zam yapılmasını öneriyorum. En büyük risk iptallerin beklenenden yüksek çıkması ve rakiplerin fiyat kırması. Bunu azaltmak için zammı küçük bir grupta test eder, iptal oranını izlerim.
  keywordList: fiyat esnekliği katkı payı müşteri kaybı başabaş değişken maliyet abone gelir kâr öncelikle ikinci olarak sonuç öneriyorum risk rakip pilot test 24.000 500 140 %20 %12
  offTopic: İyi bir yönetici önce ekibini dinler, sonra hedef koyar. Geçen yıl 12 kişilik ekibimde haftalık görüşmeler başlattım ve bağlılık yüzde 20 arttı. Buradaki risk toplantıların uzamasıdır. Bu yüzden her yöneticiye görüşmeleri yarım saatle sınırlamasını ve sonuçları düzenli izlemesini öneriyorum.
- caseId: kefir-launch
  language: en
  decision: so my answer is go
  oppositeDecision: but my answer is no
  strong: |-
    The question is how fast yearly cash earns back the 72 million, so I need volume, what we keep per litre, and overheads.
    Eight percent of an 18 million litre market is 1.44 million litres. The supermarket takes 30% of the 90 lira shelf price, so Bozkır gets 63, and after 38 of variable cost it keeps 25. That gives 36 million, or 22.5 million once the 13.5 million of fixed cost is paid. 72 over 22.5 is 3.2 years.
    That is inside the board's four years, so my answer is go. I'm least comfortable with hitting 8% in year one against established brands: at 7% payback is already four years. Chains may also demand listing fees, and kefir spoils quickly. Before ordering the line I'd get written shelf commitments from two chains and try a co-packed batch in Konya.
- caseId: scooter-new-city
  language: tr
  decision: bu koşullarda girilmez
  oppositeDecision: bu koşullarda girilmeli
  strong: |-
    Eskişehir'e bu koşullarda girilmez, yılda yaklaşık 3,56 milyon lira zarar yazar.
    Gelir tarafı: 600 skuter x 4 sürüş x 240 gün = 576.000 sürüş. Her sürüşten 55 - 19 = 36 lira kalıyor, toplam 20.736.000.
    Gider tarafı: 42.000 liralık skuter 2 yılda bittiği için amortisman 12,6 milyon; belediye harcı 2,1 milyon; depo ve ekip 9,6 milyon. Toplam 24,3 milyon.
    Başa baş için günde 4,7 sürüş lazım. Burası öğrenci şehri, kullanım tahminden yüksek çıkabilir; öte yandan kış sert, vandalizm de skuter ömrünü kısaltabilir. Biz beklerken rakibin lisansı kapması da mümkün. Belediyeyle harcı pazarlık edip kampüs çevresinde 100 araçla gerçek kullanımı ölçtükten sonra kararı yeniden değerlendirirdim.
- caseId: hotel-discount
  language: en
  decision: I would turn the sales manager down.
  oppositeDecision: I would run the discount.
  strong: |-
    A fuller hotel isn't the goal, more profit is, so let me compare what November earns with and without the offer.
    There are 320 x 30 = 9,600 room nights. At 55% we sell 5,280 and make 2,500 on each (4,000 minus 1,500), which is 13.2 million. With a quarter off, the rate is 3,000 and we make only 1,500 a night. Even at 80%, 7,680 nights bring in 11.52 million. The hotel ends up 1.68 million lira worse off.
    I would turn the sales manager down. You'd need about 92% occupancy just to stand still, because the guests who were coming anyway get the discount too. There's also a danger that people learn to wait for deals and neighbouring hotels match the price. The catch with doing nothing is that 55% may not hold, so I'd test closed offers for conference groups and football camps and watch bookings weekly.
  medium: Without the discount profit is 5,280 x 2,500 = 13.2 million and with it 7,680 x 1,500 = 11.52 million, so it falls by 1.68 million. Don't offer it.
  weak: Empty rooms earn nothing, so going from 55% to 80% occupancy is clearly better. The hotel should offer the discount and advertise it on social media.
  wrongArithmetic: |-
    My approach is to compare contribution before and after the discount and then consider the risks.
    The hotel has 320 rooms for 30 nights, or 9,600 room nights. At 55% occupancy it sells 5,280 at a margin of ₺4,000 − ₺1,500 = ₺2,500, giving ₺13.2 million. With the 25% discount the margin is ₺1,500, and 80% occupancy means 7,680 nights, giving ₺10.52 million. Profit therefore falls by ₺2.68 million.
    I recommend against the discount. The risks are that competitors cut their prices and that occupancy drops further, so I would test a targeted offer for groups and monitor bookings.
  keywordList: |-
    Structure: revenue, cost, profit
    Data: 320 rooms, 4,000, 1,500, 55%, 25%, 80%
    Analysis: price elasticity, contribution margin, break-even occupancy
    Recommendation: optimise
    Risks: brand, competitors, demand
    Next steps: pilot, monitor
  offTopic: Antalya is one of the most beautiful places I have visited. We stayed for a week in the old town, walked down to the harbour every morning and took a day trip to Aspendos. I would recommend going in spring because the summer is too hot, although there is some risk of rain. First book the flight, then look for somewhere to stay.
- caseId: delivery-fleet
  language: tr
  decision: kargo firmasıyla devam edelim derim
  oppositeDecision: kendi filomuza geçelim derim
  strong: |-
    iki seçeneğin aylık maliyetini yan yana koyalım. ayda 5400*26 = 140400 paket var. kargo firması paket başı 62 liradan 8.704.800 tl tutuyor.
    kendi filomuzda bir araç günde 90 paket dağıttığına göre 60 araç gerekir. şoför 68 bin, kira 47 bin, 60 araçta 6,9 milyon. yakıt 140400*14 = 1.965.600, depo 1,1 milyon. hepsi 9.965.600 tl.
    filo ayda 1 milyon 260 bin lira daha pahalı, paket başına 62 yerine 71 lira. kargo firmasıyla devam edelim derim. tabii kargocu zam yaparsa ya da geç teslimat müşteri kaçırırsa tablo değişir; filoda ise hacim düştüğünde araçlar boş yatar. fiyatı bir yıllığına sabitleyen, gecikmeye ceza koyan bir sözleşme yapar, en yoğun ilçede birkaç araçla deneme yapardım.
  medium: Kargo ayda 8.704.800 TL. Filo için 60 araç lazım, her şey dahil 9.965.600 TL. Filo 1.260.800 TL daha pahalı olduğundan geçmemeli.
  weak: Kendi filosu olursa müşteri memnuniyeti artar, araçların üstünde reklam da olur. Kargoya paket başı 62 lira vermek çok, bence geçmeli.
  wrongArithmetic: |-
    Önce kargo maliyetini, sonra filo maliyetini hesaplayıp karşılaştıracağım.
    Aylık hacim 5.400 × 26 = 140.400 paket; 62 TL'den kargo 8.704.800 TL tutar. Filo için 5.400 / 90 = 60 araç gerekir. Sürücü 68.000 ve kira 47.000 TL ile 60 × 115.000 = 4.900.000 TL, yakıt 1.965.600 TL, depo 1,1 milyon TL; toplam 7.965.600 TL. Filo ayda 739.200 TL daha ucuzdur.
    Bu nedenle kendi filosuna geçmesini öneriyorum. Riskler yakıt fiyatının artması ve hacmin dalgalanmasıdır; geçişi tek ilçede pilotla başlatırım.
  keywordList: Yap ya da satın al. Sabit maliyet. Değişken maliyet. Ölçek ekonomisi. Kapasite. Filo, kargo, yakıt, sürücü. 5.400, 26, 62, 90. Öneri. Risk. Hizmet kalitesi. Pilot. Sonraki adımlar.
  offTopic: Sağlıklı beslenmek için önce şekeri azaltmak, sonra günde 2 litre su içmek gerekir. Haftada 150 dakika yürüyüş kalp hastalığı riskini yüzde 30 düşürür. Sonuç olarak herkese küçük adımlarla başlamasını ve kilosunu düzenli takip etmesini öneriyorum.
- caseId: pistachio-acquisition
  language: en
  decision: so Lokma should do the deal
  oppositeDecision: but Lokma should walk away
  strong: |-
    I'll value the business in Lokma's hands, strip out what doesn't go to the sellers, and hold that against the ask.
    On its own the processor makes 96m of EBITDA (12% of 800m). Buying nuts 3% cheaper on 500m adds 15m and overheads another 7m, so 118m. Six times that is 708m. Take off 170m of debt and 25m for integration and the ceiling for the shares is 513m.
    At 450m there's 63m of headroom, so Lokma should do the deal. But all of that comes from synergies: without them the shares are worth about 400m, less than the price. Pistachio harvests swing from year to year, so one year's margin may flatter, and growers may be loyal to the family, not the firm. I'd check five years of accounts in due diligence and tie part of the price to an earn-out.
  medium: EBITDA with synergies is 118 million, times 6 is 708 million. Less debt and integration that is 513 million, which is above 450 million, so buy.
  weak: Gaziantep pistachios are famous and a confectioner needs a lot of them, so owning a supplier makes strategic sense. With revenue of 800 million, 450 million looks cheap.
  wrongArithmetic: |-
    I will work in three steps: EBITDA with synergies, enterprise value, and equity value.
    First, 12% of ₺800 million is ₺96 million. The purchasing synergy is 3% of ₺500 million, or ₺15 million, and overheads add ₺7 million, for a total of ₺118 million. Second, at a multiple of 6 the enterprise value is ₺768 million. Third, deducting ₺170 million of net debt and ₺25 million of integration cost leaves ₺573 million.
    Since that exceeds the ₺450 million asking price, I recommend buying. The key risks are that synergies arrive late and that a poor harvest raises prices, so I would run due diligence and negotiate an earn-out.
  keywordList: EBITDA multiple synergies enterprise value equity value net debt integration due diligence earn-out valuation first second finally I recommend risk harvest culture 800 million 12% 6 170 million 450 million
  offTopic: To size the market for umbrellas I would first take a population of 16 million, then assume that 50% buy one every two years, which gives 4 million a year. At 200 lira each that is 800 million lira. I recommend entering, although dry winters are a risk, so I would start with a pilot near ferry stops.
- caseId: fashion-return-fee
  language: tr
  decision: dolayısıyla iade ücretsiz kalmalı
  oppositeDecision: yine de ücret getirilmeli
  strong: |-
    Ücret iadeyi azaltıyor ama siparişi de kaçırıyor; hangisi ağır basıyor, ona bakacağım.
    1) Bugün: 200 bin siparişin %30'u, yani 60 bini dönüyor. Kalan 140 bin x 250 = 35 milyon. İade masrafı 60 bin x 110 = 6,6 milyon. Net 28,4 milyon.
    2) Ücretle: sipariş 150 bine iner, %24'ü yani 36 bini iade olur. 114 bin x 250 = 28,5 milyon. İade başına net masraf 110 - 50 = 60 lira, toplam 2,16 milyon. Net 26,34 milyon.
    Aylık kâr 2,06 milyon TL azalıyor, dolayısıyla iade ücretsiz kalmalı. Hesabın en zayıf yeri %25'lik sipariş kaybı varsayımı; kayıp %19'un altında kalırsa sonuç tersine döner. Kargo fiyatları arttıkça ücretsiz iadenin yükü de büyür. Beden tablolarını düzeltip ücreti yalnızca sürekli iade yapanlarda A/B testiyle denemek daha mantıklı.
- caseId: factory-bottleneck
  language: en
  decision: Get the robot.
  oppositeDecision: Skip the robot.
  strong: |-
    A line only runs as fast as its slowest station, so I looked at where the constraint sits before and after. Today it's welding at 90 an hour. The robot lifts welding to 140, but then painting caps us at 120, so we really gain 30 an hour, not 50. The plant runs 16 hours for 250 days, 4,000 hours, which means 120,000 more parts. Output goes to 480,000, still under the 600,000 of demand, so they all sell. At 85 lira each that's 10.2 million, and after the 6.4 million lease profit is up 3.8 million a year. Get the robot. It pays as long as we sell about 75,000 extra parts. Two things worry me: painting will be flat out, so any breakdown there costs output, and car makers can cut orders while the lease is fixed. I'd ask for a break clause and look at paint capacity next.
- caseId: dental-clinics
  language: tr
  decision: Bu fiyattan alınmaz; 279'un altında bir karşı teklif verilmeli.
  oppositeDecision: Fon bu fiyattan almalı.
  strong: |-
    Raporlanan 90 milyon, fonun satıştan sonra göreceği rakam değil. Önce FAVÖK'ü temizleyip sonra hisse değerine ineceğim.
    Bina satışından gelen 14 milyon tekrarlanmaz. Yeni başhekime 6 milyon ödenecek. Kurucuyla gidecek 40 milyon cironun %45'i de 18 milyon eder. Geriye 52 milyon kalır. 7 çarpanıyla firma değeri 364 milyon, 85 milyon borcu çıkınca hisseler 279 milyon lira eder.
    Satıcı 420 istiyor, yani 141 milyon fazla. Bu fiyattan alınmaz; 279'un altında bir karşı teklif verilmeli. Üstelik kurucunun peşinden başka hekimler de gidebilir, hasta kaybı tahmini aşabilir. Anlaşma olursa kurucuya rekabet yasağı koydurur, bedelin bir kısmını hastaların kalmasına bağlardım.
