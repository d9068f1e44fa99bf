import { toLowerCase } from '../text/index.ts';

const HIGH_VOWELS: Record<string, string> = {
  a: 'ı',
  â: 'ı',
  ı: 'ı',
  e: 'i',
  i: 'i',
  î: 'i',
  o: 'u',
  u: 'u',
  û: 'u',
  ö: 'ü',
  ü: 'ü',
};

const LAST_VOWEL_PATTERN = new RegExp(`^[^]*([${Object.keys(HIGH_VOWELS).join('')}])`);
/** Loanwords that take front vowels after a back vowel: `saati`, `kontrolü`. */
const FRONT_HARMONY_PATTERN =
  /(saat|kontrol|protokol|petrol|sembol|alkol|dikkat|seyahat|ihlal|ihtimal|terminal|sinyal|materyal|kabul|usul|harf|kemal|hilal|^rol|^hal)$/;

export function endsWithVowel(word: string): boolean {
  return toLowerCase(word.slice(-1), 'tr') in HIGH_VOWELS;
}

export function endsWithVoicelessConsonant(word: string): boolean {
  return /[çfhkpsşt]$/i.test(word);
}

/** Returns the vowel of a four-way suffix after `word`: `ı`, `i`, `u` or `ü`. */
export function getHighVowel(word: string): string {
  const lowerCaseWord = toLowerCase(word, 'tr');
  const vowel = HIGH_VOWELS[LAST_VOWEL_PATTERN.exec(lowerCaseWord)?.[1] ?? ''] ?? 'i';
  if (!FRONT_HARMONY_PATTERN.test(lowerCaseWord)) return vowel;
  return vowel === 'u' ? 'ü' : 'i';
}

/** Returns the vowel of a two-way suffix after `word`: `a` or `e`. */
export function getLowVowel(word: string): string {
  return 'ıu'.includes(getHighVowel(word)) ? 'a' : 'e';
}
