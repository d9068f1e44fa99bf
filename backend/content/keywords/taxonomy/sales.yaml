functions: [sales]
entries:
  field: |
    Sales = Satış
  skill: |
    B2B sales = B2B satış > sales
    B2B
    B2C sales = B2C satış > sales
    B2C
    Corporate sales = Kurumsal satış | enterprise sales > b2b-sales
    Field sales = Saha satış | *sahada satış, saha satışı, outside sales > sales
    Active selling = Aktif satış > sales
    Van sales = Sıcak satış > field-sales
    Cold calling = Soğuk arama | cold call, soğuk satış, cold outreach
    Telesales = Telefonda satış | tele satış, telefonla satış, telefon ile satış, telemarketing, tele marketing, tele pazarlama > sales
    Inside sales = İç satış > sales
    Retail sales = Perakende satış | mağaza satış > sales, retail
    Wholesale = Toptan satış > sales
    Technical sales = Teknik satış | sales engineering, satış mühendisliği > sales
    Project sales = Proje satışı > sales
    Direct sales = Doğrudan satış | direkt satış > sales
    Solution selling = Çözüm satışı | solution sales > sales
    Consultative selling = Danışmanlık odaklı satış | consultative sales > solution-selling
    Pre-sales = Satış öncesi destek | ön satış, *satış öncesi çözüm
    Cross-selling = Çapraz satış | cross-sell
    Upselling = Ek satış | up-sell, up-selling
    Sales management = Satış yönetimi > sales
    Sales strategy = Satış stratejisi | sales strategies
    Sales techniques = Satış teknikleri
    Sales forecasting = Satış tahmini | sales forecast > forecasting
    Sales planning = Satış planlama | satış planı, sales plan
    Sales analysis = Satış analizi | sales analytics
    Sales reporting = Satış raporlama | satış raporu, sales report > reporting
    Sales operations = Satış operasyonları | *satış operasyon
    Sales support = Satış destek > sales-operations
    Sales pipeline = Satış hunisi | pipeline management, sales funnel, fırsat yönetimi
    Deal closing = Satış kapama | satış kapatma, closing deals
    Sales enablement
    Key account management = Kilit müşteri yönetimi | key account, kilit müşteri, anahtar müşteri > account-management
    Account management = Müşteri yönetimi
    Customer portfolio = Müşteri portföyü | müşteri portföy yönetimi, client portfolio, *portföy oluşturma, *portföy geliştirme
    Customer acquisition = Yeni müşteri kazanımı | müşteri kazanımı, *yeni müşteri bulma, yeni müşteri kazanma, *müşteri kazanma, yeni müşteriler kazanma, *yeni müşteriler bulma, yeni müşteri kazandırma, yeni müşteriler kazandırma, client acquisition, *yeni müşteri edinme, *yeni müşterilerin kazanılması, *yeni müşteriler edinme
    Customer visits = Müşteri ziyareti | customer visit, client visit
    Lead generation = Potansiyel müşteri bulma | prospecting
    Lead qualification > lead-generation
    Business development = İş geliştirme
    Partnership management = İş ortaklığı yönetimi | partner management, *strategic partnership
    Dealer management = Bayi yönetimi | bayi ağı, bayi kanalı, bayi satış, bayi ilişkileri, dealer network
    Distributor management = Distribütör yönetimi | distribütör kanalı
    Channel management = Kanal yönetimi | channel sales, kanal satış
    Territory management = Bölge yönetimi | territory planning
    Modern trade = Modern kanal | ulusal zincir, zincir market
    Traditional trade = Geleneksel kanal
    HORECA | ev dışı tüketim
    Franchising | franchise
    Proposal preparation = Teklif hazırlama | teklif hazırlığı, fiyat teklifi, teklif yönetimi, *teklif süreçleri, *tekliflendirme, tekliflerin hazırlanması, teklifleri hazırlama, teklif hazırlanması, teklifler hazırlama, *teklif oluşturma, proposal writing, quotation, *teklif verme, *teklif dosyası, *teklif takibi, proposal development, bid preparation
    Tender management = İhale | *ihale süreçleri, ihale yönetimi, tender, tendering, bid management
    RFP
    RFQ
    Pricing = Fiyatlandırma | fiyatlama
    Pricing strategy = Fiyatlandırma stratejisi > pricing
    Negotiation = Müzakere | pazarlık, *negotiating
    Merchandising = Tanzim teşhir | tanzim ve teşhir, teşhir tanzim
    Visual merchandising = Görsel düzenleme
    Window dressing = Vitrin düzenleme > visual-merchandising
    Store management = Mağaza yönetimi | mağaza operasyonları, store operations
    Medical sales = Medikal satış | tıbbi satış > sales
    Medical device sales = Tıbbi cihaz satışı | medical equipment sales > medical-sales
    Pharmaceutical sales = İlaç satışı | tıbbi tanıtım > medical-sales
    Insurance sales = Sigorta satışı > sales
    Property sales = Gayrimenkul satışı | konut satışı > sales
    Vehicle sales = Araç satışı | otomotiv satış > sales
    B2B marketing = B2B pazarlama > b2b, marketing
    Regional sales = Bölge satış > sales
    Domestic sales = Yurt içi satış > sales
    Product demonstration = Ürün tanıtımı | product demo
    Point-of-sale operation = Kasa kullanımı | yazar kasa
    Spare parts management = Yedek parça yönetimi
    Health tourism = Sağlık turizmi
    Sales force effectiveness = Saha gücü etkinliği | SFE
    Promotion management = Promosyon yönetimi
    Market access = Pazara erişim
    Price optimization = Fiyat optimizasyonu | price optimisation > pricing
    Commercial excellence = Ticari mükemmellik
    Revenue growth management = Gelir büyüme yönetimi | RGM
    Route to market
    Outbound sales = Dış arama ile satış > sales
    Market development = Pazar geliştirme
    RFI
    Shelf management = Reyon düzenleme | reyon düzeni, raf düzeni
    Planogram > shelf-management
    Loss prevention = Kayıp önleme
    Account planning = Müşteri planı | account plan
    Contract renewals = Sözleşme yenileme | contract renewal
    Sales cycle management = Satış döngüsü yönetimi | full sales cycle
    SaaS sales = SaaS satışı > software-sales
    Software sales = Yazılım satışı > sales
    Value selling = Değer odaklı satış | value-based selling
    Sales training = Satış eğitmenliği
  tool: |
    CRM | customer relationship management
    Salesforce | SFDC > crm
    HubSpot > crm
    Dynamics CRM | Microsoft Dynamics CRM, Microsoft CRM > crm, microsoft-dynamics
    Zoho > crm
    Pipedrive > crm
    Bitrix24 | Bitrix > crm
    Siebel > crm
    Veeva > crm
    SAP CRM > crm, sap
    SAP C4C > sap-crm
    SAP SD | *SD modülü, ~SD > sap
    Sales Navigator | LinkedIn Sales Navigator
    Salesloft
    ZoomInfo
    ~Panorama
    EKAP
    SAP Sales Cloud > crm, sap
