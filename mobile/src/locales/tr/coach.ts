export const coach = {
  subtitle: 'Hatayı önce burada yapın',
  interview: {
    voiceTitle: 'Sesli prova',
    textTitle: 'Mülakat provası',
    counter: 'Bu ay {{used}} / {{limit}}',
    message: 'Soruları yanıtlayın; nerede dağıldığınızı kendi sözlerinizle göstereyim.',
    upcoming: '{{day}} {{company}} ile görüşüyorsunuz. Önce burada prova edin.',
    days: { today: 'Bugün', tomorrow: 'Yarın', later: '{{date}} günü' },
    unfinished: 'Yarım kalan bir provanız var. Kaldığınız sorudan devam edin.',
    atLimit: 'Bu ayki sesli prova hakkınız bitti; {{date}} günü yenilenir. Yazılı prova sınırsız.',
    start: 'Provaya başla',
    startText: 'Yazılı prova yap',
    resume: 'Provaya devam et',
    preview: 'Provayı incele',
  },
  tiles: {
    cases: { title: 'Vaka çalışması', hint: 'Hesapla, karar ver', lastGrade: 'Son not {{grade}}' },
    negotiation: {
      title: 'Pazarlık',
      hint: 'Teklif ya da zam',
      openOffers_one: '{{count}} açık teklif',
      openOffers_other: '{{count}} açık teklif',
    },
    profileAudit: {
      title: 'Profil denetimi',
      hint: 'LinkedIn metniniz',
      weakSection: 'Zayıf: {{section}}',
      lowestScore: 'En düşük puan {{score}}',
    },
    salary: {
      title: 'Maaş sorgusu',
      hint: 'Piyasa ne ödüyor?',
      remaining_one: '{{count}} hak kaldı',
      remaining_other: '{{count}} hak kaldı',
      atLimit: 'Bu ayki hakkınız bitti',
    },
  },
  recent: {
    title: 'Son çalışmalar',
    empty: 'Henüz çalışmanız yok. Bir prova ya da vaka bitirin; notunuz burada görünür.',
    offline: 'Çalışmalarınız bağlantı gelince yüklenir.',
  },
};
