import type { CvSection } from '@kerteriz/shared/cv';
import clamp from 'lodash/clamp.js';
import flatMap from 'lodash/flatMap.js';
import maxBy from 'lodash/maxBy.js';
import sumBy from 'lodash/sumBy.js';
import uniqBy from 'lodash/uniqBy.js';
import type { EntryField } from './entryFields.ts';
import { scoreNames, type ScoredField } from './fieldScores.ts';

export interface Roles {
  title?: EntryField;
  organization?: EntryField;
}

/** One way to assign the roles in a head. */
interface Candidate extends Required<Roles> {
  score: number;
  isOrganizationFirst: boolean;
  /** The positions of the two fields, whichever role each has. */
  layout: string;
}

/** With no other evidence, the title comes first. */
const TITLE_FIRST_PRIOR = 0.7;
const MAX_ORDER_WEIGHT = 6;
const MAX_LAYOUT_WEIGHT = 2;

/** Returns the candidates of one head, best first. */
function listCandidates(names: ScoredField[], section: CvSection): Candidate[] {
  // Within one cell, "Uzman / Takım Lideri" is a single title.
  const isOneCell = names.slice(1).every(({ field }) => field.separator);
  const employers = names.filter(
    ({ canBeEmployer, titleLikeness }) =>
      canBeEmployer && (!isOneCell || titleLikeness < (section === 'education' ? 3 : 4)),
  );
  const createCandidate = (title: ScoredField, employer: ScoredField): Candidate => ({
    title: title.field,
    organization: employer.field,
    score: title.titleLikeness - employer.titleLikeness + title.prominence + employer.prominence,
    isOrganizationFirst: employer.index < title.index,
    layout:
      title.position < employer.position
        ? `${title.position},${employer.position}`
        : `${employer.position},${title.position}`,
  });
  const titles = names.filter(({ canBeTitle }) => canBeTitle);
  return flatMap(titles, (title) =>
    employers.filter((employer) => employer !== title).map((employer) => createCandidate(title, employer)),
  ).sort((first, second) => second.score - first.score);
}

/** Returns a positive weight when the heads put the employer first, and a negative one when they put the title first. */
function calculateOrderWeight(candidateLists: Candidate[][]): number {
  const evidence = sumBy(candidateLists, (candidates) => {
    const [employerFirstScore = 0, titleFirstScore = 0] = [true, false].map(
      (order) => candidates.find(({ isOrganizationFirst }) => isOrganizationFirst === order)?.score,
    );
    return clamp(employerFirstScore - titleFirstScore, -MAX_ORDER_WEIGHT, MAX_ORDER_WEIGHT);
  });
  return clamp(evidence - TITLE_FIRST_PRIOR, -MAX_ORDER_WEIGHT, MAX_ORDER_WEIGHT);
}

/** Each head votes for the layouts that score best, or nearly so, in it. */
function calculateLayoutWeights(candidateLists: Candidate[][]): Map<string, number> {
  const weights = new Map<string, number>();
  for (const candidates of candidateLists) {
    const bestScore = candidates[0]?.score ?? 0;
    for (const { layout, score } of uniqBy(candidates, 'layout')) {
      const vote = Math.max(0, MAX_LAYOUT_WEIGHT - (bestScore - score));
      weights.set(layout, (weights.get(layout) ?? 0) + vote / candidateLists.length);
    }
  }
  return weights;
}

function chooseSingleRole(name: ScoredField | undefined, orderWeight: number): Roles {
  if (!name) return {};
  const isOrganization = name.titleLikeness < 0 || (name.titleLikeness === 0 && orderWeight > 0);
  return isOrganization ? { organization: name.field } : { title: name.field };
}

/** Picks the title and employer of each head. A section keeps one layout, so its clear heads decide for the others. */
export function chooseRoles(heads: EntryField[][], section: CvSection): Roles[] {
  if (section === 'projects') return heads.map((fields) => ({ title: fields.find(({ role }) => role !== 'detail') }));
  const nameLists = heads.map((fields) => scoreNames(fields, section));
  const candidateLists = nameLists.map((names) => listCandidates(names, section));
  const orderWeight = calculateOrderWeight(candidateLists);
  const layoutWeights = calculateLayoutWeights(candidateLists);
  const scoreInSection = ({ score, isOrganizationFirst, layout }: Candidate): number =>
    score + orderWeight * Number(isOrganizationFirst) + (layoutWeights.get(layout) ?? 0);
  return candidateLists.map(
    (candidates, index) => maxBy(candidates, scoreInSection) ?? chooseSingleRole(nameLists[index]?.[0], orderWeight),
  );
}
