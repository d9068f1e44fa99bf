export const profileAudit = {
  title: 'Profil denetimi',
  sections: { headline: 'Başlık', about: 'Hakkında', activity: 'Etkinlik' },
  form: {
    intro: 'LinkedIn profilinizdeki üç bölümü yapıştırın. Boş bıraktığınız bölümün ilk taslağını ben yazarım.',
    placeholders: {
      headline: 'Adınızın altındaki satır',
      about: 'Hakkında bölümünüzün metni',
      activity: 'Son gönderileriniz ve yorumlarınız',
    },
    submit: 'Profili denetle',
  },
  result: {
    auditedOn: 'Son denetim: {{date}}',
    score: '{{section}} puanı',
    noProblem: 'Eksik bulmadım. İşiniz değişince güncelleyin.',
    rewrite: 'Önerilen metin',
    firstDraft: 'İlk taslak',
    kept: 'Kendi metniniz kalsın',
    rewriteScore: '{{score}} puan',
    blanks: 'Köşeli parantezleri siz doldurun; bilmediğimi yazmam.',
    copy: '{{section}} metnini kopyala',
    reasons: 'Gerekçeler',
    confidentiality: 'Profiliniz herkese açık. Şirket rakamlarını paylaşmadan önce gizli olmadıklarından emin olun.',
    auditAgain: 'Yeniden denetle',
  },
  noCv: { title: 'CV’niz olmadan taslaklar eksik kalır', action: 'CV ekle' },
  locked: {
    scores: { title: 'Üç bölüme üç puan', subtitle: 'Başlık, Hakkında ve Etkinlik, gerekçeleriyle' },
    rewrites: { title: 'Kopyalamaya hazır metinler', subtitle: 'LinkedIn’in karakter sınırlarına uygun' },
    facts: { title: 'Uydurma yok', subtitle: 'Yalnızca sizin metniniz ve CV’niz' },
  },
  heading: 'İK sizi aramada bulabiliyor mu?',
};
