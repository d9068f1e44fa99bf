export const pay = {
  invalidAmount: 'Tutarı 85.000 veya 85.000,50 gibi yazın.',
  query: { function: 'Alan', grade: 'Kademe', city: 'Şehir' },
  band: {
    title: 'Aylık net maaş bandı',
    grossTitle: 'Aylık brüt karşılığı',
    points: { low: 'Düşük', typical: 'Tipik', high: 'Yüksek' },
    description: 'Aylık net bant: düşük {{low}}, tipik {{typical}}, yüksek {{high}}.',
    markerDescription: 'İşaretli tutar: {{amount}}.',
  },
  source: {
    title: 'Bu bant nereden geliyor?',
    open: '{{basis}}: kaynağı ve tarihi göster',
    basis: { estimate: 'Tahmin', survey: 'Anket' },
    method: {
      estimate:
        'Bu alan için elimizde maaş anketi yok. Bandı, resmî ortalama kazancı enflasyonla güncelleyip kademe, alan ve şehir için varsaydığımız katsayılarla hesapladık.',
      survey:
        'Katılımcıların ortadaki yarısı bu aralıkta kazanıyor. Tutarları enflasyonla güncelledik ve şehrinize uyarladık. Ankete katılanlar tüm piyasayı temsil etmeyebilir.',
    },
    name: 'Kaynak',
    period: 'Verinin tarihi',
    sampleSize: 'Katılımcı sayısı',
    smallSample: 'Katılımcı az; temkinli okuyun.',
    priceMonth: 'Fiyat düzeyi',
    payrollYear: 'Bordro yılı',
    caveat:
      'Net tutarlar 12 ayın ortalamasıdır; prim ve yan haklar dahil değildir. Sektör ve şirket büyüklüğü sonucu değiştirir.',
  },
  payroll: {
    current: '{{year}} vergi dilimleri ve SGK tavanıyla hesaplandı.',
    outdated: 'Bu hesapta {{currentYear}} değerleri yok; {{year}} vergi dilimleri ve SGK tavanı kullanıldı.',
  },
  lookup: {
    title: 'Maaş sorgusu',
    submit: 'Bandı göster',
    usage: 'Bu ayki sorgular',
    intro: 'Piyasa bu pozisyona ne ödüyor?',
    history: 'Önceki sorgular',
    historyDetail: 'Hakkınızdan düşmez',
    lastSalary: 'Son maaşınız ({{date}})',
    position: {
      below:
        'Maaşınız bandın {{gap}} altında. Bu pozisyon için pazarlığı net {{typical}} ile açın; {{low}} altına inmeyin.',
      lowerHalf:
        'Bandın içindesiniz ama tipik maaşın {{gap}} altındasınız. Bu pozisyon için en az net {{typical}} isteyin.',
      upperHalf: 'Bandın üst yarısındasınız. Net {{high}} istemek için masaya rakamlı iki sonuç koyun.',
      above: 'Maaşınız bu bandın üstünde. Bu pozisyon gelirinizi artırmaz; bir üst kademe için pazarlık edin.',
    },
    addSalary: 'Maaşınızı deftere ekleyin',
    addSalaryDetail: 'Bantta nerede durduğunuzu görün',
  },
  locked: {
    title: 'Rakam söylemeden önce bandı görün',
    coverage: { title: 'Her alan, kademe ve şehir', subtitle: 'Ayda {{limit}} sorgu' },
    amounts: { title: 'Net ve brüt yan yana', subtitle: 'Kaynağı ve tarihiyle' },
    position: { title: 'Sizin yeriniz', subtitle: 'Son maaşınız bandın neresinde?' },
  },
};
