import { findProvince } from '@kerteriz/shared/career';
import { MAX_JOB_NAME_LENGTH } from '@kerteriz/shared/jobs';
import { foldTextPreservingOffsets, splitWords } from '@kerteriz/shared/text';
import { findKeywords } from '../keywords/index.ts';
import { CUES } from './cues.ts';
import type { Section } from './sections.ts';

const MAX_NAME_WORD_COUNT = 9;
const MAX_TRADE_NAME_WORD_COUNT = 5;
const CONTEXT_LENGTH = 70;

const WORD = String.raw`(?:\.?\p{Lu}[\p{L}\d+#&-]{0,25}(?:\.\p{L}{1,3}\b\.?)?|(?:Jr|Sr|San|Tic|Ltd|SAN|TİC|LTD)\.)`;
const PHRASE = String.raw`(?<![\p{L}\d-]|\p{L}['’]|\p{Lu}\p{L}{0,2}\.)${WORD}(?: (?:(?:ve|and|of|&|/) )?${WORD}){0,${MAX_NAME_WORD_COUNT}}`;
const PHRASE_PATTERN = new RegExp(PHRASE, 'gu');
const ROLE_END_PATTERN = new RegExp(
  String.raw`${CUES.names.roleNoun.source}(?: ?\(.*\)(?: [-–] \D*)?| [-–] .*|, [^,]+)?$|^head of `,
);
const ROLE_BEFORE_PATTERN = new RegExp(`${CUES.names.roleBefore.source}["“‘']?$`);
const ROLE_AFTER_PATTERN = new RegExp(`^["”’']{0,2}${CUES.names.roleAfter.source}`);
const ROLE_LEAD_IN_PATTERN = new RegExp(`^.*${CUES.names.leadIn.source}`);
const COMPANY_LEAD_IN_PATTERN = new RegExp(
  `^.*(?:${CUES.names.leadIn.source}|(?:^| )${CUES.names.roleNoun.source}-? )`,
);
const LOGO_CAPTION_PATTERN = /^(.+) logo(?:su)?$/m;
const LEGAL_FORM = String.raw`(?:A\. ?Ş\.?|L(?:td|TD)\.? ?Ş(?:ti|Tİ)\.?|(?:ANONİM|LİMİTED) ŞİRKETİ|(?:Anonim|Limited) Şirketi|Inc\.|GmbH)`;
const LEGAL_FORM_PATTERN = new RegExp(LEGAL_FORM);
const INNER_LEGAL_FORM_PATTERN = new RegExp(`${LEGAL_FORM} |(?:Group|Grubu|Holding) (?:ve|and) `);
/** The ways that a posting names its employer, most certain first. */
const COMPANY_PATTERNS = [
  String.raw`(?:Şirket|Firma|Company)(?: [Aa]dı| [Nn]ame)? ?: ?(${PHRASE})(?=\n|$)`,
  String.raw`(${PHRASE})(?: ailesi)? olarak(?! görev| çalış| yetiş)(?=[^.\n]{0,250}(?:yoruz|m[ıiuü]z|[ae]y[ıi]z))`,
  String.raw`\b(?:At|As|[Ww]e,? at) (${PHRASE})(?:, (?:we|our|all|you)| are)\b`,
  String.raw`(${PHRASE}) is (?:looking|seeking|hiring|(?:a|the|one of the) (?:leading|global|largest|world))`,
  String.raw`^(${PHRASE}) is an? [^.\n]{0,60} (?:company|firm|platform|provider)\b`,
  String.raw`(?:^|\n|\. )(${PHRASE})(?:,[^.\n]{0,160} arıyor\b(?!uz)|(?<=\p{L} \p{L}{2,25}) bünyesinde)`,
  String.raw`(${PHRASE} ${LEGAL_FORM})`,
].map((source) => new RegExp(source, 'gu'));

/** Removes the words before a name, and the second copy of a name that a page printed twice. */
function trimName(phrase: string, leadInPattern: RegExp): string {
  const name = phrase.slice(leadInPattern.exec(foldTextPreservingOffsets(phrase))?.[0].length);
  const firstHalf = name.slice(0, (name.length - 1) / 2);
  return name === `${firstHalf} ${firstHalf}` ? firstHalf : name;
}

/** Removes a heading that ran into the name after it: "TOROS GIDA Toros Gıda A.Ş.". */
function removeRepeatedHeading(name: string): string {
  return name.slice(/^(.{1,60}) (?=\1\b)/.exec(foldTextPreservingOffsets(name))?.[0].length);
}

/** Returns false for a phrase that also holds a slogan or a second name. */
function isSingleName(name: string): boolean {
  const [firstWord = '', ...otherWords] = foldTextPreservingOffsets(name).split(' ');
  if (otherWords.includes(firstWord) || INNER_LEGAL_FORM_PATTERN.test(name)) return false;
  return LEGAL_FORM_PATTERN.test(name) || otherWords.length < MAX_TRADE_NAME_WORD_COUNT;
}

function isShortName(text: string): boolean {
  return (
    /^\.?[\p{L}\d]/u.test(text) &&
    text.length <= MAX_JOB_NAME_LENGTH &&
    splitWords(text).length <= MAX_NAME_WORD_COUNT + 2
  );
}

function isRoleName(text: string): boolean {
  const foldedText = foldTextPreservingOffsets(text);
  // "Uzmanı" alone is the end of a title whose start is not capitalized.
  const isFragment = /^[a-z]+[iu]$/.test(foldedText) && !foldedText.endsWith('ci');
  return isShortName(text) && !isFragment && !text.includes(':') && ROLE_END_PATTERN.test(foldedText);
}

function isCompanyName(text: string): boolean {
  if (!isShortName(text) || isRoleName(text) || /[:,]|^\d+ |^\p{Ll}+[.!]$/u.test(text)) return false;
  const isLocation = findProvince(text.replace(/ ?[(/-].*| (?:Avrupa|Anadolu|Asya)\b.*/, '')) !== undefined;
  const isSkill = findKeywords(text).some(
    ({ start, end, keyword }) => end - start === text.length && keyword.category !== 'tool',
  );
  return !isLocation && !isSkill && !CUES.names.notCompany.test(foldTextPreservingOffsets(text));
}

/** Reads the top card of a job site, where the role has its own line and the company is next to it. */
function readTopCard(introduction: string): { role?: string; company?: string } {
  const lines = introduction.split('\n').flatMap((line) => line.replace(/ [·•|] .*/, '').trim() || []);
  const roleIndex = lines.findIndex(
    (line) => isRoleName(line) && !CUES.names.roleBefore.test(foldTextPreservingOffsets(line)),
  );
  if (roleIndex < 0) return {};
  const company = [LOGO_CAPTION_PATTERN.exec(introduction)?.[1], lines[roleIndex + 1], lines[roleIndex - 1]].find(
    (line) => line !== undefined && isCompanyName(line) && !/ \p{Ll}{4}/u.test(line),
  );
  return { role: lines[roleIndex], company };
}

function findRoleInProse(text: string): string | undefined {
  return [...text.matchAll(PHRASE_PATTERN)].find(({ 0: phrase, index }) => {
    if (!isRoleName(phrase)) return false;
    const before = foldTextPreservingOffsets(text.slice(Math.max(0, index - CONTEXT_LENGTH), index));
    const after = foldTextPreservingOffsets(text.slice(index + phrase.length, index + phrase.length + CONTEXT_LENGTH));
    const isQuoted = /["“‘'] ?$/.test(before) && /^ ?["”’']/.test(after);
    return isQuoted || ROLE_BEFORE_PATTERN.test(before) || ROLE_AFTER_PATTERN.test(after);
  })?.[0];
}

function findCompanyInProse(text: string): string | undefined {
  // A recruitment agency names itself and hides the employer.
  if (CUES.topics.agency.test(foldTextPreservingOffsets(text))) return undefined;
  return COMPANY_PATTERNS.values()
    .flatMap((pattern) => text.matchAll(pattern))
    .map(([, phrase = '']) => removeRepeatedHeading(trimName(phrase, COMPANY_LEAD_IN_PATTERN)).replace(/ Ailesi$/, ''))
    .find((name) => isCompanyName(name) && isSingleName(name));
}

/** Returns the company and the role, each empty unless the posting states it. */
export function detectNames(sections: Section[]): { company: string; role: string } {
  const topCard = readTopCard(sections[0]?.text ?? '');
  const prose = sections.map(({ text }) => text.trim()).join('\n');
  const company = topCard.company ?? findCompanyInProse(prose) ?? '';
  const role = trimName(topCard.role ?? findRoleInProse(prose) ?? '', ROLE_LEAD_IN_PATTERN);
  return { company, role: role.startsWith(`${company} `) ? role.slice(company.length + 1) : role };
}
