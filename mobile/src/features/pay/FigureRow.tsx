import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/ui';

export function FigureRow({
  label,
  value,
  isTotal,
}: {
  label: string;
  value: string;
  isTotal?: boolean;
}): ReactElement {
  return (
    <View accessible className="flex-row flex-wrap items-baseline justify-between gap-x-3">
      <Text
        variant="small"
        color={isTotal ? 'foreground' : 'secondary'}
        weight={isTotal ? 'semibold' : 'regular'}
        className="shrink"
      >
        {label}
      </Text>
      <Text variant={isTotal ? 'heading' : 'small'} weight="semibold">
        {value}
      </Text>
    </View>
  );
}
