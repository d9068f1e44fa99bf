import { toLowerCase } from '../text/index.ts';
import { endsWithVoicelessConsonant, endsWithVowel, getHighVowel, getLowVowel } from './harmony.ts';
import { getSpokenEnding } from './pronunciation.ts';

export const GRAMMATICAL_CASES = ['accusative', 'dative', 'locative', 'ablative', 'genitive', 'instrumental'] as const;
export type GrammaticalCase = (typeof GRAMMATICAL_CASES)[number];

/** Last words of compound names, which carry a possessive suffix: `İş Bankası'nda`. */
const POSSESSIVE_NAME_PATTERN =
  /(..[ae]s[ıi]|..l[ae]r[ıi]|.l[ıiuü]ğ[ıiuü]|oğlu|^(grubu|şirketi|kurumu|kurulu|merkezi|vakfı|ajansı|ofisi|okulu|enstitüsü|bürosu|kulübü|oteli))$/;
const SOFTENED_CONSONANTS: Record<string, string> = { p: 'b', ç: 'c', k: 'ğ' };
const IRREGULAR_STEMS = new Map(
  Object.entries({
    kayıt: 'kayd',
    renk: 'reng',
    stok: 'stok',
    risk: 'risk',
    hukuk: 'hukuk',
    evrak: 'evrak',
    tahakkuk: 'tahakkuk',
    teşvik: 'teşvik',
    grup: 'grub',
    şehir: 'şehr',
    metin: 'metn',
    izin: 'izn',
    hak: 'hakk',
    hat: 'hatt',
  }),
);

function buildCaseSuffix(word: string, grammaticalCase: GrammaticalCase, isPossessive: boolean): string {
  const high = getHighVowel(word);
  const low = getLowVowel(word);
  const glide = endsWithVowel(word) ? 'y' : '';
  const locative = `${isPossessive ? 'n' : ''}${endsWithVoicelessConsonant(word) ? 't' : 'd'}${low}`;
  return {
    accusative: (isPossessive ? 'n' : glide) + high,
    dative: (isPossessive ? 'n' : glide) + low,
    locative,
    ablative: `${locative}n`,
    genitive: `${glide ? 'n' : ''}${high}n`,
    instrumental: `${glide}l${low}`,
  }[grammaticalCase];
}

/** Returns the form of `noun` before a vowel: `ekib` for `ekip`. */
function softenStem(noun: string): string {
  const irregularStem = IRREGULAR_STEMS.get(toLowerCase(noun, 'tr'));
  if (irregularStem) return noun.charAt(0) + irregularStem.slice(1);
  const syllableCount = noun.match(/[aeıioöuüİ]/gi)?.length ?? 0;
  const softConsonant = SOFTENED_CONSONANTS[noun.slice(-1)];
  return softConsonant && syllableCount > 1 ? noun.slice(0, -1) + softConsonant : noun;
}

/** Inflects one common noun with no suffix: `ekip` gives `ekibi` and `ekipten`. */
export function inflectNoun(noun: string, grammaticalCase: GrammaticalCase): string {
  const suffix = buildCaseSuffix(noun, grammaticalCase, false);
  return (endsWithVowel(suffix.charAt(0)) ? softenStem(noun) : noun) + suffix;
}

/** Inflects a phrase that ends in a third-person possessive: `ay sonu kapanışı` gives `ay sonu kapanışını`. */
export function inflectPossessive(phrase: string, grammaticalCase: GrammaticalCase): string {
  return phrase + buildCaseSuffix(phrase, grammaticalCase, true);
}

/**
 * Inflects a name, abbreviation or number after an apostrophe: `İzmir'de`, `THY'ye`, `İş Bankası'nda`, `%40'tan`.
 * A foreign name is read as it is spelled unless it is listed in `pronunciation.ts`.
 */
export function inflectName(name: string, grammaticalCase: GrammaticalCase): string {
  const ending = getSpokenEnding(name);
  return `${name}'${buildCaseSuffix(ending, grammaticalCase, POSSESSIVE_NAME_PATTERN.test(ending))}`;
}
