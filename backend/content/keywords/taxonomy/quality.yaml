functions: [engineering, operations]
entries:
  skill: |
    Quality management system = Kalite yönetim sistemi | kalite yönetimi, *kalite sistemleri, quality management, *quality system, QMS, KYS
    Total quality management = Toplam kalite > quality-management-system
    Integrated management system = Entegre yönetim sistemi
    Quality control = Kalite kontrol
    Quality assurance = Kalite güvence | ^QA
    Supplier quality = Tedarikçi kalitesi
    Quality audit = İç tetkik | kalite denetimi
    Process audit = Proses denetimi > quality-audit
    Root cause analysis = Kök neden analizi | *kök neden, *kök sebep, *root cause
    Corrective action = Düzeltici ve önleyici faaliyet | DÖF, ^CAPA, düzeltici faaliyet, düzeltici önleyici faaliyet, corrective and preventive action
    8D
    5 Whys = 5 neden analizi | 5 Why
    Fishbone diagram = Balık kılçığı | Ishikawa
    Pareto analysis = Pareto
    FMEA
    PFMEA > fmea
    DFMEA > fmea
    APQP
    PPAP
    SPC | istatistiksel proses kontrol, statistical process control
    MSA
    Control plan = Kontrol planı
    Design of experiments = Deney tasarımı | ^DOE, experimental design, experiment design
    Calibration = Kalibrasyon
    Metrology = Ölçüm aletleri | ölçü aletleri, ölçüm cihazları
    Calipers = Kumpas > metrology
    Micrometer = Mikrometre > metrology
    Non-destructive testing = Tahribatsız muayene | NDT
    Process validation = Validasyon
    Method validation = Metot validasyonu
    Risk assessment = Risk değerlendirme | risk analizi, risk analysis
    Occupational health and safety = İş sağlığı ve güvenliği | İSG, iş güvenliği, OHS, health and safety, *işçi sağlığı ve iş güvenliği, *iş sağlığı güvenliği
    HSE | EHS > occupational-health-and-safety
    Emergency planning = Acil durum planı
    Environmental management = Çevre yönetimi
    Environmental legislation = Çevre mevzuatı > environmental-management
    Environmental management system = Çevre yönetim sistemi > environmental-management
    Waste management = Atık yönetimi
    Wastewater treatment = Atık su arıtma
    Water treatment = Su arıtma
    Food safety = Gıda güvenliği
    Microbiological analysis = Mikrobiyolojik analiz
    Chemical analysis = Kimyasal analiz
    Formulation = Formülasyon
    Stability testing = Stabilite testi
    Clinical research = Klinik araştırma | clinical trial
    Pharmacovigilance = Farmakovijilans
    Working at height = Yüksekte çalışma | *yüksekte ve iskele
    Accident investigation = Kaza araştırması
    Permit to work = İş izin sistemi
    Incoming inspection = Girdi kontrol | giriş kalite kontrol > quality-control
    Final inspection = Final kontrol > quality-control
    Nonconformity management = Uygunsuzluk yönetimi | nonconformance, nonconformity
    Traceability = İzlenebilirlik
    Sampling = Numune alma
    Laboratory testing = Laboratuvar analizi | laboratuvar testi
    Measurement uncertainty = Ölçüm belirsizliği
    Sanitation = Sanitasyon
    Sensory analysis = Duyusal analiz
    Emission measurement = Emisyon ölçümü
    Dissolution testing = Dissolüsyon
    Environmental impact assessment = ^ÇED
    HAZOP
    Cleaning validation = Temizlik validasyonu
    Change control = Değişiklik kontrolü
    Technology transfer = Teknoloji transferi | tech transfer
    Equipment qualification = Kalifikasyon
    Quality improvement = Kalite iyileştirme
    Hygiene rules = Hijyen kuralları | hijyen standartları, hygiene standards
    First article inspection = İlk ürün muayenesi
    Process capability = Proses yeterliliği
    Cpk > process-capability
    Quality planning = Kalite planlama
    Lockout-tagout = Etiketleme ve kilitleme | LOTO
    Safety audit = İSG denetimi
  tool: |
    Minitab
    CMM
    SAP QM | *QM modülü, ~QM > sap
    HPLC
    GC-MS > gc
    FTIR
    PCR
    LIMS
    ÜTS
    Height gauge = Mihengir > metrology
    Spectrophotometer = Spektrofotometre
    UV-Vis > spectrophotometer
    ^ICP
    ICP-OES > icp
    ICP-MS > icp
    ~GC | gaz kromatografisi
    ^AAS
    LC-MS
    NGS
    XRD | X-ışını kırınımı, X-ray diffraction
    XRF
    AFM | atomik kuvvet mikroskobu
    Electron microscope = Elektron mikroskobu
    TGA
    DSC
    NMR
  standard: |
    ISO 9001 | *9001 > quality-management-system
    ISO 14001 | *14001
    ISO 45001 | *45001
    OHSAS 18001 | OHSAS
    ISO 50001 | *50001
    ISO 22000
    ISO 13485 | *13485
    ISO 17025 | *17025
    ISO 10002 | *10002
    ISO 22716
    ISO 31000
    IATF 16949 | *16949, IATF > quality-management-system
    VDA
    VDA 6.3 > vda
    AS9100
    FSSC 22000 | FSSC
    HACCP
    BRC | BRCGS
    GMP | iyi üretim uygulamaları
    cGMP > gmp
    GLP
    MDR
    FDA
    ^REACH
    RoHS
    OEKO-TEX
    GOTS
    Sedex
    SMETA > sedex
    BSCI
    Turkish Food Codex = Türk Gıda Kodeksi > food-legislation
    Food legislation = Gıda mevzuatı
    Occupational safety legislation = İSG mevzuatı | *6331, iş sağlığı ve güvenliği mevzuatı, iş güvenliği mevzuatı > occupational-health-and-safety
    ISO 17020
    ISO 14971
    GAMP
    Halal certification = Helal belgesi | ~Helal
    GxP
    Good distribution practice = İyi dağıtım uygulamaları | ~GDP
    Medical Device Directive = Tıbbi Cihaz Direktifi | 93/42/EEC, MDD
  certificate: |
    Lead auditor = Baş denetçi sertifikası | baş tetkikçi
    Safety specialist licence = İş güvenliği uzmanlığı | İSG uzmanlığı, iş güvenliği uzmanlık belgesi > occupational-safety-certificate
    Occupational safety certificate = İSG sertifikası | iş güvenliği sertifikası, İSG belgesi > occupational-health-and-safety
    NEBOSH
    Environmental officer licence = Çevre görevlisi belgesi
    IOSH
    IRATA
    SPRAT
    Internal auditor certificate = İç tetkikçi
    Journeyman certificate = Kalfalık belgesi
