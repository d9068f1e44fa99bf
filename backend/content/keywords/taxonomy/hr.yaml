functions: [hr]
entries:
  field: |
    Human resources = İnsan kaynakları
  skill: |
    Recruitment = İşe alım | seçme ve yerleştirme, seçme yerleştirme, *işe alma, recruiting, talent acquisition, *personel alımı, yetenek kazanımı > human-resources
    Technical recruitment = Teknik işe alım | IT recruitment, tech recruitment, technical recruiting, BT işe alım > recruitment
    High-volume recruitment = Toplu işe alım | mass recruitment > recruitment
    Executive search = Üst düzey işe alım | headhunting > recruitment
    Campus recruitment = Kampüs işe alım > recruitment
    Candidate sourcing = Aday araştırma | aday arama, talent sourcing, *aday havuzu
    Candidate screening = Aday tarama | CV tarama, özgeçmiş tarama, CV screening, resume screening, *screening resumes, *screening candidates, *screen resumes
    Interviewing = Mülakat | mülakat teknikleri, *interview technique, *conduct interviews, *conducting interviews
    Competency-based interviewing = Yetkinlik bazlı mülakat | competency-based interview > interviewing
    Assessment centre = Değerlendirme merkezi | assessment center
    Personality inventories = Kişilik envanteri > psychometric-tests
    Psychometric tests = Psikometrik test | psychometric test
    Onboarding = Oryantasyon
    Payroll = Bordro | bordrolama, maaş hesaplama, ücret hesaplama
    Personnel administration = Özlük | özlük işleri, özlük işlemleri, *özlük dosyası, personnel affairs, *personnel file
    Timekeeping = Puantaj | time and attendance
    Entry and exit procedures = İşe giriş çıkış işlemleri | işe giriş çıkış, işe giriş ve çıkış, işe giriş ve işten çıkış
    Offboarding
    Severance pay = Kıdem ve ihbar tazminatı | kıdem tazminatı, ihbar tazminatı, kıdem ihbar
    Leave management = İzin takibi | izin yönetimi
    Employment incentives = SGK teşvikleri | istihdam teşvikleri > sgk
    Performance management = Performans yönetimi | performans değerlendirme, performans yönetim sistemi, *performans sistemi, performance appraisal, performance evaluation, *performance review
    Talent management = Yetenek yönetimi
    Talent development = Yetenek gelişimi > talent-management
    Career management = Kariyer yönetimi | kariyer planlama, career planning
    Succession planning = Yedekleme planlaması
    Learning and development = Eğitim ve gelişim | eğitim gelişim, eğitim planlama, eğitim yönetimi, eğitim planı, eğitim organizasyonu, training and development, L&D, *training plan
    Training needs analysis = Eğitim ihtiyaç analizi | *training needs > learning-and-development
    Instructional design = Eğitim tasarımı | öğretim tasarımı
    E-learning = E-öğrenme
    Compensation and benefits = Ücret ve yan haklar yönetimi | C&B, total rewards
    Compensation management = Ücret yönetimi > compensation-and-benefits
    Job evaluation = İş değerleme | job grading, kademelendirme
    Workforce planning = İş gücü planlama | headcount planning, manpower planning
    Staffing norms = Norm kadro > workforce-planning
    Organizational development = Organizasyonel gelişim
    Organizational design = Organizasyon tasarımı | organization design > organizational-development
    Employee relations = Çalışan ilişkileri
    Employee engagement = Çalışan bağlılığı | *çalışan bağlılık
    Employee experience = Çalışan deneyimi
    Employer branding = İşveren markası | employer brand
    Industrial relations = Endüstriyel ilişkiler | sendikal ilişkiler, labor relations, labour relations
    Collective bargaining = Toplu iş sözleşmesi
    HR analytics = İK analitiği | people analytics, İK metrikleri, HR metrics
    HR business partnering = İK iş ortaklığı | HRBP
    Internal communications = İç iletişim | internal communication
    Competency modelling = Yetkinlik modeli | competency framework
    Leadership development = Liderlik gelişimi
    Exit interviews = Çıkış mülakatı
    Work permits = Çalışma izni işlemleri
    Global mobility
    Reference checks = Referans kontrolü | reference check
    Job analysis = Görev tanımı hazırlama | *görev tanımlarının hazırlanması, *görev tanımlarının oluşturulması
    Blue-collar recruitment = Mavi yaka işe alım > recruitment
    Disciplinary procedures = Disiplin süreçleri
    Employee satisfaction = Çalışan memnuniyeti
    HR operations = İK operasyonları
    Turnover analysis = Personel devir analizi | turnover analizi
    Salary benchmarking = Ücret araştırması
    Candidate experience = Aday deneyimi > recruitment
    Talent mapping = Yetenek haritalama
    HR policies = İK politikaları | HR policy
    Benefits administration = Yan haklar uygulaması | yan haklar yönetimi
    Employee development = Çalışan gelişimi
    Training delivery = Eğitim sunumu
    Adult learning = Yetişkin eğitimi
  tool: |
    SAP HR | SAP HCM, SAP İK > sap, hris
    SAP Payroll > sap-hr, payroll
    SuccessFactors | SAP SuccessFactors > hris
    ^Workday > hris
    Oracle HCM > hris
    PeopleSoft > hris
    HRIS | HRMS, İK yazılımı
    BambooHR > hris
    Kolay İK > hris
    Logo Bordro | Bordro Plus > logo, payroll
    PDKS | personel devam kontrol sistemi
    Applicant tracking system = Aday takip sistemi | ATS
    LinkedIn Recruiter
    ~Greenhouse
    ~Lever
    Taleo
    HRPeak
    LMS | learning management system
    Moodle > lms
    Articulate Storyline
    ^Hogan
    ^DISC
    Korn Ferry Hay | Hay metodolojisi
    Mercer IPE
    ~ADP
    UKG
    Personio
    Paylocity
    Paycom
    Dayforce
    iCIMS
    SmartRecruiters
    Teamtailor
    HiBob
  standard: |
    Labour law = İş hukuku | İş Kanunu, *4857, çalışma mevzuatı, iş mevzuatı, labor law, employment law, labor legislation
    SGK | SGK mevzuatı, SGK işlemleri, sosyal güvenlik mevzuatı, sosyal güvenlik, SSK, *5510, social security
    e-Bildirge > sgk
    ADDIE
    SCORM
  certificate: |
    SHRM
    CIPD
    PHR
    SPHR
    ICF coaching = ICF koçluk | ICF
    Train the trainer = Eğiticinin eğitimi
