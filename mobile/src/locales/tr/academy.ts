export const academy = {
  title: 'Akademi',
  week: '{{week}}. hafta',
  weekOfTotal: '{{week}}. hafta / {{weekCount}}',
  progress: 'Tamamlanan hafta: {{completedCount}} / {{weekCount}}',
  lessonSummary: 'Haftanın dersi · {{minutes}} dk',
  exercise: 'Şimdi yapın',
  tasks: 'Görevler',
  taskCount: '{{taskCount}} görev',
  doneTaskCount: '{{doneCount}} / {{taskCount}} görev',
  weekCompleted: '{{week}}. hafta tamamlandı',
  upcoming: 'Sırada',
  completed: 'Tamamlananlar',
  finished: {
    label: 'Program tamamlandı',
    title: 'On iki hafta bitti. Başvurmaya devam edin.',
    logbook: 'Kariyer defterinde gör',
  },
};
