import type { CvLine } from '@kerteriz/shared/cv';
import { foldTextPreservingOffsets } from '@kerteriz/shared/text';
import minBy from 'lodash/minBy.js';
import { findKeywords, type KeywordMatch } from '../keywords/index.ts';
import { CUES } from './cues.ts';
import { LANGUAGE_LEVELS, type LanguageLevel } from './postingAnalysis.ts';

const MAX_LEVEL_DISTANCE = 50;
/** The taxonomy has only foreign languages. */
const TURKISH_PATTERN = /turk(?:ce|ish)/g;
const NEXT_ITEM_PATTERN = /^ (?:\/|or|veya) /;
const EXAM_SCORE_PATTERN = /\b(ielts|toefl|yds|yokdil)\D{1,12}(\d+(?:[.,]\d)?)/;
/** `minScores` holds the lowest score of each level above `basic`. */
const EXAM_SCALES: Record<string, { minScores: number[]; maxScore: number }> = {
  ielts: { minScores: [4, 5.5, 7], maxScore: 9 },
  toefl: { minScores: [42, 72, 95], maxScore: 120 },
  yds: { minScores: [50, 70, 80], maxScore: 100 },
  yokdil: { minScores: [50, 70, 80], maxScore: 100 },
};

function findExamLevel(foldedText: string): LanguageLevel | undefined {
  const [, exam = '', scoreText = ''] = EXAM_SCORE_PATTERN.exec(foldedText) ?? [];
  const scale = EXAM_SCALES[exam];
  const score = Number(scoreText.replace(',', '.'));
  if (!scale || score > scale.maxScore) return undefined;
  return LANGUAGE_LEVELS[scale.minScores.filter((minScore) => score >= minScore).length];
}

/** In "C1 / Almanca A2" the first level belongs to the language that precedes it. */
function findFirstLevel(foldedText = ''): LanguageLevel | undefined {
  const findIndex = (level: LanguageLevel): number => foldedText.search(CUES.languageLevels[level]);
  return minBy(
    LANGUAGE_LEVELS.filter((level) => findIndex(level) >= 0),
    findIndex,
  );
}

/** Returns the offset after the last language name in `foldedText`, or 0 when it has none. */
function findLastLanguageEnd(foldedText: string): number {
  const foreignLanguages = findKeywords(foldedText).filter(({ keyword }) => keyword.category === 'language');
  const turkishEnds = foldedText.matchAll(TURKISH_PATTERN).map(({ 0: name, index }) => index + name.length);
  return Math.max(0, ...foreignLanguages.map(({ end }) => end), ...turkishEnds);
}

function namesLanguage(foldedText: string): boolean {
  return findLastLanguageEnd(foldedText) > 0;
}

/** Returns the level written right after a language ("İngilizce: C1") or before it ("iyi derecede İngilizce"). */
export function findLanguageLevel(foldedText: string, { start, end }: KeywordMatch): LanguageLevel | undefined {
  const before =
    foldedText
      .slice(Math.max(0, start - MAX_LEVEL_DISTANCE), start)
      .split(/[,;|·•)]/)
      .at(-1) ?? '';
  const [after = ''] = foldedText.slice(end, end + MAX_LEVEL_DISTANCE).split(/,(?!\d)|[;|·•)]| (?:ve|and|bilen) /);
  const precedingLevel = findFirstLevel(before.slice(findLastLanguageEnd(before)));
  // In "fluent English / basic German" the level after "English" belongs to the next language.
  if (precedingLevel && NEXT_ITEM_PATTERN.test(after) && namesLanguage(after)) return precedingLevel;
  return findFirstLevel(after) ?? findExamLevel(after) ?? precedingLevel ?? findFirstLevel(before);
}

/** Returns the level of each mention of a language in a CV. Europass and tables put it on the next line. */
export function findCvLanguageLevels(lines: CvLine[], keywordId: string): (LanguageLevel | undefined)[] {
  return lines.flatMap(({ text }, index) => {
    const matches = findKeywords(text).filter(({ keyword }) => keyword.id === keywordId);
    if (matches.length === 0) return [];
    const foldedText = foldTextPreservingOffsets(text);
    const nextLine = lines[index + 1];
    const nextText = nextLine?.section === 'languages' ? foldTextPreservingOffsets(nextLine.text) : '';
    return matches.map(
      (match) =>
        findLanguageLevel(foldedText, match) ?? (namesLanguage(nextText) ? undefined : findFirstLevel(nextText)),
    );
  });
}
