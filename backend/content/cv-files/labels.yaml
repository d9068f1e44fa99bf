# Field labels of form-like CVs such as Kariyer.net's and Europass. Case and diacritics are ignored.
fields:
  name:
    - ad soyad, adı soyadı, ad ve soyad, adı ve soyadı, isim, isim soyisim, name, full name, name surname,
      first name(s) / surname(s), adım soyadım, isim soyad, isim ve soyisim, candidate name, name and surname
  title:
    - pozisyon, pozisyonu, firmadaki pozisyon, unvan, unvanı, görev, görevi, meslek veya pozisyon, position, job title,
      title, role, designation, occupation or position held, görevim, görev unvanı, unvan / görev, görev / unvan,
      görev / pozisyon, pozisyon adı, iş unvanı, çalıştığı pozisyon, post, position held, post held, job role
  organization:
    - firma, firma adı, şirket, şirket adı, kurum, kurum adı, iş yeri, işveren, işverenin adı ve adresi, okul,
      okul adı, üniversite, company, company name, employer, firm, organization, organisation,
      name and address of employer, iş yeri adı, iş yerinin adı, firma ismi, firma unvanı, şirket ismi, kuruluş,
      kurum / kuruluş, kurum / firma, çalıştığı kurum, çalıştığı yer, çalıştığı firma, görev yeri, staj yeri,
      employer name, name of employer, name of company, name of the company, organization name, organisation name,
      name of organization, name of the organization
  date:
    - tarih, tarihler, tarih aralığı, dönem, süre, yıl, çalışma süresi, çalışma tarihleri, başlangıç, başlangıç tarihi,
      giriş tarihi, mezuniyet, mezuniyet tarihi, date, dates, period, duration, start date, yıllar, çalışma yılı,
      çalışma yılları, çalışma tarihi, çalışma dönemi, işe giriş tarihi, işe başlama tarihi, başlama tarihi,
      staj tarihi, staj süresi, görev süresi, tenure, time period, employment period, date of joining
  endDate:
    - bitiş, bitiş tarihi, çıkış tarihi, ayrılış tarihi, end date, işten çıkış tarihi, işten ayrılma tarihi,
      ayrılma tarihi
  duties:
    - açıklama, iş tanımı, görev tanımı, görevler, sorumluluklar, başlıca faaliyetler ve sorumluluklar,
      responsibilities, main activities and responsibilities, job description, duties, yapılan işler
  detail:
    - şehir, il, ülke, yer, konum, sektör, firma sektörü, departman, bölüm, iş alanı, çalışma şekli, ayrılma nedeni,
      doğum tarihi, doğum yeri, medeni durum, medeni durumu, medeni hali, cinsiyet, uyruk, uyruğu, askerlik,
      askerlik durumu, ehliyet, sürücü belgesi, adres, telefon, cep telefonu, tel, e-posta, e-posta adresi, cep tel,
      doğum yeri ve tarihi, city, country, location, sector, industry, department, type of business or sector,
      date of birth, marital status, gender, nationality, address, phone, mobile, email, çalıştığı bölüm, birim,
      referans, environment, team size, reporting to, reports to, reason for leaving, business or sector

# Special categories of personal data (KVKK article 6) and the national ID. The label and its value are removed.
sensitiveFields:
  national_id:
    [
      t.c. kimlik numarası,
      t.c. kimlik no,
      t.c. kimlik,
      t.c. no,
      tckn,
      kimlik numarası,
      kimlik no,
      national id number,
      national id no,
      national id,
      identity number,
      id number,
    ]
  blood_group: [kan grubu, kan grubum, blood group, blood type]
  religion: [dini, dini inanç, dini inancı, mezhep, mezhebi, religion, religious belief, religious affiliation]
  health:
    [
      sağlık durumu,
      sağlık bilgisi,
      sağlık bilgileri,
      sağlık sorunu,
      sağlık problemi,
      sağlık raporu,
      engel durumu,
      engellilik durumu,
      engel oranı,
      kronik hastalık,
      kronik hastalığı,
      kronik rahatsızlık,
      kullandığı ilaçlar,
      health status,
      health condition,
      medical condition,
      medical conditions,
      medical history,
      disability status,
    ]
  criminal_record:
    [
      adli sicil,
      adli sicil kaydı,
      adli sicil durumu,
      sabıka,
      sabıka kaydı,
      sabıka durumu,
      criminal record,
      criminal history,
      convictions,
    ]
  ethnicity: [ırkı, etnik köken, etnik kökeni, ethnicity, ethnic origin]
  political_opinion:
    [siyasi görüş, siyasi görüşü, parti üyeliği, political views, political opinion, political affiliation]
  union_membership: [sendika üyeliği, union membership, trade union membership]
  sexual_orientation: [cinsel yönelim, sexual orientation]
# These also name a sector or a standard, so they count only at the start of a field that has a value.
ambiguousSensitiveFields:
  religion: [din, inanç]
  health: [sağlık, engel, engellilik, hastalık, alerji, health, disability, allergies]
  ethnicity: [ırk, race]
  union_membership: [sendika]
# A sentence in which the writer states such data with no label is removed. These are regular expressions that start a
# word of the folded sentence. Each needs a first-person form, so that "diyabet hastalarına eğitim verdim" stays.
sensitiveStatements:
  health:
    - (hastaligim|rahatsizligim|alerjim|hastasiyim|engelliyim|hamileyim|diyabetliyim|astimliyim)\b
    - (saglik (problem|sorun|engel)|(engelli|engellilik|engel|saglik) rapor|(bedensel|fiziksel|ortopedik|isitme|gorme) engel)[iu]m\b
    - (saglik durumum|engel oranim|engelli bir bireyim|tedavisi (goruyorum|gordum))\b
    - i (have|suffer from|live with|was diagnosed with) (an? |no |type \d )?(\w{1,12} )?(diabetes|asthma|epilepsy|cancer|adhd|disabilit(y|ies)|(health|medical) (problem|issue|condition)s?|chronic illness)( and\b| but\b| that\b|[.,;]|$)
    - i( am|['’]m) (diabetic|pregnant|disabled|deaf|autistic|in good health)\b
  criminal_record:
    - (adli sicil kaydim|adli sicilim|sabika kaydim|sabikam|sabikasizim|eski hukumluyum)\b
    - (have (a|no)|my) (clean )?criminal (record|convictions?)\b(?! check)
  religion:
    - (muslumanim|aleviyim|sunniyim|hi?ristiyanim|yahudiyim|museviyim|ateistim)\b
    - i( am|['’]m) (an? )?(practi[sc]ing |devout )?(muslim|christian|catholic|jewish|hindu|buddhist|atheist)( and\b|[.,;]|$)
  union_membership:
    - sendika(si)?(nin|na|ya)? uye(si)?yim\b
    - sendikaliyim\b
  political_opinion:
    - parti(si)?(nin|ne|ye)? uye(si)?yim\b
