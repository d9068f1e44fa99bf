# A topic sets how its questions are graded. `terms` show that an answer addresses it; lexicon/tr.yaml explains the syntax.
introduction:
  kind: introduction
  label: { tr: Tanışma, en: Introduction }
  terms:
    tr: yıl*, mezun*, deneyim*, tecrübe*, kariyer*, çalış*, uzman*, okudum, staj*, görev*, sorumlu*
    en: year*, graduat*, experience*, career*, work*, studied, intern*, role*, background, degree, job*
motivation:
  kind: motivation
  label: { tr: Motivasyon, en: Motivation }
  terms:
    tr: isti*, şirket*, pozisyon*, rol*, ilan*, kariyer*, ilgi*, başvur*, katkı*, fırsat*, arıyor*, firma*, siz*
    en: want*, compan*, position*, role*, posting, career*, interest*, appl*, contribut*, opportunit*, join*, your, job*
career-goal:
  kind: motivation
  label: { tr: Kariyer hedefi, en: Career goal }
  terms:
    tr: isti*, hedef*, yıl*, kariyer*, plan*, uzman*, yönet*
    en: want*, goal*, year*, career*, plan*, aim*, lead*
salary:
  kind: salary
  label: { tr: Maaş beklentisi, en: Salary expectation }
  terms:
    tr: maaş*, ücret*, beklenti*, bekliyor*, net, brüt*, paket*, yan hak*, teklif*, rakam*, aralı*, band*, bant*, para*, uygun gör*, verirse*, istiyor*, düşünüyor*, civar*
    en: salar*, pay*, expect*, net, gross, package*, benefit*, offer*, figure*, range*, compensation, money, looking for, fair, base, a month, per month, number
achievement:
  isOpenEnded: true
  label: { tr: Başarı, en: Achievement }
  terms:
    tr: başar*, gurur*, sonuç*, sonuc*, hedef*, kazan*, artır*, arttı*, düşür*, düştü*, indi*, tasarruf*, ödül*, proje*, güçlü*, geriledi*, yüksel*, azal*, yüzde
    en: achiev*, proud*, result*, target*, goal*, won, increas*, reduc*, cut, saved, grew, award*, project*, strength*, deliver*, fell, rose, dropped, improv*, percent
persuasion:
  label: { tr: İkna, en: Persuasion }
  terms:
    tr: ikna*, itiraz*, karşı, onay*, kabul*, öner*, sundum, sunum*, gösterdim, anlattım, diren*, destek*, savun*, razı
    en: convinc*, persua*, object*, oppos*, approv*, agree*, propos*, present*, showed, resist*, buy in, push*, sceptic*, skeptic*, signed off, accept*
problem-solving:
  isOpenEnded: true
  label: { tr: Problem çözme, en: Problem solving }
  terms:
    tr: sorun*, problem*, çöz*, neden*, kayna*, hata*, analiz*, incele*, buldum, tespit*, düzelt*, gecik*, zor*
    en: problem*, issue*, solv*, cause*, error*, analy*, investigat*, found, fix*, trac*, delay*, challeng*, resolv*, identif*
pressure:
  label: { tr: Baskı altında çalışma, en: Working under pressure }
  terms:
    tr: yetiş*, teslim*, acil*, süre*, öncelik*, takvim*, zamanında, baskı*, kriz*, yoğun*, gecik*, kala, içinde, son tarih*, plan*
    en: deadline*, deliver*, urgent*, priorit*, schedul*, on time, pressure*, crisis, behind, delay*, late, within, due, early, ahead, plan*
improvement:
  label: { tr: Süreç iyileştirme, en: Process improvement }
  terms:
    tr: süre*, iyileş*, otomat*, otomas*, hızlan*, kısal*, azal*, verim*, elle, manuel*, indi*, düşür*, düştü*, şablon*, artır*
    en: process*, improv*, automat*, faster, shorten*, reduc*, efficien*, manual*, by hand, cut, redesign*, template*, streamlin*, dropped, fell
conflict:
  label: { tr: Çatışma yönetimi, en: Handling conflict }
  terms:
    tr: anlaş*, çatış*, tartış*, görüş*, itiraz*, karşı, gergin*, uzlaş*, dinle*, konuş*, orta yol*, ikna*, suçl*, kavga*
    en: disagree*, conflict*, argu*, dispute*, tension*, compromis*, listen*, agree*, oppos*, push*, blam*, refus*, clash*, get along, one on one, sat down, talk*
failure:
  label: { tr: Hatadan öğrenme, en: Learning from failure }
  terms:
    tr: hata*, yanlış*, başarısız*, kaçır*, tuttura*, ders*, öğren*, özür*, telafi*, kaybet*, redde*, düzelt*, unut*, eksik*
    en: mistake*, error*, wrong*, fail*, miss*, lesson*, learn*, apolog*, lost, reject*, correct*, forgot*, fault, underestimat*
customer:
  label: { tr: Müşteri odağı, en: Customer focus }
  terms:
    tr: müşteri*, şikâyet*, memnun*, bayi*, kullanıcı*, sipariş*, iade*, sözleşme*
    en: customer*, client*, complain*, satisf*, account*, user*, order*, refund*, renew*
decision:
  label: { tr: Karar verme, en: Decision making }
  terms:
    tr: karar*, seçenek*, seçeneğ*, seçtim, tercih*, senaryo*, risk*, varsay*, karşılaştır*, alternatif*, öner*
    en: deci*, option*, chose*, choice*, scenario*, risk*, assum*, compar*, alternative*, trade off*, recommend*
learning:
  label: { tr: Hızlı öğrenme, en: Learning fast }
  terms:
    tr: öğren*, eğitim*, kurs*, bilmiyor*, ilk kez, ilk defa, sertifika*, doküman*, pratik*, okudum
    en: learn*, taught, train*, course*, never, first time, certif*, documentation, practi*, studied, tutorial*
teamwork:
  label: { tr: Ekip çalışması, en: Teamwork }
  terms:
    tr: ekip*, ekib*, takım*, grup*, grub*, birlikte, ortak*, departman*, arkadaş*, toplantı*, birim*
    en: team*, group*, together, joint*, department*, colleague*, meeting*, collaborat*, shared
feedback:
  label: { tr: Gelişim, en: Self-development }
  terms:
    tr: geri bildirim*, eleştir*, zayıf*, eksi*, geliş*, değerlendirme*, söyledi, zorlan*, öğren*, redde*, yönüm*
    en: feedback, critic*, weak*, improv*, review*, told me, struggl*, learn*, reject*, used to, tend*
change:
  label: { tr: Değişim yönetimi, en: Managing change }
  terms:
    tr: değiş*, yeni*, geçiş*, uyum*, uyarla*, diren*, dönüşüm*, pilot*, eğitim*, uygula*
    en: chang*, new, migrat*, adapt*, resist*, transition*, pilot*, train*, roll*, adopt*, implement*, switch*
integrity:
  label: { tr: Dürüstlük, en: Integrity }
  terms:
    tr: kural*, etik*, politika*, prosedür*, redde*, mevzuat*, uyum*, usul*, aykırı*, denet*, doğru*
    en: rule*, ethic*, polic*, procedure*, refus*, complian*, regulat*, audit*, declin*, honest*, escalat*
communication:
  label: { tr: İletişim, en: Communication }
  terms:
    tr: anlat*, açıkla*, sun*, ilet*, konuş*, görüş*, toplantı*, özet*, söyle*, paylaş*, bildir*
    en: expla*, present*, communicat*, told, meeting*, summar*, spoke, shared, call*, brief*, walked, showed
initiative:
  label: { tr: İnisiyatif, en: Initiative }
  terms:
    tr: üstlen*, gönüllü*, başlat*, öner*, fark ettim, kendi*, inisiyatif*, kurdum, kimse*
    en: volunteer*, took on, start*, propos*, noticed, my own, initiat*, set up, nobody, no one, launch*, built
analysis:
  label: { tr: Analitik düşünme, en: Analytical thinking }
  terms:
    tr: veri*, analiz*, rapor*, model*, incele*, hesapla*, araştır*, test*, tahmin*, sapma*, ölç*, anket*
    en: data*, analy*, report*, model*, calculat*, research*, test*, forecast*, variance*, measur*, survey*, interview*
leadership:
  label: { tr: Liderlik, en: Leadership }
  terms:
    tr: ekip*, ekib*, lider*, yönet*, devret*, hedef*, motiv*, grup*, grub*, takım*, dağıt*
    en: team*, lead*, led, manag*, delegat*, goal*, motivat*, group*, assign*
coaching:
  label: { tr: Çalışan geliştirme, en: Developing people }
  terms:
    tr: performans*, geliş*, birebir*, bire bir, koçluk*, mentor*, terfi*, geri bildirim*, eğitim*, çalışan*, ekib*
    en: perform*, underperform*, develop*, one on one*, one to one*, coach*, mentor*, promot*, feedback, train*
hiring:
  label: { tr: İşe alma ve elde tutma, en: Hiring and retention }
  terms:
    tr: işe al*, aday*, pozisyon*, mülakat*, istifa*, ayrıl*, teklif*, ilan*, deneme süre*
    en: hir*, candidate*, vacanc*, interview*, resign*, leav*, offer*, recruit*, retain*, probation
cost:
  label: { tr: Maliyet yönetimi, en: Cost management }
  terms:
    tr: maliyet*, bütçe*, gider*, tasarruf*, harcama*, stok*, fiyat*, kesinti*, lira*, tl
    en: cost*, budget*, expens*, sav*, spend*, inventory, stock*, pric*, cut*, lira
cash:
  label: { tr: Nakit yönetimi, en: Cash management }
  terms:
    tr: nakit*, nakd*, tahsil*, alacak*, alacağ*, vade*, ödeme*, kredi*, banka*, borç*
    en: cash*, collect*, receivable*, overdue, payment*, credit*, bank*, debt*, invoice*, liquidity
risk:
  label: { tr: Risk yönetimi, en: Risk management }
  terms:
    tr: risk*, kontrol*, denet*, güvenli*, önlem*, açık*, açığ*, kur, döviz*, enflasyon*, uyum*, ceza*, bulgu*, kaza*
    en: risk*, control*, audit*, secur*, safe*, prevent*, gap*, currenc*, hedg*, inflation, complian*, exposure, finding*, vulnerab*
growth:
  label: { tr: Büyüme, en: Growth }
  terms:
    tr: satış*, müşteri*, kampanya*, ciro*, lansman*, ürün*, pazar*, dönüşüm*, gelir*, kullanıcı*, sözleşme*
    en: sale*, customer*, client*, campaign*, revenue*, launch*, product*, market*, conversion*, deal*, user*
negotiation:
  label: { tr: Müzakere, en: Negotiation }
  terms:
    tr: müzakere*, pazarlı*, fiyat*, indirim*, sözleşme*, teklif*, zam, zamm*, anlaş*, vade*, kapsam*
    en: negotiat*, pric*, discount*, contract*, offer*, terms, agree*, scope*, margin*, quote*
incident:
  label: { tr: Kriz yönetimi, en: Incident handling }
  terms:
    tr: arıza*, kesinti*, durdu*, duruş*, durma*, çök*, kriz*, kök neden*, hata*, alarm*, acil*, gecik*, sorun*, tedarik*
    en: incident*, outage*, down*, stop*, crash*, fail*, root cause, error*, alert*, urgent*, delay*, bug*, broke*, supplier*
quality:
  label: { tr: Kalite, en: Quality }
  terms:
    tr: kalite*, hata*, fire*, kontrol*, test*, doğrula*, tutarsız*, hurda*, eksik*, mükerrer*
    en: quality, error*, defect*, scrap*, check*, test*, validat*, inconsisten*, missing, duplicate*
requirement:
  label: { tr: İlandaki beklenti, en: From the posting }
  terms:
    tr: kullan*, uygula*
    en: used, using, applied
