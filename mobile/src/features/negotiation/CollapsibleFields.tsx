import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { AnimatedItem, Icon, ListRowContent, ScalePressable, type ListRowContentProps } from '../../components/ui';

interface CollapsibleFieldsProps extends Pick<ListRowContentProps, 'title' | 'subtitle' | 'icon'> {
  /** Expands the group, so that no error is hidden. */
  hasError?: boolean;
  children: ReactNode;
}

export function CollapsibleFields({ hasError, children, ...content }: CollapsibleFieldsProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  if (hasError && !isExpanded) setIsExpanded(true);
  return (
    <View className="gap-3">
      <ScalePressable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="flex-row items-center gap-3 rounded-card border border-border px-4 py-3"
      >
        <ListRowContent
          {...content}
          iconTone="neutral"
          trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} color="secondary" />}
        />
      </ScalePressable>
      {isExpanded && (
        <AnimatedItem>
          <View className="gap-3 pb-2">{children}</View>
        </AnimatedItem>
      )}
    </View>
  );
}
