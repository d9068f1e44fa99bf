category: marketEntry
difficulty: medium
title: { tr: Eskişehir’de paylaşımlı skuter, en: Shared scooters in Eskişehir }
situation:
  tr: Paylaşımlı skuter şirketi Fırıl, Eskişehir’e açılmayı düşünüyor. Şirket yalnızca amortisman dahil yıllık faaliyet kârı pozitif olan şehirlere giriyor. Skuterler ömürleri boyunca eşit tutarlarla amorti ediliyor ve hurda değerleri yok. Vergiyi ve enflasyonu yok sayın.
  en: Fırıl, a shared scooter operator, is considering Eskişehir. It enters only cities where annual operating profit, after depreciation, is positive. Scooters are depreciated evenly over their life and have no resale value. Ignore tax and inflation.
question:
  tr: Eskişehir’de amortisman dahil yıllık faaliyet kârı ya da zararı kaç lira olur? Şirket şehre girmeli mi?
  en: What would the annual operating profit or loss be in lira, after depreciation? Should the company enter the city?
exhibitTitle: { tr: Filo planı, en: Fleet plan }
exhibit:
  fleet: { value: 600, tr: Skuter sayısı, en: Scooters }
  dailyRides: { value: 4, tr: Skuter başına günlük sürüş, en: Rides per scooter per day }
  days: { value: 240, tr: Yılda çalışılan gün, en: Operating days per year }
  fare: { value: 55, unit: TRY, tr: Sürüş başına gelir, en: Revenue per ride }
  rideCost: { value: 19, unit: TRY, tr: Sürüş başına şarj ve bakım, en: Charging and repairs per ride }
  price: { value: 42000, unit: TRY, tr: Bir skuterin alış fiyatı, en: Purchase price per scooter }
  life: { value: 2, unit: year, tr: Skuter ömrü, en: Scooter life }
  permit: { value: 3500, unit: TRY, tr: Skuter başına yıllık belediye harcı, en: Municipal fee per scooter per year }
  fixedCost: { value: 9600000, unit: TRY, tr: Yıllık depo ve ekip gideri, en: Depot and team cost per year }
steps:
  rides: { formula: fleet * dailyRides * days, value: 576000, tr: Yıllık sürüş sayısı, en: Rides per year }
  contribution:
    { formula: rides * (fare - rideCost), value: 20736000, unit: TRY, tr: Yıllık katkı, en: Annual contribution }
  depreciation:
    { formula: fleet * price / life, value: 12600000, unit: TRY, tr: Yıllık amortisman, en: Annual depreciation }
  costs:
    {
      formula: depreciation + fleet * permit + fixedCost,
      value: 24300000,
      unit: TRY,
      tr: Toplam sabit gider,
      en: Total fixed costs,
    }
answer:
  { formula: costs - contribution, value: 3564000, unit: TRY, tr: Yıllık faaliyet zararı, en: Annual operating loss }
commonError:
  formula: contribution - fleet * permit - fixedCost
  value: 9036000
  tr: Skuterlerin amortismanını giderlere katmamışsınız.
  en: You left the depreciation of the scooters out of the costs.
approach:
  tr: Önce yıllık sürüş sayısını ve katkısını bulurum. Sonra amortismanı, harcı ve ekip giderini düşerim.
  en: First I find the annual rides and their contribution. Then I subtract depreciation, municipal fees and the team.
recommendation:
  tr: Bu planla şehre girmeyi önermiyorum, çünkü yılda yaklaşık ₺3,56 milyon zarar ediyor. Başa baş için skuter başına günde 4,7 sürüş gerekir; kampüs çevresinde küçük bir pilotla bunu ölçün.
  en: I do not recommend entering on this plan, because it loses about ₺3.56 million a year. Break-even needs 4.7 rides per scooter a day; measure that with a small pilot near the campuses.
isProposalSound: false
proposalTerms: gir, girme*, giril*, girin, girsin*, girelim, enter*, entry, launch*, girer*, açılma*, açılalım, go in, expand to
topicTerms: fırıl, skuter*, scooter*, sürüş*, eskişehir*, belediye*, ride, rides, municipal*
risks:
  - terms: kış*, hava*, mevsim*, öğrenci*, talep*, taleb*, kullanım*, sürüş*, winter, weather, season*, student*, demand, utili*, rides
    tr: Kış ve okul tatili kullanımı düşürebilir; pilotu iki mevsimde ölçün.
    en: Winter and university holidays could cut demand; measure the pilot across seasons.
  - terms: ömr*, ömür*, hırsız*, vandal*, hasar*, kur, döviz*, life*, theft, damage*, currency, fx
    tr: Hasar ve hırsızlık skuter ömrünü kısaltabilir; tedarikçiden garanti alın.
    en: Damage and theft may shorten scooter life; negotiate a warranty with the supplier.
  - terms: belediye*, harç*, harc*, izin*, mevzuat*, rakip*, rakib*, municipal*, permit*, regulat*, compet*, rival*
    tr: Beklerken izinleri bir rakip alabilir; belediyeyle görüşmeyi açık tutun.
    en: A competitor could take the permits while you wait; keep talking to the municipality.
