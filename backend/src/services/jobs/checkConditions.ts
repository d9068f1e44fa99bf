import type { CvLine } from '@kerteriz/shared/cv';
import type { JobCondition } from '@kerteriz/shared/jobs';
import type { Language } from '@kerteriz/shared/locale';
import { foldTextPreservingOffsets, truncateText } from '@kerteriz/shared/text';
import { JOB_CONDITION_MESSAGES, type JobConditionMessages } from '../../locales/jobConditions.ts';
import { getKeyword } from '../keywords/index.ts';
import { CUES } from './cues.ts';
import { findCvDegree } from './cvDegree.ts';
import { countExperienceMonths, isJobInField, listDatedJobs } from './experienceMonths.ts';
import { findCvLanguageLevels } from './languageLevel.ts';
import { findLicenceClass } from './licenceClass.ts';
import { DEGREE_LEVELS, LANGUAGE_LEVELS, type PostingCondition, type Requirement } from './postingAnalysis.ts';
import { findProvinces } from './provinces.ts';

interface CheckInput {
  lines: CvLine[];
  now: Date;
  language: Language;
  messages: JobConditionMessages;
}

/** `isMet` is undefined when the CV does not say. */
interface Check {
  label: string;
  isMet?: boolean;
  finding?: string;
}

type RequirementOf<Kind> = Extract<Requirement, { kind: Kind }>;

const MAX_FINDING_LENGTH = 40;
const BIRTHPLACE_PATTERN =
  /(?:do[gğ]um (?:tar[iİ]h[iİ] ?(?:ve|\/) ?)?yer|place of birth|birth ?place)[^:|·•]{0,20}:[^:|·•]*/gi;
/** Separates the statements of one line. "Ehliyetim ve aracım yok" is one, so "ve" must follow a predicate. */
const STATEMENT_SEPARATOR_PATTERN = /[|;·•]|[.,] (?=\p{L}{3}|[Nn]o )| (?:ama|but) |(?<=var|yok) ve /u;
const FIELD_LABEL_PATTERN = /^ ?(?:asker|military)[^:]{0,15}:(?=.*\S)/i;

function checkExperience(
  { minYears, keywordIds = [] }: RequirementOf<'experience'>,
  { lines, now, messages }: CheckInput,
): Check {
  const label = messages.minYears(minYears);
  const jobs = listDatedJobs(lines);
  const sections = new Set(lines.map(({ section }) => section));
  // An education section shows that the CV's headings were recognized.
  if (sections.has('education') && !sections.has('experience')) return { label, isMet: false, finding: messages.noJob };
  if (jobs.length === 0) return { label };

  const monthCount = countExperienceMonths(jobs, now);
  const isMet = monthCount >= minYears * 12;
  if (!isMet || keywordIds.length === 0) {
    return { label, isMet, finding: monthCount > 0 ? messages.totalDuration(monthCount) : messages.onlyInternships };
  }

  const fieldJobs = jobs.filter((job) => isJobInField(job, keywordIds));
  const fieldMonthCount = countExperienceMonths(fieldJobs, now);
  // A job can be in the field without naming it, so too few months in the field are not `unmet`.
  return {
    label,
    isMet: fieldMonthCount >= minYears * 12 || undefined,
    finding: fieldMonthCount > 0 ? messages.fieldDuration(fieldMonthCount) : messages.noFieldJob,
  };
}

function checkDegree({ level }: RequirementOf<'degree'>, { lines, now, messages }: CheckInput): Check {
  const label = messages.minDegree[level];
  const { level: cvLevel, hasUnfinished } = findCvDegree(lines, now);
  const isMet = cvLevel && DEGREE_LEVELS.indexOf(cvLevel) >= DEGREE_LEVELS.indexOf(level);
  if (!isMet && hasUnfinished) return { label, isMet: false, finding: messages.unfinishedDegree };
  return { label, isMet, finding: cvLevel && messages.degrees[cvLevel] };
}

function checkLanguage(
  { keywordId, level }: RequirementOf<'language'>,
  { lines, language, messages }: CheckInput,
): Check {
  const label = messages.minLanguageLevel(
    messages.languageLevels[level],
    getKeyword(keywordId)?.label[language] ?? keywordId,
  );
  const levels = findCvLanguageLevels(lines, keywordId);
  const cvLevel = LANGUAGE_LEVELS.findLast((candidate) => levels.includes(candidate));
  if (!cvLevel) return { label, finding: levels.length > 0 ? messages.noLanguageLevel : undefined };
  const isMet = LANGUAGE_LEVELS.indexOf(cvLevel) >= LANGUAGE_LEVELS.indexOf(level);
  return { label, isMet, finding: messages.languageLevels[cvLevel] };
}

function checkResidence(
  { provinces, acceptsRelocation = false }: RequirementOf<'residence'>,
  { lines, messages }: CheckInput,
): Check {
  const label = messages.residence(provinces.join(' / '));
  const cvProvinces = lines
    .filter(({ section, kind }) => kind === 'contact' || (section === 'header' && kind === 'text'))
    .flatMap(({ text }) => findProvinces(text.replace(BIRTHPLACE_PATTERN, ' ')));
  const province = cvProvinces.find((candidate) => provinces.includes(candidate)) ?? cvProvinces[0];
  if (!province || provinces.length === 0) return { label, finding: province };

  const isResident = provinces.includes(province);
  if (isResident || !acceptsRelocation) return { label, isMet: isResident, finding: province };
  const canRelocate = lines.some(({ text }) => CUES.cv.relocation.test(foldTextPreservingOffsets(text)));
  return canRelocate
    ? { label, isMet: true, finding: messages.canRelocate }
    : { label, finding: messages.noRelocation };
}

/** Quotes the part of the CV that mentions `kind`, and lets `evaluate` judge its folded text. */
function checkStatement(
  kind: 'military' | 'licence' | 'travel',
  { lines }: CheckInput,
  evaluate: (foldedText: string) => boolean | undefined,
): Omit<Check, 'label'> {
  const statement = lines
    .filter(({ section }) => !['experience', 'projects', 'education'].includes(section))
    .map((line, index, all) => (line.kind === 'heading' ? `${line.text}: ${all[index + 1]?.text ?? ''}` : line.text))
    .flatMap((text) => text.split(STATEMENT_SEPARATOR_PATTERN))
    .findLast((text) => CUES.conditions[kind].test(foldTextPreservingOffsets(text)));
  if (!statement) return {};
  return {
    isMet: evaluate(foldTextPreservingOffsets(statement)),
    finding: truncateText(statement.replace(FIELD_LABEL_PATTERN, '').trim(), MAX_FINDING_LENGTH),
  };
}

function meetsMilitaryCondition(
  foldedText: string,
  { minDeferralYears }: RequirementOf<'military'>,
  now: Date,
): boolean | undefined {
  if (minDeferralYears !== undefined && CUES.conditions.deferral.test(foldedText)) {
    const endYear = /\b20\d\d/.exec(foldedText)?.[0];
    if (endYear) return Number(endYear) >= now.getUTCFullYear() + minDeferralYears;
    return minDeferralYears === 0 || undefined;
  }
  if (CUES.cv.militaryPending.test(foldedText)) return false;
  return CUES.cv.militaryDone.test(foldedText) || undefined;
}

function holdsLicence(foldedText: string, licenceClass: string | null): boolean | undefined {
  // A parenthesis after the class is a remark: "Ehliyet: B (ceza puanı yok)".
  const [mainText = ''] = foldedText.split('(');
  if (CUES.cv.negation.test(findLicenceClass(mainText) ? mainText : foldedText)) return false;
  if (!licenceClass || foldedText.toUpperCase().split(/\W/).includes(licenceClass)) return true;
  const cvClass = findLicenceClass(foldedText);
  // Lorry and bus licences include class B.
  return cvClass ? licenceClass === 'B' && /^[CDE]/.test(cvClass) : undefined;
}

/** "Seyahat engelim yok" negates a restriction, and "seyahat edemem" negates travel. */
function canTravel(foldedText: string): boolean {
  return CUES.cv.negation.test(foldedText) === CUES.cv.restriction.test(foldedText);
}

function checkRequirement(requirement: Requirement, input: CheckInput): Check {
  const { messages } = input;
  switch (requirement.kind) {
    case 'experience':
      return checkExperience(requirement, input);
    case 'degree':
      return checkDegree(requirement, input);
    case 'language':
      return checkLanguage(requirement, input);
    case 'residence':
      return checkResidence(requirement, input);
    case 'military':
      return {
        label: messages.military,
        ...checkStatement('military', input, (text) => meetsMilitaryCondition(text, requirement, input.now)),
      };
    case 'travel':
      return { label: messages.travel, ...checkStatement('travel', input, canTravel) };
    case 'licence':
      return {
        label: messages.licence(requirement.licenceClass),
        ...checkStatement('licence', input, (text) => holdsLicence(text, requirement.licenceClass)),
      };
  }
}

/** Marks each condition as met, unmet or not stated in the CV. An omission is never `unmet`. */
export function checkConditions(
  conditions: PostingCondition[],
  lines: CvLine[],
  language: Language,
  now: Date,
): JobCondition[] {
  const messages = JOB_CONDITION_MESSAGES[language];
  return conditions.map((condition) => {
    const {
      label,
      isMet,
      finding = messages.notStated,
    } = checkRequirement(condition, { lines, now, language, messages });
    const statedStatus = isMet ? 'met' : 'unmet';
    const status = isMet === undefined ? 'not_stated' : statedStatus;
    return { kind: condition.kind, isPreferred: condition.isPreferred, status, label, finding };
  });
}

/** Returns the required conditions that the CV contradicts. */
export function listUnmetConditions(conditions: JobCondition[]): JobCondition[] {
  return conditions.filter(({ status, isPreferred }) => status === 'unmet' && !isPreferred);
}
