import type { Localized } from '@kerteriz/shared/locale';

const turkishAdvice = {
  duplicate: 'Bu madde yukarıda aynen var. Tekrarı silin.',
  unneeded: (quote: string): string => `“${quote}” sizi mülakata çağırtmaz. Satırı silin.`,
  cliche: (quote: string): string => `“${quote}” her CV'de yazıyor. Özette yalnızca kanıtı olanı bırakın.`,
  paragraph: (wordCount: number): string => `${wordCount} kelimelik paragraf okunmaz. Maddelere bölün.`,
  dutyList: (dutyCount: number): string =>
    `${dutyCount} ayrı işi tek maddeye sıkıştırmışsınız. Her birine bir satır verin.`,
  catchAllDuty: 'Bu madde hiçbir iş anlatmıyor; herkes verilen görevi yapar. Satırı silin.',
  longSentence: (wordCount: number, limit: number): string =>
    `${wordCount} kelimelik cümle okunmaz. İşi ve sonucu bırakın, ${limit} kelimeyi geçmeyin.`,
  dutyWording: (quote: string, verb: string): string => `“${quote}” görev tanımı dilidir. “${verb}” deyin.`,
  passive: (quote: string, verb: string): string => `“${quote}” işi kimin yaptığını söylemiyor. “${verb}” deyin.`,
  missingVerb: (quote: string, verb: string): string => `“${quote}” bir başlık, iş değil. “${verb}” ile bitirin.`,
  dutyRewording: (quote: string): string =>
    `“${quote}” görev tanımı dilidir. Cümleyi “kurdum”, “hazırladım” gibi kendi fiilinizle bitirin.`,
  wordy: (quote: string): string => `“${quote}” cümleyi uzatıyor, bilgi katmıyor. Kısasını yazın.`,
  inflated: (quote: string, plainWords: string): string => `“${quote}” cümleyi ağırlaştırıyor. “${plainWords}” yeter.`,
  vagueRole: (quote: string): string => `“${quote}” payınızı gizliyor. İşin hangi kısmını siz yaptıysanız onu yazın.`,
  notAResult: (quote: string): string => `“${quote}” sonuç değildir.`,
  listedKeyword: (label: string): string =>
    `“${label}” CV'nizde geçiyor ama deneyiminizde yok. Kullandığınız işe yazın.`,
  missingKeyword: (label: string): string => `Alanınızda “${label}” aranıyor, CV'nizde yok. Biliyorsanız ekleyin.`,
  buriedResult: (quote: string): string => `En iyi sonucunuz görülmüyor. “${quote}” maddesini ilk sıraya alın.`,
  buriedNumber: (role: string): string => `${role} rakamsız bir maddeyle açılıyor. Rakamlı maddeyi başa alın.`,
  buriedExperience: 'Deneyiminiz aşağıda kalıyor. Bölümü sayfanın üstüne taşıyın.',
  buriedRole: (role: string): string => `Son işiniz ilk sırada değil. ${role} deneyimini başa alın.`,
  missingDates: (role: string): string => `${role} için tarih yok. Başlangıç ve bitiş ayını yazın.`,
  missingBullets: (role: string): string => `${role} altında tek madde yok. Orada aldığınız bir sonucu yazın.`,
  missing: {
    name: 'Adınız görünmüyor. En üste adınızı ve soyadınızı yazın.',
    headline: 'Adınızın altında ne iş yaptığınız yazmıyor. Son unvanınızı ekleyin.',
    graduateHeadline: 'Adınızın altında ne aradığınız yazmıyor. Bölümünüzü ve hedeflediğiniz alanı yazın.',
    email: 'E-posta adresiniz görünmüyor. Adınızın altına ekleyin.',
    phone: 'Aranabilecek bir numaranız yok. Adınızın altına ekleyin.',
    summary: 'Özet yok, ilk bakış boşa gidiyor. İşinizi ve uzmanlığınızı en üste yazın.',
    experience: 'Tek bir iş, staj ya da proje görünmüyor. Yaptığınız bir işi tek cümleyle yazın.',
    education: 'Eğitiminiz görünmüyor. Bölümü, okulu ve mezuniyet yılını yazın.',
    skills: 'Yetkinlik bölümü yok. Deneyiminizde geçenleri tek satırda toplayın.',
  },
  verdicts: {
    noNumbers: (count: number): string => `Görev saymışsınız, sonuç yok. ${count} maddeye rakam ekleyin.`,
    fewNumbers: (bareCount: number, count: number): string =>
      bareCount === 1
        ? 'Bir maddeniz rakamsız. Ona da rakam ekleyin.'
        : `${bareCount} maddeniz rakamsız. En az ${count === 1 ? 'birine' : `${count} tanesine`} rakam ekleyin.`,
    unclear: (count: number, quote: string): string =>
      `${count} satır CV'nizi zayıflatıyor. Önce “${quote}” satırını düzeltin.`,
    thin: 'Bu CV az şey kanıtlıyor. Son işinize aracı ve sonucu belli iki madde ekleyin.',
    finished: 'Satırlarda iş kalmadı ama bu hâlâ genel bir CV. Başvuracağınız ilana uyarlayın.',
  },
};

/** Written in the user's language. */
export const CV_ADVICE: Localized<typeof turkishAdvice> = {
  tr: turkishAdvice,
  en: {
    duplicate: 'This bullet already appears above. Delete the repeat.',
    unneeded: (quote) => `“${quote}” wins no interview. Delete the line.`,
    cliche: (quote) => `“${quote}” is on every CV. Keep only what you can prove.`,
    paragraph: (wordCount) => `Nobody reads a paragraph of ${wordCount} words. Split it into bullets.`,
    dutyList: (dutyCount) => `You have packed ${dutyCount} tasks into one bullet. Give each its own line.`,
    catchAllDuty: 'This bullet names no work; everyone does what they are assigned. Delete the line.',
    longSentence: (wordCount, limit) =>
      `Nobody finishes a sentence of ${wordCount} words. Keep the work and the result, in ${limit} words at most.`,
    dutyWording: (quote, verb) => `“${quote}” reads like a job description. Write “${verb}”.`,
    passive: (quote, verb) => `“${quote}” does not say who did it. Write “${verb}”.`,
    missingVerb: (quote, verb) => `“${quote}” is a topic, not an action. End with “${verb}”.`,
    dutyRewording: (quote) =>
      `“${quote}” reads like a job description. Start with your own verb, such as “Built” or “Prepared”.`,
    wordy: (quote) => `“${quote}” proves nothing. Cut it.`,
    inflated: (quote, plainWords) => `“${quote}” is inflated. “${plainWords}” says the same.`,
    vagueRole: (quote) => `“${quote}” hides your part. Name the piece of the work that you did yourself.`,
    notAResult: (quote) => `“${quote}” is not a result.`,
    listedKeyword: (label) => `You name “${label}”, but no job backs it. Add it where you used it.`,
    missingKeyword: (label) => `Your field asks for “${label}” and your CV lacks it. Add it only if it is true.`,
    buriedResult: (quote) => `Your best result goes unseen. Move “${quote}” to the top.`,
    buriedNumber: (role) => `${role} opens with no number. Move the bullet that has one to the top.`,
    buriedExperience: 'Your experience sits too low. Move the section to the top of the page.',
    buriedRole: (role) => `Your latest job is not first. Move ${role} to the top.`,
    missingDates: (role) => `${role} has no dates. Add the start and end month.`,
    missingBullets: (role) => `${role} has no bullets. Write one result that you got there.`,
    missing: {
      name: 'Your name is missing. Put your full name at the top.',
      headline: 'Nothing under your name says what you do. Add your latest title.',
      graduateHeadline: 'Nothing under your name says what you are after. Add your degree and your target field.',
      email: 'Your e-mail address is missing. Add it under your name.',
      phone: 'There is no number to call. Add one under your name.',
      summary: 'With no summary, the first glance is wasted. Put your role and your strengths at the top.',
      experience: 'There is no job, internship or project here. Describe one piece of your work in a sentence.',
      education: 'Your education is missing. Add the subject, school and graduation year.',
      skills: 'There is no skills section. Collect the ones from your experience on one line.',
    },
    verdicts: {
      noNumbers: (count) => `You list duties, not results. Put a number in ${count} of your bullets.`,
      fewNumbers: (bareCount, count) =>
        bareCount === 1
          ? 'One bullet measures nothing. Put a number in it.'
          : `${bareCount} bullets measure nothing. Put a number in at least ${count === 1 ? 'one' : count}.`,
      unclear: (count, quote) => `${count} lines weaken your CV. Fix “${quote}” first.`,
      thin: 'This CV proves little. Add two bullets to your latest job, each with a tool and a result.',
      finished: 'The lines are done, but this is still a general CV. Tailor it to the next posting.',
    },
  },
};

interface CvWording {
  headings: Record<'summary' | 'projects' | 'education' | 'skills', string>;
  summary: (title: string, skills: string) => string;
  /** The adverbials that name a keyword in a bullet, in order of preference. */
  keywordPhrases: Record<'tool' | 'standard' | 'skill', (label: string) => string[]>;
}

/** Written into the CV, in the CV's language. */
export const CV_WORDING: Localized<CvWording> = {
  tr: {
    headings: { summary: 'Özet', projects: 'Projeler', education: 'Eğitim', skills: 'Yetkinlikler' },
    summary: (title, skills) => `${skills} deneyimi olan ${title}.`,
    keywordPhrases: {
      tool: (label) => [`${label} kullanarak`, `${label} ile`],
      standard: (label) => [`${label} kapsamında`],
      skill: (label) => [`${label} kapsamında`],
    },
  },
  en: {
    headings: { summary: 'Summary', projects: 'Projects', education: 'Education', skills: 'Skills' },
    summary: (title, skills) => `${title} with experience in ${skills}.`,
    keywordPhrases: {
      tool: (label) => [`using ${label}`],
      standard: (label) => [`under ${label}`],
      skill: (label) => [`as part of ${label}`],
    },
  },
};
