# The Numbers coach. A bullet gets the first subject that has one of its terms, so specific subjects come first.
# A term matches a whole word in any inflection, and `*` matches any further letters. A term directly before another
# subject's term is only a modifier ("satış ekibi"), unless that subject has `isGeneric`.
# `excludedTerms` rule the subject out.
# `phrase` claims nothing beyond the user's answer. Its number goes on the bullet's own use of its noun, or of one of its
# `synonyms`. Failing that, `adverbial` opens a Turkish bullet or closes an English main clause. Failing that, `clause`
# follows a bullet that has a verb: it ends in a Turkish verb stem or starts with an English participle. Failing that,
# `phrase` follows in parentheses.
# `ownerSentence` replaces a bullet that says only that the user was responsible for the subject.
# `relatedKeywords` are the taxonomy ids that a keyword fix proposes for a bullet of this subject.
# `percentChange` is for a bullet whose verb is an increase or a decrease.
sourceHints:
  records:
    tr: Sıradan bir ayın kayıtlarına ya da eski raporlarınıza bakın. Mülakatta savunabileceğiniz yuvarlak bir rakam yeter.
    en: Check the records of an ordinary month, or your old reports. A round figure that you can defend in an interview is enough.
  dashboard:
    tr: Ekibin panosuna ya da dönem sonu sunumuna bakın. Erişiminiz kalmadıysa eski ekip arkadaşınıza sorun.
    en: Check the team's dashboard or a quarterly review deck. If you have lost access, ask a former teammate.
  review:
    tr: Performans değerlendirmenize ya da prim yazınıza bakın. Bu rakam çoğunlukla orada yazar.
    en: Check your performance review or bonus letter. This figure is usually in one of them.
  calendar:
    tr: Takviminizde ya da gönderdiğiniz e-postalarda sıradan bir dönemi sayın.
    en: Count an ordinary stretch in your calendar or your sent mail.
  colleague:
    tr: O işte birlikte çalıştığınız birine bugün sorun. İkinizin de doğrulayacağı rakamı yazın.
    en: Ask someone who worked on it with you today. Use the figure that you would both confirm.

subjects:
  close:
    type: decrease
    source: records
    relatedKeywords: ifrs, erp
    tr:
      terms: kapanış
      question: Kapanış kaç günden kaça indi?
      unit: gün
      phrase: kapanış {before} günden {after} güne indi
      ownerSentence: '{object} {before} günden {after} güne indirdim.'
      excludedTerms: kasa, mağaza, satış kapanış
    en:
      terms: month-end, year-end clos*, financial close, monthly clos*, period-end
      question: How many days did the close take before, and after?
      unit: days
      phrase: the close went from {before} to {after} {day/days}
      ownerSentence: Cut {object} from {before} to {after} {day/days}.
  downtime:
    type: decrease
    source: dashboard
    tr:
      terms: arıza, duruş, kesinti
      question: Aylık duruş kaç saatten kaça indi?
      unit: saat
      phrase: aylık duruş {before} saatten {after} saate indi
    en:
      terms: downtime, outage, breakdown
      question: How many hours of downtime a month before, and after?
      unit: hours
      phrase: monthly downtime fell from {before} to {after} {hour/hours}
  automation:
    type: decrease
    source: colleague
    tr:
      terms: otomatikleş*, otomatize, otomatik hale
      question: İş elle kaç saat sürüyordu, kaça indi?
      unit: saat
      phrase: işin süresi {before} saatten {after} saate indi
    en:
      terms: automated, automating, streamlin*
      question: How many hours did it take by hand, and how many after?
      unit: hours
      phrase: the work went from {before} to {after} {hour/hours}
  incident:
    type: decrease
    source: dashboard
    tr:
      terms: müdahale süre, olay yönetim, çözüm süre
      question: Müdahale süresi kaç dakikadan kaça indi?
      unit: dk
      phrase: müdahale süresi {before} dakikadan {after} dakikaya indi
    en:
      terms: incident, on-call
      question: How many minutes did a response take before, and after?
      unit: min
      phrase: responses went from {before} to {after} {minute/minutes}
  latency:
    type: decrease
    source: dashboard
    tr:
      terms: yanıt süre, yüklenme süre, sorgu optimiz*, önbellek*
      question: Yanıt süresi kaç milisaniyeden kaça indi?
      unit: ms
      phrase: yanıt süresi {before} milisaniyeden {after} milisaniyeye indi
    en:
      terms: latency, load time, query optimi*, caching, application performance
      question: What was the response time before, and after?
      unit: ms
      phrase: response time fell from {before} to {after} ms
  cycleTime:
    type: decrease
    source: dashboard
    tr:
      terms: smed, kalıp değişim, çevrim süre, zaman etüdü, hat dengeleme
      question: Süre kaç dakikadan kaça indi?
      unit: dk
      phrase: süre {before} dakikadan {after} dakikaya indi
    en:
      terms: smed, changeover, cycle time, time study, line balancing
      question: How many minutes did it take before, and after?
      unit: min
      phrase: the time fell from {before} to {after} {minute/minutes}
  scrap:
    type: decrease
    source: dashboard
    tr:
      terms: fire oran, fireyi, hurda, hata oran, ıskarta, personel devir oran, devamsızlık
      question: Oran yüzde kaçtan kaça indi?
      unit: '%'
      phrase: oran %{before:ablative} %{after:dative} indi
    en:
      terms: scrap rate, defect rate, error rate, rework, attrition, absenteeism, employee turnover
      question: What was the rate before, and after?
      unit: '%'
      phrase: the rate fell from {before}% to {after}%
  saving:
    type: amount
    source: review
    tr:
      terms: tasarruf, maliyet düşür*, maliyet azalt*, maliyetleri düşür*, maliyetleri azalt*, maliyetlerini düşür*, maliyetlerini azalt*, pazarlık
      question: Yılda kaç lira tasarruf çıktı?
      unit: ₺
      phrase: yılda {value} tasarruf
    en:
      terms: saving, cost reduction, reduced cost, reducing cost, cut cost
      question: How much did it save in a year?
      unit: ₺
      phrase: '{value} saved a year'
      adverbial: for a saving of {value} a year
      excludedTerms: savings account
  satisfaction:
    type: increase
    source: dashboard
    tr:
      terms: memnuniyet
      question: Memnuniyet yüzde kaçtan kaça çıktı?
      unit: '%'
      phrase: memnuniyet %{before:ablative} %{after:dative} çıktı
    en:
      terms: satisfaction, csat
      question: What was satisfaction before, and after?
      unit: '%'
      phrase: satisfaction rose from {before}% to {after}%
  conversion:
    type: increase
    source: dashboard
    tr:
      terms: dönüşüm oran
      question: Dönüşüm oranı yüzde kaçtan kaça çıktı?
      unit: '%'
      phrase: oran %{before:ablative} %{after:dative} çıktı
    en:
      terms: conversion rate, funnel
      question: What was the conversion rate before, and after?
      unit: '%'
      phrase: conversion rose from {before}% to {after}%
  efficiency:
    type: percent
    source: review
    tr:
      terms: verimlili*, kaizen, yalın üretim, süreç iyileştir*
      question: Verimlilik yüzde kaç arttı?
      unit: '%'
      phrase: '%{value} verimlilik artışı'
    en:
      terms: efficiency, productivity, kaizen, process improvement
      question: By what percentage did efficiency rise?
      unit: '%'
      phrase: '{value}% efficiency gain'
  quotaReached:
    type: percent
    source: review
    tr:
      terms: hedef* gerçekleştir*, hedef* tuttur*, kota* doldur*
      question: Hedefin yüzde kaçını gerçekleştirdiniz?
      unit: '%'
      phrase: '%{value}'
      adverbial: '%{value} oranında'
    en:
      terms: met * target, achieved * target, exceeded * target
      question: What percentage of the target did you reach?
      unit: '%'
      phrase: '{value}% attainment'
      adverbial: with {value}% attainment
  quota:
    type: percent
    source: review
    tr:
      terms: satış hedef, kota
      question: Hedefin yüzde kaçını gerçekleştirdiniz?
      unit: '%'
      phrase: hedef gerçekleşmesi %{value}
      clause: hedefi %{value} oranında gerçekleştir
    en:
      terms: quota, sales target
      question: What percentage of the target did you reach?
      unit: '%'
      phrase: '{value}% of target'
      clause: reaching {value}% of target
  competitors:
    type: count
    source: records
    tr:
      terms: rakip
      question: Kaç rakibi izliyordunuz?
      unit: rakip
      phrase: '{value} rakip'
      clause: '{value} rakibi izle'
    en:
      terms: competitor, competitive analysis
      question: How many competitors did you track?
      unit: competitors
      phrase: '{value} {competitor/competitors}'
      clause: tracking {value} {competitor/competitors}
  consolidation:
    type: count
    source: records
    tr:
      terms: konsolide, konsolidasyon, grup şirket
      question: Kaç şirket kapsamdaydı?
      unit: şirket
      phrase: '{value} şirket'
      adverbial: '{value} şirket için'
    en:
      terms: consolidation, consolidated financial, subsidiar*
      question: How many entities were in scope?
      unit: entities
      phrase: '{value} {entity/entities}'
      adverbial: for {value} {entity/entities}
  reconciliation:
    type: count
    source: records
    relatedKeywords: erp, excel
    tr:
      terms: mutabakat
      question: Ayda kaç mutabakat sizden geçiyordu?
      unit: mutabakat
      phrase: ayda {value} mutabakat
      clause: ayda {value} mutabakat tamamla
    en:
      terms: reconcil*
      question: How many accounts did you reconcile a month?
      unit: accounts
      phrase: '{value} {account/accounts} a month'
      adverbial: for {value} {account/accounts} a month
      clause: covering {value} {account/accounts} a month
  tax:
    type: count
    source: records
    tr:
      terms: beyanname, ba-bs
      question: Ayda kaç beyanname çıkıyordu?
      unit: beyanname
      phrase: ayda {value} beyanname
      clause: ayda {value} beyanname üzerinde çalış
    en:
      terms: tax return, vat return, tax filing, declaration
      question: How many returns went out a month?
      unit: returns
      phrase: '{value} {return/returns} a month'
      clause: covering {value} {return/returns} a month
  invoice:
    type: count
    source: records
    relatedKeywords: erp
    tr:
      terms: fatura, irsaliye
      question: Ayda kaç fatura elinizden geçiyordu?
      unit: fatura
      phrase: ayda {value} fatura
      clause: ayda {value} fatura işle
      excludedTerms: modül
    en:
      terms: invoice, accounts payable
      question: How many invoices did you handle a month?
      unit: invoices
      phrase: '{value} {invoice/invoices} a month'
      clause: processing {value} {invoice/invoices} a month
  receivables:
    type: amount
    source: records
    tr:
      terms: tahsilat, alacak, cari hesap
      question: Takip ettiğiniz alacak kaç liraydı?
      unit: ₺
      phrase: '{value} tutarında alacak'
      adverbial: '{value} tutarındaki alacak için'
      clause: '{value} tutarında alacak takip et'
    en:
      terms: receivable, collections
      question: How large were the receivables?
      unit: ₺
      phrase: '{value} in receivables'
      adverbial: worth {value}
  payroll:
    type: count
    source: records
    relatedKeywords: sgk, erp
    tr:
      terms: bordro*, özlük, puantaj, işe giriş, yıllık izin, izin takibi, yan hak, sgk, işkur
      question: Kaç çalışanın işlemi sizdeydi?
      unit: çalışan
      phrase: '{value} çalışan'
      adverbial: '{value} çalışan için'
    en:
      terms: payroll, personnel file, sgk, labor law, labour law
      question: How many employees did it cover?
      unit: employees
      phrase: '{value} {employee/employees}'
      adverbial: for {value} {employee/employees}
      clause: covering {value} {employee/employees}
  budget:
    type: amount
    source: records
    relatedKeywords: excel
    tr:
      terms: bütçe
      question: Bütçe kaç liraydı?
      unit: ₺
      phrase: '{value} tutarında bütçe'
      clause: '{value} tutarında bir bütçeyle çalış'
    en:
      terms: budget
      question: How large was the budget?
      unit: ₺
      phrase: '{value} budget'
      excludedTerms: under budget, within budget, on budget
      clause: working with a budget of {value}
  counter:
    type: count
    source: records
    tr:
      terms: gişe, havale, eft, kasa işlem, vezne
      question: Günde kaç işlem yapıyordunuz?
      unit: işlem
      phrase: günde {value} işlem
      clause: günde {value} işlem gerçekleştir
    en:
      terms: teller, cash register, checkout
      question: How many transactions did you handle a day?
      unit: transactions
      phrase: '{value} {transaction/transactions} a day'
      clause: handling {value} {transaction/transactions} a day
  loans:
    type: amount
    source: review
    tr:
      terms: kredi teklif, kredi tahsis, kredi portföy, kredi başvuru, kredi kullandır*, krediler
      question: Kredi hacmi kaç liraydı?
      unit: ₺
      phrase: '{value} kredi hacmi'
      adverbial: '{value} hacimli bir portföyde'
    en:
      terms: loan, credit proposal, credit portfolio
      question: How large was the loan book?
      unit: ₺
      phrase: '{value} in loans'
      adverbial: for a loan book of {value}
  cash:
    type: amount
    source: records
    relatedKeywords: excel
    tr:
      terms: nakit, hazine, ödemeler, ödeme liste, ödeme plan, çek, senet, kasa takibi
      question: Aylık tutar kaç liraydı?
      unit: ₺
      phrase: aylık {value} hacim
      clause: aylık {value} hacimle çalış
    en:
      terms: cash flow, cash management, treasury
      question: How much cash moved in a month?
      unit: ₺
      phrase: '{value} a month'
      clause: covering {value} a month
  banks:
    type: count
    source: records
    tr:
      terms: banka ilişki, bankalar, teminat mektu*, akreditif
      question: Kaç bankayla çalışıyordunuz?
      unit: banka
      phrase: '{value} banka'
      clause: '{value} bankayla çalış'
    en:
      terms: bank relation*, banks, letters of credit
      question: How many banks did you work with?
      unit: banks
      phrase: '{value} {bank/banks}'
      clause: working with {value} {bank/banks}
  transactions:
    type: count
    source: records
    relatedKeywords: erp
    tr:
      terms: banka hareket, banka işlem, kasa hareket, muhasebe kay*, yevmiye, veri giriş, ekstre, amortisman
      question: Günde kaç kayıt işliyordunuz?
      unit: kayıt
      phrase: günde {value} kayıt
      clause: günde {value} kayıt gir
    en:
      terms: journal entr*, bookkeeping, data entry, ledger
      question: How many entries did you post a day?
      unit: entries
      phrase: '{value} {entry/entries} a day'
      clause: posting {value} {entry/entries} a day
  screening:
    type: count
    source: records
    tr:
      terms: cv tara*, özgeçmiş, aday tara*, aday havuz
      question: Ayda kaç başvuru inceliyordunuz?
      unit: başvuru
      phrase: ayda {value} başvuru
      clause: ayda {value} başvuru incele
      excludedTerms: uygulama, program
    en:
      terms: cvs, resumes, applicant
      question: How many applications did you screen a month?
      unit: applications
      phrase: '{value} {application/applications} a month'
      clause: reviewing {value} {application/applications} a month
      excludedTerms: applicant tracking
  interviews:
    type: count
    source: calendar
    tr:
      terms: mülakat, adaylarla
      question: Ayda kaç mülakat sizden geçiyordu?
      unit: mülakat
      phrase: ayda {value} mülakat
      clause: ayda {value} mülakata gir
    en:
      terms: job interview, exit interview, candidate interview, interviewed candidate
      question: How many interviews were there a month?
      unit: interviews
      phrase: '{value} {interview/interviews} a month'
  hiring:
    type: count
    source: records
    tr:
      terms: işe alım, seçme ve yerleştirme
      question: Yılda kaç pozisyon kapandı?
      unit: pozisyon
      phrase: yılda {value} işe alım
      adverbial: yılda {value} pozisyon için
    en:
      terms: recruit*, hiring, hired, talent acquisition
      question: How many roles were filled a year?
      unit: hires
      phrase: '{value} {hire/hires} a year'
      adverbial: for {value} {role/roles} a year
      clause: filling {value} {role/roles} a year
  experiment:
    type: count
    source: dashboard
    tr:
      terms: a/b
      question: Kaç test sonuçlandı?
      unit: test
      phrase: '{value} test'
    en:
      terms: a/b, experiment
      question: How many experiments reached a result?
      unit: experiments
      phrase: '{value} {experiment/experiments}'
  segmentation:
    type: count
    source: dashboard
    relatedKeywords: sql, python
    tr:
      terms: segmentasyon, churn, müşteri kayb*
      question: Çalışma kaç müşteriyi kapsıyordu?
      unit: müşteri
      phrase: '{value} müşteri'
      adverbial: '{value} müşteri için'
      clause: '{value} müşterinin verisiyle çalış'
    en:
      terms: segmentation, churn
      question: How many customers did it cover?
      unit: customers
      phrase: '{value} {customer/customers}'
      adverbial: for {value} {customer/customers}
  model:
    type: percent
    source: dashboard
    relatedKeywords: python
    tr:
      terms: tahmin model, analizi model, skorlama, sınıflandırma model
      question: Modelin doğruluğu yüzde kaçtı?
      unit: '%'
      phrase: '%{value} doğruluk'
      adverbial: '%{value} doğrulukla'
    en:
      terms: machine learning, deep learning, predictive model, classifier, detection system
      question: How accurate was it?
      unit: '%'
      phrase: '{value}% accuracy'
      adverbial: with {value}% accuracy
  pipeline:
    type: count
    source: dashboard
    relatedKeywords: sql, python
    tr:
      terms: etl, veri hat*, veri ambar, veri taşı*
      question: Günde kaç kayıt işleniyordu?
      unit: kayıt
      phrase: günde {value} kayıt
      clause: günde {value} kayıtlık veriyle çalış
    en:
      terms: etl, data pipeline, data warehouse
      question: How many records went through a day?
      unit: records
      phrase: '{value} {record/records} a day'
      clause: processing {value} {record/records} a day
  deployment:
    type: count
    source: dashboard
    relatedKeywords: git, docker, jenkins
    tr:
      terms: ci/cd, deploy, canlıya al*
      question: Ayda kaç sürüm çıkıyordu?
      unit: sürüm
      phrase: ayda {value} sürüm
      clause: ayda {value} sürümü destekle
    en:
      terms: ci/cd, deployment, release
      question: How many releases went out a month?
      unit: releases
      phrase: '{value} {release/releases} a month'
      clause: supporting {value} {release/releases} a month
      excludedTerms: press release
  api:
    type: count
    source: dashboard
    relatedKeywords: rest-api, sql, node.js, java, python
    tr:
      terms: mikroservis, api, backend, web servis
      question: Servisler günde kaç istek karşılıyordu?
      unit: istek
      phrase: günde {value} istek
      clause: günde {value} isteklik trafikle çalış
    en:
      terms: microservice, api, backend, back-end
      question: How many requests did it serve a day?
      unit: requests
      phrase: '{value} {request/requests} a day'
      clause: serving {value} {request/requests} a day
  testCoverage:
    type: percent
    source: dashboard
    tr:
      terms: test yaz*, birim test, test otomasyon
      question: Test kapsamı yüzde kaçtı?
      unit: '%'
      phrase: '%{value} test kapsamı'
      adverbial: '%{value} kapsama oranıyla'
    en:
      terms: unit test, test automation, wrote tests, test suite
      question: What was the test coverage?
      unit: '%'
      phrase: '{value}% coverage'
      adverbial: with {value}% coverage
  integration:
    type: count
    source: colleague
    tr:
      terms: entegrasyon, entegre
      question: Kaç sistem birbirine bağlandı?
      unit: sistem
      phrase: '{value} sistem'
      clause: '{value} sistemi birbirine bağla'
    en:
      terms: integration
      question: How many systems were connected?
      unit: systems
      phrase: '{value} {system/systems}'
      clause: connecting {value} {system/systems}
      excludedTerms: acquisition
  security:
    type: count
    source: dashboard
    tr:
      terms: siber, sızma test, bilgi güvenli*, güvenlik duvar
      question: Kaç sistem kapsamdaydı?
      unit: sistem
      phrase: '{value} sistem'
      adverbial: '{value} sistem için'
    en:
      terms: security, penetration, vulnerabilit*
      question: How many systems were in scope?
      unit: systems
      phrase: '{value} {system/systems}'
      adverbial: across {value} {system/systems}
  infrastructure:
    type: count
    source: dashboard
    relatedKeywords: linux, docker
    tr:
      terms: sunucu, aws, azure, kubernetes, sanallaştır*
      question: Ortamda kaç sunucu vardı?
      unit: sunucu
      phrase: '{value} sunucu'
      adverbial: '{value} sunuculu bir ortamda'
    en:
      terms: server, infrastructure, kubernetes, virtual machine
      question: How many servers did it run on?
      unit: servers
      phrase: '{value} {server/servers}'
      adverbial: across {value} {server/servers}
      excludedTerms: sql server
  rollout:
    type: count
    source: colleague
    tr:
      terms: geçiş
      question: Geçiş kaç kullanıcıyı etkiledi?
      unit: kullanıcı
      phrase: '{value} kullanıcı'
      adverbial: '{value} kullanıcı için'
    en:
      terms: migrat*, implementation of, rollout, rolled out, go-live
      question: How many users did the change reach?
      unit: users
      phrase: '{value} {user/users}'
      adverbial: for {value} {user/users}
  socialMedia:
    type: count
    source: dashboard
    tr:
      terms: sosyal medya, instagram
      question: Hesapların kaç takipçisi vardı?
      unit: takipçi
      phrase: '{value} takipçi'
      adverbial: '{value} takipçi için'
    en:
      terms: social media account, social media channel, managed social media, instagram
      question: How many followers did the accounts have?
      unit: followers
      phrase: '{value} {follower/followers}'
      adverbial: with {value} {follower/followers}
  traffic:
    type: count
    source: dashboard
    relatedKeywords: google-analytics
    tr:
      terms: seo, web site, organik
      question: Siteye ayda kaç ziyaret geliyordu?
      unit: ziyaret
      phrase: ayda {value} ziyaret
    en:
      terms: seo, website, organic traffic
      question: How many visits did the site get a month?
      unit: visits
      phrase: '{value} {visit/visits} a month'
      clause: supporting {value} site {visit/visits} a month
  campaign:
    type: count
    source: dashboard
    relatedKeywords: google-ads
    tr:
      terms: kampanya, reklam, lansman, dijital pazarlama
      question: Kampanyalar kaç kişiye ulaştı?
      unit: kişi
      phrase: '{value} kişilik erişim'
      adverbial: '{value} kişilik erişimle'
    en:
      terms: campaign, advertising
      question: How many people did the campaigns reach?
      unit: people
      phrase: '{value} {person/people} reached'
      clause: reaching {value} {person/people}
  rootCause:
    type: count
    source: records
    relatedKeywords: fmea
    tr:
      terms: kök neden, kalite problem, uygunsuzluk
      question: Yılda kaç problem kapandı?
      unit: problem
      phrase: yılda {value} problem
      clause: yılda {value} problem kapat
    en:
      terms: root cause, nonconform*, troubleshoot, bug
      question: How many problems were closed a year?
      unit: problems
      phrase: '{value} {problem/problems} a year'
      clause: closing {value} {problem/problems} a year
      synonyms: bug
  documents:
    type: count
    source: records
    tr:
      terms: belge, evrak, masraf, arşivle*
      question: Ayda kaç evrak elinizden geçiyordu?
      unit: evrak
      phrase: ayda {value} evrak
      clause: ayda {value} evrak işle
      synonyms: belge
    en:
      terms: paperwork, documents, archiv*
      question: How many documents did you handle a month?
      unit: documents
      phrase: '{value} {document/documents} a month'
      clause: handling {value} {document/documents} a month
  audit:
    type: count
    source: calendar
    relatedKeywords: iso-9001
    tr:
      terms: denetim, denetle*, teftiş
      question: Yılda kaç denetim yapıldı?
      unit: denetim
      phrase: yılda {value} denetim
      clause: yılda {value} denetimde çalış
    en:
      terms: audit, auditor, inspection
      question: How many audits were there a year?
      unit: audits
      phrase: '{value} {audit/audits} a year'
      clause: covering {value} {audit/audits} a year
  safety:
    type: count
    source: records
    tr:
      terms: iş sağlığı, iş güvenliği, isg
      question: Sahada kaç çalışan vardı?
      unit: çalışan
      phrase: '{value} çalışanlı saha'
      adverbial: '{value} çalışanlı bir sahada'
    en:
      terms: health and safety, occupational safety, hse
      question: How many people worked on the site?
      unit: people
      phrase: '{value} {person/people} on site'
      adverbial: on a site of {value} {person/people}
  production:
    type: count
    source: dashboard
    tr:
      terms: üretim hat*, üretim plan*, montaj hat*, imalat
      question: Günlük üretim kaç adetti?
      unit: adet
      phrase: günde {value} adet üretim
      adverbial: günde {value} adetlik hacim için
    en:
      terms: production line, production plan, assembly line, manufactur*
      question: How many units were made a day?
      unit: units
      phrase: '{value} {unit/units} a day'
      adverbial: for an output of {value} {unit/units} a day
  maintenance:
    type: count
    source: records
    tr:
      terms: periyodik bakım, kestirimci bakım, önleyici bakım, bakım plan, bakım ve onarım, makineler, kalibrasyon
      question: Kaç makine sizdeydi?
      unit: makine
      phrase: '{value} makine'
      adverbial: '{value} makine için'
    en:
      terms: preventive maintenance, predictive maintenance, maintenance plan, machines, equipment calibration
      question: How many machines did it cover?
      unit: machines
      phrase: '{value} {machine/machines}'
      adverbial: for {value} {machine/machines}
  construction:
    type: count
    source: records
    tr:
      terms: şantiye, hakediş, metraj, inşaat
      question: İnşaat alanı kaç metrekareydi?
      unit: m²
      phrase: '{value} metrekare'
      adverbial: '{value} metrekarelik inşaatta'
    en:
      terms: construction, quantity survey*, progress payment
      question: How large was the site, in square metres?
      unit: m²
      phrase: '{value} square metres'
      adverbial: on a site of {value} square metres
      excludedTerms: backend, frontend, software
  parts:
    type: count
    source: records
    relatedKeywords: cad
    tr:
      terms: parçalar, yedek parça, parça tasarım, teknik resim, prototip, kalıp
      question: Kaç farklı parça üzerinde çalıştınız?
      unit: parça
      phrase: '{value} farklı parça'
      clause: '{value} farklı parça üzerinde çalış'
    en:
      terms: technical drawing, tooling, parts
      question: How many different parts did you work on?
      unit: parts
      phrase: '{value} {part/parts}'
      clause: covering {value} {part/parts}
  purchasing:
    type: amount
    source: records
    relatedKeywords: erp
    tr:
      terms: satın alma, satınalma, ihale, alımlar, malzeme alım, hammadde alım
      question: Yıllık alım hacmi kaç liraydı?
      unit: ₺
      phrase: yılda {value} tutarında alım
      adverbial: yılda {value} alım hacmiyle
      excludedTerms: şirket satın alma, birleşme
    en:
      terms: procure*, purchas*, tender
      question: How much was bought in a year?
      unit: ₺
      phrase: '{value} annual spend'
      adverbial: with an annual spend of {value}
  suppliers:
    type: count
    source: records
    tr:
      terms: tedarikçi
      question: Kaç tedarikçiyle çalıştınız?
      unit: tedarikçi
      phrase: '{value} tedarikçi'
      clause: '{value} tedarikçiyle çalış'
    en:
      terms: supplier, vendor
      question: How many suppliers did you work with?
      unit: suppliers
      phrase: '{value} {supplier/suppliers}'
      clause: working with {value} {supplier/suppliers}
      synonyms: vendor
  inventory:
    type: count
    source: records
    relatedKeywords: erp
    tr:
      terms: stok, envanter, depo
      question: Stokta kaç kalem ürün vardı?
      unit: kalem
      phrase: '{value} kalem'
      adverbial: '{value} kalem ürün için'
    en:
      terms: inventory, warehouse, stock count, stock level
      question: How many items were in stock?
      unit: SKUs
      phrase: '{value} {SKU/SKUs}'
      adverbial: for {value} {SKU/SKUs}
  fleet:
    type: count
    source: records
    tr:
      terms: filo, araç takibi, sefer
      question: Kaç araç sizdeydi?
      unit: araç
      phrase: '{value} araç'
      adverbial: '{value} araçlık filoda'
    en:
      terms: fleet, vehicle tracking
      question: How many vehicles did it cover?
      unit: vehicles
      phrase: '{value} {vehicle/vehicles}'
  shipments:
    type: count
    source: records
    tr:
      terms: sevkiyat, ithalat, ihracat, gümrük, nakliye, mal kabul
      question: Ayda kaç sevkiyat çıkıyordu?
      unit: sevkiyat
      phrase: ayda {value} sevkiyat
      adverbial: ayda {value} sevkiyat için
    en:
      terms: shipment, customs, freight, logistics
      question: How many shipments were there a month?
      unit: shipments
      phrase: '{value} {shipment/shipments} a month'
      adverbial: for {value} {shipment/shipments} a month
  quotes:
    type: count
    source: records
    tr:
      terms: teklif
      question: Ayda kaç teklif sizden geçiyordu?
      unit: teklif
      phrase: ayda {value} teklif
      clause: ayda {value} teklif üzerinde çalış
    en:
      terms: quotes, quotation
      question: How many quotes did you handle a month?
      unit: quotes
      phrase: '{value} {quote/quotes} a month'
      clause: handling {value} {quote/quotes} a month
  orders:
    type: count
    source: records
    relatedKeywords: erp
    tr:
      terms: sipariş
      question: Ayda kaç sipariş geliyordu?
      unit: sipariş
      phrase: ayda {value} sipariş
      clause: ayda {value} siparişlik hacimle çalış
    en:
      terms: orders, order processing
      question: How many orders came in a month?
      unit: orders
      phrase: '{value} {order/orders} a month'
      clause: handling {value} {order/orders} a month
  contracts:
    type: count
    source: records
    tr:
      terms: sözleşme
      question: Yılda kaç sözleşme sizden geçti?
      unit: sözleşme
      phrase: yılda {value} sözleşme
      clause: yılda {value} sözleşme üzerinde çalış
    en:
      terms: contracts, agreement
      question: How many contracts did you handle a year?
      unit: contracts
      phrase: '{value} {contract/contracts} a year'
      clause: handling {value} {contract/contracts} a year
      synonyms: agreement
  litigation:
    type: count
    source: records
    tr:
      terms: dava, icra takip, icra dosya, arabulucu*
      question: Aynı anda kaç dosyanız vardı?
      unit: dosya
      phrase: '{value} dosya'
      clause: aynı anda {value} dosya takip et
      synonyms: dava
    en:
      terms: litigation, lawsuit, dispute
      question: How many cases did you carry at once?
      unit: cases
      phrase: '{value} {case/cases}'
      clause: carrying {value} {case/cases} at once
  coaching:
    type: count
    source: calendar
    isGeneric: true
    tr:
      terms: geri bildirim ver*, koçluk, performans değerlendirme, eğitim plan, eğitim ihtiya*
      question: Kaç çalışanı kapsıyordu?
      unit: çalışan
      phrase: '{value} çalışan'
      adverbial: '{value} çalışan için'
    en:
      terms: performance review, appraisal, training plan, training need
      question: How many employees did it cover?
      unit: employees
      phrase: '{value} {employee/employees}'
      adverbial: for {value} {employee/employees}
  calls:
    type: count
    source: dashboard
    relatedKeywords: crm
    tr:
      terms: çağrı, dış arama, telefon görüşme
      question: Günde kaç çağrı sizden geçiyordu?
      unit: çağrı
      phrase: günde {value} çağrı
      clause: günde {value} çağrıyla ilgilen
    en:
      terms: calls, cold calling
      question: How many calls did you handle a day?
      unit: calls
      phrase: '{value} {call/calls} a day'
      clause: handling {value} {call/calls} a day
  complaints:
    type: count
    source: dashboard
    relatedKeywords: crm
    tr:
      terms: şikayet
      question: Ayda kaç şikayet kapatıyordunuz?
      unit: şikayet
      phrase: ayda {value} şikayet
      clause: ayda {value} şikayet kapat
    en:
      terms: complaint
      question: How many complaints did you close a month?
      unit: complaints
      phrase: '{value} {complaint/complaints} a month'
      clause: closing {value} {complaint/complaints} a month
  retention:
    type: percent
    source: review
    tr:
      terms: ikna et*, ikna ed*, müşteri geri kazan*
      question: Görüşmelerin yüzde kaçı olumlu bitiyordu?
      unit: '%'
      phrase: '%{value} başarı oranı'
      adverbial: '%{value} başarı oranıyla'
    en:
      terms: customer retention, win-back
      question: What percentage of those customers stayed?
      unit: '%'
      phrase: '{value}% retained'
  tickets:
    type: count
    source: dashboard
    relatedKeywords: crm
    tr:
      terms: talepler, teknik destek, teknik desteği
      question: Ayda kaç talep kapatıyordunuz?
      unit: talep
      phrase: ayda {value} talep
      clause: ayda {value} talep kapat
    en:
      terms: ticket, help desk, customer support, inquir*, enquir*
      question: How many requests did you close a month?
      unit: requests
      phrase: '{value} {request/requests} a month'
      clause: closing {value} {request/requests} a month
      synonyms: ticket
  visits:
    type: count
    source: calendar
    tr:
      terms: ziyaret
      question: Haftada kaç ziyaret yapıyordunuz?
      unit: ziyaret
      phrase: haftada {value} ziyaret
      clause: haftada {value} ziyaret gerçekleştir
    en:
      terms: visit
      question: How many visits did you make a week?
      unit: visits
      phrase: '{value} {visit/visits} a week'
      clause: making {value} {visit/visits} a week
  patients:
    type: count
    source: records
    tr:
      terms: hasta bakım, hasta kabul, hasta kay*, hasta takibi, hasta yakın, hastalar, triyaj, tedavi, muayene
      question: Günde kaç hastayla ilgileniyordunuz?
      unit: hasta
      phrase: günde {value} hasta
      adverbial: günde {value} hasta için
    en:
      terms: patient, triage
      question: How many patients did you see a day?
      unit: patients
      phrase: '{value} {patient/patients} a day'
      adverbial: for {value} {patient/patients} a day
  students:
    type: count
    source: records
    tr:
      terms: öğrenciler, ders, müfredat
      question: Kaç öğrenciniz vardı?
      unit: öğrenci
      phrase: '{value} öğrenci'
      adverbial: '{value} öğrenci için'
    en:
      terms: students, lesson, curriculum
      question: How many students did you have?
      unit: students
      phrase: '{value} {student/students}'
      adverbial: for {value} {student/students}
  guests:
    type: count
    source: records
    tr:
      terms: misafir, rezervasyon, resepsiyon
      question: Günde kaç misafir geliyordu?
      unit: misafir
      phrase: günde {value} misafir
      adverbial: günde {value} misafir için
    en:
      terms: guest, reservation, front desk
      question: How many guests were there a day?
      unit: guests
      phrase: '{value} {guest/guests} a day'
      adverbial: for {value} {guest/guests} a day
  stores:
    type: count
    source: records
    tr:
      terms: teşhir, tanzim, mağazalar, satış nokta
      question: Kaç satış noktası sizdeydi?
      unit: nokta
      phrase: '{value} satış noktası'
      adverbial: '{value} satış noktasında'
    en:
      terms: merchandising, stores, outlets
      question: How many stores did it cover?
      unit: stores
      phrase: '{value} {store/stores}'
      adverbial: across {value} {store/stores}
  fairs:
    type: count
    source: calendar
    tr:
      terms: fuar
      question: Yılda kaç fuarda çalıştınız?
      unit: fuar
      phrase: yılda {value} fuar
      clause: yılda {value} fuarda çalış
    en:
      terms: trade show, trade fair, exhibition
      question: How many fairs did you work at a year?
      unit: fairs
      phrase: '{value} {fair/fairs} a year'
      clause: working at {value} {fair/fairs} a year
  procedures:
    type: count
    source: records
    tr:
      terms: talimat, prosedür, el kitab*, şartname
      question: Kaç doküman sizden çıktı?
      unit: doküman
      phrase: '{value} doküman'
      clause: '{value} doküman yaz'
      synonyms: talimat, prosedür
    en:
      terms: work instruction, sop, policies, handbook, specification
      question: How many documents did you write?
      unit: documents
      phrase: '{value} {document/documents}'
      clause: producing {value} {document/documents}
  products:
    type: count
    source: records
    tr:
      terms: ürün ağa*, reçete, ürün kart, fiyat liste, fiyatlandırma
      question: Kaç ürünü kapsıyordu?
      unit: ürün
      phrase: '{value} ürün'
      adverbial: '{value} ürün için'
    en:
      terms: bill of materials, price list, pricing, product catalog*
      question: How many products did it cover?
      unit: products
      phrase: '{value} {product/products}'
      adverbial: for {value} {product/products}
  training:
    type: count
    source: calendar
    tr:
      terms: eğitim, eğittim, eğitil*, oryantasyon, mentor*
      question: Kaç kişi eğitim aldı?
      unit: kişi
      phrase: '{value} katılımcı'
      adverbial: '{value} kişi için'
      excludedTerms: eğitim aldım, eğitimi aldım, eğitimleri aldım, eğitimine katıl, eğitimlere katıl, eğitimlerine katıl
      clause: '{value} katılımcıya ulaş'
    en:
      terms: trained, training, mentor*, coached, onboard, taught
      question: How many people did you train?
      unit: people
      phrase: '{value} {person/people}'
      excludedTerms: attended, completed training, model, trained in
      clause: reaching {value} {participant/participants}
  research:
    type: count
    source: records
    tr:
      terms: anket, pazar araştırma, kullanıcı araştırma
      question: Araştırmaya kaç kişi katıldı?
      unit: kişi
      phrase: '{value} katılımcı'
      adverbial: '{value} katılımcıyla'
    en:
      terms: survey, user research, market research, usability
      question: How many people took part?
      unit: people
      phrase: '{value} {participant/participants}'
      adverbial: with {value} {participant/participants}
  events:
    type: count
    source: calendar
    tr:
      terms: etkinlik, etkinliği için, konferans, zirve
      question: Kaç kişi katıldı?
      unit: kişi
      phrase: '{value} katılımcı'
      adverbial: '{value} katılımcı için'
    en:
      terms: events, conference
      question: How many people attended?
      unit: people
      phrase: '{value} {attendee/attendees}'
      adverbial: for {value} {attendee/attendees}
  reports:
    type: count
    source: calendar
    relatedKeywords: excel, power-bi, tableau, sql
    tr:
      terms: rapor, raporla*, dashboard, sunum
      question: Raporları kaç yönetici kullanıyordu?
      unit: yönetici
      phrase: '{value} yönetici için'
      adverbial: '{value} yönetici için'
    en:
      terms: reports, financial reporting, management reporting, dashboard, presentation, forecasts
      question: How many people relied on it?
      unit: people
      phrase: used by {value} {person/people}
      adverbial: for {value} {reader/readers}
  content:
    type: count
    source: calendar
    tr:
      terms: içerik, video, animasyon, görsel, bülten
      question: Ayda kaç içerik teslim ediyordunuz?
      unit: içerik
      phrase: ayda {value} içerik
      clause: ayda {value} içerik teslim et
    en:
      terms: content, video, animation, article, newsletter
      question: How many pieces did you deliver a month?
      unit: pieces
      phrase: '{value} {piece/pieces} a month'
      clause: delivering {value} {piece/pieces} a month
      synonyms: video, animation, article, newsletter
  newCustomers:
    type: count
    source: review
    relatedKeywords: crm
    tr:
      terms: yeni müşteri, müşteri kazan*
      question: Yılda kaç yeni müşteri kazandınız?
      unit: müşteri
      phrase: yılda {value} yeni müşteri
      clause: yılda {value} yeni müşteri kazan
    en:
      terms: new customer, new client, new business, customer acquisition
      question: How many new clients did you win a year?
      unit: clients
      phrase: '{value} new {client/clients} a year'
      clause: winning {value} new {client/clients} a year
  sales:
    type: amount
    source: review
    relatedKeywords: crm
    tr:
      terms: satış, ciro
      question: Yıllık satış hacmi kaç liraydı?
      unit: ₺
      phrase: yılda {value} ciro
      adverbial: yılda {value} ciroyla
    en:
      terms: sales, revenue, sold
      question: How much did you sell in a year?
      unit: ₺
      phrase: '{value} in annual sales'
  application:
    type: count
    source: dashboard
    relatedKeywords: react, angular, vue.js, typescript, html, css
    tr:
      terms: mobil uygulama, web uygulama, arayüz, ön yüz, yazılım, platform, panel
      question: Kaç kişi kullanıyordu?
      unit: kullanıcı
      phrase: '{value} kullanıcı'
      adverbial: '{value} kullanıcı için'
    en:
      terms: application, mobile app, web app, interface, platform, framework, tools
      question: How many people used it?
      unit: users
      phrase: '{value} {user/users}'
      adverbial: for {value} {user/users}
  dealers:
    type: count
    source: records
    relatedKeywords: crm
    tr:
      terms: bayi, distribütör
      question: Kaç bayiyle çalışıyordunuz?
      unit: bayi
      phrase: '{value} bayi'
      clause: '{value} bayiyle çalış'
      synonyms: distribütör
    en:
      terms: dealer, distributor
      question: How many dealers did you work with?
      unit: dealers
      phrase: '{value} {dealer/dealers}'
      clause: working with {value} {dealer/dealers}
      synonyms: distributor, reseller
  customers:
    type: count
    source: records
    relatedKeywords: crm
    tr:
      terms: müşteri, portföy, mükellef
      question: Kaç müşteriyle çalışıyordunuz?
      unit: müşteri
      phrase: '{value} müşteri'
      clause: '{value} müşteriyle çalış'
    en:
      terms: client, customer, key account
      question: How many clients did it involve?
      unit: clients
      phrase: '{value} {client/clients}'
      clause: serving {value} {client/clients}
      synonyms: customer, account
  studies:
    type: count
    source: calendar
    tr:
      terms: fizibilite, değerleme, due diligence
      question: Yılda kaç çalışma tamamladınız?
      unit: çalışma
      phrase: yılda {value} çalışma
      clause: yılda {value} çalışma tamamla
    en:
      terms: feasibility, valuation, due diligence, business case
      question: How many studies did you complete a year?
      unit: studies
      phrase: '{value} {study/studies} a year'
      clause: completing {value} {study/studies} a year
  advice:
    type: count
    source: calendar
    tr:
      terms: yöneticilere, müdürlere
      question: Kaç yöneticiyle çalışıyordunuz?
      unit: yönetici
      phrase: '{value} yönetici'
      clause: '{value} yöneticiyle çalış'
    en:
      terms: managers, department heads, executives
      question: How many managers did you work with?
      unit: managers
      phrase: '{value} {manager/managers}'
      clause: working with {value} {manager/managers}
  team:
    type: count
    source: colleague
    tr:
      terms: ekip, ekib, takım, personel, vardiya, nöbet
      question: Ekip kaç kişiydi?
      unit: kişi
      phrase: '{value} kişilik ekip'
      adverbial: '{value} kişilik bir ekipte'
    en:
      terms: team, staff, shift
      question: How many people were on the team?
      unit: people
      phrase: team of {value}
      clause: working in a team of {value}
  meetings:
    type: count
    source: calendar
    isGeneric: true
    tr:
      terms: toplantı, çalıştay
      question: Ayda kaç toplantı oluyordu?
      unit: toplantı
      phrase: ayda {value} toplantı
      clause: ayda {value} toplantıya katıl
    en:
      terms: meetings, workshops
      question: How many meetings were there a month?
      unit: meetings
      phrase: '{value} {meeting/meetings} a month'
      clause: covering {value} {meeting/meetings} a month
  project:
    type: count
    source: calendar
    isGeneric: true
    tr:
      terms: proje
      question: Proje kaç ay sürdü?
      unit: ay
      phrase: '{value} aylık proje'
    en:
      terms: project
      question: How many months did the work run?
      unit: months
      phrase: over {value} {month/months}
      adverbial: over {value} {month/months}
  delivery:
    type: count
    source: calendar
    isGeneric: true
    tr:
      terms: geliştirdim, yazdım, kurdum, tasarladım, modelledim, oluşturdum, devreye aldım
      question: Bu işi kaç haftada bitirdiniz?
      unit: hafta
      phrase: '{value} haftada'
      adverbial: '{value} hafta içinde'
      excludedTerms: iletişim, ilişki
    en:
      terms: built, developed, designed, implemented, set up, opened, launched
      question: How many weeks did it take you?
      unit: weeks
      phrase: in {value} {week/weeks}
      adverbial: within {value} {week/weeks}
      excludedTerms: relationship
  analyses:
    type: count
    source: calendar
    isGeneric: true
    tr:
      terms: analiz
      question: Ayda kaç analiz çıkarıyordunuz?
      unit: analiz
      phrase: ayda {value} analiz
      clause: ayda {value} analiz çıkar
    en:
      terms: analysis, analyses, analysed, analyzed
      question: How many analyses did you deliver a month?
      unit: analyses
      phrase: '{value} {analysis/analyses} a month'
      clause: delivering {value} {analysis/analyses} a month

percentChange:
  type: percent
  source: review
  tr:
    question: Sonuç var, ölçüsü yok. Fark yüzde kaçtı?
    unit: '%'
    phrase: '%{value}'
  en:
    question: This result has no size. By what percentage did it change?
    unit: '%'
    phrase: by {value}%

fallback:
  type: count
  source: colleague
  tr:
    question: Bu iş kaç kişiyi doğrudan etkiliyordu?
    unit: kişi
    phrase: 'kapsam: {value} kişi'
  en:
    question: How many people did this work directly affect?
    unit: people
    phrase: affecting {value} {person/people}
