import {
  BOARD_STAGES,
  groupByStage,
  sortByStageChange,
  type Application,
  type BoardStage,
  type Stage,
} from '@kerteriz/shared/tracker';
import { useCallback, useMemo, useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { playHaptic } from '../../../components/ui';
import { useApplicationWriter } from '../queries';
import { useAlertedApplicationIds } from '../signalAlerts';
import { StagePickerSheet } from '../StagePickerSheet';
import { DraggableCard } from './DraggableCard';
import { DragOverlay } from './DragOverlay';
import { StagePage } from './StagePage';
import { StagePager } from './StagePager';
import { StageStrip } from './StageStrip';
import { useCardDrag } from './useCardDrag';

interface BoardProps {
  applications: Application[];
  pendingIds: Set<string>;
  /** Without it, the board opens on the first stage that has a card. */
  stage: BoardStage | undefined;
  onStageChange: (stage: BoardStage) => void;
}

/** After a move the board selects the card's new stage, so that its new note is in view. */
export function Board({ applications, pendingIds, stage, onStageChange }: BoardProps): ReactElement {
  const writer = useApplicationWriter();
  const alertedIds = useAlertedApplicationIds();
  const applicationsByStage = useMemo(() => groupByStage(sortByStageChange(applications)), [applications]);
  const [initialStage] = useState(() => BOARD_STAGES.find((candidate) => applicationsByStage[candidate].length > 0));
  const selectedStage = stage ?? initialStage ?? 'saved';
  const [pickerApplication, setPickerApplication] = useState<Application | null>(null);
  const boardRef = useRef<ComponentRef<typeof View>>(null);

  const dropCard = useCallback(
    (application: Application, targetStage: BoardStage) => {
      if (!writer.moveApplication(application, targetStage)) return;
      playHaptic('accept');
      onStageChange(targetStage);
    },
    [writer, onStageChange],
  );
  const drag = useCardDrag({ boardRef, onDrop: dropCard, onRelease: setPickerApplication });

  function showMovedCard(newStage: Stage): void {
    if (newStage !== 'closed') onStageChange(newStage);
  }

  const draggedId = drag.draggedApplication?.id;
  const renderCard = useCallback(
    ({ item }: { item: Application }) => (
      <DraggableCard
        application={item}
        isPending={pendingIds.has(item.id)}
        isDragged={item.id === draggedId}
        hasSignalAlert={alertedIds.has(item.id)}
        dragHandlers={drag.handlers}
        onPickStage={setPickerApplication}
      />
    ),
    [pendingIds, draggedId, alertedIds, drag.handlers],
  );

  return (
    <View ref={boardRef} collapsable={false} className="flex-1">
      <StageStrip
        applicationsByStage={applicationsByStage}
        selectedStage={selectedStage}
        targetStage={drag.targetStage}
        onSelect={onStageChange}
        onFrameChange={drag.storeStripFrame}
      />
      <StagePager
        selectedStage={selectedStage}
        isScrollEnabled={!drag.draggedApplication}
        onSelect={onStageChange}
        renderPage={(pageStage) => (
          <StagePage
            stage={pageStage}
            applications={applicationsByStage[pageStage]}
            closedCount={applicationsByStage.closed.length}
            renderCard={renderCard}
          />
        )}
      />
      {drag.draggedApplication && <DragOverlay application={drag.draggedApplication} offset={drag.cardOffset} />}
      <StagePickerSheet
        application={pickerApplication}
        onClose={() => setPickerApplication(null)}
        onMoved={showMovedCard}
      />
    </View>
  );
}
