title:
  tr: Yetkinlik mülakatı
  en: Competency interview
description:
  tr: 'Çatışma, hata, baskı: geçmişinizden örnekler'
  en: 'Conflict, mistakes, pressure: examples from your past'
kinds:
  - story
  - story
  - story
  - story
  - story
questions:
  - id: competency-1
    topicId: achievement
    tr: İşinizde en çok gurur duyduğunuz sonucu nasıl elde ettiniz?
    en: How did you achieve the result you are most proud of at work?
  - id: competency-2
    topicId: persuasion
    tr: Önerinize karşı çıkan bir yöneticiyi nasıl ikna ettiniz?
    en: How did you win over a manager who opposed your proposal?
  - id: competency-3
    topicId: troubleshooting
    tr: Nedeni belli olmayan bir sorunu nasıl çözdüğünüzü anlatın.
    en: Tell me about a problem you solved when nobody knew its cause.
  - id: competency-4
    topicId: pressure
    tr: Yetişmesi imkânsız görünen bir işi nasıl teslim ettiniz?
    en: How did you deliver work whose deadline looked impossible?
  - id: competency-5
    topicId: improvement
    tr: Kimse istemeden iyileştirdiğiniz bir süreci anlatın.
    en: Describe a process you improved without being asked.
  - id: competency-6
    topicId: conflict
    tr: Bir iş arkadaşınızla yaşadığınız ciddi bir anlaşmazlığı nasıl çözdünüz?
    en: How did you resolve a serious disagreement with a colleague?
  - id: competency-7
    topicId: failure
    tr: Bedeli olan bir hatanızı anlatın. Fark edince ne yaptınız?
    en: Tell me about a mistake that had a cost. What did you do when you noticed?
  - id: competency-8
    topicId: customer
    tr: Kaybetmek üzere olduğunuz bir müşteriyi nasıl geri kazandınız?
    en: How did you win back a customer you were about to lose?
  - id: competency-9
    topicId: decision
    tr: Eksik bilgiyle vermek zorunda kaldığınız bir kararı anlatın.
    en: Describe a decision you had to make with incomplete information.
  - id: competency-10
    topicId: learning
    tr: Kısa sürede öğrenmek zorunda kaldığınız bir konuyu işte nasıl kullandınız?
    en: Tell me about something you had to learn fast and how you put it to work.
  - id: competency-11
    topicId: teamwork
    tr: Öncelikleri farklı bir departmanla ortak bir işi nasıl bitirdiniz?
    en: How did you finish a joint project with a department that had other priorities?
  - id: competency-12
    topicId: feedback
    tr: Aldığınız en sert geri bildirimden sonra neyi değiştirdiniz?
    en: What did you change after the harshest feedback you have received?
  - id: competency-13
    topicId: change
    tr: Planın yarı yolda değiştiği bir projede ne yaptınız?
    en: What did you do when the plan changed halfway through a project?
  - id: competency-14
    topicId: integrity
    tr: Bir kuralı esnetmeniz istendiğinde ne yaptığınızı anlatın.
    en: Tell me about a time you were asked to bend a rule.
  - id: competency-15
    topicId: pressure
    tr: Aynı anda gelen üç acil işten hangisini beklettiniz, sonuç ne oldu?
    en: When several urgent tasks arrived at once, which did you postpone, and what happened?
  - id: competency-16
    topicId: communication
    tr: Karmaşık bir konuyu uzman olmayan birine nasıl anlattınız?
    en: How did you explain a complex subject to someone who was not an expert?
  - id: competency-17
    topicId: failure
    tr: Tutturamadığınız bir hedefi anlatın. Sonrasında ne yaptınız?
    en: Tell me about a target you missed. What did you do next?
  - id: competency-18
    topicId: initiative
    tr: Görev tanımınızda olmadığı hâlde üstlendiğiniz bir işi anlatın.
    en: Describe work you took on although it was outside your job description.
  - id: competency-19
    topicId: analysis
    tr: Verinin ilk fikrinizi değiştirdiği bir örnek verin.
    en: Give an example of data changing your first opinion.
  - id: competency-20
    topicId: communication
    tr: Kötü bir haberi yöneticinize nasıl ilettiniz?
    en: How did you deliver bad news to your manager?
