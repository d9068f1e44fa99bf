import type { CvLine } from '@kerteriz/shared/cv';
import { ATS_WEIGHTS, type AtsBreakdown, type AtsComponent } from '@kerteriz/shared/cv-studio';
import type { Language } from '@kerteriz/shared/locale';
import mapValues from 'lodash/mapValues.js';
import sum from 'lodash/sum.js';
import { listDistinctBullets, scoreQuantification, scoreReadability } from './scoring/bullets.ts';
import { scoreKeywords, type KeywordTarget } from './scoring/keywordCoverage.ts';
import { createLineAnalyzer, detectCvLanguage, type LineFacts } from './scoring/lineFacts.ts';
import { scoreStructure } from './scoring/structure.ts';

export interface AtsScore extends AtsBreakdown {
  /** The sum of `points`, from 0 to 100. */
  score: number;
}

export function convertToPoints(component: AtsComponent, ratio: number): number {
  return Math.round(ratio * ATS_WEIGHTS[component]);
}

export function scoreLineFacts(facts: LineFacts[], target: KeywordTarget, language: Language): AtsScore {
  const bullets = listDistinctBullets(facts);
  const components = {
    keywords: scoreKeywords(facts, target, language),
    structure: scoreStructure(facts.map(({ line }) => line)),
    quantification: scoreQuantification(bullets),
    readability: scoreReadability(facts, bullets),
  };
  const points = mapValues(components, ({ ratio }, name) => convertToPoints(name as AtsComponent, ratio));
  return {
    score: sum(Object.values(points)),
    points,
    keywords: components.keywords.evidence,
    structure: components.structure.evidence,
    quantification: components.quantification.evidence,
    readability: components.readability.evidence,
  };
}

/** Scores `lines` against a function's keywords or a posting's, with the evidence of each component. */
export function calculateAtsScore(lines: CvLine[], target: KeywordTarget): AtsScore {
  const language = detectCvLanguage(lines);
  return scoreLineFacts(lines.map(createLineAnalyzer(language)), target, language);
}
