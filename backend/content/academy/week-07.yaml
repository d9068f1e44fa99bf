tasks:
  - {
      id: track-programmes,
      route: '/jobs?stage=saved',
      tr: Üç programı son tarihiyle kaydedin,
      en: Save three programmes with their deadlines,
    }
  - {
      id: analyse-programme,
      route: /postings/new,
      tr: Bir program ilanını analiz edin,
      en: Analyse one programme’s posting,
    }
  - {
      id: write-motivation,
      route: /academy/7/lesson,
      tr: “Neden biz?” yanıtınızı yazın,
      en: Write your “Why us?” answer,
    }
tr:
  title: Yönetici adayı programları
  lessonTitle: MT programı size göre mi?
  sections:
    Adına değil, içeriğine bakın: |
      Yönetici adayı ya da MT programı, yeni mezunları eğitim ve çoğu zaman bölümler arası rotasyonla yetiştiren bir işe alım yoludur. Bankalarda, holdinglerde, hızlı tüketim, perakende ve telekom şirketlerinde sık görülür. Program size yöneticilik sözü vermez; birçoğu uzman ya da benzeri bir kadroyla biter.
      Her “genç yetenek” ilanı da tam zamanlı iş değildir. Bazıları öğrencilere yönelik uzun dönem stajdır. Sözleşmenin türünü, programın süresini ve bitince hangi kadroya geçileceğini başvurmadan önce öğrenin.
    Rotasyonun bedeli: |
      Rotasyon her zaman genel müdürlükte geçmez. Aylarca şubede, mağazada, fabrikada ya da başka bir şehirde saha satışında çalışabilirsiniz. Bu, işi öğrenmenin iyi bir yoludur; yeter ki bilerek kabul edin. Konaklamayı kimin karşıladığını ve son görev yerinizi kimin seçtiğini öğrenin. Taşınamayacaksanız formda “seyahat engelim yok” kutusunu işaretlemeyin, çünkü konu son görüşmede yeniden açılır.
    Takvimi kaçırmayın: |
      Bu programlar çoğunlukla yılda bir ya da iki kez açılır ve başvuru dönemi birkaç haftada kapanabilir. Hedef şirketinizin geçen yılki duyurusunu bulun, aynı ay için hatırlatıcı kurun ve kariyer sayfasını izleyin.
      Şartları satır satır okuyun. Mezuniyet yılı, en fazla deneyim süresi, İngilizce düzeyi, not ortalaması ve başka şehirde çalışabilme sık rastlanan ölçütlerdir. Erkek adaylardan askerliğin yapılmış ya da belirli bir süre ertelenmiş olması istenebilir. Emin olmadığınız şartı tahmin etmeyin, işe alım ekibine sorun.
    Süreç uzun, kontenjan dar: |
      Tipik sıra şöyledir: başvuru formu, genel yetenek ve İngilizce testi, video mülakat, değerlendirme merkezi, yönetici görüşmesi. Tamamı birkaç ay sürebilir. Başvuran çok, alınan az olduğu için iyi adaylar da elenir.
      Bu yüzden bütün planınızı MT programlarına bağlamayın. Her program başvurusunun yanına bir uzman yardımcılığı başvurusu koyun. Ne istediğinizi biliyorsanız doğrudan o ekipte başlamak, rotasyondan daha hızlı uzmanlaşmanızı sağlayabilir.
    “Neden biz?” sorusu: |
      “Sektör lideri olduğunuz için” yanıtı rakip şirkete de söylenebiliyorsa yanıt değildir. Faaliyet raporunu açın; şirket halka açıksa KAP bildirimlerine bakın. Bir yatırım, ürün ya da pazar seçin. Bunun neden ilginizi çektiğini kendi yaptığınız bir işle bağlayın ve programda hangi bölümü görmek istediğinizi söyleyin.
      Siz de sorun: Önceki dönemin katılımcıları bugün hangi görevlerde? Erken ayrılırsanız eğitim bedeli isteniyor mu?
  exercise: Bir program seçin ve üç cümle yazın. Şirket hakkında doğruladığınız bir bilgi, bununla ilgili bir deneyiminiz ve öğrenmek istediğiniz iş.
en:
  title: Management-trainee programmes
  lessonTitle: Is an MT programme for you?
  sections:
    Look past the name: |
      A management-trainee, or MT, programme hires graduates and develops them through training and, often, rotation between departments. They are common in banks, holding companies, consumer goods, retail and telecoms. A programme does not promise you a manager’s job. Many end in a specialist position.
      Not every “young talent” posting is a full-time job either. Some are long internships for students. Before applying, find out the type of contract, how long the programme lasts and which position follows it.
    What rotation costs: |
      Rotation is not always at head office. You may spend months in a branch, a shop, a factory or field sales in another city. That is a good way to learn, provided you agree to it knowingly. Ask who pays for housing and who picks your final location. If you cannot move, do not say on the form that you can.
    Do not miss the window: |
      Most programmes open once or twice a year, and applications can close within weeks. Find last year’s announcement from your target company, set a reminder for the same month and watch its career page.
      Read the conditions line by line. Graduation year, maximum experience, English level, grade average and willingness to relocate are common criteria. Men may be asked to have completed military service or deferred it for a set period. If a condition is unclear, ask the recruiting team.
    A long process with few seats: |
      The typical order is an application form, aptitude and English tests, a video interview, an assessment centre and a meeting with managers. It can take several months. Many apply and few are hired, so good candidates are rejected too.
      Do not rest your whole plan on these programmes. Match each one with an application for an ordinary junior role. If you already know what you want, starting in that team can build expertise faster than a rotation.
    The “Why us?” question: |
      “Because you lead the sector” is no answer if you could say it to a competitor. Open the annual report and, for a listed company, its KAP disclosures. Pick one investment, product or market. Connect it to something you have done, and say which department you want to see.
      Ask your own questions too. Where are the previous participants now? Must you repay training costs if you leave early?
  exercise: Choose one programme and write three sentences. Give a fact you checked about the company, a related experience of yours and the work you want to learn.
