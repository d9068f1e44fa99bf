# A topic sets how its questions are graded. `outline` lists what an interviewer listens for, and completes the fixes in
# findings.yaml. `terms` name the topic and `hints` only suggest it; lexicon/tr.yaml explains their syntax.
introduction:
  kind: introduction
  label: { tr: Tanışma, en: Introduction }
  outline:
    tr: unvanınız ve deneyim süreniz, en iyi sonucunuz, buraya neden başvurduğunuz
    en: your title and years of experience, your best result, and why you applied here
  terms:
    tr: yıl*, mezun*, deneyim*, tecrübe*, kariyer*, çalış*, uzman*, okudum, staj*, görev*, sorumlu*
    en: year*, graduat*, experience*, career*, work*, studied, intern*, role*, background, degree, job*
motivation:
  kind: motivation
  label: { tr: Motivasyon, en: Motivation }
  outline:
    tr: ilandan ya da şirketin haberlerinden bir olgu, bunun deneyiminizle bağı, üstlenmek istediğiniz iş
    en: one fact from the posting or the company's news, how it meets your experience, and the work you want to take on
  terms: &motivationTerms
    tr: isti*, şirket*, pozisyon*, rol*, ilan*, kariyer*, ilgi*, başvur*, katkı*, fırsat*, arıyor*, firma*, siz*
    en: want*, compan*, position*, role*, posting, career*, interest*, appl*, contribut*, opportunit*, join*, your, job*
career-goal:
  kind: motivation
  label: { tr: Kariyer hedefi, en: Career goal }
  outline:
    tr: hedeflediğiniz iş, bunun için attığınız adım, bu rolün plandaki yeri
    en: the work you are aiming for, a step you have already taken, and where this role fits
  terms:
    tr: isti*, hedef*, yıl*, kariyer*, plan*, uzman*, yönet*
    en: want*, goal*, year*, career*, plan*, aim*, lead*
job-change:
  kind: motivation
  label: { tr: Motivasyon, en: Motivation }
  outline:
    tr: bugünkü işinizde neyi başardığınız, orada neyi yapamadığınız, bu rolün onu nasıl sunduğu
    en: what you achieved where you are, what you cannot do there, and how this role offers it
  terms: *motivationTerms
field-choice:
  kind: motivation
  label: { tr: Motivasyon, en: Motivation }
  outline:
    tr: sizi bu alana yönelten olay, o günden beri ne yaptığınız, burada hangi işle başlamak istediğiniz
    en: the event that drew you to the field, what you have done about it since, and the work you want to start with
  terms: *motivationTerms
salary:
  kind: salary
  label: { tr: Maaş beklentisi, en: Salary expectation }
  outline:
    tr: aylık net aralığınız, dayanağınız, beklediğiniz yan haklar
    en: your monthly net range, what it rests on, and the benefits you expect
  terms:
    tr: maaş*, ücret*, beklenti*, bekliyor*, net, brüt*, paket*, yan hak*, teklif*, rakam*, aralı*, band*, bant*, para*, uygun gör*, verirse*, istiyor*, düşünüyor*, civar*
    en: salar*, pay*, expect*, net, gross, package*, benefit*, offer*, figure*, range*, compensation, money, looking for, fair, base, a month, per month, number
achievement:
  isOpenEnded: true
  label: { tr: Başarı, en: Achievement }
  outline:
    tr: neyi değiştirmeye karar verdiğiniz, bunu nasıl yaptığınız, hangi engeli aştığınız
    en: what you decided to change, how you did it, and the obstacle you got past
  terms:
    tr: başar*, gurur*, sonuç*, sonuc*, hedef*, kazan*, artır*, arttı*, düşür*, düştü*, indi*, tasarruf*, ödül*, proje*, güçlü*, geriledi*, yüksel*, azal*, yüzde
    en: achiev*, proud*, result*, target*, goal*, won, increas*, reduc*, cut, saved, grew, award*, project*, strength*, deliver*, fell, rose, dropped, improv*, percent
problem-solving:
  isOpenEnded: true
  label: { tr: Problem çözme, en: Problem solving }
  outline:
    tr: sorunu nasıl parçaladığınız, hangi çözümleri denediğiniz, hangisini neden seçtiğiniz
    en: how you broke the problem down, what you tried, and why you chose the fix you did
  terms:
    tr: sorun*, problem*, çöz*, neden*, kayna*, hata*, analiz*, incele*, buldum, tespit*, düzelt*, gecik*, zor*
    en: problem*, issue*, solv*, cause*, error*, analy*, investigat*, found, fix*, trac*, delay*, challeng*, resolv*, identif*
troubleshooting:
  label: { tr: Problem çözme, en: Problem solving }
  outline:
    tr: hangi veriye baktığınız, hangi olasılıkları elediğiniz, nedeni nasıl doğruladığınız
    en: the data you checked, what you ruled out, and how you confirmed the cause
  terms:
    tr: kök neden*, nedenini*, sebebini*, kayna*, tespit*, buldum, buluyorum, ortaya çık*, meğer, yakaladım, izini
    en: cause*, trac*, investigat*, diagnos*, discover*, narrow*, ruled out, knew why, knows why, turned out, turns out, !track*
  hints:
    tr: sorun*, problem*, çöz*, hata*, analiz*, incele*, düzelt*, karşılaştır*, fark*, gördüm, ayırdım, yanlış*, tara*, yüzünden
    en: problem*, issue*, solv*, error*, analy*, found, find, fix*, resolv*, identif*, notic*, compar*, check*, wrong, because, why, timed
persuasion:
  label: { tr: İkna, en: Persuasion }
  outline:
    tr: itirazın ne olduğu, hangi kanıtı gösterdiğiniz, onayı almak için ne önerdiğiniz
    en: what the objection was, the evidence you showed, and what you offered to get a yes
  terms:
    tr: ikna*, itiraz*, karşı çık*, karşıydı, razı, diren*, savun*, sıcak bakm*, istemiyor*, istemedi*, inanm*, onay*, redde*
    en: convinc*, persua*, object*, !objective*, oppos*, against it, against the, resist*, buy in, push* back, sceptic*, skeptic*, sign* off, approv*, didnt want, didnt like, came round, doubt*, reluctant*, said no
  hints:
    tr: kabul*, öner*, sundum, sunum*, göster*, anlat*, destek*, pilot*, deneme*, kanıt*, kaygı*, endişe*
    en: agree*, propos*, present*, show*, accept*, trial*, pilot*, offer*, concern*, worr*, evidence, compar*, explain*
pressure:
  label: { tr: Baskı altında çalışma, en: Working under pressure }
  outline:
    tr: neyi öne aldığınız, neyi ertelediğiniz ya da devrettiğiniz, kime haber verdiğiniz
    en: what you put first, what you dropped or handed over, and whom you warned
  terms:
    tr: yetiş*, !yetiştirici*, acil*, öncelik*, baskı*, kriz*, yoğun*, kala, son tarih*, teslim tarih*, öne çek*, geride*, gerisin*, çakış*, ertele*, mesai*, sabahına, akşamına
    en: deadline*, urgent*, priorit*, pressure*, crisis, behind, postpon*, brought forward, moved up, peak, spike*, days left, weeks left, overtime, by monday, by friday, clash*
  hints:
    tr: teslim*, takvim*, zamanında, gecik*, içinde, plan*, hemen, erken, devre*, normalde, günde, gece*, hafta sonu*
    en: deliver*, schedul*, on time, in time, delay*, late, within, due, early, ahead, plan*, days, hours, night*, weekend*, normally
improvement:
  label: { tr: Süreç iyileştirme, en: Process improvement }
  outline:
    tr: hangi adımın zaman kaybettirdiğini nasıl bulduğunuz, neyi değiştirdiğiniz, yeni düzeni nasıl oturttuğunuz
    en: how you found the step that wasted time, what you changed, and how you made it stick
  terms:
    tr: süreç*, sürec*, iyileştir*, otomat*, otomas*, hızlan*, kısal*, verim*, elle, manuel*, şablon*, darboğaz*, sürüyor*, yeniden tasarla*
    en: process*, automat*, faster, shorten*, efficien*, manual*, by hand, redesign*, template*, streamlin*, bottleneck*, was taking, slow*, script*, simplif*
  hints:
    tr: azal*, indi*, iniyor, düşür*, düştü*, adım*, süre, süresi*, dakika*, saat*, saniye*, kaldır*
    en: improv*, reduc*, cut, dropped, fell, step*, took, hours, minutes, seconds, rebuilt, remov*
conflict:
  label: { tr: Çatışma yönetimi, en: Handling conflict }
  outline:
    tr: iki tarafın ne istediği, konuşmayı nasıl açtığınız, neyde anlaştığınız
    en: what each side wanted, how you opened the conversation, and what you agreed
  terms:
    tr: anlaşmazlı*, anlaşam*, çatış*, tartış*, görüş ayrılı*, fikir ayrılı*, gergin*, gerilim*, uzlaş*, orta yol*, suçl*, kavga*, ters düş*, sürtüş*, birbiri*, zıt
    en: disagree*, conflict*, argu*, dispute*, tension*, compromis*, blam*, clash*, get along, fell out, stopped speaking, not speaking, at odds, each other, friction, mediat*, opposite
  hints:
    tr: itiraz*, karşı, dinle*, konuş*, ikna*, anlaş*, ayrı ayrı, ortak*, baş başa, istiyor*
    en: listen*, agree*, oppos*, push*, refus*, one on one, sat down, talk*, separately, both, wanted
failure:
  label: { tr: Hatadan öğrenme, en: Learning from failure }
  outline:
    tr: neyin ters gittiği, bundaki payınız, nasıl düzelttiğiniz
    en: what went wrong, your share in it, and how you put it right
  terms:
    tr: hata*, yanlış*, başarısız*, kaçır*, tuttura*, tutma*, özür*, telafi*, redde*, unut*, dersten kal*, dersinden kal*, altında kal*, çalışmayan, işe yarama*, beklediğimiz gibi
    en: mistake*, error*, wrong*, fail*, miss, missed, apolog*, reject*, forgot*, fault, underestimat*, not working, wasnt working, fell short, below target, flop*
  hints:
    tr: ders*, öğren*, kaybet*, düzelt*, eksik*, hedef*, fark et*, değiştir*
    en: lesson*, learn*, lost, correct*, target*, notic*, chang*, fix*
customer:
  label: { tr: Müşteri odağı, en: Customer focus }
  outline:
    tr: müşterinin asıl derdini nasıl öğrendiğiniz, ne önerdiğiniz, sözünüzü nasıl takip ettiğiniz
    en: how you learned the customer's real problem, what you offered, and how you followed it up
  terms:
    tr: müşteri*, şikâyet*, bayi*, misafir*, abone*
    en: customer*, client*, complain*, account, accounts, buyer*, guest*, dealer*
  hints:
    tr: memnun*, kullanıcı*, sipariş*, iade*, sözleşme*, rakip*, rakib*, özür*
    en: satisf*, user*, order*, refund*, renew*, competitor*, apolog*
decision:
  label: { tr: Karar verme, en: Decision making }
  outline:
    tr: seçeneklerin ne olduğu, hangi ölçüte göre seçtiğiniz, hangi riski göze aldığınız
    en: the options you had, how you chose between them, and the risk you accepted
  terms:
    tr: karar*, seçenek*, seçeneğ*, seçtim, seçiyorum, tercih*, senaryo*, alternatif*, vazgeç*
    en: deci*, option*, chose*, choose, choice*, scenario*, alternative*, trade off*, whether
  hints:
    tr: risk*, varsay*, karşılaştır*, öner*, yerine
    en: risk*, assum*, compar*, recommend*, instead
learning:
  label: { tr: Hızlı öğrenme, en: Learning fast }
  outline:
    tr: neyi bilmediğiniz, nasıl çalıştığınız, öğrendiğinizi ilk nerede kullandığınız
    en: what you did not know, how you studied it, and where you first used it
  terms:
    tr: öğren*, !öğrenci*, kurs*, bilmiyor*, ilk kez, ilk defa, sertifika*
    en: learn*, taught, teach*, course, courses, had never, first time, certif*, tutorial*
  hints:
    tr: eğitim*, doküman*, pratik*, okudum, video*, akşamları
    en: train*, never, documentation, practi*, studied, video*, evenings
teamwork:
  label: { tr: Ekip çalışması, en: Teamwork }
  outline:
    tr: kimin neye ihtiyaç duyduğunu nasıl öğrendiğiniz, işi nasıl paylaştırdığınız, ilerlemeyi nasıl izlediğiniz
    en: how you learned what the others needed, how you split the work, and how you tracked it
  terms:
    tr: ekip*, ekib*, takım*, grup*, grub*, ortak*, departman*, arkadaş*
    en: team*, group*, joint*, department*, collaborat*, coordinat*
  hints:
    tr: birlikte, beraber, toplantı*, birim*, paylaş*, koordin*
    en: together, colleague*, meeting*, shar*, split, both
feedback:
  label: { tr: Gelişim, en: Self-development }
  outline:
    tr: eksiğinizin ne olduğu, size neye mal olduğu, hangi alışkanlığınızı değiştirdiğiniz
    en: what the weakness was, what it cost you, and the habit you changed
  terms:
    tr: geri bildirim*, eleştir*, zayıf*, zaaf*, eksiğim*, zorlan*, redde*, yönüm*, heyecanlan*, çekin*, alışkanlı*, huyum*, eğilim*, sabırsız*, hayır diyem*, gereğinden, dürtü*
    en: feedback, critic*, !critical, weak*, struggl*, reject*, used to, tend to, tended to, not good at, bad at, too long, too much, too quick*, find it hard, hard for me, nervous, impatien*, procrastinat*, i still
  hints:
    tr: geliş*, değerlendirme*, söyledi, dedi, öğren*, eğitim*, artık, eskiden, eskisi*, fazla, hâlâ
    en: improv*, review*, told me, said, learn*, course, practi*, now, habit*
change:
  label: { tr: Değişim yönetimi, en: Managing change }
  outline:
    tr: neyin değiştiği, planı nasıl uyarladığınız, insanları yeni düzene nasıl geçirdiğiniz
    en: what changed, how you adapted the plan, and how you brought people along
  terms:
    tr: değiş*, geçiş*, uyum*, uyarla*, diren*, dönüşüm*, alış*, benimse*, yürürlü*, hayata geç*, devreye
    en: chang*, migrat*, adapt*, resist*, transition*, roll* out, rollout, adopt*, switch*
  hints:
    tr: yeni*, pilot*, eğitim*, uygula*, eski*, aşama*
    en: new, pilot*, train*, implement*, old, phase*, moved
integrity:
  label: { tr: Dürüstlük, en: Integrity }
  outline:
    tr: sizden ne istendiği, nasıl hayır dediğiniz, yerine ne önerdiğiniz
    en: what you were asked to do, how you said no, and what you offered instead
  terms:
    tr: kural*, etik, politika*, prosedür*, redde*, mevzuat*, usul*, aykırı*, hayır, kabul etme*, yapamayaca*
    en: rule*, ethic*, polic*, procedure*, refus*, complian*, declin*, said no, escalat*, backdat*
  hints:
    tr: uyum*, denet*, doğru*, istedi, yazılı, standar*
    en: regulat*, audit*, honest*, asked me, in writing, standard*
communication:
  label: { tr: İletişim, en: Communication }
  outline:
    tr: karşınızdakinin kim olduğu, mesajı nasıl kurduğunuz, anlaşıldığını nasıl gördüğünüz
    en: who the listener was, how you framed the message, and how you knew it landed
  terms:
    tr: anlat*, açıkla*, sunum*, sundum, ilet*, özet*, söyle*, bildir*
    en: expla*, present*, communicat*, told, tell*, summar*, brief*, walked, analogy
  hints:
    tr: konuş*, görüş*, toplantı*, paylaş*, göster*, aradım, soru, sorular*
    en: meeting*, spoke, shared, call*, show*, said, question*
initiative:
  label: { tr: İnisiyatif, en: Initiative }
  outline:
    tr: hangi boşluğu gördüğünüz, işi nasıl başlattığınız, kimin desteğini aldığınız
    en: the gap you saw, how you got started, and whose support you won
  terms:
    tr: üstlen*, gönüllü*, başlat*, inisiyatif*, kurdum, kimse*, görevim değil*, işim değil*
    en: volunteer*, took on, took it on, my own, initiat*, set up, nobody, no one, launch*, founded, my job
  hints:
    tr: öner*, fark ettim, kendi*, düzenle*, hazırla*
    en: start*, propos*, notic*, built, organi*, myself
analysis:
  label: { tr: Analitik düşünme, en: Analytical thinking }
  outline:
    tr: hangi veriyi topladığınız, onu nasıl kırdığınız, hangi bulguya vardığınız
    en: the data you gathered, how you cut it, and what you found
  terms:
    tr: veri, veriy*, veriler*, verisi*, veride*, analiz*, model*, incele*, hesapla*, araştır*, tahmin*, sapma*, anket*
    en: data*, analy*, model*, calculat*, research*, forecast*, variance*, survey*, estimat*
  hints:
    tr: rapor*, test*, ölç*, ayır*, karşılaştır*, gördüm, buldum, görüş*, ortaya çık*
    en: report*, test*, measur*, interview*, split, compar*, found, showed
leadership:
  label: { tr: Liderlik, en: Leadership }
  outline:
    tr: hedefi nasıl koyduğunuz, işi kime neden verdiğiniz, ilerlemeyi nasıl izlediğiniz
    en: how you set the goal, who got which work and why, and how you tracked it
  terms:
    tr: ekip*, ekib*, lider*, devret*, devred*, motiv*, grup*, grub*, takım*
    en: team*, lead*, led, delegat*, motivat*, group*
  hints:
    tr: yönet*, hedef*, dağıt*, birebir*, haftalık
    en: manag*, goal*, target*, assign*, coach*, weekly
coaching:
  label: { tr: Çalışan geliştirme, en: Developing people }
  outline:
    tr: kişiye ne söylediğiniz, hangi planı kurduğunuz, gelişimini nasıl ölçtüğünüz
    en: what you told the person, the plan you set, and how you measured their progress
  terms:
    tr: performans*, gelişim*, birebir*, bire bir, koçluk*, mentor*, terfi*, geri bildirim*, yetiştir*
    en: perform*, underperform*, one on one*, one to one*, coach*, mentor*, promot*, feedback, his manager, her manager, paired
  hints:
    tr: geliş*, eğitim*, çalışan*, ekib*, plan*, hedef*, konuş*, hata*
    en: develop*, train*, plan, target*, told him, told her, missed, weekly, junior
hiring:
  label: { tr: İşe alma ve elde tutma, en: Hiring and retention }
  outline:
    tr: kişinin ne aradığını nasıl öğrendiğiniz, ne önerdiğiniz, süreçte neyi değiştirdiğiniz
    en: how you learned what the person needed, what you offered, and what you changed in the process
  terms:
    tr: işe al*, aday*, mülakat*, istifa*, deneme süre*, ayrılma*
    en: hir*, candidate*, vacanc*, resign*, recruit*, retain*, probation, quit
  hints:
    tr: pozisyon*, ayrıl*, teklif*, ilan*, maaş*, kaldı
    en: interview*, leav*, offer*, role, salary, stay*
cost:
  label: { tr: Maliyet yönetimi, en: Cost management }
  outline:
    tr: en büyük kalemi nasıl bulduğunuz, neyi kestiğiniz, neyi koruduğunuz
    en: how you found the largest item, what you cut, and what you protected
  terms:
    tr: maliyet*, bütçe*, gider, giderler*, gideri*, !giderildi, tasarruf*, harcama*, stok*, masraf*
    en: cost*, budget*, expens*, sav*, spend*, inventory, stock*
  hints:
    tr: fiyat*, kesinti*, lira*, tl, fatura*, azal*
    en: pric*, cut*, lira, bill*, reduc*
cash:
  label: { tr: Nakit yönetimi, en: Cash management }
  outline:
    tr: açığı ya da alacağı nasıl ölçtüğünüz, kiminle neyi görüştüğünüz, hangi ödeme planını kurduğunuz
    en: how you sized the gap or the debt, what you negotiated with whom, and the payment plan you set
  terms:
    tr: nakit*, nakd*, tahsil*, alacak*, alacağ*, vade*, borç*, borc*, likidite*
    en: cash*, collect*, receivable*, payable*, overdue, overdraft*, debt*, liquidity, owed, unpaid
  hints:
    tr: öde*, kredi*, banka*, fatura*, taksit*
    en: pay*, paid, credit*, bank*, invoice*, instal*
risk:
  label: { tr: Risk yönetimi, en: Risk management }
  outline:
    tr: riski nasıl fark ettiğiniz, büyüklüğünü nasıl ölçtüğünüz, hangi önlemi aldığınız
    en: how you spotted the risk, how you sized it, and the control you put in
  terms:
    tr: risk*, denet*, güvenli*, önlem*, açığ*, kur, kuru*, !kurul*, !kurum*, döviz*, enflasyon*, ceza*, bulgu*, kaza, kazası*, kvkk
    en: risk*, audit*, secur*, safe*, currenc*, hedg*, inflation, complian*, exposure, finding*, vulnerab*
  hints:
    tr: kontrol*, açık*, uyum*, yetki*, fark et*
    en: control*, prevent*, gap*, access, notic*
growth:
  label: { tr: Büyüme, en: Growth }
  outline:
    tr: kimi hedeflediğiniz, teklifi nasıl kurduğunuz, hangi engeli aştığınız
    en: whom you targeted, how you built the offer, and the obstacle you got past
  terms:
    tr: satış*, kampanya*, ciro*, lansman*, dönüşüm*, imza*, reklam*
    en: sale*, campaign*, revenue*, launch*, conversion*, deal, deals, prospect*, signed
  hints:
    tr: müşteri*, ürün*, pazar*, gelir*, kullanıcı*, sözleşme*, teklif*
    en: customer*, client*, product*, market*, user*, contract*, demo*
negotiation:
  label: { tr: Müzakere, en: Negotiation }
  outline:
    tr: karşı tarafın ne istediği, sınırınızın ne olduğu, neyin karşılığında ne verdiğiniz
    en: what the other side wanted, where your limit was, and what you traded for what
  terms:
    tr: müzakere*, pazarlı*, indirim*, iskonto*, zam, zamm*, karşılığında, taviz*, sözleşme*
    en: negotiat*, renegotiat*, discount*, in return, in exchange, concession*, contract*, clause*
  hints:
    tr: fiyat*, teklif*, anlaş*, vade*, kapsam*, marj*, öner*
    en: pric*, offer*, terms, agree*, scope*, margin*, quote*
incident:
  label: { tr: Kriz yönetimi, en: Incident handling }
  outline:
    tr: ilk anda ne yaptığınız, çözümü nasıl bulduğunuz, tekrarını nasıl önlediğiniz
    en: what you did first, how you found the fix, and how you stopped it from recurring
  terms:
    tr: arıza*, kesinti*, durdu*, duruş*, durma*, duracak*, çök*, kriz*, kök neden*, alarm*, acil*, takıl*, gümrü*, tedarikçi*
    en: incident*, outage*, went down, was down, goes down, downtime, stop*, crash*, fail*, root cause, alert*, broke*, stuck, customs, supplier*
  hints:
    tr: hata*, gecik*, sorun*, gece*, yedek*, alternatif*, log*
    en: error*, urgent*, delay*, bug*, night, backup, roll* back, log, logs
quality:
  label: { tr: Kalite, en: Quality }
  outline:
    tr: hatayı nasıl yakaladığınız, kaynağını nasıl bulduğunuz, hangi kontrolü eklediğiniz
    en: how you caught the defect, how you found its source, and the check you added
  terms:
    tr: kalite*, hata*, fire*, tutarsız*, hurda*, mükerrer*
    en: quality, error*, defect*, scrap*, inconsisten*, duplicate*, reject*
  hints:
    tr: kontrol*, test*, doğrula*, eksik*, yanlış*
    en: check*, test*, validat*, missing, wrong
requirement:
  label: { tr: İlandaki beklenti, en: From the posting }
  outline:
    tr: bu beceriyi hangi işte kullandığınız, kendi elinizle ne yaptığınız, neyin değiştiği
    en: where you used this skill, what you did with it yourself, and what changed
  hints:
    tr: kullan*, uygula*
    en: used, using, applied
