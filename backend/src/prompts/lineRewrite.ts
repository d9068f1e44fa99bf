import { fixWordingSchema, type FixWording } from '@kerteriz/shared/cv-studio';
import type { Prompt } from './prompt.ts';

export const LINE_REWRITE_PROMPT: Prompt<FixWording> = {
  name: 'line_rewrite',
  instructions: {
    tr: '"line" bir CV satırı, "advice" onun eleştirisidir. Satırı birinci tekil şahısla, kısa ve etken çatıda yeniden yazıp "suggestion" alanına koyun. Satırdaki her bilgiyi ve terimi koruyun. Rakam, araç, işveren ya da sonuç eklemeyin. Adayın payını büyütmeyin: destek verdiyse yönetmiş olmasın.',
    en: '"line" is a CV line and "advice" is its critique. Rewrite the line briefly, in the active voice with no pronoun, and return it as "suggestion". Keep every fact and term of the line. Add no number, tool, employer or result. Do not enlarge the candidate\'s part: someone who helped did not lead.',
  },
  outputSchema: fixWordingSchema,
};
