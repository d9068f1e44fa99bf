# Patterns match at the start of a word in folded text. A headline is a sector trend when it has a sector term and a trend marker.
trendMarker: sektor|sanayi|endustri|ihracat|pazar[il]|satislar|istihdam|uretim|bankacilik|bankalar|sector|industry|exports?\b|market\b
sectors:
  banking: { label: { tr: Bankacılık, en: Banking }, pattern: 'bank' }
  insurance: { label: { tr: Sigortacılık, en: Insurance }, pattern: 'sigorta|emeklilik|insur' }
  capitalMarkets:
    { label: { tr: Sermaye piyasaları, en: Capital markets }, pattern: 'araci kurum|portfoy|menkul|brokerage' }
  leasing:
    { label: { tr: Finansman ve kiralama, en: Financing and leasing }, pattern: 'faktoring|leasing|kiralama|factoring' }
  realEstate: { label: { tr: Gayrimenkul, en: Real estate }, pattern: 'gayrimenkul|konut|emlak|real estate|housing' }
  construction: { label: { tr: İnşaat, en: Construction }, pattern: 'insaat|muteahhit|construction' }
  buildingMaterials:
    { label: { tr: Yapı malzemeleri, en: Building materials }, pattern: 'cimento|seramik|cam\b|beton|cement|ceramic' }
  chemicals:
    {
      label: { tr: Kimya ve ilaç, en: Chemicals and pharma },
      pattern: 'kimya|petrokimya|ilac|plastik|lastik|chemical|pharma',
    }
  food:
    { label: { tr: Gıda ve tarım, en: Food and agriculture }, pattern: 'gida|icecek|tarim|food|beverage|agricultur' }
  machinery:
    {
      label: { tr: Otomotiv ve makine, en: Automotive and machinery },
      pattern: 'otomotiv|otomobil|makin[ae]|beyaz esya|automotive|machinery|appliance',
    }
  energy:
    { label: { tr: Enerji, en: Energy }, pattern: 'enerji|elektrik(?!li)|dogal ?gaz|akaryakit|energy|electricity' }
  technology: { label: { tr: Bilişim, en: Technology }, pattern: 'bilisim|yazilim|teknoloji|software|tech' }
  telecom: { label: { tr: Telekomünikasyon, en: Telecoms }, pattern: 'telekom|haberlesme|telecom' }
  metals: { label: { tr: Demir çelik ve metal, en: Steel and metals }, pattern: 'celik|aluminyum|metal|steel' }
  mining: { label: { tr: Madencilik, en: Mining }, pattern: 'maden|mining' }
  textile: { label: { tr: Tekstil, en: Textiles }, pattern: 'tekstil|giyim|konfeksiyon|textile|apparel' }
  retail: { label: { tr: Perakende, en: Retail }, pattern: 'perakende|magazacilik|e ticaret|retail' }
  paper: { label: { tr: Kâğıt ve ambalaj, en: Paper and packaging }, pattern: 'kagit|ambalaj|packaging' }
  furniture: { label: { tr: Mobilya, en: Furniture }, pattern: 'mobilya|furniture' }
  transport:
    {
      label: { tr: Ulaştırma ve lojistik, en: Transport and logistics },
      pattern: 'lojistik|tasimacilik|havacilik|denizcilik|kargo|logistics|aviation|airline',
    }
  tourism: { label: { tr: Turizm, en: Tourism }, pattern: 'turizm|otel|konaklama|restoran|tourism|hotel' }
  defence: { label: { tr: Savunma, en: Defence }, pattern: 'savunma|defen[cs]e' }
  health: { label: { tr: Sağlık, en: Health care }, pattern: 'saglik|hastane|health|hospital' }
