functions: [finance, accounting]
entries:
  skill: |
    Budgeting = Bütçe | budget, bütçeleme, bütçe yönetimi, bütçe planlama, bütçe kontrolü, bütçe takibi, bütçe hazırlama, bütçelendirme, budget management, budget control, budget planning
    Financial analysis = Finansal analiz | mali analiz, mali tahlil
    Financial statement analysis = Mali tablo analizi | finansal tablo analizi > financial-analysis
    Balance sheet analysis = Bilanço analizi > financial-analysis
    Financial reporting = Finansal raporlama | finansal rapor, mali raporlama, mali rapor, financial report > reporting
    Management reporting = Yönetim raporlaması | yönetim raporları, yönetim raporlama, management report, yönetimsel raporlama > reporting
    Financial modelling = Finansal modelleme | financial modeling, financial model, finansal model
    Financial planning = Finansal planlama | mali planlama
    FP&A | financial planning and analysis, finansal planlama ve analiz > financial-planning, financial-analysis
    Forecasting = Tahminleme | forecast, tahmin modelleri
    Rolling forecast > forecasting
    Financial forecasting = Finansal tahmin > forecasting
    Cash flow = Nakit akışı | nakit akış, nakit akım, cash flow management, nakit akış yönetimi
    Cash flow statement = Nakit akış tablosu > cash-flow
    Cash management = Nakit yönetimi
    Variance analysis = Sapma analizi | varyans analizi, fark analizi, variance analyses, *bütçe sapması > financial-analysis
    Consolidation = Konsolidasyon | konsolide mali tablo, konsolide finansal tablo, konsolide rapor, consolidated financial statement
    Financial statements = Mali tablolar | mali tablo, finansal tablo, financial statement
    Balance sheet = Bilanço > financial-statements
    Income statement = Gelir tablosu > financial-statements
    P&L | profit and loss, kâr zarar, kâr ve zarar, PnL
    Cost analysis = Maliyet analizi | maliyetlendirme, maliyet hesaplama, maliyet hesabı, costing, cost analyses, maliyet çalışmaları, *maliyet kârlılık, *maliyetlerin analizi, *maliyetlerinin hesaplanması
    Cost control = Maliyet kontrolü | maliyet kontrol, maliyet yönetimi, maliyet takibi, cost management, cost controlling
    Cost reduction = Maliyet düşürme | maliyet iyileştirme, maliyet optimizasyonu, maliyet azaltma, cost optimization, cost saving, *maliyetleri düşürme, *maliyetlerini düşürücü, *maliyet düşürücü
    Profitability analysis = Kârlılık analizi | profitability analyses, *kârlılık çalışması, *kârlılık raporu > financial-analysis
    Financial control = Finansal kontrol | financial controlling, mali kontrol
    Treasury = Hazine | hazine yönetimi, treasury management
    Corporate finance = Kurumsal finansman | kurumsal finans
    Project finance = Proje finansmanı
    Trade finance = Dış ticaret finansmanı
    Structured finance = Yapılandırılmış finansman
    Valuation = Değerleme
    Company valuation = Şirket değerleme > valuation
    DCF | discounted cash flow, indirgenmiş nakit akışı > valuation
    M&A | mergers and acquisitions, birleşme ve satın alma, birleşme ve devralma
    Due diligence
    Feasibility study = Fizibilite | feasibility studies, feasibility analysis
    Investment analysis = Yatırım analizi | investment appraisal
    Working capital = İşletme sermayesi
    Liquidity management = Likidite yönetimi
    Asset-liability management = Aktif pasif yönetimi
    Portfolio management = Portföy yönetimi
    Fund management = Fon yönetimi
    Wealth management = Özel bankacılık | private banking
    Investor relations = Yatırımcı ilişkileri
    Capital markets = Sermaye piyasaları | sermaye piyasası
    IPO = Halka arz
    Private equity = Özel sermaye
    Venture capital = Girişim sermayesi
    Equity research = Hisse araştırması
    Fixed income = Sabit getirili menkul kıymetler
    Bond instruments = Tahvil > fixed-income
    Derivatives = Türev ürünler | türev araçlar, türev işlemler
    Hedging | hedge
    Foreign exchange = Döviz işlemleri | forex, ^FX
    Currency risk = Kur riski | FX risk
    Risk management = Risk yönetimi
    Credit risk = Kredi riski | kredi risk > risk-management
    Market risk = Piyasa riski > risk-management
    Operational risk = Operasyonel risk > risk-management
    Liquidity risk = Likidite riski > risk-management
    Credit analysis = Kredi analizi | kredi değerlendirme
    Credit allocation = Kredi tahsis
    Credit scoring = Kredi skorlama
    Loan operations = Kredi işlemleri | *kredi süreçleri, banka kredileri, kredi yönetimi, kredi kullanımı
    Bank relations = Banka ilişkileri | *bankalarla ilişkiler, banking relationship, bank relationship
    Letter of credit = Akreditif | letters of credit, ^LC
    Letter of guarantee = Teminat mektubu | letters of guarantee, bank guarantee
    Leasing | finansal kiralama
    Factoring = Faktoring
    Eximbank
    Direct debit system = DBS | doğrudan borçlandırma
    CAPEX
    OPEX
    EBITDA = FAVÖK
    Scenario analysis = Senaryo analizi | scenario planning
    Sensitivity analysis = Duyarlılık analizi
    Ratio analysis = Rasyo analizi
    Break-even analysis = Başabaş analizi
    Revenue management = Gelir yönetimi
    Actuarial science = Aktüerya | actuarial
    Underwriting
    Reinsurance = Reasürans
    Claims management = Hasar yönetimi | *hasar süreçleri, *hasar dosyası, claims processing, hasar danışmanlığı, *hasar prosedürü
    Policy issuance = Poliçe | poliçe üretimi
    Non-life insurance = Elementer
    Payment systems = Ödeme sistemleri
    Corporate banking = Kurumsal bankacılık > banking
    Commercial banking = Ticari bankacılık > banking
    Retail banking = Bireysel bankacılık > banking
    Investment banking = Yatırım bankacılığı > banking
    Participation banking = Katılım bankacılığı | Islamic finance > banking
    Open banking = Açık bankacılık
    Fraud detection = Suistimal önleme | fraud, fraud prevention, *dolandırıcılık tespiti
    Investment incentives = Yatırım teşvik | teşvik mevzuatı, devlet teşvikleri, devlet destekleri, hibe ve teşvik
    Incentive certificate = Teşvik belgesi > investment-incentives
    Turquality
    ROI analysis = Yatırım getirisi analizi
    Stress testing = Stres testi
    Risk monitoring = Risk izleme > risk-management
    Loan monitoring = Kredi takibi | kredi takip, kredi izleme
    Financial management = Finans yönetimi | finansal yönetim, mali yönetim, finansman yönetimi
    Financial markets = Finansal piyasalar
    Investment products = Yatırım ürünleri
    Commercial lending = Ticari krediler
    Collateral management = Teminat yönetimi | teminat takibi
    Credit intelligence = Kredi istihbaratı | istihbarat
    Card payments = Kartlı ödeme sistemleri | card payment > payment-systems
    Virtual POS = Sanal POS > payment-systems
    Chargeback = Ters ibraz
    Clearing and settlement = Takas işlemleri
    Core banking = Temel bankacılık > banking
    Digital banking = Dijital bankacılık > banking
    Risk modelling = Risk modelleme | risk modeling, risk model
    LGD
    EAD
    Probability of default = Temerrüt olasılığı | ^PD
    Model validation = Model validasyonu
    Algorithmic trading = Algoritmik işlem
    Quantitative finance = Kantitatif finans
    Revenue recognition = Hasılat muhasebesi
    Standard costing = Standart maliyet | standard cost
    Motor insurance = Kasko
    Loss adjusting = Ekspertiz
    Private pensions = Bireysel emeklilik satışı
    Finance business partnering = Finans iş ortaklığı
    SWIFT payments = SWIFT işlemleri | SWIFT mesajları, SWIFT transfer, SWIFT message, SWIFT ödemeleri
    Reserving = Teknik karşılıklar | loss reserving, rezerv hesaplama
    IBNR > reserving
    Mortgage lending = Konut kredisi | mortgage, konut finansmanı
    Debt financing = Borç finansmanı
    Debt capital markets > debt-financing
    Equity financing = Özkaynak finansmanı
    Equity capital markets > equity-financing
    Syndicated loans = Sendikasyon | syndicated loan
    Securitization = Menkul kıymetleştirme | seküritizasyon
    Bond issuance = Tahvil ihracı | bono ihracı
    Sukuk | kira sertifikası
    LBO | leveraged buyout
    Comparable company analysis = Çarpan analizi | comparable companies > valuation
    Pitch books = Yatırımcı sunumu | pitch book, pitch deck, investor presentation
    Enterprise risk management = Kurumsal risk yönetimi > risk-management
    Portfolio analysis = Portföy analizi
    Capital budgeting = Sermaye bütçelemesi
    Asset allocation = Varlık dağılımı
    Investment management = Yatırım yönetimi
    Loan origination = Kredi kullandırım
    Consumer lending = Bireysel kredi
    Unit economics = Birim ekonomisi
    Retirement planning = Emeklilik planlaması
  tool: |
    SAP FI | *FI modülü, ~FI > sap
    SAP CO | *CO modülü, ~CO > sap
    SAP BPC | ^BPC > sap
    SAP TRM > sap
    Hyperion | Oracle Hyperion
    HFM > hyperion
    Anaplan
    OneStream
    Jedox
    Tagetik
    IBM TM1 | TM1
    Bloomberg
    Reuters
    Refinitiv > reuters
    Eikon > refinitiv
    ~Matriks
    Kyriba
    Murex
    BlackLine
    Capital IQ
    Findeks
    SAP Concur > sap
    SAP FICO | SAP FI/CO > sap-fi, sap-co
  standard: |
    IFRS = UFRS | Uluslararası Finansal Raporlama Standartları, International Financial Reporting Standards
    TFRS | Türkiye Finansal Raporlama Standartları > ifrs
    IFRS 9 = UFRS 9 | TFRS 9 > ifrs
    IFRS 15 = UFRS 15 | TFRS 15 > ifrs
    IFRS 16 = UFRS 16 | TFRS 16 > ifrs
    IFRS 17 = UFRS 17 | TFRS 17 > ifrs
    US GAAP
    GAAP
    BOBİ FRS
    Basel III
    Basel II
    Solvency II
    SOX | Sarbanes-Oxley
    COSO
    CMB regulations = SPK mevzuatı | SPK, sermaye piyasası mevzuatı
    BRSA regulations = BDDK | BRSA, BDDK mevzuatı, bankacılık mevzuatı
    Foreign exchange regulations = Kambiyo mevzuatı | kambiyo
    UCP 600
    3D Secure
    EMV
    International Accounting Standards = Uluslararası muhasebe standartları | ~IAS, UMS > ifrs
    Accounting standards = Muhasebe standartları | muhasebe ilkeleri, accounting principles, muhasebe mevzuatı
  certificate: |
    CFA
    FRM
    ^CMA
    ACCA
    CIMA
    CMB licence = SPK lisansı | SPL, CMB license
    CMB Level 3 licence = SPK Düzey 3 | Sermaye Piyasası Faaliyetleri Düzey 3 > cmb-licence
    SEGEM
    Private pension licence = BES lisansı
    Property appraisal licence = Gayrimenkul değerleme lisansı
