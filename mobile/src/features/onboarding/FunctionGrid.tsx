import type { JobFunction } from '@kerteriz/shared/career';
import Calculator from 'lucide-react-native/icons/calculator';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import CodeXml from 'lucide-react-native/icons/code-xml';
import Compass from 'lucide-react-native/icons/compass';
import Factory from 'lucide-react-native/icons/factory';
import Handshake from 'lucide-react-native/icons/handshake';
import Headset from 'lucide-react-native/icons/headset';
import Landmark from 'lucide-react-native/icons/landmark';
import Megaphone from 'lucide-react-native/icons/megaphone';
import PenTool from 'lucide-react-native/icons/pen-tool';
import Scale from 'lucide-react-native/icons/scale';
import Server from 'lucide-react-native/icons/server';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import Truck from 'lucide-react-native/icons/truck';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Icon, Text, type ChoiceGroupProps, type IconGlyph } from '../../components/ui';
import { ChoiceGrid } from './ChoiceGrid';

const MIN_TWO_COLUMN_WIDTH = 340;

const FUNCTION_ICONS: Record<JobFunction, IconGlyph> = {
  finance: Landmark,
  accounting: Calculator,
  sales: Handshake,
  marketing: Megaphone,
  hr: Users,
  software: CodeXml,
  data: ChartColumn,
  it: Server,
  product: SquareKanban,
  design: PenTool,
  engineering: Factory,
  supply_chain: Truck,
  operations: ClipboardList,
  customer_service: Headset,
  legal: Scale,
  consulting: Compass,
};

export function FunctionGrid(props: ChoiceGroupProps<JobFunction>): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  return (
    <ChoiceGrid
      {...props}
      columnCount={width / fontScale < MIN_TWO_COLUMN_WIDTH ? 1 : 2}
      tileClassName="min-h-16 flex-row items-center gap-2 px-2.5 py-2"
      renderOption={({ value, label }) => (
        <>
          <Icon icon={FUNCTION_ICONS[value]} />
          <Text variant="small" weight="medium" className="flex-1">
            {label}
          </Text>
        </>
      )}
    />
  );
}
