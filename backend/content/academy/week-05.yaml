tasks:
  - {
      id: tailor-cv,
      route: '/jobs?pane=postings',
      tr: CV’nizi en çok istediğiniz ilana uyarlayın,
      en: Tailor your CV to your first-choice posting,
    }
  - { id: export-cv, route: /cv, tr: CV’nizi PDF olarak kaydedin, en: Save your CV as a PDF }
  - { id: send-applications, route: '/jobs?stage=saved', tr: Beş başvuru gönderin, en: Send five applications }
  - {
      id: plan-follow-ups,
      route: '/jobs?stage=applied',
      tr: Her başvuruya takip notu yazın,
      en: Add a follow-up note to each application,
    }
tr:
  title: İlk beş başvuru
  lessonTitle: Elli tıklama yerine beş başvuru
  sections:
    Az ama hazırlıklı: |
      Tek tıkla elli ilana başvurmak çalışmış gibi hissettirir, fakat neyin işe yaradığını öğretmez. Bu hafta eleme şartlarını karşıladığınız beş ilan seçin. Biri çok istediğiniz, üçü gerçekçi, biri de şansınızın yüksek olduğu bir iş olsun. Son günü beklemeyin; birçok işveren başvuruları geldikçe inceler.
      En çok istediğiniz ilan için uygulamadaki uyarlamayı kullanın. Diğerlerinde aynı işi elle yapabilirsiniz: özeti role göre değiştirin, ilgili projeyi üste alın ve bildiğiniz becerileri ilandaki adlarıyla yazın.
    Formu ciddiye alın: |
      Başvuru formundaki kısa sorular çoğu zaman filtre olarak kullanılır. Mezuniyet tarihi, dil düzeyi, şehir ve askerlik alanlarını boş bırakmayın ve doğru doldurun. Kariyer sitesindeki profiliniz eskiyse ekteki güncel dosya açılmadan elenebilirsiniz.
      Dosyaya adınızı ve soyadınızı verin. Göndermeden önce telefonda açın; Türkçe karakterleri, telefon numaranızı ve şirket adını kontrol edin. Önceki başvurudan kalan şirket adı, en kolay önlenen ret nedenidir.
    Ön yazı dört cümledir: |
      İlk cümlede hangi role başvurduğunuzu söyleyin. İkincide ilanın en önemli isteğini karşılayan işinizi anlatın. Üçüncüde neden bu şirketi seçtiğinizi, gerçekten bildiğiniz bir ayrıntıyla açıklayın. Dördüncüde ne zaman başlayabileceğinizi yazın. “Köklü firmanızda kendimi geliştirmek istiyorum” cümlesi işverene ne kazanacağını söylemez; çıkarın.
    Kaydedin ve takip edin: |
      Her başvurunun tarihini, gönderdiğiniz CV sürümünü ve ilan metnini saklayın. İlan yayından kalktıktan haftalar sonra aranabilirsiniz. Bir hafta ses çıkmazsa ve muhatabınız belliyse tek bir kısa takip mesajı gönderin. Sessizlik yaygındır ve sizin değerinizi ölçmez. Yine de on beş uygun başvurudan hiç dönüş gelmiyorsa sayıyı artırmadan önce CV’nizi ve hedefinizi gözden geçirin.
      Sizden eğitim, dosya ya da teminat parası isteyen ilandan uzak durun. Banka hesabınızı kullandırmanızı veya e-Devlet şifrenizi isteyen kişi işveren değildir. Böyle bir durumda yazışmayı kesin ve ilanı yayımlandığı siteye bildirin.
    Ulaşılabilir kalın: |
      Başvurudan sonraki haftalarda tanımadığınız numaraları açın ve istenmeyen e-posta klasörüne her gün bakın. Test davetleri çoğu zaman şirketin değil, sınav firmasının adresinden gelir ve bağlantının süresi birkaç günde dolabilir. Kaçırdığınız aramaya aynı gün dönün. Telefonda “Hangi ilandı?” diye sormamak için başvurduğunuz şirketleri ve rolleri takip panosunda güncel tutun; iki dakikalık bu iş ilk izlenimi kurtarır.
  exercise: Beş ilanı son başvuru tarihine göre sıralayın. Her birine takviminizde kırk beş dakika ayırın ve ilkini bugün gönderin.
en:
  title: Your first five applications
  lessonTitle: Five applications beat fifty clicks
  sections:
    Few, but prepared: |
      One-click applying to fifty postings feels like work but teaches you nothing about what succeeds. This week, choose five whose conditions you meet: one you badly want, three realistic ones and one where your chances are high. Do not wait for the closing date. Many employers review applications as they arrive.
      Use the app’s tailoring for your first choice. You can do the same by hand for the rest: adjust the summary, move the relevant project up and call the skills you have by the posting’s names.
    Take the form seriously: |
      The short questions on an application form are often filters. Fill in graduation date, language level, city and military status, and fill them in truthfully. If your profile on the career site is out of date, you can be rejected before anyone opens the attachment.
      Name the file after yourself. Open it on a phone before sending and check the Turkish characters, your number and the company name. A name left over from the last application is the easiest rejection to avoid.
    A cover letter is four sentences: |
      Say which role you are applying for. Describe the piece of work that meets the posting’s main demand. Explain why this company, with a detail you really know. Say when you can start. “I wish to develop myself in your esteemed company” tells the employer nothing about what they gain, so cut it.
    Record and follow up: |
      Keep the date, the CV version and the posting text. The call can come weeks after the posting is taken down. After a silent week, send one short follow-up if you have a contact. Silence is common. Still, if fifteen suitable applications bring nothing, review your CV and target before sending more.
      Stay away from anyone who wants a training fee or a deposit. A person who asks to use your bank account or wants your e-Devlet password is not an employer. Stop replying and report the posting.
    Stay reachable: |
      In the following weeks, answer unknown numbers and check your spam folder daily. Test invitations often come from the test publisher’s address, and the link can expire in days. Return a missed call the same day. Keep your tracker current so that you never have to ask “Which posting was this?”
  exercise: Sort your five postings by closing date. Give each forty-five minutes in your calendar and send the first today.
