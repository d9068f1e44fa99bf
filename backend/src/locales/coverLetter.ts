import type { Localized } from '@kerteriz/shared/locale';

interface LetterWording {
  greeting: string;
  application(job: { company: string; role: string }): string;
  skills(list: string): string;
  closing: string;
  signOff: string;
}

export const LETTER_WORDING: Localized<LetterWording> = {
  tr: {
    greeting: 'Sayın Yetkili,',
    application: ({ company, role }) =>
      `${company ? `${company} ilanındaki` : 'İlanınızdaki'} ${role ? `${role} pozisyonuna` : 'pozisyona'} başvuruyorum.`,
    skills: (list) => `İlanda aradığınız ${list} bilgisine sahibim.`,
    closing: 'Bu deneyimin ekibinizde nasıl işe yarayacağını bir görüşmede anlatmak isterim. Özgeçmişim ektedir.',
    signOff: 'Saygılarımla,',
  },
  en: {
    greeting: 'Dear Hiring Manager,',
    application: ({ company, role }) =>
      `I am applying for the ${role || 'advertised'} position${company ? ` at ${company.replace(/\.$/, '')}` : ''}.`,
    skills: (list) => `I bring the skills in ${list} that your posting asks for.`,
    closing: 'I would welcome an interview to discuss what I can do for your team. My CV is attached.',
    signOff: 'Kind regards,',
  },
};
