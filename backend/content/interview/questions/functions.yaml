finance:
  - id: finance-1
    topicId: analysis
    tr: Bütçeden büyük bir sapmanın nedenini nasıl buldunuz?
    en: How did you find the cause of a large budget variance?
  - id: finance-2
    topicId: cash
    tr: Nakit akışının sıkıştığı bir dönemde ne yaptınız?
    en: What did you do when cash flow was tight?
  - id: finance-3
    topicId: risk
    tr: Kur ya da enflasyon şokunun etkisini nasıl sınırladınız?
    en: How did you limit the impact of a currency or inflation shock?
  - id: finance-4
    topicId: decision
    tr: Kurduğunuz bir finansal model hangi yatırım kararını değiştirdi?
    en: Which investment decision did one of your financial models change?
  - id: finance-5
    topicId: persuasion
    tr: Bütçe kesintisine karşı çıkan bir yöneticiyi nasıl ikna ettiniz?
    en: How did you convince a manager who opposed a budget cut?
accounting:
  - id: accounting-1
    topicId: improvement
    tr: Ay sonu kapanışını nasıl kısalttınız?
    en: How did you shorten the month-end close?
  - id: accounting-2
    topicId: troubleshooting
    tr: Tutmayan bir mutabakatın kaynağını nasıl buldunuz?
    en: How did you trace a reconciliation that would not balance?
  - id: accounting-3
    topicId: risk
    tr: Bir denetim bulgusunu ya da vergi incelemesini nasıl kapattınız?
    en: How did you close an audit finding or a tax inspection?
  - id: accounting-4
    topicId: change
    tr: Bir mevzuat değişikliğini kayıtlara nasıl uyguladınız?
    en: How did you apply a change in regulation to the books?
  - id: accounting-5
    topicId: integrity
    tr: Doğru bulmadığınız bir kaydı yapmanız istendiğinde ne yaptınız?
    en: What did you do when asked to post an entry you believed was wrong?
sales:
  - id: sales-1
    topicId: growth
    tr: Kapattığınız en zor satışı ilk temastan imzaya kadar anlatın.
    en: Take me through your hardest sale, from first contact to signature.
  - id: sales-2
    topicId: negotiation
    tr: İndirim için bastıran bir müşteriye karşı marjı nasıl korudunuz?
    en: How did you protect margin when a customer pushed for a discount?
  - id: sales-3
    topicId: pressure
    tr: Kotanın gerisinde kaldığınız bir çeyrekte ne yaptınız?
    en: What did you do in a quarter when you were behind quota?
  - id: sales-4
    topicId: customer
    tr: Rakibe geçmek üzere olan bir müşteriyi nasıl tuttunuz?
    en: How did you keep a customer who was about to move to a competitor?
  - id: sales-5
    topicId: cash
    tr: Vadesi geçmiş bir alacağı ilişkiyi bozmadan nasıl tahsil ettiniz?
    en: How did you collect an overdue payment without harming the relationship?
marketing:
  - id: marketing-1
    topicId: growth
    tr: En iyi sonuç veren kampanyanızı nasıl kurguladınız?
    en: How did you design your best-performing campaign?
  - id: marketing-2
    topicId: failure
    tr: Tutmayan bir kampanyada neyi değiştirdiniz?
    en: What did you change in a campaign that was not working?
  - id: marketing-3
    topicId: cost
    tr: Azalan bütçeyi kanallar arasında nasıl dağıttınız?
    en: How did you split a reduced budget across channels?
  - id: marketing-4
    topicId: analysis
    tr: Bir tüketici içgörüsünü nasıl buldunuz ve kullandınız?
    en: How did you find and use a consumer insight?
  - id: marketing-5
    topicId: teamwork
    tr: Bir lansmanda satış ekibini ve ajansı nasıl aynı planda tuttunuz?
    en: How did you keep sales and the agency on one plan during a launch?
hr:
  - id: hr-1
    topicId: hiring
    tr: Aylardır kapanmayan bir pozisyonu nasıl doldurdunuz?
    en: How did you fill a vacancy that had been open for months?
  - id: hr-2
    topicId: analysis
    tr: Çalışan kaybının nedenini nasıl buldunuz, ne yaptınız?
    en: How did you find the cause of employee turnover, and what did you do?
  - id: hr-3
    topicId: conflict
    tr: Bir çalışanla yöneticisi arasındaki anlaşmazlığı nasıl çözdünüz?
    en: How did you resolve a dispute between an employee and their manager?
  - id: hr-4
    topicId: communication
    tr: Beklentinin altında kalan bir zam dönemini çalışanlara nasıl anlattınız?
    en: How did you communicate a pay review that fell short of expectations?
  - id: hr-5
    topicId: change
    tr: Yeni bir performans sistemini nasıl hayata geçirdiniz?
    en: How did you roll out a new performance system?
software:
  - id: software-1
    topicId: incident
    tr: Canlı ortamda çözdüğünüz en ciddi arızayı anlatın.
    en: Describe the most serious production incident you resolved.
  - id: software-2
    topicId: improvement
    tr: Yavaş bir sistemi nasıl hızlandırdınız?
    en: How did you speed up a slow system?
  - id: software-3
    topicId: decision
    tr: Verdiğiniz bir mimari kararı ve elediğiniz seçeneği anlatın.
    en: Describe an architecture decision you made and the option you rejected.
  - id: software-4
    topicId: persuasion
    tr: Teknik borca zaman ayrılması için ekibi nasıl ikna ettiniz?
    en: How did you convince the team to spend time on technical debt?
  - id: software-5
    topicId: conflict
    tr: Kod incelemesinde çıkan bir görüş ayrılığını nasıl çözdünüz?
    en: How did you settle a disagreement in a code review?
data:
  - id: data-1
    topicId: analysis
    tr: Bir iş kararını değiştiren analizinizi anlatın.
    en: Describe an analysis of yours that changed a business decision.
  - id: data-2
    topicId: quality
    tr: Bir veri kalitesi sorununu nasıl yakaladınız ve giderdiniz?
    en: How did you catch and fix a data quality problem?
  - id: data-3
    topicId: troubleshooting
    tr: Canlıda beklenen sonucu vermeyen bir modeli ya da raporu nasıl düzelttiniz?
    en: How did you fix a model or report that did not hold up in production?
  - id: data-4
    topicId: communication
    tr: Yönetimin duymak istemediği bir bulguyu nasıl sundunuz?
    en: How did you present a finding that management did not want to hear?
  - id: data-5
    topicId: improvement
    tr: Elle hazırlanan bir raporu nasıl otomatikleştirdiniz?
    en: How did you automate a report that was built by hand?
it:
  - id: it-1
    topicId: incident
    tr: İşi durduran bir sistem kesintisini nasıl giderdiniz?
    en: How did you resolve an outage that stopped the business?
  - id: it-2
    topicId: risk
    tr: Fark ettiğiniz bir güvenlik açığını nasıl kapattınız?
    en: How did you close a security gap that you discovered?
  - id: it-3
    topicId: change
    tr: Yürüttüğünüz bir sistem geçişini anlatın.
    en: Describe a system migration that you ran.
  - id: it-4
    topicId: cost
    tr: Lisans ya da altyapı maliyetini nasıl düşürdünüz?
    en: How did you reduce licence or infrastructure costs?
  - id: it-5
    topicId: improvement
    tr: Tekrarlayan destek taleplerini nasıl azalttınız?
    en: How did you reduce recurring support tickets?
product:
  - id: product-1
    topicId: decision
    tr: Yol haritasından çıkardığınız bir özelliğe nasıl karar verdiniz?
    en: How did you decide to drop a feature from the roadmap?
  - id: product-2
    topicId: growth
    tr: Fikirden lansmana götürdüğünüz bir ürünü anlatın.
    en: Describe a product that you took from idea to launch.
  - id: product-3
    topicId: pressure
    tr: Takvimin gerisine düşen bir projeyi nasıl toparladınız?
    en: How did you recover a project that had fallen behind schedule?
  - id: product-4
    topicId: conflict
    tr: Zıt şeyler isteyen iki paydaşı nasıl uzlaştırdınız?
    en: How did you reconcile two stakeholders who wanted opposite things?
  - id: product-5
    topicId: analysis
    tr: Kullanıcı verisi hangi varsayımınızı çürüttü, sonra ne yaptınız?
    en: Which assumption did user data disprove, and what did you do next?
design:
  - id: design-1
    topicId: analysis
    tr: Kullanıcı araştırması hangi tasarımınızı değiştirdi?
    en: Which of your designs did user research change?
  - id: design-2
    topicId: persuasion
    tr: Bir tasarım kararını itirazlara karşı nasıl savundunuz?
    en: How did you defend a design decision against objections?
  - id: design-3
    topicId: improvement
    tr: Yeniden tasarladığınız bir akışı ve etkisini anlatın.
    en: Describe a flow that you redesigned and its effect.
  - id: design-4
    topicId: teamwork
    tr: Teknik bir kısıtı yazılım ekibiyle birlikte nasıl aştınız?
    en: How did you work with developers to get around a technical constraint?
  - id: design-5
    topicId: feedback
    tr: Reddedilen bir tasarımınızdan sonra ne yaptınız?
    en: What did you do after one of your designs was rejected?
engineering:
  - id: engineering-1
    topicId: incident
    tr: Üretimi durduran bir arızanın kök nedenini nasıl buldunuz?
    en: How did you find the root cause of a failure that stopped production?
  - id: engineering-2
    topicId: quality
    tr: Fire ya da hata oranını nasıl düşürdünüz?
    en: How did you reduce the scrap or defect rate?
  - id: engineering-3
    topicId: risk
    tr: Fark ettiğiniz bir iş güvenliği riskini nasıl giderdiniz?
    en: How did you remove a safety risk that you noticed?
  - id: engineering-4
    topicId: improvement
    tr: Yatırım yapmadan bir hattın kapasitesini nasıl artırdınız?
    en: How did you raise a line's capacity without new investment?
  - id: engineering-5
    topicId: pressure
    tr: Geciken bir devreye alma işini nasıl yetiştirdiniz?
    en: How did you get a delayed commissioning back on schedule?
supply_chain:
  - id: supply_chain-1
    topicId: incident
    tr: Kritik bir tedarikçi teslimat yapamadığında ne yaptınız?
    en: What did you do when a critical supplier could not deliver?
  - id: supply_chain-2
    topicId: negotiation
    tr: Bir tedarikçinin zam talebini nasıl müzakere ettiniz?
    en: How did you negotiate a supplier's price increase?
  - id: supply_chain-3
    topicId: cost
    tr: Hizmet düzeyini bozmadan stoku nasıl azalttınız?
    en: How did you reduce inventory without hurting service levels?
  - id: supply_chain-4
    topicId: analysis
    tr: Talep tahmininin isabetini nasıl artırdınız?
    en: How did you make the demand forecast more accurate?
  - id: supply_chain-5
    topicId: incident
    tr: Gümrükte ya da yolda takılan bir sevkiyatı nasıl çözdünüz?
    en: How did you free a shipment that was stuck in customs or in transit?
operations:
  - id: operations-1
    topicId: improvement
    tr: Bir süreçteki darboğazı nasıl buldunuz ve giderdiniz?
    en: How did you find and remove a bottleneck in a process?
  - id: operations-2
    topicId: cost
    tr: Bir işletme giderini nasıl düşürdünüz?
    en: How did you cut an operating expense?
  - id: operations-3
    topicId: pressure
    tr: Eksik kadroyla yoğun bir dönemi nasıl yönettiniz?
    en: How did you manage a peak period while short of staff?
  - id: operations-4
    topicId: negotiation
    tr: Sözleşmesine uymayan bir hizmet sağlayıcıyla ne yaptınız?
    en: What did you do about a vendor that was not meeting its contract?
  - id: operations-5
    topicId: change
    tr: Yeni bir prosedürü sahada nasıl benimsettiniz?
    en: How did you get a new procedure adopted on the ground?
customer_service:
  - id: customer_service-1
    topicId: customer
    tr: Çok öfkeli bir müşterinin sorununu nasıl çözdünüz?
    en: How did you solve the problem of a very angry customer?
  - id: customer_service-2
    topicId: communication
    tr: Bir müşteriye hayır demek zorunda kaldığınız bir görüşmeyi anlatın.
    en: Describe a conversation in which you had to tell a customer no.
  - id: customer_service-3
    topicId: troubleshooting
    tr: Tekrarlayan bir şikâyetin kaynağını nasıl ortadan kaldırdınız?
    en: How did you remove the source of a recurring complaint?
  - id: customer_service-4
    topicId: pressure
    tr: Çağrıların birden arttığı bir günü nasıl yönettiniz?
    en: How did you handle a day when call volume spiked?
  - id: customer_service-5
    topicId: improvement
    tr: Memnuniyet puanını ya da çözüm süresini nasıl iyileştirdiniz?
    en: How did you improve the satisfaction score or the resolution time?
legal:
  - id: legal-1
    topicId: negotiation
    tr: Tıkanan bir sözleşme müzakeresini nasıl sonuçlandırdınız?
    en: How did you conclude a contract negotiation that had stalled?
  - id: legal-2
    topicId: risk
    tr: Bir uyum açığını nasıl tespit ettiniz ve kapattınız?
    en: How did you identify and close a compliance gap?
  - id: legal-3
    topicId: decision
    tr: Bir uyuşmazlıkta dava ile sulh arasında nasıl karar verdiniz?
    en: How did you decide between litigation and settlement in a dispute?
  - id: legal-4
    topicId: persuasion
    tr: Riskli bir işte ısrar eden bir birimi nasıl ikna ettiniz?
    en: How did you convince a business unit that insisted on a risky deal?
  - id: legal-5
    topicId: change
    tr: Yeni bir düzenlemeye şirketi nasıl hazırladınız?
    en: How did you prepare the company for a new regulation?
consulting:
  - id: consulting-1
    topicId: problem-solving
    tr: Belirsiz bir müşteri sorusunu nasıl yapılandırıp çözdünüz?
    en: How did you structure and solve an ambiguous client question?
  - id: consulting-2
    topicId: persuasion
    tr: Önerinize inanmayan bir üst yöneticiyi nasıl ikna ettiniz?
    en: How did you convince an executive who doubted your recommendation?
  - id: consulting-3
    topicId: analysis
    tr: Verisi olmayan bir pazarın büyüklüğünü nasıl hesapladınız?
    en: How did you size a market for which there was no data?
  - id: consulting-4
    topicId: change
    tr: Bir önerinizin sunumda kalmayıp uygulanmasını nasıl sağladınız?
    en: How did you get a recommendation off the slides and into practice?
  - id: consulting-5
    topicId: negotiation
    tr: Kapsamı sürekli büyüyen bir projeyi müşteriyle nasıl sınırladınız?
    en: How did you agree limits with a client whose project scope kept growing?
