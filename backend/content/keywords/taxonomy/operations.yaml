functions: [operations]
entries:
  field: |
    Team management = Ekip yönetimi | people management, takım yönetimi, *ekip yönetme
    Process management = Süreç yönetimi | BPM, business process management
    Continuous improvement = Sürekli iyileştirme
  skill: |
    Operations management = Operasyon yönetimi
    Process improvement = Süreç iyileştirme | süreç geliştirme, süreç optimizasyonu, process optimization, proses iyileştirme, proses optimizasyonu
    Operational excellence = Operasyonel mükemmellik
    Administrative affairs = İdari işler
    Office management = Ofis yönetimi | office administration
    Facility management = Tesis yönetimi | facilities management, bina yönetimi
    Executive assistance = Yönetici asistanlığı > secretarial-work
    Secretarial work = Sekreterlik | sekreterya
    Calendar management = Ajanda yönetimi | takvim yönetimi, ajanda takibi, randevu takibi, randevu planlama, diary management, appointment scheduling
    Travel arrangements = Seyahat organizasyonu | seyahat planlama, travel management
    Meeting organization = Toplantı organizasyonu
    Business correspondence = Resmi yazışma | ticari yazışma, yazışma kuralları
    Document management = Doküman yönetimi | evrak takibi, belge yönetimi, evrak yönetimi, document control
    Archiving = Arşivleme | dosyalama, arşiv yönetimi, arşiv, filing system
    Data entry = Veri girişi
    Touch typing = On parmak klavye | 10 parmak
    F keyboard = F klavye
    Switchboard = Telefon santrali
    Front office = Ön büro | resepsiyon
    Reservations = Rezervasyon
    Ticketing = Biletleme
    Visa procedures = Vize işlemleri
    Housekeeping = Kat hizmetleri
    Food and beverage management = Yiyecek içecek yönetimi | F&B
    Shift planning = Vardiya planlama | vardiya planı
    Subcontractor management = Taşeron yönetimi | alt yüklenici yönetimi
    Field operations = Saha operasyonları | saha yönetimi
    Asset tracking = Demirbaş takibi | zimmet
    Business continuity = İş sürekliliği
    Crisis management = Kriz yönetimi
    Standard operating procedures = Standart operasyon prosedürleri | SOP
    Translation = Çeviri | tercüme
    Staff management = Personel yönetimi
    Hotel management = Otel yönetimi
    Restaurant management = Restoran yönetimi
    Menu planning = Menü planlama
    Banqueting = Banket
    Defensive driving = İleri sürüş teknikleri
    Classroom management = Sınıf yönetimi
    Curriculum development = Müfredat geliştirme
    Educational assessment = Ölçme ve değerlendirme | ölçme değerlendirme
    Educational technology = Eğitim teknolojileri
    Patient care = Hasta bakımı
    Intensive care = Yoğun bakım
    Sterilization = Sterilizasyon
    Document registration = Evrak kayıt | gelen giden evrak, evrak kaydı
    Records management = Kayıt yönetimi
    Minute taking = Toplantı tutanağı | meeting minutes
    Process documentation = Süreç dokümantasyonu
    Administrative support = İdari destek
    Property management = Mülk yönetimi
    Lease administration = Kira yönetimi | lease management
    Word processing = Kelime işlem
  tool: |
    Opera PMS | ~Opera
    Fidelio
    ~Elektra
    ElektraWeb > elektra
    Sedna
    Amadeus
    ~Galileo
    ~Sabre
    QDMS
    M-Files
    Arvento
    ~Micros
    Sejour
    OnQ
    Apsiyon
  certificate: |
    Private security licence = Özel güvenlik kimlik kartı | *5188
    First aid = İlk yardım
    MYK certificate = Mesleki yeterlilik belgesi | MYK
    Master craftsman certificate = Ustalık belgesi
    Teaching certificate = Pedagojik formasyon | *formasyon
    Hygiene certificate = Hijyen belgesi | hijyen sertifikası
