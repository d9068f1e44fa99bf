import { BOARD_STAGES, type Application, type BoardStage } from '@kerteriz/shared/tracker';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type LayoutRectangle } from 'react-native';
import { playHaptic, ScalePressable, Text } from '../../../components/ui';
import { colors, SHADOWS, TONES, type Tone } from '../../../theme';

const NARROW_SCREEN_WIDTH = 375;
const DROP_TARGET_STYLE = { boxShadow: SHADOWS.primary, transform: [{ scale: 1.1 }] };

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
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN_WIDTH;

  function getTone(stage: BoardStage): Tone {
    if (stage === selectedStage) return 'dark';
    return stage === targetStage ? 'primary' : 'neutral';
  }

  function selectStage(stage: BoardStage): void {
    playHaptic('select');
    onSelect(stage);
  }

  return (
    <View
      role="tablist"
      aria-label={t('board.stages')}
      className={`mt-3 flex-row ${isNarrow ? 'mx-2 gap-0.5' : 'mx-5 gap-1'}`}
      onLayout={(event) => onFrameChange(event.nativeEvent.layout)}
    >
      {BOARD_STAGES.map((stage) => {
        const count = applicationsByStage[stage].length;
        const tone = getTone(stage);
        return (
          <ScalePressable
            key={stage}
            role="tab"
            aria-selected={stage === selectedStage}
            accessibilityHint={t(`stages.${stage}`)}
            onPress={() => selectStage(stage)}
            containerClassName="flex-1"
            className="min-h-14 items-center justify-center rounded-tile py-1.5"
            style={[{ backgroundColor: colors[TONES[tone].fill] }, tone === 'primary' && DROP_TARGET_STYLE]}
          >
            <Text weight="semibold" color={tone === 'dark' ? 'inverse' : 'foreground'} maxFontSizeMultiplier={1.4}>
              {count}
            </Text>
            <Text
              variant="caption"
              color={TONES[tone].content}
              numberOfLines={1}
              adjustsFontSizeToFit
              className={isNarrow ? 'tracking-tighter' : 'tracking-tight'}
            >
              {t(`shortStages.${stage}`)}
            </Text>
          </ScalePressable>
        );
      })}
    </View>
  );
}
