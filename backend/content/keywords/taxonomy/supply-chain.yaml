functions: [supply_chain, operations]
entries:
  field: |
    Logistics = Lojistik | lojistik yönetimi, lojistik operasyonları, logistics management
  skill: |
    Supply chain management = Tedarik zinciri yönetimi | tedarik zinciri, supply chain, SCM
    Procurement = Satın alma | purchasing, *satın alım
    Strategic sourcing = Stratejik satın alma | sourcing, stratejik tedarik > procurement
    Indirect procurement = Endirekt satın alma | indirect purchasing > procurement
    Supplier management = Tedarikçi yönetimi | tedarikçi ilişkileri, *tedarikçi performansı, vendor management, *supplier relationship, *supplier performance, *tedarikçilerle ilişkiler, *vendor relationship, *tedarikçi firmalar ile ilişkiler, *tedarikçiler ile ilişkiler
    Supplier evaluation = Tedarikçi değerlendirme | *tedarikçi performans değerlendirme, *tedarikçilerin değerlendirilmesi > supplier-management
    Supplier selection = Tedarikçi seçimi | vendor selection > supplier-management
    Supplier development = Tedarikçi geliştirme > supplier-management
    Supplier research = Tedarikçi araştırması | *alternatif tedarikçi, *yeni tedarikçi
    Supplier audit = Tedarikçi denetimi
    Bid evaluation = Teklif toplama | teklif alma, teklif değerlendirme, teklif karşılaştırma, *tekliflerin alınması, tekliflerin toplanması
    Price analysis = Fiyat analizi | fiyat araştırması
    Spend analysis = Harcama analizi
    Total cost of ownership = Toplam sahip olma maliyeti | TCO
    Procure-to-pay | purchase-to-pay
    Order-to-cash | O2C
    Inventory management = Stok yönetimi | stok takibi, stok takip, stok kontrolü, stok kontrol, envanter yönetimi, *stok hareketleri, *stok seviyeleri, stock management, inventory control, stock control, *inventory levels, *envanter takibi, *stokların takibi
    Inventory planning = Stok planlama > inventory-management
    Inventory optimization = Stok optimizasyonu > inventory-management
    Stocktaking = Stok sayımı | sayım, stock count, physical inventory
    Cycle counting = Döngüsel sayım | cycle count > stocktaking
    Warehouse management = Depo yönetimi | depo operasyonları, *depo süreçleri, depoculuk, warehousing, warehouse operations
    Goods receipt = Mal kabul | goods receiving, shipping and receiving
    Order management = Sipariş yönetimi | sipariş takibi, sipariş takip, *sipariş süreçleri, sipariş girişi, order processing, order fulfillment, *satış siparişleri, *müşteri siparişleri, *sipariş alma
    Returns management = İade yönetimi | *iade süreçleri
    Reverse logistics = Tersine lojistik > returns-management
    Demand planning = Talep planlama | talep tahmini, demand forecasting, demand forecast
    Supply planning = Tedarik planlama
    Material planning = Malzeme planlama
    Production planning = Üretim planlama | üretim planı, production plan
    Production scheduling = Üretim çizelgeleme > production-planning
    Capacity planning = Kapasite planlama | kapasite analizi, kapasite planı
    Replenishment = İkmal planlama
    Allocation planning = Alokasyon
    S&OP | sales and operations planning
    MRP | malzeme ihtiyaç planlaması, material requirements planning
    MRP II > mrp
    FIFO
    FEFO
    Just in time = Tam zamanında üretim | JIT
    ABC analysis = ABC analizi
    Shipment planning = Sevkiyat | sevkiyat planlama, sevkiyat takibi, shipment
    Transport management = Nakliye | taşımacılık, transportation management
    Route planning = Rota planlama | rut planı
    Route optimization = Rota optimizasyonu > route-planning
    Distribution planning = Dağıtım planlama | dağıtım yönetimi
    Fleet management = Filo yönetimi | *araç filosu, filo takibi
    Freight forwarding = Navlun | forwarder, freight
    Sea freight = Deniz yolu taşımacılığı | deniz yolu, ocean freight > logistics
    Air freight = Hava kargo | hava yolu taşımacılığı > logistics
    Road freight = Kara yolu taşımacılığı | kara taşımacılığı, kara nakliye > logistics
    Intermodal transport = İntermodal
    3PL
    Last-mile delivery = Son kilometre teslimat | last mile
    Cold chain = Soğuk zincir
    Bonded warehouse = Antrepo
    Foreign trade = Dış ticaret | international trade, uluslararası ticaret
    Export = İhracat | *ihracat operasyonu > foreign-trade
    Export sales = İhracat satış | yurt dışı satış, international sales, uluslararası satış > export, sales
    Import = İthalat | *ithalat operasyonu > foreign-trade
    Customs clearance = Gümrük | gümrükleme, gümrük işlemleri, *gümrük süreçleri, customs
    Customs legislation = Gümrük mevzuatı > customs-clearance
    Customs declaration = Gümrük beyannamesi > customs-clearance
    Inward processing = Dahilde işleme
    DİİB > inward-processing
    Tariff classification = GTİP | HS code
    Bill of lading = Konşimento | bills of lading
    Certificate of origin = Menşe şahadetnamesi
    Movement certificate = Dolaşım belgesi
    EUR.1 > movement-certificate
    ^ATR > movement-certificate
    Export documentation = İhracat evrakları | ihracat belgeleri, *export document > export
    Free zone procedures = Serbest bölge mevzuatı
    Materials management = Malzeme yönetimi
    Contract manufacturing = Fason takibi | fason üretim
    Material handling = Elleçleme
    Load planning = Yükleme planı
    Merchandise planning = Ürün planlama
    International transport = Uluslararası taşımacılık | uluslararası nakliye > logistics
    International payment methods = Ödeme şekilleri
    Transit trade = Transit ticaret
    Intralogistics = İç lojistik > logistics
    Dangerous goods = Tehlikeli madde | hazardous materials
    Order picking = Sipariş toplama | picking and packing
    Outsourcing = Dış kaynak yönetimi
    Purchase orders = Satın alma siparişi | purchase order > procurement
    Rail freight = Demiryolu taşımacılığı | rail logistics, rail transport
    Chartering = Gemi kiralama
    Demurrage = Demuraj
    Safety stock = Emniyet stoku
    Master production schedule = Ana üretim çizelgesi > production-planning
    Carrier management = Nakliyeci yönetimi
    Trade compliance = Dış ticaret uyumu
    Cross-docking = Çapraz sevkiyat
    Should-cost analysis = Hedef maliyet analizi | should-cost
  tool: |
    SAP MM | *MM modülü, ~MM > sap
    SAP PP | *PP modülü, ~PP > sap
    SAP WM | ~WM > sap
    SAP EWM | EWM > sap-wm
    SAP Ariba | Ariba > sap
    SAP IBP > sap
    SAP APO > sap
    SAP TM > sap
    WMS | depo yönetim sistemi, warehouse management system
    Coupa
    Jaggaer
    Promena
    Blue Yonder
    Kinaxis
    Handheld terminal = El terminali
    Barcode systems = Barkod sistemi
    RFID
    Forklift
    Reach truck
    Pallet truck = Transpalet
  standard: |
    Incoterms | teslim şekilleri
    ADR
    IATA
    IMDG
    Authorized economic operator = Yetkilendirilmiş yükümlü | YYS
  certificate: |
    APICS
    CPIM > apics
    CSCP > apics
    CIPS
    SRC certificate = SRC belgesi | SRC
    Psychotechnical certificate = Psikoteknik
    ODY
    ÜDY
    Customs broker licence = Gümrük müşavirliği karnesi
    TMGD
