updatedOn: '2027-01-08'
tr:
  summary: Verileriniz Frankfurt’ta saklanır, satılmaz ve işverenlerle paylaşılmaz. Kimlik numarası istemeyiz. Hepsini istediğiniz an dışa aktarabilir veya sildirebilirsiniz.
  sections:
    - heading: Bu metin nedir?
      paragraphs:
        - Yukarıda bilgileri verilen veri sorumlusu, 6698 sayılı Kişisel Verilerin Korunması Kanunu’nun (KVKK) 10. maddesi ve AB Genel Veri Koruma Tüzüğü’nün (GDPR) 13. maddesi uyarınca sizi bu metinle bilgilendirir. Bu bir açık rıza metni değildir; onayınız istenmez.
    - heading: İşlenen veriler
      paragraphs:
        - 'Hesap: e-posta adresiniz, verdiyseniz telefon numaranız ve ayarlarınız. Apple veya Google ile giriş yaptıysanız oradaki kullanıcı numaranız.'
        - 'Kariyer: alanınız, deneyiminiz, şehriniz ve hedefiniz; CV metniniz ve sürümleri; ilanlar, başvurular, beceriler, kariyer defteri, maaş ve teklif bilgileri; profil metinleri; vaka ve mülakat yanıtları; takip ettiğiniz şirketler ve uzman görüşmesi talepleriniz.'
        - 'Ses: sesli mülakatta verdiğiniz yanıtların kaydı. Kayıt yalnızca yazıya dökmek için kullanılır, kimlik tespitinde kullanılmaz.'
        - 'Abonelik: planınız, kullanım sayaçlarınız ve mağazanın işlem numarası. Kart bilgileriniz bize ulaşmaz.'
        - 'İşlem güvenliği: oturum kayıtları ve kötüye kullanımı sınırlamak için IP adresinizin geri çevrilemeyen özeti.'
    - heading: İstemediğimiz veriler
      paragraphs:
        - T.C. kimlik numarası istemeyiz. Yazı alanlarında engeller, yüklediğiniz CV’den kaydetmeden önce sileriz. CV dosyasının kendisini saklamayız.
        - Sağlık, kan grubu, din ve adli sicil gibi özel nitelikli verilere ihtiyacımız yok. Bunları CV’nize ve notlarınıza yazmayın.
    - heading: Amaçlar ve hukuki sebepler
      paragraphs:
        - Hesabınızı açmak, koçluk hizmetini sunmak ve aboneliğinizi yürütmek için verilerinizi sözleşmenin kurulması ve ifası sebebiyle işleriz (KVKK m. 5/2-c, GDPR m. 6/1-b).
        - Hizmeti güvende tutmak ve hataları gidermek için meşru menfaate (KVKK m. 5/2-f, GDPR m. 6/1-f), yetkili makamların taleplerini ve başvurularınızı yanıtlamak için hukuki yükümlülüğe (KVKK m. 5/2-ç, GDPR m. 6/1-c) dayanırız.
        - Puanlar, kademe ve maaş bandı otomatik hesaplanan tahminlerdir. Yalnızca size gösterilir; hakkınızda bir karar alınmasında kullanılmaz.
    - heading: Toplama yöntemi
      paragraphs:
        - Verileri uygulamaya yazdığınızda, dosya yüklediğinizde veya ses kaydettiğinizde elektronik ortamda ve otomatik yollarla toplarız. Giriş ve abonelik bilgileri Apple ile Google’dan da gelebilir. E-posta adresi olmadan hesap açılamaz; diğer verileri vermezseniz yalnızca ilgili özellik çalışmaz.
    - heading: Alıcılar ve yurt dışına aktarım
      paragraphs:
        - Veriler, hizmetin sunulması için Frankfurt’taki (Almanya) barındırma sağlayıcımıza ve e-posta gönderim sağlayıcımıza aktarılır. Bu, KVKK m. 9 kapsamında yurt dışına aktarımdır ve Kişisel Verileri Koruma Kurulu’nun standart sözleşmesine dayanır.
        - Çökme raporları Sentry’nin AB bölgesine gider. Rapor, hatanın türünü, koddaki yerini ve uygulama sürümünü taşır; CV metniniz ve hesap bilgileriniz raporda yer almaz. Ayarlar’dan kapatabilirsiniz.
        - Abonelik satın alırsanız, satın alımı hesabınıza bağlamak için rastgele üretilmiş hesap numaranız Apple’a veya Google’a iletilir. Uzman görüşmesi isterseniz e-posta adresiniz, konunuz ve uygun zamanlarınız görüşmeyi yapacak uzmana iletilir. Kanun zorunlu kıldığında yetkili makamlara bilgi verilir.
    - heading: Saklama süreleri
      paragraphs:
        - Verileriniz hesabınız açık kaldıkça saklanır. Ses kayıtları yazıya döküldükten sonra silinir. Sildiğiniz bir kayıt, geri alınabilmesi ve cihazlarınızın eşitlenmesi için 28 gün tutulur ve ardından bir gün içinde silinir.
        - Hesap silme talebinden 7 gün içinde vazgeçebilirsiniz. Bu sürenin sonunda bütün kayıtlarınız silinir; talepten en geç 30 gün sonra yedeklerde de kalmaz.
    - heading: Haklarınız
      paragraphs:
        - KVKK m. 11 uyarınca verilerinizin işlenip işlenmediğini öğrenebilir, işlenmişse bilgi isteyebilir, işleme amacını ve amaca uygun kullanılıp kullanılmadığını öğrenebilir, yurt içinde ve yurt dışında kimlere aktarıldığını sorabilirsiniz.
        - Eksik veya yanlış verinin düzeltilmesini, verilerinizin silinmesini veya yok edilmesini ve bu işlemlerin alıcılara bildirilmesini isteyebilirsiniz. Yalnızca otomatik analizle aleyhinize çıkan bir sonuca itiraz edebilir, kanuna aykırı işleme yüzünden uğradığınız zararın giderilmesini talep edebilirsiniz.
        - GDPR’ın uygulandığı durumlarda işlemeyi kısıtlama, işlemeye itiraz etme ve verilerinizi taşıma haklarınız da vardır.
    - heading: Başvuru ve şikâyet
      paragraphs:
        - Dışa aktarma ve silme Ayarlar’dadır. Diğer talepleriniz için hesabınıza kayıtlı e-posta adresinden yukarıdaki adrese yazın. En geç 30 gün içinde ücretsiz yanıtlarız.
        - Yanıtı yeterli bulmazsanız Kişisel Verileri Koruma Kurulu’na, AB’de yaşıyorsanız ülkenizin denetim makamına şikâyette bulunabilirsiniz.
en:
  summary: Your data is stored in Frankfurt. It is not sold or shared with employers. We never ask for a national ID number. You can export or delete everything at any time.
  sections:
    - heading: What this notice is
      paragraphs:
        - The data controller named above gives you this notice under article 10 of Turkish Law No. 6698 on the Protection of Personal Data (KVKK) and article 13 of the EU General Data Protection Regulation (GDPR). It is not a consent form, and you are not asked to accept it.
    - heading: Data we process
      paragraphs:
        - 'Account: your e-mail address, your phone number if you give one, and your settings. If you sign in with Apple or Google, your user identifier there.'
        - 'Career: your function, experience, city and target; your CV text and its versions; postings, applications, skills, logbook, pay and offers; profile texts; case and interview answers; followed companies and expert session requests.'
        - 'Voice: recordings of your answers in a voice mock. They are used only for transcription, never to identify you.'
        - 'Subscription: your plan, your usage counters and the store’s transaction identifier. Your card details never reach us.'
        - 'Security: session records and, to limit abuse, a one-way hash of your IP address.'
    - heading: Data we do not want
      paragraphs:
        - We never ask for a national ID number. We block it in text fields and remove it from an uploaded CV before saving. We do not keep the CV file itself.
        - We have no need for special categories of data such as health, blood group, religion or criminal record. Leave them out of your CV and notes.
    - heading: Purposes and legal bases
      paragraphs:
        - We process your data to open your account, coach you and run your subscription, because the contract with you requires it (KVKK art. 5/2-c, GDPR art. 6(1)(b)).
        - We rely on legitimate interest to keep the service secure and fix faults (KVKK art. 5/2-f, GDPR art. 6(1)(f)), and on legal obligation to answer authorities and your own requests (KVKK art. 5/2-ç, GDPR art. 6(1)(c)).
        - Scores, grades and pay bands are automatic estimates. Only you see them, and they are not used to make any decision about you.
    - heading: How we collect it
      paragraphs:
        - We collect data electronically and by automated means when you type it, upload a file or record an answer. Sign-in and subscription details can also come from Apple and Google. An account needs an e-mail address. If you withhold other data, only the feature that needs it is affected.
    - heading: Recipients and transfer abroad
      paragraphs:
        - To provide the service, data goes to our hosting provider in Frankfurt, Germany, and to our e-mail provider. Under KVKK art. 9 this is a transfer abroad, and it rests on the standard contract of the Turkish Personal Data Protection Board.
        - Crash reports go to Sentry’s EU region. A report holds the type of error, its position in the code and the app version, and no CV text or account details. You can turn reports off in Settings.
        - If you subscribe, Apple or Google receives your randomly generated account identifier, which ties the purchase to your account. If you request an expert session, the expert receives your e-mail address, topic and preferred times. We disclose data to authorities where the law requires it.
    - heading: How long we keep it
      paragraphs:
        - We keep your data while your account is open. A recording is deleted once it has been transcribed. A record that you delete is held for 28 days, so that it can be restored and your devices can sync, and is erased within a day after that.
        - You can cancel an account deletion within 7 days. After that all your records are deleted, and they leave the backups no later than 30 days after the request.
    - heading: Your rights
      paragraphs:
        - Under KVKK art. 11 you may learn whether your data is processed, ask for details, learn the purpose and whether the data is used for it, and know who receives it in Türkiye and abroad.
        - You may have incomplete or wrong data corrected, have your data erased or destroyed, and have recipients told of either. You may object to an adverse result that comes solely from automated analysis, and claim compensation for damage caused by unlawful processing.
        - Where the GDPR applies, you may also restrict or object to processing and take your data elsewhere.
    - heading: Requests and complaints
      paragraphs:
        - Export and deletion are in Settings. For anything else, write to the address above from your account’s e-mail address. We answer free of charge within 30 days.
        - If the answer does not satisfy you, you may complain to the Turkish Personal Data Protection Board or, if you live in the EU, to your supervisory authority.
