tasks:
  - {
      id: state-availability,
      route: /academy/9/lesson,
      tr: Ne zaman başlayabileceğinizi netleştirin,
      en: Work out when you can start,
    }
  - {
      id: rehearse-questions,
      route: '/jobs?pane=postings',
      tr: Bir ilanın şartlarına örnek hazırlayın,
      en: Prepare examples for one posting’s requirements,
    }
  - {
      id: note-questions,
      route: '/jobs?stage=applied',
      tr: Soracağınız üç soruyu başvuruya not edin,
      en: Note three questions to ask on an application,
    }
tr:
  title: İK görüşmesi ve askerlik
  lessonTitle: Zor sorulara kısa yanıtlar
  sections:
    İlk arama bir elemedir: |
      İnsan kaynakları ilk görüşmede dört şeyi anlamaya çalışır: rolü biliyor musunuz, şartlarınız uyuyor mu, ne zaman başlayabilirsiniz, ücret beklentiniz bütçeye sığıyor mu? Otobüste yakalandıysanız konuşmayı zorlamayın. Teşekkür edin, aynı gün için bir saat önerin ve arada ilanı yeniden okuyun.
      Okulunuz uzadıysa ya da mezuniyetten beri boşluk varsa nedenini tek cümleyle söyleyin, ardından o sürede ne yaptığınıza geçin. Uzun savunma, konuyu olduğundan büyük gösterir.
    “Deneyiminiz yok” derlerse: |
      Özür dilemeyin ve “çabuk öğrenirim” demekle yetinmeyin. Çabuk öğrendiğiniz bir anı anlatın: neyi bilmiyordunuz, nasıl öğrendiniz, kaç gün sonra işi tek başınıza yaptınız? Bilmediğiniz bir program sorulursa bilmediğinizi söyleyin ve kullandığınız en yakın aracı belirtin. Görüşmeden önce ilandaki her şartın yanına böyle bir örnek yazın; soruların önemli bir kısmı o listeden çıkar.
    Askerlik sorusu: |
      Yükümlüyseniz işverenin asıl merak ettiği, işe girdikten kısa süre sonra ayrılıp ayrılmayacağınızdır. Durumunuzu e-Devlet’teki askerlik durum belgesinden kontrol edin. CV’nize yalnızca “yapıldı”, “muaf” ya da bitiş tarihiyle birlikte “tecilli” yazın. Muafiyetin sağlıkla ilgili gerekçesini CV’de açıklamanız gerekmez.
      7179 sayılı Askeralma Kanunu’na göre hizmet süresi erbaş ve erler için altı ay, yedek subay ve yedek astsubaylar için on iki aydır. Bedelli askerlikte yaklaşık bir aylık temel eğitim vardır. Bedel ve celp tarihleri değişir; güncel bilgiyi Millî Savunma Bakanlığından alın.
      Yanıtınız bir tarih ve bir plan içersin: “Gelecek yılın aralık ayına kadar tecilliyim, bedelli yapmayı planlıyorum.” Karar vermediyseniz vermiş gibi konuşmayın. Yükümlü değilseniz yalnızca başlayabileceğiniz tarihi hazırlayın.
    İşle ilgisi olmayan sorular: |
      Evlilik ya da çocuk planınız, inancınız ve siyasi görüşünüz işi yapıp yapamayacağınızı göstermez. 6701 sayılı Kanun, işe alımda cinsiyet, medeni hâl, din ve siyasi görüş gibi temellerde ayrımcılığı yasaklar. Böyle bir soruda konuyu işe çevirebilirsiniz: “Çalışma saatleri ve seyahat açısından bir engelim yok. Rolün bu konuda özel bir şartı var mı?”
    Siz de sorun: |
      “Sorum yok” demeyin. İlk altı ayda sizden ne beklendiğini, işi kimden öğreneceğinizi ve sürecin sonraki adımını sorun. Ne zaman dönüş yapılacağını öğrenip not edin. Aynı gün iki cümlelik bir teşekkür gönderin; söylenen tarih geçerse bir kez hatırlatın.
  exercise: Başlayabileceğiniz tarihi tek cümleyle yazın. Yükümlüyseniz askerlik belgenize bakın ve CV’nizdeki bilginin belgeyle aynı olduğunu doğrulayın.
en:
  title: The HR call and military service
  lessonTitle: Short answers to hard questions
  sections:
    The first call is a screening: |
      A recruiter wants to learn four things: whether you understand the role, whether you meet its conditions, when you can start and whether your pay expectation fits the budget. If the call catches you on a bus, thank them, offer a time that day and reread the posting in between.
      If your degree ran long or you have a gap since graduating, give the reason in one sentence and move on to what you did with the time. A long defence makes it look bigger.
    If they say you lack experience: |
      Do not apologise, and do not stop at “I learn fast”. Describe a time you did: what you did not know, how you learned it and how soon you worked alone. If asked about a tool you have not used, say so and name the nearest one you have. Prepare such an example for each requirement in the posting.
    The military service question: |
      If you are liable, the employer really wants to know whether you will leave soon after joining. Check your status certificate on e-Devlet. On your CV write only “completed”, “exempt” or “deferred” with the end date. You need not give the medical reason for an exemption there.
      Under Law 7179, service lasts six months for privates and twelve for reserve officers and reserve non-commissioned officers. The paid option, bedelli, involves about a month of basic training. The fee and call-up dates change, so get them from the Ministry of National Defence.
      Answer with a date and a plan: “I am deferred until December next year and plan to take the paid option.” If you have not decided, do not pretend. If you are not liable, just prepare your start date.
    Questions unrelated to the job: |
      Your plans for marriage or children, your faith and your politics do not show whether you can do the work. Law 6701 prohibits discrimination in hiring on grounds that include sex, marital status, religion and political opinion. You can turn such a question back to the job: “Nothing limits my hours or travel. Does the role have a particular requirement there?”
    Ask your own: |
      Never say you have no questions. Ask what is expected in the first six months, who will teach you and what the next step is. Note when they will reply. Send a two-sentence thank-you that day, and one reminder if the date passes.
  exercise: Write your start date in one sentence. If you are liable for service, check that your CV says the same as your status certificate.
