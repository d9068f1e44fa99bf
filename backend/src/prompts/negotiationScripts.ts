import { z } from 'zod';
import type { Prompt } from './prompt.ts';

export const negotiationScriptsPrompt: Prompt<{ passages: string[] }> = {
  name: 'negotiation_scripts',
  instructions: {
    tr: '`passages`, kullanıcının ağzından yazılmış bir ücret pazarlığı e-postası ile bir telefon konuşmasının bölümleridir. Her birini nazik, kararlı ve doğal bir Türkçeyle yeniden yaz; sırayı, bölüm sayısını, her bilgiyi ve terimi koru. Tutarları ve brüt/net ifadelerini aynen bırak. Yeni bir teklif, şirket, başarı veya rakam ekleme.',
    en: '`passages` holds a salary negotiation e-mail and the parts of a phone call, in the voice of the user. Reword each in polite, firm, natural English, keeping their order, their number and every fact and term. Keep every amount and the words gross and net as they are. Add no offer, company, achievement or figure.',
  },
  outputSchema: z.object({ passages: z.array(z.string().trim().max(4000)).max(20) }),
};
