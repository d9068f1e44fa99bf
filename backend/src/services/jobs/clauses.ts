import { foldTextPreservingOffsets } from '@kerteriz/shared/text';
import { CUES, type SectionKind } from './cues.ts';
import type { Section } from './sections.ts';

/** One sentence or list item of a posting. */
export interface Clause {
  section: SectionKind;
  text: string;
  foldedText: string;
  isRequirement: boolean;
}

const SEPARATOR_PATTERN =
  /[\n•·▪●◦*\uf0a7\uf0b7]|\p{Emoji_Presentation}|(?:(?<=[^\d] )-|(?<=[,.:] ?)[-–]) ?(?=[\p{Lu}\d])|(?<=[\p{Ll})]{2}|\p{Lu}{3})(?<!\bvb|\bvs|örn|\bSan|\bTic|\bLtd)[.!?](?!N[Ee][Tt]|COM\b) ?(?=[\p{Lu}"“])/u;
const CAPITALIZED_WORD_PATTERN =
  /[A-ZÇĞİÖŞÜ](?<=[\p{Ll})][,;]? {0,2}.)|\d(?<=[\p{Ll})], .)|\d(?<=[\p{Ll})][,;]? {1,2}.)\d?\+/gu;
export const URL_PATTERN = /https?:\/\/\S+|www\.\S+|(?<![\w.-])[\w.-]{1,64}@\S+/g;
/** Kariyer.net prints a criterion's label and its value on separate lines. */
const FIELD_LABEL_PATTERN = /^(Tecr.be|E..t.m Sev.yes.|Askerl.k Durumu|Ehl.yet):?\n/gim;
const ITEM_END_PATTERN = new RegExp(`${CUES.clauses.itemEnd.source}[,;]? {0,2}$`);
const ITEM_START_PATTERN = new RegExp(`^${CUES.clauses.itemStart.source}`);
const CONNECTIVE_PATTERN = /\b(?:tercihen|ozellikle|ve|veya|preferably|and|or|with|of) $/;
/** "(tercihen)" applies to the list item before it, or to the whole clause that it ends. */
const TRAILING_MARKER_PATTERN = /\(tercihen\)(?:(?<=^[^,]*)|\W*$)/;
const CUE_WINDOW_LENGTH = 30;
/** A marker such as "tercihen" reaches no further than this many characters. */
const MAX_MARKER_DISTANCE = 200;

/** Splits list items that lost their line breaks, such as "İngilizce bilenErkek adaylar için". */
function splitJoinedItems(text: string): string[] {
  const candidateStarts = [...text.matchAll(CAPITALIZED_WORD_PATTERN)].map(({ index }) => index);
  if (candidateStarts.length === 0) return [text];

  const foldedText = foldTextPreservingOffsets(text);
  const itemStarts = candidateStarts.filter((index) => {
    const precedingText = foldedText.slice(Math.max(0, index - CUE_WINDOW_LENGTH), index);
    const startsItem = ITEM_START_PATTERN.test(foldedText.slice(index, index + CUE_WINDOW_LENGTH));
    return (startsItem && !CONNECTIVE_PATTERN.test(precedingText)) || ITEM_END_PATTERN.test(precedingText);
  });
  return [0, ...itemStarts].map((start, index) => text.slice(start, itemStarts[index]));
}

export function createClause(text: string, section: SectionKind): Clause {
  const foldedText = foldTextPreservingOffsets(text);
  const isListedRequirement =
    (section === 'requirements' || section === 'preferred') && !CUES.clauses.duty.test(foldedText);
  const isRequirement = isListedRequirement || CUES.clauses.requirement.test(foldedText);
  return { section, text, foldedText, isRequirement };
}

function describesJob({ section, foldedText, isRequirement }: Clause): boolean {
  if (foldedText === '' || CUES.clauses.boilerplate.test(foldedText)) return false;
  if (CUES.clauses.hiring.test(foldedText)) return true;
  if (section !== 'requirements' && CUES.clauses.companyStatement.test(foldedText)) return false;
  return section !== 'introduction' || isRequirement || !CUES.clauses.companyDescription.test(foldedText);
}

/** Returns the clauses about the job, without benefits, legal notices and the company's description of itself. */
export function splitClauses(sections: Section[]): Clause[] {
  return sections
    .filter(({ kind }) => kind !== 'ignored')
    .flatMap(({ kind, text }) =>
      text
        .replace(URL_PATTERN, ' ')
        .replace(FIELD_LABEL_PATTERN, '$1: ')
        .split(SEPARATOR_PATTERN)
        .flatMap(splitJoinedItems)
        .map((item) => createClause(item.trim(), kind)),
    )
    .filter(describesJob);
}

/** Returns the folded text before and after `offset`, without the parentheses that do not contain it. */
export function getSurroundingText({ foldedText }: Clause, offset: number): { before: string; after: string } {
  const before = foldedText.slice(Math.max(0, offset - MAX_MARKER_DISTANCE), offset);
  const after = foldedText.slice(offset, offset + MAX_MARKER_DISTANCE);
  return {
    before: before.replace(/\([^()]*\)/g, ''),
    after: after
      .replace(TRAILING_MARKER_PATTERN, ' preferred')
      .replace(/\((?!tercih [sne]|preferred\))[^()]*\)|;.*/g, ''),
  };
}

/** Returns true when "tercihen" precedes the text at `offset`, or "is a plus" follows it. */
export function isPreferredAt(clause: Clause, offset: number): boolean {
  if (clause.section === 'preferred') return true;
  const { before, after } = getSurroundingText(clause, offset);
  const [ownStatement = ''] = after.split(/(?:required|a must|sart(?:tir)?|zorunlu[a-z]*)\b/);
  return CUES.clauses.preferredBefore.test(before) || CUES.clauses.preferredAfter.test(ownStatement);
}

/** Returns true when the posting says that the text at `offset` is not needed. */
export function isWaivedAt(clause: Clause, offset: number): boolean {
  const [ownStatement = ''] = clause.foldedText.slice(offset, offset + MAX_MARKER_DISTANCE).split(/[,;]/, 1);
  return CUES.clauses.waived.test(ownStatement) && !isPreferredAt(clause, offset);
}
