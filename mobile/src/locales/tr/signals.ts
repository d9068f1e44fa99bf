export const signals = {
  title: 'Şirket sinyalleri',
  all: 'Tümü',
  unseenCount: '{{unseenCount}} yeni',
  filterLabel: 'Şirket',
  source: 'Kaynak',
  types: {
    layoff: 'İstihdam riski',
    filing: 'Kamu bildirimi',
    news: 'Şirket haberi',
    trend: 'Sektör eğilimi',
  },
  routine: 'Rutin bildirimler',
  showMore: 'Daha fazla göster',
  noFollows: {
    title: 'İzlediğiniz şirket yok',
    message: 'Başvurduğunuz şirketleri ekleyin. Risk çıkarsa siz sormadan söylerim.',
  },
  noSignals: {
    title: 'Henüz sinyal yok',
    message: 'Taradığımız kaynaklarda kayıt çıkmadı. Bu, risk yok demek değildir.',
  },
  follow: {
    open: 'Şirket izle',
    title: 'İzlenen şirketler',
    search: 'Şirket veya borsa kodu',
    results: 'Sonuçlar',
    typedName: 'Yazdığınız adla',
    fromTracker: 'Başvurularınızdan',
    following: 'İzledikleriniz',
    add: 'İzle',
    remove: 'İzlemeyi bırak: {{company}}',
    removed: 'Şirket listeden çıkarıldı',
    notFollowing: 'Sinyallerini görmek için bu şirketi izleyin.',
    start: 'Bu şirketi izle',
    alreadyFollowing: 'Bu şirketi zaten izliyorsunuz.',
    hint: 'Borsada olmayan bir şirketin adını da yazabilirsiniz.',
  },
  locked: {
    title: 'İmzadan önce şirkette ne olduğunu bilin',
    risk: {
      title: 'İstihdam riskleri',
      subtitle: 'Küçülme, tesis kapanışı, konkordato',
    },
    filings: {
      title: 'Kamu bildirimleri',
      subtitle: 'Kaynağı ve mülakatta soracağınız soruyla',
    },
    trends: {
      title: 'Sektör eğilimleri',
      subtitle: 'İzlediğiniz şirketlerin sektöründen',
    },
  },
};
