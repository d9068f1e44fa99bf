# Words that state no fact of their own, so a rewrite may add them.

# Matched exactly.
functionWords: a, an, the, of, in, on, at, to, for, from, by, with, within, into, onto, via, through, throughout,
  across, over, under, per, as, that, which, who, whom, whose, where, when, this, these, those, it, its, their, them,
  they, i, me, my, we, our, you, your, is, am, are, was, were, be, been, being, has, have, had, having, do, did, done,
  doing, will, would, can, could, also, both, than, least, up, out, off, about, around, approximately, roughly, nearly,
  almost, during, after, before, between, among, against, along, toward, towards, upon, until, so, such, there, thereby,
  thus, how, what, why, whether, because, due, therefore, hence, either, inside, amid, amongst, whenever, wherever, us,
  themselves, itself, like, namely, respectively, altogether, additionally, subsequently, or, back, away, behind, above,
  below, upwards, if, much, approx, avg, circa, incl, etc, vb, one, bir, bu, o, bunu, bunun, bunlar, bunları, bunların,
  bunlara, ben, benim, siz, size, sizin, sizinle, ile, için, olarak, olan, da, de, ki, ya, veya, ise, gibi, göre, kadar,
  üzere, daha, fazla, aşkın, aşan, üzeri, üzerinde, üzerindeki, üzerinden, üzerine, altında, altına, yaklaşık, civarı,
  civarında, yakın, neredeyse, içinde, içindeki, içerisinde, boyunca, süresince, sırasında, sonra, sonrası, sonrasında,
  önce, ardından, arası, arasında, arasındaki, yönelik, ilişkin, ait, dair, ilgili, karşı, aracılığıyla, vasıtasıyla,
  yoluyla, yardımıyla, sayesinde, sayede, böylece, böylelikle, nasıl, hangi, ne, niçin, çünkü, dolayısıyla, onlar,
  onları, onların, onlara, buna, bunda, bundan, burada, biz, bana, dek, değin, yani, üstünde, üstü, akabinde, devamında,
  esnasında, dahilinde, içerisindeki, sırasındaki, sonrasındaki, vesilesiyle, suretiyle, eliyle, eşliğinde, nezdinde,
  kıyasla, oranla, ayrıca, hem, yanı, sıra, yanında, şekilde, biçimde, doğrultusunda, çerçevesinde, amacıyla, adına,
  bünyesinde, bünyesindeki, tarafından, tarafımdan, tarafımca, tarafında, başına, dahil, var, yana, aynı, zamanda, en,
  az, uyarınca, gereğince, gereği, istinaden, binaen, nedeniyle, sebebiyle, sıfatıyla, unvanıyla, dolayında, takriben,
  içerisine, arasından, arasına, içine, içinden, müddetince, takiben, müteakip, iken, onun, onu, bunlardan, bunlarla,
  bununla, orada, birinde, biri, hususunda, suretle, she, his, altındaki, üstündeki, civarındaki, yanındaki,
  dahilindeki, nezdindeki, tarafındaki, esnasındaki, aradaki, sub, pre, inter, finally, maximum, minimum, arada,
  whereby, wherein, beside, besides, alike, ourselves, mine, though, although, ila, kadarki, aralığında, anki,
  according, yerine, instead, rather, versus, vs, him, despite, however, moreover, furthermore, nevertheless, meanwhile, too, owing, onunla, onlarla, ondan, kendisiyle, kendisi, aslında, mi, mu, miyim, misiniz, aboard, yet, might, rağmen, karşın, takdirde, yüzünden,
  dolayı, hakkında, hakkındaki, açısından, yönünden, konulu, dayalı, tabanlı, bazlı, amaçlı, adlı, isimli, başlıklı,
  niteliğinde, niteliğindeki, uzunluğunda, uzunluğundaki, boyunda, boyundaki, gücünde, gücündeki, çıkışlı, menşeli

# These also end a clause.
conjunctions: and, but, while, then, plus, whilst, ve, ama, ancak, fakat

# Matched with any inflection. A Turkish verb is listed as its infinitive.
neutralWords:
  - perform, conduct, carry out, execute, handle, complete, deliver, provide, make, made, take, took, taken, give, gave,
    given, undertaken, get, got, bring, brought, put, keep, kept, hold, held, use, utilise, leverage, apply, work,
    serve, act, undertake, undertook, achieve, reach, attain, accomplish, ensure, enable, allow, result, lead to, led
    to, yield, cover, include, involve, comprise, consist, span, total, amount, focus, base, relate, regard, concern,
    deal with, dealt with, offer, finish, finalise, obtain, receive, go, went, see, saw, let, spent, rely, draw on, drew
    on, come, came, previously, so far, resulting, resulted in, resulting in, related, concerning, worth of, built with, built on, built using,
    developed with, titled, go ahead
  - process, activity, task, duty, effort, operation, workflow, procedure, cycle, routine, practice, approach, method,
    time, duration, period, rate, level, number, count, volume, value, worth, size, figure, area, experience,
    background, knowledge, skill, tool, system, platform, software, solution, environment, role, project, initiative, as
    many as, run up to, out of every, written in, close to, at work, at present, at the moment, on behalf, at most, as
    per, kendini, take care, see to, make use, in terms of, by way of, in the region of, fewer than, more than, less
    than, or more, or less, or fewer, as well, order to, use of, means, basis, day to day, relevant, associated,
    various, different, separate, incoming, behalf, line with, thanks, purpose, stage, phase, step, way, data,
    information
  - yapmak, etmek, ettirmek, yaptırmak, olmak, vermek, almak, sağlamak, gerçekleştirmek, gerçekleşmek, yürütmek,
    tamamlamak, kullanmak, çalışmak, bulunmak, yararlanmak, faydalanmak, elde etmek, ulaşmak, yakalamak, kapsamak,
    içermek, oluşmak, dayanmak, hale getirmek, haline getirmek, yerine getirmek, ele almak, ilgilenmek, sürdürmek,
    bitirmek, tutmak, odaklanmak, edinmek, göstermek, gelen, süren, duymak, imza atmak, toplam, ek olarak, hâle gelmek,
    hâlinde, hâlde, işlerine bakmak, işlemlerine bakmak, ortaya çıkan, meydana gelen, söz konusu, göz önünde bulundurmak, göz önüne almak, bendeydi, bendim, aralıklarla
  - süreç, faaliyet, işlem, iş, görev, operasyon, akış, yöntem, süre, zaman, dönem, oran, düzey, seviye, sayı, adet,
    hacim, hacmi, tutar, değer, büyüklük, miktar, alan, konu, kapsam, deneyim, tecrübe, bilgi, beceri, yetkinlik,
    sistem, platform, ortam, rol, proje, sonuç, aşama, adım, taban, baz, odak, çeşitli, farklı, ayrı, genelinde, olup
    olmadığı, kısa sürmek, uygun, yer alan, oldu, sahip, tane, aşağı yukarı, hemen hemen, zarf, müddet, şekil, biçim,
    husus, itibarıyla, itibariyle, hâlihazırda, şimdi, bağlam, uyruklu, herhangi, azami, asgari, maksimum, biri,
    kökenli, genelindeki, pozisyon, veri, kişi, person, people, yapı

# Neutral words that state an outcome, a leading part, an employment or a whole once they replace a specific word:
# "left the course" is not "finished the course".
claimingWords: complete, finish, finalise, achieve, attain, accomplish, obtain, receive, conduct, total, volume,
  platform, tamamlamak, bitirmek, edinmek, toplam, genelinde, genelindeki, hold

# These follow "at" and name no employer.
locationWords: present, home, university, college, school, reception, checkout, launch, night, head office, hq, court,
  month end, year end

# Tools, employers, places and ranks that look like a neutral or a general word, and are never free.
nameHomographs: word, windows, unity, sage, access, teams, aris, meta, apple, aksa, aksu, arena, doğan, doğuş, çorum,
  içim, takas, termal, dokuma, textile, cam, casa, sur, baş, node, getir, medium, storyline, lin, adjust, pazarlama,
  marketing, com

# A year keeps the one of these that stands before it.
months: january, jan, february, feb, march, mar, april, apr, may, june, jun, july, jul, august, aug, september, sep,
  sept, october, oct, november, nov, december, dec, ocak, şubat, mart, nisan, mayıs, haziran, temmuz, ağustos, eylül,
  ekim, kasım, aralık, q1, q2, q3, q4

# Neutral words that can be the whole object of a verb.
dataNouns: data, information, veri

# Neutral words that state a fact after a number.
countableWords: person, people, project, system, platform, role, process, workflow, procedure, task, tool, initiative,
  kişi, proje, sistem, pozisyon, işlem, süreç, dönem

# These claim no work on their object.
usageVerbs: use, utilise, leverage, employ, work, serve, cover, span, act, focus, rely, specialise, spent, average,
  study, graduate, okumak, kullanmak, yararlanmak, faydalanmak, çalışmak, olmak, bulunmak, odaklanmak, esas, baz,
  dikkate, uymak, dayanmak, bilmek, ilgilenmek, hizmet

# These claim to have made, run, judged or finished their object, so they replace only a synonym or a neutral verb.
authorshipVerbs: create, craft, author, compose, write, wrote, draft, prepare, produce, generate, formulate, form,
  shape, fashion, frame, define, specify, set, determine, plan, structure, organise, arrange, host, stage, convene, run,
  ran, operate, administer, deliver, execute, start, begin, began, open, collect, close, conclude, build, built, design,
  develop, assess, evaluate, interpret, inspect, present, address, allocate, analyse, investigate, research, accept,
  launch, implement, establish, introduce, resolve, adjust, publish, yayımlamak, turn, geçirmek, çevirmek, dönüştürmek,
  kavuşturmak, kılmak, kapatmak, sonuçlandırmak, analiz, araştırmak, kabul, kurmak, başlatmak, çözmek, yerleştirmek,
  geliştirmek, tasarlamak, değerlendirmek, yorumlamak, yönlendirmek, oluşturmak, yazmak, hazırlamak, üretmek,
  kurgulamak, şekillendirmek, belirlemek, tanımlamak, planlamak, programlamak, düzenlemek, organize, işletmek,
  çalıştırmak, uygulamak, açmak, edinmek

# These claim that their object did not exist before.
creationVerbs: build, create, develop, design, write, geliştirmek, oluşturmak, tasarlamak, yazmak, yaratmak

# What the object of one of these achieved is not the user's result: "analysed a campaign that raised sales".
inspectionVerbs: analyse, research, assess, evaluate, test, inspect, investigate, audit, measure, report, sell, join, visit, interview, present

# One of these never replaces one of the other kind.
givingVerbs: give, deliver, provide, offer, conduct, hold, vermek, sağlamak, sunmak
takingVerbs: take, receive, get, obtain, almak, görmek

# After a noun that names the work, these add nothing: "rehberlik hizmeti".
lightNouns: hizmet, uygulaması, çalışması

# These may introduce work that the evidence says the user did.
dutyWords: responsible, responsibility, sorumlu, üstlenmek

# Like an increase or a decrease, these state no result when they are a purpose: "to prevent accidents".
resultVerbs: improve, enhance, strengthen, prevent, avoid, eliminate, accelerate, speed, win, secure, önlemek, önüne,
  engellemek, iyileştirmek, güçlendirmek, hızlandırmak, kazanmak, kaldırmak

# The user did not carry out the object of these: to schedule interviews is not to interview.
indirectVerbs: schedule, book, track, monitor, observe, shadow, watch, attend, identify, estimate, forecast, calculate,
  request, apply for, invite, inform, remind, enter, log, submit, girmek, kaydetmek, transcribe, summarise, translate,
  archive, minute, photograph, film, announce, deşifre, özetlemek, arşivlemek, duyurmak, hatırlatmak, review, examine,
  davet, incelemek, takip, izlemek, gözlemlemek, planlamak, tespit, saptamak, belirlemek, hesaplamak, talep, başvurmak

# With one of these verbs, the user took the training and did not give it.
learnerVerbs: attend, complete, finish, take, took, receive, undergo, underwent, undertook, pass, join, follow,
  participate, study, learn, graduate, öğrenmek, okumak, almak, görmek, tamamlamak, bitirmek, katılmak
trainingNouns: training, course, class, lesson, workshop, seminar, webinar, bootcamp, programme, mentoring, coaching,
  eğitim, kurs, ders, atölye, çalıştay, seminer, program, mentorluk, koçluk

# Reaching a goal needs evidence of reaching something.
attainmentVerbs: meet, met, hit, reach, achieve, attain, accomplish, fulfil, deliver, exceed, surpass, beat, tutturmak,
  ulaşmak, yakalamak, gerçekleştirmek, gerçekleşmek, karşılamak, erişmek, aşmak
goals: target, goal, objective, quota, deadline, sla, hedef, kota

# A percentage cut in time keeps one of these.
durationWords: time, duration, timeline, shorten, shorter, latency, turnaround, wait, süre, kısaltmak, kısalmak,
  beklemek

# These say when or whose, and leave a total as wide as it is.
nonRestrictingModifiers: daily, weekly, monthly, quarterly, annual, yearly, company, business, günlük, haftalık, aylık,
  çeyreklik, yıllık, şirket, şirketin, firma, firmanın, genel

# Clause splitting recognises a finite verb by its ending; these are the exceptions.
irregularVerbs: led, ran, built, wrote, cut, grew, drove, won, made, took, gave, set, sold, taught, oversaw, kept, held,
  brought, put, did, met, drew, rebuilt, rewrote, undertook, sped, sent, spoke, bought, began, chose, caught, found,
  proofread, underwent, dealt, came, fed, rose, fell, told, lent, left, spent, paid, got, went, saw, shot, drawn, taken,
  given, grown, overseen, stood, laid, sought, slid, flew, swept, upsold, underwrote, troubleshot, upheld, withdrew,
  reran, broke, dug, rang, sat
nonVerbs: kaydı, hattı, testi, yardım, kredi, adım, maddi, ciddi, şimdi, kendi, girdi, çıktı, ekip, takip, sahip, rakip,
  grup, kayıp, kalıp, periyodik, metodik, ortopedik, fındık, sandık, paramedik, ortopedi, sıkıntı, belirti, seed, breed,
  olarak, speed, based, related, need, feed, group, setup, startup, backup, leadership, relationship, partnership,
  internship, membership, ownership, advanced, experienced, focused, oriented, motivated, minded, skilled, seasoned,
  chartered, certified, licensed, accredited, marketing, accounting, engineering, banking, packaging, billing, pricing,
  advertising, manufacturing, purchasing, shipping, clothing, catering, nursing, housekeeping, existing, incoming

# Present-tense verbs that open a CV bullet and cannot be nouns.
presentVerbs: administer, advise, analyse, analyze, assist, automate, build, collaborate, conduct, coordinate, create,
  define, deliver, develop, ensure, evaluate, handle, implement, improve, maintain, manage, negotiate, operate,
  optimise, optimize, organise, organize, oversee, perform, prepare, produce, provide, reconcile, resolve, sell,
  supervise, teach, write
