import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Card } from './Card';
import { Icon } from './Icon';
import { ListRowContent, type ListRowContentProps } from './List';

/** One outlined row that opens something. */
export function LinkCard({ onPress, ...content }: ListRowContentProps & { onPress: () => void }): ReactElement {
  return (
    <Card className="flex-row items-center gap-3" onPress={onPress}>
      <ListRowContent trailing={<Icon icon={ChevronRight} size={18} color="inactive" />} {...content} />
    </Card>
  );
}
