import type { Province } from '@kerteriz/shared/career';
import type { PostingKeyword, WorkModel } from '@kerteriz/shared/jobs';

/** Both scales are in ascending order. */
export const DEGREE_LEVELS = ['highSchool', 'associate', 'bachelor', 'master', 'doctorate'] as const;
export const LANGUAGE_LEVELS = ['basic', 'intermediate', 'good', 'advanced'] as const;
export type DegreeLevel = (typeof DEGREE_LEVELS)[number];
export type LanguageLevel = (typeof LANGUAGE_LEVELS)[number];

/** Subjects whose presence or absence in a posting raises a question. */
export const POSTING_TOPICS = [
  'pay',
  'bonus',
  'benefits',
  'longHours',
  'shifts',
  'fixedTerm',
  'agency',
  'teamLead',
  'reportingLine',
  'officeDays',
] as const;
type PostingTopic = (typeof POSTING_TOPICS)[number];

export type Requirement =
  /** `keywordIds` names the field of the experience. Without any, every job counts. */
  | { kind: 'experience'; minYears: number; keywordIds?: string[] }
  | { kind: 'degree'; level: DegreeLevel }
  | { kind: 'language'; keywordId: string; level: LanguageLevel }
  /** `minDeferralYears` is set when the posting accepts deferred service, and is 0 when it names no period. */
  | { kind: 'military'; minDeferralYears?: number }
  | { kind: 'licence'; licenceClass: string | null }
  | { kind: 'travel' }
  | { kind: 'residence'; provinces: Province[]; acceptsRelocation?: boolean };

export type PostingCondition = Requirement & { isPreferred: boolean };

/** What a posting says, whatever the CV or the user's language. */
export interface PostingFacts {
  city: Province | null;
  workModel: WorkModel | null;
  conditions: PostingCondition[];
  /** The posting's own words for each topic that it mentions. */
  topics: Partial<Record<PostingTopic, string>>;
}

export interface PostingAnalysis {
  company: string;
  role: string;
  keywords: PostingKeyword[];
  facts: PostingFacts;
}
