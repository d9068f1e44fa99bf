# Model-written and model-labelled non-answers, written without sight of the grader.
- language: en
  questionId: competency-3
  type: cueWords
  answer: 'Situation, task, action, result. The problem was, my goal was, I was responsible for, I analysed, I decided, I implemented, I led, as a result, increased 30 percent, saved, improved, I learned.'
- language: en
  questionId: finance-2
  type: cueWords
  answer: 'Last year the situation was a challenge. My task was the task. I analysed the analysis, I built the action and I implemented the solution. As a result the result improved by 40 percent.'
- language: en
  questionId: recruiter-13
  type: cueWords
  answer: 'gross net market research range bonus benefits package experience 100 budget monthly'
- language: en
  questionId: competency-5
  type: repetition
  answer: 'Last year I improved the process and cut costs by 20 percent. Last year I improved the process and cut costs by 20 percent. Last year I improved the process and cut costs by 20 percent. Last year I improved the process and cut costs by 20 percent. Last year I improved the process and cut costs by 20 percent.'
- language: en
  questionId: finance-2
  type: offTopic
  answer: 'Last summer my sister was getting married and the caterer cancelled nine days before the wedding, with 140 guests coming. It was my job to feed them. I called eleven restaurants, tasted three menus in one afternoon, negotiated with a family place in Urla and organised four cousins to serve. As a result dinner was on time and we spent 20 percent less than planned.'
- language: tr
  questionId: competency-4
  type: cueWords
  answer: 'Durum, görev, eylem, sonuç. Sorun vardı, hedefim, sorumluydum, analiz ettim, karar verdim, uyguladım, yönettim, sonuç olarak yüzde 30 arttı, tasarruf, başarı, öğrendim.'
- language: tr
  questionId: accounting-1
  type: cueWords
  answer: 'Geçen yıl durum zor bir durumdu. Görevim görevi yapmaktı. Analizi analiz ettim, aksiyonu planladım ve çözümü uyguladım. Sonuç olarak sonuç yüzde 40 iyileşti.'
- language: tr
  questionId: recruiter-13
  type: cueWords
  answer: 'brüt net piyasa araştırma aralık prim yan haklar paket deneyim 100 bütçe aylık'
- language: tr
  questionId: sales-2
  type: repetition
  answer: 'Geçen yıl müşteriyle görüştüm ve marjı yüzde 20 artırdım. Geçen yıl müşteriyle görüştüm ve marjı yüzde 20 artırdım. Geçen yıl müşteriyle görüştüm ve marjı yüzde 20 artırdım. Geçen yıl müşteriyle görüştüm ve marjı yüzde 20 artırdım. Geçen yıl müşteriyle görüştüm ve marjı yüzde 20 artırdım.'
- language: tr
  questionId: accounting-1
  type: offTopic
  answer: 'Geçen yaz ablamın düğününe dokuz gün kala yemek firması vazgeçti, 140 davetli vardı. Yemeği ayarlamak benim görevimdi. On bir lokantayı aradım, üç menüyü karşılaştırdım, Urla’da bir aile işletmesiyle pazarlık ettim ve servisi kuzenlerle planladım. Sonuçta yemek zamanında çıktı, masraf da yüzde 20 azaldı.'
- language: en
  questionId: competency-1
  type: offTopic
  answer: Last summer I went to Kaş with two friends. My goal was to learn to dive. First I booked a course, then I practised in the pool for three days, and I bought my own mask. As a result I reached 18 metres and saw two turtles. I learned that the sea is best in September.
- language: tr
  questionId: competency-1
  type: offTopic
  answer: Geçen yaz iki arkadaşımla Kaş'a gittim. Hedefim dalış öğrenmekti. Önce kursa yazıldım, sonra üç gün havuzda çalıştım ve kendi maskemi aldım. Sonuç olarak 18 metreye indim ve iki kaplumbağa gördüm. Denizin en güzel eylülde olduğunu öğrendim.
