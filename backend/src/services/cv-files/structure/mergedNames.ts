import type { EntryHead } from './entryHead.ts';
import { mentionsAny, mentionsEmployer, startsWithKnownEmployer } from './lexicon.ts';

interface NameSplit {
  title: string;
  organization: string;
  /** The employer's words show that it is one. */
  isCertain: boolean;
}

/** What continues a title, as in "HEAD OF GROWTH" or "Analyst II". */
const TITLE_CONTINUATION_PATTERN = /^(?:\P{Lu}|(?:O[Ff]|F[Oo][Rr]|I[Nn]|T[Oo]|A[Nn][Dd]|V[Ee]|I{1,3}|IV)(?: |$))/u;

function hasTitleWord(text: string): boolean {
  return mentionsAny(text, 'jobTitles');
}

function splitAfterTitle(words: string[]): NameSplit | undefined {
  const index = words.findLastIndex(hasTitleWord) + 1;
  const [title, organization] = [words.slice(0, index).join(' '), words.slice(index).join(' ')];
  if (!/\p{L}$/u.test(title) || TITLE_CONTINUATION_PATTERN.test(organization)) return undefined;
  const endsLikeEmployer =
    organization.includes(' ') && mentionsAny(words.at(-1) ?? '', 'legalForms', 'organizations', 'schools');
  const isCertain = index > 1 && endsLikeEmployer;
  const isPossible = mentionsEmployer(organization) || (index > 1 && !mentionsAny(organization, 'jobFields'));
  return isPossible ? { title, organization, isCertain } : undefined;
}

function splitAfterEmployer(words: string[]): NameSplit | undefined {
  const certainIndex = words.findLastIndex((word) => mentionsAny(word, 'legalForms', 'schools'));
  const lastIndex =
    certainIndex > 0 ? certainIndex : words.findIndex((word, index) => index > 0 && mentionsEmployer(word));
  const index = lastIndex > 0 ? lastIndex + 1 : Number(startsWithKnownEmployer(words[0] ?? ''));
  const [organization, title] = [words.slice(0, index).join(' '), words.slice(index).join(' ')];
  const isCertain = certainIndex > 0;
  const isPossible = isCertain || (index > 0 && !mentionsAny(organization, 'jobTitles', 'seniorities', 'jobFields'));
  return isPossible && /^\p{Lu}/u.test(title) ? { title, organization, isCertain } : undefined;
}

function findSplit({ title, organization }: EntryHead): NameSplit | undefined {
  if (title && organization) return undefined;
  const [, role, parenthetical] = /^(.+) \((\p{Lu}[^()]+)\)$/u.exec(title ?? '') ?? [];
  if (role && parenthetical && !mentionsAny(parenthetical, 'jobTitles', 'jobFields'))
    return { title: role, organization: parenthetical, isCertain: false };
  const words = (title ?? organization ?? '').split(' ');
  return hasTitleWord(words.at(-1) ?? '') ? splitAfterEmployer(words) : splitAfterTitle(words);
}

/**
 * Splits a title and an employer that read as one name: "Sales Manager Lodos Holding" or "Analyst (Lodos)".
 * An uncertain split is made only when most heads of the section have one and none names its employer separately.
 */
export function splitMergedNames<Head extends EntryHead>(heads: Head[]): Head[] {
  const splits = heads.map(findSplit);
  const isSectionLayout =
    splits.filter(Boolean).length > Math.max(1, heads.length / 2) &&
    !heads.some(({ title, organization }) => title && organization);
  return heads.map((head, index) => {
    const split = splits[index];
    if (!split || !(split.isCertain || isSectionLayout)) return head;
    return { ...head, title: split.title, organization: split.organization, hasEmployerRow: false };
  });
}
