import type { AnswerGrade, CriterionScore, MockTurn, Verdict } from '@kerteriz/shared/interview';
import type { Language } from '@kerteriz/shared/locale';
import groupBy from 'lodash/groupBy.js';
import maxBy from 'lodash/maxBy.js';
import meanBy from 'lodash/meanBy.js';
import minBy from 'lodash/minBy.js';
import sumBy from 'lodash/sumBy.js';
import { ApiError } from '../../errors.ts';
import { INTERVIEW_TEXTS } from '../../locales/interview.ts';
import { getStem } from '../grading/terms.ts';
import { listDeliveryNotes, measureDelivery, type AnalyzedTurn } from './delivery.ts';
import { analyzeAnswer } from './grading/analyzeAnswer.ts';
import type { FindingId } from './grading/findings.ts';
import { FINDING_TEXTS } from './grading/findingTexts.ts';
import { gradeAnswer } from './grading/gradeAnswer.ts';

type GradedTurn = AnalyzedTurn & { grade: AnswerGrade; mainFindingId: FindingId };

export interface GradedSession {
  turns: MockTurn[];
  score: number;
  verdict: Verdict;
  verdictText: string;
}

const MIN_REUSED_DETAIL_COUNT = 8;
const REUSED_DETAIL_SHARE = 0.6;

/** Averages STAR over the stories; a session with no story shows the criteria that it has. */
function averageCriteria(answers: GradedTurn[]): CriterionScore[] {
  const stories = answers.filter(({ turn }) => turn.kind === 'story');
  const scores = (stories.length > 0 ? stories : answers).flatMap(({ grade }) => grade.criteria);
  return [...Map.groupBy(scores, ({ id }) => id)].map(([id, group]) => ({
    id,
    score: Math.round(meanBy(group, 'score')),
  }));
}

/** Returns the main finding whose answers lost the most points in total. */
function findHighestLossFinding(answers: GradedTurn[]): FindingId | undefined {
  const groups = Object.values(groupBy(answers, 'mainFindingId'));
  return maxBy(groups, (group) => sumBy(group, ({ grade }) => 100 - grade.score))?.[0]?.mainFindingId;
}

function listReuseNotes(answers: AnalyzedTurn[], language: Language): string[] {
  const stories = answers.map(({ index, analysis }) => ({ index, stems: new Set(analysis.details.map(getStem)) }));
  for (const story of stories) {
    const minSharedCount = Math.max(MIN_REUSED_DETAIL_COUNT, REUSED_DETAIL_SHARE * story.stems.size);
    const original = stories.find(
      ({ index, stems }) => index < story.index && stems.intersection(story.stems).size >= minSharedCount,
    );
    if (original) return [INTERVIEW_TEXTS[language].reusedAnswer(original.index + 1, story.index + 1)];
  }
  return [];
}

function renderVerdictText(score: number, verdict: Verdict, weakest: GradedTurn, answerCount: number): string {
  const texts = INTERVIEW_TEXTS[verdict.language];
  return [
    texts.score(score),
    verdict.headline,
    ...(answerCount > 1 ? [texts.weakestAnswer(weakest.index + 1)] : []),
    ...weakest.grade.critiques.slice(0, 1).flatMap(({ quote, fix }) => [texts.quote(quote), fix]),
    ...verdict.notes.slice(0, 2),
  ].join(' ');
}

/** Grades the answered turns, and writes the verdict in `language`. */
export function buildVerdict(session: { turns: MockTurn[]; language: Language }, language: Language): GradedSession {
  const answers = session.turns.flatMap((turn, index): GradedTurn[] => {
    if (turn.status !== 'answered') return [];
    const analysis = analyzeAnswer(turn.transcript, session.language);
    return [{ index, turn, analysis, ...gradeAnswer(analysis, turn, language) }];
  });
  const weakest = minBy(answers, ({ grade }) => grade.score);
  if (!weakest) throw new ApiError('validation_failed', 'The session has no answered turn', { reason: 'no_answers' });

  const delivery = measureDelivery(answers);
  const unansweredCount = session.turns.length - answers.length;
  const verdict = {
    language,
    headline: FINDING_TEXTS[findHighestLossFinding(answers) ?? weakest.mainFindingId][language].headline,
    criteria: averageCriteria(answers),
    delivery,
    notes: [
      ...(unansweredCount > 0 ? [INTERVIEW_TEXTS[language].unanswered(unansweredCount)] : []),
      ...listReuseNotes(answers, language),
      ...listDeliveryNotes(answers, delivery, language),
    ],
    weakestTurnIndex: weakest.index,
  };
  const score = Math.round(meanBy(answers, ({ grade }) => grade.score));
  const turns = session.turns.map((turn) => ({
    ...turn,
    grade: answers.find((answer) => answer.turn === turn)?.grade ?? null,
  }));
  return { turns, score, verdict, verdictText: renderVerdictText(score, verdict, weakest, answers.length) };
}
