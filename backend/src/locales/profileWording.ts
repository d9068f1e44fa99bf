import type { Localized } from '@kerteriz/shared/locale';

/** The fixed phrases of profile rewrites. A blank stands where the user has given no fact. */
interface ProfileWording {
  titleBlank: string;
  skillsBlank: string;
  companyBlank: string;
  resultBlank: string;
  lessonBlank: string;
  areas(list: string): string;
  tools(list: string): string;
  invitation: string;
  postOpening(topic: string | undefined): string;
  postQuestion: string;
}

export const PROFILE_WORDING: Localized<ProfileWording> = {
  tr: {
    titleBlank: '[Unvanınız]',
    skillsBlank: '[En güçlü üç beceriniz]',
    companyBlank: '[Şirket]',
    resultBlank: '[Rakamlı bir sonucunuz: neyi, kaçtan kaça getirdiniz?]',
    lessonBlank: 'Bu işten çıkardığım ders: [tek cümleyle yazın]',
    areas: (list) => `Becerilerim arasında ${list} var.`,
    tools: (list) => `${list} kullanıyorum.`,
    invitation: 'Bu konuları konuşmak için bana buradan mesaj gönderebilirsiniz.',
    postOpening: (topic) => `${topic ? `${topic} üzerine ` : ''}kendi işimden bir örnek:`,
    postQuestion: 'Siz benzer bir işte hangi yöntemi izlediniz, ne işe yaradı?',
  },
  en: {
    titleBlank: '[Your title]',
    skillsBlank: '[Your three strongest skills]',
    companyBlank: '[Company]',
    resultBlank: '[One result with a number: what did you change, from what to what?]',
    lessonBlank: 'What it taught me: [write one sentence]',
    areas: (list) => `My skills include ${list}.`,
    tools: (list) => `I use ${list}.`,
    invitation: 'To talk about any of this, message me here.',
    postOpening: (topic) => `An example from my own work${topic ? ` on ${topic}` : ''}:`,
    postQuestion: 'How did you approach a similar problem, and what worked?',
  },
};
