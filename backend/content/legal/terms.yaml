updatedOn: '2027-01-08'
tr:
  summary: Kerteriz bir kariyer koçudur; iş, mülakat veya maaş garantisi vermez. Yazdıklarınız sizindir. Aboneliğinizi istediğiniz an iptal edebilirsiniz.
  sections:
    - heading: Taraflar ve hizmet
      paragraphs:
        - Bu koşullar, yukarıda bilgileri verilen hizmet sağlayıcı ile Kerteriz’de hesap açan siz arasında geçerlidir.
        - Kerteriz CV, başvuru, mülakat ve teklif hazırlığında size yol gösterir. İlan yayımlamaz, sizin adınıza başvurmaz ve işe yerleştirmeye aracılık etmez.
    - heading: Hesabınız
      paragraphs:
        - Hesap açmak için 18 yaşını doldurmuş olmanız gerekir. Hesap kişiseldir. E-posta adresinizin ve giriş kodlarınızın güvenliğinden siz sorumlusunuz.
    - heading: Planlar ve ödeme
      paragraphs:
        - Standart ve Pro aylık, Premium yıllık aboneliktir. Kapsam, aylık sınırlar ve fiyat satın almadan önce Plan ekranında gösterilir. Ödemeyi App Store veya Google Play alır. Abonelik, siz iptal edene kadar aynı süreyle yenilenir.
        - Aylık sayaçlar her ayın 1’inde Türkiye saatiyle sıfırlanır. Kullanılmayan haklar sonraki aya devretmez. Hata veren veya zaman aşımına uğrayan işlem hakkınızdan düşmez.
    - heading: İptal ve iade
      paragraphs:
        - Aboneliği satın aldığınız mağazadan istediğiniz an iptal edebilirsiniz. Yeni dönem ücretinin alınmaması için yenilemeden en az 24 saat önce iptal edin. Planınız ödediğiniz dönemin sonuna kadar sürer; kayıtlı sonuçlarınızı sonrasında da okuyabilirsiniz.
        - İade talepleri mağazaya iletilir. Uygulamayı kaldırmak veya hesabı silmek aboneliği iptal etmez. Tüketici mevzuatından doğan haklarınız saklıdır.
    - heading: Uzman görüşmesi
      paragraphs:
        - Premium, her abonelik yılında bir uzman görüşmesi içerir. Başlamadan iptal ettiğiniz görüşme hakkınızdan düşmez. Kullanılmayan görüşme sonraki yıla devretmez.
    - heading: Tahminler ve öneriler
      paragraphs:
        - Puanlar, kademeler, maaş bantları ve net ücret hesapları tahmindir; hukuki, mali veya yatırım danışmanlığı değildir. Şirket sinyalleri kaynağından aktarılır; karar vermeden önce kaynağı okuyun.
        - İşverene gönderdiğiniz her metnin doğruluğundan siz sorumlusunuz. Göndermeden önce okuyun.
    - heading: İçeriğiniz ve kullanım kuralları
      paragraphs:
        - CV’niz ve yazdıklarınız size aittir. Bunları yalnızca size hizmet vermek için işleriz. Koçun sizin için hazırladığı metinleri dilediğiniz gibi kullanabilirsiniz.
        - Başkasının verisini izinsiz yükleyemez, plan sınırlarını aşmaya çalışamaz, hizmeti aksatamaz ve eğitim içeriklerini çoğaltıp satamazsınız. İhlal halinde, gerekçesini bildirerek hesabınızı kapatabiliriz.
    - heading: Sorumluluk ve değişiklikler
      paragraphs:
        - Hizmet bakım veya arıza nedeniyle kesintiye uğrayabilir. İşverenlerin kararlarından sorumlu değiliz. Kast ve ağır kusurdan doğan sorumluluğumuz saklıdır.
        - Bu koşullardaki önemli değişiklikleri yürürlüğe girmeden önce bildiririz. Hesabınızı istediğiniz an Ayarlar’dan sildirebilirsiniz.
    - heading: Uyuşmazlıklar
      paragraphs:
        - Bu koşullara Türk hukuku uygulanır. Yerleşim yerinizdeki tüketici hakem heyetine veya tüketici mahkemesine başvurabilirsiniz.
en:
  summary: Kerteriz is a career coach. It does not guarantee a job, an interview or a salary. What you write is yours. You can cancel a subscription at any time.
  sections:
    - heading: The parties and the service
      paragraphs:
        - These terms apply between the service provider named above and you, the holder of a Kerteriz account.
        - Kerteriz helps you prepare CVs, applications, interviews and offers. It does not list jobs, apply for you or act as an employment agency.
    - heading: Your account
      paragraphs:
        - You must be at least 18 to open an account. The account is personal. You are responsible for keeping your mailbox and sign-in codes safe.
    - heading: Plans and payment
      paragraphs:
        - Standard and Pro are monthly subscriptions, and Premium is annual. The Plan screen shows the features, monthly limits and price before you buy. The App Store or Google Play takes the payment. A subscription renews for the same period until you cancel it.
        - Monthly counters reset on the 1st, Türkiye time. Unused allowances do not carry over. An action that fails or times out is not counted.
    - heading: Cancellation and refunds
      paragraphs:
        - You can cancel at any time in the store where you subscribed. Cancel at least 24 hours before renewal to avoid the next charge. Your plan lasts to the end of the paid period, and your saved results stay readable afterwards.
        - Refund requests go to the store. Removing the app or deleting your account does not cancel a subscription. Your statutory consumer rights are unaffected.
    - heading: Expert session
      paragraphs:
        - Premium includes one expert session per subscription year. A session that you cancel before it starts is not counted. An unused session does not carry over.
    - heading: Estimates and suggestions
      paragraphs:
        - Scores, grades, pay bands and net pay figures are estimates, not legal, tax or investment advice. Company signals are quoted from their source; read the source before you decide.
        - You are responsible for the accuracy of anything you send to an employer. Read it first.
    - heading: Your content and acceptable use
      paragraphs:
        - Your CV and whatever you write belong to you. We process them only to serve you. You may use the texts that the coach prepares for you as you wish.
        - You may not upload another person’s data without permission, try to bypass plan limits, disrupt the service, or copy and sell its learning content. If you do, we may close your account and will tell you why.
    - heading: Liability and changes
      paragraphs:
        - Maintenance or faults can interrupt the service. We are not responsible for employers’ decisions. Nothing here limits our liability for intent or gross negligence.
        - We announce material changes to these terms before they take effect. You can have your account deleted from Settings at any time.
    - heading: Disputes
      paragraphs:
        - Turkish law governs these terms. You may apply to the consumer arbitration committee or consumer court where you live.
