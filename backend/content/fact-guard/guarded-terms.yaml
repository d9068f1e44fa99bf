# Terms that carry a claim. The format is that of synonyms.yaml.

leadership:
  - lead, led, head, headed, directed, directing, spearhead, manage, management, oversee, oversaw, overseen, oversight, supervise, steer,
    orchestrate, leadership, yönetmek, yönetim, liderlik, önderlik, öncülük, başkanlık, idare etmek, başında > ran, run,
    drove, drive, guide, coordinate, koordine, koordinasyon, yönlendirmek, yön vermek
  - responsible, responsibility, in charge, own, ownership, accountable, manage, management, oversee, oversaw, led,
    sorumlu, sorumluluk, üstlenmek, sahiplenmek, yönetmek, yönetim > ran, run, administer, maintain, look after
  - approve, approval, sign off, authorise, onay, onaylamak
  - hire, recruit, recruitment, işe almak, işe alım, istihdam > fill, bring on, brought on

# Leading these needs evidence of leading people.
staff:
  - employee, staff, personnel, worker, colleague, workforce, headcount, team member, staff member, coworker, çalışan,
    personel, eleman, işçi, iş arkadaşı, çalışma arkadaşı, ekip arkadaşı, ekip üyesi, kadro
  - team, squad, crew, ekip, takım > group, grup, kadro, strong, member

# A rewrite keeps a supporting role, a negation and each limitation that the evidence states.
support:
  - assist, assistance, help, support, aid, contribute, contribution, contributor, participate, participant, take part,
    took part, part of, member, involved, involvement, attend, join, work on, work in a team, work on a team, ekipte çalışmak, takımda çalışmak, projesinde çalıştım, shadow, observe, co, jointly, exposure, play a part,
    play a role, destek, desteklemek, yardım, yardımcı olmak, katkı, katılmak, katılım, katılımcı, yer almak, görev almak,
    rol almak, rol oynamak, dahil olmak, üye, parçası, eşlik, asiste, gözlemlemek, ortaklaşa, iştirak etmek > together,
    collaborate, collaboration, alongside, partnered, work with, work in, serve on, birlikte, beraber, iş birliği,
    işbirliği, üzerinde çalışmak, çalıştım, çalışarak, eğitim almak, course, çalışıyorum, görev yapmak, ortak
negation:
  - no, not, never, without, none, neither, nor, free, değil, yok, hiç, hiçbir, olmadan, olmaksızın
limitation:
  - intern, internship, trainee, apprentice, staj, stajyer
  - acting, interim, temporary, temporarily, vekil, vekaleten, geçici
  - part time, yarı zamanlı
  - volunteer, voluntary, gönüllü
  - partly, partial, partially, portion, kısmen, kısmi, bazı, kısmı
  - candidate for, pursuing, studying, student of, in progress, ongoing, preparing for, working toward, working towards,
    enrolled, expected, adayıyım, hazırlanıyorum, devam ediyor, devam ediyorum, öğrencisiyim, okuyorum, sürüyor,
    sürdürüyorum, öğreniyorum
  - propose, proposal, suggest, suggestion, recommend, recommendation, put forward, önermek, öneri, tavsiye > pitch
  - aim, aimed, intended, projected, potential, estimated, hedeflemek, amaçlamak, öngörülen, potansiyel, beklenen > target,
    goal, hedef, prospective, amaç
  - preparation course, prep course, exam preparation, hazırlık kursu, hazırlık eğitimi > course, kurs, eğitim
  - pilot, prototype, proof of concept, poc, trial, prototip, deneme
  - nominated, nominee, shortlisted, finalist, aday gösterilmek, finale kalmak

# A title keeps its rank.
rank:
  - junior, jr, assistant, asst, deputy, associate, asistan, yardımcısı, yardımcılığı, yrd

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
  - revenue, income, ciro, gelir
  - cost, expense, spend, expenditure, maliyet, gider, masraf, harcama
  - budget, bütçe
  - profit, kâr
  - traffic, trafik

increase:
  - increase, raise, grow, grew, grown, growth, boost, lift, uplift, rise, rose, expand, expansion, scale, higher, elevate, double, triple, quadruple, katlamak,
    ramp up, enlarge, climb, drive up, drove up, push up, extend, widen, broaden, artırmak, arttırmak, artmak, artış, yükseltmek, yükselmek,
    büyütmek, büyümek, genişletmek, çoğaltmak > improve, improvement, enhance, strengthen, çıkarmak, taşımak,
    ulaştırmak, iyileştirmek, iyileşmek, yukarı çekmek, geliştirmek, drove, drive, push
decrease:
  - decrease, reduce, reduction, cut, lower, shorten, trim, shrink, shrank, slash, drop, fall, fell, decline, fewer, down,
    minimise, minimize, lessen, pare, halve, shave, curb, azaltmak, azalmak, düşürmek, düşmek, düşüş, indirmek, inmek, kısaltmak, kısalmak, geriletmek,
    gerilemek, kısmak, aşağı çekmek, save, saving, tasarruf > çekmek, free up, freed, kazandırmak, kazanç, hızlandırmak,
    accelerate, speed up, sped up, faster, drove, drive

level:
  - basic, beginner, elementary, foundational, introductory, familiar, familiarity, temel, başlangıç, aşina
  - intermediate, moderate, conversational, orta
  - good, iyi
  - very good, çok iyi
  - advanced, proficient, proficiency, ileri
  - fluent, fluency, akıcı
  - native, mother tongue, bilingual, ana dil, anadil
  - a1
  - a2
  - b1
  - b2
  - c1
  - c2

credential:
  - bachelor, bsc, ba, bs, undergraduate, lisans > degree, graduate, mezun, derece, diploma
  - master, msc, yüksek lisans > degree, graduate, mezun, derece, diploma
  - mba > degree, derece
  - phd, doctorate, doctoral, doktora > degree, derece
  - associate degree, ön lisans, önlisans
  - certificate, certification, certified, credential, sertifika, sertifikasyon > belge
  - licence, license, licensed, ruhsat, ehliyet, sürücü belgesi > belge

title:
  - manager, mgr, müdür, müd, yönetici
  - director, direktör
  - head of, başkan
  - leader, team lead, tech lead, technical lead, project lead, as lead, as the lead, as a lead, lider
  - supervisor, şef, amir, süpervizör
  - sorumlusu
  - senior, sr, kıdemli, üst düzey, üst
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
  - developer, programmer, geliştirici, yazılımcı
  - designer, tasarımcı
  - trainer, instructor, eğitmen
  - teacher, öğretmen
  - lawyer, attorney, avukat
  - doctor, physician, doktor, hekim
  - nurse, hemşire
  - technician, teknisyen
  - officer, yetkili
  - legal counsel, general counsel, hukuk müşaviri
  - chief
  - president
  - chairman, chairperson
  - captain, kaptan
  - foreman, formen, ustabaşı
  - scientist, bilimci
  - researcher, araştırmacı
  - professor, profesör
  - editor, editör
  - pharmacist, eczacı
  - inspector, müfettiş
  - administrator
  - cashier, kasiyer
  - translator, interpreter, çevirmen, tercüman
  - ceo, genel müdür, general manager
  - cfo
  - cto
  - vp, vice president

scope:
  - all, entire, whole, every, each, full, fully, tüm, bütün, tamamı, tamamen, her, hepsi
  - company wide, companywide, organisation wide, enterprise wide, firm wide, across the company, across the organisation,
    across the business, throughout the company, şirket geneli, şirket çapı, kurum geneli, kurum çapı
  - group wide, across the group, grup geneli, grup çapı, holding geneli
  - national, nationwide, countrywide, across the country, across türkiye, across turkey, ulusal, ülke geneli, ülke çapı,
    türkiye geneli, türkiye çapı, yurt geneli
  - global, worldwide, küresel, dünya geneli, dünya çapı
  - international, overseas, abroad, foreign, uluslararası, yurt dışı, yurtdışı, yabancı
  - end to end, start to finish, uçtan uca, baştan sona
  - single handedly, singlehandedly, alone, solely, sole, independently, on my own, tek başıma, tek başına, bizzat
  - from scratch, ground up, sıfırdan
  - within budget, on budget, bütçe dahilinde, bütçe içinde, bütçeye uygun
  - under budget, below budget, bütçenin altında
