# Turkish and English terms, in the syntax of interview/lexicon/tr.yaml.
functionWords: >-
  ve, veya, ile, ama, fakat, ancak, de, da, ki, bir, bu, bunu*, buna, için, gibi, kadar, daha, en, çok, her, ise, yani,
  göre, olarak, olan, olur, eder, kalır, var, yok, değil*, bile, hem, başına, the, an, and, or,
  but, so, of, to, in, on, at, for, with, by, from, as, that, this, it, its, is, are, be, we, would, will, than, if,
  not, per, which
signposts: >-
  önce*, sonra*, ardından, ilk, ikinci*, üçüncü*, son olarak, adım*, yaklaşım*, yöntem*, çerçeve*, hesap*, hesab*,
  sonuç*, özet*, senaryo*, mevcut, bugün*, karşılaştır*, dolayısıyla, yani, böylece, toplam*, fark*, bu yüzden,
  bu nedenle, buna karşılık, öneri*, risk*, first*, second*, third*, then, next, finally, step*, approach, method,
  framework, calculat*, math*, working*, result*, summary, conclusion, answer, bottom line, scenario*, today, current*,
  compar*, versus, vs, against, therefore, so, total*, difference, after, gives, leaves, leaving, recommend*
decisions: >-
  öner*, !öneriyor, !önerdiği, !önerilen, gerekir, lazım, tavsiye*, karar, kararım*, evet, hayır, bence, cevabım, yanıtım, mantıklı, vazgeç*, devam ed*, recommend*,
  advise, advice, suggest*, propose, should, shouldnt, decision, verdict, yes, go ahead, go for, no go, proceed, approve,
  reject, decline, walk away, do not, dont, my call, my answer, my view, stay with, stick with,
  hold off, worth doing, worth it, worthwhile, ought, must, makes sense, conclusion, bottom line, short answer,
  green light, do it, take it, take the deal, its a go, is a go, görüşüm*, cevap, cevab*, kısa yanıt, sonuç olarak,
  kanaat*, uygun*, doğru ol*, onay*, cazip, avantajlı, değer katar, kazandır*, right to, right call, good idea,
  good deal, attractive, justified, viable, pays off, i support, in favo*, i back, my backing, ben olsam, iyi olur, akıllıca
verdicts: >-
  öneri, önerim*, öneriler*, tavsiye, tavsiyem, karar, kararım*, sonuç, sonuç olarak, sonuç ve öneri*, cevap, cevabım, yanıtım, kısa yanıt, bence, görüşüm*,
  recommendation*, my recommendation, decision, my decision, verdict, my verdict, conclusion, bottom line, short answer, my answer,
  my advice, my call, my view, i recommend
advice: öner*, !öneriyor, !önerdiği, !önerilen, mantıklı, advice is to, recommendation is to, tavsiye*, karar*, recommend*, advise, advice, suggest*, should, decision, verdict
intentions: i would, id, we would, lets, !also lets, !it lets, !that lets, !which lets, ben olsam, derim
methods: karşılaştır*, kıyasla*, hesapla*, yan yana, bakalım, bulalım, compar*, calculat*, look at, work out, first i, !first i would
deferrals: >-
  kalsın, kalmak, kalalım, kalmalı*, kalın, kalınma*, koruyun, korun*, devam ed*, devam et*, sürdürsün*, sürdürmeli*, sürdürün, carry on with, continue with, bekleyin, beklemeli*, bekleyelim, beklesin, ertele*,
  pahalı, !daha pahalı, not yet,
  not now, too high, too expensive, overpriced, overpay*, too small, better off,
  beklet*, beklemek
deferralVerbs: keep*, remain, stay*, stick*, wait*, postpon*, defer*, pass, drop the, leave the
rejections: >-
  hayır, walk away, no go, so no, is a no, !is a no brainer, say no, turn it down, bad idea, skip it, shelve, scrap the, drop the idea,
  drop the plan, as they are, where it is, im against, am against, stay out, stay away,  uzak dur*,
  olduğu gibi kal*, rafa kaldır*, vazgeç*, masadan kalk*,
  dokunmasın*, dokunmayın, dokunulma*, never worth, hold the price*,
  pas geç*, no deal, sit this one out
refusals: >-
  gerek yok, skip the, önerm*, !önermek*, tavsiye etm*, redde*, mantıklı değil*, should not, shouldnt, do not, dont,
  would not, wouldnt, not recommend*, not to, recommend against, advise against, reject*, decline,
  hold off, is no, not worth, no sense, değmez, uygun değil*, doğru değil*,
  karşıyım, hata olur, yanlış olur, karşılamıyor, be a mistake
# Words that make a clause negative, or that prefer the present state.
negations: >-
  değil*, yok, yanlış*, hata, kötü, olumsuz, mantıksız, gereksiz, anlamsız, yetersiz, kârsız, zararlı, zararına, kaybettir*, maliyetli, erken,
  henüz, çok yüksek, kaçın*, bırak*, bekleme*, koruma*, mevcut, en fazla, iptal ed*, iptal et*, geri çevir*, not, no, never, cannot, cant, isnt,
  doesnt, wont, hardly, against, avoid*, without, wrong, bad, poor, worse, mistake, unprofitable, uneconomic*, premature, too, fails,
  falls short, loses, destroy*, drop, dropped, abandon*, skip*, walk, down, leave, leaving, hold*, renew, current, at most, elsewhere,
  somewhere else, another, continue, maintain*, freeze, frozen, unchanged, başka bir, sürdürül*, !sürdürülebilir*, askıya, dondur*,
  rather, !rather than, !no brainer
merits: >-
  kârlı, olumlu, doğru, yerinde, yeterli, yeterince, makul, isabetli, haklı, iyi, değer, değiyor, kabul*, destek*, yanayım, sağl*, karşılıyor,
  profitable, worth*, sound, good, better, best, right, sensible, enough, justif*, acceptable, pays, meets, clears, passes, wins, support,
  sense, agree, needs to, beneficial, positive, lehine, katılıyorum, faydalı, pozitif
reservations: >-
  değil*, yerine, yalnız*, sadece, ancak, bekle*, ertele*, koru*, kalın, kalma*, devam*, pazarlı*, altında*, en fazla,
  en çok, hedefli, pilot*, yok, no, not, never, against, instead, only, unless, rather, wait*, postpone*, defer*, keep*,
  stay*, drop*, negotiat*, renegotiat*, below, at most, targeted, pass, if, when, once, until,
  !altında ama
reasons: >-
  çünkü, zira, için, nedenle, yüzden, dolayı*, üzerinde*, üstünde*, altında*, aşıyor, eşi*, rağmen, because, since,
  therefore, so, as, given, above, below, exceed*, outweigh*, clears, threshold, short of, within, inside
nextSteps: >-
  pilot*, test*, dene*, izle*, takip*, ölç*, doğrula*, sözleşme*, anlaş*, pazarlı*, müzakere*, teklif*, kademe*, aşama*,
  sonraki adım*, yeniden, tekrar, incele*, araştır*, anket*, garanti*, durum tespit*, sabitle*, planla*, opsiyon*,
  yerine, önlem*, şart*, değerlendir*, görüş*, kontrol*, teyit*, trial*, monitor*, track*, measur*, validat*, verif*,
  check*, confirm*, contract*, negotiat*, renegotiat*, counter*, phas*, stage*, next step*, revisit*, review*, survey*,
  diligence, earn out, earnout, hedg*, lock*, secur*, mitigat*, instead, clause*, roll out, rollout, explore, reassess*,
  start with, start in, start by, begin, offer*, option, sign, re run, rerun, try, ask for, insist*, require, tie, prepare,
  alternat*, imzala*, protokol*, bağlan*, bağla*, başlay*, gözden geçir*, sunul*, sunar*, yaygınlaştır*, veri topla*,
  başlamak, yokla*, roll it, prove, expand on, sıradaki,
  sınama*, sınar*
risks: >-
  risk*, tehlike*, tehdit*, belirsiz*, duyarlılı*, hassas*, dikkat*, endişe*, çekince*, kırılgan*, iyimser*, zayıf nokta*,
  aksi halde, downside*, danger*, threat*, uncertain*, sensitiv*, caveat*, concern*, worr*, watch*, optimistic, fragile,
  go wrong, be wrong, change my, exposure, vulnerab*,
  hangs on, hinges on, only an estimate
conditions: eğer, halinde, durumunda, takdirde, if, could, may, might, unless
approvals: evet, bu iş olur, fiyata alınır, fiyattan alınır, onayl*, yes, go ahead, proceed, approve, be approved, do it, do the deal, take the deal, green light, is a go, is go, go for it, going ahead, proceeding
contrasts: >-
  üzerin*, üstün*, fazlası*, fazla öde*, hepsi*, birden, above, more than, at once, all,
  before, until, without, önce, kadar
concessions: >-
  ama, fakat, ancak, yine de, öte yandan, bununla birlikte, varsay*, tahmin*, bağlı, olmadan, but, however, still, though,
  although, that said, assum*, depend*, rests on, guess, ignores, leaves out, without
