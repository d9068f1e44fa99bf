import { GRADE_LABELS, JOB_FUNCTION_LABELS } from '@kerteriz/shared/career';
import type { CvLine } from '@kerteriz/shared/cv';
import type { PostingKeyword } from '@kerteriz/shared/jobs';
import type { Language } from '@kerteriz/shared/locale';
import countBy from 'lodash/countBy.js';
import orderBy from 'lodash/orderBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { SKILL_MESSAGES } from '../../locales/skills.ts';
import { createEvidenceFinder } from '../jobs/keywordMatch.ts';
import { getCoreKeywords, getKeyword, type Keyword } from '../keywords/index.ts';
import type { Persona } from '../onboarding/persona.ts';
import { GRADE_KEYWORDS } from './content.ts';
import { getSkillKey } from './estimates.ts';
import { isLearnable, type Proposal } from './proposal.ts';

type EvidenceFinder = ReturnType<typeof createEvidenceFinder>;

interface GapSources {
  cvLines: CvLine[];
  postings: { company: string; keywords: PostingKeyword[] }[];
  targetPersona: Persona | undefined;
  language: Language;
}

function belongsToFunction(keyword: Keyword | undefined, persona: Persona | undefined): boolean {
  if (!keyword || !persona) return false;
  return keyword.functions.includes(persona.function) || getCoreKeywords(persona.function).includes(keyword);
}

function proposePostingGaps(
  { postings, targetPersona, language }: GapSources,
  findEvidence: EvidenceFinder,
): Proposal[] {
  const messages = SKILL_MESSAGES[language];
  const requests = postings.flatMap(({ company, keywords }) =>
    findEvidence(keywords).flatMap(({ id: keywordId, term, importance, line }) => {
      const keyword = getKeyword(keywordId ?? '');
      if (line || importance === 'alternative' || (keyword && !isLearnable(keyword))) return [];
      const name = keyword?.label[language] ?? term;
      const isInFunction = belongsToFunction(keyword, targetPersona);
      const isRequired = importance === 'required';
      return [{ key: getSkillKey({ keywordId, name }), keywordId, name, company, isInFunction, isRequired }];
    }),
  );
  const countsByKey = countBy(requests, 'key');
  const gaps = uniqBy(requests, 'key').map((gap) => ({ ...gap, postingCount: countsByKey[gap.key] ?? 0 }));
  return orderBy(gaps, ['postingCount', 'isInFunction', 'isRequired'], ['desc', 'desc', 'desc']).map(
    ({ keywordId, name, company, postingCount }) => {
      const reason =
        postingCount === 1 && company
          ? messages.requestedByPosting(company)
          : messages.requestedByPostings(postingCount, postings.length);
      return { source: 'posting', keywordId, name, reason, lastUsed: null };
    },
  );
}

function proposePersonaGaps({ targetPersona, language }: GapSources, findEvidence: EvidenceFinder): Proposal[] {
  if (!targetPersona) return [];
  const { grade, function: jobFunction } = targetPersona;
  const messages = SKILL_MESSAGES[language];
  const proposeMissing = (source: Proposal['source'], keywords: Keyword[], reason: string): Proposal[] =>
    keywords
      .filter(({ id }) => !findEvidence([{ id, term: id, importance: 'required' }])[0]?.line)
      .map(({ id, label }) => ({ source, keywordId: id, name: label[language], reason, lastUsed: null }));
  return [
    ...proposeMissing('grade', GRADE_KEYWORDS[grade], messages.neededForGrade(GRADE_LABELS[grade][language])),
    ...proposeMissing(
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
