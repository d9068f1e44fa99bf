tasks:
  - {
      id: solve-examples,
      route: /academy/6/lesson,
      tr: Dersteki örnek soruları çözün,
      en: Solve the lesson’s sample questions,
    }
  - {
      id: take-timed-test,
      route: /academy/6/lesson,
      tr: Süre tutarak iki deneme çözün,
      en: Take two timed practice tests,
    }
  - {
      id: add-test-gap,
      route: /skills,
      tr: En zayıf soru türünü eksiklere ekleyin,
      en: Add your weakest question type as a gap,
    }
tr:
  title: Genel yetenek testleri
  lessonTitle: Rakibiniz soru değil, süre
  sections:
    Sizi ne bekliyor: |
      Bankalar, denetim şirketleri ve büyük gruplar çok sayıda başvuruyu azaltmak için çevrim içi test kullanır. Genellikle sayısal, sözel ve şekil sorularıyla karşılaşırsınız; yanına İngilizce sınavı ve kişilik envanteri eklenebilir. Ortak bir geçme puanı yoktur, eşiği her işveren kendi belirler.
      Davet e-postasını sonuna kadar okuyun. Süreyi, hesap makinesine izin olup olmadığını, soruya geri dönülüp dönülemediğini ve yanlışların puan götürüp götürmediğini öğrenin. Tahmin yürütüp yürütmeyeceğinize bu kurallara göre karar verin.
    Üç örnek soru: |
      Bir: Bir ürünün fiyatı önce yüzde yirmi artıyor, sonra yüzde yirmi düşüyor. Son fiyat ilk fiyata göre nasıl değişmiştir?
      İki: 3, 5, 9, 17, 33 dizisinde sıradaki sayı kaçtır?
      Üç: Bütün analistler Excel biliyor. Excel bilenlerin bazıları SQL de biliyor. “Bazı analistler SQL biliyor” yargısı doğru mu, yanlış mı, yoksa bu bilgilerle söylenemez mi?
    Yanıtlar ve tuzaklar: |
      İlkinde fiyat yüzde dört düşer: 100 önce 120, sonra 96 olur. Yüzde sorularına yüzle başlayın. İkincide farklar ikiye katlanır, yanıt 65 olur. Dizilerde önce farklara bakın. Üçüncünün yanıtı “söylenemez”, çünkü SQL bilenlerin arasında hiç analist olmayabilir. Sözel sorularda yalnızca metnin verdiği bilgiyi kullanın.
      Şekil sorularında her seferinde tek özelliği izleyin: önce sayı, sonra yön, sonra renk. Hepsine birden bakmak zaman kaybettirir.
    İngilizce sınavı: |
      İngilizce bölümünde çoğunlukla dil bilgisi, kelime ve okuduğunu anlama ölçülür; bazı işverenler dinleme ve konuşma da ekler. Bir haftada düzey atlayamazsınız ama hız kazanabilirsiniz. Her gün bir ekonomi haberini süre tutarak okuyun ve iki cümleyle özetleyin. Uzun parçalarda önce soruyu, sonra metni okuyun. Bilmediğiniz tek bir kelimeye takılmayın; cümlenin geri kalanı çoğu zaman yeter.
    Nasıl çalışılır: |
      ÖSYM’nin yayımladığı ALES soruları sayısal ve sözel akıl yürütme için iyi alıştırmadır. Testi hazırlayan firmanın örnek soruları varsa önce onları çözün. Her yanlışın nedenini yazın: bilgi eksiği mi, dikkatsizlik mi, süre mi? Ertesi gün yalnızca en sık çıkan nedene çalışın.
      Sınava bilgisayardan, sessiz bir odada girin. Bir soru ortalama sürenin iki katını aldıysa geçin. Testi başkasına çözdürmeyin; bazı işverenler gözetim altında yeniden uygular. Kişilik envanterinde ise ideal adayı oynamayın, çünkü yanıtlarınız görüşmede karşınıza çıkabilir.
  exercise: Yirmi soruyu yirmi dakikada çözün ve yanlışlarınızı türüne göre ayırın. İki gün sonra yeni yirmi soruyla tekrarlayıp sonuçları karşılaştırın.
en:
  title: Aptitude tests
  lessonTitle: Your opponent is the clock
  sections:
    What to expect: |
      Banks, audit firms and large groups use online tests to thin out big applicant pools. Expect numerical, verbal and abstract questions, sometimes with an English exam and a personality inventory. There is no common pass mark. Each employer sets its own.
      Read the invitation to the end. Find out the time limit, whether a calculator is allowed, whether you can go back and whether wrong answers cost points. Those rules decide whether you should guess.
    Three sample questions: |
      One: a price rises by twenty percent, then falls by twenty percent. How does the final price compare with the first?
      Two: what comes next in 3, 5, 9, 17, 33?
      Three: all analysts know Excel. Some people who know Excel also know SQL. Is “some analysts know SQL” true, false or impossible to say?
    Answers and traps: |
      The price falls by four percent: 100 becomes 120, then 96. Start percentage questions from a hundred. In the series the differences double, so the answer is 65. Always look at differences first. The third is impossible to say, because the people who know SQL may include no analyst. In verbal questions, use only what the text gives you.
      With shapes, follow one feature at a time: number, then direction, then shading. Watching all of them at once wastes time.
    The English exam: |
      It usually covers grammar, vocabulary and reading, and some employers add listening and speaking. You cannot gain a level in a week, but you can gain speed. Read one business article a day against the clock and sum it up in two sentences. With long passages, read the question first.
    How to practise: |
      The ALES questions that ÖSYM publishes are good practice for numerical and verbal reasoning in Turkish. If the test’s publisher offers samples, do those first. Write down the cause of each mistake: knowledge, carelessness or time. The next day, work only on the most frequent cause.
      Sit the test at a computer in a quiet room. Move on when a question has taken twice the average time. Do not have someone else take it; some employers retest under supervision. In a personality inventory, do not act the ideal candidate, because your answers can come up in the interview.
  exercise: Do twenty questions in twenty minutes and sort your mistakes by type. Repeat with twenty new ones two days later and compare.
