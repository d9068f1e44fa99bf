tasks:
  - {
      id: choose-stories,
      route: '/cv?tab=numbers',
      tr: CV’nizden anlatacağınız üç örneği seçin,
      en: Choose three stories from your CV,
    }
  - {
      id: record-introduction,
      route: /academy/8/lesson,
      tr: Bir dakikalık tanıtımınızı kaydedin,
      en: Record your one-minute introduction,
    }
  - {
      id: record-story,
      route: /academy/8/lesson,
      tr: Bir örneği iki dakikada anlatın,
      en: Tell one story in two minutes,
    }
tr:
  title: Video mülakat
  lessonTitle: Karşınızda kimse yokken konuşmak
  sections:
    Nasıl işler: |
      Tek yönlü video mülakatta soru ekranda belirir, kısa bir düşünme süresi verilir ve kayıt başlar. Yanıt süresi çoğunlukla bir ile üç dakika arasındadır. Yeniden çekim hakkı her sistemde yoktur. Kuralları okuyun ve deneme sorusunu mutlaka kullanın. Sorulardan biri İngilizce gelebilir.
      Başınızı sallayan bir dinleyici olmadığı için konuyu uzatmak kolaydır. Süreyi doldurmak zorunda değilsiniz. Sonucu söylediyseniz kaydı bitirin.
    Bir dakikada siz: |
      “Kendinizi tanıtın” sorusuna doğum yerinizle ve kardeş sayınızla başlamayın. Üç şey söyleyin: bugün kim olduğunuz, bunu gösteren en iyi işiniz ve neden bu role başvurduğunuz. Örneğin: “İktisat mezunuyum. Stajımda otuz bayinin satış raporunu tek tabloda topladım. Veriyle çalışmayı orada sevdim, bu yüzden satış analisti rolüne başvuruyorum.”
      Metni ezberlemeyin ve ekrandan okumayın; gözleriniz sizi ele verir. Üç anahtar kelime belirleyin ve her provada cümleleri yeniden kurun.
    Üç hikâye hazırlayın: |
      Yetkinlik soruları genellikle bir sorunu çözdüğünüz, bir anlaşmazlığı yönettiğiniz ya da hata yaptığınız bir anı sorar. Her biri için gerçek bir olay seçin ve STAR sırasıyla anlatın: durum, görev, eylem, sonuç. Durumu iki cümlede bitirin. Sürenin çoğunu kendi yaptıklarınıza ayırın ve mümkünse bir rakamla kapatın.
      Sürekli “biz” derseniz değerlendiren kişi sizin payınızı göremez. Hata sorusunda “fazla mükemmeliyetçiyim” demeyin. Gerçek bir hatayı, nasıl düzelttiğinizi ve o günden beri neyi farklı yaptığınızı anlatın.
    Ses, ışık, kamera: |
      Kamerayı göz hizasına yükseltin, pencereyi karşınıza alın ve bildirimleri kapatın. Kendi görüntünüze değil, merceğe bakın. Anlaşılır ses, şık bir arka plandan daha önemlidir; oda yankı yapıyorsa kulaklık kullanın. O şirkete görüşmeye giderken ne giyecekseniz onu giyin.
      Diliniz sürçerse durun, nefes alın ve cümleyi yeniden söyleyin. Bağlantı koparsa ekran görüntüsü alıp aynı gün işe alım ekibine yazın. Kaydı son akşama bırakmazsanız yeni bağlantı istemeye vaktiniz kalır.
    Canlı görüşmenin farkı: |
      Karşınızda bir insan varsa aynı hazırlık geçerlidir, ama artık soru sorabilirsiniz. Bağlantıyı önceden deneyin, beş dakika erken girin ve ekranda görünen adınızı düzeltin. Anlamadığınız soruyu tekrar ettirmek, yanlış soruya iki dakika yanıt vermekten iyidir. Düşünmeniz gerekiyorsa bunu söyleyip birkaç saniye susun. CV’nizi ve ilanı yanınızda, telefonunuzun internetini de yedekte tutun.
  exercise: Telefonunuzun kamerasıyla tanıtımınızı ve bir hikâyenizi kaydedin. İzlerken “şey” ve “yani” sözlerini sayın, sonra bir kez daha çekin.
en:
  title: The video interview
  lessonTitle: Talking when nobody is there
  sections:
    How it works: |
      In a one-way video interview a question appears, you get a short time to think and the recording starts. Answers are usually limited to between one and three minutes. Not every system allows a retake. Read the rules and always use the practice question. One question may come in another language.
      With no listener nodding along, it is easy to ramble. You do not have to fill the time. Once you have given the result, stop the recording.
    You in one minute: |
      Do not answer “Tell us about yourself” with your birthplace and siblings. Say three things: who you are today, the best work that shows it and why you want this role. For example: “I am an economics graduate. In my internship I merged the sales reports of thirty dealers into one table. That is where I came to like data, so I am applying to be a sales analyst.”
      Do not memorise a script or read from the screen; your eyes give it away. Fix three key words and rebuild the sentences each time.
    Prepare three stories: |
      Competency questions usually ask about a time you solved a problem, handled a disagreement or made a mistake. Pick a real event for each and tell it in STAR order: situation, task, action, result. Finish the situation in two sentences, spend most of the time on what you did and close with a number if you have one.
      If you keep saying “we”, the assessor cannot see your part. For the mistake, skip “I am a perfectionist”. Give a real one, how you fixed it and what you now do differently.
    Sound, light, camera: |
      Raise the camera to eye level, face the window and silence notifications. Look at the lens. Clear sound matters more than a smart background, so use earphones if the room echoes.
      If you stumble, breathe and say the sentence again. If the connection drops, take a screenshot and write to the recruiter that day.
    When it is live: |
      The same preparation applies, but now you can ask questions. Test the link, join five minutes early and fix your display name. Having a question repeated beats answering the wrong one for two minutes. Keep your CV and the posting beside you, and your phone’s data ready as a fallback.
  exercise: Record your introduction and one story with your phone’s camera. Count the filler words as you watch, then record both once more.
