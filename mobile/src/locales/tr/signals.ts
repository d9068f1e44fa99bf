export const signals = {
  title: 'Şirket sinyalleri',
  all: 'Tümü',
  unseenCount: '{{unseenCount}} yeni',
  filterLabel: 'Şirket',
  source: 'Kaynak',
  linkFailed: 'Bağlantı açılamadı.',
  types: {
    layoff: 'İstihdam riski',
    filing: 'Kamu bildirimi',
    news: 'Şirket haberi',
    trend: 'Sektör eğilimi',
  },
  routine: 'Rutin bildirimler',
  showMore: 'Daha fazla göster',
  noFollows: {
    title: 'Takip ettiğiniz şirket yok',
    message: 'Başvurduğunuz şirketleri ekleyin. Risk çıkarsa siz sormadan söylerim.',
  },
  noSignals: {
    title: 'Henüz sinyal yok',
    message: 'İzlediğimiz kaynaklarda kayıt çıkmadı. Bu, risk yok demek değildir.',
  },
  follow: {
    open: 'Şirket takip et',
    title: 'Takip edilen şirketler',
    search: 'Şirket, marka veya borsa kodu',
    results: 'Sonuçlar',
    typedName: 'Yazdığınız adla takip edin',
    fromTracker: 'Başvurularınızdan',
    following: 'Takiptekiler',
    add: 'Takip et: {{company}}',
    remove: 'Takibi bırak: {{company}}',
    removed: 'Takip bırakıldı',
    alreadyFollowing: 'Bu şirketi zaten takip ediyorsunuz.',
    hint: 'Borsadaki şirketleri arayın ya da herhangi bir şirketin adını yazın.',
  },
  locked: {
    title: 'İmzadan önce şirkette ne olduğunu bilin',
    risk: {
      title: 'İstihdam riskleri',
      subtitle: 'Küçülme, tesis kapanışı, konkordato',
    },
    filings: {
      title: 'Kamu bildirimleri',
      subtitle: 'Kaynağı ve görüşmede soracağınız soruyla',
    },
    trends: {
      title: 'Sektör eğilimleri',
      subtitle: 'Takip ettiğiniz şirketlerin sektöründen',
    },
  },
};
