# Model-written and model-labelled stories from private life that use the vocabulary of work.
- language: en
  questionId: competency-1
  expectedFinding: offTopic
  answer: Last spring our flat had a problem, because the old wardrobe took up half of the bedroom. My goal was to finish the project in two weeks on a budget of 8,000 lira. I measured the walls, compared prices at three stores, designed a shelf system and ordered the boards. I built it myself in four evenings. As a result the cost fell from 20,000 to 7,500 lira and we gained 2 square metres.
- language: en
  questionId: competency-6
  expectedFinding: offTopic
  answer: In January my car failed its inspection with 4 faults and I had to fix it within a month. I listed the parts, called five garages, compared their prices and ordered the brake pads online. I changed the lamps myself and booked a new test. The car passed, and the cost came down from 18,000 to 9,000 lira.
- language: tr
  questionId: competency-1
  expectedFinding: noWorkplace
  answer: Geçen ocakta 94 kiloydum ve hedefim altı ayda 80 kiloya inmekti. Bir plan hazırladım, her gün verilerimi uygulamaya girdim, haftalık rapor çıkardım ve sonuçları analiz ettim. Sabahları yürüdüm, şekeri bıraktım. Sonuç olarak 94 kilodan 79 kiloya indim, performansım yüzde 30 arttı.
- language: en
  questionId: competency-1
  expectedFinding: noWorkplace
  answer: Last winter my chess rating was stuck at 1200 and my goal was to reach 1500 within six months. I analysed 200 of my games, built a spreadsheet of my errors, designed a training plan and joined an online club. I reviewed my performance every week. As a result my rating rose from 1200 to 1540.
- language: tr
  questionId: competency-5
  expectedFinding: noWorkplace
  answer: Geçen kış evde çamaşır işi her hafta 6 saat sürüyordu. Hedefim bunu bir ayda yarıya indirmekti. Sepetleri renge göre ayırdım, makineyi gece tarifesine kurdum, ütü istemeyen gömlekler aldım ve dolap için bir sistem kurdum. Sonuçta süre 6 saatten 2 saate indi, elektrik faturası yüzde 15 azaldı.
- language: tr
  questionId: competency-6
  expectedFinding: offTopic
  answer: Nisanda oğlumun bisikleti bozuldu, servis 4 bin lira istedi. Bayrama kadar halletmem gerekiyordu. Videoları izledim, parçaları internetten sipariş ettim, zinciri değiştirdim ve frenleri test ettim. Sonuç olarak maliyet 4 bin liradan 900 liraya düştü.
