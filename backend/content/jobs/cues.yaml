# Each value is a list of regular expressions over folded text: lower case, no diacritics, and ı as i.
headings:
  duties:
    - (genel )?nitelikler ve is tanimi|is tanimi|is aciklamasi|gorev tanimi|is (ilani )?hakkinda|pozisyon hakkinda
    - (temel |ana |baslica )?(gorev(ler)? ve sorumluluklar|sorumluluklar|gorevler)(iniz|in|i)?
    - (seni |sizi )?neler (bekliyor|yapacaksin(iz)?)
    - (key |main |major |primary |essential |your |job |core )?(duties( and |/)|roles? and |roles? & )?(responsibilities|duties|accountabilities)
    - job (description|summary|purpose)|about (the |this )?(job|role|position)|(the|your) role|role (description|overview)
    - what (you.ll|you will|will you) (do|be doing)|(your )?tasks|(basic|essential) functions
    - your (impact|mission|contribution)|(your|the) day.to.day|position (purpose|overview|summary)|what (your|the) (job|role) (includes|involves)|what is the job( waiting for you)?
    - what (you.ll|you will) (work on|expect)|what are my responsibilities|what will i be doing|what awaits you( in this role)?|what are you going to do
  requirements:
    - (genel |aranan |aranilan |istenen |gerekli |beklenen |aradigimiz |teknik |zorunlu )?(nitelikler|yetkinlikler)
    - (genel|aranan|istenen|aradigimiz) (ozellikler|kriterler|sartlar)|gereksinimler|beklentilerimiz|aradigimiz profil|kimi ariyoruz
    - nitelik(?=:)|aday kriterleri|istenen yetenek ve uzmanliklar
    - (required |desired |minimum |basic |general |key |job |expected |your )?(qualifications|requirements)( (and|&) (skills|experience))?
    - (required|technical|mandatory) skills|(basic|minimum|required) qualification|must.haves?|who you are|about you|your profile|(profile|skills)(?=:)
    - (what|who) (we.re|we are|are we) looking for( in this (role|position))?|what you(.ll| will)? (need|bring)
    - what (do )?we (expect|look for|need)( from you)?|what do (you|i) (need|bring)|your (background|expertise|skills|experience)
    - education( and | & |/)experience( required)?|(skills|knowledge) (and|&) (experience|abilities)|knowledge(, |/)skills(,? and |/)abilities
    - required (background|experience|education)|experience required|(key|selection) criteria|successful candidates will have
    - (the )?ideal candidate(?= ?[:\n])|how do we describe the perfect match
  preferred:
    - tercih (edilen( nitelikler| ozellikler| yetkinlikler|ler)|sebepleri|nedenleri|sebebi(?= ?:))|olsa iyi olur
    - (preferred|desirable) (qualifications?|skills|experience|education)|(nice|good).to.haves?|bonus points
    - (preferred|tercihen)(?= ?(:|\n))
  ignored:
    - yan haklar(imiz)?|sunduklarimiz|neler sunuyoruz|(sundugumuz )?(imkanlar|olanaklar)(imiz)?|firsatlarimiz
    - meet the hiring team|ise alim ekibi(yle| ile) tanisin
    - calisma kosullari|teklif edilenler|what we have for you|what you.ll (achieve|get)|(hiring|recruitment|interview) process(?= ?(:|\n))
    - what (do )?we offer( you)?|why join( us)?|why [a-z]+(?=\?)|we offer|(our |perks (and|&) )?benefits|perks|what.s in it for you
    - what [a-z ]{2,30} (can|will|have to) offer( you)?|what you are offered|what(.s| is)? in (it|here) for you|your benefits|working conditions
    - (compensation( (and|&) benefits)?|pay (and|&) (perks|benefits)|pay rates?|contact person)(?= ?[:\n])|why work (with|for) us|how to apply|basvuru sureci|neden (biz|[a-z ]{2,30}(?=\?))
  introduction:
    - (sirket|firma) (hakkinda|tanimi|tanitimi)|hakkimizda|biz kimiz|about us|about the (company|team)|who (we are|are we)
    - company (description|profile|overview)|(our|the [a-z]+) story
  footer:
    - benzer (is )?ilanlar(i)?|ilginizi cekebilecek|(sirketin |firmanin )?diger ilanlar(i)?|populer aramalar|onerilen ilanlar
    - similar jobs|people also viewed|similar searches|more jobs|show more\s+show less

clauses:
  # The last word of a Turkish list item, and the first word of an item, where line breaks were lost.
  itemEnd:
    - olan|sahip|sahibi|bilen|hakim|deneyimli|tecrubeli|bilgili|mezunu?|yatkin|eden|veren|odakli|yuksek(?! )|guclu|kuvvetli
    - deneyimi?|tecrubesi|bilgisi|hakimiyeti?|(?!yemek)[a-z]{2,20}(m[ae]k|m[ae]si|bilen|[ae]c[ae]k|m[iu]s|m[ae]y[ae]n|[dt]ir)
  itemStart:
    - tercihen|en az|erkek aday|universitelerin|(cok )?iyi (derece|seviye)|ileri (derece|seviye|duzey)
    - experienced? (in|with)|familiar|strong|knowledge of|proficien|excellent|ability|good |very good|hands.on
    - understanding|bachelor|minimum|at least|proven|fluen|solid (und|know|exp)|preferably|previous|prior
    - (analy[sz]e|assist|collaborate|conduct|coordinate|create|develop|ensure|maintain|manage|participate|perform|prepare|provide) [a-z]
    - completed|no military|possess|able to|\d\d?\+ years
  requirement:
    - bilen|bilgisi|bilgili|bilgi sahibi|hakim|deneyim|tecrube|kullanabil|kullanmis|calismis|mezun|sertifika|belgesi
    - derecede|seviyede|duzeyde|sart(tir)?\b|beceri sahibi|asina|konusabil|zorunlu|gerekmekte|bekliyoruz|beklen|bilmek|bilmesi|(kullan|bil)iyor ol
    - experienced? (in|with|is)|\d.{0,3}years?|years of|knowledge|proficien|familiar|command of|fluen|(?<!when |as |if |where )required|must\b|skills|a plus|preferred|tercih|bilgi(sine|ye) sahip
  duty:
    - '[a-z]{3,20}(?<!ol|bil)(m[ae]k|m[ae]si)[,.;]?$'
    - ^(analy[sz]|assist|participat|design|develop|prepar|conduct|support|manag|monitor|execut|contribut|coordinat|maintain|creat|build|lead|ensur|perform)(e|ing)?\b
  preferredBefore:
    - tercihen|tercihan|mumkunse|preferabl[ye]|ideally
  preferredAfter:
    - tercih (sebeb|neden|edil)|avantaj|arti(dir| olarak| deger| puan)|(veya|ya da) (deneyimsiz|tecrubesiz|ogrenmeye (istekli|acik))
    - (a|big|strong|huge|as) plus|an? (added |strong |distinct |significant |big |great )?(asset(?! manag)|advantage)\b|prefer(red|able)(?! (supplier|vendor))|desirable|(is|are|highly) desired|nice.to.have|a bonus|(is|are|be) (advantageous|beneficial)
  waived:
    - fark ?etmez|aranmamakta|aranmaz|aranmiyor|(sart|zorunlu|gerekli) degil|gerekmez|gerekmiyor|gerekmemekte|not (required|necessary|needed|a requirement|a must|mandatory)
  boilerplate:
    - iskur|turkiye is kurumu|ozel istihdam|izin belgesi ile|aydinlatma metni|kisisel verileriniz|veri sorumlusu sifati
    - acik riza(niz)|ucret alinmasi|your personal data|privacy (notice|policy)|equal opportunit|regardless of|sexual orientation|privacy policies
    - ayrimcilik|(firsat|cinsiyet) esitligi|without regard to|discriminat|ise alim surec(imiz|lerimiz|iniz)|our (recruitment|hiring) process
    - birthday leave|health insurance|meal (card|allowance)|great place to work|follow (us|our)|clubs\b|yemek karti|servis imkani
    - our [a-z ]{0,20}onboarding|authori[sz]ation to work|right to (live/)?work in|paid time off|dress code
    - use ai to assess|with premium|premium.{0,4} (ile|deneyin)|pozisyonu hakkinda|maaslari$
    - (best|top) (large |in.state )?(employer|workplace|places? to work)|award for|yemek.{1,12}sgk|sgk.{1,12}yemek|base (pay|salary)|401 ?\(?k
    - (visa|immigration|without|offer|for|requir[a-z]+|provid[a-z]+) sponsorship|reasonable accommodation|protected (class|veteran|status)
    - '(during|part of|throughout) the (recruit[a-z]+|hiring|application|interview) process|basvurular gizli|^classification ?:|non.exempt'
    - cerez|we use cookies|tum haklari|all rights reserved|(facebook|linkedin|twitter).{0,4} paylas
  hiring:
    - ariyor|araniyor|aramakta|aranmakta|arayis|alinacak|bekliyoruz|looking for|seeking|(position|role) (will|would) (also )?involve
  # A company statement is dropped wherever it stands, and a weaker description only before the first heading.
  companyStatement:
    - (faaliyet goster|hizmet ver|devam et|surdur|uret|sun|yer al|ciz)m[ae]kt[ae](dir|yiz)
    - (kurul|gel|ulas|basla|ol)m[iu]st[iu]r|(sirketi|firmasi|markasi|biri)dir|kurulusudur
    - founded in|headquartered|is (a|the|one of the) (leading|global|largest|world)|is an? [a-z -]{1,40} (company|platform)
  companyDescription:
    - faaliyet goster|kurulmus|kurulan|yilindan|yilinda|oncu|lider (bir|konum)|onde gelen|hizmet ver|misyon|vizyon|sirketidir|firmasidir
    - '[a-z]{2,20}(?<!ar|bekl|kullan)[iu]yoruz|[a-z]{2,20}(?<!aran|beklen|gerek)m[ae]kt[ae](dir|yiz)'
    - '[a-z]{2,20}(?<!ar|aran)[iu]yor\b|biridir|kurulusudur|markasidir|[a-z]{2,20}m[iu]st[iu]r'
    - (offers|provides|delivers|produces|manufactures|helps|builds|creates|operates|serves|its|has become|have become)\b
    - founded|leading|headquarter|established|our (mission|vision|purpose|company|customers|clients)|we(?! are (looking|seeking|hiring)| need| use| expect| work with)\b|is (a|an|the|one)\b
  otherTeamBefore:
    - '(collaborat|work|partner|liais|coordinat|align)[a-z]* ([a-z-]+ly )?(with|between)  ((?!\b(to|on|for|in)\b)[^.]){0,90}$'
  otherTeamAfter:
    - '^((,| ve| veya) [a-z-]+( [a-z]+)?){0,4}( gibi)?( ilgili| diger)? (eki[pb]|departman|birim|bolum)[a-z]*(l[ae]| ile| arasi[a-z]*)\b'
    - '^ (designers|engineers|teams|departments)\b'
  # A list of tools that these words introduce or end is a list of examples.
  examplesStart: ['(such as|like|e\.g\.?|for example|orn\.?|ornegin)[:,]? ?\(?$']
  examplesEnd: ['^,? (vb|vs|gibi|(veya |ve )?benzeri|etc|or (similar|equivalent))\b']
  studyFieldsEnd:
    - bolum(ler)?([iu]nden|[iu]n[iu]n|[iu]? )|mezun|fakulte|(on ?)?lisans (derece|egitim|diploma)
  studyFieldsStart:
    - degree|bachelor|graduated?|[bm]\.?sc?\b(?= (in|or|degree)|/)|major

conditions:
  experience: ['deneyim(?!imiz)', 'tecrube(?!miz)', calismis, gorev (almis|yapmis), exp(e)?rience]
  # The years are asked for in the posting's own field, which the clause does not name.
  ownField:
    - (ilgili|benzer|ayni|bu) (bir )?(alan|pozisyon|gorev|rol|sektor)|^(alaninda|konusunda)|olarak
    - relevant|similar|related|as an?\b
  pastWork: [yonetmis, kullanmis, gorev(leri)? yapm, '^\d\d?\+ years (of|in)']
  military: ['askerli[kg]', military]
  licence: [ehliyet, surucu belge, 'driv(ing|er.?s?) licen[cs]e']
  travel:
    [
      'sey[ae]hat(e|( ve [a-z]+)? engel| ed| kisit| et)',
      '(willing|willingness|able|ability|available|availability|open|free|ready|flexibility|restrictions?|obstacles?|barriers?) to travel\b',
      'can travel\b',
      'travel (restriction|require|up to|frequently)',
    ]
  residence: [ikamet, oturan, 'resid(e|es|ing|ent|ence|ency)\b', '(?<!we |are )(live|living) in']
  deferral: ['tecil(?!li olma(yan|ma))', 'ertele', 'postpone', 'defer']
  relocation:
    [
      'ikamet (ed[a-z]+( olan| olmak)?( ?[/,] ?| veya | ya ?da ))?ede(bil|cek)',
      'tasin(abil|maya)',
      'yerlesebil',
      'relocat',
      '(able|willing) to (reside|live|move)',
    ]

degrees:
  highSchool: ['lise(si|lerin|den)?\b', high school]
  associate: ['on[ -]?lisans', 'meslek yuksek ?okul', 'yuksek ?okul', 'myo\b', 'associate.{0,2} degree']
  bachelor:
    - (?<!on[ -]|yuksek )lisans\b|universite|fakulte|bolum(ler)?([iu]n)?den mezun|muhendisli(k|gi) (mezun|bolum)
    - (?<!(master|associate|doctoral|school).{0,3} )degree in|bachelor|universit(y|ies)|undergraduate|b\.?(sc?|a|ba|eng)\b
  master: [yuksek lisans, 'master.{0,2} (degree|of|in)', 'm\.?(sc|ba|a)\b']
  doctorate: [doktora, 'ph\.?d', doctorate]

languageLevels:
  basic: [temel, baslangic, '(?<!en )az\b', basic, beginner, elementary, 'a[12]\b']
  intermediate: ['orta\b', '(?<!upper.)intermediate', limited working, 'b1\b']
  good:
    [
      '(?<!cok )iyi\b',
      '(?<!very )good',
      'strong\b',
      upper.intermediate,
      professional working,
      working proficiency,
      proficiency in,
      'b2\b',
    ]
  advanced:
    - cok iyi|ileri|akici|ana ?dil|mukemmel
    - advanced|fluen|excellent|very good|native|full professional|proficient|c[12]\b

workModels:
  hybrid: ['hibrit(?! (bulut|arac|uygulama|mobil))', 'hybrid(?! (cloud|app|mobile|vehicle|environment))']
  remote:
    [
      '(sekli|lokasyon)\W{1,3}home.office',
      'uzaktan(?! (destek|erisim|baglanti|egitim|izleme|yonet))',
      'remote(?!( (or|and) on.?site)? (support|access|desktop|team|sens))',
    ]
  onsite:
    - 'is yerinde(?=\s*(\n|$|[·•(]|(tam|yari) zamanli))|calisma sekli\W{1,3}is yerinde|ofisten calis'
    - 'on-?site(?! (support|visit|and in.app|personali|search|audit|training))'

topics:
  pay:
    - '(\d[\d.,]{3,9} ?(tl ?)?[-–] ?)?\d(?<=(maas|ucret|salary).{1,40})[\d.,]{3,9} ?(tl\b|try\b|₺|usd|euro?)'
    - '\d[\d.,]{3,9} ?(tl|₺)(?= ((toplam|aylik|net|brut|sabit) ){0,3}(maas|ucret))'
    - '\d[\d.,]{0,9} ?(tl|try|₺|usd|eur|€) ?(/ ?|per )(hr|hour|month|year|saat|ay)\b'
    - '([$€₺] ?\d[\d.,]{0,9} ?[-–] ?)?[$€₺] ?\d[\d.,]{0,9} ?(gross |net )?(/ ?|per |an )(hr|hour|month|year)\b'
    - '[$€£](?<=(\bpay\b|compensation|wage|hourly rate).{1,30})\d[\d.,]{0,8}\dk?( ?[-–] ?[$€£]?\d[\d.,]{0,8}\dk?)?(?![\d.,]* ?([mb]\b|[mb]illion))'
    - '(₺|try |\$|€)(?<=(maas|ucret|salary).{1,40}) ?\d[\d.,]{3,8}\d( ?[-–] ?[₺$€]?\d[\d.,]{3,8}\d)?|asgari ucret(?! (destek|hesap))'
  bonus: ['(?<!sgk |sigorta )prim(li)?\b(?! (bildirge|hesap))', 'bonus(?! point)', sales commission]
  benefits:
    - yan hak|saglik sigortasi|yemek (karti|ucreti)|neler sunuyoruz|sunduklarimiz
    - benefits|(health|medical|dental|vision) insurance|meal (card|allowance)|what (do )?we offer
  longHours:
    - esnek (calisma|mesai) saatlerine uyum|yogun ((is|calisma) temposu|tempo)|(baski|stres) altinda
    - fast.paced|under pressure|tight deadlines
  shifts: ['vardiya[a-z]*', '(night|rotating|in) shifts?', shift (work|system)]
  fixedTerm: ['belirli sureli', 'proje bazli', 'donemsel olarak (calis|gorev)', 'fixed.term', maternity cover]
  agency:
    [
      danismanligini yap,
      ozel istihdam,
      'for our ([a-z]+ )?client\b',
      on behalf of our,
      'hiring.{0,30} on behalf of',
      gizli firma,
    ]
  teamLead: ['ekib(i|ini) yonet', ekip yonetimi, ekibe liderlik, '(lead|manage) (a|the) team', people management]
  reportingLine: ['(mudur|direktor|yonetici)[a-z]* bagli', 'report(s|ing)? (directly )?to (the|our)']
  officeDays:
    [
      '(\d|bir|iki|uc|dort) gun[u]? (ofis|uzaktan|evden)',
      '(\d|one|two|three|four) days? (a week |per week )?(in|at|from|remote)',
    ]

names:
  managerRole: ['(yoneticisi|muduru?|direktoru?|lideri|sefi|manager|director|head of|lead(er)?|supervisor)\b']
  # These titles contain a manager's title and have no reports.
  individualRole:
    - (urun|proje|sistem|veri ?tabani|musteri|portfoy|hesap) yoneticisi|(product|project|program|account|success) manager
    - asistan|assistant to|lead generation
  seniority: ['(kidemli|senior|junior|sr|jr|lead|principal|stajyer)\b']
  # The buttons of a job site that precede the title.
  pageControl: [uye ol, giris yap, daha fazla secenek goster, show more options, sign in]
  internRole: [staj, 'intern(ship)?\b']
  roleNoun:
    - (uzman|mudur|yonetmen|yonetici|direktor|denetci|mufettis|baskan) (yardimcisi|adayi)|takim lideri|ekip lideri|mali musavir|is ortagi
    - ogretmeni|egitmeni|ascisi|ustasi|soforu|iscisi|amiri|hemsire(si)?|mufettisi?|grafiker|konstruktoru?|ressami?|resepsiyonist
    - uzmani?|yoneticisi|muduru|sorumlusu|muhendisi?|elemani|personeli|temsilcisi|danismani|asistani|analisti?|sefi|lideri
    - direktoru?|koordinatoru?|teknisyeni?|teknikeri?|operatoru|gelistirici(si)?|tasarimci(si)?|yetkilisi|gorevlisi|stajyeri?
    - kontroloru?|denetci(si)?|avukati?|muhasebeci(si)?|yazilimci(si)?|mimari?|musaviri|yonetmeni|bilimci(si)?|editoru?|sekreteri?
    - specialist|manager|engineer|developer|analyst|consultant|director|lead(er)?|executive|associate|assistant|designer
    - architect|scientist|accountant|auditor|controller|officer|representative|coordinator|administrator|supervisor
    - intern|owner|expert|counsel|lawyer|recruiter|planner|buyer|technician|business partner|scrum master|generalist
    - trainee|marketer|strategist|copywriter|researcher|tester|chef|merchandiser|editor|writer|actuary|clerk|advisor|teacher
  # Words that end the phrase before a name, where capitals do not show the boundary.
  leadIn:
    - '(sirketimiz|firmamiz|departmaninda|biriminde|bunyesinde|yilinda|calisacak|edecek|uzere|icin|deneyimli|tecrubeli|bayan|aciklama|^as|^about|^why|role at) '
    - company information
    - "([a-z]+m[iu]z|(?<=['’])n?)[dt][ae] "
  roleBefore:
    - (pozisyon|pozisyon adi|unvan|is ilani|ilan basligi|position|job title|role|title) ?:\s*
    - '(looking for|seeking|seeks?|hiring(?: for)?|searching for|searches|we need|(?<![a-z] )as(?! an? (leading|global))|position of|role (of|for)):? ((an?|our|the) )?([a-z,-]+ ){0,4}'
    - 'join (us|[^.]{0,50} team) as (an?|our|the) '
  roleAfter:
    - '\s?(ariyor|aran(?!an |ilan)|arayis|aramakta|ihtiyac|alinacak|alimi|istihdam|rolu|kadro|olarak (gorev(?! (almis|yapmis))|calis(?!mis)|ekib|istihdam|yetis|degerlendir))'
    - '\s?pozisyon(?![a-z]*da (en az|min|\d|deneyim|tecrube|calismis|gorev (almis|yapmis)))'
    - ' ?((ekip|takim|calisma) arkadas|position|role|to join)'
  # Words that show, like those of `hiring`, that a quoted title is the vacancy.
  vacancy:
    - gorev(lendir| alacak)|istihdam|katil|basvur|kariyer|olmak ist|join|apply
  # Page controls, departments and pronouns that stand where a company name can.
  notCompany:
    - (ekibi|birimi|bolumu|mudur|mudurlu[kg]u?|direktorlugu|baskanligi|bilen|team|department|business unit|description|title)$|job id|^(ll[cp]|inc\.?|ltd\.?|(the )?(hospitals?|university))$
    - gizli firma|confidential|kolay basvuru|easy apply|basvur|apply|kaydet|save\b|paylas|share\b|giris|uye ol|sign in|ana ?sayfa
    - is ilan|ilan|jobs\b|home\b|calisma sekli|tam zamanli|yari zamanli|full.time|part.time|hibrit|hybrid|remote|uzaktan|is yerinde
    - on-?site|show more|daha fazla|lokasyon|location|departman|pozisyon|kariyer\.net|linkedin|secretcv|yenibiris|turkiye$|turkey$
    - (?<=^)(firma|sirket|otel|takim|topluluk|kurum|aktif|duzenli|genel|oncelikli|san\..*)$|[a-z]{3,20}m[iu]z(in)?\b
    - (?<=^)(team|ekip) |(?<=^)((borsa|araci|kurum|katilim|bankasi|banka|holding|grup|aydinlatma|insaat|tekstil|gida|sigorta|hastanesi|ozel|sirketi) ?)+$
    - biz\b|we\b|our\b|this\b|the (role|job|team|company|position)|us\b|you\b|it\b

cv:
  unfinishedDegree: [terk\b, 'ogrenci(si)?\b(?! (kulu|top|kon|tem|deg))', devam, expected, dropped out, student]
  militaryDone: [yapildi, yapti, tamamla, muaf, terhis, bedelli, ilisigi (yok|bulunm), completed, exempt, done]
  militaryPending: [tecil, yapilmadi, yapmadi, tamamla(n)?madi, postponed, deferred, not completed]
  negation:
    ['yok', 'bulunm[au]', olmayan, 'hayir\b', without, 'no\b', 'none\b', 'not\b', cannot, unable, 'edem(em|iyor)']
  restriction: [engel, kisit, restriction]
  relocation: ['tasin(abilir|maya (acik|hazir))', 'sehir degistirebilir', '(?<!not )(willing|open|able) to relocat']
