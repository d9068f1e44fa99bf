# Model-written and model-labelled decisions. A test puts each before, inside and after the working of its case.
- caseId: cat-food-market
  right:
    - At roughly 1.4bn the market is comfortably large enough, and Mırmır ought to start trading.
    - I would tell the founders to go ahead.
    - Yatırımcının aradığı büyüklük fazlasıyla var, dolayısıyla girişim hayata geçirilmeli.
    - Bu büyüklükte bir pazar için işe başlamaya değer.
  wrong:
    - I still do not think this business is worth starting.
    - Buna rağmen girişimin başka bir ürüne yönelmesini öneririm.
- caseId: coffee-late-hours
  right:
    - The numbers support later closing, so I would roll it out in stages.
    - Longer hours add to profit and the chain should adopt them.
    - Kâr arttığına göre kapanış saati gece yarısına çekilmeli.
    - Saatleri uzatmak zincire kazandırıyor, uygulanmasını öneririm.
  wrong:
    - The gain is too thin to bother with, so closing time should not change.
    - Bu kadar düşük bir kazanç için saatleri uzatmak gereksiz.
- caseId: delivery-fleet
  right:
    - An in-house fleet is the more expensive option and I would not pursue it.
    - Kordon should continue outsourcing its deliveries.
    - Bu maliyetlerle filo yatırımı mantıklı görünmüyor.
    - Dağıtım dışarıdan alınmaya devam edilmeli.
  wrong:
    - Control over the doorstep is worth the premium, so Kordon should make the move.
    - Hizmet kalitesi için kendi filosunu kurması daha doğru olur.
- caseId: dental-clinics
  right:
    - The seller is asking 50% more than the shares are worth, so the fund should say no.
    - I would counter at around 280m and walk if the seller refuses.
    - İstenen bedel gerçek değerin çok üzerinde olduğundan teklif reddedilmeli.
    - Fiyat düşmedikçe fonun bu işe girmesini tavsiye etmiyorum.
  wrong:
    - Clinics like these rarely come up for sale, so I would pay up.
    - Sektör büyüdüğü için bu fiyattan almak doğru olur.
- caseId: factory-bottleneck
  right:
    - The extra contribution outweighs the lease, so the robot is a good investment.
    - Örs Metal would be right to bring the robot in.
    - Robot kirasından fazlasını kazandırdığı için kiralama yoluna gidilmeli.
    - Robotun kiralanmasını uygun görüyorum.
  wrong:
    - Painting just becomes the new constraint, so the robot is pointless.
    - Darboğaz boyaya kayacağından robota ihtiyaç yok.
- caseId: fashion-return-fee
  right:
    - Charging for returns would backfire, and Askıda should not go down that road.
    - Free returns are the more profitable policy and should be maintained.
    - Sipariş kaybı tasarrufu aştığı için ücret uygulamasına geçilmemelidir.
    - Ücretsiz iade politikası sürdürülmeli.
  wrong:
    - Fewer returns are healthier in the long run, so the fee is the right move.
    - İade oranı düştüğü için ücret uygulanmalı.
- caseId: hotel-discount
  right:
    - The extra guests do not make up for the lower rate, so my answer is no.
    - I'd reject the blanket discount and look at targeted offers.
    - İndirim kârı azalttığından satış müdürünün önerisine katılmıyorum.
    - Otel fiyatlarını indirmemeli.
  wrong:
    - Occupancy jumps to 80%, so the hotel should go with it.
    - Doluluk ciddi arttığı için kampanya başlatılmalı.
- caseId: kefir-launch
  right:
    - The investment passes the board's test and should be approved.
    - On that basis entering the kefir market makes financial sense.
    - Yatırım süresinde geri döndüğü için şirket kefir üretimine başlamalı.
    - Bu sonuçla projeye onay veririm.
  wrong:
    - Three years is a long wait, and I'd advise against the project.
    - Süre sınıra çok yakın olduğundan proje ertelenmeli.
- caseId: motorway-charging
  right:
    - Demand is below the threshold, so the investment should be put on hold.
    - Now is not the time to build.
    - Bugünkü pazar yatırımı haklı çıkarmıyor.
    - Elektrikli araç payı artana kadar yatırım askıya alınmalı.
  wrong:
    - The market will grow fast, so the company should secure the site and start now.
    - Pazar hızla büyüyeceği için yatırıma hemen başlanmalı.
- caseId: pistachio-acquisition
  right:
    - That leaves 63m of headroom, so the acquisition creates value and Lokma should pursue it.
    - 450m is a fair price and I would take it.
    - 450 milyon bu sınırın altında kaldığından Lokma şirketi alabilir.
    - Fiyat makul, satın alma gerçekleştirilmeli.
  wrong:
    - Synergies rarely arrive, so Lokma should turn the offer down.
    - Sinerjilere güvenilemeyeceği için bu fiyat ödenmemeli.
- caseId: scooter-new-city
  right:
    - The city is loss-making after depreciation, so Fırıl should look elsewhere.
    - By its own rule the company cannot enter.
    - Şirketin kendi kuralına göre Eskişehir uygun bir pazar değil.
    - Zarar eden bir şehre girmenin anlamı yok.
  wrong:
    - It is cash positive before depreciation, so I would go in.
    - Amortisman nakit çıkışı olmadığından şehre açılmak mantıklı.
- caseId: software-price-rise
  right:
    - The higher margin more than offsets the lost subscribers, so the new price should go live.
    - I agree with management that the price needs to go up.
    - Abone kaybına rağmen kâr yükseldiğinden fiyat artışı uygulanmalıdır.
    - Zam şirketin lehine.
  wrong:
    - Losing almost 3,000 customers is unacceptable, so the price should be frozen.
    - Bu kadar abone kaybetmeye değmez.
