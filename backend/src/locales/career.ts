import type { Localized } from '@kerteriz/shared/locale';
import type { Position } from '../services/coach/careerFacts.ts';

/** Sentences in the user's name, shared by the cover letter and the profile rewrites. */
interface CareerWording {
  position(position: Position): string;
  education(degree: string): string;
  areas(list: string): string;
  tools(list: string): string;
  /** Introduces results that belong to no titled job. */
  otherWork: string;
  /** The words that these sentences add to the CV's own. The fact guard takes them as evidence. */
  connectives: string;
}

export const CAREER_WORDING: Localized<CareerWording> = {
  tr: {
    position: ({ title, organization, isCurrent }) =>
      `${organization ? `${organization} bünyesinde ` : ''}${title} olarak ${isCurrent ? 'çalışıyorum' : 'çalıştım'}.`,
    education: (degree) => `Eğitimim: ${degree}.`,
    areas: (list) => `Yetkinliklerim arasında ${list} var.`,
    tools: (list) => `${list} kullanıyorum.`,
    otherWork: 'Çalışmalarımdan örnekler:',
    connectives: 'eğitimim, örnekler',
  },
  en: {
    position: ({ title, organization, isCurrent }) =>
      `I ${isCurrent ? 'work' : 'worked'} ${organization ? `at ${organization} ` : ''}as ${title}.`,
    education: (degree) => `My education: ${degree}.`,
    areas: (list) => `My skills include ${list}.`,
    tools: (list) => `I use ${list}.`,
    otherWork: 'Examples of my work:',
    connectives: 'education, examples',
  },
};
