import type { SkimStop } from '@kerteriz/shared/cv-studio';
import { useEffect, useState } from 'react';

interface SkimReplay {
  /** The stop that the eye is on, or null when no replay runs. */
  stopIndex: number | null;
  toggleReplay: () => void;
}

/** Steps through `stops`, staying on each for its duration. */
export function useSkimReplay(stops: SkimStop[]): SkimReplay {
  const [stopIndex, setStopIndex] = useState<number | null>(null);
  useEffect(() => {
    if (stopIndex === null) return;
    const nextIndex = stopIndex + 1 < stops.length ? stopIndex + 1 : null;
    const timer = setTimeout(() => setStopIndex(nextIndex), stops[stopIndex]?.durationMs ?? 0);
    return () => clearTimeout(timer);
  }, [stopIndex, stops]);
  return { stopIndex, toggleReplay: () => setStopIndex(stopIndex === null ? 0 : null) };
}
