# The syntax is explained in tr.yaml. Apostrophes are ignored, so `im` also matches "I'm".
stopWords: >-
  a, an, the, and, or, but, so, of, to, in, on, at, for, with, by, from, as, into, about, over, up, out, off, that, this, these, those, it,
  its, i, im, id, ive, me, my, myself, we, our, us, you, your, he, she, him, her, his, they, them, their, is, am, are, was, were, be, been,
  being, have, has, had, do, does, did, done, dont, didnt, wasnt, not, no, yes, yeah, will, would, could, should, can, there, then, than, when, what,
  which, who, how, why, where, if, because, also, just, very, really, some, all, any, each, every*, more, most, much, lot, lots, one, thing*,
  something, get, got, go, went, make, made, take, took, time, well, good, great, big, important, like, tell, describe, example, after, before, while, okay, ok, think, people, thats
fillers: >-
  um, umm, uh, uhh, uhm, er, erm, hmm, mm, you know, i mean, basically, actually, literally, honestly, kind of, sort of, kinda, like,
  !would like, !id like, !i like, !we like, !really like, !not like, !dont like, !didnt like, !look* like, !feel* like, !felt like,
  !seem* like, !like this, !like that, !like to, !like a, !like the, !like yours, !tools like, !things like, !something like, !roles like,
  !this kind of, !that kind of, !the kind of, !what kind of, !same kind of, !the sort of, !do you know, !as you know
vague: >-
  somehow, stuff, some things, gave up, dropped it, let it go, moved on, ignored it, how it goes, thats it, nothing special, great results, good results, a few things, did my best, do my best, doing my best, tried my best, try my best, did our best, do our best, tried our best, worked out, work out, figured it out, sorted it out, went well, went fine, went ok*, was fine,
  was ok*, turned out well, turned out fine, turned out ok*, got dealt with, got through it, got better, much better, i guess, i suppose, maybe, probably, dont know, not sure, dont remember, cant think, a bit, pretty,
  a lot, significantly, whatever, and so on, or something, middle ground, up to you, doesnt matter, anything is, havent thought
degrees: a bit, pretty, a lot, significantly, stuff, some things, a few things
generalities: >-
  usually, generally, in general, always, normally, typically, sometimes, i try, i just try, i tend, i would, !i would like,
  kind of person, type of person, is important, its important, you have to, you need to, you should, i believe, the key is, is the key, is very important,
  everybody should, everyone should, whenever, i like to, i make sure
cliches: >-
  hard worker, hard working, hardworking, perfectionist, team player, dynamic, passionate, results driven, results oriented, people person,
  great company, good company, big company, well known, prestigious, market leader, great opportunity, good opportunity, good reputation,
  new challenge*, need a job, close to my, pays well, pay is good, develop myself, improve myself, proactive, synerg*, fast learner, good fit
cues: >-
  star, situation*, task, tasks, action*, result, results, context, impact*, outcome*, success*, leadership, measurable, concrete, initiative,
  motivation, communication, strategy, teamwork, problem solving, responsibility, challenge, ownership, achievement*
timeAnchors: >-
  monday, tuesday, wednesday, thursday, friday, saturday, sunday, !every monday, !every friday, when i joined, when i started, when i took over,
  last year, last month, last quarter, last spring, last summer, last autumn, last fall, last winter, ago, january, february, march, april,
  in may, june, july, august, september, october, november, december, quarter, q1, q2, q3, q4, during, when i was, while i was, while working, previous,
  last job, last role, last company, first job, old job, final year, third year, second year, first year, semester, this year, year end, current*, for the past, for the last, years, once, one time, season,
  last term, this term, final term
settings: >-
  compan*, firm*, bank*, factory, plant, team*, department*, project*, client*, customer*, agency, store*, warehouse*, branch*, university,
  club*, intern, internship*, startup*, hospital*, office*, retailer*, manufacturer*, distributor*, employer*, business*, centre, center, region*, platform*, school*, job,
  !my job,
  !online club
problems: >-
  problem*, issue*, delay*, error*, mistake*, complain*, crisis, risk*, oppos*, object*, missing, miss, missed, los*, dropp*, fall*, late, behind, fail*,
  outage*, disagree*, wrong*, resign*, quit, difficult*, slow*, refus*, reject*, pressure, broke*, crash*, cancel*, manual*, by hand, over budget, backlog*,
  struggl*, threat*, was taking, pushed back, conflict*, gap*, short*, stuck, down, churn*, too
goals: >-
  goal*, target*, objective*, aim*, had to, needed to, had a week to, had a month to, had a quarter to, had one month to, had one quarter to, wanted, required, expected to, supposed to, deadline*, brief was, mandate, challenge was,
  decided to
ownership: >-
  my job, my task, my role, my responsibilit*, my goal, my target, my aim, my objective, my brief, responsible for, accountable for, answerable for, in charge of,
  asked me, i was asked, tasked, gave me, gives me, asks me, its mine, set myself, i was given, assigned, i owned, i had to, i needed to, up to me, fell to me, handed to me, handed me, i inherited, i took on, i took over, i volunteered, on me, was mine,
  i needed, i was the, i was told to,
  was my account, was my project, was my call, i was lead, i ran the
elapsed: later, ago, after
deadlines: within, by the end, deadline*, before, until, by friday, by monday, in time
reasons: because, so i, turned out, turns out, notice, realise, realize, saw that, found out, so that, so he, so she, so his, so her, so they could, so we could, to avoid, to make sure, since, in order to, thats why, that is why, which is why, instead of, rather than, realised, realized, noticed, found that, reason*, which showed, which meant, exactly
resultMarkers: as a result, result, in the end, eventually, ultimately, finally, outcome, thanks to, which led to, by the end, ended up, since then
changes: >-
  reduc*, cut, cutting, increas*, grew, rose, fell, dropped, decreas*, improved, improving, saved, saving*, shortened, doubled, tripled, halved, raised, lowered,
  boosted, climbed, jumped, lifted, shrank, went from, went up, went down, came down, down to, down by, up by, up from, down from, recovered,
  go from, goes from, go up, goes up, go down, goes down, are up, is up, were up, drops, drop to, fall to, falls, rises, grows, recover, freed, broke even,
  !dropped it, !dropped the, !was down to, !fell to me
outcomes: >-
  sign, signs, renew, renews, agrees, stays, reaches, arrives, pays,
  reached, won, approv*, accepted, agreed, signed, renewed, extended, completed, finished, delivered, closed, resolved, solved, fixed, achieved, kept, exceeded,
  beat, hit, met, promot*, award*, happy, happier, satisfied, thanked, launched, shipped, went live, on time, early, ahead of, passed, adopted, generated,
  brought, avoided, prevented, stayed, landed, got, received, scored, placed, came in, secured, retained, stopped, faster, zero,
  better, liked, pleased, back to normal, went away, calmed down, balanced, disappeared, more comfortable, more confident, came back, was paid, successful*, arrived, appreciated, praised, smoother, fewer, submitted,
  no error*, no more, no further, never happened, not happened, no complaint*
lessons: >-
  learned, learnt, lesson*, taught me, since, still, now, today, standard, rolled out, other teams, template for, adopted
weakVerbs: >-
  wanted, tried, worked, thought, felt, liked, loved, hated, hoped, needed, seemed, happened, guessed, used to, waited, faced, experienced, struggled,
  believed, learned, learnt, handled it, managed to, ended, stayed, enjoyed, panicked, supposed, forgot, worried, stressed, tired
nonVerbs: need, speed, feed, indeed, exceed, succeed, proceed, hundred, red, bed
irregularVerbs: >-
  said, rang, built, rebuilt, wrote, rewrote, led, ran, reran, set, cut, made, took, gave, sent, spoke, met, found, drew, drove, brought, chose, put, sat, split, taught,
  told, held, kept, sold, won, broke, began, spent, dug, read, grew, paid, bought, shut, laid, sought, oversaw, undertook, went through, went to, went back, did, got, saw, flew, caught, froze,
  run, redrew, redid, withdrew, overcame, stood, rode, came up with, left, swept, hid, spun, threw, understood, went over,
  let
infinitiveLeads: did was, decided to, managed to, chose to, step was to, went on to, started by, began by
baseVerbs: >-
  sit, sitting, map, mapping, write, writing, build*, set, setting, run, running, call*, talk*, meet, ask*, check*, review*, creat*, design, analyse, analyze,
  analysing, analyzing, pull*, split*, move, moving, test, add, adding, train, automat*, interview*, list, compar*, cut*, bring*, break, fix*, send, negotiat*, propose, visit*,
  go through, go over, go to, get, give, take, make, put, find, notice, export, drive, ring, phone, email, offer, show, tell, explain, listen, swap, switch,
  reserve, book, cancel, change, choose, pick, decide, draft, prepare, present, rank, sort, filter, trace, track, measure, calculate, rebuild, rewrite, replace,
  remove, restart, roll back, pause, stop, start, open, read, spot, post, roll, look at, look into, dig, hire, assign, hand, organise, organize, arrange, plan, schedule, launch,
  convince, suggest, invite, agree, apologise, apologize, escalate, contact, collect, count, introduce, update, walk, order, drop, raise, shift, lock
adverbs: then, also, first, just, even, later, next, still, soon, had, have, therefore, myself, now, once, um, uh, re, co
determiners: the, a, an, our, their, his, her, my, them, it, him, each, every, all, up, out, with, that, two, three, four, five, both, those, this, off
singularPronouns: i, im, id, ive, my, me, myself
pluralPronouns: we, weve, our, us, ourselves
complaints: >-
  hate*, terrible, awful, useless, incompetent, idiot*, stupid, fed up, sick of, bored, boring, his fault, her fault, their fault, not my fault, wasnt my fault,
  wasnt really my fault, not really my fault, lazy, nothing i could do, not my problem,
  toxic, dont listen, dont really listen, never listen*, didnt listen, didnt care, bad boss, bad manager, cant stand, dont appreciate
employer: your, yours, youre, youve, you are, you have, this role, this position, this job, this team, this company, this field, this programme, this program, the role, the posting, here, with you
research: i read, ive read, i saw, followed, following, i spoke, i talked, researched, report*, announce*, invest*, launch*, posting, job description, expan*, i use, i tried, blog*
aspirations: i want, id like, i would like, i aim, my goal, i plan, looking for, looking to, contribute, next step, applied, applying, bring, ready to, i hope, i can help, i see myself, me want, i could help
experience: >-
  years, !years old, experience*, i work, i worked, i manage, i lead, led, i run, i own, responsible for, graduat*, intern, internship*, certif*, speciali*, current*, ive been, ive spent, track record, background
market: market*, postings, this level, going rate, research*, similar, comparable, survey*, benchmark*, industry, average, median, another offer, other offer*, scope, report*
payBasis: net, gross, after tax, before tax, take home, base
payPeriod: month, monthly, a year, per year, annual*, per annum
benefits: benefit*, bonus*, package*, insurance, meal*, review*, hybrid, remote, equity, stock, pension, car, total compensation
work: >-
  work*, manag*, report*, budget*, sale*, process*, system*, data*, analy*, product*, order*, cost*, contract*, present*,
  deliver*, deadline*, code*, test*, service*, software, design*, quality, perform*, training, payment*, cash*, account*, financ*,
  operat*, machine*, ticket*, assignment*, course*, event, career*, position*, role*, industr*, salar*, guest*, restaurant*,
  menu*, waste, propos*, pric*, spreadsheet*, dashboard*, model*, feature*
workplace: >-
  director*, boss*, colleague*, coworker*, meeting*, supplier*, vendor*, invoice*, revenue*, campaign*, server*, user*, stock*,
  shipment*, audit*, candidate*, staff*, employee*, marketing, shift*, legal, professor*, lecture*, the class, exam, exams, thesis,
  sponsor*, volunteer*, student*, engineer*, stakeholder*, release*, deploy*, patient*, nurse*, graduat*, forecast*, ceo, cfo,
  manager*, management, sales, compan*, factory, plant, team*, department*, client*, customer*, warehouse*, branch*, university,
  intern, internship*, office*, employer*, school*, board, production,
  club*, society, campus, midterm*, scholarship*, classmate*, hotel*, hospital*, clinic*, quota,
  !my football team,
  !online club
privateLife: >-
  my mother, my mom, my mum, my father, my dad, my parents, my family, my wife, my husband, my sister*, my brother*, my cousin*, my son, my daughter*,
  my kids, my girlfriend, my boyfriend, my cat, my dog, my car, my flat, our flat, my apartment, our apartment, my house, our house, my garden, bedroom, the wedding
leisure: >-
  holiday*, vacation*, beach*, sea, pool, dinner*, recipe*, pasta, soup, onion*, tomato*, garlic, oven, cook*, bak*, cake*, dough, sauce, delicious, breakfast,
  football, soccer, movie*, film*, cinema, netflix, weather, rain*, sunny, family, cousin*,
  garden*, picnic*, swim*, swam, hik*, birthday*, wedding*, fishing, camping, music, concert*, laundry, wardrobe*, diet, chess, marathon*, gym, balcony, pizza*, trip, friends, guitar,
  stadium
