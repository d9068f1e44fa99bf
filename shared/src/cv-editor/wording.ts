import type { CvSection } from '../cv/index.ts';
import type { Localized } from '../locale/index.ts';

export const SECTION_LABELS: Record<CvSection, Localized> = {
  header: { tr: 'İletişim', en: 'Contact' },
  summary: { tr: 'Özet', en: 'Summary' },
  experience: { tr: 'Deneyim', en: 'Experience' },
  education: { tr: 'Eğitim', en: 'Education' },
  skills: { tr: 'Beceriler', en: 'Skills' },
  languages: { tr: 'Diller', en: 'Languages' },
  certifications: { tr: 'Sertifikalar', en: 'Certifications' },
  projects: { tr: 'Projeler', en: 'Projects' },
  other: { tr: 'Ek bilgiler', en: 'Additional information' },
};

export const DEGREES = ['highSchool', 'associate', 'bachelor', 'master', 'doctorate'] as const;
export const DEGREE_LABELS: Record<(typeof DEGREES)[number], Localized> = {
  highSchool: { tr: 'Lise', en: 'High school' },
  associate: { tr: 'Ön lisans', en: 'Associate degree' },
  bachelor: { tr: 'Lisans', en: 'Bachelor’s degree' },
  master: { tr: 'Yüksek lisans', en: 'Master’s degree' },
  doctorate: { tr: 'Doktora', en: 'PhD' },
};

export const SPOKEN_LANGUAGE_LABELS = {
  en: { tr: 'İngilizce', en: 'English' },
  de: { tr: 'Almanca', en: 'German' },
  fr: { tr: 'Fransızca', en: 'French' },
  ar: { tr: 'Arapça', en: 'Arabic' },
  ru: { tr: 'Rusça', en: 'Russian' },
  es: { tr: 'İspanyolca', en: 'Spanish' },
  it: { tr: 'İtalyanca', en: 'Italian' },
  tr: { tr: 'Türkçe', en: 'Turkish' },
} satisfies Record<string, Localized>;
export type SpokenLanguage = keyof typeof SPOKEN_LANGUAGE_LABELS;
export const SPOKEN_LANGUAGES = Object.keys(SPOKEN_LANGUAGE_LABELS) as SpokenLanguage[];

export const LANGUAGE_LEVELS = ['A1', 'A2', 'B1', 'B2', 'C1', 'C2', 'native'] as const;
export type LanguageLevel = (typeof LANGUAGE_LEVELS)[number];
const NATIVE_LEVEL_LABEL: Localized = { tr: 'Ana dil', en: 'Native' };

export function getLevelLabel(level: LanguageLevel): Localized {
  return level === 'native' ? NATIVE_LEVEL_LABEL : { tr: level, en: level };
}
