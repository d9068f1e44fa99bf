# Model-written and model-labelled answers. The strong ones fit their question and avoid its vocabulary.
- language: en
  questionId: competency-14
  strong: On the last day of the year our sales director came to my desk and wanted a 3 million lira shipment invoiced, although the truck wasn't leaving until January. His bonus depended on it, and the books were my responsibility. I told him I couldn't do it and showed him how the auditors would spot it. Then I rang the warehouse, found 1.1 million of orders that really could ship that night, and let the CFO know. We closed at 96 percent of target with a clean audit.
  medium: My manager once asked me to skip an approval to get a supplier paid faster. I said I wasn't comfortable and asked the director for the signature. It was paid the next day.
  weak: Rules are rules, I always follow them. It never really came up.
- language: en
  questionId: software-1
  strong: so it's two in the morning on black friday and checkout is throwing errors for about forty percent of users I'm on call so it's on me I open the dashboards I compare the last three deploys and I spot a cache change that's hammering the database I roll it back I post updates every ten minutes and next day I write a load test for it we're back to normal in eighteen minutes and errors drop to under one percent
  medium: The site went down one evening and we all jumped on a call. We restarted the servers and I checked the logs. It came back after a while.
  weak: Production issues are normally handled by the ops people so I don't know much about that.
- language: en
  questionId: competency-10
  strong: In February our only SQL person left, three weeks before a board report that ran on his queries. I'd only ever used Excel, and I volunteered to cover it. I spent an hour every morning on exercises, took his 14 queries apart line by line and got a developer to review mine on Fridays. The report went out on the day, and by April I had cut its run time from five hours to twenty minutes.
  medium: I had to pick up Power BI for a project last year. I watched some videos and built a dashboard, and my manager liked it.
  weak: I'm a fast learner, I can usually pick up anything.
- language: en
  questionId: leadership-14
  strong: Last autumn my best engineer told me she had something lined up in Berlin at double the money. She carried our billing system and I needed her for at least six more months. I took her to lunch and asked what she'd miss and what she wouldn't. It was the night shifts more than the pay. I took her off the rota, gave her the redesign to lead and got a 25 percent raise through in four days. She's still with us 14 months later, and now three people know that system.
  medium: One of my seniors wanted to leave. I spoke with HR and we made a counter offer, and he stayed for a while.
  weak: If people want to go they go, there was nothing I could do.
- language: en
  questionId: competency-9
  strong: In June the factory needed our winter order by Friday, and the retailers' forecasts weren't coming for another month. It was my call, somewhere between 20 and 40 thousand coats. I looked at three past seasons, rang our five biggest stockists and worked out that leftovers hurt us twice as much as selling out. So I ordered 26 thousand and paid to hold fabric for ten more. We sold 33 thousand and markdowns fell from 18 percent to 7.
  medium: We had to choose a supplier without all the references. I compared the prices and picked the one that seemed safest, and it went well.
  weak: I usually go with my gut feeling, you know.
- language: tr
  questionId: competency-6
  strong: Geçen yıl satış müdürüyle bir bayinin limiti yüzünden karşı karşıya geldik. O iki milyonluk siparişi çıkarmak istiyordu, ben bloke etmiştim, toplantıda sesler yükseldi. Hem parayı hem ilişkiyi korumam gerekiyordu. Ertesi sabah odasına gidip önce onu dinledim, bayinin ödeme geçmişini gösterdim ve siparişi üç partiye bölmeyi önerdim. Malın tamamı 45 günde çıktı, tek kuruş batmadı. O günden beri limitleri birlikte belirliyoruz.
  medium: Bir arkadaşımla iş bölümü konusunda tartışmıştık. Oturup konuştuk, ben biraz geri adım attım. Sonra aramız düzeldi.
  weak: Ben kimseyle kavga etmem, genelde uyumlu biriyim.
- language: tr
  questionId: supply_chain-1
  strong: salı sabahı telefon geliyor kapak aldığımız firmada yangın çıkmış elimizde üç günlük stok var hat durursa günde sekiz yüz bin lira gidiyor satın alma bende olduğu için çözmek de bana düşüyor hemen altı üreticiyi arıyorum kalıbımızı aynı gece Gebze'deki bir atölyeye taşıtıyorum planlamayla oturup üretim sırasını değiştiriyorum ilk parti altmış saatte geliyor siparişlerin yüzde doksan sekizi zamanında çıkıyor
  medium: Bir tedarikçimiz malı geciktirmişti. Başka firmalardan teklif aldık, ben de üretime haber verdim. Çok büyük bir sıkıntı olmadan atlattık.
  weak: Öyle şeyler oluyor tabii, genelde bekleriz, yapacak bir şey yok.
- language: tr
  questionId: competency-16
  strong: Nisanda kırk mağaza müdürüne enflasyon muhasebesinin primlerini neden değiştirdiğini aktarmam gerekiyordu, hiçbiri finansçı değildi. Otuz slaytı çöpe attım, tek bir koli deterjanın rafta bekledikçe nasıl değer değiştirdiğini tahtaya çizdim. Sonra herkese kendi mağazasının rakamını hesaplattım ve tek sayfalık bir not dağıttım. Bize gelen itiraz sayısı ayda yirmi beşten üçe düştü.
  medium: Satış ekibine yeni raporu anlatmam gerekmişti. Basit örnekler kullandım, sorularını cevapladım. Sanırım anladılar.
  weak: Basit anlatmak lazım, ben iletişimi kuvvetli biriyim.
- language: tr
  questionId: sales-3
  strong: Geçen yılın üçüncü çeyreğinde bitime beş hafta varken hedefin ancak yüzde elli beşindeydim. Açığı kapatmam gerekiyordu. Kırk açık fırsatı kapanma ihtimaline göre sıraladım, yirmi sekizini bıraktım, kalan on ikisini tek tek ziyaret ettim. Eski müşterilere de ek lisans teklifi götürdüm. Çeyreği yüzde yüz dörtle kapattım.
  medium: Bir çeyrekte satışlarım düşüktü. Daha çok müşteri aradım, ziyaretleri artırdım. Hedefe epey yaklaştım.
  weak: Piyasa kötüydü, herkes gerideydi zaten.
- language: tr
  questionId: competency-18
  strong: ben muhasebedeydim ama geçen sene yeni başlayanların ilk hafta bilgisayarsız şifresiz oturduğunu görüyordum on kişiden üçü ilk üç ayda ayrılmıştı bunu düzeltmeyi kafama koydum son giren sekiz kişiyle konuştum bir ilk hafta listesi çıkardım bilgi işlemle ve insan kaynaklarıyla anlaşıp herkese bir rehber atadım hazırlık süresi beş günden bir güne indi sonraki on iki kişiden ayrılan olmadı
  medium: Bir arkadaş izne çıkınca onun raporlarını ben üstlendim. Bir süre iki işi birden götürdüm, müdürüm teşekkür etti.
  weak: Ne verilirse yaparım, iş ayırmam yani.
