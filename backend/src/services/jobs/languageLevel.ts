import type { KeywordMatch } from '../keywords/index.ts';
import { CUES } from './cues.ts';
import { LANGUAGE_LEVELS, type LanguageLevel } from './postingAnalysis.ts';

const MAX_LEVEL_DISTANCE = 50;

function findLowestLevel(foldedText = ''): LanguageLevel | undefined {
  return LANGUAGE_LEVELS.find((level) => CUES.languageLevels[level].test(foldedText));
}

/** Returns the level written right after a language ("İngilizce: C1") or before it ("iyi derecede İngilizce"). */
export function findLanguageLevel(foldedText: string, { start, end }: KeywordMatch): LanguageLevel | undefined {
  const before = foldedText.slice(Math.max(0, start - MAX_LEVEL_DISTANCE), start).split(/[,;|)]/);
  const after = foldedText.slice(end, end + MAX_LEVEL_DISTANCE).split(/[,;|]| (?:ve|and|bilen) /);
  return findLowestLevel(after[0]) ?? findLowestLevel(before.at(-1));
}
