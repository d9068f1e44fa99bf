import { z } from 'zod';
import type { Prompt } from './prompt.ts';

const outputSchema = z.object({
  remarks: z
    .array(z.object({ critique: z.string().max(400), fix: z.string().max(400) }))
    .min(1)
    .max(4),
});

export const interviewVerdictPrompt: Prompt<z.infer<typeof outputSchema>> = {
  name: 'interview_verdict',
  instructions: {
    tr: '`draft` bir prova mülakatının değerlendirmesidir. Sesli okunacak biçimde, en çok dört eleştiri olarak yeniden yazın. Her eleştiriye (`critique`) somut bir düzeltme (`fix`) ekleyin. Puanı yazmayın. Alıntıları ve rakamları değiştirmeyin, yenisini eklemeyin.',
    en: '`draft` is the verdict on a mock interview. Reword it to be read aloud, as at most four remarks. Give each `critique` one concrete `fix`. Leave out the score. Keep quotations and numbers as they are and add none.',
  },
  outputSchema,
};
