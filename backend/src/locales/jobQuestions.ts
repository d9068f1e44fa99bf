import type { Localized } from '@kerteriz/shared/locale';

const tr = {
  omittedPay: 'İlanda ücret yok. Bant nedir, brüt mü net mi?',
  statedPay: (quote: string): string =>
    `İlanda “${quote}” yazıyor. Bu tutara neler dahil, zam yılda kaç kez yapılıyor?`,
  hiddenEmployer: 'İlan işvereni açıklamıyor. Hangi şirket için görüşeceğiz, bordrom kimde olacak?',
  internship: 'Staj sonunda kadro açılıyor mu? Geçen yıl kaç stajyer işe alındı?',
  fixedTerm: (quote: string): string => `İlanda “${quote}” yazıyor. Sözleşme kaç aylık, kadroya geçiş var mı?`,
  longHours: (quote: string): string =>
    `İlanda “${quote}” yazıyor. Haftada kaç saat çalışılıyor, fazla mesai ödeniyor mu?`,
  shifts: 'İlanda vardiya geçiyor. Saatler nedir, gece ve hafta sonu farkı ödeniyor mu?',
  bonus: 'İlanda prim geçiyor. Hangi hedefe bağlı, geçen yıl ne kadarı ödendi?',
  unmetCondition: (label: string): string => `“${label}” şartı kesin mi, esneklik payı var mı?`,
  missingTool: (term: string): string => `${term} ilk günden şart mı, işte öğrenilebilir mi?`,
  managerTitle: (role: string): string => `Unvan “${role}”. Bana bağlı kaç kişi olacak?`,
  teamSize: 'İlanda ekip yönetimi geçiyor. Bana bağlı kaç kişi olacak?',
  officeDays: 'Hibrit düzende haftada kaç gün ofis var?',
  remoteWork: 'Uzaktan çalışma sözleşmeye yazılıyor mu, ekipmanı kim karşılıyor?',
  travel: 'İlan seyahat istiyor. Ayda kaç gün, harcırah ödeniyor mu?',
  workloadSplit: (firstArea: string, secondArea: string): string =>
    `İlanda hem ${firstArea} hem ${secondArea} geçiyor. İşin ağırlığı hangisinde?`,
  languageUse: (language: string): string => `${language} günlük işte nerede kullanılıyor, mülakatta ölçülecek mi?`,
  omittedWorkModel: 'Çalışma düzeni yazmıyor. İş yerinde mi, hibrit mi, uzaktan mı?',
  omittedBenefits: 'Yemek, yol ve özel sağlık sigortası pakete dahil mi?',
  omittedReportingLine: 'Pozisyon kime bağlı, ekip kaç kişi?',
  vacancyReason: 'Pozisyon yeni mi açıldı, ayrılan birinin yerine mi?',
  successMeasure: 'İlk altı ayda başarı neyle ölçülecek?',
};

export type JobQuestionMessages = typeof tr;

const en: JobQuestionMessages = {
  omittedPay: 'The posting gives no pay. What is the band, and is it gross or net?',
  statedPay: (quote) => `The posting says “${quote}”. What does that include, and how often is pay reviewed?`,
  hiddenEmployer: 'The posting hides the employer. Which company is it, and whose payroll would I be on?',
  internship: 'Does the internship lead to a job? How many interns were hired last year?',
  fixedTerm: (quote) => `The posting says “${quote}”. How long is the contract, and can it become permanent?`,
  longHours: (quote) => `The posting says “${quote}”. How many hours is a usual week, and is overtime paid?`,
  shifts: 'The posting mentions shifts. What are the hours, and do nights and weekends pay more?',
  bonus: 'The posting mentions a bonus. What is it tied to, and how much of it was paid last year?',
  unmetCondition: (label) => `Is “${label}” a firm condition, or is it flexible?`,
  missingTool: (term) => `Is ${term} needed from day one, or can it be learned on the job?`,
  managerTitle: (role) => `The title is “${role}”. How many people would report to me?`,
  teamSize: 'The posting mentions leading a team. How many people would report to me?',
  officeDays: 'How many office days a week does hybrid mean?',
  remoteWork: 'Is remote work written into the contract, and who pays for equipment?',
  travel: 'The posting asks for travel. How many days a month, and is there an allowance?',
  workloadSplit: (firstArea, secondArea) =>
    `The posting names both ${firstArea} and ${secondArea}. Which is the larger part of the job?`,
  languageUse: (language) => `Where is ${language} used day to day, and will the interview test it?`,
  omittedWorkModel: 'The posting gives no work model. Is it on site, hybrid or remote?',
  omittedBenefits: 'Does the package include meals, transport and private health insurance?',
  omittedReportingLine: 'Who does this role report to, and how large is the team?',
  vacancyReason: 'Is this a new position or a replacement?',
  successMeasure: 'How will success be measured in the first six months?',
};

export const JOB_QUESTION_MESSAGES: Localized<JobQuestionMessages> = { tr, en };
