import { MAX_CV_LINE_LENGTH } from '@kerteriz/shared/cv';
import { z } from 'zod';
import type { Prompt } from './prompt.ts';

const suggestionSchema = z.object({ lineId: z.string(), text: z.string().max(MAX_CV_LINE_LENGTH) });
export type Suggestion = z.infer<typeof suggestionSchema>;

export const tailoringPrompt: Prompt<{ suggestions: Suggestion[] }> = {
  name: 'cv_tailoring',
  outputSchema: z.object({ suggestions: z.array(suggestionSchema) }),
  instructions: {
    tr: `"lines" bir CV'nin satırları, "role" ve "keywords" ise başvurulan ilandır. İlanla ilgili en fazla 8 satırı etken, sonucu öne alan ve dolgu sözcüğü olmayan bir cümleyle yeniden yaz.
Her öneri kendi satırındaki bütün bilgileri içerir, başka bilgi içermez. İlan kanıt değildir: satırda olmayan bir anahtar kelimeyi ekleme. Satırdaki adları ve terimleri, her sayıyı birimi ve konusuyla birlikte koru; "destek verdim" ya da "bölgesel" gibi rolü veya kapsamı sınırlayan ifadeleri silme. "lineId" değerini aynen kopyala. Değişmeyen satırları yanıta koyma.`,
    en: `"lines" are the lines of a CV; "role" and "keywords" describe the posting. Reword at most 8 lines that matter to the posting: active, result first, no filler.
Each suggestion states every fact of its own line and no other. The posting is not evidence: add no keyword that the line lacks. Keep the line's own nouns and names, each number with its unit and subject, and every word that limits the role or the scope, such as "assisted" or "regional". Copy "lineId" exactly. Leave out lines that do not change.`,
  },
};
