import { HOUR_MS } from '@kerteriz/shared/locale';
import type { Application } from '@kerteriz/shared/tracker';
import { parseISO } from 'date-fns/parseISO';
import type { Reminder } from '../../services/device/notifications';

/** iOS keeps only the 64 nearest scheduled notifications. */
const MAX_DATED_REMINDER_COUNT = 60;
const DEADLINE_REMINDER_HOUR = 9;

export interface ReminderSettings {
  daily: boolean;
  dailyTime: { hour: number; minute: number };
  interviews: boolean;
  deadlines: boolean;
}

interface ReminderSources {
  applications: Pick<Application, 'id' | 'stage' | 'nextEventAt' | 'nextEventType'>[];
  offers: { id: string; deadline: string | null; applicationId: string | null }[];
}

export type PlannedReminder = Omit<Reminder, 'message'> & { kind: 'daily' | 'interview' | 'deadline' };
type DatedReminder = Omit<PlannedReminder, 'schedule'> & { time: Date };

function planDeadline(deadline: Date, path: string): DatedReminder[] {
  return [1, 0].map((daysBefore) => ({
    kind: 'deadline',
    path,
    time: new Date(
      deadline.getFullYear(),
      deadline.getMonth(),
      deadline.getDate() - daysBefore,
      DEADLINE_REMINDER_HOUR,
    ),
  }));
}

function planDatedReminders({ applications, offers }: ReminderSources): DatedReminder[] {
  const closedIds = new Set<string | null>(applications.filter(({ stage }) => stage === 'closed').map(({ id }) => id));
  const applicationReminders = applications.flatMap(({ id, nextEventAt, nextEventType }): DatedReminder[] => {
    if (!nextEventAt || closedIds.has(id)) return [];
    const path = `/applications/${id}`;
    const eventTime = new Date(nextEventAt);
    if (nextEventType === 'deadline') return planDeadline(eventTime, path).filter(({ time }) => time <= eventTime);
    return [{ kind: 'interview', path, time: new Date(eventTime.getTime() - HOUR_MS) }];
  });
  const offerReminders = offers.flatMap(({ id, deadline, applicationId }) =>
    deadline && !closedIds.has(applicationId) ? planDeadline(parseISO(deadline), `/negotiation/${id}`) : [],
  );
  return [...applicationReminders, ...offerReminders];
}

/** Returns the reminders that `settings` allow and that lie after `now`. */
export function planReminders(settings: ReminderSettings, sources: ReminderSources, now: Date): PlannedReminder[] {
  const datedReminders = planDatedReminders(sources)
    .filter(({ kind, time }) => time > now && (kind === 'interview' ? settings.interviews : settings.deadlines))
    .sort((first, second) => first.time.getTime() - second.time.getTime())
    .slice(0, MAX_DATED_REMINDER_COUNT)
    .map(({ time, ...reminder }) => ({ ...reminder, schedule: { at: time.toISOString() } }));
  return settings.daily
    ? [{ kind: 'daily', path: '/', schedule: settings.dailyTime }, ...datedReminders]
    : datedReminders;
}
