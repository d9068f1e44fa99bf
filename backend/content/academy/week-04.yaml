tasks:
  - { id: analyse-postings, route: /postings/new, tr: Üç ilanı analiz edin, en: Analyse three postings }
  - {
      id: track-postings,
      route: '/jobs?pane=postings',
      tr: İki ilanı takibe ekleyin,
      en: Add two postings to the tracker,
    }
  - { id: choose-gap, route: /skills, tr: Ortak eksik beceriyi seçin, en: Pick the skill gap they share }
  - {
      id: message-graduate,
      route: /academy/4/lesson,
      tr: Bir mezuna mesaj yazın,
      en: Message one graduate of your school,
    }
tr:
  title: İlanı işveren gibi okuyun
  lessonTitle: Şart mı, tercih mi?
  sections:
    İlanı üçe ayırın: |
      Her ilanda üç tür cümle bulunur. Birincisi eleme şartlarıdır: mezun olunan bölüm, yabancı dil, ikamet, ehliyet, askerlik durumu. İkincisi “tercihen”, “tercih sebebidir” ya da “artıdır” diye işaretlenen isteklerdir. Üçüncüsü “dinamik, sonuç odaklı” gibi hemen her ilana yazılan sıfatlardır.
      Eleme şartlarını karşılıyorsanız tercihlerdeki eksikler yüzünden vazgeçmeyin. İlan, işverenin hayalindeki adayı anlatır; işe giren kişi çoğu zaman listenin tamamını karşılamaz. Sıfatları ise CV’nize kopyalamayın, çünkü kanıtsız sıfat kimseyi ikna etmez.
    Deneyim şartını tartın: |
      “Sıfır ile iki yıl deneyim” yazan ilan size açıktır. “En az bir yıl” diyorsa uzun dönem stajınız ya da yarı zamanlı işinizle şansınızı deneyin, ama stajı tam zamanlı iş gibi göstermeyin. Beş yıl ve ekip yönetimi isteyen ilana harcayacağınız saati başka başvuruya ayırın.
      Asıl bilgi iş tanımındadır. İlk üç madde genellikle gününüzün nasıl geçeceğini söyler. Her birinin yanına kendi geçmişinizden bir örnek yazın. Hiçbirine örnek bulamıyorsanız ya ilan yanlış ya da CV’niz eksik.
    Tekrarlayan eksiği bulun: |
      Tek ilanda geçen bir program o şirketin alışkanlığı olabilir. Üç ilanda da geçiyorsa öğrenmeniz gereken şey odur. Beş kursa birden yazılmayın. Bir beceri seçin, onunla küçük bir iş üretin ve CV’nize o işi yazın. TÜİK verisiyle hazırladığınız bir rapor, görüşmede katılım belgesinden daha çok konuşulur.
      Bildiğiniz bir şeyi ilan başka adla istiyorsa ilanın terimini kullanın. Bilmediğiniz bir şeyi ise eşleşme puanı yükselsin diye eklemeyin.
    İlanın söylemedikleri: |
      İlanların çoğunda ücret yazmaz; bu tek başına kötü işaret değildir. Fakat “yüksek kazanç” deyip sabit maaştan hiç söz etmeyen bir satış ilanı yalnızca prim öneriyor olabilir. “Esnek çalışma saatlerine uyum” ifadesi de size esneklik değil, uzun mesai anlamına gelebilir. Bunları varsaymayın, ilk görüşmede sorun: Sabit ücret var mı, sıradan bir gün kaçta bitiyor, cumartesi çalışılıyor mu?
    İçeriden birine sorun: |
      Okulunuzdan mezun olup o şirkette çalışan birini bulun. İlk mesajda iş ya da referans istemeyin; yanıtlaması kolay bir soru sorun: “Merhaba, aynı bölümden bu yıl mezun oldum. Ekibinizdeki analist ilanına başvuracağım. İlk yılınızda en çok hangi beceriye ihtiyaç duydunuz?” Yanıt gelirse teşekkür edin ve sonucu haber verin. Gelmezse başka birine yazın.
  exercise: Yukarıdaki mesajı kendi bölümünüze ve seçtiğiniz ilana göre değiştirin. Dört cümleyi geçmeden bugün bir mezuna gönderin.
en:
  title: Read a posting like the employer
  lessonTitle: Required or preferred?
  sections:
    Split the posting in three: |
      Every posting has three kinds of sentence. First come the conditions that screen you out: degree, language, residence, driving licence, military status. Second are wishes, marked “preferably”, “tercihen” or “a plus”. Third are adjectives such as “dynamic and results-driven”, which appear almost everywhere.
      If you meet the conditions, do not give up over the wishes. A posting describes an ideal candidate, and the person hired often lacks part of the list. Do not copy the adjectives to your CV. Without proof they persuade nobody.
    Weigh the experience line: |
      “Zero to two years” means you. If it says “at least one year”, try with a long internship or a part-time job, but never present an internship as full-time work. If it wants five years and team leadership, spend that hour on another application.
      The real information is in the duties. The first three usually describe your day. Write an example from your own past beside each. If you find none, either the posting is wrong for you or your CV is incomplete.
    Find the gap that repeats: |
      A tool named in one posting may be that company’s habit. A tool named in all three is what you need to learn. Do not enrol in five courses. Pick one skill, make something small with it and put that on your CV. A report built on public TÜİK data gives an interviewer more to discuss than an attendance certificate.
      If the posting has another name for something you know, use its term. Never add something you do not know to raise a match score.
    What the posting does not say: |
      Most postings give no pay, and that alone is no bad sign. But a sales posting that promises “high earnings” without a base salary may be offering commission only, and “flexible hours” can mean long ones. Ask in the first call: is there a base salary, when does a normal day end, and are Saturdays worked?
    Ask someone inside: |
      Find a graduate of your school who works there. Do not ask for a job in the first message. Ask something easy to answer: “Hello, I graduated from the same department this year. I am applying for the analyst role in your team. Which skill did you need most in your first year?” If they reply, thank them and report back. If not, write to someone else.
  exercise: Adapt the message above to your degree and one posting. Keep it to four sentences and send it today.
