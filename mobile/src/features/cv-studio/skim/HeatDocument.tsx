import type { CvLine } from '@kerteriz/shared/cv';
import type { SkimStop } from '@kerteriz/shared/cv-studio';
import { useEffect, useState, type ReactElement } from 'react';
import { View, type LayoutChangeEvent, type LayoutRectangle } from 'react-native';
import { CvDocument, RowText } from '../CvDocument';
import type { DocumentRow } from '../documentRows';
import { HeatSpot } from './HeatSpot';

const PASSED_STOP_OPACITY = 0.35;

interface HeatDocumentProps {
  lines: CvLine[];
  stops: SkimStop[];
  /** The stop that the replay is on, or null to show all of them. */
  replayIndex: number | null;
  /** Receives the offset of each replayed stop from the top of the document. */
  onReplayMove: (offset: number) => void;
}

function getStopOpacity(index: number, replayIndex: number | null): number {
  if (replayIndex === null || index === replayIndex) return 1;
  return index < replayIndex ? PASSED_STOP_OPACITY : 0;
}

/** The CV with heat drawn at the measured positions of the lines that a skim reads. */
export function HeatDocument({ lines, stops, replayIndex, onReplayMove }: HeatDocumentProps): ReactElement {
  const [framesByLineId, setFramesByLineId] = useState<Record<string, LayoutRectangle>>({});
  const getFrames = (lineIds: string[] = []): LayoutRectangle[] => lineIds.flatMap((id) => framesByLineId[id] ?? []);
  const seenLineIds = new Set(stops.flatMap(({ lineIds, glancedLineIds }) => [...lineIds, ...glancedLineIds]));

  const replayOffset = replayIndex === null ? undefined : getFrames(stops[replayIndex]?.lineIds)[0]?.y;
  useEffect(() => {
    if (replayOffset !== undefined) onReplayMove(replayOffset);
  }, [replayOffset, onReplayMove]);

  const renderRow = (row: DocumentRow): ReactElement => {
    if (!row.lineIds.some((id) => seenLineIds.has(id))) return <RowText row={row} color="secondary" />;
    const storeFrame = ({ nativeEvent: { layout } }: LayoutChangeEvent): void =>
      setFramesByLineId((frames) => ({ ...frames, ...Object.fromEntries(row.lineIds.map((id) => [id, layout])) }));
    return (
      <View className="max-w-[92%] self-start" onLayout={storeFrame}>
        <RowText row={row} color="foreground" />
      </View>
    );
  };
  const heatSpots = stops.map((stop, index) => {
    const readFrames = getFrames(stop.lineIds);
    if (readFrames.length === 0) return null;
    return (
      <HeatSpot
        key={stop.target}
        order={index + 1}
        readFrames={readFrames}
        glancedFrames={getFrames(stop.glancedLineIds)}
        opacity={getStopOpacity(index, replayIndex)}
      />
    );
  });
  return <CvDocument lines={lines} renderRow={renderRow} backdrop={heatSpots} />;
}
