import { fillNumberTemplate, isChangePrompt } from '@kerteriz/shared/cv-studio';
import type { Language } from '@kerteriz/shared/locale';
import sortBy from 'lodash/sortBy.js';
import { CV_ADVICE } from '../../../locales/cvStudio.ts';
import { listDistinctBullets } from '../scoring/bullets.ts';
import type { LineFacts } from '../scoring/lineFacts.ts';
import { GRAMMARS } from '../wording/diagnoseLine.ts';
import { appendNote, removeFinalPunctuation, splitSentences } from '../wording/sentences.ts';
import {
  createFixDraft,
  formatQuote,
  getCorrectedText,
  MAX_FIXES_PER_KIND,
  type FixDraft,
  type ScoredCv,
} from './fixDraft.ts';
import { FALLBACK_SUBJECT, findNumberSubjects, SOURCE_HINTS, type NumberSubject } from './numberSubjects.ts';

/** Stands in for the user's answer while the score gain is measured. It is never shown or stored. */
const SIMULATED_ANSWER = { value: 12, before: 12, after: 6 };
const MAX_QUEUED_QUESTION_COUNT = 3;

function addPhrase(sentence: string, subject: NumberSubject, language: Language): string {
  const { phrase } = subject[language];
  return isChangePrompt(subject) ? `${removeFinalPunctuation(sentence)}; ${phrase}.` : appendNote(sentence, phrase);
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
    sentences.findIndex((sentence) => findNumberSubjects(sentence, cv.language).includes(subject)),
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
  const suggestion = buildTemplate(cv, bullet, subject);
  const simulatedText = fillNumberTemplate(suggestion, SIMULATED_ANSWER, subject.type, cv.language);
  return createFixDraft(
    cv,
    bullet.line,
    { rule: 'quantify', kind: 'quantify', advice, suggestion, numberPrompt },
    simulatedText,
  );
}

/** Asks a question for every bullet with no number. A repeated question, or one that full points do not need, is optional. */
export function draftNumberFixes(cv: ScoredCv): FixDraft[] {
  const bullets = listDistinctBullets(cv.facts).filter(
    (bullet) => bullet.quantifiedSentenceCount === 0 && !bullet.isKeywordList,
  );
  const usedSubjects = new Set([FALLBACK_SUBJECT]);
  const candidates = bullets.slice(0, MAX_FIXES_PER_KIND).map((bullet) => {
    const [subject = FALLBACK_SUBJECT] = findNumberSubjects(bullet.line.text, cv.language);
    const isWeakQuestion = usedSubjects.has(subject) || bullet.diagnosis?.issue === 'tooLong';
    usedSubjects.add(subject);
    return { fix: draftNumberFix(cv, bullet, subject), isWeakQuestion };
  });

  const { targetCount, quantifiedCount } = cv.atsScore.quantification;
  const queuedCount = Math.min(targetCount - quantifiedCount, MAX_QUEUED_QUESTION_COUNT);
  return sortBy(candidates, 'isWeakQuestion').map(({ fix, isWeakQuestion }, index) => ({
    ...fix,
    isOptional: index >= queuedCount || (isWeakQuestion && index > 0),
  }));
}
