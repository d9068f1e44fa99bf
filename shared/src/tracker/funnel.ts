import minBy from 'lodash/minBy.js';
import { BOARD_STAGES, type Application, type BoardStage } from './application.ts';
import { getStageIndex } from './stages.ts';

type StagedApplication = Pick<Application, 'stage' | 'stageHistory'>;

export interface FunnelStep {
  stage: BoardStage;
  /** The applications that reached this stage or a later one. */
  count: number;
  /** `count` as a percentage of the previous step's; null on the first step and after an empty one. */
  conversionPercent: number | null;
}

/** Returns the current stage, or for a closed application the stage that it was closed in. */
export function getLastBoardStage({ stage, stageHistory }: StagedApplication): BoardStage {
  const stages = [...stageHistory.map((change) => change.stage), stage];
  return stages.filter((candidate) => candidate !== 'closed').at(-1) ?? 'saved';
}

/** Returns the steps from `applied` to `offer`. A backward move counts as a correction, not as a stage reached. */
export function calculateFunnel(applications: (StagedApplication & Pick<Application, 'outcome'>)[]): FunnelStep[] {
  const reachedIndexes = applications.map((application) =>
    getStageIndex(application.outcome === 'accepted' ? 'offer' : getLastBoardStage(application)),
  );
  const countReached = (stageIndex: number): number => reachedIndexes.filter((index) => index >= stageIndex).length;
  return BOARD_STAGES.slice(1).map((stage) => {
    const count = countReached(getStageIndex(stage));
    const previousCount = stage === 'applied' ? 0 : countReached(getStageIndex(stage) - 1);
    return { stage, count, conversionPercent: previousCount > 0 ? Math.round((100 * count) / previousCount) : null };
  });
}

/** A conversion rate over fewer applications than this is not worth advice. */
export const MIN_FUNNEL_SAMPLE_SIZE = 5;

/** Returns the step with the lowest conversion below 100%, among those with a large enough previous step. */
export function findWeakestStep(steps: FunnelStep[]): FunnelStep | undefined {
  const measuredSteps = steps.filter((step, index) => {
    const previousCount = steps[index - 1]?.count ?? 0;
    return previousCount >= MIN_FUNNEL_SAMPLE_SIZE && step.count < previousCount;
  });
  return minBy(measuredSteps, 'conversionPercent');
}
