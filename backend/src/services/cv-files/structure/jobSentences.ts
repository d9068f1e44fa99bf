import { findDateRange } from '@kerteriz/shared/cv';
import { createSourceLine, type SourceLine } from '../sourceDocument.ts';

const NAME = '\\p{Lu}[^\\t]{1,80}?';
const TITLE = '(?<title>\\p{L}[^\\t,]{1,60}?)';
const ENGLISH_VERB = '^(?:I (?:am |have )?|(?:Currently|Presently) )?[Ww]ork(?:ed|ing)';
const ENGLISH_DATE = ',? (?:from |between |in |\\()?\\t';
/** The locative suffix, or the noun that carries it, as in "Lodos'ta" or "Lodos firmasında". */
const TURKISH_LOCATIVE = "(?:['’]n?[dt][ae]| (?:firmasında|şirketinde|bünyesinde|kurumunda))";
/** These match a sentence in which a tab stands for the date. */
const SENTENCE_PATTERNS = [
  `${ENGLISH_VERB} as (?:an? )?${TITLE}(?: in the [^\\t]{1,80}?)? (?:at|with|for|in) (?<employer>${NAME})${ENGLISH_DATE}`,
  `${ENGLISH_VERB} (?:at|with|for|in) (?<employer>${NAME}),? as (?:an? )?${TITLE}${ENGLISH_DATE}`,
  `^(?:\\t[ ,:–-]*(?:\\p{Ll}+ ){0,2})?(?<employer>${NAME})${TURKISH_LOCATIVE} ${TITLE} olarak (?:çalış|görev)`,
].map((source) => new RegExp(source, 'u'));

/** Puts a labelled head above a job that a dated sentence tells, such as "Worked as a clerk at Lodos from 2019 to 2021". */
export function expandJobSentence(line: SourceLine): SourceLine[] {
  const { text } = line;
  const date = / (?:as|olarak) /.test(text) && !text.includes('\t') && findDateRange(text);
  if (!date || date.isSingleDate) return [line];
  const sentence = `${text.slice(0, date.startIndex)}\t${text.slice(date.endIndex)}`;
  const job = SENTENCE_PATTERNS.map((pattern) => pattern.exec(sentence)?.groups).find(Boolean);
  if (!job) return [line];
  const head = `Title: ${job.title}\tEmployer: ${job.employer}\t${text.slice(date.startIndex, date.endIndex)}`;
  return [createSourceLine(head, { gapBefore: 1 }), { ...line, isBullet: true }];
}
