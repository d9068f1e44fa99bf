import { BOARD_STAGES, OUTCOMES, type Application, type BoardStage, type Outcome } from '@kerteriz/shared/tracker';
import type { Choice } from '../../components/ui';
import { i18n } from '../../locales';

/** Returns the outcome of a closed application, and otherwise the name of the stage. */
export function formatStatus({ stage, outcome }: Pick<Application, 'stage' | 'outcome'>): string {
  return outcome ? i18n.t(`outcomes.${outcome}`, { ns: 'tracker' }) : i18n.t(`stages.${stage}`, { ns: 'tracker' });
}

export function getStageChoices(): Choice<BoardStage>[] {
  return BOARD_STAGES.map((stage) => ({ value: stage, label: formatStatus({ stage, outcome: null }) }));
}

export function getOutcomeChoices(): Choice<Outcome>[] {
  return OUTCOMES.map((outcome) => ({ value: outcome, label: formatStatus({ stage: 'closed', outcome }) }));
}
