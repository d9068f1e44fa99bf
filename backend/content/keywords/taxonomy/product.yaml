functions: [product]
entries:
  field: |
    Stakeholder management = Paydaş yönetimi
    Technical writing = Teknik dokümantasyon | technical documentation
    Use cases = Kullanım senaryoları
  skill: |
    Project management = Proje yönetimi | proje yönetim
    Project planning = Proje planlama | proje planı, project plan, project scheduling, project schedule > project-management
    Programme management = Program yönetimi | program management > project-management
    PMO | proje yönetim ofisi > project-management
    Product management = Ürün yönetimi
    Product ownership = Ürün sahipliği > product-management
    Product development = Ürün geliştirme | Ür-Ge, NPD
    Product strategy = Ürün stratejisi
    Product vision = Ürün vizyonu
    Product roadmap = Ürün yol haritası | roadmap, yol haritası, roadmapping
    Product discovery = Ürün keşfi
    Product analytics = Ürün analitiği
    Product life cycle = Ürün yaşam döngüsü
    Backlog management = Backlog yönetimi | backlog, product backlog
    User stories = Kullanıcı hikayeleri | user story
    Acceptance criteria = Kabul kriterleri
    Business analysis = İş analizi | *iş analistliği
    Requirements analysis = Gereksinim analizi | ihtiyaç analizi, *iş gereksinimleri, gereksinim toplama, requirement analysis, requirements gathering, requirement gathering, requirements elicitation, *gather business requirements, *gathering requirements, *gather requirements
    Requirements management = Gereksinim yönetimi > requirements-analysis
    Process analysis = Süreç analizi | iş süreçleri analizi, business process analysis
    Process modelling = Süreç modelleme | süreç tasarımı, süreç haritalama, process mapping, process modeling, process design, iş akış şeması
    Systems analysis = Sistem analizi | system analysis
    Functional specification = Analiz dokümanı | fonksiyonel analiz, functional analysis
    BRD > functional-specification
    FRD > functional-specification
    PRD | product requirements document
    UAT | kullanıcı kabul testi, user acceptance testing, *user acceptance test, kabul testi, user acceptance, son kullanıcı testi
    Resource planning = Kaynak planlama | resource management, resource allocation
    Scope management = Kapsam yönetimi
    Earned value management = Kazanılmış değer analizi | EVM
    Gantt chart = Gantt şeması | Gantt
    Sprint planning = Sprint planlama > scrum
    Release management = Sürüm yönetimi
    OKR
    A/B testing = A/B testi | A/B test
    Funnel analysis = Huni analizi | funnel analizi
    Cohort analysis = Kohort analizi
    Monetization = Gelir modeli tasarımı
    Technical design = Teknik tasarım
    Solution design = Çözüm tasarımı
    Solution architecture = Çözüm mimarisi
    Impact analysis = Etki analizi
    Technical analysis = Teknik analiz
    Workflow design = İş akışı tasarımı | iş akışı modelleme
    Go-live = Canlıya geçiş | canlıya alma
    User training = Kullanıcı eğitimi
    Project coordination = Proje koordinasyonu | proje takibi
    Project portfolio management = Proje portföy yönetimi
    Stage-Gate
    Software implementation = Yazılım uyarlama | system implementation
    ERP implementation = ERP uyarlama > erp
    Project controls = Proje kontrol
    Project governance = Proje yönetişimi
    Feature prioritization = Özellik önceliklendirme
    Product requirements = Ürün gereksinimleri
    Critical path method = Kritik yol yöntemi | critical path
    Work breakdown structure = İş kırılım yapısı | WBS
  standard: |
    Agile | *çevik metodoloji, *çevik yöntem, *çevik yazılım, *çevik proje yönetimi, *çevik çalışma, *çevik geliştirme
    Scrum > agile
    Kanban
    Scaled Agile | ~SAFe > agile
    Waterfall | şelale modeli
    BPMN
    UML
    PMBOK
  tool: |
    Jira
    Confluence
    Trello
    ^Asana
    Monday.com
    ClickUp
    Wrike
    Smartsheet
    Basecamp
    Redmine
    MS Project | Microsoft Project, ~Project
    Primavera
    Primavera P6 > primavera
    ^Miro
    Lucidchart
    Draw.io
    Bizagi
    Productboard
    Mixpanel
    ^Amplitude
    Pendo
    IBM DOORS | ^DOORS
    Polarion
  certificate: |
    PMP > project-management
    PRINCE2 > project-management
    CAPM
    PMI-ACP > agile
    PSM | Professional Scrum Master > scrum
    CSM | Certified Scrum Master > scrum
    PSPO > scrum
    CSPO > scrum
    CBAP
    BABOK
    IIBA
