# `headline` titles a verdict in which this is the main finding. `{term}` stands for the words that the user said, and
# `{outline}` for the outline of the question's topic in topics.yaml.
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
    fix: 'Sorulan bu değil. İşten, stajdan ya da okuldan konuşun. Duymak istedikleri: {outline}.'
  en:
    label: Off topic
    headline: That is not what was asked. Answer the question.
    fix: 'This is not what was asked. Draw on work, an internship or your studies. They want to hear {outline}.'
noWorkplace:
  tr:
    label: Yeri belirtin
    headline: Örneğin nerede geçtiğini ilk cümlede söyleyin.
    fix: Şirketi, ekibi, okulu ya da müşteriyi ilk cümlede anın. Örnek özel hayatınızdansa işten, stajdan ya da okuldan birini seçin.
  en:
    label: Name the setting
    headline: Say where the story happened in your first sentence.
    fix: Name the company, team, school or customer in your first sentence. If the story comes from your private life, choose one from work, an internship or your studies.
weakLink:
  tr:
    label: Soruya bağlayın
    headline: Soruyla bağı dinleyene bırakmayın. İlk cümlede siz kurun.
    fix: 'İlk cümlede sorunun sözcüklerini kullanın. Duymak istedikleri: {outline}. Örneğinizde bunlar yoksa başka bir örnek seçin.'
  en:
    label: State the link
    headline: Do not leave the link to the listener. Make it in your first sentence.
    fix: Use the question's words in your first sentence. They want to hear {outline}. If your example has none of that, choose another.
tooShort:
  tr:
    label: Çok kısa
    headline: Bu kadar kısa yanıtla karar verilmez. Bir dakikayı doldurun.
    fix: 'Bu bir başlık, yanıt değil. Şunların her birine bir cümle ayırın: {outline}.'
  en:
    label: Too short
    headline: Nobody can hire on so little. Fill a minute.
    fix: 'That is a headline, not an answer. Give each of these a sentence: {outline}.'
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
    fix: “{term}” sözü aleyhinize yazılır. Olayı yorumsuz söyleyin, sonra kendi attığınız adıma geçin.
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
    fix: '“{term}” diyerek genel konuştunuz; bu kanıt sayılmaz. Yaşadığınız tek bir olayı seçin. Duymak istedikleri: {outline}.'
  en:
    label: No example
    headline: You speak in general. Answer each question with one event.
    fix: “{term}” is general talk and proves nothing. Pick one real event. They want to hear {outline}.
noAction:
  tr:
    label: Eylem yok
    headline: Yaptığınız bir iş duyulmuyor. Tek bir olayı adım adım anlatın.
    fix: 'Yanıtta sizin attığınız somut bir adım yok. Yaşadığınız tek bir olayı seçin. Duymak istedikleri: {outline}.'
  en:
    label: No action
    headline: Nothing here is something you did. Take one event step by step.
    fix: The answer has no concrete step that you took. Pick one real event. They want to hear {outline}.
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
    fix: Açık bir sonuç duyamadım. Son cümlede neyin değiştiğini süre, tutar ya da oran olarak söyleyin.
  en:
    label: No result
    headline: A story, but no result. End every answer with a number.
    fix: I could not find a plain result. In the last sentence, state what changed as a time, an amount or a rate.
unmeasuredResult:
  tr:
    label: Rakam yok
    headline: Sonuç var, ölçüsü yok. Her yanıtı bir rakamla bitirin.
    fix: Sonucu rakamla da söyleyin. Öncesini ve sonrasını süre, tutar, oran ya da puan olarak ekleyin.
  en:
    label: No number
    headline: Results, but no measure. End every answer with a number.
    fix: Put a figure on the result. Add the before and after as a time, an amount, a rate or a score.
fewActions:
  tr:
    label: Adımlar eksik
    headline: Ne yaptığınız belli değil. Üç adımınızı sırayla söyleyin.
    fix: 'Kendi adımlarınızı geçiştirdiniz. Duymak istedikleri: {outline}. Her birine bir cümle ayırın.'
  en:
    label: Steps missing
    headline: What you did is unclear. Give your three steps in order.
    fix: 'You skimmed over your own steps. They want to hear {outline}. Give each a sentence.'
noTask:
  tr:
    label: Görev belirsiz
    headline: Sizden ne beklendiği belli değil. Hedefinizi baştan söyleyin.
    fix: Neyi başarmanız gerektiğini açıkça söyleyin. Durumdan hemen sonra “Hedefim…” diye başlayıp hedefi ve süresini verin.
  en:
    label: Task unclear
    headline: What was expected of you is unclear. State your goal early.
    fix: Say outright what you had to achieve. Right after the situation, add “My goal was to…” with the target and its deadline.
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
    fix: 'Bu gerekçeyi her aday söyleyebilir. Yanıtı şunlarla yeniden kurun: {outline}.'
  en:
    label: Generic reason
    headline: That reason fits any company. Give one that fits this job.
    fix: Any candidate could give this reason. Rebuild the answer from {outline}.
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
    fix: Sıradaki soru bu sonucu nasıl ölçtüğünüz olacak. Kaynağını ve kendi payınızı birer cümleyle hazırlayın.
  en:
    label: Follow-up
    headline: The answers carry proof. Now prepare for the follow-ups.
    fix: The next question will be how you measured this. Prepare one sentence on its source and one on your share.
counterOffer:
  tr:
    label: Takip sorusu
    headline: Beklentiniz net. Şimdi karşı teklife hazırlanın.
    fix: Sıradaki cümle “Bütçemiz bunun altında” olacak. Alt sınırınızı ve karşılığında ne isteyeceğinizi şimdiden belirleyin.
  en:
    label: Follow-up
    headline: Your expectation is clear. Now prepare for the counter-offer.
    fix: Their next line will be “Our budget is lower”. Decide now on your floor and what you will ask for in return.
