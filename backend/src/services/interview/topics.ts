import { questionKindSchema } from '@kerteriz/shared/interview';
import { languageSchema, localizedTextSchema } from '@kerteriz/shared/locale';
import { z } from 'zod';
import { loadContent } from '../../loadContent.ts';
import { termListSchema } from '../grading/terms.ts';

const termListsSchema = z.record(languageSchema, termListSchema).prefault({ tr: '', en: '' });
const topicSchema = z.object({
  kind: questionKindSchema.default('story'),
  /** Any work story answers it. */
  isOpenEnded: z.boolean().default(false),
  label: localizedTextSchema,
  outline: localizedTextSchema,
  terms: termListsSchema,
  hints: termListsSchema,
});

export type Topic = z.infer<typeof topicSchema>;

const TOPICS = loadContent('interview/topics.yaml', z.record(z.string(), topicSchema));

export const topicIdSchema = z.enum(Object.keys(TOPICS));

export function getTopic(topicId: string): Topic {
  const topic = TOPICS[topicId];
  if (!topic) throw new Error(`content/interview/topics.yaml has no topicId "${topicId}"`);
  return topic;
}
