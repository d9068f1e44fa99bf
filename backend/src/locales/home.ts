import type { Localized } from '@kerteriz/shared/locale';

interface DailyActionMessages {
  unnamedApplication: string;
  describeDay(daysAhead: number): string;
  offerDeadline(company: string, day: string): string;
  interview(company: string, day: string): string;
  interviewToday(company: string): string;
  applicationDeadline(company: string, day: string): string;
  companyRisk(company: string, title: string): string;
  uploadCv: string;
  buildCv: string;
  followUp(company: string, dayCount: number): string;
  lineFix(lineText: string, advice: string): string;
  documentFix(advice: string): string;
  sendApplication(company: string, dayCount: number): string;
  analysePosting(persona: string): string;
  analyseAnyPosting: string;
  skillGap(name: string, weekCount: number): string;
  academyTask(week: number, title: string): string;
  logSalary: string;
  logProgress: string;
}

export const DAILY_ACTION_MESSAGES: Localized<DailyActionMessages> = {
  tr: {
    unnamedApplication: 'Adsız başvuru',
    describeDay: (daysAhead) => ['bugün', 'yarın'][daysAhead] ?? `${daysAhead} gün sonra`,
    offerDeadline: (company, day) =>
      `${company} teklifinin süresi ${day} doluyor. Alt sınırınıza bakın ve yanıtınızı yazın.`,
    interview: (company, day) => `${company} görüşmesi ${day}. Rakamla biten üç örneği yüksek sesle prova edin.`,
    interviewToday: (company) => `${company} görüşmesi bugün. Son bir prova yapın, soracağınız iki soruyu yazın.`,
    applicationDeadline: (company, day) => `${company} için son gün ${day}. İstenenleri şimdi gönderin.`,
    companyRisk: (company, title) => `${company}: “${title}”. Başvurunuz açık; kaynağı okuyun, kadroyu sorun.`,
    uploadCv: 'CV’nizi görmeden yol gösteremem. Elinizdeki son sürümü yükleyin.',
    buildCv: 'CV olmadan başvuru olmaz. Okulunuzu ve bir projenizi yazarak başlayın.',
    followUp: (company, dayCount) => `${company} ${dayCount} gündür sessiz. Beklemeyin, takip e-postası gönderin.`,
    lineFix: (lineText, advice) => `CV’nizde “${lineText}” yazıyor. ${advice}`,
    documentFix: (advice) => `Sıra CV’nizde. ${advice}`,
    sendApplication: (company, dayCount) =>
      `${company} ${dayCount} gündür kayıtlı duruyor. Bugün başvurun ya da kartı kapatın.`,
    analysePosting: (persona) => `Hedefiniz: ${persona}. Bu düzeyde bir ilan yapıştırın, eksiklerinizi çıkarayım.`,
    analyseAnyPosting: 'İstediğiniz işin bir ilanını yapıştırın, eksiklerinizi çıkarayım.',
    skillGap: (name, weekCount) =>
      `İlk eksiğiniz: ${name}. Yaklaşık ${weekCount} haftalık iş; bugün bir ders bitirip bir örnekte deneyin.`,
    academyTask: (week, title) => `Akademi, ${week}. hafta: ${title}.`,
    logSalary: 'Defterde maaşınız yok. Son net maaşınızı yazın; pazarlık o rakamdan başlar.',
    logProgress: 'Son aldığınız zammı, eğitimi veya sertifikayı deftere yazın. Mülakatta kanıt gerekir.',
  },
  en: {
    unnamedApplication: 'An unnamed application',
    describeDay: (daysAhead) => ['today', 'tomorrow'][daysAhead] ?? `in ${daysAhead} days`,
    offerDeadline: (company, day) =>
      `The ${company} offer expires ${day}. Check your walk-away point and write your answer.`,
    interview: (company, day) =>
      `${company}: your interview is ${day}. Rehearse three examples aloud, each ending in a number.`,
    interviewToday: (company) =>
      `${company}: your interview is today. Rehearse once more and write down two questions to ask.`,
    applicationDeadline: (company, day) => `${company}: the deadline is ${day}. Send what they asked for now.`,
    companyRisk: (company, title) =>
      `${company}: “${title}”. Your application is open; read the source and ask about the role.`,
    uploadCv: 'I cannot coach a CV I have not seen. Upload your latest one.',
    buildCv: 'No CV, no application. Start with your degree and one project.',
    followUp: (company, dayCount) =>
      `${company} has been silent for ${dayCount} days. Stop waiting and send a follow-up.`,
    lineFix: (lineText, advice) => `Your CV says “${lineText}”. ${advice}`,
    documentFix: (advice) => `Open your CV. ${advice}`,
    sendApplication: (company, dayCount) =>
      `${company} has sat in Saved for ${dayCount} days. Apply today or close the card.`,
    analysePosting: (persona) =>
      `Your target: ${persona}. Paste one posting at that level and I will list what you lack.`,
    analyseAnyPosting: 'Paste one posting for the job you want and I will list what you lack.',
    skillGap: (name, weekCount) =>
      `Your top gap: ${name}. It takes about ${weekCount === 1 ? 'a week' : `${weekCount} weeks`}; finish one lesson today and try it on an example.`,
    academyTask: (week, title) => `Academy, week ${week}: ${title}.`,
    logSalary: 'Your logbook has no salary. Enter your latest net pay; every negotiation starts there.',
    logProgress: 'Log your latest raise, course or certificate. You will need proof in the interview.',
  },
};
