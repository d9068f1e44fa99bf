# Words that tell the other parts of an entry apart. Case and diacritics are ignored.
# A word also matches with a Turkish possessive suffix or an English plural.

degrees:
  - administration, associate, b.a, b.e, b.s, b.sc, b.tech, bachelor, bba, beng, bölüm, certificate, degree, diploma,
    doctor, doctorate, doktora, economics, ekonomi, engineering, iktisat, ilişkiler, işletme, lisans, lise, m.a, m.s,
    m.sc, m.tech, major, maliye, master, mba, meng, mühendisliği, öğretmenliği, önlisans, ph.d, programcılığı, science,
    yönetimi

# The last word of a subheading inside an entry, such as "Key Achievements".
dutyHeadings:
  - accomplishments, achievements, başarılar, başarılarım, contributions, duties, görevler, görevlerim, highlights,
    kazanımlar, kazanımlarım, responsibilities, sorumluluklar, sorumluluklarım, tasks

# These describe a job or a degree only when they stand alone.
workArrangements:
  - academic, anticipated, beklenen, beklenen mezuniyet, casual, co-op, contract, contract full-time, contractual,
    çevrim içi, dönemsel, evden, expected, fixed-term, full-time, fully remote, geçici, graduated, hibrit, hybrid,
    in office, in-person, internships, iş yerinde, kadrolu, kısmi zamanlı, mezun, miscellaneous, ofiste, on-site,
    online, other, part-time, permanent, permanent full-time, permanent part-time, professional, proje bazlı, remote,
    remote work, remotely, seasonal, sezonluk, sözleşmeli, stajlar, tam gün, tam zamanlı, temporary, unpaid, uzaktan,
    uzaktan çalışma, virtual, vocational, wfh, work from home, yarı zamanlı, yarım gün, yerinde, yüz yüze

# Alone in a field, these are the title or the employer only of an entry that has no other.
contractTypes:
  - apprenticeship, contractor, freelance, gönüllü, gönüllü staj, internship, self-employed, serbest, serbest çalışan,
    serbest zamanlı, staj, summer internship, volunteer, yaz stajı, zorunlu staj

languages:
  - almanca, anadil, arabic, arapça, chinese, çince, dutch, english, fransızca, french, german, ingilizce, ispanyolca,
    italian, italyanca, japanese, japonca, kürtçe, language, native, rusça, russian, spanish, turkish, türkçe

documentTitles:
  - curriculum, cv, europass, linkedin, özgeçmiş, resume, vitae
