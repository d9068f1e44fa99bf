import type { ReactElement } from 'react';
import { Card, Section, TrendChart } from '../../components/ui';

const MAX_SCORE_COUNT = 12;

/** `scores` must be newest first. Draws nothing with fewer than two. */
export function ScoreTrendCard({ title, scores }: { title: string; scores: number[] }): ReactElement | null {
  if (scores.length < 2) return null;

  const plottedScores = scores.slice(0, MAX_SCORE_COUNT).reverse();
  return (
    <Card>
      <Section title={title} detail={`${plottedScores[0]} → ${plottedScores.at(-1)}`}>
        <TrendChart scores={plottedScores} label={title} />
      </Section>
    </Card>
  );
}
