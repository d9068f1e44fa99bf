/** Returns `maxPoints` in proportion to `count`, in full from `fullCount`. */
export function awardPoints(maxPoints: number, count: number, fullCount: number): number {
  return maxPoints * Math.min(1, count / fullCount);
}
