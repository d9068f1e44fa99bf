# Model-written and model-labelled answers, each in both languages, written without sight of the grader.
- language: en
  questionId: competency-2
  strong: Two springs ago I was a buyer at a furniture maker, and we bought every hinge from one supplier who had been late five times. I wanted a second source, but my director refused because he feared quality problems, and it fell to me to change his mind before the contract renewed in June. Rather than argue, I asked him what evidence would satisfy him. Then I ordered 500 samples, had our lab cycle-test them, and put the cost of the line stoppages on one page. I suggested a trial on a single product so that he could pull out at any time. He signed off that week. Within six months stoppages went from nine hours a month to two, and hinge prices came down 7%.
  medium: In my last job I suggested a new supplier and my manager did not like the idea. I collected some prices and showed them to him in a meeting, and we talked about his concerns. After a while he agreed to try it and it went quite well.
  weak: I think you just have to be confident and explain yourself well. Managers are usually stubborn but I am a persuasive person, so I generally get my way in the end.
- language: tr
  questionId: competency-2
  strong: İki yıl önce bir mobilya fabrikasında satın almacıydım. Bütün menteşeleri tek tedarikçiden alıyorduk ve firma beş kez gecikmişti. İkinci kaynak önerdim ama müdürüm kalite bozulur diye reddetti. Haziranda sözleşme yenilenmeden onu ikna etmek bana düşüyordu. Tartışmak yerine hangi kanıtı görmek istediğini sordum. Sonra 500 numune getirttim, laboratuvarda ömür testine soktum ve hat duruşlarının maliyetini tek sayfaya döktüm. İstediği an vazgeçebilsin diye tek üründe deneme teklif ettim. O hafta onay verdi. Altı ayda duruşlar ayda dokuz saatten iki saate indi, menteşe fiyatı da yüzde 7 düştü.
  medium: Son işimde yeni bir tedarikçi önermiştim, müdürüm pek sıcak bakmadı. Birkaç fiyat topladım, toplantıda gösterdim, çekincelerini konuştuk. Bir süre sonra denemeyi kabul etti ve gayet iyi gitti.
  weak: Bence kendinize güvenip iyi anlatmanız lazım. Yöneticiler genelde inatçı olur ama ben ikna kabiliyeti yüksek biriyim, sonunda hep dediğim olur.
- language: en
  questionId: competency-3
  strong: Last November about one in fifty card payments on our checkout began failing, and three teams had looked without finding out why. I was on call, so I owned it, and Black Friday was ten days off. I pulled a week of logs and split the failures by bank, device and hour. Nothing stood out until I split them by server, and every failure came from the same two machines. I compared their settings and saw that their clocks were 40 seconds behind, which made the bank reject the signature. I repaired the time service and wrote an alert for clock drift. Failures dropped from 2% to 0.1% the same afternoon, which was worth roughly 300 orders a day.
  medium: We had a bug where some payments were failing and nobody knew why. We went through the logs for a few days and I noticed that it had to do with the servers. We changed the settings and the problem went away.
  weak: There are always problems like that in software. Usually somebody figures it out, or we restart things. I am good at analytical thinking and I like puzzles.
- language: tr
  questionId: competency-3
  strong: Geçen kasımda ödeme sayfamızda her elli kart işleminden biri hata vermeye başladı, üç ekip bakmış ama nedenini bulamamıştı. Nöbetçi bendim, konu benim üzerimdeydi ve kampanyaya on gün kalmıştı. Bir haftalık logları çektim, hataları bankaya, cihaza ve saate göre ayırdım. Sunucuya göre kırınca hepsinin aynı iki makineden geldiğini gördüm. Ayarlarını karşılaştırdım; saatleri 40 saniye geriydi, banka da bu yüzden imzayı reddediyordu. Zaman servisini düzelttim ve saat kayması için alarm yazdım. Hata oranı aynı gün yüzde 2'den binde 1'e indi, bu da günde yaklaşık 300 sipariş demekti.
  medium: Bazı ödemeler hata veriyordu ve kimse sebebini bilmiyordu. Birkaç gün loglara baktık, ben sunucularla ilgili olduğunu fark ettim. Ayarları değiştirdik ve sorun düzeldi.
  weak: Yazılımda böyle sorunlar hep olur. Genelde biri bulur ya da yeniden başlatırız. Analitik düşünmem iyidir, bulmaca çözmeyi severim.
- language: en
  questionId: leadership-2
  strong: In 2025 I ran a support team of eleven, and one agent who had been solid for years slid to 22 tickets a day against a norm of 40. I had one quarter to get her back or let her go. I sat down with her privately, showed her the figures and asked what had changed. It turned out she had missed the training for our new system while on leave and was too embarrassed to say so. I paired her with our best agent for two weeks, set weekly targets and listened to five of her calls every Friday. By week eight she was closing 43 tickets a day, and a year later she was training the new hires. Since then I check what people missed whenever they come back from leave.
  medium: One person on my team was not hitting her numbers last year. I had a talk with her and gave her some feedback, and I arranged extra training. Her performance got better over time.
  weak: If someone underperforms I would warn them, and if it goes on HR should deal with it. Some people are just lazy and there is not much a manager can do.
- language: tr
  questionId: leadership-2
  strong: 2025'te on bir kişilik bir destek ekibini yönetiyordum. Yıllardır iyi çalışan bir temsilci, ortalama 40 iken günde 22 çağrıya gerilemişti. Onu toparlamak için önümde bir çeyrek vardı, yoksa yollarımızı ayıracaktık. Baş başa oturdum, rakamları gösterdim ve neyin değiştiğini sordum. Meğer izindeyken yeni sistemin eğitimini kaçırmış, söylemeye de utanmış. İki hafta en iyi temsilcimizin yanına verdim, haftalık hedef koydum, her cuma beş çağrısını dinledim. Sekizinci haftada günde 43 çağrı kapatıyordu, bir yıl sonra da yeni gelenleri o eğitiyordu. O günden beri izinden dönen herkesin neyi kaçırdığına bakarım.
  medium: Geçen yıl ekibimde bir arkadaş hedeflerini tutturamıyordu. Kendisiyle konuştum, geri bildirim verdim ve ek eğitim ayarladım. Zamanla performansı düzeldi.
  weak: Performansı düşük olanı uyarırım, devam ederse İK ilgilenir. Bazı insanlar tembel oluyor, yöneticinin yapacağı pek bir şey yok.
- language: en
  questionId: graduate-3
  strong: In my final year four of us were building a demand forecast for our capstone, and with three weeks to go the friend who had the data cleaning had delivered nothing. As the group lead I was answerable for handing it in on time. I rang him instead of complaining in the group chat, and learned that he was working night shifts. So I cut his part into three small pieces, took one myself, and moved our check-in to Sunday mornings when he was free. I also put every task on a shared board. He finished both of his pieces, we submitted two days early and got 92, the second highest mark in the class.
  medium: In a marketing course one of our group members was not doing his part. I messaged him a few times and then we divided his work between us. We finished the project on time and passed.
  weak: That happens in every group project. It was his fault really, he never came. I don't like group work much because people are irresponsible.
- language: tr
  questionId: graduate-3
  strong: Son sınıfta dört kişi bitirme projesi için talep tahmini yapıyorduk. Teslime üç hafta kala veri temizliğini alan arkadaş hiçbir şey getirmemişti. Grup lideri olarak zamanında teslimden ben sorumluydum. Gruba şikâyet yazmak yerine onu aradım ve gece vardiyasında çalıştığını öğrendim. Bunun üzerine işini üç küçük parçaya böldüm, birini kendim aldım, toplantıyı da boş olduğu pazar sabahına çektim. Bütün görevleri ortak bir panoya koydum. İki parçasını da bitirdi, projeyi iki gün erken teslim ettik ve 92 ile sınıfın en yüksek ikinci notunu aldık.
  medium: Pazarlama dersinde grup arkadaşlarımızdan biri üstüne düşeni yapmıyordu. Birkaç kez mesaj attım, sonra işini aramızda paylaştık. Projeyi zamanında bitirdik ve dersi geçtik.
  weak: Her grup ödevinde olur bu. Tamamen onun suçuydu, hiç gelmedi. İnsanlar sorumsuz olduğu için grup işini pek sevmem.
- language: en
  questionId: sales-5
  strong: Last summer my second largest dealer, in Kayseri, owed us 1.8 million lira and was 75 days late. Finance wanted to stop his shipments, and I had a month to bring the money in without losing him. I drove over and went through his books with him. His own customer, a contractor, had not paid. I offered three instalments timed to his collections, asked for cheques as security, and kept supplying him for cash so his shop would not stand empty. I called two days before each due date. The whole balance was paid in seven weeks, and his orders this year are up 20%.
  medium: A customer of mine was late with a big invoice. I called him regularly and stayed polite, and we agreed on a payment plan. He paid eventually and we still work with him.
  weak: Collections are really the job of accounting. I always try to keep good relations with customers, because the relationship is everything in sales.
- language: tr
  questionId: sales-5
  strong: Geçen yaz Kayseri'deki en büyük ikinci bayimin 1,8 milyon lira borcu 75 gün gecikmişti. Finans sevkiyatı durdurmak istiyordu, benim de bayiyi kaybetmeden parayı bir ayda toplamam gerekiyordu. Kalkıp yanına gittim, hesaplarını birlikte inceledim. Kendi müşterisi olan müteahhit ödememişti. Tahsilatlarına denk gelen üç taksit önerdim, teminat olarak çek istedim, dükkânı boş kalmasın diye peşin satışa devam ettim. Her vadeden iki gün önce aradım. Bakiyenin tamamı yedi haftada kapandı, bu yıl siparişleri de yüzde 20 arttı.
  medium: Bir müşterim büyük bir faturayı geciktirmişti. Düzenli aradım, kibar davrandım, bir ödeme planında anlaştık. Sonunda ödedi, hâlâ çalışıyoruz.
  weak: Tahsilat aslında muhasebenin işi. Ben müşterilerle hep iyi geçinmeye çalışırım çünkü satışta ilişki her şeydir.
- language: en
  questionId: recruiter-1
  strong: I am a financial analyst with five years in retail. I started in audit, and for the past three years I have been at a grocery chain, where I own the budget for 140 stores. The work I am proudest of is rebuilding our sales forecast, which cut the error from 11% to 4% and freed 30 million lira of stock. I also brought the monthly report down from six days to two. Now I want to be closer to pricing decisions, and that is the core of this analyst role, which is why I applied.
  medium: I studied economics and I have been working in finance for about five years. At the moment I do budgeting and reporting at a retail company. I am looking for a new opportunity where I can develop myself.
  weak: Well, I was born in Bursa, I am 29 and I have two sisters. I like travelling and films. I am hardworking and a team player.
- language: tr
  questionId: recruiter-1
  strong: Perakendede beş yıllık deneyimi olan bir finansal analistim. Denetimde başladım, son üç yıldır bir market zincirinde 140 mağazanın bütçesini yönetiyorum. En gurur duyduğum iş satış tahminini baştan kurmam oldu; sapmayı yüzde 11'den yüzde 4'e indirdim ve 30 milyon liralık stok serbest kaldı. Aylık raporu da altı günden iki güne çektim. Şimdi fiyatlama kararlarına daha yakın olmak istiyorum, bu analist rolünün merkezinde de bu var, o yüzden başvurdum.
  medium: İktisat mezunuyum, yaklaşık beş yıldır finans alanında çalışıyorum. Şu anda bir perakende şirketinde bütçe ve raporlama yapıyorum. Kendimi geliştirebileceğim yeni bir fırsat arıyorum.
  weak: Yani Bursa'da doğdum, 29 yaşındayım, iki kız kardeşim var. Gezmeyi ve film izlemeyi severim. Çalışkanım, takım oyuncusuyum.
- language: en
  questionId: recruiter-9
  strong: I hold on to work too long instead of delegating. It caught up with me last March, when I was leading four analysts and the board pack went out two days late because every slide waited for my review. I decided I had to stop being the bottleneck before the next quarter. I listed everything I did in a week, handed six recurring reports to named owners, and wrote a checklist so they could review each other. I also asked my manager to call me out when I took something back. The last three packs went out on time and my overtime fell from twelve hours a week to three. I still feel the urge, so I go over the list every month.
  medium: I used to be nervous about presenting. Last year I took a course and I started volunteering to present in team meetings. I am a lot more comfortable now.
  weak: My biggest weakness is that I am a perfectionist and I work too hard. Other than that I can't really think of anything.
- language: tr
  questionId: recruiter-9
  strong: İşi devretmek yerine fazla elimde tutuyorum. Geçen mart dört analisti yönetirken her slayt benim kontrolümü beklediği için yönetim kurulu sunumu iki gün gecikti. Bir sonraki çeyreğe kadar darboğaz olmaktan çıkmam gerekiyordu. Bir haftada yaptığım her işi listeledim, altı düzenli raporu ekibe devrettim, birbirlerini kontrol edebilsinler diye bir kontrol listesi yazdım. Yöneticimden de işi geri aldığımda beni uyarmasını istedim. Son üç sunum zamanında çıktı, fazla mesaim haftada on iki saatten üçe indi. O dürtü hâlâ var, bu yüzden listeyi her ay gözden geçiriyorum.
  medium: Eskiden sunum yaparken çok heyecanlanırdım. Geçen yıl bir kursa gittim ve ekip toplantılarında sunum yapmaya gönüllü oldum. Şimdi çok daha rahatım.
  weak: En büyük zayıflığım mükemmeliyetçi olmam ve çok çalışmam. Onun dışında aklıma pek bir şey gelmiyor.
- language: en
  questionId: recruiter-13
  strong: I am looking for 95,000 to 110,000 lira net a month. That comes from two salary surveys for senior analysts in Istanbul and from the scope here, which includes owning the budget. It assumes a review twice a year, a meal card and private health cover. If there is a bonus I am happy to look at the total package. What range have you budgeted?
  medium: I was thinking of something around 95,000 lira, but it is negotiable.
  weak: Money is not that important to me, whatever you think is fair is fine. I really need a job right now.
- language: tr
  questionId: recruiter-13
  strong: Aylık net 95 ile 110 bin lira arasında bir ücret bekliyorum. Bu aralık İstanbul'daki kıdemli analistler için iki ücret araştırmasına ve rolün bütçe sorumluluğu içermesine dayanıyor. Yılda iki zam, yemek kartı ve özel sağlık sigortası olduğunu varsayıyorum. Prim varsa toplam pakete birlikte bakabiliriz. Sizin ayırdığınız aralık nedir?
  medium: 95 bin lira civarı düşünüyorum ama konuşulabilir.
  weak: Para benim için çok önemli değil, siz ne uygun görürseniz olur. Şu an gerçekten işe ihtiyacım var.
