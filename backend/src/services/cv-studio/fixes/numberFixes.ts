import { fillNumberTemplate, isChangePrompt } from '@kerteriz/shared/cv-studio';
import type { Language, Localized } from '@kerteriz/shared/locale';
import sortBy from 'lodash/sortBy.js';
import { CV_ADVICE } from '../../../locales/cvStudio.ts';
import { listDistinctBullets } from '../scoring/bullets.ts';
import type { LineFacts } from '../scoring/lineFacts.ts';
import { GRAMMARS } from '../wording/diagnoseLine.ts';
import { insertIntoSentence, type Inserter } from '../wording/insertion.ts';
import { appendNote, removeFinalPunctuation, splitSentences } from '../wording/sentences.ts';
import {
  createFixDraft,
  formatQuote,
  getCorrectedText,
  isRepeatedBullet,
  MAX_FIXES_PER_KIND,
  punctuateBullets,
  type FixDraft,
  type ScoredCv,
} from './fixDraft.ts';
import {
  FALLBACK_SUBJECT,
  findNumberSubjects,
  PERCENT_CHANGE_SUBJECT,
  SOURCE_HINTS,
  type NumberSubject,
} from './numberSubjects.ts';

/** Stands in for the user's answer while the score gain is measured. It is never shown or stored. */
const SIMULATED_ANSWER = { value: 12, before: 12, after: 6 };
const MAX_QUEUED_QUESTION_COUNT = 3;
/** Separates clauses that each have their own object. */
const CLAUSE_BOUNDARY_PATTERNS: Localized<RegExp> = {
  tr: /(?<=[dt][ıiuü]m|yorum)(?:,| ve) (?=\S+ )/,
  en: /(?<= \S+) and (?=[a-z]+ed )/,
};

function addPercentChange(sentence: string, language: Language): string | null {
  return insertIntoSentence(sentence, language, (inserter, statement) => inserter.insertPercentChange(statement));
}

/** An adverbial modifies the first clause of a Turkish sentence, and the last clause of an English one. */
function isAdverbialInScope(sentence: string, subject: NumberSubject, language: Language): boolean {
  const clauses = sentence.split(CLAUSE_BOUNDARY_PATTERNS[language]);
  return (
    clauses.length === 1 || findNumberSubjects(clauses.at(language === 'tr' ? 0 : -1) ?? '', language).includes(subject)
  );
}

function insertNumber(
  inserter: Inserter,
  statement: string,
  subject: NumberSubject,
  language: Language,
): string | null {
  const { phrase, synonyms, adverbial, clause } = subject[language];
  const [mainClause, rest] = inserter.splitMainClause(statement);
  const isInMainClause = !rest || findNumberSubjects(mainClause, language).includes(subject);
  const canTakeAdverbial = adverbial && isInMainClause && isAdverbialInScope(mainClause, subject, language);
  const newMainClause =
    inserter.insertQuantity(mainClause, phrase, synonyms) ??
    (canTakeAdverbial ? inserter.insertAdverbial(mainClause, adverbial) : null);
  if (newMainClause) return newMainClause + rest;
  return clause ? inserter.appendClause(statement, clause) : null;
}

/** Works the subject's number into `sentence`, or adds it in parentheses when no rule is safe. */
function addPhrase(sentence: string, subject: NumberSubject, language: Language): string {
  const { phrase } = subject[language];
  if (isChangePrompt(subject)) return `${removeFinalPunctuation(sentence)}; ${phrase}.`;
  const rewrite =
    subject === PERCENT_CHANGE_SUBJECT
      ? addPercentChange(sentence, language)
      : insertIntoSentence(sentence, language, (inserter, statement) =>
          insertNumber(inserter, statement, subject, language),
        );
  return rewrite ?? appendNote(sentence, phrase);
}

function listSubjects(sentence: string, language: Language): NumberSubject[] {
  return addPercentChange(sentence, language) ? [PERCENT_CHANGE_SUBJECT] : findNumberSubjects(sentence, language);
}

/** Returns the subject's own sentence for a bullet that says only that the user was responsible for it. */
function buildOwnerSentence(text: string, subject: NumberSubject, language: Language): string | undefined {
  const object = GRAMMARS[language].readResponsibility(removeFinalPunctuation(text));
  if (!object || /[,.]| (ve|ile|and) /.test(object)) return undefined;
  const isHeadNoun = findNumberSubjects(object.split(' ').slice(-2).join(' '), language).includes(subject);
  const isProcess = /(kapanış\S*|sürecini|close|closing)$/.test(object);
  return isHeadNoun && isProcess ? subject[language].ownerSentence?.replace('{object}', () => object) : undefined;
}

function buildTemplate(cv: ScoredCv, bullet: LineFacts, subject: NumberSubject): string {
  const sentences = splitSentences(getCorrectedText(cv, bullet));
  const subjectIndex = Math.max(
    0,
    sentences.findIndex((sentence) => listSubjects(sentence, cv.language).includes(subject)),
  );
  return (
    buildOwnerSentence(bullet.line.text, subject, cv.language) ??
    sentences
      .map((sentence, index) => (index === subjectIndex ? addPhrase(sentence, subject, cv.language) : sentence))
      .join(' ')
  );
}

function draftNumberFix(cv: ScoredCv, bullet: LineFacts, subject: NumberSubject): FixDraft {
  const { question, unit } = subject[cv.adviceLanguage];
  const numberPrompt = { type: subject.type, unit, sourceHint: SOURCE_HINTS[subject.source][cv.adviceLanguage] };
  const quote = bullet.diagnosis?.quote ?? '';
  const isOnlyDuty = bullet.diagnosis?.issue === 'vagueRole' || /^(sorumlu\S*|responsible for)$/i.test(quote);
  const advice = isOnlyDuty
    ? `${CV_ADVICE[cv.adviceLanguage].notAResult(formatQuote(quote, cv.language))} ${question}`
    : question;
  const suggestion = punctuateBullets(cv, buildTemplate(cv, bullet, subject));
  const simulatedText = fillNumberTemplate(suggestion, SIMULATED_ANSWER, subject.type, cv.language);
  return createFixDraft(
    cv,
    bullet.line,
    { rule: 'quantify', kind: 'quantify', advice, suggestion, numberPrompt },
    simulatedText,
  );
}

function needsRewordingFirst({ diagnosis }: LineFacts): boolean {
  return diagnosis?.issue === 'tooLong' || (diagnosis?.issue === 'dutyWording' && !diagnosis.rewrite);
}

/**
 * Asks a question for every bullet with no number. It is optional when repeated, when not needed for full points,
 * or when the bullet needs another fix first.
 */
export function draftNumberFixes(cv: ScoredCv): FixDraft[] {
  const bullets = listDistinctBullets(cv.facts).filter(
    (bullet) => bullet.quantifiedSentenceCount === 0 && !bullet.isKeywordList && bullet.diagnosis?.issue !== 'unneeded',
  );
  const usedSubjects = new Set([FALLBACK_SUBJECT]);
  const candidates = bullets.slice(0, MAX_FIXES_PER_KIND).map((bullet) => {
    const [subject = FALLBACK_SUBJECT] = listSubjects(getCorrectedText(cv, bullet), cv.language);
    // A result that lacks only its size is the best question, however often it comes up.
    const isDuty = subject !== PERCENT_CHANGE_SUBJECT;
    const isWeakQuestion = isDuty && usedSubjects.has(subject);
    const isDeferred = needsRewordingFirst(bullet) || isRepeatedBullet(cv, bullet);
    usedSubjects.add(subject);
    return { fix: draftNumberFix(cv, bullet, subject), isDuty, isWeakQuestion, isDeferred };
  });

  const { targetCount, quantifiedCount } = cv.atsScore.quantification;
  const queuedCount = Math.min(targetCount - quantifiedCount, MAX_QUEUED_QUESTION_COUNT);
  return sortBy(candidates, ['isDeferred', 'isDuty', 'isWeakQuestion']).map(
    ({ fix, isWeakQuestion, isDeferred }, index) => ({
      ...fix,
      isOptional: isDeferred || index >= queuedCount || (isWeakQuestion && index > 0),
    }),
  );
}
