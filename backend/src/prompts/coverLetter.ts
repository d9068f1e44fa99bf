import { z } from 'zod';
import type { Prompt } from './prompt.ts';

export const coverLetterPrompt: Prompt<{ paragraphs: string[] }> = {
  name: 'cover_letter',
  outputSchema: z.object({ paragraphs: z.array(z.string().max(1500)) }),
  instructions: {
    tr: `"paragraphs" bir ön yazının gövdesidir. Her paragrafı adayın ağzından, akıcı ve resmî bir Türkçeyle yeniden yaz. Aynı sayıda paragrafı aynı sırayla döndür. Her bilgiyi ve terimi koru. Paragraflar arasında bilgi taşıma; sıfat, motivasyon cümlesi, hitap veya imza ekleme.`,
    en: `"paragraphs" are the body of a cover letter. Reword each in the candidate's voice, as fluent, formal prose. Return the same number of paragraphs in the same order. Keep every fact and term. Move no fact between paragraphs, and add no adjective, motivation, greeting or signature.`,
  },
};
