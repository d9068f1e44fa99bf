import { findProvince } from '@kerteriz/shared/career';
import { foldTextPreservingOffsets } from '@kerteriz/shared/text';
import { findKeywords } from '../keywords/index.ts';
import { CUES } from './cues.ts';
import { isShortName, PHRASE, trimName } from './namePhrases.ts';
import { isRoleName } from './postingRole.ts';

const MAX_TRADE_NAME_WORD_COUNT = 5;

const LEAD_IN_PATTERN = new RegExp(`^.*(?:${CUES.names.leadIn.source}|(?:^| )${CUES.names.roleNoun.source}-? )`);
const LEGAL_FORM = String.raw`(?:A\. ?Ş\.?|A\.S\.|AŞ\.|L(?:td|TD)\.? ?[ŞS](?:ti|T[İI])\.?|(?:ANONİM|LİMİTED) ŞİRKETİ|(?:Anonim|Limited) Şirketi|Inc\.|GmbH)`;
const LEGAL_FORM_PATTERN = new RegExp(LEGAL_FORM);
const INNER_LEGAL_FORM_PATTERN = new RegExp(`${LEGAL_FORM} |(?:Group|Grubu|Holding) (?:ve|and) `);

/** `suffix` is tested first, because it is rare and capitalized phrases are not. */
function capturePhraseBefore(suffix: string): string {
  return String.raw`(?=${suffix})(?<=((?:\p{Lu}\p{L}{1,25}['’]s )?${PHRASE}))`;
}

/** The ways that a posting names its employer, most certain first. */
const COMPANY_PATTERNS = [
  String.raw`(?:Şirket|Firma|Company)(?: [Aa]dı| [Nn]ame)? ?: ?(${PHRASE})(?=\n|$)`,
  capturePhraseBefore(
    String.raw` (?:ailesi )?olarak(?! görev| çalış| yetiş| faaliyet gösteren| hizmet veren)[^.\n]{0,250}(?:yoruz|m[ıiuü]z|[ae]y[ıi]z)`,
  ),
  String.raw`\b(?:At|As|(?:[Ww]e,?|Here) at) (${PHRASE})(?:, (?:we|our|all|you)| are| we| you can)\b`,
  capturePhraseBefore(' is (?:looking|seeking|hiring|(?:a|the|one of the) (?:leading|global|largest|world))'),
  String.raw` role for an? [^.\n]{3,80}? at (${PHRASE})`,
  String.raw`(?:^|\n)(${PHRASE}) is an? [^.\n]{0,60} (?:company|firm|platform|provider)\b`,
  String.raw`(?:^|\n|\. )(${PHRASE})(?:,[^.\n]{0,160} arıyor\b(?!uz)|(?<=\p{L} \p{L}{2,25}) (?:bünyesinde(?! faaliyet| yer alan| hizmet veren)|şirketimiz(?:in|de)))`,
  String.raw`(?:^|\n)(${PHRASE}), [^.\n]{0,300} (?:şirketidir|firmasıdır|kuruluşudur)`,
  String.raw` ${LEGAL_FORM}(?<=(${PHRASE} ${LEGAL_FORM}))`,
  String.raw`(?:^|\n|\. ?)(${PHRASE}) (?:is an [Ee]qual [Oo]pportunity|offers a (?:comprehensive|competitive))`,
].map((source) => new RegExp(source, 'gu'));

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

export function isCompanyName(text: string): boolean {
  if (!isShortName(text) || isRoleName(text) || /[:,]|^\d+ |^\p{Ll}+[.!]$/u.test(text)) return false;
  const isLocation = findProvince(text.replace(/ ?[(/-].*| (?:Avrupa|Anadolu|Asya)\b.*/, '')) !== undefined;
  const isSkill = findKeywords(text).some(
    ({ start, end, keyword }) => end - start === text.length && keyword.category !== 'tool',
  );
  return !isLocation && !isSkill && !CUES.names.notCompany.test(foldTextPreservingOffsets(text));
}

export function findCompanyInProse(text: string, foldedText: string): string | undefined {
  // A recruitment agency names itself and hides the employer.
  if (CUES.topics.agency.test(foldedText)) return undefined;
  return COMPANY_PATTERNS.values()
    .flatMap((pattern) => text.matchAll(pattern))
    .map(([, phrase = '']) => removeRepeatedHeading(trimName(phrase, LEAD_IN_PATTERN)).replace(/ Ailesi$/, ''))
    .find((name) => isCompanyName(name) && isSingleName(name));
}
