import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, ListGroup, Text } from '../../../components/ui';
import type { PaneProps } from '../paneProps';

export function QuantifiedLines({ cv, report }: Omit<PaneProps, 'onOpenFix'>): ReactElement {
  const lines = cv.lines.filter(({ id }) => report.quantification.quantifiedLineIds.includes(id));
  return (
    <ListGroup>
      {lines.map(({ id, text }) => (
        <View key={id} className="flex-row gap-3 bg-surface px-4 py-3">
          <Icon icon={Check} color="success" />
          <Text variant="small" className="flex-1">
            {text}
          </Text>
        </View>
      ))}
    </ListGroup>
  );
}
