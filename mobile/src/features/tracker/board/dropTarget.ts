import { BOARD_STAGES, type BoardStage } from '@kerteriz/shared/tracker';
import clamp from 'lodash/clamp';
import type { LayoutRectangle } from 'react-native';

export interface Point {
  x: number;
  y: number;
}

/** Returns the stage under `point`, or null below the strip. A drop above or beside the strip takes the nearest. */
export function findDropStage(point: Point, strip: LayoutRectangle): BoardStage | null {
  if (point.y > strip.y + strip.height) return null;
  const index = Math.floor(((point.x - strip.x) / strip.width) * BOARD_STAGES.length);
  return BOARD_STAGES[clamp(index, 0, BOARD_STAGES.length - 1)] ?? null;
}
