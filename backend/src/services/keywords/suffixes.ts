// All forms are folded, so `i` stands for ı and i, and `u` for u and ü.
const PLURALS = ['', 'lar', 'ler'];
const CASES_AFTER_CONSONANT = 'i u a e in un la le da de ta te dan den tan ten daki deki taki teki dir dur'.split(' ');
const CASES_AFTER_VOWEL = 'yi yu ya ye nin nun yla yle da de dan den daki deki dir dur'.split(' ');
const CASES_AFTER_POSSESSIVE = ['', ...'ni nu na ne nin nun yla yle nda nde ndan nden ndaki ndeki dir dur'.split(' ')];
const SOFTENED_CONSONANTS: Record<string, string> = { k: 'g', p: 'b', t: 'd' };
const COMPOUND_ENDING_PATTERN = /(?:l[ae]ri|(?<=[aeiou])s[iu]|(?<![aeiou])[iu])$/;

function combineSuffixes(firstSuffixes: string[], secondSuffixes: string[]): string[] {
  return firstSuffixes.flatMap((first) => secondSuffixes.map((second) => first + second));
}

/** The first person singular is left out after a vowel, so that "verim" is not "veri". */
function buildSuffixChains(cases: string[], thirdPerson: string[], otherPersons: string[]): string[] {
  return [
    '',
    ...cases,
    ...combineSuffixes(thirdPerson, CASES_AFTER_POSSESSIVE),
    ...combineSuffixes(otherPersons, ['', ...CASES_AFTER_CONSONANT]),
  ];
}

const CONSONANT_CHAINS = buildSuffixChains(CASES_AFTER_CONSONANT, ['i', 'u'], ['imiz', 'umuz', 'iniz', 'unuz']);
const VOWEL_CHAINS = buildSuffixChains(CASES_AFTER_VOWEL, ['si', 'su'], ['miz', 'muz', 'niz', 'nuz']);
// `s` is the English plural.
const SUFFIXES_AFTER_CONSONANT = new Set(['s', ...combineSuffixes(PLURALS, CONSONANT_CHAINS)]);
const SUFFIXES_AFTER_VOWEL = new Set(['s', ...VOWEL_CHAINS, ...combineSuffixes(['lar', 'ler'], CONSONANT_CHAINS)]);

/** Returns true when the folded `suffix` inflects the folded `stem` and does not derive another word from it. */
export function isInflection(stem: string, suffix: string): boolean {
  const isInfinitive = suffix === 'k' && /m[ae]$/.test(stem);
  return isInfinitive || (/[aeiou]$/.test(stem) ? SUFFIXES_AFTER_VOWEL : SUFFIXES_AFTER_CONSONANT).has(suffix);
}

/** Returns the English plural of a folded term that does not only add an "s": "strategies", "analyses". */
export function getIrregularPlural(key: string): string | undefined {
  const plural = key
    .replace(/(?<![aeiou])y$/, 'ies')
    .replace(/sis$/, 'ses')
    .replace(/(?<=ss|x|[cs]h)$/, 'es');
  return plural === key ? undefined : plural;
}

/**
 * Returns the other forms that a folded term takes before a suffix: "lojistik" softens in "lojistiği", and the
 * compound "yönetim raporu" drops its ending in "yönetim raporları".
 */
export function listBoundStems(key: string, isCompound: boolean): string[] {
  const softenedConsonant = SOFTENED_CONSONANTS[key.slice(-1)];
  if (softenedConsonant) return [key.slice(0, -1) + softenedConsonant];
  return isCompound && COMPOUND_ENDING_PATTERN.test(key) ? [key.replace(COMPOUND_ENDING_PATTERN, '')] : [];
}
