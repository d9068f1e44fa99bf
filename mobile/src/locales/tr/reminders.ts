export const reminders = {
  title: 'Bildirimler',
  channel: 'Hatırlatmalar',
  messages: {
    daily: 'Bugünün adımı hazır.',
    interview: 'Bir saat sonra randevunuz var.',
    deadline: 'Son günü yaklaşan bir işiniz var.',
  },
  daily: {
    title: 'Bugünün adımı',
    subtitle: 'Her gün, seçtiğiniz saatte',
    time: 'Hatırlatma saati',
  },
  interviews: {
    title: 'Görüşmeler',
    subtitle: 'Bir saat önce',
  },
  deadlines: {
    title: 'Son günler',
    subtitle: 'Bir gün önce ve o günün sabahı',
  },
  preview: {
    title: 'Kilit ekranında böyle görünür',
    note: 'Yanınızdaki de görebilir. Bu yüzden şirket adı ve iş aradığınız yazmaz.',
  },
  denied: {
    title: 'Bildirim izni kapalı',
    message: 'Hatırlatma alabilmek için telefon ayarlarından izin verin.',
    openSettings: 'Ayarları aç',
  },
};
