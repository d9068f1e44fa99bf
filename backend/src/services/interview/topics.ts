import { questionKindSchema } from '@kerteriz/shared/interview';
import { languageSchema, localizedTextSchema } from '@kerteriz/shared/locale';
import { z } from 'zod';
import { loadContent } from '../../loadContent.ts';
import { termListSchema } from './grading/terms.ts';

const topicSchema = z.object({
  kind: questionKindSchema.default('story'),
  /** Any work story answers it. */
  isOpenEnded: z.boolean().default(false),
  label: localizedTextSchema,
  terms: z.record(languageSchema, termListSchema),
});

const TOPICS = loadContent('interview/topics.yaml', z.record(z.string(), topicSchema));

export const topicIdSchema = z.enum(Object.keys(TOPICS));

export function getTopic(topicId: string): z.infer<typeof topicSchema> {
  const topic = TOPICS[topicId];
  if (!topic) throw new Error(`content/interview/topics.yaml has no topicId "${topicId}"`);
  return topic;
}
