import type { ReactElement } from 'react';
import { Badge } from '../../components/ui';

export function ScoreDelta({ points }: { points: number }): ReactElement {
  return points > 0 ? <Badge tone="success" label={`+${points}`} /> : <Badge tone="warning" label={`−${-points}`} />;
}
