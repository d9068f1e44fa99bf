# Any term before ">" supports the broader terms after it. Unlike synonyms, the terms on one side do not support each other.

# People
- employee, staff, personnel, worker, team, group, crew, member, colleague, new hire, candidate, applicant, user,
  student, guest, visitor, attendee, participant, patient, representative, rep, agent, engineer, developer, analyst,
  technician, operator, intern, volunteer, driver, nurse, teacher, specialist, çalışan, personel, işçi, ekip, takım,
  grup, üye, aday, kullanıcı, öğrenci, misafir, ziyaretçi, katılımcı, hasta, temsilci, mühendis, yazılımcı, geliştirici,
  analist, teknisyen, operatör, stajyer, gönüllü, şoför, hemşire, öğretmen, uzman > person, people, individual, kişi
- person, people, kişi > employee, staff, member, colleague, attendee, participant, çalışan, personel, üye, katılımcı
- engineer, developer, analyst, technician, operator, nurse, cashier, driver, agent, representative, designer, mühendis,
  yazılımcı, geliştirici, analist, teknisyen, operatör, hemşire, kasiyer, şoför, temsilci, tasarımcı > team, crew,
  staff, ekip, takım, personel
- engineer, mühendis > engineering, mühendislik
- visitor, guest, ziyaretçi > attendee, participant, katılımcı
- new hire, new employee, new starter, yeni çalışan, yeni personel > joiner, starter, employee, staff, çalışan, personel
- supplier, vendor, dealer, distributor, carrier, agency, tedarikçi, bayi, nakliyeci, ajans > company, firm, firma,
  şirket
- customer, client, account, müşteri > business, buyer, alıcı

# Places and organisations
- store, shop, mağaza > retail, retailer, perakende, nokta
- branch, warehouse, factory, plant, office, şube, depo, fabrika, ofis > site, location, facility, lokasyon, nokta,
  tesis
- hotel, restaurant, cafe, otel, restoran, kafe > property, venue, establishment, tesis, işletme, mekan
- hospital, clinic, hastane, klinik > healthcare, clinical, medical, sağlık
- school, university, bank, hospital, okul, üniversite, banka, hastane > institution, kurum, kuruluş
- ward, servis > unit, department, birim, bölüm

# Work products
- article, post, video, blog, copy, newsletter, yazı, makale, gönderi, paylaşım, metin > content, piece, içerik
- fair, conference, seminar, webinar, workshop, festival, wedding, fuar, konferans, seminer, çalıştay, düğün > event,
  etkinlik, organizasyon
- export, import, order, ihracat, ithalat, sipariş > goods, shipment, product, mal, ürün, sevkiyat, gönderi
- stock, inventory, shelf, stok, envanter, raf, reyon > goods, product, merchandise, supplies, mal, ürün, malzeme
- invoice, contract, receipt, form, petition, fatura, sözleşme, makbuz, dilekçe, irsaliye > document, paperwork, belge,
  evrak
- brochure, poster, catalogue, banner, logo, broşür, afiş, katalog > material, collateral, asset, artwork, materyal,
  görsel
- presentation, sunum > slide, deck, slayt
- laptop, computer, printer, server, dizüstü, bilgisayar, yazıcı, sunucu > device, machine, hardware, cihaz, donanım
- pump, compressor, press, generator, boiler, pompa, kompresör, pres, jeneratör, tezgah > equipment, machine, ekipman,
  makine
- truck, van, lorry, bus, fleet, kamyon, tır, otobüs, filo > vehicle, araç
- instagram, facebook, tiktok, twitter, linkedin > social media, sosyal medya
- sql > database, query, veritabanı, sorgu
- postgresql, mysql, mongodb > database, veritabanı
- ios, android > mobile, mobil
- website, portal, web sitesi > online, page, sayfa
- email, sms, chat, e posta > message, correspondence, mesaj, ileti, yazışma
- call, email, ticket, çağrı > inquiry, enquiry, query, request, caller, talep
- survey, anket > feedback, research, geri bildirim, araştırma
- lawsuit, contract, dava, sözleşme > legal, hukuki, dosya
- meal, dish, breakfast, lunch, dinner, yemek, kahvaltı > food, yiyecek
- coffee, tea, kahve, çay > drink, beverage, içecek
- budget, invoice, payment, ledger, bütçe, bilanço > finance, financial, mali, finansal
- ad, advert, campaign, reklam, kampanya > marketing, promotional, pazarlama, tanıtım

# Actions
- summarise, summary, özetlemek, özet > write up, compile, report, derlemek, raporlamak
- interview, call, mülakat, aramak > speak, talk, conversation, konuşmak, görüşmek
- attend, visit, katılmak > draw, attract, ağırlamak, çekmek
- test, audit, reconcile, denetlemek, mutabakat > check, verify, kontrol
- translate, çevirmek > render, aktarmak
- sell, sale, satış > offer
- repair, maintain, maintenance, bakım, onarım > service, servis
- train, teach, eğitim > show, instruction, lesson, aktarmak, anlatmak
- yatak, oda, kişi, palet, bed, room, seat, pallet > kapasite, capacity
- remove, delete, kaldırmak, silmek > decommission, retire, shut down, switch off, get rid of, kapatmak
- photo, photograph, fotoğraf, photography > shoot, çekim
- flight, uçuş, uçak > air, travel, seyahat
- hotel, otel > accommodation, lodging, hospitality, konaklama
- maintain, keep, tutmak > up to date, current, güncel
- crash, çökmek, failure > bug, error, fault, hata
- fix, resolve, repair, gidermek, onarmak > problem, issue, sorun
- alet, instrument > ekipman, gereç, equipment
- check, inspect, audit, kontrol, denetlemek, denetim > conformity, uygunluk
- project, proje > bütçeli
- online, internet, çevrim içi > web, digital, dijital, çevrimiçi
- rota, roster, vardiya > shift, çizelge
- shift, vardiya > rota, roster
- payroll, bordro > employee, staff, çalışan, personel
- hire, recruit, işe alım > candidate, talent, vacancy, staffing, aday
- teach, lesson, ders > student, pupil, classroom, öğrenci
- order, sipariş > purchase, reorder, alım
- pay, payment, ödemek > settle, disburse
- email, e posta > written, yazılı
- delay, late, gecikmek > behind, aksama
- code, script, program, kod > software, tooling, yazılım
- dashboard, pano, panel > visual, visualise, görsel, görselleştirmek
- price, fiyat > quote, quotation
- invoice, fatura > billing, faturalandırmak
- meeting, toplantı > convene
- form, formu > doldurmak
- data, veri > figure, statistics
- forecast, model, map, report > build, develop, kurmak, geliştirmek, create, produce, draw up, oluşturmak
- dönüşüm, dönüştürmek, değiştirmek, convert, replace > geçiş, switch, transition
- segment, segmentasyon > ayırmak, oluşturmak, build, create
- experience, knowledge, certificate, degree, award, revenue, deneyim, tecrübe, sertifika, ödül, burs > gain, earn,
  kazanmak
- save, saving, increase, grow, tasarruf, artırmak > gain, secure, kazanmak, kazandırmak
- book, schedule, arrange, organise > set up
- undergraduate > student
- perform, carry out, execute, deliver, process, test, analyse, interview, survey, train, audit, check, simulate,
  screen, scrape, benchmark, back up, count, query, pilot > run, execute
- run, present, train, teach, tutor, coach, build, increase, reduce, cut, grew > deliver
- save, sell, increase, grew, report, forecast, estimate, record, calculate, translate, transcribe, document, subtitle >
  produce, generate, prepare
- record, note, documented > write, draft
- raise, issue, open, book, schedule > create, arrange
- receive, almak > obtain, edinmek
- teach, tutor, coach, train, eğitmek > prepare, hazırlamak
- biçimlendirmek, güncellemek, derlemek, oluşturmak, kesmek, doldurmak, arşivlemek > düzenlemek
- raporlamak, hesaplamak, doldurmak, kesmek, girmek, kaydetmek, açmak, belirlemek > hazırlamak, oluşturmak
- explain, describe, present > walk, outline, talk through
- show, tour > viewing
- lesson, class, course > teaching, learning, educational, instructional
- home, house, apartment, flat > property
- iletişim, temas, irtibat > iletişime geçmek, temasa geçmek
- vehicle, truck, van, araç, kamyon > fleet, filo
- export, ihracat > market, pazar
- prescription, pharmacy, reçete, eczane > medicine, medication, ilaç
- manufacture, production, üretim, imalat > manufacturer, üretici
- onboard, train, explain, show > guide, yönlendirmek

# Rates
- per shift, each shift, every shift, her vardiya, vardiya başına > shift, vardiya, each shift, every shift, her vardiya
- per term, each term, every term, her dönem, per semester, dönem başına > term, semester, each term, every term, each
  semester, every semester, her dönem
- per season, each season, every season, her sezon, sezon başına > season, sezon, each season, every season, her sezon
- per night, each night, every night, her gece, nightly, gecelik > night, gece, per night, each night, every night, her
  gece
- per sprint, each sprint, every sprint, her sprint, sprint başına > sprint, each sprint, every sprint, her sprint

# Occupations
- accountant, auditor, consultant, lawyer, doctor, manager, director, supervisor, designer, cashier, waiter, cook,
  barista, cleaner, housekeeper, clerk, teller, salesperson, salespeople, sales force, sales team, electrician,
  mechanic, welder, courier, picker, packer, tester, recruiter, trainee, assistant, guard, customer, client, child,
  adult, passenger, subscriber, follower, respondent, muhasebeci, denetçi, danışman, avukat, doktor, müdür, yönetici,
  tasarımcı, kasiyer, garson, aşçı, usta, kurye, satışçı, görevli, satış danışmanı, müşteri temsilcisi, müşteri, çocuk,
  yolcu, abone, takipçi, kursiyer, turist > person, people, individual, kişi
- accountant, auditor, consultant, waiter, cook, barista, cleaner, housekeeper, clerk, teller, salesperson, salespeople,
  sales force, electrician, mechanic, welder, courier, picker, packer, tester, recruiter, guard, worker, volunteer,
  muhasebeci, denetçi, danışman, garson, aşçı, usta, kurye, satışçı, görevli, işçi, gönüllü, satış danışmanı, müşteri
  temsilcisi > team, crew, staff, employee, ekip, takım, personel, çalışan
- engineer, mühendis > müh
- nurse, hemşire > nursing, hemşirelik
- accountant, muhasebeci, mali müşavir > accounting, muhasebe
- lawyer, avukat > law, legal, hukuk
- analyst, analist > analysis, analiz
- consultant, danışman > consulting, consultancy, danışmanlık
- developer, programmer, yazılımcı, geliştirici > software, development, yazılım, geliştirmek
- teacher, öğretmen > teach, ders, öğretmek
- cashier, kasiyer > till, checkout, kasa
- receptionist, resepsiyonist > reception, front desk, resepsiyon
- translator, çevirmen, tercüman > translation, çeviri
- driver, şoför, sürücü > drive, driving

# Kinds of product and place
- python, java, javascript, typescript, kotlin, swift, php, golang > programming, code, programlama, kodlamak
- aws, azure, gcp > cloud, bulut
- sap, netsis, logo tiger > erp
- salesforce, hubspot > crm
- excel, powerpoint, word, outlook, azure, power bi > microsoft, ms
- photoshop, illustrator, indesign, premiere, after effects > adobe
- trendyol, hepsiburada, amazon, n11 > marketplace, pazaryeri, pazar yeri
- ingilizce, almanca, fransızca, rusça, ispanyolca, arapça, italyanca > yabancı dil
- kdv, vat, ötv, muhtasar, withholding > tax, vergi
- kasko, dask, poliçe, hasar > sigorta
- loan, mortgage, deposit, kredi, mevduat > banking, bankacılık
- bank, banka > banking, bankacılık
- cnc, torna, freze, lathe, pres, forklift > machine, equipment, makine, tezgah, ekipman
- milk, cheese, yoghurt, süt > dairy
- patient, hasta > care, bakım
- clothing, fabric, garment, kumaş, konfeksiyon > textile, fashion, tekstil
- school, university, okul, üniversite > education, eğitim
- bachelor, bsc, ba, master, msc, mba, phd, degree, lisans, yüksek lisans, doktora, ön lisans, üniversite > study,
  education, major, earn, okumak, eğitim, öğrenim
- familiar, familiarity, knowledge, skill, bilgi, beceri > gain, acquire, pick up, kazanmak
- case, lawsuit, hearing, dava, duruşma > court, mahkeme
- donation, sponsorship, bağış, sponsorluk > fund, funding, money, fon, gelir
- revenue, cost, budget, saving, ciro, maliyet, bütçe > money, para
- call centre, call center, çağrı merkezi > phone, telefon
- square metre, m2, metrekare > floor space

# Words that hold only in the context of another
- send, forward, submit, escalate, refer, report, relay > pass, go out
- receive, take, almak > accept, kabul
- sign, imzalamak > contract, agreement, sözleşme, anlaşma
- rate, speed, time, score, result, kpi, oran, hız, süre, sonuç > performance, performans
- meet > speak with, talk
- housekeeper > housekeeping
- before, prior > ahead of, in advance
- spend > allocate
- sertifika, belge, lisans, ehliyet, ödül, burs > hak kazanmak
- ileri, iyi, çok iyi, akıcı > hakim, hakimiyet
- complete, finish, graduate, tamamlamak, bitirmek > successfully, başarıyla
- toefl, ielts, yds, yökdil, toeic, gmat, gre, ales, kpss, pte, telc, testdaf, delf > exam, test, score, band, sınav,
  puan, skor
- hackathon, ideathon, case competition, olimpiyat > competition, contest, yarışma
- sağlamak, vermek, önermek > sunmak
- yapmak, gerçekleştirmek, vermek > düzenlemek, uygulamak
- university, üniversite, fakülte, bölüm, lise > study, okumak, öğrenim
- kazandırmak, eklemek, katmak, add, sign > genişletmek, expand
- vade > ödemek
- turkish, türk > turkey, türkiye
- improve, iyileştirmek > rise, grow, climb, yükselmek, artmak
- agree, negotiate > arrange, set up, settle on
- tamamlamak, bitirmek > sonuçlandırmak, kapatmak
- add, bring in > introduce, implement
- göstermek, anlatmak > öğretmek, eğitmek
- book, obtain, get, arrange, grant, funding, scholarship > secure
- upsell, cross sell > sell, upgrade
- post, publish > advertise
- balance > reconcile, reconciliation
- refund, reimburse > recover
- assign, give, issue > grant
- hold, keep, tutmak > limit, cap, contain, sınırlamak
- toplamak > birleştirmek, bir araya getirmek, konsolide
- açmak > tanımlamak
- çalıştırmak > başlatmak
- aktif > aktive, aktifleştirmek, etkinleştirmek, etkin
- dönem, yıl, ay, staj > geçirmek
- skill, proficient, advanced, yetkinlik, beceri > skilled, competent, yetkin
- sell, sale > close
- prepaid > prepayment
- cover > territory
- bring, bring in, attract > win, acquire
- secure, obtain, log, report, flag, open > raise
- take readings, reading > measure
- contact > point of contact
- come, finish, graduate, page > rank, place
- eklemek > kazandırmak, entegre, dahil etmek
- kaydetmek, girmek, oluşturmak > açmak
- gerçekleştirmek, ulaşmak > kapatmak
- pazartesi, salı, çarşamba, perşembe, cuma, cumartesi > günü, günleri
- create, issue, place > raise
- uygulamak > hayata geçirmek, uygulamaya koymak, uygulamaya almak
- başlamak > işe girmek, işe başlamak
- programmed > implement
- lesson, lecture > teach
- guidance, advice > advise
- obtain, receive > collect, gather
- current > up to date
- listed > publicly
- story, floor > storey
- check in, check out, otel, hotel > guest, misafir, konuk
- kobi, sme, small business > client, customer, müşteri
- marketing, finance, engineering, hr, legal, accounting, pazarlama, finans, muhasebe, ik > team, ekip
- purchase, buy, procure > spend
- talep, kayıt, ticket > açılan
- tour > guide
- ayarlamak > oluşturmak
- randevu > ayarlamak
- order, call > place
- prioritise > set
- runner up, come > placed
- medal, employee of the month > win
- mansiyon, madalya > kazanmak, layık görülmek
- incelemek, elemek, değerlendirmek, kontrol, test, taramak > geçirmek
- test, simülasyon, benzetim > koşmak
- eğitim, öğrenim, okumak > görmek
- ders > anlatmak
- ikincilik, üçüncülük, birincilik > sıra
- son sınıf > öğrenci, öğrencisiyim
- english test > score
- takipçi > hesap
- founder > founded
- authorised > authority
- join, hire > start, begin
- schedule, calendar, rota, budget, takvim, çizelge, program, randevu > plan, planlamak
- report, brief > present
- score, promotion, rating, receive, obtain, pass, promote, promoted, nominated, scholarship, diploma, medal,
  acknowledge, an offer > earn
- fakülte, lisans, mezun, mühendislik, bachelor, degree, graduate > department, programme, bölüm, program
- operate, kullanmak > operator, operatör
- upgrade, yükseltmek > migrate, move, geçiş, geçirmek
- freight, cargo > shipment
- material > collateral
- rule, kural > regulation, mevzuat, düzenleme
- attendee, participant > visitor
- sales, quality, marketing, finance, engineering, hr, legal, accounting, procurement, logistics, production, satış,
  kalite, pazarlama, finans, muhasebe, ik, hukuk, satınalma, lojistik, üretim > department, departman
- customer, client, bank, müşteri, mükellef, rakip, competitor, sektör, industry > company, firm, firma, şirket
- deneyim, tecrübe, vardiya > çalışan
- hourly, daily, weekly, monthly, annual, per day, per week, per month, a day, a week, a month, a year, typical, mean,
  günlük, günde, haftalık, haftada, aylık, ayda, yıllık, yılda > average, ortalama
- specialist, uzman > professional, profesyonel
- experience > professional

# A word that its context implies
- write, author > writer
- illustrate > illustrator
- guide, guided > tour
- departure, arrival, airline, aircraft, boarding > flight
- turboprop, jet, helicopter, boeing, airbus > aircraft
- post operative, postoperative, pre operative, preoperative > surgery, operation
- ameliyat sonrası, ameliyat öncesi > operasyon
- win, kazanmak > successful, başarılı
- increase, reduce, improve, win, artırmak, azaltmak, düşürmek, çekmek, indirmek, çıkarmak, yükseltmek, kısaltmak,
  ulaşmak, kazanmak > başarmak
- exposure to > gain, experience
- sold > close
- almak > alım
- yapmak > yapım
- kariyer > kurmak, inşa
- career > build, pursue
- drawing, blueprint > plan
- residential, housing > development
- upsell, cross sell, sell, return, stock, catalogue > product
- satmak, satış, iade > ürün
- aged > ageing
- onboard, induct, train > induction
- sprint review, retrospective, stand up, standup, committee, board > meeting
- partner, subcontractor, contractor, insurer, retailer, manufacturer, exporter > company, firm, business
- hotel, resort, restaurant > hospitality
- novel, textbook, roman > book, title, kitap
- documentary, belgesel > film
- podcast, radio, radyo > broadcast, show, yayın
- bread, cake, pastry, loaf > baked goods
- shirt, trousers, jeans, dress, jacket, gömlek, pantolon, elbise, ceket > garment, clothing, giysi
- tablet, capsule, vaccine, antibiotic, aşı, antibiyotik > medicine, drug, ilaç
- bridge, tunnel, dam, köprü, tünel, baraj > structure
- olive, wheat, cotton, hazelnut > crop
- plc, scada > automation, otomasyon
- router, switch, firewall, modem > network, device, ağ, cihaz
- mortgage > loan
- district, county, ilçe, mahalle > area, bölge
- germany, france, italy, spain, russia, almanya, fransa, italya, ispanya, rusya > market, pazar
- europe, avrupa, gulf, körfez, balkan, africa, afrika, asia, asya, middle east, orta doğu > country, market, ülke,
  pazar
- ispanyolca, fransızca, rusça, arapça, italyanca, japonca, çince, korece, farsça, bulgarca, yunanca, portekizce,
  kürtçe > konuşmak, dil
- japanese, chinese, mandarin, korean, persian, greek, portuguese, dutch, polish, bulgarian, kurdish > speak, speaker,
  command
- digitise, automate, animate > convert
- vacancy, opening > open
- represent > appear
- certification, certified, licence > earn, gain
- case law, court, ruling > judicial
- rebook, rebuild, redesign, reissue > new
- işlemek, çalışmak > çalışan, koşmak
- çalışan > koşan
- öğrenciyim, öğrencisiyim, okuyorum > devam ediyor
- yaz, kış, summer, winter > ay, sezon, month, season
- authority > authorised
- transcribe > transcript
- newsletter, bulletin, blog, bülten > publish, yayımlamak
- turkey, türkiye > market, pazar, turkish market
- end of > close
- aged > age, old
- yazar, yazarlık > yazmak
- reader, viewer, listener, okur, izleyici, dinleyici, resident, tourist, donor, parent, veli, farmer, çiftçi > person,
  people, kişi
- admit > gain
- introductory > introduction
- focus group, interview, usability test, webinar, seminar, consultation, briefing > session
- kaynaklı, kaynaklanmak > doğan
- onboard > set up
- on behalf, adına > represent, temsil
- cfa, cfa level, acca, cpa, cima, frm, pmp, smmm, segem > exam, sınav
- avro, euro, lira, tl, dolar > tutarlı
- customer, client, account, dealer, product, loan, müşteri, mükellef, bayi, ürün, kredi, kobi > portfolio, portföy
- walk through, talk through > guide
- hand over, hand off > pass
- kırtasiye, kitapçı, fırın, eczane > dükkan, mağaza
- bakery, pharmacy, bookshop, supermarket, boutique > shop, store
- tasarruf > tüketim
- share, hand > pass
- win, finish > come
- improve, optimise, accelerate, simplify, automate > more
- perakende > perakendeci
- onur, şeref > onur öğrencisi, şeref öğrencisi
- regulation > rule
- wholesaler, importer, distributor > business, company, firm
- source, headhunt > candidate
- talk, speech > present
- return > resume
- picker > picking
- packer > packing
- welder > welding
- cleaner > cleaning
- tester > testing
- work, answer > staffed
- yarı final, çeyrek final > yükselmek

# Verbs of a CV bullet, after the words that state as much
- gain, attract, reach, visit, view, read, play, download, impression, attendee, sign up, blood > draw
- reveal, find, identify, flag, discover > surface, spot
- show, indicate > reveal, find
- lead to, led to, resulted in, resulting in, bring, attract, earn > generate
- come up with, conceive, invent > create
- manufacture, fabricate, prototype > build
- cultivate > grow
- accelerate, speed up > shorten
- find, source, obtain > locate
- process > administer
- compare, score > evaluate, assess
- compare > analyse
- estimate, measure, calculate > quantify, gauge
- count, calculate > compute
- switch, replace, modify, revise, adjust, rearrange > change, alter
- finish, complete, close, resolve > clear
- delist, discontinue, remove, cancel > drop, retire
- release, recover, save > free up, freed, unlock
- provide, supply, give, install > equip
- load, refill > top up
- follow up, collect > pursue
- serve, handle, answer > field
- meet, interview, call, consult > speak, talk, engage
- talk, speech, lecture > speak
- invite, welcome > receive
- tour, travel > visit
- transform, convert, translate > turn
- become, transfer, promote > move
- keep, store, archive, save > retain, hold
- holder, possess > hold, possess
- hold, own > holder
- comply, meet > compliant
- keep, remain, stay, maintain > continue
- organise, group, sort > structure, arrange
- standardise, format, clean > tidy
- adapt, tailor, match, adjust > align, fit
- integrate, merge, join > combine
- divide, distribute, split, allocate > spread
- add, include, integrate > incorporate
- put, position, arrange > place
- use, drive > operate
- use, leverage, utilise > harness, tap
- backfill, recover > restore
- consent, subscribe > opt in
- decide, choose > opt
- highest > peak
- fill up, refuel > fuel
- bartender > bartend
- waiter, waitress > wait tables
- deckhand, crew > crewed
- cabin crew, flight attendant > fly
- temporary > temp

# Nouns and modifiers, after the words that imply them
- spring boot, django, flask, react, angular, vue, laravel, rails, selenium > framework
- pandas, numpy, matplotlib, react, jquery > library
- consulting > engagement, assignment
- clinic, hospital, classroom, laboratory > setting
- retail, energy, banking, textile, automotive, tourism, construction, logistics, telecom, pharma, fmcg, insurance,
  healthcare, manufacturing > sector, industry
- warehouse, cross dock, depot, laboratory > facility, premises
- loyalty card, internship, erasmus, cfa, mba, master > programme, scheme
- acca, cfa, cima, cips, diploma, certificate > qualification
- product, goods, merchandise, shelf > stock
- customer, subscriber, member > base
- position, vacancy, cv, interview > candidate, applicant, application
- internal, leaver, new hire > staff, employee
- leaver, exit > departing
- entry, new hire > starter
- finding, result, conclusion > takeaway, output
- chart, graph, diagram > visual
- mealtime > meal
- height > high
- length, duration > long
- immediately, quickly > promptly
- weekly, monthly, daily, periodic, recurring > regular, regularly
- normal, usual, routine, ordinary > regular, standard
- another, additional, more > further
- further, additional > more
- unchanged, identical, equal > same
- repeat, redo > again
- first, initial > earliest
- wrong, incorrect > error
- access, provide, offer > available
- skill > able, ability
- confident, familiar > comfortable
- study, research, investigation, assessment, evaluation > analysis
- experience > exposure, background
- class, capstone, classmate > student

# Turkish words, after the words that state as much
- tasarruf, avantaj, kazanım > kazandırmak
- güncellemek, çevirmek, ince ayar > uyarlamak
- revize > düzeltmek
- göndermek, iletmek > dağıtım, dağıtmak
- e posta, mesaj, format, imza > atmak
- sipariş > geçmek
- düzenlemek > düzene sokmak
- haritalamak, raporlamak, listelemek, özetlemek, hesaplamak, maliyet, envanter > çıkarmak
- kazımak, indirmek > çekmek
- bulmak, saptamak, seçmek, tanımlamak > belirlemek
- bulmak, görmek, fark etmek > tespit
- gitmek, gezmek, uğramak > ziyaret
- bakmak, incelemek, gözden geçirmek, doğrulamak, karşılaştırmak > kontrol
- takip, kontrol, incelemek, ilgilenmek, sorumlu > bakmak
- analiz, puanlamak, karşılaştırmak > değerlendirmek
- ölçmek > hesaplamak
- işletmeci, işletmecilik > işletmek
- uçuş > uçmak
- devriye > gezmek
- banyo > yıkamak
- yönlendirmek > yön vermek
- kategori > kategorize
- dağılım, dağıtmak > paylaştırmak
- potansiyel > fırsat
- beklemek > öngörmek
- devralmak > devir
- geçiş > dönüşüm
- değişiklik > değişmek
- artış > zam
- döküm > dökümhane
- uçak > uçuş
- logo, netsis, luca, mikro, sap, excel, autocad, photoshop > program, yazılım
- perakende, enerji, bankacılık, tekstil, otomotiv, turizm, inşaat, lojistik, sigorta, ilaç, gıda, sağlık, savunma >
  sektör
- haftalık, aylık, günlük > düzenli
- eksilmek > eksik
- gerçekleştirmek, bitirmek > tamamlamak
- tamamlamak > bitirmek
- ekip, takım > ekipçe, takımca
- okumak > öğrencilik, öğrenim
- eğitim > öğrenim
- yaşlı, yetişkin, engelli > birey
- örnek > örneklem
- iç hat > yurt içi
- dış hat > yurt dışı
- ihtiyaç > gerektiğinde
- gram > g, gr
- q1, q2, q3, q4 > quarter, çeyrek
