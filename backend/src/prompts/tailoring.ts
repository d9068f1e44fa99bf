import { MAX_CV_LINE_LENGTH } from '@kerteriz/shared/cv';
import { z } from 'zod';
import type { Prompt } from './prompt.ts';

const suggestionSchema = z.object({ lineId: z.string(), text: z.string().max(MAX_CV_LINE_LENGTH) });
export type Suggestion = z.infer<typeof suggestionSchema>;

export const tailoringPrompt: Prompt<{ suggestions: Suggestion[] }> = {
  name: 'cv_tailoring',
  outputSchema: z.object({ suggestions: z.array(suggestionSchema) }),
  instructions: {
    tr: `"lines" bir CV'nin satırları, "role" ve "keywords" ise başvurulan ilandır. İlanla ilgili en fazla 8 satırı daha kısa, etken ve sonucu öne alan bir cümleyle yeniden yaz.
Her öneri yalnızca kendi satırındaki bilgiyi kullanır. İlan kanıt değildir: satırda olmayan bir anahtar kelimeyi ekleme. Sayıları birimleriyle birlikte koru; "destek verdim" gibi rolü sınırlayan ifadeleri silme. "lineId" değerini aynen kopyala. Değişmeyen satırları yanıta koyma.`,
    en: `"lines" are the lines of a CV; "role" and "keywords" describe the posting. Reword at most 8 lines that matter to the posting: shorter, active, result first.
Each suggestion uses only the facts of its own line. The posting is not evidence: add no keyword that the line lacks. Keep each number with its unit, and keep words that limit the role, such as "assisted". Copy "lineId" exactly. Leave out lines that do not change.`,
  },
};
