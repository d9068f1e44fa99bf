title:
  tr: İK ön görüşmesi
  en: Recruiter screen
description:
  tr: Tanışma, motivasyon ve maaş beklentisi
  en: Introduction, motivation and salary expectation
kinds:
  - introduction
  - motivation
  - story
  - story
  - salary
questions:
  - id: recruiter-1
    topicId: introduction
    tr: Kendinizi ve kariyerinizi iki dakikada anlatın.
    en: Tell me about yourself and your career in two minutes.
  - id: recruiter-2
    topicId: introduction
    tr: Özgeçmişinizi özetler misiniz? Sizi bu role hangi adımlar getirdi?
    en: Walk me through your CV. Which steps brought you to this role?
  - id: recruiter-3
    topicId: introduction
    tr: Diğer adaylar yerine neden sizi {role} olarak işe alalım?
    en: Why should we hire you as {role} over the other candidates?
  - id: recruiter-4
    topicId: motivation
    tr: Neden {role} pozisyonunu ve neden bizim şirketimizi istiyorsunuz?
    en: Why do you want the {role} role, and why at our company?
  - id: recruiter-5
    topicId: job-change
    tr: Neden iş değiştirmek istiyorsunuz?
    en: Why do you want to change jobs?
  - id: recruiter-6
    topicId: career-goal
    tr: Üç yıl sonra hangi işi yapıyor olmak istiyorsunuz?
    en: What work do you want to be doing in three years?
  - id: recruiter-7
    topicId: motivation
    tr: Şirketimiz hakkında ne biliyorsunuz, ilginizi ne çekti?
    en: What do you know about our company, and what caught your interest?
  - id: recruiter-8
    topicId: achievement
    tr: Son işinizde yarattığınız en büyük farkı anlatın.
    en: Describe the biggest difference you made in your last job.
  - id: recruiter-9
    topicId: feedback
    tr: Zayıf bir yönünüzü ve onu gidermek için ne yaptığınızı anlatın.
    en: Name a weakness and tell me what you have done about it.
  - id: recruiter-10
    topicId: achievement
    tr: En güçlü yönünüzü yaşadığınız bir olayla kanıtlayın.
    en: Prove your greatest strength with something that really happened.
  - id: recruiter-11
    topicId: problem-solving
    tr: Son bir yılda işte karşılaştığınız en zor durumu nasıl aştınız?
    en: How did you get through your hardest situation at work in the past year?
  - id: recruiter-12
    topicId: change
    tr: Yeni bir ekibe ya da yöneticiye nasıl uyum sağladınız?
    en: How did you adapt to a new team or a new manager?
  - id: recruiter-13
    topicId: salary
    tr: Maaş beklentiniz nedir?
    en: What is your salary expectation?
  - id: recruiter-14
    topicId: salary
    tr: Hangi ücret ve yan haklarla teklifimize evet dersiniz?
    en: What pay and benefits would make you accept our offer?
