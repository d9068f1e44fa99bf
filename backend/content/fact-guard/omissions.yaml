# Words that a rewrite may omit, besides the neutral ones. Matched with any inflection.

fillers:
  responsible, responsibility, charge, tasked, entrusted, job, work, any, accordance, able, capacity, consequently,
  consequence, successfully, relation, need, required, necessary, based, located, dating, ranging, amounting, meant,
  each, every, all, contain, owing, manner, together, cooperation, collaboration, thing, currently, now, still, scope,
  same, holder, chance, occasion, fact, matter, effect, related, sector, field, topic, company, firm, item, existing,
  he, own, prior, earned, öncesi, sorumlu, görevli, görev, netice, birlikte, beraber, üstlenmek, tarafıma, ait, hakkında, başarı, başarmak, meydana,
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
