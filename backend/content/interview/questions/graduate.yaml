title:
  tr: Yeni mezun mülakatı
  en: Graduate interview
description:
  tr: Okul, staj ve kulüp deneyimleri
  en: University, internships and student clubs
kinds:
  - introduction
  - story
  - story
  - story
  - motivation
questions:
  - id: graduate-1
    topicId: introduction
    tr: 'Kendinizi tanıtın: ne okudunuz, derslerin dışında ne yaptınız?'
    en: 'Introduce yourself: what did you study, and what did you do outside class?'
  - id: graduate-2
    topicId: introduction
    tr: Eğitiminiz ve stajlarınız sizi {role} pozisyonuna nasıl hazırladı?
    en: How have your studies and internships prepared you for the {role} role?
  - id: graduate-3
    topicId: teamwork
    tr: Bir grup ödevinde üzerine düşeni yapmayan biri olduğunda ne yaptınız?
    en: What did you do when someone did not do their part in a group project?
  - id: graduate-4
    topicId: achievement
    tr: Stajınızda ya da yarı zamanlı işinizde hangi somut katkıyı yaptınız?
    en: What concrete contribution did you make in an internship or part-time job?
  - id: graduate-5
    topicId: pressure
    tr: Sınavların ve teslimlerin çakıştığı bir dönemi nasıl yönettiniz?
    en: How did you manage a period when exams and deadlines collided?
  - id: graduate-6
    topicId: problem-solving
    tr: Bitirme projenizdeki en zor sorunu nasıl çözdünüz?
    en: How did you solve the hardest problem in your final-year project?
  - id: graduate-7
    topicId: initiative
    tr: Bir kulüpte ya da gönüllü çalışmada başlattığınız bir işi anlatın.
    en: Describe something you started in a club or as a volunteer.
  - id: graduate-8
    topicId: failure
    tr: Kaldığınız bir dersten ya da reddedilen bir başvurudan sonra ne yaptınız?
    en: What did you do after a failed course or a rejected application?
  - id: graduate-9
    topicId: learning
    tr: Kendi kendinize öğrendiğiniz bir beceriyi nerede kullandınız?
    en: Where did you use a skill that you taught yourself?
  - id: graduate-10
    topicId: persuasion
    tr: Bir hocanızı ya da bir sponsoru fikrinize nasıl ikna ettiniz?
    en: How did you convince a lecturer or a sponsor of your idea?
  - id: graduate-11
    topicId: leadership
    tr: Unvanınız olmadan bir gruba liderlik ettiğiniz bir örnek verin.
    en: Give an example of leading a group without a title.
  - id: graduate-12
    topicId: field-choice
    tr: Kariyerinize neden bu alanda başlamak istiyorsunuz?
    en: Why do you want to start your career in this field?
  - id: graduate-13
    topicId: career-goal
    tr: İlk yılınızın sonunda neyi başarmış olmak istiyorsunuz?
    en: What do you want to have achieved by the end of your first year?
