import type { BoardStage } from '@kerteriz/shared/tracker';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { playHaptic, ScalePressable, Text } from '../../../components/ui';
import { colors, SHADOWS, TONES, type Tone } from '../../../theme';

const DROP_TARGET_STYLE = { boxShadow: SHADOWS.primary, transform: [{ scale: 1.1 }] };

interface StageTabProps {
  stage: BoardStage;
  count: number;
  isSelected: boolean;
  /** True while a dragged card is over the tab. */
  isTargeted: boolean;
  isNarrow: boolean;
  onSelect: (stage: BoardStage) => void;
}

function getTone({ isSelected, isTargeted }: StageTabProps): Tone {
  if (isSelected) return 'dark';
  return isTargeted ? 'primary' : 'neutral';
}

export const StageTab = memo(function StageTab(props: StageTabProps): ReactElement {
  const { stage, count, isSelected, isNarrow, onSelect } = props;
  const { t } = useTranslation('tracker');
  const tone = getTone(props);

  function selectStage(): void {
    playHaptic('select');
    onSelect(stage);
  }

  return (
    <ScalePressable
      role="tab"
      aria-selected={isSelected}
      accessibilityHint={t(`stages.${stage}`)}
      onPress={selectStage}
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
        maxFontSizeMultiplier={1}
        className={isNarrow ? 'tracking-tighter' : 'tracking-tight'}
      >
        {t(`shortStages.${stage}`)}
      </Text>
    </ScalePressable>
  );
});
