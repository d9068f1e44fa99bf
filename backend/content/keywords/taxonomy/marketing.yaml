functions: [marketing]
entries:
  field: |
    Marketing = Pazarlama
  skill: |
    Digital marketing = Dijital pazarlama | online marketing, online pazarlama > marketing
    Performance marketing = Performans pazarlaması | performans pazarlama > digital-marketing
    Growth marketing = Büyüme pazarlaması | growth hacking > digital-marketing
    Digital advertising = Dijital reklam | dijital reklamcılık, online reklam, paid media, online advertising, paid advertising
    Social media management = Sosyal medya yönetimi | sosyal medya, social media, *sosyal medya hesapları
    Social media marketing = Sosyal medya pazarlaması > social-media-management
    Paid social = Sosyal medya reklamları | social media ads, social media advertising > digital-advertising
    Content creation = İçerik üretimi | içerik oluşturma, içerik üretme, *içerik hazırlama, içerik geliştirme, content production, content development, *içerik oluşturulması, *içerik üretebilen, *içerikler üretme, *içerikler oluşturma, *içeriklerin hazırlanması, *içeriklerin oluşturulması, *içerikleri hazırlama, *içerik üretilmesi, *içerikler hazırlama
    Content marketing = İçerik pazarlaması
    Content strategy = İçerik stratejisi | içerik planı, içerik planlama, content strategies
    Content calendar = İçerik takvimi > content-strategy
    Content management = İçerik yönetimi
    Copywriting = Metin yazarlığı | metin yazımı, reklam yazarlığı, içerik yazarlığı, content writing, *writing content
    Email marketing = E-posta pazarlaması | e-mail marketing, e-mail pazarlama, e-posta pazarlama, *e-posta kampanyası, *email campaign, mailing
    SMS marketing = SMS pazarlama
    Mobile marketing = Mobil pazarlama
    Influencer marketing = Influencer pazarlaması | influencer
    Affiliate marketing = Satış ortaklığı | ^Affiliate
    Marketing automation = Pazarlama otomasyonu
    Product marketing = Ürün pazarlaması
    Trade marketing = Ticari pazarlama
    Shopper marketing
    Account-based marketing | ABM
    Inbound marketing
    Lifecycle marketing
    Omnichannel = Çok kanallı pazarlama | omni-channel, multichannel marketing
    SEO | arama motoru optimizasyonu, search engine optimization
    ^SEM | arama motoru pazarlaması, search engine marketing, paid search
    ^ASO | app store optimization
    PPC | pay per click
    Programmatic advertising = Programatik reklam | programmatic, programatik
    Remarketing = Yeniden pazarlama | retargeting
    Keyword research = Anahtar kelime analizi | anahtar kelime araştırması
    Link building | backlink
    Conversion rate optimization = Dönüşüm optimizasyonu | CRO, dönüşüm oranı optimizasyonu, conversion optimization
    User acquisition = Kullanıcı edinimi | kullanıcı kazanımı
    Attribution modelling = İlişkilendirme modelleri | attribution
    Web analytics = Web analitiği | web analiz, digital analytics
    Marketing analytics = Pazarlama analitiği
    Marketing mix modelling | marketing mix modeling
    ROAS
    Customer lifetime value = Müşteri yaşam boyu değeri | LTV, CLV, CLTV
    Campaign management = Kampanya yönetimi | kampanya planlama, *reklam kampanyaları, *pazarlama kampanyaları, reklam yönetimi, *kampanya kurgusu, *marketing campaign, campaign planning, *advertising campaign
    Brand management = Marka yönetimi | branding
    Brand strategy = Marka stratejisi
    Brand positioning = Marka konumlandırma > brand-strategy
    Marketing strategy = Pazarlama stratejisi | marketing strategies, pazarlama planı, marketing plan
    Marketing communications = Pazarlama iletişimi | marka iletişimi, marketing communication, brand communication
    Corporate communications = Kurumsal iletişim | corporate communication
    Public relations = Halkla ilişkiler | ^PR
    Media relations = Medya ilişkileri | basın ilişkileri
    Press releases = Basın bülteni | press release
    Crisis communication = Kriz iletişimi
    Media planning = Medya planlama | media plan, medya planı
    Media buying = Medya satın alma
    Event management = Etkinlik yönetimi | etkinlik organizasyonu, etkinlik planlama, event planning, event coordination
    Trade fairs = Fuar organizasyonu | fuar yönetimi, trade show
    Sponsorship = Sponsorluk
    Community management = Topluluk yönetimi
    ATL
    BTL
    Market research = Pazar araştırması | pazar araştırma, piyasa araştırması, pazarlama araştırması, *pazar ve rakip araştırması
    Market analysis = Pazar analizi | piyasa analizi, market analyses, *analyze market trends, market analytics
    Competitor analysis = Rakip analizi | rekabet analizi, competitive analysis, competitive intelligence, competitor research, *rakip firma analizi, *rakip takibi, *rakipleri analiz
    Market intelligence = Pazar istihbaratı > competitor-analysis
    Consumer insights = Tüketici içgörüsü | consumer insight, consumer research, tüketici araştırması
    Segmentation = Segmentasyon
    Customer segmentation = Müşteri segmentasyonu > segmentation
    Audience analysis = Hedef kitle analizi
    Loyalty programmes = Sadakat programı | loyalty program
    Product launch = Ürün lansmanı | lansman
    Go-to-market = Pazara giriş stratejisi
    E-commerce = E-ticaret | elektronik ticaret
    Cross-border e-commerce = E-ihracat > e-commerce
    Marketplace management = Pazaryeri yönetimi | pazar yeri, pazaryeri, marketplaces > e-commerce
    Category management = Kategori yönetimi
    CPC
    CPM
    CTR
    Mobile measurement = Mobil ölçümleme | MMP
    Display advertising = Görüntülü reklam | display ads
    App marketing = Uygulama pazarlaması
    Social listening = Sosyal dinleme
    Personalization = Kişiselleştirme
    Event tracking = Olay takibi
    Agency management = Ajans yönetimi
    Customer data platform = Müşteri veri platformu
    Push notifications = Anlık bildirim | push notification
    Customer insights = Müşteri içgörüsü
    Website management = Web sitesi yönetimi
    Product listing = Ürün listeleme | ürün girişi
    Survey design = Anket tasarımı
    Qualitative research = Kalitatif araştırma | nitel araştırma
    Quantitative research = Kantitatif araştırma | nicel araştırma
    Technical SEO = Teknik SEO > seo
    App analytics = Uygulama analitiği
    Tag management = Etiket yönetimi
    RFM | RFM analysis, RFM analizi > customer-segmentation
    Off-page SEO = Site dışı SEO > seo
    Retail media = Perakende medyası
    Editing = Editörlük
    Copy editing = Redaksiyon > editing
    Line editing > editing
    Developmental editing > editing
    Fact-checking = Doğruluk kontrolü
    Journalism = Gazetecilik | habercilik
    News writing = Haber yazımı
    Scriptwriting = Senaryo yazarlığı | screenwriting
    Speechwriting = Konuşma metni yazımı
    Editorial planning = Yayın planlama | editorial calendar
    Newsletters = E-bülten | newsletter
    Podcast production = Podcast yapımı
    Fundraising = Bağış toplama
    Creative writing = Yaratıcı yazarlık
    Proofreading = Son okuma
    Video marketing = Video pazarlama
    Integrated marketing = Bütünleşik pazarlama
    Direct marketing = Doğrudan pazarlama
    Direct mail = Doğrudan postalama > direct-marketing
    Field marketing = Saha pazarlama
    Event marketing = Etkinlik pazarlaması
    Partner marketing = İş ortağı pazarlaması | channel marketing
    Demand generation = Talep yaratma
    Marketing operations = Pazarlama operasyonları
    Creative strategy = Kreatif strateji
    Lead nurturing
    Landing pages = Açılış sayfası | landing page
    Communication strategy = İletişim stratejisi | communications strategy
    Public affairs = Kamu ilişkileri | government relations
  tool: |
    Google Ads | Google AdWords, AdWords, Google reklamları, *Google Adwards > digital-advertising
    Meta Ads | Meta reklamları, ~Meta > digital-advertising
    Facebook Ads | *Facebook reklamları > meta-ads
    Instagram Ads | *Instagram reklamları > meta-ads
    Meta Business Suite | *Meta Business > digital-advertising
    Meta Business Manager | Facebook Business Manager > meta-business-suite
    TikTok Ads > digital-advertising
    LinkedIn Ads > digital-advertising
    Apple Search Ads
    YouTube Ads
    Amazon Ads
    Bing Ads | Microsoft Ads
    Yandex Direct
    Yandex Metrica | Yandex Metrika
    Google Analytics > web-analytics
    GA4 | Google Analytics 4 > google-analytics
    Google Tag Manager | GTM, Tag Manager
    Google Search Console | Search Console
    Google Merchant Center | Merchant Center
    Google Trends
    Adobe Analytics > web-analytics
    DV360 | Display & Video 360
    Campaign Manager 360 | CM360
    Search Ads 360 | SA360
    Criteo
    RTB House
    Taboola
    AdMob
    AppLovin
    ironSource
    Unity Ads
    Semrush
    Ahrefs
    ^Moz
    Screaming Frog
    Similarweb
    Hotjar
    Microsoft Clarity
    AppsFlyer
    ~Adjust
    Sensor Tower
    App Annie
    AppTweak
    Mailchimp
    Klaviyo
    Braze
    ~Insider
    Euromessage
    Emarsys
    Marketo
    Salesforce Marketing Cloud | SFMC > salesforce
    Pardot > salesforce
    CleverTap
    MoEngage
    OneSignal
    Hootsuite
    Sprout Social
    Brandwatch
    Optimizely
    VWO
    Nielsen
    NielsenIQ > nielsen
    Ipsos
    WordPress > cms
    Drupal > cms
    CMS | içerik yönetim sistemi, content management system
    Shopify > e-commerce
    WooCommerce > e-commerce
    Magento > e-commerce
    OpenCart > e-commerce
    Ticimax > e-commerce
    IdeaSoft > e-commerce
    T-Soft > e-commerce
    ~İkas > e-commerce
    ~Trendyol
    ~Hepsiburada
    N11
    ~Amazon
    Amazon Seller Central > amazon
    Amazon FBA > amazon
    Etsy
    eBay
    ~Alibaba
    ~Çiçeksepeti
    SAP Commerce Cloud | SAP Commerce, Hybris, SAP Hybris > sap, e-commerce
    Salesforce Commerce Cloud > salesforce, e-commerce
    Akinon > e-commerce
    BigCommerce > e-commerce
    PrestaShop > e-commerce
    Adobe Experience Manager | AEM > cms
    Sitecore > cms
    Contentful > cms
    Strapi > cms
  standard: |
    AP style | AP Stylebook, Associated Press Stylebook, Associated Press style
    Chicago Manual of Style | Chicago style
    APA style
