functions: []
entries:
  skill: |
    Lesson planning = Ders planı | lesson plan
    Parent communication = Veli iletişimi | veli ilişkileri, veli görüşmesi
    Project-based learning = Proje tabanlı öğrenme
    Differentiated instruction = Farklılaştırılmış öğretim
    Robotics and coding = Robotik kodlama > robotics
    STEM education = STEM eğitimi | *STEM tabanlı, *STEM odaklı
    Student coaching = Öğrenci koçluğu | eğitim koçluğu
    Psychological counselling = Psikolojik danışmanlık
    Play therapy = Oyun terapisi
    School administration = Okul yöneticiliği
    Montessori
  tool: |
    e-Okul
    MEBBİS
    K12NET
    Google Classroom
    ~Scratch
    Lego Mindstorms
    mBlock
    Tinkercad
  standard: |
    MEB regulations = MEB mevzuatı
    MEB curriculum = MEB müfredatı
    International Baccalaureate = Uluslararası Bakalorya
