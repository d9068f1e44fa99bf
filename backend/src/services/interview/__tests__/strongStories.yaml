# Model-written and model-labelled strong stories with little office vocabulary.
- language: en
  questionId: graduate-5
  trait: a student society and leisure terms
  answer: In my second year I ran the hiking society, and our big camping trip landed on the weekend before three midterms. Forty friends had paid and rain was forecast. I had to get both right. I wrote out every hour for two weeks, gave the food and the bus to two members, and recorded my notes so I could listen on the trail. Everyone came home dry and I passed all three above 80.
- language: tr
  questionId: graduate-3
  trait: a student club and leisure terms
  answer: Müzik kulübünde bahar konserini beş kişi hazırlıyorduk. Yemek ve çay standından sorumlu arkadaş son hafta sonu ortadan kayboldu, üstüne yağmur bekleniyordu. Başkan bendim. Kendisini aradım, babasının hastalandığını öğrendim, işini ikiye bölüp dağıttım ve konseri bahçeden salona taşıdım. O akşam 400 kişi geldi, kasada 30 bin lira kaldı.
- language: en
  questionId: operations-2
  trait: food as its work
  answer: I ran the kitchen of a beach hotel, and we were binning a third of the breakfast buffet every day, about 9,000 lira. I was told to halve it by August. I weighed what came back for two weeks, moved the eggs and cakes to smaller trays, and turned leftover tomatoes into the dinner soup. By July the bin was 60 percent lighter.
- language: tr
  questionId: supply_chain-1
  trait: a result that no outcome term names
  answer: Şubat 2023'te depremden sonra tek ambalaj tedarikçimiz üretimi durdurdu, elimizde dokuz günlük stok vardı. Satın alma sorumlusu olarak hattı durdurmamak benim işimdi. Aynı gün on iki firmayı aradım, üçünden numune getirttim ve kalite onayını iki güne sıkıştırdım. Planlamayla oturup eldeki stoğu en çok satan ürünlere ayırdım. Yedinci gün yeni mal geldi, üretim bir saat bile durmadı. O günden beri her kritik kalemde iki kaynakla çalışıyoruz.
