export const auth = {
  welcome: {
    title: 'Övgü yok.\nHer gün tek net adım.',
    subtitle: 'CV’den teklife kadar yanınızdaki kariyer koçu.',
    sampleLabel: 'CV’nizdeki satır',
    sampleLine: 'Ay sonu kapanışından sorumluydum.',
    coachLabel: 'Koç',
    coachLine: '“Sorumluydum” sonuç değildir.\nKaç gün kazandırdınız, onu yazın.',
    continueWithEmail: 'E-posta ile devam et',
    otherLanguage: 'English',
    privacyNote: 'Verileriniz Frankfurt’ta saklanır.\nKimlik numarası istemeyiz.',
  },
  email: {
    title: 'E-posta adresiniz ne?',
    message: 'Şifre yok. Altı haneli bir kod göndereceğiz.',
    label: 'E-posta',
    hint: 'İş adresinizi değil, kişisel adresinizi kullanın.',
    send: 'Kodu gönder',
  },
  code: {
    title: 'Kodu girin',
    message: '{{email}} adresine gönderdik. {{minutes}} dakika geçerli.',
    label: 'Giriş kodu',
    wrong: 'Kod yanlış veya süresi dolmuş. En son gelen kodu girin.',
    resend: 'Kod gelmedi mi? Yeniden gönder',
    resent: 'Yeni kod gönderildi',
    signIn: 'Giriş yap',
  },
};
