export const reminders = {
  title: 'Bildirimler',
  channel: 'Hatırlatmalar',
  messages: {
    daily: 'Bugünün adımı hazır.',
    interview: 'Bir saat sonra bir randevunuz var.',
    deadline: 'Yaklaşan bir son tarihiniz var.',
  },
  daily: {
    title: 'Günün adımı',
    subtitle: 'Her gün, seçtiğiniz saatte',
    time: 'Hatırlatma saati',
  },
  interviews: {
    title: 'Görüşmeler',
    subtitle: 'Bir saat önce',
  },
  deadlines: {
    title: 'Son tarihler',
    subtitle: 'Bir gün önce ve aynı gün, sabah',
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
