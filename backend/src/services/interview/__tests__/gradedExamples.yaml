# Model-written and model-labelled answers.
- language: tr
  topicId: conflict
  question: Bir iş arkadaşınızla yaşadığınız ciddi bir anlaşmazlığı nasıl çözdünüz?
  strong: 2025 baharında lojistik firmamızda depo şefiyle sevkiyat saatleri yüzünden ters düştük. Siparişlerin yüzde on sekizi geç çıkıyor, iki büyük müşteri sözleşmeyi feshetmekten söz ediyordu. Planlama bendeydi ve bunu bir ay içinde toparlamam gerekiyordu. Üç gece vardiyasına katılıp yüklemeyi yerinde izledim, sorunun benim listeyi geç göndermemden kaynaklandığını gördüm. Şefle baş başa konuştum, liste saatini ikiye çektim ve ortak bir takip panosu açtım. Altı haftada geç sevkiyat yüzde dörde geriledi, iki müşteri de sözleşmesini yeniledi.
  medium: Bir projede arkadaşımla raporun formatı konusunda anlaşamadık. O detaylı olsun istiyordu, ben kısa olmasını istiyordum. Kendisiyle konuştum, sonra yöneticimize danıştık ve iki formatı birleştirdik. Sonunda rapor beğenildi.
  weak: Yani ben genelde kimseyle pek sorun yaşamam. Olursa da konuşarak hallederiz, iletişim çok önemli bence. Şey, şu an aklıma bir örnek gelmiyor açıkçası.
- language: tr
  topicId: incident
  question: Canlı ortamda çözdüğünüz en ciddi arızayı anlatın.
  strong: Kasım kampanyasının ilk gecesi ödeme servisimiz çöktü, dakikada 300 sipariş kaybediyorduk. Nöbetçi mühendis bendim. Logları taradım, bağlantı havuzunun son sürümdeki bir sorgu yüzünden tükendiğini tespit ettim. Sürümü geri aldım, eksik indeksi ekledim ve destek ekibini on dakikada bir bilgilendirdim. Servis 22 dakikada ayağa kalktı, yanıt süresi 4 saniyeden 180 milisaniyeye indi. O günden beri her sürümden önce yük testi çalıştırıyoruz.
  medium: Geçen sene sitede bir yavaşlama oldu ve müşteriler şikâyet etti. Ekip olarak loglara baktık, veritabanında bir sorun bulduk ve düzelttik. Ben de testlerde yardım ettim. Sonra sistem normale döndü.
  weak: Arızalar oluyor tabii, her yerde olur. Bir kere sistem gitmişti, bir şeyler yaptık, düzeldi sanırım. Çok hatırlamıyorum.
- language: tr
  topicId: teamwork
  question: Bir grup ödevinde üzerine düşeni yapmayan biri olduğunda ne yaptınız?
  strong: Üçüncü sınıfta dört kişilik pazar araştırması ödevinde bir arkadaşımız teslime on gün kala anket kısmına hiç başlamamıştı. Notun yüzde kırkı buna bağlıydı ve grubun koordinasyonu benim sorumluluğumdaydı. Onu arayıp nedenini sordum, akşamları çalıştığını öğrendim. İşleri yeniden böldüm, anketi ben üstlendim, ona evden yapabileceği veri girişini verdim. 210 yanıt topladık, ödevi iki gün erken teslim ettik ve 92 aldık.
  medium: Üniversitede bir grup projesinde bir arkadaş toplantılara gelmiyordu. Ona mesaj attım ve durumu anlattım. Kalan kısmı aramızda paylaştık ve projeyi zamanında teslim ettik.
  weak: Öyle insanlar hep oluyor zaten. Benim suçum değildi, o yapmadı. Hoca da anlamadı, kötü not aldık işte.
- language: tr
  topicId: motivation
  question: Neden bu pozisyonu ve neden bizim şirketimizi istiyorsunuz?
  strong: Faaliyet raporunuzda iki yeni rüzgâr santrali yatırımını okudum ve ilanda proje finansmanı modellemesi aradığınızı gördüm. Dört yıldır enerji sektöründe bütçe ve yatırım analizi yapıyorum; geçen yıl kurduğum model kredi maliyetimizi 1,5 puan düşürdü. Şimdi tek bir tesisi değil bütün portföyü modellemek istiyorum, bu rol tam olarak bunu sunuyor.
  medium: Finans alanında üç yıllık deneyimim var ve daha büyük bir yapıda çalışmak istiyorum. Şirketiniz sektörde bilinen bir firma, pozisyon da benim yaptığım raporlama işlerine benziyor.
  weak: Açıkçası iş arıyorum, ilanı gördüm başvurdum. Büyük bir şirket, evime de yakın, maaşı iyidir herhalde.
- language: tr
  topicId: salary
  question: Maaş beklentiniz nedir?
  strong: İstanbul'da benzer roller için yaptığım araştırmaya ve altı yıllık deneyimime göre aylık net yüz on ile yüz yirmi beş bin lira arasında bir ücret bekliyorum. Prim, özel sağlık sigortası ve yılda iki zam varsa toplam paketi konuşmaya açığım.
  medium: Yüz bin civarı düşünüyorum ama tabii konuşulabilir, şu anki maaşımın üstünde olsun yeter.
  weak: Bilmiyorum, siz ne uygun görürseniz. Para benim için çok önemli değil açıkçası.
- language: tr
  topicId: introduction
  question: Kendinizi ve kariyerinizi iki dakikada anlatın.
  strong: Endüstri mühendisiyim, yedi yıldır otomotiv yan sanayisinde satın alma yapıyorum. Şu an 40 milyon avroluk metal kategorisini ve üç kişilik bir ekibi yönetiyorum. Geçen yıl tedarikçi sayısını 60'tan 35'e indirdim ve yüzde 8 tasarruf sağladım. Sıradaki adım olarak bölgesel sorumluluk almak istiyorum; ilanınızdaki Doğu Avrupa tedarik ağı bu yüzden ilgimi çekti.
  medium: İşletme mezunuyum. Mezun olduktan sonra bir bankada çalıştım, sonra bir perakende şirketine geçtim. Şu an raporlama yapıyorum ve yeni fırsatlara bakıyorum.
  weak: Ben Ankara'da doğdum, yirmi sekiz yaşındayım. Çalışkan ve dinamik biriyim, insanlarla iyi anlaşırım. Başka ne diyeyim bilmiyorum.
- language: en
  topicId: failure
  question: Tell me about a mistake that had a cost. What did you do when you noticed?
  strong: In my second year at a food distributor I sent a price list with the wrong currency rate to 85 dealers, which would have cost us about 400,000 lira. It was my error, so it was on me to contain it before orders opened on Monday. I told my manager within the hour, called the twelve largest dealers personally, and reissued the list that evening. Then I locked the rate cell and added a second approver. We honoured only three orders, so the loss fell to 18,000 lira, and there has been no pricing error in the two years since.
  medium: Once I sent a report to a client with some old numbers in it. My manager noticed and we corrected it and sent it again. I apologised to the client and they were happy in the end. Now I check things more carefully.
  weak: Um, I don't really make big mistakes, I guess. I'm a perfectionist, so I always try to do my best and stuff usually works out.
- language: en
  topicId: leadership
  question: How did you turn around a team that was behind target?
  strong: When I took over the Izmir sales team in 2024, the six reps were at sixty two percent of quota and two were about to resign. I was asked to reach plan within two quarters. I rode along on twenty customer visits, saw that they were spending half the week on tiny accounts, and redrew the territories by potential. I also introduced a weekly pipeline review and coached the two weakest reps myself. We closed the year at one hundred and eight percent, revenue grew by nine million lira and nobody left.
  medium: My team was behind on its targets last year. We had some meetings and we changed the way we followed up with leads. I talked to everyone individually and tried to motivate them. The numbers improved after a while.
  weak: I think leadership is important. You have to motivate people and be a team player. I would just talk to them, you know, and it would probably be fine.
- language: en
  topicId: customer
  question: How did you solve the problem of a very angry customer?
  strong: Last December a hotel chain, our second biggest account, rang furious because 300 towels had not arrived two days before New Year. I owned the ticket and had to get stock there in 24 hours. I let her finish, traced the pallet to the wrong depot, booked a same-day van and texted her at each checkpoint. The order arrived in nine hours, she renewed for two years and our satisfaction score with the chain rose from 6 to 9.
  medium: A customer called because his order was late and he was shouting. I listened to him and checked the system. I contacted the warehouse and they sent it out. He thanked me afterwards.
  weak: Customers are always angry about something. It wasn't my fault anyway, so I just passed it to my boss or whatever.
- language: en
  topicId: motivation
  question: Why do you want this role, and why at our company?
  strong: Two reasons. You announced a small business lending product in the spring, and credit risk for thin-file customers is the problem I have spent four years on. At my current bank I rebuilt the scorecard and cut defaults by 15 percent. Second, this role owns the model from design to monitoring, and I want that end-to-end responsibility as my next step.
  medium: I have been working in data for a few years and I would like to move to a bigger team. Your company has interesting products and I think my skills match the role.
  weak: I need a job and it seems like a good company. It's close to my home and I heard the pay is good.
- language: en
  topicId: salary
  question: What is your salary expectation?
  strong: Based on two salary surveys and my six years in planning, I am looking for 110,000 to 125,000 lira net a month. Where I land in that range depends on the bonus and on how often pay is reviewed.
  medium: I was thinking around 100,000 lira, but I'm flexible and we can discuss it.
  weak: I don't know, whatever you think is fair. Money doesn't matter that much to me.
- language: en
  topicId: introduction
  question: Tell me about yourself and your career in two minutes.
  strong: I am a backend engineer with five years in payments. I started at a bank, where I moved card authorisation to a new platform, and now lead three developers at a marketplace. Last year I redesigned our checkout service and reduced failed payments from 7 to 3 percent. I want to work on cross-border settlement next, which is exactly what your team is building.
  medium: I studied economics and then worked at an insurance company in the claims department. Currently I work in operations, where I prepare reports. I am looking for a new position.
  weak: Well, I'm a hard worker and a people person. I like music and football. That's about it, I guess.
- language: tr
  topicId: achievement
  question: İşinizde en çok gurur duyduğunuz sonucu nasıl elde ettiniz?
  strong: ee şöyle iki bin yirmi dörtte bir özel hastanede ik uzmanıydım hemşire devir oranımız yüzde otuz dörttü başhekim bunu çözmemi rica etti ayrılan kırk hemşireyle tek tek görüştüm asıl meselenin nöbet çizelgesi olduğu ortaya çıktı çizelgeyi bir ay önceden ilan eden bir düzen tasarladım iki serviste denedim sonra hepsine yaydım bir yılın sonunda oran yüzde on dokuz oldu
  medium: 2 yıl önce bir projede çalıştık, 5 kişiydik. Yeni bir sistem kurduk, ben de testleri yaptım. 3 ay sonra proje bitti ve herkes memnun kaldı.
  weak: şey yani işte bir sürü proje yaptım aslında hangisini anlatsam bilemedim mesela bir rapor vardı onu hazırladım müdüre verdim sonra başka işler geldi onlara baktım öyle yani yoğun bir dönemdi
- language: en
  topicId: achievement
  question: How did you achieve the result you are most proud of at work?
  strong: so at Ege Lojistik our invoicing cycle was twelve days which tied up about four million lira of cash and the CFO put me in charge of fixing it what I did was sit with the billing clerks for a week map every handoff and write a script that matched delivery notes automatically I also convinced the depot managers to scan paperwork the same day three months later the cycle was five days and we had freed two point three million
  medium: About 2 years ago we had a project with 5 people. We installed a new system and I did the testing. After 3 months we finished and everyone was happy.
  weak: um so yeah I did a lot of projects I mean there was this report that I prepared and I gave it to my manager and then other stuff came up so it was like a busy time
- language: tr
  topicId: career-goal
  question: Üç yıl sonra hangi işi yapıyor olmak istiyorsunuz?
  strong: Üç yıl sonra dört beş kişilik bir veri ekibini yönetmek istiyorum. Bunun için geçen yıl iki stajyere mentorluk yaptım ve bulut sertifikamı aldım. İlk yıl tahmin modellerinizi devralmayı, ikinci yıl bir projeye liderlik etmeyi planlıyorum; ekibiniz büyüdüğü için burayı seçtim.
  medium: Kendimi yönetici pozisyonunda görüyorum. Alanımda uzmanlaşmak ve şirkete katkı sağlamak istiyorum.
  weak: Hiç düşünmedim, hayat ne gösterirse. Belki yurt dışına giderim.
- language: en
  topicId: salary
  question: What pay and benefits would make you accept our offer?
  strong: i checked three postings for this level in istanbul and they pay between ninety and one hundred ten thousand net so given that i have led two erp rollouts i am asking for one hundred and five thousand a month plus private health cover
  medium: i would expect something in line with the market and a bit more than i earn now
  weak: as much as possible i guess haha
- language: tr
  topicId: motivation
  question: Neden iş değiştirmek istiyorsunuz?
  strong: Dört yıldır aynı ürünün bakımını yapıyorum ve sürüm süresini iki haftadan iki güne indirdikten sonra öğreneceğim pek bir şey kalmadı. Sizin günde bir milyon işlem alan ödeme altyapınızda ölçek sorunlarıyla uğraşmak istiyorum.
  medium: Şu anki işimde yükselme imkânı pek yok. Daha kurumsal bir yerde kendimi geliştirmek istiyorum.
  weak: Maaşım düşük, müdürle de anlaşamıyorum. Bıktım yani.
- language: tr
  topicId: pressure
  question: Yetişmesi imkânsız görünen bir işi nasıl teslim ettiniz?
  strong: Ajansta çalışırken bir bankanın lansmanı iki hafta öne çekildi, elimizde on günde bitecek yirmi dört görsel vardı. Sanat yönetmeni olarak teslimattan ben sorumluydum. Müşteriyle oturup ilk gün şart olan dokuz görseli belirledim, tekrar eden parçalar için şablon çıkardım, bir serbest tasarımcıyla anlaştım. Dokuz görseli altıncı gün, kalanını lansmandan önce verdik; banka ertesi yıl bütçesini ikiye katladı.
  medium: Yıl sonunda raporlar üst üste gelmişti, yetiştirmem gerekiyordu. Bir liste yaptım, önemli olanlardan başladım, birkaç gün mesaiye kaldım. Zor oldu ama yetişti.
  weak: Baskı altında iyi çalışırım. Stres beni etkilemez. Gerekirse sabaha kadar çalışır işi bitiririm, bu konuda kendime güveniyorum.
- language: en
  topicId: persuasion
  question: How did you win over a manager who opposed your proposal?
  strong: Our plant manager didn't want to stop line three for preventive maintenance, even though breakdowns were costing fourteen hours a month. Getting his sign-off was down to me. So I go through a year of downtime logs, price each stoppage, and bring him a one-page comparison. I offered a four week trial on the night shift only. Unplanned downtime went to five hours and he extended it to all four lines.
  medium: I wanted us to use a new tool for tracking tasks but my manager thought it was unnecessary. I prepared a short presentation about the benefits and after some discussion she agreed to try it.
  weak: Managers don't really listen anyway. I told him my idea once and he said no, so I dropped it. That's how it goes in most companies.
- language: tr
  topicId: failure
  question: Bedeli olan bir hatanızı anlatın. Fark edince ne yaptınız?
  strong: şubatta bordroda yanlış vergi dilimi uyguladım ve yüz yirmi çalışana eksik maaş yattı aynı sabah fark edip müdürüme bildirdim farkları hesapladım bankayla ek ödeme talimatı geçtim ve herkese açıklama yazdım paralar aynı gün hesaptaydı ardından çift kontrol listesi hazırladım on bir aydır tek hata çıkmadı
  medium: bir keresinde müşteriye yanlış fatura kestim müşteri arayınca fark ettim özür diledim faturayı iptal edip yenisini kestik sorun çözüldü
  weak: hata herkes yapar bence önemli olan ders çıkarmak benim öyle büyük bir hatam olmadı olduysa da hatırlamıyorum
- language: en
  topicId: introduction
  question: Why should we hire you over the other candidates?
  strong: You need someone who can open the Gulf market, and I have done it. At Anadolu Seramik I signed six distributors in Dubai and Riyadh and took exports from zero to three million dollars in two years. I speak Arabic and can bring those relationships from day one.
  medium: I have five years of sales experience and I know the sector well. I am good with customers and I believe I can contribute to your team.
  weak: Because I really want this job and I will give it one hundred percent. I learn fast.
