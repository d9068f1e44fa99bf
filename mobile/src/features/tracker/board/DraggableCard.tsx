import type { Application } from '@kerteriz/shared/tracker';
import { memo, useRef, type ComponentRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { playHaptic } from '../../../components/ui';
import { PendingTransition } from '../../sync/PendingTransition';
import { ApplicationCard } from '../ApplicationCard';
import type { DragHandlers } from './useCardDrag';

/** The long press comes first: it cancels the tap, so that releasing a held card does not open it. */
const LONG_PRESS_DELAY_MS = 280;
const DRAG_DELAY_MS = 320;

interface DraggableCardProps {
  application: Application;
  isPending: boolean;
  isDragged: boolean;
  hasSignalAlert: boolean;
  dragHandlers: DragHandlers;
  onPickStage: (application: Application) => void;
}

export const DraggableCard = memo(function DraggableCard(props: DraggableCardProps): ReactElement {
  const { application, isPending, isDragged, hasSignalAlert, dragHandlers, onPickStage } = props;
  const { t } = useTranslation('tracker');
  const cardRef = useRef<ComponentRef<typeof View>>(null);
  const gesture = usePanGesture({
    activateAfterLongPress: DRAG_DELAY_MS,
    disableReanimated: true,
    onActivate(touchOffset) {
      if (cardRef.current) dragHandlers.startDrag(application, cardRef.current.getBoundingClientRect(), touchOffset);
    },
    onUpdate({ translationX: x, translationY: y }) {
      dragHandlers.updateDrag({ x, y });
    },
    onDeactivate({ translationX: x, translationY: y, canceled }) {
      dragHandlers.endDrag(application, canceled ? null : { x, y });
    },
  });
  return (
    <GestureDetector gesture={gesture} touchAction="manipulation">
      <View ref={cardRef} collapsable={false} className="pb-2" style={{ opacity: isDragged ? 0 : 1 }}>
        <PendingTransition isPending={isPending}>
          <ApplicationCard
            application={application}
            isPending={isPending}
            hasSignalAlert={hasSignalAlert}
            delayLongPress={LONG_PRESS_DELAY_MS}
            onLongPress={() => playHaptic('drag')}
            accessibilityActions={[{ name: 'pickStage', label: t('stagePicker.title') }]}
            onAccessibilityAction={() => onPickStage(application)}
          />
        </PendingTransition>
      </View>
    </GestureDetector>
  );
});
