import type { AtsBreakdown, ReadabilityIssue } from '@kerteriz/shared/cv-studio';
import clamp from 'lodash/clamp.js';
import sumBy from 'lodash/sumBy.js';
import type { ComponentScore } from './componentScore.ts';
import type { LineFacts } from './lineFacts.ts';

const MIN_QUANTIFIED_COUNT = 2;
const MAX_QUANTIFIED_COUNT = 8;
/** A CV with fewer sentences than this is too thin for full readability points. */
const MIN_SENTENCE_COUNT = 4;
/** The share of a sentence's readability credit that an issue costs. */
const PENALTIES: Record<ReadabilityIssue, number> = {
  duplicate: 1,
  tooLong: 0.7,
  dutyWording: 0.7,
  vagueRole: 0.5,
  cliche: 0.7,
  wordy: 0.4,
  unneeded: 0.4,
};

export function listDistinctBullets(facts: LineFacts[]): LineFacts[] {
  const contentKeys = new Set<string>();
  return facts.filter(
    ({ isBullet, contentKey }) => isBullet && !contentKeys.has(contentKey) && contentKeys.add(contentKey),
  );
}

/** Half of the distinct `bullets` need a number. Each sentence of a paragraph counts as a bullet. */
export function scoreQuantification(bullets: LineFacts[]): ComponentScore<AtsBreakdown['quantification']> {
  const bulletCount = sumBy(bullets, (bullet) => bullet.sentenceCount);
  const quantifiedCount = sumBy(bullets, (bullet) => bullet.quantifiedSentenceCount);
  const targetCount = clamp(Math.ceil(bulletCount / 2), MIN_QUANTIFIED_COUNT, MAX_QUANTIFIED_COUNT);
  const quantifiedLineIds = bullets.filter((bullet) => bullet.quantifiedSentenceCount > 0).map(({ line }) => line.id);
  return {
    ratio: Math.min(1, quantifiedCount / targetCount),
    evidence: { bulletCount, quantifiedCount, targetCount, quantifiedLineIds },
  };
}

/** A bullet that names no work earns nothing, so that deleting it costs no points. */
function calculatePenalty({ isBullet, sentenceCount }: LineFacts, issue: ReadabilityIssue): number {
  return (isBullet && issue === 'unneeded' ? 1 : PENALTIES[issue]) * Math.max(1, sentenceCount);
}

/** `distinctBullets` is in the order of `facts`. Any other bullet is a duplicate. */
export function scoreReadability(
  facts: LineFacts[],
  distinctBullets: LineFacts[],
): ComponentScore<AtsBreakdown['readability']> {
  const evidence: AtsBreakdown['readability'] = [];
  let penalty = 0;
  let distinctCount = 0;
  for (const lineFacts of facts) {
    const isDistinct = lineFacts === distinctBullets[distinctCount];
    if (isDistinct) distinctCount += 1;
    const issue = lineFacts.isBullet && !isDistinct ? 'duplicate' : lineFacts.diagnosis?.issue;
    if (!issue) continue;
    evidence.push({ lineId: lineFacts.line.id, issue });
    penalty += calculatePenalty(lineFacts, issue);
  }
  const sentenceCount = sumBy(distinctBullets, (bullet) => bullet.sentenceCount);
  return { ratio: Math.max(0, sentenceCount - penalty) / Math.max(sentenceCount, MIN_SENTENCE_COUNT), evidence };
}
