import type { PracticeCase } from '@kerteriz/shared/cases';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListGroup, Text, useIsLargeText } from '../../components/ui';

export function ExhibitTable({ rows }: Pick<PracticeCase['exhibit'], 'rows'>): ReactElement {
  const isStacked = useIsLargeText();
  return (
    <ListGroup>
      {rows.map(({ label, value }) => (
        <View
          key={label}
          accessible
          className={`bg-surface px-4 py-2.5 ${isStacked ? '' : 'flex-row items-center gap-3'}`}
        >
          <Text variant="small" color="secondary" className={isStacked ? '' : 'flex-1'}>
            {label}
          </Text>
          <Text variant="small" weight="semibold" className={isStacked ? '' : 'max-w-[50%] text-right'}>
            {value}
          </Text>
        </View>
      ))}
    </ListGroup>
  );
}
