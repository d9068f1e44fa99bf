import { getIstanbulDate } from '@kerteriz/shared/locale';
import once from 'lodash/once.js';
import type { UserContext } from '../../dependencies.ts';
import { defineResultCache, type Source } from '../result-cache/resultCache.ts';
import { listOpenApplications, type OpenApplication } from './openApplications.ts';

/** Something that could be today's action. */
export interface Candidate {
  subjectKey: string;
  text: string;
  target: string;
}

export interface CandidateContext extends UserContext {
  /** `YYYY-MM-DD` in Europe/Istanbul. */
  today: string;
  /** Loads them once, for all the kinds that read them. */
  getOpenApplications(): Promise<OpenApplication[]>;
}

/** Returns the candidates of one kind, most urgent first. */
export type CandidateFinder = (context: CandidateContext) => Promise<Candidate[]>;

export function createCandidateContext(context: UserContext): CandidateContext {
  const today = getIstanbulDate(context.getNow());
  return { ...context, today, getOpenApplications: once(() => listOpenApplications(context)) };
}

/** For a costly `findCandidates` that depends only on the user, the month and `sources`. */
export function cacheCandidates(name: string, sources: Source[], findCandidates: CandidateFinder): CandidateFinder {
  const readThroughCache = defineResultCache(name, sources);
  return async (context) => {
    const json = await readThroughCache(context, null, async () => JSON.stringify(await findCandidates(context)));
    return JSON.parse(json) as Candidate[];
  };
}
