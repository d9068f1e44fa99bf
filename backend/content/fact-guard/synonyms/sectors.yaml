# The vocabulary of trades and sectors, in the format of common.yaml.

# Health
- vital signs, vitals, yaşamsal bulgu, vital bulgu, hayati bulgu
- outpatient, ambulatory, ayakta tedavi, poliklinik
- inpatient, hospitalised, yatan hasta
- surgery, surgical, ameliyat, cerrahi
- emergency room, emergency department, acil servis
- admit, admission, intake, yatış, kabul
- discharge, taburcu
- prescription, reçete
- dispense, fill, hand out
- vaccine, vaccinate, vaccination, immunisation, aşı, aşılamak
- dressing, wound care, pansuman, yara bakımı
- tahlil, tetkik, analiz, test
- diagnosis, tanı, teşhis
- physiotherapy, physical therapy, fizyoterapi, fizik tedavi
- diet, dietary, nutrition, diyet, beslenme
- seans, oturum, session
- sterilise, disinfect, sanitise, sterilize, sterilizasyon, dezenfekte, dezenfeksiyon
- medical, clinical, tıbbi, medikal

# Education
- lesson, class, ders
- lecture > lesson, class
- grade, mark, score, assess, notlandırmak, puanlamak, değerlendirmek
- high school, secondary school, lise, ortaöğretim
- primary school, elementary school, ilkokul
- preschool, kindergarten, nursery, anaokulu, okul öncesi
- essay, paper, kompozisyon
- worksheet, handout, çalışma kağıdı, çalışma yaprağı
- one on one, one to one, individual, individually, personal, bire bir, birebir, bireysel, kişisel
- adult, yetişkin, erişkin
- scholarship, bursary, burs
- literature, literatür, alanyazın

# Hospitality and retail
- reception, front desk, front office, resepsiyon, ön büro, danışma
- greet, welcome, receive, karşılamak, ağırlamak
- cook, prepare, pişirmek, hazırlamak
- meal, dish, yemek, öğün
- drink, beverage, içecek
- restaurant, restoran, lokanta
- cafe, coffee shop, kafe
- banquet, ziyafet, banket
- tour, excursion, tur, gezi
- recipe, tarif, reçete
- exchange, swap, replacement, değişim
- clothing, apparel, garment, clothes, giyim, konfeksiyon, kıyafet, giysi
- grocery, supermarket, market, süpermarket
- merchandise, goods, stock
- footfall, foot traffic, store traffic
- promotion, campaign, promosyon, kampanya
- assortment, range, selection, ürün gamı, ürün yelpazesi

# Law, insurance and banking
- law, legal, hukuk, hukuki, hukuksal
- hearing, duruşma, celse
- petition, pleading, dilekçe
- opinion, memo, memoranda, memorandum, görüş, mütalaa
- notice, ihtar, ihtarname
- clause, provision, madde, hüküm
- müvekkil, client
- breach, violation, infringement, ihlal, aykırılık
- permit, permission, izin
- claim, damage, hasar
- insured, policyholder, sigortalı
- collateral, guarantee, teminat, güvence
- deposit, mevduat
- transfer, wire, remittance, havale
- mortgage, home loan, housing loan, konut kredisi
- instalment, installment, taksit
- currency, fx, foreign exchange, exchange rate, döviz, kur
- valuation, valued, appraise, appraisal, değerleme, ekspertiz
- property, real estate, gayrimenkul, emlak, taşınmaz, mülk
- apartment, flat, daire
- tenant, renter, kiracı
- suspicious, suspect, şüpheli, kuşkulu
- unpaid, outstanding, delinquent, overdue, arrears
- donation, fundraising, bağış
- grant, subsidy, hibe
- post, book, record, enter, muhasebeleştirmek, kaydetmek

# Production, construction and logistics
- line, hat, bant
- shop floor, production floor, factory floor, üretim sahası, üretim alanı
- mould, mold, die, kalıp
- makine, makina, tezgah
- malfunction, fault, failure, breakdown, arıza
- calibrate, calibration, kalibre, kalibrasyon
- wiring, cabling, kablolama, kablaj
- blueprint, drawing, teknik resim, teknik çizim
- renovate, refurbish, remodel, tadilat, renovasyon, yenilemek
- excavate, excavation, kazı, hafriyat
- insulation, yalıtım, izolasyon
- hazard, danger, risk, tehlike
- drill, tatbikat
- unload, offload, boşaltmak
- pick, picking, toplamak
- storage, store, warehousing, depolamak, stoklamak, saklamak
- parcel, package, koli, paket, kargo
- truck, lorry, kamyon, tır
- vessel, ship, gemi
- incoming, inbound, gelen
- outgoing, outbound, giden
- shortage, shortfall, eksiklik, noksan
- excess, surplus, fazlalık
- field, on site, onsite, saha, yerinde
- electric, electrical, electricity, elektrik
- farmer, grower, çiftçi, yetiştirici
- agriculture, farming, tarım, ziraat, zirai
- emission, emisyon, salım
- simulate, simulation, simüle, simülasyon, benzetim

# Media and design
- poster, afiş
- catalogue, catalog, katalog
- illustration, illustrate, illüstrasyon, çizim
- branding, brand identity, visual identity, marka kimliği, kurumsal kimlik, görsel kimlik
- press, media, basın, medya
- news, story, haber
- röportaj, söyleşi
- script, scenario, senaryo
- template, şablon
- diagram, chart, şema, diyagram
- description, açıklama, tanım
- audience, target group, hedef kitle, kitle
- keyword, search term, anahtar kelime, anahtar sözcük
