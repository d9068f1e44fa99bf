import type { AtsComponent } from '@kerteriz/shared/cv-studio';
import isEqual from 'lodash/isEqual.js';
import { applyFix, type LineEdit } from './applyFix.ts';
import { convertToPoints, scoreLineFacts } from './atsScore.ts';
import type { ScoredCv } from './fixes/fixDraft.ts';
import { listDistinctBullets, scoreQuantification, scoreReadability } from './scoring/bullets.ts';
import { scoreKeywords } from './scoring/keywordCoverage.ts';
import type { LineFacts } from './scoring/lineFacts.ts';

/** Returns the change in points when `newFacts` replaces `oldFacts` of a body line. Only the components that can change are scored. */
export function measureReplacementGain(cv: ScoredCv, oldFacts: LineFacts, newFacts: LineFacts): number {
  const facts = cv.facts.with(cv.facts.indexOf(oldFacts), newFacts);
  const getGain = (component: AtsComponent, { ratio }: { ratio: number }): number =>
    convertToPoints(component, ratio) - cv.atsScore.points[component];
  const hasSameKeywords =
    oldFacts.isKeywordList === newFacts.isKeywordList && isEqual(oldFacts.keywordIds, newFacts.keywordIds);
  const bullets = listDistinctBullets(facts);
  return (
    (hasSameKeywords ? 0 : getGain('keywords', scoreKeywords(facts, { jobFunction: cv.jobFunction }, cv.language))) +
    getGain('quantification', scoreQuantification(bullets)) +
    getGain('readability', scoreReadability(facts, bullets))
  );
}

/** Returns the change in points when `edit` is applied to the CV. */
export function measureGain(cv: ScoredCv, edit: LineEdit): number {
  const edited = cv.facts.find(({ line }) => line.id === edit.lineId);
  if (edited?.isBullet && edit.operation.type === 'replace') {
    const [newLine, ...furtherLines] = applyFix([edited.line], edit);
    if (newLine && furtherLines.length === 0) return measureReplacementGain(cv, edited, cv.analyzeLine(newLine));
  }
  const facts = applyFix(cv.lines, edit).map(cv.analyzeLine);
  return scoreLineFacts(facts, { jobFunction: cv.jobFunction }, cv.language).score - cv.atsScore.score;
}
