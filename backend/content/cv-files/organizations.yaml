# The words and names of employers. Case and diacritics are ignored.
# A word also matches with a Turkish possessive suffix or an English plural.

legalForms:
  - a.o, a.ş, ag, anonim, b.v, bhd, co, corp, corporation, d.o.o, dmcc, fzc, fzco, fze, gmbh, holding, inc,
    incorporated, jsc, kft, limited, llc, llp, ltd, ltda, mbh, n.v, ojsc, oyj, pjsc, plc, pllc, pte, pty, pvt, s.a,
    s.a.r.l, s.r.l, s.r.o, sdn, şti, t.a.ş, tic

organizations:
  # English
  - agency, airlines, airport, airways, alliance, army, associates, association, authority, bakery, bank, bistro,
    boutique, brothers, bureau, cafe, capital, center, centre, chamber, charity, church, clinic, club, commission,
    company, consultancy, consultants, consulting, cooperative, council, embassy, employer, enterprises, factory,
    federation, firm, foundation, freelance, gallery, group, hospice, hospital, hotel, industries, inn, insurance,
    international, lab, laboratories, laboratory, league, library, ministry, motors, municipality, museum, navy,
    organization, partners, pharmaceuticals, pharmacy, resort, restaurant, services, society, solutions, startup,
    store, studio, supermarket, technologies, theater, theatre, trust, union, ventures
  # Turkish
  - acente, acenteliği, adliye, ajans, atölye, bakanlığı, banka, barosu, başkanlığı, bayi, bayii, belediye, bilişim,
    birliği, borsası, büro, büyükelçiliği, cemiyeti, çözümleri, danışmanlık, derneği, dershane, eczane, elçiliği,
    enerji, fabrika, federasyon, firma, gazete, gıda, grubu, grup, hastane, havalimanı, havayolları, hizmetleri, ilaç,
    inşaat, işletmeleri, kafe, kardeşler, kaymakamlığı, kliniği, komutanlığı, konsolosluğu, kooperatifi, kulübü, kurum,
    kütüphane, laboratuvar, lojistik, lokanta, mağazacılık, mağazaları, mağazası, mahkeme, market, matbaa, merkez,
    müdürlüğü, mühendislik, müşavirliği, müşavirlik, müze, noterliği, odası, ofis, ortaklığı, osgb, otel, otomotiv,
    pastane, perakende, polikliniği, rektörlüğü, restoran, sanayi, sendika, serbest, sigorta, stüdyo, şirket,
    teknokent, teknoloji, teknolojileri, teknopark, tekstil, telekom, tesisleri, ticaret, topluluğu, vakfı, valiliği,
    yayınevi, yayınları, yazılım, yolları

# A weaker sign of an employer, as in "Aksoy Makina".
sectors:
  # English
  - advertising, aerospace, apparel, automotive, aviation, beverages, biotech, brands, brewing, chemicals,
    construction, cosmetics, defence, defense, digital, dynamics, electric, electronics, energy, entertainment, estate,
    express, fashion, financial, fitness, foods, fund, furniture, games, gaming, global, health, healthcare, homes,
    hospitality, infotech, instruments, interactive, investments, logistics, machinery, magazine, manufacturing, media,
    medical, mining, networks, news, outfitters, packaging, petroleum, pharma, plastics, press, productions,
    properties, publishing, radio, realty, retail, robotics, securities, semiconductor, shipping, shop, software,
    steel, systems, tech, technology, telecom, telecommunications, textiles, tourism, trading, transport, travel, tv,
    wireless, works, worldwide
  # Turkish
  - ahşap, akaryakıt, alüminyum, ambalaj, asansör, ayakkabı, basım, beton, bilgisayar, boya, cam, çelik, çimento,
    dağıtım, demir, denizcilik, deri, doğalgaz, döküm, ecza, elektrik, elektronik, emeklilik, emlak, endüstri,
    faktoring, gayrimenkul, giyim, gümrükleme, güvenlik, halı, havacılık, hayvancılık, hırdavat, hukuk, içecek, iplik,
    kablo, kağıt, kalıp, kargo, katılım, kauçuk, kırtasiye, kimya, kiralama, konfeksiyon, kozmetik, kuyumculuk,
    madencilik, makina, makine, medikal, medya, menkul, mermer, metal, mimarlık, mobilya, nakliyat, nakliye, optik,
    organizasyon, oto, otomasyon, oyun, petrol, plastik, prodüksiyon, reklam, reklamcılık, sağlık, savunma, seramik,
    sistemleri, tarım, taşımacılık, teknik, telekomünikasyon, turizm, ulaşım, ürünleri, yapı, yatırım, yayıncılık

schools:
  - academy, akademi, anaokulu, college, conservatory, enstitü, faculty, fakülte, hochschule, iit, ilkokul, institute,
    institution, itü, kindergarten, kolej, konservatuvar, kreş, lisesi, metu, mit, myo, odtü, okul, ortaokul,
    politecnico, polytechnic, school, univ, universidad, universidade, università, universität, université,
    universiteit, university, ytü, yüksekokul

# Well-known employers. A name matches the first words of a field, with no suffix.
employers:
  # Türkiye
  - a101, abdi ibrahim, acıbadem, agesa, akbank, akçansa, akkök, aksa, aksigorta, aktif bank, alarko, albaraka,
    alternatif bank, anadolu efes, anadolu isuzu, anadolubank, arabam.com, aras kargo, architecht, arçelik, arkas,
    armut, aselsan, assan, aydem, aygaz, banvit, baykar, beko, beymen, biletix, bilyoner, bim, bitaksi, borusan, botaş,
    boyner, brisa, btcturk, burgan, carrefoursa, colins, çalık, çaykur, çelebi, çiçeksepeti, çimsa, d&r, dardanel,
    defacto, denizbank, derimod, desa, deva, dhmi, digiturk, doğtaş, doğuş, dream games, dsi, dyo, ebebek, eczacıbaşı,
    ekol, enerjisa, enka, enpara, enuygun, erdemir, eti, etiya, etstur, evyap, fibabanka, finansbank, flo, fnss,
    ford otosan, garanti, getir, gittigidiyor, gratis, halkbank, havaş, havelsan, hayat kimya, hepsiburada, hepsijet,
    iett, iga, igdaş, innova, insider, intertech, ipekyol, isdemir, iski, istikbal, iş bankası, işbank, işkur, iyzico,
    jolly, karaca, kardemir, kariyer.net, karsan, kastamonu entegre, kızılay, kibar, kiğılı, koç, koçsistem, koçtaş,
    kordsa, kosgeb, koton, kuveyt türk, lc waikiki, lcw, limak, logo yazılım, madame coco, mado, martı, meb,
    medical park, medicana, medipol, memorial, migros, mke, mng, modanisa, n11, nesine, netaş, netcad, nurol, obilet,
    obss, odeabank, opet, otokar, otokoç, oyak, papara, paribu, paşabahçe, peak games, pegasus, penti, petkim,
    petrol ofisi, ptt, qnb, roketsan, rollic, rönesans, sabancı, sahibinden, sanko, sarar, sasa, setur, sgk, socar,
    softtech, stm, sunexpress, superonline, sütaş, şekerbank, şişecam, şok, tab gıda, tai, tav, tcdd, tcmb, teb, tedaş,
    tei, teiaş, tekfen, teknosa, temsa, thy, tobb, tofaş, togg, toki, torku, tpao, trendyol, trt, turkcell, turknet,
    tusaş, tübitak, tüik, tüpraş, türk telekom, türk traktör, türksat, ülker, vakıfbank, vakko, vestel, vitra,
    yapı kredi, yataş, yemeksepeti, yurtiçi kargo, ziraat, zorlu
  # Worldwide
  - 3m, abb, abbott, abbvie, accenture, adecco, adidas, adobe, adp, adyen, aecom, aig, airbnb, airbus, akamai, aldi,
    alibaba, allianz, alstom, amadeus, amazon, amd, american express, amgen, aon, apple, aramco, arcelormittal, arup,
    asml, astrazeneca, at&t, atlassian, atos, audi, autodesk, avon, aws, axa, baidu, bain, barclays, basf, bayer, bbc,
    bbva, bcg, bdo, bechtel, beiersdorf, best buy, blackrock, bloomberg, bmw, bnp paribas, boeing, booking.com,
    booz allen, bosch, bp, bridgestone, broadcom, bsh, burger king, bytedance, canon, canva, capgemini, capital one,
    cargill, carrefour, caterpillar, cbre, cern, ceva, cgi, chevron, chipotle, cisco, citi, citibank, citigroup,
    cloudflare, coca-cola, cognizant, coinbase, colgate, comcast, concentrix, continental, costco, credit suisse,
    cummins, cvs, daimler, danone, databricks, datadog, decathlon, deepmind, delivery hero, dell, deloitte, deutsche,
    dhl, diageo, disney, dominos, doordash, dropbox, dsv, dunkin, dupont, dxc, ebay, electrolux, electronic arts,
    eli lilly, emerson, emirates, epam, ericsson, ernst & young, etsy, expedia, exxonmobil, ey, facebook, fedex,
    ferrero, fiat, fidelity, figma, fiverr, flipkart, ford, fujitsu, gartner, ge, general electric, general motors,
    genpact, github, gitlab, glaxosmithkline, goldman sachs, goodyear, google, grant thornton, gsk, h&m, halliburton,
    hcl, heineken, henkel, hertz, hewlett packard, hilti, hilton, hitachi, home depot, honda, honeywell, hp, hpe, hsbc,
    huawei, hubspot, hugo boss, hyatt, hyundai, ibm, ikea, inditex, infosys, ing, instagram, intel, intuit, ipsos,
    isro, john deere, johnson & johnson, jpmorgan, jti, kfc, klarna, kpmg, kraft heinz, kroger, kuehne nagel, lenovo,
    lg, lidl, linkedin, lloyds, lockheed martin, loreal, lowes, lufthansa, lyft, macys, maersk, manpower, mapfre,
    marks & spencer, marriott, mastercard, mazars, mcdonalds, mckinsey, mediamarkt, medtronic, mercedes, merck, meta,
    metlife, michelin, microsoft, mindtree, mit, mitsubishi, mondelez, morgan stanley, motorola, mozilla, nasa, nato,
    nestle, netflix, nielsen, nike, nissan, nokia, nordstrom, northrop grumman, novartis, novo nordisk, ntt, nvidia,
    openai, oracle, p&g, palantir, panasonic, paypal, paytm, pepsico, pfizer, philip morris, philips, pinterest,
    pirelli, pizza hut, porsche, pricewaterhousecoopers, procter & gamble, pwc, qualcomm, randstad, raytheon, reckitt,
    red bull, red cross, red hat, reddit, renault, reuters, revolut, roche, rolls-royce, sainsburys, salesforce,
    samsung, sanofi, santander, sap, schlumberger, schneider, sephora, servicenow, shell, sheraton, shopify, siemens,
    slack, snowflake, sodexo, sony, spacex, spotify, starbucks, stellantis, stripe, subway, swiggy, t-mobile, tata,
    tcs, tech mahindra, teleperformance, tencent, tesco, tesla, texas instruments, thales, thoughtworks, tiktok,
    toshiba, totalenergies, toyota, twilio, twitter, uber, ubisoft, ubs, undp, unesco, unhcr, unicef, unilever,
    united nations, ups, upwork, valeo, verizon, visa, vmware, vodafone, volkswagen, volvo, walgreens, walmart,
    watsons, wells fargo, wendys, whirlpool, wipro, workday, xerox, xiaomi, yahoo, yandex, yelp, youtube, zalando,
    zara, zoho, zomato
  # No employer
  - self-employed
