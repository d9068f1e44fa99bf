import type { Language } from '@kerteriz/shared/locale';
import { isDictionaryForm } from './lexicon.ts';
import type { Token } from './tokens.ts';

const LETTER_POSITION_PATTERN = /^(class|grade|series|category) #|# (sinif|grub|segmenti|serisi|levels|grade$)/;
const SUPERVISION_NOUN_PATTERN = /^(supervision|guidance|direction|leadership|oversight)$/;
/** The first group of each pattern is the part of the suffix that stays on the root. */
const NEGATIVE_SUFFIXES: [negation: string, pattern: RegExp][] = [
  ['olmadan', /(?<=...)(m[ae]k?)?(?:s[iu]z(?:c[ae]|in)?|(?<=yapma|yasama|verme|etme)d[ae]n)$/],
  [
    'never',
    /(?:(?<=...)y?[ae])?(?<=..)(m[ae])(?:d[iu][mk]?|(?<!^olma)d[iu]g[iu]|y[ae]n(?:l[ae]r\w*)?|y[ae]c[ae]k|m[iu]s)$/,
  ],
  ['never', /(?<=..)m([iu]yor(?:um)?)$/],
];

/** Splits a negated word into its root and a negation word: `hatasız`, `kullanmadım`, `didn't`. */
function splitNegation({ key, suffix }: Token, language: Language): string[] | undefined {
  // `not` is a note or a grade in Turkish.
  if (suffix === 't' || (key === 'not' && language === 'en')) return ['never'];
  const [negation, pattern] = NEGATIVE_SUFFIXES.find(([, suffixPattern]) => suffixPattern.test(key)) ?? [];
  return negation && pattern && !isDictionaryForm(key) ? [key.replace(pattern, '$1'), negation] : undefined;
}

/** Rewrites `a nurse's supervision`, `CFO-led` and `the board's approval` as phrases that give the user no leading role. */
function expandSupervision(text: string, { key, start }: Token, previous: Token | undefined): string[] | undefined {
  const isPossessed = previous?.suffix === 's';
  if (isPossessed && /^(approval|sign)$/.test(key)) return ['for', key];
  const isCompound = /^(led|approved)$/.test(key) && text[start - 1] === '-' && previous && previous.key !== 'co';
  return isCompound || (isPossessed && SUPERVISION_NOUN_PATTERN.test(key)) ? ['under', 'supervision'] : undefined;
}

/** Marks the letter in `A sınıfı` and `class A`, which would otherwise be read as an article. */
function markLetter({ key, end }: Token, previous: Token | undefined, next: Token | undefined): string[] | undefined {
  const nextKey = next?.start === end + 1 ? next.key : '';
  return key === 'a' && LETTER_POSITION_PATTERN.test(`${previous?.key} # ${nextKey}`) ? ['a#'] : undefined;
}

/** Replaces each token that hides its meaning with words that the lexicon lists, at the same offsets. */
export function normalizeTokens(text: string, tokens: Token[], language: Language): Token[] {
  const normalizedTokens: Token[] = [];
  for (const [index, token] of tokens.entries()) {
    const [previous, next] = [tokens[index - 1], tokens[index + 1]];
    const keys =
      markLetter(token, previous, next) ?? expandSupervision(text, token, previous) ?? splitNegation(token, language);
    if (keys) normalizedTokens.push(...keys.map((key) => ({ ...token, key })));
    else normalizedTokens.push(token);
  }
  return normalizedTokens;
}
