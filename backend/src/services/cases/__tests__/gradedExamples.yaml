- caseId: fashion-return-fee
  strong: |-
    Ücret getirilmemeli. Bugün 200 bin siparişin yüzde 30'u geri geliyor; kalan 140 bin sipariş 250 liradan 35 milyon bırakıyor, 60 bin iadenin masrafı 110 liradan 6,6 milyon. Elde 28,4 milyon kalıyor. Ücretle sipariş dörtte bir azalıp 150 bine iner, iade yüzde 24 olur: 114 bin sipariş 28,5 milyon getirir, 36 bin iade 50 liralık ücret düşülünce 2,16 milyona mal olur. Yani ayda 2 milyon 60 bin lira kaybederiz. Sipariş kaybı tahmini abartılı olabilir, rakipler de ücrete geçerse tablo değişir. Önce çok iade yapan müşterilerde bir A/B testi yapardım.
  medium: Şu an kâr 28,4 milyon, ücretle 26,34 milyon. 2,06 milyon düşüyor. Getirilmemeli.
  weak: İade ücreti müşteriyi kaçırabilir. Bence marka için iyi olmaz, başka yollar denenmeli.
  wrong: Bugün 200.000 siparişin %30'u iade ediliyor; 250 TL katkı ve 110 TL maliyetle aylık kâr 28,4 milyon TL. Ücretle sipariş %25 düşüp 150.000 olur, iade oranı %24'e iner ve 50 TL ücretle kâr 24,9 milyon TL olur. Aylık kâr 3,5 milyon TL düşer, bu yüzden ücreti önermiyorum. Riskler, sipariş kaybı tahmininin yanlış çıkması ve rakiplerin tepkisi; küçük bir grupta test edilmeli.
  wrongFigure: 3,5 milyon TL
- caseId: kefir-launch
  strong: |-
    **Verdict:** go.
    - Volume: 18m L x 8% = 1.44m L
    - Net price: TL90 less 30% = TL63; less TL38 variable -> TL25/L
    - Contribution 36m - fixed 13.5m = 22.5m/yr
    - Payback: 72/22.5 = 3.2 yrs vs 4 allowed
    **Risks**
    - Share below 7% breaks the limit; incumbents will fight back
    - Raw milk inflation
    - Retailers squeezing the margin
    Next: get listings in writing, trial via a co-packer.
  medium: They sell 1.44 million litres at 25 lira margin, so 36 million a year before fixed costs. That looks enough for a 72 million line, so they should enter.
  weak: Kefir is a growing healthy product and a dairy already has the milk, so I think it is a good idea.
  wrong: An 8% share of 18 million litres is 1.44 million litres. The retailer keeps 30% of 90 lira and variable cost is 38, which leaves 25 a litre, or 36 million. After 13.5 million of fixed cost, profit is 26.5 million, so the 72 million pays back in 2.7 years, inside the 4 allowed. I recommend entering. The risks are milk cost and a competitor response, so sign shelf contracts first.
  wrongFigure: 2.7 years
- caseId: scooter-new-city
  strong: |-
    Fırıl ought to stay out. I looked at a single scooter. It does 4 rides on 240 days, so 960 rides, each leaving 36 lira (55 less 19): 34,560 a year. Against that stand 21,000 of depreciation (42,000 over two years), the 3,500 fee and 16,000 as its share of the 9.6 million depot. Every scooter loses 5,940, and 600 of them lose TRY 3.564 million a year. What would change my mind is usage, since students might ride more than assumed, or a longer life for the hardware. Theft and a hard winter cut the other way. Revisit once a cheaper depot is negotiated.
  medium: Rides are 576,000 and contribution 20.7m. Costs are 24.3m. Loss of 3.6m, so no.
  weak: Eskişehir has many students who like scooters, so the company should enter and advertise on campus.
  wrong: 600 scooters x 4 rides x 240 days = 576,000 rides. At 55 less 19 per ride the contribution is 20,736,000 lira. Fees of 3,500 each and the 9.6m depot leave an annual operating profit of 9,036,000 lira. I recommend entering. Winter demand and theft are the risks, so pilot first.
  wrongFigure: 9,036,000 lira
- caseId: cat-food-market
  strong: |-
    1) Kedili hane: 4,8 mn x 0,15 = 720 000
    2) Kedi: 720 000 x 1,5 = 1 080 000, paketli mama yiyen %70 → 756 000
    3) Yıllık tüketim: 2 kg x 12 = 24 kg → 18 144 ton
    4) 250 TL/kg ile toplam 4,536 milyar TL; online %30 → 1,361 milyar TL
    Sonuç: 900 milyonluk eşiğin 1,5 katı, işe başlansın.
    Riskler: internet payı %20'nin altına inerse eşik tutmaz; pazaryerleriyle fiyat rekabeti; kur. İlk iş Kadıköy'de küçük bir deneme.
  medium: 720 bin hanede kedi var, 756 bin kedi paketli mama yiyor. Toplam pazar 4,5 milyar TL civarı, bu yüzden başlanmalı.
  weak: İstanbul'da çok kedi var ve insanlar mamaya para harcıyor. Pazar büyüktür, başlanmalı.
  wrong: 4,8 milyon hanenin %15'i 720 bin hane eder. Hane başına 1,5 kedi ve %70 oranıyla 756 bin kedi paketli mama yer. Ayda 2 kg ve 250 TL ile toplam pazar 4,536 milyar TL olur. İnternetin payı %30 olduğundan yıllık internet pazarı 1,63 milyar TL çıkar. Eşik 900 milyon olduğu için başlamayı öneririm. Riskler rekabet ve kur; pilotla ölçülmeli.
  wrongFigure: 1,63 milyar TL
- caseId: dental-clinics
  strong: |-
    Rakamlar milyon TL. Raporlanan 90'dan bina satışını (14), başhekim maaşını (6) ve kurucuyla gidecek katkıyı (40 × %45 = 18) çıkarınca sürdürülebilir FAVÖK 52 kalıyor. 52 × 7 = 364 firma değeri, 364 − 85 = 279 hisse değeri.
    İstenen 420 bunun çok üstünde, bu fiyata alınmaz. 279'u geçmeyen bir karşı teklif verip kalanını hasta sadakatine bağlardım.
    Dikkat edilecekler: kurucu daha çok hasta götürebilir, diğer hekimler peşinden gidebilir. Rekabet yasağı şart.
  medium: Düzeltilmiş FAVÖK 52 milyon, hisse değeri 279 milyon. 420 milyon pahalı, almamalı.
  weak: Kurucu hekim gidince klinik zorlanır. Fon dikkatli olmalı ve iyi araştırmalı.
  wrong: Raporlanan 90 milyondan 14 milyon tek seferlik kârı, 6 milyon maaşı ve 40 milyonun %45'i olan 18 milyonu düşünce FAVÖK 52 milyon kalır. Çarpan 7 olduğundan firma değeri 384 milyon TL olur. 85 milyon borç düşülünce hisselerin değeri 299 milyon TL eder. 420 milyona almayı önermiyorum. Hasta ve hekim kaybı riski için sözleşmeye şart konmalı.
  wrongFigure: 299 milyon TL
- caseId: factory-bottleneck
  strong: |-
    Lease the robot. The line runs 16 hours on 250 days, 4,000 hours in all, at the pace of welding: 90 an hour. With the robot welding reaches 140, but painting caps the line at 120, so we gain only 30 an hour, or 120,000 parts, which demand of 600,000 easily absorbs. At ₺85 each that is ₺10.2M, and ₺3.8M after the ₺6.4M lease. We should not count on the full 140 until painting is expanded. My worries are downtime during installation and a slump in car orders, because the lease is fixed. Ask for a break clause and monitor the paint shop.
  medium: Output goes from 360,000 to 480,000 parts because of painting. At 85 lira that beats the lease by 3.8 million, so yes.
  weak: Robots are faster and make fewer mistakes than people, so the factory should get one to meet demand.
  wrong: Welding rises from 90 to 140 an hour. Over 16 hours and 250 days that adds 200,000 parts, worth 17 million at 85 each. After the 6.4 million lease, annual profit rises by 10.6 million lira. I recommend leasing. Demand could fall and installation may cause downtime, so negotiate an exit clause.
  wrongFigure: 10.6 million lira
