import minBy from 'lodash/minBy.js';
import type { KeywordMatch } from '../keywords/index.ts';
import { CUES } from './cues.ts';
import { LANGUAGE_LEVELS, type LanguageLevel } from './postingAnalysis.ts';

const MAX_LEVEL_DISTANCE = 50;

/** In "C1 / Almanca A2" the first level belongs to the language that precedes it. */
function findFirstLevel(foldedText = ''): LanguageLevel | undefined {
  const findIndex = (level: LanguageLevel): number => foldedText.search(CUES.languageLevels[level]);
  return minBy(
    LANGUAGE_LEVELS.filter((level) => findIndex(level) >= 0),
    findIndex,
  );
}

/** Returns the level written right after a language ("İngilizce: C1") or before it ("iyi derecede İngilizce"). */
export function findLanguageLevel(foldedText: string, { start, end }: KeywordMatch): LanguageLevel | undefined {
  const before = foldedText.slice(Math.max(0, start - MAX_LEVEL_DISTANCE), start).split(/[,;|·•)]/);
  const after = foldedText.slice(end, end + MAX_LEVEL_DISTANCE).split(/[,;|·•)]| (?:ve|and|bilen) /);
  return findFirstLevel(after[0]) ?? findFirstLevel(before.at(-1));
}
