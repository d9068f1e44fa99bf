import type { ReactElement } from 'react';
import { Badge } from '../../components/ui';

export function ScoreDelta({ points }: { points: number }): ReactElement | null {
  if (points === 0) return null;
  return points > 0 ? <Badge tone="success" label={`+${points}`} /> : <Badge tone="warning" label={`−${-points}`} />;
}
