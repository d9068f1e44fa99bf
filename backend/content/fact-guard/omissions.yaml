# Words that a rewrite may omit, besides the neutral ones. Matched with any inflection.

fillers:
  responsible, responsibility, charge, tasked, entrusted, job, work, any, accordance, able, capacity, consequently,
  consequence, successfully, relation, need, required, necessary, based, located, dating, ranging, amounting, meant,
  each, every, all, contain, myself, anything, arrangement, hiç, uğraşmak, hayatım, durumdayım, tarafta, tarafına, manner, together, cooperation, collaboration, thing, currently, now, still, scope,
  same, holder, chance, occasion, fact, matter, effect, related, sector, field, topic, company, firm, item, existing,
  he, own, aim, actually, actively, personally, directly, basically, essentially, really, simply, effectively, efficiently, properly, carefully, overall, variety, kind, assigned, duly, bizzat, fiilen, bilfiil, şahsen, titizlikle, özenle, gerekli, prior, earned, öncesi, sorumlu, görevli, görev, netice, birlikte, beraber, üstlenmek, tarafıma, ait, hakkında, başarı, başarmak, meydana,
  gelmek, yolla, riayet, idim, icra, bugün, konu, dikkate, esas, boyu, sektör, sene, yıl, mevcut, kaynaklı, amaçlı,
  şirket, firma, her, tüm, bütün, etki, bakımından, açısından, buradan, halen, gerek, gerekse, düzenli, derece, statü

# After the word that names the thing: "Logo programı" as "Logo".
classifiers:
  program, programme, software, system, platform, tool, application, app, department, function, technique, principle,
  rule, standard, regulation, requirement, campaign, session, category, type, industry, channel, language, team, product, site, bölge, uygulama,
  yazılım, sistem, departman, birim, kategori, tür, teknik, ilke, kural, standart, mevzuat, dil, il, ilçe, hizmet,
  kanal, altyapı, marka, kütüphane, etkinlik, kampanya, düzen

# These say that the user made or ran their object, so what remains without them claims no more.
strongVerbs:
  run, write, prepare, build, create, develop, introduce, manage, implement, produce, design, establish, succeed, play,
  conduct, perform, complete, uygulamak, hazırlamak, yazmak, çıkarmak, oluşturmak, geliştirmek, kurmak, düzenlemek,
  yapmak, üretmek, geçirmek, yönetmek, gerçekleştirmek, yürütmek, tamamlamak

# Like a classifier, but only where the phrase says where or how: "SAP PP modülünde" as "SAP PP'de".
settingNouns: aircraft, brand, module, market, framework, methodology, technology, package, device, machine, region, province, district, city, exam, modül, bölüm, sınav, cihaz, makine, tezgâh, teknoloji, metodoloji, pazar, şehir, kullanım

# Before "of" and a figure, which says the same: "a team of 9 technicians" as "9 technicians".
measureNouns: team, group, speed, pace, limit, portfolio, range, fleet, series, set, sum, distance, length, score, class, caseload

# These tie a noun to its place, origin or recipient ("depoda çalışan ekip" as "depodaki ekip"), or carry the noun that
# names the work ("fotoğraf çekmek").
linkingVerbs: go, come, cause, end, draw, pay, send, issue, set, appear, arise, occur, name, call, situate, live, belong, originate, feature, follow, çalışmak, bulunmak, kalmak, çıkmak, gitmek, gelmek, geçmek, yaşamak, almak, bakmak, çekmek, atmak, koymak, getirmek
