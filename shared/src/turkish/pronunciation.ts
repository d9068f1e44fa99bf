import { toLowerCase } from '../text/index.ts';

const DIGIT_NAMES = ['sıfır', 'bir', 'iki', 'üç', 'dört', 'beş', 'altı', 'yedi', 'sekiz', 'dokuz'];
const TENS_NAMES = ['', 'on', 'yirmi', 'otuz', 'kırk', 'elli', 'altmış', 'yetmiş', 'seksen', 'doksan'];
const THOUSANDS_NAMES = ['yüz', 'bin', 'milyon', 'milyar', 'trilyon'];

/** Names whose spelling does not show how their last syllable is read. */
const RESPELLINGS = new Map(
  Object.entries({
    sap: 'sap',
    iso: 'iso',
    bim: 'bim',
    teb: 'teb',
    koç: 'koç',
    şok: 'şok',
    kap: 'kap',
    sgk: 'ka',
    kvkk: 'ka',
    spk: 'ka',
    ik: 'ka',
    bddk: 'ka',
    bi: 'ay',
    ai: 'ay',
    api: 'ay',
    aws: 'es',
    sql: 'el',
    ifrs: 'es',
    ufrs: 'se',
    ltd: 'limitet',
    şti: 'şirketi',
    google: 'gugıl',
    oracle: 'orakıl',
    apple: 'epıl',
    python: 'paytın',
    react: 'riekt',
    tableau: 'tablo',
    office: 'ofis',
    salesforce: 'fors',
    azure: 'ejur',
  }),
);

/** Returns the last word of `digits` read aloud: `kırk` for 240 and `bin` for 78000. */
function getLastNumberWord(digits: string): string {
  const reversedDigits = [...digits].reverse();
  const zeroCount = reversedDigits.findIndex((digit) => digit !== '0');
  const digit = Number(reversedDigits[zeroCount] ?? 0);
  if (zeroCount <= 1) return (zeroCount === 1 ? TENS_NAMES : DIGIT_NAMES)[digit] ?? '';
  return THOUSANDS_NAMES[Math.floor(zeroCount / 3)] ?? 'katrilyon';
}

/** Returns the last word of a name, abbreviation or number as it is read aloud, in lower case. */
export function getSpokenEnding(name: string): string {
  const lastToken =
    name
      .replace(/\.(?=\d{3})/g, '')
      .match(/\p{L}+|\d+/gu)
      ?.at(-1) ?? '';
  if (/\d/.test(lastToken)) return getLastNumberWord(lastToken);

  const word = toLowerCase(lastToken, 'tr');
  const respelling = RESPELLINGS.get(toLowerCase(lastToken, 'en'));
  if (respelling) return respelling;

  const isUpperCase = lastToken === lastToken.toUpperCase();
  const isSpelledOut = !/[aeıioöuü]/.test(word) || (isUpperCase && word.length <= 3);
  // The name of every Turkish consonant ends in `e`.
  return isSpelledOut && !/[aeıioöuü]$/.test(word) ? `${word}e` : word;
}
