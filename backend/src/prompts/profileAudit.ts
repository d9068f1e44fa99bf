import { LINKEDIN_LIMITS, type ProfileTexts } from '@kerteriz/shared/profile-audit';
import { z } from 'zod';
import type { Prompt } from './prompt.ts';

const { headline, about, activity } = LINKEDIN_LIMITS;

export const profileAuditPrompt: Prompt<ProfileTexts> = {
  name: 'profile_rewrite',
  outputSchema: z.object({ headline: z.string(), about: z.string(), activity: z.string() }),
  instructions: {
    tr: `Veride bir LinkedIn profili için üç taslak var: başlık, Hakkında ve bir gönderi. Her birini kullanıcının ağzından, kendi dilinde daha akıcı yaz. Bilgi ekleme ya da silme; unvanı, becerileri, sayıları ve köşeli parantezli boşlukları koru. Karakter sınırları sırasıyla ${headline}, ${about} ve ${activity}.`,
    en: `The data holds three drafts for a LinkedIn profile: a headline, an About section and a post. Make each more fluent, in the user's voice and in its own language. Add and omit no fact; keep the title, skills, numbers and blanks in square brackets. The character limits are ${headline}, ${about} and ${activity}.`,
  },
};
