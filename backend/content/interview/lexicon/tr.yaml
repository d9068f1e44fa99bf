# Comma-separated terms, matched without case or diacritics. `*` allows any ending. The longest term wins,
# and one that starts with `!` matches nothing, which makes it an exception to the shorter terms.
stopWords: >-
  ve, veya, ya, ile, ama, fakat, ancak, de, da, ki, mi, mu, bir, bu, şu, o, bunu*, buna, bunla*, onu*, ona, onla*, ben,
  beni*, bana, bende*, biz, bizi*, bize, siz, sizi*, size, için, gibi, kadar, daha, en, çok, az, her, hiç, hep, tüm,
  bütün, sonra*, önce, ise, diye, ne, nasıl, neden, neyi, nedir, hangi, var*, yok*, değil*, ol*, et, ett*, ed*, etm*,
  yap*, kendi*, böyle, öyle, şöyle, orada, burada, zaten, tabii, bile, hem, göre, şey*, zaman, iş, işi, işler*, anlatın,
  örnek*, evet, hayır, pek, gerçekten, iyi, güzel, büyük, önemli*, bence, herkes*, ardından
fillers: >-
  şey, şeyi, şeydi, yani, işte, hani, falan, filan, ıı, ee, aa, hmm, mm, ıım, açıkçası, aslında, atıyorum, nasıl desem,
  nasıl diyeyim, ne bileyim, !bir şey*, !her şey*, !hiçbir şey*, !çok şey*, !ilk şey*, !bu işte, !önceki işte, !ilk işte
vague: >-
  bir şekilde, bir şeyler, bir sürü, boş verdim, uğraşmadım, üstelemedim, geçti gitti, öyle kaldı, o kadar işte, bilemedim, öyle yani, güzel sonuç*, bazı şeyler, elimden gelen*, elimizden gelen*, gereken*, halled*, hallet*, !halletsin*, halloldu, iyi oldu,
  iyi geçti, güzel oldu, daha iyi*, fena, sanırım, galiba, herhalde, bilmiyorum, hatırlamıyorum, aklıma gelm*, biraz,
  bayağı, baya, epey*, oldukça, ciddi ölçüde, önemli ölçüde, vesaire, falan, orta yol*, yoluna gir*, fark etmez,
  siz bilirsiniz, ne verirseniz, uygun görür*, size bırak*, ne olursa, düşünmedim, belki
degrees: biraz, bayağı, baya, epey*, oldukça, ciddi ölçüde, önemli ölçüde, bir sürü, bir şeyler, bazı şeyler, falan, gereken*
generalities: >-
  genelde, genellikle, genel olarak, her zaman, normalde, bazen, yaparım, çalışırım, ederim, olurum, çözerim, konuşurum,
  dinlerim, anlaşırım, hallederim, veririm, bulurum, biriyim, insanım, insanımdır, önemlidir, gerekir, lazım,
  bence, önemli olan, inanıyorum, hep, kalırım, alırım, ederiz, yaparız, çalışırız, hallederiz, olursa
cliches: >-
  çalışkan*, mükemmeliyetçi*, takım oyuncusu*, dinamik, vizyon*, sonuç odaklı*, çözüm odaklı*, kendimi geliştir*, köklü,
  kurumsal bir, büyük bir şirket*, iyi bir şirket*, güzel bir şirket*, büyük bir firma*, iyi bir firma*, prestij*,
  sektör lideri*, iyi bir fırsat*, işe ihtiyac*, iş arıyorum, evime yakın*, eve yakın*, maaşı iyi*, özverili*, proaktif*, sinerji*
cues: >-
  star, durum*, görev, görevi, eylem*, aksiyon*, sonuç, sonucu, sonuçlar*, bağlam*, etki, etkisi, başarı*, liderlik, ölçülebilir,
  somut, inisiyatif, motivasyon, iletişim, strateji, takım çalışması, ekip çalışması, problem çözme, sorumluluk
timeAnchors: >-
  pazartesi, salı, çarşamba, perşembe, cuma, cumartesi, !her pazartesi, !her cuma, geldiğimde, başladığımda, devraldığımda,
  geçen, geçtiğimiz, yıl önce, sene önce, ay önce, yılında, yılın, çeyre*, dönem*, sırasında, sınıf*, ocak*, şubat*,
  mart*, nisan*, mayıs*, haziran*, temmuz*, ağustos*, eylül*, ekim*, kasım*, aralıkta, aralık ayı*, yazın, yaz, önceki, çalışırken,
  stajım*, son işim*, ilk işim*, eski işim*, yıldır, senedir, şu an*, bu yıl, yıl sonu*, bir keresinde, sezon*, zamanlar
settings: >-
  şirket*, firma*, banka*, fabrika*, ekip*, ekib*, departman*, proje*, müşteri*, ajans*, mağaza*, depo*, şube*, üniversite*,
  kulüp*, kulüb*, staj*, holding*, hastane*, tesis*, ofis*, bölüm*, birim*, işim*, girişim*, merkez*, bölge*, olarak çalış*, okul*
problems: >-
  sorun*, problem*, gecik*, hata*, şikâyet*, kriz*, risk*, karşı çık*, itiraz*, eksik*, kayb*, kayıp*, düşmüş*, düşüyor*,
  artmış*, çıkmış*, sürüyordu, aşmış*, aşıyor*, arıza*, anlaşmazlı*, yetiş*, yanlış*, istifa*, ayrıl*, zor*, yavaş*, geride*,
  gerisinde*, redde*, baskı*, kesinti*, çök*, durdu, iptal*, elle, manuel*, geç, sapma*, istemiyor*, tutmuyor*, düşük*, yüksek*, altında*
goals: >-
  hedef*, amaç*, amac*, gerekiyordu, gerekti, gerekliydi, zorunda*, lazımdı, istedi, rica etti, istendi, istiyordu, istemişti, isteniyordu,
  bekleniyordu, beklenen, şarttı
ownership: >-
  görevim*, sorumluluğum*, sorumluydum, sorumlusuydum, sorumlu*, benden, bana ver*, bana devr*, bana emanet*, bana düş*, bana kal*, beni görevlendir*, görevlendirildim,
  üstlendim, devraldım, hedefim*, amacım*, benim işim, rolüm*, bendeydi, bendim, bana ait*, zorundaydım, benim üzerim*, gönüllü oldum,
  etmeliydim, yapmalıydım, bulmalıydım, çözmeliydim
elapsed: sonra, sonunda
deadlines: kadar, içinde, son tarih*, teslim tarih*, kala, bitmeden, öncesinde
reasons: çünkü, diye, o yüzden, meğer, anladım, ortaya çık*, fark ediyorum, görüyorum, bu yüzden, bu nedenle, için, nedeni*, sebebi*, yerine, fark ettim, gördüm, böylece, amacıyla, dolayı*, zira, birincisi
resultMarkers: >-
  sonuçta, sonuç olarak, sonucunda, sonunda, sonuç, neticede, neticesinde, nihayetinde, böylece, bu sayede, sayesinde
changes: >-
  düştü*, düşürd*, düşürer*, indi, indird*, indirer*, arttı*, artırd*, artış*, azaldı*, azaltt*, yükseldi*, yükseltt*, kısaldı*, kısaltt*,
  hızlandı*, büyüdü*, büyütt*, geriledi*, tasarruf*, katlad*, sıfırlad*, sıfırlandı, iyileşti*, kazandırd*,
  düşüyor, iniyor, artıyor, azalıyor, kısalıyor, yükseliyor, geriliyor, büyüyor
outcomes: >-
  çıktı, çıktık, çıkardı*, ulaştı*, kazandı*, onayla*, onay*, kabul*, imzala*, yeniledi*, uzattı*, tamamla*, bitirdi*, bitti, teslim*,
  yetişti*, kapattı*, kapandı, çözüldü, çözdü*, sağladı*, korudu*, aştı*, tuttu*, kaldı, aldı, aldık, aldım, terfi*, ödül*, memnun*,
  teşekkür*, düzeldi, canlıya, devreye, birinci*, ikinci*, seçildi*, ikna oldu, anlaştık, getirdi*, önledi*, kurtardı*, yaşanmadı, yaşamadık, geçti*, topladık,
  normale dön*, beğen*, ayağa kalk*, rahatla*, rahatım, yatıştı, zamanında, başarılı*, başarıyla, olumlu, giderildi, ortadan kalk*, kullanmaya başla*,
  çıkmadı, tekrarlanmadı, tekrar etmedi, bir daha, bitti*, gecikmedi, aksamadı, atlattı*, !hale getir*,
  çıkıyor, yetişiyor, çözülüyor, kapanıyor, bitiyor, düzeliyor, yeniliyor*, imzalıyor*, ulaşıyor*
lessons: >-
  öğrendim, anladım, ders*, o günden, o zamandan, artık, hâlâ, halen, bugün, standart*, yaygınlaş*, diğer, kalıcı*, beri, öğretti
weakVerbs: >-
  düşündüm, istedim, çalıştım, oldum, geldim, dedim, kaldım, hissettim, üzüldüm, sevindim, sandım, uğraştım, hallettim, yaşadım,
  bekledim, zorlandım, karşılaştım, sinirlendim, şaşırdım, korktum, unuttum, öğrendim, anladım, olarak, giderek, olup, gerek, olduk, yaşadık, baktım, yer aldım, çalıştık,
  düşünüyorum, istiyorum, çalışıyorum, oluyorum, gidiyorum, geliyorum, diyorum, kalıyorum, sanıyorum, bekliyorum, zorlanıyorum, seviyorum,
  inanıyorum, biliyorum, atıyorum, hatırlıyorum, güveniyorum, yorulduk, atlattık, tartıştık, sevdim, severek
# Words that end like a first-person past verb or a converb.
nonVerbs: >-
  yardım, adım, eğitim, üretim, yönetim, denetim, tanıtım, dağıtım, tutum, tüketim, ritim, anlatım, öğretim, işletim, gözetim, kendim, bendim,
  yalıtım, iletim, beklentim, hayatım, şirketim, vaktim, niyetim, ücretim, saatim, fırsatım, tespitim, değildim, artık, lojistik, istatistik,
  kritik, pratik, otomatik, analitik, plastik, etik, matematik, mantık, sistematik, taktik, estetik, kozmetik, lastik, atık, statik, tanıdık,
  beklenmedik, fındık, sandık, robotik, ekip, takip, rakip, sahip, kulüp, grup, kayıp, kalıp, talip, prensip, garip, cazip, mektup
irregularVerbs: ''
baseVerbs: ''
infinitiveLeads: ''
adverbs: ''
determiners: ''
singularPronouns: ben, benim, beni, bana, benden, kendim
pluralPronouns: biz, bizim, bizi, bize, bizden, ekipçe, hepimiz
complaints: >-
  nefret*, berbat*, rezalet*, beceriksiz*, anlamıyor, bıktım, sıkıldım, onun suçu*, onların suçu*, onun hatası*, onların hatası*,
  benim suçum değil*, benim hatam değil*, toksik*, yöneticim kötü*, anlaşamıyorum, değerimi bil*, kıymetimi bil*, sevmiyorum,
  tembel*, sorunlu insan*, yapabileceğim bir şey yok*, yapacak bir şey yok*, yapacak pek bir şey yok*, benim sorunum değil*
employer: >-
  şirketiniz*, firmanız*, ekibiniz*, ilan*, sizin, sizde*, sizi, size, bu rol*, bu pozisyon*, bu görev*, bu iş*, bu alan*, burada*,
  ürününüz*, ürünleriniz*, bankanız*, kurumunuz*, bu şirket*, rolün, pozisyonun, bu program*
research: >-
  okudum, inceledim, takip ed*, gördüm, konuştum, araştır*, rapor*, duyur*, açıkla*, yatırım*, lansman*, ilanda*, ilanınız*, dinledim, denedim, kullanıyorum
aspirations: >-
  istiyorum, isterim, hedefliyorum, hedefim*, planlıyorum, arıyorum, katkı*, sonraki adım*, sıradaki adım*, başvur*, taşımak, üstlenmek, katabil*, getirebil*, örtüş*
experience: >-
  yıldır, senedir, yıllık, yılda, deneyim*, tecrübe*, çalışıyorum, çalıştım, yönetiyorum, yürütüyorum, sorumlu*, mezun*, staj*, sertifika*, uzman*, mevcut, şu an*, projem*
market: piyasa*, ilanlar*, seviye*, pazar*, araştır*, benzer*, emsal*, anket*, sektör*, ortalama*, medyan*, başka bir teklif*, kapsam*, rapor*
payBasis: net, neti, nette, brüt*
payPeriod: aylık, ayda, yıllık brüt, yıllık net, yılda, senelik
benefits: yan hak*, prim*, paket*, bonus*, sigorta*, yemek*, zam, zamm*, hibrit*, uzaktan, hisse*, ikramiye*, araç*
work: >-
  iş, işe, işi, işim*, işin*, işler*, çalış*, yönet*, rapor*, bütçe*, süreç*, sürec*, sistem*, veri, veriler*, veriyi, veritaban*,
  analiz*, ürün*, sipariş*, fatura*, maliyet*, gelir*, sözleşme*, sunum*, teslim*, kod*, test*, servis*, yazılım*, tasarım*,
  kalite*, performans*, eğitim*, ödeme*, nakit*, finans*, makine*, hattı*, çağrı*, dava*, ders*, tez*, etkinli*, kariyer*,
  pozisyon*, rol*, sektör*, uzman*, maaş*, talep*, taleb*, teklif*, fiyat*, tablo*, model*, uygulama*, hasta, hastalar*, misafir*,
  restoran*, menü*, israf*, fire*
# People, institutions and documents that a private story does not have, unlike a cost or a plan.
workplace: >-
  müdür*, direktör*, patron*, toplantı*, satış*, üretim*, tedarik*, ciro*, kampanya*, sunucu*, kullanıcı*, stok*, sevkiyat*,
  denet*, aday*, personel*, tahsil*, kapanış*, muhasebe*, pazarlama*, operasyon*, vardiya*, hukuk*, ödev*, hoca*, sınav*,
  sponsor*, gönüllü*, öğrenci*, mühendis*, bayi*, hemşire*, şantiye*, paydaş*, mezun*, yönetici*, yönetim*, şirket*, fabrika*,
  ekip*, ekib*, departman*, müşteri*, depo*, şube*, üniversite*, staj*, ofis*, okul*,
  kulüp*, kulüb*, topluluk*, topluluğ*, kampüs*, fakülte*, burs, bursu*, hastane*, mağaza*, ihale*, kota, kotam*, terfi*
# The speaker's own family and home. `leisure` is weaker evidence, because its terms are also somebody's job or club.
privateLife: >-
  annem*, babam*, ailem*, eşim*, kardeşim*, ablam*, abim*, ağabeyim*, kuzen*, oğlum*, kızım*, çocuğum*, sevgilim*, kedim*, köpeğim*, arabam*,
  evde, !evde bakım*, !evde çalış*, evimi*, evimde
leisure: >-
  tatil*, plaj*, deniz*, havuz*, yemek*, yemeğ*, tarif, tarifi*, makarna*, çorba*, soğan*, domates*, fırın*, tencere*, pişir*, kek*, hamur*, lezzet*, kahvaltı*,
  maç*, futbol*, gol, golü, film*, dizi, diziyi, sinema*, kedi*, köpe*, hava, havalar*, yağmur*, bahçe*,
  piknik*, gezdi*, gezme*, yüzdü*, yürüyüş*, doğum günü*, düğün*, balık*, kamp, müzik*, konser*, çamaşır*, ütü*, diyet*, satranç*, sahil*, koşu, maraton*, antrenman*,  balkon*
