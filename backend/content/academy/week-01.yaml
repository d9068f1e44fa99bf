tasks:
  - { id: list-experience, route: /academy/1/lesson, tr: Deneyim dökümünüzü çıkarın, en: List everything you have done }
  - { id: create-cv, route: /cv-import, tr: İlk CV’nizi oluşturun, en: Create your first CV }
  - {
      id: read-ats-score,
      route: '/cv?tab=ats',
      tr: ATS puanınızın gerekçesini okuyun,
      en: Read the reasons for your ATS score,
    }
tr:
  title: İlk CV’nizi yazın
  lessonTitle: Deneyiminiz var, yazmamışsınız
  sections:
    Önce döküm çıkarın: |
      Yeni mezun ilanı açan işveren sizden beş yıllık geçmiş beklemez. Bir işi üstlenip bitirdiğinize dair kanıt arar. Zorunlu staj, bitirme projesi, kulüp görevi, yarı zamanlı kasiyerlik, özel ders ve aile dükkânında geçen yazlar bu kanıtın kendisidir.
      Hepsini bir kâğıda dökün. Her biri için üç soruyu yanıtlayın: Ne zaman yaptım, benim payım neydi, sonunda ne ortaya çıktı? Üçüncü soruya yanıt veremediğiniz maddeyi şimdilik kenara ayırın.
    Tek sayfa, tek sütun: |
      En üste adınızı, şehrinizi, telefonunuzu ve adınızdan oluşan bir e-posta adresini yazın. Ardından eğitim, deneyim, projeler, beceriler ve yabancı dil gelsin. Her bölümde en yeni olan üstte dursun; tarihleri ay ve yıl olarak verin.
      Birçok şirket başvuruları aday takip sistemiyle, yani ATS ile toplar. Bu yazılımlar iki sütunlu şablonları, tabloları ve resim içindeki yazıları yanlış okuyabilir. Sade bir düzen seçin ve dosyayı metni seçilebilen bir PDF olarak kaydedin.
    Eğitim bölümü: |
      Üniversitenizi, bölümünüzü ve mezuniyet tarihinizi yazın. Henüz mezun değilseniz beklenen tarihi belirtin. Aldığınız bütün dersleri sıralamayın; hedeflediğiniz işle ilgili bitirme projesini, değişim programını ya da başarı bursunu tek satırda verin. Tek günlük seminerlerin katılım belgeleri sayfayı doldurur ama beceri göstermez. Yalnızca sonunda sınava girdiğiniz veya bir iş ürettiğiniz eğitimleri bırakın.
    Neyi yazmayacaksınız: |
      T.C. kimlik numarası, açık adres, anne ve baba adı, kan grubu ve din CV’ye girmez. Dosyanın kimlerin eline geçeceğini bilemezsiniz. Fotoğraf zorunlu değildir; ilan istiyorsa sade bir tane ekleyin. Referanslarınızın telefonunu da izin almadan paylaşmayın.
      “Dinamik, takım çalışmasına yatkın, öğrenmeye açık” cümlesini silin. Aynı cümle yüzlerce başvuruda var ve hiçbirini ayırmıyor. Yerine bölümünüzü, en güçlü işinizi ve aradığınız rolü söyleyen iki satır yazın.
    Düzeyinizi dürüst söyleyin: |
      Beceriyi yıldızla değil, kullandığınız yerle anlatın. “Excel: dört yıldız” bir şey söylemez; “Anket verisini Excel’de özet tabloyla çözümledim” söyler. İngilizce için sınav puanınız varsa yılıyla birlikte yazın. Yoksa B1, B2 gibi bir düzey verin ve görüşmenin bir anda İngilizceye dönebileceğini unutmayın.
      Not ortalamanız güçlüyse ya da ilan soruyorsa ekleyin. Değilse o satırı bir projeye ayırın. İlk taslağın kusursuz olması gerekmiyor; bu hafta bitmesi gerekiyor.
  exercise: Yirmi dakika ayırın ve üniversitede üstlendiğiniz en az beş işi tarihleriyle yazın. En güçlü üçünü CV’nize taşıyın.
en:
  title: Write your first CV
  lessonTitle: You have experience. Write it down
  sections:
    Take stock first: |
      An employer who advertises for graduates does not expect five years of history. They want proof that you took something on and finished it. A compulsory internship, a final-year project, a club role, part-time work at a till, tutoring and summers in the family shop are that proof.
      Put them all on paper. Answer three questions for each: when did I do it, what was my part, and what came out of it? If you cannot answer the third, set that item aside for now.
    One page, one column: |
      Start with your name, city, phone number and an e-mail address made of your name. Follow with education, experience, projects, skills and languages. Put the newest item first in each section and give dates as month and year.
      Many companies collect applications in an applicant tracking system, or ATS. This software can misread two-column templates, tables and text inside pictures. Choose a plain layout and save it as a PDF whose text can be selected.
    The education section: |
      Give your university, degree and graduation date, or the expected date. Do not list every course. One line for a relevant final project, exchange or merit scholarship is enough. Attendance certificates from one-day seminars fill the page without showing a skill, so keep only courses that ended in an exam or a piece of work.
    What to leave out: |
      Your national ID number, street address, parents’ names, blood group and religion do not belong on a CV. You cannot know who will end up with the file. A photo is optional; add a plain one if the posting asks. Never share a referee’s number without permission.
      Delete “dynamic team player, eager to learn”. Hundreds of applications say it and it separates none of them. Write two lines that give your degree, your strongest piece of work and the role you want.
    Be honest about your level: |
      Describe a skill by where you used it. “Excel: four stars” says nothing; “Analysed survey data with Excel pivot tables” does. Give a language score with its year, or a level such as B2, and remember that an interview can switch language without warning.
      Include your grade average if it is strong or the posting asks. Otherwise give that line to a project. The first draft need not be perfect. It needs to exist this week.
  exercise: Take twenty minutes and list at least five things you took on at university, with dates. Move the strongest three to your CV.
