import type { JobCondition } from '@kerteriz/shared/jobs';
import type { Language } from '@kerteriz/shared/locale';
import compact from 'lodash/compact.js';
import { JOB_QUESTION_MESSAGES, type JobQuestionMessages } from '../../locales/jobQuestions.ts';
import { listUnmetConditions } from './checkConditions.ts';
import { formatInlineTerm, formatTermGroups } from './inlineTerms.ts';
import { getCategory, isGeneralSkill, listGaps, type KeywordEvidence } from './keywordMatch.ts';
import type { PostingFacts } from './postingAnalysis.ts';
import { isInternRole, isManagerRole } from './roles.ts';

const MAX_QUESTION_COUNT = 5;

interface QuestionInput {
  company: string;
  role: string;
  facts: PostingFacts;
  keywords: KeywordEvidence[];
  conditions: JobCondition[];
}

function listContractQuestions(
  { company, role, facts: { topics } }: QuestionInput,
  messages: JobQuestionMessages,
): string[] {
  return compact([
    topics.pay ? messages.statedPay(topics.pay) : messages.omittedPay,
    !company && topics.agency && messages.hiddenEmployer,
    isInternRole(role) && messages.internship,
    topics.fixedTerm && messages.fixedTerm(topics.fixedTerm),
    topics.longHours && messages.longHours(topics.longHours),
    topics.shifts && messages.shifts,
    topics.bonus && messages.bonus,
  ]);
}

function listFitQuestions({ keywords, conditions }: QuestionInput, language: Language): string[] {
  const messages = JOB_QUESTION_MESSAGES[language];
  const [unmet] = listUnmetConditions(conditions);
  const toolGap = listGaps(keywords).find(
    ([keyword]) => keyword.importance === 'required' && getCategory(keyword) === 'tool' && !isGeneralSkill(keyword),
  );
  return compact([
    unmet && messages.unmetCondition(unmet.label),
    toolGap && messages.missingTool(formatTermGroups([toolGap], language)),
  ]);
}

function listWorkQuestions({ role, facts, keywords, conditions }: QuestionInput, language: Language): string[] {
  const messages = JOB_QUESTION_MESSAGES[language];
  const { topics, workModel } = facts;
  const [firstArea, secondArea] = keywords
    .filter((keyword) => getCategory(keyword) === 'skill' && ['required', 'duty'].includes(keyword.importance))
    .map((keyword) => formatInlineTerm(keyword, language));
  const hasLanguageQuestion = listUnmetConditions(conditions)[0]?.kind === 'language';
  const foreignLanguage = !hasLanguageQuestion && keywords.find((keyword) => getCategory(keyword) === 'language');
  return compact([
    isManagerRole(role) ? messages.managerTitle(role) : topics.teamLead && messages.teamSize,
    workModel === 'hybrid' && !topics.officeDays && messages.officeDays,
    workModel === 'remote' && messages.remoteWork,
    conditions.some(({ kind }) => kind === 'travel') && messages.travel,
    firstArea && secondArea && messages.workloadSplit(firstArea, secondArea),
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
    ...listContractQuestions(input, messages),
    ...listFitQuestions(input, language),
    ...listWorkQuestions(input, language),
    messages.vacancyReason,
    messages.successMeasure,
  ].slice(0, MAX_QUESTION_COUNT);
}
