functions: []
entries:
  skill: |
    Medical terminology = Tıbbi terminoloji | medikal terminoloji
    Medical coding = Tıbbi kodlama | clinical coding, klinik kodlama
    Medical records = Tıbbi kayıt | medical record, hasta dosyası, patient record, tıbbi dokümantasyon
    Medical billing = Medikal muhasebe | hasta faturalama, medikal faturalama > invoicing
    Prior authorization = Provizyon işlemleri | pre-authorization
    Health information management = Sağlık bilgi yönetimi
    Anatomy = Anatomi
    Physiology = Fizyoloji
    Pharmacology = Farmakoloji
    Pathology = Patoloji
    Toxicology = Toksikoloji
    Biochemistry = Biyokimya
    Molecular biology = Moleküler biyoloji
    Cell culture = Hücre kültürü
    Radiology = Radyoloji > medical-imaging
    Medical imaging = Tıbbi görüntüleme
    Oncology = Onkoloji
    Cardiology = Kardiyoloji
    Dialysis = Diyaliz
    Haemodialysis = Hemodiyaliz > dialysis
    Anaesthesia = Anestezi | anesthesia
    Physiotherapy = Fizyoterapi | physical therapy, fizik tedavi
    Psychotherapy = Psikoterapi
    Cognitive behavioural therapy = Bilişsel davranışçı terapi | cognitive behavioral therapy > psychotherapy
    Patient triage = Triyaj
    Phlebotomy = Kan alma
    Wound care = Yara bakımı
    Wound dressing = Pansuman > wound-care
    Infection control = Enfeksiyon kontrolü
    Medication administration = İlaç uygulama
    Patient safety = Hasta güvenliği
    Clinical monitoring = Klinik izlem
    Medical writing = Medikal yazarlık
    Health economics = Sağlık ekonomisi
    Pharmacoeconomics = Farmakoekonomi > health-economics
    Bioequivalence = Biyoeşdeğerlik
    Public health = Halk sağlığı
    Population health > public-health
    Community health = Toplum sağlığı > public-health
    Epidemiology = Epidemiyoloji
    Biostatistics = Biyoistatistik
    Health informatics = Sağlık bilişimi
    Clinical informatics = Klinik bilişim > health-informatics
    Managed care
    Utilization review | utilization management
    Case management = Vaka yönetimi
    Care coordination
    Patient education = Hasta eğitimi
    Drug development = İlaç geliştirme
  tool: |
    Clinical information system = Klinik bilgi sistemi
    PACS
    CTMS
    eTMF
    Medidata
    REDCap
    e-Nabız
    MHRS
    Electronic health records = Elektronik sağlık kaydı | EHR, electronic health record, electronic medical record, EMR system
    ~Epic
    Cerner
    athenahealth
    Athena Practice > athenahealth
  standard: |
    ICD-10
    ICD-10-CM > icd-10
    DRG
    SNOMED
    MedDRA
    DICOM
    HIPAA
    JCI
    Good clinical practice = İyi klinik uygulamaları
    ICH-GCP > good-clinical-practice
    Health quality standards = Sağlıkta kalite standartları | ^SKS
    Health Implementation Communique = Sağlık Uygulama Tebliği
    CPT coding | CPT code
    HCPCS
    HEDIS
    NCQA
  certificate: |
    Basic life support = Temel yaşam desteği | BLS > cpr
    CPR
    ACLS
    CPHQ
