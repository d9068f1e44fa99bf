import { z } from 'zod';
import type { Prompt } from './prompt.ts';

const outputSchema = z.object({
  fixes: z.array(z.object({ text: z.string().min(1).max(400), fix: z.string().max(400) })).max(10),
});

export const caseFeedbackPrompt: Prompt<z.infer<typeof outputSchema>> = {
  name: 'case_feedback',
  instructions: {
    tr: '`fixes` bir vaka yanıtının eleştirileridir. Her birini aynı sırayla yeniden yazın: `text` eleştiri, `fix` somut düzeltmedir. Rakamları olduğu gibi bırakın, yenisini eklemeyin. Notu yazmayın.',
    en: '`fixes` are the critiques of a case answer. Reword each, in the same order: `text` is the critique and `fix` its concrete remedy. Keep every number as it is and add none. Leave out the grade.',
  },
  outputSchema,
};
