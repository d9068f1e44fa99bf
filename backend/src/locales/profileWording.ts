import type { Localized } from '@kerteriz/shared/locale';

/** The fixed phrases of profile rewrites. A blank stands where the user has given no fact. */
interface ProfileWording {
  titleBlank: string;
  skillsBlank: string;
  positionBlank: string;
  resultBlank: string;
  lessonBlank: string;
  invitation: string;
  postOpening(topic: string | undefined): string;
  postQuestion: string;
}

export const PROFILE_WORDING: Localized<ProfileWording> = {
  tr: {
    titleBlank: '[Unvanınız]',
    skillsBlank: '[En güçlü üç beceriniz]',
    positionBlank: '[Şirket] bünyesinde [unvanınız] olarak çalışıyorum.',
    resultBlank: '[Rakamlı bir sonucunuz: neyi, kaçtan kaça getirdiniz?]',
    lessonBlank: 'Bu işten çıkardığım ders: [tek cümleyle yazın]',
    invitation: 'Bu konuları konuşmak için bana buradan mesaj gönderebilirsiniz.',
    postOpening: (topic) => `${topic ? `${topic} üzerine ` : ''}kendi işimden bir örnek:`,
    postQuestion: 'Siz benzer bir işte hangi yöntemi izlediniz, ne işe yaradı?',
  },
  en: {
    titleBlank: '[Your title]',
    skillsBlank: '[Your three strongest skills]',
    positionBlank: 'I work as [your title] at [company].',
    resultBlank: '[One result with a number: what did you change, from what to what?]',
    lessonBlank: 'What it taught me: [write one sentence]',
    invitation: 'To talk about any of this, message me here.',
    postOpening: (topic) => `An example from my own work${topic ? ` on ${topic}` : ''}:`,
    postQuestion: 'How did you approach a similar problem, and what worked?',
  },
};
