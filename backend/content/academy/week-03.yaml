tasks:
  - {
      id: confirm-target,
      route: /settings/profile,
      tr: Alanınızı ve şehrinizi netleştirin,
      en: Confirm your field and city,
    }
  - {
      id: list-employers,
      route: '/jobs?stage=saved',
      tr: Beş hedef şirketi takibe ekleyin,
      en: Add five target employers to the tracker,
    }
  - {
      id: write-headline,
      route: /academy/3/lesson,
      tr: Profil başlığınızı yeniden yazın,
      en: Rewrite your profile headline,
    }
tr:
  title: Hedefinizi daraltın
  lessonTitle: “Her işi yaparım” hedef değildir
  sections:
    Bir ana rol, bir yedek: |
      Aynı CV ile satışa, insan kaynaklarına ve finansa başvurursanız üçünde de kararsız görünürsünüz. Bir ana rol ve ona komşu bir yedek seçin. Bütçe uzman yardımcılığı ile denetim asistanlığı komşudur; ikisinde de aynı dersleri ve projeleri kanıt gösterebilirsiniz.
      Seçerken unvana değil, sıradan bir iş gününe bakın. Gün tabloların başında mı, telefonda mı, sahada mı geçiyor? Stajda hangi işi yaparken saate bakmadınız? Bu karar ömürlük değil; önümüzdeki dokuz haftanın emeğini tek yöne toplamak için.
    Şirket listenizi dengeleyin: |
      Herkesin bildiği markalara herkes başvurur. Listenize onlardan birkaçını alın, sonra orta ölçekli şirketleri ekleyin. İstanbul Sanayi Odasının İSO 500 listesi, organize sanayi bölgelerinin firma rehberleri ve teknokentlerin şirket sayfaları, adını duymadığınız işverenleri bulmanın kolay yoludur.
      Her şirket için ne sattığını, iş yerinin nerede olduğunu ve yeni mezun alıp almadığını not edin. Başka şehirdeki bir işe başvurmadan önce kirayı araştırın. Taşınamayacağınız bir yer için dört tur görüşmeye girmek yalnızca zaman kaybettirir.
    İlanlar nerede: |
      Kariyer.net ve LinkedIn geniş ilan havuzlarıdır. Youthall gibi siteler staj ve yeni mezun programlarına odaklanır. İŞKUR kaydı ücretsizdir. Üniversitenizin kariyer merkezini ve şirketlerin kendi kariyer sayfalarını da izleyin; bazı ilanlar yalnızca oralarda çıkar. Kamu kadrolarının çoğu KPSS puanı ister ve ayrı bir takvimle ilerler.
      İki ya da üç kaynakta iş alarmı kurun. “Uzman yardımcısı”, “yeni mezun”, “junior” ve “yetiştirilmek üzere” ifadelerini ayrı ayrı aratın, çünkü aynı iş farklı adlarla yayımlanır.
    Çevrenize haber verin: |
      Hedefiniz belli olunca staj sorumlunuza, danışman hocanıza ve sizden önce işe giren arkadaşlarınıza yazın. “Bir şey duyarsan haber ver” cümlesi unutulur. “Bursa’da üretim planlama alanında yeni mezun kadrosu arıyorum” cümlesi ise akılda kalır. Mesaja CV’nizi ekleyin ki iletmek isteyen kişi sizden ayrıca dosya istemek zorunda kalmasın. Kime, ne zaman yazdığınızı not edin.
    Bulunabilir olun: |
      İşe alımcılar profilleri rol ve beceri adıyla arar. Başlığınızda yalnızca “İş arıyor” yazıyorsa o aramalarda öne çıkmazsınız. Bölümünüzü, hedef alanınızı ve gerçekten kullandığınız iki aracı yazın: “Endüstri mühendisi, üretim planlama, Excel ve SQL.” Profilinizdeki tarihler CV’nizle aynı olsun. Küçük bir tutarsızlık bile görüşmenin ilk dakikalarını açıklama yaparak geçirmenize yol açar.
  exercise: Bölümünüzü, hedef rolünüzü ve iki becerinizi içeren tek satırlık bir başlık yazın. Kullandığınız bütün kariyer sitelerine aynısını koyun.
en:
  title: Narrow your target
  lessonTitle: “I will do anything” is not a target
  sections:
    One main role, one fallback: |
      Send the same CV to sales, human resources and finance and you look undecided to all three. Choose one main role and a neighbouring fallback. Junior budget analyst and audit assistant are neighbours: the same courses and projects count as proof for both.
      Judge a role by its ordinary working day. Is it spent in spreadsheets, on the phone or in the field? Which internship task made you forget the clock? This is not a decision for life. It points the next nine weeks of effort in one direction.
    Balance your employer list: |
      Everyone applies to the brands that everyone knows. Keep a few, then add mid-sized companies. The Istanbul Chamber of Industry’s ISO 500 list, the directories of organised industrial zones and the company pages of technology parks are easy ways to find employers you have never heard of.
      For each, note what it sells, where the workplace is and whether it hires graduates. Check rents before applying in another city. Four rounds of interviews for a place you cannot move to are wasted time.
    Where the postings are: |
      Kariyer.net and LinkedIn carry a wide range. Sites such as Youthall focus on internships and graduate programmes. Registering with İŞKUR, the public employment agency, is free. Watch your university’s career centre and company career pages too. Most public-sector posts need a KPSS exam score and follow their own calendar.
      Set alerts on two or three sources. Search separately for “uzman yardımcısı”, “yeni mezun”, “junior” and “yetiştirilmek üzere”, because the same job appears under different names.
    Tell the people you know: |
      Once you have a target, write to your internship supervisor, your adviser and friends who already work. “Let me know if you hear anything” gets forgotten. “I am looking for a graduate role in production planning in Bursa” sticks. Attach your CV so that anyone who wants to forward it can.
    Be findable: |
      Recruiters search profiles by role and skill. A headline that says only “Looking for work” will not stand out in those searches. Give your degree, target field and two tools you really use: “Industrial engineer, production planning, Excel and SQL.” Keep the dates the same as on your CV, or you will spend the first minutes of an interview explaining them.
  exercise: Write a one-line headline with your degree, target role and two skills. Put the same line on every career site you use.
