import { useDraft } from '../../services/storage/useDraft';
import type { ReminderSettings } from './reminderPlan';

const DEFAULT_SETTINGS: ReminderSettings = {
  daily: false,
  dailyTime: { hour: 8, minute: 30 },
  interviews: true,
  deadlines: true,
};

/** The settings stay on the phone, like the notifications that they control. */
export function useReminderSettings(): [ReminderSettings, (change: Partial<ReminderSettings>) => void] {
  const [settings, setSettings] = useDraft('reminders.settings', DEFAULT_SETTINGS);
  return [settings, (change) => setSettings({ ...settings, ...change })];
}
