# Terms that carry a claim. The format is that of synonyms/common.yaml.

leadership:
  - lead, led, head, headed, directed, directing, spearhead, manage, management, oversee, oversaw, overseen, oversight,
    supervise, steer, orchestrate, leadership, yönetmek, yönetim, liderlik, önderlik, öncülük, idare etmek, başında,
    sevk ve idare, helmed, line manage, direct report, reported to me, reporting to me, bana bağlı, nezaret,
    süpervizyon, ekip liderliği, takım liderliği > ran, run, drove, drive, guide, coordinate, koordine, koordinasyon,
    yönlendirmek, yön vermek, çalıştırmak, organise, üstlenmek, responsible, in charge, sorumlu
  - chair, chaired, başkanlık
  - responsible, responsibility, in charge, own, ownership, accountable, manage, management, oversee, oversaw, led,
    sorumlu, sorumluluk, üstlenmek, sahiplenmek, yönetmek, yönetim > ran, run, administer, maintain, look after
  - approve, approval, sign off, authorise, onay, onaylamak
  - decide, decided, karar vermek, karar almak, karara bağlamak, kararlaştırmak
  - hire, recruit, recruitment, işe almak, işe alım, istihdam > fill, bring on, brought on

# Leading these needs evidence of leading people.
staff:
  - employee, staff, personnel, worker, colleague, workforce, headcount, team member, staff member, coworker, çalışan,
    personel, eleman, işçi, iş arkadaşı, çalışma arkadaşı, ekip arkadaşı, ekip üyesi, kadro
  - team, squad, crew, sales force, task force, brigade, ekip, takım > group, grup, kadro, strong, member

# A rewrite keeps a supporting role, a negation and each limitation that the evidence states.
support:
  - assist, assistance, help, support, aid, contribute, contribution, contributor, participate, participant, take part,
    took part, part of, member, involved, involvement, attend, join a project, join a team, join the project, provide
    input, gave input, input to, input into, worked on, working on, work in a team, work on a team, joint, ekipte
    çalışmak, takımda çalışmak, projesinde çalıştım, lend a hand, lent a hand, pitch in, had a hand, sat in, sit in,
    payım, pay sahibi, emek vermek, co, jointly, exposure to, play a part, play a role, destek, desteklemek, yardım,
    yardımcı olmak, katkı, katılmak, katılım, katılımcı, yer almak, görev almak, rol almak, rol oynamak, dahil olmak,
    üye, üyelik, membership, parçası, eşlik, asiste, ortaklaşa, iştirak etmek > together, collaborate, collaboration,
    alongside, partnered, work with, work in, serve on, birlikte, beraber, iş birliği, işbirliği, üzerinde çalışmak,
    çalıştım, çalışarak, çalışıyorum, görev yapmak, ortak, team member, ekip üyesi, takım üyesi, one of, on a team, on
    the team, in a team, in the team, with a team, with the team, work within, serve in, served with, sat on, ekiple,
    ekibiyle, ekibinde, ekipte, bulundum, görevlendirmek, görev üstlenmek, rol üstlenmek, side by side, some
    familiarity, some experience, assistant, asistan, yardımcılığı, join, share, appear at, appear in, omuz vermek,
    watch, observe, observer, shadow, gözlemci, gözlemlemek
negation:
  - never, none, neither, nor, değil, yok, hiç, hiçbir > nonconforming, noncompliant, nontechnical, unused, unpaid,
    unresolved, unsolved, unplanned, unsold, unanswered, unfinished, incomplete, inactive, uygunsuz, plansız,
    hareketsiz, atıl, seyahat edebilir, seyahate açık, able to travel, no, without, free, zero, olmadan, olmaksızın,
    sıfır
absence:
  - no, without, free, zero, olmadan, olmaksızın, sıfır > never, none, yok, hiç, hiçbir
limitation:
  - intern, internship, trainee, apprentice, staj, stajyer, çırak > placement
  - observe, observer, shadow, gözlemci, gözlemlemek > observation, watch, sat in, sit in, follow, monitor, izlemek,
    gözlem, takip
  - interested, interest in, keen, curious, passionate, enthusiast, ilgi duymak, ilgi alanı, meraklı, hevesli,
    ilgileniyorum > interest, passion, enthusiasm, ilgi, merak, ilgilenmek
  - want to, wish to, hope to, hoping to, aspire, aspiring, seeking, looking for, looking to, moving into, transitioning
    into, geçmek isteyen, istiyorum, yapmak isteyen, olmak isteyen, çalışmak isteyen, geliştirmek isteyen, ilerlemek
    isteyen, uzmanlaşmak isteyen, hedefliyorum, hedefleyen, arıyorum, arayışında, aiming to become, aiming to move,
    açılmak isteyen > transition, pivot, want, seek, aim, keen, eager, in search of, goal, istemek, hedeflemek,
    amaçlamak, hedef, amaç, aramak, arayış, istekli, targeting, talep ediyorum, rica ediyorum, would like
  - currently learning, learning to, self studying > learn, study
  - occasionally, occasional, sometimes, at times, from time to time, zaman zaman, ara sıra, bazen, arada bir, yer yer
  - cfa level > level
  - except, excluding, apart from, other than, hariç > dışında, without, never, olmadan
  - semi final, semifinal, semi finalist, semifinalist, yarı final, yarı finalist
  - quarter final, quarterfinal, quarter finalist, çeyrek final, çeyrek finalist
  - coursework > course, class, module, ders
  - mba course, mba dersi > course, coursework, class, module, ders
  - phd course, doktora dersi > course, coursework, class, module, ders
  - summer school, yaz okulu > summer, yaz
  - tedarikçisinde, bayisinde, taşeronunda, acentesinde > supplier, supply, vendor, subcontractor, contractor,
    tedarikçi, bayi, taşeron, alt yüklenici, acente
  - our team, as a team, ekibimiz, ekip olarak, ekipçe, takımca, takım olarak > team, squad, together, jointly, ekip,
    takım, birlikte, beraber
  - yedek üye, yedek kadro, yedek oyuncu, reserve member, alternate member, substitute, reserve team > yedek, reserve,
    alternate, supply, stand in, cover
  - mock, moot, simulated, fictional, hypothetical, kurgusal, farazi, temsili, virtual portfolio, varsayımsal, sanal
    portföy > practice, trial, simulation, dummy, simülasyon
  - theoretical, in theory, teorik, kuramsal > theory, teori
  - in simulation, simülasyonda, simülasyon ortamında > simulate, simulation, simülasyon, benzetim
  - lab scale, laboratory scale, laboratuvar ölçeği, laboratuvar koşulları > lab, laboratory, laboratuvar
  - unreleased, unpublished, unbuilt, unreviewed > never
  - reading only, read only > read
  - informal, informally, unofficial, unofficially, gayriresmi, gayri resmi
  - amateur, amatör > hobby, hobi
  - personal project, side project, hobby project, class project, course project, school project, student project,
    kişisel proje, ders projesi, okul projesi, dönem projesi > personal, hobby, class, course, coursework, school,
    student, kişisel, şahsi, hobi, ders, okul, dönem, ödev
  - assistant to, personal assistant, executive assistant > assistant, pa, ea, assist, support, aide
  - basic, beginner, novice, rudimentary, temel düzey, temel seviye, başlangıç düzeyi, başlangıç seviyesi > simple,
    basit, elementary, introductory, foundational, fundamental, entry level, familiar, familiarity, temel, başlangıç,
    giriş seviyesi, giriş düzeyi, a1, a2
  - opportunity, fırsat > potential, possible, scope, room, imkan, olanak, potansiyel
  - acting, interim, temporary, temporarily, temp, covered for, stood in, stand in, deputise, filled in for, vekil,
    vekaleten, vekalet, geçici > vekillik, yerine, cover, substitute, relief, fill in
  - part time, yarı zamanlı, kısmi zamanlı, kısmi süreli
  - volunteer, voluntary, gönüllü
  - partly, partial, partially, portion, kısmen, kısmi, bazı, kısmı > some, part, section, bölüm
  - propose, proposal, suggest, suggestion, recommend, recommendation, put forward, önermek, öneri, tavsiye, proposed >
    planned, planlanan, pitch, offer, idea, sunmak, teklif, fikir, advise
  - aim, seek to, try to, attempt, aimed, targeting, intended, projected, potential, prospective, an estimated,
    hedeflemek, amaçlamak, öngörülen, potansiyel, beklenen > prospect, sales lead, müşteri adayı, seek, designed to,
    meant to, target, goal, hedef, prospective, amaç, possible, estimate, expected, anticipated, forecast, olası,
    muhtemel, tahmini, yönelik
  - pilot, prototype, proof of concept, poc, trial, prototip, deneme

# Unlike a limitation, one of these must stay in the same clause.
pending:
  - preparation course, prep course, exam preparation, hazırlık kursu, hazırlık eğitimi > course, kurs, eğitim
  - awaiting, pending approval, approval pending, under review, under appeal, appeal pending, değerlendirme aşaması,
    değerlendirme sürecinde, inceleme aşaması, revizyon aşaması, onay aşaması, sonuç beklemek, sonucu beklemek, onay
    beklemek, onayı beklemek, karar beklemek > pending, await, waiting, in review, beklemek, sürüyor, devam ediyor,
    değerlendiriliyor, değerlendirmede, inceleniyor, incelemede, revizyonda, değerlendirmedeki, revizyondaki, karar
    aşaması
  - conditional offer, conditional admission, conditionally, şartlı kabul, koşullu kabul
  - kaydı dondurmak, kayıt dondurmak > ara vermek, dondurmak
  - planlanıyor, planlıyorum > planlamak, planlanan, plan
  - candidate for, pursuing, studying, student of, in progress, ongoing, preparing for, working toward, working towards,
    enrolled in, enrolled at, enrolled on, öğrenmekteyim, expected, adayıyım, hazırlanıyorum, devam ediyor, devam
    ediyorum, öğrencisiyim, öğrenciyim, ba student, bsc student, undergraduate student, okuyorum, sürüyor, sürdürüyor,
    tez aşaması, thesis stage, sürdürüyorum, öğreniyorum, devam etmekte, devam etmekteyim, devam eden, sürdürmekteyim,
    okumaktayım, hazırlanmaktayım, underway, under way, anticipated, mba candidate, mba student, msc candidate, msc
    student, master student, phd candidate, phd student, doctoral candidate, doctoral student, cfa candidate, acca
    candidate, cpa candidate, year student, lisans öğrencisi, yüksek lisans öğrencisi, doktora öğrencisi, doktora adayı,
    mba öğrencisi, sınıf öğrencisi, bölümü öğrencisi, expecting to > since, today, beri, bu yana, günümüz, in
    preparation, sınıf, son sınıf, final year, pupil, learner, currently, candidate, due, projected, student, halen,
    öğrenci, aday, hazırlık, şu an, aşamasındayım, öğrenme aşaması, öğrenme süreci, öğreniliyor, expecting, exam
    preparation
  - dropped out, dropout, unfinished, yarıda bırakmak, yarım bırakmak > left, incomplete, withdrew, ayrılmak, terk
  - nominated, nominee, nomination, shortlisted, made the shortlist, kısa listeye kalmak, finalist, aday gösterilmek,
    finale kalmak, finale yükselmek, finale çıkmak, reach the final, made the final > shortlist, shortlisting
  - apply for, applied for, patent application, patent pending, patent başvurusu, başvurdum > application, başvuru,
    başvurmak

# A title keeps its rank.
rank:
  - junior, jr, assistant, asst, deputy, associate, co, asistan, yardımcısı, yardımcılığı, yrd, adjunct, muavin

# A title, a total, and whatever the user led or changed keep these.
restriction:
  - regional, region, district, territory, bölge, bölgesel
  - local, domestic, yerel, yerli, yurt içi, yurtiçi
  - branch, şube
  - departmental, department, dept, division, divisional, departman, bölüm, birim
  - small, minor, küçük
  - shift, vardiya

# A percentage change of one of these keeps the noun that says which part changed: "freight costs".
total:
  - sale, satış
  - revenue, income, ciro, gelir, satış geliri, satış hasılatı, satış hacmi
  - cost, expense, spend, expenditure, maliyet, gider, masraf, harcama
  - budget, bütçe
  - profit, kâr
  - traffic, trafik

increase:
  - increase, raise, grow, grew, grown, growth, boost, lift, uplift, rise, rose, expand, expansion, scale, higher,
    elevate, double, triple, quadruple, katlamak, ramp up, enlarge, climb, drive up, drove up, push up, extend,
    lengthen, uzatmak, widen, broaden, artırmak, arttırmak, artmak, artış, yükseltmek, yükselmek, büyütmek, büyümek,
    genişletmek, çoğaltmak, go up > improve, improvement, enhance, strengthen, çıkarmak, çıkmak, çıktı, taşımak,
    ulaştırmak, iyileştirmek, iyileşmek, yukarı çekmek, drove, drive, push, take, move, bring, gain, jump, bump, step
    up, build up, built up, greater, daha fazla, larger, bigger, add, yukarı, getirmek, kazandırmak, yüksek, gelişmek
decrease:
  - decrease, reduce, reduction, cut, lower, shorten, trim, shrink, shrank, slash, drop, fall, fell, decline, fewer,
    down, bring down, minimise, minimize, lessen, pare, halve, shave, curb, azaltmak, azalmak, düşürmek, düşmek, düşüş,
    indirmek, inmek, kısaltmak, kısalmak, geriletmek, gerilemek, kısmak, aşağı çekmek, save, saving, free up, tasarruf >
    çekmek, freed, kazandırmak, kazanç, hızlandırmak, accelerate, speed up, sped up, sped, faster, drove, drive,
    improve, improvement, iyileştirmek, iyileşmek, quicker, daha az, shorter, smaller, cheaper, compress, narrow,
    tighten, knock, lighten, consolidate, rationalise, sadeleştirmek, release, streamline, aşağı, daraltmak,
    hafifletmek, ucuzlatmak, getirmek, hızlı, kısa, düşük, hızlanmak, less

frequency:
  - hourly, per hour, an hour, each hour, every hour, saatlik, her saat, saat başı > hour, saat
  - daily, per day, a day, each day, every day, day end, end of day, end of the day, günlük, günde, her gün, gün sonu,
    gün başına > day, gün
  - weekly, per week, a week, each week, every week, haftalık, haftada, her hafta > week, hafta
  - biweekly, bi weekly, fortnightly, every fortnight > fortnight
  - monthly, per month, a month, each month, every month, month end, aylık, ayda, her ay, ay sonu > month, ay
  - bimonthly, bi monthly
  - quarterly, per quarter, each quarter, every quarter, quarter end, çeyreklik, her çeyrek, çeyrek sonu, çeyrek dönem,
    üç aylık dönem, üçer aylık, çeyrekte, a quarter, üç aylık, 3 aylık, çeyrek bazında > quarter, çeyrek
  - semiannual, semi annual, biannual, half yearly, yarıyıllık, altı aylık, 6 aylık
  - annual, yearly, per year, a year, per annum, each year, every year, year end, yıllık, yılda, senelik, senede, her
    yıl, her sene, yıl sonu, yılsonu, sene sonu, end of year, end of the year > year, yıl, sene

level:
  - basic, beginner, elementary, foundational, introductory, familiar, familiarity, fundamental, novice, rudimentary,
    entry level, acquainted, intro, temel, temel düzey, temel seviye, başlangıç, başlangıç düzeyi, başlangıç seviyesi,
    aşina, giriş seviyesi, giriş düzeyi
  - pre intermediate, lower intermediate, orta altı, ortanın altı, alt orta
  - upper intermediate, orta üstü, ortanın üstü, ortanın üzeri, üst orta, orta üzeri
  - working knowledge, working proficiency, working command, working level > practical knowledge
  - professional level, professionally, profesyonel düzey, profesyonel seviye
  - strong, solid, güçlü, kuvvetli, sağlam > good, iyi
  - excellent, outstanding, mükemmel > strong, very good, çok iyi
  - intermediate, moderate, conversational, orta
  - good, iyi > well
  - very good, çok iyi
  - advanced, proficient, proficiency, ileri
  - fluent, fluency, akıcı
  - native, mother tongue, first language, bilingual, ana dil, anadil
  - a1
  - a2
  - b1
  - b2
  - c1
  - c2

credential:
  - bachelor, bsc, b sc, ba, bs, beng, bba, llb, bachelor of science, bachelor of arts, bachelor of engineering,
    bachelor of laws, lisans > degree, graduate, mezun, diploma, derece
  - undergraduate, undergrad, ba student, bsc student, undergraduate student, lisans öğrencisi, bachelor, bsc, ba, bs,
    lisans > degree
  - master, msc, msc candidate, msc student, master student, yüksek lisans öğrencisi, m sc, ma, meng, llm, master of
    science, master of arts, master of laws, yüksek lisans, yl, ll m > postgraduate, lisansüstü, degree, graduate,
    mezun, derece, diploma
  - mba, mba course, mba dersi, mba candidate, mba student, mba öğrencisi, master of business administration, işletme
    yüksek lisansı > degree, derece, graduate, mezun, yüksek lisans, master
  - phd, phd course, doktora dersi, phd candidate, phd student, doctoral candidate, doctoral student, doktora öğrencisi,
    doktora adayı, ph d, doctor of philosophy, doctorate, doctoral, doktora > degree, derece
  - associate degree, ön lisans, önlisans > degree, graduate, mezun, derece, diploma
  - dereceyle, derece ile, derece yapmak, dereceye girmek
  - certificate, certification, certified, credential, sertifika, sertifikasyon, belgelendirmek > belge
  - licence, license, licensed, driving licence, driving license, driver licence, driver license, ruhsat, ehliyet,
    sürücü belgesi > belge

title:
  - manager, line manager, mgr, müdür, müd, yönetici
  - director, direktör
  - head of, department head, unit head, başkan
  - leader, team lead, tech lead, technical lead, project lead, engineering lead, design lead, qa lead, test lead,
    product lead, shift lead, development lead, as lead, as the lead, as a lead, lider, as a team lead, as a team
    leader, marketing lead, sales lead, finance lead, data lead, operations lead
  - supervisor, şef, amir, süpervizör
  - sorumlusu > sorumlu, sorumluluk
  - senior, sr, kıdemli, üst düzey
  - specialist, expert, uzman, uzm
  - analyst, analist
  - engineer, mühendis, müh
  - architect, mimar
  - owner, sahibi olarak
  - founder, kurucu
  - consultant, adviser, advisor, danışman
  - coordinator, koordinatör
  - auditor, denetçi
  - accountant, muhasebeci
  - controller, kontrolör
  - developer, devs, programmer, geliştirici, yazılımcı
  - designer, tasarımcı
  - trainer, instructor, eğitmen
  - teacher, öğretmen
  - lawyer, attorney, avukat, outside counsel, external counsel, in house counsel, company counsel, defence counsel
  - doctor, physician, doktor, hekim
  - nurse, hemşire
  - technician, teknisyen
  - officer, yetkilisi
  - legal counsel, general counsel, hukuk müşaviri
  - chief
  - staff engineer, staff developer
  - managing partner, engagement partner, equity partner, audit partner, founding partner, ortağı, şirket ortağı,
    yönetici ortak
  - dean, dekan
  - rector, rektör
  - registrar
  - governor, vali
  - mayor, belediye başkanı
  - kaymakam
  - marka vekili, patent vekili
  - spokesperson, spokesman, spokeswoman, sözcü
  - lecturer, öğretim görevlisi, öğr gör, okutman
  - doçent
  - surgeon, cerrah
  - başhekim
  - başhemşire
  - prosecutor, savcı
  - underwriter
  - loss adjuster, claims adjuster, adjuster, eksper
  - antrenör
  - hakem
  - yönetmen
  - yapımcı
  - kameraman
  - spiker
  - president
  - chairman, chairperson
  - captain, kaptan
  - foreman, formen, ustabaşı
  - executive director, managing director
  - principal
  - müşavir
  - çalışanı olarak, personeli olarak
  - head chef, executive chef, aşçıbaşı, baş aşçı
  - sous chef
  - treasurer, sayman
  - actuary, aktüer
  - scientist, bilimci
  - researcher, araştırmacı
  - professor, profesör
  - faculty member, öğretim üyesi
  - editor, editör
  - pharmacist, eczacı
  - inspector, müfettiş
  - administrator
  - sysadmin, system administrator, systems administrator > administrator
  - cashier, till operator, kasiyer, kasa görevlisi
  - translator, interpreter, çevirmen, tercüman, mütercim
  - ceo, chief executive officer, chief executive, icra kurulu başkanı, genel müdür, general manager
  - member, membership, üye, üyelik
  - cfo, chief financial officer
  - cto, chief technology officer
  - coo, chief operating officer
  - cmo, chief marketing officer
  - cio, chief information officer
  - vp, vice president

scope:
  - all, entire, whole, every, each, full, fully, completely, tamamıyla, tüm, bütün, tamamı, tamamen, her, hepsi
  - company wide, companywide, organisation wide, enterprise wide, firm wide, across the company, across the
    organisation, across the business, throughout the company, şirket geneli, şirket çapı, kurum geneli, kurum çapı
  - across the plant, across the factory, across the site, fabrika geneli, tesis geneli, fabrika çapı
  - across the store, mağaza geneli
  - across the bank, banka geneli, banka çapı
  - across the department, departman geneli, bölüm geneli
  - group wide, across the group, grup geneli, grup çapı, holding geneli
  - national, nationwide, countrywide, across the country, across türkiye, across turkey, ulusal, ulusal çap, ülke
    geneli, ülke çapı, türkiye geneli, türkiye çapı, yurt geneli
  - global, worldwide, küresel, dünya geneli, dünya çapı
  - international, intl, overseas, abroad, foreign, uluslararası, uluslararası çap, yurt dışı, yurtdışı, yabancı
  - inter university, interuniversity, intercollegiate, üniversiteler arası, üniversitelerarası
  - inter school, okullar arası, liseler arası
  - fabrikalar arası, tesisler arası
  - şubeler arası, mağazalar arası
  - bankalar arası, interbank
  - şehirler arası, şehirlerarası, iller arası, intercity
  - end to end, e2e, start to finish, uçtan uca, baştan sona
  - single handedly, singlehandedly, alone, solely, sole, independently, on my own, by myself, unaided, unassisted,
    unsupervised, kendim, kendi başıma, kendi başına, yalnız başıma, tek başıma, tek başına, bizzat > yalnız
  - per, başına, başına düşen > each, every, her
  - record time, record high, record low, record sales, record revenue, record growth, record level, record breaking,
    rekor
  - for years, yıllarca, yıllardır, uzun yıllar
  - dozens, onlarca
  - hundreds, yüzlerce
  - thousands, binlerce
  - millions, milyonlarca
  - from scratch, ground up, sıfırdan
  - within budget, on budget, bütçe dahilinde, bütçe içinde, bütçeye uygun
  - under budget, below budget, bütçenin altında
  - decades, onlarca yıl
  - ahead of schedule, ahead of time, ahead of plan, before the deadline, ahead of deadline, ahead of the deadline,
    süresinden önce, zamanından önce, vaktinden önce, planlanandan önce, takvimden önce, takvimin önünde, tarihinden
    önce
  - my staff, my employees, my reports, çalışanlarım

# No synonym supports a guarded term; only these do. Most are its other, harmless meaning: "directed calls".
# As in hypernyms.yaml, the terms on one side do not support each other.
paraphrase:
  - handle, run, administer, look after, yürütmek > manage, management, yönetmek, üstlenmek, sorumlu, responsible
  - chaired, başkanlık > lead, led, yönetmek, liderlik
  - ekip liderliği, takım liderliği > lider
  - basit, biraz > temel
  - week long > a week
  - hour long > an hour
  - yarıyıl > altı aylık
  - kayıtlıyım > üye
  - saniyede, dakikada > başına
  - devralmak > üstlenmek
  - idaresi > yönetmek, yönetim
  - koordinatörlüğü > koordine
  - koordine, koordinasyon > üstlenmek
  - senior management, senior leadership, top management, upper management, executive, leadership team, management team,
    management report, üst yönetim, üst düzey yönetici, üst düzey yönetim, yönetim raporu > management, leadership,
    yönetim
  - route, refer, point, forward, redirect > directed, directing
  - decision, karar > decide, decided
  - enlist, enrol, vacancy, job ad, job posting > recruit, recruitment
  - person, people, employee, staff, personnel, team, crew, work with, work in, serve on, sat on, join, one of, on a
    team, on the team, in a team, in the team, kişi, çalışan, personel, ekip, takım, görev yapmak > member, strong, üye,
    üyelik
  - subscription, abonelik > membership, üyelik
  - simple > basic
  - saat > hourly, saatlik, saat başı
  - fortnight > biweekly, fortnightly
  - advise, consulting > advisory
  - engineering, mühendislik > müh
  - overdue, unpaid, unresolved, pending, past due > outstanding
  - day to day, everyday, gündelik > daily, günlük
  - mondays, tuesdays, wednesdays, thursdays, fridays, saturdays, sundays > every, each, her
  - folder > directory
  - large language model > llm
  - uzmanlığı belgesi, yeterlilik belgesi, ustalık belgesi, operatörlük belgesi, operatör belgesi, src belgesi, katılım
    belgesi, başarı belgesi, belgeli > sertifika
  - bazında, bazlı > her
  - early, erken > ahead of schedule, ahead of time, planlanandan önce, süresinden önce, zamanından önce
  - each, every, apiece, per shift, each shift, every shift, her, başı, bazında, her vardiya, according, accordance,
    line with, as required by, uyarınca > per, başına, başına düşen
  - hariç, uygunsuz, plansız, gereksiz, hareketsiz, ücretsiz, reçetesiz, habersiz, usulsüz, eksik, atıl, non, unused,
    unpaid, unresolved, unplanned, unsold, unanswered, unauthorised, inactive, idle, missing, nonconforming > never, no,
    without, olmadan
  - import, export, ithal, ithalat, ihracat > overseas, abroad, yurt dışı, yurtdışı
  - conversation > conversational
  - önceki yıla göre, geçen yıla göre, year on year, year over year, yoy > yıllık, annual
  - pazartesi günleri, salı günleri, çarşamba günleri, perşembe günleri, cuma günleri, cumartesi günleri, pazar
    günleri > her
