import type { CvVersionSummary } from '@kerteriz/shared/cv-studio';
import { DAY_MS } from '@kerteriz/shared/locale';
import { selectMainVersions } from '../cv-studio/versionSelectors';

/** Returns how far the active CV's score moved in the last seven days. `versions` is newest first. */
export function calculateWeeklyScoreChange(versions: CvVersionSummary[], now: Date): number {
  const mainVersions = selectMainVersions(versions);
  const baseline =
    mainVersions.find(({ createdAt }) => now.getTime() - Date.parse(createdAt) > 7 * DAY_MS) ?? mainVersions.at(-1);
  return (mainVersions[0]?.atsScore ?? 0) - (baseline?.atsScore ?? 0);
}
