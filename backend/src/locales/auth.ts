import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@kerteriz/shared/auth';
import type { Localized } from '@kerteriz/shared/locale';

export const SIGN_IN_MAIL_MESSAGES: Localized<Record<'title' | 'validity' | 'warning', string>> = {
  tr: {
    title: 'Kerteriz giriş kodunuz',
    validity: `Kod ${SIGN_IN_CODE_LIFETIME_MINUTES} dakika geçerlidir ve bir kez kullanılır.`,
    warning: 'Kodu kimseyle paylaşmayın. Siz istemediyseniz bu e-postayı silebilirsiniz.',
  },
  en: {
    title: 'Your Kerteriz sign-in code',
    validity: `The code works once and expires in ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`,
    warning: 'Do not share it with anyone. If you did not ask for it, you can delete this e-mail.',
  },
};
