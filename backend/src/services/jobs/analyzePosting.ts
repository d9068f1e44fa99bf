import type { Province } from '@kerteriz/shared/career';
import { MAX_POSTING_LENGTH, workModelSchema } from '@kerteriz/shared/jobs';
import { foldTextPreservingOffsets } from '@kerteriz/shared/text';
import { createClause, splitClauses } from './clauses.ts';
import { CUES } from './cues.ts';
import { POSTING_TOPICS, type PostingAnalysis, type PostingFacts } from './postingAnalysis.ts';
import { extractConditions } from './postingConditions.ts';
import { extractPostingKeywords } from './postingKeywords.ts';
import { detectNames } from './postingNames.ts';
import { findProvinces } from './provinces.ts';
import { listRoleActivities } from './roles.ts';
import { splitSections } from './sections.ts';

/** NFKC can expand one character into 18. */
const MAX_NORMALIZED_LENGTH = 2 * MAX_POSTING_LENGTH;
/** Some sites leave a run of spaces between list items. */
const LOST_LINE_BREAK_PATTERN = /(?<=[^\s,:]) {3,}(?=\p{Lu})/gu;

function normalizeSpacing(text: string): string {
  return text
    .normalize('NFKC')
    .slice(0, MAX_NORMALIZED_LENGTH)
    .replace(/\p{Cf}/gu, '')
    .replace(LOST_LINE_BREAK_PATTERN, '\n')
    .replace(/\s{2,}|[^\S \n]/g, (spacing) => (/[\n\r]/.test(spacing) ? '\n' : ' '));
}

function findTopics(text: string, foldedText: string): PostingFacts['topics'] {
  const topics: PostingFacts['topics'] = {};
  for (const topic of POSTING_TOPICS) {
    const match = CUES.topics[topic].exec(foldedText);
    if (match) topics[topic] = text.slice(match.index, match.index + match[0].length);
  }
  return topics;
}

/** A posting that names several provinces has no single city. */
function findCity(text: string): Province | null {
  const [province = null, ...otherProvinces] = findProvinces(text);
  return otherProvinces.length === 0 ? province : null;
}

/** Reads a pasted posting, page chrome included. The result depends on nothing else. */
export function analyzePosting(postingText: string): PostingAnalysis {
  const sections = splitSections(normalizeSpacing(postingText));
  const clauses = splitClauses(sections);
  const names = detectNames(sections);
  const text = sections.map((section) => section.text).join('\n');
  const foldedText = foldTextPreservingOffsets(text);
  const roleClauses = [names.role, ...listRoleActivities(names.role)].map((role) => createClause(role, 'duties'));
  const keywords = extractPostingKeywords([...clauses, ...roleClauses], names.company);
  return {
    ...names,
    keywords,
    facts: {
      city: findCity(text.replaceAll(names.company, '')),
      workModel: workModelSchema.options.find((model) => CUES.workModels[model].test(foldedText)) ?? null,
      conditions: extractConditions(clauses, keywords),
      topics: findTopics(text, foldedText),
    },
  };
}
