functions: [accounting, finance]
entries:
  field: |
    Accounting = Muhasebe
    Audit = Denetim | auditing
  skill: |
    General ledger = Genel muhasebe | general accounting, financial accounting, finansal muhasebe, defteri kebir > accounting
    Bookkeeping = Ön muhasebe | pre-accounting > accounting
    Cost accounting = Maliyet muhasebesi > accounting
    Management accounting = Yönetim muhasebesi | managerial accounting > accounting
    Inflation accounting = Enflasyon muhasebesi | enflasyon düzeltmesi > accounting
    IAS 29 = TMS 29 > inflation-accounting
    Construction accounting = İnşaat muhasebesi > accounting
    Foreign trade accounting = Dış ticaret muhasebesi > accounting
    Journal entries = Muhasebe kayıtları | muhasebe kaydı, yevmiye kaydı, yevmiye kayıtları, muhasebe fişi, mahsup fişi, journal entry, accounting entries, accounting record > accounting
    Trial balance = Mizan
    Month-end close = Ay sonu kapanışı | dönem sonu işlemleri, aylık kapanış, dönem sonu kapanış, dönem kapanışı, *kapanış işlemleri, *kapanış süreçleri, mali kapanış, finansal kapanış, month-end closing, monthly closing, monthly close, financial close, financial closing, period-end close, *closing process, *ay kapama, *ay sonu işlemleri, *quarter close, *quarter-end close, *quarterly close
    Year-end close = Yıl sonu kapanış | yıllık kapanış, year-end closing
    Reconciliation = Mutabakat | hesap mutabakatı, account reconciliation, *reconciled, *reconcile
    Current account reconciliation = Cari mutabakat | cari hesap mutabakatı > reconciliation
    Bank reconciliation = Banka mutabakatı > reconciliation
    Current accounts = Cari hesap | cari hesap takibi, cari takip, *cari işlemler, *cari kayıt
    Accounts payable = Borç hesapları | account payable, payables, satıcı hesapları
    Accounts receivable = Alacak takibi | alacak yönetimi, account receivable, receivables, *alacak takip, *vadesi geçen alacaklar
    Collections = Tahsilat | tahsilat takibi, tahsilat yönetimi, debt collection, cash collection, *tahsil edilmesi
    Payment processing = Ödeme takibi | ödeme işlemleri
    Payment planning = Ödeme planlaması | ödeme planı > payment-processing
    Invoicing = Fatura | faturalama, faturalandırma, fatura kesme, fatura takibi, fatura işlemleri, *invoice, billing, *satış faturası
    Invoice verification = Fatura kontrolü > invoicing
    Waybill = İrsaliye | delivery note
    Bank transactions = Banka işlemleri | banka hareketleri, banka kayıtları, banka ekstresi, banka takibi, *bankacılık işlemleri
    Cash handling = Kasa işlemleri | kasa takibi, kasa yönetimi, kasa hareketleri
    Petty cash = Küçük kasa > cash-handling
    Cheques and notes = Çek senet | çek ve senet, çek takibi
    Fixed assets = Sabit kıymet | duran varlık, fixed asset
    Depreciation = Amortisman
    Accruals = Tahakkuk | accrual
    Expense management = Masraf yönetimi | masraf takibi, masraf formu, expense report
    Intercompany accounting = Grup içi işlemler | intercompany
    Tax returns = Beyanname | vergi beyannamesi, tax return, tax declaration, tax filing, *beyannamelerin hazırlanması, tax preparation
    VAT = KDV | katma değer vergisi
    VAT refund = KDV iadesi | KDV iade > vat
    Withholding tax = Muhtasar | stopaj, WHT
    MUHSGK > withholding-tax
    Corporate tax = Kurumlar vergisi | corporate income tax
    Provisional tax = Geçici vergi
    Income tax = Gelir vergisi
    Stamp duty = Damga vergisi | stamp tax
    Special consumption tax = ÖTV
    VAT withholding = Tevkifat > vat
    Tax planning = Vergi planlaması
    Tax audit = Vergi denetimi | vergi incelemesi > audit
    Full tax certification = Tam tasdik > tax-audit
    Transfer pricing = Transfer fiyatlandırması
    BA-BS forms = BA-BS | BA ve BS
    Statutory reporting = Yasal raporlama | regulatory reporting > reporting
    Statutory books = Yasal defterler
    Internal audit = İç denetim | internal auditing > audit
    External audit = Bağımsız denetim | independent audit, statutory audit > audit
    Internal control = İç kontrol
    Financial audit = Mali denetim | finansal denetim > audit
    Forensic accounting = Adli muhasebe
    Progress payment = Hakediş | *hak ediş
    Expense vouchers = Gider pusulası
    Income and expense tracking = Gelir gider takibi
    Inventory accounting = Stok muhasebesi > accounting
    Deferred tax = Ertelenmiş vergi
    Chart of accounts = Hesap planı
    Risk-based auditing = Risk odaklı denetim > audit
    Bank inspection = Teftiş > audit
    Operational audit = Operasyonel denetim > audit
    Store audit = Mağaza denetimi > audit
    Ageing analysis = Yaşlandırma | aging analysis, aging report, ageing report
    Fund accounting = Fon muhasebesi > accounting
    Lease accounting = Kiralama muhasebesi > accounting
    Record-to-report | R2R
    Credit control = Alacak risk kontrolü
    Control testing = Kontrol testi | controls testing > internal-control
    Audit planning = Denetim planı | audit plan
    Tax accounting = Vergi muhasebesi
    Tax provision = Vergi karşılığı > tax-accounting
    Project accounting = Proje muhasebesi
    Revenue accounting = Gelir muhasebesi
    Hedge accounting = Riskten korunma muhasebesi
    Indirect tax = Dolaylı vergi
    Cost allocation = Maliyet dağıtımı
    Cash application = Tahsilat eşleştirme
    Account analysis = Hesap analizi
  tool: |
    e-Invoice = e-Fatura | e-invoicing, elektronik fatura > invoicing
    e-Archive = e-Arşiv | e-Arşiv fatura
    e-Ledger = e-Defter
    e-Waybill = e-İrsaliye > waybill
    e-Declaration = e-Beyanname > tax-returns
    e-Transformation = e-Dönüşüm
    Luca
    ~Zirve
    ^ETA
    ETA SQL > eta
    ^Orka
    Datasoft
    ~Paraşüt
    ~Vega
    QuickBooks
    Xero
    ~Sage
    CaseWare
    TeamMate Audit
    Luca Koza > luca
    e-Receipt = e-SMM
    Mikro Müşavir > mikro
    Sage Intacct | Intacct > sage
  standard: |
    Tax legislation = Vergi mevzuatı | *vergi kanunları, mali mevzuat, *vergi uygulamaları, *tax regulation, tax law, taxation
    Tax compliance = Vergi uyumu > tax-legislation
    Tax Procedure Law = VUK | Vergi Usul Kanunu > tax-legislation
    Uniform chart of accounts = Tek düzen hesap planı | *tek düzen muhasebe, TDHP
    Turkish Accounting Standards = TMS | Türkiye Muhasebe Standartları, Turkish GAAP
  certificate: |
    SMMM | serbest muhasebeci mali müşavir, mali müşavirlik belgesi, mali müşavirlik ruhsatı
    CPA | certified public accountant
    YMM
    ^CIA | certified internal auditor
    CFE
    CRMA
    KGK licence = Bağımsız denetçi belgesi
