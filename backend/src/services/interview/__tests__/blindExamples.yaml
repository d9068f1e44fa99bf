# Model-written and model-labelled answers, written without sight of the grader.
- language: en
  questionId: competency-2
  strong: >-
    So this was last spring at the packaging company. I wanted to move our three smallest depots to a shared carrier and my director was dead against it, he'd been burned by late deliveries before. I had until the June budget meeting to get a yes. First I sat down with him and asked what exactly worried him. Then I pulled twelve months of delivery data, phoned two of the carrier's clients, and offered him a six week trial in one depot that he could stop any day. On-time delivery in the trial was 97 percent against our own 93. He signed off on all three, and we now spend 1.4 million lira less a year.
  medium: >-
    My manager didn't like my idea of changing the carrier at first. We had a few meetings about it and I showed him some numbers, and I explained why I thought it was better for us. After a while he came round and we went ahead, and it worked out pretty well.
  weak: >-
    um I think you just have to be like respectful you know and listen to people because managers usually have their reasons so yeah I normally get on with everyone
- language: en
  questionId: competency-3
  strong: >-
    okay so picture this it's november and every monday about two hundred customer invoices come out wrong and nobody knows why IT says it's finance finance says it's IT and my boss gives me a week to sort it out so I export eight weeks of invoices I split them by branch and by product and I notice that all the bad ones were created on sunday night I call the database admin I go through the job schedule with her and I find a price update running before the exchange rate loads I swap the order and I add a check and the errors go from two hundred a week to zero and we recover about ninety thousand lira
  medium: >-
    We had an issue last year where some invoices were coming out wrong and no one really knew why. We looked into it together with IT and checked a lot of things, and eventually we found it was a system setting. We fixed it and the complaints went down.
  weak: >-
    I'm a really analytical person and I love solving problems. If something like that happened I would look for the root cause and I would definitely fix it.
- language: en
  questionId: competency-5
  strong: >-
    When I joined the claims team in 2023, the weekly report took two people most of Friday, copying from five spreadsheets by hand. Nobody asked me to touch it, but I set myself the goal of getting it under an hour. I timed each step, taught myself Power Query in the evenings and rebuilt the thing so it reads the files directly. I ran old and new side by side for three weeks before showing my manager. It went from eleven hours to forty minutes, and two other departments have since copied it.
  medium: >-
    At my last job the weekly report was very manual, so I made a new Excel template for it. I showed it to my colleagues and they started using it too. It made things a lot faster and my manager was happy.
  weak: >-
    Uh, nothing big comes to mind. We kind of had a lot of processes and stuff, and they were mostly decided by head office, so we just followed them really.
- language: en
  questionId: recruiter-1
  strong: >-
    I'm a financial analyst with six years in consumer goods. I studied economics at Ege University and started in audit, where I spent two years learning how accounts are really put together. Then I moved to Marmara Foods, and today I own the budget for a 900 million lira division. The thing I'm proudest of there is rebuilding the forecast, which cut our error from twelve percent to four. Now I want to work closer to investment decisions, and that's why this role caught my eye.
  medium: >-
    I studied economics and I've been working in finance for a few years. At the moment I'm at a food company where I do reporting and budgeting and some other things. I'm looking for a new challenge now.
  weak: >-
    well um I was born in Bursa I have two sisters I like football and travelling and I guess I'm a hard working person that's about it
- language: en
  questionId: recruiter-4
  strong: >-
    Two reasons. I read in your annual report that you're opening a second plant in Manisa and want exports at forty percent of sales, so the analyst here will be working on real investment and currency questions. And that's the part of my job I enjoy most. Last year I built the model for a 60 million lira line and set up our first hedging report. Where I am, that kind of project comes once in three years. I'd like to do it every month, and I think I could be useful to your team from the first quarter.
  medium: >-
    I want this role because I enjoy analysis and it fits my experience in budgeting. Your company is growing and I think I could learn a lot here and contribute to the team.
  weak: >-
    Honestly I'm applying to a lot of places. It's a big, well-known company and it's close to my house, and my current boss is terrible.
- language: en
  questionId: recruiter-13
  strong: >-
    for a senior analyst in Istanbul the salary surveys I've seen and two other processes I'm in point to a hundred and ten to a hundred and thirty thousand lira gross a month given six years of experience and owning a full budget I'm looking at the upper half of that it depends a bit on the bonus and health cover what range do you have budgeted
  medium: >-
    I was thinking of something around 110,000 lira, but I'm open to discussing it.
  weak: >-
    Um, I don't really know, money isn't that important to me. Whatever you think is fair is fine.
- language: en
  questionId: leadership-2
  strong: >-
    I had an analyst, two years in, who missed four deadlines in one quarter, and the rest of the team had started covering for him. As his manager it was on me to turn it round or let him go by year end. I told him plainly what I was seeing, with dates, and asked what was going on. It turned out he'd never been trained on the new system. So I wrote a sixty day plan with three targets, paired him with our best user, and met him every Monday for twenty minutes. He hit every deadline for the next six months and his error rate fell from nine percent to two. I learned to have that talk in week two, not month three.
  medium: >-
    One of my team members was not performing well last year. I talked to him and gave him feedback, and we arranged some training. Over time he got better and the team was happier.
  weak: >-
    Some people are just lazy, to be honest. It wasn't really my fault, HR hired him. In the end it sort of got dealt with.
- language: en
  questionId: graduate-3
  strong: >-
    um so in my final year we had a marketing project worth forty percent of the grade four of us and two weeks before the deadline one guy still hadn't started the survey I was the coordinator so I had to get it back on track uh I took him for a coffee instead of calling him out in the group chat and found out he was working nights so I swapped his part for the slides which he could do at weekends I ran the survey myself and I set up a ten minute check in every other day we handed in a day early got ninety two out of a hundred and he did his full share
  medium: >-
    In a group project in third year one friend wasn't doing his part. We messaged him a few times and then we shared his work between us. We managed to submit on time and got a good grade.
  weak: >-
    Teamwork is very important to me. Everybody should do their part, and communication is the key to everything, I think.
- language: en
  questionId: finance-2
  strong: >-
    In August 2024 our biggest customer went from paying in 60 days to 120, and we were going to be 18 million lira short for payroll and suppliers within five weeks. The CFO asked me to close the gap without a new loan. I built a daily thirteen-week cash forecast, ranked every payable by how much it would hurt to delay, and personally renegotiated terms with our eight largest suppliers. I also offered twenty dealers two percent off for paying early. That freed up 21 million, nobody's salary was late, and we never touched the overdraft.
  medium: >-
    Cash got quite tight last summer because customers were paying late. We started tracking payments more closely and we talked to suppliers about longer terms. I prepared the reports for that. We got through it without big problems.
  weak: >-
    Cash is king, as they say. Generally you need to watch your receivables and your payables and, like, be careful with spending and so on.
- language: en
  questionId: sales-4
  strong: >-
    So it's March, and I hear from a warehouse guy that our second biggest account, about seven million a year, is testing a competitor. The renewal is in a month and it's my account, so it's mine to save. I drive over the next morning and ask the buyer straight out what we got wrong. It's not price, it's three short shipments. I get our logistics head on the phone right there, I reserve two weeks of safety stock for them, and I send her a fill rate report every Friday. They sign for two more years at the same price, and orders are up fifteen percent.
  medium: >-
    One of my customers was thinking about going to a competitor. I visited them and listened to their complaints, and we gave them a better offer. They decided to stay with us.
  weak: >-
    Customers come and go, you know. I always try to keep good relationships and, um, basically give the best service I can.
- language: tr
  questionId: competency-1
  strong: >-
    Geçen yıl çalıştığım gıda şirketinde satış tahminlerimiz ortalama yüzde on sekiz sapıyordu, depoda sürekli tarihi geçen ürün kalıyordu. Müdürüm yıl sonuna kadar bunu tek haneye indirme işini bana verdi. Önce üç yıllık veriyi ürün ve kanal bazında ayırdım, sapmanın çoğunun kampanyalardan geldiğini gördüm. Satış ekibinden kampanya takvimini alıp modele ekledim, her pazartesi de yarım saatlik bir tahmin toplantısı başlattım. Altı ayda sapma yüzde yediye indi, imha ettiğimiz ürün yılda 2,3 milyon lira azaldı.
  medium: >-
    Geçen sene tahmin sürecini yeniledik. Ekip olarak verileri inceledik, yeni bir model kurduk, ben de raporları hazırladım. Sonuçta tahminler epey düzeldi, yönetim de memnun kaldı.
  weak: >-
    yani şey ben genel olarak işimi severek yapıyorum hani her işimle gurur duyarım öyle özel bir şey aklıma gelmiyor açıkçası
- language: tr
  questionId: competency-4
  strong: >-
    şimdi şöyle cuma öğleden sonra banka arıyor kırk milyonluk kredi için pazartesi sabahına beş yıllık projeksiyon istiyor normalde iki haftalık iş müdürüm de izinde yani iş bana kalıyor ben hemen bankacıyı arıyorum gerçekten hangi tabloları istediğini soruyorum on iki tabloyu dörde indiriyorum sonra eski bütçe modelini uyarlıyorum satış rakamlarını bir arkadaşıma devrediyorum pazar günü de hepsini baştan kontrol ediyorum dosya pazartesi sekizde gidiyor kredi on günde onaylanıyor üstelik iki puan düşük faizle
  medium: >-
    Bir keresinde bankaya çok kısa sürede rapor yetiştirmemiz gerekiyordu. Ekipçe hafta sonu çalıştık, işleri paylaştık. Biraz yorulduk ama zamanında teslim ettik.
  weak: >-
    Ben baskı altında çok iyi çalışırım. Öyle bir durum olsa plan yaparım, gerekirse mesaiye kalırım, bir şekilde yetiştiririm.
- language: tr
  questionId: recruiter-1
  strong: >-
    Altı yıldır finans alanındayım. Ege Üniversitesi iktisattan mezun olduktan sonra iki yıl bağımsız denetimde çalıştım, ardından Marmara Gıda'ya geçtim. Şu an orada kıdemli analist olarak 900 milyon liralık bir birimin bütçesinden sorumluyum. En önemli işim tahmin modelini baştan kurmak oldu, sapmayı yüzde on ikiden dörde indirdim. Bundan sonra yatırım kararlarına daha yakın çalışmak istiyorum, bu pozisyona da o yüzden başvurdum.
  medium: >-
    İktisat mezunuyum, birkaç yıldır finansta çalışıyorum. Şu anda bir gıda firmasında raporlama ve bütçe işlerine bakıyorum. Artık kendimi geliştirebileceğim yeni bir yer arıyorum.
  weak: >-
    ııı Bursa doğumluyum iki kardeşiz işte kitap okumayı gezmeyi severim yani çalışkan biriyim bu kadar
- language: tr
  questionId: recruiter-9
  strong: >-
    İş devretmekte zorlanıyorum. Geçen yılki bütçe döneminde her tabloyu kendim kontrol etmeye kalktım ve sunum iki gün gecikti, hata bendeydi. Bir sonraki döneme kadar bunu değiştirmem gerekiyordu. İşlerimi listeledim, altı raporu iki uzman arkadaşıma devrettim, her biri için kontrol listesi yazdım ve müdürümden ayda bir geri bildirim istedim. Bu yıl bütçeyi üç gün erken teslim ettik, fazla mesaim de yarıya indi. Hâlâ elim gidiyor ama artık fark edip durabiliyorum.
  medium: >-
    Sunum yaparken heyecanlanıyordum. Bunun için geçen yıl bir eğitime katıldım, toplantılarda daha çok söz almaya çalıştım. Şimdi eskisine göre daha iyiyim.
  weak: >-
    Valla en büyük zaafım mükemmeliyetçi olmam herhalde, bir de çok çalışıyorum. Onun dışında pek zayıf yönüm yok.
- language: tr
  questionId: recruiter-13
  strong: >-
    İstanbul'da kıdemli analist için baktığım ücret araştırmaları aylık brüt yüz on bin ile yüz otuz bin lira arasını gösteriyor altı yıllık deneyimim ve tek başıma bütçe yönettiğim için bu aralığın üst yarısını bekliyorum prim ve özel sağlık sigortasına göre konuşabiliriz sizin bu pozisyon için ayırdığınız bütçe nedir
  medium: >-
    90 bin civarı düşünüyorum ama konuşabiliriz tabii.
  weak: >-
    Yani bilmiyorum, para benim için çok önemli değil, siz ne uygun görürseniz olur.
- language: tr
  questionId: leadership-4
  strong: >-
    İki yıl önce sekiz kişilik ekibimde iki kıdemli uzman aynı müşteri raporu yüzünden birbirine girmişti, konuşmuyorlardı ve rapor üç ay üst üste geç çıkmıştı. Yöneticileri olarak ikisini de kaybetmeden bunu çözmek zorundaydım. Önce ikisini ayrı ayrı dinledim, kavganın kişisel olmadığını, son onayın kimde olduğunun belli olmadığını anladım. Sonra ikisini aynı masaya oturttum, veriyi birine yorumu ötekine verdim ve bunu yazılı hale getirdim. Rapor sonraki on iki ay boyunca hiç gecikmedi, ikisi de hâlâ ekipte.
  medium: >-
    Ekibimde iki arkadaş arasında bir anlaşmazlık vardı. İkisiyle de konuştum, sonra hep beraber bir toplantı yaptık. Zamanla araları düzeldi.
  weak: >-
    Onlar zaten sorunlu insanlardı, benim yapabileceğim bir şey yoktu. Koca insanlar sonuçta, kendi aralarında halletsinler.
- language: tr
  questionId: graduate-12
  strong: >-
    Üçüncü sınıfta bir lojistik firmasının finans biriminde staj yaptım. Orada kırk rotanın kârlılığını hesapladım, altısının zarar ettiğini buldum ve şirket ikisini kapattı. Bir tablonun gerçek bir kararı değiştirdiğini görmek beni çok etkiledi. Sonra değerleme dersini aldım, SPK düzey bir sınavını geçtim. Sizin yeni mezun programınızda bütçe ve hazine rotasyonu olduğunu okudum, bu yüzden finansa burada başlamak istiyorum.
  medium: >-
    Finans derslerini okulda çok sevdim, sayılarla aram iyi. Bu yüzden bu alanda kendimi geliştirmek ve ilerlemek istiyorum.
  weak: >-
    şey bölümüm bu olduğu için yani ailem de istiyor bir yerden başlamak lazım sonuçta
- language: tr
  questionId: accounting-1
  strong: >-
    ııı ben geldiğimde kapanış on iki iş günü sürüyordu yönetim rakamları ayın yirmisinde ancak görüyordu mali işler müdürü benden bunu bir haftanın altına çekmemi istedi ben de önce bütün adımları tek tek çıkardım en çok banka mutabakatında ve geç gelen faturalarda beklediğimizi gördüm ekstreleri Logo'ya otomatik aktardım yani mutabakatı haftalığa çevirdim satın almaya da ayın ikisi diye fatura kesim tarihi koydum dört ay sonra kapanış beş güne indi düzeltme kayıtları da yarı yarıya azaldı
  medium: >-
    Bizde kapanış çok uzun sürüyordu. Bir kontrol listesi hazırladık, bazı işleri ay içine çektik. Ben de mutabakatları takip ettim. Kapanış bayağı kısaldı.
  weak: >-
    Kapanış her yerde yoğun olur zaten. Düzenli çalışmak, işleri son güne bırakmamak lazım diye düşünüyorum.
- language: tr
  questionId: sales-2
  strong: >-
    Geçen aralıkta yıllık dokuz milyon ciro yaptığımız bir zincir, yüzde on iki indirim vermezsek rakibe gideceğini söyledi. Benim hedefim hem müşteriyi tutmak hem marjı yüzde yirminin üstünde bırakmaktı. Satın almacıyla oturup asıl derdini sordum, meğer stok maliyetiymiş. İndirim yerine haftada iki teslimat önerdim, bunun onlara ne kazandıracağını kalem kalem hesapladım, karşılığında da iki yıllık sözleşme istedim. Sadece yüzde üç indirimle imzaladılar, marj yüzde yirmi ikide kaldı, hacim de yüzde on beş büyüdü.
  medium: >-
    Bir müşterimiz sürekli indirim istiyordu. Ben ürünün kalitesini ve servisimizi anlattım, vadede biraz esneklik sağladık. Sonunda ortada bir yerde anlaştık.
  weak: >-
    Müşteri her zaman indirim ister yani. Genelde müdüre sorarız, o ne derse onu veririz falan.
- language: tr
  questionId: marketing-2
  strong: >-
    Mart ayında uygulama için altı yüz bin liralık bir kampanya açmıştık, ilk hafta üye başına maliyet hedefin iki katı, 180 lira çıktı. Kampanyanın sahibi bendim ve üç haftam kalmıştı. Huniye bakıyorum, tıklama iyi ama insanlar kayıt formunda kaçıyor. Formu dokuz alandan üçe düşürüyorum, iki farklı mesajı test ediyorum, bütçeyi de çalışmayan kanaldan aramaya kaydırıyorum. Maliyet 75 liraya düştü, kampanyayı hedefin yüzde on üstünde üyeyle kapattık.
  medium: >-
    Geçen yaz bir sosyal medya kampanyamız beklediğimiz gibi gitmedi. Görselleri ve hedef kitleyi değiştirdik, ajansla tekrar çalıştık. Sonrasında etkileşim arttı.
  weak: >-
    O kampanya ajans yüzünden tutmadı aslında, bütçe de azdı. Hani yapacak pek bir şey yoktu, öyle kapandı gitti.
