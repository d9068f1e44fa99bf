# Education, languages and the profile summary, in the format of common.yaml.

# Studies
- graduate, graduation, alumnus, alumna, alumni, mezun, mezuniyet > class of, study, okumak, öğrenim, eğitim, program,
  earn
- study, studies, major, okumak, öğrenim, tahsil
- student, öğrenci > study, enrolled, studying, okumak, öğrenim, eğitim, okuyorum, okumaktayım, öğrencisiyim,
  sürdürüyorum, devam ediyorum
- öğrencisiyim, okuyorum, okumaktayım, studying, student of > öğrenci, student, öğrenim, eğitim, okumak, study
- faculty, school, fakülte
- vocational school, vocational college, meslek yüksekokulu, myo
- vocational high school, meslek lisesi
- institute, enstitü
- gpa, cgpa, grade point average, grade average, gno, agno, gano, not ortalaması, genel not ortalaması, genel ortalama,
  ağırlıklı not ortalaması, mezuniyet ortalaması > ortalama, average
- ortalama > not ortalaması, not
- double major, çift anadal, çift ana dal, çap
- minor, yan dal, yandal
- honours, honors, distinction, onur, şeref > derece, student, öğrenci
- full scholarship, fully funded, tam burs
- exchange, exchange programme, değişim, değişim programı
- erasmus > exchange, değişim, değişim programı, exchange programme, student, öğrenci, study, okumak, öğrenim, eğitim
- semester, term, dönem, yarıyıl, sömestr
- capstone, graduation project, final year project, senior project, senior design project, bitirme projesi, mezuniyet
  projesi, bitirme çalışması
- final year, senior year, last year, son sınıf
- preparatory, prep, preparation, hazırlık
- coursework, course, module, class, ders
- training, course, programme, bootcamp, kurs, eğitim
- paper, article, makale
- publication, yayın > paper, article, makale
- conference paper, proceeding, bildiri, tebliğ
- journal, periodical, magazine, dergi
- peer reviewed, refereed, hakemli
- research assistant, araştırma görevlisi, arş gör, araştırma asistanı
- teaching assistant, ders asistanı
- tutor, tutoring, private lesson, private tuition, özel ders
- pass, passed, clear, geçmek > successfully, başarıyla, başarılı, kazanmak
- success, successful, successfully, succeed, başarı, başarılı, başarıyla, başarmak
- qualification, designation, credential
- rank, ranked, place, placed, finish, sıra, sıralama, derece

# Languages
- french, fransızca > speak, speaker, command, language, konuşmak, bilmek, dil
- spanish, ispanyolca > speak, speaker, command, language, konuşmak, bilmek, dil
- russian, rusça > speak, speaker, command, language, konuşmak, bilmek, dil
- arabic, arapça > speak, speaker, command, language, konuşmak, bilmek, dil
- italian, italyanca > speak, speaker, command, language, konuşmak, bilmek, dil
- turkish, türkçe > speak, speaker, command, language, konuşmak, bilmek, dil
- foreign language, yabancı dil
- read, reading, okumak
- listen, listening, dinlemek

# Profile summary
- detail oriented, attention to detail, eye for detail, detail focused, meticulous, detay odaklı, detaycı, ayrıntı
  odaklı, titiz > önem, özen, dikkat
- results oriented, results driven, results focused, outcome focused, sonuç odaklı
- oriented, focused, centric, driven, minded, odaklı, merkezli
- teamwork, team player, team work, team oriented, ekip çalışması, takım çalışması, takım oyuncusu
- yatkın, uyumlu, uygun, eğilimli
- eager, keen, willing, motivated, enthusiastic, istekli, hevesli, motive, açık
- seek, seeking, look for, looking, search, in search of, aramak, arayış
- want, wish, hope, aspire, aim, seek, looking, istemek, hedeflemek, amaçlamak, arzu
- recent, recently, new, newly, fresh, yeni
- specialise, specialised, specialising, specialisation, specialty, speciality, uzmanlaşmak, uzmanlık, ihtisas >
  concentrate
- hardworking, hard working, diligent, çalışkan
- organised, methodical, düzenli, planlı
- creative, inventive, yaratıcı
- reliable, dependable, güvenilir
- flexible, adaptable, esnek
- friendly, approachable, güler yüzlü
- fast paced, high tempo, yoğun tempo
- problem solving, problem solver, problem çözmek
- proven, demonstrated, kanıtlanmış
- relocate, relocation, move, taşınmak
- military service, askerlik, askerlik hizmeti, askerlik görevi, vatani görev
- deferred, postponed, tecilli, tecil, ertelemek
- exempt, exemption, muaf, muafiyet
- driving licence, driving license, driver licence, driver license, ehliyet, sürücü belgesi
- restriction, constraint, obstacle, barrier, engel, kısıt, mani
- reside, resident, live, based, ikamet, oturmak, yaşamak
- hobby, pastime, hobi
- current, currently, ongoing, halen, devam > today, günümüz, since, beri, itibaren, bu yana
- since, beri, itibaren, bu yana > today, to date, ongoing, günümüz, bugün, devam ediyor, devam ediyorum, sürdürüyorum
- summer, yaz, yazında
- winter, kış
- spring, ilkbahar, bahar
- autumn, fall, sonbahar, güz
- skilled, adept, competent, accomplished, yetkin, becerikli
