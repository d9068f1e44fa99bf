import type { Localized } from '@kerteriz/shared/locale';
import type { KeywordCategory } from '../services/keywords/index.ts';

interface SkillMessages {
  listedInCv: string;
  usedInEntry(entryName: string): string;
  requestedByPosting(postingName: string): string;
  requestedByUnnamedPosting: string;
  requestedByAllPostings: string;
  requestedByPostings(postingCount: number, totalCount: number): string;
  neededForGrade(grade: string): string;
  expectedInFunction(jobFunction: string): string;
  refreshAdvice: Record<KeywordCategory, (name: string) => string>;
}

export const SKILL_MESSAGES: Localized<SkillMessages> = {
  tr: {
    listedInCv: 'CV’nizde yazıyor ama nerede kullandığınız belli değil. Bir deneyim satırında gösterin.',
    usedInEntry: (entryName) => `CV’nizde en son geçtiği yer: ${entryName}.`,
    requestedByPosting: (postingName) => `${postingName} ilanı istiyor, CV’nizde yok.`,
    requestedByUnnamedPosting: 'Kaydettiğiniz bir ilan istiyor, CV’nizde yok.',
    requestedByAllPostings: 'Kaydettiğiniz her ilan istiyor, CV’nizde yok.',
    requestedByPostings: (postingCount, totalCount) =>
      `Kaydettiğiniz ${totalCount} ilandan ${postingCount} tanesi istiyor, CV’nizde yok.`,
    neededForGrade: (grade) => `${grade} düzeyinde beklenir, CV’nizde yok.`,
    expectedInFunction: (jobFunction) => `${jobFunction} alanında beklenir, CV’nizde yok.`,
    refreshAdvice: {
      skill: () => 'Bunu gerektiren küçük bir işi üstlenin ya da eski bir çalışmanızı güncel veriyle yeniden yapın.',
      tool: (name) => `İki saat ayırın: bu haftaki gerçek bir işinizi baştan sona ${name} ile yapın.`,
      standard: (name) => `${name} tarafında o günden beri ne değiştiğini okuyun ve bir örneğe uygulayın.`,
      certificate: () => 'Belgeniz hâlâ geçerli mi, veren kurumdan öğrenin. Yenileme eğitimi gerekiyorsa kaydolun.',
      language: (name) => `Son işinizi iki dakika ${name} anlatıp kaydedin. Takıldığınız yerleri çalışıp tekrarlayın.`,
      field: () => 'Bu alanın son yıllık raporunu okuyun, sonra hâlâ içinde olan biriyle yarım saat konuşun.',
    },
  },
  en: {
    listedInCv: 'Your CV lists it but not where you used it. Show it in an experience line.',
    usedInEntry: (entryName) => `Your CV last shows it under ${entryName}.`,
    requestedByPosting: (postingName) => `The ${postingName} posting asks for it and your CV does not show it.`,
    requestedByUnnamedPosting: 'A posting you saved asks for it and your CV does not show it.',
    requestedByAllPostings: 'Every posting you saved asks for it and your CV does not show it.',
    requestedByPostings: (postingCount, totalCount) =>
      `It is in ${postingCount} of your ${totalCount} saved postings and not in your CV.`,
    neededForGrade: (grade) => `It is expected at ${grade} level and your CV does not show it.`,
    expectedInFunction: (jobFunction) => `Your target function (${jobFunction}) needs it and your CV does not show it.`,
    refreshAdvice: {
      skill: () => 'Take on one small task that needs it, or redo an old piece of work with current data.',
      tool: (name) => `Set aside two hours and do one of this week’s real tasks in ${name}, start to finish.`,
      standard: (name) => `Read what has changed in ${name} since then and apply it to one example.`,
      certificate: () => 'Ask the issuer whether your certificate is still valid. Book the renewal if it needs one.',
      language: (name) => `Record two minutes about your last job in ${name}. Study where you stalled and repeat.`,
      field: () => 'Read the field’s latest annual report, then talk for half an hour with someone still in it.',
    },
  },
};
