functions: [legal]
entries:
  skill: |
    Contract management = Sözleşme yönetimi | kontrat yönetimi, *sözleşme süreçleri, sözleşme takibi, contract administration, *tedarikçi sözleşmesi, *sözleşmelerin takibi
    Contract drafting = Sözleşme hazırlama | sözleşmelerin hazırlanması, sözleşmeleri hazırlama, *drafting contracts
    Contract review = Sözleşme inceleme | *sözleşmelerin incelenmesi
    Contract negotiation = Sözleşme müzakeresi > negotiation
    Contract law = Sözleşmeler hukuku | sözleşme hukuku
    Commercial law = Ticaret hukuku | business law
    Corporate law = Şirketler hukuku
    Law of obligations = Borçlar hukuku | Borçlar Kanunu
    Enforcement and bankruptcy law = İcra ve iflas hukuku | icra iflas, icra hukuku
    Enforcement proceedings = İcra takibi | icra takipleri, *icra dosyası, icra işlemleri > enforcement-and-bankruptcy-law
    Competition law = Rekabet hukuku | antitrust
    Consumer law = Tüketici hukuku
    Consumer arbitration committee = Tüketici hakem heyeti > consumer-law
    Administrative law = İdare hukuku
    Criminal law = Ceza hukuku
    Civil law = Medeni hukuk
    Family law = Aile hukuku
    Inheritance law = Miras hukuku
    Real estate law = Gayrimenkul hukuku
    Tenancy law = Kira hukuku
    Insurance law = Sigorta hukuku
    Banking law = Banka hukuku | bankacılık hukuku
    Energy law = Enerji hukuku
    Maritime law = Deniz hukuku | deniz ticaret hukuku
    IT law = Bilişim hukuku
    Health law = Sağlık hukuku
    Tax litigation = Vergi hukuku
    International law = Uluslararası hukuk
    Zoning law = İmar mevzuatı | imar hukuku, land use law
    Intellectual property = Fikri mülkiyet | fikri ve sınai, fikri haklar
    Industrial property rights = Sınai mülkiyet > intellectual-property
    Trademark registration = Marka tescili | trademark
    Patents = Patent
    Litigation = Dava takibi | *dava süreçleri, *dava dosyası, dava yönetimi, *dava
    Court hearings = Duruşma > litigation
    Arbitration = Tahkim
    Mediation = Arabuluculuk
    Dispute resolution = Uyuşmazlık çözümü
    Legal research = Hukuki araştırma | içtihat
    Legal advice = Hukuki danışmanlık | hukuk danışmanlığı
    Legal opinions = Hukuki görüş | legal opinion > legal-advice
    Pleadings = Dilekçe yazımı | dilekçe
    Legal notices = İhtarname
    Corporate governance = Kurumsal yönetim
    General assembly procedures = Genel kurul
    Compliance = Mevzuata uyum | regulatory compliance, yasal uyum, mevzuat uyumu, uyum yönetimi, uyum programı
    AML | anti-money laundering, *kara para
    KYC | know your customer, müşterini tanı
    Sanctions compliance = Yaptırım uyumu | economic sanctions, international sanctions
    Sanctions screening = Yaptırım taraması > sanctions-compliance
    Anti-corruption = Yolsuzlukla mücadele | anti-bribery
    Regulatory affairs = Ruhsatlandırma
    Data privacy = Veri gizliliği | data protection, veri koruma
    Export controls = İhracat kontrolü | export control
    Legal notification = Tebligat
    Attachment proceedings = Haciz
    Trade registry procedures = Ticaret sicil işlemleri
    Legal collection = Yasal takip | hukuki takip
    Financial crime = Mali suçlar
    Internal investigations = İç soruşturma
    Capital markets law = Sermaye piyasası hukuku
    Immigration law = Yabancılar hukuku
    Transaction monitoring = İşlem izleme
    Estate planning = Miras planlama
    Probate = Veraset işlemleri > inheritance-law
    Environmental law = Çevre hukuku
    Construction law = İnşaat hukuku
    Legal writing = Hukuki yazım | legal drafting, legal memoranda
    Document review = Doküman inceleme
    Joint ventures = Ortak girişim
  standard: |
    KVKK | kişisel verilerin korunması, *6698, PDPL > data-privacy
    VERBİS > kvkk
    GDPR > data-privacy
    MASAK > aml
    FATCA
    PSD2
    Public procurement law = Kamu ihale mevzuatı | Kamu İhale Kanunu, *4734
    Healthcare regulations = Sağlık mevzuatı
    EPDK
    FCPA > anti-corruption
    ITAR > export-controls
    Turkish Commercial Code = Türk Ticaret Kanunu | TTK > commercial-law
  tool: |
    UYAP
    MERSİS
    ^KEP
    UETS
    Lexpera
    Westlaw
    LexisNexis
    İcraPro
    OneTrust
  certificate: |
    Bar admission = Avukatlık ruhsatı
    Bar registration = Baro kaydı | *baroya kayıtlı > bar-admission
    CAMS | ACAMS
    CIPP
