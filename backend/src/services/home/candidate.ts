import type { UserContext } from '../../dependencies.ts';
import { defineResultCache, type Source } from '../result-cache/resultCache.ts';

/** Something that could be today's action. */
export interface Candidate {
  subjectKey: string;
  text: string;
  target: string;
}

export interface CandidateContext extends UserContext {
  /** `YYYY-MM-DD` in Europe/Istanbul. */
  today: string;
}

/** Returns the candidates of one kind, most urgent first. */
export type CandidateFinder = (context: CandidateContext) => Promise<Candidate[]>;

/** For a costly `findCandidates` that depends only on the user, the day and the rows of `sources`. */
export function cacheCandidates(name: string, sources: Source[], findCandidates: CandidateFinder): CandidateFinder {
  const readThroughCache = defineResultCache(name, sources);
  return async (context) => {
    const json = await readThroughCache(context, null, async () => JSON.stringify(await findCandidates(context)));
    return JSON.parse(json) as Candidate[];
  };
}
