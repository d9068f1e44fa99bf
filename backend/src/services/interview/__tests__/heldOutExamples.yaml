# Model-written and model-labelled answers. The rules were not tuned on them.
- language: en
  questionId: finance-1
  strong: In the second quarter of 2025 logistics came in 6 million over budget and the CFO asked me to explain it before the board met. I split the variance into price, volume and mix, went through the carrier invoices and found a fuel surcharge being billed twice. I raised it with procurement and added a monthly check. We got 4.2 million back and the line has stayed within two percent since.
  medium: Our travel costs were over budget so I looked at the details with the team. We found some wrong postings and corrected them.
  weak: I would just look at the numbers and ask around, I guess.
- language: en
  questionId: hr-1
  strong: so last year we have a maintenance engineer role open for seven months and the plant manager asks me to close it in six weeks I call the nine people who turned us down I find it's the commute not the salary I arrange a shuttle from the city and I rewrite the ad we get forty applications instead of six and I hire someone in thirty two days
  medium: We had a developer position open for a long time. I tried different job sites and asked for referrals, and eventually we hired someone.
  weak: The market is really bad, there are just no good candidates, you know.
- language: en
  questionId: competency-13
  strong: Halfway through our warehouse move in 2024 the landlord pulled out, with eight weeks left on the old lease. I was the project lead and had to keep orders shipping. I visited five sites in three days, redrew the plan into two phases and renegotiated the racking contract. We moved just four days later than planned and 99 percent of orders went out on time.
  medium: The client changed the scope in the middle of a project. We updated the plan and I told the team about the new dates. It was fine in the end.
  weak: Plans always change, I'm pretty flexible with that kind of thing.
- language: tr
  questionId: sales-5
  strong: Geçen kış on yıllık bir bayimizin 1,8 milyon liralık borcu doksan gün gecikmişti. Hedefim parayı bayiyi küstürmeden almaktı. Telefon yerine dükkânına gittim, kendi müşterisinden tahsilat yapamadığını gördüm. Borcu dört taksite böldüm, satmayan ürünleri iade aldım ve her cuma aradım. Tamamını yetmiş günde ödedi, bu yıl siparişi de yüzde yirmi arttı.
  medium: Bir müşterinin ödemesi gecikmişti. Birkaç kez arayıp kibarca hatırlattım, sonunda ödedi.
  weak: Tahsilata genelde muhasebe bakar, ben pek karışmam yani.
- language: tr
  questionId: leadership-1
  strong: ocakta ekibi devraldığımda yedi kişi hedefin yüzde altmışındaydı benden altı ayda toparlamam istendi herkesle tek tek oturuyorum ziyaretlerine katılıyorum bölgeleri yeniden dağıtıyorum haftalık bir skor tablosu başlatıyorum haziranda gerçekleşme yüzde yüz ikiye çıkıyor kimse de ayrılmıyor
  medium: Ekibim bir dönem hedefin gerisindeydi. Toplantılar yaptık, motivasyonu artırmaya çalıştım. Sonuçlar biraz düzeldi.
  weak: Lider dediğin örnek olmalı bence, ben hep öyle yaparım.
- language: tr
  questionId: competency-2
  strong: 2024'te müdürüm e-mutabakat önerime pahalı diye sıcak bakmadı. Ayda altmış saatimiz gidiyordu, bütçe kapanmadan onay almam gerekiyordu. Harcadığımız süreyi iki ay ölçtüm, üç firmadan teklif topladım ve elli müşteriyle ücretsiz deneme yaptım. Sonuçları görünce onayladı, süre ayda on iki saate indi.
  medium: Müdürüm yeni programı istemiyordu. Faydalarını anlatan bir sunum yaptım, sonunda kabul etti.
  weak: Müdür ne derse o olur bizde, çok üstelemem açıkçası.
