category: pricing
difficulty: medium
title: { tr: Antalya’da kasım indirimi, en: A November discount in Antalya }
situation:
  tr: Antalya’daki Turunç Otel kasım ayında odalarının neredeyse yarısını satamıyor. Satış müdürü, ay boyunca satılan bütün odalarda geçerli bir indirimle doluluğu artırmak istiyor. Sabit giderler değişmeyecek ve oda dışında gelir yok. Vergiyi yok sayın.
  en: Turunç Hotel in Antalya leaves many rooms empty in November. The sales manager wants to lift occupancy with a discount on every room sold that month. Fixed costs would not change, and there is no revenue besides rooms. Ignore tax.
question:
  tr: İndirim kasım ayının kârını kaç lira değiştirir? İndirim yapılmalı mı?
  en: By how many lira would the discount change November’s profit? Should the hotel offer it?
exhibitTitle: { tr: Kasım ayı planı, en: The November plan }
exhibit:
  rooms: { value: 320, tr: Oda sayısı, en: Rooms }
  nights: { value: 30, tr: Aydaki gece sayısı, en: Nights in the month }
  rate: { value: 4000, unit: TRY, tr: İndirimsiz gecelik oda fiyatı, en: Nightly room rate before the discount }
  roomCost:
    {
      value: 1500,
      unit: TRY,
      tr: Dolu oda başına gecelik değişken maliyet,
      en: Variable cost per occupied room per night,
    }
  occupancy: { value: 55, unit: percent, tr: İndirimsiz doluluk, en: Occupancy without the discount }
  discount: { value: 25, unit: percent, tr: Planlanan indirim, en: Planned discount }
  newOccupancy: { value: 80, unit: percent, tr: İndirimle beklenen doluluk, en: Expected occupancy with the discount }
steps:
  sold:
    { formula: rooms * nights * occupancy, value: 5280, tr: İndirimsiz geceleme, en: Room nights without the discount }
  today:
    {
      formula: sold * (rate - roomCost),
      value: 13200000,
      unit: TRY,
      tr: İndirimsiz katkı,
      en: Contribution without the discount,
    }
  newSold:
    { formula: rooms * nights * newOccupancy, value: 7680, tr: İndirimli geceleme, en: Room nights with the discount }
  after:
    {
      formula: newSold * (rate * (1 - discount) - roomCost),
      value: 11520000,
      unit: TRY,
      tr: İndirimli katkı,
      en: Contribution with the discount,
    }
answer: { formula: today - after, value: 1680000, unit: TRY, tr: Kasım kârındaki düşüş, en: Fall in November’s profit }
commonError:
  formula: newSold * rate * (1 - discount) - sold * rate
  value: 1920000
  tr: Bu, cirodaki artış; dolan her odanın bir de maliyeti var.
  en: That is the rise in revenue; every extra occupied room also has a cost.
approach:
  tr: Doluluğu değil, katkıyı karşılaştırırım. Önce her senaryoda satılan geceyi bulur, sonra oda başına kalan katkıyla çarparım.
  en: I compare contribution, not occupancy. First I find the room nights in each scenario, then multiply by what each night leaves after its cost.
recommendation:
  tr: Genel indirimi önermiyorum, çünkü ciro artsa da kâr ₺1,68 milyon düşüyor. Bunun yerine yalnızca yeni talep getiren gruplara ve uzun konaklamalara özel fiyatı test edin.
  en: I do not recommend a blanket discount, because profit falls by ₺1.68 million even though revenue grows. Instead, test special rates only for groups and long stays that bring new demand.
isProposalSound: false
proposalTerms: indirim yap*, indirimi yap*, indirimi uygula*, indirim uygula*, offer the, offering the, offer it, run the discount, indirime gid*, indirime git*, give the discount, cut the price*, go for the discount, go with the discount, indirimi başlat*, fiyatı indir*, cut the rate*, run the promotion
topicTerms: turunç, otel*, oda, odal*, odan*, doluluk*, doluluğ*, kasım*, hotel*, room, rooms, occupancy, november
risks:
  - terms: rakip*, rakib*, rekabet*, doluluk*, doluluğ*, talep*, compet*, rival*, occupancy, demand
    tr: Rakip oteller indirime giderse doluluk daha da düşebilir; rezervasyonları haftalık izleyin.
    en: If rival hotels discount, occupancy could fall further; monitor bookings weekly.
  - terms: marka*, algı*, alış*, acente*, operatör*, tam fiyat*, brand, expect*, agenc*, operator*, full price, cannibal*, leak*
    tr: Özel fiyat, tam fiyat ödeyecek misafire de sızabilir; en az konaklama şartıyla sınırlayın.
    en: Special rates may leak to guests who would pay full price; limit them with a minimum stay.
  - terms: maliyet*, gıda*, enerji*, personel*, harcama*, cost*, food, energy, staff*, spend*, ancillary
    tr: Gıda ve enerji maliyeti artarsa oda başına katkı daralır; taban fiyatı buna göre belirleyin.
    en: If food and energy costs rise, each room earns less; set a floor price that reflects it.
