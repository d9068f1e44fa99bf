tasks:
  - {
      id: collect-numbers,
      route: /academy/2/lesson,
      tr: Üç işinizin rakamlarını bulun,
      en: Find the numbers behind three things you did,
    }
  - { id: quantify-lines, route: '/cv?tab=numbers', tr: Üç satıra rakam ekleyin, en: Add a number to three lines }
  - {
      id: check-skim,
      route: '/cv?tab=skim',
      tr: CV’nizi 6 saniye testinden geçirin,
      en: Put your CV through the 6-second test,
    }
  - { id: log-course, route: /logbook, tr: Bir eğitiminizi deftere yazın, en: Add one course to your logbook }
tr:
  title: Stajı kanıta çevirin
  lessonTitle: Görev değil, sonuç yazın
  sections:
    Satırın üç parçası: |
      “Muhasebe departmanında staj yaptım” satırı yalnızca binaya girdiğinizi söyler. İyi bir satırda üç parça bulunur: yaptığınız iş, işin büyüklüğü ve sonucu. Örneğin: “Kırk tedarikçinin cari hesabını karşılaştırdım, altı hatalı kaydı ay kapanmadan buldum.” Okuyan kişi artık size hangi işi verebileceğini bilir.
      “Sorumluydum”, “destek oldum” ve “yer aldım” ifadeleri payınızı gizler. Gerçekte ne yaptıysanız onun fiilini kullanın: hazırladım, ölçtüm, aradım, kurdum, sundum. Yalnızca izlediğiniz bir işi ise yapmış gibi yazmayın.
    Rakam nerede saklanır: |
      Ciroyu artırmış olmanız gerekmiyor. Adet, süre, sıklık ve kişi sayısı da rakamdır. Kaç dosya incelediniz? Etkinliğe kaç kişi geldi? Kaç firmayı aradınız, kaçı sponsor oldu? Rapor sizden önce kaç saatte çıkıyordu, sizden sonra kaç saatte çıktı?
      Hatırlamıyorsanız staj defterinizi, eski e-postalarınızı, kayıt formlarını ve proje sunumunuzu açın. Staj sorumlunuza kısa bir mesaj yazmak da işe yarar; üstelik ileride referans isteyeceğiniz kişiye kendinizi hatırlatmış olursunuz.
    Uydurmayın: |
      CV’deki her rakam bir mülakat sorusudur. “Verimliliği yüzde otuz artırdım” yazarsanız nasıl ölçtüğünüzü sorarlar. Yanıtınız yoksa diğer satırlarınız da şüpheli hâle gelir. Kesin sayıyı bilmiyorsanız “yaklaşık” deyin; hiç bilmiyorsanız rakam yerine ortaya çıkan ürünü yazın.
      Ekip işinde kendi payınızı ayırın: “Dört kişilik ekipte saha anketini yürüttüm.” Şirketin müşteri adlarını, fiyatlarını ve açıklanmamış sonuçlarını ise yazmayın. Sır saklayamayan stajyer izlenimi, eksik bir rakamdan daha pahalıya gelir.
    Stajınız boş geçtiyse: |
      Bazı stajlarda kimse size gerçek bir iş vermez. Bunu süslemeye çalışmayın. Stajı tek satırda geçin ve yeri bitirme projenize ya da yarı zamanlı işinize ayırın. Kafede kasayı kapatmak, vardiya planlamak ve yeni başlayan birine işi öğretmek de sorumluluktur. İşveren için bunlar, tanınmış bir şirkette yirmi gün fotokopi çekmiş olmaktan daha çok şey anlatır.
    En güçlü satır en üste: |
      İlk eleme hızlı yapılır. Göz önce unvanlara, kurum adlarına, tarihlere ve her deneyimin ilk satırına gider. Bu yüzden en iyi sonucunuzu üçüncü maddeye gömmeyin. Her deneyime iki ile dört madde yeter ve hiçbir madde iki satırı geçmemelidir.
      Bitirince CV’nizi bir arkadaşınıza on saniye gösterip kapatın. Aklında ne kaldığını sorun. Söylediği şey sizin anlatmak istediğiniz değilse sıralamayı değiştirin ve başka biriyle yeniden deneyin.
  exercise: CV’nizden üç satır seçin. Her biri için “kaç tane, ne kadar sürede, sonunda ne oldu” sorularını elinizdeki belgelere bakarak yanıtlayın.
en:
  title: Turn an internship into proof
  lessonTitle: Write results, not duties
  sections:
    Three parts to a line: |
      “Did an internship in the accounts department” says only that you entered the building. A good line has three parts: what you did, how big it was and what came of it. For example: “Reconciled the accounts of forty suppliers and found six wrong entries before month end.” Now the reader knows what work to give you.
      “Responsible for”, “supported” and “took part in” hide your share. Use the verb for what you really did: prepared, measured, called, built, presented. If you only watched something being done, do not claim it.
    Where numbers hide: |
      You do not need to have raised revenue. Counts, durations, frequency and headcount are numbers too. How many files did you check? How many people came to the event? How many firms did you call, and how many became sponsors? How long did the report take before you, and after?
      If you cannot remember, open your internship report, old e-mails, sign-up forms and project slides. A short message to your supervisor also works, and it reminds a future referee that you exist.
    Do not invent: |
      Every number on a CV is an interview question. Write “raised efficiency by thirty percent” and you will be asked how you measured it. With no answer, your other lines become suspect too. If you lack the exact figure, say “about”. If you have none, name what you produced.
      In team work, separate your part: “Ran the field survey in a team of four.” Leave out client names, prices and unpublished results. Looking careless with secrets costs more than a missing number.
    If your internship was empty: |
      In some internships nobody gives you real work. Do not dress it up. Give it one line and use the space for your final project or a part-time job. Closing the till at a café, planning shifts and training a newcomer are responsibilities, and they say more than twenty days of photocopying at a famous company.
    Strongest line first: |
      The first screening is fast. The eye goes to titles, organisations, dates and the first line of each entry, so do not bury your best result in the third bullet. Two to four bullets per entry are enough.
      Show your CV to a friend for ten seconds and ask what they remember. If it is not what you meant to say, change the order.
  exercise: Pick three lines of your CV. For each, answer “how many, how long, and what happened” from documents you still have.
