import type { SkimStop } from '@kerteriz/shared/cv-studio';
import { useEffect, useState } from 'react';

interface SkimReplay {
  /** The index of the highlighted stop, or null when no replay runs. */
  stopIndex: number | null;
  toggleReplay: () => void;
}

/** Steps through `stops`, staying on each for its duration. */
export function useSkimReplay(stops: SkimStop[]): SkimReplay {
  const [stopIndex, setStopIndex] = useState<number | null>(null);
  useEffect(() => {
    if (stopIndex === null) return;
    const nextIndex = stopIndex + 1 < stops.length ? stopIndex + 1 : null;
    const timeoutId = setTimeout(() => setStopIndex(nextIndex), stops[stopIndex]?.durationMs ?? 0);
    return () => clearTimeout(timeoutId);
  }, [stopIndex, stops]);
  return { stopIndex, toggleReplay: () => setStopIndex(stopIndex === null ? 0 : null) };
}
