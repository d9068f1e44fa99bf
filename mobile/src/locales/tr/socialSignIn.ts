export const socialSignIn = {
  apple: 'Apple ile devam et',
  google: 'Google ile devam et',
  signingIn: 'Giriş yapılıyor',
  promptFailed: 'Giriş sayfası açılamadı',
  useEmail: 'E-posta ile devam et',
  failure: {
    title: 'Giriş tamamlanamadı',
    message: 'Geri dönüp tekrar deneyin veya e-posta koduyla girin.',
  },
  emailUnverified: {
    title: 'E-posta adresiniz doğrulanmamış',
    message: 'Seçtiğiniz hesapta doğrulanmış bir adres yok. E-posta koduyla girin.',
  },
};
