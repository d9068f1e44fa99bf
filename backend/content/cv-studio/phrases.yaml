# fillers: removed wherever they stand alone.
# replacements: a shorter way to say the same.
# vagueRoles: hide what the writer did. Only the writer can reword them, since a rewrite would claim more.
# cliches: self-praise in a summary.
# praiseAdjectives: self-praise that can be cut from before a job title.
# catchAllDuties: mark a bullet that names no work.
# documentTitles: a whole line that only says that the document is a CV.
# unneededLabels: start a line that a recruiter does not need.
tr:
  fillers: >-
    başarılı bir şekilde, başarılı şekilde, etkin bir şekilde, etkin şekilde, etkili bir şekilde, aktif bir şekilde,
    aktif olarak, etkin olarak, yoğun olarak, genel olarak, başarıyla, başarı ile, titizlikle, özveriyle, çeşitli, muhtelif, son derece
  replacements:
    vasıtasıyla: ile
    vasıtası ile: ile
    kullanmak suretiyle: kullanarak
    katılım sağladım: katıldım
    katılım sağlıyorum: katılıyorum
    katılım gösterdim: katıldım
  vagueRoles: >-
    destek verdim, destek oldum, destek veriyorum, destek oluyorum, yardımcı oldum, yardımcı oluyorum, görev aldım,
    görev alıyorum, rol aldım, yer aldım, yer alıyorum, dahil oldum, katkı sağladım, katkıda bulundum, ilgilendim,
    fırsatı buldum, deneyim kazandım, tecrübe kazandım, tecrübe edindim, bilgi edindim, bilgi sahibi oldum
  cliches: >-
    takım çalışması, ekip çalışması, takım oyuncusu, sonuç odaklı, çözüm odaklı, dinamik, yenilikçi, öğrenmeye açık,
    gelişime açık, iletişimi güçlü, iletişimi kuvvetli, analitik düşünme, sorumluluk sahibi, çalışkan, özverili, kendimi geliştirmek,
    motivasyonu yüksek, yoğun tempo, kendimi geliştirebileceğim, güler yüzlü, hedef odaklı, ikna kabiliyeti, detaylara önem,
    vizyoner, proaktif
  praiseAdjectives: >-
    takım çalışmasına yatkın, ekip çalışmasına yatkın, takım çalışmasına uyumlu, sonuç odaklı, çözüm odaklı, hedef odaklı,
    öğrenmeye açık, gelişime açık, iletişimi güçlü, iletişimi kuvvetli, sorumluluk sahibi, motivasyonu yüksek, güler yüzlü,
    ikna kabiliyeti yüksek, ikna kabiliyeti güçlü, analitik düşünme yeteneği güçlü, analitik düşünme becerisi yüksek,
    analitik düşünme yeteneğine sahip, analitik düşünen, detaylara önem veren, detay odaklı, iletişim becerileri güçlü,
    iletişim becerisi yüksek, yoğun tempoya ayak uydurabilen, insan ilişkileri kuvvetli, insan ilişkileri güçlü,
    disiplinli, titiz, azimli, vizyoner, proaktif, dinamik, yenilikçi, çalışkan, özverili
  catchAllDuties: verdiği diğer görevler, verilen diğer görevler, verilen diğer işler, verdiği diğer işler, verilen görevleri yerine
  documentTitles: özgeçmiş, cv, curriculum vitae, europass, kişisel bilgiler
  unneededLabels: >-
    medeni durum, medeni hal, doğum tarihi, doğum yeri, cinsiyet, anne adı, baba adı, referanslar isten, referanslar talep,
    istenildiğinde verilecek, istendiğinde verilecek, istenildiği takdirde, istendiği takdirde, talep edilmesi halinde,
    talep halinde
en:
  fillers: >-
    successfully, effectively, efficiently, actively, diligently, extremely, various, a variety of, a wide range of, stunning,
    comprehensive, innovative, cutting-edge, state-of-the-art, world-class, high-quality
  replacements:
    in order to: to
    utilized: used
    utilised: used
    utilizing: using
    utilising: using
    leveraging: using
    spearheaded: led
    a proven track record: experience
    proven track record: experience
    on a daily basis: daily
    on a weekly basis: weekly
    on a monthly basis: monthly
    on a regular basis: regularly
    used software such as: used
  vagueRoles: helped, assisted, worked on, involved in, participated in, took part in, contributed to
  cliches: >-
    team player, results-oriented, results-driven, detail-oriented, hard-working, hardworking, self-motivated, highly motivated,
    proven track record, passionate, fast learner, quick learner, think outside, excited to, go-getter, excellent communication,
    strong communicator, interpersonal skills, visionary, self-starter
  praiseAdjectives: >-
    results-oriented, results-driven, detail-oriented, hard-working, hardworking, self-motivated, highly motivated, passionate,
    visionary, dynamic, dedicated, enthusiastic, proactive
  catchAllDuties: other duties, other tasks as
  documentTitles: curriculum vitae, cv, resume, europass, personal information, personal details
  unneededLabels: marital status, date of birth, place of birth, gender, references available, available upon request, available on request
