import { extractText } from 'unpdf';
import { parseCvFile } from '../src/services/cv-files/parseCvFile.ts';
import { calculateAtsScore } from '../src/services/cv-studio/atsScore.ts';
import { measureDuration } from './measureDuration.ts';

const ROUND_COUNT = 10;

/** Returns the time to parse and score `pdfs` as a multiple of bare text extraction, from each file's best round. */
export async function measureSpeedRatio(pdfs: Buffer[]): Promise<number> {
  let extractionMs = 0;
  let parserMs = 0;
  for (const pdf of pdfs) {
    const parseAndScore = async (): Promise<unknown> =>
      calculateAtsScore((await parseCvFile(pdf)).lines, { jobFunction: 'finance' });
    const extractionDurations: number[] = [];
    const parserDurations: number[] = [];
    for (let round = 0; round < ROUND_COUNT; round += 1) {
      extractionDurations.push(await measureDuration(() => extractText(new Uint8Array(pdf))));
      parserDurations.push(await measureDuration(parseAndScore));
    }
    extractionMs += Math.min(...extractionDurations);
    parserMs += Math.min(...parserDurations);
  }
  return parserMs / extractionMs;
}
