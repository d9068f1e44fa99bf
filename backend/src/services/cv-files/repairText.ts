import { isPlainText } from '@kerteriz/shared/text';
import { z } from 'zod';
import { loadContent } from '../../loadContent.ts';

const LIGATURE_FRAGMENTS = Object.entries(
  loadContent('cv-files/ligatures.yaml', z.record(z.string(), z.array(z.string()))),
);
const LIGATURE_CONTEXT_LENGTH = 8;
/** Word maps Calibri's ligatures to these unrelated letters. */
const CALIBRI_LIGATURES: Record<string, string> = { Ɵ: 'ti', Ʃ: 'tt', ƫ: 'tti', ƞ: 'tf' };
const LIGATURE_OR_FULLWIDTH_PATTERN = /[\ufb00-\ufb06\uff01-\uff5e]/g;
const ICON_PATTERN =
  /(?![©®™])[\p{Co}\p{Extended_Pictographic}\u2300-\u23ff\u25a0-\u27bf\u2b00-\u2bff\u{1f000}-\u{1faff}]/gu;

function guessLigature(text: string, index: number): string {
  const before = text.slice(Math.max(0, index - LIGATURE_CONTEXT_LENGTH), index).toLowerCase();
  const after = text.slice(index + 1, index + 1 + LIGATURE_CONTEXT_LENGTH);
  const [prefix = '', suffix = ''] = [/\p{L}*$/u.exec(before)?.[0], /^\p{Ll}*/u.exec(after)?.[0]];
  if (!prefix && !suffix) return '•';
  const match = LIGATURE_FRAGMENTS.find(([ligature, fragments]) =>
    fragments.some(
      (fragment) => (prefix + ligature + suffix).includes(fragment) && !`${prefix} ${suffix}`.includes(fragment),
    ),
  );
  return match?.[0] ?? 'fi';
}

/** TeX draws an accent as a separate glyph: before its letter, or on either side for a cedilla. */
function attachDiacritics(text: string): string {
  const addAccent = (letter: string, accent: string): string => letter + accent.normalize('NFKD').trim();
  return text
    .replace(/([cs]) ?¸(?: (?=\p{Ll}))?|¸ ?([cs])/giu, (_match, before?: string, after?: string) =>
      addAccent(before ?? after ?? '', '¸'),
    )
    .replace(/([¨˘˙]) ?([aegiou])|(´)([aeo])/gi, (match) => addAccent(match.slice(-1), match.charAt(0)))
    .replace(/ˆ([aiu])/gi, '$1\u0302');
}

/** Restores ligatures and accents, turns icon glyphs into bullets, and removes invisible characters. */
export function repairText(text: string): string {
  if (isPlainText(text)) return text;
  return attachDiacritics(text.toWellFormed())
    .replaceAll('\0', (_glyph, index: number, wholeText: string) => guessLigature(wholeText, index))
    .replace(LIGATURE_OR_FULLWIDTH_PATTERN, (character) => character.normalize('NFKC'))
    .replace(/[│┃丨]/g, '|')
    .replace(/[ƟƩƫƞ]/g, (letter) => CALIBRI_LIGATURES[letter] ?? letter)
    .replace(/\p{Cf}|\p{Variation_Selector}/gu, '')
    .replace(/(?!\s)\p{Cc}/gu, '•')
    .replace(ICON_PATTERN, '•')
    .normalize('NFC');
}

/** Turns "E Ğ İ T İ M" into "EĞİTİM". Two spaces, or a capital after a small letter, separate words. */
export function collapseLetterSpacing(text: string): string {
  if (/[^ ]{5}/.test(text.trim())) return text;
  const tokens = text.trim().split(/ +/);
  const singleCount = tokens.filter((token) => token.length === 1 && /[\p{L}\p{N}.]/u.test(token)).length;
  if (singleCount < 3 || singleCount < 0.6 * tokens.length) return text;
  return text
    .replace(/ +/g, (spaces) => (spaces.length > 1 ? ' ' : ''))
    .replace(/(?<=[\p{Ll}\d])(?=\p{Lu}\p{Ll})/gu, /[@/]/.test(text) ? '' : ' ');
}
