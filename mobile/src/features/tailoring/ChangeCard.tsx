import type { TailoringChange } from '@kerteriz/shared/tailoring';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Highlighter from 'lucide-react-native/icons/highlighter';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, CheckMark, DiffText, HighlightedText, ScalePressable, Text } from '../../components/ui';
import { useIsReadOnly } from '../../services/api/accountQueries';

const KIND_BADGES = {
  move: { icon: ArrowUp, tone: 'info' },
  reorder: { icon: ArrowLeftRight, tone: 'info' },
  term: { icon: PenLine, tone: 'tint' },
  reword: { icon: PenLine, tone: 'tint' },
  highlight: { icon: Highlighter, tone: 'teal' },
} as const;

export function ChangeCard({ change, onToggle }: { change: TailoringChange; onToggle: () => void }): ReactElement {
  const { t } = useTranslation('tailoring');
  const { kind, before, after, highlights, reason, isSelected } = change;
  const { icon, tone } = KIND_BADGES[kind];
  const color = isSelected ? 'foreground' : 'secondary';
  return (
    <ScalePressable
      role="switch"
      aria-checked={isSelected}
      aria-label={`${t(`kinds.${kind}`)}: ${after} ${reason}`}
      disabled={useIsReadOnly()}
      onPress={onToggle}
      className={`gap-2 rounded-card border border-border p-4 ${isSelected ? 'bg-background' : 'bg-surface'}`}
    >
      <View className="flex-row items-center justify-between gap-3">
        <Badge icon={icon} tone={isSelected ? tone : 'plain'} label={t(`kinds.${kind}`)} className="shrink" />
        <CheckMark isChecked={isSelected} />
      </View>
      {before === after ? (
        <HighlightedText
          variant="small"
          text={after}
          highlights={highlights}
          isMarked={kind === 'highlight'}
          color={color}
        />
      ) : (
        <DiffText before={before} after={after} variant="small" color={color} />
      )}
      <Text variant="caption" color="secondary">
        {reason}
      </Text>
    </ScalePressable>
  );
}
