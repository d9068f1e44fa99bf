functions: [customer_service]
entries:
  skill: |
    Customer service = Müşteri hizmetleri | customer care
    Customer relations = Müşteri ilişkileri | müşteri ilişkileri yönetimi, client relations, client relationship management, *müşterilerle ilişkiler, *müşteriler ile ilişkiler, customer relationship, client relationship
    Customer support = Müşteri desteği | müşteri destek > customer-service
    Customer experience = Müşteri deneyimi | CX
    Customer success = Müşteri başarısı
    Call centre = Çağrı merkezi | call center, contact center, contact centre > customer-service
    Complaint management = Şikayet yönetimi | *müşteri şikayetleri, *customer complaint, complaint handling
    Inbound calls = Gelen çağrı | inbound, çağrı karşılama, incoming calls
    Outbound calls = Dış arama | outbound
    Live chat = Canlı destek
    After-sales service = Satış sonrası hizmetler | satış sonrası destek, after-sales, *satış sonrası süreçler, *satış sonrası faaliyetler
    Customer retention = Müşteri elde tutma | retention, müşteri tutundurma
    Churn analysis = Müşteri kaybı analizi | churn
    Customer journey = Müşteri yolculuğu | journey mapping
    Voice of the customer = Müşterinin sesi
    Satisfaction surveys = Memnuniyet anketi
    CSAT > satisfaction-surveys
    NPS | net promoter score
    First contact resolution = İlk temasta çözüm | FCR
    Average handling time = Ortalama görüşme süresi | AHT
    SLA | service level agreement
    Call quality monitoring = Çağrı değerlendirme | çağrı dinleme
    Workforce management | WFM
    Escalation management = Eskalasyon yönetimi
    Knowledge base = Bilgi bankası
    Warranty management = Garanti süreçleri | garanti işlemleri
    Guest relations = Misafir ilişkileri
    Patient admission = Hasta kabul | hasta kayıt
    Ticket management = Çağrı kaydı yönetimi | ticketing system, ticket sistemi, *ticketing tool
    Content moderation = İçerik denetimi | içerik moderasyonu
    Trust and safety
    Service advising = Servis danışmanlığı
  tool: |
    Zendesk
    Freshdesk
    ~Intercom
    Genesys
    Avaya
    AloTech
    IVR | sesli yanıt sistemi
    Gainsight
    Salesforce Service Cloud | Service Cloud > salesforce
    Qualtrics
    SurveyMonkey
    Şikayetvar
    Chatbot
    HBYS
    Medula
