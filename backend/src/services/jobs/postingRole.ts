import { foldTextPreservingOffsets } from '@kerteriz/shared/text';
import { findKeywords } from '../keywords/index.ts';
import { CUES } from './cues.ts';
import { isShortName, PHRASE, trimName } from './namePhrases.ts';

const CONTEXT_LENGTH = 70;
const MAX_CUE_DISTANCE = 150;
const MAX_SHORTENED_WORD_COUNT = 4;
const MAX_TOP_CARD_LENGTH = 300;

const ROLE_NOUN = CUES.names.roleNoun.source;
const PHRASE_PATTERN = new RegExp(`(?!The )${PHRASE}`, 'gu');
const OPENING_PHRASE_PATTERN = new RegExp(`^${PHRASE}`, 'u');
const ROLE_END_PATTERN = new RegExp(
  String.raw`${ROLE_NOUN}(?: ?\(.*\)(?: [-–] \D*)?| [-–] .*|, [^,]+)?(?: program(?:i|me)?)?$|^head of `,
);
const UP_TO_FIRST_NOUN_PATTERN = new RegExp(String.raw`^.+?${ROLE_NOUN}(?: ${ROLE_NOUN})?(?!\S)`);
const UP_TO_LAST_NOUN_PATTERN = new RegExp(String.raw`^.*${ROLE_NOUN}(?!\S)`);
const TITLE_WORD_PATTERN = new RegExp(`${ROLE_NOUN}|^head of `);
const ROLE_BEFORE_PATTERN = new RegExp(`${CUES.names.roleBefore.source}["“‘']?$`);
const ROLE_AFTER_PATTERN = new RegExp(`^["”’']{0,2}${CUES.names.roleAfter.source}`);
const VACANCY_PATTERN = new RegExp(`${CUES.clauses.hiring.source}|${CUES.names.vacancy.source}`);
const LEAD_IN_PATTERN = new RegExp(`^[^(]*${CUES.names.leadIn.source}`);
const PAGE_CONTROLS_PATTERN = new RegExp(`^.*${CUES.names.pageControl.source} `);

export function isRoleName(text: string): boolean {
  if (!isShortName(text) || /:|, \p{Ll}{2}/u.test(text)) return false;
  const foldedText = foldTextPreservingOffsets(text);
  // "Uzmanı" alone is the end of a title whose start is not capitalized.
  const isFragment = /^[a-z]+[iu]$/.test(foldedText) && !foldedText.endsWith('ci');
  const isAdjective = /(?:konusunda|alaninda) uzman$/.test(foldedText);
  return !isFragment && !isAdjective && ROLE_END_PATTERN.test(foldedText);
}

export function removeRoleLeadIn(role: string): string {
  return trimName(role, LEAD_IN_PATTERN);
}

/** Returns the start of `text` whose folded form matches `pattern`, or an empty string. */
function matchPrefix(text: string, pattern: RegExp): string {
  return text.slice(0, pattern.exec(foldTextPreservingOffsets(text))?.[0].length ?? 0);
}

function isStatedRole(role: string, start: number, foldedText: string): boolean {
  if (!isRoleName(role)) return false;
  const before = foldedText.slice(Math.max(0, start - CONTEXT_LENGTH), start);
  const after = foldedText.slice(start + role.length, start + role.length + CONTEXT_LENGTH);
  const isQuoted = /["“‘'] ?$/.test(before) && /^ ?["“”’']/.test(after);
  const context = foldedText.slice(Math.max(0, start - MAX_CUE_DISTANCE), start + role.length + MAX_CUE_DISTANCE);
  // An award or a certificate is also quoted, so a quoted title needs a hiring phrase near it.
  if (isQuoted && VACANCY_PATTERN.test(context)) return true;
  const isSubject = /(?:^|[\n.:] ?)the $/.test(before) && /^ (?:will|is responsible|serves)\b/.test(after);
  return isSubject || ROLE_BEFORE_PATTERN.test(before) || ROLE_AFTER_PATTERN.test(after);
}

/** Removes the capitalized words after a title: "Satış Uzmanı Aranıyor". A long remainder is a sentence in capitals. */
function removeTrailingWords(phrase: string): string {
  const role = matchPrefix(phrase, UP_TO_LAST_NOUN_PATTERN);
  const wordCount = removeRoleLeadIn(role).split(' ').length;
  return wordCount > 1 && wordCount <= MAX_SHORTENED_WORD_COUNT ? role : '';
}

/** Returns the first title that is quoted or that stands beside a hiring phrase. */
export function findRoleInProse(text: string, foldedText: string): string | undefined {
  const phrases = [...text.matchAll(PHRASE_PATTERN)]
    .map(({ 0: role, index: start }) => ({ role, start }))
    .filter(({ role, start }) => TITLE_WORD_PATTERN.test(foldedText.slice(start, start + role.length)));
  const shortenedPhrases = phrases.map(({ role, start }) => ({ role: removeTrailingWords(role), start }));
  return [...phrases, ...shortenedPhrases].find(({ role, start }) => isStatedRole(role, start, foldedText))?.role;
}

/**
 * Returns the title that opens a posting whose line breaks were lost. A company's name can precede it, so the title
 * must start with a seniority or a taxonomy keyword.
 */
export function findOpeningRole(postingText: string): string | undefined {
  const topCard = postingText.slice(0, MAX_TOP_CARD_LENGTH);
  const text = topCard.slice(matchPrefix(topCard, PAGE_CONTROLS_PATTERN).length);
  const role = matchPrefix(OPENING_PHRASE_PATTERN.exec(text)?.[0] ?? '', UP_TO_FIRST_NOUN_PATTERN);
  const hasKnownStart =
    foldTextPreservingOffsets(role).search(CUES.names.seniority) === 0 || findKeywords(role)[0]?.start === 0;
  return isRoleName(role) && hasKnownStart && /^\s\P{Ll}/u.test(text.slice(role.length)) ? role : undefined;
}
