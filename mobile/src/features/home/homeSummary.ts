import type { CvLine } from '@kerteriz/shared/cv';
import type { CvVersionSummary } from '@kerteriz/shared/cv-studio';
import type { DailyAction } from '@kerteriz/shared/home';
import type { Signal } from '@kerteriz/shared/signals';
import { DAY_MS, type Language } from '@kerteriz/shared/locale';
import { toLowerCase } from '@kerteriz/shared/text';
import { selectMainVersions } from '../cv-studio/versionSelectors';

export function getDayPeriod(now: Date): 'morning' | 'afternoon' | 'evening' {
  const hour = now.getHours();
  if (hour >= 5 && hour < 12) return 'morning';
  return hour >= 12 && hour < 18 ? 'afternoon' : 'evening';
}

/** Returns the first word of the CV's name that is not a title or an initial, without all-capitals styling. */
export function findFirstName(lines: CvLine[], cvLanguage: Language): string | undefined {
  const firstName = lines
    .find(({ kind }) => kind === 'name')
    ?.text.split(' ')
    .find((word) => !word.endsWith('.'));
  return firstName && firstName.charAt(0) + toLowerCase(firstName.slice(1), cvLanguage);
}

/** Returns how far the active CV's score moved in the last seven days. `versions` is newest first. */
export function calculateWeeklyScoreChange(versions: CvVersionSummary[], now: Date): number {
  const mainVersions = selectMainVersions(versions);
  const baseline =
    mainVersions.find(({ createdAt }) => now.getTime() - Date.parse(createdAt) > 7 * DAY_MS) ?? mainVersions.at(-1);
  return (mainVersions[0]?.atsScore ?? 0) - (baseline?.atsScore ?? 0);
}

export function isActionForAlert(action: DailyAction | undefined, { applicationIds }: Signal): boolean {
  return action?.kind === 'companyRisk' && applicationIds.some((id) => action.target === `/applications/${id}`);
}
