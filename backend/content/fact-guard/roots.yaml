# Words that only look like a form of a shorter word: `flagship` is no flag, and `takım` does not come from `takmak`.
# The stemmer removes suffixes down to one of these and no further.

# English suffixes
- flagship, fellowship, scholarship, championship, township, dealership, relationship, department, apartment, statement,
  government, experiment, equipment, document, comment, basement, supplement, implement, element, segment, instrument,
  business, witness, fitness, wellness, commission, mission, session, position, positive, negative, station, question,
  portion, fashion, version, nation, passion, profession, generation, foundation, information, designation, distinction,
  destination, succession, conversation, cassation, ration, pension, vacation, plantation, conference, reference,
  performance, allowance, severance, presence, finance, insurance, audience, sequence, instance, importance, remittance,
  university, community, hospitality, facility, personality, identity, minority, majority, priority, locality,
  executive, objective, initiative, creative, directive, cooperative, effective, respective, extensive, interactive,
  organic, organise, specialise, general, internal, international, informal, formal, personal, portal, signal, terminal,
  capital, digital, physical, critical, mineral, several, interval, festival, provisional, occupational, periodical,
  casual, trial, dismissal, supply, apply, comply, family, early, hardly, lately, news, goods, customs, evening,
  ceiling, wedding, tenured, supplies, headline, helpline, frontline, guideline, streamline, textile, handle, examine,
  province, magazine, marine, wholesale, pastime, expertise, mechanism, mediate, medium, founded, founding, authority,
  authorise, revise, reverse, revenue, adverse, incoming, earnings, institution, instalment, installment, specific,
  presently, location, unity, appointment, consultation

# The prefix `re-`
- report, record, receive, resolve, research, require, release, remove, review, represent, recover, repair, return,
  reserve, resign, remind, relate, result, remain, retain, request, respond, recruit, register, reduce, regard, replace,
  recall, refer, reform, refine, refund, retire, resume, reward, restore, resource, retail, relay, recycle, refresh

# Turkish
- takım, takip, kurum, kurul, kuruluş, deneyim, denetim, denetlemek, iletişim, veri, verim, bilim, bilişim, durum,
  bölüm, birim, konum, dönem, dönüm, donanım, ortam, ortalama, toplam, toplum, toplantı, topluluk, yardım, yatırım,
  girişim, kavram, sorumlu, sürüm, tanım, yorum, basın, yayın, oyun, ürün, gelir, gider, indirim, tarım, kısım, kasım,
  adım, akşam, aksam, resim, takvim, kalıp, kayıp, kalem, bakım, bakiye, hastalık, doktora, pazarlamak, pazarlık, etkin,
  etkinlik, etkileşim, yetkin, açıklamak, ağırlamak, ağırlık, değerlendirmek, değerlemek, karşılık, karşılaştırmak,
  tutarlı, özellik, yapılandırmak, uyarlamak, bağlılık, belgesel, mobilya, ikramiye, havale, şifre, sınır, temin, tesis,
  termin, gündem, güneş, çevre, yaklaşım, kararlı, valilik, asistan, toplu, hostes, salı, aşınma, takdim, yazılım
