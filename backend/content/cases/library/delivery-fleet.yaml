category: operations
difficulty: medium
title: { tr: 'Kargo mu, kendi filosu mu?', en: Carrier or own fleet? }
situation:
  tr: İzmirli ev eşyası satıcısı Kordon Ev, şehir içi teslimatlarını bir kargo firmasına yaptırıyor. Operasyon müdürü bütün paketleri kiralık araçlardan oluşan kendi filosuyla dağıtmak istiyor. Her araçta bir sürücü çalışacak; hacim her gün aynı. Vergiyi yok sayın.
  en: Kordon Ev, a homeware retailer in İzmir, pays a carrier for its city deliveries. The operations manager wants to deliver every parcel with an in-house fleet of leased vans. Each van needs one driver, and volume is the same every day. Ignore tax.
question:
  tr: Kendi filosunun aylık toplam maliyeti kargo firmasınınkinden kaç lira farklıdır? Şirket kendi filosuna geçmeli mi?
  en: By how many lira does the fleet’s total monthly cost differ from the carrier’s? Should the company switch to its own fleet?
exhibitTitle: { tr: Teslimat maliyetleri, en: Delivery costs }
exhibit:
  dailyParcels: { value: 5400, tr: Günlük paket, en: Parcels per day }
  days: { value: 26, tr: Aylık teslimat günü, en: Delivery days per month }
  carrierRate: { value: 62, unit: TRY, tr: Kargo firmasının paket başına ücreti, en: Carrier’s price per parcel }
  vanCapacity: { value: 90, tr: Bir aracın günde dağıttığı paket, en: Parcels a van delivers per day }
  driver: { value: 68000, unit: TRY, tr: Sürücü başına aylık maliyet, en: Monthly cost per driver }
  lease: { value: 47000, unit: TRY, tr: Araç başına aylık kira, en: Monthly lease per van }
  fuel: { value: 14, unit: TRY, tr: Filoda paket başına yakıt, en: Fleet fuel per parcel }
  depot:
    {
      value: 1100000,
      unit: TRY,
      tr: Filo için aylık depo ve planlama gideri,
      en: Monthly depot and planning cost of the fleet,
    }
steps:
  parcels: { formula: dailyParcels * days, value: 140400, tr: Aylık paket sayısı, en: Parcels per month }
  carrierCost:
    {
      formula: parcels * carrierRate,
      value: 8704800,
      unit: TRY,
      tr: Kargo firmasının aylık maliyeti,
      en: Monthly cost of the carrier,
    }
  vans: { formula: dailyParcels / vanCapacity, value: 60, tr: Gereken araç, en: Vans needed }
  vanCost:
    { formula: vans * (driver + lease), value: 6900000, unit: TRY, tr: Sürücü ve kira gideri, en: Drivers and leases }
  fleetCost:
    {
      formula: vanCost + parcels * fuel + depot,
      value: 9965600,
      unit: TRY,
      tr: Filonun toplam maliyeti,
      en: Total cost of the fleet,
    }
answer:
  {
    formula: fleetCost - carrierCost,
    value: 1260800,
    unit: TRY,
    tr: Filonun aylık maliyet farkı,
    en: Extra monthly cost of the fleet,
  }
commonError:
  formula: vanCost + parcels * fuel - carrierCost
  value: 160800
  tr: Depo ve planlama giderini filonun maliyetine katmamışsınız.
  en: You left the depot and planning cost out of the fleet.
approach:
  tr: İki seçeneğin aylık toplam maliyetini karşılaştırırım. Önce kargo faturasını, sonra gereken araç sayısından filonun sabit ve değişken giderlerini bulurum.
  en: I compare the full monthly cost of both options. First I find the carrier’s bill, then the fleet’s fixed and variable costs from the vans it needs.
recommendation:
  tr: Filoya geçmeyi önermiyorum, çünkü ayda yaklaşık ₺1,26 milyon daha pahalı. Kargo firmasıyla devam edin ve hacminizi kullanarak fiyat için pazarlık yapın.
  en: I do not recommend switching, because the fleet costs about ₺1.26 million more a month. Stay with the carrier and use your volume to negotiate the rate.
isProposalSound: false
proposalTerms: geçme*, geçil*, geçin, geçsin*, switch*, geçelim, geçerdim, in house, build the fleet, build its own, run its own, run their own, filo kur*, filosunu kur*, filoyu kur*, go for the fleet, go with the fleet, lease the vans, araçları kirala*
topicTerms: kordon, kargo*, filo*, sürücü*, teslimat*, paket, parcel*, carrier*, van, vans, driver*, deliver*
risks:
  - terms: zam*, fiyat*, ücret*, bağımlı*, price*, rate, rates, depend*
    tr: Kargo firması zam yaparsa fark kapanabilir; fiyatı yıllık sözleşmeyle sabitleyin.
    en: If the carrier raises its price, the gap could close; lock the rate in an annual contract.
  - terms: kalite*, hizmet*, hasar*, gecik*, memnuniyet*, deneyim*, quality, service, damage*, delay*, experience
    tr: Geç ve hasarlı teslimat müşteri kaybettirebilir; sözleşmeye hizmet seviyesi cezası ekleyin.
    en: Late or damaged deliveries may lose customers; add service penalties to the contract.
  - terms: hacim*, hacm*, kampanya*, yoğun*, verim*, yakıt*, volume*, peak*, productiv*, density, fuel
    tr: Kampanya günlerinde taşıyıcı hacme yetişemeyebilir; yedek bir firmayla anlaşın.
    en: The carrier might not cope with peak volume; sign a backup carrier.
