# Patterns match at the start of a word in a folded title: lower case, no diacritics, punctuation as one space.
# The first topic that has a matching pattern and no matching exception wins. Any other title is routine.

# A title that denies or withdraws a risk, or reports a third party's, gets no risk topic.
riskExceptions:
  - (cikar|cikaril|kapat|kapatil|kapan|azalt|azaltil|durdur|durdurul|kucul|git|planla|planlan|dusun|et|iste|ver|basvur)m([iu]yor|[ae]y[ae]c[ae][kg]|[ae]d[iu])
  - yalanla|asilsiz|gercegi yansitm|soz konusu degil|gundemde (degil|yok)|yok\b|vazgec|geri cek|geri adim|yasa[kg]
  - (karari\w*|cikarma\w*) (iptal|durdur)
  - denie[sd]|deny|rules? out|no (plans?|layoffs|job cuts)|not\b|won t|avoids?|cancels?|reverses?
  - fon kullanicisi|musteri(si|miz)\w*|borclu(su|muz)\w*|alacakli (oldu|sifat)|alacagimiz
  - (konkordato|iflas)\w*( \w+){0,2} (sayisi|dalgasi|orani)|(iflas eden|konkordato ilan eden) (sirketin|firmanin|sirketler|firmalar)

topics:
  - name: headcountCut
    patterns:
      - isten (cikar|at[it])|toplu (isci )?cikar|isci cikar|is(ine|lerine) son|is (akd|akit|sozlesme)\w* (fesh|sonlandir)
      - (personel|calisan|isci|istihdam|kadro|is ?gucu)\w*( \w+){0,5} (azalt|azaliyor|dusur|kucult|daralt)
      - (calisan|isci|kisi|personel)\w*( ile)? yollari\w* ayir|ucretsiz izn|ucretsiz izin|kisa calisma|kuculme(ye)? (karar|gid)|kuculuyor|gonullu ayril
      - (isci|calisan|personel) kiyimi|(kisiyi|isciyi|calisani|calisanini|personeli|personelini) cikar
      - lay ?offs?|la(ys?|id|ying) off|job (cuts|losses)|redundanc|(cuts?|cutting|slash\w*|sheds?|axes?|reduc\w+)( \w+){0,4} (jobs|workforce|staff|headcount)|(workforce|headcount) reduction
    exceptions:
      - (gider|maliyet|yuk|devir|kaza)\w*( \w+)? (azalt|dusur)\w*$
  - name: insolvency
    patterns:
      - konkordato|iflas|(gecici|kesin) muhlet|borca batik|finansal yeniden yapilandirma basvuru
      - bankrupt|insolven|concordat
    exceptions:
      - taksit|konkordato\w*( \w+){0,2} (cikti|cikil|feragat|sona er|basariyla)|iflas\w*( \w+)? (kaldiril|kurtul|red)
  - name: productionHalt
    patterns:
      - (uretim|faaliyet|imalat)\w*( \w+){0,3} (durdur|ara ver|son ver|sonlandir|askiya)
      - (fabrika|tesis|isletme|santral|maden|ocag)\w*( \w+){0,2} (kapat|kapan(?!isi hakkinda)|kapisina kilit)|turkiye( den| pazarindan) cekil
      - (clos\w+|shuts?|shutting)( \w+){0,3} (plant|factory|factories|mill)|(plant|factory) (closure|shutdown)|(halts?|suspends?|stops?) (production|operations)
    exceptions:
      - sube|buro|bakim|revizyon|sayim|envanter|stok planla|planli|yillik izin|tatil|bayram|modernizasyon|yenileme|satin al|tesvik|(yeniden|tekrar)( \w+)? (basla|acil|devreye)
      - maintenance|stocktak|inventory|holiday|resum|restart|reopen
  - name: branchClosure
    patterns:
      [
        '(sube|magaza|buro|ofis)\w*( \w+)? (kapat|kapan|sonlandir|son ver|durdur)',
        'clos\w+( \w+){0,3} (branch|store|office)',
      ]
  - name: headcountChange
    patterns: ['(personel|calisan) sayisi\w* degis|organizasyon\w* (degisik|yapilan)', 'restructur|reorgani[sz]']
  - name: labourRelations
    patterns: ['grev|lokavt|toplu is sozlesme', 'strike|collective (bargaining|agreement)']
  - name: routine
    patterns:
      - geri al[i]|varant|borclanma araci|tahvil|bono|kupon|itfa|kira sertifika|ihrac(?!at)|piyasa yapici|genel bilgi formu|yatirimci|fon(u|un|lar)\w*\b|halka arz|tesvik belgesi|dava|tahkim|sorumluluk beyani
  - name: leadership
    patterns:
      [
        '(genel mudur(?!lu)|ceo|cfo|icra kurulu baskan|ust (duzey )?yonet)\w*( \w+){0,4} (atama|atan|degis|istifa|ayril|oldu)|kayy[iu]m',
        '(appoints?|names|new)( \w+){0,3} (ceo|cfo)',
      ]
  - name: merger
    patterns: ['birlesme|birlesiyor|bolunme|devral|satin al|(hisse|pay) devir sozlesme', 'merger|acqui[rs]']
    exceptions: ['duran varlik|tasinmaz|arsa']
  - name: growth
    patterns:
      - yatirim(i|ina|inin|imiz\w*)\b|yatirim (karar|yap|plan)|yeni (fabrika|tesis)|kapasite(si)? artis|(uretime|faaliyete) basla|(sube|magaza|fabrika|tesis)\w* acil|devreye al|ise al|istihdam (ed|sagla|art)
      - invests?\b|to hire|hiring|expan(ds?|sion)|opens
    exceptions: ['iptal|vazgec|ertele|askiya|cancel|postpon|freez']
  - name: newBusiness
    patterns:
      [
        'yeni is iliskisi|ihale\w*( \w+){0,2} (kazan|sonuc)|kazanilan ihale|(sozlesme|anlasma)\w* imza|siparis',
        '(wins?|signs?)( \w+){0,4} (contract|deal|order)',
      ]
    exceptions: ['iptal|fesh|fesih|kurumsal yonetim|derecelendirme|kredi sozlesme']
  - name: results
    patterns:
      ['finansal (rapor|sonuc|tablo)|faaliyet raporu|bilanco|net (kar|zarar)|ceyrek', 'earnings|quarter|annual report']
