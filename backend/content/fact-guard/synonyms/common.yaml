# Each item is one class of interchangeable terms, matched with any inflection. A Turkish verb is listed as its infinitive.
# Terms after ">" may replace those before it, but not the reverse.

# Creating
- build, create, creation, develop, construct, engineered, devise, oluşturmak, geliştirmek, inşa, kurgulamak, yaratmak >
  set up, setup, establish, put in place, stood up, introduce, kurmak, kurulum, produce, prepare, generate, put
  together, write, code, craft, hazırlamak, yazmak, kodlamak, üretmek
- set up, setup, establish, put in place, stood up, formed, kurmak > build, create, introduce, implement, put together,
  prepare, ready, kurulum, oluşturmak, kurgulamak, hayata geçirmek, hazırlamak
- prepare, preparation, produce, draft, draw up, put together, generate, write, author, compose, craft, hazırlamak,
  yazmak, kaleme almak, üretmek > create, build, develop, compile, assemble, oluşturmak, geliştirmek, düzenlemek,
  çıkarmak, hazır, hazırlık, derlemek
- compile, assemble, derlemek > prepare, put together, draw up, produce, create, build, hazırlamak, oluşturmak, bir
  araya getirmek
- design, architected, devise, tasarlamak, tasarım, kurgulamak, dizayn > create, develop, produce, craft, build,
  oluşturmak, hazırlamak, geliştirmek
- code, programmed, script, kod, kodlamak, programlamak, betik, programming > write, develop, yazmak, geliştirmek
- launch, roll out, rollout, introduce, deploy, release, implement, go live, commission, devreye almak, hayata geçirmek,
  yayına almak, canlıya almak, kullanıma sunmak, kullanıma açmak, kullanıma almak, uygulamaya koymak, uygulamaya almak,
  lansman, piyasaya sürmek, pazara sunmak > start, initiate, kick off, began, open, başlatmak, açmak, uygulamak, hayata
  geçmek, ship
- start, initiate, kick off, began, başlatmak > launch, introduce, hayata geçirmek
- redesign, revamp, rework, overhaul, rebuild, rebuilt, restructure, reorganise, rewrite, rewrote, rewritten,
  reimplement, redevelop, recreate, reshape, rearchitect, modernise, reengineer, yenilemek, modernize > refactor, renew,
  refresh, yeniden, baştan, yapılandırmak, düzenlemek
- yeniden, baştan > yenilemek
- update, revise, revision, refresh, amend, up to date, güncellemek, güncel, revize, revizyon, yenilemek > current
- publish, post, release, issue, yayımlamak, yayınlamak, yayın, paylaşım > share, paylaşmak
- install, configure, set up, setup, kurmak, yapılandırmak, konfigüre, kurulum
- draw, drawing, çizmek, çizim > prepare, produce, create, hazırlamak, oluşturmak
- model, modellemek > build, create, kurmak, oluşturmak

# Changing
- improve, enhance, optimise, streamline, strengthen, bolster, reinforce, sharpen, refine, upgrade, better,
  iyileştirmek, iyileşmek, optimize, optimizasyon, güçlendirmek > geliştirmek, boost, raise, increase, lift, artırmak,
  yükseltmek, artış, tune
- tune > optimise, refine
- çıkarmak, çıkmak, çıktı, taşımak, ulaştırmak > artırmak, artmak, yükseltmek, yükselmek, büyütmek, artış, uzatmak,
  genişletmek
- simplify, streamline, ease, facilitate, easier, sadeleştirmek, basitleştirmek, kolaylaştırmak, yalınlaştırmak
- accelerate, speed up, speed, fast, faster, quick, quicker, expedite, hızlandırmak, hızlanmak, hız, hızlı, çabuk
- automate, automation, automatic, automatically, otomasyon, otomatik, otomatikleştirmek, otomatize > bağlamak, geçirmek
- migrate, move, transition, transfer, port, switch, shift, convert, relocate, taşımak, geçiş, geçirmek, geçmek,
  aktarmak, aktarım, migrasyon, göç
- transform, convert, turn, change, replace, dönüştürmek, dönüşüm, çevirmek, değiştirmek, değişim, değişiklik
- digitise, digitalise, digital, dijital, dijitalleştirmek, elektronik, electronic > taşımak, aktarmak
- integrate, connect, link, entegre, entegrasyon, bağlamak, bütünleştirmek > add, eklemek
- consolidate, merge, combine, unify, centralise, birleştirmek, konsolide, konsolidasyon, bir araya getirmek > toplamak
- eliminate, remove, clear, ortadan kaldırmak, kaldırmak, gidermek > kalkmak, son vermek
- standardise, standard, standart, standartlaştırmak, standardize, standardizasyon
- prevent, avoid, stop, önlemek, engellemek, önüne geçmek
- clean, cleanse, temizlemek, temizlik
- add, eklemek, ek, ilave, additional, extra
- adapt, tailor, customise, localise, uyarlamak, özelleştirmek

# Examining
- analyse, analysis, analytics, analytical, examine, study, assess, evaluate, investigate, research, look into,
  appraise, analiz, incelemek, değerlendirmek, araştırmak, çözümlemek, irdelemek > review, gözden geçirmek
- review, gözden geçirmek > examine, assess, evaluate, study, look into, incelemek, değerlendirmek
- check, verify, verification, validate, review, inspect, confirm, kontrol, doğrulamak, teyit, gözden geçirmek,
  incelemek, muayene > control
- audit, denetim, denetlemek, teftiş, tetkik > review, inspect, check, examine, incelemek, kontrol
- test, sınamak, denemek
- track, monitor, follow, follow up, watch, chase, keep track, takip, izlemek, gözlem
- measure, quantify, gauge, ölçmek, ölçüm, ölçümlemek
- identify, identification, find, found, detect, spot, uncover, discover, pinpoint, determine, flag, catch, surface,
  tespit, belirlemek, saptamak, bulmak, ortaya çıkarmak, ortaya koymak
- diagnose > identify, find, detect, pinpoint
- define, set, specify, determine, tanımlamak, belirlemek
- calculate, compute, work out, hesaplamak, hesap
- forecast, project, projection, predict, estimate, tahmin, öngörü, öngörmek, projeksiyon > prepare, produce, hazırlamak
- compare, comparison, benchmark, versus, vs, karşılaştırmak, kıyaslamak
- reconcile, reconciliation, match, mutabakat, eşleştirmek
- collect, gather, compile, capture, elicit, toplamak, derlemek
- screen, filter, vet, taramak, elemek, ön eleme > review, incelemek, değerlendirmek, shortlist
- classify, categorise, segment, group, sort, sınıflandırmak, segmentasyon, segmente, gruplamak, ayırmak

# Communicating and organising
- report, rapor, raporlamak > create, oluşturmak, üretmek
- document, record, log, register, enter, entry, write up, belgelemek, dokümante, kayıt, kaydı, kaydetmek, kayıt altına
  almak, girmek, giriş, işlemek
- document, paperwork, record, doküman, dokümantasyon, belge, evrak, vesaik > file, kayıt, kaydı, dosya
- present, presentation, brief, pitch, showcase, demonstrate, demo, sunmak, sunum, tanıtmak > share, report, aktarmak,
  paylaşmak, anlatmak
- send, mail, submit, file, forward, share, communicate, distribute, circulate, göndermek, iletmek, paylaşmak,
  bildirmek, sunmak, teslim, aktarmak, dağıtmak
- provide, give > supply
- conduct, hold, facilitate, host > run, deliver, execute
- organise, arrange, coordinate, düzenlemek, organize, organizasyon, koordine, koordinasyon, eşgüdüm > schedule, plan,
  hold, run, planlamak, ayarlamak
- plan, planlamak > schedule, arrange, organise, ayarlamak, düzenlemek, organize, organizasyon
- ayarlamak > planlamak, düzenlemek, organize
- plan, planlamak > prepare, hazırlamak, oluşturmak
- train, teach, educate, instruct, coach, upskill, tutor, eğitmek, eğitim, öğretmek, yetiştirmek, ders > session
- mentor, mentorship, coach, mentorluk, mentörlük, koçluk, rehberlik, yol göstermek > guide, guidance
- advise, advice, advisory, consult, counsel, danışmanlık, tavsiye > guide, guidance
- inform, notify, explain, brief, bilgilendirmek, bilgi vermek, açıklamak, anlatmak
- answer, respond, response, reply, address, yanıtlamak, yanıt, cevaplamak, cevap, karşılamak, dönüş
- handle, run, administer, look after, yürütmek
- handle, take > answer, respond, address
- resolve, resolution, solve, fix, troubleshoot, settle, correct, repair, debug, remediate, close, çözmek, çözüm,
  gidermek, düzeltmek, çözümlemek, çözüme kavuşturmak, çözüme ulaştırmak, onarmak, onarım, tamir, kapatmak,
  sonuçlandırmak > address
- negotiate, renegotiate, bargain, müzakere, pazarlık > görüşmek, talks, discussion
- meet, meeting, session, toplantı, görüşmek, oturum, bir araya gelmek
- interview, mülakat, görüşmek
- collaborate, partner, cooperate, liaise, work with, together, alongside, team up, with, ile, birlikte, beraber, iş
  birliği, işbirliği, ortak, çalışmak
- communicate, communication, contact, liaise, correspondence, iletişim, temas, irtibat, yazışmak > kurmak
- maintain, maintenance, sustain, keep, preserve, uphold, upkeep, retain, hold, bakım, korumak, sürdürmek, tutmak, idame
- onboard, induction, orientation, oryantasyon, işe uyum, uyum
- win, acquire, acquisition, secure, land, bring in, gain, earn, kazanmak, kazandırmak, kazanım, edinmek, sign up,
  sign > close, add, katmak, eklemek, attract
- generate, bring in, produce, deliver, yield, achieve, yaratmak, sağlamak, elde etmek, üretmek
- sign, conclude, imzalamak, imza, bağlamak
- exceed, surpass, beat, outperform, overachieve, top, aşmak, geçmek, üzerine çıkmak, üzerinde, above
- meet, hit, reach, achieve, attain, fulfil, fulfill, tutturmak, ulaşmak, karşılamak, gerçekleştirmek, erişmek, satisfy
- sell, sale, satmak, satış
- buy, purchase, procure, source, satın almak, satın alım, satınalma, tedarik, temin, alım
- select, choose, pick, seçmek, seçim
- translate, çeviri, çevirmek, tercüme
- visit, ziyaret, call on
- graduate, graduation, degree, mezun, mezuniyet, diploma > eğitim, öğrenim, study, bölüm, bitirmek
- bitirmek > mezun, mezuniyet
- speak, speaker, konuşmak > know, command, bilmek, dil, language
- know, knowledge, bilmek, bilgi > grasp, command, understanding
- english, ingilizce > speak, speaker, command, language, konuşmak, bilmek, dil
- german, almanca > speak, speaker, command, language, konuşmak, bilmek, dil
- learn, öğrenmek
- operate, run, use, çalıştırmak, işletmek, kullanmak
- edit, proofread, düzenlemek, redaksiyon, kurgu, kurgulamak > montaj
- promote, promotion, terfi, yükselmek

# People and organisations
- customer, client, account, müşteri
- new hire, hires, new employee, new starter, new joiner, newcomer, new staff, new recruit, yeni çalışan, yeni başlayan,
  işe yeni başlayan, yeni personel
- company, firm, business, organisation, enterprise, corporate, şirket, firma, kurum, kuruluş, işletme
- department, unit, division, function, departman, birim, bölüm > team, ekip
- supplier, vendor, provider, tedarikçi, satıcı, sağlayıcı > firma
- senior management, senior leadership, top management, upper management, executive, leadership team, management team,
  senior leader, üst yönetim, üst düzey yönetici, üst düzey yönetim > management, leadership, yönetim
- to management, for management, yönetime > to leadership, for leadership
- management report, yönetim raporu, yönetim raporları, yönetim raporlaması > for management, to management, yönetime
- management system, management tool, management software, yönetim sistemi, yönetim aracı
- under the supervision of, under supervision, supervised by, overseen by, under the guidance of, under the direction
  of, guided by, directed by, led by, managed by, headed by, gözetiminde, gözetimi altında, nezaretinde, süpervizyon
  altında, süpervizyon eşliğinde, süpervizyonunda, süpervizyonla, liderliğinde, liderliğindeki, önderliğinde,
  başkanlığında
- board of directors, yönetim kurulu, yk > board
- candidate, applicant, aday
- user, end user, kullanıcı, son kullanıcı
- student, pupil, learner, öğrenci
- representative, rep, agent, temsilci
- dealer, dealership, distributor, reseller, bayi, distribütör
- store, shop, outlet, mağaza, dükkan, satış noktası > location, site
- branch, şube > location, office, site, lokasyon
- factory, plant, facility, site, fabrika, tesis
- warehouse, depot, depo, ambar
- region, territory, bölge, bölgesel > area, region
- city, province, şehir, şehri, il, kent
- guest, visitor, misafir, konuk, ziyaretçi
- attendee, participant, delegate, katılımcı

# Money
- cost, expense, spend, expenditure, outlay, maliyet, gider, masraf, harcama, harcamak
- revenue, turnover, sale, income, ciro, gelir, hasılat
- profit, kâr
- profitability, kârlılık
- finance, financial, fiscal, finans, finansal, mali
- invoice, bill, fatura, faturalamak > issue, kesmek, düzenlemek
- budget, bütçe, bütçelemek
- close, closing, kapanış, kapatmak, kapamak
- collect, collection, recover, tahsilat, tahsil
- overdue, late, past due, delay, outstanding, gecikmek, gecikme, vadesi geçmek, geç, in arrears, süresi geçen, geciken
- variance, deviation, discrepancy, difference, gap, mismatch, sapma, fark, tutarsızlık, uyumsuzluk
- price, pricing, fiyat, fiyatlamak
- salary, pay, wage, compensation, maaş, ücret
- contract, agreement, deal, sözleşme, anlaşma, anlaşmak, kontrat
- quote, quotation, bid, teklif > price, fiyat
- tender, ihale > bid
- return, declaration, filing, beyanname, beyan
- inventory, stock, stok, envanter
- statement, table, tablo

# Work products and measures
- error, mistake, defect, bug, fault, flaw, inaccuracy, hata, kusur, yanlış > issue, problem, sorun
- problem, issue, incident, failure, breakdown, sorun, arıza, aksaklık, olay
- request, ticket, inquiry, enquiry, query, question, case, support ticket, support request, talep, istek, soru, destek
  talebi, destek kaydı, başvuru > kayıt, kaydı
- complaint, grievance, şikayet
- call, phone call, phone, telephone, çağrı, arama, telefon
- dashboard, panel, pano, gösterge paneli, gösterge tablosu, gösterge panosu
- application, app, uygulama > yazılım, program
- software, yazılım, program, programme, scheme > araç
- website, web site, site, web sitesi, internet sitesi, web
- online, internet, çevrim içi, çevrimiçi
- email, e mail, mail, e posta, eposta
- ecommerce, e commerce, e ticaret, eticaret
- backend, back end, server side, arka uç, sunucu tarafı
- frontend, front end, ön yüz, önyüz, arayüz, interface, ui
- database, veritabanı, veri tabanı
- feature, functionality, capability, özellik, işlev
- service, hizmet, servis
- product, item, goods, sku, ürün, mal, kalem
- material, malzeme, materyal
- machine, machinery, equipment, device, makine, ekipman, cihaz, teçhizat
- production, manufacture, üretim, imalat
- shipment, dispatch, shipping, consignment, sevkiyat, yükleme, gönderi, sevk > yük
- delivery, shipment, teslimat, teslim, sevkiyat > shipping, gönderi
- transport, transportation, freight, shipping, haulage, nakliye, taşımacılık, navlun, taşımak
- route, rota, güzergah
- waste, scrap, wastage, fire, hurda, israf, atık
- downtime, outage, stoppage, interruption, duruş, kesinti
- ad, advert, advertise, reklam
- event, etkinlik, organizasyon
- workshop, atölye, çalıştay > session
- course, kurs, training, eğitim > program, programme
- survey, questionnaire, poll, anket
- target, goal, objective, quota, hedef, kota
- metric, kpi, indicator, key performance indicator, metrik, gösterge, performans göstergesi
- efficiency, efficient, productivity, verimlilik, verim, üretkenlik
- accuracy, accurate, precision, doğruluk, doğru, isabet
- satisfaction, memnuniyet, tatmin
- churn, attrition, loss, turnover, kayıp, kaybı, terk, devir, sirkülasyon
- retention, retain, elde tutmak, bağlılık, sadakat, loyalty
- engagement, interaction, etkileşim
- awareness, recognition, bilinirlik, farkındalık
- requirement, need, specification, gereksinim, ihtiyaç, gereklilik, gerek, şartname
- regulation, regulatory, legislation, law, legal, statutory, mevzuat, yasa, yasal, kanun, yönetmelik, hukuki
- comply, compliance, compliant, accordance, according, adhere, conform, align, line with, under, uyum, uygun, göre
- policy, guideline, rule, politika, kural, yönerge
- guide, manual, handbook, kılavuz, rehber, el kitabı
- manual, manually, by hand, manuel, elle
- finding, insight, outcome, result, bulgu, içgörü, çıktı, sonuç
- feedback, geri bildirim, geribildirim
- relationship, relation, ilişki
- market, pazar, piyasa
- sector, industry, sektör, endüstri
- competitor, competition, competitive, rival, rakip, rekabet
- accident, incident, injury, kaza
- award, prize, ödül > layık görülmek
- cv, resume, özgeçmiş
- article, post, piece, makale, yazı
- latency, response time, gecikme, yanıt süresi
- load, loading, yüklenmek, açılış, açılmak
- infrastructure, altyapı
- portfolio, book, portföy
- expertise, specialise, uzmanlık, uzmanlaşmak

# Time and other modifiers
- on time, on schedule, timely, punctual, deadline, zamanında, vaktinde, takvime uygun, yasal süresinde, yasal süresi
  içinde
- early, ahead of schedule, ahead, erken, önce, öncesi, before, prior
- today, to date, bugün, günümüz > since, beri, itibaren, bu yana, ongoing, devam ediyor, devam ediyorum, sürdürüyorum
- consumption, consume, usage, use, tüketim, tüketmek, kullanım, sarfiyat
- key, main, major, core, primary, kilit, ana, başlıca, önemli > top
- large, big, büyük, geniş
- internal, in house, iç, dahili, şirket içi, kurum içi
- external, outside, independent, dış, harici, bağımsız
- multiple, several, birden fazla, birkaç
- numerous, many, birçok, çok sayıda > multiple, several, birden fazla
- single, one, tek
- first, initial, ilk, inaugural, birinci
- real time, live, gerçek zamanlı, anlık, canlı
- periodic, recurring, regular, periyodik, düzenli, rutin

# Subjects and wording variants
- for approval, for sign off, to approve, to sign off, approved by, signed off by, onayıyla, onay almak, onaya, onayına,
  onay için, onayı için, onaylanmak üzere, onaylı, onaylanan, onaylanmış
- mathematics, maths, math, matematik
- follower, following, takipçi
- layout, arrangement, yerleşim, düzen
- appointment, booking, reservation, randevu, rezervasyon
- advertisement, posting, vacancy, opening, ilan > position, pozisyon
- photo, photograph, image, visual, picture, graphic, fotoğraf, görsel, resim, grafik
- vehicle, car, truck, araç, taşıt
- payment, pay, ödemek
- loan, credit, lending, kredi
- safety, safe, security, secure, güvenlik, emniyet
- lawsuit, case, litigation, dava
- child, kid, çocuk
- parent, family, veli, aile
- thesis, dissertation, tez
- legacy, old, outdated, eski
- excel > spreadsheet, workbook

# Looser wording that claims no more than the term before ">"
- team, ekip, takım > staff, personnel, colleague, team member, staff member, çalışan, personel, ekip üyesi, ekip
  arkadaşı
- employee, staff, personnel, çalışan, personel > team, ekip, member
- propose, suggest, recommend, önermek, öneri > pitch, advise, idea, fikir
- prepare, produce, hazırlamak > formulate, shape, şekillendirmek
- build, develop, create, geliştirmek > formulate, shape, author, devise, şekillendirmek, ortaya koymak
- set up, establish, kurmak > launch, deploy, roll out, devreye almak, kullanıma almak, başlatmak
- improve, optimise, iyileştirmek, optimize > efficient, verimli, daha iyi
- automate, otomatikleştirmek, otomasyon > streamline, manual, manuel
- shorten, kısaltmak > expedite, quicker, shorter, kısa, hızlı
- increase, grow, artırmak > additional, more, ek
- train, teach, eğitim, eğitmek > introduce, familiarise, bilgilendirmek, tanıtmak
- customer, client, müşteri > clientele, customer base, client base
- supplier, vendor, tedarikçi > supply
- error, hata > incorrect, wrong, erroneous
- complaint, şikayet > issue, problem, sorun, yakınma
- request, ticket, talep > problem, sorun
- meeting, toplantı > gathering, buluşma
- analyse, analiz > break down, dig, scrutinise, crunch, mercek altına almak
- answer, respond, yanıtlamak, cevaplamak > reply, geri dönüş
- write, yazmak > pen, penned
- present, sunmak > walk through, takdim, raporlamak
- win, acquire, kazanmak, kazandırmak > onboard, bring on, dahil etmek
- organise, düzenlemek, organize > put on, set up, ev sahipliği
- experience, deneyim, tecrübe > career, kariyer, track record
