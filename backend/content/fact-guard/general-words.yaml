# Everyday words that name no employer, role, result, rank or reach. A sentence may use two that the evidence lacks,
# as long as it describes no additional action.

# Routine actions
- prepare, produce, generate, compile, draft, write, put together, assemble, document, record, log, capture, enter,
  note, list, summarise, outline, detail, describe, report, submit, submission, file, send, pass on, forward, relay,
  route, hand, share, issue, supply, distribute, communicate, convey, inform, brief, update, track, monitor, follow,
  check, review, examine, assess, evaluate, verify, confirm, compare, identify, flag, highlight, surface, spot, collect,
  gather, pull, extract, feed, sort, arrange, rearrange, schedule, book, run, administer, operate, maintain, sustain,
  address, answer, respond, field, attend to, look after, care, engage, interact, contact, liaise, meet, speak, talk,
  walk, show, demonstrate, reflect, represent, turn, move, shift, push, place, set, adjust, align, connect, combine,
  realise, fulfil, fulfill, pursue, tackle, translate into, post, add, equip, cater, dedicate, devote, tailor, span,
  feature, require, need, remain, stay, continue, become, wrap, welcome, greet, power, driven, backed, orient, gear,
  aim, locate, face, cause, occur, arise, raised by, assign, task, count, map, structure, format, process, fill, go
  through, ask, seek, affect, touch, key in, keyed, input, type, upload, store, archive, retrieve, access, read, look,
  watch, explore, interpret, understand, consider, weigh, reveal, indicate, state, explain, discuss, confer, reach out,
  call, visit, arrive, return, stem, derive, emerge, encounter, belong, contain, surround, link, tie, attach, pair,
  match, suit, fit, equal, exist, happen, last, stand, tidy, adapt, alter, amend, modify, revise, refresh, allocate,
  spread, ready, dispatch, render, furnish, lend, extend to, play, possess, accumulate, benefit, harness, tap, engage
  in, proceed, progress
- hazırlamak, derlemek, yazmak, düzenlemek, kaydetmek, belgelemek, raporlamak, listelemek, özetlemek, sunmak, iletmek,
  göndermek, paylaşmak, bildirmek, aktarmak, teslim, takip, izlemek, kontrol, incelemek, değerlendirmek, gözden
  geçirmek, doğrulamak, karşılaştırmak, tespit, saptamak, toplamak, işlemek, girmek, ayarlamak, uygulamak, karşılamak,
  yanıtlamak, görüşmek, iletişim kurmak, yansıtmak, getirerek, çekmek, taşımak, çıkmak, çıkarmak, geçmek, ulaştırmak,
  erişmek, varmak, bağlamak, katmak, eklemek, korumak, kalmak, devam, başlamak, bitmek, sonuçlanmak, sürmek, yaşamak,
  yaşanmak, karşılaşmak, gerekmek, yönelmek, ayırmak, harcanan, kılmak, koymak, görmek, bakmak, başvurmak, ağırlamak,
  hizmet, temin, mümkün, olanak tanımak, imkan, yol açmak, ortaya çıkmak, meydana gelmek, kaynaklanmak, işletmek,
  gitmek, gelmek, bilmek, anlatmak, buluşmak, yayılmak, istemek, sormak, aramak, etkilemek, yüklemek, saklamak,
  arşivlemek, okumak, yorumlamak, anlamak, belirtmek, açıklamak, ziyaret, dönmek, barındırmak, ilgilendirmek,
  eşleştirmek, uymak, dağıtmak, bölmek, yöneltmek, biriktirmek, üretmek, yansımak, sergilemek, icra, ifa, güncellemek,
  uğraşmak, bulundurmak, tanımak, saymak, beklemek, bırakmak

# General nouns
- record, file, document, documentation, material, content, item, detail, output, outcome, status, progress, update,
  summary, overview, matter, topic, subject, case, issue, request, need, requirement, type, kind, category, set, base,
  pool, audience, channel, source, resource, framework, technology, library, language, stack, application, program,
  programme, package, module, component, technique, methodology, structure, format, function, service, session, round,
  point, share, ratio, percentage, frame, timeframe, timeline, turnaround, span, window, length, speed, pace, frequency,
  change, transaction, interaction, communication, relationship, discussion, conversation, position, capacity, side,
  line, floor, site, location, space, domain, discipline, context, scope, aspect, element, piece, unit, individual,
  workload, handling, administration, execution, delivery, usage, completion, insight, finding, analysis, assessment,
  score, metric, measure, presence, offering, lifecycle, paperwork, form, entry, step, action, job, assignment,
  engagement, exercise, basis, body, roster, list, queue, stream, flow, batch, dataset, table, chart, version, page,
  screen, interface, code, setting, premises, office, workplace, facility, counter, desk, party, contact, date,
  interval, term, calendar, amount, sum, quantity, proportion, extent, degree of, point of, cause, reason
- kayıt, kaydı, dosya, belge, doküman, evrak, materyal, içerik, kalem, ayrıntı, detay, çıktı, durum, ilerleme, özet,
  husus, başlık, talep, talebi, ihtiyaç, tür, çeşit, kategori, küme, havuz, kitle, kanal, mecra, kaynak, çerçeve, çatı,
  teknoloji, kütüphane, dil, uygulama, program, yazılım, paket, modül, bileşen, araç, metodoloji, yaklaşım, düzen,
  biçim, format, oturum, tur, nokta, takvim, hız, sıklık, değişiklik, iletişim, ilişki, temas, taraf, saha, yer, konum,
  dal, bölüm, bağlam, unsur, parça, birim, yük, kullanım, bulgu, analiz, puan, skor, ölçü, boyut, ölçek, döngü, periyot,
  esna, netice, neden, sebep, amaç, yön, yol, bedel, hesap, rakam, birikim, geçmiş, yılları, tarih, itibarıyla, ortam,
  tablo, liste, form, giriş, aksiyon, eylem, etki, kuyruk, veri seti, grafik, sürüm, sayfa, ekran, arayüz, kod, ofis, iş
  yeri, tesis, muhatap, vade, dilim, meblağ, derecede, açı, bakımından, nezdinde, esas, usul, prosedür, işleyiş,
  hareket, gelişme, hal, nitelik

# Modifiers
- existing, any, some, same, respective, corresponding, necessary, required, appropriate, specific, particular,
  individual, distinct, combined, cumulative, just, typical, usual, general, standard, regular, recurring, continuous,
  steady, systematic, structured, detailed, careful, proper, active, direct, practical, current, previous, prior,
  subsequent, following, resulting, related, further, inbound, written, available, ready, dedicated, valued, sized,
  long, facing, while, once, again, now
- mevcut, gerekli, gereken, uygun, söz konusu, belirli, özgü, genel, standart, rutin, sürekli, periyodik, sistematik,
  sistemli, planlı, ayrıntılı, detaylı, titiz, özen, dikkat, fiilen, uygulamalı, güncel, önceki, öncesi, sonraki,
  sonrası, bağlı, dönük, dayalı, tabanlı, bazlı, odaklı, destekli, amaçlı, kaynaklı, yazılı, hazır, yalnızca, sadece,
  tekrar, birebir, karşılık, hakkında, dolayı, beraberinde, içi, üzere

# Further routine actions
- dispense, hand out, give out, issue, message, notify, query, question, probe, scan, browse, skim, tally, tabulate,
  itemise, enumerate, collate, aggregate, consolidate, categorise, classify, group, label, index, register, transcribe,
  jot, chart, plot, depict, illustrate, display, lay out, set out, spell out, write up, draw up, work through, work out,
  look over, look at, look into, go over, follow up, inspect, observe, gauge, calculate, compute, analyse, investigate,
  research, validate, cross check, stage, line up, load, transfer, transmit, carry, lodge, escort, accompany, direct to,
  refer, tend, service, cope, draw, fetch, retrieve, formulate, phrase, word, compose, craft, create, form, frame,
  correspond, interface, reply, acknowledge, practise, exercise
- oluşturmak, doldurmak, dosyalamak, sınıflandırmak, gruplamak, sıralamak, tasnif, taramak, kayda geçirmek, kayıt altına
  almak, kaleme almak, yazıya dökmek, bir araya getirmek, araştırmak, sorgulamak, hesaplamak, ölçmek, gözlemek,
  irdelemek, tanımlamak, bilgilendirmek, haber vermek, duyurmak, cevaplamak, konuşmak, yazışmak, dinlemek, nakletmek,
  uğramak, gezmek, servis, çalıştırmak, işlemek, harcamak, biçimlendirmek, üstünde durmak, göz önünde, dikkate almak,
  esas almak

# Further general nouns and modifiers
- goods, text, copy, wording, thing, utility, mechanism, arrangement, setup, instance, occasion, episode, run, wave,
  lot, breakdown, outline, note, remark, commentary, detail, particulars, fact, observation, takeaway, query, inquiry,
  enquiry, question, concern, response, message, material, deliverable, artefact, artifact, sheet, log, register,
  tracker, schedule, agenda, section, segment, theme, front, sphere, venue, destination, route, ahead, routine,
  everyday, ordinary, underlying, accompanying, given, said, applicable, concerning, pertaining, aimed at, geared,
  oriented, centred, centered, themed, style, spanning, combined
- hazırlık, aktarım, paylaşım, gönderim, yazım, anlatım, dağıtım, metin, metni, aktivite, gereç, vasıta, mekanizma,
  düzenek, olay, vaka, örnek, parti, branş, çizelge, tutanak, açıklama, yorum, gözlem, soru, yanıt, mesaj, bildirim,
  gündem, kısım, kesim, tema, mekan, güzergah, ünite, olağan, gündelik, anılan, bahsi geçen, konulu, temalı, içerikli,
  nitelikli, tipi, türü, yönünde, yönüyle, açısından, özelinde, bazında, ekseninde, ışığında, karşılığında, itibariyle

# Sentence frames
- class of, on board, bound, account for, occasion, adhere, abide, observe, comply, accordance, conjunction, respect,
  regard, relation, addition, course of, part, means, aid of, view to, sent on, pass along, hand over, hand off, turn
  over, reside, situate, operate in, worth of, equivalent, stint, tenure, spell, stretch, span of, ongoing basis,
  typically, generally, usually, mainly, primarily, mostly, specifically, routinely, accordingly, later, afterwards,
  earlier, formerly, originally, presently, ultimately, already, holder, comfortable, able, able to, ability, capable,
  understanding, grasp, exposure to, knowhow, know how, know, competency, competence, toolset, toolkit, skillset, tech
  stack, career, employer, employment, industry, sector, segment, variant, manner, effect, consequence, direction of,
  path, journey, movement, flow of, intake, uptake, come in, go out, send out, carry over, write down, note down, fill
  in, fill out, sit in, sat in, step, named, called, titled, entitled, comprised, composed, make up, consisting,
  featuring, bearing, carrying
- getirmek, fırsat bulmak, fırsatı bulmak, yola çıkmak, uymak, riayet, bağlı kalmak, gözetmek, baz almak, temel almak,
  göz önüne almak, konu almak, konu olmak, söz etmek, değinmek, ibaret, teşkil, mensup, mensubu, ait olmak, eşit,
  eşdeğer, tekabül, mahiyet, kimlik, sıfat, statü, meslek, mesleki, kariyer, sektör, bünye, adlı, isimli, başlıklı,
  adında, vakit, sıra, süreli, sürelik, kez, defa, kere, sefer, genellikle, çoğunlukla, ağırlıklı, özellikle, öncelikle,
  sonradan, evvelki, eskiden, başta, başlangıçta, sonunda, neticesinde, nihayetinde, tam olarak, kayda almak, kayda, not
  almak, not etmek, yer vermek, yer, yardımcı araç, destekleyici, vesile, üstünden, bilgi sahibi, kabiliyet,
  kullanıcısı, edinim, tutulmak, girişmek, koyulmak, yetişmek, uzanmak, seyretmek, gidişat, ilerlemek

# Abstract words that link or restate
- handle, deal with, mindset, under supervision, grips, end of, ones, function, movements, fluctuation, ease, duty,
  tasked, occupied, engaged, input, magnitude, weight, height, width, depth, distance, thereafter, beforehand,
  meanwhile, parallel, in turn, sequence, succession, outset, moment, past, former, latter, upcoming, forthcoming, raw,
  else, too, sort, style, nature, character, parameter, variable, condition, circumstance, situation, example,
  reference, ground, origin, implication, connection, affiliation, attachment, obligation, expectation, intention,
  intent, rationale, view, perspective, angle, standpoint, emphasis, attention, consideration, preparation, provision,
  circulation, formalities, dealings, affairs, remit, beneficiary, recipient, sender, cohort, subset, slice, remainder,
  tally
- ele almak, bir araya, kırılım, değişim, dalgalanma, yetmek, temsilen, en geç, servis, iş kolu, uzunluk, genişlik,
  yükseklik, ağırlık, mesafe, ebat, yoğunluk, fiyatlı, bedelli, adetlik, kalemlik, parçalık, bölümlük, dönemlik,
  başlangıcı, bitiş, bitim, evre, safha, basamak, paralel, birbiri, karşılıklı, geçmişte, yaklaşan, önümüzdeki, ertesi,
  müteakiben, henüz, artık, zaten, yine, belli, böyle, şöyle, öyle, benzer, aynen, örneğin, mesela, tarz, cins, özellik,
  vasıf, etken, parametre, değişken, koşul, şart, vaziyet, gerekçe, maksat, niyet, bakış, perspektif, vurgu, önem,
  alaka, bağlantı, irtibatlı, ilişkili, bağlantılı, alakalı, köken, menşe, orijin, dayanak, zemin, kıstas, ölçüt,
  beklenti, yükümlülük, gereksinim, lüzum, girdi, fiili, iletim, hazırlanış, yapılış, işleniş, sunuş, oluşum, muamele,
  formalite, uğraş, mesai, vazife, alıcı, gönderici, kalan, geri kalan, ihtiyaç duymak, gereksinim duymak, gerek duymak,
  ilgi göstermek, yer kaplamak, vakit ayırmak, zaman ayırmak, zaman harcamak, harcamak, el atmak, eline ulaşmak, önüne
  koymak, gündeme getirmek, dile getirmek, ifade, söylemek, hesaba katmak, göz atmak, kulak vermek, yanıt aramak, hazır
  bulunmak, yerini almak, yerine koymak, başvuruda bulunmak

# Participles and phrases that attach one fact to another
- put forward, in progress, candidate for, fellow, impacting, limited, slight, a little, ex, appear, mailed, listing,
  generation, as a team, built with, built on, built using, developed with, possible, report on, aim at, in writing, go
  to, keep up, take up, take place, come from, come to, add up to, amount to, sum up, headquartered, destined,
  numbering, measuring, lasting, ranging, dating
- giden, geçen, geçirmek, yayımlanan, sınırlı, kısıtlı, biraz, birbirine, payı, hazırlık eğitimi, gücünde, gücündeki,
  aktarma, yükleme, gruplama, ekip olarak, kısmı, merkezli, oturmak, koşturmak, kapasiteli, hacimli, ölçekli, çaplı,
  menşeli, çıkışlı, varışlı, yönlü, alanlı, sayılı, tarihli, ağırlıkla, geçmişli, niteliğinde, sonuç olarak
