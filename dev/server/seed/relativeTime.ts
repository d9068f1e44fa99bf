import type { UserContext } from '@kerteriz/backend/src/dependencies.ts';
import { DAY_MS, getIstanbulDate } from '@kerteriz/shared/locale';

/** Returns `context` with its clock `ageInDays` in the past. */
export function backdateContext(context: UserContext, ageInDays: number): UserContext {
  return { ...context, getNow: () => new Date(context.getNow().getTime() - ageInDays * DAY_MS) };
}

/** Returns the `YYYY-MM-DD` date `dayOffset` days after today. */
export function getRelativeDate(context: UserContext, dayOffset: number): string {
  return getIstanbulDate(new Date(context.getNow().getTime() + dayOffset * DAY_MS));
}
