import type { JobCondition } from '@kerteriz/shared/jobs';
import type { Language } from '@kerteriz/shared/locale';
import { foldText } from '@kerteriz/shared/text';
import compact from 'lodash/compact.js';
import { JOB_QUESTION_MESSAGES, type JobQuestionMessages } from '../../locales/jobQuestions.ts';
import { getKeyword } from '../keywords/index.ts';
import { CUES } from './cues.ts';
import { formatInlineTerm } from './inlineTerm.ts';
import type { KeywordEvidence } from './keywordMatch.ts';
import type { PostingFacts } from './postingAnalysis.ts';

const MAX_QUESTION_COUNT = 5;

interface QuestionInput {
  company: string;
  role: string;
  facts: PostingFacts;
  keywords: KeywordEvidence[];
  conditions: JobCondition[];
}

function listTermsQuestions(
  { company, role, facts: { topics } }: QuestionInput,
  messages: JobQuestionMessages,
): string[] {
  return compact([
    topics.pay ? messages.statedPay(topics.pay) : messages.omittedPay,
    !company && topics.agency && messages.hiddenEmployer,
    CUES.names.internRole.test(foldText(role)) && messages.internship,
    topics.fixedTerm && messages.fixedTerm(topics.fixedTerm),
    topics.longHours && messages.longHours(topics.longHours),
    topics.shifts && messages.shifts,
    topics.bonus && messages.bonus,
  ]);
}

function listFitQuestions({ keywords, conditions }: QuestionInput, messages: JobQuestionMessages): string[] {
  const unmet = conditions.find(({ status, isPreferred }) => status === 'unmet' && !isPreferred);
  const missingTool = keywords.find(
    ({ id, importance, line }) =>
      !line && importance === 'required' && id !== 'ms-office' && getKeyword(id ?? '')?.category === 'tool',
  );
  return compact([
    unmet && messages.unmetCondition(unmet.label),
    missingTool && messages.missingTool(missingTool.term),
  ]);
}

function listWorkQuestions({ role, facts, keywords }: QuestionInput, language: Language): string[] {
  const messages = JOB_QUESTION_MESSAGES[language];
  const { topics, workModel, conditions } = facts;
  const foreignLanguage = keywords.find(({ id }) => getKeyword(id ?? '')?.category === 'language');
  return compact([
    CUES.names.managerRole.test(foldText(role)) ? messages.managerTitle(role) : topics.teamLead && messages.teamSize,
    workModel === 'hybrid' && !topics.officeDays && messages.officeDays,
    workModel === 'remote' && messages.remoteWork,
    conditions.some(({ kind }) => kind === 'travel') && messages.travel,
    foreignLanguage && messages.languageUse(formatInlineTerm(foreignLanguage, language)),
    !workModel && !topics.shifts && messages.omittedWorkModel,
    !topics.benefits && messages.omittedBenefits,
    !topics.reportingLine && messages.omittedReportingLine,
  ]);
}

/** Returns three to five questions about what the posting says or omits, the most consequential first. */
export function createQuestions(input: QuestionInput, language: Language): string[] {
  const messages = JOB_QUESTION_MESSAGES[language];
  return [
    ...listTermsQuestions(input, messages),
    ...listFitQuestions(input, messages),
    ...listWorkQuestions(input, language),
    messages.vacancyReason,
    messages.successMeasure,
  ].slice(0, MAX_QUESTION_COUNT);
}
