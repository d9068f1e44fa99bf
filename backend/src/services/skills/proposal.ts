import { getImpliedKeywordIds, type Keyword } from '../keywords/index.ts';
import { ESTIMATES } from './content.ts';

/** A skill that the CV shows, or a gap that follows from another source. */
export interface Proposal {
  source: 'cv' | 'posting' | 'grade' | 'function';
  keywordId: string | null;
  name: string;
  lastUsed: string | null;
  reason: string | null;
}

/** A sector or discipline, such as banking, is not a skill to learn unless it has an estimate of its own. */
export function isLearnable({ id, category }: Keyword): boolean {
  return category !== 'field' || id in ESTIMATES.keywords;
}

/** Omits a gap that a narrower gap implies, such as Agile beside Scrum, because closing the latter closes both. */
export function omitImpliedGaps<Item extends Proposal>(proposals: Item[]): Item[] {
  const gapIds = proposals.flatMap(({ source, keywordId }) => (source !== 'cv' && keywordId ? keywordId : []));
  const impliedIds = new Set(gapIds.flatMap((gapId) => getImpliedKeywordIds(gapId).filter((id) => id !== gapId)));
  return proposals.filter(({ source, keywordId }) => source === 'cv' || !impliedIds.has(keywordId ?? ''));
}
