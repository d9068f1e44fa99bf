import { localizedTextSchema, type Language } from '@kerteriz/shared/locale';
import { z } from 'zod';
import { loadContent } from '../../loadContent.ts';
import { foldWords, wordPatternSchema } from './wordPatterns.ts';

const { trendMarker, sectors } = loadContent(
  'signals/sectors.yaml',
  z.object({
    trendMarker: wordPatternSchema,
    sectors: z.record(z.string(), z.object({ label: localizedTextSchema, pattern: wordPatternSchema })),
  }),
);

const SECTOR_PATTERNS = Object.entries(sectors).map(([id, { pattern }]) => ({ id, pattern }));

/** Returns the ids of the sectors that a headline or a company name mentions. */
export function findSectorIds(text: string): string[] {
  const foldedText = foldWords(text);
  return SECTOR_PATTERNS.filter(({ pattern }) => pattern.test(foldedText)).map(({ id }) => id);
}

export function hasTrendMarker(title: string): boolean {
  return trendMarker.test(foldWords(title));
}

export function findSectorLabel(sectorId: string | undefined, language: Language): string | undefined {
  return sectors[sectorId ?? '']?.label[language];
}

export function getSectorKey(sectorId: string): string {
  return `sector:${sectorId}`;
}
