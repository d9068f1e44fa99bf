title:
  tr: Liderlik mülakatı
  en: Leadership interview
description:
  tr: Ekip, zor kararlar ve performans
  en: Teams, hard decisions and performance
kinds:
  - story
  - story
  - story
  - story
  - story
questions:
  - id: leadership-1
    topicId: leadership
    tr: Hedefin gerisindeki bir ekibi nasıl toparladınız?
    en: How did you turn around a team that was behind target?
  - id: leadership-2
    topicId: coaching
    tr: Performansı düşük bir çalışanı nasıl yönettiniz?
    en: How did you manage someone who was underperforming?
  - id: leadership-3
    topicId: decision
    tr: Ekibinizin hoşlanmadığı bir kararı nasıl aldınız ve uyguladınız?
    en: How did you make and carry out a decision your team disliked?
  - id: leadership-4
    topicId: conflict
    tr: Ekibinizdeki iki kişi arasındaki çatışmayı nasıl çözdünüz?
    en: How did you resolve a conflict between two people on your team?
  - id: leadership-5
    topicId: persuasion
    tr: Üst yönetimden bütçe ya da kadro onayını nasıl aldınız?
    en: How did you get senior management to approve budget or headcount?
  - id: leadership-6
    topicId: change
    tr: Direnişle karşılanan bir değişimi nasıl yönettiniz?
    en: How did you lead a change that met resistance?
  - id: leadership-7
    topicId: coaching
    tr: Yetiştirip terfiye hazırladığınız birini anlatın.
    en: Tell me about someone you developed for promotion.
  - id: leadership-8
    topicId: leadership
    tr: Kritik bir işi devrettiğiniz bir örnek verin. Nasıl takip ettiniz?
    en: Give an example of delegating critical work. How did you follow it up?
  - id: leadership-9
    topicId: hiring
    tr: Yanlış çıkan bir işe alım kararınızdan sonra ne yaptınız?
    en: What did you do after one of your hires turned out to be wrong?
  - id: leadership-10
    topicId: pressure
    tr: Bir kriz gününde ekibinizi nasıl yönettiniz?
    en: How did you lead your team through a crisis?
  - id: leadership-11
    topicId: persuasion
    tr: Size bağlı olmayan kişileri ortak bir hedefe nasıl yönelttiniz?
    en: How did you align people who did not report to you behind one goal?
  - id: leadership-12
    topicId: cost
    tr: Bütçeniz kesildiğinde neyden vazgeçtiniz, neyi korudunuz?
    en: When your budget was cut, what did you drop and what did you protect?
  - id: leadership-13
    topicId: failure
    tr: Ekibinizin bir başarısızlığında sorumluluğu nasıl üstlendiniz?
    en: How did you take responsibility for a failure of your team?
  - id: leadership-14
    topicId: hiring
    tr: Ayrılmak isteyen kilit bir çalışan için ne yaptınız?
    en: What did you do when a key employee wanted to leave?
  - id: leadership-15
    topicId: leadership
    tr: Şirket stratejisini ekibiniz için ölçülebilir hedeflere nasıl çevirdiniz?
    en: How did you turn company strategy into measurable goals for your team?
