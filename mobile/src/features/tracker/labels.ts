import { formatDate, type DateStyle, type Language } from '@kerteriz/shared/locale';
import { BOARD_STAGES, OUTCOMES, type Application, type BoardStage, type Outcome } from '@kerteriz/shared/tracker';
import { differenceInMonths } from 'date-fns/differenceInMonths';
import { isToday } from 'date-fns/isToday';
import { parseISO } from 'date-fns/parseISO';
import type { Choice } from '../../components/ui';
import { i18n } from '../../locales';

/** An older date would be ambiguous without its year. */
const MAX_RECENT_MONTHS = 10;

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

/** Returns "Today", a recent date in `recentStyle`, or the month and year of an older one. */
export function formatPastDate(isoDate: string, language: Language, recentStyle: DateStyle): string {
  const date = parseISO(isoDate);
  if (isToday(date)) return i18n.t('states.today');
  const isRecent = differenceInMonths(new Date(), date) <= MAX_RECENT_MONTHS;
  return formatDate(date, language, isRecent ? recentStyle : 'monthYear');
}
