import type { ReactElement } from 'react';
import { CheckMark } from './CheckMark';
import { playHaptic } from './haptics';
import { ListRowContent, type ListRowContentProps } from './List';
import { ScalePressable } from './ScalePressable';

interface OptionCardProps extends Pick<ListRowContentProps, 'title' | 'subtitle' | 'icon'> {
  isSelected: boolean;
  onPress: () => void;
}

/** One radio of a short list. Put the cards in a view with `role="radiogroup"`. */
export function OptionCard({ isSelected, onPress, ...content }: OptionCardProps): ReactElement {
  const stateClasses = isSelected ? 'border-foreground bg-primary-tint' : 'border-surface bg-surface';
  const selectOption = (): void => {
    playHaptic('select');
    onPress();
  };
  return (
    <ScalePressable
      role="radio"
      aria-checked={isSelected}
      onPress={selectOption}
      className={`flex-row items-center gap-3 rounded-card border-2 p-3.5 ${stateClasses}`}
    >
      <ListRowContent {...content} trailing={<CheckMark isChecked={isSelected} />} />
    </ScalePressable>
  );
}
