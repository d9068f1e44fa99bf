# A heading is a sequence of these words. Its first section word decides the section.
# Case, diacritics, spaces and punctuation are ignored.
sections:
  header:
    - contact, contacts, contact me, personal information, personal details, personal data, personal info, iletişim,
      kişisel bilgiler, kişisel bilgilerim, kişisel bilgi, özel bilgiler, genel bilgiler, kimlik bilgileri,
      get in touch, personal particulars, şahsi bilgiler, özlük bilgileri, bana ulaşın
  summary:
    - basics, summary, profile, objective, objectives, about, about me, about myself, overview, statement,
      introduction, biography, bio, career goal, özet, özeti, profil, profili, hakkımda, hakkında, ön yazı, hedef,
      hedefi, hedefim, hedefler, hedefleri, hedeflerim, amaç, amacı, ben kimim, who i am, personal mission,
      career goals, önsöz, kısaca ben, amacım
  experience:
    - experience, experiences, employment, employments, work history, career history, job history,
      professional history, professional background, positions, internship, internships, deneyim, deneyimi, deneyimim,
      deneyimler, deneyimleri, deneyimlerim, tecrübe, tecrübesi, tecrübeler, tecrübeleri, tecrübelerim, iş geçmişi,
      çalışma geçmişi, mesleki geçmiş, profesyonel geçmiş, çalışma hayatı, iş hayatı, kariyer geçmişi, staj, stajlar,
      stajlarım, çalıştığı kurumlar, experiance, experince, expirience, exprience, employement, employements,
      employers, appointments, placements, apprenticeships, articleship, career path, career progression,
      career timeline, career journey, professional journey, professional career, work record, work background,
      career background, occupational history, industrial training, tecrübem, stajları, staj geçmişi, iş yaşamı,
      çalışma yaşamı, meslek hayatı, iş hayatım, iş geçmişim, kariyer geçmişim, kariyer yolculuğu, kariyer yolculuğum,
      akademik görevler, idari görevler, çalıştığım kurumlar, çalıştığı firmalar, çalıştığı işler, çalıştığım işler
  education:
    - degrees, education, educational, academic background, academic history, academic qualifications, academics,
      studies, eğitim, eğitimi, eğitimim, öğrenim, akademik geçmiş, tahsil, educations, schooling, academic record,
      academic qualification, academic details, academic credentials, academic profile, okullar, öğrenimi
  skills:
    - specialization, specialties, skill, skills, skillset, competencies, competences, competence, expertise,
      technologies, tools, tech stack, technical knowledge, strengths, abilities, proficiencies, qualifications,
      programming, beceri, beceriler, becerileri, becerilerim, yetenek, yetenekler, yetenekleri, yeteneklerim,
      yetkinlik, yetkinlikler, yetkinlikleri, yetkinliklerim, uzmanlık, uzmanlıklar, bilgisayar, teknolojiler, araçlar,
      programlar, nitelikler, program bilgisi, teknik bilgi, teknik bilgiler, competency, capabilities, toolbox,
      toolkit, traits, attributes, knowhow, yetkinliği, özellikler, özelliklerim, güçlü yönler, güçlü yönlerim
  languages:
    - language, languages, dil, diller, dilleri, lisan, dillerim
  certifications:
    - certification, certifications, certificate, certificates, licenses, licences, licensure, courses, training,
      trainings, workshop, workshops, professional development, sertifika, sertifikalar, sertifikaları, sertifikalarım,
      kurs, kurslar, seminer, seminerler, eğitimler, belgeler, sınav, sınavlar, accreditations, seminars, bootcamps,
      credentials, kurslarım, kursları, eğitimlerim, eğitimleri, seminerleri, belgelerim
  projects:
    - project, projects, portfolio, open source, proje, projeler, projeleri, projelerim, portfolyo, çalışmalarım,
      uygulamalarım, portföy
  other:
    - scholarships, references, referees, areas of interest, interests, hobbies, awards, recognition, honors, honours,
      achievements, accomplishments, publication, publications, patents, talks, presentations, conferences, volunteer,
      volunteering, voluntary, activities, activity, extracurricular, leadership, involvement, memberships,
      affiliations, organizations, committees, profiles, links, social media, coursework, additional information,
      other information, miscellaneous, driving licence, military service, referans, referanslar, referanslarım,
      ilgi alanları, ilgi alanlarım, hobi, hobiler, hobilerim, ödüller, başarılar, burslar, yayınlar, gönüllü,
      gönüllülük, etkinlikler, aktiviteler, faaliyetler, üyelikler, kulüp, kulüpler, topluluklar, bağlantılar,
      sosyal medya, sosyal sorumluluk, ek bilgiler, diğer bilgiler, askerlik, sürücü belgesi, ehliyet, reference,
      hobby, award, hackathons, competitions, contests, grants, fellowships, funding, papers, articles, posters,
      exhibitions, speaking, speaking engagements, societies, associations, clubs, extracurriculars, co-curricular,
      declaration, testimonials, recommendations, passions, pastimes, community service, positions of responsibility,
      position of responsibility, test scores, ödül, ödüllerim, ödülleri, başarılarım, başarıları, yarışmalar, kongre,
      kongreler, konferans, konferanslar, sempozyumlar, bildiriler, makaleler, yayınları, yayınlarım, sunumlar,
      sergiler, tezler, dernek, dernekler, üyelikleri, üyeliklerim, etkinlikleri, aktiviteleri, faaliyetleri, hobileri,
      ilgi alanı, ilgiler, referansları, beklentiler, ücret beklentisi

qualifiers:
  - business, corporate, practical, freelance, sektör, career, work, job, kariyer, and, of, my, top, key, core, main,
    professional, relevant, related, selected, recent, previous, earlier, additional, other, technical, personal,
    academic, research, teaching, industry, working, executive, computer, digital, software, soft, hard, it, foreign,
    spoken, side, notable, areas, engineering, management, communication, clinical, invited, social, community, ve,
    iş, çalışma, mesleki, profesyonel, teknik, kişisel, akademik, yabancı, dijital, temel, diğer, sosyal, seçilmiş,
    seçili, öne çıkan, en önemli, başlıca, kullandığı, kullandığım, kullanılan, bildiği, bildiğim, katıldığı,
    katıldığım, aldığı, aldığım, on campus, campus, course, class, school, university, ders, okul, bitirme, yazılım,
    past, prior, current, industrial, international, organizational, organisational, vocational, part-time,
    full-time, paid, entrepreneurial, public, proffesional, profesional, professionnal, önceki, sektörel, kurumsal,
    klinik, yurt dışı, meslek, bilimsel, alınan, katılınan

# A heading ends in a section word or in one of these, so "Project Management" is none.
endings:
  - areas, history, background, details, information, info, highlights, proficiency, bilgi, bilgisi, bilgiler,
    bilgileri, bilgilerim, durumu, geçmişi, hayatı, alanları, çalışmalar, öğretim, interest, record, held,
    undertaken, attended, bilgim

# Whole headings that the first-word rule would misfile.
exceptions:
  leadership experience: experience
  leadership and work experience: experience
  work samples: projects
  work: experience
  career: experience
  kariyer: experience
  iş bilgileri: experience
  training and education: education
  personal: header
  details: header
  info: header
  bilgiler: header
  diğer: other
  additional: other
  çalıştığım yerler: experience
  çalıştığı yerler: experience
  çalıştığım firmalar: experience
  jobs: experience
  my career: experience
  kariyerim: experience
  kariyer bilgileri: experience
  çalışma bilgileri: experience
