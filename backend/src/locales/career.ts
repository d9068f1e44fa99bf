import type { Localized } from '@kerteriz/shared/locale';
import type { Position } from '../services/coach/careerFacts.ts';

/** Sentences in the user's name, shared by the cover letter and the profile rewrites. */
interface CareerWording {
  position(position: Position): string;
  education(degree: string): string;
  /** Introduces results that belong to no titled job. */
  otherWork: string;
}

const ARTICLELESS_TITLE_PATTERN = /^(an?|the|head|chief|vice|director|president|c[a-z]o|vp)\b/i;
const VOWEL_SOUND_PATTERN =
  /^(?:[FHLMNRSX][A-Z]\b|(?:SEO|SRE|SAP|FP&A|R&D|NLP|HSE)\b|[AIOaio]|[Ee](?!u)|[Uu](?:nd|r|p))/;

function addArticle(title: string): string {
  if (ARTICLELESS_TITLE_PATTERN.test(title)) return title;
  return `${VOWEL_SOUND_PATTERN.test(title) ? 'an' : 'a'} ${title}`;
}

export const CAREER_WORDING: Localized<CareerWording> = {
  tr: {
    position: ({ title, organization, isCurrent }) =>
      `${organization ? `${organization} bünyesinde ` : ''}${title} olarak ${isCurrent ? 'çalışıyorum' : 'çalıştım'}.`,
    education: (degree) => `Eğitimim: ${degree}.`,
    otherWork: 'Çalışmalarımdan:',
  },
  en: {
    position: ({ title, organization, isCurrent }) =>
      `I ${isCurrent ? 'work' : 'worked'} ${organization ? `at ${organization} ` : ''}as ${addArticle(title)}.`,
    education: (degree) => `My education: ${degree}.`,
    otherWork: 'From my work:',
  },
};
