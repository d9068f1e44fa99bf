import type { Localized } from '@kerteriz/shared/locale';

function formatEnglishCount(count: number, unit: string): string {
  return `${count} ${unit}${count === 1 ? '' : 's'}`;
}

function formatTurkishDuration(months: number): string {
  return months < 12 ? `${months} ay` : `${Math.floor(months / 12)} yıl`;
}

function formatEnglishDuration(months: number): string {
  return months < 12 ? formatEnglishCount(months, 'month') : formatEnglishCount(Math.floor(months / 12), 'year');
}

const tr = {
  minYears: (years: number): string => `En az ${years} yıl deneyim`,
  totalDuration: (months: number): string => `Toplam ${formatTurkishDuration(months)}`,
  fieldDuration: (months: number): string => `Bu alanda ${formatTurkishDuration(months)}`,
  noJob: 'CV’de iş deneyimi yok',
  noFieldJob: 'Bu alanda görünmüyor',
  onlyInternships: 'Yalnızca staj',
  minDegree: {
    highSchool: 'Lise mezuniyeti',
    associate: 'Ön lisans mezuniyeti',
    bachelor: 'Lisans mezuniyeti',
    master: 'Yüksek lisans derecesi',
    doctorate: 'Doktora derecesi',
  },
  degrees: {
    highSchool: 'Lise',
    associate: 'Ön lisans',
    bachelor: 'Lisans',
    master: 'Yüksek lisans',
    doctorate: 'Doktora',
  },
  unfinishedDegree: 'Eğitim tamamlanmamış',
  languageLevels: { basic: 'Temel', intermediate: 'Orta', good: 'İyi', advanced: 'İleri' },
  minLanguageLevel: (level: string, language: string): string => `${level} düzeyde ${language}`,
  noLanguageLevel: 'CV’de seviye yok',
  military: 'Askerlik (erkek adaylar)',
  licence: (licenceClass: string | null): string => (licenceClass ? `${licenceClass} sınıfı ehliyet` : 'Ehliyet'),
  travel: 'Seyahat edebilme',
  residence: (provinces: string): string => (provinces ? `İkamet: ${provinces}` : 'İlandaki bölgede ikamet'),
  canRelocate: 'Taşınmaya açık',
  noRelocation: 'Taşınma bilgisi yok',
  notStated: 'CV’de yazmıyor',
};

export type JobConditionMessages = typeof tr;

const en: JobConditionMessages = {
  minYears: (years) => `At least ${formatEnglishCount(years, 'year')} of experience`,
  totalDuration: (months) => `${formatEnglishDuration(months)} in total`,
  fieldDuration: (months) => `${formatEnglishDuration(months)} in this field`,
  noJob: 'No job in CV',
  noFieldJob: 'None shown in this field',
  onlyInternships: 'Internships only',
  minDegree: {
    highSchool: 'High school diploma',
    associate: 'Associate degree',
    bachelor: 'Bachelor’s degree',
    master: 'Master’s degree',
    doctorate: 'Doctoral degree',
  },
  degrees: {
    highSchool: 'High school',
    associate: 'Associate',
    bachelor: 'Bachelor’s',
    master: 'Master’s',
    doctorate: 'Doctorate',
  },
  unfinishedDegree: 'Degree not finished',
  languageLevels: { basic: 'Basic', intermediate: 'Intermediate', good: 'Good', advanced: 'Advanced' },
  minLanguageLevel: (level, language) => `${level} ${language}`,
  noLanguageLevel: 'No level in CV',
  military: 'Military service (men)',
  licence: (licenceClass) => (licenceClass ? `Class ${licenceClass} driving licence` : 'Driving licence'),
  travel: 'Able to travel',
  residence: (provinces) => (provinces ? `Living in ${provinces}` : 'Living in the stated area'),
  canRelocate: 'Open to relocating',
  noRelocation: 'Relocation not in CV',
  notStated: 'Not in CV',
};

export const JOB_CONDITION_MESSAGES: Localized<JobConditionMessages> = { tr, en };
