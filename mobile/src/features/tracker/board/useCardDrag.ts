import type { Application, BoardStage } from '@kerteriz/shared/tracker';
import { useEffect, useMemo, useRef, useState, type ComponentRef, type RefObject } from 'react';
import type { LayoutRectangle, View } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { playHaptic } from '../../../components/ui';
import { findDropStage, type Point } from './dropTarget';

/** The card follows a fraction of the horizontal movement, so that it stays on the screen. */
const HORIZONTAL_DAMPING = 0.12;
const MAX_STATIONARY_DISTANCE = 10;

export interface DragHandlers {
  /** `cardOrigin` is in window coordinates, and `touchOffset` is relative to it. */
  startDrag(application: Application, cardOrigin: Point, touchOffset: Point): void;
  updateDrag(translation: Point): void;
  /** `translation` is null when the system cancelled the gesture. */
  endDrag(application: Application, translation: Point | null): void;
}

interface CardDragOptions {
  boardRef: RefObject<ComponentRef<typeof View> | null>;
  onDrop: (application: Application, stage: BoardStage) => void;
  /** Called when the card is released where it was picked up. */
  onRelease: (application: Application) => void;
}

interface CardDrag {
  draggedApplication: Application | null;
  targetStage: BoardStage | null;
  /** The translation of the dragged card from the top of the board. */
  cardOffset: SharedValue<Point>;
  handlers: DragHandlers;
  /** `frame` is relative to the board. */
  storeStripFrame: (frame: LayoutRectangle) => void;
}

export function useCardDrag({ boardRef, onDrop, onRelease }: CardDragOptions): CardDrag {
  const [draggedApplication, setDraggedApplication] = useState<Application | null>(null);
  const [targetStage, setTargetStage] = useState<BoardStage | null>(null);
  const cardOffset = useSharedValue({ x: 0, y: 0 });
  const origin = useRef<{ cardTop: number; touch: Point } | null>(null);
  const stripFrame = useRef({ x: 0, y: 0, width: 0, height: 0 });

  useEffect(() => {
    if (targetStage) playHaptic('select');
  }, [targetStage]);

  const handlers = useMemo((): DragHandlers => {
    function findTargetStage({ x, y }: Point): BoardStage | null {
      const touch = origin.current?.touch;
      return touch ? findDropStage({ x: touch.x + x, y: touch.y + y }, stripFrame.current) : null;
    }

    function updateDrag(translation: Point): void {
      if (!origin.current) return;
      // The card stops under the strip, so that it never hides the drop targets.
      const y = Math.max(origin.current.cardTop + translation.y, stripFrame.current.y + stripFrame.current.height);
      cardOffset.set({ x: translation.x * HORIZONTAL_DAMPING, y });
      setTargetStage(findTargetStage(translation));
    }

    return {
      startDrag(application, cardOrigin, touchOffset) {
        const board = boardRef.current?.getBoundingClientRect();
        if (!board) return;
        const cardTop = cardOrigin.y - board.y;
        origin.current = { cardTop, touch: { x: cardOrigin.x - board.x + touchOffset.x, y: cardTop + touchOffset.y } };
        updateDrag({ x: 0, y: 0 });
        setDraggedApplication(application);
      },
      updateDrag,
      endDrag(application, translation) {
        const stage = translation && findTargetStage(translation);
        origin.current = null;
        setDraggedApplication(null);
        setTargetStage(null);
        if (stage) onDrop(application, stage);
        else if (translation && Math.hypot(translation.x, translation.y) < MAX_STATIONARY_DISTANCE)
          onRelease(application);
      },
    };
  }, [boardRef, cardOffset, onDrop, onRelease]);

  function storeStripFrame(frame: LayoutRectangle): void {
    stripFrame.current = frame;
  }

  return { draggedApplication, targetStage, cardOffset, handlers, storeStripFrame };
}
