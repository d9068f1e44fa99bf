# Everyday words that a line implies. A sentence may add two, as long as it describes no additional action and no verb
# replaces a specific verb of the evidence. A word that can state authorship, an outcome, a status, a place or a reach
# does not belong here: it needs a synonym in the evidence. A noun whose verb is such a word is listed in the plural.

# Routine actions
- prepare, compile, document, log, enter, input, key in, keyed, note, list, summarise, outline, describe, report, report
  on, submit, file, send, pass on, forward, relay, route, hand, hand over, hand off, share, supply, distribute,
  communicate, inform, notify, brief, update, track, monitor, follow, follow up, check, review, examine, verify,
  compare, identify, highlight, collect, gather, pull, extract, feed, sort, answer, respond, contact, liaise, show,
  upload, archive, read, explain, discuss, tabulate, collate, categorise, classify, group, ask, fill in, fill out, look
  at, go through, observe, accompany, process, deal with, put forward, recorded
- hazırlamak, derlemek, kaydetmek, kayda geçirmek, kayıt altına almak, kayda almak, not almak, belgelemek, raporlamak,
  listelemek, özetlemek, sunmak, iletmek, göndermek, paylaşmak, bildirmek, bilgilendirmek, aktarmak, takip, izlemek,
  incelemek, gözden geçirmek, karşılaştırmak, saptamak, toplamak, işlemek, girmek, yanıtlamak, cevaplamak, iletişim
  kurmak, yansıtmak, yüklemek, arşivlemek, dosyalamak, sınıflandırmak, gruplamak, sıralamak, güncellemek, belirtmek,
  açıklamak, sormak, istemek, bir araya getirmek, ele almak, hizmet, dikkate almak, esas almak, baz almak

# Verbs that attach one fact to another
- affect, arise, occur, happen, exist, belong, contain, require, need, remain, stay, last, span, stem, derive, link,
  tie, attach, assign, locate, situate, aim, face, equal, add up to, amount to, take place, come from, make up, adhere,
  comply, based, bound, suit, backed, fulfil, connect, refer, account for
- etkilemek, gerekmek, kaynaklanmak, yol açmak, ortaya çıkmak, meydana gelmek, yaşanmak, gelmek, kalmak, sürmek,
  barındırmak, ilgilendirmek, uymak, harcamak, ait olmak, ihtiyaç duymak, giden, geçen, taşıyan, varan, tabi, yetmek,
  biten, sonuçlanmak

# General nouns
- file, document, documentation, paperwork, material, content, item, detail, outcome, progress, update, summary,
  overview, matter, topic, subject, theme, case, request, need, requirement, type, kind, category, pool, resource,
  technique, format, session, round, point, share, ratio, percentage, proportion, timeframe, timeline, length,
  frequency, transaction, interaction, communication, discussion, capacity, side, line, space, context, aspect, element,
  piece, individual, workload, handling, finding, metric, entry, step, basis, list, flow, batch, dataset, table,
  version, text, wording, date, interval, term, amount, sum, quantity, reason, note, query, inquiry, enquiry, question,
  response, message, sheet, log, section, goods, condition, situation, preparation, presence, part, ones, function,
  effect, pair, records, forms, issues, sources, changes, causes, positions, actions, segments
- kayıt, kaydı, dosya, belge, doküman, evrak, materyal, içerik, kalem, ayrıntı, detay, çıktı, durum, ilerleme, özet,
  husus, başlık, talep, talebi, ihtiyaç, tür, çeşit, kategori, küme, havuz, kitle, kanal, mecra, kaynak, çerçeve,
  teknoloji, dil, yaklaşım, düzen, biçim, format, oturum, tur, nokta, takvim, sıklık, değişiklik, iletişim, ilişki,
  temas, taraf, yer, konum, dal, branş, bağlam, unsur, parça, kısım, kısmı, bulgu, ölçü, boyut, periyot, esna, netice,
  neden, sebep, amaç, yön, yol, bedel, rakam, yılları, tarih, tablo, liste, form, giriş, veri seti, sürüm, vade, dilim,
  açı, usul, işleyiş, hareket, hal, nitelik, hazırlık, aktarım, gönderim, metin, metni, soru, yanıt, mesaj, bildirim,
  tema, sıra, koşul, şart, parametre, ölçüt, kez, defa, kere, uzunluk, ağırlık, mesafe, ölçek, bitim, sonunda

# Modifiers that claim nothing, or less
- existing, some, respective, corresponding, necessary, required, appropriate, specific, particular, combined, just,
  typical, typically, usual, usually, generally, mainly, primarily, mostly, previous, prior, past, former, formerly, ex,
  later, subsequent, now, ready, written, limited, slight, a little, possible, under supervision, in progress, candidate
  for, as a team, course of, degree of, in writing, still
- mevcut, gerekli, gereken, uygun, belirli, önceki, öncesi, sonraki, sonrası, bağlı, yazılı, hazır,
  yalnızca, sadece, genellikle, çoğunlukla, ağırlıklı, ağırlıkla, henüz, sınırlı, kısıtlı, biraz, payı, ekip olarak,
  hazırlık eğitimi, ertesi, dönük, bedelli, kaynaklı
