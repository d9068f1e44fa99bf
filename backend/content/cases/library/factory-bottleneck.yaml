category: operations
difficulty: hard
title: { tr: Bursa’daki fabrikada darboğaz, en: A bottleneck in a Bursa factory }
situation:
  tr: Bursalı otomotiv tedarikçisi Örs Metal talebe yetişemiyor. Her parça sırayla pres, kaynak ve boyadan geçiyor; bütün istasyonlar aynı saatlerde çalışıyor. Fabrika müdürü bir kaynak robotu kiralamak istiyor. Talebi aşmayan her parça satılıyor. Fireyi ve vergiyi yok sayın.
  en: Örs Metal, an automotive supplier in Bursa, cannot keep up with demand. Every part goes through pressing, welding and painting in that order, and all stations work the same hours. The plant manager wants to lease a welding robot. Every part made is sold, up to demand. Ignore scrap and tax.
question:
  tr: Robot, kirası düşüldükten sonra yıllık kârı kaç lira değiştirir? Robot kiralanmalı mı?
  en: By how many lira would the robot change annual profit, after its lease? Should the company lease it?
exhibitTitle: { tr: Hat kapasitesi, en: Line capacity }
exhibit:
  pressing: { value: 150, tr: Pres kapasitesi (saatte parça), en: Pressing capacity (parts per hour) }
  welding: { value: 90, tr: Bugünkü kaynak kapasitesi (saatte parça), en: Welding capacity today (parts per hour) }
  robot:
    {
      value: 140,
      tr: Robotla toplam kaynak kapasitesi (saatte parça),
      en: Total welding capacity with the robot (parts per hour),
    }
  painting: { value: 120, tr: Boya kapasitesi (saatte parça), en: Painting capacity (parts per hour) }
  hours: { value: 16, tr: Günlük çalışma saati, en: Working hours per day }
  days: { value: 250, tr: Yıllık çalışma günü, en: Working days per year }
  demand: { value: 600000, tr: Yıllık talep (parça), en: Annual demand (parts) }
  margin: { value: 85, unit: TRY, tr: Parça başına katkı, en: Contribution per part }
  lease:
    { value: 6400000, unit: TRY, tr: Robotun bakım dahil yıllık kirası, en: Annual lease of the robot with maintenance }
steps:
  output:
    {
      formula: welding * hours * days,
      value: 360000,
      tr: Bugünkü üretim (darboğaz kaynak),
      en: Output today (limited by welding),
    }
  newOutput:
    {
      formula: painting * hours * days,
      value: 480000,
      tr: Robotla üretim (darboğaz boya),
      en: Output with the robot (limited by painting),
    }
  contribution:
    { formula: (newOutput - output) * margin, value: 10200000, unit: TRY, tr: Ek katkı, en: Added contribution }
answer:
  { formula: contribution - lease, value: 3800000, unit: TRY, tr: Yıllık net kâr artışı, en: Net rise in annual profit }
commonError:
  formula: (robot - welding) * hours * days * margin - lease
  value: 10600000
  tr: Hattı robotun hızıyla çalıştırmışsınız; oysa darboğaz boyaya geçiyor.
  en: You ran the line at the robot’s speed, but the bottleneck moves to painting.
approach:
  tr: Hat, en yavaş istasyonu kadar üretir. Önce robottan önceki ve sonraki darboğazı bulur, sonra ek üretimin katkısından kirayı düşerim.
  en: A line makes only as much as its slowest station. First I find the bottleneck before and after the robot, then subtract the lease from the contribution of the extra output.
recommendation:
  tr: Robotu kiralamanızı öneririm, çünkü yıllık kâr ₺3,8 milyon artıyor. Yeni darboğaz boya olacak; sonraki adım olarak boya kapasitesini artırmanın maliyetini çıkarın.
  en: I recommend leasing the robot, because annual profit rises by ₺3.8 million. Painting becomes the bottleneck, so the next step is to cost extra painting capacity.
isProposalSound: true
proposalTerms: kirala*, lease, leasing, robotu al*, robot alın*, get the robot, take the robot, go for the robot, go with the robot, skip the robot, robota gerek, robota ihtiyaç
topicTerms: örs, robot*, kaynak, kaynağ*, boya*, pres, darboğaz*, weld*, paint*, pressing, bottleneck*
risks:
  - terms: talep*, taleb*, sipariş*, otomotiv*, demand, order*, automotive, volume*
    tr: Otomotiv talebi düşerse kira sabit gider olarak kalır; sözleşmeye çıkış maddesi koyun.
    en: If automotive demand falls, the lease remains a fixed cost; negotiate an exit clause.
  - terms: arıza*, duruş*, kurulum*, devreye, eğitim*, downtime, breakdown*, install*, ramp*, training, integrat*
    tr: Kurulum ve eğitim üretimi aksatabilir; geçişten önce stok yapın.
    en: Installation and training could interrupt output; build buffer stock before the switch.
  - terms: boya*, kalite*, fire*, paint*, quality, scrap
    tr: Tam kapasitede çalışan boyadaki her duruş satış kaybettirebilir; önleyici bakım planlayın.
    en: With painting at full load, any stop there could cost sales; schedule preventive maintenance.
