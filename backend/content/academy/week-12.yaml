tasks:
  - {
      id: write-offer-reply,
      route: /academy/12/lesson,
      tr: Teklif yanıtınızın taslağını yazın,
      en: Draft your reply to an offer,
    }
  - {
      id: review-pipeline,
      route: '/jobs?stage=applied',
      tr: Açık başvurularınızı güncelleyin,
      en: Update your open applications,
    }
  - { id: update-skills, route: /skills, tr: Kapattığınız eksikleri işaretleyin, en: Mark the gaps you have closed }
  - { id: log-progress, route: /logbook, tr: Öğrendiklerinizi deftere yazın, en: Add what you learned to your logbook }
tr:
  title: İlk teklif
  lessonTitle: İmzalamadan önce okuyun
  sections:
    Yazılı isteyin: |
      Telefonda teklif alınca teşekkür edin, ayrıntıları e-postayla isteyin ve yanıt için iki üç iş günü rica edin. Yazıda unvan, çalışma yeri, başlangıç tarihi, ücretin brüt mü net mi olduğu, yan haklar ve zam dönemi bulunsun. Yazılı teklif gelmeden diğer görüşmelerinizi kapatmayın.
    Bir kez, gerekçeyle isteyin: |
      Toplu alım programlarında ücret çoğu zaman herkes için aynıdır. Tek kişilik kadrolarda daha fazla esneklik olabilir. İsteğinizi tek mesajda söyleyin: “Teklif için teşekkür ederim, ekibe katılmak istiyorum. Stajımda aynı raporları hazırladığım için kısa sürede katkı verebilirim. Ücreti şu tutara çıkarmanız mümkün mü?”
      Yanıt hayırsa altıncı ayda yazılı bir ücret değerlendirmesi isteyin. Elinizde olmayan bir teklifi varmış gibi göstermeyin. Karar verirken yöneticinizi, öğreneceğiniz işi ve yolda geçecek süreyi de tartın.
    Sözleşmede bakılacaklar: |
      4857 sayılı İş Kanunu’na göre deneme süresi en çok iki aydır; toplu iş sözleşmesiyle dört aya uzatılabilir. Deneme süresinde de ücretiniz ödenir ve sigortanız ilk günden başlar. Genel haftalık çalışma süresi en çok kırk beş saattir. Yıllık ücretli izin bir yılı doldurunca doğar ve ilk yıllarda en az on dört gündür.
      Fazla mesai, cezai şart, eğitim bedeli ve rekabet yasağı maddelerini özellikle okuyun. Boş kâğıda, senede ya da tarihsiz istifa dilekçesine imza atmayın. Ücretin bir kısmını elden ödeme önerisi, emeklilik ve işsizlik haklarınızı azaltır. Bu ders genel bilgidir; anlamadığınız maddeyi bir avukata ya da ALO 170 hattına sorun. İşe başlayınca sigorta girişinizi e-Devlet’ten kontrol edin.
    Kararınızı bildirin: |
      Kabul ediyorsanız unvanı, ücreti ve başlangıç tarihini tekrar eden kısa bir e-posta gönderin. Sözleşmeyi imzaladıktan sonra bir kopyasını alın ve süreci devam eden diğer şirketlere haber verin. Reddediyorsanız ortadan kaybolmayın; teşekkür edip kararınızı iki cümleyle açıklayın. Aynı işe alımcıyla birkaç yıl sonra başka bir şirkette, daha çok istediğiniz bir rol için karşılaşabilirsiniz.
    Teklif henüz gelmediyse: |
      On iki hafta bir çalışma planıdır, garanti değildir. Nerede takıldığınıza bakın. Hiç aranmıyorsanız CV’ye ve ilan seçimine dönün. Testte eleniyorsanız altıncı haftayı, görüşmede eleniyorsanız sekizinci ve dokuzuncu haftayı tekrarlayın. Son turlara kalıyorsanız yönteminiz çalışıyor demektir; haftada beş özenli başvuruyla devam edin.
  exercise: Teşekkür, tek bir gerekçe ve tek bir istek içeren yanıt taslağınızı şimdi yazın. Teklif geldiğinde yalnızca rakamı doldurursunuz.
en:
  title: Your first offer
  lessonTitle: Read before you sign
  sections:
    Get it in writing: |
      When an offer comes by phone, say thank you, ask for the details by e-mail and request two or three working days to reply. The text should give the title, workplace, start date, whether pay is gross or net, the benefits and the raise period. Keep your other interviews going until it arrives.
    Ask once, with a reason: |
      In cohort programmes, pay is often the same for everyone. A single vacancy may have more room. Make your request in one message: “Thank you for the offer. I want to join the team. I prepared the same reports in my internship, so I can contribute quickly. Could you raise the salary to this amount?”
      If the answer is no, ask for a written pay review at six months. Never claim an offer you do not have. Weigh the manager, what you will learn and the commute as well.
    What to check in the contract: |
      Under Labour Law 4857, probation lasts at most two months, or four under a collective agreement. You are paid during probation and insured from the first day. The general working week is at most forty-five hours. Paid annual leave begins after one full year and is at least fourteen days in the early years.
      Read the clauses on overtime, penalties, training costs and non-competition closely. Never sign a blank page, a promissory note or an undated resignation. Taking part of your pay in undeclared cash reduces your pension and unemployment rights. This lesson is general information; take unclear clauses to a lawyer or the ALO 170 helpline. Once you start, check your insurance registration on e-Devlet.
    Give your answer: |
      If you accept, send a short e-mail that repeats the title, pay and start date. Keep a copy of the signed contract and tell the other companies. If you decline, do not vanish: thank them and explain in two sentences. You may meet the same recruiter again for a role you want more.
    If no offer has come yet: |
      Twelve weeks is a plan, not a guarantee. Look at where you stall. If nobody calls, return to your CV and choice of postings. If tests stop you, repeat week six; if interviews do, weeks eight and nine. If you reach final rounds, your method works. Keep sending five careful applications a week.
  exercise: Draft a reply now with a thank-you, one reason and one request. When the offer comes, you only fill in the figure.
