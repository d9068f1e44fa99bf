tasks:
  - {
      id: read-pay-band,
      route: /settings/profile,
      tr: Maaş bandınızı ve kaynağını inceleyin,
      en: Check your pay band and its source,
    }
  - {
      id: calculate-minimum,
      route: /academy/11/lesson,
      tr: Aylık net alt sınırınızı hesaplayın,
      en: Work out your monthly net minimum,
    }
  - {
      id: note-expectation,
      route: '/jobs?stage=applied',
      tr: Ücret beklentinizi bir başvuruya not edin,
      en: Note your pay expectation on an application,
    }
tr:
  title: Brüt, net ve beklenti
  lessonTitle: Hesabınıza ne yatacak?
  sections:
    Brütten nete: |
      Brüt ücret kesintilerden önceki tutardır; net ücret hesabınıza yatandır. Brütten yüzde 14 SGK işçi payı ve yüzde 1 işsizlik sigortası primi kesilir. Kalan tutar üzerinden gelir vergisi, brüt üzerinden de damga vergisi hesaplanır. Ücretin asgari ücrete denk gelen kısmı bu iki vergiden istisnadır.
      Bir rakam duyduğunuzda ilk sorunuz “Brüt mü, net mi?” olsun. Aynı sayı, bu iki durumda çok farklı bir geçim demektir. Tam zamanlı bir işte asgari ücretin altında ödeme yapılamaz.
    Maaş neden yıl içinde düşer: |
      Gelir vergisi yüzde 15 ile başlar. Yıl içinde biriken matrahınız büyüdükçe yüzde 20, yüzde 27 ve daha üst dilimlere geçersiniz. Bu yüzden brüt sözleşmede aralık neti çoğunlukla ocak netinden düşüktür. Hesap her ocakta sıfırlanır ve dilim sınırları her yıl yenilenir.
      Net sözleşmede elinize geçen tutar sabit kalır, dilim farkını işveren üstlenir. İki teklifi ilk ayın maaşıyla değil, on iki ayın toplam netiyle karşılaştırın.
    Paketin geri kalanı: |
      Yemek kartını, servisi ya da yol parasını, sağlık sigortasını, ikramiyeyi ve primi ayrı ayrı sorun. Söylenen rakama bunların dâhil olup olmadığını öğrenin. Hedefe bağlı primi garanti gelir gibi saymayın.
      Zam takvimi de ücretin parçasıdır. Fiyatlar hızla artarken yılda bir zam ile iki zam arasında ciddi fark oluşur. Sonbaharda başlıyorsanız ocak zammından tam yararlanıp yararlanmayacağınızı mutlaka sorun.
    Beklentiniz sorulunca: |
      “Siz ne uygun görürseniz” demeyin. Önce rol için ayrılan aralığı sorun. Rakam vermeniz istenirse araştırdığınız dar bir aralığı, aylık net ve yan haklar hariç olarak söyleyin. Aralığın alt ucu gerçekten kabul edeceğiniz bir tutar olsun, çünkü teklif oradan gelebilir.
      Uygulamadaki bant bir başlangıç noktasıdır; kaynağını okuyun ve aynı işe yeni girmiş iki kişiye danışın. Kendi alt sınırınızı giderlerinizden hesaplayın, fakat görüşmede gerekçe olarak kiranızı değil, piyasayı ve yapabildiğiniz işi gösterin.
    Bordronuzu okuyun: |
      İşe başladıktan sonra her ay bordronuzu isteyin ve saklayın. Brüt ücretin sözleşmeyle, net tutarın da bankaya yatan parayla aynı olduğuna bakın. Ardından e-Devlet’te SGK hizmet dökümünüzü açıp bildirilen kazancı kontrol edin. Ayın ortasında başladıysanız ilk maaşın çalıştığınız gün kadar yatması normaldir. Açıklayamadığınız bir fark görürseniz insan kaynaklarına yazılı olarak sorun.
  exercise: Kira, fatura, yol, yemek ve varsa kredi ödemenizi toplayıp beklenmedik giderler için pay ekleyin. Bu alt sınırı kendinize saklayın.
en:
  title: Gross, net and expectations
  lessonTitle: What will reach your account?
  sections:
    From gross to net: |
      Gross pay is the amount before deductions. Net pay is what reaches your account. Your social security share of 14 percent and unemployment insurance of 1 percent come off the gross. Income tax is calculated on the remainder, and stamp tax on the gross. The part of your pay equal to the minimum wage is exempt from both taxes.
      When you hear a figure, first ask “Gross or net?” The same number means a very different living in each case. A full-time job cannot pay below the minimum wage.
    Why pay falls during the year: |
      Income tax starts at 15 percent. As your taxable income adds up through the year, you move into the 20 percent, 27 percent and higher brackets. On a gross contract, December’s net is therefore usually lower than January’s. The count resets each January, and the bracket limits are renewed every year.
      On a net contract your take-home pay stays level and the employer bears the difference. Compare two offers by twelve months of net pay, never by the first month.
    The rest of the package: |
      Ask separately about the meal card, shuttle or travel allowance, health insurance, extra salaries and bonus. Find out whether the quoted figure includes them. Do not count a target-based bonus as guaranteed income.
      The raise calendar is part of your pay too. When prices rise fast, one raise a year is far from two. If you start in autumn, ask whether you get the full January raise.
    When they ask what you expect: |
      Do not say “Whatever you see fit”. Ask for the role’s range first. If pressed, give a narrow range you have researched, as monthly net without benefits. Make the bottom a figure you would accept, because the offer may land there.
      The band in this app is a starting point: read its source and ask two people who recently took the same job. Argue from the market and your work, not from your rent.
    Read your payslip: |
      Once you start, keep every payslip. Check that the gross matches your contract and the net matches your bank account, then look at the earnings declared in your SGK record on e-Devlet. If you began mid-month, a first salary paid by the day is normal. Ask HR in writing about any other difference.
  exercise: Add up rent, bills, travel, food and any loan payment, plus a margin for surprises. That is your minimum. Keep it to yourself.
