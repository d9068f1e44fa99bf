import { BOARD_STAGES, type Application, type BoardStage } from '@kerteriz/shared/tracker';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutRectangle } from 'react-native';
import { useIsNarrowScreen } from '../../../components/ui';
import { StageTab } from './StageTab';

interface StageStripProps {
  applicationsByStage: Record<BoardStage, Application[]>;
  selectedStage: BoardStage;
  /** The stage under a dragged card. */
  targetStage: BoardStage | null;
  onSelect: (stage: BoardStage) => void;
  onFrameChange: (frame: LayoutRectangle) => void;
}

export function StageStrip(props: StageStripProps): ReactElement {
  const { applicationsByStage, selectedStage, targetStage, onSelect, onFrameChange } = props;
  const { t } = useTranslation('tracker');
  const isNarrow = useIsNarrowScreen();

  return (
    <View
      role="tablist"
      aria-label={t('board.stages')}
      className={`mt-3 flex-row ${isNarrow ? 'mx-2 gap-0.5' : 'mx-5 gap-1'}`}
      onLayout={(event) => onFrameChange(event.nativeEvent.layout)}
    >
      {BOARD_STAGES.map((stage) => (
        <StageTab
          key={stage}
          stage={stage}
          count={applicationsByStage[stage].length}
          isSelected={stage === selectedStage}
          isTargeted={stage === targetStage}
          isNarrow={isNarrow}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
}
