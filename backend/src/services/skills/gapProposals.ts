import { GRADE_LABELS, JOB_FUNCTION_LABELS } from '@kerteriz/shared/career';
import type { CvLine } from '@kerteriz/shared/cv';
import type { PostingKeyword } from '@kerteriz/shared/jobs';
import type { Language } from '@kerteriz/shared/locale';
import orderBy from 'lodash/orderBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { SKILL_MESSAGES } from '../../locales/skills.ts';
import { createEvidenceFinder, type EvidenceFinder } from '../jobs/keywordMatch.ts';
import { getCoreKeywords, getKeyword, type Keyword } from '../keywords/index.ts';
import type { Persona } from '../onboarding/persona.ts';
import { GRADE_KEYWORDS } from './content.ts';
import { getSkillKey } from './estimates.ts';
import { isLearnable, type Proposal } from './proposal.ts';

interface Posting {
  company: string;
  role: string;
  keywords: PostingKeyword[];
}

interface PostingGap extends Pick<Proposal, 'keywordId' | 'name'> {
  isRequired: boolean;
  posting: Posting;
}

interface GapSources {
  cvLines: CvLine[];
  postings: Posting[];
  targetPersona: Persona | undefined;
  language: Language;
}

function belongsToFunction(keyword: Keyword | undefined, persona: Persona | undefined): boolean {
  if (!keyword || !persona) return false;
  return keyword.functions.includes(persona.function) || getCoreKeywords(persona.function).includes(keyword);
}

function listPostingGaps(posting: Posting, findEvidence: EvidenceFinder, language: Language): PostingGap[] {
  return findEvidence(posting.keywords).flatMap(({ id: keywordId, term, importance, line }) => {
    const keyword = getKeyword(keywordId ?? '');
    if (line || importance === 'alternative' || (keyword && !isLearnable(keyword))) return [];
    return { keywordId, name: keyword?.label[language] ?? term, isRequired: importance === 'required', posting };
  });
}

function describePostingGap(
  { company, role }: Posting,
  postingCount: number,
  { postings, language }: GapSources,
): string {
  const messages = SKILL_MESSAGES[language];
  if (postingCount === 1)
    return company || role ? messages.requestedByPosting(company || role) : messages.requestedByUnnamedPosting;
  return postingCount === postings.length
    ? messages.requestedByAllPostings
    : messages.requestedByPostings(postingCount, postings.length);
}

function proposePostingGaps(sources: GapSources, findEvidence: EvidenceFinder): Proposal[] {
  const gaps = sources.postings.flatMap((posting) => listPostingGaps(posting, findEvidence, sources.language));
  const gapsByKey = Map.groupBy(gaps, getSkillKey);
  const countPostings = (gap: PostingGap): number => gapsByKey.get(getSkillKey(gap))?.length ?? 0;
  const isInFunction = ({ keywordId }: PostingGap): boolean =>
    belongsToFunction(getKeyword(keywordId ?? ''), sources.targetPersona);
  return orderBy(uniqBy(gaps, getSkillKey), [countPostings, isInFunction, 'isRequired'], ['desc', 'desc', 'desc']).map(
    (gap) => ({
      source: 'posting',
      keywordId: gap.keywordId,
      name: gap.name,
      reason: describePostingGap(gap.posting, countPostings(gap), sources),
      lastUsed: null,
    }),
  );
}

function proposePersonaGaps({ targetPersona, language }: GapSources, findEvidence: EvidenceFinder): Proposal[] {
  if (!targetPersona) return [];
  const { grade, function: jobFunction } = targetPersona;
  const messages = SKILL_MESSAGES[language];
  const proposeMissingSkills = (source: Proposal['source'], keywords: Keyword[], reason: string): Proposal[] =>
    keywords
      .filter(({ id }) => !findEvidence([{ id, term: id, importance: 'required' }])[0]?.line)
      .map(({ id, label }) => ({ source, keywordId: id, name: label[language], reason, lastUsed: null }));
  return [
    ...proposeMissingSkills('grade', GRADE_KEYWORDS[grade], messages.neededForGrade(GRADE_LABELS[grade][language])),
    ...proposeMissingSkills(
      'function',
      getCoreKeywords(jobFunction),
      messages.expectedInFunction(JOB_FUNCTION_LABELS[jobFunction][language]),
    ),
  ];
}

/** Returns what the postings and the target persona ask for and the CV does not show. A skill can occur twice. */
export function proposeGaps(sources: GapSources): Proposal[] {
  const findEvidence = createEvidenceFinder(sources.cvLines);
  return [...proposePostingGaps(sources, findEvidence), ...proposePersonaGaps(sources, findEvidence)];
}
