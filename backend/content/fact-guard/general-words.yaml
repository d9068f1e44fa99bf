# Everyday words that name no employer, role, result, rank or reach. A sentence may use two that the evidence lacks,
# as long as it describes no additional action.

# Routine actions
- prepare, produce, generate, compile, draft, write, wrote, put together, assemble, document, record, log, capture, enter,
  note, list, summarise, outline, detail, describe, report, submit, submission, file, send, sent, pass on, pass them, pass it, forward, relay,
  route, hand, share, issue, supply, distribute, present, communicate, convey, inform, brief, update, track, monitor,
  follow, check, review, examine, assess, evaluate, verify, confirm, compare, identify, flag, highlight, surface, spot,
  collect, gather, pull, extract, feed, fed, sort, arrange, rearrange, schedule, book, ran, run, administer, operate,
  maintain, sustain, address, answer, respond, field, attend to, look after, care, engage, interact, contact, liaise, meet,
  met, speak, spoke, talk, walk, guide, show, demonstrate, reflect, represent, turn, move, shift, push, place, set, adjust, adopt,
  align, connect, combine, realise, fulfil, fulfill, pursue, tackle, translate into, post, add,
  equip, facilitate, cater, dedicate, devote, tailor, span, feature, require, need, remain, stay, continue, become, became,
  start, begin, began, end, conclude, close, wrap, welcome, greet, power, driven, backed, orient, gear, aim, locate, face,
  cause, occur, arise, raised by, assign, task, count, map, structure, format, process, fill, go through, ask, seek, sought,
  affect, touch, key in, keyed, input, type, upload, store, archive, retrieve, access, read, look, watch, study, explore,
  interpret, understand, consider, weigh, judge, determine, reveal, indicate, state, explain, discuss, consult, confer,
  reach out, call, visit, accept, arrive, return, originate, stem, derive, emerge, encounter, belong, contain, surround,
  link, tie, attach, pair, match, suit, fit, equal, exist, happen, last, stand, stood, open, organise, tidy, adapt, alter,
  amend, modify, revise, refresh, allocate, spread, ready, dispatch, render, furnish, lend, lent, extend to, play, boast,
  possess, accumulate, amass, benefit, harness, tap, engage in, embark, proceed, progress, advance to
- hazırlamak, derlemek, yazmak, düzenlemek, kaydetmek, belgelemek, raporlamak, listelemek, özetlemek, sunmak, iletmek,
  göndermek, paylaşmak, bildirmek, aktarmak, teslim, takip, izlemek, kontrol, incelemek, değerlendirmek, gözden geçirmek,
  doğrulamak, karşılaştırmak, tespit, saptamak, toplamak, işlemek, girmek, ayarlamak, uygulamak, karşılamak, yanıtlamak,
  görüşmek, iletişim kurmak, yansıtmak, getirerek, çekmek, taşımak, çıkmak, çıkarmak, geçmek, geçirmek, ulaştırmak,
  erişmek, varmak, bağlamak, çevirmek, dönüştürmek, katmak, eklemek, korumak, kalmak, devam, başlamak, bitmek,
  sonuçlanmak, sürmek, yaşamak, yaşanmak, karşılaşmak, gerekmek, yönelmek, ayırmak, harcanan, kılmak, koymak, görmek,
  bakmak, başvurmak, benimsemek, ağırlamak, hizmet, temin, mümkün, olanak tanımak, imkan, yol açmak, ortaya çıkmak,
  meydana gelmek, kaynaklanmak, işletmek, kavuşturmak, gitmek, gelmek, bilmek, anlatmak, buluşmak, yayılmak,
  istemek, sormak, aramak, etkilemek, yüklemek, saklamak, arşivlemek, okumak, yorumlamak, anlamak, belirtmek, açıklamak,
  danışmak, ziyaret, kabul, dönmek, barındırmak, ilgilendirmek, eşleştirmek, uymak, açmak, kapatmak, yerleştirmek,
  dağıtmak, bölmek, yöneltmek, yönlendirilen, atanmak, biriktirmek, üretmek, oluşturulan, değerlendirilmek, yansımak,
  sergilemek, icra, ifa, organize, güncellemek, uğraşmak, bulundurmak, tanımak, saymak, beklemek, bırakmak, erdirmek

# General nouns
- record, file, document, documentation, material, content, item, detail, output, outcome, status, progress, update,
  summary, overview, matter, topic, subject, case, issue, request, need, requirement, type, kind, category, range, set,
  series, base, pool, portfolio, audience, channel, source, resource, framework, technology, library,
  language, stack, application, program, programme, package, module, component, technique, methodology, structure, format,
  pipeline, function, service, session, lesson, class, course, round, point, share, ratio, percentage, frame,
  timeframe, timeline, turnaround, span, window, length, speed, pace, frequency, performance, change,
  transaction, interaction, communication, relationship, discussion, conversation, contract, agreement, position,
  capacity, side, line, floor, site, location, space, domain, discipline, context, scope, aspect, element, piece, unit,
  individual, professional, workload, handling, administration, execution, delivery, usage, completion, insight,
  finding, analysis, assessment, score, metric, measure, cadence, presence, offering, lifecycle, paperwork, form, entry, step, action, job, assignment, engagement, exercise,
  basis, body, roster, list, queue, stream, flow, batch, suite, collection, dataset, table, chart, version,
  page, screen, interface, codebase, code, setting, premises, office, workplace, facility, counter, desk, party, contact,
  deadline, date, interval, term, calendar, amount, sum, quantity, proportion, extent, degree of, point of, cause, reason
- kayıt, kaydı, dosya, belge, doküman, evrak, materyal, içerik, kalem, ayrıntı, detay, çıktı, durum, ilerleme, özet, husus,
  başlık, talep, talebi, ihtiyaç, tür, çeşit, kategori, dizi, seri, küme, havuz, portföy, kitle, kanal, mecra, kaynak, çerçeve,
  çatı, teknoloji, kütüphane, dil, uygulama, program, yazılım, paket, modül, bileşen, araç, teknik, metodoloji, yaklaşım,
  düzen, biçim, format, oturum, ders, tur, nokta, pay, takvim, hız, sıklık, performans,
  değişiklik, iletişim, ilişki, temas, sözleşme, anlaşma, taraf, saha, yer, konum, dal, bölüm, bağlam, unsur, parça, birim,
  yük, kullanım, bulgu, analiz, puan, skor, ölçü, boyut, ölçek, döngü, periyot, esna, netice, neden, sebep, amaç, yön, yol,
  bedel, hesap, rakam, birikim, geçmiş, yılları, tarih, itibarıyla, ortam, altyapı, tablo, liste, form, giriş,
  aksiyon, eylem, etki, kuyruk, veri seti, grafik, sürüm, sayfa, ekran, arayüz, kod, ofis, iş yeri, tesis, muhatap, vade,
  dilim, meblağ, derecede, açı, bakımından, nezdinde, esas, usul, prosedür, işleyiş, hareket, gelişme, hal, nitelik

# Modifiers
- existing, any, some, own, same, respective, corresponding, necessary, required, appropriate, specific, particular, individual,
  distinct, combined, cumulative, just, only, typical, usual, general, standard, regular, recurring, continuous, steady,
  systematic, structured, detailed, careful, thorough, proper, effective, successful, active,
  direct, close, practical, current, previous, prior, subsequent, following, resulting, related, further, inbound, written,
  available, ready, dedicated, valued, sized, long, facing, wide range, instead, rather, while, once, again, now
- mevcut, gerekli, gereken, uygun, söz konusu, belirli, özel, özgü, kendi, genel, standart, rutin, sürekli, periyodik, sistematik,
  sistemli, planlı, ayrıntılı, detaylı, titiz, özen, dikkat, etkili, fiilen, uygulamalı, güncel,
  önceki, öncesi, sonraki, sonrası, bağlı, dönük, dayalı, tabanlı, bazlı, odaklı, destekli, amaçlı, kaynaklı, yazılı, hazır,
  yalnızca, sadece, yerine, yerinde, tekrar, birebir, karşılık, hakkında, dolayı, beraberinde, içi, üzere

# Further routine actions
- dispense, hand out, give out, issue, mail, message, notify, phone, query, question, probe, scan, browse, skim, tally,
  tabulate, itemise, enumerate, collate, aggregate, consolidate, categorise, classify, group, label, index, catalogue,
  register, transcribe, jot, chart, plot, depict, illustrate, display, exhibit, lay out, set out, spell out, write up,
  wrote up, draw up, drew up, work through, work out, look over, look at, look into, go over, went over, follow up,
  inspect, observe, survey, appraise, gauge, calculate, compute, analyse, investigate, research, validate, cross check,
  stage, convene, host, line up, load, transfer, transmit, carry, lodge, escort, accompany, direct to, refer, tend,
  service, cope, draw, drew, fetch, retrieve, formulate, phrase, word, compose, author, craft, create,
  form, shape, fashion, frame, specify, define, exchange, correspond, interface, reply, acknowledge, practise, exercise
- oluşturmak, düzenlenmek, doldurmak, dökmek, dosyalamak, sınıflandırmak, gruplamak, sıralamak, tasnif, taramak, not,
  kayda geçirmek, kayıt altına almak, kaleme almak, yazıya dökmek, bir araya getirmek, araştırmak, sorgulamak, hesaplamak,
  ölçmek, gözlemek, irdelemek, tanımlamak, belirlemek, bilgilendirmek, haber vermek, duyurmak, cevaplamak, konuşmak,
  yazışmak, dinlemek, yönlendirmek, nakletmek, uğramak, gezmek, servis, çalıştırmak, işlemek, harcamak, şekillendirmek,
  biçimlendirmek, kurgulamak, planlamak, programlamak, yürütülmek, üstünde durmak, göz önünde, dikkate almak, esas almak

# Further general nouns and modifiers
- goods, text, copy, wording, thing, pre, utility, mechanism, arrangement, setup, instance, occasion, episode, run, wave, bundle, lot, array,
  variety, selection, mix, breakdown, outline, note, remark, commentary, detail, particulars, fact, observation, takeaway,
  query, inquiry, enquiry, question, concern, response, message, material, asset, deliverable, artefact, artifact, sheet,
  log, register, tracker, schedule, plan, agenda, section, segment, theme, front, sphere, venue, destination, route,
  ahead, comprehensive, in depth, routine, everyday, ordinary, core, main, underlying, accompanying, given, said, applicable,
  concerning, pertaining, aimed at, geared, oriented, centred, centered, themed, style, spanning, consecutive, combined
- hazırlık, aktarım, paylaşım, gönderim, yazım, anlatım, sunum, dağıtım, metin, metni, aktivite, gereç, vasıta, mekanizma, düzenek, olay, vaka, örnek, parti, yelpaze, branş, çizelge,
  tutanak, açıklama, yorum, gözlem, soru, yanıt, mesaj, bildirim, varlık, plan, gündem, kısım, kesim, tema, mekan,
  güzergah, ünite, kapsamlı, derinlemesine, olağan, gündelik, ana, başlıca, anılan, bahsi geçen, konulu, temalı, içerikli,
  nitelikli, tipi, türü, yönünde, yönüyle, açısından, özelinde, bazında, ekseninde, ışığında, karşılığında, itibariyle
