functions: [consulting]
entries:
  field: |
    Growth strategy = Büyüme stratejisi | growth strategies
    Corporate strategy = Kurumsal strateji | business strategy, iş stratejisi
    Digital transformation = Dijital dönüşüm
  skill: |
    Strategic planning = Stratejik planlama | stratejik plan
    Management consulting = Yönetim danışmanlığı
    Strategy consulting = Strateji danışmanlığı > management-consulting
    Business case = İş gerekçesi
    Business planning = İş planı hazırlama | business plan
    Business model design = İş modeli tasarımı | business model canvas
    Market sizing = Pazar büyüklüğü tahmini
    Market entry = Pazar giriş analizi
    Benchmarking = Kıyaslama analizi | benchmark
    SWOT analysis = SWOT analizi | SWOT
    PESTLE | PESTEL
    Five forces = Beş güç analizi
    Value chain analysis = Değer zinciri analizi
    Gap analysis = Boşluk analizi | gap analizi
    Fit-gap > gap-analysis
    Cost-benefit analysis = Fayda maliyet analizi | maliyet fayda analizi
    Operating model design = Operasyon modeli tasarımı | target operating model
    Change management = Değişim yönetimi | değişiklik yönetimi
    Restructuring = Yeniden yapılandırma
    Post-merger integration = Birleşme sonrası entegrasyon
    Balanced scorecard = Kurumsal karne
    Innovation management = İnovasyon yönetimi
    Workshop facilitation = Çalıştay yönetimi
    Presentation preparation = Sunum hazırlama | executive presentation, yönetim sunumu
    ESG
    Sustainability reporting = Sürdürülebilirlik raporlaması | sürdürülebilirlik raporu > sustainability
    Carbon footprint = Karbon ayak izi | carbon accounting
    Life cycle assessment = Yaşam döngüsü analizi | LCA
    TÜBİTAK projects = TÜBİTAK projeleri
    TEYDEB > tubitak-projects
    KOSGEB
    EU projects = AB projeleri
    Horizon Europe > eu-projects
    Horizon 2020 > eu-projects
    R&D incentives = Ar-Ge teşvikleri | *5746
    Grant writing = Proje yazımı | project writing
    Literature review = Literatür taraması
    Policy analysis = Politika analizi
    Corporate development
  tool: |
    think-cell
    Euromonitor
    Statista
    Celonis
    Signavio
    ^ARIS
  standard: |
    ^GRI
    TSRS
    CSRD
    CBAM = SKDM
    CDP
    EcoVadis
    EFQM
    ISO 14064
    ADKAR > change-management
  certificate: |
    Prosci
