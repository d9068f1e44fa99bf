function getAnniversary(startedAt: string, year: number): Date {
  const anniversary = new Date(startedAt);
  anniversary.setUTCFullYear(year);
  return anniversary;
}

/** Returns the year between two anniversaries of `startedAt` that contains `now`. */
export function getSubscriptionYear(startedAt: string, now: Date): { start: Date; end: Date } {
  const year = now.getUTCFullYear();
  const startYear = getAnniversary(startedAt, year) <= now ? year : year - 1;
  return { start: getAnniversary(startedAt, startYear), end: getAnniversary(startedAt, startYear + 1) };
}
