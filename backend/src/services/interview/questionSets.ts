import { JOB_FUNCTION_LABELS, JOB_FUNCTIONS, jobFunctionSchema } from '@kerteriz/shared/career';
import { questionKindSchema, type MockTurn, type QuestionSet } from '@kerteriz/shared/interview';
import { localizedTextSchema, type Language } from '@kerteriz/shared/locale';
import { z } from 'zod';
import { ApiError } from '../../errors.ts';
import { loadContent } from '../../loadContent.ts';
import { formatFunctionSetTitle, FUNCTION_SET_DESCRIPTION } from '../../locales/interview.ts';
import { getTopic, topicIdSchema } from './topics.ts';

const questionsSchema = z.array(localizedTextSchema.extend({ id: z.string(), topicId: topicIdSchema })).min(5);
const setContentSchema = z.object({
  title: localizedTextSchema,
  description: localizedTextSchema,
  /** The kind of each question in one session. */
  kinds: z.array(questionKindSchema),
  questions: questionsSchema,
});

type QuestionSetContent = z.infer<typeof setContentSchema> & Pick<QuestionSet, 'id' | 'function'>;

const FUNCTION_QUESTIONS = loadContent(
  'interview/questions/functions.yaml',
  z.record(jobFunctionSchema, questionsSchema),
);

export const QUESTION_SETS: QuestionSetContent[] = [
  ...['competency', 'recruiter', 'leadership', 'graduate'].map((id) => ({
    id,
    function: null,
    ...loadContent(`interview/questions/${id}.yaml`, setContentSchema),
  })),
  ...JOB_FUNCTIONS.map((id) => ({
    id,
    function: id,
    title: formatFunctionSetTitle(JOB_FUNCTION_LABELS[id]),
    description: FUNCTION_SET_DESCRIPTION,
    kinds: Array.from({ length: 5 }, () => 'story' as const),
    questions: FUNCTION_QUESTIONS[id],
  })),
];

export function listQuestionSets(): QuestionSet[] {
  return QUESTION_SETS.map((set) => ({ ...set, questionCount: set.kinds.length }));
}

export function getQuestionSet(id: string): QuestionSetContent {
  const set = QUESTION_SETS.find((candidate) => candidate.id === id);
  if (!set) throw new ApiError('validation_failed', 'questionSetId is not a question set', { field: 'questionSetId' });
  return set;
}

export function createTurn({
  questionId,
  question,
  topicId,
}: Pick<MockTurn, 'questionId' | 'question' | 'topicId'>): MockTurn {
  const { kind, label } = getTopic(topicId);
  const emptyAnswer = { transcript: '', durationMs: null, longPauseCount: null, grade: null };
  return { questionId, question, topicId, kind, topic: label, status: 'unanswered', ...emptyAnswer };
}

/** Rotates through the questions of each kind, so that none repeats until the others have been asked. */
export function selectTurns(
  { kinds, questions }: QuestionSetContent,
  language: Language,
  previousSessionCount: number,
): MockTurn[] {
  return kinds.flatMap((kind, index) => {
    const pool = questions.filter(({ topicId }) => getTopic(topicId).kind === kind);
    const countSlots = (endIndex: number): number => kinds.slice(0, endIndex).filter((other) => other === kind).length;
    const question = pool[(previousSessionCount * countSlots(kinds.length) + countSlots(index)) % pool.length];
    return question
      ? createTurn({ questionId: question.id, question: question[language], topicId: question.topicId })
      : [];
  });
}
