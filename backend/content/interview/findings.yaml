# `headline` titles a verdict in which this is the main finding. `{term}` stands for the words that the user said.
echo:
  tr:
    label: Yanıt yok
    headline: Soruyu tekrarlamak yanıt değildir. Kendi örneğinizle başlayın.
    fix: Soruyu geri okudunuz. İlk cümlede kendi yanıtınızı verin, ardından yaşadığınız bir olayla destekleyin.
  en:
    label: No answer
    headline: Repeating the question is not an answer. Start with your own example.
    fix: You read the question back. Give your own answer in the first sentence, then back it with something that happened to you.
repetition:
  tr:
    label: Tekrar
    headline: Aynı cümle dönüp duruyor. Her cümleye yeni bir bilgi koyun.
    fix: Aynı sözleri tekrarladınız. Bir kez söyleyin; kalan sürede ne yaptığınızı ve neyin değiştiğini anlatın.
  en:
    label: Repetition
    headline: The same sentence keeps coming back. Put a new fact in each one.
    fix: You repeated the same words. Say them once, and use the time to explain what you did and what changed.
wordList:
  tr:
    label: İçerik yok
    headline: Kalıp var, olay yok. Yaşadığınız tek bir işi anlatın.
    fix: 'Kavram sıralamak puan getirmez. Tek bir olay seçin: neredeydiniz, sorun neydi, siz ne yaptınız, ne değişti?'
  en:
    label: No substance
    headline: All labels, no event. Describe one thing that really happened.
    fix: 'Listing terms earns nothing. Pick one event: where were you, what was wrong, what did you do, what changed?'
offTopic:
  tr:
    label: Konu dışı
    headline: Yanıt soruyla ilgili değil. Sorulanı yanıtlayın.
    fix: Bu, sorulan şey değil. Sorunun ana sözcüğünü ilk cümlenize koyun ve işten, stajdan ya da okuldan konuşun.
  en:
    label: Off topic
    headline: That is not what was asked. Answer the question.
    fix: This is not what was asked. Put the question's key word in your first sentence and draw on work, an internship or your studies.
otherQuestion:
  tr:
    label: Soruyla bağ zayıf
    headline: Örnek var, soruyla bağı yok. Bağı ilk cümlede kurun.
    fix: Örneğin soruyla bağını kurmadınız. İlk cümlede sorunun sözcüklerini kullanın; oturmuyorsa başka bir örnek seçin.
  en:
    label: Weak link to the question
    headline: An example, but not tied to the question. Make the link first.
    fix: You never tied this to the question. Use its words in your first sentence; if they do not fit, choose another example.
tooShort:
  tr:
    label: Çok kısa
    headline: Bu kadar kısa yanıtla karar verilmez. Bir dakikayı doldurun.
    fix: 'Bu bir başlık, yanıt değil. En az dört cümle kurun: nerede, hangi iş, sizin payınız ve rakamla sonuç.'
  en:
    label: Too short
    headline: Nobody can hire on so little. Fill a minute.
    fix: 'That is a headline, not an answer. Give at least four sentences: where, what work, your part and the result as a number.'
tooLong:
  tr:
    label: Çok uzun
    headline: Asıl nokta ayrıntıda kayboluyor. İki dakikada bitirin.
    fix: Bu uzunlukta dinleyen kopar. Girişi iki cümleye indirin, en önemli üç noktayı bırakın.
  en:
    label: Too long
    headline: The point drowns in detail. Finish in two minutes.
    fix: At this length the listener drifts. Cut the opening to two sentences and keep the three points that matter.
complaint:
  tr:
    label: Şikâyet
    headline: Şikâyet aleyhinize yazılır. Ne yaptığınızı anlatın.
    fix: “{term}” sözü sizin hanenize yazılır. Olayı yorumsuz söyleyin, sonra kendi attığınız adıma geçin.
  en:
    label: Complaining
    headline: Complaints count against you. Say what you did.
    fix: “{term}” counts against you, not them. State the facts without comment, then move to the step you took.
cliche:
  tr:
    label: Kalıp söz
    headline: Bunları her aday söylüyor. Yalnızca size ait olanı anlatın.
    fix: “{term}” sözünü her aday söylüyor. Çıkarın; yerine yalnızca sizin söyleyebileceğiniz bir olgu koyun.
  en:
    label: Stock phrase
    headline: Every candidate says this. Say what only you can.
    fix: Every candidate says “{term}”. Drop it and give one fact that only you could state.
noExample:
  tr:
    label: Örnek yok
    headline: Genel konuşuyorsunuz. Her soruya tek bir olayla yanıt verin.
    fix: “{term}” alışkanlık anlatır, kanıt sunmaz. Tek bir olay seçin ve tarihiyle başlayıp geçmiş zamanda anlatın.
  en:
    label: No example
    headline: You speak in general. Answer each question with one event.
    fix: “{term}” describes a habit and proves nothing. Pick one event, start with its date and tell it in the past tense.
groupVoice:
  tr:
    label: Payınız belirsiz
    headline: Ekip var, siz yoksunuz. Kendi adımlarınızı anlatın.
    fix: “{term}” dediniz; işe ekip değil siz alınacaksınız. Bunun hangi kısmını kendiniz yaptınız, onu söyleyin.
  en:
    label: Your part is unclear
    headline: The team is there, you are not. Describe your own steps.
    fix: “{term}” credits the team, and they are hiring you. Say which part of it you did yourself.
vagueResult:
  tr:
    label: Sonuç belirsiz
    headline: Hikâye var, sonuç yok. Her yanıtı bir rakamla bitirin.
    fix: “{term}” demeyin. Ne, kaçtan kaça değişti, onu söyleyin.
  en:
    label: Vague result
    headline: A story, but no result. End every answer with a number.
    fix: Do not say “{term}”. Say what changed, from what to what.
noResult:
  tr:
    label: Sonuç yok
    headline: Hikâye var, sonuç yok. Her yanıtı bir rakamla bitirin.
    fix: Yanıt sonuca varmadan bitti. Son cümlede neyin değiştiğini süre, tutar ya da oran olarak söyleyin.
  en:
    label: No result
    headline: A story, but no result. End every answer with a number.
    fix: The answer stops before the result. In the last sentence, state what changed as a time, an amount or a rate.
unmeasuredResult:
  tr:
    label: Rakam yok
    headline: Sonuç var, ölçüsü yok. Her yanıtı bir rakamla bitirin.
    fix: “{term}” dediniz, ölçüsünü vermediniz. Bunun karşılığı kaç gün, kaç lira ya da yüzde kaçtı? Onu ekleyin.
  en:
    label: No number
    headline: Results, but no measure. End every answer with a number.
    fix: You said “{term}” and gave no measure. What was that worth in days, lira or percent? Add it.
fewActions:
  tr:
    label: Adımlar eksik
    headline: Ne yaptığınız belli değil. Üç adımınızı sırayla söyleyin.
    fix: 'Sorundan sonuca nasıl vardığınız belli değil. Kendi attığınız üç adımı sırayla söyleyin: neye baktınız, kiminle konuştunuz, neyi değiştirdiniz?'
  en:
    label: Steps missing
    headline: What you did is unclear. Give your three steps in order.
    fix: 'How you got from problem to result is unclear. Give three steps of your own in order: what you checked, whom you spoke to, what you changed.'
noTask:
  tr:
    label: Görev belirsiz
    headline: Sizden ne beklendiği belli değil. Hedefinizi baştan söyleyin.
    fix: Sizden ne beklendiğini söylemediniz. Durumdan hemen sonra “Görevim…” diye başlayıp hedefi ve süresini verin.
  en:
    label: Task unclear
    headline: What was expected of you is unclear. State your goal early.
    fix: You never said what was expected of you. Right after the situation, add “My job was to…” with the goal and its deadline.
noTimeAnchor:
  tr:
    label: Zaman yok
    headline: Olay havada kalıyor. Yer ve tarihle başlayın.
    fix: Bunun ne zaman olduğu belli değil. İlk cümleye yılı ve o sıradaki görevinizi koyun.
  en:
    label: No date
    headline: The event floats. Open with the place and date.
    fix: It is unclear when this happened. Put the year and your role at the time in the first sentence.
noScale:
  tr:
    label: Ölçek yok
    headline: Sorunun büyüklüğü belli değil. Girişe bir rakam koyun.
    fix: 'Sorunun büyüklüğü anlaşılmıyor. Girişe tek rakam koyun: kaç kişi, kaç gün ya da kaç lira söz konusuydu?'
  en:
    label: No scale
    headline: The size of the problem is unclear. Open with a number.
    fix: 'The size of the problem is unclear. Put one number in the opening: how many people, days or lira were at stake?'
noBaseline:
  tr:
    label: Kıyas yok
    headline: Rakam var, kıyas yok. Öncesini de söyleyin.
    fix: “{term}” tek başına iyi mi kötü mü, anlaşılmıyor. Önceki değeri ya da hedefi de söyleyin.
  en:
    label: No baseline
    headline: A number with nothing to compare. Give the starting point.
    fix: “{term}” alone could be good or bad. Give the earlier value or the target too.
noReasoning:
  tr:
    label: Gerekçe yok
    headline: Yapı yerinde. Şimdi neden o yolu seçtiğinizi ekleyin.
    fix: Ne yaptığınız belli, nedeni değil. Bu adımı neden seçtiğinizi ve hangi seçeneği elediğinizi tek cümleyle ekleyin.
  en:
    label: No reasoning
    headline: The structure holds. Now add why you chose that route.
    fix: What you did is clear; why is not. Add one sentence on why you chose this step and which option you rejected.
noLesson:
  tr:
    label: Kapanış eksik
    headline: Yapı yerinde. Sonucu kalıcı etkisiyle kapatın.
    fix: 'Rakamı verip durdunuz. Bir cümle daha ekleyin: o günden beri neyi farklı yapıyorsunuz?'
  en:
    label: No closing line
    headline: The structure holds. Close with what lasted.
    fix: 'You gave the number and stopped. Add one more sentence: what have you done differently since?'
thinBackground:
  tr:
    label: Geçmiş belirsiz
    headline: Kim olduğunuz anlaşılmıyor. Unvan, yıl ve sektörle başlayın.
    fix: Mesleki geçmişiniz anlaşılmıyor. İlk cümlede unvanınızı ya da bölümünüzü, kaç yıldır ve nerede olduğunuzu söyleyin.
  en:
    label: Background unclear
    headline: Who you are is unclear. Open with title, years and sector.
    fix: Your professional background is unclear. In the first sentence give your title or degree, how many years, and where.
genericReason:
  tr:
    label: Gerekçe genel
    headline: Bu gerekçe her şirkete uyar. Bu işe özgü bir neden verin.
    fix: Bu gerekçe her işe uyar. İlandan ya da şirketin son haberlerinden tek bir olgu seçin ve sizi neden ilgilendirdiğini söyleyin.
  en:
    label: Generic reason
    headline: That reason fits any company. Give one that fits this job.
    fix: This reason fits any job. Take one fact from the posting or the company's recent news and say why it matters to you.
noEvidence:
  tr:
    label: Kanıt yok
    headline: İddia var, kanıt yok. Rakamlı bir başarı ekleyin.
    fix: Ölçülmüş bir sonuç söylemediniz. Bu işe en yakın başarınızı tek cümlede, rakamıyla ekleyin.
  en:
    label: No proof
    headline: Claims, but no proof. Add one result with a number.
    fix: You named no measured result. Add the achievement closest to this job, in one sentence with its number.
noDirection:
  tr:
    label: Role bağlanmıyor
    headline: Geçmiş var, yön yok. Yanıtı bu role bağlayın.
    fix: Yanıt bu role bağlanmadan bitti. Son cümlede burada hangi işi üstlenmek istediğinizi söyleyin.
  en:
    label: No link to the role
    headline: A past, but no direction. Tie the answer to this role.
    fix: The answer ends without reaching this role. In the last sentence, say what work you want to take on here.
noFigure:
  tr:
    label: Rakam yok
    headline: Rakamı karşı tarafa bıraktınız. Aralığınızı siz söyleyin.
    fix: Rakam vermezseniz onu karşı taraf belirler. Aylık net bir aralık söyleyin; alt ucu gerçekten kabul edeceğiniz tutar olsun.
  en:
    label: No figure
    headline: You left the number to them. State your own range.
    fix: If you name no figure, they will. Give a monthly net range whose low end you would really accept.
hedgedFigure:
  tr:
    label: Kararsız
    headline: Rakamı söyleyip geri çekiyorsunuz. Söyleyin ve susun.
    fix: “{term}” dediğiniz anda rakam pazarlığa açıldı. Aralığı söyleyin ve susun.
  en:
    label: Hedging
    headline: You name a figure and take it back. Say it and stop.
    fix: “{term}” invites them to bargain you down. State the range and stop talking.
noPayBasis:
  tr:
    label: Net mi, brüt mü?
    headline: Rakam var, tanımı yok. Net mi brüt mü, söyleyin.
    fix: “{term}” net mi, brüt mü? Söylemezseniz işverenin işine gelen anlaşılır. Rakamla aynı cümlede belirtin.
  en:
    label: Net or gross?
    headline: A figure with no basis. Say net or gross.
    fix: Is “{term}” net or gross? Left open, it will be read the cheaper way. Say which in the same sentence.
noRationale:
  tr:
    label: Dayanak yok
    headline: Rakam var, dayanağı yok. Piyasaya ve deneyiminize bağlayın.
    fix: “{term}” neye dayanıyor? Benzer rollerin piyasa aralığını ve deneyiminizden bir sonucu ekleyin.
  en:
    label: No rationale
    headline: A figure with no support. Tie it to the market and your record.
    fix: What is “{term}” based on? Add the market range for similar roles and one result from your record.
noBenefits:
  tr:
    label: Paket eksik
    headline: Yalnızca maaşı konuştunuz. Paketi de masaya koyun.
    fix: Paketten söz etmediniz. Primi, yan hakları ve yılda kaç kez zam yapıldığını sorarak bitirin.
  en:
    label: Package missing
    headline: You covered salary only. Put the package on the table.
    fix: You left out the package. Finish by asking about bonus, benefits and how often pay is reviewed.
followUp:
  tr:
    label: Takip sorusu
    headline: Yanıtlar kanıtlı. Şimdi takip sorularına hazırlanın.
    fix: Sıradaki soru “{term}” rakamını nasıl ölçtüğünüz olacak. Kaynağını ve kendi payınızı birer cümleyle hazırlayın.
  en:
    label: Follow-up
    headline: The answers carry proof. Now prepare for the follow-ups.
    fix: The next question will be how you measured “{term}”. Prepare one sentence on its source and one on your share.
counterOffer:
  tr:
    label: Takip sorusu
    headline: Beklentiniz net. Şimdi karşı teklife hazırlanın.
    fix: Sıradaki cümle “Bütçemiz bunun altında” olacak. Alt sınırınızı ve karşılığında ne isteyeceğinizi şimdiden belirleyin.
  en:
    label: Follow-up
    headline: Your expectation is clear. Now prepare for the counter-offer.
    fix: Their next line will be “Our budget is lower”. Decide now on your floor and what you will ask for in return.
