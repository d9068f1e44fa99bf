export const speech = {
  pause: 'Duraklat',
  preparing: 'Ses hazırlanıyor…',
  failed: 'Ses açılamadı. Tekrar deneyin.',
};
